import { diff3Merge } from 'node-diff3';

const linesOf = (text: string): string[] => (text === '' ? [] : text.split(/\r?\n/));

/** Two edits of one text, with every line that either added and none that either removed. `first`'s come first. */
export function mergeLines(first: string, ancestor: string, second: string): string {
  const regions = diff3Merge(linesOf(first), linesOf(ancestor), linesOf(second));
  return regions
    .flatMap(({ ok, conflict }) => {
      if (!conflict) return ok ?? [];
      const { a, o, b } = conflict;
      return [
        ...a.filter((line) => !o.includes(line) || b.includes(line)),
        ...b.filter((line) => !o.includes(line) && !a.includes(line)),
      ];
    })
    .join('\n');
}
