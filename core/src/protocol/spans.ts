/** The bytes of a file from `start` up to, but not including, `end`. */
export type Span = readonly [start: number, end: number];

/** What is left of `spans` once `taken` are cut out. Those may overlap, and come in any order. */
export function without(spans: readonly Span[], taken: readonly Span[]): Span[] {
  const cuts = [...taken].sort(([a], [b]) => a - b);
  return spans.flatMap(([start, end]) => {
    const left: Span[] = [];
    for (const [from, to] of cuts) {
      if (from >= end) break;
      if (from > start) left.push([start, from]);
      start = Math.max(start, to);
    }
    return start < end ? [...left, [start, end] as const] : left;
  });
}
