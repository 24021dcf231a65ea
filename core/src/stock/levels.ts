import { fgasStatus } from '../certificates/fgas/status';
import type { Grams } from '../records/common';
import type { Cylinder } from './records';

export interface Level {
  name: string;
  qty: number;
  minQty: number;
}

/** `short` means that more has been drawn than was there, as when two people draw with no signal. */
export function levelOf({ qty, minQty }: Level): 'ok' | 'low' | 'short' {
  if (qty < 0) return 'short';
  return qty < minQty ? 'low' : 'ok';
}

export function levelWarning(level: Level): string | null {
  const { name, qty, minQty } = level;
  if (qty < 0) return `${name}: ${-qty} more used than the van held. Count them and adjust the stock.`;
  return qty < minQty ? `${name} is low: ${qty} left, below the minimum of ${minQty}.` : null;
}

/** The total of each gas, with recovered gas apart from new. */
export function gasHeld(cylinders: readonly (Cylinder & { grams: Grams })[]): { label: string; grams: Grams }[] {
  const totals = new Map<string, Grams>();
  for (const { gas, use, grams } of cylinders) {
    const label = use === 'recovery' ? `${gas} recovered` : gas;
    totals.set(label, (totals.get(label) ?? 0) + grams);
  }
  return [...totals].map(([label, grams]) => ({ label, grams })).sort((a, b) => a.label.localeCompare(b.label));
}

/** By the GWP used in Great Britain. Null for an unlisted gas, or with nothing in the cylinder. */
export function tonnesHeld({ gas, grams }: { gas: string; grams: Grams }): number | null {
  if (grams <= 0) return null;
  return fgasStatus({ refrigerant: gas, chargeGrams: grams, region: 'GB', hermetic: false, leakDetection: false })
    .tonnesCo2e;
}
