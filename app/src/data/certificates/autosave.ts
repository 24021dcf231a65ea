import { digest } from '@hvac/core/certificates/fingerprint';
import { mergeDrafts } from '@hvac/core/certificates/merge';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { createQueue } from '../queue';
import { entryText, save, type Outcome, type Unsaved, type UnsavedText } from './unsaved';

export interface AutosaveEvents {
  /**
   * Another device changed the certificate, or discarded it if this is null. A draft has everything typed here merged
   * into it, and the next `change` must be made from it.
   */
  replaced(certificate: Certificate | null): void;
  /** What was typed here could not go into the certificate, which had been submitted or discarded. */
  conflict(outcome: { missed: number } | { movedTo: Id }): void;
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
    private id: Id,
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
    const urgent = !this.note(draft) || now - this.unsavedSince > LONGEST_WAIT_MS;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.saveSoon(), urgent ? AFTER_PAINT_MS : PAUSE_MS);
    return draft;
  }

  /** Resolves once the database has everything, and rejects if it could not take it. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    return this.queue(async () => {
      try {
        await this.write();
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
        if (stored?.status === 'draft') this.seen = seenAs(stored);
        this.events.replaced(stored);
      });
    const stop = this.client.records.subscribe(({ ids, source }) => {
      if (source === 'server' && ids.has(this.id)) look().catch(this.events.failed);
    });
    const unwatch = this.client.sync.watch(this.id);
    return () => {
      stop();
      unwatch();
      this.saveSoon();
    };
  }

  private async write(): Promise<void> {
    const saving = this.unsaved;
    if (!saving) return;
    this.unsavedSince = this.client.clock.now().getTime();
    // Typing goes on during the write, and the app may close between the commit and the unsaved text's hearing of it.
    const saved = seenAs(saving.draft);
    this.unsaved = { ...saving, known: [this.seen.digest, saved.digest] };
    const outcome = await save(this.client, this.id, saving);
    this.settle(saved, outcome);
    if ('saved' in outcome) return;
    // The editor is about to close, so what was typed meanwhile cannot wait for a pause.
    await this.write();
    if ('locked' in outcome) this.events.replaced(outcome.locked);
    if ('movedTo' in outcome || outcome.missed > 0) this.events.conflict(outcome);
  }

  /** `saved` has been dealt with. Whatever was typed during the write now stands on what became of it. */
  private settle(saved: Seen, outcome: Outcome): void {
    let later = this.unsaved?.draft === saved.draft ? undefined : this.unsaved?.draft;
    const merged = 'saved' in outcome && outcome.saved !== saved.draft ? outcome.saved : null;
    this.seen = merged ? seenAs(merged) : saved;
    if (later && merged) later = mergeDrafts(later, merged, saved.draft);
    this.unsaved = null;
    this.unsavedText.remove(this.id);
    if ('movedTo' in outcome) this.id = outcome.movedTo;
    if (later) this.note(later);
    if (merged) this.events.replaced(later ?? merged);
  }

  /** False if the unsaved text could not take it. */
  private note(draft: Certificate): boolean {
    this.unsaved = { known: this.unsaved?.known ?? [this.seen.digest], ancestor: this.seen.draft, draft };
    try {
      this.unsavedText.write(this.id, entryText(this.unsaved));
      return true;
    } catch {
      return false;
    }
  }
}
