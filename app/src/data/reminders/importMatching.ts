import type { CustomerRow } from '@hvac/core/csv/customers';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/records/customer';
import { searchKey } from '../search';

export interface Known<Body> {
  id: Id;
  body: Body;
}

/** Every row tries the closest fit before any tries a looser one, so that their order does not matter. */
export const FITS = ['dated', 'described', 'loose'] as const;
type Fit = (typeof FITS)[number];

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

  private static marks({ email, phone }: Pick<Customer, 'email' | 'phone'>, address: string, serial: string): string[] {
    const marks = {
      serial: searchKey(serial),
      at: addressKey(address),
      email: email.toLowerCase(),
      phone: phoneKey(phone),
    };
    return Object.entries(marks).flatMap(([kind, mark]) => (mark ? [`${kind} ${mark}`] : []));
  }

  /** Once for each address and serial number that the customer is known by. */
  addCustomer(customer: Known<Customer>, address: string = '', serial: string = ''): void {
    const name = nameKey(customer.body.name);
    for (const mark of ['', ...Directory.marks(customer.body, address, serial)]) {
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
}

type Description = readonly string[];

const describe = ({ serial, manufacturer, model, location }: Unit | CustomerRow): Description =>
  [serial, manufacturer, model, location].map(searchKey);

/** The units that were in the app before the import. Each can be claimed by one row whose serial is new or blank. */
export class UnitPool {
  private readonly shelves = new Map<string, Map<Known<Unit>, Description>>();
  private readonly claimed = new Set<Known<Unit>>();

  add(unit: Known<Unit>): void {
    const { siteId, importedDue } = unit.body;
    const description = describe(unit.body);
    const shelves = [`${description} ${importedDue?.dueOn ?? null}`, `${description}`, 'any'];
    if (!description[0]) shelves.push('unnumbered');
    for (const shelf of shelves) {
      const units = this.shelves.get(siteId + shelf) ?? new Map<Known<Unit>, Description>();
      this.shelves.set(siteId + shelf, units.set(unit, description));
    }
  }

  reserve(unit: Known<Unit>): void {
    this.claimed.add(unit);
  }

  /** The loosest `fit` takes any unit at the site that the row does not contradict. */
  claim(siteId: Id, row: CustomerRow, dueOn: IsoDate | null, fit: Fit): Known<Unit> | undefined {
    const wanted = describe(row);
    const shelf = { dated: `${wanted} ${dueOn}`, described: `${wanted}`, loose: wanted[0] ? 'unnumbered' : 'any' }[fit];
    const units = this.shelves.get(siteId + shelf);
    for (const [unit, description] of units ?? []) {
      if (this.claimed.has(unit)) units?.delete(unit);
      else if (description.every((part, index) => agree(part, wanted[index] ?? ''))) {
        this.reserve(unit);
        return unit;
      }
    }
    return undefined;
  }
}
