import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../store/feedback';
import { navigationRef } from './useNav';

/** Asks before a form with unsaved changes is left. Call what it returns once they are saved, before leaving. */
export function useLeaveGuard(dirty: boolean): () => void {
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    const question = { title: 'Discard your changes?', label: 'Discard', cancelLabel: 'Keep editing', danger: true };
    if (saved.current || (await confirm(question))) navigationRef.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
