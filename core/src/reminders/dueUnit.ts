import type { Id, IsoDate } from '../records/common';
import type { Customer, Equipment } from '../customers/records';
import type { DueDates } from './dueDates';
import type { NamedUnit } from './wording';

/** A unit that has a date, with whom to tell and where to go. */
export interface DueUnit extends DueDates {
  id: Id;
  /** The soonest of its dates. */
  dueOn: IsoDate;
  unit: NamedUnit & Pick<Equipment, 'refrigerant'>;
  address: string;
  customer: Pick<Customer, 'name' | 'email' | 'phone'>;
}
