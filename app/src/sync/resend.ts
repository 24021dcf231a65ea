import type { Resent } from '@hvac/core/protocol/records';
import { ERASABLE_KINDS, type Cursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { moveFiles } from '../data/files';
import { ancestorOf } from '../data/outbox';
import type { Sql } from '../data/ports';
import { AMONG, heldById, type Held } from '../data/versions';
import type { Accepted } from './accept';
import { BATCH_RECORDS, batchBytes, fitting } from './batches';
import { commit, ensureKey, refreshKey, type Context } from './context';
import { openAll, storeAll, type Opened } from './receive';
import { follows } from './reconcile';
import { sealVersion } from './seal';

/** The server's version of a record as this device last knew it, which lies under any unsent edits. */
export async function acceptedVersion(sql: Sql, held: Held): Promise<Accepted | null> {
  const version = held.unsent ? await ancestorOf(sql, held) : held;
  return version && held.seq !== null ? { ...version, seq: held.seq, issue: held.issue } : null;
}

/** Oldest first. */
export async function acceptedVersions(sql: Sql, ids: readonly Id[]): Promise<Accepted[]> {
  const versions: Accepted[] = [];
  for (const held of (await heldById(sql, ids)).values()) {
    const version = await acceptedVersion(sql, held);
    if (version) versions.push(version);
  }
  return versions.sort((a, b) => a.seq - b.seq);
}

/** The server itself makes erasures again, and a rotation comes back only under the key before it. */
const canGoBack = ({ kind, payload }: Accepted): boolean =>
  kind !== 'keyRotation' && !(payload.body === null && ERASABLE_KINDS.includes(kind));

type Offer = Accepted & { base: Id | null };

/** Returns `cursor`, moved past these writes if no other came between. */
async function offer(context: Context, offers: readonly Offer[], cursor: Cursor): Promise<Cursor> {
  if (offers.length === 0) return cursor;
  const { api, cipher, keys, companyId } = context;
  const records = await Promise.all(
    offers.map(async (version): Promise<Resent> => {
      const envelope = await sealVersion(cipher, keys, companyId, version);
      return { ...envelope, seq: version.seq, issue: version.issue };
    }),
  );
  const reply = await call(api, 'POST /sync/resend', { body: { records, compared: true } });
  const reached = reply.from === cursor ? reply.cursor : cursor;
  const stale = reply.results.find((answer) => answer.result === 'staleKey');
  if (stale) {
    await refreshKey(context, stale.keyVersion);
    return offer(context, offers, reached);
  }

  const conflicts = reply.results.flatMap((answer) => (answer.result === 'conflict' ? answer.current : []));
  const mine = new Map(offers.map((version) => [version.id, version]));
  const again: Offer[] = [];
  const forks: Opened[] = [];
  for (const opened of await openAll(context, conflicts)) {
    const [theirs, version] = [opened.version, mine.get(opened.record.id)];
    // Another device has sent back an earlier version since this one compared.
    const isAhead = theirs && version && version.base !== theirs.op && follows(version, theirs);
    if (isAhead) again.push({ ...version, base: theirs.op });
    else forks.push(opened);
  }
  await commit(context, null, async (tx) => {
    await storeAll(tx, forks, true);
    await moveFiles(
      tx,
      records.flatMap(({ media }) => media),
      'owed',
      'kept',
    );
  });
  return offer(context, again, reached);
}

/** Offers a restored server these records, oldest first, each over the op in `bases`. Returns `cursor` as `offer` does. */
export async function resend(context: Context, ids: Id[], bases: Map<Id, Id>, cursor: Cursor): Promise<Cursor> {
  const { store } = context;
  await ensureKey(context, context.standing.getState().keyVersion);
  const all = await store.read((sql) =>
    sql.all<{ id: Id; size: number }>(
      `SELECT id, octet_length(payload) AS size FROM accepted JOIN records USING (id) WHERE id ${AMONG} ORDER BY seq`,
      [JSON.stringify(ids)],
    ),
  );

  let reached = cursor;
  for (let start = 0; start < all.length;) {
    const some = fitting(all.slice(start, start + BATCH_RECORDS), batchBytes(context)).map(({ id }) => id);
    const versions = (await store.read((sql) => acceptedVersions(sql, some))).filter(canGoBack);
    const offers = versions.map((version) => ({ ...version, base: bases.get(version.id) ?? null }));
    reached = await offer(context, offers, reached);
    start += some.length;
  }
  return reached;
}
