import { localDate, monthsAfter } from '@hvac/core/dates/dates';
import { DEFAULT_SERVICE_MONTHS, blankEquipment } from '@hvac/core/certificates/blank';
import { inNorthernIreland } from '@hvac/core/certificates/fgas/region';
import type { CsvProblem, CustomerRow } from '@hvac/core/imports/customers';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/customers/records';
import type { Client } from '../../sync/types';
import { newUnit } from '../customers/newUnit';
import { mergedIds } from '../customers/survivors';
import type { Reader } from '../types';
import { erasedAmong, namelessTest } from './erased';
import { Directory, FITS, UnitPool, linkedRows, type Known } from './matching';

type Importer = Pick<Client, 'newId' | 'randomBytes' | 'clock'>;

export interface ImportPlan {
  customers: Known<Customer>[];
  sites: Known<Site>[];
  units: Known<Unit>[];
  added: { customers: number; sites: number; units: number };
  /** Records already in the app that gain a detail or a date. */
  updated: number;
  problems: CsvProblem[];
}

interface UnitRow {
  row: CustomerRow;
  customerId: Id;
  unit?: Known<Unit>;
}

const NAMELESS =
  'It matches a customer whose name was erased, so it was left out. If it is someone else, add them by hand.';

/** A firm that keeps only the last service is reminded one interval on. */
export function serviceDateOf({ nextServiceOn, lastServiceOn, serviceMonths }: CustomerRow): IsoDate | null {
  return nextServiceOn ?? (lastServiceOn && monthsAfter(lastServiceOn, serviceMonths ?? DEFAULT_SERVICE_MONTHS));
}

const describesUnit = (row: CustomerRow): boolean =>
  Boolean(row.serial || row.model || row.manufacturer || row.refrigerant || row.chargeGrams);

async function loadDirectory(records: Reader): Promise<[Directory, UnitPool, Set<Id>]> {
  const [directory, pool] = [new Directory(), new UnitPool()];
  const merged = await mergedIds(records);
  const survivor = (id: Id = ''): Id => merged.get(id) ?? id;
  const copies = <Body>(list: Known<Body>[]): Map<Id, Known<Body>> =>
    new Map(list.map(({ id, body }) => [id, { id, body: { ...body } }]));
  const customers = copies(await records.list('customer'));
  const sites = copies(await records.list('site'));
  const units = copies(await records.list('unit'));

  // A file may still use a merged record's name, address or serial, and each of them leads to its survivor.
  const former = new Map<Id, Customer[]>();
  for (const { id, body } of customers.values()) {
    if (!merged.has(id)) continue;
    former.set(survivor(id), [...(former.get(survivor(id)) ?? []), body]);
    customers.delete(id);
  }
  for (const customer of customers.values()) directory.addCustomer(customer, '', '', former.get(customer.id));
  for (const { id, body } of sites.values()) {
    const site = sites.get(survivor(id));
    const customer = customers.get(survivor(body.customerId));
    if (!site || !customer) continue;
    directory.addCustomer(customer, body.address, '', former.get(customer.id));
    directory.addSite(site, customer.id, body.address);
  }
  for (const { id, body } of units.values()) {
    const unit = units.get(survivor(id));
    const customer = customers.get(survivor(sites.get(survivor(body.siteId))?.body.customerId));
    if (!unit || !customer) continue;
    directory.addCustomer(customer, '', body.serial, former.get(customer.id));
    directory.addSerial(customer.id, unit, body);
    if (unit.id === id) pool.add(unit, survivor(body.siteId));
  }
  const erased = await erasedAmong(records, [...customers.values()]);
  for (const customer of customers.values()) if (erased.has(customer.id)) directory.addErased(customer);
  return [directory, pool, erased];
}

