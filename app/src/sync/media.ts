import { LIMITS } from '@hvac/core/protocol/limits';
import type { Id } from '@hvac/core/records/common';
import { isRefusal, NoSignal } from '../api/failures';
import { moveFiles } from '../data/files';
import { neededLogos } from '../data/logos';
import type { FileStore } from '../data/ports';
import { createQueue } from '../data/queue';
import type { Media } from '../data/types';
import { AMONG } from '../data/versions';
import { Alarm } from './backoff';
import { ensureKey, type Context } from './context';
import { Downloads } from './files/downloads';
import { missingOnServer } from './files/missing';
import { Setbacks } from './files/setbacks';
import { Shelf } from './files/shelf';
import { Uploads } from './files/uploads';
import { keyVersionOfFile, openFile } from './seal';

/** Leaves room for sealing within the server's limit. */
const MOST_BYTES = LIMITS.fileBytes - 1024;
const LOGO_RETRY_MS = 500;

export class MediaStore implements Media {
  private readonly loading = new Map<Id, Promise<Uint8Array>>();
  private readonly trims = createQueue();
  private readonly shelf: Shelf;
  private readonly uploads: Uploads;
  private readonly downloads: Downloads;
  private readonly lateLogos: Setbacks<Id>;
  /** A record arrives before its file, and no event tells of the file. */
  private readonly logoRetry = new Alarm(() => void this.fetchLogos());
  private closed = false;

  constructor(
    private readonly context: Context,
    files: FileStore,
  ) {
    this.shelf = new Shelf(context, files);
    this.uploads = new Uploads(context, this.shelf);
    this.downloads = new Downloads(context.api);
    this.lateLogos = new Setbacks(context.store.options.clock);
  }

  add: Media['add'] = async (bytes, mime) => {
    if (bytes.length === 0) throw new Error('That file is empty.');
    if (bytes.length > MOST_BYTES) throw new Error(`Files can be up to ${LIMITS.fileBytes / 2 ** 20} MB.`);
    const id = this.context.store.options.newId();
    await this.shelf.keep(id, bytes, 'kept', 'added');
    return { id, mime, bytes: bytes.length };
  };

  restore: Media['restore'] = async (id, bytes) => {
    if (await this.isOnDevice(id)) await this.context.store.write('server', (tx) => moveFiles(tx, [id], 'owed'));
    else await this.shelf.keep(id, bytes, 'owed', 'fetched');
  };

  load: Media['load'] = async (id) => {
    const bytes = await this.shelf.read(id);
    if (bytes) return bytes;
    const download = this.loading.get(id) ?? this.download(id).finally(() => this.loading.delete(id));
    this.loading.set(id, download);
    return download;
  };

  read: Media['read'] = (id) =>
    this.load(id).catch((error: unknown) => {
      if (error instanceof NoSignal || isRefusal(error, 'notFound')) return null;
      throw error;
    });

  peek: Media['peek'] = (id) => this.shelf.peek(id);

  fetch: Media['fetch'] = async (id) => {
    const { cipher, keys, companyId } = this.context;
    const file = await this.downloads.fetch(id);
    await ensureKey(this.context, keyVersionOfFile(file));
    return openFile(cipher, keys, companyId, id, file);
  };

  isOnDevice: Media['isOnDevice'] = (id) => this.shelf.has(id);

  unsent: Media['unsent'] = async (ids) => {
    const rows = await this.context.store.read((sql) =>
      sql.all<{ id: Id }>(`SELECT id FROM files WHERE id ${AMONG} AND state <> 'stored'`, [JSON.stringify(ids)]),
    );
    return rows.map(({ id }) => id);
  };

  missingOnServer: Media['missingOnServer'] = (ids) => missingOnServer(this.context.api, ids);

  upload(): Promise<void> {
    return this.uploads.run();
  }

  sweep(): Promise<void> {
    return this.trims(() => this.shelf.sweep());
  }

  /** So that a PDF made with no signal has its letterhead. It never rejects. */
  async fetchLogos(): Promise<void> {
    const { store, companyId } = this.context;
    const waiting = this.lateLogos.waiting();
    for (const id of await store.read((sql) => neededLogos(sql, companyId)).catch(() => [])) {
      try {
        if (!waiting.has(id) && !(await this.isOnDevice(id))) await this.load(id);
      } catch (error) {
        // The next round tries again.
        if (error instanceof NoSignal) return;
        const wait = this.lateLogos.note(id, error, LOGO_RETRY_MS);
        if (!this.closed) this.logoRetry.set(wait + LOGO_RETRY_MS);
      }
    }
  }

  close(): Promise<void> {
    this.closed = true;
    this.logoRetry.clear();
    return this.shelf.close();
  }

  private async download(id: Id): Promise<Uint8Array> {
    const bytes = await this.fetch(id);
    // With no room to keep it, it can still be shown.
    await this.shelf.keep(id, bytes, 'stored', 'fetched').catch(() => undefined);
    this.trims(() => this.shelf.trim()).catch(() => undefined);
    return bytes;
  }
}
