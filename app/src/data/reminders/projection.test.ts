import { dueSoonRange } from '@hvac/core/reminders/periods';
import { expect, test } from 'vitest';
import { addUnits, serviceOf } from '../../../test/reminders/records';
import { localClient } from '../../../test/support/localClient';
import { book, resumeReminding, snooze, stopReminding } from './commands';
import { countDue } from './counts';
import { dueProjection } from './projection';
import { dueGroups, dueOverview, dueRevision, dueUnits } from './queries';

const TODAY = '2027-01-06';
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
  await book(records, [unit.id], '2027-01-20');
  await snooze(records, [unit.id], 7, TODAY);
  await snooze(records, [unit.id], 7, TODAY);
  const standing = { dueOn: '2027-01-02', leakCheckOn: '2027-01-02', bookedFor: '2027-01-20' };
  const overdue = () => dueUnits(records, { ...ALL, period: 'overdue' }, TODAY);
  expect(await overdue()).toMatchObject([{ ...standing, serviceOn: '2027-01-20', snoozedFrom: '2027-01-02' }]);

  await stopReminding(records, [unit.id], 'Site closed', TODAY);
  expect(await overdue()).toEqual([]);
  await resumeReminding(records, unit.id);
  await snooze(records, [unit.id], null, TODAY);
  expect(await overdue()).toMatchObject([{ ...standing, serviceOn: '2027-01-02', snoozedFrom: null }]);
});

test('an overdue unit is this month’s work, and repeats from now', async () => {
  const client = await localClient();
  const [unit] = await addUnits(client, 1, () => ({ factoryChargeGrams: 30_000 }));
  await client.records.putMany('certificate', [serviceOf(client, unit, '2025-03-01')]);
  const { months } = await dueOverview(client.records, null, TODAY);
  expect(months.filter(({ visits }) => visits > 0).map(({ month }) => month)).toEqual([
    '2027-01-01',
    '2027-07-01',
    '2028-01-01',
  ]);
});
