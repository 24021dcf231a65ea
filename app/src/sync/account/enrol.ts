import { SECRET_BYTES } from '@hvac/core/account/keys/codes';
import { KEY_BYTES } from '@hvac/core/account/keys/derive';
import { inviteProof, type Invite } from '@hvac/core/account/keys/invite';
import type { Plan } from '@hvac/core/team/plans';
import type { InviteDetails, Membership } from '@hvac/core/protocol/company';
import type { Envelope } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import type { Company, Member } from '@hvac/core/team/records';
import { call, createApi, type Api } from '../../api/client';
import { Refused } from '../../api/failures';
import { readVault, writeVault } from '../keys/vault';
import { loadIdentity, unwrapRing, wrapRing, type Ring } from '../keys/wrap';
import { scopeOf } from '../scope';
import type { Login } from './open';
import { holdsCode } from './recover';
import { newId, openDirect, sealDirect, type Sealer } from './sealing';

export type Profile = Pick<Member, 'displayName' | 'fgasOperativeNo' | 'category'>;

export interface NewCompany {
  company: Pick<Company, 'name' | 'address' | 'phone' | 'email' | 'fgasCertNo'>;
  profile: Profile;
  prefix: string;
  firstNumber: number;
  plan: Plan;
}

/** An invite that the server knows, opened with its secret. */
export interface Invitation {
  invite: Invite;
  details: InviteDetails;
  ring: Ring;
  /** Made once, so that trying again sends the same keys. */
  code: Uint8Array;
  companyName: string | null;
  /** The record of the member who is being re-invited. */
  member: Member | null;
  /** They keep the id that they had before the server lost them, and with it this device's records. */
  rejoins: boolean;
}

const PLAIN_BRANDING = {
  logo: null,
  accentColour: '',
  footerText: '',
  emailSubject: '',
  emailBody: '',
  copyEmailToOffice: false,
} satisfies Partial<Company>;

/** The keys go into the keychain before the server hears of them, so that a lost reply cannot strand the account. */
async function keepKeys(
  { device, serverUrl }: Login,
  sealer: Sealer,
  code: Uint8Array,
  profile: Profile & Partial<Member>,
  base: Id | null,
): Promise<{ wrappedRing: string; member: Envelope }> {
  const { cipher, ring, companyId, memberId } = sealer;
  const body = { instruments: [], ...profile, publicKey: (await loadIdentity()).publicKeyOf(code) };
  const scope = scopeOf({ serverUrl, companyId, memberId });
  await writeVault(device.secrets, scope, { ring, code, codeSaved: false, nextCode: null });
  return {
    wrappedRing: await wrapRing(cipher, { use: 'ring', secret: code, companyId }, ring),
    member: await sealDirect(sealer, { kind: 'member', id: memberId, body, base }),
  };
}

/** A refusal may only mean that an earlier try from this device arrived although its reply did not. */
async function enrolling(login: Login, request: (api: Api) => Promise<Membership>): Promise<Membership> {
  const api = createApi(login.serverUrl, login.token);
  try {
    return await request(api);
  } catch (error) {
    const membership = error instanceof Refused && (await call(api, 'GET /account')).membership;
    if (membership && (await holdsCode(login, membership))) return membership;
    throw error;
  }
}

export async function createCompany(login: Login, { company, profile, ...terms }: NewCompany): Promise<Membership> {
  const { cipher } = login.device;
  const ids = { companyId: newId(cipher), memberId: newId(cipher) };
  const sealer = { ...ids, cipher, ring: [cipher.randomBytes(KEY_BYTES)] };
  const { wrappedRing, member } = await keepKeys(login, sealer, cipher.randomBytes(SECRET_BYTES), profile, null);
  const body = { ...PLAIN_BRANDING, ...company };
  const records = [member, await sealDirect(sealer, { kind: 'company', id: ids.companyId, body })];
  return enrolling(login, (api) => call(api, 'POST /company', { body: { ...ids, ...terms, wrappedRing, records } }));
}

/** `formerly` is the joiner's earlier id in that company, if this device holds one. */
export async function lookUpInvite(
  { device, serverUrl, token }: Login,
  invite: Invite,
  formerly?: Id,
): Promise<Invitation> {
  const { cipher } = device;
  const body = { code: invite.code, proof: inviteProof(invite.secret), formerly };
  const details = await call(createApi(serverUrl, token), 'POST /invites/look-up', { body });
  const { companyId, memberId } = details;
  const ring = await unwrapRing(cipher, { use: 'invite', secret: invite.secret, companyId }, details.wrappedRing);
  if (!ring) throw new Error("That invite doesn't open this company's records. Ask for a new one.");
  const rejoins = memberId === formerly;
  const vault = rejoins ? await readVault(device.secrets, scopeOf({ serverUrl, companyId, memberId })) : null;
  return {
    invite,
    rejoins,
    details,
    ring,
    // Their saved copies open with the code that they had.
    code: vault?.code ?? cipher.randomBytes(SECRET_BYTES),
    companyName: (await openDirect({ cipher, ring }, 'company', companyId, details.company))?.name ?? null,
    member: await openDirect({ cipher, ring }, 'member', memberId, details.member),
  };
}

export async function joinCompany(login: Login, invitation: Invitation, profile: Profile): Promise<Membership> {
  const { invite, details, ring, code, member } = invitation;
  const sealer = { cipher: login.device.cipher, ring, companyId: details.companyId, memberId: details.memberId };
  const keys = await keepKeys(login, sealer, code, { ...member, ...profile }, details.member?.op ?? null);
  const formerly = invitation.rejoins ? details.memberId : undefined;
  const body = { code: invite.code, proof: inviteProof(invite.secret), formerly, ...keys };
  return enrolling(login, (api) => call(api, 'POST /invites/redeem', { body }));
}
