import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../config/config';
import type { Context } from '../context';
import { instant } from '../time';
import { isPostgres } from '../models/batch';
import { openSqlite, SQLITE_FILE } from '../models/database';
import type { BlobStore } from '../storage/blobStore';
import { folderStore } from '../storage/folderStore';
import { type Places, placesOf } from '../storage/places';
import { MEDIA_FOLDER } from '../storage/stores';
import { copyFiles, copyTables } from './copy';

/** Written last, so a folder without it is not a backup. */
export const MANIFEST_FILE = 'backup.json';

/** A line for each file in `media/`, as `sha256sum` writes them. */
export const CHECKSUMS_FILE = 'media.sha256';

export interface Manifest {
  format: 1;
  createdAt: string;
  databaseSha256: string;
  checksumsSha256: string;
  /** For a restore that finds no database to ask. The first release left it out. */
  places?: Places;
}

export async function fileSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

export async function checksumLine(folder: string, key: string): Promise<string> {
  const path = `${MEDIA_FOLDER}/${key}`;
  return `${await fileSha256(join(folder, path))}  ${path}`;
}

async function* checksumLines(folder: string, files: BlobStore): AsyncGenerator<string> {
  for await (const key of files.keys()) yield `${await checksumLine(folder, key)}\n`;
}

/** One moment of the database, as SQLite whichever it came from, with the files that it lists. The server can keep running. */
export async function backUp(context: Context, folder: string, { withFiles = true } = {}): Promise<void> {
  const { db } = context;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Give each backup a new folder.`);
  const file = join(folder, SQLITE_FILE);
  const createdAt = instant(context);

  if (!isPostgres(db)) await sql`vacuum into ${file}`.execute(db);
  const files = await folderStore(join(folder, MEDIA_FOLDER));
  const copy = await openSqlite(file);
  try {
    if (isPostgres(db)) {
      await db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((snapshot) => copy.transaction().execute((target) => copyTables(snapshot, target)));
    }
    for (const table of ['sessions', 'invites'] as const) await copy.deleteFrom(table).execute();
    if (withFiles) await copyFiles(copy, context.media, files);
  } finally {
    await copy.destroy();
  }
  const checksums = join(folder, CHECKSUMS_FILE);
  await writeFile(checksums, checksumLines(folder, files), { flush: true });
  const manifest: Manifest = {
    format: 1,
    createdAt,
    databaseSha256: await fileSha256(file),
    checksumsSha256: await fileSha256(checksums),
    places: placesOf(context.config),
  };
  await writeFile(join(folder, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
}
