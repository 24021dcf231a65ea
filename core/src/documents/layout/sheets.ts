import type { Snapshot } from '../../certificates/records';
import { accentOf } from '../accent';
import { across, paragraph, shifted } from './blocks';
import { paginate, type Block } from './flow';
import {
  PAGE,
  fitted,
  gap,
  inset,
  moved,
  onPanel,
  overlay,
  rule,
  stack,
  type Mark,
  type Page,
  type Piece,
} from './marks';
import { MARGIN, WIDTH, ink, type } from './style';
import { shortened, textLines, textWidth } from './text';

export type Brand = Snapshot['company'];

/** What every page of a document carries around its content. */
export interface Stationery {
  brand: Brand;
  /** At the head of later pages. */
  title: string;
  /** At the foot of every page. */
  reference: string;
  /** Stands before the company's F-Gas certificate number. */
  registration: string;
  /** A warning at the head of every page. */
  marking?: string;
}

const TOP = 35;
const FOOT = PAGE.height - 24;
const LOGO_ROOM = { width: 180, height: 58 };
const FOOTER_LINES = 4;
/** Between the company's name and its neighbour, and ample for an engine that sets the name a little wider. */
const CLEAR = 20;

function letterhead({ brand, registration }: Stationery): Block {
  const contact = [brand.phone, brand.email].filter(Boolean).join('  ·  ');
  const registered = brand.fgasCertNo && `${registration} ${brand.fgasCertNo}`;
  const texts = [brand.address.trim().replace(/,?\s*\n\s*/g, ', '), contact, registered].filter(Boolean);
  const details = (width: number): Piece[] => texts.flatMap((text) => textLines(text, type.label, width, 1));
  const below = inset(rule(WIDTH, accentOf(brand.accentColour), 2.5), 0, 9, 0);
  if (brand.logo) {
    const logo = fitted({ role: 'logo', ref: brand.logo }, 'Logo', brand.logo, LOGO_ROOM, 0);
    // A narrow logo keeps room enough for the notice that it is missing.
    const taken = Math.max(logo.width, LOGO_ROOM.width / 2);
    const width = WIDTH - taken - CLEAR;
    const words = [...textLines(brand.name, type.figure, width, 1), gap(2), ...details(width)];
    const picture = { height: LOGO_ROOM.height, marks: [{ ...logo, room: { ...logo.room, width: taken } }] };
    return { rows: across([[picture], shifted(words, WIDTH - width, 3)], below, 0) };
  }
  // The name has all the room that the details leave, and they wrap first.
  const style = { ...type.title, size: 15 };
  const needed = Math.max(0, ...texts.map((text) => textWidth(text, type.label)));
  const left = WIDTH - CLEAR - textWidth(brand.name, style);
  const width = Math.min(needed + 1, Math.max(left, LOGO_ROOM.width + 20));
  const name = textLines(brand.name, style, WIDTH - width - CLEAR);
  return { rows: across([name, shifted(details(width), WIDTH - width, 3)], below, 0) };
}

function runningHead({ brand, title }: Stationery): Piece {
  const name = shortened(brand.name, type.strong, WIDTH * 0.45);
  const room = WIDTH - textWidth(name, type.strong) - 20;
  return stack([
    overlay([paragraph(name, type.strong, WIDTH), paragraph(shortened(title, type.body, room), type.body, WIDTH, 1)]),
    gap(4),
    rule(WIDTH, accentOf(brand.accentColour), 1.5),
    gap(10),
  ]);
}

/** It stands in the top margin, so a draft has the same pages as the certificate that it becomes. */
function banner(marking: string | undefined): Mark[] {
  if (!marking) return [];
  const style = { ...type.strong, colour: ink.warn };
  const words = inset(paragraph(shortened(marking, style, WIDTH - 16), style, WIDTH, 0.5), 0, 1.5);
  return moved(onPanel(words, WIDTH, { fill: ink.warnFill, stroke: ink.warn, radius: 3 }).marks, MARGIN, 15);
}

/** Lays blocks out on A4 pages, under the letterhead, and numbers the pages. */
export function layOut(stationery: Stationery, blocks: readonly Block[]): Page[] {
  const { brand, reference } = stationery;
  const small = textLines(brand.footerText, type.small, WIDTH).filter(({ marks }) => marks.length);
  // Footer text too long to repeat on each page closes the document instead.
  const repeats = small.length <= FOOTER_LINES;
  const footer = (count: string): Piece =>
    stack([
      ...(repeats ? small : []),
      gap(3),
      rule(WIDTH, ink.line),
      gap(4),
      overlay([
        paragraph(shortened(reference, type.small, WIDTH - 90), type.small, WIDTH),
        paragraph(count, type.column, WIDTH, 1),
      ]),
    ]);
  const laterHead = runningHead(stationery);
  const footTop = FOOT - footer('').height;
  const area = { x: MARGIN, firstTop: TOP, top: TOP + laterHead.height, bottom: footTop - 8 };
  const pages = paginate([letterhead(stationery), ...blocks, { rows: repeats ? [] : small }], area);
  return pages.map((page, n) => [
    ...banner(stationery.marking),
    ...moved(n === 0 ? [] : laterHead.marks, MARGIN, TOP),
    ...page,
    ...moved(footer(`Page ${n + 1} of ${pages.length}`).marks, MARGIN, footTop),
  ]);
}
