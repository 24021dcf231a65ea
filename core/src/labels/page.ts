import { escaped } from '../text/html';
import { CELL, DOTS_PER_MM, LABEL_SIZES, type LabelLayout } from './layout';

interface LabelShapes {
  viewBox: string;
  path: string;
  texts: { words: string; transform: string; fontSize: number; fontWeight: '400' | '700' }[];
}

/** What the preview and the printed page both draw. */
export function labelShapes({ size, width, height, boxes, runs }: LabelLayout): LabelShapes {
  const paper = LABEL_SIZES[size].width * DOTS_PER_MM;
  return {
    viewBox: `${(width - paper) / 2} 0 ${paper} ${height}`,
    path: boxes.map((box) => `M${box.x} ${box.y}h${box.width}v${box.height}h-${box.width}z`).join(''),
    // A monospaced character is 0.6 em wide, which is the layout's cell.
    texts: runs.map(({ x, y, scale, across, bold, text }) => ({
      words: text,
      transform: `translate(${x} ${y + 7 * scale}) scale(${across / scale} 1)`,
      fontSize: CELL.height * scale,
      fontWeight: bold ? '700' : '400',
    })),
  };
}

export const LABEL_FONT = 'Menlo, Consolas, monospace';

function labelSvg(layout: LabelLayout): string {
  const { viewBox, path, texts } = labelShapes(layout);
  const text = texts.map(
    ({ words, transform, fontSize, fontWeight }) =>
      `<text transform="${transform}" font-size="${fontSize}" font-weight="${fontWeight}" font-family="${LABEL_FONT}">${escaped(words)}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="#000"><path d="${path}"/>${text.join('')}</svg>`;
}

/** The common A4 sheet of ten 99.1 × 57 mm labels, in two columns. */
const SHEET = { width: 210, height: 297, left: 4.65, top: 6, across: 101.6, labelWidth: 99.1, labelHeight: 57 };
export const LABELS_ON_SHEET = 10;

export interface LabelPage {
  html: string;
  /** In points. */
  paper: { width: number; height: number };
}

function page(width: number, height: number, body: string): LabelPage {
  const points = (mm: number): number => Math.round((mm * 72) / 25.4);
  // A body of exactly the page's height can round over it and print a blank second label.
  const style =
    `@page{size:${width}mm ${height}mm;margin:0}` +
    `body{margin:0;position:relative;overflow:hidden;width:${width}mm;height:${height - 0.5}mm;background:#fff}` +
    'div{position:absolute}svg{display:block;width:100%;height:100%}';
  const html = `<!doctype html><html lang="en-GB"><meta charset="utf-8"><title>QR label</title><style>${style}</style><body>${body}</body></html>`;
  return { html, paper: { width: points(width), height: points(height) } };
}

function placed(svg: string, left: number, top: number, width: number, height: number): string {
  return `<div style="left:${left}mm;top:${top}mm;width:${width}mm;height:${height}mm">${svg}</div>`;
}

/** One label, on a page of its own size. */
export function singlePage(layout: LabelLayout): LabelPage {
  const { width, height } = LABEL_SIZES[layout.size];
  return page(width, height, placed(labelSvg(layout), 0, 0, width, height - 0.5));
}

/** `places` count from 0, across and then down, so that a part-used sheet can go through again. */
export function sheetPage(layout: LabelLayout, places: readonly number[]): LabelPage {
  const { left, top, across, labelWidth, labelHeight } = SHEET;
  const svg = labelSvg(layout);
  const labels = places.map((place) =>
    placed(svg, left + (place % 2) * across, top + Math.floor(place / 2) * labelHeight, labelWidth, labelHeight),
  );
  return page(SHEET.width, SHEET.height, labels.join(''));
}
