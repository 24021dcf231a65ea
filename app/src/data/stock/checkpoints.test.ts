import { MIXED_GAS } from '@hvac/core/stock/labels';
import { withObviousCylinders } from '@hvac/core/stock/obvious';
import { beforeEach, describe, expect, test } from 'vitest';
import { cylinder, gasLine, gramsIn, qtyOf, save, service, soleTrader, tickingClock } from '../../../test/support/van';
import { discardDraft, submitCertificate } from '../certificates/commands';
import { gasLineProblems } from './certificateLines';
import { addItem, adjustItem, editCylinder, moveGas, voidMovement } from './commands';
import { movementsOf } from './history';
import { listCylinders } from './ledger';
import { logOf, statementOf } from './sheets';
import { findSystems } from './systems';

let clock, client, can;
beforeEach(async () => {
  client = await soleTrader((clock = tickingClock()));
  can = await cylinder(client, 'A1', 2000);
});

const bodyOf = async (id) => (await client.records.get('certificate', id)).body;
const problems = async (id) => Object.values(await gasLineProblems(client.records, id, await bodyOf(id)));
const rowOf = async (id) => (await listCylinders(client.records, { ids: [id] }))[0];
const drawing = (grams, fields = {}) =>
  service(client, { gasLines: [gasLine(client, 'added', can, grams)], ...fields });
const reweigh = (grams) => (draft) => ({ gasLines: draft.gasLines.map((line) => ({ ...line, grams })) });
const rowsOf = ({ csv: [headings, ...rows] }) =>
  rows.map((row) => Object.fromEntries(row.map((cell, n) => [headings[n], cell])));
const voidLast = async (id) => voidMovement(client, (await movementsOf(client.records, id)).at(-1).voidableId);

describe('a returned cylinder', () => {
  test('stays returned and empty when an earlier line changes or goes, and its statement still adds up', async () => {
    const id = await drawing(1200);
    await moveGas(client, can, { kind: 'returned', grams: 800 });
    await save(client, id, reweigh(1400));
    expect(await rowOf(can)).toMatchObject({ grams: 0, returned: true });
    expect((await movementsOf(client.records, can)).map(({ change }) => change)).toEqual([2000, -1400, 200, -800]);
    await discardDraft(client, id, { gasUsed: false });
    expect(await rowOf(can)).toMatchObject({ grams: 0, returned: true });
  });

  test('serves a visit up to the day of its return, and none after', async () => {
    clock.skipDays(1);
    await moveGas(client, can, { kind: 'returned', grams: 500 });
    clock.skipDays(1);
    expect(await problems(await drawing(700, { visitDate: '2027-01-06' }))).toEqual([]);
    expect(await problems(await drawing(700, { visitDate: '2027-01-07' }))).toEqual([]);
    expect(await problems(await drawing(100))).toEqual(['Cylinder A1 was returned on 7 Jan 2027']);
    expect(await rowOf(can)).toMatchObject({ grams: 0, returned: true });
  });

  test('is back after a refill that is given the same minute', async () => {
    const happenedAt = '2027-01-06T08:00:00.000Z';
    await moveGas(client, can, { kind: 'returned', grams: 2000, happenedAt });
    await moveGas(client, can, { kind: 'received', grams: 9000, happenedAt });
    expect(await rowOf(can)).toMatchObject({ grams: 9000, returned: false });
  });

  test('cannot come back while another has its number', async () => {
    const other = await cylinder(client, 'B2', 9000);
    await expect(editCylinder(client, other, { cylinderNo: 'a-1' })).rejects.toThrow('Another cylinder');
    await expect(cylinder(client, 'A 1', 9000)).rejects.toThrow('Another cylinder');
    await moveGas(client, can, { kind: 'returned', grams: 2000 });
    await editCylinder(client, other, { cylinderNo: 'a-1' });
    await expect(moveGas(client, can, { kind: 'received', grams: 9000 })).rejects.toThrow('Another cylinder');
    await expect(voidLast(can)).rejects.toThrow('Another cylinder');
    expect(await rowOf(can)).toMatchObject({ returned: true });
  });
});

test('a count holds when an earlier line changes, even one that agreed with the books', async () => {
  const pump = await addItem(client, { memberId: client.memberId, name: 'Pump', sku: '', minQty: 0 }, 5);
  const id = await service(client, { parts: [{ id: 'p', stockItemId: pump, description: 'Pump', qty: 1 }] });
  await adjustItem(client, pump, { qty: 4 }, '');
  await save(client, id, ({ parts }) => ({ parts: [{ ...parts[0], qty: 3 }] }));
  await submitCertificate(client, id);
  expect(await qtyOf(client, pump)).toBe(4);
});

