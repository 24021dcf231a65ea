import * as z from 'zod/mini';
import { answer, byKey, figure, flag, group, listOfOne, maybe, oneOf, text, withDefault } from '../../records/fields';

/* Readings from the running system and its supply. */

export const runningData = group({
  mode: maybe(oneOf('cooling', 'heating')),
  ambientC: figure,
  suctionBar: figure,
  dischargeBar: figure,
  suctionPipeC: figure,
  liquidPipeC: figure,
  dischargePipeC: figure,
  /** Typed values. When null they are worked out from pressure and pipe temperature. */
  superheatK: figure,
  subcoolK: figure,
  /** By indoor unit id. */
  air: byKey(group({ onC: figure, offC: figure })),
});
export type RunningData = z.infer<typeof runningData>;

export const electricalTest = group({
  phases: withDefault(oneOf(1, 3), 1),
  /** One entry a phase. */
  supply: listOfOne(group({ volts: figure, amps: figure })),
  insulationMOhm: figure,
  /** The meter read over its range, as in ">999". */
  insulationAbove: flag,
  earthContinuityOhm: figure,
  breakerType: text,
  breakerAmps: figure,
  rcdType: text,
  rcdMa: figure,
  cableMm2: figure,
  commsCable: text,
  commsScreen: maybe(oneOf('earthed', 'notEarthed', 'none')),
  rotationCorrect: answer,
  poweredHours: figure,
  /** By outdoor module id, and `first` for the unit itself. */
  modules: byKey(group({ amps: figure })),
});
export type ElectricalTest = z.infer<typeof electricalTest>;
