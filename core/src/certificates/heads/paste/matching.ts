import type { Head } from '../../../customers/records';
import { markKey, repeatsIn, serialKey } from '../naming';

const KEYS = { tag: markKey, serial: serialKey, location: markKey };

type Key = keyof typeof KEYS;
export type Marks = Record<Key, string>;

export const NAMING_COLUMNS = Object.keys(KEYS) as Key[];

/**
 * The head that each row names: by its tag, else its serial, else a room that has one head and one row. Null for a row
 * that names none, and `several` for one that could be more than one.
 */
export function matchRows(rows: readonly Marks[], heads: readonly Head[]): (Head | null | 'several')[] {
  const keysOf = (marks: Marks): Marks => ({
    tag: KEYS.tag(marks.tag),
    serial: KEYS.serial(marks.serial),
    location: KEYS.location(marks.location),
  });
  const wanted = rows.map(keysOf);
  const free = new Map(heads.map((head) => [head, keysOf(head)]));
  const sharesRoom = repeatsIn(wanted.map(({ location }) => location));
  const found: (Head | null | 'several')[] = rows.map(() => null);

  for (const [rank, key] of NAMING_COLUMNS.entries()) {
    for (const [index, row] of wanted.entries()) {
      if (row[key] === '' || (found[index] !== null && found[index] !== 'several')) continue;
      const agree = (head: Marks, keys: Key[]): boolean =>
        keys.every((each) => !head[each] || !row[each] || head[each] === row[each]);
      const named = [...free].filter(
        ([, head]) => head[key] === row[key] && agree(head, NAMING_COLUMNS.slice(0, rank)),
      );
      const [only, second] = named.length > 1 ? named.filter(([, head]) => agree(head, NAMING_COLUMNS)) : named;
      if (only && !second && !(key === 'location' && sharesRoom(row.location))) {
        found[index] = only[0];
        free.delete(only[0]);
      } else if (named.length > 0) found[index] = 'several';
    }
  }
  return found;
}
