import { INK_BOX, PEN_WIDTH, readStrokes } from '../../certificates/ink';
import type { Signature } from '../../certificates/records';
import type { Signatory, Wording } from '../../certificates/wording/schema';
import { across, inTwos, paragraph, titled } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { fitted, gap, inset, rule, stack, type Mark, type Piece } from '../layout/marks';
import { HALF, WIDTH, ink, type } from '../layout/style';
import { lineHeight, textLines } from '../layout/text';

/** By signatory's key. */
export type Signatures = Record<string, Signature | null>;

const ROOM = { width: 200, height: 44 };

function drawn(signature: Signature, role: string): Mark[] {
  const { png, strokes = '', width, height } = signature;
  if (png) return [fitted({ role: 'signature', png }, `${role}’s signature`, signature, ROOM, 0)];
  const scale = Math.min(ROOM.width / Math.max(width, INK_BOX.width), ROOM.height / Math.max(height, INK_BOX.height));
  return readStrokes(strokes).map((points) => ({
    kind: 'stroke',
    x: 0,
    y: (ROOM.height - height * scale) / 2,
    points: points.map(([x, y]) => [x * scale, y * scale]),
    curved: true,
    colour: ink.heading,
    weight: PEN_WIDTH * scale,
  }));
}

function signatory(
  { key, role, statement, unsigned = '', name, lines }: Signatory,
  signatures: Signatures,
  statementHeight: number,
): Piece[] {
  const signature = signatures[key];
  const declaration = paragraph(statement, type.label, HALF);
  const absence = paragraph(unsigned, type.label, HALF);
  return [
    { ...declaration, height: statementHeight + 3 },
    signature
      ? { height: ROOM.height + 2, marks: drawn(signature, role) }
      : inset(absence, 0, Math.max(0, ROOM.height - absence.height), 2),
    stack([rule(HALF, ink.muted), gap(3)]),
    ...(name ? textLines(name, type.strong, HALF) : []),
    ...lines.flatMap((line) => textLines(line, type.label, HALF)),
  ];
}

/** The declarations stay on the page with the signatures that make them, and the closing notes with the last of those. */
export function signOff({ title, signatories }: Wording['signOff'], signatures: Signatures, closing: string[]): Block {
  const note = inset(paragraph(closing.filter(Boolean).join(' '), type.small, WIDTH), 0, 7, 0);
  const heights = signatories.map(({ statement }) => paragraph(statement, type.label, HALF).height);
  const tallest = Math.max(2 * lineHeight(type.label), ...heights);
  const pairs = inTwos(signatories.map((signer) => signatory(signer, signatures, tallest)));
  return titled(
    title,
    pairs.flatMap((columns, n) => across(columns, n === pairs.length - 1 ? note : gap(4), 4)),
  );
}
