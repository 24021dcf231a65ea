import { survivorsOf } from '@hvac/core/customers/survivors';
import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import type { Sql } from '../ports';
import { deleteRows, insertRows } from '../rows';
import type { AnyStored, Reader } from '../types';

/* A merge rewrites nothing that names the merged record. Its id is resolved here, whenever it is read. */

export type Mergeable = 'customer' | 'site' | 'unit';

export const MERGES_SCHEMA = `
  CREATE TABLE merges (id TEXT PRIMARY KEY, kind TEXT, target TEXT) WITHOUT ROWID;
  CREATE TABLE merged (id TEXT PRIMARY KEY, survivor TEXT) WITHOUT ROWID;
  CREATE INDEX merged_survivor ON merged (survivor);
  CREATE TABLE regrouped (id TEXT PRIMARY KEY) WITHOUT ROWID;`;

/** SQL for the id that a customer, site or unit now goes by. Give a parameter or a column with its table's name. */
export const survivorSql = (id: string): string =>
  `ifnull((SELECT m.survivor FROM merged m WHERE m.id = ${id}), ${id})`;

/** SQL to follow IN: every id that the record has gone by, given any of them. A parameter must be numbered. */
export const allIdsSql = (id: string): string =>
  `(SELECT ${survivorSql(id)} UNION ALL SELECT former.id FROM merged former WHERE former.survivor = ${survivorSql(id)})`;

/** SQL that is true of a record which has not been merged away. */
export const standsSql = (id: string): string => `${id} NOT IN (SELECT id FROM merged)`;

/** The surviving id, and then the former ones. */
export async function allIds(reader: Reader, id: Id): Promise<[Id, ...Id[]]> {
  const rows = await reader.query<{ id: Id }>(
    `WITH ids (id) AS ${allIdsSql('?1')} SELECT id FROM ids ORDER BY id <> ${survivorSql('?1')}, id`,
    [id],
  );
  return rows.map((row) => row.id) as [Id, ...Id[]];
}

export const survivorId = async (reader: Reader, id: Id): Promise<Id> => (await allIds(reader, id))[0];

/** `reader.get` for an id that may have been merged since it was stored. */
export async function getSurvivor<K extends Mergeable>(
  reader: Reader,
  kind: K,
  id: Id | null | undefined,
): Promise<Stored<K> | null> {
  return id ? reader.get(kind, await survivorId(reader, id)) : null;
}

/** Each merged-away id with its survivor, for work on many records at once. */
export async function mergedIds(reader: Reader): Promise<Map<Id, Id>> {
  const rows = await reader.query<{ id: Id; survivor: Id }>('SELECT id, survivor FROM merged');
  return new Map(rows.map(({ id, survivor }) => [id, survivor]));
}

/** For later projections: the units that the batch in hand merged, parted or put under another surviving site. */
export async function regroupedUnits(sql: Sql): Promise<Id[]> {
  const rows = await sql.all<{ id: Id }>(
    `SELECT id FROM units WHERE id IN (SELECT id FROM regrouped)
     UNION SELECT id FROM units WHERE siteId IN (SELECT id FROM regrouped)`,
  );
  return rows.map(({ id }) => id);
}

/** Part of the customers projection. A merge into a record that is deleted, or has yet to arrive, has no effect. */
export async function followMerges(
  sql: Sql,
  written: readonly AnyStored[],
  removed: readonly { id: Id }[],
): Promise<void> {
  const touched = [...written, ...removed].map(({ id }) => id);
  const pointers = (written as Stored<Mergeable>[]).flatMap(({ id, kind, body }) =>
    body.mergedInto ? { id, kind, target: body.mergedInto } : [],
  );
  await deleteRows(sql, 'merges', 'id', touched);
  await insertRows(sql, 'merges', pointers);
  const rows = await sql.all<{ source: 'merges' | 'merged' | 'regrouped'; id: Id; target: Id }>(
    `SELECT 'merges' AS source, m.id, target FROM merges m
       CROSS JOIN records r ON r.id = target AND r.kind = m.kind AND NOT r.deleted
     UNION ALL SELECT 'merged', id, survivor FROM merged
     UNION ALL SELECT 'regrouped', id, id FROM regrouped`,
  );
  if (rows.length === 0) return;

  const from = (table: string): Map<Id, Id> =>
    new Map(rows.filter(({ source }) => source === table).map(({ id, target }) => [id, target]));
  const [before, after] = [from('merged'), survivorsOf(from('merges'))];
  const changed = [...new Set([...before.keys(), ...after.keys()])].filter((id) => before.get(id) !== after.get(id));
  const regrouped = changed.flatMap((id) => [id, before.get(id) ?? id, after.get(id) ?? id]).map((id) => ({ id }));
  const survivors = changed.filter((id) => after.has(id)).map((id) => ({ id, survivor: after.get(id) ?? id }));
  await deleteRows(sql, 'merged', 'id', changed);
  await insertRows(sql, 'merged', survivors);
  await sql.run('DELETE FROM regrouped');
  await insertRows(sql, 'regrouped', regrouped);
  for (const [table, parent] of Object.entries({ sites: 'customerId', units: 'siteId' })) {
    await sql.run(
      `UPDATE ${table} SET ${parent} = ${survivorSql(`${table}.filedUnder`)}
       WHERE ${parent} IN (SELECT id FROM merged UNION ALL SELECT id FROM regrouped)`,
    );
  }
}
