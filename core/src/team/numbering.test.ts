import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readCounter, readPrefix, suggestPrefix } from './numbering';

it('reads a prefix in either case', () => {
  expect([' pc ', 'NAC-', 'a1', '', 'A B', 'ABCDEFGHIJK'].map(readPrefix)).toEqual([
    'PC',
    'NAC',
    'A1',
    null,
    null,
    null,
  ]);
});

it('suggests a usable prefix for any name', () => {
  const names = ['Northern Air & Cooling Ltd', "O'Brien's Refrigeration", 'Frostline', 'Écofroid Limited', '冷', ''];
  expect(names.map(suggestPrefix)).toEqual(['NAC', 'OR', 'FROS', 'ECOF', 'CERT', 'CERT']);
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (name) => readPrefix(suggestPrefix(name)) !== null));
});

it('reads a counter as people write it, and nothing ambiguous', () => {
  expect(['1', '00042', '1,042', '12 500', ' 7 '].map(readCounter)).toEqual([1, 42, 1042, 12500, 7]);
  for (const text of ['', '1.5', '1,5', '-1', '1e3', '100000000']) expect(readCounter(text)).toBeNull();
});
