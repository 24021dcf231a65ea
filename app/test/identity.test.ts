import { altersSignedContent } from '@hvac/core/certificates/edit';
import { reportOf } from '@hvac/core/certificates/report';
import { keepingTyped, typingLost, withCustomer, withUnit } from '@hvac/core/certificates/subject';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signed, splitCertificate } from '../../core/test/certificates';
import { enter } from '../../core/test/editing';
import * as commands from '../src/data/certificates/commands';
import { listCertificates } from '../src/data/certificates/list';
import { customerEdit, planSubject, subjectEdit } from '../src/data/certificates/subjects';
import { unitDetail } from '../src/data/customers/details';
import { addBeneath } from '../src/data/customers/editing';
import { newUnit } from '../src/data/customers/newUnit';
import { searchCustomers } from '../src/data/customers/queries';
import { mergeRecords, moveRecord, replaceUnit } from '../src/data/customers/repairs';
import { companyClient } from './support/certificates';
import { signedIn } from './support/company';
import { gasLine } from './support/van';

const read = async (client, kind, id) => (await client.records.get(kind, id)).body;
const count = async (client, kind) => (await client.records.list(kind)).length;
const heads = (n) =>
  Array.from({ length: n }, (_, i) => ({ id: `h${i}`, model: 'FXZQ', serial: `H${i}`, location: '' }));

/** A draft, with what an engineer can do to it. */
function editor(client, id) {
  const draft = () => read(client, 'certificate', id);
  const plan = async () => planSubject(client.records, await draft());
  const edit = (change) => commands.editDraft(client, id, change);
  return {
    draft,
    plan,
    edit,
    type: (entries) => edit((each) => enter(each, entries)),
    topics: async () => (await plan()).questions.map(({ part, topic }) => `${part} ${topic}`),
    async answer(...labels) {
      for (const label of labels) {
        const [{ answers }] = (await plan()).questions;
        expect(answers.map((each) => each.label).join('\n')).toContain(label);
        await edit(answers.find((each) => each.label.includes(label)).apply);
      }
    },
    async submit() {
      await edit(signed);
      return { id, ...(await commands.submitCertificate(client, id)) };
    },
  };
}

/** A service with every detail typed, at whichever records are given. */
async function typed(client, entries = {}, about = {}) {
  const visit = editor(client, await commands.startCertificate(client, 'serviceQuick', about));
  const { customer, site, equipment } = splitCertificate();
  const details = about.unitId ? {} : about.siteId ? { equipment } : { customer, site, equipment };
  await visit.edit((draft) => enter({ ...draft, ...details }, entries));
  return visit;
}

async function known(entries = {}) {
  const client = await companyClient();
  return { client, first: await (await typed(client, entries)).submit() };
}

