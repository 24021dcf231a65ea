import fc from 'fast-check';
import { expect, test } from 'vitest';
import { without } from './spans';

const bytesIn = (spans) => spans.flatMap(([start, end]) => Array.from({ length: end - start }, (_, n) => start + n));

test('what is left is exactly the bytes that nothing took, in order', () => {
  const span = fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 20 })).map(([start, length]) => [start, start + length]);
  const spans = [
    [5, 25],
    [40, 60],
  ];
  fc.assert(
    fc.property(fc.array(span), (taken) => {
      expect(bytesIn(without(spans, taken))).toEqual(bytesIn(spans).filter((at) => !bytesIn(taken).includes(at)));
    }),
  );
});
