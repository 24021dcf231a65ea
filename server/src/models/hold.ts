import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Client } from 'pg';
import { OperatorError } from '../config/config';

/** What needs the database to itself: servers exclude a restore, and on SQLite each other. */
export type Purpose = 'serve' | 'restore';
export type Release = () => Promise<void>;

/** SQLite's lock on an empty file. The system drops it with the process, so a crash leaves nothing to clear. */
export function holdFolder(folder: string): Release {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(folder, '.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`A server or a restore is already using ${folder}. Stop it first. Nothing was changed.`);
  }
  return async () => void lock.close();
}

/** Any number, so long as every instance uses it. */
const ADVISORY_LOCK = 48_562_243;
const RETRY_MS = 1_000;

/** The lock lasts as long as its connection, so it is taken again whenever that is lost. */
export async function holdPostgres(connectionString: string, purpose: Purpose): Promise<Release> {
  const { default: pg } = await import('pg');
  const query = `select pg_try_advisory_lock${purpose === 'serve' ? '_shared' : ''}(${ADVISORY_LOCK}) as held`;
  let [client, timer, isReleased]: [Client?, NodeJS.Timeout?, boolean?] = [];

  async function take(): Promise<void> {
    const next = (client = new pg.Client({ connectionString, connectionTimeoutMillis: 15_000 }));
    next.on('error', () => undefined);
    try {
      await next.connect();
      if (!(await next.query<{ held: boolean }>(query)).rows[0]?.held)
        throw new OperatorError('A server or a restore is using this database. Stop it first. Nothing was changed.');
    } catch (error) {
      await next.end();
      throw error;
    }
    next.once('end', takeAgain);
  }
  function takeAgain(): void {
    if (!isReleased) timer = setTimeout(() => void take().catch(takeAgain), RETRY_MS).unref();
  }

  await take();
  return async () => {
    isReleased = true;
    clearTimeout(timer);
    await client?.end();
  };
}
