import { expect, test } from 'vitest';
import { letteringOf } from './ink';
import { levelled, tiltOf } from './level';

const [width, height] = [480, 360];

/** Rows of upright strokes inside a ruled frame, turned, under light that fades across it. */
function plate(degrees, lightOnDark) {
  const angle = (degrees * Math.PI) / 180;
  const marks = [];
  const data = new Uint8Array(width * height).map((_, at) => {
    const [dx, dy] = [(at % width) - width / 2, Math.floor(at / width) - height / 2];
    const [x, y] = [dx * Math.cos(angle) + dy * Math.sin(angle), dy * Math.cos(angle) - dx * Math.sin(angle)];
    const stroke = Math.abs(x) < 140 && Math.abs(y) < 80 && (x + 140) % 10 < 3 && (y + 80) % 32 < 12;
    const rule = Math.abs(Math.max(Math.abs(x) - 160, Math.abs(y) - 100)) < 1.5;
    marks.push(stroke ? 'stroke' : rule ? 'rule' : 'ground');
    return ((stroke || rule) === lightOnDark ? 220 : 40) * (0.5 + (at % width) / width / 2);
  });
  return { picture: { data, width, height }, marks };
}

test.each([
  [9, false],
  [-14, true],
])('a plate turned by %i° (light on dark: %s) becomes level lettering with no rules', (degrees, lightOnDark) => {
  const { picture, marks } = plate(degrees, lightOnDark);
  const lettering = letteringOf(picture);
  expect(marks.filter((mark, at) => lettering.data[at] < 128 !== (mark === 'stroke'))).toEqual([]);
  expect((tiltOf(lettering) * 180) / Math.PI).toBeCloseTo(degrees, 0);
  expect(Math.abs(tiltOf(levelled(lettering)))).toBeLessThan(0.01);
});

test('a blank picture stays blank', () => {
  const { data } = levelled(letteringOf({ data: new Uint8Array(width * height).fill(90), width, height }));
  expect(new Set(data)).toEqual(new Set([255]));
});
