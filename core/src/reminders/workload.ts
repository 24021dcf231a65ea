import { dateParts, monthsAfter } from '../dates/dates';
import type { IsoDate } from '../records/common';

/** This month and the eleven after it. */
const MONTHS_SHOWN = 12;

/** A number of units whose coming dates fall in the same months (`YYYY-MM`) and repeat alike. */
export interface Rhythm {
  units: number;
  serviceIn: string | null;
  serviceMonths: number | null;
  leakCheckIn: string | null;
  leakCheckMonths: number | null;
  repairIn: string | null;
  recheckIn: string | null;
}

export interface MonthLoad {
  /** Its first day. */
  month: IsoDate;
  visits: number;
}

/** Visits a month, with the repeats that each unit's intervals will bring. One visit covers a unit's month. */
export function workload(rhythms: readonly Rhythm[], today: IsoDate): MonthLoad[] {
  const [thisYear, thisMonth] = dateParts(today);
  const visits = new Array<number>(MONTHS_SHOWN).fill(0);

  function offsets(first: string | null, every: number | null): number[] {
    if (!first) return [];
    const [year, month] = dateParts(first);
    const found = [];
    for (let at = (year - thisYear) * 12 + month - thisMonth; at < MONTHS_SHOWN; at += every || Infinity)
      found.push(at);
    return found;
  }

  for (const rhythm of rhythms) {
    const months = new Set([
      ...offsets(rhythm.serviceIn, rhythm.serviceMonths),
      ...offsets(rhythm.leakCheckIn, rhythm.leakCheckMonths),
      ...offsets(rhythm.repairIn, null),
      ...offsets(rhythm.recheckIn, null),
    ]);
    for (const offset of months) visits[offset] = (visits[offset] ?? 0) + rhythm.units;
  }
  return visits.map((count, offset) => ({ month: monthsAfter(`${today.slice(0, 8)}01`, offset), visits: count }));
}
