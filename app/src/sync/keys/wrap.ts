import { KEY_BYTES, deriveKey } from '@hvac/core/account/keys/derive';
import type { Id } from '@hvac/core/records/common';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Cipher } from '../../data/ports';
import { onDemand } from '../../onDemand';

/** The company's keys, oldest first: version 1 is at index 0. */
export type Ring = readonly Uint8Array[];

/** A member's recovery code (`ring`) or an invite's secret, for one company. */
export interface Lock {
  use: 'ring' | 'invite';
  secret: Uint8Array;
  companyId: Id;
}

const FORMAT = '1.';

const associated = ({ use, companyId }: Lock): Uint8Array => utf8ToBytes(`${FORMAT}${use}.${companyId}`);

export function splitKeys(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: bytes.length / KEY_BYTES }, (_, at) => bytes.slice(at * KEY_BYTES, (at + 1) * KEY_BYTES));
}

export async function wrapRing(cipher: Cipher, lock: Lock, ring: Ring): Promise<string> {
  const key = deriveKey(lock.secret, lock.use);
  return FORMAT + base64.encode(await cipher.seal(key, concatBytes(...ring), associated(lock)));
}

/** Null when the secret is not the one that wrapped it. */
export async function unwrapRing(cipher: Cipher, lock: Lock, wrapped: string): Promise<Ring | null> {
  if (!wrapped.startsWith(FORMAT)) throw new Error('Your keys were saved by a newer version. Update the app.');
  const sealed = base64.decode(wrapped.slice(FORMAT.length));
  return cipher.open(deriveKey(lock.secret, lock.use), sealed, associated(lock)).then(splitKeys, () => null);
}

/** The curve is needed only to set up, join and rotate, so it is not part of start-up. */
export const loadIdentity = onDemand(() => import('./identity'));
