import { auditProblem } from '@hvac/core/certificates/audit';
import { missedIn } from '@hvac/core/certificates/merging/trails';
import { KINDS } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import assert from 'node:assert/strict';
import { listCylinders } from '../../src/data/stock/ledger';
import type { AnyStored } from '../../src/data/types';
import type { Client } from '../../src/sync/types';
import { anotherDevice } from '../support/company';
import { ACTIONS, wordsIn } from './actions';
import { checkCounter, checkNumbers, watchIssued } from './numbers';
import { CYLINDER_GRAMS, World, type Issued } from './world';

const STEPS = 90;
const SETTLING_ROUNDS = 8;
const VERSIONS =
  'SELECT r.id, r.op, a.op AS accepted, a.seq FROM records r LEFT JOIN accepted a USING (id) ORDER BY id';
const DECK = Object.entries(ACTIONS).flatMap(([name, [weight, act]]) =>
  Array.from({ length: weight }, () => ({ name, act })),
);

async function everything({ records }: Client): Promise<AnyStored[]> {
  const all = await Promise.all(KINDS.map((kind) => records.list(kind)));
  return (all.flat() as AnyStored[]).sort((a, b) => a.id.localeCompare(b.id));
}

/** With the network mended, devices sync until none has anything more to send or take. */
async function settle(world: World): Promise<void> {
  world.faultPercent = 0;
  let before = '';
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    for (const index of world.seats.keys()) assert.ok(await world.sync(index), `Device ${index} cannot sync`);
    const now = JSON.stringify(await Promise.all(world.clients.map(({ records }) => records.query(VERSIONS))));
    if (now === before) return;
    before = now;
  }
  assert.fail('The devices keep changing');
}

function linesIn(records: AnyStored[]): Map<Id, number> {
  const lines = records.flatMap(({ kind, body }) => (kind === 'certificate' ? body.gasLines : []));
  return new Map(lines.map(({ id, grams }) => [id, grams ?? 0]));
}

function gasLeft({ promises }: World, records: AnyStored[]): number {
  return [...linesIn(records).values()].reduce((left, grams) => left - grams, CYLINDER_GRAMS - promises.gasMovedGrams);
}

async function checkOutcome(world: World): Promise<void> {
  const { promises, cylinderId } = world;
  const { client: fresh } = await anotherDevice(world.seats[0]!);
  assert.ok(await fresh.sync.run());
  await watchIssued(world, fresh, new Map());
  const truth = await everything(fresh);
  const isShared = ({ id }: { id: Id }): boolean => !promises.issuedTwice.has(id);
  const certificates = truth.filter((record) => record.kind === 'certificate');
  const lines = linesIn(truth);
  const kept = new Set(wordsIn(truth));
  let offered = JSON.stringify(certificates.map(({ body }) => [body.offers, missedIn(body)]));

  for (const [index, client] of world.clients.entries()) {
    const notes = await client.attention.list();
    assert.deepEqual(
      notes.filter((note) => note.reason === 'refused' || ('record' in note && isShared({ id: note.recordId }))),
      [],
      `Device ${index} is stuck`,
    );
    const held = await everything(client);
    assert.deepEqual(held.filter(isShared), truth.filter(isShared), `Device ${index} differs from the server`);
    assert.equal(client.sync.status.getState().unsent, 0);
    assert.equal(
      (await listCylinders(client.records, { ids: [cylinderId] }))[0]?.grams,
      gasLeft(world, held),
      'Gas balance',
    );
    for (const [id, grams] of linesIn(held)) lines.set(id, grams);
    for (const text of wordsIn([notes, held.filter((record) => !isShared(record))])) kept.add(text);
    offered += JSON.stringify(notes);
  }

  assert.deepEqual(
    [...promises.words].filter((text) => !kept.has(text)),
    [],
    'Edits were lost',
  );
  for (const [id, grams] of promises.gasLines) {
    assert.ok(lines.get(id) === grams || offered.includes(id), 'A gas line was lost');
  }
  for (const { id, body } of certificates) {
    assert.equal(auditProblem(body), null, `The audit trail of ${id} is broken`);
    assert.ok(!body.conflictOf || promises.mayFork.has(body.conflictOf), `${id} is a needless copy`);
    const submitted = promises.mayFork.has(id) ? undefined : promises.submitted.get(id);
    assert.ok(
      !submitted || body.audit.some(({ fingerprint }) => fingerprint === submitted),
      `${id} lost its submission`,
    );
  }
  for (const { image } of certificates.flatMap(({ body }) => body.photos)) {
    assert.deepEqual(await fresh.media.read(image.id), promises.photos.get(image.id), 'A photo was lost');
  }

  await checkNumbers(world, certificates);
  assert.deepEqual(
    world.server.logged.filter((line) => line.includes('failed')),
    [],
  );
  await fresh.close();
}

/**
 * Drives three real clients and the real server through a random working day on a bad network, then checks that nothing
 * was lost. Throws, with the steps taken, if anything was.
 */
export async function simulate(seed: number): Promise<void> {
  const world = await World.open(seed);
  const { dice, log } = world;
  const seen = world.seats.map(() => new Map<Id, Issued>());
  try {
    world.faultPercent = dice.pick([0, 10, 25, 40])!;
    for (let step = 0; step < STEPS; step++) {
      const [index, { name, act }] = [dice.below(world.seats.length), dice.pick(DECK)!];
      log.push(`${log.length + 1}: device ${index} ${name}`);
      const outcome = await act(world, world.clients[index]!, index);
      await watchIssued(world, world.clients[index]!, seen[index]!);
      if (name === 'sync' && outcome) await checkCounter(world, world.clients[index]!, seen[index]!);
    }
    await settle(world);
    for (const [index, client] of world.clients.entries()) await watchIssued(world, client, seen[index]!);
    await checkOutcome(world);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${(cause as Error).message}\nSteps:\n${log.join('\n')}`, { cause });
  } finally {
    await world.close();
  }
}
