import { auditProblem } from '@hvac/core/certificates/audit';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useNav } from '../../navigation/useNav';
import type { CertificateDetail } from '../../store/certificates/lists';
import { useStanding } from '../../store/client';

/** What a reader must know before trusting this certificate, and its links to others. */
export function CertificateNotices({ certificate: { body }, row, corrections }: CertificateDetail): ReactElement {
  const nav = useNav();
  const { role } = useStanding();
  const problem = useMemo(() => auditProblem(body), [body]);
  const link = (label: string, id: string): { label: string; onPress(): void } => ({
    label,
    onPress: () => nav.go('CertificateDetail', { id }),
  });
  return (
    <>
      {body.status !== 'issued' && <ReadOnlyNotice />}
      {problem && (
        <Notice tone="danger" title="This record fails its check">
          {problem}
        </Notice>
      )}
      {row.state === 'rejected' && (
        <Notice tone="danger" title="Reason for rejection">
          {body.rejectReason}
        </Notice>
      )}
      {row.state === 'awaitingNumber' && (
        <Notice tone="warning">Signed and locked. It gets its number as soon as the server is reached.</Notice>
      )}
      {row.state === 'pending' && (
        <Notice tone="warning">{`Waiting for ${role === 'master' ? 'your approval' : 'a master to approve it'}.`}</Notice>
      )}
      {body.status === 'draft' && body.conflictOf && (
        <Notice tone="warning" title="Conflict copy" action={link('Open the other version', body.conflictOf)}>
          This certificate was changed in two places at once. Keep this copy or discard it.
        </Notice>
      )}
      {body.corrects && (
        <Notice
          action={link(`Open ${body.corrects.number}`, body.corrects.id)}
        >{`This corrects ${body.corrects.number}.`}</Notice>
      )}
      {corrections.map(({ id, number }) => (
        <Notice key={id} tone={number ? 'warning' : 'info'} action={link(`Open ${number ?? 'the correction'}`, id)}>
          {number ? `Superseded by ${number}.` : 'A correction has been started.'}
        </Notice>
      ))}
    </>
  );
}
