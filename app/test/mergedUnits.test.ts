import { blankEquipment } from '@hvac/core/certificates/blank';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addBeneath } from '../src/data/customers/editing';
import { newUnit } from '../src/data/customers/newUnit';
import { mergeRecords, replaceUnit } from '../src/data/customers/repairs';
import { anotherDevice, signedIn } from './support/company';
import { syncAll } from './support/network';

let master, office, van;
beforeAll(async () => {
  master = await signedIn();
  [office, van] = [master.client, (await anotherDevice(master)).client];
});
afterAll(() => van.close().then(master.close));

const R410A = { ...blankEquipment(), refrigerant: 'R410A', factoryChargeGrams: 7000 };
const due = (dueOn) => ({ dueOn, importedOn: '2027-01-06' });
const bodyOf = async ({ records }, id) => (await records.get('unit', id)).body;
const monthsOf = async ({ records }, id) =>
  (await records.query('SELECT leakCheckMonths FROM due_units WHERE id = ?', [id]))[0]?.leakCheckMonths;
const clashesOn = async (client, id) => (await client.attention.list()).filter(({ recordId }) => recordId === id);

async function addSite() {
  const customerId = office.newId();
  await office.records.put('customer', customerId, { name: 'Oak Dental', email: '', phone: '', notes: '' });
  return addBeneath(office, 'site', { customerId, address: '1 Elm Road', region: 'GB' });
}

/** On one site, and on both devices. */
async function addUnits(...units) {
  const [siteId, ids] = [await addSite(), []];
  for (const unit of units) ids.push(await addBeneath(office, 'unit', newUnit(office, siteId, { ...R410A, ...unit })));
  await syncAll(office, van);
  return ids;
}

describe.each(['merge', 'edit'])('an edit made apart from a merge, when the %s arrives first', (first) => {
  const sync = () => (first === 'merge' ? syncAll(office, van) : syncAll(van, office));

  test('reaches the unit that stays, and its legal date', async () => {
    const [kept, twin] = await addUnits({ location: 'Roof' }, {});
    await office.records.patch('unit', kept, { importedDue: due('2027-02-01') });
    await mergeRecords(office.records, 'unit', twin, kept);
    const retired = { on: '2027-01-06', reason: 'Duplicate' };
    await van.records.patch('unit', twin, { factoryChargeGrams: 27_000, assetRef: 'AC-07', retired });
    await van.records.patch('unit', twin, { importedDue: due('2027-09-01') });
    await sync();
    for (const client of [office, van]) {
      expect(await bodyOf(client, kept)).toMatchObject({ assetRef: 'AC-07', location: 'Roof', retired: null });
      expect((await bodyOf(client, kept)).importedDue).toEqual(due('2027-02-01'));
      expect([await monthsOf(client, kept), await clashesOn(client, kept)]).toEqual([6, []]);
    }
  });

  test.each([
    [27_000, 9000],
    [9000, 27_000],
  ])('%d g against %d g leaves the larger in use, and offers the other', async (typed, held) => {
    const [kept, twin] = await addUnits({ factoryChargeGrams: held }, {});
    await mergeRecords(office.records, 'unit', twin, kept);
    await van.records.patch('unit', twin, { factoryChargeGrams: typed });
    await sync();
    expect([await monthsOf(office, kept), await monthsOf(van, kept)]).toEqual([6, 6]);
    const asked = first === 'merge' ? van : office;
    const [clash] = await clashesOn(asked, kept);
    await asked.attention.takeOther(clash);
    expect(await bodyOf(asked, kept)).toMatchObject({ factoryChargeGrams: 9000 });
  });

  test('reaches the site that stays, even one that is new to the device', async () => {
    const [unit] = await addUnits({ refrigerant: 'R1234ze(E)' });
    const { siteId } = await bodyOf(office, unit);
    await mergeRecords(office.records, 'site', siteId, await addSite());
    await van.records.patch('site', siteId, { region: 'NI' });
    await sync();
    expect([await monthsOf(office, unit), await monthsOf(van, unit)]).toEqual([12, 12]);
  });
});

test('a total that was imported as the factory charge does not gain the added gas a second time', async () => {
  const [imported, twin] = await addUnits(
    { factoryChargeGrams: 25_500 },
    { factoryChargeGrams: 11_500, additionalChargeGrams: 14_000 },
  );
  await mergeRecords(office.records, 'unit', twin, imported);
  expect(await bodyOf(office, imported)).toMatchObject({ factoryChargeGrams: 25_500, additionalChargeGrams: null });
});

test('a unit that two merges make its own replacement keeps its legal date', async () => {
  const [old, third] = await addUnits({}, {});
  const successor = await replaceUnit(office, old, R410A);
  await syncAll(office, van);
  await mergeRecords(office.records, 'unit', successor, third);
  await mergeRecords(van.records, 'unit', third, old);
  await syncAll(office, van);
  expect([await monthsOf(office, old), await monthsOf(van, old)]).toEqual([12, 12]);
});
