import { pack, unpack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { lockCompany, wasDeleted } from '../models/companies';
import { rowsOfKind, rowsWithIds } from '../models/records';
import type { CompanyRow, MemberRow, RecordRow } from '../models/schema';
import { type BlobStore, getBytes, putBytes } from '../storage/blobStore';

/*
 * The journal holds what a restore must never undo, apart from the database. Each company has one `state` entry,
 * rewritten whenever its members, keys or plan change, and one entry for each issued certificate.
 */

export type StateEntry =
  | { format: 1; deleted: true }
  | { format: 1; deleted: false; company: CompanyRow; members: MemberRow[]; records: RecordRow[] };

export interface IssueEntry {
  format: 1;
  row: RecordRow;
}

export const stateKey = (companyId: Id): string => `${companyId}/state`;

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

/** Written under the company's lock, so that an older state never overwrites a newer one. */
export async function journalState(context: Context, companyId: Id): Promise<void> {
  const exists = await context.db.transaction().execute(async (db) => {
    const company = await lockCompany(db, companyId);
    if (!company) return false;
    const members = await db.selectFrom('members').selectAll().where('company_id', '=', companyId).execute();
    const records = [
      ...(await rowsOfKind(db, companyId, 'member')),
      ...(await rowsOfKind(db, companyId, 'keyRotation')),
    ];
    const entry: StateEntry = { format: 1, deleted: false, company, members, records };
    await putBytes(context.journal, stateKey(companyId), pack(entry));
    return true;
  });
  if (!exists) await purge(context, companyId);
}

export async function journalIssue({ db, journal }: Context, companyId: Id, certificateId: Id): Promise<void> {
  const key = `${companyId}/issued-${certificateId}`;
  const [row] = await rowsWithIds(db, companyId, [certificateId]);
  if (!row) return;
  await putBytes(journal, key, pack({ format: 1, row } satisfies IssueEntry));
  // The company may have been deleted, and its journal purged, while this was being written.
  if (await wasDeleted(db, companyId)) await journal.remove(key);
}
