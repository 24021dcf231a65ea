import { DRAFT_LABEL } from '@hvac/core/certificates/state';
import { wordedConcerns } from '@hvac/core/certificates/wording/concerns';
import { summaryOf } from '@hvac/core/certificates/wording/summary';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Facts } from '../../components/Facts';
import { Card, Inset, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours } from '../../constants/theme';
import type { CertificateDetail } from '../../store/certificates/lists';
import { stateBadge } from './CertificateCard';
import { Concerns } from './Concerns';

export function CertificateSummary({ certificate: { body }, row }: CertificateDetail): ReactElement {
  const { type, facts } = summaryOf(body);
  return (
    <Card gap="sm">
      <Row spread>
        <Text variant="label" colour={colours.muted}>
          {type}
        </Text>
        <Badge {...stateBadge(row)} />
      </Row>
      <Stack gap="none">
        <Text variant="heading">{row.customer || 'No customer yet'}</Text>
        {row.address ? <Text variant="muted">{row.address}</Text> : null}
      </Stack>
      <Concerns concerns={wordedConcerns(body)} />
      <Inset>
        <Facts
          facts={[
            ['Number', row.number ? null : DRAFT_LABEL],
            ['Room', row.room],
            ['Unit', row.equipment],
            ['Serial', row.serial],
            ['Asset reference', row.assetRef],
            ...facts.map(({ label, value }) => [label, value] as const),
          ]}
        />
      </Inset>
    </Card>
  );
}
