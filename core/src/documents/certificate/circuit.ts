import type { Circuit, CircuitPart } from '../../certificates/wording/schema';
import { paragraph, proseRows } from '../layout/blocks';
import {
  gap,
  inset,
  onPanel,
  overlay,
  stack,
  type BoxMark,
  type Mark,
  type Piece,
  type TextStyle,
} from '../layout/marks';
import { WIDTH, ink, type } from '../layout/style';
import { shortened, wrap } from '../layout/text';

type Branch = Circuit['branches'][number];

/** Places for heads across the page. */
const SLOTS = 8;
/** The main pipe runs down the left, and feeds each row from above. */
const MAIN_X = 4;
const INDENT = 14;
const SPACE = 5;
const DROP = 7;
const ROW_GAP = 7;
const BAR_MIDDLE = 7;
const OUTDOOR_SLOTS = 2;

const NAME = { ...type.subheading, size: 7.5 };
const DETAIL = { ...type.small, size: 6.5 };
const OUTDOOR = { fill: ink.heading };
const BOX = { fill: ink.panel, stroke: ink.heading };

function pipe(x: number, y: number, toX: number, toY: number, weight: number = 1.2): Mark {
  const end = [toX - x, toY - y] as const;
  return { kind: 'stroke', x, y, points: [[0, 0], end], colour: ink.heading, weight };
}

const drawing = (height: number, ...marks: Mark[]): Piece => ({ height, marks });

/** The tables give every word in full, so a drawing may cut them short. */
const oneLine = (text: string, style: TextStyle, width: number, across: number = 0.5): Piece =>
  paragraph(shortened(text, style, width), style, width, across);

function bar({ name, lines }: CircuitPart, width: number, look: Pick<BoxMark, 'fill' | 'stroke'>): Piece {
  const style = look === OUTDOOR ? { ...NAME, colour: ink.paper } : NAME;
  const words = width > WIDTH / SLOTS ? [name, ...lines].join(' · ') : name;
  return onPanel(inset(oneLine(words, style, width - 6), 3, 2), width, { ...look, radius: 3 });
}

function headWords({ name, lines }: CircuitPart, width: number): Piece {
  const [first = '', ...rest] = wrap(lines.join(', '), DETAIL, width);
  const room = [first, rest.join(' ')].filter(Boolean).map((line) => oneLine(line, DETAIL, width));
  return stack([oneLine(name, NAME, width), ...room]);
}

/** Branches in rows of `SLOTS` places. One with more heads than that carries on in the next row. */
function inRows(branches: readonly Branch[]): Branch[][] {
  const rows: Branch[][] = [];
  let free = 0;
  for (const branch of branches) {
    for (let from = 0; from === 0 || from < branch.heads.length; from += SLOTS) {
      const heads = branch.heads.slice(from, from + SLOTS);
      const places = Math.max(1, heads.length);
      // One that is joined to nothing stands clear of the pipes that feed the others.
      if (places > free || branch.kind === 'unknown') {
        rows.push([]);
        free = SLOTS;
      }
      rows.at(-1)?.push({ ...branch, heads, name: from > 0 ? `${branch.name} (continued)` : branch.name });
      free -= places;
    }
  }
  return rows;
}

const placesOf = ({ heads }: Branch): number => Math.max(1, heads.length);
const isFed = ({ kind }: Branch): boolean => kind === 'box' || kind === 'pipe';

/** What the heads hang from. They hang straight from the row's own pipe when there is nothing between. */
function topOf(branch: Branch, width: number, fromSide: boolean): Piece {
  if (branch.kind === 'pipe') return gap(0);
  if (branch.kind === 'outdoor') return bar(branch, width, OUTDOOR);
  if (branch.kind !== 'box') return inset(oneLine(branch.name, NAME, WIDTH - INDENT, 0), 0, 0, 2);
  if (fromSide) return bar(branch, width, BOX);
  return stack([drawing(DROP, pipe(width / 2, 0, width / 2, DROP)), bar(branch, width, BOX)]);
}

/** A box with a row to itself is fed at its side. */
const isFedFromSide = (row: readonly Branch[]): boolean => row.length === 1 && row[0]?.kind === 'box';

/** How far down its row the feed leaves the main pipe. */
const feedY = (row: readonly Branch[]): number => ROW_GAP + (isFedFromSide(row) ? BAR_MIDDLE : 0);

