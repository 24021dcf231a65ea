import { planReminders } from '@hvac/core/reminders/plan';
import { dueSoonRange } from '@hvac/core/reminders/periods';
import { expect, test } from 'vitest';
import { addUnits, serviceOf } from '../../../test/reminders/records';
import { localClient } from '../../../test/support/localClient';
import { book, resumeReminding, snooze, stopReminding } from './commands';
import { countDue } from './counts';
import { dueProjection } from './projection';
import { dueGroups, dueItems, dueOverview, dueRevision, dueUnits } from './queries';
import { unitDutyFacts } from './unitDue';

const TODAY = '2027-01-06';
const NOW = new Date('2027-01-06T12:00:00Z');
const ALL = { scope: null, period: null, remindedOn: null };
const dates = async ({ records }) =>
  (await dueUnits(records, ALL, TODAY)).map(({ unit, dueOn }) => `${unit.serial} ${dueOn}`);

test.each(['in order', 'correction first'])('a correction moves a visit to another unit (%s)', async (order) => {
  const client = await localClient();
  const [wrong, right] = await addUnits(client, 2);
  const original = serviceOf(client, wrong, '2027-01-05');
  const correction = serviceOf(client, right, '2027-01-05', { corrects: { id: original.id, number: 'AC-1' } });
  const all = [serviceOf(client, wrong, '2026-03-01'), original, correction];
  for (const { id, body } of order === 'in order' ? all : all.toReversed())
    await client.records.put('certificate', id, body);
  expect(await dates(client)).toEqual(['S0 2027-03-01', 'S1 2028-01-05']);
});

test('a certificate that the server would not issue gives the earlier dates back', async () => {
  const client = await localClient();
  const [unit] = await addUnits(client, 1);
  const refused = serviceOf(client, unit, '2027-01-05');
  await client.records.putMany('certificate', [serviceOf(client, unit, '2026-03-01'), refused]);
  const { query } = client.records;
  const rejected = { kind: 'certificate', id: refused.id, body: { ...refused.body, status: 'rejected' } };
  const run = (sql, params) => query(`${sql} RETURNING 1`, params);
  await dueProjection.apply({ all: query, run }, [rejected], []);
  expect(await dates(client)).toEqual(['S0 2027-03-01']);
});

test('a certificate may arrive before its unit, a draft changes nothing, and a deleted unit goes', async () => {
  const client = await localClient();
  const [{ body }] = await addUnits(client, 1);
  const unit = { id: client.newId(), body };
  await client.records.putMany('certificate', [serviceOf(client, unit, '2027-01-05')]);
  await client.records.put('unit', unit.id, body);
  const revision = await dueRevision(client.records);
  await client.records.putMany('certificate', [serviceOf(client, unit, '2027-01-06', { status: 'draft' })]);
  expect([await dates(client), await dueRevision(client.records)]).toEqual([['S0 2028-01-05'], revision]);
  await client.records.remove('unit', unit.id);
  expect(await dates(client)).toEqual([]);
});

test('units are counted and grouped by period and site', async () => {
  const client = await localClient();
  const due = (list) => (index) => ({ importedDue: { dueOn: list[index], importedOn: TODAY } });
  await addUnits(client, 5, due(['2027-01-05', '2027-01-06', '2027-01-13', '2027-02-05', '2027-02-06']));
  await addUnits(client, 1, due(['2027-01-08']));
  expect((await dueOverview(client.records, null, TODAY)).counts).toEqual({ overdue: 1, week: 3, month: 1, later: 1 });
  expect(await countDue(client.records, null, dueSoonRange(TODAY))).toBe(5);
  const groups = await dueGroups(client.records, ALL, TODAY, 4);
  expect(groups.map(({ period, units }) => `${period} ${units.length}`)).toEqual([
    'overdue 1',
    'week 2',
    'week 1',
    'month 1',
  ]);
});

