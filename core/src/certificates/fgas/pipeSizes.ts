export const PIPE_SIZES: readonly { inches: string; mm: number }[] = [
  { inches: '1/4', mm: 6.35 },
  { inches: '3/8', mm: 9.52 },
  { inches: '1/2', mm: 12.7 },
  { inches: '5/8', mm: 15.88 },
  { inches: '3/4', mm: 19.05 },
  { inches: '7/8', mm: 22.22 },
  { inches: '1', mm: 25.4 },
  { inches: '1 1/8', mm: 28.58 },
  { inches: '1 3/8', mm: 34.93 },
  { inches: '1 5/8', mm: 41.28 },
];

/** `1/4" (6.35 mm)`, or the millimetres alone for another size. Manuals round to 6.4 and 9.5, which still match. */
export function pipeSizeLabel(mm: number): string {
  const size = PIPE_SIZES.find((standard) => Math.abs(standard.mm - mm) < 0.06);
  return size ? `${size.inches}" (${size.mm.toFixed(2)} mm)` : `${mm} mm`;
}
