import Papa from 'papaparse';
import type { Equipment } from '../../../customers/records';
import { MOST_HEADS } from '../rows';
import { columnHeaded, guessColumns, type Column } from './columns';

const LONGEST = 200_000;
const MOST_COLUMNS = 40;
/** A schedule's title, project and date stand above its headings. */
const HEADING_SEARCH_ROWS = 12;

export const TOO_MANY = `A paste takes up to ${MOST_HEADS} indoor units and ${MOST_COLUMNS} columns.`;

export interface PastedRow {
  /** Its place in what was pasted, from 1. */
  line: number;
  cells: string[];
  /** Why it is not a head's row. */
  skip?: string;
}

export interface PastedSheet {
  /** One a column, blank where there is none. */
  headings: string[];
  /** What each column is taken to be. */
  columns: (Column | null)[];
  rows: PastedRow[];
}

const filled = ({ cells }: PastedRow): string[] => cells.filter(Boolean);

function parse(text: string, delimiter: string): { rows: PastedRow[]; strayQuote: number | undefined } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const rows = data.map((cells, index) => ({
    line: index + 1,
    cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()),
  }));
  return { rows: rows.filter((row) => filled(row).length > 0), strayQuote: errors[0]?.row };
}

const SEPARATORS = ['\t', ';', '|', ','];
const LONE_FIGURE = /^(?:-?\d+(?:,\d)?\D{0,4})?$/;

/** The one that gives headings, or else the first that divides most rows. A comma may be a decimal one, so it is last. */
function separatorOf(text: string): string {
  const tables = SEPARATORS.map((delimiter) => ({ delimiter, rows: parse(text, delimiter).rows }));
  const headed = tables.find(({ rows }) =>
    rows.slice(0, HEADING_SEARCH_ROWS).some(({ cells }) => cells.filter(columnHeaded).length > 1),
  );
  const isOneColumn = text.split('\n').every((line) => LONE_FIGURE.test(line.trim()) || columnHeaded(line));
  const dividing = tables.find(({ rows }) => rows.filter(({ cells }) => cells.length > 1).length * 2 >= rows.length);
  return (headed ?? (isOneColumn ? undefined : dividing))?.delimiter ?? '\t';
}

function headingRow(rows: readonly PastedRow[]): number {
  const scores = rows.slice(0, HEADING_SEARCH_ROWS).map((row) => {
    const known = new Set(row.cells.map(columnHeaded).filter(Boolean)).size;
    return known > 1 || (known === 1 && !row.cells.some((cell) => /\d/.test(cell))) ? known : 0;
  });
  const best = Math.max(0, ...scores);
  // A lone word such as "Room" further down is more likely a head's than a heading.
  return best > 1 || (best === 1 && scores[0] === 1) ? scores.indexOf(best) : -1;
}

/** "Cooling" over a merged pair of "On" and "Off" belongs to both. */
function withModes(headings: readonly string[], above: readonly string[] = []): string[] {
  return headings.map((heading, index) => {
    const mode = above.slice(0, index + 1).findLast(Boolean) ?? '';
    const joined = `${mode} ${heading}`;
    return /^(cool|heat)/i.test(mode) && columnHeaded(heading)?.startsWith('airO') && columnHeaded(joined)
      ? joined
      : heading;
  });
}

function skipReason(row: PastedRow, width: number, usual: number, headed: boolean): string | undefined {
  const [first = '', second] = filled(row);
  if (/^(sub-? ?|grand )?totals?\b/i.test(first)) return 'A total';
  if (headed && row.cells.filter(columnHeaded).length > Math.max(1, usual / 2)) return 'Headings again';
  if (second === undefined && usual > 1 && !/^\S*\d\S*$/.test(first)) return 'A title or a note';
  return row.cells.slice(width).some(Boolean) ? 'It has more cells than there are columns' : undefined;
}

/** Rows copied from a spreadsheet, or why they cannot be read. `readings` says which table they were pasted into. */
export function readSheet(pasted: string, equipment: Equipment, readings: boolean): PastedSheet | { error: string } {
  if (pasted.length > LONGEST) return { error: `That is too much. ${TOO_MANY}` };
  const text = pasted
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/, '\n');
  const delimiter = separatorOf(text);
  const { rows: all, strayQuote } = parse(text, delimiter);
  if (strayQuote !== undefined) return { error: `Row ${strayQuote + 1} has a quotation mark that is not closed.` };
  const at = headingRow(all);
  const body = all.slice(at + 1);
  if (body.length === 0) return { error: 'There are no rows here. Copy them from the spreadsheet, then paste.' };

  const middle = (counts: number[]): number => counts.sort((a, b) => a - b)[counts.length >> 1] ?? 0;
  const usual = middle(body.map((row) => filled(row).length));
  const widest = Math.max(...all.slice(Math.max(at, 0)).map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  // An unquoted comma in a cell moves the rest of its row along.
  const width =
    delimiter === ','
      ? Math.min(widest, all[at]?.cells.length ?? middle(body.map(({ cells }) => cells.length)))
      : widest;
  const rows = body.map((row) => ({ ...row, skip: skipReason(row, width, usual, at >= 0) }));
  const kept = rows.filter(({ skip }) => !skip);
  if (kept.length > MOST_HEADS || width > MOST_COLUMNS) return { error: `That is too much. ${TOO_MANY}` };

  const places = Array.from({ length: width }, (_, index) => index);
  const headings = withModes(
    places.map((index) => all[at]?.cells[index] ?? ''),
    all[at - 1]?.cells,
  );
  const named = headings
    .map(columnHeaded)
    .map((column, index, each) => (each.indexOf(column) === index ? column : null));
  const cells = places.map((index) => kept.map((row) => row.cells[index] ?? ''));
  return { headings, rows, columns: at >= 0 ? named : guessColumns(cells, equipment, readings) };
}
