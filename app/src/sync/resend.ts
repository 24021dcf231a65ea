import type { Resent } from '@hvac/core/protocol/records';
import { ERASABLE_KINDS } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import { ancestorOf } from '../data/outbox';
import type { Sql } from '../data/ports';
import { heldById, type Held } from '../data/versions';
import type { Accepted } from './accept';
import { BATCH_RECORDS, fitting } from './batches';
import { commit, ensureKey, SETTINGS, type Context } from './context';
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

/**
 * Offers a restored server everything that it once accepted. Its answers need no action: the pull from the beginning
 * that follows meets every version that differs.
 */
export async function resendAll(context: Context): Promise<void> {
  const { api, store, cipher, keys, companyId } = context;
  await ensureKey(context, context.standing.get().keyVersion);
  const all = await store.read((sql) =>
    sql.all<{ id: Id; size: number }>(
      'SELECT id, octet_length(payload) AS size FROM accepted JOIN records USING (id) ORDER BY seq',
    ),
  );

  for (let start = 0; start < all.length; ) {
    const ids = fitting(all.slice(start, start + BATCH_RECORDS)).map(({ id }) => id);
    const versions = await store.read((sql) => acceptedVersions(sql, ids));
    const records = await Promise.all(
      versions.map(async (version): Promise<Resent> => {
        const envelope = await sealVersion(cipher, keys, companyId, { ...version, base: null });
        return { ...envelope, seq: version.seq, issue: version.issue };
      }),
    );
    const { results } = await call(api, 'POST /sync/resend', { body: { records } });
    const stale = results.find((result) => result.result === 'staleKey');
    if (stale) await refreshKey(context, stale.keyVersion);
    else start += ids.length;
  }

  await commit(context, null, async (tx) => {
    await tx.sql.run("UPDATE files SET state = 'owed' WHERE state = 'stored'");
    await tx.remember(SETTINGS.resend, false);
  });
}

export async function refreshKey({ keys }: Context, version: number): Promise<void> {
  const before = keys.currentVersion();
  await keys.catchUp();
  if (keys.currentVersion() === before || keys.currentVersion() < version) {
    throw new Error("The server and this device disagree about the company's key. Your work is safe on this device.");
  }
}
