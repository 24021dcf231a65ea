import { followThrough } from '../src/certificates/edit';
import { withTypedFigure } from '../src/certificates/figures';
import { fieldName, sectionsOf } from '../src/certificates/form';
import { withValue } from '../src/certificates/paths';
import { reportOf } from '../src/certificates/report';
import type { Certificate } from '../src/certificates/records';

let ids = 0;
export const newId = () => `id-${++ids}`;

/** Enters values as the editor does, by each field's full name. Figures are typed, and choices given by label. */
export function enter(draft: Certificate, entries: Record<string, unknown>): Certificate {
  return Object.entries(entries).reduce((before, [name, value]) => {
    const fields = sectionsOf(before).flatMap(({ groups }) =>
      groups.flatMap((group) => group.fields.filter((field) => fieldName(group, field) === name)),
    );
    const [field] = fields;
    if (fields.length !== 1) throw new Error(`${fields.length} fields are named "${name}"`);
    const stored = field.kind === 'choice' ? field.options.find(({ label }) => label === value).value : value;
    const after =
      field.kind === 'figure' ? withTypedFigure(before, field, value as string) : withValue(before, field.path, stored);
    return followThrough(before, after, newId);
  }, draft);
}

/** Presses one of the editor's add or remove buttons. */
export function press(draft: Certificate, label: string): Certificate {
  const changes = sectionsOf(draft).flatMap(({ groups }) =>
    groups.flatMap(({ adds = [], remove }) => [...adds, remove]),
  );
  return followThrough(draft, changes.find((change) => change?.label === label).apply(draft, newId), newId);
}

/** One section of the report, a line a row. */
export function printed(certificate: Certificate, key: string): string[] {
  const blocks = reportOf(certificate).find((section) => section.key === key)?.blocks ?? [];
  return blocks.flatMap((block) =>
    block.type === 'table'
      ? [block.columns, ...block.rows].map((cells) => cells.join(' | '))
      : block.rows.map(({ label, value }) => `${label}: ${value}`),
  );
}
