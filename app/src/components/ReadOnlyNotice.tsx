import type { ReactElement } from 'react';
import { useNav } from '../navigation/useNav';
import { leaveDetached } from '../store/account/opening';
import { getClient, useStanding } from '../store/client';
import { useReadOnly } from '../store/team/readOnly';
import { Notice } from './Notice';

/** Says why nothing can be changed, and shows nothing while the app is writable. */
export function ReadOnlyNotice(): ReactElement | null {
  const nav = useNav();
  const { role } = useStanding();
  if (!useReadOnly()) return null;
  if (getClient().detached) {
    return (
      <Notice
        tone="warning"
        title="You are not signed in"
        action={{ label: 'Back to Sign-in', onPress: leaveDetached }}
      >
        These are the records on this device. You can read and export them, but not make changes.
      </Notice>
    );
  }
  const label = role === 'master' ? 'Choose a plan' : 'See the plan';
  return (
    <Notice tone="warning" title="Your trial has ended" action={{ label, onPress: () => nav.go('Plan') }}>
      You can read and export everything, but not make changes.
    </Notice>
  );
}
