import type { ReactNode } from 'react';

/** Goes round a text input, so that a keystroke costs the same however long the page is. A phone needs nothing. */
export function InputHolder({ children }: { children: ReactNode }): ReactNode {
  return children;
}
