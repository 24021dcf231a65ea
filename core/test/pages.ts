import { PAGE } from '../src/documents/layout/marks';
import { MARGIN } from '../src/documents/layout/style';

export const lines = (page) => page.filter(({ kind }) => kind === 'text').map(({ text }) => text);
export const textOf = (page) => lines(page).join(' ');
export const squeezed = (text) => text.replace(/\s/g, '');

function frameOf(mark) {
  if (mark.kind === 'text') return { ...mark, y: mark.y - mark.size * 0.8, height: mark.size };
  return mark;
}

/** Words and pictures that leave the margins or overlap. */
export function faultsOn(page) {
  const frames = page
    .filter(({ kind }) => kind === 'text' || kind === 'image')
    .map(frameOf)
    .sort((a, b) => a.y - b.y);
  const faults = [];
  frames.forEach((a, n) => {
    const inside =
      a.x >= MARGIN - 0.1 &&
      a.x + a.width <= PAGE.width - MARGIN + 0.1 &&
      a.y >= 15 &&
      a.y + a.height <= PAGE.height - 20;
    if (!inside) faults.push(`outside the margins: ${a.text ?? a.name}`);
    for (let m = n + 1; frames[m]?.y < a.y + a.height - 0.1; m++) {
      const b = frames[m];
      if (a.x < b.x + b.width - 0.1 && b.x < a.x + a.width - 0.1)
        faults.push(`${a.text ?? a.name} overlaps ${b.text ?? b.name}`);
    }
  });
  return faults;
}
