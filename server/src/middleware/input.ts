import { unpack } from '@hvac/core/protocol/wire';
import type { z } from 'zod';
import { Refusal } from '../refusal';

/** Far more than a full batch or the longest list of files needs. */
const MAX_VALUES = 500_000;

export function check<Schema extends z.ZodType>(schema: Schema, value: unknown): z.infer<Schema> {
  const { data, error } = schema.safeParse(value);
  const [problem] = error?.issues ?? [];
  if (problem) throw new Refusal('invalid', `${problem.path.join('.') || 'The request'}: ${problem.message}`);
  return data as z.infer<Schema>;
}

/** For the types from 0xc0: the bytes of the length field, what that length counts, and the bytes that always follow. */
const LAYOUTS: Record<number, [lengthBytes: number, valuesEach: number, fixedBytes: number]> = {
  0xc0: [0, 0, 0],
  0xc2: [0, 0, 0],
  0xc3: [0, 0, 0],
  0xc4: [1, 0, 0],
  0xc5: [2, 0, 0],
  0xc6: [4, 0, 0],
  0xca: [0, 0, 4],
  0xcb: [0, 0, 8],
  0xcc: [0, 0, 1],
  0xcd: [0, 0, 2],
  0xce: [0, 0, 4],
  0xcf: [0, 0, 8],
  0xd0: [0, 0, 1],
  0xd1: [0, 0, 2],
  0xd2: [0, 0, 4],
  0xd3: [0, 0, 8],
  0xd9: [1, 0, 0],
  0xda: [2, 0, 0],
  0xdb: [4, 0, 0],
  0xdc: [2, 1, 0],
  0xdd: [4, 1, 0],
  0xde: [2, 2, 0],
  0xdf: [4, 2, 0],
};

/**
 * The decoder allocates each list at the length that its header claims, so a few kilobytes of nested headers could take
 * gigabytes. This adds up the claims first, allocating nothing.
 */
function claimsTooMuch(bytes: Buffer): boolean {
  let claimed = 1;
  for (let at = 0, read = 0; read < claimed && claimed <= MAX_VALUES; read++) {
    const type = bytes.readUInt8(at++);
    if (type < 0x80 || type >= 0xe0) continue;
    if (type < 0x90) claimed += 2 * (type - 0x80);
    else if (type < 0xa0) claimed += type - 0x90;
    else if (type < 0xc0) at += type - 0xa0;
    else {
      const layout = LAYOUTS[type];
      if (!layout) throw new RangeError('Extension types are not part of the protocol');
      const [lengthBytes, valuesEach, fixedBytes] = layout;
      const length = lengthBytes && bytes.readUIntBE(at, lengthBytes);
      claimed += length * valuesEach;
      at += lengthBytes + fixedBytes + (valuesEach ? 0 : length);
    }
  }
  return claimed > Math.min(MAX_VALUES, bytes.length);
}

export function unpackUntrusted(bytes: Buffer): unknown {
  try {
    if (!claimsTooMuch(bytes)) return unpack(bytes);
  } catch {
    throw new Refusal('invalid', 'The body is not valid MessagePack.');
  }
  throw new Refusal('tooLarge');
}
