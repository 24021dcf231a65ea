import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Segmented } from '../../components/Choice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useParams } from '../../navigation/useNav';
import { useCustomer } from '../../store/customers/records';
import { useReadOnly } from '../../store/team/readOnly';
import { CertificateHistory } from './CertificateHistory';
import { ContactCard } from './ContactCard';
import { EditCustomerForm } from './CustomerForm';
import { JobList } from '../jobs/JobList';
import { RecordMenu } from './RecordMenu';
import { SiteList } from './SiteList';

const VIEWS = [
  { value: 'sites', label: 'Sites' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'history', label: 'History' },
] as const;

export default function CustomerScreen(): ReactElement {
  const opened = useParams('Customer').id;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('sites');
  const [editing, setEditing] = useState(false);
  const live = useCustomer(opened);
  const id = live.data?.id ?? opened;
  const editable = !useReadOnly() && Boolean(live.data);

  return (
    <Screen
      title={live.data?.name ?? 'Customer'}
      actions={
        editable && (
          <>
            <IconButton icon="edit" label="Edit customer" onPress={() => setEditing(true)} />
            <RecordMenu part="customer" id={id} />
          </>
        )
      }
    >
      <Loaded live={live} what="customer">
        {(customer) => (
          <>
            <ContactCard customer={customer} />
            <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />
            {view === 'sites' && <SiteList customer={customer} />}
            {view === 'jobs' && <JobList customerId={id} />}
            {view === 'history' && <CertificateHistory of={{ customerId: id }} />}
            {editing && <EditCustomerForm customer={customer} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
