import { randomUUID } from 'node:crypto';
import { ERASABLE_KINDS, isErasure } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { recordIn } from './records';
import { COMPANY_TABLES, type Db, type MemberRow } from './schema';
import { endSessions } from './sessions';
import type { Work } from './work';

export async function cancelInvites({ db, company }: Work): Promise<void> {
  await db.deleteFrom('invites').where('company_id', '=', company.id).execute();
}

export async function dropBackups(work: Work, backupIds: Id[]): Promise<void> {
  if (backupIds.length === 0) return;
  const { db, company } = work;
  await db.deleteFrom('backups').where('company_id', '=', company.id).where('id', 'in', backupIds).execute();
  await db
    .deleteFrom('backup_media')
    .where('company_id', '=', company.id)
    .where('backup_id', 'in', backupIds)
    .execute();
  const parts = await db
    .deleteFrom('media')
    .where('company_id', '=', company.id)
    .where('backup_id', 'in', backupIds)
    .returning('id')
    .execute();
  for (const { id } of parts) work.promise('discard', id);
}

/** Their certificates stay. Their member record and messages become tombstones, and their chat files go. */
async function eraseWritings(work: Work, memberId: Id): Promise<void> {
  const { db, company } = work;
  const rows = await db
    .selectFrom('records')
    .select('packed')
    .where('company_id', '=', company.id)
    .where('kind', 'in', ERASABLE_KINDS)
    .where('owner_id', '=', memberId)
    .execute();
  const records = rows.map(recordIn).filter((record) => !isErasure(record));
  await work.ledger.load(records);
  for (const record of records) {
    work.accept({ ...record, op: randomUUID(), base: record.op, media: [], deleted: true, sealed: new Uint8Array() });
  }
  const files = await db
    .deleteFrom('media')
    .where('company_id', '=', company.id)
    .where('uploader_id', '=', memberId)
    .where('conversation_id', 'is not', null)
    .returning('id')
    .execute();
  for (const { id } of files) work.promise('discard', id);
}

/** Deletes what a member who has gone should not leave behind. Safe to repeat, as a restore does. */
export async function clearAfter(work: Work, member: Pick<MemberRow, 'id' | 'state'>): Promise<void> {
  const backups = await work.db
    .selectFrom('backups')
    .select('id')
    .where('company_id', '=', work.company.id)
    .where('member_id', '=', member.id)
    .execute();
  await dropBackups(
    work,
    backups.map(({ id }) => id),
  );
  // Parts that their backups shared, or that no finished backup names.
  const parts = await work.db
    .deleteFrom('media')
    .where('company_id', '=', work.company.id)
    .where('uploader_id', '=', member.id)
    .where('backup_id', 'is not', null)
    .returning('id')
    .execute();
  for (const { id } of parts) work.promise('discard', id);
  if (member.state === 'erased') await eraseWritings(work, member.id);
}

/** Ends a membership. The company then owes a key that the leaver does not have. */
export async function depart(work: Work, member: MemberRow, state: 'removed' | 'erased'): Promise<void> {
  const { db, company } = work;
  await endSessions(db, member.identity_id);
  await db
    .updateTable('members')
    .set({ state, identity_id: null, wrapped_ring: '', removed_by: work.actor, left_at: work.now })
    .where('company_id', '=', company.id)
    .where('id', '=', member.id)
    .execute();
  await clearAfter(work, { id: member.id, state });
  await cancelInvites(work);
  company.roster_version += 1;
  company.rotation_owed = 1;
  work.announce();
}

export async function dropCompanyRows(db: Db, companyId: Id): Promise<void> {
  const identities = db.selectFrom('members').select('identity_id').where('company_id', '=', companyId);
  await db.deleteFrom('sessions').where('identity_id', 'in', identities).execute();
  for (const table of COMPANY_TABLES) await db.deleteFrom(table).where('company_id', '=', companyId).execute();
  await db.deleteFrom('companies').where('id', '=', companyId).execute();
}

/** Its files and journal follow, by the `journalState` chore. The id is never given out again. */
export async function deleteCompanyRows(db: Db, companyId: Id): Promise<void> {
  await dropCompanyRows(db, companyId);
  await db
    .insertInto('deleted_companies')
    .values({ id: companyId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
