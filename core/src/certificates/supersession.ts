import type { Id } from '../records/common';

export interface Numbered {
  id: Id;
  correctsId: Id | null;
  number: string;
}

/** A company's sequence runs on through new years and prefixes. */
const placeOf = ({ number, id }: Numbered): string => `${number.replace(/.*\D/, '').padStart(12, '0')} ${id}`;

/**
 * The number that replaces each superseded certificate. Of an original and all that descend from it, only the last to be
 * issued stands, since format 1 could issue two corrections of one certificate.
 */
export function supersessions(numbered: readonly Numbered[]): Map<Id, string> {
  const corrections = numbered
    .filter(({ correctsId }) => correctsId)
    .sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
  const originals = new Map(corrections.map(({ id, correctsId }) => [id, correctsId]));
  function firstOf(id: Id): Id {
    const chain = new Set([id]);
    for (const link of chain) chain.add(originals.get(link) ?? link);
    return [...chain].at(-1) ?? id;
  }
  const standing = new Map(corrections.map((each) => [firstOf(each.id), each]));
  const replaced = new Map(corrections.map(({ correctsId, number }) => [correctsId as Id, number]));
  for (const { id } of corrections) {
    const last = standing.get(firstOf(id));
    if (last && last.id !== id && !replaced.has(id)) replaced.set(id, last.number);
  }
  return replaced;
}
