import { formatNumber } from '@hvac/core/certificates/quantities';
import { levelOf, levelWarning } from '@hvac/core/stock/levels';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { FetchingNotice } from '../../components/FetchingNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useParams } from '../../navigation/useNav';
import { useReadOnly } from '../../store/team/readOnly';
import { deleteItem, useStockItem } from '../../store/stock/stock';
import { FigureCard } from './FigureCard';
import { AdjustItemForm, EditItemForm } from './ItemForm';
import { MovementTimeline } from './MovementTimeline';

const PAGE = 30;

export default function StockItemScreen(): ReactElement {
  const { id } = useParams('StockItem');
  const [limit, setLimit] = useState(PAGE);
  const [form, open] = useState<'edit' | 'adjust' | null>(null);
  const live = useStockItem(id, limit);
  const editable = !useReadOnly() && Boolean(live.data);
  const warning = live.data && levelWarning(live.data);

  return (
    <Screen
      title={live.data?.name ?? 'Part'}
      actions={editable && <IconButton icon="edit" label="Edit part" onPress={() => open('edit')} />}
      footer={editable && <Button variant="accent" icon="tune" label="Adjust stock" onPress={() => open('adjust')} />}
    >
      <Loaded live={live} what="part">
        {(item) => (
          <>
            <FetchingNotice>This balance is incomplete until they are all here.</FetchingNotice>
            <FigureCard
              title={item.sku || 'Van stock'}
              icon="inventory"
              figures={[
                { label: 'In the van', value: formatNumber(item.qty) },
                { label: 'Minimum', value: formatNumber(item.minQty) },
              ]}
            />
            {warning ? <Notice tone={levelOf(item) === 'short' ? 'danger' : 'warning'}>{warning}</Notice> : null}
            <MovementTimeline movements={item.movements} format={formatNumber} />
            {item.movements.length === limit && (
              <Button variant="link" label="Show earlier movements" onPress={() => setLimit(limit + PAGE)} />
            )}
            <DeleteButton
              what="part"
              message="Certificates that used it are not changed."
              onDelete={() => deleteItem(id)}
            />
            {form === 'edit' && <EditItemForm item={item} onClose={() => open(null)} />}
            {form === 'adjust' && <AdjustItemForm item={item} onClose={() => open(null)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
