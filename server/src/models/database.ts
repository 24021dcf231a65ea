import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, type SqliteDatabase, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Config } from '../config/config';
import { type Log, logFailure } from '../log';
import { migrate } from './migrations';
import type { Db } from './schema';

export const SQLITE_FILE = 'database.sqlite';
const STATEMENTS_KEPT = 300;

/** Kysely prepares every statement afresh. This keeps the recent ones. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => void database.close(),
    prepare(text) {
      // A transaction takes the write lock at once, so that it waits for an operator's command instead of failing.
      const statement = statements.get(text) ?? database.prepare(text === 'begin' ? 'begin immediate' : text);
      if (statements.size >= STATEMENTS_KEPT) statements.clear();
      statements.set(text, statement);
      return statement;
    },
  };
}

async function migrated(db: Db): Promise<Db> {
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export function openSqlite(file: string): Promise<Db> {
  const database = new Sqlite(file, { timeout: 30_000 });
  // Every commit is flushed before it is acknowledged, and what is deleted is overwritten.
  for (const pragma of ['page_size = 8192', 'journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON']) {
    database.pragma(pragma);
  }
  database.pragma('temp_store = MEMORY');
  // At the default, every large batch would be followed by a checkpoint and its two further flushes.
  database.pragma('wal_autocheckpoint = 4000');
  return migrated(new Kysely({ dialect: new SqliteDialect({ database: reusingStatements(database) }) }));
}

async function openPostgres(connectionString: string, log: Log): Promise<Db> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 15_000 });
  // A lost connection is reported on its client, and would end the process if nothing listened.
  pool.on('connect', (client) => client.on('error', (error) => logFailure(log, 'A database connection', error)));
  pool.on('error', () => undefined);
  return migrated(new Kysely({ dialect: new PostgresDialect({ pool }) }));
}

export function openDatabase({ databaseUrl, dataDir }: Config, log: Log): Promise<Db> {
  if (databaseUrl) return openPostgres(databaseUrl, log);
  if (!dataDir) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, SQLITE_FILE));
}

export function isUniqueViolation(error: unknown): boolean {
  const { code } = Object(error) as { code?: string };
  return code === '23505' || code === 'SQLITE_CONSTRAINT_UNIQUE' || code === 'SQLITE_CONSTRAINT_PRIMARYKEY';
}
