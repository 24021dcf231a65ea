import type { ChangeFrame } from '@hvac/core/protocol/frames';
import { LIMITS } from '@hvac/core/protocol/limits';
import type { PullQuery, PullReply } from '@hvac/core/protocol/records';
import { readCursor, type Cursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { Conflict } from '../api/failures';
import type { Context } from './context';
import { backlogAfter, backlogOf, draftsAfter, type Backlog } from './gaps';
import { receive } from './receive';

/** Storing a page holds the database, and a phone takes seconds over a thousand certificates. */
const HISTORY_RECORDS = 200;
/** A page this large that takes this long was sized for a better signal than there now is. */
const OVERDUE = { bytes: 64 * 1024, ms: 30_000 };

export function epochOf(cursor: Cursor | null): number | null {
  return cursor === null ? null : readCursor(cursor).epoch;
}

function backlogQuery({ since, until, part }: Backlog): PullQuery {
  return { since, until, part, limit: part === 'history' ? HISTORY_RECORDS : undefined };
}

/** Fetches a page at a time, so that work to send never waits for more than one, and a cut loses no more. */
export class Puller {
  /** The next page of changes, and of the backlog: each is on its way while the one before is stored. */
  private nextChanges: Promise<PullReply> | null = null;
  private nextOlder: Promise<PullReply> | null = null;
  private readonly requests = new Set<AbortController>();

  constructor(private readonly context: Context) {}

  /** The last page of changes said that there are more. */
  get isMidway(): boolean {
    return this.nextChanges !== null;
  }

  /** After a failure, the pages on their way are asked for again at a size that suits. */
  abandon(): void {
    for (const request of this.requests) request.abort();
    this.nextChanges = this.nextOlder = null;
  }

  async takeFrame({ from, cursor, records, typed }: ChangeFrame): Promise<void> {
    const { context } = this;
    if (records && from === context.cursor) {
      return receive(context, records, cursor, draftsAfter(context.gaps, records, typed));
    }
    const [own, other] = [readCursor(context.cursor ?? ''), readCursor(cursor)];
    if (!(own.epoch === other.epoch && own.position >= other.position)) context.behind = true;
  }

  /** One page of what has changed since the cursor. */
  async changes(): Promise<void> {
    const { context } = this;
    const ahead = await this.nextChanges;
    this.nextChanges = null;
    if (ahead) return this.takeChanges(ahead);

    const page = await this.fetchChanges(context.cursor);
    await context.standing.save(page.standing);
    if (context.cursor !== null) return this.takeChanges(page);
    // Nothing may be sealed with a key that a restored server has lost.
    if (epochOf(page.cursor) !== 1) await context.keys.catchUp();

    // A new device goes straight to the present, so that it can work and hear of changes while the rest follows.
    this.nextOlder = null;
    await receive(context, page.records, page.rest?.cursor ?? page.cursor, { backlog: backlogOf(page), drafts: [] });
  }

  /** One page of a new device's backlog. */
  async older(backlog: Backlog): Promise<void> {
    const { context } = this;
    const page = await (this.nextOlder ?? this.fetch(backlogQuery(backlog)));
    this.nextOlder = null;
    this.requireEpoch(page);
    const left = backlogAfter(backlog, page);
    this.nextOlder = left && this.fetch(backlogQuery(left));
    await receive(context, page.records, null, { ...context.gaps, backlog: left });
  }

  /** One page of the drafts that were only announced. */
  async drafts(wanted: readonly Id[]): Promise<void> {
    const { context } = this;
    const ids = wanted.slice(0, LIMITS.openDrafts);
    const page = await this.fetch({ ids: ids.join() });
    this.requireEpoch(page);
    const settled = page.more ? page.records : ids.map((id) => ({ id }));
    await receive(context, page.records, null, draftsAfter(context.gaps, settled));
  }

  /** The server refuses a cursor of another epoch, but a restore can also come while it answers. */
  private requireEpoch({ cursor }: PullReply): void {
    if (epochOf(cursor) !== epochOf(this.context.cursor)) throw new Conflict('restored', 'The server was restored.');
  }

  private takeChanges(page: PullReply): Promise<void> {
    this.requireEpoch(page);
    const { records, cursor, more } = page;
    if (more) this.nextChanges = this.fetchChanges(cursor);
    return receive(this.context, records, cursor, draftsAfter(this.context.gaps, records));
  }

  private fetchChanges(since: Cursor | null): Promise<PullReply> {
    this.context.behind = false;
    return this.fetch({ since: since ?? undefined });
  }

  private fetch(query: PullQuery): Promise<PullReply> {
    const { api } = this.context;
    const bytes = Math.min(LIMITS.batchBytes, api.link.fit('down'));
    const request = new AbortController();
    const timer = bytes > OVERDUE.bytes ? setTimeout(() => request.abort(), OVERDUE.ms) : undefined;
    this.requests.add(request);
    const page = call(api, 'GET /sync/pull', { query: { ...query, bytes }, signal: request.signal });
    const ended = (): void => {
      clearTimeout(timer);
      this.requests.delete(request);
    };
    // A page fetched ahead may never be awaited.
    page.then(ended, ended);
    return page;
  }
}
