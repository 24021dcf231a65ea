import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { type Config, OperatorError } from '../config/config';
import { putRows } from '../models/batch';
import type { Purpose } from '../models/hold';
import type { Db } from '../models/schema';

/** Where a server last kept its journal and files, so that a command with fewer settings finds them. No secret is in it. */
export interface Places {
  dataDir: string | null;
  /** Null for the data folder or the bucket. */
  journalDir: string | null;
  bucket: string | null;
}

const SETTING = 'places';

export function placesOf({ dataDir, journalDir, s3 }: Config): Places {
  const [data, journal] = [dataDir && resolve(dataDir), journalDir && resolve(journalDir)];
  // A data folder can be moved or copied, and its journal goes with it.
  const isDefault = data && !s3 && journal === join(data, 'journal');
  return { dataDir: data, journalDir: isDefault ? null : journal, bucket: s3?.bucket ?? null };
}

export async function rememberedPlaces(db: Db): Promise<Places | undefined> {
  const row = await db.selectFrom('settings').select('value').where('name', '=', SETTING).executeTakeFirst();
  return row && (JSON.parse(row.value) as Places);
}

export function rememberPlaces(db: Db, config: Config): Promise<void> {
  return putRows(db, 'settings', [{ name: SETTING, value: JSON.stringify(placesOf(config)) }]);
}

/** Fills in what the settings leave unsaid. A setting that is given wins, which is how a journal or the files are moved. */
export function withPlaces(given: Config, known: Places | undefined, purpose: Purpose | undefined): Config {
  if (!known) return given;
  let config = given;
  if (known.bucket && !given.s3 && !(purpose === 'restore' && (given.journalGiven || known.journalDir))) {
    throw new OperatorError(
      `This server keeps its files in the bucket ${known.bucket}. Give S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY as the server has them.`,
    );
  }
  // A PostgreSQL database is found without its folder, so a command may have been given none.
  if (given.databaseUrl && purpose !== 'serve' && known.dataDir && existsSync(known.dataDir)) {
    const journalDir = given.journalGiven || given.s3 ? given.journalDir : join(known.dataDir, 'journal');
    config = { ...config, dataDir: known.dataDir, journalDir };
  }
  if (given.journalGiven || !known.journalDir) return config;
  if (existsSync(known.journalDir)) return { ...config, journalDir: known.journalDir };
  if (purpose === 'restore') return config;
  throw new OperatorError(
    `This server's journal was in ${known.journalDir}, which is not there. Mount it, or name its new place with JOURNAL_DIR.`,
  );
}
