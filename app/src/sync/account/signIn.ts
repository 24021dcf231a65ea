import type { SignInReply } from '@hvac/core/protocol/account';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { call, createApi } from '../../api/client';
import type { Cipher } from '../../data/ports';
import type { Login } from './open';

/** The provider sees only the hash, so a token that is caught on its way back is of no use without the raw value. */
export function newNonce(cipher: Cipher): { raw: string; hashed: string } {
  const raw = bytesToHex(cipher.randomBytes(32));
  return { raw, hashed: bytesToHex(sha256(utf8ToBytes(raw))) };
}

/** Signs in with the local provider and no browser, for scripts and tests. */
export async function signInLocally(place: Omit<Login, 'token'>, name: string): Promise<Login & SignInReply> {
  const api = createApi(place.serverUrl);
  const { raw, hashed } = newNonce(place.device.cipher);
  const { idToken } = await call(api, 'POST /auth/local/token', { body: { name, nonce: hashed } });
  const reply = await call(api, 'POST /auth/session', {
    body: { provider: 'local', idToken, nonce: raw, device: 'web' },
  });
  return { ...place, ...reply };
}
