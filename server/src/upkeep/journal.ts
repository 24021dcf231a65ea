import { pack, unpack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { lockCompany, wasDeleted } from '../models/companies';
import { rowsOfKind, rowsWithIds } from '../models/records';
import type { CompanyRow, Db, MemberRow, RecordRow } from '../models/schema';
import { type BlobStore, getBytes, putBytes } from '../storage/blobStore';

/*
 * The journal holds what a restore must never undo, apart from the database. Each company has one `state` entry,
 * rewritten whenever its members, keys or plan change, and one entry for each issued certificate.
 */

export interface CompanyState {
  company: CompanyRow;
  members: MemberRow[];
  /** Member records and key rotations. */
  records: RecordRow[];
}

/** `server` is the public receipt key. The first release left it out, with any column that came later. */
export type StateEntry = { format: 1; deleted: true } | ({ format: 1; deleted: false; server?: string } & CompanyState);

export interface IssueEntry {
  format: 1;
  row: RecordRow;
}

export const stateKey = (companyId: Id): string => `${companyId}/state`;
export const issueKey = (companyId: Id, id: Id): string => `${companyId}/issued-${id}`;

export async function readEntry<Entry extends StateEntry | IssueEntry>(
  journal: BlobStore,
  key: string,
): Promise<Entry | null> {
  const bytes = await getBytes(journal, key);
  return bytes && (unpack(bytes) as Entry);
}

async function purge({ journal, media }: Context, companyId: Id): Promise<void> {
  await putBytes(journal, stateKey(companyId), pack({ format: 1, deleted: true } satisfies StateEntry));
  for await (const key of journal.keys(companyId)) if (key !== stateKey(companyId)) await journal.remove(key);
  for await (const key of media.keys(companyId)) await media.remove(key);
}

export async function stateOf(db: Db, company: CompanyRow): Promise<CompanyState> {
  const members = await db.selectFrom('members').selectAll().where('company_id', '=', company.id).execute();
  const records = [
    ...(await rowsOfKind(db, company.id, 'member')),
    ...(await rowsOfKind(db, company.id, 'keyRotation')),
  ];
  return { company, members, records };
}

/** Written under the company's lock, so that an older state never overwrites a newer one. */
export async function journalState(context: Context, companyId: Id): Promise<void> {
  const exists = await context.db.transaction().execute(async (db) => {
    const company = await lockCompany(db, companyId);
    if (!company) return false;
    const server = context.receipts.publicKey;
    const entry: StateEntry = { format: 1, deleted: false, server, ...(await stateOf(db, company)) };
    await putBytes(context.journal, stateKey(companyId), pack(entry));
    return true;
  });
  if (!exists) await purge(context, companyId);
}

export async function journalIssue({ db, journal }: Context, companyId: Id, certificateId: Id): Promise<void> {
  const key = issueKey(companyId, certificateId);
  const [row] = await rowsWithIds(db, companyId, [certificateId]);
  if (!row) return journal.remove(key);
  await putBytes(journal, key, pack({ format: 1, row } satisfies IssueEntry));
  // The company may have been deleted, and its journal purged, while this was being written.
  if (await wasDeleted(db, companyId)) await journal.remove(key);
}
