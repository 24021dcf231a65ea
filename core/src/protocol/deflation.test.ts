import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { createHash } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { issued, multiCertificate, splitCertificate, vrfCertificate } from '../../test/certificates';
import { deflated, inflated } from './deflation';
import { DICTIONARY } from './dictionary';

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

it('never changes the dictionary, without which sealed records do not open', () => {
  expect(createHash('sha256').update(DICTIONARY).digest('hex')).toBe(
    'f64507752ee0655f769d2eb7693c14ec40505ddd8bd21e407c2f7ce52e71571b',
  );
});

it('writes certificates, small and large, that zlib reads with that dictionary', () => {
  const noise = fc.sample(fc.string({ unit: 'binary', minLength: 30_000, maxLength: 30_000 }), {
    seed: 15,
    numRuns: 1,
  });
  for (const body of [splitCertificate(), issued(multiCertificate()), issued(vrfCertificate()), noise]) {
    const plain = Buffer.from(JSON.stringify(body));
    const packed = deflated(plain);
    expect(inflateRawSync(packed.subarray(5), { dictionary: DICTIONARY }).equals(plain)).toBe(true);
    expect(plain.equals(inflated(packed))).toBe(true);
  }
});

it.each([
  ['admits to unfolding a thousandfold', 1_000_000, /too long/],
  ['hides that it does', 2_000, /not the length/],
])('refuses a payload that %s', (_, claimed, message) => {
  const header = Buffer.of(1, 0, 0, 0, 0);
  header.writeUInt32BE(claimed, 1);
  expect(() => inflated(Buffer.concat([header, deflateSync(new Uint8Array(1_000_000))]))).toThrow(message);
});
