import { explainStorage } from './errors';
import type { Sql } from './ports';

export async function atomically<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some failures, a full disk among them, SQLite has rolled back already and refuses to do so again.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw explainStorage(error);
  }
}
