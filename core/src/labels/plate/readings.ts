import { skeleton } from './lookalikes';
import type { Plate } from './parse';

export const fieldsRead = (plate: Plate | null): number =>
  Object.values(plate ?? {}).filter((value) => value !== null).length;

function differ(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && skeleton(a) !== skeleton(b);
}

/** A second photo adds to the first, unless it is plainly of another plate. */
export function combined(first: Plate | null, second: Plate): Plate {
  if (!first || differ(first.serial, second.serial) || differ(first.model, second.model)) return second;
  return { ...first, ...Object.fromEntries(Object.entries(second).filter(([, value]) => value !== null)) };
}
