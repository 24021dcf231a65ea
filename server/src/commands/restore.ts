import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Id } from '@hvac/core/records/common';
import { OperatorError } from '../config/config';
import type { Context } from '../context';
import { putRows } from '../models/batch';
import { openSqlite, SQLITE_FILE } from '../models/database';
import { loadReceipts } from '../models/receipts';
import { recordIn, rowsWithIds } from '../models/records';
import type { Db } from '../models/schema';
import type { BlobStore } from '../storage/blobStore';
import { folderReader } from '../storage/folderStore';
import { MEDIA_FOLDER, mediaKey } from '../storage/stores';
import { doLeftoverChores } from '../upkeep/chores';
import { checksumLine, CHECKSUMS_FILE, fileSha256, type Manifest, MANIFEST_FILE } from './backup';
import { copyFiles, copyTables } from './copy';
import { replay } from './replay';

export interface RestoreReport {
  companies: number;
  /** Companies with no journal, which wait for a master's confirmation. */
  unconfirmed: Id[];
  missingFiles: number;
}

async function checkBackup(folder: string): Promise<void> {
  const manifest = await readFile(join(folder, MANIFEST_FILE), 'utf8')
    .then((text) => JSON.parse(text) as Manifest)
    .catch(() => null);
  if (!manifest) throw new OperatorError(`${folder} is not a finished backup: its ${MANIFEST_FILE} cannot be read.`);
  if (manifest.format !== 1) throw new OperatorError('This backup was made by a newer release of hvac-cert.');
  const checksums = { [SQLITE_FILE]: manifest.databaseSha256, [CHECKSUMS_FILE]: manifest.checksumsSha256 };
  for (const [name, checksum] of Object.entries(checksums)) {
    if ((await fileSha256(join(folder, name)).catch(() => null)) !== checksum) {
      throw new OperatorError(`${name} in this backup is damaged. Nothing was changed.`);
    }
  }
}

/** Files are write-once, so a damaged one that was restored could never be replaced. It counts as missing instead. */
async function soundFiles(folder: string): Promise<Pick<BlobStore, 'get'>> {
  const lines = new Set((await readFile(join(folder, CHECKSUMS_FILE), 'utf8')).split('\n'));
  const files = folderReader(join(folder, MEDIA_FOLDER));
  return {
    get: async (key) => (lines.has(await checksumLine(folder, key).catch(() => 'unreadable')) ? files.get(key) : null),
  };
}

/**
 * Files that arrived after the backup are still in the store, but who may read them was lost. Those that an issued
 * certificate names are the company's. The rest are strays until a device uploads them again or the sweep deletes them.
 */
async function adoptFiles({ media }: Context, db: Db, companyId: Id): Promise<void> {
  const listed = await db.selectFrom('media').select('id').where('company_id', '=', companyId).execute();
  const known = new Set(listed.map(({ id }) => mediaKey(companyId, id)));
  for await (const key of media.keys(companyId)) {
    const blob = known.has(key) ? null : await media.get(key);
    if (!blob) continue;
    blob.content.destroy();
    const id = key.slice(companyId.length + 1);
    const names = await db
      .selectFrom('media_names')
      .select('record_id')
      .where('company_id', '=', companyId)
      .where('media_id', '=', id)
      .execute();
    const rows = await rowsWithIds(
      db,
      companyId,
      names.map(({ record_id }) => record_id),
    );
    const issued = rows.find(({ status }) => status === 'issued');
    const uploader_id = issued && rows.every((row) => !row.conversation_id) ? recordIn(issued).author : null;
    await putRows(db, 'media', [
      {
        company_id: companyId,
        id,
        bytes: blob.bytes,
        uploader_id,
        conversation_id: null,
        backup_id: null,
        unnamed_since: null,
      },
    ]);
  }
}

async function replaceWith(context: Context, db: Db, backup: Db, folder: string): Promise<RestoreReport> {
  const replaced = await db.selectFrom('companies').select(['id', 'epoch']).execute();
  const deleted = await db.selectFrom('deleted_companies').selectAll().execute();
  await copyTables(backup, db);
  await putRows(db, 'deleted_companies', deleted);

  const companyIds = new Set((await db.selectFrom('companies').select('id').execute()).map(({ id }) => id));
  for await (const key of context.journal.keys()) companyIds.add(key.slice(0, key.indexOf('/')));
  const unconfirmed: Id[] = [];
  for (const id of companyIds) {
    if (await replay(context, db, id, replaced.find((company) => company.id === id)?.epoch)) unconfirmed.push(id);
  }

  const missingFiles = await copyFiles(db, await soundFiles(folder), context.media);
  const companies = await db.selectFrom('companies').select('id').execute();
  for (const { id } of companies) await adoptFiles(context, db, id);
  return { companies: companies.length, unconfirmed, missingFiles };
}

/** Replaces the database in one transaction, which ends every session and invite. The backup is only read. */
export async function restore(context: Context, folder: string): Promise<RestoreReport> {
  await checkBackup(folder);
  await doLeftoverChores(context);
  // An older backup is migrated, so it is opened as a copy.
  const scratch = await mkdtemp(join(tmpdir(), 'hvac-restore-'));
  try {
    await copyFile(join(folder, SQLITE_FILE), join(scratch, SQLITE_FILE));
    const backup = await openSqlite(join(scratch, SQLITE_FILE));
    const report = await context.db
      .transaction()
      .execute((db) => replaceWith(context, db, backup, folder))
      .finally(() => backup.destroy());
    context.receipts = await loadReceipts(context.db);
    await doLeftoverChores(context);
    context.hub.disconnectAll();
    return report;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
