import type { Verdict, WordedConcern, Wording } from '../../certificates/wording/schema';
import { across, inTwos, paragraph, shifted } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { gap, inset, onPanel, overlay, stack, type Piece } from '../layout/marks';
import { HALF, WIDTH, ink, type } from '../layout/style';
import { textLines, textWidth } from '../layout/text';
import { symbol, type Shape } from './symbols';

const RESULTS: Record<string, { shape: Shape; fill: string }> = {
  pass: { shape: 'tick', fill: ink.pass },
  passWithDefects: { shape: 'alert', fill: ink.warn },
  contradictedPass: { shape: 'alert', fill: ink.warn },
  fail: { shape: 'cross', fill: ink.fail },
};
const BAND_HEIGHT = 44;
const RESULT_WIDTH = 160;

function titleRow({ title, subtitle, labels }: Wording, number: string): Piece {
  const numberWidth = Math.min(200, Math.max(90, textWidth(number, type.figure)));
  const width = WIDTH - numberWidth - 12;
  const reference = stack([
    paragraph(labels.number, type.label, numberWidth, 1),
    paragraph(number, type.figure, numberWidth, 1),
  ]);
  const heading = stack([paragraph(title, type.title, width), paragraph(subtitle, type.label, width)]);
  return overlay([heading, inset(reference, WIDTH - numberWidth, 6, 0)]);
}

function cell(label: string, value: string, width: number, colour?: string): Piece {
  const ofInk = colour ? { colour } : {};
  return stack([
    gap(8.5),
    paragraph(label, { ...type.label, ...ofInk }, width),
    paragraph(value, { ...type.figure, ...ofInk }, width),
  ]);
}

function resultCell({ kind, label, value, note }: Verdict): Piece {
  const look = RESULTS[kind ?? ''];
  const indent = look ? 41 : 14;
  const words = inset(cell(label, note ? `${value} – ${note}` : value, RESULT_WIDTH - indent, ink.paper), indent);
  const disc = { kind: 'box', x: 11, y: 11, width: 22, height: 22, radius: 11, fill: ink.paper } as const;
  const sign = look ? [disc, ...symbol(look.shape, 16, 16, 12, look.fill)] : [];
  return onPanel({ height: BAND_HEIGHT, marks: [...sign, ...words.marks] }, RESULT_WIDTH, {
    fill: look?.fill ?? ink.muted,
    radius: 5,
  });
}

function glanceBand({ result, glance }: Wording): Piece {
  const width = (WIDTH - RESULT_WIDTH) / glance.length;
  const cells = glance.map(({ label, value }, n) =>
    inset(cell(label, value, width - 14), RESULT_WIDTH + n * width + 14),
  );
  return onPanel(overlay([resultCell(result), ...cells]), WIDTH, { fill: ink.panel, radius: 5 });
}

function notice(text: string): Piece {
  const words = inset(paragraph(text, { ...type.strong, colour: ink.warn }, WIDTH - 24), 12, 4);
  return stack([gap(4), onPanel(words, WIDTH, { fill: ink.warnFill, radius: 4 })]);
}

const STATES: Record<string, { colour: string; fill: string; shape?: Shape }> = {
  open: { colour: ink.fail, fill: ink.failFill, shape: 'cross' },
  met: { colour: ink.warn, fill: ink.warnFill, shape: 'alert' },
};

/** A routine one is a line of small print, so that it never looks like an alarm. */
function concernRows({ state, title, note }: WordedConcern): Piece[] {
  const look = STATES[state];
  if (!look) return shifted(textLines(`${title}. ${note}`, type.label, WIDTH), 0, 4);
  const { colour, fill, shape } = look;
  const width = WIDTH - 36;
  const heading = textLines(title, { ...type.strong, colour }, width);
  const words = [...heading, ...(note ? textLines(note, type.body, width) : [])];
  const sign = { height: 0, marks: shape ? symbol(shape, 11, 1.6, 8, colour) : [] };
  const parts = across([[sign], shifted(words, 26)], gap(4), 4);
  const radius = parts.length > 1 ? 0 : 4;
  return shifted(
    parts.map((part) => onPanel(part, WIDTH, { fill, radius })),
    0,
    4,
  );
}

function party({ label, lines: [name = '', ...rest] }: Wording['parties'][number]): Piece[] {
  return [
    ...textLines(label, type.label, HALF),
    ...textLines(name, type.name, HALF),
    ...rest.flatMap((line) => textLines(line, type.body, HALF)),
  ];
}

/** What page one answers at a glance. `caveats` are about this copy, and come before the certificate's own notices. */
export function cover(wording: Wording, number: string, caveats: readonly string[]): Block[] {
  const notices = [...caveats, ...wording.notices.map(({ text }) => text)].map(notice);
  const all = wording.concerns ?? [];
  const concerns = all.filter(({ state }) => state in STATES).flatMap(concernRows);
  const routine = all.filter(({ state }) => !(state in STATES)).flatMap(concernRows);
  return [
    { rows: [titleRow(wording, number), gap(10), glanceBand(wording), ...concerns, ...notices, ...routine] },
    ...inTwos(wording.parties.map(party)).map((columns) => ({ rows: across(columns, gap(0), 0) })),
  ];
}
