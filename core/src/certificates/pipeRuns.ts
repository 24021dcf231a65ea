import type { Id } from '../records/common';
import { blankPipeRun } from './blank';
import { withStored } from './paths';
import type { Certificate, PipeRun, Reading } from './records';

type Rated = Pick<PipeRun, 'liquidMm' | 'gramsPerMetre'>;

/** Null unless those of that liquid size agree on one. */
export function rateFor(runs: readonly Rated[], liquidMm: Reading): Reading {
  const alike = runs.filter((run) => liquidMm !== null && run.liquidMm === liquidMm);
  const [rate = null, ...others] = new Set(alike.flatMap((run) => run.gramsPerMetre ?? []));
  return others.length > 0 ? null : rate;
}

/** It starts from the last one's sizes and rate. */
export function nextRun(id: Id, { pipework }: Certificate): PipeRun {
  const { liquidMm, gasMm, thirdMm, gramsPerMetre } = pipework.runs.at(-1) ?? blankPipeRun(id);
  return { ...blankPipeRun(id), liquidMm, gasMm, thirdMm, gramsPerMetre };
}

/** A rate belongs to a liquid size, so it is typed once for each. One that was typed in a run's own box stays. */
export function followRates(before: Certificate, after: Certificate): Certificate {
  const { runs } = after.pipework;
  if (runs === before.pipework.runs) return after;
  const path = ({ id }: PipeRun) => `pipework.runs.${id}.gramsPerMetre` as const;
  let next = after;
  for (const run of runs) {
    const was = before.pipework.runs.find(({ id }) => id === run.id);
    const others = runs.filter((other) => other !== run);
    if (!was) continue;
    if (was.liquidMm !== run.liquidMm) {
      const carried = run.gramsPerMetre === null || run.gramsPerMetre === rateFor(others, was.liquidMm);
      if (carried && !after.typed[path(run)]) next = withStored(next, path(run), rateFor(others, run.liquidMm));
    } else if (was.gramsPerMetre !== run.gramsPerMetre && run.liquidMm !== null) {
      const inStep = others.filter(
        (other) => other.liquidMm === run.liquidMm && other.gramsPerMetre === was.gramsPerMetre,
      );
      for (const other of inStep.filter((each) => !after.typed[path(each)])) {
        next = withStored(next, path(other), run.gramsPerMetre);
      }
    }
  }
  return next;
}
