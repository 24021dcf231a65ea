import type { Sql } from './ports';

type Cell = string | number | null;

/** SQLite takes at most 32,766 parameters, and is slow to prepare a statement near that. */
const PARAMETERS_PER_STATEMENT = 4000;

/** Inserts or replaces any number of rows, hundreds to a statement. */
export async function insertRows<Row extends { [C in keyof Row]: Cell }>(
  sql: Sql,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  const first = rows[0];
  if (!first) return;
  const columns = Object.keys(first) as (keyof Row & string)[];
  const slots = `(${columns.map(() => '?').join()})`;
  const size = Math.floor(PARAMETERS_PER_STATEMENT / columns.length);
  for (let start = 0; start < rows.length; start += size) {
    const part = rows.slice(start, start + size);
    const cells: Cell[] = [];
    for (const row of part) for (const column of columns) cells.push(row[column] ?? null);
    await sql.run(`INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES ${part.map(() => slots).join()}`, cells);
  }
}

/** Deletes, in one statement, the rows whose `column` holds one of `values`. */
export async function deleteRows(sql: Sql, table: string, column: string, values: readonly string[]): Promise<void> {
  if (values.length === 0) return;
  await sql.run(`DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM json_each(?))`, [JSON.stringify(values)]);
}
