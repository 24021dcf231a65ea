import type { CustomerRow } from '@hvac/core/imports/customers';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/customers/records';
import { addressKey, nameKey, phoneKey } from '@hvac/core/customers/likeness';
import { searchKey } from '@hvac/core/text/keys';

export interface Known<Body> {
  id: Id;
  body: Body;
}

/** Every row tries the closest fit before any tries a looser one, so that their order does not matter. */
export const FITS = ['dated', 'described', 'loose'] as const;
type Fit = (typeof FITS)[number];

const agree = (a: string, b: string): boolean => !a || !b || a === b;

/** What shows that two entries of one name are one customer, surest first. */
function marksOf({ name, email, phone }: Customer, address: string, serial: string): string[] {
  const marks = {
    serial: searchKey(serial),
    at: addressKey(address),
    email: email.toLowerCase(),
    phone: phoneKey(phone),
  };
  return Object.entries(marks).flatMap(([kind, mark]) => (mark ? [`${nameKey(name)} ${kind} ${mark}`] : []));
}

/** The rows of each customer. Two John Smiths stay two unless a unit, address, email or phone links them. */
export function linkedRows(rows: readonly CustomerRow[]): [CustomerRow, ...CustomerRow[]][] {
  const marks = new Map(rows.map((row) => [row, marksOf(row, row.address, row.serial)]));
  const bearers = new Map<string, CustomerRow[]>();
  for (const [row, own] of marks) {
    for (const mark of own) if (!bearers.get(mark)?.push(row)) bearers.set(mark, [row]);
  }
  // Rows with nothing but a name come last, when every customer that they could mean is known.
  const hasMarks = (row: CustomerRow): boolean => Boolean(marks.get(row)?.length);
  return [...rows.filter(hasMarks), ...rows.filter((row) => !hasMarks(row))].flatMap((first) => {
    if (!marks.has(first)) return [];
    const linked = new Set([first]);
    for (const row of linked) {
      for (const mark of marks.get(row) ?? []) {
        for (const other of bearers.get(mark) ?? []) linked.add(other);
        bearers.delete(mark);
      }
      marks.delete(row);
    }
    linked.delete(first);
    return [[first, ...[...linked].sort((a, b) => a.line - b.line)]];
  });
}

/** Finds the customer, site and unit that a row is about. */
export class Directory {
  private readonly customers = new Map<string, Known<Customer>>();
  private readonly erased = new Map<string, Known<Customer>>();
  private readonly sites = new Map<string, Known<Site>>();
  private readonly bySerial = new Map<string, Known<Unit>>();

  /** Once for each address and serial number that the customer is known by. `former` were merged into them. */
  addCustomer(customer: Known<Customer>, address: string = '', serial: string = '', former: Customer[] = []): void {
    const marks = [customer.body, ...former].flatMap((each) => [nameKey(each.name), ...marksOf(each, address, serial)]);
    for (const mark of marks) {
      // Where namesakes share a mark, every import must settle on the same one.
      if (customer.id <= (this.customers.get(mark)?.id ?? customer.id)) this.customers.set(mark, customer);
    }
  }

  addErased(customer: Known<Customer>): void {
    this.erased.set(nameKey(customer.body.name), customer);
  }

  customer(row: CustomerRow): Known<Customer> | undefined {
    return marksOf(row, row.address, row.serial)
      .map((mark) => this.customers.get(mark))
      .find(Boolean);
  }

  /** A customer of the same name whose details those rows do not contradict. */
  namesake(rows: readonly [CustomerRow, ...CustomerRow[]]): Known<Customer> | undefined {
    const namesake = this.customers.get(nameKey(rows[0].name));
    // With no address, nothing tells these rows from the details that were erased.
    const erased = this.erased.get(nameKey(rows[0].name));
    const { email = '', phone = '' } = namesake?.body ?? {};
    const fits = (row: CustomerRow): boolean =>
      agree(email.toLowerCase(), row.email.toLowerCase()) && agree(phoneKey(phone), phoneKey(row.phone));
    return rows.every(fits) ? namesake : rows.some(({ address }) => address) ? undefined : erased;
  }

  addSite(site: Known<Site>, customerId: Id = site.body.customerId, address: string = site.body.address): void {
    this.sites.set(`${customerId} ${addressKey(address)}`, site);
  }

  site(customerId: Id, address: string): Known<Site> | undefined {
    return this.sites.get(`${customerId} ${addressKey(address)}`);
  }

  addSerial(customerId: Id, unit: Known<Unit>, as: Unit = unit.body): void {
    for (const { serial } of [as, ...as.modules, ...as.indoorUnits]) {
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

  add(unit: Known<Unit>, siteId: Id): void {
    const { importedDue } = unit.body;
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
