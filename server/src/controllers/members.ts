import { type Role, seatLimit } from '@hvac/core/team/plans';
import type { Reply } from '@hvac/core/protocol/api';
import type { Roster, RotateRequest } from '@hvac/core/protocol/company';
import type { CompanyStanding } from '@hvac/core/protocol/standing';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { activeMembers, getCompany, standingOf } from '../models/companies';
import { cancelInvites, depart } from '../models/departures';
import { recordIn, rowsOfKind } from '../models/records';
import type { MemberRow } from '../models/schema';
import { type Caller, endSessions } from '../models/sessions';
import { asMember } from '../models/work';
import { Refusal } from '../refusal';
import { openInvites, seatsTaken } from './invites';
import { acceptOrRefuse } from './sync';

function pick(members: MemberRow[], id: Id): MemberRow {
  const member = members.find((candidate) => candidate.id === id);
  if (!member) throw new Refusal('notFound', 'That person is not in your team.');
  return member;
}

function requireAnotherMaster(members: MemberRow[], leaving: Id): void {
  if (!members.some(({ id, role }) => role === 'master' && id !== leaving)) throw new Refusal('lastMaster');
}

/** Read under the lock, so that the version, the members and their public keys agree. */
export function roster(context: Context, caller: Caller): Promise<Roster> {
  return asMember(context, caller, { unconfirmed: true }, async (work, { role }) => {
    const { db, company } = work;
    const records = new Map((await rowsOfKind(db, company.id, 'member')).map((row) => [row.id, recordIn(row)]));
    const members = (await activeMembers(db, company.id)).flatMap((member) => {
      const record = records.get(member.id);
      return record ? [{ id: member.id, role: member.role, joinedAt: member.joined_at, record }] : [];
    });
    return {
      version: company.roster_version,
      keyVersion: company.key_version,
      members,
      invites: role === 'master' ? await openInvites(work) : [],
      seats: { used: await seatsTaken(work), limit: seatLimit(company.plan) },
    };
  });
}

export function setRole(context: Context, caller: Caller, memberId: Id, role: Role): Promise<void> {
  return asMember(context, caller, { masterOnly: true }, async (work) => {
    const { db, company } = work;
    const members = await activeMembers(db, company.id);
    if (pick(members, memberId).role === role) return;
    if (role === 'engineer') {
      requireAnotherMaster(members, memberId);
      // They may hold an invite that would make them a master again.
      await cancelInvites(work);
    }
    await db
      .updateTable('members')
      .set({ role })
      .where('company_id', '=', company.id)
      .where('id', '=', memberId)
      .execute();
    work.announce();
  });
}

export function rotate(context: Context, caller: Caller, request: RotateRequest): Promise<CompanyStanding> {
  const { record, recipients, remove, replace } = request;
  const conditions = { masterOnly: remove !== null || replace === null, echo: true };
  return asMember(context, caller, conditions, async (work, seat) => {
    const { db, company, ledger } = work;
    if (record.kind !== 'keyRotation' || (replace && replace.member.kind !== 'member')) throw new Refusal('invalid');
    if (remove === seat.memberId) throw new Refusal('invalid', 'To leave, delete your account.');
    await ledger.load([record]);
    if (ledger.seqOf(record) !== undefined) return standingOf(company, seat.role);
    if (record.keyVersion !== company.key_version) throw new Refusal('staleKey');
    if (request.rosterVersion !== company.roster_version) throw new Refusal('staleRoster');

    const members = await activeMembers(db, company.id);
    const leaver = remove && pick(members, remove);
    const staying = members.filter(({ id }) => id !== remove);
    if (recipients.length !== staying.length || !staying.every(({ id }) => recipients.includes(id)))
      throw new Refusal('staleRoster');

    await acceptOrRefuse(work, record, seat, 'rotate');
    if (leaver) await depart(work, leaver, 'removed');
    await cancelInvites(work);
    company.key_version += 1;
    company.roster_version += 1;
    company.rotation_owed = 0;

    if (replace) {
      await acceptOrRefuse(work, replace.member, seat, 'push');
      await db
        .updateTable('members')
        .set({ wrapped_ring: replace.wrappedRing })
        .where('company_id', '=', company.id)
        .where('id', '=', seat.memberId)
        .execute();
      // Their other devices hold the old code, which opens no key from here on.
      await endSessions(db, seat.identityId, seat.sessionId);
    }
    work.announce();
    return standingOf(company, seat.role);
  });
}

export async function rotationsFrom(
  { db }: Context,
  { companyId }: Caller,
  keyVersion: number,
): Promise<Reply<'GET /keys/rotations'>> {
  // Read first: a confirmation in between then adds rotations, and never makes them seem lost.
  const { unconfirmed } = await getCompany(db, companyId);
  const records = (await rowsOfKind(db, companyId, 'keyRotation'))
    .map(recordIn)
    .filter((record) => record.keyVersion >= keyVersion)
    .sort((a, b) => a.keyVersion - b.keyVersion);
  return { records, unconfirmed: unconfirmed === 1 };
}

export function eraseMember(context: Context, caller: Caller): Promise<void> {
  return asMember(context, caller, { unconfirmed: true }, async (work) => {
    const members = await activeMembers(work.db, caller.companyId);
    requireAnotherMaster(members, caller.memberId);
    await depart(work, pick(members, caller.memberId), 'erased');
    work.promise('emptyLog');
  });
}
