import { randomBytes, randomUUID } from 'node:crypto';
import type { Account, Fate, FateRequest, SessionInfo, SignInReply, SignInRequest } from '@hvac/core/protocol/account';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { instant } from '../time';
import type { Providers } from '../identity/providers';
import { membershipOf, wasDeleted } from '../models/companies';
import { endSessions, identityOf, type Seat, type Session, sha256 } from '../models/sessions';
import { readEntry, type StateEntry, stateKey } from '../upkeep/journal';
import { eraseMember } from './members';

export async function account({ db }: Context, { provider, identityId }: Omit<Session, 'sessionId'>): Promise<Account> {
  return { provider, identityId, membership: await membershipOf(db, identityId) };
}

export async function signIn(context: Context, providers: Providers, request: SignInRequest): Promise<SignInReply> {
  const { provider, device } = request;
  const { subject, name } = await providers.verify(provider, request.idToken, request.nonce);
  const identityId = identityOf(provider, subject);
  const token = randomBytes(32).toString('base64url');
  const now = instant(context);
  await context.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      token_hash: sha256(token),
      identity_id: identityId,
      provider,
      device,
      created_at: now,
      last_seen_at: now,
    })
    .execute();
  return { token, name, ...(await account(context, { provider, identityId })) };
}

/** Why a session may have ended. It needs none, since a removal and a deletion leave none behind. */
export async function fateOf({ db, journal }: Context, { companyId, memberId }: FateRequest): Promise<Fate> {
  const members = await db.selectFrom('members').select(['id', 'state']).where('company_id', '=', companyId).execute();
  const state = members.find(({ id }) => id === memberId)?.state;
  if (state) return state === 'active' ? 'member' : state;
  if (members.length > 0) return 'notListed';
  const entry = await readEntry<StateEntry>(journal, stateKey(companyId));
  if (entry?.deleted || (await wasDeleted(db, companyId))) return 'companyDeleted';
  return entry ? 'awaitingRestore' : 'companyUnknown';
}

export async function listSessions({ db }: Context, session: Session): Promise<SessionInfo[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'device', 'created_at as createdAt', 'last_seen_at as lastSeenAt'])
    .where('identity_id', '=', session.identityId)
    .orderBy('last_seen_at', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, current: row.id === session.sessionId }));
}

/** Ends one of the identity's sessions, or all its others. */
export async function signOut(
  { db, hub }: Context,
  session: Session,
  seat: Seat | null,
  which: Id | 'others',
): Promise<void> {
  if (which === 'others') await endSessions(db, session.identityId, session.sessionId);
  else await db.deleteFrom('sessions').where('identity_id', '=', session.identityId).where('id', '=', which).execute();
  if (seat) hub.publish({ type: 'standing', companyId: seat.companyId });
}

export function deleteAccount(context: Context, session: Session, seat: Seat | null): Promise<void> {
  return seat ? eraseMember(context, { ...session, ...seat }) : endSessions(context.db, session.identityId);
}
