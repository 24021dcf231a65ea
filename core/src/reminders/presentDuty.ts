import { fgasFacts } from '../certificates/fgas/facts';
import type { Equipment, Region } from '../customers/records';
import { formatDate } from '../dates/dates';
import type { UnitDue } from './dueDates';
import { alertsOf } from './duties';
import { AT_ONCE } from './periods';

export type DutyFact = readonly [label: string, value: string | null];

/** A system's gas and what the law now asks of it, as the head of its log states them. */
export function presentDuty(equipment: Equipment, region: Region, due: UnitDue): DutyFact[] {
  const { stopped, leakCheckOn, recheckOn } = due;
  if (stopped && stopped.why !== 'retired') {
    const label = stopped.why === 'replaced' ? 'Replaced' : 'Decommissioned';
    return [
      ['Refrigerant', equipment.refrigerant],
      [label, formatDate(stopped.on)],
    ];
  }
  // The interval's own line says what is unknown.
  const alerts = alertsOf({
    ...due,
    doubts: due.doubts.filter((doubt) => doubt === 'noCheck' || doubt === 'misdated'),
  });
  return [
    ...fgasFacts(equipment, region),
    ['Next leak check', leakCheckOn && (leakCheckOn === AT_ONCE ? 'Due now' : formatDate(leakCheckOn))],
    ['Repair recheck', recheckOn && formatDate(recheckOn)],
    ['F-Gas status', alerts.join('. ') || null],
  ];
}
