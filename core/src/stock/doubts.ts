import { formatKg } from '../certificates/fgas/format';
import type { Grams } from '../records/common';
import type { Cylinder, GasMovement } from './records';

/** More than the largest cylinder that a van carries. */
const USUAL_MOST_GRAMS = 70_000;
/** Scales differ by less, and an empty cylinder weighs more. */
const USUAL_GAIN_GRAMS = 1000;

/** What to ask before believing a movement. `grams` is what the cylinder's books say now. */
export function weightDoubt(
  { grams: held, maxGrams, use }: Pick<Cylinder, 'maxGrams' | 'use'> & { grams: Grams },
  { kind, grams }: Pick<GasMovement, 'kind' | 'grams'>,
): string | null {
  if (kind === 'added') return null;
  const weighing = kind === 'weighed' || kind === 'returned';
  const total = weighing ? grams : Math.max(0, held) + grams;
  const holding = `The cylinder would hold ${formatKg(total)}`;
  if (maxGrams !== null && total > maxGrams) return `${holding}, and its maximum is ${formatKg(maxGrams)}.`;
  if (maxGrams === null && total > USUAL_MOST_GRAMS) return `${holding}, which is more than most can.`;
  return weighing && use === 'supply' && grams - Math.max(0, held) > USUAL_GAIN_GRAMS
    ? `${holding}, and its movements leave ${formatKg(held)}. Enter the gas alone, without the cylinder’s own weight.`
    : null;
}
