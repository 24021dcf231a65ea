import { useRef, useState } from 'react';
import { showError } from '../store/feedback';

export type Action = () => unknown;

/** Runs an action one at a time, says whether it is under way, and shows what it throws. */
export function useAction(action: Action | undefined): [run: () => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(): void {
    if (running.current) return;
    try {
      const result = action?.();
      if (!(result instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      void result.catch(showError).finally(() => {
        running.current = false;
        setBusy(false);
      });
    } catch (error) {
      showError(error);
    }
  }

  return [run, busy];
}
