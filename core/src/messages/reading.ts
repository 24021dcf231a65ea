import type { ReadMarker } from './records';

type Reach = Pick<ReadMarker, 'readToSeq' | 'skipped'>;

export const hasRead = ({ readToSeq, skipped = [] }: Reach, seq: number): boolean =>
  seq <= readToSeq && !skipped.includes(seq);

/** Whatever any of them has read. */
export function joined(markers: readonly Reach[]): Required<Reach> {
  const skipped = [...new Set(markers.flatMap((marker) => marker.skipped ?? []))]
    .filter((seq) => !markers.some((marker) => hasRead(marker, seq)))
    .sort((a, b) => a - b);
  return { readToSeq: Math.max(0, ...markers.map(({ readToSeq }) => readToSeq)), skipped };
}
