import type { Grams, Id, IsoDate } from '../records/common';

export interface Customer {
  name: string;
  email: string;
  phone: string;
  notes: string;
}

export type Region = 'GB' | 'NI';

export interface Site {
  customerId: Id;
  address: string;
  region: Region;
}

/** An indoor unit, or a further outdoor module on the same circuit. */
export interface Component {
  id: Id;
  model: string;
  serial: string;
  location: string;
}

/** One refrigerant circuit. `model`, `serial` and `location` are those of its first outdoor unit. */
export interface Equipment {
  manufacturer: string;
  model: string;
  serial: string;
  location: string;
  modules: Component[];
  indoorUnits: Component[];
  refrigerant: string;
  /** Only for a gas that the refrigerant table does not list. */
  typedGwp: number | null;
  /** All outdoor modules together. */
  factoryChargeGrams: Grams | null;
  /** Added at installation. Factory plus additional is the total charge. */
  additionalChargeGrams: Grams | null;
  hermetic: boolean;
  leakDetection: boolean;
}

export interface ImportedDate {
  dueOn: IsoDate;
  importedOn: IsoDate;
}

export interface Unit extends Equipment {
  siteId: Id;
  /** The 16 characters that its label carries. Never changes. */
  qrToken: string;
  /** The service interval last chosen for it. */
  serviceMonths: number | null;
  /** A due date brought from elsewhere, which stands until a later visit is certified. */
  importedDue: ImportedDate | null;
  /** The same for the statutory leak check, which stands until a later one is certified. */
  importedLeakCheck?: ImportedDate | null;
  /** Each applies only while `dueOn` is still the unit's due date. */
  booking: { dueOn: IsoDate; bookedFor: IsoDate } | null;
  snooze: { dueOn: IsoDate; until: IsoDate } | null;
  retired: { on: IsoDate; reason: string } | null;
}
