import type { Certificate } from '@hvac/core/certificates/records';
import { runningTimers } from '@hvac/core/certificates/stages/timers';
import { LIMITS } from '@hvac/core/protocol/limits';
import type { Id } from '@hvac/core/records/common';
import { statusOf } from '@hvac/core/records/links';
import { ancestorOf, type Entry } from '../data/outbox';
import type { Version } from '../data/versions';
import type { Context } from './context';

/** What colleagues rely on without opening a draft: whose it is, what it is for, what it takes from stock, and its signed and timed tests. */
function outline({ kind, payload: { body }, readable }: Version): string | null {
  if (!readable || statusOf(kind, body) !== 'draft') return null;
  const { engineerId, customerId, siteId, unitId, gasLines, parts, stages, pressureRecords } = body as Certificate;
  return JSON.stringify([
    [engineerId, customerId, siteId, unitId],
    gasLines.flatMap((line) => (line.cylinderId && line.grams ? [line.cylinderId, line.direction, line.grams] : [])),
    parts.flatMap(({ stockItemId, qty }) => (stockItemId && qty ? [stockItemId, qty] : [])),
    stages.charging.doneOn,
    pressureRecords.map(({ id, withdrawn }) => [id, withdrawn]),
    runningTimers(body as Certificate),
  ]);
}

/** The drafts among these that are open on this device and have only been typed in. Colleagues can wait for them. */
export async function onlyTyped({ store, openDrafts }: Context, entries: readonly Entry[]): Promise<Id[]> {
  const latest = new Map(entries.filter(({ id }) => openDrafts.includes(id)).map((entry) => [entry.id, entry]));
  const typed: Id[] = [];
  for (const entry of latest.values()) {
    const [now, before] = [outline(entry), await store.read((sql) => ancestorOf(sql, entry))];
    if (now !== null && before && outline(before) === now) typed.push(entry.id);
  }
  return typed.slice(0, LIMITS.openDrafts);
}
