import { auditProblem } from '@hvac/core/certificates/audit';
import { clearedByMerge } from '@hvac/core/certificates/merge';
import { useMemo, type ReactElement } from 'react';
import { Card } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { useUnsettled } from '../../store/certificates/conflicts';
import type { CertificateDetail } from '../../store/certificates/lists';
import { useStanding } from '../../store/client';
import { CopyNotice } from './CopyNotice';
import { MissedChanges } from './MissedChanges';

/** What a reader must know before trusting this certificate, and its links to others. */
export function CertificateNotices({ certificate, row, corrections }: CertificateDetail): ReactElement {
  const { body, unsent } = certificate;
  const { missed, refusal } = useUnsettled(row.id);
  const nav = useNav();
  const { role } = useStanding();
  const problem = useMemo(() => auditProblem(body), [body]);
  const link = (label: string, id: string): { label: string; onPress(): void } => ({
    label,
    onPress: () => nav.go('CertificateDetail', { id }),
  });
  const correct = (turn: () => Promise<void>): Promise<void> => turn().then(() => nav.go('Editor', { id: row.id }));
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
      {refusal && (
        <Notice tone="danger" title="Not sent">
          {`${refusal} See Needs attention.`}
        </Notice>
      )}
      {row.state === 'awaitingNumber' && !refusal && (
        <Notice tone="warning">Signed and locked. It gets its number as soon as the server is reached.</Notice>
      )}
      {row.state === 'pending' && !refusal && (
        <Notice tone="warning">
          {role === 'master'
            ? 'Waiting for your approval.'
            : unsent
              ? 'Signed and locked. It goes to a master as soon as the server is reached.'
              : 'Waiting for a master to approve it.'}
        </Notice>
      )}
      {body.status !== 'issued' && (
        <CopyNotice
          id={row.id}
          conflictOf={body.conflictOf}
          onCorrect={body.status === 'draft' ? correct : undefined}
        />
      )}
      {clearedByMerge(body) && !(body.engineerSignature && body.customerSignature) && (
        <Notice tone="warning">Its signatures were cleared when changes from another device were merged in.</Notice>
      )}
      {missed.map((item) => (
        <Card key={item.id} gap="sm">
          <Text variant="heading">Your changes missed the submission</Text>
          <MissedChanges item={item} />
        </Card>
      ))}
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
