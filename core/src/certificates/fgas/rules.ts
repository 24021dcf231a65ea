import type { Region } from '../../customers/records';

export interface LeakCheckScale {
  /** Largest first. A charge at or above `from` is checked every `months`. */
  bands: readonly { from: number; months: number; monthsWithDetection: number }[];
  hermeticExemptBelow: number;
}

interface Rules {
  /** HFCs and their blends, in tonnes CO2e. */
  tonnes: LeakCheckScale;
  /** Northern Ireland only, in kg of HFO. */
  hfoKg: LeakCheckScale;
  /** R22, in kg. */
  hcfcKg: LeakCheckScale;
  detectionCompulsoryFrom: { tonnes: number; hfoKg: number };
  /** Compulsory fixed detection is itself checked this often. */
  detectionCheckMonths: number;
  /** The longest that a system goes unchecked while its charge is unknown. */
  unknownChargeMonths: number;
  recheckMonths: number;
  /** Northern Ireland only: the running that must come before a recheck. */
  recheckAfterHours: number;
  /** Great Britain only. */
  hcfcRepairDays: number;
  virginGasBan: { fromGwp: number; fromTonnes: Record<Region, number> };
  singleSplitBan: { fromYear: number; fromGwp: number; belowKg: number };
  /** The strictest first. No certificate holds a system's kW, so `what` says how far each reaches. */
  niMarketBans: readonly { fromYear: number; fromGwp: number; selfContained: boolean; what: string }[];
  r32Room: { aboveKg: number; lflKgM3: number; releaseHeightM: Record<'floor' | 'wall' | 'ceiling', number> };
}

/** Every threshold that the product applies. docs/fgas.md gives the source of each. */
export const RULES: Rules = {
  tonnes: {
    bands: [
      { from: 500, months: 3, monthsWithDetection: 6 },
      { from: 50, months: 6, monthsWithDetection: 12 },
      { from: 5, months: 12, monthsWithDetection: 24 },
    ],
    hermeticExemptBelow: 10,
  },
  hfoKg: {
    bands: [
      { from: 100, months: 3, monthsWithDetection: 6 },
      { from: 10, months: 6, monthsWithDetection: 12 },
      { from: 1, months: 12, monthsWithDetection: 24 },
    ],
    hermeticExemptBelow: 2,
  },
  hcfcKg: {
    bands: [
      { from: 300, months: 3, monthsWithDetection: 3 },
      { from: 30, months: 6, monthsWithDetection: 6 },
      { from: 3, months: 12, monthsWithDetection: 12 },
    ],
    hermeticExemptBelow: 6,
  },
  detectionCompulsoryFrom: { tonnes: 500, hfoKg: 100 },
  detectionCheckMonths: 12,
  unknownChargeMonths: 12,
  recheckMonths: 1,
  recheckAfterHours: 24,
  hcfcRepairDays: 14,
  virginGasBan: { fromGwp: 2500, fromTonnes: { GB: 40, NI: 0 } },
  singleSplitBan: { fromYear: 2025, fromGwp: 750, belowKg: 3 },
  niMarketBans: [
    { fromYear: 2027, fromGwp: 150, selfContained: true, what: 'self-contained unit of up to 50 kW' },
    { fromYear: 2029, fromGwp: 750, selfContained: false, what: 'split of any size' },
    { fromYear: 2029, fromGwp: 150, selfContained: false, what: 'air-to-air split of up to 12 kW' },
  ],
  r32Room: { aboveKg: 1.84, lflKgM3: 0.307, releaseHeightM: { floor: 0.6, wall: 1.8, ceiling: 2.2 } },
};
