import { daysAfter, monthsAfter } from '../dates/dates';
import type { Id, IsoDate } from '../records/common';
import type { ImportedDate, Unit } from '../customers/records';
import type { Visit } from './visits';

/** A visit this soon before an imported date is the visit that the date asked for, whenever it was certified. */
const EARLY_VISIT_DAYS = 30;

export type UnitPlans = Pick<Unit, 'importedDue' | 'importedLeakCheck' | 'booking' | 'snooze' | 'retired'>;

export interface DueDates {
  /** The service date, or the day that it was snoozed until. */
  serviceOn: IsoDate | null;
  /** The service date itself, while it is snoozed. */
  snoozedFrom: IsoDate | null;
  leakCheckOn: IsoDate | null;
  recheckOn: IsoDate | null;
  bookedFor: IsoDate | null;
}

export interface UnitDue extends DueDates {
  /** Whoever made the latest visit. */
  engineerId: Id | null;
  /** A stopped unit keeps its dates for when it is resumed, and reminds of none. */
  stopped: { why: 'retired' | 'decommissioned'; on: IsoDate; reason: string } | null;
}

export function earliest(...dates: (IsoDate | null)[]): IsoDate | null {
  return dates.reduce((first, date) => (date !== null && (first === null || date < first) ? date : first), null);
}

export function nextDueOn({ serviceOn, leakCheckOn, recheckOn }: DueDates): IsoDate | null {
  return earliest(serviceOn, leakCheckOn, recheckOn);
}

/** The date that a booking is made against. Snoozing leaves it alone, and the visit replaces it. */
export function bookableDate(dates: DueDates): IsoDate | null {
  return earliest(dates.snoozedFrom ?? dates.serviceOn, dates.leakCheckOn, dates.recheckOn);
}

function unmet(imported: ImportedDate | null | undefined, latest: Visit | undefined): IsoDate | null {
  if (!imported) return null;
  const { dueOn, importedOn } = imported;
  const met = latest && (latest.on >= importedOn || latest.on >= daysAfter(dueOn, -EARLY_VISIT_DAYS));
  return met ? null : dueOn;
}

function leakCheckDate(visits: readonly Visit[], imported: UnitPlans['importedLeakCheck']): IsoDate | null {
  const lastCheck = visits.findLast((visit) => visit.leakChecked);
  const brought = unmet(imported, lastCheck);
  if (brought) return brought;
  // A later visit may find a larger charge, and so a shorter interval. With no check on record, the interval runs from
  // the first visit that found one to be needed: the latest that the law could allow.
  const since = lastCheck ? visits.slice(visits.indexOf(lastCheck) + 1) : visits;
  const limits = since.map(({ on, leakCheckMonths }) =>
    leakCheckMonths === null ? null : monthsAfter(lastCheck?.on ?? on, leakCheckMonths),
  );
  return earliest(lastCheck?.nextLeakCheckOn ?? null, ...limits);
}

/** Only a check on a later day shows that a repair has held. */
function recheckDate(visits: readonly Visit[]): IsoDate | null {
  const checkedOn = visits.findLast((visit) => visit.leakChecked)?.on ?? '';
  return earliest(...visits.filter(({ on }) => on >= checkedOn).map(({ recheckOn }) => recheckOn));
}

function stoppage(latest: Visit | undefined, retired: UnitPlans['retired']): UnitDue['stopped'] {
  if (latest?.decommissioned) return { why: 'decommissioned', on: latest.on, reason: '' };
  // A customer who comes back is reminded again without anyone having to remember the switch.
  return retired && !(latest && latest.on > retired.on) ? { why: 'retired', ...retired } : null;
}

/** From one of `histories`, so it depends on when each visit took place and never on when its certificate arrived. */
export function dueDates(history: readonly Visit[], plans: UnitPlans): UnitDue {
  const latest = history.at(-1);
  const removedAt = history.findLastIndex((visit) => visit.decommissioned);
  const visits = history.slice(removedAt + 1);
  const everRemoved = removedAt >= 0;

  const service = (everRemoved ? null : unmet(plans.importedDue, latest)) ?? visits.at(-1)?.nextServiceOn ?? null;
  const snoozedUntil = plans.snooze?.dueOn === service ? plans.snooze.until : null;
  const dates: DueDates = {
    serviceOn: snoozedUntil ?? service,
    snoozedFrom: snoozedUntil && service,
    leakCheckOn: leakCheckDate(visits, everRemoved ? null : plans.importedLeakCheck),
    recheckOn: recheckDate(visits),
    bookedFor: null,
  };
  return {
    ...dates,
    bookedFor: plans.booking?.dueOn === bookableDate(dates) ? plans.booking.bookedFor : null,
    engineerId: latest?.engineerId ?? null,
    stopped: stoppage(latest, plans.retired),
  };
}
