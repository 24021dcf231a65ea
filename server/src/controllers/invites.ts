import { randomInt, randomUUID } from 'node:crypto';
import { hasFreeSeat, isReadOnly } from '@hvac/core/team/plans';
import type {
  InviteDetails,
  InviteRequest,
  LookUpRequest,
  Membership,
  OpenInvite,
  RedeemRequest,
} from '@hvac/core/protocol/company';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, INVITE_HOURS } from '@hvac/core/protocol/terms';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { HOUR_MS, instant } from '../time';
import { activeMembers, getCompany, lockCompany, membershipOf } from '../models/companies';
import { isUniqueViolation } from '../models/database';
import { findRecord } from '../models/records';
import type { CompanyRow, Db, InviteRow } from '../models/schema';
import { type Caller, endSessions, type Session, sha256 } from '../models/sessions';
import { asMember, commit, type Work } from '../models/work';
import { Refusal } from '../refusal';
import { acceptOrRefuse } from './sync';

function describe(invite: InviteRow): OpenInvite {
  return {
    code: invite.code,
    role: invite.role,
    expiresAt: invite.expires_at,
    replaces: invite.replaces ? invite.member_id : null,
  };
}

export async function openInvites({ db, company, now }: Work): Promise<OpenInvite[]> {
  const rows = await db
    .selectFrom('invites')
    .selectAll()
    .where('company_id', '=', company.id)
    .where('expires_at', '>', now)
    .orderBy('expires_at')
    .execute();
  return rows.map(describe);
}

export async function seatsTaken(work: Work): Promise<number> {
  const newcomers = (await openInvites(work)).filter(({ replaces }) => replaces === null);
  return (await activeMembers(work.db, work.company.id)).length + newcomers.length;
}

export function createInvite(context: Context, caller: Caller, request: InviteRequest): Promise<OpenInvite> {
  return asMember(context, caller, { masterOnly: true }, async (work) => {
    const { db, company } = work;
    if (request.keyVersion !== company.key_version) throw new Refusal('staleKey');

    const returning = (await activeMembers(db, company.id)).find(({ id }) => id === request.replaces);
    if (returning) {
      await db
        .deleteFrom('invites')
        .where('company_id', '=', company.id)
        .where('member_id', '=', returning.id)
        .execute();
    } else {
      if (request.replaces) throw new Refusal('notFound', 'That person is not in your team.');
      if (isReadOnly({ trialEndsAt: company.trial_ends_at }, context.clock.now())) throw new Refusal('expired');
      if (!hasFreeSeat(company.plan, await seatsTaken(work))) throw new Refusal('noSeats');
    }

    const invite: InviteRow = {
      code: Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
        '',
      ),
      company_id: company.id,
      member_id: returning?.id ?? randomUUID(),
      replaces: returning ? 1 : 0,
      role: returning?.role ?? request.role,
      wrapped_ring: request.wrappedRing,
      proof_hash: sha256(request.proof),
      expires_at: instant(context, INVITE_HOURS * HOUR_MS),
    };
    await db.insertInto('invites').values(invite).execute();
    return describe(invite);
  });
}

export function cancelInvite(context: Context, caller: Caller, code: string): Promise<void> {
  return asMember(context, caller, { masterOnly: true }, async ({ db, company }) => {
    await db.deleteFrom('invites').where('company_id', '=', company.id).where('code', '=', code).execute();
  });
}

/** Whether this can be the id of someone whom the server lost. Their records, van and chats all go by it. */
async function wasForgotten(db: Db, companyId: Id, memberId: Id): Promise<boolean> {
  if (!(await getCompany(db, companyId)).restored_at) return false;
  const record = await findRecord(db, companyId, memberId);
  const known = db.selectFrom('members').select('id').where('company_id', '=', companyId).where('id', '=', memberId);
  return (record?.kind ?? 'member') === 'member' && !(await known.executeTakeFirst());
}

async function findInvite(
  db: Db,
  now: string,
  { identityId }: Session,
  { code, proof, formerly }: LookUpRequest,
): Promise<InviteRow> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .where('proof_hash', '=', sha256(proof))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  if (!invite) throw new Refusal('badInvite');
  // Or the master who made it could use it, to read the member's chats and sign in their name.
  if (invite.replaces && (await membershipOf(db, identityId))?.memberId !== invite.member_id) {
    throw new Refusal(
      'badInvite',
      'This invite is for a member who signs in another way. Use the sign-in that you had before.',
    );
  }
  const keepsId = formerly && !invite.replaces && (await wasForgotten(db, invite.company_id, formerly));
  return keepsId ? { ...invite, member_id: formerly } : invite;
}

export async function lookUpInvite(context: Context, session: Session, request: LookUpRequest): Promise<InviteDetails> {
  const { db } = context;
  const {
    company_id: companyId,
    member_id: memberId,
    role,
    wrapped_ring,
  } = await findInvite(db, instant(context), session, request);
  return {
    companyId,
    memberId,
    role,
    wrappedRing: wrapped_ring,
    // Any rotation cancels open invites, so an open one holds the current key.
    keyVersion: (await getCompany(db, companyId)).key_version,
    company: await findRecord(db, companyId, companyId),
    member: await findRecord(db, companyId, memberId),
  };
}

async function seatJoiner(work: Work, session: Session, request: RedeemRequest): Promise<void> {
  const { db, company } = work;
  const invite = await findInvite(db, work.now, session, request);
  if (invite.company_id !== company.id) throw new Refusal('badInvite');
  await db.deleteFrom('invites').where('code', '=', invite.code).execute();

  const returning = (await activeMembers(db, company.id)).find(({ id }) => id === invite.member_id);
  const keys = { identity_id: session.identityId, wrapped_ring: request.wrappedRing };
  if (returning) {
    await endSessions(db, returning.identity_id, session.sessionId);
    await db
      .updateTable('members')
      .set(keys)
      .where('company_id', '=', company.id)
      .where('id', '=', returning.id)
      .execute();
    // Whoever has the lost phone or code must not read what comes next.
    company.rotation_owed = 1;
  } else {
    await db
      .insertInto('members')
      .values({
        ...keys,
        company_id: company.id,
        id: invite.member_id,
        role: invite.role,
        state: 'active',
        joined_at: work.now,
      })
      .execute();
  }
  await acceptOrRefuse(
    work,
    request.member,
    { companyId: company.id, memberId: invite.member_id, role: invite.role },
    'push',
  );
  company.roster_version += 1;
  work.announce();
}

export async function redeemInvite(context: Context, session: Session, request: RedeemRequest): Promise<Membership> {
  const { companyId, kind, id } = request.member;
  if (kind !== 'member') throw new Refusal('invalid', 'The member record is missing.');
  const open = async (db: Db): Promise<CompanyRow> => {
    const company = await lockCompany(db, companyId);
    if (!company) throw new Refusal('badInvite');
    return company;
  };

  const failure = await commit(context, { open }, (work) => seatJoiner(work, session, request)).then(
    () => null,
    (error: Error) => error,
  );
  // On a retry the invite is used up, but this identity holds the seat with this very ring.
  const membership = await membershipOf(context.db, session.identityId);
  if (membership?.memberId === id && membership.wrappedRing === request.wrappedRing) return membership;
  throw failure && !isUniqueViolation(failure) ? failure : new Refusal('alreadyMember');
}
