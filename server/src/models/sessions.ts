import { createHash } from 'node:crypto';
import type { Role } from '@hvac/core/team/plans';
import type { ProviderId } from '@hvac/core/protocol/terms';
import type { Id } from '@hvac/core/records/common';
import { type Config, offersProvider } from '../config/config';
import { type Clock, DAY_MS, HOUR_MS, instant } from '../time';
import { Refusal } from '../refusal';
import type { Db } from './schema';

export const SESSION_IDLE_MS = 180 * DAY_MS;

export interface Session {
  sessionId: Id;
  identityId: Id;
  provider: ProviderId;
}

export interface Seat {
  companyId: Id;
  memberId: Id;
  role: Role;
}

/** A session whose identity belongs to a company. */
export type Caller = Session & Seat;

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The provider's subject is not stored, only this hash of it in the shape of a UUID. */
export function identityOf(provider: ProviderId, subject: string): Id {
  return sha256(`${provider}\n${subject}`).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export async function authenticate(
  context: { db: Db; config: Config; clock: Clock },
  token: string,
): Promise<{ session: Session; seat: Seat | null }> {
  const { db, config } = context;
  const row = await db
    .selectFrom('sessions')
    .leftJoin('members', 'members.identity_id', 'sessions.identity_id')
    .select(['sessions.id', 'sessions.identity_id', 'provider', 'last_seen_at'])
    .select(['company_id as companyId', 'members.id as memberId', 'role'])
    .where('token_hash', '=', sha256(token))
    .executeTakeFirst();
  // A local sign-in proves nothing, so its sessions stop working when the server goes public.
  if (!row || !offersProvider(config, row.provider) || row.last_seen_at < instant(context, -SESSION_IDLE_MS)) {
    throw new Refusal('unauthorised');
  }
  if (row.last_seen_at < instant(context, -HOUR_MS)) {
    await db
      .updateTable('sessions')
      .set({ last_seen_at: instant(context) })
      .where('id', '=', row.id)
      .execute();
  }
  const { companyId, memberId, role } = row;
  return {
    session: { sessionId: row.id, identityId: row.identity_id, provider: row.provider },
    seat: companyId && memberId && role ? { companyId, memberId, role } : null,
  };
}

/** Those of these sessions that are still signed in to the company. */
export function seatedSessions(
  db: Db,
  companyId: Id,
  sessionIds: Id[],
): Promise<{ sessionId: Id; memberId: Id; role: Role }[]> {
  return db
    .selectFrom('sessions')
    .innerJoin('members', 'members.identity_id', 'sessions.identity_id')
    .select(['sessions.id as sessionId', 'members.id as memberId', 'role'])
    .where('sessions.id', 'in', sessionIds)
    .where('company_id', '=', companyId)
    .execute();
}

export async function endSessions(db: Db, identityId: Id | null, except: Id = ''): Promise<void> {
  await db.deleteFrom('sessions').where('identity_id', '=', identityId).where('id', '!=', except).execute();
}
