import { LIMITS } from '@hvac/core/protocol/limits';
import type { Envelope } from '@hvac/core/protocol/records';
import { selectEntries, type Entry } from '../data/outbox';
import { AMONG } from '../data/versions';
import type { Context } from './context';
import { sealVersion } from './seal';

export const BATCH_RECORDS = LIMITS.batchRecords;
/** Small enough to get through on a weak signal, and for the screen to stay alive while it is sealed. */
const BATCH_BYTES = LIMITS.batchBytes / 2;

/** The leading items that fit one request, and always at least one. */
export function fitting<Item extends { size: number }>(items: readonly Item[]): Item[] {
  let bytes = 0;
  const end = items.findIndex(({ size }, index) => (bytes += size) > BATCH_BYTES && index > 0);
  return end < 0 ? [...items] : items.slice(0, end);
}

export interface Outgoing {
  entry: Entry;
  envelope: Envelope;
}

export interface Batch {
  outgoing: Outgoing[];
  /** The position after which more entries wait, if any do. */
  next: number | null;
}

/** Seals the next entries of the outbox, which from now on count as sent. */
export async function takeBatch({ store, cipher, keys, companyId }: Context, after: number): Promise<Batch> {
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

/** Each certificate is issued by a request of its own, in its turn. */
export function requestsOf(outgoing: readonly Outgoing[]): Outgoing[][] {
  const requests: Outgoing[][] = [];
  for (const item of outgoing) {
    const last = requests.at(-1);
    if (last && item.envelope.status !== 'issued' && last[0]?.envelope.status !== 'issued') last.push(item);
    else requests.push([item]);
  }
  return requests;
}
