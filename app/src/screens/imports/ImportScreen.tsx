import { counted } from '@hvac/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FetchingNotice, useFetchedPercent } from '../../components/FetchingNotice';
import { Card, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { useStanding } from '../../store/client';
import { toast } from '../../store/feedback';
import { commitImport, previewImport, saveTemplate, type ImportPreview } from '../../store/imports/importCustomers';
import { useReadOnly } from '../../store/team/readOnly';
import { ImportReview } from './ImportReview';

const TITLE = 'Import customers';

export default function ImportScreen(): ReactElement {
  const nav = useNav();
  const readOnly = useReadOnly();
  const isWhole = useFetchedPercent() === null;
  const { role } = useStanding();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function pick(): Promise<void> {
    const picked = await previewImport();
    if (picked) setPreview(picked);
  }

  async function commit(reviewed: ImportPreview): Promise<void> {
    const { added, updated, units } = await commitImport(reviewed);
    const changes = `Added ${counted(added.customers, 'customer')} and ${counted(added.units, 'unit')}`;
    toast(updated > 0 ? `${changes}, and updated ${counted(updated, 'record')}` : changes);
    nav.backTo(units.some(({ body }) => body.importedDue ?? body.importedLeakCheck) ? 'Due' : 'Customers');
  }

  const refusal = preview?.problems.find(({ line }) => line === null);
  if (preview && !refusal) {
    const { added, updated, rows } = preview;
    const changes = added.customers + added.sites + added.units + updated;
    return (
      <Screen
        title={TITLE}
        subtitle={preview.fileName}
        footer={
          <Row>
            <Button grow variant="outline" label="Another file" onPress={pick} />
            <Button grow variant="accent" label="Import" disabled={changes === 0} onPress={() => commit(preview)} />
          </Row>
        }
      >
        {changes === 0 && rows.length > 0 && <Notice tone="success">Everything in this file is already here.</Notice>}
        <ImportReview preview={preview} />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          variant="accent"
          icon="upload-file"
          label="Choose a CSV file"
          disabled={readOnly || !isWhole}
          onPress={pick}
        />
      }
    >
      <ReadOnlyNotice />
      <FetchingNotice>Import once they are all here, so that no customer is added twice.</FetchingNotice>
      {refusal && (
        <Notice tone="danger" title={`Couldn't read ${preview?.fileName}`}>
          {refusal.message}
        </Notice>
      )}
      <Card>
        <Text variant="heading">Bring your customers and due dates</Text>
        <Text>
          Save your list as CSV from Excel, Outlook, Google Contacts, Xero or QuickBooks. You see what will be added
          before anything is saved.
        </Text>
        <Text variant="muted">
          Only the name is needed. Email, phone, address, make, model, serial and next service are found by their
          headings, with one row for each unit. Dates are read day first.
        </Text>
        <Button variant="outline" icon="download" label="Save a template" onPress={saveTemplate} />
      </Card>
      {role === 'engineer' && <Notice>A master is reminded of imported units until an engineer visits them.</Notice>}
    </Screen>
  );
}
