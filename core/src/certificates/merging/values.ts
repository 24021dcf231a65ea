import { isObject } from '../../records/payload';

export type Branch = Record<string, unknown>;

/** A figure with the text that it was typed as. A merge holds them together, wherever their row moves to. */
export class Figure {
  constructor(
    readonly value: unknown,
    readonly text: string,
  ) {}
}

/** Something whose parts merge one by one. A figure, a file and the certificate that is corrected are each whole. */
export function isBranch(value: unknown): value is Branch {
  return isObject(value) && !(value instanceof Figure) && !('mime' in value) && !('id' in value && 'number' in value);
}

export const isRows = (value: unknown): value is Branch[] => Array.isArray(value) && value.every(isBranch);

/** Nothing has been entered. "No" and "Fail" are entries. */
export function isEmpty(value: unknown): boolean {
  if (Array.isArray(value)) return value.every(isEmpty);
  if (isBranch(value)) return Object.entries(value).every(([key, part]) => key === 'id' || isEmpty(part));
  return value === null || value === undefined || value === '';
}

export const under = (path: string, segment: unknown): string => (path ? `${path}.${segment}` : String(segment));

/** Gives the plain value, and tells `found` of each figure in it. */
export function unfolded(value: unknown, path: string, found: (path: string, figure: Figure) => void): unknown {
  if (value instanceof Figure) {
    found(path, value);
    return value.value;
  }
  if (isRows(value)) return value.map((row, index) => unfolded(row, under(path, row.id ?? index), found));
  if (!isBranch(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, unfolded(part, under(path, key), found)]));
}

/** What a draft keeps under a row's id outside the row itself, such as an indoor unit's air temperatures. */
export function keptUnder(value: unknown, id: unknown): unknown[] {
  if (typeof id !== 'string' || !(isBranch(value) || isRows(value))) return [];
  return Object.entries(value).flatMap(([key, part]) => (key === id && !isEmpty(part) ? [part] : keptUnder(part, id)));
}
