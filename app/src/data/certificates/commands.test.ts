import { auditProblem } from '@hvac/core/certificates/audit';
import { describe, expect, test } from 'vitest';
import { signed, splitCertificate } from '../../../../core/test/certificates';
import { enter } from '../../../../core/test/editing';
import { companyClient, putDraft, sameUnit } from '../../../test/support/certificates';
import { signedIn } from '../../../test/support/company';
import { addCylinder } from '../stock/commands';
import { listCylinders } from '../stock/ledger';
import * as commands from './commands';

const read = async (client, id, kind = 'certificate') => (await client.records.get(kind, id))?.body;
const counts = (client) =>
  Promise.all(['customer', 'site', 'unit'].map(async (kind) => (await client.records.list(kind)).length));

async function issue(client, entries = {}) {
  const id = await putDraft(client, enter(splitCertificate(), entries));
  return { id, ...(await commands.submitCertificate(client, id)) };
}

describe('submitting', () => {
  test('creates the customer, site and unit, and remembers the interval and instruments', async () => {
    const client = await companyClient();
    const { id, customerId, siteId, unitId } = await issue(client, { Refrigerant: ' r-32 ' });
    expect(await read(client, customerId, 'customer')).toMatchObject({ name: 'Harbour Dental' });
    expect(await read(client, siteId, 'site')).toMatchObject({ customerId, region: 'GB' });
    expect(await read(client, unitId, 'unit')).toMatchObject({
      siteId,
      refrigerant: 'R32',
      serviceMonths: 12,
      qrToken: expect.stringMatching(/^\w{16}$/),
    });
    expect(await read(client, id)).toMatchObject({
      status: 'issued',
      snapshot: { company: { name: 'Pennine Air Ltd' } },
    });
    expect(auditProblem(await read(client, id))).toBeNull();
    const next = await read(client, await commands.startCertificate(client, 'serviceFull', { unitId }));
    expect(next).toMatchObject({
      customerId,
      siteId,
      equipment: { serial: 'J012345' },
      instruments: [{ serial: '61234567' }],
    });
  });

  test('writes back only what the engineer changed', async () => {
    const client = await companyClient();
    const { customerId, unitId } = await issue(client);
    const id = await commands.startCertificate(client, 'serviceQuick', { unitId });
    await client.records.patch('customer', customerId, { email: 'new@harbour-dental.example', notes: 'Ring first' });
    await client.records.patch('unit', unitId, { location: 'Roof' });
    await commands.editDraft(client, id, (draft) => signed(enter(draft, { Phone: '07700 900123', Model: 'RXM42' })));
    await sameUnit(client, id);
    await commands.submitCertificate(client, id);
    expect(await read(client, customerId, 'customer')).toMatchObject({
      email: 'new@harbour-dental.example',
      phone: '07700 900123',
      notes: 'Ring first',
    });
    expect(await read(client, unitId, 'unit')).toMatchObject({ location: 'Roof', model: 'RXM42' });
  });

  test('is all or nothing, and refuses more gas than the cylinder holds', async () => {
    const client = await companyClient();
    const cylinderId = await addCylinder(
      client,
      { memberId: client.memberId, gas: 'R32', cylinderNo: 'C1', use: 'supply' },
      2000,
    );
    const draft = enter(splitCertificate(), { 'Additional charge': '2.5' });
    const id = await putDraft(client, { ...draft, gasLines: [{ ...draft.gasLines[0], cylinderId }] });
    await expect(commands.submitCertificate(client, id)).rejects.toThrow('Only 2.0 kg remains');
    expect(await counts(client)).toEqual([0, 0, 0]);
    await commands.editDraft(client, id, (body) => enter(body, { 'Additional charge': '1.2' }));
    await commands.discardDraft(client, id, { gasUsed: true });
    expect(await read(client, id)).toBeUndefined();
    expect(await listCylinders(client.records, { ids: [cylinderId] })).toMatchObject([{ grams: 800 }]);
  });
});

