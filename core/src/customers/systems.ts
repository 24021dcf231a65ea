import type { Equipment, System } from './records';

export const SYSTEMS: Record<System, string> = {
  split: 'Split',
  multi: 'Multi-split',
  vrf: 'VRF',
  heatRecovery: 'Heat-recovery VRF',
};

const MOST_MULTI_HEADS = 6;

/** What someone chose, or until they do, what its make-up suggests. */
export function systemOf({ system, modules, branchBoxes, indoorUnits }: Equipment): System {
  if (system) return system;
  if (modules.length + branchBoxes.length > 0 || indoorUnits.length > MOST_MULTI_HEADS) return 'vrf';
  return indoorUnits.length > 1 ? 'multi' : 'split';
}

/** With heat recovery or without. */
export const isVrf = (equipment: Equipment): boolean => ['vrf', 'heatRecovery'].includes(systemOf(equipment));

/** Indoor kW as a percentage of outdoor kW. Null until every head has its kW, since a part sum would mislead. */
export function connectionRatio({ capacityKw, indoorUnits }: Equipment): { indoorKw: number; percent: number } | null {
  if (!capacityKw || indoorUnits.length === 0 || indoorUnits.some((head) => head.capacityKw === null)) return null;
  const indoorKw = Number(indoorUnits.reduce((sum, head) => sum + (head.capacityKw ?? 0), 0).toFixed(3));
  return { indoorKw, percent: Math.round((indoorKw / capacityKw) * 1000) / 10 };
}
