import { ERASED_NAME, isErased } from '@hvac/core/customers/erasure';
import { addressKey, nameKey } from '@hvac/core/customers/likeness';
import type { Customer } from '@hvac/core/customers/records';
import type { CustomerRow } from '@hvac/core/imports/customers';
import type { Id } from '@hvac/core/records/common';
import { searchKey } from '@hvac/core/text/keys';
import { allIdsSql, survivorSql } from '../customers/survivors';
import type { Reader } from '../types';
import type { Known } from './matching';

/** The customers whose contact details a file must not fill in. */
export async function erasedAmong(reader: Reader, customers: readonly Known<Customer>[]): Promise<Set<Id>> {
  const bare = customers.filter(({ body }) => !body.email && !body.phone && !body.notes).map(({ id }) => id);
  // Format 1 did not mark an erasure, but its certificates show what the record once held.
  const unmarked = await reader.query<{ id: Id }>(
    `SELECT DISTINCT c.customerId AS id FROM certificates c JOIN records r ON r.id = c.id
     WHERE c.customerId IN (SELECT value FROM json_each(?)) AND c.number IS NOT NULL AND r.payload ->> 'schema' = 1
       AND (r.payload ->> '$.body.customer.email') || (r.payload ->> '$.body.customer.phone') <> ''`,
    [JSON.stringify(bare)],
  );
  return new Set([...customers.filter(({ body }) => isErased(body)), ...unmarked].map(({ id }) => id));
}

/** Tells a row that may be about a customer whose name was erased: by a site, a serial, or the name on a certificate. */
export async function namelessTest(reader: Reader): Promise<(row: CustomerRow) => boolean> {
  const [addresses, serials, names] = [new Set<string>(), new Set<string>(), new Set<string>()];
  const nameless = await reader.query<{ id: Id }>('SELECT id FROM customers WHERE name = ?', [ERASED_NAME]);
  for (const { id } of nameless) {
    const sites = await reader.query<{ address: string; serial: string | null }>(
      `SELECT s.address, u.serial FROM sites s LEFT JOIN units u ON u.siteId = s.id WHERE s.customerId = ${survivorSql('?1')}`,
      [id],
    );
    for (const { address, serial } of sites) {
      addresses.add(addressKey(address));
      serials.add(searchKey(serial ?? ''));
    }
    const printed = await reader.query<{ customer: string }>(
      `SELECT DISTINCT customer FROM certificates WHERE customerId IN ${allIdsSql('?1')}`,
      [id],
    );
    for (const { customer } of printed) names.add(nameKey(customer));
  }
  const among = (known: Set<string>, key: string): boolean => key !== '' && known.has(key);
  return ({ name, address, serial }) =>
    name !== ERASED_NAME &&
    (among(serials, searchKey(serial)) ||
      (address ? among(addresses, addressKey(address)) : among(names, nameKey(name))));
}
