import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useNav } from '../../navigation/useNav';
import { useStanding } from '../../store/client';

export function RestoredNotice(): ReactElement | null {
  const nav = useNav();
  const { unconfirmed, role } = useStanding();
  if (!unconfirmed) return null;
  const action =
    role === 'master' ? { label: 'Check and confirm', onPress: () => nav.go('ConfirmCompany') } : undefined;
  return (
    <Notice tone="warning" title="The server was restored from a backup" action={action}>
      Your work is safe on this device. Syncing and issuing wait until a master confirms the members and the last
      number.
    </Notice>
  );
}
