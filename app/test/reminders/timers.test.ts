import { withStored } from '@hvac/core/certificates/paths';
import { finishTimer, startTimer } from '@hvac/core/certificates/stages/timers';
import { daysAfter } from '@hvac/core/dates/dates';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { discardDraft, editDraft, startCertificate } from '../../src/data/certificates/commands';
import { useOpenClient } from '../../src/store/client';
import { useReminderHealth } from '../../src/store/reminders/dueSoon';
import { forgetReminders, keepRemindersTrue } from '../../src/store/reminders/service';
import { companyClient } from '../support/certificates';
import { phone } from './fakeNotifications';
import { addUnits, serviceOf } from './records';

vi.mock('expo-notifications', () => import('./fakeNotifications'));
vi.mock('expo-calendar', () => import('./fakeCalendar'));
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: { addEventListener: () => ({ remove: () => undefined }) },
}));

const NOW = '2027-01-06T15:30:00.000Z';
const clock = { now: () => new Date(NOW) };
const settle = () => vi.advanceTimersByTimeAsync(5000);
const timers = () => [...phone.pending.values()].filter(({ identifier }) => identifier.startsWith('timer-'));
const times = () => timers().map(({ trigger }) => trigger.date.toISOString().slice(8, 16));
const taps = { due: vi.fn(), timer: vi.fn() };
let client, stop;

async function change(id, edit) {
  await editDraft(client, id, edit);
  await settle();
}

async function start(at, minutes, memberId = client.memberId) {
  const id = await startCertificate(client, 'commissioning');
  await change(id, (draft) => startTimer(draft, at, { memberId, minutes }, NOW));
  return id;
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.reset(clock.now);
  client = await companyClient({ clock });
  useOpenClient.setState({ client });
  stop = keepRemindersTrue(client, taps);
});

afterEach(async () => {
  stop();
  vi.useRealTimers();
  await client.close();
});

test('a standing test reminds whoever started it, moves with its start, opens its draft and ends with it', async () => {
  await start('vacuum', 60, 'a colleague');
  const id = await start('pressure.tightness', 1440);
  expect(times()).toEqual(['07T15:30']);
  expect(timers()[0]).toMatchObject({
    content: { title: 'Tightness test: time is up' },
    trigger: { channelId: 'test-timers' },
  });

  await change(id, (draft) => withStored(draft, 'pressure.tightness.startedAt', '2027-01-06T14:00:00.000Z'));
  expect(times()).toEqual(['07T14:00']);
  phone.tap({ notification: { request: timers()[0] } });
  expect([taps.timer.mock.calls, taps.due.mock.calls]).toEqual([[[id]], []]);

  await change(id, (draft) => finishTimer(draft, 'pressure.tightness', NOW));
  expect(times()).toEqual([]);
});

test.each([
  ['the draft is discarded', (id) => discardDraft(client, id, { gasUsed: false })],
  ['the test is not performed', (id) => editDraft(client, id, (draft) => withStored(draft, 'vacuum.performed', false))],
  ['a duration is typed', (id) => editDraft(client, id, (draft) => withStored(draft, 'vacuum.holdMin', 45))],
  ['the account leaves the phone', () => forgetReminders(null)],
])('the reminder goes when %s', async (_, act) => {
  const id = await start('vacuum', 60);
  expect(times()).toEqual(['06T16:30']);
  await act(id);
  await settle();
  expect(times()).toEqual([]);
});

test('a refusal of notifications is shown', async () => {
  phone.answer = false;
  await start('vacuum', 60);
  expect([times(), useReminderHealth.getState().notificationsRefused]).toEqual([[], true]);
});

test('timers take their places from the far end of the window, so the phone drops nothing', async () => {
  const units = await addUnits(client, 70);
  const services = units.map((unit, n) => serviceOf(client, unit, daysAfter('2026-03-01', n)));
  await client.records.putMany('certificate', services);
  for (let n = 0; n < 6; n++) await start('vacuum', 60);
  expect([timers().length, phone.pending.size, phone.dropped]).toEqual([6, 64, 0]);
});
