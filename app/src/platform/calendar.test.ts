import { Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { device, requestCalendarPermissions } from '../../test/reminders/fakeCalendar';
import { calendarAllowed, mirrorEvents, writableCalendars } from './calendar';

vi.mock('expo-calendar', () => import('../../test/reminders/fakeCalendar'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const event = (key, day) => ({ key, title: 'Service due: Jo', location: 'Leeds', notes: 'Daikin', when: { day } });
const mirror = (events, more = {}) =>
  mirrorEvents({ calendarId: 'work', owner: 'sam', events, now: new Date('2027-01-06T12:00:00Z'), ...more });
const held = () => [...device.calendars.work.events];

beforeEach(device.reset);

test.each([
  ['ios', 'GMT', '2027-12-01', '2027-12-01T00:00:00Z', '2027-12-01T23:59:59Z', undefined],
  ['ios', 'BST', '2027-07-01', '2027-06-30T23:00:00Z', '2027-07-01T22:59:59Z', undefined],
  ['ios', 'the change', '2027-10-31', '2027-10-30T23:00:00Z', '2027-10-31T23:59:59Z', undefined],
  ['android', 'GMT', '2027-12-01', '2027-12-01T00:00:00Z', '2027-12-02T00:00:00Z', 'UTC'],
  ['android', 'BST', '2027-07-01', '2027-07-01T00:00:00Z', '2027-07-02T00:00:00Z', 'UTC'],
])('an all-day event on %s in %s', async (os, _, day, start, end, timeZone) => {
  Platform.OS = os;
  await mirror([event('a', day)]);
  expect(device.calendars.work.createEvent.mock.calls).toEqual([
    [
      {
        title: 'Service due: Jo',
        location: 'Leeds',
        notes: 'Daikin\n\nHVAC Certificates ref sam/a',
        allDay: true,
        startDate: new Date(start),
        endDate: new Date(end),
        timeZone,
      },
    ],
  ]);
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => void (Platform.OS = os));

  test('events move and go with their dates, and others are left alone', async () => {
    await mirror([event('a', '2027-02-01')], { owner: 'al' });
    await mirror([event('a', '2027-02-01'), event('b', '2027-02-02')]);
    const [colleagues, moved] = held();
    await mirror([event('a', '2027-08-01')]);
    expect(held()).toEqual([colleagues, moved]);
    expect(moved.startDate).toBe(os === 'ios' ? '2027-07-31T23:00:00.000Z' : '2027-08-01T00:00:00.000Z');
  });

  test('a run that remembers nothing adds nothing twice, and removes a double', async () => {
    const events = [event('a', '2027-07-01'), event('edge', '2026-01-11'), event('far', '2031-01-01')];
    await mirror(events);
    const [first] = held();
    first.notes = first.notes.replaceAll('\n', '\r\n');
    await device.calendars.work.createEvent(first);
    await mirror(events);
    expect(held()).toHaveLength(2);
    expect(first.update).not.toHaveBeenCalled();
  });

  test('a job keeps its time', async () => {
    const when = { start: '2027-07-01T08:30:00.000Z', end: '2027-07-01T09:30:00.000Z' };
    await mirror([{ ...event('job'), when }]);
    expect(held()).toMatchObject([
      { allDay: false, startDate: when.start, endDate: when.end, timeZone: 'Europe/London' },
    ]);
  });
});

test('offers the calendars that can be written and read back, and asks for full access', async () => {
  expect(await writableCalendars()).toEqual([
    { id: 'work', title: 'work', account: 'iCloud' },
    { id: 'home', title: 'home', account: 'sam@example.com' },
  ]);
  await expect(mirror([], { calendarId: 'hidden' })).rejects.toThrow('Choose another');
  device.granted = false;
  expect(await calendarAllowed(true)).toBe(false);
  expect(requestCalendarPermissions).toHaveBeenCalledWith(false);
});
