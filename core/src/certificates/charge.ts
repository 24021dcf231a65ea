import type { Grams } from '../records/common';
import { calculatedCharge } from './fgas/additionalCharge';
import { formatKg } from './fgas/format';
import type { Certificate, GasLine } from './records';

/* At commissioning the additional charge is the gas that went in, so the two must agree. */

/** Whatever its reason, gas that goes into a new system adds to its charge, unless it replaces what leaked. */
export const chargeLines = ({ gasLines }: Certificate): GasLine[] =>
  gasLines.filter(({ direction, reason }) => direction === 'added' && reason !== 'leakRepair');

/** What the scales say left the cylinder, or for a recovery, went into it. Negative when they say the opposite. */
export function weighedGrams({ direction, beforeGrams, afterGrams }: GasLine): Grams | null {
  if (beforeGrams === null || afterGrams === null) return null;
  return direction === 'added' ? beforeGrams - afterGrams : afterGrams - beforeGrams;
}

const gramsOf = (lines: readonly GasLine[]): Grams => lines.reduce((sum, { grams }) => sum + (grams ?? 0), 0);

/** Less what was taken out again to work on it. */
export function chargedGrams(certificate: Certificate): Grams {
  const out = certificate.gasLines.filter(({ direction, reason }) => direction === 'recovered' && reason === 'service');
  return Math.max(0, gramsOf(chargeLines(certificate)) - gramsOf(out));
}

/** How much of the additional charge no line accounts for. Negative when the lines come to more. */
export function unaccountedGrams(certificate: Certificate): Grams {
  const { type, unitId, equipment, copiedIn } = certificate;
  const charge = equipment.additionalChargeGrams;
  // A unit that is commissioned again may hold a charge from before.
  const onRecord = unitId !== null && (copiedIn ?? certificate).equipment.additionalChargeGrams === charge;
  if (type !== 'commissioning' || (onRecord && chargeLines(certificate).length === 0)) return 0;
  return (charge ?? 0) - chargedGrams(certificate);
}

/** What a further line should be: the rest of the charge, or else of what the pipework works out at. */
export function remainderGrams(certificate: Certificate): Grams {
  const calculated = certificate.type === 'commissioning' ? calculatedCharge(certificate) : null;
  return unaccountedGrams(certificate) || (calculated ? calculated.grams - chargedGrams(certificate) : 0);
}

export function chargeDisagreement(certificate: Certificate): string | null {
  const rest = unaccountedGrams(certificate);
  if (rest === 0) return null;
  const remedy = rest > 0 ? 'Add a line for the rest, or change the charge' : 'Change one of them';
  const [charge, charged] = [certificate.equipment.additionalChargeGrams ?? 0, chargedGrams(certificate)].map(formatKg);
  return `The additional charge is ${charge}, but the gas added comes to ${charged}. ${remedy}`;
}
