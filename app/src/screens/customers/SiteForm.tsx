import type { Id } from '@hvac/core/records/common';
import type { Region, Site } from '@hvac/core/customers/records';
import { SITE_LABELS, siteDetailsOf } from '@hvac/core/customers/siteDetails';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormChoice } from '../../components/FormChoice';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { optionalEmail, required } from '../../components/fieldRules';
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

function DetailFields(): ReactElement {
  return (
    <>
      <FormText name="contactName" label={SITE_LABELS.contactName} entry="name" maxLength={200} />
      <FormText
        name="contactEmail"
        label={SITE_LABELS.contactEmail}
        hint="This site’s certificates go here, in place of the customer’s address."
        entry="email"
        maxLength={254}
        rules={optionalEmail}
      />
      <FormText name="contactPhone" label={SITE_LABELS.contactPhone} entry="phone" maxLength={40} />
      <FormText name="orderNo" label={SITE_LABELS.orderNo} entry="code" maxLength={100} />
      <FormText name="accessNotes" label={SITE_LABELS.accessNotes} multiline maxLength={2000} />
    </>
  );
}

interface Props {
  customerId: Id;
  /** Left out for a new one. */
  site?: Site & { id: Id };
  onClose(): void;
}

export function SiteForm({ customerId, site, onClose }: Props): ReactElement {
  const details = siteDetailsOf(site);
  const [unfolded, setUnfolded] = useState(Object.values(details).some(Boolean));
  return (
    <FormSheet
      title={site ? 'Edit site' : 'Add site'}
      values={{ address: site?.address ?? '', region: site?.region ?? 'GB', ...details }}
      onSave={(changed, all) =>
        site ? editRecord('site', site.id, changed) : addRecord('site', { ...all, customerId })
      }
      onClose={onClose}
    >
      <SiteFields />
      {unfolded ? (
        <DetailFields />
      ) : (
        <Button variant="link" icon="add" label="Contact and access" onPress={() => setUnfolded(true)} />
      )}
    </FormSheet>
  );
}
