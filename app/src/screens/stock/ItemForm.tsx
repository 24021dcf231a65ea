import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { required } from '../../components/fieldRules';
import type { ItemRow } from '../../data/stock/ledger';
import { addItem, adjustItem, editItem } from '../../store/stock/stock';
import { figure, figureOf, optionalFigure } from './figures';
import { VanField } from './VanField';

const pieces = (text: string): number => figureOf(text, 'stockLevel') ?? 0;

function QuantityField(): ReactElement {
  return (
    <FormText name="qty" label="Quantity in the van" entry="whole" selectTextOnFocus rules={figure('stockLevel')} />
  );
}

function ItemFields(): ReactElement {
  return (
    <>
      <FormText name="name" label="Part" maxLength={120} rules={required('Enter the part’s name.')} />
      <FormText name="sku" label="Part number" entry="code" maxLength={60} />
      <FormText
        name="minQty"
        label="Minimum"
        entry="whole"
        hint="You are warned when the van has fewer than this."
        rules={optionalFigure('stockLevel')}
      />
    </>
  );
}

export function NewItemForm({ memberId, onClose }: { memberId: Id; onClose(): void }): ReactElement {
  return (
    <FormSheet
      title="Add part"
      values={{ name: '', sku: '', minQty: '', qty: '' }}
      onSave={(_, { name, sku, minQty, qty }) => addItem({ memberId, name, sku, minQty: pieces(minQty) }, pieces(qty))}
      onClose={onClose}
    >
      <ItemFields />
      <QuantityField />
    </FormSheet>
  );
}

interface Props {
  item: ItemRow;
  onClose(): void;
}

export function EditItemForm({ item: { id, memberId, name, sku, minQty }, onClose }: Props): ReactElement {
  return (
    <FormSheet
      title="Edit part"
      values={{ memberId, name, sku, minQty: String(minQty) }}
      onSave={({ minQty: typed, ...changed }) =>
        editItem(id, typed === undefined ? changed : { ...changed, minQty: pieces(typed) })
      }
      onClose={onClose}
    >
      <ItemFields />
      <VanField />
    </FormSheet>
  );
}

export function AdjustItemForm({ item, onClose }: Props): ReactElement {
  return (
    <FormSheet
      title="Adjust stock"
      values={{ qty: String(Math.max(0, item.qty)), note: '' }}
      onSave={(_, { qty, note }) => adjustItem(item.id, { qty: pieces(qty) }, note)}
      onClose={onClose}
    >
      <QuantityField />
      <FormText
        name="note"
        label="Note"
        hint="This count replaces the balance. Say why, such as a delivery."
        maxLength={200}
      />
    </FormSheet>
  );
}
