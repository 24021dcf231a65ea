import type { Grams } from '../../records/common';
import type { Equipment, Region } from '../../customers/records';
import { findRefrigerant } from './refrigerants';
import { RULES, type LeakCheckScale } from './rules';

export interface FgasInput {
  refrigerant: string;
  chargeGrams: Grams | null;
  hermetic: boolean;
  leakDetection: boolean;
  region: Region;
  /** Used only for a gas that is not listed, which is then treated as an HFC. */
  typedGwp?: number | null;
}

export interface FgasStatus {
  gwp: number | null;
  /** Unrounded. Null while the GWP or the charge is unknown. */
  tonnesCo2e: number | null;
  /** Null when the law sets no interval, or while `tonnesCo2e` is unknown. */
  leakCheckMonths: number | null;
  detectionCompulsory: boolean;
}

function strictestInterval(measures: [LeakCheckScale, number][], input: FgasInput): number | null {
  if (input.hermetic && measures.every(([scale, amount]) => amount < scale.hermeticExemptBelow)) return null;
  const intervals = measures.flatMap(([scale, amount]) => {
    const band = scale.bands.find(({ from }) => amount >= from);
    return band ? [input.leakDetection ? band.monthsWithDetection : band.months] : [];
  });
  return intervals.length > 0 ? Math.min(...intervals) : null;
}

export function fgasStatus(input: FgasInput): FgasStatus {
  const { chargeGrams, region } = input;
  const gas = findRefrigerant(input.refrigerant);
  const gwp = gas?.gwp[region] ?? input.typedGwp ?? null;
  if (gwp === null || chargeGrams === null) {
    return { gwp, tonnesCo2e: null, leakCheckMonths: null, detectionCompulsory: false };
  }

  // Multiplying before dividing keeps a charge that is exactly on a threshold on it.
  const tonnesCo2e = (chargeGrams * gwp) / 1_000_000;
  const family = gas?.family ?? 'HFC';
  const hfcTonnes = family === 'HFC' ? tonnesCo2e : 0;
  const hfoKg = gas && region === 'NI' ? (chargeGrams * gas.hfoPercent) / 100_000 : 0;
  const measures: [LeakCheckScale, number][] = [
    [RULES.tonnes, hfcTonnes],
    [RULES.hfoKg, hfoKg],
    [RULES.hcfcKg, family === 'HCFC' ? chargeGrams / 1000 : 0],
  ];
  const compulsory = RULES.detectionCompulsoryFrom;
  return {
    gwp,
    tonnesCo2e,
    leakCheckMonths: strictestInterval(measures, input),
    detectionCompulsory: hfcTonnes >= compulsory.tonnes || hfoKg >= compulsory.hfoKg,
  };
}

/** Factory plus additional. Gas put back or topped up at a service does not change it. */
export function totalChargeGrams(
  equipment: Pick<Equipment, 'factoryChargeGrams' | 'additionalChargeGrams'>,
): Grams | null {
  const { factoryChargeGrams, additionalChargeGrams } = equipment;
  return factoryChargeGrams === null ? null : factoryChargeGrams + (additionalChargeGrams ?? 0);
}

export function equipmentStatus(equipment: Equipment, region: Region): FgasStatus {
  return fgasStatus({ ...equipment, chargeGrams: totalChargeGrams(equipment), region });
}
