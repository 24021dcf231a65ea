import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useStanding } from '../../store/client';

/** A role can change while a screen is open, and a browser can open any screen by its address. */
export function MastersOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (useStanding().role === 'master') return children;
  return (
    <Screen title={title}>
      <EmptyState icon="lock" title="For masters" message="Ask a master in your company to do this." />
    </Screen>
  );
}
