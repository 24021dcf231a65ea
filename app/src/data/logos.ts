import type { Id } from '@hvac/core/records/common';
import type { Sql } from './ports';
import { insertRows } from './rows';
import type { Projection } from './types';

/** Every logo that a certificate was locked with. */
export const logosProjection: Projection = {
  name: 'logos',
  version: 1,
  kinds: ['certificate'],
  tables: ['logos'],
  schema: 'CREATE TABLE logos (id TEXT PRIMARY KEY) WITHOUT ROWID;',

  apply(sql, written) {
    const ids = written.flatMap(({ kind, body }) => (kind === 'certificate' && body.snapshot?.company.logo?.id) || []);
    const rows = [...new Set(ids)].map((id) => ({ id }));
    return insertRows(sql, 'logos', rows);
  },
};

/** The logos that a PDF made here may need: the company's present one, then older ones. Its parameter is the company's id. */
export const LOGOS = `SELECT logo FROM (SELECT payload ->> '$.body.logo.id' AS logo FROM records WHERE id = ?) WHERE logo IS NOT NULL
  UNION ALL SELECT id FROM logos`;

export async function neededLogos(sql: Sql, companyId: Id): Promise<Id[]> {
  return [...new Set((await sql.all<{ logo: Id }>(LOGOS, [companyId])).map(({ logo }) => logo))];
}
