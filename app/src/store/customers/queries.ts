import type { Id } from '@hvac/core/records/common';
import type { Kind } from '@hvac/core/records/kinds';
import {
  searchCustomers,
  sitesOf,
  unitIdByToken,
  unitsBySerial,
  unitsOf,
  type CustomerRow,
  type SiteRow,
  type UnitRow,
} from '../../data/customers/queries';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

export const CUSTOMER_KINDS: readonly Kind[] = ['customer', 'site', 'unit'];

/** The first `limit` matches by name, contact details, address, serial or model. Blank text matches everyone. */
export function useCustomerSearch(text: string, limit: number): Live<CustomerRow[]> {
  return useLive(CUSTOMER_KINDS, ({ records }) => searchCustomers(records, text, limit), [text, limit]);
}

export function useSites(customerId: Id | null): Live<SiteRow[]> {
  return useLive(['customer', 'site'], async ({ records }) => (customerId ? sitesOf(records, customerId) : []), [
    customerId,
  ]);
}

export function useUnits(siteId: Id | null): Live<UnitRow[]> {
  return useLive(['site', 'unit'], async ({ records }) => (siteId ? unitsOf(records, { siteId }) : []), [siteId]);
}

/** Up to three models seen before that begin with the text. */
/** Units already on record with that serial, so that one is not entered twice. */
export function useUnitsWithSerial(serial: string): UnitRow[] {
  return useLive(['unit'], ({ records }) => unitsBySerial(records, serial), [serial]).data ?? [];
}

export function findUnitByToken(qrToken: string): Promise<Id | null> {
  return unitIdByToken(getClient().records, qrToken);
}
