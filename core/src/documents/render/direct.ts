import { jsPDF } from 'jspdf';
import { curvesThrough } from '../../certificates/ink';
import { PAGE, type BoxMark, type ImageMark, type Mark, type StrokeMark, type TextMark } from '../layout/marks';
import { isInFont } from '../layout/text';
import { drawMixedLine, type TextRasteriser } from './otherScripts';
import { noticeFor, pictureKey, type Fonts, type Printable } from './printable';

const FACES = { regular: 'Inter-Regular', bold: 'Inter-Bold' } as const;

function drawText(pdf: jsPDF, mark: TextMark, rasterise: TextRasteriser | undefined): void {
  pdf.setFont(mark.bold ? FACES.bold : FACES.regular, 'normal');
  pdf.setFontSize(mark.size).setTextColor(mark.colour);
  if ([...mark.text].every(isInFont)) pdf.text(mark.text, mark.x, mark.y);
  else drawMixedLine(pdf, mark, rasterise);
}

function drawBox(pdf: jsPDF, { x, y, width, height, fill, stroke, radius }: BoxMark): void {
  if (fill) pdf.setFillColor(fill);
  if (stroke) pdf.setDrawColor(stroke).setLineWidth(0.75);
  const paint = fill && stroke ? 'FD' : fill ? 'F' : 'S';
  if (radius) pdf.roundedRect(x, y, width, height, radius, radius, paint);
  else pdf.rect(x, y, width, height, paint);
}

function drawStroke(pdf: jsPDF, { x, y, points, curved, colour, weight }: StrokeMark): void {
  pdf.setDrawColor(colour).setLineWidth(weight).setLineCap('round').setLineJoin('round');
  const placed = points.map(([dx, dy]) => [x + dx, y + dy] as const);
  const [start = [x, y], ...rest] = placed;
  pdf.moveTo(...start);
  if (curved) for (const [, first, second, to] of curvesThrough(placed)) pdf.curveTo(...first, ...second, ...to);
  else for (const point of rest) pdf.lineTo(...point);
  pdf.stroke();
}

/** Writes the pages as a PDF with no browser engine: the route of the browser app and of Node. */
export function toPdf({ title, pages, bitmaps }: Printable, fonts: Fonts, rasterise?: TextRasteriser): Uint8Array {
  const format = [PAGE.width, PAGE.height];
  const pdf = new jsPDF({ unit: 'pt', format, compress: true, putOnlyUsedFonts: true, floatPrecision: 3 });
  // jsPDF writes the title's characters as single bytes, so it is handed UTF-16 with a byte order mark.
  const utf16 = title.replace(/[^]/g, (unit) => String.fromCharCode(unit.charCodeAt(0) >> 8, unit.charCodeAt(0) & 255));
  pdf.setProperties({ title: `\xfe\xff${utf16}`, creator: 'HVAC Certificates' }).setLanguage('en-GB');
  for (const weight of ['regular', 'bold'] as const) {
    pdf.addFileToVFS(FACES[weight], fonts[weight]).addFont(FACES[weight], FACES[weight], 'normal', 'Identity-H');
  }

  const aliases = new Map([...bitmaps.keys()].map((key, n) => [key, `picture${n}`]));
  function drawImage(mark: ImageMark): void {
    const key = pictureKey(mark.picture);
    const bitmap = bitmaps.get(key);
    if (!bitmap) return noticeFor(mark).forEach(draw);
    try {
      // With no type named, jsPDF reads it from the bytes, and refuses what is not a picture.
      pdf.addImage(bitmap.bytes, 'UNKNOWN', mark.x, mark.y, mark.width, mark.height, aliases.get(key), 'FAST');
    } catch {
      noticeFor(mark, 'the picture is damaged').forEach(draw);
    }
  }
  function draw(mark: Mark): void {
    if (mark.kind === 'text') drawText(pdf, mark, rasterise);
    else if (mark.kind === 'box') drawBox(pdf, mark);
    else if (mark.kind === 'stroke') drawStroke(pdf, mark);
    else drawImage(mark);
  }

  pages.forEach((page, n) => {
    if (n > 0) pdf.addPage(format);
    page.forEach(draw);
  });
  return new Uint8Array(pdf.output('arraybuffer'));
}
