import { totalChargeGrams } from '@hvac/core/certificates/fgas/status';
import { customerKinds } from '@hvac/core/customers/kinds';
import { readCustomerCsv } from '@hvac/core/imports/customers';
import { writeCsv } from '@hvac/core/text/csv';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addUnits, serviceOf } from '../../../test/reminders/records';
import { localClient } from '../../../test/support/localClient';
import { mergeRecords } from '../customers/repairs';
import { importCustomers, planImport } from './importCustomers';
import { dueUnits } from '../reminders/queries';

const HEADINGS = 'Customer,Email,Address,Model,Serial,Next service';
const NOTHING = { added: { customers: 0, sites: 0, units: 0 }, updated: 0 };

const open = () => localClient({ clock: { now: () => new Date('2027-01-06T12:00:00Z') } });
const parse = (lines, headings = HEADINGS) => readCustomerCsv(Buffer.from([headings, ...lines].join('\n'))).rows;
const run = (client, lines, headings?) => importCustomers(client, parse(lines, headings));
const listed = (client) => dueUnits(client.records, { scope: null, period: null, remindedOn: null }, '2027-01-06');

test('rows become customers, sites and units, and another spelling of them adds nothing', async () => {
  const client = await open();
  const { added } = await run(client, [
    'Oak & Ash Ltd,a@example.com,1-2 High St LS1 4AB,RXM35,007,01/02/2027',
    'Oak & Ash Ltd,,1-2 High St LS1 4AB,RXM35,008,02/02/2027',
    'Oak & Ash Ltd,,12 High St BT1 5GS,,,03/02/2027',
    'Jo Reed,,,,,',
  ]);
  expect(added).toEqual({ customers: 2, sites: 2, units: 3 });
  expect((await client.records.list('site')).map(({ body }) => body.region).sort()).toEqual(['GB', 'NI']);
  expect(await listed(client)).toMatchObject([
    { unit: { serial: '007' } },
    { unit: { serial: '008' } },
    { dueOn: '2027-02-03' },
  ]);
  expect(await run(client, ['OAK AND ASH,,"1-2 high st, LS14AB",RXM35,007,1 Feb 2027'])).toMatchObject(NOTHING);
});

test('namesakes stay apart, and so do units that look alike', async () => {
  const client = await open();
  const rows = [
    'Jo Reed,a@example.com,1 Elm Rd,RXM35,,',
    'Jo Reed,a@example.com,1 Elm Rd,RXM35,,',
    'Jo Reed,b@example.com,9 Oak Rd,,,',
  ];
  expect((await run(client, rows)).added).toEqual({ customers: 2, sites: 2, units: 2 });
});

test('a mended file fills what was missing, and a repeated unit is reported', async () => {
  const client = await open();
  await run(client, ['Jo Reed,,1 Elm Rd,RXM35,1.2E+11,31/02/2027']);
  const mended = await run(client, [
    'Jo Reed,jo@example.com,1 Elm Rd,RXM35,120000000001,28/02/2027',
    'Jo Reed,,1 Elm Rd,,120000000001,',
  ]);
  expect(mended).toMatchObject({ ...NOTHING, updated: 2, problems: [{ line: 3 }] });
  expect(await listed(client)).toMatchObject([{ dueOn: '2027-02-28', unit: { serial: '120000000001' } }]);
});

test('a file never overrides what a certificate says', async () => {
  const client = await open();
  const [unit] = await addUnits(client, 1, () => ({ model: 'Typed in' }));
  await client.records.putMany('certificate', [serviceOf(client, unit, '2026-06-01')]);
  expect((await run(client, ['Harbour Dental,,12 Wharf Street,Other,S0,01/12/2027'])).added).toEqual(NOTHING.added);
  expect(await listed(client)).toMatchObject([{ dueOn: '2027-06-01', unit: { model: 'Typed in' } }]);
});

test('a file and an old certificate give the same date in either order', async () => {
  for (const fileFirst of [true, false]) {
    const client = await open();
    const [unit] = await addUnits(client, 1);
    const steps = [
      () => run(client, ['Harbour Dental,,12 Wharf Street,,S0,01/12/2027']),
      () => client.records.putMany('certificate', [serviceOf(client, unit, '2024-06-01')]),
    ];
    for (const step of fileFirst ? steps : steps.toReversed()) await step();
    expect(await listed(client)).toMatchObject([{ dueOn: '2027-12-01' }]);
  }
});

