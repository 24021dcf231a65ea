import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;

/**
 * The first four come from a recovery code, `invite` and `proof` from an invite, `rotation` from X25519, and `name`
 * from a company key.
 */
export type KeyUse = 'ring' | 'identity' | 'backup' | 'backupCheck' | 'invite' | 'proof' | 'rotation' | 'name';

/** HKDF-SHA-256. The secrets are random, not passwords, so they need no stretching. */
export function deriveKey(secret: Uint8Array, use: KeyUse, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, utf8ToBytes(`hvac-cert/1/${use}`), KEY_BYTES);
}
