/*
 * A signature is stored as the few points that its curves pass through. How they are written and the curve through them
 * are part of the stored format: an issued certificate must be drawn the same for good.
 */

export type Point = readonly [x: number, y: number];

export interface Ink {
  /** As in an SVG path: `M` and a stroke's first point, then `l` and the step to each later one. */
  strokes: string;
  width: number;
  height: number;
}

/** Ink is scaled to fit this many units. In print each is a fifth of a point, which is finer than 300 dots an inch. */
export const INK_BOX = { width: 1000, height: 220 } as const;
export const PEN_WIDTH = 5.5;

export function writeStrokes(strokes: readonly (readonly Point[])[]): string {
  const written = strokes.map((points) => {
    const [first, ...steps] = points.map(([x, y], n) => {
      const [fromX, fromY] = points[n - 1] ?? [0, 0];
      return `${x - fromX} ${y - fromY}`;
    });
    return `M${first}${steps.length > 0 ? `l${steps.join(' ')}` : ''}`;
  });
  return written.join('').replaceAll(' -', '-');
}

/** Only numbers are taken from the text, so nothing else in a record can reach a page. */
export function readStrokes(text: string): Point[][] {
  const strokes = text.split('M').map((stroke) => {
    let [x, y] = [0, 0];
    const steps = [...stroke.matchAll(/(-?\d{1,4})(?: |(?=-))(-?\d{1,4})/g)];
    return steps.map(([, across, down]): Point => [(x += Number(across)), (y += Number(down))]);
  });
  return strokes.filter((points) => points.length > 0);
}

export const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** A third of the way from `at` to `next`, in the direction that the pen had as it came from `before`. */
function handle(before: Point, at: Point, next: Point): Point {
  const reach = distance(at, next) / (distance(before, at) + distance(at, next)) / 3 || 0;
  return [at[0] + (next[0] - before[0]) * reach, at[1] + (next[1] - before[1]) * reach];
}

export type Curve = readonly [from: Point, handle: Point, handle: Point, to: Point];

/** A cubic Bézier curve for each gap between the points. A lone point makes one of no length, which is drawn as a dot. */
export function curvesThrough(points: readonly Point[]): Curve[] {
  return points.slice(0, Math.max(1, points.length - 1)).map((from, n) => {
    const to = points[n + 1] ?? from;
    return [from, handle(points[n - 1] ?? from, from, to), handle(points[n + 2] ?? to, to, from), to];
  });
}

/** The SVG path of one stroke. */
export function curvedPath(points: readonly Point[]): string {
  const written = (point: Point): string => point.map((value) => Math.round(value * 10) / 10).join();
  const curves = curvesThrough(points).map(([, ...rest]) => `C${rest.map(written).join(' ')}`);
  return points[0] ? `M${written(points[0])}${curves.join('')}` : '';
}
