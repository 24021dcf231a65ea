import { UNKNOWN_LABELS } from '../certificates/fgas/duty';
import { formatDate } from '../dates/dates';
import type { IsoDate } from '../records/common';
import type { DueDates } from './dueDates';
import type { Doubt } from './legalDates';
import { AT_ONCE, earliest } from './periods';

export interface Duty {
  kind: 'service' | 'leakCheck' | 'repair' | 'recheck' | 'warranty';
  label: string;
  on: IsoDate;
  /** Set by the F-Gas rules. */
  legal: boolean;
}

/** What a unit is due for, soonest first. */
export function dutiesOf({ serviceOn, leakCheckOn, repairOn, recheckOn, warrantyOn }: DueDates): Duty[] {
  const duties: Duty[] = [];
  if (serviceOn) duties.push({ kind: 'service', label: 'Service', on: serviceOn, legal: false });
  if (leakCheckOn) duties.push({ kind: 'leakCheck', label: 'Leak check', on: leakCheckOn, legal: true });
  if (repairOn) duties.push({ kind: 'repair', label: 'Leak repair', on: repairOn, legal: true });
  // Where no leak checks are needed, a recheck is good practice.
  if (recheckOn) duties.push({ kind: 'recheck', label: 'Repair recheck', on: recheckOn, legal: leakCheckOn !== null });
  if (warrantyOn) duties.push({ kind: 'warranty', label: 'Warranty registration', on: warrantyOn, legal: false });
  return duties.sort((a, b) => Number(a.on > b.on) - Number(a.on < b.on));
}

/** The same, with those that one visit would meet together. */
export function dutiesByDay(dates: DueDates): [Duty, ...Duty[]][] {
  const days: [Duty, ...Duty[]][] = [];
  for (const duty of dutiesOf(dates)) {
    const last = days.at(-1);
    if (last?.[0].on === duty.on && duty.kind !== 'warranty') last.push(duty);
    else days.push([duty]);
  }
  return days;
}

/** "Service and leak check" */
export function dutyNames(duties: readonly Duty[]): string {
  const names = duties.map(({ label }, index) => (index === 0 ? label : label.toLowerCase()));
  return names.length > 2 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join(' and ');
}

/** Whether a day's duties are due now, and not by a date. */
export const dueAtOnce = (duties: readonly Duty[]): boolean =>
  duties.some(({ kind, on }) => kind === 'repair' || on === AT_ONCE);

/** The soonest date that the law sets for any of these units. */
export function legalDeadline(units: readonly DueDates[]): IsoDate | null {
  return earliest(...units.flatMap(dutiesOf).map(({ legal, on }) => (legal ? on : null)));
}

/** "now" or "by 6 Jan 2027" */
export const byWhen = (on: IsoDate): string => (on === AT_ONCE ? 'now' : `by ${formatDate(on)}`);

const DOUBT_LABELS: Record<Doubt, string> = {
  ...UNKNOWN_LABELS,
  noCheck: 'No leak check on record',
  misdated: 'Its last certificate is dated after its issue, and needs correcting',
};

/** What must be said wherever the unit's dates are. */
export function alertsOf({ repairOn, doubts }: Pick<DueDates, 'repairOn' | 'doubts'>): string[] {
  return [
    ...(repairOn ? [`Leaking since ${formatDate(repairOn)}`] : []),
    ...doubts.map((doubt) => DOUBT_LABELS[doubt]),
  ];
}

/** With its gas or charge unknown, a unit may turn out to need no leak checks. */
export const mayBeExempt = ({ doubts }: DueDates): boolean => doubts.some((doubt) => doubt in UNKNOWN_LABELS);