describe('a line is checked', () => {
  test('against what was there before a later weigh-in', async () => {
    clock.skipDays(1);
    await moveGas(client, can, { kind: 'weighed', grams: 1900 });
    await expect(submitCertificate(client, await drawing(12_000, { visitDate: '2027-01-06' }))).rejects.toThrow(
      'Only 2.0 kg remained in cylinder A1 before it was weighed on 7 Jan 2027',
    );
  });

  test('against later draws, and not helped by a later refill', async () => {
    clock.skipDays(1);
    await submitCertificate(client, await drawing(1500));
    await moveGas(client, can, { kind: 'received', grams: 9000 });
    expect(await problems(await drawing(600, { visitDate: '2027-01-06' }))).toEqual([
      'Only 0.5 kg remains in cylinder A1',
    ]);
  });

  test('on the day of its visit, though it was prepared earlier', async () => {
    const id = await drawing(500, { visitDate: '2027-01-08' });
    await moveGas(client, can, { kind: 'weighed', grams: 1900 });
    clock.skipDays(2);
    await submitCertificate(client, id);
    expect(await gramsIn(client, can)).toBe(1400);
  });

  test('against the day that the cylinder was received, and its maximum', async () => {
    await editCylinder(client, can, { receivedOn: '2027-01-05' });
    const full = await cylinder(client, 'REC', 9000, { use: 'recovery', maxGrams: 9500 });
    const gasLines = [gasLine(client, 'added', can, 100), gasLine(client, 'recovered', full, 600)];
    expect(await problems(await service(client, { visitDate: '2027-01-04', gasLines }))).toEqual([
      'Cylinder A1 was not received until 5 Jan 2027',
      'There is room for only 0.5 kg in cylinder REC',
    ]);
  });
});

test('a refused line draws nothing, and a draft that is in the way is named', async () => {
  await drawing(2500);
  await save(client, await drawing(300), ({ equipment }) => ({ equipment: { ...equipment, refrigerant: 'R410A' } }));
  expect(await gramsIn(client, can)).toBe(2000);
  expect(await problems(await drawing(1500))).toEqual([]);
  const named = 'Only 0.5 kg remains in cylinder A1, counting Sam Okafor’s draft for Harbour Dental, J012345';
  expect(await problems(await drawing(600))).toEqual([named]);
  await expect(moveGas(client, can, { kind: 'added', grams: 600 })).rejects.toThrow(named);
});

test('a cylinder for mixed gas takes any, and gives none back', async () => {
  const mixed = await cylinder(client, 'MIX', 0, { use: 'recovery', gas: MIXED_GAS });
  const gasLines = [gasLine(client, 'recovered', mixed, 700), gasLine(client, 'added', mixed, 700)];
  expect(await problems(await service(client, { gasLines }))).toEqual([
    expect.stringContaining('mixed or unknown gas'),
  ]);
  expect(await gramsIn(client, mixed)).toBe(700);
});

test('a voided slip stays on the statement and moves nothing', async () => {
  await editCylinder(client, can, { receivedOn: '2027-01-04', supplier: 'BOC', deliveryNote: 'DN-9' });
  await moveGas(client, can, { kind: 'weighed', grams: 400_000 });
  await voidLast(can);
  expect(await gramsIn(client, can)).toBe(2000);
  expect(rowsOf(await statementOf(client, can))).toMatchObject([
    { Date: '2027-01-04', Supplier: 'BOC', 'Delivery note': 'DN-9' },
    { 'Change (kg)': 0, 'Balance (kg)': 2, Voided: 'Entered as 400.0 kg. Voided by Sam Okafor on 6 Jan 2027' },
  ]);
});

test('gas on no certificate reaches its unit’s log with its customer and reason, unless it is voided', async () => {
  const { unitId } = await submitCertificate(client, await service(client));
  await discardDraft(client, await drawing(700, { unitId }), { gasUsed: true });
  expect(await findSystems(client.records, 'harbour j0123')).toMatchObject([{ value: unitId }]);
  for (const grams of [200, 300])
    await moveGas(client, can, { kind: 'added', grams, work: { unitId, reason: 'topUp' } });
  await voidLast(can);
  const expected = ['Service', 'Top-up'].map((Reason) => ({
    Reason,
    Customer: 'Harbour Dental',
    Engineer: 'Sam Okafor',
  }));
  expect(rowsOf(await logOf(client, unitId)).slice(1)).toMatchObject(expected);
  expect(rowsOf(await statementOf(client, can)).slice(1, 3)).toMatchObject(expected);
});

test('a unit’s log has the gas of one that was merged into it', async () => {
  const { unitId } = await submitCertificate(client, await service(client));
  const twin = client.newId();
  const { body } = await client.records.get('unit', unitId);
  await client.records.put('unit', twin, body);
  await moveGas(client, can, { kind: 'added', grams: 200, work: { unitId: twin } });
  await client.records.patch('unit', twin, { mergedInto: unitId });
  expect(rowsOf(await logOf(client, unitId)).at(-1)).toMatchObject({ Record: 'Gas added', 'Quantity (kg)': 0.2 });
});

test('a new line starts on the only cylinder that suits it, and on none of two', async () => {
  await cylinder(client, 'OTHER', 9000, { gas: 'R410A' });
  const draft = await bodyOf(await service(client, { gasLines: [gasLine(client, 'added', null, 80)] }));
  const chosen = async () => {
    const van = await listCylinders(client.records, { memberId: client.memberId });
    return withObviousCylinders(draft, [draft.gasLines[0].id], van).gasLines[0].cylinderId;
  };
  expect(await chosen()).toBe(can);
  await cylinder(client, 'A2', 9000);
  expect(await chosen()).toBeNull();
});
