import { z } from 'zod';
import type { Id } from '../records/common';
import type { CompanyStanding } from './standing';
import type { RefusalBody } from './errors';
import { draftIds, envelope, epoch, pushRequest, type PushReply, type ServerRecord } from './records';
import type { Stamp } from './stamps';
import type { Cursor } from './wire';

/** Comes back in the `ack` or `refused` that answers the frame. */
const ref = z.int();

/** Binary MessagePack frames on `/ws`. The server closes with 4000 plus an HTTP status: 4401 ends the session. */
export const clientFrame = z.discriminatedUnion('type', [
  /** The first frame. A device that gives `drafts`, those that it has open, may be sent `typed` in place of others. */
  z.object({
    type: z.literal('auth'),
    token: z.string().max(256),
    stamp: z.string().max(300).optional(),
    drafts: draftIds.optional(),
  }),
  /** The drafts that it has open now. */
  z.object({ type: z.literal('watch'), drafts: draftIds }),
  z.object({ type: z.literal('message.send'), ref, epoch, record: envelope }),
  z.object({ type: z.literal('message.read'), ref, epoch, record: envelope }),
  /** `POST /sync/push` without the cost of a request. */
  pushRequest.extend({ type: z.literal('push'), ref }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

/**
 * One commit, sent to every session that may read it but the one that wrote it. A device whose cursor equals `from`
 * stores `records` and moves to `cursor`. Any other device pulls, as does every device when `records` is null.
 */
export interface ChangeFrame {
  /** Named after the first of these kinds that it holds: message, read marker, certificate, any other. */
  type: 'message.new' | 'message.read' | 'cert.changed' | 'record.changed';
  from: Cursor;
  cursor: Cursor;
  records: ServerRecord[] | null;
  stamp?: Stamp;
  /** Drafts that changed and are left out of `records`. The device fetches them by id when it wants them. */
  typed?: Id[];
}

export type ServerFrame =
  /** A device whose cursor is not `cursor` pulls. */
  | { type: 'ready'; cursor: Cursor; standing: CompanyStanding }
  | ({ type: 'ack'; ref: number; stamp?: Stamp } & PushReply)
  | ({ type: 'refused'; ref: number } & RefusalBody)
  | ChangeFrame
  /** Everyone in the company who is connected now. */
  | { type: 'presence'; online: Id[] }
  /** The plan, a role, the members or the key version changed. */
  | { type: 'standing'; standing: CompanyStanding }
  /** Someone has closed these drafts, so they are worth fetching if they were only announced. */
  | { type: 'closed'; drafts: Id[] }
  | { type: 'pong' };
