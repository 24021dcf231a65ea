import type { SectionKey } from '../../certificate/form';
import { reportOf, type ReportBlock, type ReportSection } from '../../certificate/report';
import type { Certificate } from '../../certificate/types';
import { factRows, pair, proseRows, subheading, tableBlock, titled, underTitle, wideFactRows } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { HALF, WIDTH } from '../layout/style';
import { checklistBlock } from './checklist';

/** The cover says all that these hold. */
const ON_COVER: readonly SectionKey[] = ['customer', 'site', 'visit', 'nextService'];

/** Set side by side when both are short. */
const PARTNERS: readonly (readonly [SectionKey, SectionKey])[] = [
  ['outdoor', 'fgas'],
  ['pressure', 'vacuum'],
  ['gas', 'leakCheck'],
  ['running', 'electrical'],
];

function narrow({ key, title, blocks }: ReportSection): Block {
  const [only] = blocks;
  // "Gas added" says more than the section's own title does.
  if (key === 'gas' && blocks.length === 1 && only?.type === 'rows')
    return titled(only.title ?? title, factRows(only.rows, HALF), HALF);
  const rows = blocks.flatMap((block) =>
    block.type === 'rows'
      ? [...(block.title ? [subheading(block.title, HALF)] : []), ...factRows(block.rows, HALF)]
      : [],
  );
  return titled(title, rows, HALF);
}

function wideParts(block: ReportBlock): Block[] {
  if (block.type === 'table') return [tableBlock(block)];
  const short = block.rows.filter(({ long }) => !long);
  const long = block.rows.filter(({ long }) => long);
  return [
    { head: block.title ? subheading(block.title, WIDTH) : undefined, rows: wideFactRows(short) },
    ...long.map(({ label, value }) => ({
      head: subheading(block.title && short.length === 0 ? `${block.title}: ${label}` : label, WIDTH),
      rows: proseRows(value),
    })),
  ];
}

const tablesOf = ({ blocks }: ReportSection): ReportBlock[] => blocks.filter((block) => block.type === 'table');

function paired(left: ReportSection, right: ReportSection): Block[] | null {
  // The F-Gas summary belongs on page one however many outdoor modules there are.
  const modules = left.key === 'outdoor' ? tablesOf(left) : [];
  if (tablesOf(left).length + tablesOf(right).length > modules.length) return null;
  const both = pair(narrow(left), narrow(right));
  return both && [both, ...underTitle('Further outdoor modules', modules.flatMap(wideParts))];
}

/** Every section that the certificate's own declarations give, in their order. */
export function sectionBlocks(certificate: Certificate): Block[] {
  const waiting = reportOf(certificate).filter(({ key }) => !ON_COVER.includes(key));
  const fgas = waiting.findIndex(({ key }) => key === 'fgas');
  if (fgas > 0) waiting.splice(1, 0, ...waiting.splice(fgas, 1));

  const blocks: Block[] = [];
  for (let section = waiting.shift(); section; section = waiting.shift()) {
    const { key, title } = section;
    const partners = PARTNERS.find((keys) => keys.includes(key));
    const [next] = waiting;
    const both = next && partners?.includes(next.key) ? paired(section, next) : null;
    if (both) waiting.shift();
    if (key === 'checklist') blocks.push(checklistBlock(title, certificate.checklist));
    else blocks.push(...(both ?? underTitle(title, section.blocks.flatMap(wideParts))));
  }
  return blocks;
}
