import { wholeBlock, type Block } from './flow';
import { gap, inset, overlay, rule, stack, type Piece, type TextStyle } from './marks';
import { GUTTER, HALF, WIDTH, ink, type } from './style';
import { textLines, textWidth } from './text';

export interface Fact {
  label: string;
  value: string;
  /** How the value was worked out. */
  working?: readonly string[];
  alert?: boolean;
}

const PAD = 2;
/** A row taller than this could not be sure of fitting a page, so it alone may be divided, between lines. */
const TALLEST_ROW = 420;
/** Side-by-side columns move to the next page together, which beyond this would leave too large a hole. */
const TALLEST_COLUMN = 260;

export const paragraph = (text: string, style: TextStyle, width: number, across?: number): Piece =>
  stack(textLines(text, style, width, across));

export const shifted = (lines: readonly Piece[], x: number, y: number = 0): Piece[] =>
  lines.map((line, n) => inset(line, x, n === 0 ? y : 0, 0));

/** Columns of lines, side by side, as one row. */
export function across(columns: readonly (readonly Piece[])[], below: Piece, above: number = PAD): Piece[] {
  const whole = overlay(columns.map(stack));
  if (whole.height <= TALLEST_ROW) return [stack([gap(above), whole, below])];
  const count = Math.max(...columns.map((lines) => lines.length));
  return Array.from({ length: count }, (_, n) =>
    stack([
      gap(n === 0 ? above : 0),
      overlay(columns.map((lines) => lines[n] ?? gap(0))),
      n === count - 1 ? below : gap(0),
    ]),
  );
}

export const ruled = (columns: readonly (readonly Piece[])[], width: number): Piece[] =>
  across(columns, inset(rule(width, ink.line), 0, PAD, 0));

export function heading(title: string, width: number): Piece {
  return stack([paragraph(title, type.heading, width), gap(2), rule(width, ink.heading, 0.8)]);
}

export function titled(title: string, rows: Piece[], width: number = WIDTH): Block {
  return { head: heading(title, width), headAgain: heading(`${title} (continued)`, width), rows };
}

/** Blocks that follow each other closely under one title, which returns wherever they reach a new page. */
export function underTitle(title: string, parts: readonly Block[]): Block[] {
  const [first, again] = [heading(title, WIDTH), heading(`${title} (continued)`, WIDTH)];
  return parts
    .filter(({ rows }) => rows.length > 0)
    .map(({ head = gap(0), rows }, n, all) => ({
      head: n === 0 ? stack([first, head]) : head,
      headAgain: stack([again, head]),
      rows,
      follows: n > 0,
      gapAfter: n < all.length - 1 ? 4 : undefined,
    }));
}

export const subheading = (title: string, width: number): Piece =>
  inset(paragraph(title, type.subheading, width), 0, 4, 0);

/** A label on the left and its value on the right, above the working. A value too long for that starts after the label. */
function factRow({ label, value, working = [], alert }: Fact, width: number): Piece[] {
  const style = alert ? { ...type.strong, colour: ink.fail } : type.strong;
  const valueWidth = textWidth(value, style);
  const labelWidth = Math.min(textWidth(label, type.label), Math.max(width * 0.45, width - valueWidth - 10));
  const indent = Math.max(labelWidth + 10, Math.min(width * 0.3, 110));
  const values =
    valueWidth <= width - labelWidth - 10 && !value.includes('\n')
      ? textLines(value, style, width, 1)
      : shifted(textLines(value, alert ? style : type.body, width - indent), indent);
  const labels = shifted(textLines(label, type.label, labelWidth), 0, 0.5);
  const sums = working.flatMap((line) => textLines(line, type.small, width, 1));
  const rows = across([labels, values], gap(0));
  const last = stack([...rows.splice(-1), ...sums.splice(0, 12)]);
  const whole = [...rows, last, ...sums];
  return whole.map((row, n) => (n < whole.length - 1 ? row : stack([row, gap(PAD), rule(width, ink.line)])));
}

export const factRows = (facts: readonly Fact[], width: number): Piece[] =>
  facts.flatMap((fact) => factRow(fact, width));

export const sideBySide = (left: Piece, right: Piece): Piece => overlay([left, inset(right, HALF + GUTTER)]);

/** Half-width columns, placed two abreast for `across`. */
export const inTwos = (columns: readonly Piece[][]): Piece[][][] =>
  columns.flatMap((left, n) => (n % 2 === 0 ? [[left, shifted(columns[n + 1] ?? [], HALF + GUTTER)]] : []));

/** Half-width rows, read down the left column and then down the right, or across when they are too many for that. */
export function twoColumns(rows: readonly Piece[]): Piece[] {
  const total = rows.reduce((sum, row) => sum + row.height, 0);
  let used = 0;
  const inLeft = rows.filter((row) => (used += row.height) - row.height / 2 <= total / 2 + 1).length;
  const whole = sideBySide(stack(rows.slice(0, inLeft)), stack(rows.slice(inLeft)));
  if (whole.height <= TALLEST_COLUMN) return rows.length > 0 ? [whole] : [];
  return rows
    .slice(0, Math.ceil(rows.length / 2))
    .map((_, n) => sideBySide(rows[2 * n] ?? gap(0), rows[2 * n + 1] ?? gap(0)));
}

/** Facts over the whole width: in two columns while they are short enough to be kept whole. */
export function wideFactRows(facts: readonly Fact[]): Piece[] {
  const rows = factRows(facts, HALF);
  const tooLong = facts.filter(
    ({ label, value }) => textWidth(label, type.label) + 10 + textWidth(value, type.strong) > HALF,
  );
  return rows.length === facts.length && tooLong.length <= facts.length / 2 && rows.every(({ height }) => height < 90)
    ? twoColumns(rows)
    : factRows(facts, WIDTH);
}

/** Two half-width blocks side by side, or null when either is too long to be kept whole. */
export function pair(left: Block, right: Block): Block | null {
  const both = sideBySide(wholeBlock(left), wholeBlock(right));
  return both.height <= TALLEST_COLUMN ? { rows: [both] } : null;
}

export function proseRows(text: string, width: number = WIDTH, style: TextStyle = type.body): Piece[] {
  return text.trim() ? shifted(textLines(text, style, width), 0, 4) : [];
}
