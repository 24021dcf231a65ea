import type { ChangeFrame, ServerFrame } from '@hvac/core/protocol/frames';
import { readCursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { createStore } from 'zustand/vanilla';
import { isRefusal, Unauthorised } from '../api/failures';
import { createQueue } from '../data/queue';
import type { Change } from '../data/types';
import { Alarm, backoffMs } from './backoff';
import type { Context } from './context';
import { withdrawDecisions } from './decisions';
import { Hold } from './hold';
import type { MediaStore } from './media';
import { pull } from './pull';
import { Pusher } from './push';
import { receive, retrySetAside } from './receive';
import { Socket } from './socket';
import { StatusBoard } from './status';
import type { Sync } from './types';

/** Typing saves on every key. It is sent this often. */
const AUTOSAVE_MS = 1_500;
const TIDY_AFTER_MS = 2_000;
const SWEEP_AFTER_MS = 30_000;
/** Conflicts that keep coming back are left for the next round. */
const PASSES = 8;

/** Decides when to pull, push and upload. Records move one round at a time, and files beside them. */
export class Engine implements Sync {
  /** Anything else that rewrites the outbox takes its turn here too. */
  readonly rounds = createQueue();
  readonly presence = createStore<ReadonlySet<Id>>(() => new Set());
  readonly board: StatusBoard;
  readonly status: Sync['status'];
  private readonly uploads = createQueue();
  private readonly socket: Socket;
  private readonly pusher: Pusher;
  private readonly hold: Hold;
  private readonly autosave = new Alarm(() => void this.sync());
  private readonly retry = new Alarm(() => void this.run());
  private readonly sweeper = new Alarm(() => void this.media.sweep().catch(() => undefined));
  private readonly tidy = new Alarm(() => void this.context.store.emptyLog().catch(() => undefined));
  private state: 'idle' | 'started' | 'stopped' = 'idle';
  private waitingRound: Promise<boolean> | null = null;
  private waitingUpload: Promise<boolean> | null = null;
  private frames: ChangeFrame[] = [];
  private failures = 0;
  /** What was refused or set aside gets another try at launch, and when the plan, role or key changes. */
  private reconsider = true;

  constructor(
    private readonly context: Context,
    private readonly media: MediaStore,
    connect: () => WebSocket,
    token: string,
  ) {
    this.board = new StatusBoard(context.store);
    this.status = this.board.status;
    this.socket = new Socket(connect, token, { onFrame: (frame) => this.hear(frame), onClose: () => this.dropped() });
    this.pusher = new Pusher(context, this.socket);
    this.hold = new Hold(context.store.options.clock);
    context.store.subscribe((change) => this.changed(change));

    const terms = ({ role, plan, trialEndsAt, keyVersion } = context.standing.getState()): string =>
      [role, plan, trialEndsAt, keyVersion].join();
    let known = terms();
    context.standing.subscribe(() => {
      if (terms() === known) return;
      [known, this.reconsider] = [terms(), true];
      if (this.state === 'started') void this.sync();
    });
  }

  start = (): void => {
    if (this.state !== 'idle') return;
    this.state = 'started';
    this.sweeper.set(SWEEP_AFTER_MS);
    void this.run();
  };

  run = async (): Promise<boolean> => {
    if (this.state === 'started') this.socket.open();
    this.context.behind = true;
    return this.sync();
  };

  stop(): void {
    this.state = 'stopped';
    this.socket.close();
    for (const alarm of [this.autosave, this.retry, this.sweeper, this.tidy]) alarm.clear();
  }

  private async sync(): Promise<boolean> {
    this.autosave.clear();
    const exchanged = await (this.waitingRound ??= this.rounds(() => {
      this.waitingRound = null;
      return this.attempt(() => this.exchange());
    }));
    if (!exchanged) return false;
    return (this.waitingUpload ??= this.uploads(() => {
      this.waitingUpload = null;
      return this.attempt(() => this.finish());
    }));
  }

  private async exchange(): Promise<void> {
    const { context } = this;
    await this.takeFrames();
    for (let pass = 0; pass < PASSES; pass++) {
      if (context.behind) {
        context.behind = false;
        await pull(context);
        if (this.status.getState().phase === 'offline') this.board.show({ phase: 'syncing' });
      }
      if (this.reconsider) {
        await context.store.write('server', async ({ sql, kinds }) => {
          const freed = await sql.all('UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL RETURNING id');
          if (freed.length > 0) kinds.add('attention').add('message');
        });
        await retrySetAside(context);
        this.reconsider = false;
      }
      const again = await this.hold
        .attempt(() => this.pusher.push())
        .catch((error: unknown) => {
          if (!isRefusal(error, 'restored')) throw error;
          return (context.behind = true);
        });
      const withdrew = await withdrawDecisions(context);
      if (!again && !withdrew && !context.behind) return;
    }
    this.retryLater();
  }

  private async takeFrames(): Promise<void> {
    const { context } = this;
    for (const { from, cursor, records } of this.frames.splice(0)) {
      if (records && from === context.cursor) await receive(context, records, cursor);
      else if (!this.hasReached(cursor)) context.behind = true;
    }
  }

  private hasReached(cursor: string): boolean {
    const [own, other] = [readCursor(this.context.cursor ?? ''), readCursor(cursor)];
    return own.epoch === other.epoch && own.position >= other.position;
  }

  private async finish(): Promise<void> {
    if ((await this.board.recount()).owedFiles > 0) {
      this.board.show({ phase: 'syncing' });
      await this.media.upload().catch((error: unknown) => {
        this.board.showFiles(error);
        throw error;
      });
      await this.board.recount();
    }
    this.board.showFiles(null);
    if (this.socket.isReady) this.failures = 0;
    if (!this.context.behind) this.board.show({ phase: 'synced', problem: null });
  }

  private async attempt(work: () => Promise<void>): Promise<boolean> {
    if (this.state === 'stopped') return false;
    try {
      await work();
      return true;
    } catch (error) {
      await this.failed(error);
      return false;
    }
  }

  private async failed(error: unknown): Promise<void> {
    if (this.state === 'stopped') return;
    const { context } = this;
    // Pulling first finds out what became of a lost reply, and keeps autosaves coalescing while there is no signal.
    context.behind = true;
    if (isRefusal(error, 'unconfirmed')) {
      await context.standing.save({ ...context.standing.getState(), unconfirmed: true }).catch(() => undefined);
    }
    const signedOut = error instanceof Unauthorised || isRefusal(error, 'noCompany');
    if (signedOut) this.stop();
    else this.retryLater();
    this.board.showFailure(signedOut ? new Unauthorised() : error);
  }

  private retryLater(): void {
    if (this.state === 'started') this.retry.set(backoffMs(this.failures++, Math.random()));
  }

  private changed({ kinds, source, autosave }: Change): void {
    if (this.state === 'started') this.tidy.set(TIDY_AFTER_MS);
    if (kinds.size === 1 && kinds.has('setting')) return;
    if (this.state === 'started' && source === 'local') {
      if (autosave) this.autosave.set(AUTOSAVE_MS);
      else void this.sync();
      if (this.status.getState().phase === 'synced') this.board.show({ phase: 'syncing' });
    }
    this.board.recount().catch(() => undefined);
  }

  private hear(frame: ServerFrame): void {
    if (frame.type === 'presence') this.presence.setState(new Set(frame.online), true);
    if (frame.type === 'ready' || frame.type === 'standing') {
      this.context.standing.save(frame.standing).catch((error: unknown) => this.failed(error));
    }
    if (frame.type === 'ready') {
      this.failures = 0;
      this.frames.push({ type: 'record.changed', from: '', cursor: frame.cursor, records: null });
    } else if ('records' in frame) this.frames.push(frame);
    else return;
    void this.sync();
  }

  /** The retry pulls as well, so a network that blocks sockets is polled. */
  private dropped(): void {
    this.presence.setState(new Set(), true);
    this.retryLater();
  }
}
