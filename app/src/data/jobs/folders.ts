import type { Id, MediaRef, Photo } from '@hvac/core/records/common';
import type { Job } from '@hvac/core/jobs/records';
import type { Client } from '../../sync/types';
import { allIds, getSurvivor } from '../customers/survivors';
import type { Reader } from '../types';

export interface JobFolder extends Job {
  id: Id;
  customerName: string;
  documents: { id: Id; name: string; file: MediaRef }[];
  photos: { id: Id; photo: Photo }[];
  links: { id: Id; certificateId: Id }[];
}

/** Below the server's limit on a file, with room for encryption. */
export const MOST_DOCUMENT_MB: number = 50;

/** Unscheduled jobs first, then the latest. */
export async function jobsOf(reader: Reader, customerId: Id): Promise<(Job & { id: Id })[]> {
  const jobs: (Job & { id: Id })[] = [];
  for (const parentId of await allIds(reader, customerId)) {
    for (const { id, body } of await reader.list('job', { parentId })) jobs.push({ ...body, id });
  }
  const when = (job: Job): number => (job.scheduledAt ? Date.parse(job.scheduledAt) : Number.MAX_SAFE_INTEGER);
  return jobs.sort((a, b) => when(b) - when(a) || a.title.localeCompare(b.title));
}

export async function jobFolder(reader: Reader, id: Id): Promise<JobFolder | null> {
  const job = await reader.get('job', id);
  if (!job) return null;
  const customer = await getSurvivor(reader, 'customer', job.body.customerId);
  const items = (await reader.list('jobItem', { parentId: id }))
    .map((item) => ({ ...item.body, id: item.id }))
    .sort((a, b) => (a.addedAt + a.id < b.addedAt + b.id ? -1 : 1));
  return {
    ...job.body,
    id,
    customerName: customer?.body.name ?? '',
    documents: items.filter((item) => item.type === 'document'),
    photos: items.filter((item) => item.type === 'photo'),
    links: items.filter((item) => item.type === 'certificate'),
  };
}

type Content =
  | { type: 'document'; name: string; file: MediaRef }
  | { type: 'photo'; photo: Photo }
  | { type: 'certificate'; certificateId: Id };

export function addToJob({ records, newId, clock }: Client, jobId: Id, content: Content): Promise<void> {
  return records.put('jobItem', newId(), { ...content, jobId, addedAt: clock.now().toISOString() });
}

interface Upload {
  name: string;
  mime: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export async function addDocument(client: Client, jobId: Id, { name, mime, size, read }: Upload): Promise<void> {
  if (size === 0) throw new Error(`${name} is empty. If it is in a cloud drive, download it first.`);
  if (size > MOST_DOCUMENT_MB * 1_000_000)
    throw new Error(`${name} is over the limit of ${MOST_DOCUMENT_MB} MB a document.`);
  await addToJob(client, jobId, { type: 'document', name, file: await client.media.add(await read(), mime) });
}
