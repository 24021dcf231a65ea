import type { SectionKey } from '../../certificates/form';
import { reportOf, type ReportBlock, type ReportSection } from '../../certificates/report';
import type { Certificate } from '../../certificates/records';
import { factRows, pair, proseRows, subheading, tableBlock, titled, underTitle, wideFactRows } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { HALF, WIDTH } from '../layout/style';
import { checklistBlock } from './checklist';

/** The cover says all that these hold. */
const ON_COVER: readonly SectionKey[] = ['customer', 'site', 'visit', 'nextService'];

/** The rest keep the editor's order, between these. */
const OPENING: readonly SectionKey[] = ['outdoor', 'fgas'];
const CLOSING: readonly SectionKey[] = ['checklist', 'parts'];

/** Set side by side when both are short. */
const PARTNERS: readonly (readonly [SectionKey, SectionKey])[] = [
  ['outdoor', 'fgas'],
  ['pressure', 'vacuum'],
  ['gas', 'leakCheck'],
  ['running', 'electrical'],
];

/** "Gas added" says more than the section's own title does. */
function retitled(section: ReportSection): ReportSection {
  const [only, second] = section.blocks;
  if (section.key !== 'gas' || second || only?.type !== 'rows') return section;
  return { ...section, title: only.title ?? section.title, blocks: [{ ...only, title: undefined }] };
}

function narrow(section: ReportSection): Block {
  const { title, blocks } = retitled(section);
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
      head: subheading(label, WIDTH),
      rows: proseRows(value),
    })),
  ];
}

function wide(section: ReportSection): Block[] {
  const { title, blocks } = retitled(section);
  return underTitle(title, blocks.flatMap(wideParts));
}

const tablesOf = ({ blocks }: ReportSection): ReportBlock[] => blocks.filter((block) => block.type === 'table');

function paired(left: ReportSection, right: ReportSection): Block[] | null {
  // The F-Gas summary belongs on page one however many outdoor modules there are.
  const modules = left.key === 'outdoor' ? tablesOf(left) : [];
  if (tablesOf(left).length + tablesOf(right).length > modules.length) return null;
  const both = pair(narrow(left), narrow(right));
  return both && [both, ...underTitle('Further outdoor modules', modules.flatMap(wideParts))];
}

/** The findings, which stand with the signatures, and all that comes between the cover and them. */
export function sectionBlocks(certificate: Certificate): { technical: Block[]; findings: Block[] } {
  const rank = ({ key }: ReportSection): number => CLOSING.indexOf(key) - (OPENING.includes(key) ? 1 : 0);
  const sections = reportOf(certificate).filter(({ key }) => !ON_COVER.includes(key));
  const waiting = sections.filter(({ key }) => key !== 'findings').sort((a, b) => rank(a) - rank(b));

  const technical: Block[] = [];
  for (let section = waiting.shift(); section; section = waiting.shift()) {
    const { key, title } = section;
    const partners = PARTNERS.find((keys) => keys.includes(key));
    const [next] = waiting;
    const both = next && partners?.includes(next.key) ? paired(section, next) : null;
    if (both) waiting.shift();
    technical.push(...(key === 'checklist' ? [checklistBlock(title, certificate.checklist)] : (both ?? wide(section))));
  }
  return { technical, findings: sections.filter(({ key }) => key === 'findings').flatMap(wide) };
}
