import { across, ruled, shifted } from './blocks';
import type { Block } from './flow';
import { gap, inset, onPanel, overlay, rule, stack, type Piece, type TextStyle } from './marks';
import { WIDTH, ink, type } from './style';
import { lineHeight, shortened, textLines, textWidth } from './text';

export interface Table {
  title?: string;
  columns: readonly string[];
  rows: readonly (readonly string[])[];
  /** Columns of figures, by position, which are set to the right. */
  figures?: readonly number[];
  /** Printed when there are no rows. */
  empty?: string;
  /** Smaller and closer, for many columns. A cell's second line is then set in grey. */
  dense?: boolean;
  /** For each column, a heading that it shares with its neighbours. */
  bands?: readonly string[];
  /** A line for each row, beneath its cells from that column onwards. */
  remarks?: { from: number; rows: readonly { text: string; alert?: boolean }[] };
}

interface Look {
  pad: number;
  body: TextStyle;
  column: TextStyle;
}

const PLAIN: Look = { pad: 5, body: type.body, column: type.column };
const DENSE: Look = { pad: 3, body: { ...type.body, size: 7.5 }, column: { ...type.column, size: 6.5 } };
/** A remark with less room than this starts further left. */
const REMARK_WIDTH = 200;

const sum = (widths: readonly number[]): number => widths.reduce((total, width) => total + width, 0);

/** Each band with the columns that it spans. */
function spansOf(bands: readonly string[]): { band: string; from: number; to: number }[] {
  return bands.flatMap((band, from) => {
    if (!band || bands[from - 1] === band) return [];
    const to = bands.findIndex((other, n) => n > from && other !== band);
    return { band, from, to: to < 0 ? bands.length : to };
  });
}

/** Narrow columns get all that they need, and the wide ones share the rest. */
function columnWidths({ columns, rows, bands = [] }: Table, { pad, body, column: head }: Look): number[] {
  const longest = (text: string, breaks: RegExp, style: TextStyle): number =>
    text.split(breaks).reduce((most, part) => Math.max(most, textWidth(part, style)), 0);
  const spans = spansOf(bands);
  const wanted = columns.map((column, n) => {
    const span = spans.find(({ from, to }) => n >= from && n < to);
    const share = span ? textWidth(span.band, head) / (span.to - span.from) : 0;
    const cell = rows.reduce((most, row) => Math.max(most, longest(row[n] ?? '', /\n/, body)), 0);
    const title = column.includes('\n') ? longest(column, /\n/, head) : textWidth(column, head) * 0.6;
    return Math.max(longest(column, /\s/, head), title, share, cell) + 2 * pad;
  });
  let [room, left, cap] = [WIDTH, wanted.length, Infinity];
  for (const width of [...wanted].sort((a, b) => a - b)) {
    if (width > room / left) {
      cap = room / left;
      break;
    }
    room -= width;
    left -= 1;
  }
  const spare = left === 0 ? room / wanted.length : 0;
  return wanted.map((width) => Math.min(width, cap) + spare);
}

/** The column names are the block's head. */
export function tableBlock(table: Table): Block {
  const look = table.dense ? DENSE : PLAIN;
  const { pad, body } = look;
  const muted = { ...body, colour: ink.muted };
  const widths = columnWidths(table, look);
  const starts = widths.map((_, n) => sum(widths.slice(0, n)));
  const cells = (texts: readonly string[], style: TextStyle, second: TextStyle = style): Piece[][] =>
    widths.map((width, n) => {
      const text = texts[n] ?? '';
      const side = table.figures?.includes(n) ? 1 : 0;
      const lines = (table.dense ? text.split('\n') : [text]).flatMap((part, line) =>
        textLines(part, line === 0 ? style : second, width - 2 * pad, side),
      );
      return shifted(lines, (starts[n] ?? 0) + pad);
    });

  const from = Math.min(
    table.remarks?.from ?? 0,
    starts.findLastIndex((x) => WIDTH - x >= REMARK_WIDTH),
  );
  function withRemark(columns: Piece[][], row: number): Piece[][] {
    const { text = '', alert } = table.remarks?.rows[row] ?? {};
    if (!text) return columns;
    const x = (starts[from] ?? 0) + pad;
    const above = Array.from({ length: Math.max(...columns.slice(from).map(({ length }) => length)) }, () =>
      gap(lineHeight(body)),
    );
    const style = alert ? { ...body, bold: true, colour: ink.fail } : muted;
    return [...columns, [...above, ...shifted(textLines(text, style, WIDTH - x - pad), x)]];
  }

  const bands = spansOf(table.bands ?? []).map((span) => {
    const width = sum(widths.slice(span.from, span.to)) - pad;
    const words = stack(textLines(shortened(span.band, look.column, width), look.column, width, 0.5));
    return inset(stack([words, gap(1), rule(width, ink.muted, 0.4)]), (starts[span.from] ?? 0) + pad, 3, 0);
  });
  const names = cells(table.columns, look.column).map(stack);
  const banded = names.map((name, n) => inset(name, 0, table.bands?.[n] ? lineHeight(look.column) + 3 : 0, 0));
  const { height } = overlay(banded);
  // Under bands, every name stands on the last line.
  const standing = banded.map((name) => [inset(name, 0, bands.length > 0 ? height - name.height : 0, 0)]);
  const head = onPanel(overlay([...bands, stack(across(standing, gap(3), 3))]), WIDTH, { fill: ink.panel });
  const rows = table.rows.flatMap((row, n) => ruled(withRemark(cells(row, body, muted), n), WIDTH));
  const none = table.empty ? ruled([shifted(textLines(table.empty, type.label, WIDTH - pad), pad)], WIDTH) : [];
  return { head, rows: rows.length > 0 ? rows : none };
}
