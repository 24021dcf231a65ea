import * as z from 'zod/mini';
import { mediaRef, photo } from '../records/common';
import { group, id, instant, maybe, text } from '../records/fields';

export const job = group({ customerId: id, title: text, notes: text, scheduledAt: maybe(instant) });
export type Job = z.infer<typeof job>;

const filed = { jobId: id, addedAt: instant };

/** A record of its own, so that two people can add to one job folder offline. */
export const jobItem = z.discriminatedUnion('type', [
  group({ ...filed, type: z.literal('document'), name: text, file: mediaRef }),
  group({ ...filed, type: z.literal('photo'), photo }),
  group({ ...filed, type: z.literal('certificate'), certificateId: id }),
]);
export type JobItem = z.infer<typeof jobItem>;
