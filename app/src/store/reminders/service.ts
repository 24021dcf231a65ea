import { localDate } from '@hvac/core/dates/dates';
import { refill } from '@hvac/core/reminders/notifications';
import { refillTimers, windowBeside } from '@hvac/core/reminders/timers';
import { timersStartedBy } from '../../data/certificates/timers';
import { scopeOf } from '../../data/reminders/counts';
import { dueItems, dueRevision } from '../../data/reminders/queries';
import {
  canNotify,
  notificationsAllowed,
  onReminderTapped,
  scheduler,
  timerScheduler,
  type Taps,
} from '../../platform/notifications';
import type { Client } from '../../sync/types';
import { calendarLink, removeCalendarEvents, updateCalendar } from './calendarLink';
import { HEALTHY, useReminderHealth } from './dueSoon';
import { onWake } from '../today';

const ASKED = 'reminders.permissionAsked';

/** Long enough for the pages of one sync to be taken together. */
const NOTIFICATION_DELAY_MS = 200;
const CALENDAR_DELAY_MS = 1500;

interface Chore {
  /** `regardless` runs it even if its inputs look the same. */
  request(regardless?: boolean): void;
  stop(): Promise<void>;
}

interface ChoreSteps {
  delayMs: number;
  /** A cheap summary of what the work reads. */
  inputs(): Promise<unknown>;
  work(abandoned: () => boolean): Promise<void>;
  report(failure: string | null): void;
}

/** Work that runs once things go quiet, never twice at once, and again after a failure. */
function chore({ delayMs, inputs, work, report }: ChoreSteps): Chore {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue = Promise.resolve();
  let done: string | null = null;
  let [forced, stopped] = [false, false];

  async function run(): Promise<void> {
    if (stopped) return;
    try {
      const seen = JSON.stringify(await inputs());
      if (seen === done && !forced) return;
      [done, forced] = [null, false];
      await work(() => stopped);
      done = seen;
      report(null);
    } catch (error) {
      if (!stopped) report((error as Error).message);
    }
  }

  return {
    request(regardless = false) {
      forced ||= regardless;
      clearTimeout(timer);
      timer = setTimeout(() => (queue = queue.then(run)), delayMs);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      return queue;
    },
  };
}

function notificationChore(client: Client): Chore {
  const { records } = client;
  const clock = client.clock.device;
  let launching = true;
  const ownTimers = (): ReturnType<typeof timersStartedBy> => timersStartedBy(records, client.memberId);
  return chore({
    delayMs: NOTIFICATION_DELAY_MS,
    inputs: async () => [await dueRevision(records), scopeOf(client), await ownTimers()],
    async work() {
      const items = await dueItems(records, scopeOf(client), localDate(clock.now()));
      const timers = await ownTimers();
      // The question is put when there is first something to remind of, which is when its answer is plain.
      const ask = items.length + timers.length > 0 && !(await records.setting(ASKED));
      const allowed = await notificationsAllowed(ask);
      if (ask) await records.setSetting(ASKED, true);
      const mayTime = timers.length > 0 && (await notificationsAllowed(false, 'timer'));
      const notificationsRefused = (!allowed && items.length > 0) || (!mayTime && timers.length > 0);
      useReminderHealth.setState({ notificationsRefused });
      await refill(scheduler, allowed ? items : [], clock.now(), launching, windowBeside(timers.length));
      const now = client.clock.now();
      await refillTimers(timerScheduler, mayTime ? timers : [], now, clock.now().getTime() - now.getTime());
      launching = false;
    },
    report: (notificationFailure) => useReminderHealth.setState({ notificationFailure }),
  });
}

function calendarChore(client: Client): Chore {
  return chore({
    delayMs: CALENDAR_DELAY_MS,
    inputs: async () => [await dueRevision(client.records), scopeOf(client), await calendarLink(client)],
    work: (abandoned) => updateCalendar(client, abandoned),
    report: (calendarFailure) => useReminderHealth.setState({ calendarFailure }),
  });
}

let running: readonly Chore[] = [];

/** Before an account is wiped from this phone: its reminders go with it, and its calendar events if it is open. */
export async function forgetReminders(client: Client | null): Promise<void> {
  await Promise.all(running.map((each) => each.stop()));
  for (const { day } of await scheduler.pending()) await scheduler.cancel(day);
  for (const key of await timerScheduler.pending()) await timerScheduler.cancel(key);
  if (client) await removeCalendarEvents(client);
}

/** Keeps the phone's notifications and the connected calendar true: on launch, on return, on sync and on any change. */
export function keepRemindersTrue(client: Client, taps: Taps): () => void {
  if (!canNotify) return () => undefined;
  const [notifications, calendar] = [notificationChore(client), calendarChore(client)];
  const chores = (running = [notifications, calendar]);
  const requestAll = (regardless: boolean): void => chores.forEach((each) => each.request(regardless));
  const stops = [
    client.records.subscribe(({ kinds }) => {
      if (kinds.has('certificate') || kinds.has('unit') || kinds.has('site')) requestAll(false);
      if (kinds.has('setting')) calendar.request();
      if (kinds.has('customer') || kinds.has('site') || kinds.has('job')) calendar.request(true);
    }),
    client.standing.subscribe(() => requestAll(false)),
    onWake(() => requestAll(true)),
    onReminderTapped(taps),
  ];
  requestAll(true);
  return () => {
    for (const stop of stops) stop();
    for (const each of chores) void each.stop();
    useReminderHealth.setState(HEALTHY);
  };
}
