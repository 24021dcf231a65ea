import { fieldsOf, type PlacedSection, type Step } from '@hvac/core/certificates/form';
import { valueAt } from '@hvac/core/certificates/paths';
import { blocks, isBlank } from '@hvac/core/certificates/problems';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Checked } from '../../../store/certificates/draftForm';
import type { StepMark } from './StepBar';

/** Something has been entered, beyond the answers that a new draft starts with. */
function hasEntries(draft: Certificate, step: Step, sections: readonly PlacedSection[]): boolean {
  if (step === 'photos') return draft.photos.length > 0;
  if (step === 'checks') return draft.checklist.every(({ answer }) => answer !== null);
  if (step === 'finish') return false;
  const own = sections.filter((section) => section.step === step && section.key !== 'instruments');
  if (draft.type === 'commissioning' && own.some(({ notPerformed }) => notPerformed)) return true;
  return fieldsOf(own).some(
    (field) => !(field.kind === 'choice' && !field.clearable) && !isBlank(valueAt(draft, field.path)),
  );
}

export function markOf({ draft, sections, problems }: Checked, step: Step): Omit<StepMark, 'seen'> {
  const own = problems.filter((problem) => problem.step === step);
  const missing = own.filter(blocks).length;
  const unanswered = own.some(({ path }) => valueAt(draft, path) === null);
  return { step, missing, done: missing === 0 && !unanswered && hasEntries(draft, step, sections) };
}
