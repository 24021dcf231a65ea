import { blankEquipment } from '@hvac/core/certificates/blank';
import { daysAfter, localDate } from '@hvac/core/dates/dates';
import { readCustomerCsv } from '@hvac/core/imports/customers';
import { AT_ONCE } from '@hvac/core/reminders/periods';
import { expect } from 'vitest';
import {
  correctCertificate,
  discardDraft,
  startCertificate,
  submitCertificate,
} from '../../src/data/certificates/commands';
import { newUnit } from '../../src/data/customers/newUnit';
import { mergeRecords, moveRecord } from '../../src/data/customers/repairs';
import { getSurvivor, survivorId } from '../../src/data/customers/survivors';
import { importCustomers } from '../../src/data/imports/importCustomers';
import { dueUnits } from '../../src/data/reminders/queries';
import type { Client } from '../../src/sync/types';
import type { Dice } from '../simulation/dice';
import { save } from '../support/van';
import { expectedDue, lawfulMonths, NOW, plusMonths, type Finding, type ModelVisit } from './datesModel';

/** What the actions share: the records that they work on, and the visits that stand, by certificate. */
export interface DatesWorld {
  dice: Dice;
  siteIds: string[];
  unitIds: string[];
  visits: Map<string, ModelVisit>;
}

const CUSTOMER = 'Oak Dental';
const CHARGES = [null, 900, 1500, 4000, 7000, 27_000, 250_000];
const FINDINGS: Finding[] = ['none', 'none', 'clean', 'clean', 'leaking', 'repaired'];
const todayOf = ({ clock }: Client) => localDate(clock.now());

const someGas = (dice: Dice) => ({
  refrigerant: dice.percent(75) ? 'R410A' : 'R1234ze(E)',
  factoryChargeGrams: dice.pick(CHARGES),
  hermetic: dice.percent(15),
  leakDetection: dice.percent(20),
});

export async function startDates(client: Client, dice: Dice): Promise<DatesWorld> {
  const { records, newId } = client;
  const [customerId, siteIds, unitIds] = [newId(), [newId(), newId()], [newId(), newId(), newId(), newId()]];
  await records.put('customer', customerId, { name: CUSTOMER, email: '', phone: '', notes: '' });
  await records.put('site', siteIds[0], { customerId, address: '1 Elm Road', region: 'GB' });
  await records.put('site', siteIds[1], { customerId, address: '9 Quay Street', region: 'NI' });
  for (const [index, id] of unitIds.entries()) {
    const equipment = { ...blankEquipment(), ...someGas(dice), serial: `E10${index}` };
    await records.put('unit', id, newUnit(client, siteIds[index % 2], equipment));
  }
  return { dice, siteIds, unitIds, visits: new Map() };
}

const someUnit = ({ dice, unitIds }: DatesWorld, { records }: Client) =>
  getSurvivor(records, 'unit', dice.pick(unitIds));

/** Fills the draft with a visit on a day that has none, at most `daysBack` ago. */
async function fill(world: DatesWorld, client: Client, id: string, daysBack: number) {
  const { dice, visits } = world;
  let on = daysAfter(todayOf(client), -dice.below(daysBack + 1));
  while ([...visits.values()].some((visit) => visit.on === on)) on = daysAfter(on, -1);
  const finding = dice.pick(FINDINGS);
  const months = dice.pick([3, 6, 12, 12, null]);
  const nextService = months && plusMonths(on, months);
  const result = { none: null, clean: 'noLeak' }[finding];
  await save(client, id, ({ pressure, vacuum }) => ({
    visitDate: on,
    nextServiceDate: nextService,
    serviceMonths: null,
    pressure: { ...pressure, performed: false },
    vacuum: { ...vacuum, performed: false },
    leakCheck: {
      result: result === undefined ? 'leakFound' : result,
      location: 'Flare',
      repaired: finding === 'repaired',
    },
  }));
  return { on, finding, nextService };
}

