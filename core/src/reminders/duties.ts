import type { IsoDate } from '../records/common';
import type { DueDates } from './dueDates';

export interface Duty {
  kind: 'service' | 'leakCheck' | 'recheck';
  label: string;
  on: IsoDate;
  /** Set by the F-Gas rules, so it cannot be snoozed. */
  legal: boolean;
}

/** What a unit is due for, soonest first. */
export function dutiesOf({ serviceOn, leakCheckOn, recheckOn }: DueDates): Duty[] {
  const duties: Duty[] = [];
  if (serviceOn) duties.push({ kind: 'service', label: 'Service', on: serviceOn, legal: false });
  if (leakCheckOn) duties.push({ kind: 'leakCheck', label: 'Leak check', on: leakCheckOn, legal: true });
  if (recheckOn) duties.push({ kind: 'recheck', label: 'Repair recheck', on: recheckOn, legal: true });
  return duties.sort((a, b) => Number(a.on > b.on) - Number(a.on < b.on));
}

/** The same, with those that share a day together. */
export function dutiesByDay(dates: DueDates): [Duty, ...Duty[]][] {
  const days: [Duty, ...Duty[]][] = [];
  for (const duty of dutiesOf(dates)) {
    const last = days.at(-1);
    if (last?.[0].on === duty.on) last.push(duty);
    else days.push([duty]);
  }
  return days;
}

/** "Service and leak check" */
export function dutyNames(duties: readonly Duty[]): string {
  const names = duties.map(({ label }, index) => (index === 0 ? label : label.toLowerCase()));
  return names.length > 2 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join(' and ');
}
