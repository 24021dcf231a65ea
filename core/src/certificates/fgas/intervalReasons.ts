import type { Equipment, Region } from '../../customers/records';
import { formatKg, formatTonnes } from './format';
import { findRefrigerant } from './refrigerants';
import { RULES } from './rules';
import { equipmentStatus, totalChargeGrams } from './status';

/** Why the leak-check interval is not the one that an auditor would read from the printed tonnes alone. */
export function intervalReasons(equipment: Equipment, region: Region): string[] {
  const { tonnesCo2e, leakCheckMonths } = equipmentStatus(equipment, region);
  if (tonnesCo2e === null) return [];
  const gas = findRefrigerant(equipment.refrigerant);
  const differsIf = (change: Partial<Equipment>, where: Region = region): boolean =>
    equipmentStatus({ ...equipment, ...change }, where).leakCheckMonths !== leakCheckMonths;
  const hfoGrams = Math.round(((totalChargeGrams(equipment) ?? 0) * (gas?.hfoPercent ?? 0)) / 100);
  const limits = [...RULES.tonnes.bands.map(({ from }) => from), RULES.tonnes.hermeticExemptBelow];
  const roundedUpTo = limits.find((limit) => tonnesCo2e < limit && Number(formatTonnes(tonnesCo2e)) === limit);
  return [
    gas?.family === 'HCFC' && `${gas.name} goes by weight`,
    hfoGrams > 0 && differsIf({}, 'GB') && `Northern Ireland counts its ${formatKg(hfoGrams)} of HFO`,
    differsIf({ hermetic: false }) && 'Exempt as hermetically sealed',
    differsIf({ leakDetection: false }) && 'Doubled by fixed leak detection',
    roundedUpTo !== undefined && `Under ${roundedUpTo} t before rounding`,
  ].filter((reason) => reason !== false);
}
