import type { Field, Group } from '@hvac/core/certificates/fields';
import { printedFigure, typedText } from '@hvac/core/certificates/figures';
import { fieldName } from '@hvac/core/certificates/form';
import { valueAt, type Path } from '@hvac/core/certificates/paths';
import { isBlank, type Problem } from '@hvac/core/certificates/problems';
import type { Certificate } from '@hvac/core/certificates/records';

/** All that one field needs in order to draw itself. Plain data, so that an unchanged one is not drawn again. */
export interface Entry<F extends Field = Field> {
  field: F;
  name: string;
  /** For a figure, the text in its box. */
  value: unknown;
  error?: string;
  question?: string;
  /** A figure as it was understood, when that is not simply what was typed. */
  echo?: string;
  /** Differs each time that the engineer asks to be taken to this field. */
  wanted?: number;
}

export interface StepState {
  draft: Certificate;
  problems: ReadonlyMap<Path, Problem>;
  /** Blanks are pointed out only once the engineer has left the step or tried to submit. */
  showBlanks: boolean;
  target: { path: Path; count: number } | null;
}

export function entriesOf(group: Group, { draft, problems, showBlanks, target }: StepState): Entry[] {
  return group.fields.map((field) => {
    const assumed = field.kind === 'choice' ? (field.assumed ?? null) : null;
    const value = field.kind === 'figure' ? typedText(draft, field) : (valueAt(draft, field.path) ?? assumed);
    const problem = problems.get(field.path);
    const wanted = target?.path === field.path ? target.count : undefined;
    const message =
      showBlanks || wanted || !isBlank(value) || problem?.kind === 'invalid' ? problem?.message : undefined;
    const printed = field.kind === 'figure' ? printedFigure(draft, field) : '';
    return {
      field,
      name: fieldName(group, field),
      // A signature is drawn from the draft itself, and is too large to compare at every keystroke.
      value: field.kind === 'signature' ? value !== null : value,
      [problem?.kind === 'odd' ? 'question' : 'error']: message,
      echo: printed && (printed.includes('(') || /[a-z,]/i.test(value as string)) ? printed : undefined,
      wanted,
    };
  });
}

/** For `memo`. Functions in the props are ignored: each depends only on what is beside it. */
export const sameData = (a: object, b: object): boolean => JSON.stringify(a) === JSON.stringify(b);

export const labelOf = ({ label, required }: Field): string => (required ? `${label} *` : label);
