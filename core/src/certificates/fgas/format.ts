import type { Grams } from '../../records/common';

/** "0.8", "6.0", "1.25", "1.305": exact to the gram, with a hyphen for minus so that it can be typed back. */
export function kgText(grams: Grams): string {
  return (grams / 1000).toFixed(3).replace(/0{1,2}$/, '');
}

/** "0.8 kg" */
export function formatKg(grams: Grams): string {
  return `${kgText(grams).replace('-', '−')} kg`;
}

/** "52.20". Halves round up, which `toFixed` alone does not promise. */
export function formatTonnes(tonnes: number): string {
  return (Math.round(Number((tonnes * 100).toFixed(8))) / 100).toFixed(2);
}

export function formatInterval(leakCheckMonths: number | null): string {
  return leakCheckMonths === null ? 'No set interval' : `Every ${leakCheckMonths} months`;
}
