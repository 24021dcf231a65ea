import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

/** Recovery codes and invite secrets: 128 random bits and a 32-bit checksum, as 32 Crockford base-32 characters. */
export const SECRET_BYTES = 16;
export const SECRET_CHARACTERS = 32;
const CHECK_BYTES = 4;

/** Part of the checksum, so that one sort of code is never taken for the other. */
export type Purpose = 'recovery' | 'invite';

export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

export function writeSecret(purpose: Purpose, secret: Uint8Array): string {
  const check = sha256(concatBytes(utf8ToBytes(`hvac-cert/1/${purpose}-code`), secret)).subarray(0, CHECK_BYTES);
  return base32crockford.encode(concatBytes(secret, check));
}

/** The secret in 32 tidy characters, or null when their checksum is wrong. */
export function readSecret(purpose: Purpose, characters: string): Uint8Array | null {
  if (!/^[0-9A-HJKMNP-TV-Z]{32}$/.test(characters)) return null;
  const secret = base32crockford.decode(characters).slice(0, SECRET_BYTES);
  return writeSecret(purpose, secret) === characters ? secret : null;
}

export function inGroups(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, '$1-');
}

/** Drops separators, and reads O as 0 and I or L as 1, none of which a code contains. */
export function tidyCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

const MAX_TEXT = 5000;

/**
 * Reads a code of `length` characters from what was typed or pasted. It may stand on one line of a longer text, such as
 * the saved file or a whole message.
 */
export function findCode<T>(
  text: string,
  name: string,
  length: number,
  read: (characters: string) => T | null,
): Parsed<T> {
  if (text.length > MAX_TEXT) return { error: `That is far too long for your ${name}. Paste only the code.` };
  const whole = tidyCode(text);
  for (const characters of [whole, ...[/[\r\n:#]/, /[\s#]/].flatMap((gap) => text.split(gap)).map(tidyCode)]) {
    const value = characters.length === length ? read(characters) : null;
    if (value) return { value };
  }
  if (whole.length === 0) return { error: `Enter your ${name}.` };
  if (whole.length !== length) {
    return { error: `Your ${name} has ${length} letters and digits, and this has ${whole.length}.` };
  }
  return { error: `That ${name} has a typing mistake. Check each group.` };
}

export function formatRecoveryCode(secret: Uint8Array): string {
  return inGroups(writeSecret('recovery', secret));
}

export function parseRecoveryCode(text: string): Parsed<Uint8Array> {
  return findCode(text, 'recovery code', SECRET_CHARACTERS, (characters) => readSecret('recovery', characters));
}
