import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { testCases } from '../../test/cases';
import { daysAfter, localDate, localMoment } from '../dates/dates';
import { planNotifications, refill } from './notifications';
import { planReminders } from './plan';
import { workload } from './workload';

testCases('reminders', ['planReminders']);

const NOON = new Date('2027-01-06T12:00:00Z');
const daily = (count) =>
  Array.from({ length: count }, (_, at) => ({ id: `u${at}`, dueOn: daysAfter('2027-01-07', at) }));

test("today's reminder is planned until nine and not after", () => {
  const items = [{ id: 'a', dueOn: '2027-07-01' }];
  expect(planReminders(items, new Date('2027-07-01T07:59:59Z'))).toHaveLength(1);
  expect(planReminders(items, new Date('2027-07-01T08:00:00Z'))).toEqual([]);
});

test('agrees with listing every reminder and keeping the first sixty', () => {
  const item = fc.record({ id: fc.nat(50).map(String), dueOn: fc.nat(200).map((day) => daysAfter('2028-01-20', day)) });
  const moments = fc.date({ min: new Date('2028-01-01'), max: new Date('2028-05-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.array(item, { maxLength: 120, size: 'max' }), moments, (items, now) => {
      const days = [...new Set(items.flatMap(({ dueOn }) => [dueOn, daysAfter(dueOn, -14)]))].sort();
      const expected = days
        .map((day) => ({
          at: localMoment(day, 9),
          ids: [
            ...new Set(items.filter(({ dueOn }) => dueOn === day || dueOn === daysAfter(day, 14)).map(({ id }) => id)),
          ],
        }))
        .filter(({ at }) => at > now);
      expect(planReminders(items, now)).toMatchObject(expected.slice(0, 60));
    }),
    { numRuns: 30 },
  );
});

test('a snoozed service reminds only when the snooze ends', () => {
  const plan = planReminders([{ id: 'a', dueOn: '2027-03-01', noNotice: true }], NOON);
  expect(plan.map(({ at }) => localDate(at))).toEqual(['2027-03-01']);
});

test('says how many are due and when', () => {
  const items = ['2027-01-10', '2027-01-24', '2027-01-24'].map((dueOn, id) => ({ id: String(id), dueOn }));
  expect(planNotifications(items, NOON)).toMatchObject([
    { day: '2027-01-10', title: '1 unit due today', body: '2 more due in 14 days. Tap to see what is due.' },
    { day: '2027-01-24', title: '2 units due today' },
  ]);
});

test('asks for the app to be opened only when more lie beyond the sixty', () => {
  const asking = (count) => planNotifications(daily(count), NOON).map(({ body }) => body.includes('Open the app'));
  expect(asking(60)).toEqual(Array(60).fill(false));
  expect(asking(500)).toEqual([...Array(60).fill(false), true]);
});

test("refilling touches only what differs, and leaves this morning's to arrive", async () => {
  const pending = planNotifications(daily(3), NOON);
  const scheduler = { pending: async () => pending, schedule: vi.fn(), cancel: vi.fn() };
  await refill(scheduler, daily(2), new Date('2027-01-07T09:05:00Z'));
  expect(scheduler.cancel.mock.calls).toEqual([['2027-01-09']]);
  expect(scheduler.schedule).not.toHaveBeenCalled();
});

test('workload repeats at each interval, and counts a shared month once', () => {
  const rhythm = {
    units: 2,
    serviceIn: '2027-01',
    serviceMonths: 12,
    leakCheckIn: '2027-01',
    leakCheckMonths: 6,
    recheckIn: '2027-02',
  };
  const months = workload([rhythm], '2027-01-06');
  expect(months.map(({ visits }) => visits)).toEqual([2, 2, 0, 0, 0, 0, 2, 0, 0, 0, 0, 0]);
  expect(months.at(-1).month).toBe('2027-12-01');
});
