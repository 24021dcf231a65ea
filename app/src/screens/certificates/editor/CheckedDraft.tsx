import { sectionsOf } from '@hvac/core/certificates/form';
import { problemsOf, stockProblems } from '@hvac/core/certificates/problems';
import { startTransition, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useGasLineProblems } from '../../../store/stock/stock';
import { CheckedContext, useEditor } from './context';

/** Longer than the gap between two keys of one figure. */
const PAUSE_MS = 400;

/** Works out fields, figures and problems: at once after a tap, and after keystrokes at the next pause. */
export function CheckedDraft({ children }: { children: ReactNode }): ReactElement {
  const editor = useEditor();
  const [draft, setDraft] = useState(editor.get);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = (): void => setDraft(editor.get());
    const stop = editor.subscribe((typing) => {
      clearTimeout(timer);
      if (typing) timer = setTimeout(() => startTransition(follow), PAUSE_MS);
      else follow();
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [editor]);
  // As text, so that the same answer after each save does not count as a change.
  const overdrawn = JSON.stringify(useGasLineProblems(editor.id, draft));
  const checked = useMemo(() => {
    const sections = sectionsOf(draft);
    const known = stockProblems(JSON.parse(overdrawn) as Record<string, string>);
    return { draft, sections, problems: problemsOf(draft, known, sections) };
  }, [draft, overdrawn]);
  return <CheckedContext value={checked}>{children}</CheckedContext>;
}
