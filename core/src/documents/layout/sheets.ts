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
const FOOTER_LINES = 3;

function letterhead({ brand, registration }: Stationery): Block {
  const width = WIDTH - LOGO_ROOM.width - 20;
  const contact = [brand.phone, brand.email].filter(Boolean).join('  ·  ');
  const registered = brand.fgasCertNo && `${registration} ${brand.fgasCertNo}`;
  const details = [brand.address.trim().replace(/,?\s*\n\s*/g, ', '), contact, registered]
    .filter(Boolean)
    .flatMap((text) => textLines(text, type.label, width, 1));
  const columns = brand.logo
    ? [
        [
          {
            height: LOGO_ROOM.height,
            marks: [fitted({ role: 'logo', ref: brand.logo }, 'Logo', brand.logo, LOGO_ROOM, 0)],
          },
        ],
        shifted([...textLines(brand.name, type.figure, width, 1), gap(2), ...details], WIDTH - width, 3),
      ]
    : [textLines(brand.name, { ...type.title, size: 15 }, LOGO_ROOM.width + 10), shifted(details, WIDTH - width, 3)];
  return { rows: across(columns, inset(rule(WIDTH, accentOf(brand.accentColour), 2.5), 0, 9, 0), 0) };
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
  const small = textLines(brand.footerText.replace(/\s+/g, ' '), type.small, WIDTH).filter(({ marks }) => marks.length);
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
