import type { WordedBlock, WordedSection } from '../../certificates/wording/schema';
import { factRows, pair, proseRows, subheading, titled, underTitle, wideFactRows } from '../layout/blocks';
import { together, wholeBlock, type Block } from '../layout/flow';
import { gap, stack } from '../layout/marks';
import { HALF, WIDTH } from '../layout/style';
import { tableBlock } from '../layout/table';
import { checkRows } from './checklist';
import { circuitRows } from './circuit';

type Rows = Extract<WordedBlock, { type: 'rows' }>;

/** Other sections keep their order, between these. */
const OPENING: readonly string[] = ['outdoor', 'fgas', 'job'];
const CLOSING: readonly string[] = ['checklist', 'parts'];

/** Set side by side when they are short. A third stands beneath the second. */
const PARTNERS: readonly (readonly string[])[] = [
  ['outdoor', 'fgas', 'job'],
  ['outdoor', 'fgas'],
  ['charge', 'safety'],
  ['pressure', 'vacuum'],
  ['gas', 'leakCheck'],
  ['leakCheck', 'gas'],
  ['leakCheck', 'startUp'],
  ['running', 'electrical'],
];

/** Columns that differ by more than this leave too large a hole beside each other. */
const MOST_UNEVEN = 100;
/** Up to these heights, they are not divided between pages. */
const WHOLE_SECTION = 140;
const WHOLE_DRAWING = 360;

const narrowRows = ({ title, rows }: Rows): Block['rows'] => [
  ...(title ? [subheading(title, HALF)] : []),
  ...factRows(rows, HALF),
];

function narrow(sections: readonly WordedSection[]): Block {
  const each = sections.map(({ title, blocks }) =>
    wholeBlock(
      titled(
        title,
        blocks.flatMap((block) => (block.type === 'rows' ? narrowRows(block) : [])),
        HALF,
      ),
    ),
  );
  return { rows: [stack(each.flatMap((piece, n) => (n > 0 ? [gap(9), piece] : piece)))] };
}

const unevenness = (left: Block, right: Block): number => Math.abs(wholeBlock(left).height - wholeBlock(right).height);

function wideParts(block: WordedBlock): Block[] {
  if (block.type === 'table') return [tableBlock(block)];
  if (block.type === 'circuit') return [{ rows: circuitRows(block) }];
  if (block.type === 'checks') return [{ rows: checkRows(block.checks) }];
  const short = block.rows.filter(({ long }) => !long);
  const long = block.rows.filter(({ long }) => long);
  return [
    { head: block.title ? subheading(block.title, WIDTH) : undefined, rows: wideFactRows(short) },
    ...long.map(({ label, value }) => ({
      head: subheading(label, WIDTH),
      rows: proseRows(value),
    })),
  ];
}

const isShort = (block: WordedBlock | undefined): block is Rows =>
  block?.type === 'rows' && !block.rows.some(({ long }) => long);

/** Neighbours of one kind, such as two runs or two cylinders, are compared side by side. Untitled ones run together. */
function wide({ title, blocks }: WordedSection): Block[] {
  const waiting = [...blocks];
  const parts: Block[] = [];
  for (let block = waiting.shift(); block; block = waiting.shift()) {
    const [next] = waiting;
    if (isShort(block) && isShort(next) && !block.title && !next.title) {
      waiting[0] = { ...next, rows: [...block.rows, ...next.rows] };
      continue;
    }
    const alike = isShort(block) && isShort(next) && block.title && next.title;
    const [left, right] = alike ? [block, next].map((rows) => ({ rows: narrowRows(rows as Rows) })) : [];
    const both = left && right && unevenness(left, right) < MOST_UNEVEN / 2 && pair(left, right);
    if (both) waiting.shift();
    parts.push(...(both ? [both] : wideParts(block)));
  }
  const drawn = blocks.some(({ type }) => type === 'circuit');
  return together(underTitle(title, parts), drawn ? WHOLE_DRAWING : WHOLE_SECTION);
}

function paired(sections: readonly WordedSection[]): Block[] | null {
  // The F-Gas summary belongs on page one however many outdoor modules there are, so their table follows the pair.
  const broad = sections.flatMap(({ blocks }) => blocks).filter((block) => block.type !== 'rows');
  const apart = broad.flatMap((block) => (block.type === 'table' && block.title ? { title: block.title, block } : []));
  const [left, right] = [narrow(sections.slice(0, 1)), narrow(sections.slice(1))];
  const both = apart.length === broad.length && unevenness(left, right) <= MOST_UNEVEN && pair(left, right);
  return both ? [both, ...apart.flatMap(({ title, block }) => underTitle(title, wideParts(block)))] : null;
}

/** The blocks of the first few sections, and how many of them that is. */
function leading(waiting: readonly WordedSection[]): [Block[], number] {
  for (const keys of PARTNERS) {
    const both = keys.every((key, n) => waiting[n]?.key === key) && paired(waiting.slice(0, keys.length));
    if (both) return [both, keys.length];
  }
  return [waiting.slice(0, 1).flatMap(wide), 1];
}

/** The findings, which stand with the signatures, and all that comes between the cover and them. */
export function sectionBlocks(sections: readonly WordedSection[]): { technical: Block[]; findings: Block[] } {
  const rank = ({ key }: WordedSection): number =>
    OPENING.includes(key) ? OPENING.indexOf(key) - OPENING.length : CLOSING.indexOf(key) + 1;
  const waiting = sections.filter(({ key }) => key !== 'findings').sort((a, b) => rank(a) - rank(b));

  const technical: Block[] = [];
  while (waiting.length > 0) {
    const [blocks, count] = leading(waiting);
    technical.push(...blocks);
    waiting.splice(0, count);
  }
  return { technical, findings: sections.filter(({ key }) => key === 'findings').flatMap(wide) };
}
