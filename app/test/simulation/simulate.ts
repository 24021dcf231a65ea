import { auditProblem } from '@hvac/core/certificates/audit';
import { missedIn } from '@hvac/core/certificates/merging/trails';
import { canonicalJson } from '@hvac/core/text/canonicalJson';
import { countOf } from '@hvac/core/protocol/terms';
import { KINDS } from '@hvac/core/protocol/wire';
import assert from 'node:assert/strict';
import { listCylinders } from '../../src/data/stock/ledger';
import type { AnyStored } from '../../src/data/types';
import type { Client } from '../../src/sync/types';
import { anotherDevice } from '../support/company';
import { ACTIONS, wordsIn } from './actions';
import { CYLINDER_GRAMS, World } from './world';

const STEPS = 90;
const SETTLING_ROUNDS = 8;
const DECK = Object.entries(ACTIONS).flatMap(([name, [weight, act]]) =>
  Array.from({ length: weight }, () => ({ name, act })),
);

async function everything({ records }: Client): Promise<AnyStored[]> {
  const all = await Promise.all(KINDS.map((kind) => records.list(kind)));
  return (all.flat() as AnyStored[]).sort((a, b) => a.id.localeCompare(b.id));
}

/** Checked after every step, so that even a passing change is caught. */
async function watchIssued({ promises }: World, client: Client, seenHere: Set<string>): Promise<void> {
  const shown = (await client.records.list('certificate')).filter(({ issue }) => issue);
  for (const id of seenHere)
    assert.ok(
      shown.some((certificate) => certificate.id === id),
      `${id} is no longer issued`,
    );
  for (const { id, body, issue } of shown) {
    const now = { number: issue!.number, body: canonicalJson(body) };
    assert.deepEqual(now, promises.issued.get(id) ?? now, `Issued certificate ${id} changed`);
    promises.issued.set(id, now);
    seenHere.add(id);
  }
}

/** With the network mended, devices sync until none has anything more to send or take. */
async function settle(world: World): Promise<void> {
  world.faultPercent = 0;
  let before = '';
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    for (const index of world.seats.keys()) assert.ok(await world.sync(index), `Device ${index} cannot sync`);
    const now = JSON.stringify(await Promise.all(world.clients.map(everything)));
    if (now === before) return;
    before = now;
  }
  assert.fail('The devices keep changing');
}

async function checkOutcome(world: World): Promise<void> {
  const { promises, cylinderId } = world;
  const { client: fresh } = await anotherDevice(world.seats[0]!);
  assert.ok(await fresh.sync.run());
  const truth = await everything(fresh);
  const certificates = truth.filter((record) => record.kind === 'certificate');
  const lines = new Map(certificates.flatMap(({ body }) => body.gasLines.map(({ id, grams }) => [id, grams ?? 0])));
  const left = CYLINDER_GRAMS - promises.gasMovedGrams - [...lines.values()].reduce((sum, grams) => sum + grams, 0);
  const kept = new Set(wordsIn(truth));
  let offered = JSON.stringify(certificates.map(({ body }) => [body.offers, missedIn(body)]));

  for (const [index, client] of world.clients.entries()) {
    const notes = await client.attention.list();
    assert.deepEqual(
      notes.filter((note) => note.reason === 'refused' || 'record' in note),
      [],
      `Device ${index} is stuck`,
    );
    assert.deepEqual(await everything(client), truth, `Device ${index} differs from the server`);
    assert.equal(client.sync.status.getState().unsent, 0);
    assert.equal((await listCylinders(client.records, { ids: [cylinderId] }))[0]?.grams, left, 'Gas balance');
    for (const text of wordsIn(notes)) kept.add(text);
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

  await watchIssued(world, fresh, new Set(promises.issued.keys()));
  const counts = [...promises.issued.values()].map(({ number }) => countOf(number)).sort((a, b) => a - b);
  assert.deepEqual(
    counts,
    counts.map((_, index) => index + 1),
    'Numbers repeat or skip',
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
  const seen = world.seats.map(() => new Set<string>());
  try {
    world.faultPercent = dice.pick([0, 10, 25, 40])!;
    for (let step = 0; step < STEPS; step++) {
      const [index, { name, act }] = [dice.below(world.seats.length), dice.pick(DECK)!];
      log.push(`${log.length + 1}: device ${index} ${name}`);
      await act(world, world.clients[index]!, index);
      await watchIssued(world, world.clients[index]!, seen[index]!);
    }
    await settle(world);
    await checkOutcome(world);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${(cause as Error).message}\nSteps:\n${log.join('\n')}`, { cause });
  } finally {
    await world.close();
  }
}
