import { expect, test } from 'vitest';
import { weightDoubt } from './doubts';

test.each([
  ['weighed', 400_000, 'recovery', null, /more than most/],
  ['returned', 12_000, 'recovery', 10_000, /maximum is 10.0 kg/],
  ['recovered', 6000, 'recovery', 10_000, /would hold 11.0 kg/],
  ['weighed', 12_500, 'supply', null, /own weight/],
  ['weighed', 5200, 'supply', null, /^$/],
  ['received', 400_000, 'supply', 800_000, /^$/],
] as const)('%s %i g, in a %s cylinder that holds 5 kg', (kind, grams, use, maxGrams, doubt) => {
  expect(weightDoubt({ grams: 5000, use, maxGrams }, { kind, grams }) ?? '').toMatch(doubt);
});
