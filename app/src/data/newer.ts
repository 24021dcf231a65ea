import type { Sql } from './ports';
import { deleteRows, insertRows } from './rows';
import { needsUpdate, type Version } from './versions';

/* One note stands for all the records that a later release wrote. It names none of them, and only an update clears it. */

const reason = 'updateNeeded';

export async function askForUpdate(sql: Sql, records: readonly Version[]): Promise<void> {
  const newer = records.find(needsUpdate);
  if (!newer) return;
  await insertRows(sql, 'attention', [
    { id: reason, reason, kind: newer.kind, record_id: '', at: '', detail: JSON.stringify({ reason }) },
  ]);
}

export const forgetUpdate = (sql: Sql): Promise<void> => deleteRows(sql, 'attention', 'id', [reason]);
