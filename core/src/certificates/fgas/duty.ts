import type { Equipment, Region } from '../../customers/records';
import { formatInterval } from './format';
import { findRefrigerant } from './refrigerants';
import { fgasStatus, totalChargeGrams } from './status';

export type GasFacts = Pick<
  Equipment,
  'refrigerant' | 'typedGwp' | 'factoryChargeGrams' | 'additionalChargeGrams' | 'hermetic' | 'leakDetection'
>;

/** What the law asks of a system as it is now. */
export interface LeakCheckNeed {
  /** While something is unknown, the longest that the interval could be, if what is known sets one. */
  months: number | null;
  /** What stops anyone saying that the interval is no shorter. */
  unknown: 'noCharge' | 'noGas' | null;
}

export const UNKNOWN_LABELS: Record<NonNullable<LeakCheckNeed['unknown']>, string> = {
  noCharge: 'Charge not recorded',
  noGas: 'Gas or its GWP not recorded',
};

export function leakCheckNeed(gas: GasFacts, region: Region): LeakCheckNeed {
  const monthsWith = (chargeGrams: number | null): number | null =>
    fgasStatus({ ...gas, chargeGrams, region }).leakCheckMonths;
  const listed = findRefrigerant(gas.refrigerant) !== null;
  const charge = totalChargeGrams(gas);
  if (charge) return { months: monthsWith(charge), unknown: listed || gas.typedGwp !== null ? null : 'noGas' };
  const exemptAtAnySize = listed && monthsWith(Number.MAX_SAFE_INTEGER) === null;
  return { months: monthsWith(gas.additionalChargeGrams), unknown: exemptAtAnySize ? null : 'noCharge' };
}

/** "Every 6 months", "No set interval" or "Charge not recorded" */
export function needText({ months, unknown }: LeakCheckNeed): string {
  return unknown ? UNKNOWN_LABELS[unknown] : formatInterval(months);
}

/** On a system that is known to need no leak checks, rechecking a repair is only good practice. */
export function recheckIsLaw(gas: GasFacts, region: Region): boolean {
  const { months, unknown } = leakCheckNeed(gas, region);
  return months !== null || unknown !== null;
}
