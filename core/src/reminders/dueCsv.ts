import type { IsoDate } from '../records/common';
import { writeCsv, type CsvCell } from '../text/csv';
import type { DueUnit } from './dueUnit';
import { alertsOf } from './duties';
import { dayOf } from './periods';
import { oneLine } from './wording';

/** Named as the customer import reads them. */
const COLUMNS: Record<string, (due: DueUnit, today: IsoDate) => CsvCell> = {
  Customer: (due) => due.customer.name,
  Email: (due) => due.customer.email,
  Phone: (due) => due.customer.phone,
  'Site address': (due) => oneLine(due.address),
  Manufacturer: (due) => due.unit.manufacturer,
  Model: (due) => due.unit.model,
  'Serial number': (due) => due.unit.serial,
  'Unit location': (due) => due.unit.location,
  Refrigerant: (due) => due.unit.refrigerant,
  'Next service': (due) => due.snoozedFrom ?? due.serviceOn,
  'Next leak check': (due, today) => due.leakCheckOn && dayOf(due.leakCheckOn, today),
  'Repair recheck': (due) => due.recheckOn,
  'Booked for': (due) => due.bookedFor,
  'Snoozed until': (due) => due.snoozedFrom && due.serviceOn,
  'Asset reference': (due) => due.unit.assetRef ?? null,
  'F-Gas status': (due) => alertsOf(due).join('. '),
  'Register warranty by': (due) => due.warrantyOn,
};

export function writeDueCsv(units: readonly DueUnit[], today: IsoDate): Uint8Array {
  const cells = Object.values(COLUMNS);
  return writeCsv([Object.keys(COLUMNS), ...units.map((due) => cells.map((cell) => cell(due, today)))]);
}
