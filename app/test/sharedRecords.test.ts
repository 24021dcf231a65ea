import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { blankEquipment, blankHead } from '../../core/src/certificates/blank';
import { submitCertificate } from '../src/data/certificates/commands';
import { saveEdit } from '../src/data/customers/editing';
import { newUnit } from '../src/data/customers/newUnit';
import { removeWithChildren } from '../src/data/customers/removal';
import { addCylinder, addItem, deleteCylinder, moveGas } from '../src/data/stock/commands';
import { listCylinders } from '../src/data/stock/ledger';
import { addMember, setUpCompany, testServer } from './support/company';
import { interfereOnce, syncAll } from './support/network';
import { cylinder as addTo, gasLine, gramsIn, qtyOf, service } from './support/van';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const put = async (client, kind, body, id = client.newId()) => client.records.put(kind, id, body).then(() => id);
const bodyOf = async (client, kind, id) => (await client.records.get(kind, id))?.body;
const notesOf = async (client) => (await client.attention.list()).map(({ reason, kind }) => `${reason} ${kind}`);
const addSite = (client, customerId, address) => put(client, 'site', { customerId, address, region: 'GB' });
const addUnit = (client, siteId, serial) =>
  put(client, 'unit', newUnit(client, siteId, { ...blankEquipment(), serial }));

async function team() {
  const master = await setUpCompany(server.url, { plan: 'small' });
  const [office, van] = [master.client, (await addMember(master)).client];
  onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
  return { office, van };
}

async function harbourDental(office, van) {
  const customer = await put(office, 'customer', { name: 'Harbour Dental', email: '', phone: '', notes: 'Ring first' });
  const site = await addSite(office, customer, '12 Wharf Street');
  const unit = await addUnit(office, site, 'J012345');
  await syncAll(office, van);
  return { customer, site, unit };
}

describe('two edits of one record', () => {
  it("keeps both people's lines in a customer's notes", async () => {
    const { office, van } = await team();
    const { customer } = await harbourDental(office, van);
    await office.records.patch('customer', customer, { notes: 'Ring first\nInvoices to head office' });
    await van.records.patch('customer', customer, { notes: 'Ring first\nRoof key at reception' });
    await syncAll(office, van);
    for (const client of [office, van]) {
      const { notes } = await bodyOf(client, 'customer', customer);
      expect([notes, await notesOf(client)]).toEqual([
        'Ring first\nInvoices to head office\nRoof key at reception',
        [],
      ]);
    }
  });

  it('takes the other value of a clash only while the field is as the clash left it', async () => {
    const { office, van } = await team();
    const { customer } = await harbourDental(office, van);
    await office.records.patch('customer', customer, { phone: '0113 496 0111', email: 'a@example.com' });
    await van.records.patch('customer', customer, { phone: '0113 496 0222', email: 'b@example.com' });
    await syncAll(office, van);
    await office.records.patch('customer', customer, { phone: '0113 496 0333' });
    await syncAll(office, van);
    const clash = async (name) => (await van.attention.list()).find(({ field }) => field === name);
    await expect(van.attention.takeOther(await clash('phone'))).rejects.toThrow('changed again since');
    await van.attention.takeOther(await clash('email'));
    expect(await bodyOf(van, 'customer', customer)).toMatchObject({ phone: '0113 496 0333', email: 'a@example.com' });
    expect(await van.attention.list()).toMatchObject([{ field: 'phone' }]);
  });
});

describe('the indoor units of one unit', () => {
  const head = (id, fields) => ({ ...blankHead(id), ...fields });
  const [hall, bar] = [head('a', { location: 'Hall' }), head('b', { location: 'Bar' })];
  const [loft, unplaced] = [head('c', { location: 'Loft' }), head('d', { serial: 'K77' })];
  const said = (rows) => rows.map(({ location, serial }) => `${location}${serial}`).sort();

  async function changedApart(byOffice, byVan) {
    const { office, van } = await team();
    const { unit } = await harbourDental(office, van);
    await office.records.patch('unit', unit, { indoorUnits: [hall, bar] });
    await syncAll(office, van);
    await office.records.patch('unit', unit, { indoorUnits: byOffice });
    await van.records.patch('unit', unit, { indoorUnits: byVan });
    await syncAll(office, van);
    return { van, rows: said((await bodyOf(office, 'unit', unit)).indoorUnits), notes: await van.attention.list() };
  }

  it.each([
    ['each adds one', [hall, bar, loft], [hall, bar, unplaced], ['Bar', 'Hall', 'K77', 'Loft']],
    ['both add one serial', [hall, bar, { ...loft, serial: 'K77' }], [hall, bar, unplaced], ['Bar', 'Hall', 'LoftK77']],
    ['one removes and one fills in', [hall], [{ ...hall, serial: 'K1' }, bar], ['HallK1']],
  ])('merge row by row when %s', async (_, byOffice, byVan, rows) => {
    expect(await changedApart(byOffice, byVan)).toMatchObject({ rows, notes: [] });
  });

  it('offer the other value of a row that both changed, and keep the added rows either way', async () => {
    const { rows, notes } = await changedApart(
      [{ ...hall, serial: 'K1' }, bar, loft],
      [{ ...hall, serial: 'K2' }, bar],
    );
    expect([rows, ...notes.map(({ other }) => said(other))]).toEqual([
      ['Bar', 'HallK2', 'Loft'],
      ['Bar', 'HallK1', 'Loft'],
    ]);
  });

  it('keep a row that arrived while the form was open', async () => {
    const { office, van } = await team();
    const { unit } = await harbourDental(office, van);
    const opened = await bodyOf(office, 'unit', unit);
    await office.records.patch('unit', unit, { indoorUnits: [loft] });
    await saveEdit(office.records, 'unit', unit, { indoorUnits: [unplaced] }, opened);
    expect(said((await bodyOf(office, 'unit', unit)).indoorUnits)).toEqual(['K77', 'Loft']);
  });
});

