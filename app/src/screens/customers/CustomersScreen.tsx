import type { Id } from '@hvac/core/records/common';
import { counted, oneLine } from '@hvac/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { SearchField } from '../../components/TextField';
import type { CustomerRow } from '../../data/customers/queries';
import { ListDetail } from '../../components/ListDetail';
import { useNav } from '../../navigation/useNav';
import { useCustomerSearch } from '../../store/customers/queries';
import { useReadOnly } from '../../store/team/readOnly';
import { NewCustomerForm } from './CustomerForm';
import { Strays } from './Strays';

const PAGE = 30;

function CustomerCard({ row, ...card }: { row: CustomerRow; selected: boolean; onPress(): void }): ReactElement {
  const { name, address, phone, email, siteCount, unitCount } = row;
  const units = [unitCount > 0 && counted(unitCount, 'unit'), siteCount > 1 && counted(siteCount, 'site')];
  return (
    <ListCard
      {...card}
      title={name}
      lines={[
        { icon: 'place', text: oneLine(address ?? '') },
        phone ? { icon: 'call', text: phone } : { icon: 'mail', text: email },
        { icon: 'ac-unit', text: units.filter(Boolean).join(' at ') },
      ]}
    />
  );
}

function NoCustomers({ onAdd }: { onAdd?: () => void }): ReactElement {
  const nav = useNav();
  return (
    <>
      <EmptyState
        icon="groups"
        title="No customers yet"
        message="Add one here, or as you fill in a certificate."
        action={onAdd && { label: 'Add a customer', onPress: onAdd }}
      />
      {onAdd && <Button variant="link" label="Import from a spreadsheet" onPress={() => nav.go('ImportCustomers')} />}
    </>
  );
}

function CustomerList({ open, shown }: { open(id: Id): void; shown: Id | null }): ReactElement {
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const [adding, setAdding] = useState(false);
  const rows = useCustomerSearch(text, limit);
  const add = useReadOnly() ? undefined : (): void => setAdding(true);

  function search(next: string): void {
    setText(next);
    setLimit(PAGE);
  }

  const noMatch = (
    <EmptyState
      icon="search-off"
      title="No matches"
      message="Try part of a name, a postcode, a serial number or an asset reference."
      action={{ label: 'Show all', onPress: () => search('') }}
    />
  );
  return (
    <Screen
      title="Customers"
      scroll={false}
      actions={add && <IconButton icon="add" label="Add customer" onPress={add} />}
    >
      <List
        data={rows.data ?? []}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Stack>
            <SearchField label="Search name, address or serial" value={text} onChangeText={search} />
            <Strays />
          </Stack>
        }
        ListEmptyComponent={<Loaded live={rows}>{() => (text.trim() ? noMatch : <NoCustomers onAdd={add} />)}</Loaded>}
        renderItem={({ item }) => (
          <CustomerCard row={item} selected={item.id === shown} onPress={() => open(item.id)} />
        )}
        onEndReached={() => rows.data?.length === limit && setLimit(limit * 2)}
      />
      {adding && <NewCustomerForm onAdded={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export default function CustomersScreen(): ReactElement {
  return (
    <ListDetail detail="Customer" prompt="Choose a customer to see their sites, units and jobs.">
      {(open, shown) => <CustomerList open={open} shown={shown} />}
    </ListDetail>
  );
}
