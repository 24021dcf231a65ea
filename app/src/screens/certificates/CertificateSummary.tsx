import { formatDate } from '@hvac/core/dates/dates';
import { RESULT_LABELS, TYPE_LABELS } from '@hvac/core/certificates/state';
import type { IsoDate } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Facts } from '../../components/Facts';
import { Card, Inset, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours } from '../../constants/theme';
import type { CertificateDetail } from '../../store/certificates/lists';
import { stateBadge } from './CertificateCard';

const date = (value: IsoDate | null | undefined): string | null => (value ? formatDate(value) : null);

export function CertificateSummary({ certificate: { body }, row }: CertificateDetail): ReactElement {
  return (
    <Card gap="sm">
      <Row spread>
        <Text variant="label" colour={colours.muted}>
          {TYPE_LABELS[body.type]}
        </Text>
        <Badge {...stateBadge(row)} />
      </Row>
      <Stack gap="none">
        <Text variant="heading">{row.customer || 'No customer yet'}</Text>
        {row.address ? <Text variant="muted">{row.address}</Text> : null}
      </Stack>
      <Inset>
        <Facts
          facts={[
            ['Unit', row.equipment],
            ['Serial', row.serial],
            ['Visit', date(body.visitDate)],
            ['Engineer', body.snapshot?.engineer.displayName],
            ['Result', body.result && RESULT_LABELS[body.result]],
            ['Next service', date(body.nextServiceDate)],
            ['Next leak check', date(body.snapshot?.fgas.nextLeakCheckOn)],
            ['Recheck repair by', date(body.snapshot?.fgas.recheckOn)],
          ]}
        />
      </Inset>
    </Card>
  );
}
