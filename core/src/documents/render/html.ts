import { toBase64 } from '@exodus/bytes/base64.js';
import { curvedPath } from '../../certificates/ink';
import { escaped } from '../../text/html';
import { PAGE, type Mark } from '../layout/marks';
import { noticeFor, pictureKey, type Fonts, type Printable } from './printable';

/**
 * Each page is one drawing as wide as the paper, so it comes out the same at whatever scale an engine prints. It stops
 * just short of the paper's foot, or rounding would spill it on to a blank page.
 */
const DRAWN_HEIGHT = PAGE.height - 6;

/** Drawings are in fortieths of a point, as an engine may round each letter's width to a whole unit. */
const n = (points: number): number => Math.round(points * 40);

function element(mark: Mark, bitmaps: Printable['bitmaps']): string {
  const at = `x="${n(mark.x)}" y="${n(mark.y)}"`;
  if (mark.kind === 'text') {
    const weight = mark.bold ? ' font-weight="700"' : '';
    return `<text ${at} font-size="${n(mark.size)}" fill="${mark.colour}"${weight}>${escaped(mark.text)}</text>`;
  }
  if (mark.kind === 'stroke') {
    const points = mark.points.map(([x, y]) => [n(mark.x + x), n(mark.y + y)] as const);
    const path = mark.curved ? curvedPath(points) : `M${points.join(' ')}`;
    return `<path d="${path}" stroke="${mark.colour}" stroke-width="${n(mark.weight)}"/>`;
  }
  const frame = `${at} width="${n(mark.width)}" height="${n(mark.height)}"`;
  if (mark.kind === 'box') {
    const edge = mark.stroke ? ` stroke="${mark.stroke}" stroke-width="${n(0.75)}"` : '';
    return `<rect ${frame}${mark.radius ? ` rx="${n(mark.radius)}"` : ''} fill="${mark.fill ?? 'none'}"${edge}/>`;
  }
  const bitmap = bitmaps.get(pictureKey(mark.picture));
  if (!bitmap)
    return noticeFor(mark)
      .map((part) => element(part, bitmaps))
      .join('');
  // This encoder is native on a phone too, where one in JavaScript takes seconds over a file's worth of photos.
  const source = `data:${escaped(bitmap.mime)};base64,${toBase64(bitmap.bytes)}`;
  return `<image ${frame} role="img" aria-label="${escaped(mark.name)}" preserveAspectRatio="none" href="${source}"/>`;
}

/** A page that holds everything it shows, and whose policy forbids scripts and requests. */
export function toHtml({ title, pages, bitmaps }: Printable, fonts: Fonts): string {
  const face = (weight: number, font: string): string =>
    `@font-face{font-family:Document;font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${font})}`;
  const sheets = pages.map(
    (page) =>
      `<div class="page"><svg viewBox="0 0 ${n(PAGE.width)} ${n(DRAWN_HEIGHT)}">${page.map((mark) => element(mark, bitmaps)).join('')}</svg></div>`,
  );
  return `<!doctype html>
<html lang="en-GB"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)}</title>
<style>
${face(400, fonts.regular)}
${face(700, fonts.bold)}
@page{size:${PAGE.width}pt ${PAGE.height}pt;margin:0}
body{margin:0;font-family:Document,sans-serif;text-rendering:geometricPrecision}
.page{break-inside:avoid}
.page+.page{break-before:page}
svg{display:block;width:100%}
path{fill:none;stroke-linecap:round;stroke-linejoin:round}
@media screen{.page{background:#fff}.page+.page{margin-top:2%}}
</style></head>
<body>${sheets.join('\n')}</body></html>`;
}
