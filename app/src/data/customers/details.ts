import type { Known, Part } from '@hvac/core/customers/details';
import { siteAfterErasure } from '@hvac/core/customers/erasure';
import type { Customer, Site, Unit } from '@hvac/core/customers/records';
import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import type { Reader } from '../types';
import { placeOf } from './places';
import { sitesOf, unitsOf, type UnitRow } from './queries';
import { allIds, allIdsSql, getSurvivor, standsSql } from './survivors';

export type SiteWithUnits = Site & { id: Id; units: UnitRow[] };

export type CustomerDetail = Customer & {
  id: Id;
  sites: SiteWithUnits[];
  /** What only the records that were merged into it say, such as a second phone or a note that arrived later. */
  merged: string[];
};

export async function formerRecords<K extends Part>(reader: Reader, kind: K, id: Id): Promise<Stored<K>[]> {
  return reader.getMany(kind, (await allIds(reader, id)).slice(1));
}

const linesOf = ({ name, email, phone, postalAddress = '', notes }: Customer): string[] =>
  [name, email, phone, postalAddress, ...notes.split('\n')].filter((line) => line.trim());

export async function customerDetail(reader: Reader, anyId: Id): Promise<CustomerDetail | null> {
  const customer = await getSurvivor(reader, 'customer', anyId);
  if (!customer) return null;
  const { id, body } = customer;
  const ids = (await sitesOf(reader, id)).map((site) => site.id);
  const stored = await reader.getMany('site', ids);
  const sites = new Map(
    stored.map((site): [Id, SiteWithUnits] => [
      site.id,
      { ...siteAfterErasure(site.body, body), id: site.id, units: [] },
    ]),
  );
  for (const unit of await unitsOf(reader, { customerId: id })) sites.get(unit.siteId)?.units.push(unit);
  const others = new Set((await formerRecords(reader, 'customer', id)).flatMap((former) => linesOf(former.body)));
  for (const line of linesOf(body)) others.delete(line);
  return { ...body, id, sites: [...sites.values()], merged: [...others] };
}

export interface UnitDetail {
  id: Id;
  unit: Unit;
  site: Omit<Site, 'customerId'>;
  /** Null when its site or customer was deleted on another device while the unit was being added. */
  customerId: Id | null;
  customerName: string;
  successor: Known<Unit> | null;
  predecessors: Known<Unit>[];
}

export async function unitDetail(reader: Reader, anyId: Id): Promise<UnitDetail | null> {
  const { unit, site, customer } = await placeOf(reader, 'unit', anyId);
  if (!unit) return null;
  const successor = await getSurvivor(reader, 'unit', unit.body.replacedBy?.unitId);
  const replaced = await reader.query<{ id: Id }>(
    `SELECT id FROM units WHERE replacedBy IN ${allIdsSql('?1')} AND id <> ?1 AND ${standsSql('id')}`,
    [unit.id],
  );
  return {
    id: unit.id,
    unit: unit.body,
    site: site?.body ?? { address: '', region: 'GB' },
    customerId: customer?.id ?? null,
    customerName: customer?.body.name ?? '',
    successor: successor?.id === unit.id ? null : successor,
    predecessors: await reader.getMany(
      'unit',
      replaced.map(({ id }) => id),
    ),
  };
}
