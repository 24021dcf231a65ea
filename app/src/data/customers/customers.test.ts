import { blankEquipment } from '@hvac/core/certificates/blank';
import { describe, expect, test } from 'vitest';
import { service, soleTrader } from '../../../test/support/van';
import { discardDraft, startCertificate, submitCertificate } from '../certificates/commands';
import { addDocument, jobFolder } from '../jobs/folders';
import { newUnit } from './newUnit';
import { modelsLike, searchCustomers, unitIdByToken, unitsBySerial } from './queries';
import { eraseContactDetails, removeWithChildren } from './removal';

async function customerWithUnit(client, name, address, equipment = {}) {
  const [customerId, siteId, unitId] = [client.newId(), client.newId(), client.newId()];
  await client.records.put('customer', customerId, { name, email: '', phone: '0113 496 0001', notes: '' });
  await client.records.put('site', siteId, { customerId, address, region: 'GB' });
  await client.records.put('unit', unitId, newUnit(client, siteId, { ...blankEquipment(), ...equipment }));
  return { customerId, siteId, unitId };
}

describe('search', () => {
  test('finds by name, address and any serial, however they are typed', async () => {
    const client = await soleTrader();
    const indoorUnits = [{ id: 'a', model: '', serial: 'IN-7781', location: '' }];
    await customerWithUnit(client, 'Siân’s Café', '3 Mill Lane\nLeeds LS1 4AP', { serial: 'E0-12345', indoorUnits });
    await customerWithUnit(client, 'abbey Dental', '9 High Street, York YO1 7HH', { serial: 'K900' });
    const found = async (text, limit = 30) =>
      (await searchCustomers(client.records, text, limit)).map(({ name }) => name);

    expect(await found('')).toEqual(['abbey Dental', 'Siân’s Café']);
    expect(await found('', 1)).toEqual(['abbey Dental']);
    for (const text of ["sian's", 'CAFE', 'ls14ap', 'LS1 4AP', 'e012345', 'in7781', 'leeds cafe']) {
      expect(await found(text), text).toEqual(['Siân’s Café']);
    }
    for (const text of ['york cafe', "'; DROP TABLE customers", 'z%']) expect(await found(text), text).toEqual([]);
  });

  test('shows the site that matched, and follows edits', async () => {
    const client = await soleTrader();
    const { customerId, unitId } = await customerWithUnit(client, 'Acme', '1 Abbey Road', { serial: 'OLD1' });
    await client.records.put('site', client.newId(), { customerId, address: '2 Quay Street', region: 'NI' });
    expect(await searchCustomers(client.records, 'quay', 30)).toMatchObject([
      { address: '2 Quay Street', siteCount: 2, unitCount: 1 },
    ]);

    await client.records.patch('unit', unitId, { serial: 'NEW 2' });
    expect(await unitsBySerial(client.records, 'old1')).toEqual([]);
    expect(await unitsBySerial(client.records, 'new-2')).toMatchObject([{ id: unitId }]);
    expect(await unitIdByToken(client.records, (await client.records.get('unit', unitId)).body.qrToken)).toBe(unitId);
  });

  test("a model seen before offers its usual charge, never a mistyped one or several modules' together", async () => {
    const client = await soleTrader();
    const modules = [{ id: 'm', model: '', serial: '', location: '' }];
    const seen = [
      { factoryChargeGrams: 7600 },
      { factoryChargeGrams: 760 },
      { factoryChargeGrams: 760 },
      ...Array(3).fill({ factoryChargeGrams: 1520, modules }),
    ];
    for (const fields of seen)
      await customerWithUnit(client, 'Acme', '', {
        manufacturer: 'Daikin',
        model: 'RXM35-R',
        refrigerant: 'R32',
        ...fields,
      });
    expect(await modelsLike(client.records, 'rxm 35')).toEqual([
      { manufacturer: 'Daikin', model: 'RXM35-R', refrigerant: 'R32', typedGwp: null, factoryChargeGrams: 760 },
    ]);
    expect(await modelsLike(client.records, 'rx')).toEqual([]);
  });
});

describe('deleting and erasing', () => {
  test('a customer goes with their sites, units and job folders, once their drafts have gone', async () => {
    const client = await soleTrader();
    const { customerId, unitId } = await customerWithUnit(client, 'Acme', '1 Abbey Road');
    const jobId = client.newId();
    await client.records.put('job', jobId, { customerId, title: 'Refit', notes: '', scheduledAt: null });
    const draft = await startCertificate(client, 'serviceQuick', { unitId, jobId });
    await expect(removeWithChildren(client.records, 'customer', customerId)).rejects.toThrow('unfinished certificate');
    await expect(eraseContactDetails(client.records, customerId, false)).rejects.toThrow('unfinished certificate');

    await discardDraft(client, draft, { gasUsed: false });
    await removeWithChildren(client.records, 'customer', customerId);
    for (const kind of ['customer', 'site', 'unit', 'job', 'jobItem'] as const)
      expect(await client.records.list(kind)).toEqual([]);
    expect(await searchCustomers(client.records, '', 30)).toEqual([]);
  });

  test('an issued certificate blocks deletion, and outlives an erasure, which still works after a trial', async () => {
    const client = await soleTrader();
    const id = await service(client);
    const issued = await submitCertificate(client, id);
    for (const kind of ['customer', 'site', 'unit'] as const) {
      await expect(removeWithChildren(client.records, kind, issued[`${kind}Id`])).rejects.toThrow(
        'has issued certificates',
      );
    }
    await client.standing.save({ ...client.standing.getState(), trialEndsAt: '2020-01-01T00:00:00.000Z' });
    await eraseContactDetails(client.records, issued.customerId, true);
    expect((await client.records.get('customer', issued.customerId)).body).toMatchObject({
      name: 'Erased customer',
      email: '',
      phone: '',
      notes: '',
    });
    expect(await searchCustomers(client.records, 'harbour', 30)).toEqual([]);
    expect((await client.records.get('certificate', id)).body).toEqual(issued);
  });
});

test('a job takes a document with no signal, and refuses an empty or oversized one unread', async () => {
  const client = await soleTrader();
  const jobId = client.newId();
  await client.records.put('job', jobId, { customerId: client.newId(), title: 'Refit', notes: '', scheduledAt: null });
  const file = (size, read) => ({ name: 'Quote.pdf', mime: 'application/pdf', size, read });
  await expect(addDocument(client, jobId, file(50_000_001, expect.unreachable))).rejects.toThrow('limit of 50 MB');
  await expect(addDocument(client, jobId, file(0, expect.unreachable))).rejects.toThrow('is empty');
  await addDocument(
    client,
    jobId,
    file(3, async () => Uint8Array.of(1, 2, 3)),
  );
  const { documents } = await jobFolder(client.records, jobId);
  expect(documents).toHaveLength(1);
  expect(await client.media.read(documents[0].file.id)).toEqual(Uint8Array.of(1, 2, 3));
});
