import type { Mark, StrokeMark } from '../layout/marks';

type Line = StrokeMark['points'];

/** In a unit square. Each differs in shape, so none relies on its colour. */
// prettier-ignore
const SHAPES = {
  tick: [[[0.08, 0.55], [0.38, 0.84], [0.92, 0.18]]],
  cross: [[[0.16, 0.16], [0.84, 0.84]], [[0.84, 0.16], [0.16, 0.84]]],
  alert: [[[0.5, 0.08], [0.5, 0.58]], [[0.5, 0.9], [0.5, 0.92]]],
  dash: [[[0.2, 0.5], [0.8, 0.5]]],
} as const satisfies Record<string, readonly Line[]>;

export type Shape = keyof typeof SHAPES;

export function symbol(shape: Shape, x: number, y: number, size: number, colour: string): Mark[] {
  return SHAPES[shape].map((line: Line) => ({
    kind: 'stroke',
    x,
    y,
    colour,
    weight: size * 0.19,
    points: line.map(([across, down]) => [across * size, down * size]),
  }));
}
