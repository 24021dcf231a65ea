import type { PushReply, ServerRecord } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { isRefusal, NoSignal } from '../api/failures';
import { setRefusal } from '../data/attention';
import type { Entry } from '../data/outbox';
import { acknowledge, type Accepted } from './accept';
import { requestsOf, takeBatch, type Batch, type Outgoing } from './batches';
import { commit, ensureKey, refreshKey, type Context } from './context';
import { epochOf } from './pull';
import { openAll, storeAll } from './receive';
import type { Socket } from './socket';
import { onlyTyped } from './typing';

const MESSAGE_ATTEMPTS = 5;
const CANNOT_MERGE =
  'It was also changed elsewhere, in a way that this device cannot read. Update the app and try again.';

/** Lets the request in hand leave before more work holds the thread. The result may be abandoned. */
function afterSending<T>(work: () => Promise<T>): Promise<T> {
  const result = new Promise((resolve) => setTimeout(resolve, 2)).then(work);
  result.catch(() => undefined);
  return result;
}

/** Sends the outbox in order. One record's refusal holds back no other. */
export class Pusher {
  /** Failed sends of a message, by op. Attempts are made only while the server otherwise answers. */
  private readonly attempts = new Map<Id, number>();
  /** Records whose later entries are not to be sent in this pass. */
  private readonly stopped = new Set<Id>();
  private storing?: Promise<void>;

  constructor(
    private readonly context: Context,
    private readonly socket: Socket,
    /** Called when a record was refused for its size, which something on the way may stop doing. */
    private readonly onTooLarge: () => void,
  ) {}

  /**
   * One pass. Says whether it left the outbox with something new to send. While the server works on one batch, the
   * device stores the answer to the last and seals the next.
   */
  async push(upToDate: boolean): Promise<boolean> {
    const { context } = this;
    await ensureKey(context, context.standing.getState().keyVersion);
    this.stopped.clear();
    try {
      for (let batch: Batch | null = await takeBatch(context, 0, upToDate); batch;) {
        const after: number | null = batch.next;
        const following: Promise<Batch> | null =
          after === null ? null : afterSending(() => takeBatch(context, after, upToDate));
        for (const request of requestsOf(batch.outgoing)) {
          await this.send(request, following !== null && request.length === batch.outgoing.length);
          // After a change of key the pass starts again, so that nothing overtakes what was refused for the old one.
          if (request[0]?.envelope.keyVersion !== context.keys.currentVersion()) return true;
        }
        batch = await following;
      }
    } finally {
      await this.catchUp();
    }
    return this.stopped.size > 0;
  }

  private catchUp(): Promise<void> | undefined {
    const { storing } = this;
    this.storing = undefined;
    return storing;
  }

  private async send(request: readonly Outgoing[], moreFollows = false): Promise<void> {
    const batch = request.filter(({ entry }) => !this.stopped.has(entry.id));
    const [first] = batch;
    if (!first) return;
    let reply: PushReply;
    try {
      reply = await this.deliver(first, batch);
    } catch (error) {
      if (error instanceof NoSignal) await this.countFailure(batch);
      if (!isRefusal(error, 'invalid', 'tooLarge')) throw error;
      if (batch.length === 1) {
        if (error.code === 'tooLarge') this.onTooLarge();
        return this.refuse(first.entry, error.message);
      }
      // The request was refused whole, so halve it until the record at fault is alone.
      await this.send(batch.slice(0, batch.length >> 1));
      return this.send(batch.slice(batch.length >> 1));
    }
    await this.catchUp();
    if (moreFollows && reply.results.every(({ result }) => result === 'ok')) {
      this.storing = afterSending(() => this.settle(batch, reply));
    } else await this.settle(batch, reply);
  }

  private async deliver({ envelope: first }: Outgoing, batch: readonly Outgoing[]): Promise<PushReply> {
    const { api, cursor } = this.context;
    const epoch = epochOf(cursor);
    if (first.status === 'issued') {
      return call(api, 'POST /certificates/:id/issue', { params: { id: first.id }, body: { epoch, record: first } });
    }
    const typed = await onlyTyped(
      this.context,
      batch.map(({ entry }) => entry),
    );
    const body = { epoch, records: batch.map(({ envelope }) => envelope), typed: typed.length > 0 ? typed : undefined };
    // A frame shows no progress, so it must be answered well within the socket's deadline.
    return this.socket.push(body, api.link.fit('up') / 2) ?? call(api, 'POST /sync/push', { body });
  }

  private async settle(batch: readonly Outgoing[], { results, from, cursor }: PushReply): Promise<void> {
    const { context, stopped } = this;
    const accepted: (Entry & Accepted)[] = [];
    const conflicts: ServerRecord[] = [];
    const denials: [Entry, string][] = [];
    let neededKey = 0;

    for (const [index, { entry }] of batch.entries()) {
      const answer = results[index];
      if (!answer) throw new NoSignal();
      if (answer.result === 'ok') accepted.push({ ...entry, seq: answer.seq, issue: answer.issue });
      if (answer.result === 'ok' || stopped.has(entry.id)) continue;
      stopped.add(entry.id);
      if (answer.result === 'staleKey') neededKey = answer.keyVersion;
      else if (answer.current && answer.current.op !== entry.base) conflicts.push(answer.current);
      else denials.push([entry, answer.result === 'denied' ? answer.message : CANNOT_MERGE]);
    }

    const opened = await openAll(context, conflicts);
    const missedNothing = from === context.cursor;
    await commit(context, missedNothing ? cursor : null, async (tx) => {
      await acknowledge(tx, accepted);
      const setAside = await storeAll(tx, opened, true);
      for (const record of conflicts) if (setAside.has(record.id)) await setRefusal(tx, record, CANNOT_MERGE);
      for (const [entry, message] of denials) await setRefusal(tx, entry, message);
    });
    if (!missedNothing) context.behind = true;
    if (neededKey > 0 && batch[0]?.envelope.keyVersion === context.keys.currentVersion()) {
      await refreshKey(context, neededKey);
    }
  }

  private async countFailure(batch: readonly Outgoing[]): Promise<void> {
    for (const { entry } of batch.filter(({ entry }) => entry.kind === 'message')) {
      const attempts = (this.attempts.get(entry.op) ?? 0) + 1;
      this.attempts.set(entry.op, attempts % MESSAGE_ATTEMPTS);
      if (attempts === MESSAGE_ATTEMPTS) await this.refuse(entry, 'The connection kept failing.');
    }
  }

  private refuse(entry: Entry, message: string): Promise<void> {
    this.stopped.add(entry.id);
    return this.context.store.write('server', (tx) => setRefusal(tx, entry, message));
  }
}
