import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../store/feedback';
import { navigationRef } from './useNav';

/** Asks before a form with unsaved changes is left. Call what it returns once they are saved, before leaving. */
export function useLeaveGuard(
  dirty: boolean,
  title = 'Discard your changes?',
  cancelLabel = 'Keep editing',
): () => void {
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    const question = { title, label: 'Discard', cancelLabel, danger: true };
    if (saved.current || (await confirm(question))) navigationRef.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
