import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daysAfter, monthsAfter } from '../dates/dates';
import { dueDates } from './dueDates';
import { histories } from './visits';

let made = 0;

/** A service of a unit that needs a leak check every six months. */
function visit(on, { checked = true, repaired = false, months = 6, ...rest } = {}) {
  return {
    id: `visit-${++made}`,
    unitId: 'unit',
    corrects: null,
    engineerId: 'sam',
    on,
    startedAt: new Date(made * 1000).toISOString(),
    nextServiceOn: monthsAfter(on, 12),
    leakChecked: checked,
    leakCheckMonths: months,
    nextLeakCheckOn: checked && months ? monthsAfter(on, months) : null,
    recheckOn: repaired ? monthsAfter(on, 1) : null,
    decommissioned: false,
    ...rest,
  };
}

const due = (visits, plans = {}) =>
  dueDates(histories(visits).get('unit') ?? [], {
    importedDue: null,
    booking: null,
    snooze: null,
    retired: null,
    ...plans,
  });

describe('a newer visit replaces the dates that it satisfies and no others', () => {
  const repair = visit('2027-01-31', { repaired: true });

  test('one visit sets all three', () => {
    expect(due([repair])).toMatchObject({
      serviceOn: '2028-01-31',
      leakCheckOn: '2027-07-31',
      recheckOn: '2027-02-28',
    });
  });

  test('a service without a leak check leaves the legal dates standing', () => {
    expect(due([repair, visit('2027-02-10', { checked: false, engineerId: 'al' })])).toMatchObject({
      serviceOn: '2028-02-10',
      leakCheckOn: '2027-07-31',
      recheckOn: '2027-02-28',
      engineerId: 'al',
    });
  });

  test('a check on a later day is the recheck', () => {
    expect(due([repair, visit('2027-02-10')])).toMatchObject({ leakCheckOn: '2027-08-10', recheckOn: null });
    expect(due([repair, visit('2027-01-31')]).recheckOn).toBe('2027-02-28');
  });

  test('a back-dated certificate moves nothing', () => {
    expect(due([repair, visit('2026-11-01', { repaired: true, engineerId: 'al' })])).toEqual(due([repair]));
  });

  test('no next service is a choice, and the law still applies', () => {
    const last = visit('2027-03-01', { nextServiceOn: null });
    expect(due([repair, last])).toMatchObject({ serviceOn: null, leakCheckOn: '2027-09-01' });
  });

  test('a larger charge shortens the interval from the last check', () => {
    const visits = [visit('2027-01-01', { months: 12 }), visit('2027-03-01', { checked: false, months: 6 })];
    expect(due(visits).leakCheckOn).toBe('2027-07-01');
  });

  test('a unit that has never been checked still gets a date, which later visits do not put off', () => {
    const visits = [visit('2027-01-01', { checked: false }), visit('2027-05-01', { checked: false })];
    expect(due(visits).leakCheckOn).toBe('2027-07-01');
  });
});

describe('corrections', () => {
  test('replace their original, even with an earlier date', () => {
    const typo = visit('2028-01-06', { repaired: true });
    expect(due([typo, visit('2027-01-06', { corrects: typo.id })])).toMatchObject({
      serviceOn: '2028-01-06',
      recheckOn: null,
    });
  });

  test("of the morning's visit do not undo the afternoon's", () => {
    const [morning, afternoon] = [visit('2027-01-06'), visit('2027-01-06', { nextServiceOn: '2027-04-06' })];
    expect(due([morning, afternoon, visit('2027-01-06', { corrects: morning.id })]).serviceOn).toBe('2027-04-06');
  });

  test('that name another unit give this one its old dates back', () => {
    const [old, wrong] = [visit('2026-02-01'), visit('2027-01-06')];
    expect(due([old, wrong, visit('2027-01-06', { corrects: wrong.id, unitId: 'other' })])).toEqual(due([old]));
  });
});

describe('an imported date', () => {
  const imported = { dueOn: '2027-06-01', importedOn: '2027-01-06' };
  const plans = { importedDue: imported, importedLeakCheck: imported };

  test('stands against history that is typed in afterwards', () => {
    expect(due([visit('2025-03-01')], plans)).toMatchObject({ serviceOn: '2027-06-01', leakCheckOn: '2027-06-01' });
  });

  test('gives way to a later visit, and its leak check only to a check', () => {
    const dates = due([visit('2027-01-06', { checked: false })], plans);
    expect(dates).toMatchObject({ serviceOn: '2028-01-06', leakCheckOn: '2027-06-01' });
  });

  test('gives way to the visit that it asked for, made just before the import', () => {
    const importedDue = { dueOn: '2027-01-10', importedOn: '2027-01-06' };
    expect(due([visit('2027-01-04')], { importedDue }).serviceOn).toBe('2028-01-04');
  });
});

describe('stopping', () => {
  const removal = visit('2027-02-01', { decommissioned: true, checked: false });

  test('decommissioning ends every date, until the unit is visited again', () => {
    const repair = visit('2027-01-20', { repaired: true });
    const none = { serviceOn: null, leakCheckOn: null, recheckOn: null };
    expect(due([repair, removal])).toMatchObject({ ...none, stopped: { why: 'decommissioned' } });
    expect(due([repair, removal, visit('2027-09-01')])).toMatchObject({ serviceOn: '2028-09-01', stopped: null });
  });

  test('a retired unit resumes with a later visit', () => {
    const retired = { on: '2027-01-06', reason: 'Customer left' };
    expect(due([visit('2027-01-06')], { retired }).stopped).toEqual({ why: 'retired', ...retired });
    expect(due([visit('2027-01-07')], { retired }).stopped).toBeNull();
  });
});

test('a booking and a snooze last until the visit', () => {
  const first = visit('2027-01-06', { months: null });
  const plans = {
    booking: { dueOn: '2028-01-06', bookedFor: '2028-01-20' },
    snooze: { dueOn: '2028-01-06', until: '2028-02-06' },
  };
  expect(due([first], plans)).toMatchObject({
    serviceOn: '2028-02-06',
    snoozedFrom: '2028-01-06',
    bookedFor: '2028-01-20',
  });
  expect(due([first, visit('2028-01-20')], plans)).toMatchObject({
    serviceOn: '2029-01-20',
    snoozedFrom: null,
    bookedFor: null,
  });
});

test('the order of arrival never matters, and a snooze never moves a legal date', () => {
  const choice = fc.record({
    day: fc.nat(40),
    checked: fc.boolean(),
    repaired: fc.boolean(),
    fixes: fc.option(fc.nat(6), { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(choice, { maxLength: 7 }), (choices) => {
      const visits = [];
      for (const { day, fixes, ...rest } of choices) {
        visits.push(visit(daysAfter('2027-01-01', day), { ...rest, corrects: visits[fixes]?.id ?? null }));
      }
      const plain = due(visits);
      expect(due(visits.toReversed())).toEqual(plain);
      const snoozed = due(visits, { snooze: { dueOn: plain.serviceOn ?? '2027-01-01', until: '2030-01-01' } });
      expect(snoozed).toMatchObject({ leakCheckOn: plain.leakCheckOn, recheckOn: plain.recheckOn });
    }),
  );
});
