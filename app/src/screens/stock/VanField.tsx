import type { ReactElement } from 'react';
import { FormChoice } from '../../components/FormChoice';
import { useVans } from '../../store/stock/stock';

/** Moves a cylinder or a part to another member. Someone who works alone never sees it. */
export function VanField(): ReactElement | null {
  const vans = useVans();
  return vans.length > 1 ? <FormChoice name="memberId" label="Van" options={vans} /> : null;
}
