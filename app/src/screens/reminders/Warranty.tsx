import type { Id } from '@hvac/core/records/common';
import type { WarrantyStanding } from '@hvac/core/reminders/warranty';
import { counted } from '@hvac/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { Card } from '../../components/Layout';
import { toast } from '../../store/feedback';
import { registerUnits } from '../../store/reminders/due';
import { useReadOnly } from '../../store/team/readOnly';

interface Props {
  ids: readonly Id[];
  /** Given when it is marked already, which can then be taken back. */
  marked?: string;
  onClose(): void;
}

export function WarrantyForm({ ids, marked, onClose }: Props): ReactElement {
  async function save(reference: string | null): Promise<void> {
    await registerUnits(ids, reference);
    toast(reference === null ? 'Marked as not registered' : 'Warranty marked as registered');
  }
  const hint = ids.length > 1 ? `For all ${ids.length} units.` : 'It can be added later, from the unit’s page.';
  return (
    <FormSheet
      title="Warranty registered"
      values={{ reference: marked ?? '' }}
      onSave={(_, { reference }) => save(reference.trim())}
      onClose={onClose}
    >
      <FormText name="reference" label="Registration reference" entry="code" maxLength={100} hint={hint} />
      {marked !== undefined && (
        <Button variant="outline" icon="undo" label="It is not registered" onPress={() => save(null).then(onClose)} />
      )}
    </FormSheet>
  );
}

/** On a unit's page, once any certificate has mentioned its warranty. */
export function WarrantyCard({ id, warranty }: { id: Id; warranty: WarrantyStanding }): ReactElement | null {
  const { years, registerBy, reference, marked } = warranty;
  const [open, setOpen] = useState(false);
  const editable = !useReadOnly() && (marked || reference === null);
  if (years === null && registerBy === null && reference === null) return null;
  return (
    <Card gap="sm">
      <Facts
        facts={[
          ['Warranty', reference === null ? 'Not registered' : 'Registered'],
          ['Term', years === null ? null : counted(years, 'year')],
          ['Reference', reference],
        ]}
      />
      {editable && (
        <Button
          variant="outline"
          icon="verified"
          label={marked ? 'Change the registration' : 'Mark warranty registered'}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <WarrantyForm ids={[id]} marked={marked ? (reference ?? '') : undefined} onClose={() => setOpen(false)} />
      )}
    </Card>
  );
}
