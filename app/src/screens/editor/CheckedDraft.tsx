import { sectionsOf } from '@hvac/core/certificate/form';
import { problemsOf, stockProblems } from '@hvac/core/certificate/problems';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { useObservable } from '../../store/client';
import { useGasLineProblems } from '../../store/stock';
import { CheckedContext, useEditor } from './context';

/** Works out fields, figures and problems after the keystroke has been drawn, and gives way to the next one. */
export function CheckedDraft({ children }: { children: ReactNode }): ReactElement {
  const editor = useEditor();
  const draft = useDeferredValue(useObservable(editor));
  // As text, so that the same answer after each save does not count as a change.
  const overdrawn = JSON.stringify(useGasLineProblems(editor.id, draft));
  const checked = useMemo(() => {
    const sections = sectionsOf(draft);
    const known = stockProblems(JSON.parse(overdrawn) as Record<string, string>);
    return { draft, sections, problems: problemsOf(draft, known, sections) };
  }, [draft, overdrawn]);
  return <CheckedContext value={checked}>{children}</CheckedContext>;
}
