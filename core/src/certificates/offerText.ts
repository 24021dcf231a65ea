import { fieldLabel, valueText } from '../records/describe';
import { formatDate, formatInstant } from '../dates/dates';
import type { Field } from './fields';
import { printedFigure } from './figures';
import { fieldName, sectionsOf } from './form';
import { usingOffer } from './offering';
import type { Offer } from './offers';
import type { Certificate, PressureRecord } from './records';
import { STAGE_TITLES, STAGES } from './stages/stages';

function placed(certificate: Certificate, path: string): { field: Field; name: string } | undefined {
  return sectionsOf(certificate)
    .flatMap(({ groups }) =>
      groups.flatMap((group) => group.fields.map((field) => ({ field, name: fieldName(group, field) }))),
    )
    .find(({ field }) => field.path === path);
}

/** Whether the editor has a field to show it beside. */
export const hasField = (draft: Certificate, { path }: Offer): boolean => placed(draft, path) !== undefined;

/** Without ids and times, which tell a reader nothing. */
function inWords(value: unknown): string {
  const isInternal = (key: string): boolean => /^(key|at|takenAt|printCopy)$|Id$/.test(key);
  return valueText(JSON.parse(JSON.stringify(value ?? null, (key, part) => (isInternal(key) ? undefined : part))));
}

function fieldText(certificate: Certificate, field: Field, value: unknown): string {
  if (field.kind === 'figure') return printedFigure(certificate, field);
  if (field.kind === 'choice') return field.options.find((option) => option.value === value)?.label ?? inWords(value);
  if (field.kind === 'date' && value) return formatDate(String(value));
  return field.kind === 'instant' && value ? formatInstant(String(value)) : inWords(value);
}

/** What an offer is about, and its value as its field would show it. */
export function describeOffer(certificate: Certificate, offer: Offer): { name: string; text: string } {
  const { path, values, typed, row } = offer;
  if (path === 'pressureRecords') {
    const [{ signatures }] = values[path] as [PressureRecord];
    return { name: 'Signed pressure test', text: `Signed by ${signatures.engineer.printedName}` };
  }
  const used = usingOffer(certificate, offer);
  const stage = STAGES.find((key) => path === `stages.${key}.doneOn`);
  if (stage) {
    const { doneOn, engineer } = used.stages[stage];
    return {
      name: STAGE_TITLES[stage],
      text: doneOn && engineer ? `${engineer.displayName}, ${formatDate(doneOn)}` : 'Blank',
    };
  }
  const found = placed(used, path);
  if (found) return { name: found.name, text: typed[path] ?? (fieldText(used, found.field, values[path]) || 'Blank') };
  const name = fieldLabel(path.slice(path.lastIndexOf('.') + 1));
  return { name: row ? `${name}, ${row}` : name, text: inWords(values) || 'Blank' };
}
