import type { Id } from '../records/common';

/**
 * Where each merged record ends up, given what each was merged into. Two people can merge a pair in opposite
 * directions, so of a circle the lowest id survives, on every device alike. Survivors are left out.
 */
export function survivorsOf(mergedInto: ReadonlyMap<Id, Id>): Map<Id, Id> {
  function survivor(start: Id): Id {
    const trail = [start];
    for (let next = mergedInto.get(start); next; next = mergedInto.get(next)) {
      if (trail.includes(next)) return trail.slice(trail.indexOf(next)).sort()[0] as Id;
      trail.push(next);
    }
    return trail.at(-1) as Id;
  }
  return new Map([...mergedInto.keys()].map((id): [Id, Id] => [id, survivor(id)]).filter(([id, end]) => id !== end));
}
