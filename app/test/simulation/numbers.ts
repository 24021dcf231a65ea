import { countOf } from '@hvac/core/protocol/terms';
import type { Id } from '@hvac/core/records/common';
import type { Issue, Stored } from '@hvac/core/records/kinds';
import assert from 'node:assert/strict';
import { momentOf } from '../../../server/src/models/stamps';
import type { Client } from '../../src/sync/types';
import type { Issued, World } from './world';

const numberOf = ({ issue }: Issued): string => (JSON.parse(issue) as Issue).number;

/** Checked after every step, so that even a passing change is caught. */
export async function watchIssued(world: World, { records }: Client, seenHere: Map<Id, Issued>): Promise<void> {
  const { issued, issuedTwice } = world.promises;
  const shown = await records.query<Issued>(
    'SELECT id, payload, issue FROM accepted JOIN records USING (id) WHERE issue IS NOT NULL',
  );
  for (const [id, before] of seenHere) {
    assert.deepEqual(
      shown.find((now) => now.id === id),
      before,
      `Issued certificate ${id} changed`,
    );
  }
  for (const now of shown) {
    const first = issued.get(now.id) ?? now;
    if (first.issue !== now.issue && world.lostJournal) issuedTwice.add(now.id);
    else assert.deepEqual(now, first, `Issued certificate ${now.id} differs between devices`);
    issued.set(now.id, first);
    seenHere.set(now.id, now);
  }
}

/** Whatever it has lost, the server must not give again a number that is held by a device that it has just served. */
export async function checkCounter({ server }: World, client: Client, seenHere: Map<Id, Issued>): Promise<void> {
  const { nextNumber } = (await momentOf(server.running.context.db, client.companyId))!;
  for (const issued of seenHere.values()) assert.ok(countOf(numberOf(issued)) < nextNumber, 'A number is free again');
}

/** With its journal the server neither repeats nor skips. Without, each repeat must be flagged and reissued. */
export async function checkNumbers(world: World, certificates: Stored<'certificate'>[]): Promise<void> {
  const { issued } = world.promises;
  const numbered = certificates.filter(({ issue }) => issue);
  assert.deepEqual(numbered.map(({ id }) => id).sort(), [...issued.keys()].sort(), 'An issued certificate was lost');
  const counts = numbered.map(({ issue }) => countOf(issue!.number)).sort((a, b) => a - b);
  if (!world.lostJournal) {
    const expected = counts.map((_, index) => index + 1);
    return assert.deepEqual(counts, expected, 'Numbers repeat or skip');
  }

  const masters = world.clients.filter(({ standing }) => standing.getState().role === 'master');
  const notes = await Promise.all(masters.map(({ attention }) => attention.list()));
  for (const count of new Set(counts)) {
    const twins = numbered.filter(({ issue }) => countOf(issue!.number) === count);
    if (twins.length === 1 || twins.some(({ id }) => world.promises.issuedTwice.has(id))) continue;
    const standing = twins.filter(({ id }) => !numbered.some(({ body }) => body.corrects?.id === id));
    assert.ok(standing.length <= 1, `Number ${count} stands on two certificates`);
    const isFlagged = ({ id }: Stored): boolean =>
      notes.every((list) => list.some((note) => note.recordId === id && /numberKept|reissued/.test(note.reason)));
    assert.ok(twins.every(isFlagged), `Number ${count} is not flagged to every master`);
  }
}
