import { KEY_BYTES, deriveKey } from '@hvac/core/account/keys/derive';
import type { Id } from '@hvac/core/records/common';
import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Cipher } from '../../data/ports';

/** Whose copy of which company key this is. A copy opens in no other place. */
export interface Slot {
  companyId: Id;
  memberId: Id;
  version: number;
}

const associated = ({ companyId, memberId, version }: Slot): Uint8Array =>
  utf8ToBytes(`1.rotation.${companyId}.${memberId}.${version}`);

export function publicKeyOf(code: Uint8Array): string {
  return base64.encode(x25519.getPublicKey(deriveKey(code, 'identity')));
}

/** A one-off public key, then `key` sealed under what that and the member's key agree on. */
export async function wrapKey(cipher: Cipher, slot: Slot, publicKey: string, key: Uint8Array): Promise<string> {
  const theirs = base64.decode(publicKey);
  const oneOff = cipher.randomBytes(KEY_BYTES);
  const ours = x25519.getPublicKey(oneOff);
  const wrapping = deriveKey(x25519.getSharedSecret(oneOff, theirs), 'rotation', concatBytes(ours, theirs));
  return base64.encode(concatBytes(ours, await cipher.seal(wrapping, key, associated(slot))));
}

/** Null when the key was wrapped to another recovery code. */
export function unwrapKey(cipher: Cipher, slot: Slot, code: Uint8Array, wrapped: string): Promise<Uint8Array | null> {
  const bytes = base64.decode(wrapped);
  const oneOff = bytes.slice(0, KEY_BYTES);
  const secret = deriveKey(code, 'identity');
  const salt = concatBytes(oneOff, x25519.getPublicKey(secret));
  const wrapping = deriveKey(x25519.getSharedSecret(secret, oneOff), 'rotation', salt);
  return cipher.open(wrapping, bytes.slice(KEY_BYTES), associated(slot)).catch(() => null);
}
