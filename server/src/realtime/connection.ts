import { clientFrame, type ServerFrame } from '@hvac/core/protocol/frames';
import { pack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { MINUTE_MS } from '../time';
import { checkStamp } from '../controllers/goneBack';
import { push } from '../controllers/sync';
import { asRefusal } from '../log';
import { check, unpackUntrusted } from '../middleware/input';
import { authenticate, type Caller } from '../models/sessions';
import { latestStamp } from '../models/stamps';
import { Refusal } from '../refusal';
import { closeCodeFor, type Line, type Peer } from './room';

const AUTH_WITHIN_MS = 10_000;
const AUTH_FRAME_BYTES = 1_024;
/** Frames that one device may have waiting for an answer. */
const MAX_WAITING = 200;
/** Not 4401, which would send the user back to Sign-in for a slow connection. */
const TOO_SLOW = closeCodeFor(408);

/** One device's socket, from its first frame to its close. Frames are handled in the order in which they came. */
export class Connection {
  private member: { caller: Caller; peer: Peer } | null = null;
  private isClosed: boolean = false;
  private queue: Promise<void> = Promise.resolve();
  private waiting: number = 0;
  private window = { endsAt: 0, frames: 0 };
  private readonly deadline: NodeJS.Timeout;
  private readonly context: Context;
  private readonly line: Line;

  constructor(context: Context, line: Line) {
    this.context = context;
    this.line = line;
    this.deadline = setTimeout(() => this.close(TOO_SLOW), AUTH_WITHIN_MS).unref();
  }

  receive(bytes: Buffer): void {
    if (this.isClosed) return;
    if (this.isFlooding()) return this.refuse(new Refusal('rateLimited'));
    this.waiting += 1;
    this.queue = this.queue
      .then(() => (this.isClosed ? undefined : this.handle(bytes)))
      .catch((error: unknown) => this.refuse(error))
      .finally(() => (this.waiting -= 1));
  }

  /** Safe to repeat. Resolves when the frame in hand has been dealt with. */
  close(code: number): Promise<void> {
    if (!this.isClosed) {
      this.isClosed = true;
      clearTimeout(this.deadline);
      if (this.member) {
        this.context.hub.leave(this.member.caller.companyId, this.member.peer);
        // A tab that is shut, or a phone that loses its signal, never says that it has closed its drafts.
        this.watch(this.member, []);
      }
      this.line.close(code);
    }
    return this.queue;
  }

  private isFlooding(): boolean {
    const { rateLimit } = this.context.config;
    if (Date.now() > this.window.endsAt) this.window = { endsAt: Date.now() + MINUTE_MS, frames: 0 };
    return this.waiting >= MAX_WAITING || (rateLimit > 0 && ++this.window.frames > rateLimit);
  }

  private refuse(error: unknown): void {
    void this.close(closeCodeFor(asRefusal(this.context.log, 'A socket frame', error).status));
  }

  private send(frame: ServerFrame): void {
    if (!this.isClosed) this.line.send(pack(frame));
  }

  private async handle(bytes: Buffer): Promise<void> {
    if (!this.member && bytes.length > AUTH_FRAME_BYTES) throw new Refusal('tooLarge');
    const frame = check(clientFrame, unpackUntrusted(bytes));
    if (frame.type === 'auth' && !this.member) return this.admit(frame);
    if (frame.type === 'auth' || !this.member) throw new Refusal('invalid');
    if (frame.type === 'ping') return this.send({ type: 'pong' });
    if (frame.type === 'watch') return this.watch(this.member, frame.drafts);

    const request = frame.type === 'push' ? frame : { ...frame, records: [frame.record] };
    const { ref } = frame;
    try {
      const { caller } = this.member;
      const reply = await push(this.context, caller, request);
      this.send({ type: 'ack', ref, ...reply, stamp: await latestStamp(this.context, caller.companyId) });
    } catch (error) {
      const refusal = asRefusal(this.context.log, 'A socket push', error);
      if (refusal.code === 'unauthorised') throw refusal;
      this.send({ type: 'refused', ref, ...refusal.body });
    }
  }

  private watch({ caller: { companyId }, peer }: { caller: Caller; peer: Peer }, drafts: Id[]): void {
    const closed = peer.drafts?.filter((id) => !drafts.includes(id)) ?? [];
    peer.drafts = drafts;
    if (closed.length > 0) this.context.hub.publish({ type: 'closed', companyId, drafts: closed });
  }

  private async admit({ token, drafts, stamp }: { token: string; drafts?: Id[]; stamp?: string }): Promise<void> {
    const { session, seat } = await authenticate(this.context, token);
    if (!seat) throw new Refusal('noCompany');
    if (stamp) await checkStamp(this.context, seat.companyId, stamp);
    if (this.isClosed) return;
    clearTimeout(this.deadline);
    const peer: Peer = {
      sessionId: session.sessionId,
      memberId: seat.memberId,
      drafts,
      send: (frame) => (this.isClosed ? undefined : this.line.send(frame)),
      close: (code) => void this.close(code),
    };
    this.member = { caller: { ...session, ...seat }, peer };
    this.context.hub.join(seat.companyId, peer);
  }
}
