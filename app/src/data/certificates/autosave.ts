import { digest } from '@hvac/core/certificates/fingerprint';
import { conflictCopy } from '@hvac/core/certificates/transitions';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { createQueue } from '../queue';
import type { Writer } from '../types';
import { actorOf } from './actor';

/** One member's edits that the database does not have yet, by draft. Writing is synchronous, so a reload cannot beat it. */
export interface UnsavedText {
  write(id: Id, text: string): void;
  remove(id: Id): void;
  entries(): [id: Id, text: string][];
}

interface Unsaved {
  format: 1;
  /** The digest of each stored version that this edit was made in knowledge of. With wrong clocks, times can be equal. */
  known: string[];
  draft: Certificate;
}

/** `kept` is a copy of another device's edit. `movedTo` is the new draft that holds this one. */
type Outcome = { kept?: Id; movedTo?: Id };

/** Never writes over a version that the edit has not seen. The later draft stays in place and the other is copied. */
function save(client: Client, id: Id, { known, draft }: Unsaved): Promise<Outcome> {
  async function write(writer: Writer): Promise<Outcome> {
    const stored = (await writer.get('certificate', id))?.body;
    const open = stored?.status === 'draft';
    // Fields that only a newer release knows are left out, since a save keeps them.
    const version = stored && digest(Object.fromEntries(Object.entries(stored).filter(([field]) => field in draft)));
    if (open && version && known.includes(version)) return writer.put('certificate', id, draft).then(() => ({}));
    if (version === digest(draft)) return {};

    const copyId = client.newId();
    const wins = open && draft.updatedAt > stored.updatedAt;
    await writer.put('certificate', copyId, conflictCopy(wins ? stored : draft, id, await actorOf(client, writer)));
    if (!wins) return { movedTo: copyId };
    await writer.put('certificate', id, draft);
    return { kept: copyId };
  }
  // No editor opens once a trial has ended, so this was typed before it did.
  return client.records.transaction(write, { afterTrial: true });
}

function parse(text: string): Unsaved | null {
  try {
    return JSON.parse(text) as Unsaved;
  } catch {
    // The app died while writing it. The database holds the draft as it was a moment before.
    return null;
  }
}

/** Puts into the database what was typed just before the app last closed. */
export async function recoverUnsaved(client: Client, unsavedText: UnsavedText): Promise<void> {
  for (const [id, text] of unsavedText.entries()) {
    const unsaved = parse(text);
    if (unsaved) await save(client, id, unsaved);
    unsavedText.remove(id);
  }
}

export interface AutosaveEvents {
  /** Another device changed the draft while nothing here was unsaved. Null when it was discarded. */
  replaced(certificate: Certificate | null): void;
  conflict(outcome: Outcome): void;
  /** Null once a later save has worked. */
  failed(error: Error | null): void;
}

interface Seen {
  draft: Certificate;
  digest: string;
}

const seenAs = (draft: Certificate): Seen => ({ draft, digest: digest(draft) });

const PAUSE_MS = 1000;
/** Lets the keystroke be drawn first. */
const AFTER_PAINT_MS = 40;
const LONGEST_WAIT_MS = 5000;

/**
 * Keeps an open draft saved. Each change goes to the unsaved text at once, and to the database at the next pause in typing,
 * since that also seals, indexes and sends it.
 */
export class Autosave {
  /** The stored version that the editor shows. */
  private seen: Seen;
  private unsaved: Unsaved | null = null;
  private unsavedSince = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly queue = createQueue();

  constructor(
    private readonly client: Client,
    private readonly unsavedText: UnsavedText,
    private readonly id: Id,
    opened: Certificate,
    private readonly events: AutosaveEvents,
  ) {
    this.seen = seenAs(opened);
  }

  /** Gives the draft with its new `updatedAt`, which always moves forward, even if the clock does not. */
  change(edited: Certificate): Certificate {
    const now = this.client.clock.now().getTime();
    const last = Date.parse((this.unsaved ?? this.seen).draft.updatedAt);
    const draft = { ...edited, updatedAt: new Date(Math.max(now, last + 1)).toISOString() };
    if (!this.unsaved) this.unsavedSince = now;
    this.unsaved = { format: 1, known: this.unsaved?.known ?? [this.seen.digest], draft };
    const urgent = !this.note(this.unsaved) || now - this.unsavedSince > LONGEST_WAIT_MS;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.saveSoon(), urgent ? AFTER_PAINT_MS : PAUSE_MS);
    return draft;
  }

  /** Resolves once the database has everything, and rejects if it could not take it. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    return this.queue(async () => {
      const saving = this.unsaved;
      if (!saving) return;
      this.unsavedSince = this.client.clock.now().getTime();
      // Typing goes on during the write, and the app may close between the commit and the unsaved text's hearing of it.
      const saved = seenAs(saving.draft);
      this.unsaved = { ...saving, known: [this.seen.digest, saved.digest] };
      try {
        await this.settle(saved, await save(this.client, this.id, saving));
        this.events.failed(null);
      } catch (error) {
        this.events.failed(error as Error);
        throw error;
      }
    });
  }

  /** A failure is reported through `failed`. */
  saveSoon(): void {
    this.flush().catch(() => undefined);
  }

  /** Follows changes from other devices. Returns the function that stops it and saves what is left. */
  watch(): () => void {
    const look = (): Promise<void> =>
      this.queue(async () => {
        const stored = (await this.client.records.get('certificate', this.id))?.body ?? null;
        if (this.unsaved || (stored && digest(stored) === this.seen.digest)) return;
        if (stored) this.seen = seenAs(stored);
        this.events.replaced(stored);
      });
    const stop = this.client.records.subscribe(({ ids, source }) => {
      if (source === 'server' && ids.has(this.id)) look().catch(this.events.failed);
    });
    return () => {
      stop();
      this.saveSoon();
    };
  }

  private async settle(saved: Seen, outcome: Outcome): Promise<void> {
    const later = this.unsaved?.draft === saved.draft ? null : this.unsaved;
    this.seen = saved;
    this.unsaved = later;
    if (!later) this.unsavedText.remove(this.id);
    if (outcome.movedTo) await this.move(outcome.movedTo);
    if (outcome.kept ?? outcome.movedTo) this.events.conflict(outcome);
  }

  /** What was typed while the copy was being made goes into the copy too. */
  private async move(copyId: Id): Promise<void> {
    while (this.unsaved) {
      const { draft } = this.unsaved;
      const copy = conflictCopy(draft, this.id, await actorOf(this.client, this.client.records));
      await this.client.records.put('certificate', copyId, copy);
      if (this.unsaved.draft === draft) this.unsaved = null;
    }
    this.unsavedText.remove(this.id);
  }

  private note(unsaved: Unsaved): boolean {
    try {
      this.unsavedText.write(this.id, JSON.stringify(unsaved));
      return true;
    } catch {
      return false;
    }
  }
}
