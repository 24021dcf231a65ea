import type { Account as ServerAccount } from '@hvac/core/protocol/account';
import { call, createApi } from '../../api/client';
import { serverUrl } from '../../platform/address';
import { device } from '../../platform/device';
import { unlock } from '../../platform/unlock';
import { noteReceiptKey } from '../../sync/account/dormant';
import { openAccount, type Login, type Seat } from '../../sync/account/open';
import { holdsKeys } from '../../sync/account/recover';
import { recall } from '../../sync/account/remembered';
import { useOpenClient } from '../client';
import { askForCode, closeAccount, explainingFailure, sessionEnded, watchSession } from './closing';
import { declineInvite } from './inviteLinks';
import { keepSession, showStage, useSession } from './session';

/** False when the member's keys are not on this device. */
async function open(login: Login, seat: Seat): Promise<boolean> {
  const account = await openAccount(login, seat, {
    onChange: ({ codeSaved }) => useSession.setState({ codeUnsaved: !codeSaved }),
    onOutOfDate: () => void explainingFailure(() => askForCode(login)),
  });
  if (!account) return false;
  const { sync } = account.client;
  watchSession(sync);
  const stop = sync.status.subscribe(({ phase }) => {
    if (phase !== 'synced') return;
    stop();
    // The next launch tries again.
    noteReceiptKey(account.client).catch(() => undefined);
  });
  useOpenClient.setState({ client: account.client });
  useSession.setState({ stage: { name: 'open', account }, codeUnsaved: !account.keys.vault().codeSaved });
  declineInvite();
  sync.start();
  return true;
}

/** Opens the account of a member whose keys have just been made, recovered or found. */
export async function takeSeat(login: Login, { companyId, memberId, standing }: Seat): Promise<void> {
  const seat = { companyId, memberId, standing };
  await keepSession(({ dormant }) => ({
    session: { serverUrl, token: login.token, seat },
    dormant: dormant.filter((account) => account.memberId !== memberId || account.serverUrl !== serverUrl),
  }));
  if (!(await open(login, seat))) throw new Error("This device's keychain didn't keep your keys. Try again.");
}

/** Goes wherever the server's word on this sign-in leads. */
export async function followSignIn(login: Login, known?: ServerAccount & { name: string | null }): Promise<void> {
  const { membership, identityId } = known ?? (await call(createApi(serverUrl, login.token), 'GET /account'));
  if (membership && (await holdsKeys(login, membership))) return takeSeat(login, membership);
  await keepSession(() => ({ session: { serverUrl, token: login.token, seat: null } }));
  showStage({ name: membership ? 'needsKeys' : 'newcomer', login, identityId, personName: known?.name ?? '' });
}

/** The launch, and each "try again". A returning member waits on no network. */
export function startSession(): Promise<void> {
  return explainingFailure(async () => {
    const { session, dormant } = await recall(device.secrets);
    useSession.setState({ dormant });
    if (!session) return showStage({ name: 'signedOut' });
    // A build for another server. What was kept for the last one can still be opened.
    if (session.serverUrl !== serverUrl) return sessionEnded();
    if (!(await unlock())) return showStage({ name: 'locked' });
    const login = { device, serverUrl, token: session.token };
    if (!session.seat || !(await open(login, session.seat))) await followSignIn(login);
  });
}

/** From records that were opened with no session, back to where the launch leads. */
export async function leaveDetached(): Promise<void> {
  await closeAccount();
  await startSession();
}
