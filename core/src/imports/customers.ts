import { refrigerantName } from '../certificates/fgas/refrigerants';
import type { Grams, IsoDate } from '../records/common';
import { cleanCell, readAddress, readChargeGrams, readEmail, readMonths, readPhone, readSerial } from './cells';
import type { Read } from './cells';
import type { Field } from './columns';
import { readDate } from './dates';
import { readTable, type Table } from './table';

/** Text that the file lacks is blank, and a figure or date is null. */
export interface CustomerRow {
  line: number;
  name: string;
  email: string;
  phone: string;
  notes: string;
  postalAddress: string;
  address: string;
  manufacturer: string;
  model: string;
  serial: string;
  assetRef: string;
  location: string;
  refrigerant: string;
  /** The whole charge, unless `addedGrams` gives the rest. */
  chargeGrams: Grams | null;
  addedGrams: Grams | null;
  nextServiceOn: IsoDate | null;
  lastServiceOn: IsoDate | null;
  nextLeakCheckOn: IsoDate | null;
  serviceMonths: number | null;
}

export interface CsvProblem {
  /** The row's number in a spreadsheet, or null when the whole file is at fault. */
  line: number | null;
  message: string;
}

export interface CustomerCsv {
  /** A row with a cell that cannot be read is here without that cell, and among the problems. */
  rows: CustomerRow[];
  problems: CsvProblem[];
  /** Headings of the columns that hold something and were not understood. */
  ignored: string[];
}

const MAX_CELL = 500;
const MAX_NOTES = 10_000;
const DATE_FIELDS: readonly Field[] = ['nextService', 'lastService', 'nextLeakCheck'];
const TOTAL = /^(?:grand |sub ?)?totals?(?::| for .*| \w+: ?\d+)?$/i;
/** The line that a report ends with: "Wednesday, 6 January 2027 08:00 am GMT". */
const FOOTER = /^#|\b\d{4}\b.*\b\d{1,2}:\d\d\b|^(?:generated|exported|printed|created) (?:on|by|at|from)\b|^page \d+/i;

const shown = (text: string): string => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

/** One stray date is a slip. Several, with none the other way, mean that 03/04 is not to be trusted either. */
function looksMonthFirst({ rows, columns }: Table): boolean {
  const indexes = DATE_FIELDS.flatMap((field) => columns.fields[field] ?? []);
  const orders = rows.flatMap(({ cells }) => indexes.map((index) => readDate(cleanCell(cells[index] ?? '')).order));
  return orders.filter((order) => order === 'monthFirstOnly').length > 1 && !orders.includes('dayFirstOnly');
}

/** Any two of the three give the other. */
function charges(
  factory: Grams | null,
  added: Grams | null,
  total: Grams | null,
): Pick<CustomerRow, 'chargeGrams' | 'addedGrams'> {
  const chargeGrams = factory ?? (total && added && total > added ? total - added : total);
  if (chargeGrams === null) return { chargeGrams, addedGrams: null };
  return { chargeGrams, addedGrams: Math.max(added ?? 0, (total ?? 0) - chargeGrams) || null };
}

