import { COVERED, SITE_COVERED } from '@hvac/core/customers/erasure';
import type { Customer } from '@hvac/core/customers/records';
import type { Sql } from '../ports';
import type { Held } from '../versions';

/** Needs attention must not go on offering a value that has been erased. Says whether any note went. */
export async function dropErasedClashes(sql: Sql, records: readonly Held[]): Promise<boolean> {
  let dropped = false;
  for (const { kind, id, payload } of records) {
    const body = kind === 'customer' || kind === 'site' ? (payload.body as Partial<Customer> | null) : null;
    for (const time of ['erasedAt', 'nameErasedAt'] as const) {
      if (typeof body?.[time] !== 'string') continue;
      const notes = await sql.all(
        `DELETE FROM attention WHERE record_id = ? AND reason = 'clash' AND ifnull(detail ->> 'erasedAt', '') < ?
           AND detail ->> 'field' IN (SELECT value FROM json_each(?)) RETURNING id`,
        [id, body[time], JSON.stringify(kind === 'site' ? SITE_COVERED : COVERED[time])],
      );
      dropped ||= notes.length > 0;
    }
  }
  return dropped;
}
