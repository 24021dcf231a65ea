import { daysAfter } from '../dates/dates';
import type { IsoDate } from '../records/common';

export const PERIODS = ['overdue', 'week', 'month', 'later'] as const;
export type Period = (typeof PERIODS)[number];

/** Both ends included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const ALL_TIME: DateRange = { from: '0000-01-01', to: '9999-12-31' };

/** The date of something that is due now and has no day to count from. It sorts first, and is never shown as a date. */
export const AT_ONCE: IsoDate = ALL_TIME.from;

export function earliest(...dates: (IsoDate | null)[]): IsoDate | null {
  return dates.reduce((first, date) => (date !== null && (first === null || date < first) ? date : first), null);
}

/** For files and calendars, which need a real day. */
export const dayOf = (on: IsoDate, today: IsoDate): IsoDate => (on === AT_ONCE ? today : on);

/** Week and month roll with today, so that neither is empty on a Sunday or the 31st. */
export function periodRanges(today: IsoDate): Record<Period, DateRange> {
  return {
    overdue: { from: ALL_TIME.from, to: daysAfter(today, -1) },
    week: { from: today, to: daysAfter(today, 7) },
    month: { from: daysAfter(today, 8), to: daysAfter(today, 30) },
    later: { from: daysAfter(today, 31), to: ALL_TIME.to },
  };
}

/** What Home counts: everything but "later". */
export function dueSoonRange(today: IsoDate): DateRange {
  return { from: ALL_TIME.from, to: periodRanges(today).month.to };
}

export function periodOf(on: IsoDate, today: IsoDate): Period {
  const ranges = periodRanges(today);
  return PERIODS.find((period) => on <= ranges[period].to) ?? 'later';
}
