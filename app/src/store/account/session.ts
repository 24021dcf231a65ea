import type { Account as ServerAccount } from '@hvac/core/protocol/account';
import { create } from 'zustand';
import { call, createApi } from '../../api/client';
import { Unauthorised } from '../../api/failures';
import { OpenInAnotherTab } from '../../data/errors';
import { resetAddress, serverUrl, watchLinks } from '../../platform/address';
import { device } from '../../platform/device';
import { unsavedTextOf } from '../../platform/unsavedText';
import { clearScratch } from '../../platform/scratch';
import { unlock } from '../../platform/unlock';
import { openAccount, wipeAccount, type Login, type OpenAccount, type Seat } from '../../sync/account/open';
import { holdsKeys } from '../../sync/account/recover';
import { recall, remember, type Dormant, type Remembered } from '../../sync/account/remembered';
import type { Client, Sync } from '../../sync/types';
import { useOpenClient } from '../client';
import { confirm, showError, toast } from '../feedback';

export type Stage =
  | { name: 'starting' | 'locked' | 'otherTab' | 'signedOut' }
  | { name: 'failed'; message: string }
  /** Signed in with no company, or with one whose keys are not on this device. */
  | { name: 'newcomer' | 'needsKeys'; login: Login; identityId: string; personName: string }
  | { name: 'open'; account: OpenAccount };

interface Session {
  stage: Stage;
  /** The recovery code is new, and its owner has yet to say that it is safe. */
  codeUnsaved: boolean;
  /** An invite link that opened the app. */
  inviteLink: string | null;
  dormant: Dormant[];
}

export const useSession = create<Session>(() => ({
  stage: { name: 'starting' },
  codeUnsaved: false,
  inviteLink: null,
  dormant: [],
}));

const show = (stage: Stage): void => useSession.setState({ stage });
let stopWatching = (): void => {};

export function getAccount(): OpenAccount {
  const { stage } = useSession.getState();
  if (stage.name !== 'open') throw new Error('Sign in to continue.');
  return stage.account;
}

async function keep(change: (before: Remembered) => Partial<Remembered>): Promise<void> {
  useSession.setState({ dormant: (await remember(device.secrets, change)).dormant });
}

function declineInvite(): void {
  const { stage, inviteLink } = useSession.getState();
  if (stage.name !== 'open' || !inviteLink) return;
  useSession.setState({ inviteLink: null });
  resetAddress();
  toast('You already belong to a company. To use that invite, sign out and use another account.', 'info');
}

export function watchInviteLinks(): () => void {
  return watchLinks((url) => {
    if (!/\/join\/?#./.test(url)) return;
    useSession.setState({ inviteLink: url });
    declineInvite();
  });
}

function watchSession({ status }: Sync): void {
  const check = (): unknown => status.getState().phase === 'unauthorised' && guarded(sessionEnded);
  stopWatching = status.subscribe(check);
  check();
}

/** False when the member's keys are not on this device. */
async function open(login: Login, seat: Seat): Promise<boolean> {
  const account = await openAccount(login, seat, {
    onChange: ({ codeSaved }) => useSession.setState({ codeUnsaved: !codeSaved }),
    onOutOfDate: () => void guarded(() => askForCode(login)),
  });
  if (!account) return false;
  const { sync } = account.client;
  watchSession(sync);
  useOpenClient.setState({ client: account.client });
  useSession.setState({ stage: { name: 'open', account }, codeUnsaved: !account.keys.vault().codeSaved });
  declineInvite();
  sync.start();
  return true;
}

async function close(): Promise<Dormant | null> {
  const { stage } = useSession.getState();
  if (stage.name !== 'open') return null;
  stopWatching();
  show({ name: 'starting' });
  // The screens leave first, since an editor saves as it goes.
  await new Promise((resolve) => setTimeout(resolve));
  const { client } = stage.account;
  useOpenClient.setState({ client: null });
  await client.close();
  resetAddress();
  return {
    serverUrl,
    companyId: client.companyId,
    memberId: client.memberId,
    unsent: client.sync.status.getState().unsent,
  };
}

/** Closes the account and keeps its database, outbox and keys. */
async function suspend(): Promise<void> {
  const unsent = (await close())?.unsent ?? 0;
  await keep(({ session, dormant }) => {
    if (!session?.seat) return {};
    const { companyId, memberId } = session.seat;
    return { session: { ...session, seat: null }, dormant: [...dormant, { serverUrl, companyId, memberId, unsent }] };
  });
}

async function askForCode(login: Login): Promise<void> {
  await suspend();
  show({ name: 'needsKeys', login, identityId: '', personName: '' });
}

/** After a 401, or a change of mind before the account is open. Nothing on the device is deleted. */
export async function sessionEnded(): Promise<void> {
  await suspend();
  await keep(() => ({ session: null }));
  show({ name: 'signedOut' });
}

/** Turns a failure to get in into the screen that explains it. */
export async function guarded(work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (error instanceof Unauthorised) return sessionEnded();
    show(
      error instanceof OpenInAnotherTab ? { name: 'otherTab' } : { name: 'failed', message: (error as Error).message },
    );
  }
}

