import type { Verdict } from '../../certificates/wording/schema';
import { paragraph, ruled, shifted, twoColumns } from '../layout/blocks';
import type { Piece } from '../layout/marks';
import { HALF, WIDTH, ink, type } from '../layout/style';
import { textLines, textWidth } from '../layout/text';
import { symbol, type Shape } from './symbols';

const LOOKS: Record<string, { shape?: Shape; colour: string }> = {
  done: { shape: 'tick', colour: ink.pass },
  failed: { shape: 'cross', colour: ink.fail },
  notApplicable: { shape: 'dash', colour: ink.muted },
};

function itemRows({ kind, label, value, note = '' }: Verdict, width: number): Piece[] {
  const { shape, colour } = LOOKS[kind ?? ''] ?? { colour: ink.muted };
  const style = { ...type.label, colour, bold: kind === 'failed' };
  const room = width - 13 - Math.max(kind ? 30 : 56, textWidth(value, style) + 4);
  const words = [...textLines(label, type.body, room), ...(note.trim() ? textLines(note, type.label, width - 13) : [])];
  const sign = { height: 0, marks: shape ? symbol(shape, 0, 2.2, 7, colour) : [] };
  return ruled([[sign], shifted(words, 13), shifted([paragraph(value, style, width, 1)], 0, 0.5)], width);
}

export function checkRows(checks: readonly Verdict[]): Piece[] {
  const halves = checks.flatMap((check) => itemRows(check, HALF));
  const brief = halves.length === checks.length && halves.every(({ height }) => height < 70);
  return brief ? twoColumns(halves) : checks.flatMap((check) => itemRows(check, WIDTH));
}
