import fc from 'fast-check';
import { expect, test } from 'vitest';
import { handwritten, randomFrom } from '../../test/handwriting';
import { curvedPath, INK_BOX, readStrokes, writeStrokes } from './ink';
import { traced } from './tracing';

const touch = (...points) => ({ points: points.map(([x, y]) => ({ x, y })) });

test.each(['Sam Okafor', 'Priya Shah', 'Siân Llŷr', 'Alexandra Featherstonehaugh'])(
  '%s, written with hundreds of samples, takes under 2 KB and keeps every stroke',
  (name) => {
    const drawn = handwritten(name);
    const { strokes, width, height } = traced(drawn);
    expect(drawn.flatMap(({ points }) => points).length).toBeGreaterThan(200);
    expect(strokes.length).toBeLessThan(2000);
    expect(readStrokes(strokes)).toHaveLength(drawn.length);
    expect(width <= INK_BOX.width && height <= INK_BOX.height).toBe(true);
  },
);

test('a straight line needs only its ends, a corner stays where it was, and a tap is a dot', () => {
  const line = Array.from({ length: 11 }, (_, n) => [n * 5, 0]);
  expect(traced([touch(...line)])).toEqual({ strokes: 'M4 4l200 0', width: 208, height: 8 });
  const [corner] = readStrokes(traced([touch(...line, ...line.map(([n]) => [50, n]))]).strokes);
  expect(corner).toContainEqual([204, 4]);
  expect(readStrokes(traced([touch([70, 90])]).strokes).map(curvedPath)).toEqual(['M4,4C4,4 4,4 4,4']);
});

test('an untouched pad is no signature', () => {
  expect([traced([]), traced([touch(), touch([NaN, 1])])]).toEqual([null, null]);
});

test.each([
  [1, 3000],
  [500, 6],
])('a scribble of %i strokes with %i samples each stays under 6 KB', (count, samples) => {
  const random = randomFrom(1);
  const stroke = () => touch(...Array.from({ length: samples }, () => [random() * 700, random() * 150]));
  expect(traced(Array.from({ length: count }, stroke)).strokes.length).toBeLessThan(6000);
});

test('strokes read back as they were written, and any other text gives only numbers', () => {
  const point = fc.tuple(fc.nat(1000), fc.nat(220));
  fc.assert(
    fc.property(fc.array(fc.array(point, { minLength: 1 })), fc.string(), (strokes, text) => {
      expect(readStrokes(writeStrokes(strokes))).toEqual(strokes);
      expect(readStrokes(`M1 2"${text}`).map(curvedPath).join('')).toMatch(/^[MC\d., -]+$/);
    }),
  );
});