test('later changes to the customer, unit, company or engineer change nothing in an issued certificate', async () => {
  const client = await companyClient();
  const { id, customerId, siteId, unitId } = await issue(client);
  const before = await read(client, id);
  await client.records.patch('customer', customerId, { name: 'Renamed' });
  await client.records.patch('site', siteId, { address: 'Moved' });
  await client.records.patch('unit', unitId, { factoryChargeGrams: 1 });
  await client.records.patch('company', client.companyId, { name: 'Sold Ltd' });
  await client.records.patch('member', client.memberId, { fgasOperativeNo: 'LAPSED' });
  expect(await read(client, id)).toEqual(before);
  await expect(commands.editDraft(client, id, (body) => body)).rejects.toThrow('cannot be edited');
  await expect(commands.discardDraft(client, id, { gasUsed: false })).rejects.toThrow('cannot be discarded');
  await expect(commands.correctCertificate(client, id)).rejects.toThrow('once it has its number');

  const service = await read(client, await commands.duplicateCertificate(client, id, 'serviceQuick'));
  expect(service).toMatchObject({ unitId, customer: { name: 'Renamed' }, equipment: { factoryChargeGrams: 1 } });
  const another = await read(client, await commands.startAnotherSystem(client, id));
  expect(another).toMatchObject({
    siteId,
    unitId: null,
    site: { address: 'Moved' },
    equipment: { model: 'RXM35R5V1B' },
  });
});

test('on a team plan a master decides on the version that they read', async () => {
  const client = await companyClient({ standing: { plan: 'small' } });
  const { id, status } = await issue(client);
  expect(status).toBe('pending');
  const { op } = await client.records.get('certificate', id);
  await commands.rejectCertificate(client, id, 'Check the serial', op);
  await commands.reopenCertificate(client, id);
  await commands.editDraft(client, id, (draft) => enter(draft, { 'Serial number': 'J012346' }));
  await sameUnit(client, id);
  await commands.submitCertificate(client, id);
  expect(await client.records.list('unit')).toMatchObject([{ body: { serial: 'J012346' } }]);
  await expect(commands.approveCertificate(client, id, op)).rejects.toThrow('Read it again');
  await commands.approveCertificate(client, id);
  expect(await read(client, id)).toMatchObject({ status: 'issued', approvedBy: client.memberId });

  const engineer = await companyClient({ standing: { plan: 'small', role: 'engineer' } });
  await expect(commands.approveCertificate(engineer, (await issue(engineer)).id)).rejects.toThrow('Only a master');
});

test('a certificate started from a job has its customer and goes in its folder', async () => {
  const client = await companyClient();
  const { customerId, siteId } = await issue(client);
  const jobId = client.newId();
  await client.records.put('job', jobId, { customerId, title: 'Second floor', notes: '', scheduledAt: null });
  const id = await commands.startCertificate(client, 'commissioning', { jobId });
  expect(await read(client, id)).toMatchObject({ customerId, siteId });
  expect(await client.records.list('jobItem', { parentId: jobId })).toMatchObject([{ body: { certificateId: id } }]);
});

test('a certificate has one correction, and only the latest can be corrected', async () => {
  const { client, close } = await signedIn();
  const { id, unitId } = await issue(client);
  await client.sync.run();
  const fixId = await commands.correctCertificate(client, id);
  expect(await commands.correctCertificate(client, id)).toBe(fixId);
  await commands.editDraft(client, fixId, (draft) => signed(enter(draft, { 'Serial number': 'J054321' })));
  await sameUnit(client, fixId);
  const rivalId = await putDraft(client, await read(client, fixId));
  expect(await commands.submitCertificate(client, fixId)).toMatchObject({ unitId, corrects: { id } });
  await expect(commands.submitCertificate(client, rivalId)).rejects.toThrow('has already been submitted');
  await client.sync.run();
  await expect(commands.correctCertificate(client, id)).rejects.toThrow(/superseded by PC-\d{4}-00002/);
  expect((await read(client, id)).equipment.serial).toBe('J012345');
  expect((await read(client, unitId, 'unit')).serial).toBe('J054321');
  await close();
});