test('booking and snoozing never move or hide a legal date', async () => {
  const client = await localClient();
  const { records } = client;
  const [unit] = await addUnits(client, 1, () => ({ factoryChargeGrams: 6000 }));
  await records.putMany('certificate', [serviceOf(client, unit, '2026-01-02')]);
  await book(records, [unit.id], '2027-01-20', NOW);
  await snooze(records, [unit.id], { days: 7 }, NOW);
  await snooze(records, [unit.id], { days: 7 }, NOW);
  const standing = { dueOn: '2027-01-02', leakCheckOn: '2027-01-02', bookedFor: '2027-01-20' };
  const overdue = () => dueUnits(records, { ...ALL, period: 'overdue' }, TODAY);
  expect(await overdue()).toMatchObject([{ ...standing, serviceOn: '2027-01-20', snoozedFrom: '2027-01-02' }]);

  await stopReminding(records, [unit.id], 'Site closed', NOW);
  expect(await overdue()).toEqual([]);
  await resumeReminding(records, unit.id);
  await snooze(records, [unit.id], null, NOW);
  expect(await overdue()).toMatchObject([{ ...standing, serviceOn: '2027-01-02', snoozedFrom: null }]);
});

test('an overdue unit is this month’s work, and repeats for twelve months from now', async () => {
  const client = await localClient();
  const [unit] = await addUnits(client, 1, () => ({ factoryChargeGrams: 30_000 }));
  await client.records.putMany('certificate', [serviceOf(client, unit, '2025-03-01')]);
  const { months } = await dueOverview(client.records, null, TODAY);
  expect(months.filter(({ visits }) => visits > 0).map(({ month }) => month)).toEqual(['2027-01-01', '2027-07-01']);
});

test('the leak check follows the unit as it is edited, and its site’s region', async () => {
  const client = await localClient();
  const { records } = client;
  const [unit] = await addUnits(client, 1, () => ({ factoryChargeGrams: 7000 }));
  await records.putMany('certificate', [serviceOf(client, unit, TODAY)]);
  const after = async (kind, id, fields) => {
    await records.patch(kind, id, fields);
    return (await dueUnits(records, ALL, TODAY))[0].leakCheckOn;
  };
  expect(await after('unit', unit.id, { factoryChargeGrams: 27_000 })).toBe('2027-07-06');
  expect(await after('unit', unit.id, { leakDetection: true })).toBe('2028-01-06');
  expect(await after('unit', unit.id, { leakDetection: false, refrigerant: 'R1234ze' })).toBeNull();
  expect(await after('site', unit.body.siteId, { region: 'NI' })).toBe('2027-07-06');
});

test('a leak and a unit with no date are on Home’s count, in the log’s heading and in the reminders', async () => {
  const client = await localClient();
  const { records } = client;
  const [leaking, undated] = await addUnits(client, 2, () => ({ factoryChargeGrams: 7000 }));
  await records.putMany('certificate', [serviceOf(client, leaking, TODAY, { leakCheck: { result: 'leakFound' } })]);
  expect(await countDue(records, null, dueSoonRange(TODAY))).toBe(2);
  expect(await unitDutyFacts(records, leaking.id)).toContainEqual(['F-Gas status', 'Leaking since 6 Jan 2027']);
  expect(await unitDutyFacts(records, undated.id)).toContainEqual(['Next leak check', 'Due now']);
  const [first] = planReminders(await dueItems(records, null, TODAY), NOW);
  expect(first).toMatchObject({ at: new Date('2027-01-07T09:00:00Z'), ids: [leaking.id] });
  expect(await dueUnits(records, { ...ALL, remindedOn: '2027-01-07' }, TODAY)).toMatchObject([{ id: leaking.id }]);

  await records.putMany('certificate', [
    serviceOf(client, leaking, TODAY, { decommissioned: { disposal: 'Reclaimed' } }),
  ]);
  expect((await unitDutyFacts(records, leaking.id)).map(([label]) => label)).toEqual(['Refrigerant', 'Decommissioned']);
});

test('a merged unit has one row and both histories, and a replaced one has none', async () => {
  const client = await localClient();
  const { records } = client;
  const [kept, twin] = await addUnits(client, 2);
  await records.putMany('certificate', [serviceOf(client, kept, '2026-03-01'), serviceOf(client, twin, '2026-09-01')]);
  await records.patch('unit', twin.id, { mergedInto: kept.id });
  expect(await dates(client)).toEqual(['S0 2027-09-01']);
  await records.putMany('certificate', [serviceOf(client, twin, '2026-10-01')]);
  expect(await dates(client)).toEqual(['S0 2027-10-01']);
  await records.patch('unit', twin.id, { mergedInto: null, replacedBy: { unitId: kept.id, on: TODAY } });
  expect(await dates(client)).toEqual(['S0 2027-03-01']);
});
