import { z } from 'zod';
import type { Instant } from '../records/common';
import { KINDS, type Issue } from '../records/kinds';
import type { CompanyStanding } from './standing';
import { LIMITS } from './limits';
import { type Cursor, PARTS, RECORD_FORMAT } from './wire';

export const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID');
export const keyVersion = z.int32().min(1);

export const envelope = z.object({
  format: z.literal(RECORD_FORMAT),
  companyId: id,
  id,
  kind: z.enum(KINDS),
  /** A random id for this write. */
  op: id,
  /** The `op` that it replaces, or null for a new record. */
  base: id.nullable(),
  author: id,
  /** The first key is version 1. */
  keyVersion,
  /** Certificates only. A deleted one may leave it null. */
  status: z.enum(['draft', 'pending', 'rejected', 'issued']).nullable(),
  /** Chat kinds only, tombstones included. A conversation gives its own id. */
  conversationId: id.nullable(),
  /** Conversations only: who receives it. Includes the author and never changes. */
  members: z.array(id).max(LIMITS.members).nullable(),
  media: z.array(id).max(LIMITS.mediaPerRecord),
  deleted: z.boolean(),
  sealed: z.custom<Uint8Array>(
    (value) => value instanceof Uint8Array && value.length > 0 && value.length <= LIMITS.recordBytes,
    `Expected 1 to ${LIMITS.recordBytes} bytes`,
  ),
});
export type Envelope = z.infer<typeof envelope>;
export type Header = Omit<Envelope, 'sealed'>;

export interface ServerRecord extends Envelope {
  /** The order in which this version was first accepted. It only grows, and a restore and resend keep it. */
  seq: number;
  receivedAt: Instant;
  issue: Issue | null;
}

/** Checks the length first, so that an oversized list is refused without reading its items. */
export function listOf<Item extends z.ZodType>(item: Item, most: number): z.ZodType<z.infer<Item>[]> {
  return z
    .custom<z.input<Item>[]>(
      (value) => Array.isArray(value) && value.length <= most,
      `Expected a list of at most ${most}`,
    )
    .pipe(z.array(item));
}

/** The epoch of the device's cursor, or null if it has none yet. A different one is refused as `restored`. */
export const epoch = z.int().min(1).nullable();

export const draftIds = listOf(id, LIMITS.openDrafts);

/** Applied in order, so one batch may hold several versions of a record, each based on the one before. */
export const pushRequest = z.object({
  epoch,
  records: listOf(envelope, LIMITS.batchRecords),
  /** Drafts among them that are still being typed, which need only be announced to devices that do not have them open. */
  typed: draftIds.optional(),
});
export type PushRequest = z.infer<typeof pushRequest>;

export type DenialReason = 'invalid' | 'notYours' | 'masterOnly' | 'transition' | 'immutable' | 'plan' | 'expired';

export type WriteResult =
  | { result: 'ok'; seq: number; issue: Issue | null }
  /** The spec's 409: `base` is not the server's version. A `base` for a record that the server lacks is accepted. */
  | { result: 'conflict'; current: ServerRecord }
  | { result: 'staleKey'; keyVersion: number }
  /** `current` is the server's copy, if there is one that this member may read. */
  | { result: 'denied'; reason: DenialReason; message: string; current: ServerRecord | null };

/** A device whose cursor equals `from` has missed nothing else, and may move it to `cursor` without a pull. */
export interface PushReply {
  /** One for each record, in order. */
  results: WriteResult[];
  from: Cursor;
  cursor: Cursor;
}

/** `record.status` is `issued`. The reply holds one result, and its HTTP status is 200 whatever that is. */
export const issueRequest = z.object({ epoch, record: envelope });
export type IssueRequest = z.infer<typeof issueRequest>;

const pullIds = listOf(id, LIMITS.pullIds);

export const pullQuery = z.object({
  /** Left out, or from another epoch, it starts from the beginning. */
  since: z
    .string()
    .regex(/^\d{1,10}\.\d{1,16}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.batchRecords).optional(),
  /** The page stops before it passes this size, though it always holds one record. */
  bytes: z.coerce.number<number>().int().min(1).max(LIMITS.batchBytes).optional(),
  /** The last position wanted. */
  until: z.coerce.number<number>().int().min(0).optional(),
  part: z.enum(PARTS).optional(),
  /** Only these records, separated by commas. */
  ids: z
    .string()
    .refine((ids) => pullIds.safeParse(ids.split(',')).success, `Expected up to ${LIMITS.pullIds} ids`)
    .optional(),
});
export type PullQuery = z.infer<typeof pullQuery>;

export interface PullReply {
  records: ServerRecord[];
  cursor: Cursor;
  more: boolean;
  /** On the first of several pages: the company's own cursor, and how many records lie between. */
  rest?: { cursor: Cursor; count: number };
  standing: CompanyStanding;
}

/** A version that the server once accepted, sealed again with the current key under its first `op` and `author`. */
export const resent = envelope.extend({
  seq: z.int().min(1),
  issue: z.object({ number: z.string().max(40), issuedAt: z.iso.datetime(), receipt: z.string().max(200) }).nullable(),
});
export type Resent = z.infer<typeof resent>;

/**
 * When the epoch changes, a device resends the accepted versions that the server lacks, tombstones too, in `seq` order.
 * `ok` means that nothing more is needed: the server stored it, or has it or something later. `conflict` means that the
 * record was edited after the restore without this version.
 */
export const resendRequest = z.object({
  records: listOf(resent, LIMITS.batchRecords),
  /** Each `base` is the server's version that the device has seen and knows to be older, or null if it saw none. */
  compared: z.boolean().optional(),
});
export type ResendRequest = z.infer<typeof resendRequest>;

export type ResendReply = PushReply;
