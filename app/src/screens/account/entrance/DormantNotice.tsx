import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useSession } from '../../../store/account/session';
import { eraseDormant } from '../../../store/account/signOut';

/** Shown while the device holds the records of an account that is no longer signed in. */
export function DormantNotice({ title, children }: { title: string; children: string }): ReactElement | null {
  const held = useSession((session) => session.dormant.length > 0);
  if (!held) return null;
  return (
    <Notice tone="warning" title={title} action={{ label: 'Erase it from this device', onPress: eraseDormant }}>
      {children}
    </Notice>
  );
}
