import { definitionOf, KINDS } from '@hvac/core/records/kinds';
import { atomically } from './atomically';
import { relink } from './links';
import { askForUpdate, forgetUpdate } from './newer';
import type { Sql } from './ports';
import { insertRows } from './rows';
import type { Projection } from './types';
import { heldPage, isShown, pagesOf, storedOf, type Held } from './versions';

export async function project(sql: Sql, projections: readonly Projection[], records: readonly Held[]): Promise<void> {
  await askForUpdate(sql, records);
  for (const projection of projections) {
    const own = records.filter(({ kind }) => projection.kinds.includes(kind));
    if (own.length === 0) continue;
    const written = own.filter(isShown).map(storedOf);
    const removed = own.filter((record) => !isShown(record)).map(({ kind, id }) => ({ kind, id }));
    await projection.apply(sql, written, removed);
  }
}

/** A new version of a kind changes how its stored records read, and may make some readable at last. */
function recipeOf({ version, schema }: Projection): string {
  return `${version} ${KINDS.map((kind) => `${kind}${definitionOf(kind)?.version}`).join()} ${schema}`;
}

/** Rebuilds them all when any has changed, since one may read another's tables. */
export async function prepareProjections(sql: Sql, projections: readonly Projection[]): Promise<void> {
  const built = await sql.all<{ name: string; definition: string; tables: string }>('SELECT * FROM projections');
  const isBuilt = (projection: Projection): boolean => built.some((row) => row.definition === recipeOf(projection));
  if (built.length === projections.length && projections.every(isBuilt)) return;

  await atomically(sql, async () => {
    const drops = built.flatMap(({ tables }) => JSON.parse(tables) as string[]).map((t) => `DROP TABLE IF EXISTS ${t}`);
    await sql.exec([...drops, 'DELETE FROM projections', ...projections.map(({ schema }) => schema)].join(';\n'));
    await insertRows(
      sql,
      'projections',
      projections.map((each) => ({
        name: each.name,
        definition: recipeOf(each),
        tables: JSON.stringify(each.tables),
      })),
    );
    await forgetUpdate(sql);
    for await (const page of pagesOf((after) => heldPage(sql, after, 'NOT r.deleted'))) {
      await relink(sql, page);
      await project(sql, projections, page);
    }
  });
}
