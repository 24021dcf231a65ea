import type { Sql } from './ports';

type Cell = string | number | null;

/** Inserts or replaces any number of rows in one statement. */
export async function insertRows<Row extends { [C in keyof Row]: Cell }>(
  sql: Sql,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  const first = rows[0];
  if (!first) return;
  const columns = Object.keys(first) as (keyof Row & string)[];
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  await sql.run(`INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) SELECT ${values} FROM json_each(?)`, [
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  ]);
}

/** Deletes, in one statement, the rows whose `column` holds one of `values`. */
export async function deleteRows(sql: Sql, table: string, column: string, values: readonly string[]): Promise<void> {
  if (values.length === 0) return;
  await sql.run(`DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM json_each(?))`, [JSON.stringify(values)]);
}
