import { same } from '../../records/merging';
import { isEmpty, type Branch } from './values';

/** A list's rows in order, each under a key that is the same for that row in every version of the draft. */
export type Rows = ReadonlyMap<string, Branch>;

/** Lists in which a row's place is what it is: the second phase, or the second run. */
const BY_PLACE: readonly string[] = ['electrical.supply', 'running'];

export const ownKey = ({ id, key, image }: Branch): unknown => id ?? key ?? (image as Branch | undefined)?.id;

function likeness(row: Branch, before: Branch): number {
  if (same(row, before)) return Infinity;
  const shared = Object.keys(before).filter((key) => !isEmpty(before[key]) && same(row[key], before[key]));
  return shared.length || Number(isEmpty(before));
}

/** For rows with no key of their own: the place in the ancestor of the row that each was made from. */
function origins(rows: readonly Branch[], ancestor: readonly Branch[]): Map<number, number> {
  const pairs = rows.flatMap((row, now) => ancestor.map((before, was) => ({ now, was, score: likeness(row, before) })));
  const moved = ({ now, was }: { now: number; was: number }): number => Math.abs(now - was);
  const found = new Map<number, number>();
  for (const { now, was, score } of pairs.sort((a, b) => b.score - a.score || moved(a) - moved(b))) {
    const isLikely = score > 0 || (now === was && rows.length === ancestor.length);
    if (isLikely && !found.has(now) && ![...found.values()].includes(was)) found.set(now, was);
  }
  return found;
}

export function keyed(path: string, rows: readonly Branch[], ancestor: readonly Branch[]): Rows {
  if (BY_PLACE.includes(path)) return new Map(rows.map((row, index) => [String(index), row]));
  const from = rows.some((row) => ownKey(row) === undefined) ? origins(rows, ancestor) : null;
  const result = new Map<string, Branch>();
  for (const [index, row] of rows.entries()) {
    // Two people who each add the same gauge have added one.
    let key = String(ownKey(row) ?? from?.get(index) ?? `new ${row.name}`);
    while (result.has(key)) key += '+';
    result.set(key, row);
  }
  return result;
}

/** The first's order, with each row that only the second has after the one that it followed there. */
export function interleaved(first: Rows, second: Rows): string[] {
  const order = [...first.keys()];
  let next = 0;
  for (const key of second.keys()) {
    if (!first.has(key)) order.splice(next, 0, key);
    next = order.indexOf(key) + 1;
  }
  return order;
}
