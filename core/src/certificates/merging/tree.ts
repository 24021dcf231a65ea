import { same } from '../../records/merging';
import { canonicalJson } from '../../text/canonicalJson';
import { interleaved, keyed, type Rows } from './rows';
import { Figure, isBranch, isEmpty, isRows, keptUnder, under, type Branch } from './values';

/** One place in two versions, and in what both were made from, if that is known. */
export interface Versions<T> {
  first: T;
  second: T;
  ancestor: T | undefined;
}

/** Values, by path, that are not in the result. */
export interface Loss {
  path: string;
  values: Branch;
  row?: 'added' | 'removed';
}

export interface Terms {
  /**
   * `later`: the first wins a field that both changed. `level`: neither is later, so the values decide, alike on every
   * device. `locked`: the first is not changed at all.
   */
  first: 'later' | 'level' | 'locked';
  /** Neighbouring fields that move as one. Each set is offered at its first. */
  together: readonly (readonly string[])[];
  /** Fields that nobody typed, whose other value is of no interest. */
  quiet: readonly string[];
}

/** "5" and "5.0" are one reading. */
const read = (value: unknown): unknown => (value instanceof Figure && value.value !== null ? value.value : value);

/** A three-way merge that knows fields, rows and figures, but nothing of what they mean. */
export function mergeTree(roots: Versions<Branch>, terms: Terms): { merged: Branch; losses: Loss[] } {
  const losses: Loss[] = [];
  const locked = terms.first === 'locked';

  /** Whose values stay, and whether the other's are to be offered. */
  function choose({ first, second, ancestor }: Versions<unknown[]>): [stays: 'first' | 'second', offer: boolean] {
    if (ancestor && same(second, ancestor)) return ['first', false];
    if (!locked && ancestor && same(first, ancestor)) return ['second', false];
    if (same(first.map(read), second.map(read))) return ['first', false];
    if (locked) return ['first', Boolean(ancestor) || !isEmpty(second)];
    // An edit beats a removal, and with no ancestor a blank is taken to be a field that was never reached.
    const givesWay = (one: unknown[], other: unknown[]): boolean =>
      one.every((value, index) => (isBranch(other[index]) ? value === null : !ancestor && isEmpty(value)));
    if (givesWay(second, first)) return ['first', false];
    if (givesWay(first, second)) return ['second', false];
    return [terms.first === 'level' && canonicalJson(first) < canonicalJson(second) ? 'second' : 'first', true];
  }

  function mergeWhole(path: string, keys: readonly string[], versions: Versions<Branch>): Branch {
    const { first, second, ancestor } = versions;
    const of = (version: Branch): unknown[] => keys.map((key) => version[key] ?? null);
    const known = ancestor && keys.every((key) => key in ancestor);
    const [stays, offer] = choose({ first: of(first), second: of(second), ancestor: known ? of(ancestor) : undefined });
    const other = stays === 'first' ? second : first;
    if (offer && !keys.some((key) => terms.quiet.includes(key))) {
      const values = Object.fromEntries(keys.map((key) => [under(path, key), other[key]]));
      losses.push({ path: under(path, keys[0]), values });
    }
    return Object.fromEntries(keys.map((key) => [key, versions[stays][key]]));
  }

  function mergeFields(path: string, versions: Versions<Branch>): Branch {
    const { first, second, ancestor } = versions;
    if (same(first, second)) return first;
    const merged = { ...first };
    const sets = terms.together.filter((keys) => keys.every((key) => key in second));
    for (const keys of sets) Object.assign(merged, mergeWhole(path, keys, versions));
    for (const key of Object.keys(second).filter((each) => !sets.flat().includes(each))) {
      const [one, other, was, at] = [first[key], second[key], ancestor?.[key], under(path, key)];
      if (one === undefined && !locked) merged[key] = other;
      else if (isRows(one) && isRows(other)) merged[key] = mergeRows(at, one, other, isRows(was) ? was : []);
      else if (isBranch(one) && isBranch(other)) {
        merged[key] = mergeFields(at, { first: one, second: other, ancestor: isBranch(was) ? was : undefined });
      } else Object.assign(merged, mergeWhole(path, [key], versions));
    }
    return merged;
  }

  function mergeRows(path: string, one: Branch[], other: Branch[], was: Branch[]): Branch[] {
    const rows = { first: keyed(path, one, was), second: keyed(path, other, was), ancestor: keyed(path, was, was) };
    const { first, second, ancestor } = rows;
    const whole = (side: keyof typeof rows, key: string): unknown[] => {
      const row = rows[side].get(key);
      return [row, ...keptUnder(roots[side], row?.id)];
    };
    /** The row that an editor puts in an empty list, before anything is typed in it. */
    const isPlaceholder = (side: 'first' | 'second'): boolean =>
      was.length === 0 && rows[side].size === 1 && isEmpty([...rows[side].keys()].map((key) => whole(side, key)));
    const spare =
      isPlaceholder('second') && one.length > 0
        ? 'second'
        : isPlaceholder('first') && other.length > 0
          ? 'first'
          : null;
    /** Of a row that only this side has. */
    const survives = (side: 'first' | 'second', key: string): boolean =>
      ancestor.has(key) ? !same(whole(side, key), whole('ancestor', key)) : side !== spare;

    if (locked) {
      const alone = (side: Rows, rest: Rows): string[] => [...side.keys()].filter((key) => !rest.has(key));
      for (const key of alone(second, first)) {
        if (!survives('second', key) || isEmpty(whole('second', key))) continue;
        losses.push({ path, values: { [path]: [second.get(key)] }, row: 'added' });
      }
      for (const key of alone(first, second).filter((each) => ancestor.has(each))) {
        losses.push({ path, values: { [path]: [first.get(key)] }, row: 'removed' });
      }
    }
    const stays = (key: string): boolean =>
      first.has(key) ? locked || second.has(key) || survives('first', key) : !locked && survives('second', key);
    return interleaved(first, second)
      .filter(stays)
      .map((key, index) => {
        const [mine, theirs] = [first.get(key), second.get(key)];
        if (!mine || !theirs) return { ...mine, ...theirs };
        return mergeFields(under(path, mine.id ?? index), { first: mine, second: theirs, ancestor: ancestor.get(key) });
      });
  }

  return { merged: mergeFields('', roots), losses };
}
