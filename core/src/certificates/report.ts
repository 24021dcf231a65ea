import { formatDate } from '../dates/dates';
import { formatUkTime } from '../dates/ukTime';
import type { ChoiceField, Field, Group } from './fields';
import { printedFigure } from './figures';
import { sectionsOf, type SectionKey } from './form';
import { valueAt } from './paths';
import type { Certificate } from './records';
import type { Fact, WordedBlock, WordedSection } from './wording/schema';

const NOT_PERFORMED = 'N/A – Not Performed';

/** Columns that nobody filled are left out of a table. */
type ReportBlock = Extract<WordedBlock, { type: 'rows' | 'table' }>;

export interface ReportSection extends WordedSection {
  key: SectionKey;
  blocks: ReportBlock[];
}

/** Choices that have a value from the start, and say nothing unless something else in their section is filled in. */
const PRESET: ReadonlySet<string> = new Set(['equipment.system', 'electrical.phases']);

const chosen = (certificate: Certificate, { options, path }: ChoiceField): ChoiceField['options'][number] | undefined =>
  options.find(({ value }) => value === valueAt(certificate, path));

/** A field's value as documents show it. Blank when there is none: nothing is ever made up. */
export function printedValue(certificate: Certificate, field: Field): string {
  if (field.printed !== undefined) return field.printed;
  const value = valueAt(certificate, field.path);
  if (value === null) return '';
  switch (field.kind) {
    case 'figure':
      return printedFigure(certificate, field);
    case 'text':
      return (value as string).trim();
    case 'choice':
      return chosen(certificate, field)?.label ?? String(value);
    case 'flag':
      return value ? 'Yes' : '';
    case 'date':
      return formatDate(value as string);
    case 'instant':
      return formatUkTime(value as string);
    case 'signature':
      return '';
  }
}

function rowsBlock(certificate: Certificate, { title, fields, worked = [] }: Group): ReportBlock[] {
  const entered = fields.flatMap((field): Fact[] => {
    const value = printedValue(certificate, field);
    if (value === '') return [];
    const long = field.kind === 'text' && field.entry === 'long';
    const failed = field.kind === 'choice' && chosen(certificate, field)?.failure;
    return [{ label: field.label, value, ...(long && { long }), ...(failed && { alert: true }) }];
  });
  const rows = [...entered, ...worked];
  return rows.length > 0 ? [{ type: 'rows', title, rows }] : [];
}

function tableBlock(certificate: Certificate, groups: readonly Group[]): ReportBlock[] {
  const rows = groups
    .map(({ row, fields }) => [row?.name ?? '', ...fields.map((field) => printedValue(certificate, field))])
    .filter((cells) => cells.slice(1).some(Boolean));
  const [first] = groups;
  if (!first?.row || rows.length === 0) return [];
  const used = (cells: string[]): string[] => cells.filter((_, column) => rows.some((row) => row[column]));
  const columns = [first.row.heading, ...first.fields.map(({ label }) => label)];
  return [{ type: 'table', columns: used(columns), rows: rows.map(used) }];
}

function blocksOf(certificate: Certificate, groups: readonly Group[]): ReportBlock[] {
  return groups.flatMap((group, index) => {
    if (!group.row) return rowsBlock(certificate, group);
    const inTable = (other: Group | undefined): boolean => other?.row?.heading === group.row?.heading;
    if (inTable(groups[index - 1])) return [];
    const end = groups.findIndex((other, at) => at > index && !inTable(other));
    return tableBlock(certificate, groups.slice(index, end < 0 ? undefined : end));
  });
}

/**
 * The certificate's fields in today's words, with worked-out figures and their working. Blank fields and sections are
 * left out. A submitted certificate is never printed from this, but from the wording that it froze.
 */
export function reportOf(certificate: Certificate): ReportSection[] {
  return sectionsOf(certificate).flatMap(({ key, title, groups, notPerformed, failed = false }): ReportSection[] => {
    if (notPerformed) {
      const reason = notPerformed.reason.trim();
      const rows = [{ label: 'Result', value: NOT_PERFORMED }, ...(reason ? [{ label: 'Reason', value: reason }] : [])];
      return [{ key, title, failed: false, blocks: [{ type: 'rows', rows }] }];
    }
    const filled = groups.some(
      ({ fields, worked }) =>
        worked?.length || fields.some((field) => !PRESET.has(field.path) && printedValue(certificate, field) !== ''),
    );
    const heading = failed && (key === 'pressure' || key === 'vacuum') ? `${title} – FAILED` : title;
    return filled ? [{ key, title: heading, failed, blocks: blocksOf(certificate, groups) }] : [];
  });
}
