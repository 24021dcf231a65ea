import { ANSWERS } from '../../certificates/sections/checks';
import type { ChecklistItem } from '../../certificates/records';
import { paragraph, ruled, shifted, titled, twoColumns } from '../layout/blocks';
import type { Block } from '../layout/flow';
import type { Piece } from '../layout/marks';
import { HALF, WIDTH, ink, type } from '../layout/style';
import { textLines } from '../layout/text';
import { symbol, type Shape } from './symbols';

const LOOKS: Record<NonNullable<ChecklistItem['answer']> | 'none', { shape?: Shape; colour: string }> = {
  done: { shape: 'tick', colour: ink.pass },
  failed: { shape: 'cross', colour: ink.fail },
  notApplicable: { shape: 'dash', colour: ink.muted },
  none: { colour: ink.muted },
};

function itemRows({ label, answer, note }: ChecklistItem, width: number): Piece[] {
  const { shape, colour } = LOOKS[answer ?? 'none'];
  const word = answer ? ANSWERS[answer] : 'Not recorded';
  const room = width - 13 - (answer ? 30 : 56);
  const words = [...textLines(label, type.body, room), ...(note.trim() ? textLines(note, type.label, width - 13) : [])];
  const verdict = paragraph(word, { ...type.label, colour, bold: answer === 'failed' }, width, 1);
  const sign = { height: 0, marks: shape ? symbol(shape, 0, 2.2, 7, colour) : [] };
  return ruled([[sign], shifted(words, 13), shifted([verdict], 0, 0.5)], width);
}

export function checklistBlock(title: string, items: readonly ChecklistItem[]): Block {
  const halves = items.flatMap((item) => itemRows(item, HALF));
  const brief = halves.length === items.length && halves.every(({ height }) => height < 70);
  return titled(title, brief ? twoColumns(halves) : items.flatMap((item) => itemRows(item, WIDTH)));
}
