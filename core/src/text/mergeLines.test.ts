import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeLines } from './mergeLines';

test.each([
  ['both add to blank notes', 'Gate 4471', '', 'Dog on site', 'Gate 4471\nDog on site'],
  ['both add a last line', 'Ring first\nGate 4471', 'Ring first', 'Ring first\nDog', 'Ring first\nGate 4471\nDog'],
  ['both add the same line', 'Ring first\nDog', 'Ring first', 'Ring first\nDog', 'Ring first\nDog'],
  ['both reword one line', 'Gate 1111', 'Gate 4471', 'Gate 2222', 'Gate 1111\nGate 2222'],
  ['one removes a line and the other adds one', '', 'Gate 4471', 'Gate 4471\nDog', 'Dog'],
  ['one has Windows line ends', 'A\r\nB\r\nC', 'A\nB', 'Z\nA\nB', 'Z\nA\nB\nC'],
])('%s', (_, first, ancestor, second, merged) => expect(mergeLines(first, ancestor, second)).toBe(merged));

test('every added line is kept once, and every removed line stays removed', () => {
  const step = fc.record({ keep: fc.boolean(), add: fc.boolean() });
  fc.assert(
    fc.property(fc.array(fc.tuple(step, step), { maxLength: 12 }), (steps) => {
      const edit = (side) =>
        steps.flatMap((both, n) =>
          [both[side].keep ? `old ${n}` : [], both[side].add ? `new ${side} ${n}` : []].flat(),
        );
      const [first, second] = [edit(0), edit(1)];
      const merged = mergeLines(first.join('\n'), steps.map((_, n) => `old ${n}`).join('\n'), second.join('\n'));
      const expected = [...new Set([...first, ...second])].filter(
        (line) => line.startsWith('new') || (first.includes(line) && second.includes(line)),
      );
      expect(merged.split('\n').filter(Boolean).sort()).toEqual(expected.sort());
    }),
  );
});
