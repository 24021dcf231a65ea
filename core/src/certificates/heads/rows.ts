import type { Head } from '../../customers/records';
import type { Id } from '../../records/common';
import { blankHead } from '../blank';
import { withStored, withValue } from '../paths';
import { holdsSomething } from '../problems';
import type { Certificate } from '../records';
import { tagAfter } from './naming';

/** The most that one paste, or one "Add several", brings a system up to. The largest VRFs take 128. */
export const MOST_HEADS = 128;
export const MOST_BOXES = 32;

/** Nothing has been entered for it anywhere, so it may be taken as the next head. */
export function isSpare({ running, headChecks, pipework, typed }: Certificate, head: Head): boolean {
  const held = [head, headChecks[head.id], ...running.map(({ air }) => air[head.id])];
  return (
    !held.some((part) => part && holdsSomething(part)) &&
    !pipework.runs.some(({ headId }) => headId === head.id) &&
    !Object.entries(typed).some(([path, text]) => text !== '' && path.includes(head.id))
  );
}

/** The heads without the spare ones at their end, and those. */
export function splitSpare(draft: Certificate): [used: Head[], spare: Head[]] {
  const heads = draft.equipment.indoorUnits;
  const end = heads.findLastIndex((head) => !isSpare(draft, head)) + 1;
  return [heads.slice(0, end), heads.slice(end)];
}

export interface Batch extends Pick<Head, 'model' | 'floor' | 'capacityKw'> {
  count: number;
  firstTag: string;
}

/** A first tag with no number gains one. */
export function runningTags(firstTag: string, count: number): string[] {
  const first = firstTag.trim() === '' || tagAfter(firstTag) ? firstTag : `${firstTag.trim()}1`;
  return Array.from({ length: count }, (_, index) => tagAfter(first, index));
}

export function withSeveralHeads(draft: Certificate, batch: Batch, newId: () => Id): Certificate {
  const { count, firstTag, ...shared } = batch;
  const [used, spare] = splitSpare(draft);
  const added = runningTags(firstTag, count).map((tag, index) => ({
    ...blankHead(spare[index]?.id ?? newId()),
    ...shared,
    tag,
  }));
  return withValue(draft, 'equipment.indoorUnits', [...used, ...added]);
}

/** Gives the heads of one model their kW, where none is entered. */
export function withModelKw(draft: Certificate, model: string, kw: number): Certificate {
  return draft.equipment.indoorUnits
    .filter((head) => head.model === model && head.capacityKw === null)
    .reduce((next, { id }) => withStored(next, `equipment.indoorUnits.${id}.capacityKw`, kw), draft);
}
