import type { Id } from '@hvac/core/records/common';
import { linksOf, parentOf } from '@hvac/core/records/links';
import type { Sql } from './ports';
import type { Version } from './versions';

/** The columns of `records` that are worked out from the body. */
export function linkColumns({ kind, payload: { body } }: Version): { parent_id: Id | null; links: string | null } {
  const links = linksOf(kind, body);
  return { parent_id: parentOf(kind, body), links: links.length > 0 ? JSON.stringify(links) : null };
}

/** Puts them right where an earlier release, which knew less of these kinds, worked them out. */
export async function relink(sql: Sql, records: readonly Version[]): Promise<void> {
  await sql.run(
    `UPDATE records SET parent_id = value ->> 'parent_id', links = value ->> 'links' FROM json_each(?)
     WHERE records.id = value ->> 'id' AND (parent_id IS NOT value ->> 'parent_id' OR links IS NOT value ->> 'links')`,
    [JSON.stringify(records.map((record) => ({ id: record.id, ...linkColumns(record) })))],
  );
}
