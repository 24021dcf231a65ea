import * as z from 'zod/mini';
import { answer, date, figure, flag, group, id, list, maybe, oneOf, text } from '../../records/fields';

/* What a commissioning records of the installation. */

export const pipeRun = group({
  id,
  /** The head that it serves, on a multi-split. */
  headId: maybe(id),
  liquidMm: figure,
  gasMm: figure,
  /** Heat recovery's high/low-pressure gas pipe. */
  thirdMm: figure,
  lengthM: figure,
  gramsPerMetre: figure,
});
export type PipeRun = z.infer<typeof pipeRun>;

export const pipework = group({
  runs: list(pipeRun),
  heightDifferenceM: figure,
  furthestM: figure,
  /** From the first branch to the furthest head. */
  fromBranchM: figure,
  headsHeightM: figure,
  prechargedM: figure,
  allowanceGrams: figure,
  smallestRoomM2: figure,
  roomHeightM: figure,
  mounting: maybe(oneOf('floor', 'wall', 'ceiling')),
});
export type Pipework = z.infer<typeof pipework>;

/** The measures taken against a leak into a small room, and whether the outdoor unit stands in an enclosed space. */
export const safety = group({
  opening: flag,
  ventilation: flag,
  detector: flag,
  shutOffValves: flag,
  enclosed: flag,
  note: text,
});
export type Safety = z.infer<typeof safety>;

export const headCheck = group({
  level: answer,
  drain: answer,
  filter: answer,
  checkedBy: text,
  checkedOn: maybe(date),
  airflowM3h: figure,
});
export type HeadCheck = z.infer<typeof headCheck>;

export const startUp = group({
  /** The maker's automatic one. */
  testRun: maybe(oneOf('passed', 'failed')),
  errorCode: text,
  /** Switches and field settings that were changed. */
  settings: text,
});
export type StartUp = z.infer<typeof startUp>;

/** One with a reference has been registered. */
export const warranty = group({ years: figure, reference: text, registerBy: maybe(date) });
export type Warranty = z.infer<typeof warranty>;
