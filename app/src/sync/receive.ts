import type { ServerRecord } from '@hvac/core/protocol/records';
import { pack, unpack, type Cursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { base64 } from '@scure/base';
import { addNote, listAttention, SET_ASIDE } from '../data/attention';
import { explainStorage, StorageFull } from '../data/errors';
import type { Transaction } from '../data/transaction';
import { AMONG } from '../data/versions';
import type { Accepted } from './accept';
import { commit, ensureKey, type Context } from './context';
import type { Gaps } from './gaps';
import { reconcile, type SetAside } from './reconcile';
import { openVersion } from './seal';

/** A record from the server, with no version if it could not be read. */
export interface Opened {
  record: ServerRecord;
  version: Accepted | null;
}

export async function openAll(context: Context, records: readonly ServerRecord[]): Promise<Opened[]> {
  const { cipher, keys, companyId } = context;
  await ensureKey(context, Math.max(0, ...records.map(({ keyVersion }) => keyVersion)));
  const latest = new Map(records.map((record) => [record.id, record]));
  return Promise.all(
    [...latest.values()].map(async (record) => {
      const version = record.companyId === companyId && (await openVersion(cipher, keys, record).catch(() => null));
      const issue = record.status === 'issued' ? record.issue : null;
      return { record, version: version ? { ...version, seq: record.seq, issue } : null };
    }),
  );
}

/** Stores what it can and sets the rest aside. Returns the ids of those set aside. */
export async function storeAll(tx: Transaction, opened: readonly Opened[], current = false): Promise<Set<Id>> {
  const aside = new Set<Id>();
  if (opened.length === 0) return aside;
  const readable = opened.flatMap(({ version }) => version ?? []);
  const reasons = await reconcileWhatFits(tx, readable, current);
  const cleared = await tx.sql.all(
    `DELETE FROM attention WHERE reason IN ${SET_ASIDE} AND record_id ${AMONG} RETURNING id`,
    [JSON.stringify(readable.map(({ id }) => id))],
  );
  if (cleared.length > 0) tx.kinds.add('attention');

  for (const { record, version } of opened) {
    const reason = version ? reasons.get(record.id) : 'unreadable';
    if (!reason) continue;
    aside.add(record.id);
    await addNote(tx, record, { reason, record: base64.encode(pack(record)) });
  }
  return aside;
}

type Reasons = Map<Id, SetAside['reason'] | 'unreadable'>;

/**
 * Bodies of the wrong shape never get this far, but a value such as a date that is no date can still make a projection
 * fail. That must not stop every later record, so a batch that fails is halved until it is found.
 */
async function reconcileWhatFits(tx: Transaction, versions: readonly Accepted[], current: boolean): Promise<Reasons> {
  await tx.sql.exec('SAVEPOINT batch');
  try {
    const setAside = await reconcile(tx, versions, current);
    await tx.sql.exec('RELEASE batch');
    return new Map(setAside.map(({ version, reason }) => [version.id, reason]));
  } catch (error) {
    if (explainStorage(error) instanceof StorageFull) throw error;
    await tx.sql.exec('ROLLBACK TO batch; RELEASE batch');
    if (versions.length <= 1) return new Map(versions.map(({ id }) => [id, 'unreadable']));
    const half = versions.length >> 1;
    const first = await reconcileWhatFits(tx, versions.slice(0, half), current);
    return new Map([...first, ...(await reconcileWhatFits(tx, versions.slice(half), current))]);
  }
}

export async function receive(
  context: Context,
  records: readonly ServerRecord[],
  cursor: Cursor | null,
  gaps: Gaps = context.gaps,
): Promise<void> {
  if (records.length === 0 && gaps === context.gaps && (cursor === null || cursor === context.cursor)) return;
  const opened = await openAll(context, records);
  await commit(context, cursor, async (tx) => void (await storeAll(tx, opened)), gaps);
}

/** A new key or a new release may read what was set aside. */
export async function retrySetAside(context: Context): Promise<void> {
  const items = await context.store.read(listAttention);
  const records = items.flatMap((item) =>
    'record' in item ? [unpack(base64.decode(item.record)) as ServerRecord] : [],
  );
  await receive(context, records, null);
}
