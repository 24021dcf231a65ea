import type { PressureRecord } from '@hvac/core/certificates/records';
import { signedFacts, withdrawalText } from '@hvac/core/certificates/stages/wording';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Card, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours } from '../../constants/theme';
import { useNav } from '../../navigation/useNav';
import { DocumentActions } from './DocumentActions';

interface Props {
  certificateId: Id;
  record: PressureRecord;
  children?: ReactNode;
}

/** A signed pressure test, with the ways to send it. */
export function PressureRecordCard({ certificateId, record, children }: Props): ReactElement {
  const nav = useNav();
  const { id, withdrawn, wording } = record;
  const facts = signedFacts(record).map(({ label, value }) => [label, value] as const);
  return (
    <Card>
      <Row spread>
        <Text variant="strong" colour={colours.heading} role="heading" aria-level={3}>
          {wording.title}
        </Text>
        <Badge tone={withdrawn ? 'neutral' : 'info'} label={withdrawn ? 'Withdrawn' : 'Signed'} />
      </Row>
      <Facts facts={[['Result', wording.result.value], ...facts]} />
      {withdrawn ? (
        <Text variant="muted">{withdrawalText(record)}</Text>
      ) : (
        <Button
          variant="outline"
          icon="mail"
          label="Email record"
          onPress={() => nav.go('EmailCertificates', { ids: [certificateId], recordId: id })}
        />
      )}
      <DocumentActions id={certificateId} recordId={id} />
      {children}
    </Card>
  );
}
