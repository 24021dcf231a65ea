import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useFetchedPercent } from '../../components/FetchingNotice';
import { Card, Row, Section } from '../../components/Layout';
import { Text } from '../../components/Text';
import { saveFgasRecord } from '../../store/stock/fgasExport';

const RECORDS = {
  log: { title: 'F-Gas log', about: 'Every charge, recovery and leak check recorded for this unit.' },
  statement: { title: 'Cylinder statement', about: 'Every movement of gas in and out of this cylinder.' },
};

/** A unit's log or a cylinder's statement. Both stay available after the trial. */
export function RecordExport({ record, id }: { record: keyof typeof RECORDS; id: Id }): ReactElement {
  const { title, about } = RECORDS[record];
  const save = (format: 'pdf' | 'csv'): Promise<void> => saveFgasRecord(record, id, format);
  const isWhole = useFetchedPercent() === null;
  return (
    <Section title={title}>
      <Card>
        <Text variant="muted">{`${about} Keep it for five years.`}</Text>
        {isWhole ? (
          <Row>
            <Button grow variant="outline" icon="picture-as-pdf" label="Save PDF" onPress={() => save('pdf')} />
            <Button grow variant="outline" icon="grid-on" label="Save CSV" onPress={() => save('csv')} />
          </Row>
        ) : (
          <Text variant="muted">It can be saved once the earlier records have all reached this device.</Text>
        )}
      </Card>
    </Section>
  );
}