/** Works out what importing those rows would write. It fills blanks, and changes nothing that was entered in the app. */
export async function planImport(records: Reader, client: Importer, rows: readonly CustomerRow[]): Promise<ImportPlan> {
  const [directory, pool, erased] = await loadDirectory(records);
  const importedOn = localDate(client.clock.now());
  const [customers, sites, units] = [new Set<Known<Customer>>(), new Set<Known<Site>>(), new Set<Known<Unit>>()];
  const created = new Set<Known<unknown>>();
  const problems: CsvProblem[] = [];

  function create<Body>(written: Set<Known<Body>>, body: Body): Known<Body> {
    const record = { id: client.newId(), body };
    written.add(record);
    created.add(record);
    return record;
  }

  function fill<Body extends object>(written: Set<Known<Body>>, record: Known<Body>, fields: Partial<Body>): void {
    const blanks = Object.entries(fields).filter(([field, value]) => value && !record.body[field as keyof Body]);
    if (blanks.length > 0) written.add(record);
    Object.assign(record.body, Object.fromEntries(blanks));
  }

  function siteOf(customerId: Id, address: string): Known<Site> {
    const region = inNorthernIreland(address) ? 'NI' : 'GB';
    const site = directory.site(customerId, address) ?? create(sites, { customerId, address, region });
    directory.addSite(site);
    return site;
  }

  const unitRows: UnitRow[] = [];
  const isNameless = await namelessTest(records);
  for (const linked of linkedRows(rows)) {
    const known = linked.map((row) => directory.customer(row));
    if (!known.some(Boolean) && linked.some(isNameless)) {
      problems.push(...linked.map(({ line }) => ({ line, message: NAMELESS })));
      continue;
    }
    const shared =
      known.find(Boolean) ??
      directory.namesake(linked) ??
      create(customers, { name: linked[0].name, email: '', phone: '', notes: '' });
    for (const [index, row] of linked.entries()) {
      const customer = known[index] ?? shared;
      const { email, phone, notes, postalAddress } = row;
      if (!erased.has(customer.id)) fill(customers, customer, { email, phone, notes, postalAddress });
      const unit = directory.unitWithSerial(customer.id, row.serial);
      if (unit) pool.reserve(unit);
      else if (row.address) siteOf(customer.id, row.address);
      if (describesUnit(row) || serviceDateOf(row) || row.nextLeakCheckOn) {
        unitRows.push({ row, customerId: customer.id, unit });
      }
    }
    directory.addCustomer(shared);
  }

  for (const fit of FITS) {
    for (const entry of unitRows.filter(({ unit }) => !unit)) {
      const site = directory.site(entry.customerId, entry.row.address);
      entry.unit = site && pool.claim(site.id, entry.row, serviceDateOf(entry.row), fit);
    }
  }

  const firstLines = new Map<Known<Unit> | string, number>();
  for (const { row, customerId, unit: matched } of unitRows) {
    const known = matched ?? directory.unitWithSerial(customerId, row.serial);
    // Rows that give a date and no equipment are one unit for as long as the site and the dates are the same.
    const dates = [serviceDateOf(row), row.nextLeakCheckOn];
    const bare = describesUnit(row) ? '' : [siteOf(customerId, row.address).id, row.location, ...dates].join();
    const first = firstLines.get(known ?? bare);
    if (first) {
      problems.push({
        line: row.line,
        message: `It is the same unit as row ${first}, so only that row's dates count.`,
      });
      continue;
    }
    const unit = known ?? create(units, newUnit(client, siteOf(customerId, row.address).id, blankEquipment()));
    const { manufacturer, model, serial, assetRef, location, refrigerant, serviceMonths, chargeGrams, addedGrams } =
      row;
    fill(units, unit, { manufacturer, model, serial, assetRef, location, refrigerant, serviceMonths });
    // A file's only charge is the total, so it would count what was added twice.
    if (addedGrams || !unit.body.additionalChargeGrams) fill(units, unit, { factoryChargeGrams: chargeGrams });
    if (unit.body.factoryChargeGrams === chargeGrams) fill(units, unit, { additionalChargeGrams: addedGrams });
    directory.addSerial(customerId, unit);
    firstLines.set(unit, row.line);
    if (bare) firstLines.set(bare, row.line);

    // Kept even beside a certificate's dates. `standingImport` chooses between them, whichever came first.
    const offers = [
      ['importedDue', serviceDateOf(row)],
      ['importedLeakCheck', row.nextLeakCheckOn],
    ] as const;
    for (const [field, dueOn] of offers) {
      if (!dueOn || unit.body[field]?.dueOn === dueOn) continue;
      unit.body[field] = { dueOn, importedOn };
      units.add(unit);
    }
  }

  const newIn = (written: Set<Known<unknown>>): number => [...written].filter((record) => created.has(record)).length;
  return {
    customers: [...customers],
    sites: [...sites],
    units: [...units],
    added: { customers: newIn(customers), sites: newIn(sites), units: newIn(units) },
    updated: customers.size + sites.size + units.size - created.size,
    problems,
  };
}

/** All or nothing. It plans again as it commits, because a sync may have come in since the preview. */
export function importCustomers(
  client: Importer & Pick<Client, 'records'>,
  rows: readonly CustomerRow[],
): Promise<ImportPlan> {
  return client.records.transaction(async (writer) => {
    const plan = await planImport(writer, client, rows);
    await writer.putMany('customer', plan.customers);
    await writer.putMany('site', plan.sites);
    await writer.putMany('unit', plan.units);
    return plan;
  });
}
