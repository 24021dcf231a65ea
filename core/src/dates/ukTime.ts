import { formatDate } from './dates';
import type { Instant, IsoDate } from '../records/common';

const HOUR_MS = 3_600_000;

/** 01:00 UTC on the month's last Sunday, when UK clocks change. */
function clockChange(year: number, month: 2 | 9): number {
  const last = new Date(Date.UTC(year, month, 31, 1));
  return last.getTime() - last.getUTCDay() * 24 * HOUR_MS;
}

/** A certificate reads the same whatever the time zone of the device that prints it. */
function ukClock(instant: Instant): string {
  const ms = Date.parse(instant);
  const year = new Date(ms).getUTCFullYear();
  const summer = ms >= clockChange(year, 2) && ms < clockChange(year, 9);
  return new Date(ms + (summer ? HOUR_MS : 0)).toISOString();
}

export const ukDate = (instant: Instant): IsoDate => ukClock(instant).slice(0, 10);

/** "6 Jan 2027, 09:30" */
export const formatUkTime = (instant: Instant): string =>
  `${formatDate(ukDate(instant))}, ${ukClock(instant).slice(11, 16)}`;