function branchRow(row: readonly Branch[], slot: number, left: number): Piece {
  const tile = slot - SPACE;
  const heads = row.flatMap((branch) => branch.heads);
  const tallest = Math.max(0, ...heads.map((head) => headWords(head, tile - 4).height));
  const linkOf = ({ link }: Branch['heads'][number]): Piece =>
    inset(stack(link.slice(0, 3).map((line) => oneLine(line, DETAIL, tile - 9, 0))), 9, 1.5);
  const drop = Math.max(DROP + 2, ...heads.map((head) => linkOf(head).height));
  let [x, reach] = [left, MAIN_X];
  const pieces = row.map((branch) => {
    const [start, width] = [x, placesOf(branch) * slot - SPACE];
    x += width + SPACE;
    if (isFedFromSide(row)) reach = start;
    else if (isFed(branch)) reach = start + (branch.kind === 'box' ? width / 2 : width - tile + 6);
    const hanging = branch.heads.map((head, n) => {
      const line = drawing(drop, ...(branch.kind === 'unknown' ? [] : [pipe(6, 0, 6, drop, 0.8)]));
      const words = inset({ ...headWords(head, tile - 4), height: tallest }, 2, 2.5);
      const unit = onPanel(words, tile, { stroke: ink.muted, radius: 3 });
      return inset(stack([overlay([line, linkOf(head)]), unit]), n * slot);
    });
    return inset(stack([topOf(branch, width, isFedFromSide(row)), overlay(hanging)]), start);
  });
  const feed = row.some(isFed) ? [pipe(MAIN_X, feedY(row), reach, feedY(row))] : [];
  return overlay([drawing(0, ...feed), inset(overlay(pieces), 0, ROW_GAP, 0)]);
}

function outdoorRows(outdoor: readonly CircuitPart[], slot: number): Piece[] {
  const [across, step] = [SLOTS / OUTDOOR_SLOTS, OUTDOOR_SLOTS * slot];
  const width = step - SPACE;
  const paper = { colour: ink.paper };
  return Array.from({ length: Math.ceil(outdoor.length / across) }, (_, row) => {
    const modules = outdoor.slice(row * across, (row + 1) * across).map(({ name, lines }) => {
      const details = lines.map((line) => oneLine(line, { ...type.small, ...paper }, width - 6));
      return inset(stack([oneLine(name, { ...NAME, ...paper }, width - 6), ...details]), 3, 4);
    });
    const { height } = overlay(modules);
    const middle = (n: number): number => INDENT + n * step + width / 2;
    const joint = height + DROP;
    return overlay([
      drawing(joint, pipe(MAIN_X, joint, middle(modules.length - 1), joint)),
      ...modules.map((words, n) =>
        overlay([
          drawing(0, pipe(middle(n), height, middle(n), joint)),
          inset(onPanel({ ...words, height }, width, { ...OUTDOOR, radius: 3 }), INDENT + n * step),
        ]),
      ),
    ]);
  }).map((row) => inset(row, 0, ROW_GAP, 0));
}

/** A page may end between any two rows, and the main pipe then runs on. */
export function circuitRows({ outdoor, branches, notes }: Circuit): Piece[] {
  const rows = inRows(branches);
  const left = outdoor.length > 0 ? INDENT : 0;
  const room = WIDTH + SPACE - left - 1;
  const widest = Math.max(4, ...rows.map((row) => row.reduce((sum, branch) => sum + placesOf(branch), 0)));
  const modules = outdoorRows(outdoor, room / SLOTS);
  const pieces = [...modules, ...rows.map((row) => branchRow(row, room / widest, left))];
  const lastFed = modules.length + rows.findLastIndex((row) => row.some(isFed));
  const joined = pieces.map((piece, n) => {
    if (n === 0 || n > lastFed) return piece;
    const end = n === lastFed && n >= modules.length ? feedY(rows[n - modules.length] ?? []) : piece.height;
    return overlay([piece, drawing(0, pipe(MAIN_X, 0, MAIN_X, end))]);
  });
  // The notes stand beside the outdoor modules when those leave room.
  const used = INDENT + (outdoor.length * OUTDOOR_SLOTS * room) / SLOTS + SPACE;
  const [top, ...rest] = joined;
  const beside = used > INDENT + SPACE && used < WIDTH * 0.6;
  const aside = beside && inset(paragraph(notes.join('\n'), type.small, WIDTH - used), used, ROW_GAP - 1, 0);
  if (top && aside && aside.height <= top.height) return [overlay([top, aside]), ...rest];
  return [...joined, ...proseRows(notes.join(' '), WIDTH, type.small)];
}
