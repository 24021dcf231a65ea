// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Each workspace that compiles this needs the font's types.
/// <reference path="./dotFont.d.ts" />
import font from 'oled-font-5x7';
import { CELL, type Box, type LabelLayout } from './layout';

/** One bit a dot, rows from the top, the leftmost dot in the highest bit. 1 is black. */
export interface Bitmap {
  width: number;
  height: number;
  bytesPerRow: number;
  data: Uint8Array;
}

/** The font has ASCII and little more, so accents are dropped and anything else prints as a question mark. */
function glyphs(text: string): number[][] {
  const plain = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  return [...plain].map((character) => {
    const start = font.width * font.lookup.indexOf(font.lookup.includes(character) ? character : '?');
    // The font sits its tails on the line, where "kg" reads as "k9".
    const drop = Number('gpqy'.includes(character));
    return font.fontData.slice(start, start + font.width).map((dots) => dots << drop);
  });
}

export function drawBitmap({ width, height, boxes, runs }: LabelLayout): Bitmap {
  const bytesPerRow = width / 8;
  const data = new Uint8Array(bytesPerRow * height);

  function fill(box: Box): void {
    for (let y = box.y; y < box.y + box.height; y++) {
      for (let x = box.x; x < box.x + box.width; x++) {
        const at = y * bytesPerRow + (x >> 3);
        data[at] = (data[at] ?? 0) | (0x80 >> (x & 7));
      }
    }
  }

  boxes.forEach(fill);
  for (const { x, y, scale, across, bold, text } of runs) {
    for (const [index, columns] of glyphs(text).entries()) {
      for (const [column, dots] of columns.entries()) {
        const left = x + (index * CELL.width + column) * across;
        for (let row = 0; row <= font.height; row++) {
          if (dots & (1 << row)) fill({ x: left, y: y + row * scale, width: across + Number(bold), height: scale });
        }
      }
    }
  }
  return { width, height, bytesPerRow, data };
}
