import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daysAfter, monthsAfter } from '../dates/dates';
import { dueDates, snoozedUntil } from './dueDates';
import { AT_ONCE } from './periods';
import { histories } from './visits';

let made = 0;

/** A service, certified on the day. */
function visit(on, { checked = true, repaired = false, ...rest } = {}) {
  const at = new Date(Date.parse(`${on}T09:00:00Z`) + ++made * 100).toISOString();
  return {
    id: `visit-${made}`,
    unitId: 'unit',
    corrects: null,
    engineerId: 'sam',
    on,
    startedAt: at,
    finishedAt: at,
    nextServiceOn: monthsAfter(on, 12),
    startUpOwed: false,
    leakChecked: checked,
    leak: repaired ? 'repaired' : null,
    leakCheckMonths: null,
    decommissioned: false,
    misdated: false,
    ...rest,
  };
}

const every = (months) => ({ months, unknown: null });
const NO_CHARGE = { months: null, unknown: 'noCharge' };

/** Unless it says otherwise, the unit needs a leak check every six months. */
const due = (visits, plans = {}, need = every(6)) => dueDates(need, histories(visits).get('unit') ?? [], plans);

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

  test('the interval is the one that the unit needs now, whatever the certificate said', () => {
    const visits = [visit('2027-01-01', { leakCheckMonths: 12 })];
    expect([6, 24, null].map((months) => due(visits, {}, every(months)).leakCheckOn)).toEqual([
      '2027-07-01',
      '2029-01-01',
      null,
    ]);
  });

  test('a unit that has never been checked still gets a date, which later visits do not put off', () => {
    const visits = [visit('2027-01-01', { checked: false }), visit('2027-05-01', { checked: false })];
    expect(due(visits).leakCheckOn).toBe('2027-07-01');
  });
});

describe('a leak', () => {
  const repair = visit('2027-01-06', { repaired: true });
  const stillThere = visit('2027-01-20', { leak: 'open' });
  const leaking = { repairOn: '2027-01-20', recheckOn: null };

  test('that a recheck finds is due from that day, until it is repaired and rechecked', () => {
    const visits = [repair, stillThere, visit('2027-02-01', { checked: false }), visit('2027-02-02', { leak: 'open' })];
    expect(due(visits)).toMatchObject(leaking);
    expect(due(visits, {}, every(null))).toMatchObject(leaking);
    visits.push(visit('2027-02-03', { repaired: true }));
    expect(due(visits)).toMatchObject({ repairOn: null, recheckOn: '2027-03-03' });
    expect(due([...visits, visit('2027-02-05')])).toMatchObject({ repairOn: null, recheckOn: null });
  });

  test('that has gone with no repair on record still needs its recheck', () => {
    expect(due([stillThere, visit('2027-01-25')])).toMatchObject({ repairOn: null, recheckOn: '2027-02-25' });
  });

  test('that was found in the morning can be repaired in the afternoon', () => {
    expect(due([stillThere, visit('2027-01-20', { repaired: true })]).repairOn).toBeNull();
  });

  test('stands against a repair of the same day when both were typed in later, in either order', () => {
    for (const [first, second] of [
      ['open', 'repaired'],
      ['repaired', 'open'],
    ]) {
      const typed = (leak, day) => visit('2027-01-20', { leak, startedAt: `2027-02-0${day}T09:00:00Z` });
      expect(due([typed(first, 1), typed(second, 2)])).toMatchObject(leaking);
    }
  });
});

