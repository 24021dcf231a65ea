import { definitionOf, type Bodies, type Kind } from './kinds';
import type { Resolution, Sides } from './merging';

/** `mine` is null for a deletion. */
export function resolveConflict<K extends Kind>(kind: K, sides: Sides): Resolution {
  // An edit outlives a deletion that was made without seeing it.
  if (sides.mine === null) return {};
  return definitionOf(kind)?.merge(sides as Sides<Bodies[K]>) ?? {};
}
