import type { ClientFrame, ServerFrame } from '@hvac/core/protocol/frames';
import { LIMITS } from '@hvac/core/protocol/limits';
import type { PushReply, PushRequest } from '@hvac/core/protocol/records';
import { pack, unpack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { failureOf, NoSignal } from '../api/failures';

const PING_MS = 25_000;
/** A connection that has lost its signal can stay open for minutes, so silence this long ends it. */
const ANSWER_MS = 8_000;

export interface SocketEvents {
  onFrame(frame: ServerFrame): void;
  onClose(): void;
  /** What to show the server on connecting. */
  stamp?(): string;
}

type Timer = ReturnType<typeof setTimeout>;

/** One connection to `/ws` at a time. The engine decides when to open another. */
export class Socket {
  private socket: WebSocket | null = null;
  private ready = false;
  private lastRef = 0;
  private drafts: Id[] = [];
  private readonly waiting = new Map<number, { resolve(reply: PushReply): void; reject(error: Error): void }>();
  private pinger?: Timer;
  private deadline?: Timer;

  constructor(
    private readonly connect: () => WebSocket,
    private readonly token: string,
    private readonly events: SocketEvents,
  ) {}

  get isReady(): boolean {
    return this.ready;
  }

  /** Connects, or checks that the connection is still alive. */
  open(): void {
    if (this.ready) this.send({ type: 'ping' });
    if (this.socket) return;
    const socket = (this.socket = this.connect());
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => this.send({ type: 'auth', token: this.token, stamp: this.events.stamp?.(), drafts: [] });
    socket.onmessage = ({ data }) => this.hear(data as ArrayBuffer);
    socket.onclose = socket.onerror = () => this.lose();
    this.expectAnswer();
  }

  close(): void {
    const { socket } = this;
    [this.socket, this.ready] = [null, false];
    this.clearTimers();
    for (const { reject } of this.waiting.values()) reject(new NoSignal());
    this.waiting.clear();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.onerror = () => undefined;
    socket.close();
  }

  /** Tells the server which drafts are open, now and on each later connection. */
  watch(drafts: readonly Id[]): void {
    this.drafts = [...new Set(drafts)].slice(-LIMITS.openDrafts);
    // It has no answer to wait for.
    if (this.ready) this.write({ type: 'watch', drafts: this.drafts });
  }

  /** Null when the socket is not ready or owes an answer, or the records are better sent as a request. */
  push(request: PushRequest, mostBytes: number): Promise<PushReply> | null {
    const { records, ...fields } = request;
    const bytes = records.reduce((sum, { sealed, media }) => sum + sealed.length + 40 * media.length + 500, 0);
    if (!this.ready || this.deadline !== undefined || bytes > Math.min(mostBytes, LIMITS.frameBytes / 8)) return null;
    const ref = ++this.lastRef;
    const record = records.length === 1 ? records[0] : undefined;
    return new Promise((resolve, reject) => {
      this.waiting.set(ref, { resolve, reject });
      if (record?.kind === 'message') this.send({ type: 'message.send', ref, ...fields, record });
      else if (record?.kind === 'readMarker') this.send({ type: 'message.read', ref, ...fields, record });
      else this.send({ type: 'push', ref, ...request });
    });
  }

  private write(frame: ClientFrame): void {
    this.socket?.send(pack(frame) as Uint8Array<ArrayBuffer>);
  }

  private send(frame: ClientFrame): void {
    this.write(frame);
    this.expectAnswer();
  }

  private hear(data: ArrayBuffer): void {
    let frame: ServerFrame;
    try {
      frame = unpack(data) as ServerFrame;
    } catch {
      return this.lose();
    }
    if (frame.type === 'ready') {
      this.ready = true;
      if (this.drafts.length > 0) this.watch(this.drafts);
    }
    if (frame.type === 'ack' || frame.type === 'refused') {
      const request = this.waiting.get(frame.ref);
      this.waiting.delete(frame.ref);
      if (frame.type === 'ack') request?.resolve(frame);
      else request?.reject(failureOf(frame));
    }
    this.clearTimers();
    this.pinger = setTimeout(() => this.send({ type: 'ping' }), PING_MS);
    if (this.waiting.size > 0) this.expectAnswer();
    this.events.onFrame(frame);
  }

  private expectAnswer(): void {
    this.deadline ??= setTimeout(() => this.lose(), ANSWER_MS);
  }

  private clearTimers(): void {
    clearTimeout(this.pinger);
    clearTimeout(this.deadline);
    this.deadline = undefined;
  }

  private lose(): void {
    this.close();
    this.events.onClose();
  }
}
