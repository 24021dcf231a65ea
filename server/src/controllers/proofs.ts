import { pack, unpack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Context } from '../context';
import { inChunks, putRows } from '../models/batch';
import { lockCompany } from '../models/companies';
import { depart } from '../models/departures';
import { recordIn, rowsOfKind } from '../models/records';
import type { MemberRow, RecordRow } from '../models/schema';
import { type Moment, momentOf } from '../models/stamps';
import { transact } from '../models/transactions';
import { withCompany, type Work } from '../models/work';
import { type CompanyState, stateOf } from '../upkeep/journal';
import { movePast, startEpoch } from './goneBack';

/*
 * With each new key a device is given the journal's state for its company, sealed so that only this server can read or
 * make it. If the journal is lost, any device that holds one can put back the removals and keys that it records.
 */

interface Proof extends CompanyState {
  moment: Moment;
}

/** Undefined if the device's proof, of key version `proven`, is still the latest. */
export async function proofFor({ db, receipts }: Context, companyId: Id, proven: number): Promise<string | undefined> {
  const proof = await transact(db, async (transaction) => {
    const company = await lockCompany(transaction, companyId);
    if (!company || company.key_version === 1 || company.key_version <= proven) return undefined;
    return { ...(await stateOf(transaction, company)), moment: await momentOf(transaction, companyId) };
  });
  if (!proof) return undefined;
  return new CompactEncrypt(pack(proof)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(receipts.proofKey);
}

const isActive = (member: MemberRow | undefined): boolean => member?.state === 'active';
const byId = (members: MemberRow[]): Map<Id, MemberRow> => new Map(members.map((member) => [member.id, member]));

/** The members as the proof has them, and as the server does. */
interface Teams {
  then: Map<Id, MemberRow>;
  now: Map<Id, MemberRow>;
}

/** It holds a removal by someone who had already gone, so it comes from a time when a leaver had taken over. */
function isLeaversWork({ then, now }: Teams): boolean {
  return [...then.values()].some(({ id, removed_by, left_at }) => {
    const removerLeftAt = removed_by && removed_by !== id && now.get(removed_by)?.left_at;
    return removerLeftAt && left_at && removerLeftAt < left_at;
  });
}

/** Those who had gone, and whom no rightful master has removed again since. */
function returnedLeavers({ then, now }: Teams): MemberRow[] {
  return [...then.values()].filter((leaver) => {
    const held = now.get(leaver.id);
    if (isActive(leaver) || !held) return false;
    const isSettled = held.removed_by === leaver.removed_by || isActive(then.get(held.removed_by ?? ''));
    return isActive(held) || (Boolean(held.removed_by) && !isSettled);
  });
}

/** A sign-in that has joined another company since stays there. */
async function seat({ db }: Work, member: MemberRow): Promise<void> {
  const holder = await db
    .selectFrom('members')
    .select('id')
    .where('identity_id', '=', member.identity_id)
    .executeTakeFirst();
  if (!holder || holder.id === member.id) await putRows(db, 'members', [member]);
}

/** Keys that shut out a rightful member go, with all that they seal. Devices send back what they hold of it. */
async function dropKeysFrom(context: Context, work: Work, first: RecordRow): Promise<void> {
  const { db, company } = work;
  const since = await db
    .selectFrom('records')
    .select('packed')
    .where('company_id', '=', company.id)
    .where('position', '>=', first.position)
    .execute();
  const lastKept = recordIn(first).keyVersion;
  const dropped = since.map(recordIn).filter(({ id, keyVersion }) => id === first.id || keyVersion > lastKept);
  await inChunks(
    dropped.map(({ id }) => id),
    async (ids) => [
      await db.deleteFrom('records').where('company_id', '=', company.id).where('id', 'in', ids).execute(),
      await db.deleteFrom('media_names').where('company_id', '=', company.id).where('record_id', 'in', ids).execute(),
    ],
  );
  for (const { id, issue } of dropped) if (issue) work.promise('journalIssue', id);
  await startEpoch(context, work);
}

async function takeKeys(work: Work, proof: Proof, { then }: Teams): Promise<void> {
  const { db, company, ledger } = work;
  const now = byId(await db.selectFrom('members').selectAll().where('company_id', '=', company.id).execute());
  for (const member of then.values()) {
    const held = now.get(member.id);
    if (!held) await seat(work, member);
    else if (isActive(held)) await seat(work, { ...held, wrapped_ring: member.wrapped_ring });
  }
  await ledger.load(proof.records.map(recordIn));
  for (const row of proof.records) {
    const isErased = now.get(row.id)?.state === 'erased';
    if (!isErased && row.seq > (ledger.current(row)?.seq ?? 0)) ledger.put(recordIn(row), row.owner_id);
  }
  company.key_version = proof.company.key_version;
  const holdsThatKey = ({ id }: MemberRow): boolean => isActive(then.get(id));
  const isOwed = [...now.values()].some((member) => !isActive(member) && holdsThatKey(member));
  company.rotation_owed = isOwed ? 1 : proof.company.rotation_owed;
}

async function uphold(context: Context, work: Work, proof: Proof): Promise<void> {
  const { db, company } = work;
  const members = await db.selectFrom('members').selectAll().where('company_id', '=', company.id).execute();
  const teams = { then: byId(proof.members), now: byId(members) };
  if (company.first_epoch !== proof.company.first_epoch || isLeaversWork(teams)) return;
  if (!(await movePast(context, work, proof.moment))) return;

  const leavers = returnedLeavers(teams);
  // A leaver who was a master again could have changed anything in the team, so none of that stands.
  const isTakenOver = leavers.some(({ id, role }) => role === 'master' || teams.now.get(id)?.role === 'master');
  const newcomers = members.filter((member) => isActive(member) && !teams.then.has(member.id));
  const staying = members.filter(({ id }) => isActive(teams.then.get(id)));
  const isRightful = (id: Id | null | undefined): boolean => !id || teams.then.get(id)?.role === 'master';
  const ousted = staying.filter(
    ({ state, removed_by }) =>
      isTakenOver &&
      state === 'removed' &&
      removed_by &&
      !(isRightful(removed_by) && isActive(teams.then.get(removed_by))),
  );

  for (const leaver of leavers) {
    await depart(work, teams.now.get(leaver.id) ?? leaver, leaver.state === 'erased' ? 'erased' : 'removed');
    await putRows(db, 'members', [leaver]);
  }
  if (isTakenOver) {
    for (const member of newcomers) await depart(work, member, 'removed');
    for (const member of staying) {
      const was = teams.then.get(member.id) ?? member;
      if (ousted.includes(member)) await seat(work, was);
      else if (isActive(member)) await seat(work, { ...member, role: was.role });
    }
  }

  const proven = new Set(proof.records.map(({ id }) => id));
  const rotations = await rowsOfKind(db, company.id, 'keyRotation');
  const [other] = rotations.filter(({ id }) => !proven.has(id)).sort((a, b) => a.position - b.position);
  // Later keys stand unless they shut out a rightful member. The lost ones would shut out a rightful newcomer.
  const isBehind = proof.company.key_version > company.key_version && (isTakenOver || newcomers.length === 0);
  if (other ? ousted.length === 0 : !isBehind) return;
  if (other) await dropKeysFrom(context, work, other);
  await takeKeys(work, proof, teams);
  company.roster_version = Math.max(company.roster_version, proof.company.roster_version) + 1;
  work.announce();
}

/** Its bearer needs no session, since a leaver may have removed them. One that proves nothing changes nothing. */
export async function showProof(context: Context, sealed: string): Promise<void> {
  const opened = await compactDecrypt(sealed, context.receipts.proofKey).catch(() => null);
  const proof = opened && (unpack(opened.plaintext) as Proof);
  if (!proof || !(await momentOf(context.db, proof.company.id))) return;
  await withCompany(context, proof.company.id, (work) => uphold(context, work, proof));
}
