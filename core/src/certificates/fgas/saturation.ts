import type { Reading, RunningData } from '../records';
import { ATMOSPHERE_BAR, ZERO_C_IN_K } from './pressure';
import { findRefrigerant } from './refrigerants';
import { FIRST_C, SATURATION_BAR, STEP_C } from './saturationTable';

/** The log of pressure is almost a straight line against 1/T, so five-degree steps are good to 0.02 K. */
function temperatureAt(column: readonly number[], bar: number): number | null {
  for (let step = 0; step + 1 < column.length; step++) {
    const [low, high] = column.slice(step, step + 2) as [number, number];
    if (!(bar >= low - 1e-9 && bar <= high + 1e-9)) continue;
    const share = Math.log(bar / low) / Math.log(high / low);
    const lowK = FIRST_C + step * STEP_C + ZERO_C_IN_K;
    return 1 / ((1 - share) / lowK + share / (lowK + STEP_C)) - ZERO_C_IN_K;
  }
  return null;
}

/** Null for a gas or a pressure that the table does not cover. */
export function saturationC(refrigerant: string, barGauge: number): { bubble: number; dew: number } | null {
  const columns = SATURATION_BAR[findRefrigerant(refrigerant)?.name ?? ''];
  if (!columns) return null;
  const bubble = temperatureAt(columns.bubble, barGauge + ATMOSPHERE_BAR);
  const dew = temperatureAt(columns.dew ?? columns.bubble, barGauge + ATMOSPHERE_BAR);
  return bubble === null || dew === null ? null : { bubble, dew };
}

const toTenths = (kelvin: number): number => Math.round(kelvin * 10) / 10 + 0;

/** The typed figure, or else the suction pipe's temperature less the dew point, to 0.1 K. */
export function superheatK(
  refrigerant: string,
  running: Pick<RunningData, 'superheatK' | 'suctionBar' | 'suctionPipeC'>,
): Reading {
  const { suctionBar, suctionPipeC } = running;
  if (running.superheatK !== null || suctionBar === null || suctionPipeC === null) return running.superheatK;
  const saturation = saturationC(refrigerant, suctionBar);
  return saturation && toTenths(suctionPipeC - saturation.dew);
}

/** The typed figure, or else the bubble point less the liquid pipe's temperature, to 0.1 K. */
export function subcoolK(
  refrigerant: string,
  running: Pick<RunningData, 'subcoolK' | 'dischargeBar' | 'liquidPipeC'>,
): Reading {
  const { dischargeBar, liquidPipeC } = running;
  if (running.subcoolK !== null || dischargeBar === null || liquidPipeC === null) return running.subcoolK;
  const saturation = saturationC(refrigerant, dischargeBar);
  return saturation && toTenths(saturation.bubble - liquidPipeC);
}
