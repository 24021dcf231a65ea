import { formatDate } from '@hvac/core/dates/dates';
import type { CustomerRow } from '@hvac/core/imports/customers';
import { counted } from '@hvac/core/reminders/wording';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Card, Divider, Section, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { CountCard } from '../../components/Tiles';
import { saveProblems, serviceDateOf, type ImportPreview } from '../../store/imports/importCustomers';

const ROWS_SHOWN = 5;
const PROBLEMS_SHOWN = 10;
const HEADINGS_SHOWN = 12;

function RowCard({ row }: { row: CustomerRow }): ReactElement {
  const serviceOn = serviceDateOf(row);
  return (
    <Card gap="sm">
      <Text variant="strong">{row.name}</Text>
      <Facts
        facts={[
          ['Email', row.email],
          ['Phone', row.phone],
          ['Site', row.address],
          ['Unit', [row.manufacturer, row.model, row.refrigerant].filter(Boolean).join(' ')],
          ['Serial', row.serial],
          ['Next service', serviceOn && formatDate(serviceOn)],
          ['Next leak check', row.nextLeakCheckOn && formatDate(row.nextLeakCheckOn)],
        ]}
      />
    </Card>
  );
}

function Problems({ preview }: { preview: ImportPreview }): ReactElement {
  const { problems } = preview;
  return (
    <Section title={counted(problems.length, 'problem')}>
      <Card gap="sm">
        {problems.slice(0, PROBLEMS_SHOWN).map(({ line, message }, index) => (
          <Fragment key={index}>
            <Stack gap="none">
              <Text variant="label">{`Row ${line}`}</Text>
              <Text variant="muted">{message}</Text>
            </Stack>
            <Divider />
          </Fragment>
        ))}
        <Text variant="muted">You can import now, mend the file and import it again. Nothing is added twice.</Text>
        {problems.length > PROBLEMS_SHOWN && (
          <Button variant="outline" icon="download" label="Save the whole list" onPress={() => saveProblems(preview)} />
        )}
      </Card>
    </Section>
  );
}

/** What a file would add, before anything is saved. */
export function ImportReview({ preview }: { preview: ImportPreview }): ReactElement {
  const { rows, problems, ignored, added, updated } = preview;
  const dated = rows.filter((row) => serviceDateOf(row) ?? row.nextLeakCheckOn).length;
  const unread = ignored.slice(0, HEADINGS_SHOWN).join(', ') + (ignored.length > HEADINGS_SHOWN ? '…' : '');
  return (
    <>
      <CountCard
        title="To be added"
        icon="upload-file"
        counts={[
          { label: 'Customers', value: added.customers },
          { label: 'Sites', value: added.sites },
          { label: 'Units', value: added.units },
        ]}
      />
      <Facts
        facts={[
          ['Rows read', rows.length.toLocaleString('en-GB')],
          ['Rows with a due date', dated.toLocaleString('en-GB')],
          ['Existing records updated', updated > 0 ? updated.toLocaleString('en-GB') : null],
        ]}
      />
      {ignored.length > 0 && (
        <Notice tone="neutral" title="Columns left out">
          {unread}
        </Notice>
      )}
      {problems.length > 0 && <Problems preview={preview} />}
      {rows.length > 0 && (
        <Section title={rows.length > ROWS_SHOWN ? `First ${ROWS_SHOWN} rows` : 'Rows'}>
          {rows.slice(0, ROWS_SHOWN).map((row) => (
            <RowCard key={row.line} row={row} />
          ))}
        </Section>
      )}
    </>
  );
}
