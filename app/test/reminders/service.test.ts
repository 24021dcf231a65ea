import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { company, engineer, splitCertificate } from '../../../core/test/certificates';
import { submitCertificate } from '../../src/data/certificates/commands';
import { snooze, stopReminding } from '../../src/data/reminders/commands';
import { connectCalendar } from '../../src/store/reminders/calendarLink';
import { useOpenClient } from '../../src/store/client';
import { useReminderHealth } from '../../src/store/reminders/dueSoon';
import { forgetReminders, keepRemindersTrue } from '../../src/store/reminders/service';
import { linkToRecords } from '../support/certificates';
import { localClient } from '../support/localClient';
import { device } from './fakeCalendar';
import { phone, requestPermissionsAsync, scheduleNotificationAsync } from './fakeNotifications';
import { addUnits, serviceOf } from './records';

const app = vi.hoisted(() => ({ changed: null }));

vi.mock('expo-notifications', () => import('./fakeNotifications'));
vi.mock('expo-calendar', () => import('./fakeCalendar'));
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: { addEventListener: (_, listener) => ((app.changed = listener), { remove: () => undefined }) },
}));

const clock = { now: () => new Date('2027-01-06T15:30:00Z') };
const days = () => [...phone.pending.keys()].map((identifier) => identifier.slice(4)).sort();
const titles = (calendar) => [...device.calendars[calendar].events].map(({ title }) => title).sort();
const settle = () => vi.advanceTimersByTimeAsync(5000);
const openDue = vi.fn();
let client, stop;

async function launch(standing?) {
  client = await localClient({ clock, standing });
  useOpenClient.setState({ client });
  stop = keepRemindersTrue(client, { due: openDue, timer: vi.fn() });
  await settle();
}

async function issue() {
  await client.records.put('company', client.companyId, company);
  await client.records.put('member', client.memberId, engineer);
  const id = client.newId();
  await client.records.put('certificate', id, { ...splitCertificate(), engineerId: client.memberId });
  await linkToRecords(client, id);
  const { unitId } = await submitCertificate(client, id);
  await settle();
  return unitId;
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.reset(clock.now);
  device.reset();
});

afterEach(async () => {
  stop();
  vi.useRealTimers();
  await client.close();
});

test('issuing schedules a reminder 14 days before the next service, and one on the day @check-11', async () => {
  await launch();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await issue();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  const request = (day, title) => ({
    identifier: `due-${day}`,
    content: { title, body: 'Tap to see what is due.', sound: true, data: { at: `${day}T09:00:00.000Z` } },
    trigger: { type: 'date', date: new Date(`${day}T09:00:00Z`), channelId: 'due-visits' },
  });
  expect(scheduleNotificationAsync.mock.calls).toEqual([
    [request('2027-12-23', '1 unit due in 14 days')],
    [request('2028-01-06', '1 unit due today')],
  ]);
});

test('a refusal is shown and not asked again, and allowing it in Settings sets the reminders', async () => {
  phone.answer = false;
  await launch();
  await issue();
  await issue();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(useReminderHealth.getState().notificationsRefused).toBe(true);

  phone.granted = true;
  app.changed('active');
  await settle();
  expect(useReminderHealth.getState().notificationsRefused).toBe(false);
  expect(days()).toEqual(['2027-12-23', '2028-01-06']);
});

test('reminders follow a snooze and a stop, and a failure is shown until it is mended', async () => {
  await launch();
  const unitId = await issue();
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('No room'));
  await snooze(client.records, [unitId], { days: 7 }, client.clock.now());
  await settle();
  expect(useReminderHealth.getState().notificationFailure).toBe('No room');

  app.changed('active');
  await settle();
  expect([days(), useReminderHealth.getState().notificationFailure]).toEqual([['2028-01-13'], null]);

  await stopReminding(client.records, [unitId], 'Site closed', client.clock.now());
  await settle();
  expect(days()).toEqual([]);
});

test.each([
  ['engineer', ['2027-12-18', '2028-01-01']],
  ['master', ['2027-12-18', '2027-12-19', '2028-01-01', '2028-01-02']],
])('which units remind the %s', async (role, expected) => {
  await launch({ role, plan: 'small' });
  const [own, other] = await addUnits(client, 2);
  await client.records.putMany('certificate', [
    serviceOf(client, own, '2027-01-01'),
    serviceOf(client, other, '2027-01-02', { engineerId: client.newId() }),
    serviceOf(client, own, '2027-01-05', { status: 'pending' }),
  ]);
  await settle();
  expect(days()).toEqual(expected);
});

test('a tap opens the units of that day, also when it launched the app', async () => {
  const tap = (identifier) => ({ notification: { request: { identifier } } });
  phone.launchedBy = tap('due-2027-01-05');
  await launch();
  phone.tap(tap('due-2027-01-06'));
  expect(openDue.mock.calls).toEqual([['2027-01-05'], ['2027-01-06']]);
});

test('dates and jobs go to the connected calendar, follow it to another, and leave on disconnecting', async () => {
  await launch();
  await issue();
  await connectCalendar('work');
  const [{ id: customerId }] = await client.records.list('customer');
  await client.records.put('job', client.newId(), {
    customerId,
    title: 'Survey',
    notes: '',
    scheduledAt: '2027-02-01T10:00:00.000Z',
  });
  await settle();
  const both = ['Service due: Harbour Dental', 'Survey: Harbour Dental'];
  expect(titles('work')).toEqual(both);

  await connectCalendar('home');
  await settle();
  expect([titles('work'), titles('home')]).toEqual([[], both]);

  device.granted = false;
  app.changed('active');
  await settle();
  expect(useReminderHealth.getState().calendarFailure).toMatch(/switched off/);

  device.granted = true;
  await connectCalendar(null);
  await settle();
  expect([titles('home'), useReminderHealth.getState().calendarFailure]).toEqual([[], null]);
});

test('signing out takes the reminders and events off the phone', async () => {
  await launch();
  await connectCalendar('work');
  await issue();
  expect([days().length, titles('work').length]).toEqual([2, 1]);
  await forgetReminders(client);
  await settle();
  expect([days(), titles('work')]).toEqual([[], []]);
});