/** Opens the account of a member whose keys have just been made, recovered or found. */
export async function takeSeat(login: Login, { companyId, memberId, standing }: Seat): Promise<void> {
  const seat = { companyId, memberId, standing };
  await keep(({ dormant }) => ({
    session: { serverUrl, token: login.token, seat },
    dormant: dormant.filter((account) => account.memberId !== memberId),
  }));
  if (!(await open(login, seat))) throw new Error("This device's keychain didn't keep your keys. Try again.");
}

/** Goes wherever the server's word on this sign-in leads. */
export async function enter(login: Login, known?: ServerAccount & { name: string | null }): Promise<void> {
  const { membership, identityId } = known ?? (await call(createApi(serverUrl, login.token), 'GET /account'));
  if (membership && (await holdsKeys(login, membership))) return takeSeat(login, membership);
  await keep(() => ({ session: { serverUrl, token: login.token, seat: null } }));
  show({ name: membership ? 'needsKeys' : 'newcomer', login, identityId, personName: known?.name ?? '' });
}

/** The launch, and each "try again". A returning member waits on no network. */
export function startSession(): Promise<void> {
  return guarded(async () => {
    const { session, dormant } = await recall(device.secrets);
    useSession.setState({ dormant });
    if (session?.serverUrl !== serverUrl) return show({ name: 'signedOut' });
    if (!(await unlock())) return show({ name: 'locked' });
    const login = { device, serverUrl, token: session.token };
    if (!session.seat || !(await open(login, session.seat))) await enter(login);
  });
}

/** A calendar that cannot be cleared must not keep an account on the device. */
function forgetReminders(): Promise<void> {
  const { client } = useOpenClient.getState();
  return import('../reminders/service').then((service) => service.forgetReminders(client)).catch(showError);
}

/** Deletes the open account from this device with no question, and returns to Sign-in. */
export function forgetAccount(): Promise<void> {
  return guarded(async () => {
    await forgetReminders();
    const closed = await close();
    if (closed) await wipe(closed);
    await keep(() => ({ session: null }));
    show({ name: 'signedOut' });
  });
}

/** For a request that deletes the account on the server. The 401 that follows it must not keep the account here. */
export async function endAccount(request: (client: Client) => Promise<unknown>): Promise<void> {
  const { client } = getAccount();
  stopWatching();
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

export async function eraseDormant(): Promise<void> {
  const { dormant } = useSession.getState();
  const unsent = dormant.reduce((sum, account) => sum + account.unsent, 0);
  const message = `${unsentWarning(unsent)}The earlier account's records and keys are removed from this device.`;
  if (!(await confirm({ title: 'Erase what is on this device?', message, label: 'Erase', danger: true }))) return;
  await forgetReminders();
  for (const account of dormant) await wipe(account);
  await keep(() => ({ dormant: [] }));
}
