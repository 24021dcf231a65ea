import fc from 'fast-check';
import { addMonths } from 'date-fns';
import { expect, test } from 'vitest';
import { testCases } from '../../test/cases';
import { daysAfter, daysBetween, formatInstant, localDate, localMoment, monthsAfter } from './dates';

const anyDate = fc.integer({ min: 0, max: 20_000 }).map((days) => daysAfter('2000-01-01', days));

testCases('reminders', ['monthsAfter']);

test('month arithmetic agrees with date-fns', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -60, max: 60 }), (date, months) => {
      expect(monthsAfter(date, months)).toBe(localDate(addMonths(localMoment(date, 12), months)));
    }),
  );
});

test('days are counted across clock changes', () => {
  expect(daysBetween('2027-03-22', '2027-04-05')).toBe(14);
});

test('an instant is shown on the local clock', () => {
  expect(formatInstant('2027-06-30T23:30:00Z')).toBe('1 Jul 2027, 00:30');
});
