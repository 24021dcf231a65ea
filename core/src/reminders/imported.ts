import type { ImportedDate } from '../customers/records';
import { monthsAfter } from '../dates/dates';
import type { IsoDate } from '../records/common';

const USUAL_MONTHS = 12;

/**
 * An imported date, unless the certified visit `on` that day is the better witness, whichever was entered first. The
 * file knows better only if the visit's own `next` date had passed by the import, and its date is too late to have
 * come from that visit.
 */
export function standingImport(
  imported: ImportedDate | null | undefined,
  on: IsoDate | undefined,
  next: IsoDate | null,
): ImportedDate | null {
  if (!imported || !on) return imported ?? null;
  return (next ?? on) < imported.importedOn && imported.dueOn > monthsAfter(on, USUAL_MONTHS) ? imported : null;
}
