import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { expect, it } from 'vitest';
import { deflated, inflated } from './deflation';

const utf8 = (text) => new TextEncoder().encode(text);

it('gives back any JSON, however well it compresses, and never makes it longer', () => {
  fc.assert(
    fc.property(fc.json(), fc.integer({ min: 1, max: 300 }), (json, times) => {
      const plain = utf8(`[${Array(times).fill(json)}]`);
      const packed = deflated(plain);
      expect(packed.length).toBeLessThanOrEqual(plain.length);
      expect(Buffer.from(inflated(packed)).equals(plain)).toBe(true);
      expect(inflated(plain)).toBe(plain);
    }),
    { seed: 15, numRuns: 60 },
  );
});

it.each([
  ['admits to unfolding a thousandfold', 1_000_000, /too long/],
  ['hides that it does', 2_000, /not the length/],
])('refuses a payload that %s', (_, claimed, message) => {
  const header = Buffer.of(1, 0, 0, 0, 0);
  header.writeUInt32BE(claimed, 1);
  expect(() => inflated(Buffer.concat([header, deflateSync(new Uint8Array(1_000_000))]))).toThrow(message);
});
