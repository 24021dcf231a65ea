import type { Unit } from '../customers/records';
import type { IsoDate } from '../records/common';
import type { Visit } from './visits';

export interface WarrantyStanding {
  years: number | null;
  /** Null once it is registered. */
  registerBy: IsoDate | null;
  /** Null until it is registered. It may be registered with none. */
  reference: string | null;
  /** Someone marked it on the unit, and can take that back. */
  marked: boolean;
}

/** Registering is done once, so no later certificate undoes it, and one that is silent changes nothing. */
export function warrantyOf(visits: readonly Visit[], marked: Unit['warrantyRegistered']): WarrantyStanding {
  const said = visits.flatMap(({ warranty }) => warranty ?? []).reverse();
  const certified = said.find(({ reference }) => reference)?.reference;
  const reference = marked?.reference || certified || (marked ? '' : null);
  return {
    years: said.find(({ years }) => years !== null)?.years ?? null,
    registerBy: reference === null ? (said.find(({ registerBy }) => registerBy)?.registerBy ?? null) : null,
    reference,
    marked: Boolean(marked),
  };
}
