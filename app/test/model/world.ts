import { blankEquipment } from '@hvac/core/certificates/blank';
import { localDate } from '@hvac/core/dates/dates';
import { newUnit } from '../../src/data/customers/newUnit';
import { getSurvivor } from '../../src/data/customers/survivors';
import { addItem } from '../../src/data/stock/commands';
import { localBilling } from '../../src/sync/account/billing';
import type { Client } from '../../src/sync/types';
import type { Dice } from '../simulation/dice';
import { addMember, anotherDevice, setUpCompany, testServer } from '../support/company';
import { syncAll } from '../support/network';
import { nodeDevice } from '../support/nodeDevice';
import { cylinder } from '../support/van';
import type { ModelVisit } from './datesModel';
import { CylinderModel, type Visit as StockVisit } from './stockModel';

/** What happened at one visit. */
export interface Visit extends ModelVisit, StockVisit {
  /** Its latest certificate. */
  id: string;
  /** Only then does its gas go through the two cylinders. */
  stockedGas: boolean;
  added: number;
  recovered: number;
  /** Whose signature is on its latest certificate. */
  signer: string;
  workedBy?: string;
  correctedBy?: string;
}

export const CUSTOMER = 'Oak Dental';
export const STOCKED_GAS = 'R410A';
export const HOUR = 3_600_000;
const CHARGES = [null, 900, 1500, 4000, 7000, 27_000, 250_000];
const NAMES = ['Sam Carter', 'Alex Reid'];

export const someGas = (dice: Dice) => ({
  refrigerant: dice.percent(80) ? STOCKED_GAS : 'R1234ze(E)',
  factoryChargeGrams: dice.pick(CHARGES),
  hermetic: dice.percent(15),
  leakDetection: dice.percent(20),
});

async function addEstate(client: Client, dice: Dice) {
  const { records, newId } = client;
  const [customerId, siteIds, unitIds] = [newId(), [newId(), newId()], Array.from({ length: 5 }, newId)];
  await records.put('customer', customerId, { name: CUSTOMER, email: '', phone: '', notes: '' });
  await records.put('site', siteIds[0], { customerId, address: '1 Elm Road', region: 'GB' });
  await records.put('site', siteIds[1], { customerId, address: '9 Quay Street', region: 'NI' });
  for (const [index, id] of unitIds.entries()) {
    const equipment = { ...blankEquipment(), ...someGas(dice), serial: `E10${index}` };
    await records.put('unit', id, newUnit(client, siteIds[index % 2], equipment));
  }
  return { siteIds, unitIds };
}

/** Two masters, each with a device. The clock moves only between actions. */
export async function newWorld(dice: Dice) {
  const time = { ms: Date.parse('2027-01-06T09:00:00Z') };
  const clock = { now: () => new Date(time.ms) };
  const server = await testServer({ clock });
  const sam = await setUpCompany(server.url, { plan: 'small', name: NAMES[0], device: nodeDevice({ clock }) });
  // A run outlasts the trial.
  await localBilling(sam.client).purchase('small');
  const alex = await addMember(sam, { role: 'master', name: NAMES[1], device: nodeDevice({ clock }) });
  const clients = [sam.client, alex.client];

  const visits: Visit[] = [];
  async function stocked(cylinderNo: string, use: string, grams: number, drawn: (visit: Visit) => number) {
    const id = await cylinder(sam.client, cylinderNo, grams, { gas: STOCKED_GAS, use });
    return { id, model: new CylinderModel(grams, visits, (visit) => (visit.stockedGas ? drawn(visit) : 0)) };
  }
  const world = {
    ...{ dice, time, clients, visits },
    ...(await addEstate(sam.client, dice)),
    supply: await stocked('A1', 'supply', 9000, ({ added }) => added),
    recovery: await stocked('R1', 'recovery', 0, ({ recovered }) => -recovered),
    itemId: await addItem(sam.client, { memberId: sam.client.memberId, name: 'Pump', sku: '', minQty: 0 }, 40),
    counts: [{ qty: 40, time: -Infinity }],
    /** Each visit as it stood when a certificate was issued for it, superseded ones included. */
    certified: [] as Visit[],
    /** By movement id, the visit of a discarded draft whose gas was used. */
    uncertified: new Map<string, Visit>(),
    /** Each visit or movement that only one device may have the latest of, and that device. */
    unshared: new Map<unknown, Client>(),
    nameOf: (client: Client) => NAMES[clients.indexOf(client)],
    today: () => localDate(clock.now()),
    /** The odd milliseconds keep a back-dated movement from falling on another. */
    tick: () => void (time.ms += HOUR * (1 + dice.below(10)) + dice.below(1000)),
    async newDevice() {
      const { client } = await anotherDevice(sam, nodeDevice({ clock }));
      clients.push(client);
      await client.sync.run();
      return client;
    },
    close: () => Promise.all(clients.map((client) => client.close())).then(() => server.close()),
  };
  await syncAll(...clients);
  return world;
}

export type World = Awaited<ReturnType<typeof newWorld>>;

/** Does one thing on one device, and tells the models what happened. */
export type Action = (world: World, client: Client) => Promise<unknown>;

export const holds = ({ unshared }: World, client: Client, thing) => (unshared.get(thing) ?? client) === client;
export const someGrams = ({ dice }: World) => 100 * (1 + dice.below(30));
export const someUnit = ({ dice, unitIds }: World, { records }: Client) =>
  getSurvivor(records, 'unit', dice.pick(unitIds));

export async function newMovements({ records }: Client, work: () => Promise<unknown>) {
  const before = new Set((await records.list('gasMovement')).map(({ id }) => id));
  await work();
  return (await records.list('gasMovement')).filter(({ id }) => !before.has(id));
}
