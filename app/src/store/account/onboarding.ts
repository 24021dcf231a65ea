import type { Invite } from '@hvac/core/account/keys/invite';
import type { ProviderId } from '@hvac/core/protocol/terms';
import { Platform } from 'react-native';
import { call, createApi } from '../../api/client';
import { Unauthorised } from '../../api/failures';
import { resetAddress, serverUrl } from '../../platform/address';
import { device } from '../../platform/device';
import { requestIdToken } from '../../platform/identity';
import type { ImageBytes } from '../../platform/images';
import {
  createCompany,
  joinCompany,
  lookUpInvite,
  type Invitation,
  type NewCompany,
  type Profile,
} from '../../sync/account/enrol';
import type { Login } from '../../sync/account/open';
import { recoverKeys } from '../../sync/account/recover';
import { newNonce } from '../../sync/account/signIn';
import { getClient } from '../client';
import { toast } from '../feedback';
import { addFirstLogo } from '../team/firstLogo';
import { keepImage } from '../images';
import { explainingFailure, sessionEnded } from './closing';
import { unlockDormant } from './dormant';
import { followSignIn, takeSeat } from './opening';
import { useSession } from './session';

export async function signIn(provider: ProviderId): Promise<void> {
  const { raw, hashed } = newNonce(device.cipher);
  const idToken = await requestIdToken(serverUrl, provider, hashed);
  if (!idToken) return;
  const body = { provider, idToken, nonce: raw, device: Platform.OS as 'ios' | 'android' | 'web' };
  const reply = await call(createApi(serverUrl), 'POST /auth/session', { body });
  await explainingFailure(() => followSignIn({ device, serverUrl, token: reply.token }, reply));
}

/** Other failures go back to the form, which keeps what was typed. */
async function signedIn<T>(request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof Unauthorised) await sessionEnded();
    throw error;
  }
}

export function dropInviteLink(): void {
  useSession.setState({ inviteLink: null });
  resetAddress();
}

async function addLogo(logo: ImageBytes): Promise<void> {
  await addFirstLogo(getClient(), await keepImage(logo));
}

export async function setUpCompany(login: Login, details: NewCompany, logo: ImageBytes | null): Promise<void> {
  const membership = await signedIn(createCompany(login, details));
  await explainingFailure(() => takeSeat(login, membership));
  if (logo) await addLogo(logo).catch(() => toast("The logo wasn't saved. Add it under More, Branding.", 'warning'));
}

/** Someone whose records are on this device, and whom the server has lost, is offered their old place. */
export async function findInvite(login: Login, invite: Invite, { asNewcomer = false } = {}): Promise<Invitation> {
  const found = await signedIn(lookUpInvite(login, invite));
  const held = useSession
    .getState()
    .dormant.findLast((account) => account.serverUrl === serverUrl && account.companyId === found.details.companyId);
  if (!held || asNewcomer || held.memberId === found.details.memberId) return found;
  const returning = await signedIn(lookUpInvite(login, invite, held.memberId));
  if (!returning.rejoins) return found;
  const account = await unlockDormant(held);
  if (!account) throw new Error('Unlock this device to rejoin with the work that it holds.');
  const { records, close } = account.client;
  const own = await records.get('member', held.memberId).finally(close);
  return { ...returning, member: own?.body ?? returning.member };
}

export async function join(login: Login, invitation: Invitation, profile: Profile): Promise<void> {
  const membership = await signedIn(joinCompany(login, invitation, profile));
  dropInviteLink();
  await explainingFailure(() => takeSeat(login, membership));
}

export async function recover(login: Login, code: Uint8Array): Promise<void> {
  const membership = await signedIn(recoverKeys(login, code));
  await explainingFailure(() => takeSeat(login, membership));
}

export async function switchAccount({ token }: Login): Promise<void> {
  await sessionEnded();
  call(createApi(serverUrl, token), 'DELETE /auth/session').catch(() => {});
}
