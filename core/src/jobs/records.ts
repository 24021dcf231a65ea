import type { Id, Instant, MediaRef, Photo } from '../records/common';

export interface Job {
  customerId: Id;
  title: string;
  notes: string;
  scheduledAt: Instant | null;
}

/** A record of its own, so that two people can add to one job folder offline. */
export type JobItem = { jobId: Id; addedAt: Instant } & (
  | { type: 'document'; name: string; file: MediaRef }
  | { type: 'photo'; photo: Photo }
  | { type: 'certificate'; certificateId: Id }
);
