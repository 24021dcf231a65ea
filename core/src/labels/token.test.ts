import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newQrToken, qrText, readQrText } from './token';

test('a token has 16 characters and reads back from its label', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 10, maxLength: 32 }), (random) => {
      const token = newQrToken(random);
      expect(token).toMatch(/^[0-9A-Z]{16}$/);
      expect(readQrText(qrText(token))).toEqual({ type: 'unit', token });
    }),
  );
});

test('too few random bytes are refused', () => {
  expect(() => newQrToken(new Uint8Array(9))).toThrow(RangeError);
});

test('labels printed by the first release still read', () => {
  expect(readQrText(' hv1:0123456789abcdef\n')).toEqual({ type: 'unit', token: '0123456789ABCDEF' });
});

test('a later format is told apart from a stranger’s code', () => {
  expect(readQrText('HV2:anything')).toEqual({ type: 'newer' });
  for (const text of ['', 'https://example.com', 'HV1:SHORT', 'HV0:0123456789ABCDEF', '0123456789ABCDEF'])
    expect(readQrText(text)).toEqual({ type: 'foreign' });
});

test('any text gives a well-formed token or none', () => {
  const texts = fc.tuple(fc.constantFrom('', 'HV1:', 'HV1:0123456789ABCDE'), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(texts, (parts) => {
      const label = readQrText(parts.join(''));
      if (label.type === 'unit') expect(label.token).toMatch(/^[0-9A-Z]{16}$/);
      else expect(['newer', 'foreign']).toContain(label.type);
    }),
  );
});
