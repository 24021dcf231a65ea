import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Segmented } from '../../components/Choice';
import { DeleteButton } from '../../components/DeleteButton';
import { Section } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useParams } from '../../navigation/useNav';
import { askToErase, removal, useCustomer } from '../../store/customers/records';
import { useReadOnly } from '../../store/team/readOnly';
import { CertificateHistory } from './CertificateHistory';
import { ContactCard } from './ContactCard';
import { EditCustomerForm } from './CustomerForm';
import { JobList } from '../jobs/JobList';
import { SiteList } from './SiteList';

const VIEWS = [
  { value: 'sites', label: 'Sites' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'history', label: 'History' },
] as const;

export default function CustomerScreen(): ReactElement {
  const { id } = useParams('Customer');
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('sites');
  const [editing, setEditing] = useState(false);
  const live = useCustomer(id);
  const editable = !useReadOnly() && Boolean(live.data);

  return (
    <Screen
      title={live.data?.name ?? 'Customer'}
      actions={editable && <IconButton icon="edit" label="Edit customer" onPress={() => setEditing(true)} />}
    >
      <Loaded live={live} what="customer">
        {(customer) => (
          <>
            <ContactCard customer={customer} />
            <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />
            {view === 'sites' && <SiteList customer={customer} />}
            {view === 'jobs' && <JobList customerId={id} />}
            {view === 'history' && <CertificateHistory of={{ customerId: id }} />}
            {editable && (
              <Section title="Their data">
                <Button
                  variant="outline"
                  icon="person-off"
                  label="Erase contact details"
                  onPress={() => askToErase(id)}
                />
                <DeleteButton
                  {...removal('customer', id)}
                  message="Their sites, units and job folders are deleted too, on every device."
                />
              </Section>
            )}
            {editing && <EditCustomerForm customer={customer} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
