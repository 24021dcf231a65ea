import type { Id } from '@hvac/core/records/common';
import type { Customer, Region } from '@hvac/core/customers/records';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { optionalEmail, required } from '../../components/fieldRules';
import { addCustomer, editRecord } from '../../store/customers/records';
import { SiteFields } from './SiteForm';

function ContactFields(): ReactElement {
  return (
    <>
      <FormText name="name" label="Name" entry="name" maxLength={200} rules={required('Enter the customer’s name.')} />
      <FormText name="email" label="Email" entry="email" maxLength={254} rules={optionalEmail} />
      <FormText name="phone" label="Phone" entry="phone" maxLength={40} />
    </>
  );
}

const notes = <FormText name="notes" label="Notes" multiline maxLength={5000} />;

export function NewCustomerForm({ onAdded, onClose }: { onAdded(id: Id): void; onClose(): void }): ReactElement {
  return (
    <FormSheet
      title="Add customer"
      values={{ name: '', email: '', phone: '', notes: '', address: '', region: 'GB' as Region }}
      onSave={async (_, { address, region, ...customer }) => onAdded(await addCustomer(customer, { address, region }))}
      onClose={onClose}
    >
      <ContactFields />
      <SiteFields optional />
      {notes}
    </FormSheet>
  );
}

export function EditCustomerForm({
  customer,
  onClose,
}: {
  customer: Customer & { id: Id };
  onClose(): void;
}): ReactElement {
  const [opened] = useState(customer);
  const { id, name, email, phone, postalAddress = '' } = opened;
  return (
    <FormSheet
      title="Edit customer"
      values={{ name, email, phone, postalAddress, notes: opened.notes }}
      onSave={(changed) => editRecord('customer', id, changed, opened)}
      onClose={onClose}
    >
      <ContactFields />
      <FormText
        name="postalAddress"
        label="Postal address"
        hint="For the F-Gas log, if it is not the site’s."
        multiline
        autoCapitalize="words"
        maxLength={500}
      />
      {notes}
    </FormSheet>
  );
}