async function certify(world: DatesWorld, client: Client, id: string, daysBack: number) {
  const visit = await fill(world, client, id, daysBack);
  const { unitId, type, equipment, site, corrects } = await submitCertificate(client, id);
  const printed = lawfulMonths(equipment, site.region);
  world.visits.delete(corrects?.id);
  world.visits.set(id, {
    ...visit,
    unitId,
    commissioning: type === 'commissioning',
    printedMonths: printed === 'unknown' ? null : printed,
  });
}

async function start(world: DatesWorld, client: Client) {
  const type = world.dice.percent(20) ? 'commissioning' : 'serviceQuick';
  return startCertificate(client, type, { unitId: (await someUnit(world, client)).id });
}

/** A certificate that stands, and whose number has reached this device. */
async function correctable({ dice, visits }: DatesWorld, { records }: Client) {
  const held = await records.getMany('certificate', [...visits.keys()]);
  const numbered = new Set(held.filter(({ issue }) => issue).map(({ id }) => id));
  return dice.pick([...visits.keys()].filter((id) => numbered.has(id)));
}

export const dateActions: Record<string, (world: DatesWorld, client: Client) => Promise<unknown>> = {
  issue: async (world, client) => certify(world, client, await start(world, client), 0),
  backDate: async (world, client) => certify(world, client, await start(world, client), 700),

  async correct(world, client) {
    const id = await correctable(world, client);
    if (id) await certify(world, client, await correctCertificate(client, id), 400);
  },

  async discard(world, client) {
    const original = world.dice.percent(50) && (await correctable(world, client));
    const id = original ? await correctCertificate(client, original) : await start(world, client);
    await fill(world, client, id, 30);
    await discardDraft(client, id, { gasUsed: false });
  },

  async editUnit(world, client) {
    const [field, value] = world.dice.pick(Object.entries(someGas(world.dice)));
    await client.records.patch('unit', (await someUnit(world, client)).id, { [field]: value });
  },

  editSite: ({ dice, siteIds }, { records }) =>
    records.patch('site', dice.pick(siteIds), { region: dice.pick(['GB', 'NI']) }),

  async import(world, client) {
    const { dice } = world;
    const date = () => (dice.percent(60) ? daysAfter(todayOf(client), dice.below(500) - 60) : '');
    const row = [CUSTOMER, (await someUnit(world, client)).body.serial, date(), date()];
    const file = Buffer.from(`Customer,Serial,Next service,Next leak check\n${row.join()}`);
    await importCustomers(client, readCustomerCsv(file).rows);
  },

  async merge(world, client) {
    const [from, into] = [await someUnit(world, client), await someUnit(world, client)];
    if (world.dice.percent(40)) await mergeRecords(client.records, 'unit', from.id, into.id);
  },

  move: async (world, client) =>
    moveRecord(client.records, 'unit', (await someUnit(world, client)).id, world.dice.pick(world.siteIds)),
};

/** For a device that has synced everything. The units' present facts are read from it, and their histories are not. */
export async function expectDates({ unitIds, visits }: DatesWorld, client: Client) {
  const { records } = client;
  const survivors = new Map(await Promise.all(unitIds.map(async (id) => [id, await survivorId(records, id)])));
  const expected = {};
  for (const { id, body } of await records.getMany('unit', [...new Set(survivors.values())])) {
    const { region } = (await getSurvivor(records, 'site', body.siteId)).body;
    const history = [...visits.values()].filter(({ unitId }) => survivors.get(unitId) === id);
    const due = expectedDue({ ...body, region }, history);
    if (due.serviceOn || due.leakCheckOn || due.repairOn || due.recheckOn) expected[id] = due;
    // Whatever else the model says, a unit that may need checks has a date.
    if (lawfulMonths(body, region) !== null) expect(due.leakCheckOn).not.toBeNull();
  }
  const listed = await dueUnits(records, { scope: null, period: null, remindedOn: null }, todayOf(client));
  const shown = listed.map(({ id, serviceOn, leakCheckOn, repairOn, recheckOn, doubts }) => [
    id,
    { serviceOn, leakCheckOn: leakCheckOn === AT_ONCE ? NOW : leakCheckOn, repairOn, recheckOn, doubts },
  ]);
  expect(Object.fromEntries(shown)).toEqual(expected);
}
