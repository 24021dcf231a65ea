import { countDigits } from './lookalikes';
import { familyOf } from './makers';
import type { Value } from './tokens';

/** Label and drawing numbers, standards, postcodes and addresses on the web, which stand on plates with no label. */
const NEITHER =
  /^(?:[1-4][PS][A-Z]?\d{5,6}-\d+[A-Z]?|M[EFB][ZLM]\d{8}|DB\d\d-\d{5}[A-Z]|(?:EN|IEC|ISO|BS|UL)\d{3,5}.*|(?:CE|UKCA)\d{4}|[A-Z]{1,2}-\d{4,5}|\d[A-Z]{2}|\d+\/\d+\/E[CU]|www\..*)$/i;

/** Mitsubishi Electric prints one beside the model: the model's name, a revision and the factory's country. */
export function isServiceReference(text: string): boolean {
  return /\.(?:UK|TH)$/i.test(text);
}

/** From 0 to 1: how much a value looks like a model name. */
export function modelLikeness({ kind, text }: Value): number {
  if (kind !== 'code' || text.length > 40 || !/[a-z]/i.test(text)) return 0;
  if (familyOf(text)) return isServiceReference(text) ? 0.5 : 1;
  if (NEITHER.test(text) || !/\d/.test(text) || text.length < 4) return 0;
  if (/^[a-z]?\d{6}/i.test(text) || countDigits(text) > 0.7 * text.length) return text.includes('-') ? 0.4 : 0.2;
  return /^[a-z]{2}/i.test(text) || text.includes('-') ? 0.8 : 0.5;
}

/** From 0 to 1: how much a value looks like a serial number. */
export function serialLikeness({ kind, text }: Value): number {
  if (kind !== 'code' && kind !== 'number') return 0;
  const digits = countDigits(text);
  if (text.length < 5 || text.length > 40 || digits < 3 || /^\d+[.,]\d{1,3}$/.test(text) || NEITHER.test(text))
    return 0;
  if (familyOf(text)) return 0.1;
  // Thirteen digits are usually the product's barcode, and surely so under the prefix of a country that makes these.
  if (/^\d{13}$/.test(text)) return /^(?:88|4[059]|69|5[04]|8[045])/.test(text) ? 0.1 : 0.3;
  // Gree numbers its stickers from 6000.
  if (text.length < 6 || /^6000\d{8}$/.test(text)) return 0.3;
  if (/[./-]/.test(text)) return digits > text.length / 2 ? 0.5 : 0.2;
  return /\d{4}/.test(text) || /^\d/.test(text) ? 1 : 0.5;
}
