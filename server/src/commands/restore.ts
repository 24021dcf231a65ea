import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Id } from '@hvac/core/records/common';
import { OperatorError } from '../config/config';
import type { Context } from '../context';
import { putRows } from '../models/batch';
import { openSqlite, SQLITE_FILE } from '../models/database';
import { loadReceipts } from '../models/receipts';
import type { Db } from '../models/schema';
import type { BlobStore } from '../storage/blobStore';
import { folderReader } from '../storage/folderStore';
import { rememberPlaces } from '../storage/places';
import { MEDIA_FOLDER } from '../storage/stores';
import { instant } from '../time';
import { doLeftoverChores } from '../upkeep/chores';
import { readEntry, type StateEntry } from '../upkeep/journal';
import { backUp, checksumLine, CHECKSUMS_FILE, fileSha256, type Manifest, MANIFEST_FILE } from './backup';
import { adoptFiles, copyFiles, copyTables } from './copy';
import { replay } from './replay';

export interface RestoreReport {
  companies: number;
  /** Companies with no journal, which wait for a master's confirmation. */
  unconfirmed: Id[];
  missingFiles: number;
  /** A backup of the database that was replaced, if that held anything. */
  safetyCopy?: string;
}

export interface RestoreOptions {
  /** The operator knows that the backup was made by another server. */
  otherServer?: boolean;
}

export async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(join(folder, MANIFEST_FILE), 'utf8')
    .then((text) => JSON.parse(text) as Manifest)
    .catch(() => null);
  if (!manifest) throw new OperatorError(`${folder} is not a finished backup: its ${MANIFEST_FILE} cannot be read.`);
  if (manifest.format !== 1) throw new OperatorError('This backup was made by a newer release of hvac-cert.');
  return manifest;
}

async function checkBackup(folder: string): Promise<void> {
  const manifest = await readManifest(folder);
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

const holdsCompanies = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('companies').select('id').limit(1).execute()).length > 0;

/** A server is known by its receipt key. A database with no company may be new, so then the journal says whose place this is. */
async function isAnotherServers({ db, journal, receipts }: Context, backup: Db): Promise<boolean> {
  const { publicKey } = await loadReceipts(backup);
  if (await holdsCompanies(db)) return publicKey !== receipts.publicKey;
  const servers = new Set<string>();
  for await (const key of journal.keys()) {
    const state = key.endsWith('/state') ? await readEntry<StateEntry>(journal, key) : null;
    if (state && !state.deleted && state.server) servers.add(state.server);
  }
  return servers.size > 0 && !servers.has(publicKey);
}

/** Without the files, which a restore leaves where they are. */
async function makeSafetyCopy(context: Context): Promise<string | undefined> {
  const { dataDir } = context.config;
  if (!dataDir || !(await holdsCompanies(context.db))) return undefined;
  const folder = await mkdtemp(join(dataDir, `before-restore-${instant(context).slice(0, 10)}-`));
  await backUp(context, folder, { withFiles: false });
  return folder;
}

async function replaceWith(context: Context, db: Db, backup: Db, folder: string): Promise<RestoreReport> {
  const replaced = await db.selectFrom('companies').select(['id', 'epoch']).execute();
  const deleted = await db.selectFrom('deleted_companies').selectAll().execute();
  await copyTables(backup, db);
  await putRows(db, 'deleted_companies', deleted);
  await rememberPlaces(db, context.config);

  const companyIds = new Set((await db.selectFrom('companies').select('id').execute()).map(({ id }) => id));
  for await (const key of context.journal.keys()) companyIds.add(key.slice(0, key.indexOf('/')));
  const unconfirmed: Id[] = [];
  for (const id of companyIds) {
    const replacedEpoch = replaced.find((company) => company.id === id)?.epoch;
    if (await replay(context, db, id, { replacedEpoch })) unconfirmed.push(id);
  }

  const missingFiles = await copyFiles(db, await soundFiles(folder), context.media);
  const companies = await db.selectFrom('companies').select('id').execute();
  for (const { id } of companies) await adoptFiles(context, db, id);
  return { companies: companies.length, unconfirmed, missingFiles };
}

async function restoreFrom(
  context: Context,
  backup: Db,
  folder: string,
  options: RestoreOptions,
): Promise<RestoreReport> {
  if (!options.otherServer && (await isAnotherServers(context, backup))) {
    throw new OperatorError(
      "That backup was made by another server. Nothing was changed. To replace this server's companies with it, add --other-server.",
    );
  }
  const safetyCopy = await makeSafetyCopy(context);
  const report = await context.db.transaction().execute((db) => replaceWith(context, db, backup, folder));
  return { ...report, ...(safetyCopy && { safetyCopy }) };
}

/** Replaces the database in one transaction, which ends every session and invite. The backup is only read. */
export async function restore(context: Context, folder: string, options: RestoreOptions = {}): Promise<RestoreReport> {
  await checkBackup(folder);
  await doLeftoverChores(context);
  // An older backup is migrated, so it is opened as a copy.
  const scratch = await mkdtemp(join(tmpdir(), 'hvac-restore-'));
  try {
    await copyFile(join(folder, SQLITE_FILE), join(scratch, SQLITE_FILE));
    const backup = await openSqlite(join(scratch, SQLITE_FILE));
    const report = await restoreFrom(context, backup, folder, options).finally(() => backup.destroy());
    context.receipts = await loadReceipts(context.db);
    await doLeftoverChores(context);
    context.hub.disconnectAll();
    return report;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
