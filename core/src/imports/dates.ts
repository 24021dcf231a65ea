import { daysAfter, localDate } from '../dates/dates';
import type { IsoDate } from '../records/common';

export type TypedDate =
  | {
      date: IsoDate;
      /** For one written in figures, day first: whether month first would have been another real date. */
      order?: 'eitherWay' | 'dayFirstOnly';
    }
  | { date: null; why: string; order?: 'monthFirstOnly' };

const MONTHS: readonly string[] =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b/;
const TIME = /(?:t|,? (?:at )?)\d{1,2}:\d\d.*$/;
const ZONED_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
/** Excel counts days from here, and writes the count when a cell has lost its date format. */
const EXCEL_EPOCH = '1899-12-30';

function realDate(year: string, month: string | number, day: string): IsoDate | null {
  if (year.length !== 2 && year.length !== 4) return null;
  const date = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const inRange = /^(?:199|20[0-7])\d-\d\d-\d\d$/.test(date) && !Number.isNaN(Date.parse(date));
  return inRange && daysAfter(date, 0) === date ? date : null;
}

const monthNamed = (word: string): number =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

function fromParts([first = '', second = '', third = '']: readonly string[]): TypedDate | IsoDate | null {
  if (/^\d{4}$/.test(first)) return realDate(first, monthNamed(second) || second, third);
  if (monthNamed(first)) return realDate(third, monthNamed(first), second);
  if (monthNamed(second)) return realDate(third, monthNamed(second), first);
  const [dayFirst, monthFirst] = [realDate(third, second, first), realDate(third, first, second)];
  if (dayFirst === monthFirst) return dayFirst;
  if (dayFirst) return { date: dayFirst, order: monthFirst ? 'eitherWay' : 'dayFirstOnly' };
  return { date: null, why: 'has the month first, and dates are read day first', order: 'monthFirstOnly' };
}

function interpret(text: string): TypedDate | IsoDate | null {
  if (ZONED_INSTANT.test(text)) return Date.parse(text) ? localDate(new Date(text)) : null;
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) return daysAfter(EXCEL_EPOCH, parseInt(text, 10));
  if (/^\d{8}$/.test(text)) {
    const yearFirst = realDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
    return yearFirst ?? realDate(text.slice(4), text.slice(2, 4), text.slice(0, 2));
  }
  const words = text.toLowerCase().replace(TIME, '').replace(WEEKDAY, '');
  const parts = words.replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, '$1').match(/\d+|[a-z]+/g) ?? [];
  if (parts.length === 2 && parts.some((part) => /\d/.test(part))) {
    return { date: null, why: 'needs a day, a month and a year' };
  }
  return parts.length === 3 ? fromParts(parts) : null;
}

/** Reads a date as people and spreadsheets write it in the UK. */
export function readDate(text: string): TypedDate {
  const found = interpret(text.slice(0, 80).normalize('NFKC')) ?? { date: null, why: 'is not a date' };
  return typeof found === 'string' ? { date: found } : found;
}
