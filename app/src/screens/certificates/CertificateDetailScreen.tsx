import { DRAFT_LABEL } from '@hvac/core/certificate/state';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useParams } from '../../navigation/useNav';
import { useCertificateDetail } from '../../store/certificateLists';
import { CertificatePages } from '../documents/CertificatePages';
import { EmailButton } from '../documents/DocumentActions';
import { CertificateActions, EditButton } from '../editor/CertificateActions';
import { PrintLabelButton } from '../scan/PrintLabelButton';
import { ApprovalActions, useAwaitsMe } from '../team/ApprovalActions';
import { AuditLog } from './AuditLog';
import { CertificateNotices } from './CertificateNotices';
import { CertificateSummary } from './CertificateSummary';

export default function CertificateDetailScreen(): ReactElement {
  const live = useCertificateDetail(useParams('CertificateDetail').id);
  const toApprove = useAwaitsMe(live.data?.certificate);
  return (
    <Screen
      title={live.data ? (live.data.row.number ?? DRAFT_LABEL) : 'Certificate'}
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
            <CertificateActions {...detail} />
            <AuditLog {...detail} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
