import type { ReactElement } from 'react';
import { useNav } from '../navigation/useNav';
import { useStanding } from '../store/client';
import { useReadOnly } from '../store/team/readOnly';
import { Notice } from './Notice';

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
