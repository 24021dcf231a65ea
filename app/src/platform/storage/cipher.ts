import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import type { Cipher } from '../../data/ports';

/** The nonce and the tag. */
const OVERHEAD = 12 + 16;

const imported = new WeakMap<Uint8Array, Promise<AESEncryptionKey>>();

function keyOf(bytes: Uint8Array): Promise<AESEncryptionKey> {
  const key = imported.get(bytes) ?? AESEncryptionKey.import(bytes);
  imported.set(bytes, key);
  return key;
}

export const cipher: Cipher = {
  // Not `getRandomBytes`, which is `Math.random` in development builds.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  async seal(key, plain, additionalData) {
    return (await aesEncryptAsync(plain, await keyOf(key), { additionalData })).combined();
  },

  async open(key, sealed, additionalData) {
    const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), await keyOf(key), { additionalData });
    // Android hands back the whole buffer that its cipher asked for, which may be longer than what was written to it.
    return plain.subarray(0, sealed.length - OVERHEAD);
  },

  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
};
