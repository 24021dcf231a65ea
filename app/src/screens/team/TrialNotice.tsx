import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useNav } from '../../navigation/useNav';
import { useStanding } from '../../store/client';
import { useTrialDaysLeft } from '../../store/team/readOnly';

const WARN_DAYS = 2;

export function trialLine(days: number): string {
  return `${days === 1 ? '1 day' : `${days} days`} left in your free trial.`;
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
