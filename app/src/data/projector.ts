import { atomically } from './atomically';
import type { Sql } from './ports';
import { insertRows } from './rows';
import type { Projection } from './types';
import { AMONG, heldPage, isShown, pagesOf, storedOf, type Held } from './versions';

export async function project(sql: Sql, projections: readonly Projection[], records: readonly Held[]): Promise<void> {
  for (const projection of projections) {
    const own = records.filter(({ kind }) => projection.kinds.includes(kind));
    if (own.length === 0) continue;
    const written = own.filter(isShown).map(storedOf);
    const removed = own.filter((record) => !isShown(record)).map(({ kind, id }) => ({ kind, id }));
    await projection.apply(sql, written, removed);
  }
}

const definitionOf = ({ version, schema }: Projection): string => `${version} ${schema}`;

/** Rebuilds them all when any has changed, since one may read another's tables. */
export async function prepareProjections(sql: Sql, projections: readonly Projection[]): Promise<void> {
  const built = await sql.all<{ name: string; definition: string; tables: string }>('SELECT * FROM projections');
  const isBuilt = (projection: Projection): boolean => built.some((row) => row.definition === definitionOf(projection));
  if (built.length === projections.length && projections.every(isBuilt)) return;

  await atomically(sql, async () => {
    const drops = built.flatMap(({ tables }) => JSON.parse(tables) as string[]).map((t) => `DROP TABLE IF EXISTS ${t}`);
    await sql.exec([...drops, 'DELETE FROM projections', ...projections.map(({ schema }) => schema)].join(';\n'));
    await insertRows(
      sql,
      'projections',
      projections.map((each) => ({
        name: each.name,
        definition: definitionOf(each),
        tables: JSON.stringify(each.tables),
      })),
    );
    const kinds = JSON.stringify(projections.flatMap((projection) => projection.kinds));
    const pages = pagesOf((after) => heldPage(sql, after, `NOT r.deleted AND +r.kind ${AMONG}`, [kinds]));
    for await (const page of pages) await project(sql, projections, page);
  });
}
