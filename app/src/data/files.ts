import type { Id, Instant } from '@hvac/core/records/common';
import { LOGOS } from './logos';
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

export async function bytesHeld(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ bytes: number }>('SELECT total(bytes) AS bytes FROM files');
  return row?.bytes ?? 0;
}

/** Format 1 kept no sizes. A few hundred are measured at each launch. */
export async function unmeasuredFiles(sql: Sql): Promise<Id[]> {
  return (await sql.all<{ id: Id }>('SELECT id FROM files WHERE bytes IS NULL LIMIT 500')).map(({ id }) => id);
}

export function noteUsed(sql: Sql, used: readonly (readonly [id: Id, at: Instant])[]): Promise<void> {
  return sql.run('UPDATE files SET used_at = value ->> 1 FROM json_each(?) WHERE files.id = value ->> 0', [
    JSON.stringify(used),
  ]);
}

/** The least recently used files that come to so many bytes. Never one that is unsent, was added here lately, or is a logo. */
export async function spareFiles(sql: Sql, companyId: Id, bytes: number, addedBefore: Date): Promise<Id[]> {
  const rows = await sql.all<{ id: Id }>(
    `SELECT id FROM (
       SELECT id, sum(bytes) OVER (ORDER BY coalesce(used_at, added_at), id) - bytes AS before FROM files
       WHERE state = 'stored' AND (fetched OR added_at < ?) AND id NOT IN (${LOGOS})
     ) WHERE before < ?`,
    [addedBefore.toISOString(), companyId, bytes],
  );
  return rows.map(({ id }) => id);
}
