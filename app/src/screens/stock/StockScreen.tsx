import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Segmented } from '../../components/Choice';
import { FetchingNotice } from '../../components/FetchingNotice';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/Select';
import { getClient } from '../../store/client';
import { useReadOnly } from '../../store/team/readOnly';
import { useVans } from '../../store/stock/stock';
import { NewCylinderForm } from './CylinderForm';
import { CylinderList } from './CylinderList';
import { NewItemForm } from './ItemForm';
import { ItemList } from './ItemList';

const VIEWS = [
  { value: 'cylinders', label: 'Refrigerant' },
  { value: 'parts', label: 'Parts' },
] as const;

export default function StockScreen(): ReactElement {
  const own = getClient().memberId;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('cylinders');
  const [memberId, setMemberId] = useState(own);
  const [adding, setAdding] = useState(false);
  const vans = useVans().filter((van) => van.value !== own);
  const add = useReadOnly() ? undefined : (): void => setAdding(true);
  const close = (): void => setAdding(false);
  const cylinders = view === 'cylinders';
  const Items = cylinders ? CylinderList : ItemList;

  const header = (
    <Stack>
      <FetchingNotice>Balances are incomplete until they are all here.</FetchingNotice>
      <Segmented label="Kind of stock" options={VIEWS} value={view} onChange={setView} />
      {vans.length > 0 && (
        <Select
          label="Van"
          placeholder="My van"
          options={vans}
          value={memberId === own ? null : memberId}
          onChange={(id) => setMemberId(id ?? own)}
        />
      )}
    </Stack>
  );
  return (
    <Screen
      title="Stock"
      scroll={false}
      actions={add && <IconButton icon="add" label={cylinders ? 'Add cylinder' : 'Add part'} onPress={add} />}
    >
      <Items memberId={memberId} header={header} onAdd={add} />
      {adding && cylinders && <NewCylinderForm start={{ memberId, gas: '', use: 'supply' }} onClose={close} />}
      {adding && !cylinders && <NewItemForm memberId={memberId} onClose={close} />}
    </Screen>
  );
}
