import { LIMITS } from '@hvac/core/protocol/limits';
import type { Envelope } from '@hvac/core/protocol/records';
import { selectEntries, type Entry } from '../data/outbox';
import { AMONG } from '../data/versions';
import type { Context } from './context';
import { sealVersion } from './seal';

export const BATCH_RECORDS = LIMITS.batchRecords;
/** Small enough for the screen to stay alive while it is sealed. */
const BATCH_BYTES = LIMITS.batchBytes / 2;
/** Of a record on the wire, beside its payload. */
const HEADER_BYTES = 350;

/** What the link should carry in a few seconds. */
export const batchBytes = ({ api }: Context): number => Math.min(BATCH_BYTES, api.link.fit('up'));

/** The leading items that fit one request, and always at least one. */
export function fitting<Item extends { size: number }>(items: readonly Item[], most: number = BATCH_BYTES): Item[] {
  let bytes = 0;
  const end = items.findIndex(({ size }, index) => (bytes += size + HEADER_BYTES) > most && index > 0);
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

/** A deletion waits until the device has seen everything that might still need the record. */
const NOT_DELETED = 'AND NOT EXISTS (SELECT 1 FROM records r WHERE r.id = outbox.id AND r.deleted)';

/** Seals the next entries of the outbox, which from now on count as sent. */
export async function takeBatch(context: Context, after: number, upToDate: boolean): Promise<Batch> {
  const { store, cipher, keys, companyId } = context;
  const { entries, more } = await store.read(async (sql) => {
    const waiting = await sql.all<{ position: number; size: number }>(
      `SELECT position, octet_length(payload) AS size FROM outbox
       WHERE position > ? AND refusal IS NULL ${upToDate ? '' : NOT_DELETED} ORDER BY position LIMIT ${BATCH_RECORDS}`,
      [after],
    );
    const positions = fitting(waiting, batchBytes(context)).map(({ position }) => position);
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

/** Each certificate is issued by a request of its own. That is its last write, so the rest can all go before it. */
export function requestsOf(outgoing: readonly Outgoing[]): Outgoing[][] {
  const isIssue = ({ envelope }: Outgoing): boolean => envelope.status === 'issued';
  const rest = outgoing.filter((item) => !isIssue(item));
  return [...(rest.length > 0 ? [rest] : []), ...outgoing.filter(isIssue).map((item) => [item])];
}
