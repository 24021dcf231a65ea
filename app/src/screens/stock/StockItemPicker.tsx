import type { PartLine } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Select } from '../../components/Select';
import type { ItemRow } from '../../data/stock/ledger';
import { getClient } from '../../store/client';
import { useStockItems } from '../../store/stock/stock';

interface Props {
  line: Pick<PartLine, 'stockItemId' | 'description'>;
  /** Fields to merge into the line. A description that the engineer typed is kept. */
  onChange(fields: Pick<PartLine, 'stockItemId' | 'description'>): unknown;
}

const describe = (item?: ItemRow): string => (item?.sku ? `${item.name} (${item.sku})` : (item?.name ?? ''));

/** Links a part to this member's van stock. Draws nothing while the van has no parts. */
export function StockItemPicker({ line, onChange }: Props): ReactElement | null {
  const items = useStockItems(getClient().memberId, line.stockItemId).data ?? [];
  if (items.length === 0) return null;
  const find = (id: Id | null): ItemRow | undefined => items.find((item) => item.id === id);

  function choose(stockItemId: Id | null): void {
    const typed = line.description.trim() !== '' && line.description !== describe(find(line.stockItemId));
    onChange({ stockItemId, description: typed ? line.description : describe(find(stockItemId)) });
  }

  return (
    <Select
      label="From van stock"
      placeholder="Not from stock"
      options={items.map((item) => ({ value: item.id, label: `${describe(item)}, ${item.qty} left` }))}
      value={line.stockItemId}
      onChange={choose}
    />
  );
}
