import type { ArchivedRecord, ArchivedVersion } from '@hvac/core/account/backup/records';
import type { Payload } from '@hvac/core/records/payload';
import { UpdateNeeded } from '../data/errors';
import { chainsOf } from '../data/outbox';
import type { Sql } from '../data/ports';
import type { Queue } from '../data/queue';
import type { Transaction } from '../data/transaction';
import { heldById, heldPage, needsUpdate, pagesOf, versionOf, type Held, type Version } from '../data/versions';
import { SETTINGS, type Context } from './context';
import { follows, reconcile, resolutionOf } from './reconcile';
import { acceptedVersion } from './resend';
import { applyResolution, writeOver } from './resolve';
import type { Archive } from './types';

export function createArchive(context: Context, rounds: Queue): Archive {
  const { store } = context;
  return {
    read: () => pagesOf((after) => store.read(async (sql) => archived(sql, await heldPage(sql, after)))),
    get: (ids) =>
      store.read(async (sql) => {
        const held = await heldById(sql, ids);
        return archived(
          sql,
          ids.flatMap((id) => held.get(id) ?? []),
        );
      }),
    // Sync waits for the last page, or it would offer the server everything again after each one.
    merge: (pages) =>
      rounds(async () => {
        context.behind = true;
        let changed = 0;
        for await (const records of pages) changed += await store.write('local', (tx) => merge(tx, records));
        return changed;
      }),
  };
}

async function archived(sql: Sql, page: readonly Held[]): Promise<ArchivedRecord[]> {
  const chains = await chainsOf(
    sql,
    page.filter(({ unsent }) => unsent).map(({ id }) => id),
  );
  const plain = ({ op, author, text }: Version): ArchivedVersion => ({
    op,
    author,
    payload: JSON.parse(text) as Payload,
  });
  const records: ArchivedRecord[] = [];
  for (const held of page) {
    const version = await acceptedVersion(sql, held);
    const accepted = version && { ...plain(version), seq: version.seq, issue: version.issue };
    records.push({ kind: held.kind, id: held.id, accepted, unsent: (chains.get(held.id) ?? []).map(plain) });
  }
  return records;
}

function revive<V extends ArchivedVersion>({ kind, id }: ArchivedRecord, version: V): V & Version {
  return { ...version, ...versionOf({ ...version, kind, id, payload: JSON.stringify(version.payload) }) };
}

async function merge(tx: Transaction, records: readonly ArchivedRecord[]): Promise<number> {
  await reconcile(
    tx,
    records.flatMap((record) => (record.accepted ? [revive(record, record.accepted)] : [])),
  );
  // The server may have lost them too, and is offered them again.
  if (tx.ids.size > 0) await tx.remember(SETTINGS.resend, true);
  for (const record of records) await mergeUnsent(tx, record);
  return tx.ids.size;
}

async function mergeUnsent(tx: Transaction, record: ArchivedRecord): Promise<void> {
  const chain = record.unsent.map((version) => revive(record, version));
  const mine = chain.at(-1);
  if (!mine) return;
  const shown = async (): Promise<Held | undefined> => (await heldById(tx.sql, [record.id])).get(record.id);
  const theirs = await shown();
  const history = [...(record.accepted ? [revive(record, record.accepted)] : []), ...chain];

  if (!theirs || history.some(({ op }) => op === theirs.op)) {
    // Each step keeps its op, so one that did reach the server is not applied twice.
    const rest = theirs ? history.slice(history.findIndex(({ op }) => op === theirs.op) + 1) : chain;
    for (const version of rest) await writeOver(tx, await shown(), version);
  } else if (!follows(theirs, mine) && record.kind !== 'member') {
    // The backup still holds it, and restoring again after an update finishes the job.
    if (needsUpdate(mine) || needsUpdate(theirs)) throw new UpdateNeeded();
    const ancestor = history.findLast((version) => follows(theirs, version));
    await applyResolution(tx, mine, theirs, resolutionOf(mine, theirs, ancestor));
  }
}