describe('work beneath a record that someone deleted meanwhile', () => {
  const WORK = {
    site: async (van, { customer }) => ['site', await addSite(van, customer, '3 Canal Road')],
    unit: async (van, { site }) => ['unit', await addUnit(van, site, 'J099999')],
    editedUnit: (van, { unit }) => van.records.patch('unit', unit, { location: 'Roof' }).then(() => ['unit', unit]),
    job: async (van, { customer }) => [
      'job',
      await put(van, 'job', { customerId: customer, title: 'Survey', notes: '', scheduledAt: null }),
    ],
  };
  const ORDERS = {
    deleterFirst: (office, van) => syncAll(office, van),
    deleterSecond: (office, van) => syncAll(van, office),
    async deleterPushesUnaware(office, van) {
      interfereOnce(office, /push/, () => van.sync.run());
      await syncAll(office, van);
    },
  };

  it.each(Object.keys(WORK).flatMap((work) => Object.keys(ORDERS).map((order) => [work, order])))(
    'brings back its parents and nothing else (%s, %s)',
    async (work, order) => {
      const { office, van } = await team();
      const made = await harbourDental(office, van);
      await removeWithChildren(office.records, 'customer', made.customer);
      const [kind, id] = await WORK[work](van, made);
      await ORDERS[order](office, van);
      for (const client of [office, van]) {
        expect(await bodyOf(client, kind, id)).toBeDefined();
        expect(await bodyOf(client, 'customer', made.customer)).toMatchObject({ notes: 'Ring first' });
        expect(Boolean(await bodyOf(client, 'site', made.site))).toBe(kind === 'unit');
        expect(Boolean(await bodyOf(client, 'unit', made.unit))).toBe(work === 'editedUnit');
      }
    },
  );

  it('says once that the customer is back', async () => {
    const { office, van } = await team();
    const made = await harbourDental(office, van);
    await removeWithChildren(office.records, 'customer', made.customer);
    await WORK.unit(van, made);
    await syncAll(office, van);
    expect(await notesOf(van)).toEqual(['revived customer']);
  });

  it.each(['deleterFirst', 'deleterSecond'])(
    'brings back the cylinder and part that a certificate names, and then lets the part go (%s)',
    async (order) => {
      const { office, van } = await team();
      const can = await addTo(van, 'A', 9000);
      const pump = await addItem(van, { memberId: van.memberId, name: 'Pump', sku: '', minQty: 0 }, 3);
      await syncAll(van, office);
      await deleteCylinder(office, can);
      await office.records.remove('stockItem', pump);
      const parts = [{ id: van.newId(), stockItemId: pump, description: 'Pump', qty: 1 }];
      await submitCertificate(van, await service(van, { gasLines: [gasLine(van, 'added', can, 500)], parts }));
      await ORDERS[order](office, van);
      expect([await gramsIn(office, can), await qtyOf(office, pump)]).toEqual([8500, 2]);

      await office.records.remove('stockItem', pump);
      await syncAll(office, van);
      expect(await bodyOf(van, 'stockItem', pump)).toBeUndefined();
    },
  );

  it.each(['deleterFirst', 'deleterSecond'])(
    'brings back a cylinder that was used, and no other (%s)',
    async (order) => {
      const { office, van } = await team();
      const cylinder = (cylinderNo) => ({ memberId: van.memberId, gas: 'R32', cylinderNo, use: 'supply' });
      const [used, unused] = [await addCylinder(van, cylinder('A'), 9000), await addCylinder(van, cylinder('B'), 9000)];
      await syncAll(van, office);
      for (const id of [used, unused]) await deleteCylinder(office, id);
      await moveGas(van, used, { kind: 'added', grams: 500 });
      await ORDERS[order](office, van);
      expect(await listCylinders(office.records, { ids: [used, unused] })).toMatchObject([{ id: used, grams: 8500 }]);
    },
  );
});
