import type { Id } from '@hvac/core/records/common';
import { isRefusal } from '../../api/failures';
import { moveFiles, owedFiles, type FileState } from '../../data/files';
import { ensureKey, type Context } from '../context';
import { keyVersionOfFile, openFile, sealFile } from '../seal';
import { idsAtOnce, missingOnServer } from './missing';
import { pieceBytes, sendFile } from './send';
import { Setbacks } from './setbacks';
import type { Shelf } from './shelf';

const EVERY_FILE = '*';
const NO_ROOM_MS = 30_000;
/** The first wait, which is shorter for a file so small that trying it costs next to nothing. */
const firstWaitMs = (bytes: number): number => Math.min(500, bytes / 32);

/** Sends the files that records on the server name and the server lacks. */
export class Uploads {
  private readonly setbacks: Setbacks<Id>;

  constructor(
    private readonly context: Context,
    private readonly shelf: Shelf,
  ) {
    this.setbacks = new Setbacks(context.store.options.clock);
    // A new plan, role or key may be what a refused file needed. A new number is not.
    context.standing.subscribe((now, before) => {
      if (JSON.stringify({ ...now, nextNumber: 0 }) !== JSON.stringify({ ...before, nextNumber: 0 }))
        this.setbacks.clear();
    });
  }

  /** Rejects if any is left, and with no request while all that are left are waiting after a failure. */
  async run(): Promise<void> {
    const { api, store } = this.context;
    const refused = new Map<Id, unknown>();
    for (;;) {
      const waiting = new Map([...this.setbacks.waiting(), ...refused]);
      if (waiting.has(EVERY_FILE)) throw waiting.get(EVERY_FILE);
      const all = await store.read((sql) => owedFiles(sql, idsAtOnce(api) + waiting.size));
      const owed = all.filter((id) => !waiting.has(id));
      if (owed.length === 0) {
        if (all[0]) throw waiting.get(all[0]);
        return;
      }
      const missing = new Set(await missingOnServer(api, owed));
      const held = owed.filter((id) => !missing.has(id));
      await this.settle(held, 'stored');
      for (const id of missing) {
        try {
          await this.settle([id], await this.send(id));
        } catch (error) {
          // One file that the server will not take holds back no other.
          if (!isRefusal(error, 'tooLarge', 'invalid')) throw error;
          refused.set(id, error);
        }
      }
    }
  }

  private async settle(ids: readonly Id[], state: FileState): Promise<void> {
    if (ids.length === 0) return;
    await this.context.store.write('server', (tx) => moveFiles(tx, ids, state));
    for (const id of ids) {
      this.setbacks.forget(id);
      await this.shelf.dropSealed(id);
    }
  }

  private async send(id: Id): Promise<FileState> {
    const { api, cipher, keys, companyId, standing } = this.context;
    const bytes = await this.shelf.peek(id);
    if (!bytes) return 'kept';
    await ensureKey(this.context, standing.getState().keyVersion);
    const begun = await this.begun(id);
    const sealed = begun ?? (await sealFile(cipher, keys, companyId, id, bytes));
    // Sealing again gives other bytes, so these are kept until all have gone. With no room, a failure costs a fresh start.
    if (!begun && sealed.length > pieceBytes(api)) await this.shelf.keepSealed(id, sealed).catch(() => undefined);
    try {
      await sendFile(api, { id }, sealed, begun !== null);
      this.setbacks.forget(EVERY_FILE);
      return 'stored';
    } catch (error) {
      // Its record has dropped it since, or is one that this member may not add files to.
      if (isRefusal(error, 'unreferenced', 'forbidden')) return 'kept';
      if (isRefusal(error, 'noRoom', 'suspended')) this.setbacks.note(EVERY_FILE, error, NO_ROOM_MS);
      else this.setbacks.note(id, error, firstWaitMs(sealed.length));
      throw error;
    }
  }

  /** The bytes of an upload that was cut short, if they are whole and under the key that is now in use. */
  private async begun(id: Id): Promise<Uint8Array | null> {
    const { cipher, keys, companyId } = this.context;
    const sealed = await this.shelf.sealed(id);
    const whole = sealed && (await openFile(cipher, keys, companyId, id, sealed).catch(() => null));
    return whole && keyVersionOfFile(sealed) === keys.currentVersion() ? sealed : null;
  }
}
