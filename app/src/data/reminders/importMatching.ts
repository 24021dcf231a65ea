import type { CustomerRow } from '@hvac/core/csv/customers';
import type { Id } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/records/customer';
import { searchKey } from '../search';

export interface Known<Body> {
  id: Id;
  body: Body;
}

const nameKey = (name: string): string =>
  searchKey(name.replace(/&/g, 'and').replace(/\s(?:ltd|limited)\.?$/i, '')) || name;

/** Spacing in a postcode is ignored, but "1-2 High Street" is not "12 High Street". */
const addressKey = (address: string): string =>
  searchKey(address.replace(/(\d) (\d[a-z]{2})\b/gi, '$1$2').replace(/(\d)\W+(?=\d)/g, '$1x'));

const phoneKey = (phone: string): string => phone.replace(/\D/g, '').slice(-10);

const agree = (a: string, b: string): boolean => !a || !b || a === b;

/** Finds the customer, site and unit that a row is about, among those in the app and those of earlier rows. */
export class Directory {
  private readonly customers = new Map<string, Known<Customer>>();
  private readonly sites = new Map<string, Known<Site>>();
  private readonly bySerial = new Map<string, Known<Unit>>();
  private readonly bySite = new Map<Id, Set<Known<Unit>>>();

  private static marks({ email, phone }: Pick<Customer, 'email' | 'phone'>, address: string, serial: string): string[] {
    const marks = {
      serial: searchKey(serial),
      at: addressKey(address),
      email: email.toLowerCase(),
      phone: phoneKey(phone),
    };
    return Object.entries(marks).flatMap(([kind, mark]) => (mark ? [`${kind} ${mark}`] : []));
  }

  /** `contact` is the customer's own details, or those that a row gave for them. */
  addCustomer(customer: Known<Customer>, contact: Customer, address: string = '', serial: string = ''): void {
    const name = nameKey(customer.body.name);
    for (const mark of ['', ...Directory.marks(contact, address, serial)]) {
      if (!this.customers.has(`${name} ${mark}`)) this.customers.set(`${name} ${mark}`, customer);
    }
  }

  /** Two John Smiths stay two when their details differ and they share no unit, address, email or phone. */
  customer(row: CustomerRow): Known<Customer> | undefined {
    const name = nameKey(row.name);
    for (const mark of Directory.marks(row, row.address, row.serial)) {
      const found = this.customers.get(`${name} ${mark}`);
      if (found) return found;
    }
    const namesake = this.customers.get(`${name} `);
    if (!namesake) return undefined;
    const { email, phone } = namesake.body;
    return agree(email.toLowerCase(), row.email.toLowerCase()) && agree(phoneKey(phone), phoneKey(row.phone))
      ? namesake
      : undefined;
  }

  addSite(site: Known<Site>): void {
    this.sites.set(`${site.body.customerId} ${addressKey(site.body.address)}`, site);
  }

  site(customerId: Id, address: string): Known<Site> | undefined {
    return this.sites.get(`${customerId} ${addressKey(address)}`);
  }

  addSerial(customerId: Id, unit: Known<Unit>): void {
    for (const { serial } of [unit.body, ...unit.body.modules, ...unit.body.indoorUnits]) {
      if (searchKey(serial)) this.bySerial.set(`${customerId} ${searchKey(serial)}`, unit);
    }
  }

  unitWithSerial(customerId: Id, serial: string): Known<Unit> | undefined {
    return this.bySerial.get(`${customerId} ${searchKey(serial)}`);
  }

  /** A unit that was in the app before this import, and that one row without a known serial may be about. */
  offer(unit: Known<Unit>): void {
    this.bySite.set(unit.body.siteId, (this.bySite.get(unit.body.siteId) ?? new Set<Known<Unit>>()).add(unit));
  }

  withdraw(unit: Known<Unit>): void {
    this.bySite.get(unit.body.siteId)?.delete(unit);
  }

  offered(siteId: Id): Iterable<Known<Unit>> {
    return this.bySite.get(siteId) ?? [];
  }
}

const DESCRIPTION = ['manufacturer', 'model', 'serial', 'location'] as const;

type Described = Pick<Unit, (typeof DESCRIPTION)[number]>;

export const descriptionKey = (unit: Described): string => DESCRIPTION.map((field) => searchKey(unit[field])).join('|');

/** Nothing that both say differs. */
export function couldBe(a: string, b: string): boolean {
  const others = b.split('|');
  return a.split('|').every((part, index) => agree(part, others[index] ?? ''));
}
