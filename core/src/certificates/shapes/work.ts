import * as z from 'zod/mini';
import { figure, flag, group, id, instant, maybe, oneOf, section, text } from '../../records/fields';

/* The work of a visit: gas, parts, the leak check and tasks. */

const facility = group({ name: text, address: text, certNo: text });
export type Facility = z.infer<typeof facility>;

/** Copies and corrections keep a line's id, and each id counts once in a balance. */
export const gasLine = group({
  id,
  direction: oneOf('added', 'recovered'),
  grams: figure,
  /** The cylinder on the scales. */
  beforeGrams: figure,
  afterGrams: figure,
  reason: maybe(oneOf('installation', 'leakRepair', 'topUp', 'service', 'decommissioning')),
  origin: maybe(oneOf('virgin', 'recycled', 'reclaimed')),
  facility: section(facility),
  cylinderId: maybe(id),
  cylinderNo: text,
  consignmentNote: text,
  /** When it first named a cylinder and a weight. A later weigh-in already includes it. */
  at: maybe(instant),
});
export type GasLine = z.infer<typeof gasLine>;

export const partLine = group({
  id,
  stockItemId: maybe(id),
  description: text,
  qty: figure,
  /** When it first named a part in stock. A later count already includes it. */
  at: maybe(instant),
});
export type PartLine = z.infer<typeof partLine>;

export const leakCheck = group({
  /** Null when no check was made. */
  result: maybe(oneOf('noLeak', 'leakFound')),
  method: maybe(oneOf('electronic', 'bubble', 'dye', 'pressure', 'indirect')),
  location: text,
  cause: text,
  repaired: flag,
  repair: text,
});
export type LeakCheck = z.infer<typeof leakCheck>;

export const checklistItem = group({
  key: z.string(),
  /** Kept with the answer, so that an issued certificate outlives changes to the task list. */
  label: text,
  answer: maybe(oneOf('done', 'failed', 'notApplicable')),
  note: text,
});
export type ChecklistItem = z.infer<typeof checklistItem>;
