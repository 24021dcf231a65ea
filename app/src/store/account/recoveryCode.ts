import { formatRecoveryCode } from '@hvac/core/account/keys/codes';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { saveFile } from '../../platform/share';
import { unlock } from '../../platform/unlock';
import { replaceRecoveryCode } from '../../sync/account/rotation';
import { getAccount } from './session';

export function recoveryCode(): string {
  return formatRecoveryCode(getAccount().keys.vault().code);
}

export function saveRecoveryCode(): Promise<void> {
  const text = [
    'HVAC Certificates recovery code',
    '',
    recoveryCode(),
    '',
    `Server: ${getAccount().serverUrl}`,
    'On a new device, sign in and enter this code. It also opens your saved backups.',
    'Keep it private. Nobody can reset it for you.',
    '',
  ].join('\n');
  return saveFile({ name: 'HVAC Certificates recovery code.txt', mime: 'text/plain', bytes: utf8ToBytes(text) });
}

export function markCodeSaved(): Promise<void> {
  return getAccount().keys.update((vault) => ({ ...vault, codeSaved: true }));
}

/** Asks for the phone's owner again, since the app may have been left open. */
export async function mayShowCode(): Promise<boolean> {
  if (!(await unlock())) return false;
  const { keys } = getAccount();
  // A replacement whose reply was lost may have taken effect, and then the code on this device is the old one.
  if (keys.vault().nextCode) await keys.catchUp();
  return true;
}

/** The gate then shows the new code until it has been saved. */
export async function replaceCode(): Promise<void> {
  if (await unlock()) await replaceRecoveryCode(getAccount());
}
