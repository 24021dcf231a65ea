import { readCustomerCsv } from '@hvac/core/imports/customers';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { signed, splitCertificate } from '../../core/test/certificates';
import * as commands from '../src/data/certificates/commands';
import { openDraft } from '../src/data/certificates/opening';
import { eraseContactDetails, removeWithChildren } from '../src/data/customers/removal';
import { planEmails } from '../src/data/documents/emails';
import { importCustomers } from '../src/data/imports/importCustomers';
import { openCopy, restore, savedCopy } from './support/backups';
import { putDraft } from './support/certificates';
import { anotherDevice, setUpCompany, testServer } from './support/company';
import { syncAll } from './support/network';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const DETAILS = /priya@|496 0456|offline@/;

/** A customer with an issued certificate, on two devices. */
async function company() {
  const master = await setUpCompany(server.url);
  const [office, van] = [master.client, (await anotherDevice(master)).client];
  onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
  const id = await putDraft(office);
  const { customerId, unitId } = await commands.submitCertificate(office, id);
  await syncAll(office, van);
  const erase = (nameToo = false) => eraseContactDetails(office.records, customerId, nameToo);
  async function expectGone() {
    await syncAll(office, van);
    for (const { records, attention } of [office, van])
      expect(JSON.stringify([await records.list('customer'), await attention.list()])).not.toMatch(DETAILS);
  }
  return { master, office, van, id, customerId, unitId, erase, expectGone };
}
const bodyOf = async ({ records }, kind, id) => (await records.get(kind, id)).body;

it('Email PDF neither offers the erased address nor keeps one that is typed, until one is added on purpose', async () => {
  const { office, id, customerId, erase } = await company();
  await erase();
  expect((await planEmails(office, [id])).emails).toMatchObject([{ to: '', askingFor: null }]);
  await office.records.patch('customer', customerId, { email: 'new@harbour.example' });
  expect((await planEmails(office, [id])).emails).toMatchObject([{ to: 'new@harbour.example' }]);
});

it.each([
  [false, '"12 Wharf Street, Leeds LS2 7EQ",J012345'],
  [false, ','],
  [true, '"12 Wharf Street, Leeds LS2 7EQ",'],
  [true, ',J012345'],
  [true, ','],
])('a second import does not bring them back (name too: %s; %s)', async (nameToo, place) => {
  const { office, erase, expectGone } = await company();
  await erase(nameToo);
  const csv = `Customer,Email,Phone,Address,Serial\nHarbour Dental,priya@harbour-dental.example,0113 496 0456,${place}`;
  await importCustomers(office, readCustomerCsv(Buffer.from(csv)).rows);
  await expectGone();
  expect(await office.records.list('customer')).toHaveLength(1);
});

it.each(['office', 'van'])(
  'an offline edit loses to it when the %s connects first, and a later one stands',
  async (first) => {
    const team = await company();
    const { office, van, customerId } = team;
    await van.records.patch('customer', customerId, { email: 'offline@x.example', notes: 'offline@', name: 'Priya' });
    await team.erase(true);
    await syncAll(team[first]);
    await team.expectGone();
    await van.records.patch('customer', customerId, { phone: '0113 000' });
    await syncAll(van, office);
    expect(await bodyOf(office, 'customer', customerId)).toMatchObject({ name: 'Erased customer', phone: '0113 000' });
  },
);

describe.each(['office', 'van'])('erased and then deleted, with the %s connecting first', (first) => {
  const WORK = {
    'edits them': (van, id) => van.records.patch('customer', id, { notes: 'offline@' }),
    'adds a site': (van, customerId) => van.records.put('site', van.newId(), { customerId, address: '3 Canal Road' }),
  };

  it.each(Object.keys(WORK))('a customer comes back erased if a colleague %s offline', async (work) => {
    const team = await company();
    const { office, van } = team;
    const id = office.newId();
    await office.records.put('customer', id, { name: 'Jo Bloggs', email: 'jo@home.example', phone: '07700 900123' });
    await syncAll(office, van);
    await WORK[work](van, id);
    await eraseContactDetails(office.records, id, true);
    await removeWithChildren(office.records, 'customer', id);
    await syncAll(team[first]);
    await syncAll(office, van);
    for (const client of [office, van]) {
      expect(await bodyOf(client, 'customer', id)).toMatchObject({
        name: 'Erased customer',
        email: '',
        phone: '',
        notes: '',
      });
      expect(JSON.stringify(await client.attention.list())).not.toMatch(/Bloggs|jo@|offline@/);
    }
  });
});

it('a clash card stops offering them', async () => {
  const { office, van, customerId, erase, expectGone } = await company();
  await office.records.patch('customer', customerId, { email: 'offline@x.example' });
  await van.records.patch('customer', customerId, { email: '' });
  await syncAll(office, van);
  expect(await van.attention.list()).toMatchObject([{ other: 'offline@x.example' }]);
  await erase();
  await expectGone();
});

it('a duplicate and a correction start without them, and take details that are typed on purpose', async () => {
  const { office, id, customerId, erase } = await company();
  await erase();
  const copies = [
    await commands.duplicateCertificate(office, id, 'serviceQuick'),
    await commands.correctCertificate(office, id),
  ];
  for (const copy of copies) expect(JSON.stringify(await bodyOf(office, 'certificate', copy))).not.toMatch(DETAILS);
  await commands.editDraft(office, copies[1], (draft) =>
    signed({ ...draft, customer: { ...draft.customer, phone: '0113 000' } }),
  );
  await commands.submitCertificate(office, copies[1]);
  expect(await bodyOf(office, 'customer', customerId)).toMatchObject({ email: '', phone: '0113 000' });
});

it.each(['opened', 'submitted'])('a colleague’s open draft loses them when it is %s', async (how) => {
  const { van, id, erase, expectGone } = await company();
  const { customerId, siteId, unitId, customer, site, equipment } = await bodyOf(van, 'certificate', id);
  const draft = { ...splitCertificate(), customerId, siteId, unitId, copiedIn: { customer, site, equipment } };
  const open = await putDraft(van, { ...draft, customer: { ...customer, email: 'offline@x.example' } });
  await erase();
  await expectGone();
  await (how === 'opened' ? openDraft(van, open) : commands.submitCertificate(van, open));
  expect(JSON.stringify(await bodyOf(van, 'certificate', open))).not.toMatch(DETAILS);
  await expectGone();
});

it.each(['office', 'van'])('an offline merge into another customer does not keep them (%s first)', async (first) => {
  const team = await company();
  const { van, customerId } = team;
  const twin = van.newId();
  await van.records.put('customer', twin, await bodyOf(van, 'customer', customerId));
  await van.records.patch('customer', customerId, { mergedInto: twin });
  await team.erase();
  await syncAll(team[first]);
  await team.expectGone();
});

it('nor does a personal backup from before it, with an unsent edit', async () => {
  const { master, office, customerId, erase, expectGone } = await company();
  await office.records.patch('customer', customerId, { notes: 'offline@' });
  const { bytes } = await savedCopy(master, async function* () {});
  await erase();
  await expectGone();
  await restore(office, await openCopy(bytes, master.keys.vault().code));
  await expectGone();
});
