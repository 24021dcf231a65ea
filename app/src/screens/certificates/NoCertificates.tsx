import type { ReactElement } from 'react';
import { EmptyState } from '../../components/States';
import { useNav } from '../../navigation/useNav';
import { useReadOnly } from '../../store/team/readOnly';

export function NoCertificates(): ReactElement {
  const nav = useNav();
  const action = useReadOnly() ? undefined : { label: 'Create', onPress: () => nav.go('NewCertificate') };
  return (
    <EmptyState
      icon="assignment"
      title="No certificates yet"
      message="Record a commissioning or service visit. It works with no signal."
      action={action}
    />
  );
}
