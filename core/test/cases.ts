import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import * as core from '../src/index';

const INSTANT = /^\d{4}-\d\d-\d\dT/;

function matcher(expected, within) {
  if (expected === '<any text>') return expect.any(String);
  if (typeof expected === 'number') return expect.toSatisfy((n) => n !== null && Math.abs(n - expected) <= within);
  if (Array.isArray(expected)) return expected.map((item) => matcher(item, within));
  if (expected === null || typeof expected !== 'object') return expected;
  const entries = Object.entries(expected).map(([key, value]) => [key, matcher(value, within)]);
  return expect.objectContaining(Object.fromEntries(entries));
}

/** Declares a test for each line of `cases/<name>.jsonl`, or only for those that call one of `calls`. */
export function testCases(name, calls?) {
  const lines = readFileSync(new URL(`cases/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  for (const [index, line] of lines.entries()) {
    const { call, args, expect: expected, within = 0 } = JSON.parse(line);
    if (calls && !calls.includes(call)) continue;
    test(`${name} case ${index + 1}: ${call}`, () => {
      const result = core[call](...args.map((arg) => (INSTANT.test(arg) ? new Date(arg) : arg)));
      expect(JSON.parse(JSON.stringify(result))).toEqual(matcher(expected, within));
    });
  }
}
