import { blankEquipment } from '@hvac/core/certificates/blank';
import { readCustomerCsv } from '@hvac/core/imports/customers';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { submitCertificate } from '../src/data/certificates/commands';
import { listCertificates } from '../src/data/certificates/list';
import { customerDetail, unitDetail } from '../src/data/customers/details';
import { addBeneath, saveEdit } from '../src/data/customers/editing';
import { newUnit } from '../src/data/customers/newUnit';
import { searchPlaces, strays } from '../src/data/customers/places';
import { searchCustomers, unitIdByToken } from '../src/data/customers/queries';
import { removeWithChildren } from '../src/data/customers/removal';
import { mergeRecords, moveRecord, separate } from '../src/data/customers/repairs';
import { survivorId } from '../src/data/customers/survivors';
import { importCustomers } from '../src/data/imports/importCustomers';
import { jobsOf } from '../src/data/jobs/folders';
import { anotherDevice, signedIn } from './support/company';
import { syncAll } from './support/network';
import { service, soleTrader } from './support/van';

const job = (customerId, title) => ({ customerId, title, notes: '', scheduledAt: null });
const names = async ({ records }, text = '') => (await searchCustomers(records, text, 30)).map(({ name }) => name);

/** A customer with one site, unit and job. */
async function estate(client, name, { contact = {}, unit: fields = {} } = {}) {
  const customer = client.newId();
  await client.records.put('customer', customer, { name, email: '', phone: '', notes: `About ${name}`, ...contact });
  const site = await addBeneath(client, 'site', { customerId: customer, address: `${name} House`, region: 'GB' });
  const body = { ...newUnit(client, site, { ...blankEquipment(), serial: `SN-${name}` }), ...fields };
  const unit = await addBeneath(client, 'unit', body);
  await addBeneath(client, 'job', job(customer, name));
  return { customer, site, unit, token: body.qrToken };
}

async function mergeAll({ records }, from, into) {
  for (const part of ['customer', 'site', 'unit']) await mergeRecords(records, part, from[part], into[part]);
}

test('a merge keeps the details, dates, jobs, history and label of both, and can be undone', async () => {
  const client = await soleTrader();
  const { records } = client;
  const due = (dueOn) => ({ dueOn, importedOn: '2027-01-06' });
  const a = await estate(client, 'Acme', {
    contact: { email: 'a@acme.example', phone: '111' },
    unit: { model: 'RXM35', importedLeakCheck: due('2027-03-01') },
  });
  const b = await estate(client, 'Zenith', {
    contact: { phone: '222' },
    unit: { importedLeakCheck: due('2027-09-01') },
  });
  await mergeAll(client, a, b);

  expect(await names(client, 'acme')).toEqual(['Zenith']);
  expect(await customerDetail(records, a.customer)).toMatchObject({
    id: b.customer,
    email: 'a@acme.example',
    notes: 'About Zenith\nAbout Acme',
    merged: ['Acme', '111'],
    sites: [{ id: b.site, units: [{ id: b.unit, model: 'RXM35' }] }],
  });
  expect(await jobsOf(records, b.customer)).toHaveLength(2);
  expect(await unitIdByToken(records, a.token)).toBe(b.unit);
  expect(await records.query('SELECT id, leakCheckOn FROM due_units')).toEqual([
    { id: b.unit, leakCheckOn: '2027-03-01' },
  ]);

  const csv = new TextEncoder().encode('Customer,Site address,Serial number\nAcme,Acme House,SN-Acme');
  const { added } = await importCustomers(client, readCustomerCsv(csv).rows);
  expect(added).toEqual({ customers: 0, sites: 0, units: 0 });

  for (const part of ['customer', 'site', 'unit']) await separate(records, part, a[part]);
  expect(await customerDetail(records, a.customer)).toMatchObject({
    phone: '111',
    sites: [{ units: [{ id: a.unit }] }],
  });
  expect(await unitIdByToken(records, a.token)).toBe(a.unit);
});

test('certificates follow a merge, and go on blocking deletion', async () => {
  const client = await soleTrader();
  const { customerId, siteId, unitId } = await submitCertificate(client, await service(client));
  const b = await estate(client, 'Zenith');
  await mergeAll(client, { customer: customerId, site: siteId, unit: unitId }, b);
  expect(await listCertificates(client.records, { unitId: b.unit, type: 'serviceQuick' })).toHaveLength(1);
  expect(await listCertificates(client.records, { customerId: b.customer, search: 'harbour' })).toHaveLength(1);
  for (const part of ['customer', 'site', 'unit']) {
    await expect(removeWithChildren(client.records, part, b[part])).rejects.toThrow('has issued certificates');
  }
});

