import type { Id, Photo } from '@hvac/core/records/common';
import type { Job } from '@hvac/core/jobs/records';
import { addDocument, addToJob, jobFolder, jobsOf, type JobFolder } from '../../data/jobs/folders';
import { pickFile } from '../../platform/documents';
import { saveFile } from '../../platform/share';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

export function useJobs(customerId: Id): Live<(Job & { id: Id })[]> {
  return useLive(['job', 'customer'], ({ records }) => jobsOf(records, customerId), [customerId]);
}

export function useJobFolder(id: Id): Live<JobFolder | null> {
  return useLive(['job', 'jobItem', 'customer'], ({ records }) => jobFolder(records, id), [id]);
}

export async function chooseDocument(jobId: Id): Promise<void> {
  const file = await pickFile();
  if (file) await addDocument(getClient(), jobId, file);
}

/** Hands it to the system, which offers the apps that can open it. A browser downloads it. */
export async function openDocument({ name, file }: JobFolder['documents'][number]): Promise<void> {
  const bytes = await getClient().media.read(file.id);
  if (!bytes)
    throw new Error(`${name} has not reached this device yet. It needs a signal, here and where it was added.`);
  await saveFile({ name, mime: file.mime, bytes });
}

export const addJobPhoto = (jobId: Id, photo: Photo): Promise<void> =>
  addToJob(getClient(), jobId, { type: 'photo', photo });

export const captionJobPhoto = ({ id, photo }: JobFolder['photos'][number], caption: string): Promise<void> =>
  getClient().records.patch('jobItem', id, { photo: { ...photo, caption } });

export const linkCertificate = (jobId: Id, certificateId: Id): Promise<void> =>
  addToJob(getClient(), jobId, { type: 'certificate', certificateId });

export const removeFromJob = (itemId: Id): Promise<void> => getClient().records.remove('jobItem', itemId);
