import { LIMITS } from '@hvac/core/protocol/limits';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { isRefusal, NoSignal, type Refused } from '../api/failures';
import { explainStorage } from '../data/errors';
import { moveFiles, owedFiles, unnamedFiles, type FileState } from '../data/files';
import type { FileStore } from '../data/ports';
import { deleteRows } from '../data/rows';
import type { Media } from '../data/types';
import { AMONG } from '../data/versions';
import { ensureKey, type Context } from './context';
import { keyVersionOfFile, openFile, sealFile } from './seal';

const UNNAMED_KEPT_MS = 7 * 86_400_000;
/** Leaves room for sealing within the server's limit. */
const MOST_BYTES = LIMITS.fileBytes - 1024;

/** An id comes from a record or a backup, and must not lead out of the account's folder. */
function fileName(id: Id): string {
  return id.replace(/[^\w-]/g, '_');
}

export class MediaStore implements Media {
  private readonly downloads = new Map<Id, Promise<Uint8Array | null>>();

  constructor(
    private readonly context: Context,
    private readonly files: FileStore,
  ) {}

  add: Media['add'] = async (bytes, mime) => {
    if (bytes.length === 0) throw new Error('That file is empty.');
    if (bytes.length > MOST_BYTES) throw new Error(`Files can be up to ${LIMITS.fileBytes / 2 ** 20} MB.`);
    const id = this.context.store.options.newId();
    await this.keep(id, bytes, 'kept');
    return { id, mime, bytes: bytes.length };
  };

  restore: Media['restore'] = async (id, bytes) => {
    await ((await this.isOnDevice(id)) ? this.move([id], 'owed') : this.keep(id, bytes, 'owed'));
  };

  read: Media['read'] = async (id) => {
    const bytes = await this.files.read(fileName(id));
    if (bytes) return bytes;
    const download = this.downloads.get(id) ?? this.download(id).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    return download;
  };

  fetch: Media['fetch'] = async (id) => {
    const { api, cipher, keys, companyId } = this.context;
    const file = await call(api, 'GET /media/:key', { params: { key: id } });
    await ensureKey(this.context, keyVersionOfFile(file));
    return openFile(cipher, keys, companyId, id, file);
  };

  isOnDevice: Media['isOnDevice'] = (id) => this.files.has(fileName(id));

  unsent: Media['unsent'] = async (ids) => {
    const rows = await this.context.store.read((sql) =>
      sql.all<{ id: Id }>(`SELECT id FROM files WHERE id ${AMONG} AND state <> 'stored'`, [JSON.stringify(ids)]),
    );
    return rows.map(({ id }) => id);
  };

  missingOnServer: Media['missingOnServer'] = async (ids) => {
    const missing: Id[] = [];
    for (let start = 0; start < ids.length; start += LIMITS.mediaIds) {
      const body = { ids: ids.slice(start, start + LIMITS.mediaIds) };
      missing.push(...(await call(this.context.api, 'POST /media/missing', { body })).ids);
    }
    return missing;
  };

  /** Uploads each file that a record on the server names and the server lacks. */
  async upload(): Promise<void> {
    const { store } = this.context;
    for (;;) {
      const owed = await store.read((sql) => owedFiles(sql, LIMITS.mediaIds));
      if (owed.length === 0) return;
      const missing = new Set(await this.missingOnServer(owed));
      await this.move(
        owed.filter((id) => !missing.has(id)),
        'stored',
      );
      let refusal: Refused | undefined;
      for (const id of missing) {
        try {
          await this.move([id], await this.uploadOne(id));
        } catch (error) {
          // One file that the server will not take holds back no other.
          if (!isRefusal(error, 'tooLarge', 'invalid')) throw error;
          refusal = error;
        }
      }
      if (refusal) throw refusal;
    }
  }

  /** Deletes the files that no record names any more. */
  async sweep(): Promise<void> {
    const { store } = this.context;
    const addedBefore = new Date(store.options.clock.now().getTime() - UNNAMED_KEPT_MS);
    await store.write('server', async ({ sql }) => {
      const ids = await unnamedFiles(sql, addedBefore);
      for (const id of ids) await this.files.remove(fileName(id));
      await deleteRows(sql, 'files', 'id', ids);
    });
  }

  private async uploadOne(id: Id): Promise<FileState> {
    const { api, cipher, keys, companyId } = this.context;
    const bytes = await this.files.read(fileName(id));
    if (!bytes) return 'kept';
    await ensureKey(this.context, this.context.standing.getState().keyVersion);
    try {
      await call(api, 'POST /media', { query: { id }, body: await sealFile(cipher, keys, companyId, id, bytes) });
      return 'stored';
    } catch (error) {
      // Its record has dropped it since, or is one that this member may not add files to.
      if (isRefusal(error, 'unreferenced', 'forbidden')) return 'kept';
      throw error;
    }
  }

  private async download(id: Id): Promise<Uint8Array | null> {
    try {
      const bytes = await this.fetch(id);
      // With no room to keep it, it can still be shown.
      await this.keep(id, bytes, 'stored').catch(() => undefined);
      return bytes;
    } catch (error) {
      if (error instanceof NoSignal || isRefusal(error, 'notFound')) return null;
      throw error;
    }
  }

  private async keep(id: Id, bytes: Uint8Array, state: FileState): Promise<void> {
    const { store } = this.context;
    // The row goes first, so that a crash between the two leaves no file that the sweep cannot find.
    await store.write('server', ({ sql, options }) =>
      sql.run('INSERT OR REPLACE INTO files (id, added_at, state) VALUES (?, ?, ?)', [
        id,
        options.clock.now().toISOString(),
        state,
      ]),
    );
    await this.files.write(fileName(id), bytes).catch((error: unknown) => {
      throw explainStorage(error);
    });
  }

  private async move(ids: readonly Id[], to: FileState): Promise<void> {
    if (ids.length > 0) await this.context.store.write('server', (tx) => moveFiles(tx, ids, to));
  }
}
