import type { LeakCheckNeed } from '../certificates/fgas/duty';
import { RULES } from '../certificates/fgas/rules';
import type { Unit } from '../customers/records';
import { monthsAfter } from '../dates/dates';
import type { IsoDate } from '../records/common';
import { standingImport } from './imported';
import { AT_ONCE, earliest } from './periods';
import type { Visit } from './visits';

/** Why a unit's dates are cautious ones. */
export type Doubt = NonNullable<LeakCheckNeed['unknown']> | 'noCheck' | 'misdated';

export interface LegalDates {
  /** Null only when the unit is known to need no checks. `AT_ONCE` when it has no date to count from. */
  leakCheckOn: IsoDate | null;
  /** The day on which a leak that is still unrepaired was found. */
  repairOn: IsoDate | null;
  recheckOn: IsoDate | null;
  doubts: Doubt[];
}

type Imports = Partial<Pick<Unit, 'importedDue' | 'importedLeakCheck'>>;

/** A check does not say that a leak was mended, so a clean one after an open leak stands for the repair. */
function leakDates(visits: readonly Visit[]): Pick<LegalDates, 'repairOn' | 'recheckOn'> {
  let foundOn: IsoDate | null = null;
  let repairedOn: IsoDate | null = null;
  for (const { on, leak, leakChecked, misdated } of visits) {
    // Only a check on a later day shows that a repair has held.
    if (leakChecked && repairedOn && on > repairedOn) repairedOn = null;
    if (leak === 'open') {
      foundOn ??= on;
      repairedOn = null;
    } else if (leak === 'repaired' || (leakChecked && foundOn)) {
      repairedOn ??= on;
      if (!misdated) foundOn = null;
    }
  }
  return { repairOn: foundOn, recheckOn: repairedOn && monthsAfter(repairedOn, RULES.recheckMonths) };
}

/** With the charge unknown, it is no longer than a certificate last found it, nor than the law's usual longest. */
function longestInterval({ months, unknown }: LeakCheckNeed, visits: readonly Visit[]): number | null {
  if (!unknown) return months;
  const certified = visits.findLast((visit) => visit.leakCheckMonths !== null)?.leakCheckMonths;
  return Math.min(RULES.unknownChargeMonths, months ?? Infinity, certified ?? Infinity);
}

function periodicCheck(
  need: LeakCheckNeed,
  visits: readonly Visit[],
  { importedDue, importedLeakCheck }: Imports,
  serviceOn: IsoDate | null,
): { on: IsoDate | null; onRecord: boolean } {
  const months = longestInterval(need, visits);
  const after = (day: IsoDate | undefined): IsoDate | null => (day && months ? monthsAfter(day, months) : null);
  const check = visits.findLast((visit) => visit.leakChecked);
  const startUp = check || need.months === null ? undefined : visits.find((visit) => visit.startUpOwed);

  const brought = standingImport(importedLeakCheck, (check ?? startUp)?.on, after(check?.on));
  // The check behind an imported date was made by the day of the import.
  if (brought) return { on: earliest(brought.dueOn, need.months ? after(brought.importedOn) : null), onRecord: true };
  if (months === null || (check && !need.unknown)) return { on: after(check?.on), onRecord: true };

  // Nobody can say when it is due, so it is due at the next service, and a service without it does not put it off.
  const services = visits.slice(check ? visits.indexOf(check) : 0).map((visit) => visit.nextServiceOn);
  const unchecked = check ? [] : [startUp?.on ?? null, importedDue?.dueOn ?? null];
  const imported = !check && need.months ? after(importedDue?.importedOn) : null;
  const on = earliest(after((check ?? visits[0])?.on), imported, serviceOn, ...services, ...unchecked);
  return { on: on ?? AT_ONCE, onRecord: check !== undefined };
}

/** From what the unit needs today and what has been done to it, oldest first. `serviceOn` is before any snooze. */
export function legalDates(
  need: LeakCheckNeed,
  visits: readonly Visit[],
  imports: Imports,
  serviceOn: IsoDate | null,
): LegalDates {
  const { on, onRecord } = periodicCheck(need, visits, imports, serviceOn);
  const doubts: (Doubt | null)[] = [
    need.unknown,
    onRecord ? null : 'noCheck',
    visits.at(-1)?.misdated ? 'misdated' : null,
  ];
  return { leakCheckOn: on, ...leakDates(visits), doubts: doubts.filter((doubt) => doubt !== null) };
}