test('deleting takes what was merged in, and leaves what was merged out', async () => {
  const client = await soleTrader();
  const [a, b, c] = [await estate(client, 'A'), await estate(client, 'B'), await estate(client, 'C')];
  await mergeRecords(client.records, 'customer', a.customer, b.customer);
  await mergeRecords(client.records, 'unit', a.unit, c.unit);
  await removeWithChildren(client.records, 'customer', b.customer);
  expect([await names(client), await strays(client.records)]).toEqual([['C'], []]);
  expect(await unitIdByToken(client.records, a.token)).toBe(c.unit);
});

test('a form that was open meanwhile keeps a colleague’s notes, and makes no orphan', async () => {
  const client = await soleTrader();
  const { records } = client;
  const { customer, site } = await estate(client, 'Acme');
  const [{ id: jobId }] = await jobsOf(records, customer);
  for (const [kind, id] of [
    ['customer', customer],
    ['job', jobId],
  ]) {
    await records.patch(kind, id, { notes: 'Gate 1234\nDog in yard' });
    await saveEdit(records, kind, id, { notes: 'Gate 1234\nRing first' }, { notes: 'Gate 1234' });
    expect((await records.get(kind, id)).body.notes).toBe('Gate 1234\nDog in yard\nRing first');
  }
  await removeWithChildren(records, 'customer', customer);
  const bodies = {
    site: { customerId: customer },
    job: job(customer, 'Refit'),
    unit: newUnit(client, site, blankEquipment()),
  };
  for (const [kind, body] of Object.entries(bodies)) {
    await expect(addBeneath(client, kind, body)).rejects.toThrow('has been deleted');
    expect(await records.list(kind)).toEqual([]);
  }
});

test('sites and units that were left with no parent are listed until they are moved', async () => {
  const client = await soleTrader();
  const { records } = client;
  const [a, b, c] = [await estate(client, 'A'), await estate(client, 'B'), await estate(client, 'C')];
  await records.remove('customer', a.customer);
  await records.remove('site', b.site);
  const [site, unit] = await strays(records);
  expect([site.site.id, unit.unit.id]).toEqual([a.site, b.unit]);
  expect(await searchPlaces(records, 'site', 'c house', unit)).toMatchObject([{ site: { id: c.site } }]);
  await moveRecord(records, 'site', a.site, c.customer);
  await moveRecord(records, 'unit', b.unit, c.site);
  expect(await strays(records)).toEqual([]);
  expect(await searchCustomers(records, 'sn-b', 5)).toMatchObject([{ name: 'C', siteCount: 2, unitCount: 3 }]);
});

test('two devices that merge, move and add in any order end alike, with nothing lost', async () => {
  const master = await signedIn();
  const clients = [master.client, (await anotherDevice(master)).client];
  onTestFinished(() => clients[1].close().then(master.close));
  const index = fc.nat(2);
  const step = fc.tuple(
    fc.nat(1),
    fc.constantFrom('customer', 'site', 'unit', 'moveSite', 'moveUnit', 'add', 'sync'),
    index,
    index,
  );
  const opposed = ['customer', 'site', 'unit'].flatMap((part) => [
    [0, part, 0, 1],
    [1, part, 1, 0],
    [1, 'add', 0, 0],
  ]);
  let run = 0;

  async function check(steps) {
    const all = [];
    for (const name of 'ABC') all.push(await estate(clients[0], `${name}${++run}`));
    const tokens = all.map(({ token }) => token);
    await syncAll(...clients);
    for (const [device, action, i, j] of steps) {
      const [client, from, to] = [clients[device], all[i], all[j]];
      if (action === 'sync') await client.sync.run();
      else if (action === 'moveSite') await moveRecord(client.records, 'site', from.site, to.customer);
      else if (action === 'moveUnit') await moveRecord(client.records, 'unit', from.unit, to.site);
      else if (action !== 'add') await mergeRecords(client.records, action, from[action], to[action]);
      else {
        const unit = newUnit(client, from.site, blankEquipment());
        await addBeneath(client, 'unit', unit);
        tokens.push(unit.qrToken);
      }
    }
    await syncAll(...clients);
    await syncAll(...clients);

    const view = ({ records }) => Promise.all(all.map(({ customer }) => customerDetail(records, customer)));
    const shown = await view(clients[0]);
    expect(await view(clients[1])).toEqual(shown);
    for (const { records } of clients) {
      for (const token of tokens) {
        const { id, customerId } = await unitDetail(records, await unitIdByToken(records, token));
        const { sites } = shown.find((each) => each.id === customerId);
        expect(sites.flatMap(({ units }) => units).filter((unit) => unit.id === id)).toHaveLength(1);
      }
      for (const [n, { customer }] of all.entries()) {
        const { name, notes } = (await records.get('customer', customer)).body;
        expect([...shown[n].notes.split('\n'), ...shown[n].merged]).toEqual(expect.arrayContaining(notes.split('\n')));
        expect((await jobsOf(records, await survivorId(records, customer))).map(({ title }) => title)).toContain(name);
      }
    }
  }
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), check);
  await fc.assert(property, { seed: 14, numRuns: 12, examples: [[opposed]] });
}, 60_000);
