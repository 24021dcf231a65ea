import { describe, expect, it } from 'vitest';
import {
  PLAN_IDS,
  acceptsQueuedWork,
  hasFreeSeat,
  isReadOnly,
  planChangeProblem,
  planForSeats,
  seatLimit,
  trialDaysLeft,
  trialEnd,
} from './plans';

describe('seats', () => {
  it('gives 1, 5, 15 and 50', () => {
    expect(PLAN_IDS.map(seatLimit)).toEqual([1, 5, 15, 50]);
    expect([4, 5].map((taken) => hasFreeSeat('small', taken))).toEqual([true, false]);
  });

  it('finds the smallest plan that fits', () => {
    const plans = [1, 2, 5, 6, 15, 16, 50, 51].map(planForSeats);
    expect(plans).toEqual(['solo', 'small', 'small', 'team', 'team', 'business', 'business', null]);
  });
});

describe('the trial', () => {
  const trial = { trialEndsAt: trialEnd(new Date('2027-03-25T09:00:00Z')) };

  it.each([
    ['2020-01-01T00:00:00.000Z', 7, false, true],
    ['2027-03-25T09:00:00.000Z', 7, false, true],
    ['2027-04-01T08:59:59.999Z', 1, false, true],
    ['2027-04-01T09:00:00.000Z', 0, true, true],
    ['2027-05-01T08:59:59.999Z', 0, true, true],
    ['2027-05-01T09:00:00.000Z', 0, true, false],
  ])('at %s has %i days left', (moment, days, readOnly, takesWork) => {
    const now = new Date(moment);
    expect([trialDaysLeft(trial, now), isReadOnly(trial, now), acceptsQueuedWork(trial, now)]).toEqual([
      days,
      readOnly,
      takesWork,
    ]);
  });

  it('never ends on a paid plan', () => {
    const [paid, now] = [{ trialEndsAt: null }, new Date('2099-01-01')];
    expect([trialDaysLeft(paid, now), isReadOnly(paid, now), acceptsQueuedWork(paid, now)]).toEqual([
      null,
      false,
      true,
    ]);
  });
});

describe('changing plan', () => {
  it('needs free seats and an empty queue to go down, and neither to go up', () => {
    expect(planChangeProblem('team', 'small', { seatsTaken: 6, pendingCertificates: 0 })).toMatch(/5 seats and 6/);
    expect(planChangeProblem('small', 'solo', { seatsTaken: 1, pendingCertificates: 1 })).toMatch(/approval queue/);
    expect(planChangeProblem('team', 'small', { seatsTaken: 5, pendingCertificates: 0 })).toBeNull();
    expect(planChangeProblem('small', 'team', { seatsTaken: 5, pendingCertificates: 9 })).toBeNull();
  });
});
