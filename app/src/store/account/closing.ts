import { Unauthorised } from '../../api/failures';
import { OpenInAnotherTab } from '../../data/errors';
import { resetAddress, serverUrl } from '../../platform/address';
import type { Login } from '../../sync/account/open';
import type { Dormant } from '../../sync/account/remembered';
import type { Sync } from '../../sync/types';
import { useOpenClient } from '../client';
import { keepSession, showStage, useSession } from './session';

let stopWatching = (): void => {};

/** Closes the account as soon as the server answers 401. */
export function watchSession({ status }: Sync): void {
  const check = (): unknown => status.getState().phase === 'unauthorised' && explainingFailure(sessionEnded);
  stopWatching = status.subscribe(check);
  check();
}

export const stopWatchingSession = (): void => stopWatching();

export async function closeAccount(): Promise<Dormant | null> {
  const { stage } = useSession.getState();
  if (stage.name !== 'open') return null;
  stopWatching();
  showStage({ name: 'starting' });
  // The screens leave first, since an editor saves as it goes.
  await new Promise((resolve) => setTimeout(resolve));
  const { client } = stage.account;
  useOpenClient.setState({ client: null });
  const member = await client.records.get('member', client.memberId).catch(() => null);
  await client.close();
  resetAddress();
  return {
    serverUrl,
    companyId: client.companyId,
    memberId: client.memberId,
    unsent: client.sync.status.getState().unsent,
    role: client.standing.getState().role,
    name: member?.body.displayName.slice(0, 40),
  };
}

/** Closes the account and keeps its database, outbox and keys. */
async function suspend(): Promise<void> {
  const closed = await closeAccount();
  await keepSession(({ session, dormant }) => {
    if (!session?.seat) return {};
    const { companyId, memberId, standing } = session.seat;
    const account = closed ?? { serverUrl: session.serverUrl, companyId, memberId, unsent: 0, role: standing.role };
    return { session: { ...session, seat: null }, dormant: [...dormant, account] };
  });
}

export async function askForCode(login: Login): Promise<void> {
  await suspend();
  showStage({ name: 'needsKeys', login, identityId: '', personName: '' });
}

/** After a 401, or a change of mind before the account is open. Nothing on the device is deleted. */
export async function sessionEnded(): Promise<void> {
  await suspend();
  await keepSession(() => ({ session: null }));
  showStage({ name: 'signedOut' });
}

/** Turns a failure to get in into the screen that explains it. */
export async function explainingFailure(work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (error instanceof Unauthorised) return sessionEnded();
    showStage(
      error instanceof OpenInAnotherTab ? { name: 'otherTab' } : { name: 'failed', message: (error as Error).message },
    );
  }
}
