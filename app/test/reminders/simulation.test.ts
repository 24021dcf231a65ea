import { daysAfter, localDate, localMoment, localTime, monthsAfter } from '@hvac/core/dates/dates';
import { refill } from '@hvac/core/reminders/notifications';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { dueItems, dueUnits } from '../../src/data/reminders/queries';
import { scheduler } from '../../src/platform/notifications';
import { localClient } from '../support/localClient';
import { phone } from './fakeNotifications';
import { addUnits, serviceOf } from './records';

vi.mock('expo-notifications', () => import('./fakeNotifications'));

const START = '2027-01-06';
const DAYS = 3 * 365 + 1;
const sooner = (a, b) => (a < b ? a : b);
const CHARGES = [
  { grams: 1000, months: null },
  { grams: 6000, months: 12 },
  { grams: 30_000, months: 6 },
];

/**
 * The real database, projection, planner and phone adapter, beside a model that keeps each unit's dates by hand as the
 * visits happen. Work is entered only when the app is open, as it would be.
 */
test('three years of 500 units miss, repeat and leave stale no reminder', async () => {
  const dice = fc.sample(fc.noBias(fc.nat(1_000_000)), { seed: 5, numRuns: 40_000 });
  const roll = (sides) => dice.pop() % sides;
  let now = localMoment(START, 7);
  phone.reset(() => now);
  const client = await localClient({ clock: { now: () => now } });

  const units = await addUnits(client, 500, (index) => ({
    factoryChargeGrams: CHARGES[index % 3].grams,
    importedDue: { dueOn: index === 0 ? '2028-02-29' : daysAfter(START, roll(420)), importedOn: START },
  }));
  const model = units.map((unit, index) => ({
    unit,
    months: CHARGES[index % 3].months,
    dates: {
      service: unit.body.importedDue.dueOn,
      leak:
        CHARGES[index % 3].months && sooner(unit.body.importedDue.dueOn, monthsAfter(START, CHARGES[index % 3].months)),
      recheck: null,
    },
    everChecked: false,
    last: null,
    retired: false,
  }));
  const tally = { visits: 0, corrections: 0, backDated: 0, opened: 0, delivered: new Set(), longestGap: 0 };

  function certify(entry, on, corrects = null) {
    const [checked, months] = [roll(4) > 0, [3, 6, 12, 12][roll(4)]];
    const repaired = checked && roll(12) === 0;
    const before = corrects ? entry.last.before : entry.dates;
    const leakFromNow = entry.months && monthsAfter(on, entry.months);
    const checkedBefore = corrects ? entry.last.checkedBefore : entry.everChecked;
    // Until a check is on record, one is due by the next service.
    const standing = before.leak && !checkedBefore ? sooner(before.leak, monthsAfter(on, months)) : before.leak;
    entry.everChecked = checkedBefore || checked;
    entry.dates = {
      service: monthsAfter(on, months),
      leak: checked ? leakFromNow : standing,
      recheck: repaired ? monthsAfter(on, 1) : checked ? null : before.recheck,
    };
    const certificate = serviceOf(client, entry.unit, on, { checked, repaired, months, corrects });
    entry.last = { id: certificate.id, on, before, checked, checkedBefore };
    return certificate;
  }

  async function openApp(today) {
    const certificates = [];
    for (const entry of model.filter(({ retired }) => !retired)) {
      const soon = Object.values(entry.dates).some((date) => date && date <= daysAfter(today, 3));
      if (soon && roll(3) > 0) {
        certificates.push(certify(entry, today));
        tally.visits++;
      }
    }
    const entry = model[1 + roll(model.length - 1)];
    const mishap = entry.last && entry.last.on < today && !entry.retired ? roll(4) : null;
    if (mishap === 0 || mishap === 1) {
      certificates.push(certify(entry, entry.last.on, { id: entry.last.id, number: 'AC' }));
      tally.corrections++;
    } else if (mishap === 2 && entry.last.checked) {
      certificates.push(serviceOf(client, entry.unit, '2025-06-01', { checked: false, equipment: units[0].body }));
      tally.backDated++;
    } else if (mishap === 3) {
      entry.retired = true;
      await client.records.patch('unit', entry.unit.id, { retired: { on: today, reason: 'Customer left' } });
    }
    await client.records.putMany('certificate', certificates);
    await refill(scheduler, await dueItems(client.records, null, today), now);
    tally.opened++;
  }

  async function checkMorning(today) {
    const dueOn = (day) => model.filter(({ dates, retired }) => !retired && Object.values(dates).includes(day));
    const [dueToday, dueLater] = [dueOn(today), dueOn(daysAfter(today, 14))];
    const ids = new Set([...dueToday, ...dueLater].map(({ unit }) => unit.id));
    const delivered = phone.deliver();
    expect(delivered.length, today).toBe(ids.size > 0 ? 1 : 0);
    if (ids.size === 0) return;

    const [{ identifier, content, trigger }] = delivered;
    expect([localDate(trigger.date), localTime(trigger.date)]).toEqual([today, '09:00']);
    expect(content.title, today).toMatch(
      dueToday.length > 0
        ? new RegExp(`^${dueToday.length} units? due today`)
        : new RegExp(`^${ids.size} units? due in 14`),
    );
    const opened = await dueUnits(client.records, { scope: null, period: null, remindedOn: today }, today);
    expect(opened.map(({ id }) => id).sort(), today).toEqual([...ids].sort());
    expect(tally.delivered.has(identifier)).toBe(false);
    tally.delivered.add(identifier);
  }

  for (let day = 0, nextOpen = 0; day < DAYS; day++) {
    const today = daysAfter(START, day);
    const openAt = day === nextOpen ? (day === 0 || roll(2) ? 7 : 16) : null;
    for (const hour of [7, 9, 16]) {
      now = localMoment(today, hour);
      if (hour === 9) await checkMorning(today);
      if (hour === openAt) await openApp(today);
    }
    if (openAt) {
      const gap = roll(5) === 0 ? 31 : 1 + roll(10);
      nextOpen += gap;
      tally.longestGap = Math.max(tally.longestGap, gap);
    }
  }

  expect(phone.dropped).toBe(0);
  expect(tally.longestGap).toBe(31);
  expect(tally.visits).toBeGreaterThan(2000);
  expect(Math.min(tally.corrections, tally.backDated)).toBeGreaterThan(5);
  for (const day of ['2028-02-29', '2027-03-28', '2027-10-31']) expect(tally.delivered).toContain(`due-${day}`);
  await client.close();
});
