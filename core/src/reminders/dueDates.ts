import type { LeakCheckNeed } from '../certificates/fgas/duty';
import type { Unit } from '../customers/records';
import { daysAfter, monthsAfter } from '../dates/dates';
import type { Id, IsoDate } from '../records/common';
import { standingImport } from './imported';
import { legalDates, type LegalDates } from './legalDates';
import { earliest } from './periods';
import type { Visit } from './visits';
import { warrantyOf, type WarrantyStanding } from './warranty';

export type UnitPlans = Partial<
  Pick<
    Unit,
    'importedDue' | 'importedLeakCheck' | 'booking' | 'snooze' | 'retired' | 'replacedBy' | 'warrantyRegistered'
  >
>;

export interface DueDates extends LegalDates {
  /** The service date, or the day that it was snoozed until. */
  serviceOn: IsoDate | null;
  /** The service date itself, while it is snoozed. */
  snoozedFrom: IsoDate | null;
  bookedFor: IsoDate | null;
  /** The maker's deadline for registering it, which takes no visit. */
  warrantyOn: IsoDate | null;
}

export interface UnitDue extends DueDates {
  /** Whoever made the latest visit. */
  engineerId: Id | null;
  warranty: WarrantyStanding;
  /** A stopped unit reminds of nothing. A retired one keeps its dates for when it is resumed. */
  stopped: { why: 'retired' | 'decommissioned' | 'replaced'; on: IsoDate; reason: string } | null;
}

type Dates = Omit<DueDates, 'snoozedFrom' | 'bookedFor' | 'warrantyOn'>;

const NO_DATES: Dates = { serviceOn: null, leakCheckOn: null, repairOn: null, recheckOn: null, doubts: [] };

export function nextVisitOn({ serviceOn, leakCheckOn, repairOn, recheckOn }: Omit<Dates, 'doubts'>): IsoDate | null {
  return earliest(serviceOn, leakCheckOn, repairOn, recheckOn);
}

export const nextDueOn = (dates: Omit<Dates, 'doubts'> & Pick<DueDates, 'warrantyOn'>): IsoDate | null =>
  earliest(nextVisitOn(dates), dates.warrantyOn);

/** The date that a booking is made against. Snoozing leaves it alone. */
export function bookableDate(dates: DueDates): IsoDate | null {
  return nextVisitOn({ ...dates, serviceOn: dates.snoozedFrom ?? dates.serviceOn });
}

export type SnoozeSpan = { days: number } | { months: number };

/** From the service's date, or from today if it is late. */
export function snoozedUntil(serviceOn: IsoDate, span: SnoozeSpan, today: IsoDate): IsoDate {
  const from = serviceOn > today ? serviceOn : today;
  return 'days' in span ? daysAfter(from, span.days) : monthsAfter(from, span.months);
}

function datesOf(need: LeakCheckNeed, history: readonly Visit[], plans: UnitPlans): Dates {
  const removedAt = history.findLastIndex((visit) => visit.decommissioned);
  const visits = history.slice(removedAt + 1);
  if (removedAt >= 0 && visits.length === 0) return NO_DATES;
  const imports = removedAt >= 0 ? {} : plans;
  const latest = visits.findLast((visit) => !visit.misdated);
  const serviceOn =
    standingImport(imports.importedDue, latest?.on, latest?.nextServiceOn ?? null)?.dueOn ??
    (latest ?? visits.at(-1))?.nextServiceOn ??
    null;
  return { serviceOn, ...legalDates(need, visits, imports, serviceOn) };
}

/** It ends with a visit on the day, or with an earlier one that moves the dates. An edit to the unit does not end it. */
function bookedFor(need: LeakCheckNeed, history: readonly Visit[], plans: UnitPlans, dates: Dates): IsoDate | null {
  if (!plans.booking) return null;
  const { at, dueOn, bookedFor: day } = plans.booking;
  // Format 1 kept no time, so there a visit since shows only in the dates.
  const since = ({ finishedAt }: Visit): boolean => !at || finishedAt >= at;
  if (history.some((visit) => visit.on > day || (visit.on === day && since(visit)))) return null;
  if (!at) return [dates.serviceOn, dates.leakCheckOn, dates.recheckOn].includes(dueOn) ? day : null;
  const before = datesOf(
    need,
    history.filter((visit) => !since(visit)),
    plans,
  );
  const moved = (['serviceOn', 'leakCheckOn', 'repairOn', 'recheckOn'] as const).some(
    (date) => before[date] !== null && before[date] !== dates[date],
  );
  return moved ? null : day;
}

function stoppage(history: readonly Visit[], { retired, replacedBy }: UnitPlans): UnitDue['stopped'] {
  const latest = history.at(-1);
  if (latest?.decommissioned) return { why: 'decommissioned', on: latest.on, reason: '' };
  if (replacedBy) return { why: 'replaced', on: replacedBy.on, reason: '' };
  if (!retired) return null;
  // A customer who comes back is reminded again without anyone having to remember the switch.
  const { on, at, reason } = retired;
  const back = history.some((visit) => visit.on > on || (visit.on === on && (!at || visit.finishedAt >= at)));
  return back ? null : { why: 'retired', on, reason };
}

/** From the unit as it is now and one of `histories`, so never from the order in which anything was entered. */
export function dueDates(need: LeakCheckNeed, history: readonly Visit[], plans: UnitPlans): UnitDue {
  const dates = plans.replacedBy ? NO_DATES : datesOf(need, history, plans);
  const until = plans.snooze?.dueOn === dates.serviceOn ? plans.snooze.until : null;
  const inService = history.slice(history.findLastIndex((visit) => visit.decommissioned) + 1);
  const warranty = warrantyOf(inService, plans.warrantyRegistered);
  return {
    ...dates,
    warranty,
    warrantyOn: plans.replacedBy ? null : warranty.registerBy,
    serviceOn: until ?? dates.serviceOn,
    snoozedFrom: until && dates.serviceOn,
    bookedFor: bookedFor(need, history, plans, dates),
    engineerId: history.at(-1)?.engineerId ?? null,
    stopped: stoppage(history, plans),
  };
}
