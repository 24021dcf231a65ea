import { monthsAfter } from '../../dates/dates';
import type { Certificate, Snapshot } from '../records';
import type { IsoDate } from '../../records/common';
import { RULES } from './rules';
import { equipmentStatus, totalChargeGrams } from './status';

export type FgasVisit = Pick<
  Certificate,
  'type' | 'equipment' | 'site' | 'visitDate' | 'gasLines' | 'leakCheck' | 'decommissioned'
>;

/** Recharging "after a leak repair" counts too, unless the leak check says that the leak is still there. */
export function repairedLeak({ leakCheck, gasLines }: FgasVisit): boolean {
  if (leakCheck.result === 'leakFound') return leakCheck.repaired;
  return gasLines.some((line) => line.direction === 'added' && line.reason === 'leakRepair');
}

/** A visit that made no leak check gives no next date, even if it commissioned the system. */
export function fgasSummary(visit: FgasVisit): Snapshot['fgas'] {
  const { gwp, tonnesCo2e, leakCheckMonths } = equipmentStatus(visit.equipment, visit.site.region);
  const checked = visit.leakCheck.result !== null;
  const dueAfter = (months: number | null): IsoDate | null =>
    months !== null && visit.visitDate && !visit.decommissioned ? monthsAfter(visit.visitDate, months) : null;
  return {
    gwp,
    totalChargeGrams: totalChargeGrams(visit.equipment),
    tonnesCo2e,
    leakCheckMonths,
    nextLeakCheckOn: checked ? dueAfter(leakCheckMonths) : null,
    recheckOn: repairedLeak(visit) ? dueAfter(RULES.recheckMonths) : null,
  };
}
