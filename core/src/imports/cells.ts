import { parseReading } from '../certificates/reading';
import { isEmailAddress } from '../text/email';
import type { Columns } from './columns';

/** A cell's value, or what is wrong with it, to follow the cell's text in a sentence. */
export type Read<T> = { value: T } | { why: string };

const NOTHING = /^(?:[-–—?]+|n\/?a|#n\/a|none|null|unknown|0\/0\/00)$/i;
const SCIENTIFIC = /^\d(?:[.,]\d+)?E[+-]\d+$/i;
const ROUNDED: Read<never> = { why: 'was shortened by Excel. Format the column as text and enter it again' };
const HOME_COUNTRY = /^(?:u\.?k\.?|gbr?|united kingdom|great britain)$/i;
const INTERVALS: readonly [RegExp, number][] = [
  [/^(?:annual(?:ly)?|yearly)$/, 12],
  [/^(?:(?:half|twice)[ -](?:a )?year(?:ly)?|six[ -]month(?:s|ly))$/, 6],
  [/^quarterly$/, 3],
  [/^monthly$/, 1],
];

/** Without the marks that keep a spreadsheet from reading it as a number or a formula: `="007"`, `'007`, `'+44`. */
export function cleanCell(cell: string): string {
  const text = cell
    .replace(/[\u200B\uFEFF\u202A-\u202E]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize();
  return NOTHING.test(text) ? '' : text;
}

/** The first of several, as Google (" ::: ") and people list them. */
export function readEmail(text: string): Read<string> {
  const address = text.split(/:::|mailto:|[\s,;<>]/i).find(isEmailAddress);
  return address ? { value: address } : { why: 'is not an email address' };
}

/** QuickBooks writes "Phone: … Fax: … Mobile: …" in one cell. */
export function readPhone(text: string): Read<string> {
  if (SCIENTIFIC.test(text)) return ROUNDED;
  const numbers = text.replace(/fax: ?[\d ()+-]+/i, '').split(/:::|\n|(?:phone|mobile|tel|other):/i);
  const number = numbers.find((part) => part.trim())?.trim() ?? '';
  // A spreadsheet that took a UK number for a figure dropped its zero.
  return { value: /^[12378]\d{9}$/.test(number) ? `0${number}` : number };
}

export function readSerial(text: string): Read<string> {
  return SCIENTIFIC.test(text) ? ROUNDED : { value: text };
}

export function readChargeGrams(text: string, heading: string): Read<number> {
  const figure = SCIENTIFIC.test(text) ? String(Number(text.replace(',', '.'))) : text.normalize('NFKC');
  const { value } = parseReading(figure, 'kg', /\b(?:g|grams)\b/i.test(heading) ? 'g' : undefined);
  return value === undefined ? { why: 'is not a charge in kg' } : { value: Math.round(value * 1000) };
}

export function readMonths(text: string): Read<number> {
  const words = text.toLowerCase();
  const [, count, unit] =
    /^(?:every )?(\d+)(?:[.,]0+)?[ -]?(m|mths?|months?|monthly|yrs?|years?|yearly)?$/.exec(words) ?? [];
  const months = INTERVALS.find(([name]) => name.test(words))?.[1] ?? Number(count) * (unit?.startsWith('y') ? 12 : 1);
  return months >= 1 && months <= 60 ? { value: months } : { why: 'is not a number of months from 1 to 60' };
}

/** The likeliest site address on one line, without what its columns repeat. */
export function readAddress(addresses: Columns['addresses'], cell: (index: number) => string, name: string): string {
  const written = addresses.map((columns) => {
    const filled = columns.filter(({ index }) => cell(index));
    const used = filled[0]?.part === 'whole' ? filled.slice(0, 1) : filled;
    const lines: string[] = [];
    for (const { index, part } of used) {
      const [first = ''] = cell(index).split(':::');
      const repeated = part !== 'street' && lines.some((line) => line.toLowerCase().endsWith(first.toLowerCase()));
      // Our own Region column says whose rules apply.
      const home = part === 'county' ? /^(?:GB|NI)$/.test(first) : part === 'country' && HOME_COUNTRY.test(first);
      if (repeated || home) continue;
      lines.push(...first.split('\n').map((line) => line.replace(/^[ ,]+|[ ,]+$/g, '')));
    }
    // QuickBooks starts an address with the customer's name.
    const text = lines.filter((line, at) => line && (at > 0 || line !== name || lines.length === 1)).join(', ');
    return { text, hasStreet: used.some(({ part }) => part === 'street' || part === 'whole') };
  });
  return (written.find(({ text, hasStreet }) => text && hasStreet) ?? written.find(({ text }) => text))?.text ?? '';
}
