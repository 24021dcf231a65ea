import type { ReactElement } from 'react';
import { useFetchedPercent } from '../../components/FetchingNotice';
import { EmptyState } from '../../components/States';
import { useNav } from '../../navigation/useNav';
import { useReadOnly } from '../../store/team/readOnly';

export function NoCertificates(): ReactElement {
  const nav = useNav();
  const action = useReadOnly() ? undefined : { label: 'Create', onPress: () => nav.go('NewCertificate') };
  const isWhole = useFetchedPercent() === null;
  return (
    <EmptyState
      icon="assignment"
      title={isWhole ? 'No certificates yet' : 'Certificates are still arriving'}
      message="Record a commissioning or service visit. It works with no signal."
      action={action}
    />
  );
}
