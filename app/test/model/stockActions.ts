import { CertificateRefusal } from '@hvac/core/certificates/transitions';
import { daysAfter, localDate } from '@hvac/core/dates/dates';
import { expect } from 'vitest';
import { correctCertificate, discardDraft, submitCertificate } from '../../src/data/certificates/commands';
import { addItem, adjustItem, moveGas, voidMovement } from '../../src/data/stock/commands';
import { ledgerOf, listCylinders } from '../../src/data/stock/ledger';
import type { Dice } from '../simulation/dice';
import { linkToRecords } from '../support/certificates';
import { anotherDevice, setUpCompany, testServer } from '../support/company';
import { syncAll } from '../support/network';
import { nodeDevice } from '../support/nodeDevice';
import { cylinder, gasLine, qtyOf, save, service } from '../support/van';
import { startOfDay, StockModel, timeOf, type GasFact, type Visit } from './stockModel';

const HOUR = 3_600_000;

/** A sole trader's two devices, one cylinder and one part. The clock moves only between actions. */
export async function stockWorld(dice: Dice) {
  const time = { ms: Date.parse('2027-01-06T09:00:00Z') };
  const clock = { now: () => new Date(time.ms) };
  const server = await testServer({ clock });
  const owner = await setUpCompany(server.url, { device: nodeDevice({ clock }) });
  const clients = [owner.client, (await anotherDevice(owner, nodeDevice({ clock }))).client];
  const model = new StockModel({ grams: 6000, qty: 40 });
  const cylinderId = await cylinder(owner.client, 'A1', model.opening.grams);
  const itemId = await addItem(owner.client, { memberId: owner.client.memberId, name: 'Pump', sku: '', minQty: 0 }, 40);
  await syncAll(...clients);
  return {
    ...{ dice, time, clients, model, cylinderId, itemId },
    /** Each visit or movement that only one device has the latest of, and that device. */
    unshared: new Map<unknown, unknown>(),
    /** The odd milliseconds keep a back-dated movement from falling on another. */
    tick: () => void (time.ms += HOUR * (1 + dice.below(3)) + dice.below(1000)),
    close: () => Promise.all(clients.map((client) => client.close())).then(() => server.close()),
  };
}

export type StockWorld = Awaited<ReturnType<typeof stockWorld>>;

const holds = ({ unshared }: StockWorld, client, thing) => (unshared.get(thing) ?? client) === client;
const knowsAll = (world: StockWorld, client) => [...world.unshared.values()].every((holder) => holder === client);
const someDay = ({ dice, time }: StockWorld) => daysAfter(localDate(new Date(time.ms)), -[0, 0, 1, 2][dice.below(4)]);
const someGrams = ({ dice }: StockWorld) => 100 * (1 + dice.below(30));

function someVisit(world: StockWorld, client, state: Visit['state']) {
  const visits = world.model.visits.filter((visit) => visit.state === state && holds(world, client, visit));
  const visit = visits[world.dice.below(visits.length || 1)];
  if (visit) world.unshared.set(visit, client);
  return visit;
}

/** A line that was entered before its visit's day is entered again on that day. */
const onDay = ({ time }: StockWorld, visit: Visit, day: string): Visit => ({
  ...visit,
  day,
  entered: visit.entered < startOfDay(day) ? time.ms : visit.entered,
});

const saying = (visit: Visit) => (draft) => ({
  visitDate: visit.day,
  gasLines: [{ ...draft.gasLines[0], grams: visit.grams }],
  parts: [{ ...draft.parts[0], qty: visit.qty }],
});

/** Submits, and holds the outcome to the model where the device knows all that the model does. */
async function issues(world: StockWorld, client, visit: Visit, replacing: Visit) {
  const unchanged =
    replacing.state === 'issued' && visit.grams === replacing.grams && timeOf(visit) === timeOf(replacing);
  const expected = knowsAll(world, client) ? unchanged || world.model.fits(visit, replacing) : null;
  // The other device may have added this customer since the draft was begun.
  await linkToRecords(client, visit.id);
  const refusal = await submitCertificate(client, visit.id).then(
    () => null,
    (error) => error,
  );
  if (refusal && !(refusal instanceof CertificateRefusal && /ylinder A1/.test(refusal.message))) throw refusal;
  if (expected !== null) expect(refusal === null, refusal?.message ?? 'It was issued').toBe(expected);
  return refusal === null;
}

