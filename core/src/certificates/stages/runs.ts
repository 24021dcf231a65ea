import type { Id } from '../../records/common';
import type { PressureRun, PressureTest } from '../records';

export type RunPath = 'pressure.tightness' | 'pressure.strength' | `pressure.others.${Id}`;

export interface PlacedRun {
  at: RunPath;
  run: PressureRun;
  purpose: 'tightness' | 'strength';
  title: string;
  /** The maximum allowable pressure of what was tested. */
  psBar: number | null;
}

export const PURPOSES = { tightness: 'Tightness', strength: 'Strength' } as const;

/** Every pressure test on the system, in the order shown. */
export function runsOf({ tightness, strength, others, psBar }: PressureTest): PlacedRun[] {
  const runs: PlacedRun[] = [
    { at: 'pressure.tightness', run: tightness, purpose: 'tightness', title: 'Tightness test', psBar },
  ];
  if (strength)
    runs.push({ at: 'pressure.strength', run: strength, purpose: 'strength', title: 'Strength test', psBar });
  for (const run of others) {
    const title = `Test ${runs.length + 1}`;
    runs.push({ at: `pressure.others.${run.id}`, run, purpose: run.purpose, title, psBar: run.psBar ?? psBar });
  }
  return runs;
}

/** Anything that is only known once the test is over. A test pressure may be only a plan. */
export const hasOutcome = ({ dropBar, endBar, passed }: PressureRun): boolean =>
  dropBar !== null || endBar !== null || passed !== null;

/** Real elapsed time, so a test that spans a clock change has its true length. */
export function minutesOf({ startedAt, endedAt }: Pick<PressureRun, 'startedAt' | 'endedAt'>): number | null {
  return startedAt && endedAt ? Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000) : null;
}

export function dropOf({ testBar, endBar }: PressureRun): number | null {
  return testBar === null || endBar === null ? null : Math.max(0, Number((testBar - endBar).toFixed(3)));
}
