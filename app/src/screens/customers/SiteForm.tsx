import type { Id } from '@hvac/core/records/common';
import type { Region } from '@hvac/core/customers/records';
import type { ReactElement } from 'react';
import { FormChoice } from '../../components/FormChoice';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { required } from '../../components/fieldRules';
import type { SiteRow } from '../../data/customers/queries';
import { addRecord, editRecord } from '../../store/customers/records';

const REGIONS: readonly { value: Region; label: string }[] = [
  { value: 'GB', label: 'Great Britain' },
  { value: 'NI', label: 'Northern Ireland' },
];

export function SiteFields({ optional }: { optional?: boolean }): ReactElement {
  const rules = optional ? undefined : required('Enter the site’s address.');
  return (
    <>
      <FormText name="address" label="Site address" multiline autoCapitalize="words" maxLength={500} rules={rules} />
      <FormChoice
        name="region"
        label="Region"
        hint="Northern Ireland has its own leak-check rules."
        options={REGIONS}
      />
    </>
  );
}

interface Props {
  customerId: Id;
  /** Left out for a new one. */
  site?: SiteRow;
  onClose(): void;
}

export function SiteForm({ customerId, site, onClose }: Props): ReactElement {
  return (
    <FormSheet
      title={site ? 'Edit site' : 'Add site'}
      values={{ address: site?.address ?? '', region: site?.region ?? 'GB' }}
      onSave={(changed, all) =>
        site ? editRecord('site', site.id, changed) : addRecord('site', { ...all, customerId })
      }
      onClose={onClose}
    >
      <SiteFields />
    </FormSheet>
  );
}
