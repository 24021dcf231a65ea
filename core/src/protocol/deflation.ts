import { deflateSync, inflateSync } from 'fflate';
import { DICTIONARY } from './dictionary';
import { LIMITS } from './limits';

/** No JSON text starts with this byte, so a payload that was sealed as it stood still opens. */
const DEFLATED = 1;
/** The mark, then the length before deflation. */
const HEADER = 5;
/** Real certificates shrink about sevenfold. With the limit on a record, this bounds what a small one can unfold into. */
const MOST_RATIO = 32;

const isWithinBounds = (plain: number, packed: number): boolean =>
  plain <= Math.min(LIMITS.recordBytes, packed * MOST_RATIO + DICTIONARY.length);

/** Ciphertext does not compress, so this comes before sealing. Gives `plain` back where it would not help. */
export function deflated(plain: Uint8Array): Uint8Array {
  if (plain.length > LIMITS.recordBytes) return plain;
  const stream = deflateSync(plain, { dictionary: DICTIONARY });
  const packed = new Uint8Array(HEADER + stream.length);
  if (packed.length >= plain.length || !isWithinBounds(plain.length, packed.length)) return plain;
  packed[0] = DEFLATED;
  new DataView(packed.buffer).setUint32(1, plain.length);
  packed.set(stream, HEADER);
  return packed;
}

/** Undoes `deflated`. Throws unless the payload is the length that it claims, and that is within bounds. */
export function inflated(packed: Uint8Array): Uint8Array {
  if (packed[0] !== DEFLATED) return packed;
  const length = new DataView(packed.buffer, packed.byteOffset, packed.length).getUint32(1);
  if (!isWithinBounds(length, packed.length)) throw new Error('This payload claims to be too long.');
  // The library never grows a buffer that it is given, and the spare byte shows an overrun.
  const plain = inflateSync(packed.subarray(HEADER), { out: new Uint8Array(length + 1), dictionary: DICTIONARY });
  if (plain.length !== length) throw new Error('This payload is not the length that it claims.');
  return plain;
}
