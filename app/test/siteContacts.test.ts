import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { splitCertificate } from '../../core/test/certificates';
import { submitCertificate } from '../src/data/certificates/commands';
import { customerDetail } from '../src/data/customers/details';
import { addBeneath, saveEdit } from '../src/data/customers/editing';
import { eraseContactDetails } from '../src/data/customers/removal';
import { mergeRecords, moveRecord } from '../src/data/customers/repairs';
import { planEmails } from '../src/data/documents/emails';
import { putDraft } from './support/certificates';
import { anotherDevice, setUpCompany, testServer } from './support/company';
import { syncAll } from './support/network';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const JO = { contactName: 'Jo Vale', contactEmail: 'jo@branch.example', contactPhone: '0113 496 0999' };
const DETAILS = /Jo Vale|jo@branch|496 0999|Key safe|offline@/;

/** One customer with a certificate at each of two branches, on two devices. */
async function chain() {
  const master = await setUpCompany(server.url);
  const [office, van] = [master.client, (await anotherDevice(master)).client];
  onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
  const split = splitCertificate();
  const branches = [];
  for (const [address, serial] of [
    ['1 Elm Road', 'ELM-1'],
    ['9 Quay Lane', 'QUAY-77'],
  ]) {
    const customerId = branches[0]?.customerId ?? null;
    const site = { address, region: 'GB' };
    const id = await putDraft(office, { ...split, customerId, site, equipment: { ...split.equipment, serial } });
    branches.push({ id, ...(await submitCertificate(office, id)) });
  }
  const [elm, quay] = branches;
  await saveEdit(office.records, 'site', elm.siteId, { ...JO, orderNo: 'PO-41', accessNotes: 'Key safe' });
  await syncAll(office, van);
  const emails = async () => (await planEmails(office, [elm.id, quay.id])).emails;
  const another = async () => {
    const id = office.newId();
    await office.records.put('customer', id, { name: 'Other', email: '', phone: '', notes: '' });
    return id;
  };
  async function expectGone() {
    await syncAll(office, van);
    for (const { records, attention } of [office, van])
      expect(JSON.stringify([await records.list('site'), await attention.list()])).not.toMatch(DETAILS);
  }
  return { office, van, elm, quay, customerId: elm.customerId, emails, another, expectGone };
}

it('a site’s certificates go to its own contact, by name, and no other site’s do', async () => {
  const { office, quay, customerId, emails } = await chain();
  const [own, other] = await emails();
  expect(own).toMatchObject({
    to: JO.contactEmail,
    files: [{}],
    body: expect.stringMatching(/^Dear Jo Vale,.*PO-41/s),
  });
  expect(other).toMatchObject({ to: 'priya@harbour-dental.example', body: expect.stringMatching(/^Dear Harbour/) });
  expect(other.body).not.toContain('order number');
  await office.records.patch('customer', customerId, { email: '' });
  expect((await emails())[1].askingFor).toEqual({ kind: 'site', id: quay.siteId });
});

it('a moved site keeps its contact, who is not sent the former customer’s certificates', async () => {
  const { office, elm, emails, another } = await chain();
  const buyer = await another();
  await eraseContactDetails(office.records, buyer, false);
  await moveRecord(office.records, 'site', elm.siteId, buyer);
  expect((await customerDetail(office.records, buyer)).sites).toMatchObject([JO]);
  expect(await emails()).toMatchObject([{ to: 'priya@harbour-dental.example', files: [{}, {}] }]);
});

it('merged sites keep one whole contact and every access note, and an erasure reaches both', async () => {
  const { office, elm, quay, customerId, emails, expectGone } = await chain();
  await saveEdit(office.records, 'site', quay.siteId, { contactEmail: 'quay@branch.example', accessNotes: 'Ladder' });
  await mergeRecords(office.records, 'site', elm.siteId, quay.siteId);
  const [site] = (await customerDetail(office.records, customerId)).sites;
  expect(site).toMatchObject({ contactEmail: 'quay@branch.example', orderNo: 'PO-41' });
  expect([site.contactName ?? '', site.accessNotes.split('\n').sort()]).toEqual(['', ['Key safe', 'Ladder']]);
  expect(await emails()).toMatchObject([{ to: 'quay@branch.example', files: [{}, {}] }]);
  await eraseContactDetails(office.records, customerId, false);
  await expectGone();
});

it('merging with an erased customer erases the sites’ contacts', async () => {
  const { office, customerId, another, expectGone } = await chain();
  const twin = await another();
  await eraseContactDetails(office.records, twin, false);
  await mergeRecords(office.records, 'customer', twin, customerId);
  await expectGone();
});

it.each([
  ['office', false],
  ['van', false],
  ['office', true],
  ['van', true],
])('an erasure beats offline edits (%s first, merged: %s), and a later contact stands', async (first, merged) => {
  const team = await chain();
  const { office, van, elm, quay, customerId } = team;
  await saveEdit(van.records, 'site', elm.siteId, { contactEmail: 'offline@x.example' });
  if (merged) await mergeRecords(office.records, 'site', elm.siteId, quay.siteId);
  await eraseContactDetails(office.records, customerId, false);
  await syncAll(team[first]);
  await team.expectGone();
  await saveEdit(van.records, 'site', elm.siteId, { contactEmail: 'new@branch.example' });
  await syncAll(van, office);
  expect((await team.emails())[0].to).toBe('new@branch.example');
});

it('a contact on a site that was added without knowing of an erasure is not shown', async () => {
  const { office, van, customerId } = await chain();
  const add = (contact) => addBeneath(van, 'site', { customerId, address: '3 Canal Road', region: 'GB', ...contact });
  await add(JO);
  await eraseContactDetails(office.records, customerId, false);
  await syncAll(office, van);
  await add({ contactName: 'Given since' });
  const shown = JSON.stringify(await customerDetail(van.records, customerId));
  expect(shown).not.toMatch(DETAILS);
  expect(shown).toContain('Given since');
});
