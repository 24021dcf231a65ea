export const ATMOSPHERE_BAR: number = 1.01325;
export const ZERO_C_IN_K: number = 273.15;

/** The gauge pressure that a tight system holding nitrogen shows once its temperature has changed. */
export function expectedStandingBar(startBar: number, startC: number, endC: number): number {
  return ((startBar + ATMOSPHERE_BAR) * (endC + ZERO_C_IN_K)) / (startC + ZERO_C_IN_K) - ATMOSPHERE_BAR;
}

interface StandingReadings {
  testBar: number | null;
  endBar: number | null;
  dropBar: number | null;
  startC: number | null;
  endC: number | null;
}

/** `changeBar` is what temperature does not explain: negative is a loss. Null until the figures are all there. */
export function correctedChange(run: StandingReadings): { expectedBar: number; changeBar: number } | null {
  const { testBar, dropBar, startC, endC } = run;
  if (testBar === null || startC === null || endC === null) return null;
  const endBar = run.endBar ?? (dropBar === null ? null : testBar - dropBar);
  if (endBar === null) return null;
  const expectedBar = expectedStandingBar(testBar, startC, endC);
  return { expectedBar, changeBar: endBar - expectedBar };
}
