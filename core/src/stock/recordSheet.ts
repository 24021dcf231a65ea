import { formatNumber } from '../certificates/quantities';
import { GAS_ORIGINS, GAS_REASONS } from '../certificates/sections/refrigerant';
import type { GasLine, Snapshot } from '../certificates/records';
import type { CsvCell } from '../text/csv';
import type { Report } from '../documents/report';
import { oneLine } from '../reminders/wording';

/** A record that is kept five years, in both of its forms. */
export interface RecordSheet {
  /** The parts of its file name. */
  name: string[];
  report: Report;
  /** With its header row. */
  csv: CsvCell[][];
}

export type Column<Row> = readonly [heading: string, cell: (row: Row) => CsvCell | undefined];

export function csvOf<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): CsvCell[][] {
  return [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row) ?? null))];
}

type Part = string | false | null | undefined;

export const lines = (...parts: Part[]): string => parts.filter(Boolean).join('\n');
export const phrase = (...parts: Part[]): string => parts.filter(Boolean).join(', ');

/** Kilograms with all three decimals, so that a column lines up. */
export const kgCell = (grams: number): string => formatNumber(grams / 1000, 3, 3);

export function factsOf(facts: readonly (readonly [string, Part])[]): Report['facts'] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

type Engineer = Snapshot['engineer'] | null | undefined;

export function gasLineColumns<Row>(lineOf: (row: Row) => GasLine | null | undefined): Column<Row>[] {
  const of = (cell: (line: GasLine) => CsvCell) => (row: Row) => {
    const line = lineOf(row);
    return line && cell(line);
  };
  return [
    ['Reason', of(({ reason }) => reason && GAS_REASONS[reason])],
    ['Origin', of(({ origin }) => origin && GAS_ORIGINS[origin])],
    ['Facility', of(({ facility }) => facility.name)],
    ['Facility address', of(({ facility }) => facility.address)],
    ['Facility certificate number', of(({ facility }) => facility.certNo)],
  ];
}

export function engineerColumns<Row>(engineerOf: (row: Row) => Engineer): Column<Row>[] {
  return [
    ['Engineer', (row) => engineerOf(row)?.displayName],
    ['Engineer certificate number', (row) => engineerOf(row)?.fgasOperativeNo],
    ['Engineer category', (row) => engineerOf(row)?.category],
  ];
}

export function gasLineText({ reason, origin, facility }: GasLine): string {
  const handledBy = phrase(
    facility.name,
    oneLine(facility.address),
    facility.certNo && `certificate ${facility.certNo}`,
  );
  return lines(
    phrase(reason && GAS_REASONS[reason], origin && `${GAS_ORIGINS[origin].toLowerCase()} gas`),
    handledBy && `Facility: ${handledBy}`,
  );
}

export function engineerText(engineer: Engineer): string {
  return lines(
    engineer?.displayName,
    phrase(engineer?.fgasOperativeNo, engineer?.category && `category ${engineer.category}`),
  );
}
