import type { Region } from '../../customers/records';
import { REFRIGERANT_ROWS, type Family } from './refrigerantTable';

export interface Refrigerant {
  name: string;
  family: Family;
  gwp: Record<Region, number>;
  hfoPercent: number;
  safetyClass: string;
  practicalLimitKgM3: number | null;
}

export const REFRIGERANTS: readonly Refrigerant[] = REFRIGERANT_ROWS.map(
  ([name, family, GB, NI, hfoPercent, safetyClass, practicalLimitKgM3]) => ({
    name,
    family,
    gwp: { GB, NI },
    hfoPercent,
    safetyClass,
    practicalLimitKgM3,
  }),
);

/** Offered for one tap. */
export const COMMON_GASES: readonly string[] = ['R32', 'R410A', 'R407C'];

/** Short forms that mean one gas in the trade. R407, R452 and R454 could each be several, and R600 is not R600a. */
const OTHER_NAMES: Readonly<Record<string, readonly string[]>> = {
  R134a: ['R134'],
  R404A: ['R404'],
  R410A: ['R410'],
  R448A: ['R448'],
  R449A: ['R449'],
  R507A: ['R507'],
  R513A: ['R513'],
  'R1234ze(E)': ['R1234ze'],
  R290: ['propane'],
  R600a: ['isobutane'],
  R717: ['ammonia', 'NH3'],
  R744: ['carbon dioxide', 'CO2'],
};

function spellingKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^(?:refrigerant|freon|hcfc|hfc|hfo|hc)?r?(?=\d)/, '')
    .replace(/^\d[\do]*/, (number) => number.replace(/o/g, '0'));
}

const BY_SPELLING: ReadonlyMap<string, Refrigerant> = new Map(
  REFRIGERANTS.flatMap((gas) => {
    const others = OTHER_NAMES[gas.name] ?? [];
    const both = others.flatMap((other) => [`${gas.name} ${other}`, `${other} ${gas.name}`]);
    return [gas.name, `${gas.name} ${gas.safetyClass}`, ...others, ...both].map(
      (spelling) => [spellingKey(spelling), gas] as const,
    );
  }),
);

/** Takes "r-410a", "410 A", "HFC-32", "R507", "CO₂" or "R290 (propane)". Null for a gas that is not listed. */
export function findRefrigerant(text: string): Refrigerant | null {
  return BY_SPELLING.get(spellingKey(text)) ?? null;
}

/** The table's spelling, or the text as typed for an unlisted gas. */
export function refrigerantName(text: string): string {
  return findRefrigerant(text)?.name ?? text.trim();
}

export function sameGas(a: string, b: string): boolean {
  return spellingKey(refrigerantName(a)) === spellingKey(refrigerantName(b));
}