describe('what is unknown never takes a date away', () => {
  const imported = (dueOn) => ({ dueOn, importedOn: '2027-01-06' });

  test('a check on a unit with no charge leaves one due by the next service, or within a year', () => {
    const plans = { importedLeakCheck: imported('2027-02-01') };
    const after = (nextServiceOn) => due([visit('2027-01-20', { nextServiceOn })], plans, NO_CHARGE);
    expect(after('2027-07-20')).toMatchObject({ leakCheckOn: '2027-07-20', doubts: ['noCharge'] });
    expect([after(null).leakCheckOn, after('2029-01-20').leakCheckOn]).toEqual(['2028-01-20', '2028-01-20']);
  });

  test('a charge that is rubbed out leaves the last interval certified', () => {
    expect(due([visit('2027-01-20', { leakCheckMonths: 6 })], {}, NO_CHARGE).leakCheckOn).toBe('2027-07-20');
  });

  test('with no check on record, one is due by the service, and a service without one does not put it off', () => {
    const plans = { importedDue: imported('2027-03-01') };
    const expected = { leakCheckOn: '2027-03-01', doubts: ['noCheck'] };
    expect(due([], plans)).toMatchObject(expected);
    expect(due([visit('2027-03-01', { checked: false })], plans)).toMatchObject(expected);
    expect(due([], { importedDue: imported('2027-12-01') }).leakCheckOn).toBe('2027-07-06');
  });

  test('with no date at all it is due at once, unless the unit is known to need none', () => {
    expect([every(12), NO_CHARGE, every(null)].map((need) => due([], {}, need).leakCheckOn)).toEqual([
      AT_ONCE,
      AT_ONCE,
      null,
    ]);
  });

  test('an imported date is no further off than the interval allows', () => {
    expect(due([], { importedLeakCheck: imported('2027-12-01') })).toMatchObject({
      leakCheckOn: '2027-07-06',
      doubts: [],
    });
  });

  test('commissioning with no result leaves the first check due at once', () => {
    const startUp = visit('2027-01-06', { startUpOwed: true, checked: false });
    expect(due([startUp])).toMatchObject({ leakCheckOn: '2027-01-06', doubts: ['noCheck'] });
    expect(due([startUp, visit('2027-01-08')])).toMatchObject({ leakCheckOn: '2027-07-08', doubts: [] });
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

test('an imported date never hides one that a certificate set, even an overdue one', () => {
  const imported = { dueOn: '2027-06-01', importedOn: '2027-01-06' };
  expect(due([visit('2026-06-01')], { importedLeakCheck: imported }).leakCheckOn).toBe('2026-12-01');
});

describe('stopping', () => {
  const removal = visit('2027-02-01', { decommissioned: true, checked: false });

  test('decommissioning ends every date, until the unit is visited again', () => {
    const repair = visit('2027-01-20', { repaired: true });
    const none = { serviceOn: null, leakCheckOn: null, recheckOn: null };
    expect(due([repair, removal])).toMatchObject({ ...none, stopped: { why: 'decommissioned' } });
    expect(due([repair, removal, visit('2027-09-01')])).toMatchObject({ serviceOn: '2028-09-01', stopped: null });
  });

  test('a retired unit resumes with a later visit, even on the same day', () => {
    const stop = { on: '2027-01-06', reason: 'Customer left' };
    const stoppedAt = (hour) => ({ retired: { ...stop, at: `2027-01-06T${hour}:00:00.000Z` } });
    const service = visit('2027-01-06');
    const correction = visit('2027-01-06', { corrects: service.id, finishedAt: '2027-01-06T17:00:00.000Z' });
    expect(due([service, correction], stoppedAt('16')).stopped).toEqual({ why: 'retired', ...stop });
    expect(due([service], stoppedAt('08')).stopped).toBeNull();
    expect(due([service], { retired: stop }).stopped).toBeNull();
    expect(due([visit('2027-01-07')], stoppedAt('16')).stopped).toBeNull();
  });
});

test('a snooze lasts until the visit, and a month is a calendar month', () => {
  const first = visit('2027-01-06');
  const plans = { snooze: { dueOn: '2028-01-06', until: '2028-02-06' } };
  expect(due([first], plans)).toMatchObject({ serviceOn: '2028-02-06', snoozedFrom: '2028-01-06' });
  expect(due([first, visit('2028-01-20')], plans)).toMatchObject({ serviceOn: '2029-01-20', snoozedFrom: null });
  expect(snoozedUntil('2027-01-06', { months: 1 }, '2027-01-01')).toBe('2027-02-06');
  expect(snoozedUntil('2026-01-06', { months: 3 }, '2027-11-30')).toBe('2028-02-29');
});

test('a booking lasts until its visit, though the leak check that it was made against is still owed', () => {
  const first = visit('2027-01-06');
  const booking = { dueOn: '2027-07-06', bookedFor: '2027-07-01', at: '2027-06-01T09:00:00.000Z' };
  const booked = (visits, need?) => due([first, ...visits], { booking }, need).bookedFor;
  const callOut = visit('2027-06-10', { checked: false, nextServiceOn: first.nextServiceOn });
  expect([booked([]), booked([], every(3)), booked([callOut])]).toEqual(Array(3).fill('2027-07-01'));
  for (const on of ['2027-06-20', '2027-07-01', '2027-07-03'])
    expect(booked([visit(on, { checked: false })])).toBeNull();
  expect(booked([{ ...callOut, on: '2027-07-01' }])).toBeNull();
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
