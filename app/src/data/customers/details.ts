import type { Id } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/customers/records';
import type { Reader } from '../types';
import { sitesOf, unitsOf, type SiteRow, type UnitRow } from './queries';

export type SiteWithUnits = SiteRow & { units: UnitRow[] };
export type CustomerDetail = Customer & { id: Id; sites: SiteWithUnits[] };

export async function customerDetail(reader: Reader, id: Id): Promise<CustomerDetail | null> {
  const customer = await reader.get('customer', id);
  if (!customer) return null;
  const sites = new Map(
    (await sitesOf(reader, id)).map((site): [Id, SiteWithUnits] => [site.id, { ...site, units: [] }]),
  );
  for (const unit of await unitsOf(reader, { customerId: id })) sites.get(unit.siteId)?.units.push(unit);
  return { ...customer.body, id, sites: [...sites.values()] };
}

export interface UnitDetail {
  unit: Unit;
  site: Pick<Site, 'address' | 'region'>;
  /** Null when its site or customer was deleted on another device while the unit was being added. */
  customerId: Id | null;
  customerName: string;
}

export async function unitDetail(reader: Reader, id: Id): Promise<UnitDetail | null> {
  const unit = (await reader.get('unit', id))?.body;
  if (!unit) return null;
  const site = (await reader.get('site', unit.siteId))?.body;
  const customer = site && (await reader.get('customer', site.customerId));
  return {
    unit,
    site: site ?? { address: '', region: 'GB' },
    customerId: customer?.id ?? null,
    customerName: customer?.body.name ?? '',
  };
}
