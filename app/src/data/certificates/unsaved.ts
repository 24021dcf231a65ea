import { digest } from '@hvac/core/certificates/fingerprint';
import { mergeDrafts, missedBy } from '@hvac/core/certificates/merge';
import type { Certificate } from '@hvac/core/certificates/records';
import { conflictCopy } from '@hvac/core/certificates/transitions';
import { readBody, toStore } from '@hvac/core/records/bodies';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import type { Writer } from '../types';
import { actorOf } from './actor';
import { keepNow, takeUntouched } from './started';

/** One member's edits that the database does not have yet, by draft. Writing is synchronous, so a reload cannot beat it. */
export interface UnsavedText {
  write(id: Id, text: string): void;
  remove(id: Id): void;
  entries(): [id: Id, text: string][];
}

export interface Unsaved {
  /** The digest of each stored version that this edit was made in knowledge of. With wrong clocks, times can be equal. */
  known: string[];
  /** What it was made from. Format 1 did not keep that. */
  ancestor: Certificate | null;
  draft: Certificate;
}

interface Entry {
  /** The version of certificates that it was written with. */
  format: number;
  known: string[];
  draft: object;
  /** The ancestor's fields, where they differ. It is written at every keystroke, so it is kept small. */
  was?: object;
}

export function entryText({ known, ancestor, draft }: Unsaved): string {
  const differing = Object.entries(ancestor ?? {}).filter(([key, value]) => value !== draft[key as keyof Certificate]);
  const was = ancestor ? Object.fromEntries(differing) : undefined;
  return JSON.stringify({ format: toStore('certificate', draft).schema, known, draft, was } satisfies Entry);
}

export type Outcome =
  /** `saved` is the edit itself, unless another device's changes were merged into it. */
  | { saved: Certificate }
  /** The draft had been submitted. `missed` counts the changes that are now under Needs attention. */
  | { locked: Certificate; missed: number }
  /** The draft had been discarded, and this new one holds the edit. */
  | { movedTo: Id };

/** Never writes over a version that the edit has not seen. `shape` has the fields that the digests were taken over. */
export function save(client: Client, id: Id, unsaved: Unsaved, shape: object = unsaved.draft): Promise<Outcome> {
  const { known, ancestor, draft } = unsaved;
  async function write(writer: Writer): Promise<Outcome> {
    const stored = (await writer.get('certificate', id))?.body;
    const started = await takeUntouched(writer, id);
    if (!stored && started) {
      await keepNow(client, writer, { id, draft, jobId: started.jobId });
      return { saved: draft };
    }
    if (!stored) {
      const movedTo = client.newId();
      await writer.put('certificate', movedTo, conflictCopy(draft, id, await actorOf(client, writer)));
      return { movedTo };
    }
    if (stored.status !== 'draft') {
      const offers = missedBy(stored, draft, ancestor);
      if (offers.length > 0) await writer.noteMissed(id, offers);
      return { locked: stored, missed: offers.length };
    }
    const version = digest(Object.fromEntries(Object.entries(stored).filter(([field]) => field in shape)));
    const saved = known.includes(version) ? draft : mergeDrafts(draft, stored, ancestor);
    await writer.put('certificate', id, saved);
    return { saved };
  }
  // No editor opens once a trial has ended, so this was typed before it did.
  return client.records.transaction(write, { afterTrial: true });
}

function parse(text: string): Entry | null {
  try {
    return JSON.parse(text) as Entry;
  } catch {
    // The app died while writing it. The database holds the draft as it was a moment before.
    return null;
  }
}

/** Puts into the database what was typed just before the app last closed. */
export async function recoverUnsaved(client: Client, unsavedText: UnsavedText): Promise<void> {
  for (const [id, text] of unsavedText.entries()) {
    const entry = parse(text);
    if (entry) {
      const { format, known, was } = entry;
      const draft = readBody('certificate', format, entry.draft);
      // A later release wrote it, and will read it.
      if (!draft) continue;
      const ancestor = was ? readBody('certificate', format, { ...entry.draft, ...was }) : null;
      await save(client, id, { known, ancestor, draft }, entry.draft);
    }
    unsavedText.remove(id);
  }
}
