import type { WordedBlock, WordedSection } from '../../certificates/wording/schema';
import { factRows, pair, proseRows, subheading, titled, underTitle, wideFactRows } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { HALF, WIDTH } from '../layout/style';
import { tableBlock } from '../layout/table';
import { checkRows } from './checklist';
import { circuitRows } from './circuit';

/** Other sections keep their order, between these. */
const OPENING: readonly string[] = ['outdoor', 'fgas'];
const CLOSING: readonly string[] = ['checklist', 'parts'];

/** Set side by side when both are short. */
const PARTNERS: readonly (readonly [string, string])[] = [
  ['outdoor', 'fgas'],
  ['pressure', 'vacuum'],
  ['gas', 'leakCheck'],
  ['running', 'electrical'],
];

function narrow({ title, blocks }: WordedSection): Block {
  const rows = blocks.flatMap((block) =>
    block.type === 'rows'
      ? [...(block.title ? [subheading(block.title, HALF)] : []), ...factRows(block.rows, HALF)]
      : [],
  );
  return titled(title, rows, HALF);
}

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

const wide = ({ title, blocks }: WordedSection): Block[] => underTitle(title, blocks.flatMap(wideParts));

function paired(left: WordedSection, right: WordedSection): Block[] | null {
  // The F-Gas summary belongs on page one however many outdoor modules there are, so their table follows the pair.
  const broad = [...left.blocks, ...right.blocks].filter((block) => block.type !== 'rows');
  const apart = broad.flatMap((block) => (block.type === 'table' && block.title ? { title: block.title, block } : []));
  const both = apart.length === broad.length && pair(narrow(left), narrow(right));
  return both ? [both, ...apart.flatMap(({ title, block }) => underTitle(title, wideParts(block)))] : null;
}

/** The findings, which stand with the signatures, and all that comes between the cover and them. */
export function sectionBlocks(sections: readonly WordedSection[]): { technical: Block[]; findings: Block[] } {
  const rank = ({ key }: WordedSection): number => CLOSING.indexOf(key) - (OPENING.includes(key) ? 1 : 0);
  const waiting = sections.filter(({ key }) => key !== 'findings').sort((a, b) => rank(a) - rank(b));

  const technical: Block[] = [];
  for (let section = waiting.shift(); section; section = waiting.shift()) {
    const { key } = section;
    const partners = PARTNERS.find((keys) => keys.includes(key));
    const [next] = waiting;
    const both = next && partners?.includes(next.key) ? paired(section, next) : null;
    if (both) waiting.shift();
    technical.push(...(both ?? wide(section)));
  }
  return { technical, findings: sections.filter(({ key }) => key === 'findings').flatMap(wide) };
}
