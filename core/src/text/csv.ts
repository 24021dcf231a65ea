/** Give figures as numbers: a negative one in a string would be marked as text. */
export type CsvCell = string | number | null;

export const CSV_MIME = 'text/csv';

/** What a spreadsheet would run as a formula, also behind spaces or in its full-width form. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Several screens export, so the parser's own writer would pull the whole parser into start-up. */
function field(cell: CsvCell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const formula = FORMULA.test(cell);
  return formula || /[",\r\n]|^ | $/.test(cell) ? `"${formula ? "'" : ''}${cell.replaceAll('"', '""')}"` : cell;
}

/** UTF-8 with the byte-order mark that Excel needs. Text that looks like a formula gets a leading apostrophe. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): Uint8Array {
  return new TextEncoder().encode(`\uFEFF${rows.map((row) => `${row.map(field).join(',')}\r\n`).join('')}`);
}
