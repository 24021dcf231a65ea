import { byField, same, type MergeRule } from '../records/merging';
import { COMPONENT_LISTS, withRowChanges } from './details';
import type { Component, Unit } from './records';

/* Two people's edits of one unit. Its modules, indoor units and branch boxes merge row by row. */

/** Nobody reviews these merges, so rows are one only by id or by serial. */
const merged = (held: Component[], before: Component[], after: Component[]): Component[] =>
  withRowChanges(held, before, after, { byLikeness: false });

/** The lists that a form edited, with the changes that `held` has had since it opened on `before`. */
export function withListEdits(held: Unit, before: Partial<Unit>, edit: Partial<Unit>): Partial<Unit> {
  const edited = COMPONENT_LISTS.filter((list) => edit[list]);
  return Object.fromEntries(
    edited.map((list) => [list, merged(edit[list] ?? [], before[list] ?? held[list], held[list])]),
  );
}

const unordered = (rows: Component[]): Component[] =>
  rows.map((row) => ({ ...row, id: '' })).sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));

const mergeFields = byField<Unit>();

export const mergeUnits: MergeRule<Unit> = ({ mine, theirs, ancestor }) => {
  if (!theirs) return mergeFields({ mine, theirs, ancestor });
  const informed = { mine: { ...mine }, theirs: { ...theirs } };
  for (const list of COMPONENT_LISTS) {
    const before = ancestor?.[list] ?? [];
    if (same(mine[list], before) || same(theirs[list], before)) continue;
    // They differ only where both changed one thing, which is then a clash like any other.
    const [own, other] = [merged(mine[list], before, theirs[list]), merged(theirs[list], before, mine[list])];
    Object.assign(informed.mine, { [list]: same(unordered(own), unordered(other)) ? other : own });
    Object.assign(informed.theirs, { [list]: other });
  }
  const { write = { body: informed.theirs }, clashes } = mergeFields({ ...informed, ancestor });
  return same(write.body, theirs) ? {} : { write, clashes };
};