describe('what was typed', () => {
  test('with nothing in doubt there is no question, and the plan says what is added', async () => {
    const client = await companyClient();
    const { questions, steps } = await (await typed(client)).plan();
    expect(questions).toEqual([]);
    expect(steps.map(({ title }) => title)).toEqual(['Add a customer', 'Add a site', 'Add a unit']);
  });

  test.each(['J012345', 'j-012345', 'JO12345'])('a second system with the serial %s is asked about', async (serial) => {
    const { client, first } = await known();
    const before = await read(client, 'unit', first.unitId);
    const second = await typed(client, { 'Serial number': serial, Model: 'RXM50' }, { siteId: first.siteId });
    await expect(second.submit()).rejects.toThrow('Is this unit already on record?');
    await second.answer('No, it is a new unit');
    expect((await second.submit()).unitId).not.toBe(first.unitId);
    expect(await read(client, 'unit', first.unitId)).toEqual(before);
  });

  test.each([
    ['TBC', 'TBC'],
    ['n/a', 'N/A'],
    ['J012345', 'J012346'],
  ])('%s and %s are two units, unasked', async (one, other) => {
    const { client, first } = await known({ 'Serial number': one, Location: '' });
    await (await typed(client, { 'Serial number': other, Location: '' }, { siteId: first.siteId })).submit();
    expect(await count(client, 'unit')).toBe(2);
  });

  test.each([
    { 'Customer name': 'harbour  DENTAL Ltd' },
    { 'Customer name': 'Harbor Dental', Email: '', Phone: '', 'Site address': '12 Wharf St' },
    { 'Customer name': 'Dr Shah' },
  ])('a customer retyped as %j is proposed, and saying yes keeps the signatures', async (entries) => {
    const { client, first } = await known();
    const records = () => Promise.all(['customer', 'site', 'unit'].map((kind) => client.records.list(kind)));
    const [visit, before] = [await typed(client, entries), await records()];
    await visit.edit(signed);
    const asSigned = await visit.draft();
    await visit.answer('Use Harbour Dental', 'Use Daikin');
    expect(altersSignedContent(asSigned, await visit.draft())).toBe(false);
    expect(await visit.submit()).toMatchObject({ siteId: first.siteId, unitId: first.unitId });
    expect(await records()).toEqual(before);
  });

  test('another plate on a known unit is the same unit, its replacement or a different one', async () => {
    const { client, first } = await known();
    const scan = () => typed(client, { 'Serial number': 'K777', Model: 'RXM71' }, { unitId: first.unitId });
    const before = await read(client, 'unit', first.unitId);

    const different = await scan();
    await expect(different.submit()).rejects.toThrow('Same unit, replaced, or a different one?');
    await different.answer('A different unit');
    const other = await different.submit();
    expect(other.equipment).toMatchObject({ serial: 'K777', location: '', factoryChargeGrams: null, indoorUnits: [] });
    expect(await read(client, 'unit', first.unitId)).toEqual(before);

    const mistaken = await scan();
    await mistaken.answer('K777');
    expect((await mistaken.submit()).unitId).toBe(other.unitId);

    const corrected = await typed(client, { 'Serial number': 'J012354' }, { unitId: first.unitId });
    await corrected.answer('Same unit');
    expect((await corrected.plan()).steps).toMatchObject([{ lines: ['Serial number: J012345 → J012354'] }]);
    await corrected.submit();

    const swapped = await typed(client, { 'Serial number': 'N1000' }, { unitId: first.unitId });
    await swapped.answer('Replaced');
    expect((await swapped.draft()).equipment.indoorUnits).toEqual([]);
    const { unitId } = await swapped.submit();
    expect(await unitDetail(client.records, first.unitId)).toMatchObject({
      unit: { serial: 'J012354' },
      successor: { id: unitId, body: { location: before.location } },
    });
  });

  test('a new address or name over a linked record moves and renames nothing unasked', async () => {
    const { client, first } = await known();
    const visit = editor(
      client,
      await commands.startCertificate(client, 'serviceQuick', { customerId: first.customerId }),
    );
    await visit.type({ 'Site address': '9 Quay Lane', 'Serial number': 'Q1', Refrigerant: 'R32' });
    await expect(visit.submit()).rejects.toThrow('Another site, or a corrected address?');
    await visit.answer('Another site');
    await visit.submit();
    expect((await read(client, 'site', first.siteId)).address).toBe(first.site.address);

    const sold = await typed(client, { 'Customer name': 'Quayside Vets' }, { unitId: first.unitId });
    await sold.answer('Another customer', 'Move it to Quayside Vets');
    const { customerId, customer } = await sold.submit();
    expect(customer.email).toBe('');
    expect((await read(client, 'site', first.siteId)).customerId).toBe(customerId);
    expect((await read(client, 'customer', first.customerId)).name).toBe('Harbour Dental');
  });

  test('linking and unlinking say what they would wipe, and can keep it', async () => {
    const { client, first } = await known();
    const visit = await typed(client, {}, { unitId: first.unitId });
    const linked = await visit.draft();
    expect(typingLost(linked, withCustomer(linked, null))).toEqual([]);

    const busy = { ...linked, equipment: { ...linked.equipment, indoorUnits: heads(14) } };
    const fresh = { ...busy, unitId: null };
    const chip = await subjectEdit(client.records, { unitId: first.unitId });
    for (const [before, after] of [
      [busy, withCustomer(busy, null)],
      [busy, withUnit(busy, null)],
      [fresh, chip(fresh)],
    ]) {
      expect(typingLost(before, after)).toContain('indoorUnits');
      expect(keepingTyped(before, after).equipment.indoorUnits).toEqual(heads(14));
    }
    const typedAddress = { ...linked, siteId: null, unitId: null, site: { address: '9 Quay Lane', region: 'GB' } };
    const atSite = (await subjectEdit(client.records, { siteId: first.siteId }))(typedAddress);
    expect(typingLost(typedAddress, atSite)).toEqual(['address']);
    expect(keepingTyped(typedAddress, atSite).site.address).toBe('9 Quay Lane');
    // Rows typed for a known unit join its own.
    await visit.edit(() => keepingTyped(fresh, chip(fresh)));
    await visit.submit();
    expect((await read(client, 'unit', first.unitId)).indoorUnits).toHaveLength(15);

    const found = editor(client, await commands.startCertificate(client, 'serviceQuick'));
    await found.type({ 'Customer name': 'harb', Email: 'accounts@harbour.example' });
    await found.edit(await customerEdit(client.records, first.customerId));
    expect(await found.draft()).toMatchObject({
      siteId: first.siteId,
      customer: { name: 'Harbour Dental', email: 'accounts@harbour.example', phone: first.customer.phone },
    });
  });

  test('an unreadable plate answers for the serial, and the unit goes by its asset reference', async () => {
    const client = await companyClient();
    const visit = await typed(client, { 'Serial number': '', 'Asset reference': 'AC-07' });
    await expect(visit.submit()).rejects.toThrow('Serial number');
    await visit.edit((draft) => ({ ...draft, equipment: { ...draft.equipment, plateUnreadable: true } }));
    const issued = await visit.submit();
    expect(reportOf(issued).find(({ key }) => key === 'outdoor').blocks[0].rows).toEqual(
      expect.arrayContaining([
        { label: 'Serial number', value: 'Plate unreadable' },
        { label: 'Asset reference', value: 'AC-07' },
      ]),
    );
    expect(await searchCustomers(client.records, 'ac07', 5)).toHaveLength(1);
    expect(await listCertificates(client.records, { search: 'ac07' })).toMatchObject([{ serial: 'Plate unreadable' }]);
    const again = await typed(
      client,
      { 'Serial number': 'TBC', 'Asset reference': 'ac 07' },
      { siteId: issued.siteId },
    );
    expect(await again.topics()).toEqual(['unit alike']);
  });
});

