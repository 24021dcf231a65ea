import type { Subject } from '@hvac/core/certificates/records';
import { addressesAlike, addressKey, customersAlike, nameKey, phoneKey } from '@hvac/core/customers/likeness';
import { sameKey, unitsAlike } from '@hvac/core/customers/likeness';
import type { Customer, Equipment } from '@hvac/core/customers/records';
import type { Id } from '@hvac/core/records/common';
import type { Reader } from '../types';
import { sitesOf, unitsBySerial, unitsOf } from './queries';
import { survivorSql } from './survivors';

/* The records that resemble what was typed, likeliest first. SQL narrows them down, and core's rules decide. */

type Candidate = Pick<Customer, 'name' | 'email' | 'phone'> & { id: Id; nameKey: string; atAddress: number };

/** A merged customer's old name and contacts still lead to the one that stayed. */
export async function customersLike(reader: Reader, { customer, site }: Subject): Promise<Id[]> {
  const key = nameKey(customer.name.trim());
  if (!key) return [];
  // A slip leaves one end of a name as it was.
  const rows = await reader.query<Candidate>(
    `WITH here AS (SELECT customerId FROM sites WHERE addressKey = nullif(?4, ''))
     SELECT ${survivorSql('c.id')} AS id, name, email, phone, nameKey, c.id IN here AS atAddress FROM customers c
     WHERE instr(nameKey, substr(?1, 1, 4)) IN (1, 4) OR substr(nameKey, -4) = substr(?1, -4)
       OR lower(email) = nullif(?2, '') OR phoneKey = nullif(?3, '') OR c.id IN here
     ORDER BY nameKey <> ?1, atAddress DESC, sortKey, c.id`,
    [key, customer.email.trim().toLowerCase(), phoneKey(customer.phone), addressKey(site.address)],
  );
  return [...new Set(rows.filter((row) => row.atAddress || customersAlike(customer, row)).map(({ id }) => id))];
}

export async function sitesLike(reader: Reader, customerId: Id | undefined, address: string): Promise<Id[]> {
  const sites = customerId ? await sitesOf(reader, customerId, { former: true }) : [];
  const exact = (site: { address: string }): number => Number(sameKey(addressKey(site.address), addressKey(address)));
  const alike = sites.filter((site) => addressesAlike(site.address, address)).sort((a, b) => exact(b) - exact(a));
  return [...new Set(alike.map(({ id }) => id))];
}

export async function unitsLike(reader: Reader, siteId: Id | undefined, typed: Equipment): Promise<Id[]> {
  if (typed.serial.trim() === '' && !typed.plateUnreadable) return [];
  const neighbours = siteId ? await unitsOf(reader, { siteId }) : [];
  const here = neighbours.filter((unit) => unitsAlike(typed, unit, true));
  return [...new Set([...here, ...(await unitsBySerial(reader, typed.serial))].map(({ id }) => id))];
}
