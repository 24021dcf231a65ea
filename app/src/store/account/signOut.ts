import { call, createApi } from '../../api/client';
import { serverUrl } from '../../platform/address';
import { device } from '../../platform/device';
import { clearScratch } from '../../platform/scratch';
import { unsavedTextOf } from '../../platform/unsavedText';
import { wipeAccount } from '../../sync/account/open';
import type { Dormant } from '../../sync/account/remembered';
import { scopeOf } from '../../sync/scope';
import type { Client } from '../../sync/types';
import { useOpenClient } from '../client';
import { confirm, showError } from '../feedback';
import { loadBackgroundWork } from '../services';
import { closeAccount, explainingFailure, stopWatchingSession, watchSession } from './closing';
import { getAccount, keepSession, showStage } from './session';

/** A calendar that cannot be cleared must not keep an account on the device. */
function forgetReminders(): Promise<void> {
  const { client } = useOpenClient.getState();
  return loadBackgroundWork()
    .then((work) => work.forgetReminders(client))
    .catch(showError);
}

/** Deletes the open account from this device with no question, and returns to Sign-in. */
export function forgetAccount(): Promise<void> {
  return explainingFailure(async () => {
    await forgetReminders();
    const closed = await closeAccount();
    if (closed) await wipe(closed);
    await keepSession(() => ({ session: null }));
    showStage({ name: 'signedOut' });
  });
}

/** For a request that deletes the account on the server. The 401 that follows it must not keep the account here. */
export async function endAccount(request: (client: Client) => Promise<unknown>): Promise<void> {
  const { client } = getAccount();
  stopWatchingSession();
  await request(client).catch((error: unknown) => {
    watchSession(client.sync);
    throw error;
  });
  await forgetAccount();
}

/** Sends what it can, and counts what is left. */
export async function workAtRisk(): Promise<number> {
  const { sync } = getAccount().client;
  if (sync.status.getState().unsent > 0) await sync.run();
  const { unsent, needsAttention } = sync.status.getState();
  return unsent + needsAttention;
}

export function unsentWarning(unsent: number): string {
  if (unsent === 0) return '';
  const [what, it] = unsent === 1 ? ['1 change has', 'It'] : [`${unsent} changes have`, 'They'];
  return `${what} not reached the server. ${it} will be lost for good. `;
}

export async function signOut(): Promise<void> {
  const { token } = getAccount();
  const atRisk = await workAtRisk();
  const sure = await confirm({
    title: atRisk > 0 ? 'Sign out and lose unsent work?' : 'Sign out?',
    message: `${unsentWarning(atRisk)}Your records and keys are removed from this device. You will need your recovery code to get back in.`,
    label: atRisk > 0 ? 'Sign out and lose it' : 'Sign out',
    danger: true,
  });
  if (!sure) return;
  await forgetAccount();
  // With no signal the session stays listed on the server, but its token no longer exists anywhere.
  call(createApi(serverUrl, token), 'DELETE /auth/session').catch(() => {});
}

/** Keystrokes that never reached the database go with it, and so do the files made for sharing. */
function wipe(account: Parameters<typeof wipeAccount>[1]): Promise<void> {
  const unsavedText = unsavedTextOf(account.memberId);
  for (const [id] of unsavedText.entries()) unsavedText.remove(id);
  clearScratch();
  return wipeAccount(device, account);
}

export async function eraseDormant(account: Dormant): Promise<void> {
  const message = `${unsentWarning(account.unsent)}The account's records and keys are removed from this device. If the server no longer has them, open them and save a copy first.`;
  if (!(await confirm({ title: 'Erase what is on this device?', message, label: 'Erase', danger: true }))) return;
  await forgetReminders();
  await wipe(account);
  await keepSession(({ dormant }) => ({ dormant: dormant.filter((other) => scopeOf(other) !== scopeOf(account)) }));
}
