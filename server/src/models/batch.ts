import { CompiledQuery, PostgresAdapter } from 'kysely';
import { type Db, PRIMARY_KEYS, type Table, type Tables } from './schema';

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

export function* chunks<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Runs a query with an `in` list over any number of values, within both databases' parameter limits. */
export async function inChunks<Item, Row>(
  items: readonly Item[],
  query: (some: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const some of chunks(items, 1_000)) rows.push(...(await query(some)));
  return rows;
}

/**
 * Inserts rows, or replaces those with the same primary key. The SQL is written here because the query builder would
 * make a syntax node of every value, which costs more than the insert.
 */
export async function putRows<Name extends Table>(db: Db, table: Name, rows: readonly Tables[Name][]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first) as (keyof Tables[Name] & string)[];
  const key: string[] = PRIMARY_KEYS[table];
  const updates = columns.filter((column) => !key.includes(column)).map((column) => `${column} = excluded.${column}`);
  const onConflict = `on conflict (${key.join()}) do ${updates.length > 0 ? `update set ${updates.join()}` : 'nothing'}`;
  const numbered = isPostgres(db);

  for (const some of chunks(rows, 200)) {
    const values: unknown[] = [];
    const tuples = some.map((row) => {
      const marks = columns.map((column) => {
        values.push(row[column]);
        return numbered ? `$${values.length}` : '?';
      });
      return `(${marks.join()})`;
    });
    await db.executeQuery(
      CompiledQuery.raw(`insert into ${table} (${columns.join()}) values ${tuples.join()} ${onConflict}`, values),
    );
  }
}
