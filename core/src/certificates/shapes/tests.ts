import * as z from 'zod/mini';
import {
  answer,
  date,
  figure,
  flag,
  group,
  id,
  instant,
  list,
  maybe,
  number,
  oneOf,
  section,
  text,
  withDefault,
} from '../../records/fields';

/* The pressure and vacuum tests. */

/** When a test ran. */
const timing = {
  startedAt: maybe(instant),
  endedAt: maybe(instant),
  /** While it is being timed: whom to remind, and how long after its start. */
  timer: maybe(group({ memberId: id, minutes: number })),
};

export const pressureRun = group({
  /** The section or side that was tested. */
  name: text,
  testBar: figure,
  durationMin: figure,
  dropBar: figure,
  passed: answer,
  endBar: figure,
  startC: figure,
  endC: figure,
  ...timing,
});
export type PressureRun = z.infer<typeof pressureRun>;

/** `psBar` is for a side whose PS is not the system's. */
export const furtherRun = group({
  ...pressureRun.shape,
  id,
  purpose: withDefault(oneOf('tightness', 'strength'), 'tightness'),
  psBar: figure,
});

export const pressureTest = group({
  performed: flag,
  notPerformedReason: text,
  tightness: section(pressureRun),
  strength: maybe(pressureRun),
  others: list(furtherRun),
  /** A new draft starts with the usual one. Blank means that nobody said. */
  gas: text,
  /** The maximum allowable pressure. */
  psBar: figure,
  witness: text,
});
export type PressureTest = z.infer<typeof pressureTest>;

/** One of the first two pull-downs of a triple evacuation, and the nitrogen that broke it. */
const pull = group({ on: maybe(date), microns: figure, brokenBar: figure });

export const vacuumTest = group({
  performed: flag,
  notPerformedReason: text,
  /** The gauge's unit. Figures are stored in microns. */
  unit: withDefault(oneOf('microns', 'torr', 'mbar'), 'microns'),
  targetMicrons: figure,
  micronsReached: figure,
  holdMin: figure,
  riseMicrons: figure,
  tripleEvacuation: flag,
  pulls: section(group({ first: section(pull), second: section(pull), finalOn: maybe(date) })),
  ...timing,
  passed: answer,
});
export type VacuumTest = z.infer<typeof vacuumTest>;
