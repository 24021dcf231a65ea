import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useNav } from '../../navigation/useNav';
import { useStanding } from '../../store/client';
import { useReadOnly, useTrialDaysLeft } from '../../store/readOnly';

const WARN_DAYS = 2;

export function trialLine(days: number): string {
  return `${days === 1 ? '1 day' : `${days} days`} left in your free trial.`;
}

/** Says why nothing can be changed, and shows nothing while the app is writable. */
export function ReadOnlyNotice(): ReactElement | null {
  const nav = useNav();
  const { role } = useStanding();
  if (!useReadOnly()) return null;
  const label = role === 'master' ? 'Choose a plan' : 'See the plan';
  return (
    <Notice tone="warning" title="Your trial has ended" action={{ label, onPress: () => nav.go('Plan') }}>
      You can read and export everything, but not make changes.
    </Notice>
  );
}

/** Counts the trial down. Only a master can act on it, so engineers see just the last days. */
export function TrialNotice(): ReactElement | null {
  const nav = useNav();
  const { role } = useStanding();
  const days = useTrialDaysLeft();
  if (!days) return <ReadOnlyNotice />;
  const soon = days <= WARN_DAYS;
  if (role !== 'master' && !soon) return null;
  const action = soon ? { label: 'See plans', onPress: () => nav.go('Plan') } : undefined;
  return (
    <Notice tone={soon ? 'warning' : 'neutral'} action={action}>
      {trialLine(days)}
    </Notice>
  );
}
