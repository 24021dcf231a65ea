import type { Instant, IsoDate } from '../records/common';

const DAY_MS = 86_400_000;
const MONTHS: readonly string[] = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const two = (value: number): string => String(value).padStart(2, '0');
const utcDate = (ms: number): IsoDate => new Date(ms).toISOString().slice(0, 10);

export function dateParts(date: IsoDate): [year: number, month: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8, 10))];
}

/** Clamps to the month's end: six months after 31 August is the last day of February. */
export function monthsAfter(date: IsoDate, months: number): IsoDate {
  const [year, month, day] = dateParts(date);
  return utcDate(Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)));
}

export function daysAfter(date: IsoDate, days: number): IsoDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The date on the device's own calendar at that moment. */
export function localDate(moment: Date): IsoDate {
  return `${String(moment.getFullYear()).padStart(4, '0')}-${two(moment.getMonth() + 1)}-${two(moment.getDate())}`;
}

/** That hour of that date on the device's own clock. */
export function localMoment(date: IsoDate, hour: number = 0): Date {
  const [year, month, day] = dateParts(date);
  return new Date(year, month - 1, day, hour);
}

export function localTime(moment: Date): string {
  return `${two(moment.getHours())}:${two(moment.getMinutes())}`;
}

/** "6 Jan 2027" */
export function formatDate(date: IsoDate): string {
  const [year, month, day] = dateParts(date);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** "6 Jan 2027, 09:30" on the device's own clock. */
export function formatInstant(instant: Instant): string {
  const moment = new Date(instant);
  return `${formatDate(localDate(moment))}, ${localTime(moment)}`;
}
