import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { daysAfter } from '../dates/dates';
import { readCustomerCsv } from '../imports/customers';
import { customerEmail } from './customerEmail';
import { writeDueCsv } from './dueCsv';
import { dueEvents, jobEvents } from './events';
import { writeIcs } from './ics';
import { AT_ONCE } from './periods';

const due = {
  id: 'unit-1',
  dueOn: '2027-06-01',
  serviceOn: '2027-12-01',
  snoozedFrom: null,
  leakCheckOn: '2027-06-01',
  repairOn: null,
  recheckOn: null,
  doubts: [],
  bookedFor: null,
  unit: { manufacturer: 'Daikin', model: 'RXM35', serial: '007', location: 'Roof', refrigerant: 'R32' },
  address: '12 Mill Lane\nLeeds',
  customer: { name: 'Harbour Dental', email: 'jo@example.com', phone: '+44 113 496 0456' },
};

function parsed(events, now = '2027-01-06T12:00:00Z') {
  const text = new TextDecoder().decode(writeIcs(events, new Date(now)));
  for (const line of text.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('the calendar file has an all-day event for each date, with alarms at nine', () => {
  const events = parsed(dueEvents(due));
  expect(events.map((event) => [event.summary, `${event.startDate}`, `${event.endDate}`, event.location])).toEqual([
    ['Leak check due: Harbour Dental', '2027-06-01', '2027-06-02', '12 Mill Lane, Leeds'],
    ['Service due: Harbour Dental', '2027-12-01', '2027-12-02', '12 Mill Lane, Leeds'],
  ]);
  const rings = events[0].component.getAllSubcomponents('valarm').map((alarm) => {
    const trigger = alarm.getFirstProperty('trigger');
    const from = trigger.getParameter('related') === 'END' ? events[0].endDate : events[0].startDate;
    return new Date(Date.parse(from.toString()) + trigger.getFirstValue().toSeconds() * 1000)
      .toISOString()
      .slice(0, 16);
  });
  const day = events[0].startDate.toString();
  expect(rings).toEqual([`${daysAfter(day, -14)}T09:00`, `${day}T09:00`]);
});

test('a later file moves an event', () => {
  const [, before] = parsed(dueEvents(due));
  const [, after] = parsed(dueEvents({ ...due, serviceOn: '2028-01-01' }), '2027-01-07T12:00:00Z');
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
});

test('dates that share a day share an event, and a job keeps its time', () => {
  const job = { title: 'Install', notes: '', customerId: 'c', scheduledAt: '2027-06-01T08:30:00.000Z' };
  const [both, timed] = parsed([
    ...dueEvents({ ...due, serviceOn: '2027-06-01' }),
    ...jobEvents('j', job, due.customer),
  ]);
  expect(both.summary).toBe('Service and leak check due: Harbour Dental');
  expect([timed.summary, timed.startDate.toJSDate().toISOString()]).toEqual([
    'Install: Harbour Dental',
    job.scheduledAt,
  ]);
});

test("a customer's name stays text in the calendar file", () => {
  const name = `Café; "A, B" \\n\nEND:VEVENT\nBEGIN:VEVENT ${'é😀'.repeat(40)}`;
  const events = parsed(dueEvents({ ...due, leakCheckOn: null, customer: { ...due.customer, name } }));
  expect(events.map(({ summary }) => summary)).toEqual([`Service due: ${name}`]);
});

test('the due list can be imported again, with the dates as they were before any snooze', () => {
  const { rows, problems } = readCustomerCsv(writeDueCsv([{ ...due, snoozedFrom: '2027-11-01' }]));
  expect(problems).toEqual([]);
  expect(rows).toMatchObject([
    {
      ...due.customer,
      ...due.unit,
      address: '12 Mill Lane, Leeds',
      nextServiceOn: '2027-11-01',
      nextLeakCheckOn: '2027-06-01',
    },
  ]);
});

test('the email gives each date, and mentions the law only when it applies', () => {
  const company = { name: 'Pennine Air', phone: '0113 496 0123' };
  const { subject, body } = customerEmail([due], company, '2027-06-10');
  expect(subject).toBe('Air conditioning visit due at 12 Mill Lane, Leeds');
  expect(body).toContain('Daikin RXM35 (Roof · Serial 007)\n  Leak check was due 1 Jun 2027\n  Service due 1 Dec 2027');
  expect(body).toContain('F-Gas');
  const booked = customerEmail([{ ...due, leakCheckOn: null, bookedFor: '2027-11-30' }], company, '2027-06-10').body;
  expect(booked).not.toContain('F-Gas');
  expect(booked).toContain('booked for 30 Nov 2027');
});

test('a leak and a missing record reach the list, the calendar and the email', () => {
  const today = '2027-01-08';
  const unit = { ...due, leakCheckOn: AT_ONCE, repairOn: '2027-01-06', doubts: ['noCharge', 'noCheck'] };
  const alerts = ['Leaking since 6 Jan 2027', 'Charge not recorded', 'No leak check on record'];
  const csv = new TextDecoder().decode(writeDueCsv([unit], today));
  expect(csv).toContain(`2027-12-01,${today},`);
  expect(csv).toContain(alerts.join('. '));
  const [check, repair] = parsed(dueEvents(unit, today));
  expect([`${check.startDate}`, repair.summary]).toEqual([today, 'Leak repair due: Harbour Dental']);
  expect(check.description).toContain(alerts.join('\n'));
  const { body } = customerEmail([unit], { name: 'Pennine Air', phone: '' }, today);
  expect(body).toContain('Leak check due now\n  Leak repair due now');
  expect(body).toContain('may require');
});

test('a recheck is a legal deadline only where leak checks are needed', () => {
  const small = { ...due, leakCheckOn: null, recheckOn: '2027-02-06' };
  expect(dueEvents(small)[0].notes).not.toContain('Legal');
  expect(dueEvents({ ...small, leakCheckOn: '2027-06-01' })[0].notes).toContain('Legal');
  expect(customerEmail([small], { name: 'Pennine Air', phone: '' }, '2027-01-06').body).not.toContain('F-Gas');
});
