import type { Id } from '../records/common';
import type { Field, FigureField, TextField } from './fields';
import { figureOf, readTyped } from './figures';
import { fieldName, sectionsOf, type PlacedSection, type Step } from './form';
import { valueAt, type Path } from './paths';
import { formatFigure, formatNumber } from './quantities';
import { rangeProblem } from './reading';
import type { Certificate } from './records';

export interface Problem {
  path: Path;
  step: Step;
  /** The field's full name. */
  name: string;
  message: string;
  /** `missing` and `invalid` block submit; `odd` only asks. */
  kind: 'missing' | 'invalid' | 'odd';
}

/** Messages that the certificate alone cannot show. */
export type KnownProblems = Readonly<Partial<Record<Path, string>>>;

type Finding = Pick<Problem, 'kind' | 'message'>;

const MISSING: Partial<Record<Field['kind'], string>> = {
  figure: 'A figure is needed',
  date: 'A date is needed',
  signature: 'A signature is needed',
};

export const blocks = ({ kind }: Problem): boolean => kind !== 'odd';

export const longestText = ({ entry }: TextField): number => (entry === 'long' ? 10_000 : 1000);

export function isBlank(value: unknown): boolean {
  return value === null || value === false || (typeof value === 'string' && value.trim() === '');
}

export const holdsSomething = (item: object): boolean =>
  Object.entries(item).some(([key, value]) => key !== 'id' && (value === false || !isBlank(value)));

/** The entries that hold something, and with `ids`, only those of them. */
export const filledOnly = <Item extends object>(byId: Record<Id, Item>, ids?: readonly Id[]): Record<Id, Item> =>
  Object.fromEntries(Object.entries(byId).filter(([id, item]) => holdsSomething(item) && (ids?.includes(id) ?? true)));

function invalidity(certificate: Certificate, field: Field): string | null {
  if (field.kind === 'text') {
    const longest = longestText(field);
    const { length } = valueAt(certificate, field.path) ?? '';
    return length > longest ? `Must be ${formatNumber(longest)} characters or fewer` : null;
  }
  if (field.kind !== 'figure') return null;
  const value = figureOf(certificate, field);
  if (value !== null) return rangeProblem(value, field.quantity);
  const typed = certificate.typed[field.path] ?? '';
  return typed.trim() === '' ? null : (readTyped(field, typed).error ?? null);
}

function oddity(certificate: Certificate, field: FigureField): string | null {
  const value = figureOf(certificate, field);
  if (value === null || !field.usual) return null;
  const [low, high] = field.usual;
  if (value >= low && value <= high) return null;
  return `${formatFigure(value, field.quantity)} is unusually ${value < low ? 'low' : 'high'}. Is it right?`;
}

function check(certificate: Certificate, field: Field, known: string | undefined): Finding | null {
  const invalid = invalidity(certificate, field) ?? known ?? field.problem;
  if (invalid) return { kind: 'invalid', message: invalid };
  if (field.required && isBlank(valueAt(certificate, field.path))) {
    return { kind: 'missing', message: MISSING[field.kind] ?? 'This is needed' };
  }
  const odd = (field.kind === 'figure' && oddity(certificate, field)) || field.ask;
  return odd ? { kind: 'odd', message: odd } : null;
}

/** What the cylinders say of each gas line, by line id, placed at that line's quantity. */
export function stockProblems(byLine: Readonly<Record<Id, string>>): KnownProblems {
  return Object.fromEntries(
    Object.entries(byLine).map(([id, message]): [Path, string] => [`gasLines.${id}.grams`, message]),
  );
}

/** At most one a field, in the order of the steps. */
export function problemsOf(
  certificate: Certificate,
  known: KnownProblems = {},
  sections: readonly PlacedSection[] = sectionsOf(certificate),
): Problem[] {
  const problems: Problem[] = [];
  const said = new Map(Object.entries(known));
  for (const { groups, step } of sections) {
    for (const group of groups) {
      for (const field of group.fields) {
        const finding = check(certificate, field, said.get(field.path));
        if (finding) problems.push({ ...finding, path: field.path, step, name: fieldName(group, field) });
      }
    }
  }
  return problems;
}
