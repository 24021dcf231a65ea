import { sql } from 'kysely';
import { isPostgres } from './batch';
import type { Db } from './schema';

/**
 * Leaves no copy of what has been deleted in SQLite's files. Until a checkpoint the database file holds the old pages, and
 * even after an ordinary one the log does. It fails, and does not hold up the server, while another process is reading.
 */
export async function emptyLog(db: Db): Promise<void> {
  if (isPostgres(db)) return;
  await db.connection().execute(async (connection) => {
    const pragma = async (text: string): Promise<Record<string, number> | undefined> =>
      (await sql.raw<Record<string, number>>(`pragma ${text}`).execute(connection)).rows[0];
    const wait = (await pragma('busy_timeout'))?.timeout;
    await pragma('busy_timeout = 250');
    try {
      if ((await pragma('wal_checkpoint(truncate)'))?.busy) throw new Error('The database is being read.');
    } finally {
      await pragma(`busy_timeout = ${wait}`);
    }
  });
}