async function draft(world: StockWorld, client) {
  const [day, grams, qty] = [someDay(world), someGrams(world), 1 + world.dice.below(3)];
  const id = await service(client, {
    visitDate: day,
    gasLines: [gasLine(client, 'added', world.cylinderId, grams)],
    parts: [{ id: client.newId(), stockItemId: world.itemId, description: 'Pump', qty, at: null }],
  });
  const visit: Visit = { id, state: 'draft', day, entered: world.time.ms, grams, qty };
  world.model.visits.push(visit);
  world.unshared.set(visit, client);
  return visit;
}

async function finish(world: StockWorld, client, visit?: Visit) {
  if (visit && (await issues(world, client, visit, visit))) visit.state = 'issued';
}

async function correct(world: StockWorld, client, change: (visit: Visit) => Visit) {
  const visit = someVisit(world, client, 'issued');
  if (!visit || !(await client.records.get('certificate', visit.id))?.issue) return;
  const next = { ...change(visit), id: await correctCertificate(client, visit.id) };
  await save(client, next.id, saying(next));
  if (await issues(world, client, next, visit)) Object.assign(visit, next);
  else await discardDraft(client, next.id, { gasUsed: true });
}

async function newMovement(client, work: () => Promise<unknown>) {
  const ids = async () => (await client.records.list('gasMovement')).map(({ id }) => id);
  const before = await ids();
  await work();
  return (await ids()).find((id) => !before.includes(id));
}

const KINDS = { weigh: 'weighed', return: 'returned', refill: 'received' } as const;

const moving = (kind: keyof typeof KINDS) => async (world: StockWorld, client) => {
  const { dice, time, model, cylinderId } = world;
  const fact: GasFact = { kind, grams: someGrams(world), time: time.ms - dice.below(2) * dice.below(40) * HOUR };
  const happenedAt = fact.time === time.ms ? null : new Date(fact.time).toISOString();
  const id = await newMovement(client, () =>
    moveGas(client, cylinderId, { kind: KINDS[kind], grams: fact.grams, happenedAt }),
  );
  model.movements.set(id, fact);
  world.unshared.set(id, client);
};

export async function expectModel({ model, clients, cylinderId, itemId }: StockWorld) {
  for (const client of clients) {
    expect(await listCylinders(client.records, { ids: [cylinderId] })).toMatchObject([model.cylinder]);
    expect((await ledgerOf(client.records, cylinderId)).at(-1).balance).toBe(model.cylinder.grams);
    expect([await qtyOf(client, itemId), (await ledgerOf(client.records, itemId)).at(-1).balance]).toEqual([
      model.qty,
      model.qty,
    ]);
  }
}

/** Each does one thing on one device, and tells the model what happened. */
export const STOCK_ACTIONS: Record<string, (world: StockWorld, client) => Promise<unknown>> = {
  draft,
  issue: async (world, client) => finish(world, client, await draft(world, client)),
  finish: (world, client) => finish(world, client, someVisit(world, client, 'draft')),
  correct: (world, client) =>
    correct(world, client, (visit) => ({ ...visit, grams: someGrams(world), qty: 1 + world.dice.below(3) })),
  backDate: (world, client) => correct(world, client, (visit) => onDay(world, visit, someDay(world))),
  async discard(world, client) {
    const visit = someVisit(world, client, 'draft');
    if (!visit) return;
    const gasUsed = world.dice.below(2) === 0;
    const kept = await newMovement(client, () => discardDraft(client, visit.id, { gasUsed }));
    visit.state = 'discarded';
    if (!gasUsed) return;
    world.model.movements.set(kept, { kind: 'draw', grams: visit.grams, time: timeOf(visit) });
    world.unshared.set(kept, client);
  },
  weigh: moving('weigh'),
  return: moving('return'),
  refill: moving('refill'),
  async count(world, client) {
    const count = { qty: 30 + world.dice.below(10), time: world.time.ms };
    await adjustItem(client, world.itemId, { qty: count.qty }, '');
    world.model.counts.push(count);
  },
  async void(world, client) {
    const ids = [...world.model.movements.keys()].filter((id) => holds(world, client, id));
    if (ids.length === 0) return;
    const id = ids[world.dice.below(ids.length)];
    await voidMovement(client, id);
    world.model.movements.delete(id);
    world.unshared.set(id, client);
  },
  async sync(world, client) {
    await syncAll(client, ...world.clients.filter((other) => other !== client));
    world.unshared.clear();
    await expectModel(world);
  },
};
