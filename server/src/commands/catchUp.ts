import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { chunks } from '../models/batch';
import { lockCompany, wasDeleted } from '../models/companies';
import type { CompanyRow, Db } from '../models/schema';
import { issueKey, journalIssue, journalState, readEntry, type StateEntry, stateKey } from '../upkeep/journal';
import { adoptFiles } from './copy';
import { replay } from './replay';

/** The names of a company's entries, and its state. */
interface Journalled {
  keys: Set<string>;
  state: StateEntry | null;
}

async function issuedIds(db: Db, companyId: Id): Promise<Id[]> {
  const rows = await db
    .selectFrom('records')
    .select('id')
    .where('company_id', '=', companyId)
    .where('kind', '=', 'certificate')
    .where('status', '=', 'issued')
    .execute();
  return rows.map(({ id }) => id);
}

/** Positive when the journal's state is the later. */
function lead(state: StateEntry | null, company: CompanyRow): number {
  if (!state || state.deleted) return state ? 1 : -1;
  const { epoch, roster_version, state_version = 0 } = state.company;
  return epoch - company.epoch || roster_version - company.roster_version || state_version - company.state_version;
}

async function isAhead(context: Context, db: Db, companyId: Id, { keys, state }: Journalled): Promise<boolean> {
  const company = await lockCompany(db, companyId);
  if (!company) {
    // A database with another key is a new one, and the journal's companies wait for `restore`.
    const isOurs = state !== null && !state.deleted && state.server === context.receipts.publicKey;
    return isOurs && !(await wasDeleted(db, companyId));
  }
  const held = new Set([stateKey(companyId), ...(await issuedIds(db, companyId)).map((id) => issueKey(companyId, id))]);
  // An entry that a chore is about to remove is not news.
  const chores = await db.selectFrom('chores').select('subject').where('company_id', '=', companyId).execute();
  for (const { subject } of chores) held.add(issueKey(companyId, subject ?? ''));
  return lead(state, company) > 0 || [...keys].some((key) => !held.has(key));
}

/** The state goes last, since a restore takes a journal that has one to be whole. */
async function fillJournal(context: Context, companyId: Id, { keys, state }: Journalled): Promise<void> {
  const company = await context.db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirst();
  if (!company) return;
  const missing = (await issuedIds(context.db, companyId)).filter((id) => !keys.has(issueKey(companyId, id)));
  for (const ids of chunks(missing, 50)) await Promise.all(ids.map((id) => journalIssue(context, companyId, id)));
  if (lead(state, company) < 0) await journalState(context, companyId);
}

/**
 * A journal is written after its database, so one that is ahead means that the database was put back. With `mend`, a
 * journal that is behind, lost or new is filled from the database.
 */
export async function catchUpWithJournal(context: Context, { mend }: { mend: boolean }): Promise<void> {
  const companies = await context.db.selectFrom('companies').select('id').execute();
  const entries = new Map(companies.map(({ id }) => [id, new Set<string>()]));
  for await (const key of context.journal.keys()) {
    const companyId = key.slice(0, key.indexOf('/'));
    entries.set(companyId, (entries.get(companyId) ?? new Set<string>()).add(key));
  }

  for (const [companyId, keys] of entries) {
    // Read before the database, which a running server may be adding to.
    const journalled = { keys, state: await readEntry<StateEntry>(context.journal, stateKey(companyId)) };
    await context.db.transaction().execute(async (db) => {
      if (!(await isAhead(context, db, companyId, journalled))) return;
      await replay(context, db, companyId, { isLatest: true });
      if (!(await wasDeleted(db, companyId))) await adoptFiles(context, db, companyId);
      context.log('The journal was ahead of the database, and has been replayed. A company is now in a new epoch.');
    });
    if (mend) await fillJournal(context, companyId, journalled);
  }
}
