import type { Figure } from './body';

// Whatever was left blank becomes ''.

const HOUR_MS = 3_600_000;

/** "6 Jan 2027" */
export function date(iso: string | null): string {
  if (!iso) return '';
  const [year, month = 0, day] = iso.slice(0, 10).split('-').map(Number);
  return `${day} ${'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(month * 3 - 3, month * 3)} ${year}`;
}

/** "6 Jan 2027, 09:30" on UK clocks, which change at 01:00 UTC on the last Sundays of March and October. */
export function time(instant: string | null): string {
  if (!instant) return '';
  const ms = Date.parse(instant);
  const changeIn = (month: number): number => {
    const last = new Date(Date.UTC(new Date(ms).getUTCFullYear(), month, 31, 1));
    return last.getTime() - last.getUTCDay() * 24 * HOUR_MS;
  };
  const clock = new Date(ms + (ms >= changeIn(2) && ms < changeIn(9) ? HOUR_MS : 0)).toISOString();
  return `${date(clock)}, ${clock.slice(11, 16)}`;
}

function signed(value: number, digits: string): string {
  const grouped = digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && /[1-9]/.test(digits) ? `−${grouped}` : grouped;
}

/** "1,440 min", "41.5 bar": up to `most` decimals. */
export function figure(value: Figure, unit: string, most: number = 3): string {
  return value === null ? '' : `${signed(value, String(Number(Math.abs(value).toFixed(most))))} ${unit}`.trim();
}

/** "6.0 K": exactly that many decimals. */
export const fixed = (value: number, unit: string, decimals: number): string =>
  `${signed(value, Math.abs(value).toFixed(decimals))} ${unit}`;

export const kg = (grams: Figure): string =>
  grams === null
    ? ''
    : `${(grams / 1000)
        .toFixed(3)
        .replace(/0{1,2}$/, '')
        .replace('-', '−')} kg`;

export const minutes = (value: Figure): string =>
  figure(value, 'min', 0) + (value !== null && value >= 120 && value % 30 === 0 ? ` (${value / 60} h)` : '');

export const tonnes = (value: number): string => (Math.round(Number((value * 100).toFixed(8))) / 100).toFixed(2);

const INCHES = new Map([
  [6.35, '1/4'],
  [9.52, '3/8'],
  [12.7, '1/2'],
  [15.88, '5/8'],
  [19.05, '3/4'],
  [22.22, '7/8'],
  [25.4, '1'],
  [28.58, '1 1/8'],
  [34.93, '1 3/8'],
  [41.28, '1 5/8'],
]);

/** `1/4" (6.35 mm)`, for a standard size that is no further away than `within`. */
export function pipeSize(mm: number, within: number): string | undefined {
  const size = [...INCHES.keys()].find((standard) => standard === mm || Math.abs(standard - mm) < within);
  return size === undefined ? undefined : `${INCHES.get(size)}" (${size.toFixed(2)} mm)`;
}
