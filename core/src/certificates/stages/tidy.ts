import { blankPressureTest, blankVacuumTest } from '../blank';
import { hasSection } from '../form';
import type { Certificate, PressureRun, PressureTest, VacuumTest } from '../records';
import { withHeldTest } from './held';
import { settledStages } from './stages';

const untimed = <Run extends PressureRun>(run: Run): Run => ({ ...run, name: run.name.trim(), timer: null });

export function tidyPressure(test: PressureTest): PressureTest {
  const { performed, notPerformedReason, tightness, strength, others, gas, witness } = test;
  if (!performed) return { ...blankPressureTest(false), notPerformedReason };
  const runs = { tightness: untimed(tightness), strength: strength && untimed(strength), others: others.map(untimed) };
  return { ...test, ...runs, gas: gas.trim(), witness: witness.trim(), notPerformedReason: '' };
}

function tidyVacuum(test: VacuumTest): VacuumTest {
  const { performed, notPerformedReason, tripleEvacuation } = test;
  if (!performed) return { ...blankVacuumTest(false), notPerformedReason };
  const pulls = tripleEvacuation ? test.pulls : blankVacuumTest(true).pulls;
  return { ...test, pulls, timer: null, notPerformedReason: '' };
}

/** The tests and stages as they are submitted. A signed test stays whatever the certificate's type has become. */
export function tidyTests(draft: Certificate): Pick<Certificate, 'pressure' | 'vacuum' | 'stages'> {
  const tested = hasSection(draft.type, 'pressure');
  const { pressure, vacuum, stages } = withHeldTest({
    ...draft,
    pressure: tested ? tidyPressure(draft.pressure) : blankPressureTest(false),
    vacuum: tested ? tidyVacuum(draft.vacuum) : blankVacuumTest(false),
    stages: settledStages(draft),
  });
  return { pressure, vacuum, stages };
}
