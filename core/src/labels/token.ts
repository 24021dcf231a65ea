import { base32crockford } from '@scure/base';

/** How many random bytes a token is made from. */
export const QR_TOKEN_BYTES = 10;

const FORMAT = 1;
const LABEL = /^HV([1-9]\d{0,2}):(.+)$/;
const TOKEN = /^[0-9A-Z]{16}$/;

/** A unit's 16-character token, from at least `QR_TOKEN_BYTES` random bytes. */
export function newQrToken(random: Uint8Array): string {
  if (random.length < QR_TOKEN_BYTES) throw new RangeError(`A QR token needs ${QR_TOKEN_BYTES} random bytes`);
  return base32crockford.encode(random.subarray(0, QR_TOKEN_BYTES));
}

/**
 * What a label's QR code holds. Labels stay on walls for years, so it names no server, company or unit id. Twenty
 * characters of the QR alphanumeric set fit a 25 × 25 symbol at the highest level of error correction.
 */
export function qrText(token: string): string {
  return `HV${FORMAT}:${token}`;
}

/** `newer` is a label that a later release printed; `foreign` is any other QR code. */
export type ScannedLabel = { type: 'unit'; token: string } | { type: 'newer' } | { type: 'foreign' };

export function readQrText(text: string): ScannedLabel {
  const [, format, token = ''] = LABEL.exec(text.trim().toUpperCase()) ?? [];
  if (Number(format) > FORMAT) return { type: 'newer' };
  return TOKEN.test(token) ? { type: 'unit', token } : { type: 'foreign' };
}