describe('while a draft is open', () => {
  async function open() {
    const { client, first } = await known();
    const elsewhere = { 'Customer name': 'Quayside Vets', Email: '', Phone: '', 'Site address': '9 Quay Lane' };
    const other = await (await typed(client, { ...elsewhere, 'Serial number': 'Q1' })).submit();
    return { client, first, other, visit: await typed(client, {}, { unitId: first.unitId }) };
  }

  test.each(['unit', 'site'])('its %s is moved', async (part) => {
    const { client, first, other, visit } = await open();
    await moveRecord(client.records, part, first[`${part}Id`], part === 'unit' ? other.siteId : other.customerId);
    await expect(visit.submit()).rejects.toThrow('Answer this first');
    await visit.answer('Use Quayside Vets');
    const { site } = part === 'unit' ? other : first;
    expect(await visit.submit()).toMatchObject({ unitId: first.unitId, customer: other.customer, site });
  });

  test('its unit is merged', async () => {
    const { client, first, other, visit } = await open();
    await mergeRecords(client.records, 'unit', first.unitId, other.unitId);
    await visit.answer('Use Quayside Vets', 'Use the latest details');
    expect(await visit.submit()).toMatchObject({ unitId: other.unitId, equipment: { serial: 'Q1' } });
  });

  test('its unit is replaced', async () => {
    const { client, first, visit } = await open();
    const unitId = await replaceUnit(client, first.unitId, { ...first.equipment, serial: 'N1', indoorUnits: [] });
    expect(await client.records.query('SELECT id FROM due_units WHERE id IN (?, ?)', [unitId, first.unitId])).toEqual([
      { id: unitId },
    ]);
    await visit.edit(signed);
    await visit.answer('The new unit');
    expect(await visit.submit()).toMatchObject({ unitId, equipment: { serial: 'N1' } });
  });
});

