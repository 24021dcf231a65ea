import type { ReactElement } from 'react';
import { FormText } from '../../components/FormText';

export function DeliveryFields(): ReactElement {
  return (
    <>
      <FormText name="supplier" label="Supplier" entry="name" maxLength={120} />
      <FormText name="deliveryNote" label="Delivery note number" entry="code" maxLength={60} />
    </>
  );
}
