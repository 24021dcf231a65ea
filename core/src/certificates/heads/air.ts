import { formatNumber } from '../quantities';
import type { RunningData } from '../records';

export type Air = RunningData['air'][string];

export const NO_AIR: Air = { onC: null, offC: null };

/** Air off less air on, in kelvin. Null until both are read. */
export const airChange = ({ onC, offC }: Air = NO_AIR): number | null =>
  onC === null || offC === null ? null : Number((offC - onC).toFixed(3));

/** "−11 K" in cooling, "+23.5 K" in heating. */
export const changeText = (kelvin: number): string => `${kelvin > 0 ? '+' : ''}${formatNumber(kelvin)} K`;

/** What tells a run's readings from the other's. Blank when there is only one. */
export function runName(running: readonly RunningData[], index: number): string {
  const mode = running[index]?.mode;
  if (running.length < 2) return '';
  if (!mode || mode === running[1 - index]?.mode) return `Run ${index + 1}`;
  return mode === 'cooling' ? 'Cooling' : 'Heating';
}
