import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { expect, test } from 'vitest';
import { awkwardSource } from '../../../test/awkwardCertificates';
import { issued, splitCertificate } from '../../../test/certificates';
import { auditProblem } from '../audit';
import { filledIn } from './frozen';
import { wordingSchema } from './schema';

test('any wording reads back from storage exactly as it was made', () => {
  fc.assert(
    fc.property(awkwardSource, ({ certificate: { snapshot } }) => {
      expect(wordingSchema.parse(JSON.parse(JSON.stringify(snapshot.wording)))).toStrictEqual(snapshot.wording);
    }),
    { numRuns: 15 },
  );
});

test('the fingerprint covers the wording', () => {
  const certificate = issued(splitCertificate());
  expect(auditProblem(certificate)).toBeNull();
  certificate.snapshot.wording.glance[0].value = '7 Jan 2027';
  expect(auditProblem(certificate)).toContain('altered');
});

test('a split’s wording adds under 2 KB to it, compressed', () => {
  const certificate = issued(splitCertificate());
  const size = (body) => deflateSync(Buffer.from(JSON.stringify(body))).length;
  const without = { ...certificate, snapshot: { ...certificate.snapshot, wording: null } };
  expect(size(certificate) - size(without)).toBeLessThan(2000);
});

test('a name is put into a label as it was typed', () => {
  expect(filledIn('By {name} on {time}.', { name: '{time} $&', time: 'Monday' })).toBe('By {time} $& on Monday.');
});
