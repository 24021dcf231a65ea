import type { Id } from '@hvac/core/records/common';
import type { Sql, SqlValue } from './ports';
import { deleteRows, insertRows } from './rows';
import { AMONG, versionOf, type Version, type VersionRow } from './versions';

/** A write that the server has not accepted. A record's entries form a chain, each based on the one before. */
export interface Entry extends Version {
  position: number;
  base: Id | null;
  /** Why the server said no. It holds back the record's whole chain. */
  refusal: string | null;
}

export type NewEntry = Version & Pick<Entry, 'base'> & Partial<Pick<Entry, 'position'>>;

type EntryRow = VersionRow & Pick<Entry, 'position' | 'base' | 'refusal'>;

export async function selectEntries(sql: Sql, where: string, params: SqlValue[]): Promise<Entry[]> {
  const rows = await sql.all<EntryRow>(`SELECT * FROM outbox WHERE ${where}`, params);
  return rows.map((row) => ({
    ...versionOf(row),
    position: row.position,
    base: row.base,
    refusal: row.refusal,
  }));
}

/** Each record's entries, oldest first. */
export async function chainsOf(sql: Sql, ids: readonly Id[]): Promise<Map<Id, Entry[]>> {
  const chains = new Map<Id, Entry[]>();
  if (ids.length === 0) return chains;
  for (const entry of await selectEntries(sql, `id ${AMONG} ORDER BY position`, [JSON.stringify(ids)])) {
    chains.set(entry.id, [...(chains.get(entry.id) ?? []), entry]);
  }
  return chains;
}

/** An entry with a position replaces the one that is there. */
export function enqueue(sql: Sql, entries: readonly NewEntry[]): Promise<void> {
  return insertRows(
    sql,
    'outbox',
    entries.map(({ position = null, id, kind, op, base, author, text }) => ({
      position,
      id,
      kind,
      op,
      base,
      author,
      payload: text,
    })),
  );
}

/** The version that a record's chain starts from, kept for merging and for undoing. */
export function keepAncestors(sql: Sql, versions: readonly Version[]): Promise<void> {
  return insertRows(
    sql,
    'ancestors',
    versions.map(({ id, op, author, text }) => ({ id, op, author, payload: text })),
  );
}

export async function ancestorOf(sql: Sql, { kind, id }: Version): Promise<Version | null> {
  const [row] = await sql.all<VersionRow>('SELECT ? AS kind, * FROM ancestors WHERE id = ?', [kind, id]);
  return row ? versionOf(row) : null;
}

export async function dropChains(sql: Sql, ids: readonly Id[]): Promise<void> {
  await deleteRows(sql, 'outbox', 'id', ids);
  await deleteRows(sql, 'ancestors', 'id', ids);
}
