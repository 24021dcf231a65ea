import { countOf } from '@hvac/core/protocol/terms';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { instant } from '../time';
import { chunks, putRows } from '../models/batch';
import { getCompany, nextEpoch, wasDeleted } from '../models/companies';
import { clearAfter, deleteCompanyRows, dropCompanyRows } from '../models/departures';
import { epochStart, recordIn } from '../models/records';
import type { CompanyRow, Db, MemberRow, RecordRow } from '../models/schema';
import { endSessions } from '../models/sessions';
import { Work } from '../models/work';
import { type IssueEntry, readEntry, type StateEntry, stateKey } from '../upkeep/journal';

/** Each batch is its own `Work`, so that years of certificates are never in memory together. */
async function bringForward(context: Context, db: Db, company: CompanyRow, rows: RecordRow[]): Promise<void> {
  const work = new Work(db, company, instant(context));
  const entries = rows.map((row) => ({ row, record: recordIn(row) }));
  await work.ledger.load(entries.map(({ record }) => record));
  for (const { row, record } of entries) {
    const held = work.ledger.current(row);
    if (record.issue) company.next_number = Math.max(company.next_number, countOf(record.issue.number) + 1);
    if (!held || (record.issue ? held.status !== 'issued' : row.seq > held.seq)) work.ledger.put(record, row.owner_id);
  }
  await work.save();
}

async function seat(db: Db, companyId: Id, members: MemberRow[]): Promise<void> {
  // A new recovery code, sign-in or removal ended these sessions, and the older database has them again.
  for (const held of await db.selectFrom('members').selectAll().where('company_id', '=', companyId).execute()) {
    const later = members.find(({ id }) => id === held.id);
    if (later?.wrapped_ring !== held.wrapped_ring || later.identity_id !== held.identity_id)
      await endSessions(db, held.identity_id);
  }
  // Since the backup, an identity may have moved here from another company, or from another member.
  const identities = members.flatMap(({ identity_id }) => identity_id ?? []);
  if (identities.length > 0)
    await db.updateTable('members').set({ identity_id: null }).where('identity_id', 'in', identities).execute();
  await putRows(db, 'members', members);
}

interface Circumstances {
  /** The epoch of the database that the backup replaced. */
  replacedEpoch?: number;
  /** The database is the latest that there is, so it needs no confirmation if its members are newer than the journal's. */
  isLatest?: boolean;
}

/** Brings one company from the backup's moment up to its journal, in a new epoch. Returns whether it waits for a master. */
export async function replay(
  context: Context,
  db: Db,
  companyId: Id,
  { replacedEpoch, isLatest }: Circumstances,
): Promise<boolean> {
  const { journal } = context;
  const state = await readEntry<StateEntry>(journal, stateKey(companyId));
  const promiseState = { company_id: companyId, id: companyId, task: 'journalState', subject: null } as const;
  if (state?.deleted || (await wasDeleted(db, companyId))) {
    await deleteCompanyRows(db, companyId);
    await putRows(db, 'chores', [promiseState]);
    return false;
  }

  let backedUp = await db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirst();
  if (state && backedUp && state.company.first_epoch > backedUp.first_epoch) {
    // It has since been brought back from a saved copy, with new keys that open nothing in this backup.
    await dropCompanyRows(db, companyId);
    backedUp = undefined;
  }
  // A journal older than the backup says nothing of what came after it.
  const current = state && state.company.roster_version >= (backedUp?.roster_version ?? 0) ? state : null;
  const latest = current?.company ?? backedUp;
  if (!latest) return false;

  const epoch = nextEpoch(context, backedUp?.epoch, state?.company.epoch, replacedEpoch);
  const row: CompanyRow = {
    ...latest,
    epoch,
    position: epochStart(epoch),
    next_number: Math.max(latest.next_number, backedUp?.next_number ?? 0),
    unconfirmed: current || isLatest ? latest.unconfirmed : 1,
    restored_at: instant(context),
  };
  await putRows(db, 'companies', [row]);
  // An entry from an earlier release lacks the later columns.
  const company = await getCompany(db, companyId);
  await db.deleteFrom('invites').where('company_id', '=', companyId).execute();
  await putRows(db, 'chores', [promiseState]);

  if (current) {
    await seat(db, companyId, current.members);
    await bringForward(context, db, company, current.records);
    const work = new Work(db, company, instant(context));
    for (const member of current.members) if (member.state !== 'active') await clearAfter(work, member);
    await work.save();
  }

  const issued: string[] = [];
  for await (const key of journal.keys(companyId)) if (key !== stateKey(companyId)) issued.push(key);
  for (const keys of chunks(issued, 50)) {
    const entries = await Promise.all(keys.map((key) => readEntry<IssueEntry>(journal, key)));
    await bringForward(
      context,
      db,
      company,
      entries.flatMap((entry) => entry?.row ?? []),
    );
  }
  return company.unconfirmed === 1;
}
