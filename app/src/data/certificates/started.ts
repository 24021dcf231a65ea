import type { Certificate } from '@hvac/core/certificates/records';
import { readBody, toStore } from '@hvac/core/records/bodies';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import type { Reader, Writer } from '../types';

/* A draft that is started for the editor becomes a record with its first change, so an untouched one leaves nothing. */

export interface NewDraft {
  id: Id;
  draft: Certificate;
  /** The job whose folder it goes in. */
  jobId?: Id;
}

export type Keep = (client: Client, writer: Writer, started: NewDraft) => Promise<Id>;

type Waiting = Omit<NewDraft, 'draft'> & ReturnType<typeof toStore>;

const SETTING = 'startedDrafts';
/** More than can be open at once. A change to one that has been forgotten is still kept, as a copy. */
const REMEMBERED = 8;

const waitingIn = async (reader: Reader): Promise<Waiting[]> => (await reader.setting<Waiting[]>(SETTING)) ?? [];

export const keepNow: Keep = async (client, writer, { id, draft, jobId }) => {
  await writer.put('certificate', id, draft);
  if (jobId) {
    const addedAt = client.clock.now().toISOString();
    await writer.put('jobItem', client.newId(), { jobId, addedAt, type: 'certificate', certificateId: id });
  }
  return id;
};

export const keepOnceChanged: Keep = async (_, writer, { draft, ...started }) => {
  const others = (await waitingIn(writer)).filter(({ id }) => id !== started.id);
  await writer.setSetting(SETTING, [{ ...started, ...toStore('certificate', draft) }, ...others].slice(0, REMEMBERED));
  return started.id;
};

/** A draft that has been started on this device, and is not a record yet. */
export async function untouchedDraft(reader: Reader, id: Id): Promise<Certificate | null> {
  const waiting = (await waitingIn(reader)).find((each) => each.id === id);
  return waiting?.body ? readBody('certificate', waiting.schema, waiting.body) : null;
}

/** Stops it waiting. Null if it was not. */
export async function takeUntouched(writer: Writer, id: Id): Promise<Pick<NewDraft, 'jobId'> | null> {
  const all = await waitingIn(writer);
  const others = all.filter((each) => each.id !== id);
  if (others.length < all.length) await writer.setSetting(SETTING, others);
  return all.find((each) => each.id === id) ?? null;
}
