import type { Piece, TextStyle } from './marks';
import { metrics } from './metrics';

function widthTable(widths: string): Map<string, number> {
  return new Map(
    widths.split(' ').map((width, n) => [metrics.characters.charAt(n), Number(width) / metrics.unitsPerEm]),
  );
}

const REGULAR = widthTable(metrics.regular);
const BOLD = widthTable(metrics.bold);
const LEADING = 1.32;

export const isInFont = (character: string): boolean => REGULAR.has(character);

/** Other scripts come from the device's fonts, whose widths are unknown here, so they are given ample room. */
function ems(character: string, bold: boolean | undefined): number {
  return (bold ? BOLD : REGULAR).get(character) ?? (/[\u0b80-\u0d7f\u2190-\u2bff]|../.test(character) ? 1.4 : 1.05);
}

export function textWidth(text: string, { size, bold }: Pick<TextStyle, 'size' | 'bold'>): number {
  let width = 0;
  for (const character of text) width += ems(character, bold);
  return width * size;
}

/** Control and direction characters print nothing, and an override could reverse the figures that follow it. */
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ufffe\uffff]/g;

function paragraphs(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(UNPRINTABLE, '')
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/[^\S\xa0]+/g, ' ').trim())
    .filter((paragraph, n, all) => paragraph !== '' || all[n - 1] !== '');
}

/** Lines no wider than `width`. A word is cut only when it is wider than a whole line. */
export function wrap(text: string, style: TextStyle, width: number): string[] {
  const lines: string[] = [];
  for (const paragraph of paragraphs(text)) {
    let line = '';
    let used = 0;
    const add = (part: string, separator: string): void => {
      const extra = textWidth(separator + part, style);
      if (line && used + extra > width + 0.01) {
        lines.push(line);
        line = '';
      }
      used = line ? used + extra : textWidth(part, style);
      line = line ? line + separator + part : part;
    };
    for (const word of paragraph.split(' ')) {
      const parts = textWidth(word, style) > width + 0.01 ? [...word] : [word];
      parts.forEach((part, n) => add(part, n === 0 ? ' ' : ''));
    }
    lines.push(line);
  }
  return lines;
}

export const lineHeight = ({ size }: TextStyle): number => size * LEADING;

/** One piece a line, so that long text can run on to the next page. `across` is 0 left, 0.5 centred, 1 right. */
export function textLines(text: string, style: TextStyle, width: number, across: number = 0): Piece[] {
  return wrap(text, style, width).map((line) => {
    const used = textWidth(line, style);
    const place = { x: (width - used) * across, y: style.size * 1.02, width: used };
    return { height: lineHeight(style), marks: line ? [{ kind: 'text', ...style, ...place, text: line }] : [] };
  });
}

/** For running headers, which repeat what page one gives in full. */
export function shortened(text: string, style: TextStyle, width: number): string {
  const line = paragraphs(text).join(' ');
  return textWidth(line, style) <= width ? line : `${wrap(line, style, width - style.size)[0]}…`;
}
