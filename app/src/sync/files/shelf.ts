import type { Id } from '@hvac/core/records/common';
import { explainStorage } from '../../data/errors';
import {
  bytesHeld,
  moveFiles,
  noteUsed,
  spareFiles,
  unmeasuredFiles,
  unnamedFiles,
  type FileState,
} from '../../data/files';
import type { FileStore, Sql } from '../../data/ports';
import { deleteRows, insertRows } from '../../data/rows';
import { Alarm } from '../backoff';
import type { Context } from '../context';
import { missingOnServer } from './missing';

const DAY_MS = 86_400_000;
const UNNAMED_KEPT_MS = 7 * DAY_MS;
const OWN_KEPT_MS = 90 * DAY_MS;
const MOST_BYTES = 1_000_000_000;
/** Room is made for more than one file, since making it costs a request. */
const AFTER_TRIM = 0.95 * MOST_BYTES;
const NOTE_USE_AFTER_MS = 5_000;

/** An id comes from a record or a backup, and must not lead out of the account's folder. */
const fileName = (id: Id): string => id.replace(/[^\w-]/g, '_');
const sealedName = (id: Id): string => `${fileName(id)}.sealed`;

/** The files on this device, and which of them it keeps. */
export class Shelf {
  /** Noted in batches, so that showing a page of photos is one write. */
  private readonly used = new Map<Id, string>();
  private readonly noting = new Alarm(() => void this.noteUse().catch(() => undefined));

  constructor(
    private readonly context: Context,
    private readonly files: FileStore,
  ) {}

  has = (id: Id): Promise<boolean> => this.files.has(fileName(id));

  /** Reads it without counting that as a use. */
  peek = (id: Id): Promise<Uint8Array | null> => this.files.read(fileName(id));

  sealed = (id: Id): Promise<Uint8Array | null> => this.files.read(sealedName(id));

  keepSealed = (id: Id, bytes: Uint8Array): Promise<void> => this.files.write(sealedName(id), bytes);

  async dropSealed(id: Id): Promise<void> {
    if (await this.files.has(sealedName(id))) await this.files.remove(sealedName(id));
  }

  async read(id: Id): Promise<Uint8Array | null> {
    const bytes = await this.peek(id);
    if (bytes) {
      this.used.set(id, this.ago(0).toISOString());
      this.noting.set(NOTE_USE_AFTER_MS);
    }
    return bytes;
  }

  /** `added` is a file that began here, as opposed to a copy from the server or a backup. */
  async keep(id: Id, bytes: Uint8Array, state: FileState, origin: 'added' | 'fetched'): Promise<void> {
    const now = this.ago(0).toISOString();
    const row = { id, state, added_at: now, used_at: now, bytes: bytes.length, fetched: Number(origin === 'fetched') };
    // The row goes first, so that a crash between the two leaves no file that the sweep cannot find.
    await this.context.store.write('server', ({ sql }) => insertRows(sql, 'files', [row]));
    await this.files.write(fileName(id), bytes).catch((error: unknown) => {
      throw explainStorage(error);
    });
  }

  /** Deletes the files that no record names any more, and then any beyond the cap. */
  async sweep(): Promise<void> {
    const { store } = this.context;
    await store.write('server', async ({ sql }) =>
      this.remove(sql, await unnamedFiles(sql, this.ago(UNNAMED_KEPT_MS))),
    );
    for (const id of await store.read(unmeasuredFiles)) {
      const bytes = (await this.peek(id))?.length ?? 0;
      await store.write('server', ({ sql }) => sql.run('UPDATE files SET bytes = ? WHERE id = ?', [bytes, id]));
    }
    // With no signal nothing is evicted.
    await this.trim().catch(() => undefined);
  }

  /** Evicts the least recently used files beyond the cap. It asks first, as a restored server may have lost some. */
  async trim(): Promise<void> {
    const { store, api, companyId } = this.context;
    const held = await store.read(bytesHeld);
    if (held <= MOST_BYTES) return;
    await this.noteUse();
    const spare = (sql: Sql): Promise<Id[]> => spareFiles(sql, companyId, held - AFTER_TRIM, this.ago(OWN_KEPT_MS));
    const asked = await store.read(spare);
    const lost = await missingOnServer(api, asked);
    const confirmed = new Set(asked);
    await store.write('server', async (tx) => {
      await moveFiles(tx, lost, 'owed');
      // Read again, since any of them may have become owed meanwhile.
      const gone = (await spare(tx.sql)).filter((id) => confirmed.has(id));
      await this.remove(tx.sql, gone);
    });
  }

  close(): Promise<void> {
    return this.noteUse().catch(() => undefined);
  }

  private async noteUse(): Promise<void> {
    const used = [...this.used];
    this.used.clear();
    this.noting.clear();
    if (used.length > 0) await this.context.store.write('server', ({ sql }) => noteUsed(sql, used));
  }

  private async remove(sql: Sql, ids: readonly Id[]): Promise<void> {
    for (const id of ids) {
      await this.files.remove(fileName(id));
      await this.dropSealed(id);
    }
    await deleteRows(sql, 'files', 'id', ids);
  }

  private ago(ms: number): Date {
    return new Date(this.context.store.options.clock.now().getTime() - ms);
  }
}
