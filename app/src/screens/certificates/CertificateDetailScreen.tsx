import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useParams } from '../../navigation/useNav';
import { useCertificateDetail } from '../../store/certificates/lists';
import { CertificatePages } from '../documents/CertificatePages';
import { EmailButton } from '../documents/DocumentActions';
import { PressureRecordCard } from '../documents/PressureRecordCard';
import { CertificateActions, EditButton } from './editor/CertificateActions';
import { PrintLabelButton } from '../labels/PrintLabelButton';
import { ApprovalActions, useAwaitsMe } from './ApprovalActions';
import { AuditLog } from './AuditLog';
import { CertificateNotices } from './CertificateNotices';
import { CertificateSummary } from './CertificateSummary';

function Detail({ id }: { id: Id }): ReactElement {
  const live = useCertificateDetail(id);
  const toApprove = useAwaitsMe(live.data?.certificate);
  return (
    <Screen
      title={live.data?.row.number || live.data?.row.customer || 'Certificate'}
      footer={
        toApprove ? (
          <ApprovalActions certificate={toApprove} />
        ) : live.data?.row.number ? (
          <EmailButton id={live.data.row.id} />
        ) : null
      }
    >
      <Loaded live={live} what="certificate">
        {(detail) => (
          <>
            <CertificateNotices {...detail} />
            <CertificateSummary {...detail} />
            <EditButton {...detail} />
            <CertificatePages id={detail.row.id} />
            {detail.row.unitId && <PrintLabelButton unitId={detail.row.unitId} certificateId={detail.row.id} />}
            {detail.certificate.body.pressureRecords.map((record) => (
              <PressureRecordCard key={record.id} certificateId={id} record={record} />
            ))}
            <CertificateActions {...detail} />
            <AuditLog {...detail} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function CertificateDetailScreen(): ReactElement {
  const { id } = useParams('CertificateDetail');
  // Submitting comes back here with another id. The last certificate's buttons must not stay while that one loads.
  return <Detail key={id} id={id} />;
}
