import { localDate } from '../dates/dates';
import type { Instant, IsoDate } from '../records/common';
import { NOTICE_DAYS, WINDOW, planReminders, type DueItem, type Reminder } from './plan';
import { counted } from './wording';

/** One a day, so its day is its id. It shows on the lock screen, so it names nobody. */
export interface DueNotification {
  day: IsoDate;
  at: Instant;
  title: string;
  body: string;
}

/** The phone's list of pending notifications. Scheduling a day again replaces it. */
export interface Scheduler {
  pending(): Promise<DueNotification[]>;
  schedule(notification: DueNotification): Promise<void>;
  cancel(day: IsoDate): Promise<void>;
}

function describe({ at, ids, dueThatDay }: Reminder, isLast: boolean): DueNotification {
  const ahead = ids.length - dueThatDay;
  const inNotice = `due in ${NOTICE_DAYS} days`;
  const title = dueThatDay > 0 ? `${counted(dueThatDay, 'unit')} due today` : `${counted(ahead, 'unit')} ${inNotice}`;
  const more = dueThatDay > 0 && ahead > 0 ? `${ahead} more ${inNotice}. ` : '';
  const next = isLast ? 'Open the app now to keep reminders coming.' : 'Tap to see what is due.';
  return { day: localDate(at), at: at.toISOString(), title, body: more + next };
}

/** The window, and when more lie beyond it the first of those too, which asks for the app to be opened. */
export function planNotifications(items: readonly DueItem[], now: Date, window: number = WINDOW): DueNotification[] {
  return planReminders(items, now, window + 1).map((reminder, index) => describe(reminder, index === window));
}

/**
 * Makes the phone's list match the plan, touching only what differs. `renew` schedules the rest again too, because
 * Android drops the alarms of an app that was force-stopped and goes on listing them.
 */
export async function refill(
  scheduler: Scheduler,
  items: readonly DueItem[],
  now: Date,
  renew: boolean = false,
  window: number = WINDOW,
): Promise<void> {
  const wanted = new Map(planNotifications(items, now, window).map((notification) => [notification.day, notification]));
  const pending = new Map((await scheduler.pending()).map((notification) => [notification.day, notification]));
  for (const { day, at } of pending.values()) {
    // Android may deliver late, so this morning's is left to arrive.
    const onItsWay = day === localDate(now) && new Date(at) <= now;
    if (!wanted.has(day) && !onItsWay) await scheduler.cancel(day);
  }
  for (const notification of wanted.values()) {
    const { at, title, body } = pending.get(notification.day) ?? {};
    const same = at === notification.at && title === notification.title && body === notification.body;
    if (renew || !same) await scheduler.schedule(notification);
  }
}
