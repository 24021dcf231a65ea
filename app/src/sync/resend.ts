import type { Resent } from '@hvac/core/protocol/records';
import { ERASABLE_KINDS } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { ancestorOf } from '../data/outbox';
import type { Sql } from '../data/ports';
import { heldById, type Held } from '../data/versions';
import type { Accepted } from './accept';
import { BATCH_RECORDS, fitting } from './batches';
import { commit, ensureKey, refreshKey, SETTINGS, type Context } from './context';
import { openAll, storeAll, type Opened } from './receive';
import { follows } from './reconcile';
import { sealVersion } from './seal';

/** The server's version of a record as this device last knew it, which lies under any unsent edits. */
export async function acceptedVersion(sql: Sql, held: Held): Promise<Accepted | null> {
  const version = held.unsent ? await ancestorOf(sql, held) : held;
  return version && held.seq !== null ? { ...version, seq: held.seq, issue: held.issue } : null;
}

async function acceptedVersions(sql: Sql, ids: readonly Id[]): Promise<Accepted[]> {
  const versions: Accepted[] = [];
  for (const held of (await heldById(sql, ids)).values()) {
    const version = await acceptedVersion(sql, held);
    // The server itself makes erasures again, and a rotation comes back only under the key before it.
    const erasure = version?.payload.body === null && ERASABLE_KINDS.includes(held.kind);
    if (version && !erasure && held.kind !== 'keyRotation') versions.push(version);
  }
  return versions.sort((a, b) => a.seq - b.seq);
}

type Offer = Accepted & { base: Id | null };

async function offer(context: Context, offers: readonly Offer[]): Promise<void> {
  const { api, cipher, keys, companyId } = context;
  const records = await Promise.all(
    offers.map(async (version): Promise<Resent> => {
      const envelope = await sealVersion(cipher, keys, companyId, version);
      return { ...envelope, seq: version.seq, issue: version.issue };
    }),
  );
  const { results } = await call(api, 'POST /sync/resend', { body: { records } });
  const stale = results.find((answer) => answer.result === 'staleKey');
  if (stale) {
    await refreshKey(context, stale.keyVersion);
    return offer(context, offers);
  }

  const conflicts = results.flatMap((answer) => (answer.result === 'conflict' ? answer.current : []));
  const mine = new Map(offers.map((version) => [version.id, version]));
  const again: Offer[] = [];
  const forks: Opened[] = [];
  for (const opened of await openAll(context, conflicts)) {
    const [theirs, version] = [opened.version, mine.get(opened.record.id)];
    // The server cannot see that one was made from the other, and takes the device's word for it.
    if (theirs && version?.base === null && follows(version, theirs)) again.push({ ...version, base: theirs.op });
    else forks.push(opened);
  }
  if (forks.length > 0) await commit(context, null, async (tx) => void (await storeAll(tx, forks, true)));
  if (again.length > 0) await offer(context, again);
}

/** Offers a restored server everything that it once accepted, oldest first. */
export async function resendAll(context: Context): Promise<void> {
  const { store } = context;
  await ensureKey(context, context.standing.getState().keyVersion);
  const all = await store.read((sql) =>
    sql.all<{ id: Id; seq: number; size: number }>(
      'SELECT id, seq, octet_length(payload) AS size FROM accepted JOIN records USING (id) WHERE seq > ? ORDER BY seq',
      [context.resentThrough],
    ),
  );

  for (let start = 0; start < all.length;) {
    const ids = fitting(all.slice(start, start + BATCH_RECORDS)).map(({ id }) => id);
    const versions = await store.read((sql) => acceptedVersions(sql, ids));
    await offer(
      context,
      versions.map((version) => ({ ...version, base: null })),
    );
    start += ids.length;
    context.resentThrough = all[start - 1]?.seq ?? 0;
  }

  await commit(context, null, async (tx) => {
    await tx.sql.run("UPDATE files SET state = 'owed'");
    await tx.remember(SETTINGS.resend, false);
  });
}
