import type { jsPDF } from 'jspdf';
import type { TextMark, TextStyle } from '../layout/marks';
import { isInFont, textWidth } from '../layout/text';

/** A PNG of text in the device's own fonts. It is 1.4 times the text's size high, with the baseline 1.05 down. */
export type TextRasteriser = (text: string, style: TextStyle, maxWidth: number) => { png: string; width: number };

/** Spaces stay inside a run of another script, so that right-to-left words keep their order. */
function runsOf(line: string): { text: string; inFont: boolean }[] {
  const runs: { text: string; inFont: boolean }[] = [];
  for (const character of line) {
    const last = runs.at(-1);
    const inFont = isInFont(character);
    if (last && (last.inFont === inFont || character === ' ')) last.text += character;
    else runs.push({ text: character, inFont });
  }
  return runs;
}

/** With no fonts to draw on, each character is a box that holds its Unicode number. */
function drawNumbered(pdf: jsPDF, { text, x, y, size, colour }: TextMark): void {
  pdf
    .setDrawColor(colour)
    .setLineWidth(0.3)
    .setFontSize(size * 0.42);
  let left = x;
  for (const character of text) {
    const width = textWidth(character, { size });
    if (character !== ' ') {
      const digits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
      pdf.rect(left, y - size * 0.85, width * 0.92, size, 'S');
      pdf.text(digits.slice(0, -2), left + size * 0.16, y - size * 0.4);
      pdf.text(digits.slice(-2), left + size * 0.16, y + size * 0.03);
    }
    left += width;
  }
  pdf.setFontSize(size);
}

/** Tells a reader what the drawing says, so that it can be copied and searched for. */
function meaning(pdf: jsPDF, text: string, draw: () => void): void {
  const { write } = pdf.internal as unknown as { write(operators: string): void };
  const hex = text.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  write(`/Span <</ActualText <FEFF${hex}>>> BDC`);
  draw();
  write('EMC');
}

/** A line that holds characters which the embedded font lacks, and which jsPDF would leave out. */
export function drawMixedLine(pdf: jsPDF, mark: TextMark, rasterise: TextRasteriser | undefined): void {
  const { y, size } = mark;
  let { x } = mark;
  for (const { text, inFont } of runsOf(mark.text)) {
    let width = textWidth(text, mark);
    if (inFont) {
      pdf.text(text, x, y);
    } else if (rasterise) {
      const lettered = rasterise(text, mark, width);
      width = lettered.width;
      pdf.addImage(lettered.png, 'PNG', x, y - size * 1.05, width, size * 1.4, undefined, 'FAST');
      const filler = '.'.repeat(Math.max(1, Math.floor(width / textWidth('.', mark))));
      meaning(pdf, text, () =>
        pdf.saveGraphicsState().text(filler, x, y, { renderingMode: 'invisible' }).restoreGraphicsState(),
      );
    } else {
      meaning(pdf, text, () => drawNumbered(pdf, { ...mark, text, x }));
    }
    x += width;
  }
}
