import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';
import { matchColumns, type Columns } from './columns';

export const MAX_CSV_BYTES = 20_000_000;
export const MAX_CSV_ROWS = 50_000;
export const TOO_LARGE = 'This file is over 20 MB. Split it, and import each part.';

const SEPARATORS: readonly string[] = [',', ';', '\t', '|'];
/** Reports put their title, firm and date above the headings. */
const HEADING_SEARCH_ROWS = 30;
const MAX_COLUMNS = 500;

export interface Table {
  headings: string[];
  columns: Columns;
  /** `line` is the row's number in a spreadsheet. */
  rows: { line: number; cells: string[]; strayQuote: boolean }[];
}

/** An .xlsx, .numbers or .ods file is a ZIP, and an .xls starts with D0 CF. */
function isWorkbook([first, second, third]: Uint8Array): boolean {
  return (first === 0x50 && second === 0x4b && third === 3) || (first === 0xd0 && second === 0xcf);
}

function findHeadings(text: string): { delimiter: string; at: number; columns: Columns } | null {
  let best = null;
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADING_SEARCH_ROWS });
    for (const [at, cells] of data.entries()) {
      const columns = matchColumns(cells.slice(0, MAX_COLUMNS));
      const { name, firstName, lastName, siteName } = columns.fields;
      const named = name ?? firstName ?? lastName ?? siteName;
      if (named && columns.known > (best?.columns.known ?? 0)) best = { delimiter, at, columns };
    }
  }
  return best;
}

/** The rows beneath the headings, or why there are none. */
export function readTable(bytes: Uint8Array): Table | { error: string } {
  if (bytes.length > MAX_CSV_BYTES) return { error: TOO_LARGE };
  if (isWorkbook(bytes))
    return { error: 'This is a workbook. Open it, choose Save As, pick CSV, and import that file.' };
  // Excel and Outlook save plain "CSV" in the Windows code page. A byte-order mark overrides either.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(/\r\n?/g, '\n');
  if (!text.trim()) return { error: 'This file is empty.' };
  if (text.includes('\0')) return { error: 'This is not a CSV file. Save it as "CSV UTF-8", and import that.' };

  const found = findHeadings(text);
  if (!found) return { error: 'No column of customer names was found. Head it "Customer", "Company" or "Name".' };
  const { delimiter, at, columns } = found;
  const table: Table = { headings: [], columns, rows: [] };
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data: cells, errors }, parser) {
      if (line++ === at) table.headings = cells;
      else if (line > at && cells.some((cell) => cell.trim())) {
        if (table.rows.push({ line, cells, strayQuote: errors.length > 0 }) > MAX_CSV_ROWS) parser.abort();
      }
    },
  });
  return table.rows.length > MAX_CSV_ROWS
    ? { error: 'This file has over 50,000 rows. Split it, and import each part.' }
    : table;
}
