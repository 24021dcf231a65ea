import { futureVisitProblems } from '@hvac/core/certificates/futureVisit';
import { stockProblems } from '@hvac/core/certificates/problems';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { DraftForm } from '../../../store/certificates/draftForm';
import { useGasLineProblems } from '../../../store/stock/stock';
import { useToday } from '../../../store/today';
import { CheckedContext, useEditor } from './context';

/** Draws the outcome of each validation. After a pause in typing, that drawing gives way to the next key. */
export function CheckedDraft({ form, children }: { form: DraftForm; children: ReactNode }): ReactElement {
  const [checked, setChecked] = useState(form.checked);
  useEffect(() => {
    const follow = (): void => setChecked(form.checked());
    follow();
    return form.onChecked((paused) => (paused ? startTransition(follow) : follow()));
  }, [form]);
  const { draft } = checked;
  const overdrawn = useGasLineProblems(useEditor().id, draft);
  const today = useToday();
  useEffect(
    () => form.know({ ...stockProblems(overdrawn), ...futureVisitProblems(draft, today) }),
    [form, overdrawn, draft, today],
  );
  return <CheckedContext value={checked}>{children}</CheckedContext>;
}
