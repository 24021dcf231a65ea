import { isVrf } from '../../customers/systems';
import type { Certificate, PipeRun, Pipework } from '../records';
import type { Grams } from '../../records/common';
import { formatKg } from './format';
import { pipeSizeLabel } from './pipeSizes';

export interface AdditionalCharge {
  grams: Grams;
  /** The arithmetic, a line at a time, for the editor and the certificate. */
  working: string[];
}

type MeasuredRun = PipeRun & { lengthM: number; gramsPerMetre: number };

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
/** Drops the noise of binary fractions: 12.3 − 10 is 2.3. */
const tidy = (value: number): number => Number(value.toFixed(6));

function splitCharge(runs: MeasuredRun[], prechargedM: number): AdditionalCharge | null {
  const [rate, ...otherRates] = new Set(runs.map((run) => run.gramsPerMetre));
  // With two rates the answer depends on which pipe the factory charge covers, and only the manual says.
  if (rate === undefined || otherRates.length > 0) return null;
  const lengthM = tidy(sum(runs.map((run) => run.lengthM)));
  const working = runs.length > 1 ? [`${runs.map((run) => `${run.lengthM} m`).join(' + ')} = ${lengthM} m`] : [];
  const grams = Math.round(tidy(Math.max(0, lengthM - prechargedM) * rate));
  working.push(
    lengthM > prechargedM
      ? `(${lengthM} m − ${prechargedM} m pre-charged) × ${rate} g/m = ${grams} g`
      : `${lengthM} m is within the ${prechargedM} m pre-charged length, so nothing is added`,
  );
  return { grams, working };
}

function vrfCharge(runs: MeasuredRun[], allowanceGrams: number): AdditionalCharge {
  const gramsOf = (run: MeasuredRun): number => tidy(run.lengthM * run.gramsPerMetre);
  const working = runs.map((run) => {
    const size = run.liquidMm === null ? '' : `${pipeSizeLabel(run.liquidMm)}: `;
    return `${size}${run.lengthM} m × ${run.gramsPerMetre} g/m = ${gramsOf(run)} g`;
  });
  if (allowanceGrams !== 0) {
    working.push(`Maker's allowance: ${allowanceGrams < 0 ? '−' : '+'}${Math.abs(allowanceGrams)} g`);
  }
  const total = Math.round(tidy(sum(runs.map(gramsOf)) + allowanceGrams));
  working.push(total < 0 ? 'The total is below zero, so nothing is added' : `Total: ${formatKg(total)}`);
  return { grams: Math.max(0, total), working };
}

/**
 * Null until every run that has been started has its length and rate (and, for a split, the pre-charged length is
 * known), since a part sum would look like the answer. A split's runs share one rate, which need be typed only once.
 */
export function additionalCharge(
  pipework: Pick<Pipework, 'runs' | 'prechargedM' | 'allowanceGrams'> & { method: 'split' | 'vrf' },
): AdditionalCharge | null {
  const isSplit = pipework.method === 'split';
  const sharedRate = isSplit ? pipework.runs.find((run) => run.gramsPerMetre !== null)?.gramsPerMetre : null;
  const runs = pipework.runs
    .filter((run) => run.lengthM !== null || run.gramsPerMetre !== null)
    .map((run) => ({ ...run, gramsPerMetre: run.gramsPerMetre ?? sharedRate ?? null }));
  if (runs.length === 0) return null;
  if (!runs.every((run): run is MeasuredRun => run.lengthM !== null && run.gramsPerMetre !== null)) return null;
  if (!isSplit) return vrfCharge(runs, pipework.allowanceGrams ?? 0);
  return pipework.prechargedM === null ? null : splitCharge(runs, pipework.prechargedM);
}

/** By the method that suits the system's type. */
export const calculatedCharge = ({ equipment, pipework }: Certificate): AdditionalCharge | null =>
  additionalCharge({ ...pipework, method: isVrf(equipment) ? 'vrf' : 'split' });