describe('a correction', () => {
  async function company() {
    const { client, close } = await signedIn();
    onTestFinished(close);
    const first = await (await typed(client)).submit();
    async function correct({ id }) {
      await client.sync.run();
      return editor(client, await commands.correctCertificate(client, id));
    }
    return { client, first, correct };
  }

  test('renames nobody unasked, and undoes no later edit', async () => {
    const { client, first, correct } = await company();
    await client.records.patch('unit', first.unitId, { location: 'Roof', serviceMonths: 6, indoorUnits: heads(2) });
    const [unit, fix] = [await read(client, 'unit', first.unitId), await correct(first)];
    expect(await fix.plan()).toMatchObject({ questions: [], steps: [] });
    await fix.type({ 'Customer name': 'Harbour Smiles', Location: 'Yard' });
    expect(await fix.topics()).toEqual(['customer retyped', 'unit overtaken']);
    await fix.answer('Only on this certificate', 'Leave the record');
    expect(await fix.submit()).toMatchObject({ customer: { name: 'Harbour Smiles' }, equipment: { location: 'Yard' } });
    expect((await read(client, 'customer', first.customerId)).name).toBe('Harbour Dental');
    expect(await read(client, 'unit', first.unitId)).toEqual(unit);
  });

  test('that takes a commissioning to another unit takes its added gas too', async () => {
    const { client, first, correct } = await company();
    const gasLines = [gasLine(client, 'added', null, 14_000, { reason: 'installation' })];
    const [wrong, right] = await Promise.all(
      ['W1', 'R1'].map((serial) => {
        const equipment = { ...first.equipment, serial, factoryChargeGrams: 11_500, additionalChargeGrams: null };
        return addBeneath(client, 'unit', newUnit(client, first.siteId, equipment));
      }),
    );
    const charged = (draft) => ({
      ...draft,
      gasLines,
      equipment: { ...draft.equipment, additionalChargeGrams: 14_000 },
    });
    const visit = editor(client, await commands.startCertificate(client, 'commissioning', { unitId: wrong }));
    const { pressure, vacuum } = splitCertificate();
    await visit.edit((draft) => charged({ ...draft, pressure, vacuum }));
    const fix = await correct(await visit.submit());
    await fix.edit(await subjectEdit(client.records, { unitId: right }));
    await fix.edit(charged);
    await fix.answer('Take the added gas off it');
    await fix.submit();
    expect(await read(client, 'unit', wrong)).toMatchObject({
      factoryChargeGrams: 11_500,
      additionalChargeGrams: null,
    });
    expect(await read(client, 'unit', right)).toMatchObject({ additionalChargeGrams: 14_000 });
  });

  test('parts two systems that were joined, and puts the first one back', async () => {
    const { client, first, correct } = await company();
    const before = await read(client, 'unit', first.unitId);
    const overwriting = await typed(client, { Model: 'RXM71', Location: 'Roof' }, { unitId: first.unitId });
    await overwriting.answer('Same unit');
    const fix = await correct(await overwriting.submit());
    await fix.edit((draft) => keepingTyped(draft, withUnit(draft, null)));
    await fix.answer('Put back as on PC-');
    const parted = await fix.submit();
    await client.sync.run();

    const history = async (unitId) => (await listCertificates(client.records, { unitId })).map(({ id }) => id);
    expect(await read(client, 'unit', first.unitId)).toEqual(before);
    expect(await read(client, 'unit', parted.unitId)).toMatchObject({ model: 'RXM71', location: 'Roof' });
    expect([await history(first.unitId), await history(parted.unitId)]).toEqual([[first.id], [parted.id]]);
  });
});
