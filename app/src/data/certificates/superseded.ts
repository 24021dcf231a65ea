import { supersessions, type Numbered } from '@hvac/core/certificates/supersession';
import type { Id } from '@hvac/core/records/common';
import type { Sql } from '../ports';

/** Part of the certificates projection. A certificate, its corrections and its mail events can arrive in any order. */
export async function markStanding(sql: Sql, touched: readonly Id[]): Promise<void> {
  if (touched.length === 0) return;
  const corrections = await sql.all<Numbered & { supersededBy: string | null }>(
    'SELECT id, correctsId, number, supersededBy FROM certificates WHERE correctsId IS NOT NULL AND number IS NOT NULL',
  );
  const replaced = supersessions(corrections);
  const outdated = corrections.filter(({ id, supersededBy }) => supersededBy !== (replaced.get(id) ?? null));
  const marks = [...touched, ...outdated.map(({ id }) => id)].map((id) => [id, replaced.get(id) ?? null]);
  await sql.run(
    `UPDATE certificates
     SET supersededBy = mark.value,
         toEmail = number IS NOT NULL AND mark.value IS NULL AND certificates.id NOT IN (SELECT id FROM emailed)
     FROM json_each(?) mark WHERE certificates.id = mark.key`,
    [JSON.stringify(Object.fromEntries(marks))],
  );
}