function readRow(
  { headings, columns }: Table,
  { line, cells }: Table['rows'][number],
  monthFirst: boolean,
  report: (message: string) => void,
): CustomerRow | null {
  const heading = (index: number): string => cleanCell(headings[index] ?? '').replace(/^\*/, '');

  function cell(index: number, most: number = MAX_CELL): string {
    const raw = cells[index] ?? '';
    if (raw.length <= most) return raw && cleanCell(raw);
    report(`${heading(index)} is over ${most.toLocaleString('en-GB')} characters, so it is left out.`);
    return '';
  }

  function read<T>(field: Field, reader: (text: string, heading: string) => Read<T>, most?: number): T | null {
    for (const index of columns.fields[field] ?? []) {
      const text = cell(index, most);
      const result = text && reader(text, heading(index));
      if (!result) continue;
      if ('value' in result) return result.value;
      report(`${heading(index)} ${shown(text)} ${result.why}. The row is imported without it.`);
    }
    return null;
  }

  function date(text: string): Read<IsoDate> {
    const typed = readDate(text);
    if (typed.date === null) return { why: `${typed.why}. Write it like 25/03/2027` };
    const doubtful = monthFirst && typed.order === 'eitherWay';
    return doubtful ? { why: 'may have the month first, as other dates in this file do' } : { value: typed.date };
  }

  const text = (field: Field): string => read(field, (value) => ({ value: value.replace(/ ?\n+ ?/g, ' ') })) ?? '';
  const person = `${text('firstName')} ${text('lastName')}`.trim();
  const site = text('siteName');
  const namedBySite = !columns.fields.name && !columns.fields.firstName && !columns.fields.lastName;
  const name = text('name') || person || (namedBySite ? site : '');
  if (!name) {
    report('It has no customer name, so it is not imported.');
    return null;
  }
  if (text('mergedInto')) {
    report(`It was merged into ${shown(text('mergedInto'))}, so it is not imported.`);
    return null;
  }

  const grams = (field: Field): Grams | null => read(field, readChargeGrams);
  const street = readAddress(columns.addresses, cell, name);
  const siteKnown = site === name || street.toLowerCase().includes(site.toLowerCase());
  const contact = person || (columns.fields.name ?? []).map((index) => cell(index)).findLast(Boolean);
  const notes = read('notes', (value) => ({ value }), MAX_NOTES);
  const unit = {
    manufacturer: text('manufacturer'),
    model: text('model'),
    serial: read('serial', readSerial) ?? '',
    refrigerant: refrigerantName(text('refrigerant')),
    ...charges(grams('charge'), grams('addedCharge'), grams('totalCharge')),
    nextServiceOn: read('nextService', date),
    lastServiceOn: read('lastService', date),
    nextLeakCheckOn: read('nextLeakCheck', date),
  };
  return {
    line,
    name,
    email: read('email', readEmail) ?? '',
    phone: read('phone', readPhone) ?? '',
    notes: [contact && contact !== name && `Contact: ${contact}`, notes].filter(Boolean).join('\n'),
    postalAddress: read('postalAddress', (value) => ({ value })) ?? '',
    address: [siteKnown ? '' : site, street].filter(Boolean).join(', '),
    ...unit,
    assetRef: text('assetRef'),
    location: text('location'),
    serviceMonths: read('interval', readMonths),
  };
}

/** Ruled lines, repeated headings, totals and a report's last line. */
function isFurniture(cells: readonly string[], { headings, columns }: Table): boolean {
  const filled = cells.map((cell) => cell.trim().slice(0, MAX_CELL)).filter(Boolean);
  if (!filled.some((cell) => /[\p{L}\p{N}]/u.test(cell)) || /^```\w*$/.test(filled.join())) return true;
  const [first = ''] = filled;
  const onlyFigures = filled.slice(1).every((cell) => /^[-£\d.,\s]+$/.test(cell));
  if ((TOTAL.test(first) && onlyFigures) || (filled.length === 1 && FOOTER.test(first))) return true;
  return columns.known > 1 && headings.every((heading, index) => heading.trim() === (cells[index] ?? '').trim());
}

function ignoredHeadings({ headings, columns, rows }: Table): string[] {
  const known = new Set([
    ...Object.values(columns.fields).flat(),
    ...columns.addresses.flat().map(({ index }) => index),
  ]);
  const used = new Set<number>();
  for (const { cells } of rows) cells.forEach((cell, index) => cell.trim() && used.add(index));
  return headings.filter((heading, index) => heading.trim() && used.has(index) && !known.has(index)).map(cleanCell);
}

/** Reads customers, sites, units and their dates from a CSV file, matching its columns by name. Never throws. */
export function readCustomerCsv(bytes: Uint8Array): CustomerCsv {
  const table = readTable(bytes);
  if ('error' in table) return { rows: [], problems: [{ line: null, message: table.error }], ignored: [] };

  const result: CustomerCsv = { rows: [], problems: [], ignored: ignoredHeadings(table) };
  const monthFirst = looksMonthFirst(table);
  const width = table.headings.length;
  for (const source of table.rows) {
    const { line, cells, strayQuote } = source;
    const messages = new Set<string>();
    if (strayQuote) {
      messages.add(
        'It has a quotation mark that is not closed, so it and the rows that it runs into are not imported.',
      );
    } else if (cells.slice(width).some((cell) => cell.trim())) {
      messages.add(
        'It has more cells than there are headings, so it is not imported. Put quotes round text with commas.',
      );
    } else if (!isFurniture(cells, table)) {
      const row = readRow(table, source, monthFirst, (message) => messages.add(message));
      if (row) result.rows.push(row);
    }
    for (const message of messages) result.problems.push({ line, message });
  }
  if (result.rows.length + result.problems.length === 0) {
    result.problems.push({ line: null, message: 'This file has headings, but no customers beneath them.' });
  }
  return result;
}
