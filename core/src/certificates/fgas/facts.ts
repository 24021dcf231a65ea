import type { Equipment, Region } from '../../customers/records';
import { leakCheckNeed, needText } from './duty';
import { formatKg, formatTonnes } from './format';
import { equipmentStatus, totalChargeGrams } from './status';

/** A system's gas, as its page and its log state it. What is not known is null. */
export function fgasFacts(equipment: Equipment, region: Region): (readonly [label: string, value: string | null])[] {
  const { gwp, tonnesCo2e } = equipmentStatus(equipment, region);
  const kg = (grams: number | null): string | null => (grams === null ? null : formatKg(grams));
  return [
    ['Refrigerant', gwp === null ? equipment.refrigerant : `${equipment.refrigerant} (GWP ${gwp})`],
    ['Factory charge', kg(equipment.factoryChargeGrams)],
    ['Added at installation', kg(equipment.additionalChargeGrams)],
    ['Total charge', kg(totalChargeGrams(equipment))],
    ['CO₂ equivalent', tonnesCo2e === null ? null : `${formatTonnes(tonnesCo2e)} t`],
    ['Leak checks', needText(leakCheckNeed(equipment, region))],
    ['Hermetically sealed', equipment.hermetic ? 'Yes' : null],
    ['Fixed leak detection', equipment.leakDetection ? 'Yes' : null],
  ];
}
