import Papa from 'papaparse';

/** Give figures as numbers: a negative one in a string would be marked as text. */
export type CsvCell = string | number | null;

export const CSV_MIME = 'text/csv';

/** What a spreadsheet would run as a formula, also behind spaces or in its full-width form. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** UTF-8 with the byte-order mark that Excel needs. Text that looks like a formula gets a leading apostrophe. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): Uint8Array {
  const lines = rows.map((row) => `${Papa.unparse([row], { escapeFormulae: FORMULA })}\r\n`);
  return new TextEncoder().encode(`\uFEFF${lines.join('')}`);
}
