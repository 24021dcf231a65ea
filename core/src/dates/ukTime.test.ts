import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInstant } from './dates';
import { formatUkTime } from './ukTime';

test('UK time agrees with the time zone database', () => {
  const changes = ['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z', '2027-10-31T00:59:00Z', '2027-10-31T01:00:00Z'];
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true }),
      (moment) => {
        expect(formatUkTime(moment.toISOString())).toBe(formatInstant(moment.toISOString()));
      },
    ),
    { examples: changes.map((instant) => [new Date(instant)]) },
  );
});
