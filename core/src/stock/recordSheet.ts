import { formatNumber } from '../certificates/quantities';
import { GAS_ORIGINS, GAS_REASONS } from '../certificates/sections/refrigerant';
import type { People } from '../certificates/people';
import type { GasLine } from '../certificates/records';
import type { Company } from '../team/records';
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

export type Firm = Pick<Company, 'name' | 'fgasCertNo'>;

/** Why gas was moved, and where it came from. */
export type Why = Pick<GasLine, 'reason' | 'origin' | 'facility'>;

export function gasLineColumns<Row>(whyOf: (row: Row) => Partial<Why> | null | undefined): Column<Row>[] {
  const of = (cell: (why: Partial<Why>) => CsvCell | undefined) => (row: Row) => cell(whyOf(row) ?? {});
  return [
    ['Reason', of(({ reason }) => reason && GAS_REASONS[reason])],
    ['Origin', of(({ origin }) => origin && GAS_ORIGINS[origin])],
    ['Facility', of(({ facility }) => facility?.name)],
    ['Facility address', of(({ facility }) => facility?.address)],
    ['Facility certificate number', of(({ facility }) => facility?.certNo)],
  ];
}

export function peopleColumns<Row>(peopleOf: (row: Row) => People): Column<Row>[] {
  return [
    ['Engineer', (row) => peopleOf(row).workedBy?.displayName],
    ['Engineer certificate number', (row) => peopleOf(row).workedBy?.fgasOperativeNo],
    ['Engineer category', (row) => peopleOf(row).workedBy?.category],
    ['Corrected by', (row) => peopleOf(row).correctedBy?.displayName],
  ];
}

export function gasLineText({ reason, origin, facility }: Partial<Why>): string {
  const handledBy =
    facility && phrase(facility.name, oneLine(facility.address), facility.certNo && `certificate ${facility.certNo}`);
  return lines(
    phrase(reason && GAS_REASONS[reason], origin && `${GAS_ORIGINS[origin].toLowerCase()} gas`),
    handledBy && `Facility: ${handledBy}`,
  );
}

export function peopleText({ workedBy, correctedBy }: People): string {
  return lines(
    workedBy?.displayName,
    phrase(workedBy?.fgasOperativeNo, workedBy?.category && `category ${workedBy.category}`),
    correctedBy && `Corrected by ${correctedBy.displayName}`,
  );
}
