import { curvesThrough, distance, INK_BOX, writeStrokes, type Curve, type Ink, type Point } from './ink';

/** One touch, as both pads report it, in the pad's pixels. */
export interface PadStroke {
  points: readonly { x: number; y: number }[];
}

const MARGIN = 4;
/** A small mark is not blown up to fill the box. */
const MOST_UNITS_A_PIXEL = 4;
/** In units: a fifth of the pen's width. */
const TOLERANCE = 1;
/** These hold a long scribble to about 4 KB. */
const MOST_POINTS = 600;
const MOST_STROKES = 150;
const CHORDS = 8;

function along([a, b, c, d]: Curve, t: number): Point {
  const u = 1 - t;
  const at = (axis: 0 | 1): number =>
    u * u * u * a[axis] + 3 * u * u * t * b[axis] + 3 * u * t * t * c[axis] + t * t * t * d[axis];
  return [at(0), at(1)];
}

function offChord(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const share = ((point[0] - from[0]) * dx + (point[1] - from[1]) * dy) / (dx * dx + dy * dy) || 0;
  const t = Math.min(1, Math.max(0, share));
  return distance(point, [from[0] + dx * t, from[1] + dy * t]);
}

/** Which of the samples lies furthest from the curve, or -1 if all are within the tolerance. */
function furthest(samples: readonly Point[], curve: Curve, tolerance: number): number {
  const joints = Array.from({ length: CHORDS + 1 }, (_, n) => along(curve, n / CHORDS));
  let [worst, most] = [-1, tolerance];
  samples.forEach((sample, n) => {
    let off = Infinity;
    for (let at = 0; at < CHORDS; at++) off = Math.min(off, offChord(sample, joints[at]!, joints[at + 1]!));
    if (off > most) [worst, most] = [n, off];
  });
  return worst;
}

/** Starts from a stroke's ends and adds samples until the curves that will be drawn pass close to all of them. */
function simplified(samples: readonly Point[], tolerance: number, most: number): Point[] {
  let kept = [...new Set([0, samples.length - 1])];
  for (;;) {
    const points = kept.map((n) => samples[n]!.map(Math.round) as unknown as Point);
    if (points.length > most) return points;
    const added = curvesThrough(points).flatMap((curve, gap) => {
      const first = kept[gap]! + 1;
      const worst = furthest(samples.slice(first, kept[gap + 1] ?? first), curve, tolerance);
      return worst < 0 ? [] : first + worst;
    });
    if (added.length === 0) return points;
    kept = [...kept, ...added].sort((a, b) => a - b);
  }
}

function extent(values: readonly number[]): { least: number; size: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  return { least, size: values.reduce((a, b) => Math.max(a, b)) - least };
}

/** What was drawn on the pad, cropped and made compact. Null when nothing was. */
export function traced(drawn: readonly PadStroke[]): Ink | null {
  const touches = drawn
    .map(({ points }) => points.filter(({ x, y }) => Number.isFinite(x + y)))
    .filter((points) => points.length > 0)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_STROKES);
  if (touches.length === 0) return null;

  const [across, down] = [extent(touches.flat().map(({ x }) => x)), extent(touches.flat().map(({ y }) => y))];
  const scale = Math.min(
    (INK_BOX.width - 2 * MARGIN) / across.size,
    (INK_BOX.height - 2 * MARGIN) / down.size,
    MOST_UNITS_A_PIXEL,
  );
  const samples = touches.map((points) =>
    points.map(({ x, y }): Point => [MARGIN + (x - across.least) * scale, MARGIN + (y - down.least) * scale]),
  );
  const [width, height] = [Math.round(across.size * scale) + 2 * MARGIN, Math.round(down.size * scale) + 2 * MARGIN];
  for (let tolerance = TOLERANCE; ; tolerance *= 1.5) {
    let left = MOST_POINTS;
    const strokes = samples.map((stroke) => {
      const points = simplified(stroke, tolerance, left);
      left -= points.length;
      return points;
    });
    if (left >= 0) return { strokes: writeStrokes(strokes), width, height };
  }
}
