import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { hkdfSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { INVITE_ALPHABET } from '../../protocol/terms';
import { formatRecoveryCode, parseRecoveryCode } from './codes';
import { deriveKey } from './derive';
import { formatInvite, inviteAppLink, inviteLink, inviteProof, parseInvite } from './invite';

const secrets = fc.uint8Array({ minLength: 16, maxLength: 16 });
const known = Uint8Array.from({ length: 16 }, (_, at) => at);

describe('a recovery code', () => {
  it('keeps the form in which people have saved it', () => {
    expect(formatRecoveryCode(known)).toMatchInlineSnapshot(`"000G-40R4-0M30-E209-185G-R38E-1XS1-11GD"`);
  });

  it('reads back however it was typed or pasted', () => {
    const habits = [
      (code) => code,
      (code) => code.toLowerCase(),
      (code) => code.replaceAll('-', ''),
      (code) => `  ${code.replaceAll('-', ' ')}\n`,
      (code) => code.replaceAll('-', '\u2013'),
      (code) => code.replaceAll('-', '\r\n'),
      (code) => code.replaceAll('0', 'o').replaceAll('1', 'l'),
      (code) => code.replaceAll('1', 'I'),
      (code) => `My code is ${code}. Keep it safe`,
      (code) => `HVAC Certificates recovery code\n\n${code}\n\nServer: https://certs.example`,
    ];
    fc.assert(
      fc.property(secrets, (secret) => {
        for (const typed of habits) expect(parseRecoveryCode(typed(formatRecoveryCode(secret))).value).toEqual(secret);
      }),
    );
  });

  it('catches any one wrong character', () => {
    const code = formatRecoveryCode(known).replaceAll('-', '');
    for (let at = 0; at < code.length; at++) {
      for (const wrong of `${INVITE_ALPHABET}U`.replace(code[at]!, '')) {
        expect(parseRecoveryCode(code.slice(0, at) + wrong + code.slice(at + 1)).error).toMatch(/typing mistake/);
      }
    }
  });

  it('names what is wrong', () => {
    expect(parseRecoveryCode(' ').error).toBe('Enter your recovery code.');
    expect(parseRecoveryCode('ABCD-1234').error).toBe('Your recovery code has 32 letters and digits, and this has 8.');
    expect(parseRecoveryCode('A'.repeat(1e6)).error).toMatch(/too long/);
  });
});

describe('an invite', () => {
  it('reads back from its code, either link or a whole message', () => {
    fc.assert(
      fc.property(secrets, (secret) => {
        const invite = { code: '7K2M9QX0', secret };
        const link = inviteLink('https://certs.example:8443', invite);
        for (const text of [formatInvite(invite).toLowerCase(), link, inviteAppLink(invite), `Join us: ${link} Thanks`])
          expect(parseInvite(text).value).toEqual(invite);
      }),
    );
  });

  it('keeps its secret in the fragment', () => {
    const invite = { code: '7K2M9QX0', secret: known };
    expect(inviteLink('https://certs.example', invite)).toBe(`https://certs.example/join#${formatInvite(invite)}`);
    expect(inviteAppLink(invite)).toBe(`hvaccert://join#${formatInvite(invite)}`);
  });

  it('is never taken for a recovery code, nor the reverse', () => {
    expect(parseRecoveryCode(formatInvite({ code: '7K2M9QX0', secret: known }).slice(10)).value).toBeUndefined();
    expect(parseInvite(`7K2M-9QX0-${formatRecoveryCode(known)}`).value).toBeUndefined();
  });
});

it('refuses any other text with a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (text) => {
      expect(parseRecoveryCode(text).error).toBeTruthy();
      expect(parseInvite(text).error).toBeTruthy();
    }),
  );
});

it("derives each key as OpenSSL's HKDF does, with a label of its own", () => {
  for (const use of ['ring', 'identity', 'backup', 'invite', 'proof', 'rotation'] as const) {
    const expected = Buffer.from(hkdfSync('sha256', known, '', `hvac-cert/1/${use}`, 32));
    expect(bytesToHex(deriveKey(known, use))).toBe(expected.toString('hex'));
  }
  expect(inviteProof(known)).toBe(Buffer.from(deriveKey(known, 'proof')).toString('base64url'));
});