test('a last service gives the next, and a leak check is brought too', async () => {
  const client = await open();
  await run(client, ['Jo,31/08/2026,6,01/12/2027'], 'Name,Last service,Interval,Leak check due');
  expect(await listed(client)).toMatchObject([{ serviceOn: '2027-02-28', leakCheckOn: '2027-12-01' }]);
});

test('importing any file a second time adds nothing', async () => {
  const cells = [
    ['Jo', 'Al'],
    ['', 'a@example.com', 'b@example.com'],
    ['', '1 Elm Rd', '9 Oak Rd'],
    ['', 'RXM35'],
    ['', '', 'A1', 'B2'],
    ['', '1/2/27', '2/2/27'],
  ];
  const row = fc.tuple(...cells.map((values) => fc.constantFrom(...values))).map((values) => values.join());
  const client = await open();
  const known = new Map();
  const parsed = (line) => known.get(line) ?? known.set(line, parse([line])[0]).get(line);
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 8 }), fc.boolean(), async (lines, reversed) => {
      const rows = lines.map((line, index) => ({ ...parsed(line), line: index + 2 }));
      const holding = (plan) => ({
        list: async (kind) => (reversed ? plan[`${kind}s`].toReversed() : plan[`${kind}s`]),
        query: async () => [],
      });
      const first = await planImport(holding({ customers: [], sites: [], units: [] }), client, rows);
      expect((await planImport(holding(first), client, rows)).added).toEqual(NOTHING.added);
    }),
    { numRuns: 1000 },
  );
});

test('the app’s own spreadsheets come back with the whole charge, and no site or unit too many', async () => {
  const [from, client] = [await open(), await open()];
  await run(from, ['Oak Dental,,1 Elm Rd,RXYQ,E1,', 'Oak Dental,,1 Elm Rd,RXYQ,E2,']);
  const [{ id: customerId }] = await from.records.list('customer');
  const [unit, twin] = await from.records.list('unit');
  const facts = { factoryChargeGrams: 11_500, additionalChargeGrams: 14_000, assetRef: 'AC-07' };
  await from.records.patch('customer', customerId, { postalAddress: 'PO Box 9\nYork' });
  await from.records.patch('unit', unit.id, facts);
  await mergeRecords(from.records, 'unit', twin.id, unit.id);

  const records = (await Promise.all(customerKinds.map(({ kind }) => from.records.list(kind)))).flat();
  const lookup = { body: (_, id) => records.find((each) => each.id === (id === twin.id ? unit.id : id))?.body };
  for (const { kind, table } of customerKinds) {
    const rows = records.filter((each) => each.kind === kind).map((each) => table.row(each, lookup));
    const file = writeCsv([Object.keys(rows[0]), ...rows.map(Object.values)]);
    await importCustomers(client, readCustomerCsv(Buffer.from(file)).rows);
  }
  expect(await client.records.list('customer')).toMatchObject([{ body: { postalAddress: 'PO Box 9\nYork' } }]);
  expect(await client.records.list('site')).toMatchObject([{ body: { address: '1 Elm Rd' } }]);
  expect(await client.records.list('unit')).toMatchObject([{ body: facts }]);
});

test.each([
  ['Factory charge (kg),Additional charge (kg)', '11.5,14', 11_500],
  ['Total charge (kg),Additional charge (kg)', '25.5,14', 11_500],
  ['Factory charge (kg),Total charge (kg)', '11.5,25.5', 11_500],
  ['Charge (kg)', '25.5', 25_500],
])('%s: %s is 25.5 kg in all', async (headings, cells, factory) => {
  const client = await open();
  await run(client, [`Oak Dental,E1,${cells}`], `Customer,Serial,${headings}`);
  const [{ body }] = await client.records.list('unit');
  expect([body.factoryChargeGrams, totalChargeGrams(body)]).toEqual([factory, 25_500]);
});
