import type { Id } from '@hvac/core/records/common';
import type { Sql } from './ports';
import type { Transaction } from './transaction';
import { AMONG } from './versions';

/** `kept` until a record on the server names it, then `owed` until the server is known to have it. */
export type FileState = 'kept' | 'owed' | 'stored';

export async function moveFiles(tx: Transaction, ids: readonly Id[], to: FileState, from?: FileState): Promise<void> {
  if (ids.length === 0) return;
  const moved = await tx.sql.all<{ id: Id }>(
    `UPDATE files SET state = ? WHERE id ${AMONG} AND state = coalesce(?, state) RETURNING id`,
    [to, JSON.stringify(ids), from ?? null],
  );
  if (moved.length > 0) tx.kinds.add('file');
}

export async function owedFiles(sql: Sql, limit: number): Promise<Id[]> {
  const rows = await sql.all<{ id: Id }>("SELECT id FROM files WHERE state = 'owed' LIMIT ?", [limit]);
  return rows.map(({ id }) => id);
}

/** Files that no record names. One that was never uploaded gets until `addedBefore` for its record to be saved. */
export async function unnamedFiles(sql: Sql, addedBefore: Date): Promise<Id[]> {
  const rows = await sql.all<{ id: Id }>(
    `SELECT id FROM files WHERE (state = 'stored' OR added_at < ?)
       AND id NOT IN (SELECT link.value FROM records, json_each(links) link WHERE links IS NOT NULL)
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE instr(payload, files.id))
       AND NOT EXISTS (SELECT 1 FROM attention WHERE reason = 'missed' AND instr(detail, files.id))`,
    [addedBefore.toISOString()],
  );
  return rows.map(({ id }) => id);
}
