import type { ChangeFrame, ServerFrame } from '@hvac/core/protocol/frames';
import type { Id } from '@hvac/core/records/common';
import { createStore } from 'zustand/vanilla';
import { isRefusal, NoSignal, Refused, Unauthorised } from '../api/failures';
import { createQueue } from '../data/queue';
import type { Change } from '../data/types';
import { Alarm, backoffMs } from './backoff';
import type { Context } from './context';
import { withdrawDecisions } from './decisions';
import { Hold } from './hold';
import { shareFetched } from './gaps';
import type { MediaStore } from './media';
import { Puller } from './pull';
import { Pusher } from './push';
import { retrySetAside } from './receive';
import { Rejoiner } from './rejoin';
import { Socket } from './socket';
import { StatusBoard } from './status';
import { TypedDrafts } from './typedDrafts';
import type { Sync } from './types';

/** Typing saves on every key. It is sent this often. */
const AUTOSAVE_MS = 1_500;
const TIDY_AFTER_MS = 2_000;
const SWEEP_AFTER_MS = 30_000;
const LONGEST_TOO_LARGE_MS = 10 * 60_000;
/** Conflicts that keep coming back are left for the next round. */
const PASSES = 8;

const endsSession = (error: unknown): boolean => error instanceof Unauthorised || isRefusal(error, 'noCompany');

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
  private readonly puller: Puller;
  private readonly rejoiner: Rejoiner;
  private readonly drafts: TypedDrafts;
  private readonly tooLarge = new Alarm(() => this.tryRefusedAgain());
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
  private timesTooLarge = 0;
  /** The last round stopped between two pages. */
  private hasMore = false;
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
    this.socket = new Socket(connect, token, {
      onFrame: (frame) => this.hear(frame),
      onClose: () => this.dropped(),
      stamp: () => context.witness.shown,
    });
    this.pusher = new Pusher(context, this.socket, () => {
      const ms = backoffMs(++this.timesTooLarge, Math.random(), LONGEST_TOO_LARGE_MS);
      if (this.state === 'started') this.tooLarge.set(ms);
    });
    this.puller = new Puller(context);
    this.drafts = new TypedDrafts(context, () => this.syncIfStarted());
    this.board.show({ fetched: shareFetched(context.gaps) });
    this.hold = new Hold(context.store.options.clock);
    this.rejoiner = new Rejoiner(context, () => this.puller.abandon(), this.hold);
    context.store.subscribe((change) => this.changed(change));

    const terms = ({ role, plan, trialEndsAt, keyVersion } = context.standing.getState()): string =>
      [role, plan, trialEndsAt, keyVersion].join();
    let known = terms();
    context.standing.subscribe(() => {
      if (terms() === known) return;
      known = terms();
      this.tryRefusedAgain();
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
    this.drafts.wantAll();
    return this.sync();
  };

  reconnect = (): Promise<boolean> => {
    this.socket.close();
    this.context.api.link.changed();
    this.failures = 0;
    this.reconsider ||= this.timesTooLarge > 0;
    return this.run();
  };

  watch = (draftId: Id): (() => void) => {
    const { openDrafts, gaps } = this.context;
    openDrafts.push(draftId);
    this.socket.watch(openDrafts);
    if (gaps.drafts.includes(draftId)) this.syncIfStarted();
    return () => {
      openDrafts.splice(openDrafts.indexOf(draftId), 1);
      this.socket.watch(openDrafts);
    };
  };

  stop(): void {
    this.state = 'stopped';
    this.socket.close();
    for (const alarm of [this.autosave, this.retry, this.sweeper, this.tidy, this.drafts, this.tooLarge]) alarm.clear();
  }

  private async sync(): Promise<boolean> {
    this.autosave.clear();
    for (;;) {
      const exchanged = await (this.waitingRound ??= this.rounds(() => {
        this.waitingRound = null;
        return this.attempt(() => this.rejoiner.around(() => this.exchange()));
      }));
      if (!exchanged) return false;
      const { hasMore } = this;
      const uploaded = (this.waitingUpload ??= this.uploads(() => {
        this.waitingUpload = null;
        return this.attempt(() => this.finish(), 'files');
      }));
      if (!hasMore) return uploaded;
    }
  }

  /** At most a page comes down before the outbox goes up, however far behind the device is. */
  private async exchange(): Promise<void> {
    const { context, puller } = this;
    for (const frame of this.frames.splice(0)) {
      await puller.takeFrame(frame);
      if (frame.typed) await this.drafts.heard(frame.typed);
    }
    for (let pass = 0; pass < PASSES; pass++) {
      await this.pullPage();
      if (this.reconsider) {
        await context.store.write('server', async ({ sql, kinds }) => {
          const freed = await sql.all('UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL RETURNING id');
          if (freed.length > 0) kinds.add('attention').add('message');
        });
        await retrySetAside(context);
        this.reconsider = false;
      }
      const again = await this.hold
        .attempt(() => this.pusher.push(!this.isIncomplete))
        .catch((error: unknown) => {
          // A server that takes no writes can still be read. The refusal shows after the last page.
          if (error instanceof Refused && error.code !== 'restored' && this.isIncomplete) return false;
          throw error;
        });
      const withdrew = await withdrawDecisions(context);
      if (again || withdrew || (context.behind && !puller.isMidway)) continue;
      this.hasMore = this.isIncomplete || this.drafts.due().length > 0;
      if (this.state === 'started') this.drafts.schedule();
      return;
    }
    this.hasMore = false;
    this.retryLater();
  }

  private get isIncomplete(): boolean {
    return this.puller.isMidway || this.context.gaps.backlog !== null;
  }

  /** One page of whatever is most needed, if anything is. */
  private async pullPage(): Promise<void> {
    const { context, puller } = this;
    if (context.behind || puller.isMidway) await puller.changes();
    else if (this.drafts.due().length > 0) await puller.drafts(this.drafts.due());
    else if (context.gaps.backlog) await puller.older(context.gaps.backlog);
    else return;
    const isBack = this.isIncomplete || this.status.getState().phase === 'offline';
    this.board.show({ fetched: shareFetched(context.gaps), ...(isBack && { phase: 'syncing' }) });
  }

  private syncIfStarted(): void {
    if (this.state === 'started') void this.sync();
  }

  private tryRefusedAgain(): void {
    this.reconsider = true;
    this.syncIfStarted();
  }

  private async finish(): Promise<void> {
    const logos = this.media.fetchLogos();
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
    if (!this.context.behind && !this.hasMore && !this.isIncomplete)
      this.board.show({ phase: 'synced', problem: null });
    await logos;
  }

  private async attempt(work: () => Promise<void>, of: 'records' | 'files' = 'records'): Promise<boolean> {
    if (this.state === 'stopped') return false;
    try {
      await work();
      return true;
    } catch (error) {
      const recordsGetThrough = error instanceof NoSignal ? this.socket.isReady : !endsSession(error);
      if (of === 'files' && recordsGetThrough) this.retryLater();
      else await this.failed(error);
      if (of === 'records') this.puller.abandon();
      return false;
    }
  }

  private async failed(error: unknown): Promise<void> {
    if (this.state === 'stopped') return;
    const { context } = this;
    // Pulling first finds out what became of a lost reply, and keeps autosaves coalescing while there is no signal.
    context.behind = true;
    if (error instanceof NoSignal) context.api.link.lost();
    if (isRefusal(error, 'unconfirmed')) {
      await context.standing.save({ ...context.standing.getState(), unconfirmed: true }).catch(() => undefined);
    }
    const signedOut = endsSession(error);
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
    if ('stamp' in frame) this.context.witness.note(frame.stamp);
    if (frame.type === 'presence') this.presence.setState(new Set(frame.online), true);
    if (frame.type === 'closed') this.drafts.closed(frame.drafts);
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
