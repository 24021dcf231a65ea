import { describe, expect, it } from 'vitest';
import { nodeCipher as cipher, nodeDevice } from '../../../test/support/nodeDevice';
import { publicKeyOf, unwrapKey, wrapKey } from './identity';
import { readVault, removeVault, writeVault } from './vault';
import { unwrapRing, wrapRing } from './wrap';

const filled = (length, value) => new Uint8Array(length).fill(value);
const [code, otherCode] = [filled(16, 1), filled(16, 2)];
const ring = [filled(32, 10), filled(32, 11)];
const lock = { use: 'ring', secret: code, companyId: 'company' } as const;
const slot = { companyId: 'company', memberId: 'member', version: 2 };

describe('a wrapped ring', () => {
  it('opens only with its secret, for its use and company', async () => {
    const wrapped = await wrapRing(cipher, lock, ring);
    expect(await unwrapRing(cipher, lock, wrapped)).toEqual(ring);
    for (const wrong of [{ secret: otherCode }, { use: 'invite' }, { companyId: 'other' }] as const)
      expect(await unwrapRing(cipher, { ...lock, ...wrong }, wrapped)).toBeNull();
  });

  it('of format 1 still opens, and a later format asks for an update', async () => {
    expect(
      await unwrapRing(
        cipher,
        lock,
        '1.9VLKrQyXtTVotAr3zWa3ZYWWGOobc0WUckbvlA9YdA9FyBxRc/WDej7xodE7yIi5yKVf9Un4wVMlQlHMVDWWk7ilhrm1JxMlDgppzjP821LQrpCmSFVwz9Cqtfc=',
      ),
    ).toEqual(ring);
    await expect(unwrapRing(cipher, lock, '2.AAAA')).rejects.toThrow('Update the app');
  });
});

describe('a rotated key', () => {
  it("opens only with its member's code, in its own slot", async () => {
    const wrapped = await wrapKey(cipher, slot, publicKeyOf(code), ring[1]!);
    expect(await unwrapKey(cipher, slot, code, wrapped)).toEqual(ring[1]);
    expect(await unwrapKey(cipher, slot, otherCode, wrapped)).toBeNull();
    for (const wrong of [{ version: 3 }, { memberId: 'other' }, { companyId: 'other' }])
      expect(await unwrapKey(cipher, { ...slot, ...wrong }, code, wrapped)).toBeNull();
  });

  it('of format 1 still opens', async () => {
    expect(
      await unwrapKey(
        cipher,
        slot,
        code,
        'XfYjygElhIwQrAuA+2AaLsVFKQJZ8b/nSuZHKck8B15POu98805KR+WINA+dGWiI6g+lEilo/G7BEev+mm/6MHbEESTNnV6ITr9efHX9ym+eqFc9+FWwNV3WMcE=',
      ),
    ).toEqual(ring[1]);
  });

  it('is never wrapped to a public key that would make it guessable', async () => {
    for (const weak of ['', Buffer.alloc(32).toString('base64')])
      await expect(wrapKey(cipher, slot, weak, ring[1]!)).rejects.toThrow();
  });
});

describe('the vault', () => {
  const vault = {
    ring: Array.from({ length: 100 }, (_, at) => filled(32, at)),
    code,
    codeSaved: true,
    nextCode: otherCode,
  };

  function keychain() {
    const { secrets } = nodeDevice();
    const written = new Map();
    return {
      written,
      secrets: { ...secrets, set: (name, value) => (written.set(name, value), secrets.set(name, value)) },
    };
  }

  it('holds 100 versions in names and values that a keychain takes, and leaves nothing when removed', async () => {
    const { secrets, written } = keychain();
    await writeVault(secrets, 'scope', vault);
    expect(await readVault(secrets, 'scope')).toEqual(vault);
    expect(await readVault(secrets, 'another')).toBeNull();
    await removeVault(secrets, 'scope');
    for (const [name, value] of written) {
      expect(name).toMatch(/^[\w.-]+$/);
      expect(value.length).toBeLessThan(2048);
      expect(await secrets.get(name)).toBeNull();
    }
  });

  it('counts as missing when a part of it is', async () => {
    const { secrets } = keychain();
    await writeVault(secrets, 'scope', vault);
    await secrets.remove('scope.ring.1');
    expect(await readVault(secrets, 'scope')).toBeNull();
  });
});
