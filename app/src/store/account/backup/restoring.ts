import { openBackupFile, readOpening } from '@hvac/core/account/backup/file';
import { BadBackup, lockOf, type Backup, type OnProgress } from '@hvac/core/account/backup/format';
import type { BackupInfo } from '@hvac/core/protocol/account';
import { Unauthorised } from '../../../api/failures';
import { device } from '../../../platform/device';
import { pickFile } from '../../../platform/documents';
import type { Login } from '../../../sync/account/open';
import type { Dormant } from '../../../sync/account/remembered';
import { check, merge, withoutPdfs, type Restored } from '../../../sync/backup/restore';
import {
  foundingOnDevice,
  prepareRevival,
  reviveCompany,
  type Founding,
  type Revival,
} from '../../../sync/backup/revive';
import { openStored } from '../../../sync/backup/stored';
import { getClient, useOpenClient } from '../../client';
import { toast } from '../../feedback';
import { explainingFailure, sessionEnded } from '../closing';
import { unlockDormant } from '../dormant';
import { takeSeat } from '../opening';
import { getAccount } from '../session';

/** A backup that has yet to be opened with a recovery code. */
export interface Locked {
  open(code: Uint8Array): Promise<Backup>;
}

/** Null when the user cancels. */
export async function pickCopy(): Promise<(Locked & { name: string }) | null> {
  const file = await pickFile();
  if (!file) return null;
  await readOpening(file);
  return { name: file.name, open: (code) => openBackupFile(file, lockOf(device.cipher, code)) };
}

export function storedBackup(info: BackupInfo): Locked {
  return { open: (code) => openStored(getClient(), info, lockOf(device.cipher, code)).then(withoutPdfs) };
}

/** With this account's own code. Null when the backup was made under another. */
export function unlock(locked: Locked): Promise<Backup | null> {
  return locked.open(getAccount().keys.vault().code).catch((error: unknown) => {
    if (error instanceof BadBackup && error.reason === 'otherCode') return null;
    throw error;
  });
}

export function checkOwnBackup(backup: Backup, onProgress: OnProgress): Promise<void> {
  return check(getClient(), backup, onProgress);
}

export function mergeBackup(backup: Backup, onProgress: OnProgress): Promise<Restored> {
  return merge(getClient(), backup, onProgress);
}

export async function readRevival(locked: Locked, code: Uint8Array, onProgress: OnProgress): Promise<Revival> {
  return prepareRevival(await locked.open(code), code, onProgress);
}

/** Null if the device's owner does not unlock it. */
export async function readDevice(dormant: Dormant): Promise<Founding | null> {
  const account = await unlockDormant(dormant);
  return account && foundingOnDevice(account).finally(() => account.client.close());
}

/** The app opens as soon as the company exists. Sync then sends whatever this device holds of it. */
export async function setUpAgain(login: Login, founding: Founding, lastNumber: number): Promise<void> {
  const membership = await reviveCompany(login, founding, lastNumber).catch(async (error: unknown) => {
    if (error instanceof Unauthorised) await sessionEnded();
    throw error;
  });
  await explainingFailure(() => takeSeat(login, membership));
}

export async function bringBack(login: Login, revival: Revival, lastNumber: number): Promise<void> {
  await setUpAgain(login, revival, lastNumber);
  const { client } = useOpenClient.getState();
  if (!client) return;
  try {
    await merge(client, revival.backup, (fraction) =>
      toast(`Restoring your records: ${Math.round(fraction * 100)}%. Keep the app open.`, 'info'),
    );
    toast('Your records are back.');
  } catch (error) {
    toast(`${(error as Error).message} To finish, use More, Backup and restore, Restore from a file.`, 'danger');
  }
}
