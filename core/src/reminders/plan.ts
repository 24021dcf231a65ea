import { daysAfter, localDate, localMoment } from '../dates/dates';
import type { Id, IsoDate } from '../records/common';

export const NOTICE_DAYS = 14;
/** A leak is due on the day that it is found, so it reminds this many days afterwards. */
export const LEAK_REMINDER_DAYS: readonly number[] = [1, 7, 14];
export const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications and drops the rest without a word. */
export const WINDOW = 60;

export interface DueItem {
  id: Id;
  dueOn: IsoDate | null;
  /** Reminds only on the day, as a snoozed service or a leak does. */
  noNotice?: boolean;
}

export interface Reminder {
  at: Date;
  /** Each unit once. */
  ids: Id[];
  /** How many of them are due that day. The others are due `NOTICE_DAYS` later. */
  dueThatDay: number;
}

/** The soonest reminders still to come, one a day however many units fall on it. */
export function planReminders(items: readonly DueItem[], now: Date, limit: number = WINDOW): Reminder[] {
  const today = localDate(now);
  const firstDay = localMoment(today, REMINDER_HOUR) > now ? today : daysAfter(today, 1);
  const noticeDays = new Map<IsoDate, IsoDate>();
  const days = new Set<IsoDate>();
  for (const { dueOn, noNotice } of items) {
    if (!dueOn || dueOn < firstDay) continue;
    days.add(dueOn);
    if (noNotice || noticeDays.has(dueOn)) continue;
    const noticeDay = daysAfter(dueOn, -NOTICE_DAYS);
    noticeDays.set(dueOn, noticeDay);
    if (noticeDay >= firstDay) days.add(noticeDay);
  }

  const soonest = [...days].sort().slice(0, limit);
  const plan = new Map(soonest.map((day) => [day, { all: new Set<Id>(), due: new Set<Id>() }]));
  for (const { id, dueOn, noNotice } of items) {
    if (!dueOn) continue;
    const onTheDay = plan.get(dueOn);
    onTheDay?.all.add(id);
    onTheDay?.due.add(id);
    if (!noNotice) plan.get(noticeDays.get(dueOn) ?? '')?.all.add(id);
  }
  return [...plan].map(([day, { all, due }]) => ({
    at: localMoment(day, REMINDER_HOUR),
    ids: [...all],
    dueThatDay: due.size,
  }));
}
