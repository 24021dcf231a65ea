import type { Envelope, PushReply, ServerRecord } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { isRefusal, NoSignal } from '../api/failures';
import { setRefusal } from '../data/attention';
import { selectEntries, type Entry } from '../data/outbox';
import { AMONG } from '../data/versions';
import { acknowledge, type Accepted } from './accept';
import { BATCH_RECORDS, fitting } from './batches';
import { commit, ensureKey, refreshKey, type Context } from './context';
import { epochOf } from './pull';
import { openAll, storeAll } from './receive';
import { sealVersion } from './seal';
import type { Socket } from './socket';

const MESSAGE_ATTEMPTS = 5;
const CANNOT_MERGE = 'It was also changed elsewhere, in a way that this device cannot read. Update the app and try again.';

interface Outgoing {
  entry: Entry;
  envelope: Envelope;
}

/** Sends the outbox in order. One record's refusal holds back no other. */
export class Pusher {
  /** Failed sends of a message, by op. Attempts are made only while the server otherwise answers. */
  private readonly attempts = new Map<Id, number>();
  /** Records whose later entries are not to be sent in this pass. */
  private readonly stopped = new Set<Id>();

  constructor(
    private readonly context: Context,
    private readonly socket: Socket,
  ) {}

  /** One pass. Says whether it left the outbox with something new to send. */
  async push(): Promise<boolean> {
    await ensureKey(this.context, this.context.standing.get().keyVersion);
    this.stopped.clear();
    for (let after: number | null = 0; after !== null; ) {
      const { outgoing, next } = await this.take(after);
      for (const request of requestsOf(outgoing)) await this.send(request);
      after = next;
    }
    return this.stopped.size > 0;
  }

  private async take(after: number): Promise<{ outgoing: Outgoing[]; next: number | null }> {
    const { store, cipher, keys, companyId } = this.context;
    const { entries, more } = await store.read(async (sql) => {
      const waiting = await sql.all<{ position: number; size: number }>(
        `SELECT position, octet_length(payload) AS size FROM outbox
         WHERE position > ? AND refusal IS NULL ORDER BY position LIMIT ${BATCH_RECORDS}`,
        [after],
      );
      const positions = fitting(waiting).map(({ position }) => position);
      store.sentThrough = Math.max(store.sentThrough, positions.at(-1) ?? 0);
      const where = `position ${AMONG} ORDER BY position`;
      return {
        entries: positions.length > 0 ? await selectEntries(sql, where, [JSON.stringify(positions)]) : [],
        more: positions.length < waiting.length || waiting.length === BATCH_RECORDS,
      };
    });
    const outgoing = await Promise.all(
      entries.map(async (entry) => ({ entry, envelope: await sealVersion(cipher, keys, companyId, entry) })),
    );
    return { outgoing, next: more ? (entries.at(-1)?.position ?? null) : null };
  }

  private async send(request: readonly Outgoing[]): Promise<void> {
    const batch = request.filter(({ entry }) => !this.stopped.has(entry.id));
    const [first] = batch;
    if (!first) return;
    let reply: PushReply;
    try {
      reply = await this.deliver(first.envelope, batch.map(({ envelope }) => envelope));
    } catch (error) {
      if (error instanceof NoSignal) await this.countFailure(batch);
      if (!isRefusal(error, 'invalid', 'tooLarge')) throw error;
      if (batch.length === 1) return this.refuse(first.entry, error.message);
      // The request was refused whole, so halve it until the record at fault is alone.
      await this.send(batch.slice(0, batch.length >> 1));
      return this.send(batch.slice(batch.length >> 1));
    }
    await this.settle(batch, reply);
  }

  private deliver(first: Envelope, records: Envelope[]): Promise<PushReply> {
    const { api, cursor } = this.context;
    const epoch = epochOf(cursor);
    if (first.status === 'issued') {
      return call(api, 'POST /certificates/:id/issue', { params: { id: first.id }, body: { epoch, record: first } });
    }
    return this.socket.push(epoch, records) ?? call(api, 'POST /sync/push', { body: { epoch, records } });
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

/** Each certificate is issued by a request of its own, in its turn. */
function requestsOf(outgoing: readonly Outgoing[]): Outgoing[][] {
  const requests: Outgoing[][] = [];
  for (const item of outgoing) {
    const last = requests.at(-1);
    if (last && item.envelope.status !== 'issued' && last[0]?.envelope.status !== 'issued') last.push(item);
    else requests.push([item]);
  }
  return requests;
}
