import type { Membership } from '@hvac/core/protocol/company';
import { call, createApi } from '../../api/client';
import { KeysOutOfDate, withRotations } from '../keys/keys';
import { readVault, writeVault, type Vault } from '../keys/vault';
import { unwrapRing, type Ring } from '../keys/wrap';
import { scopeOf } from '../scope';
import type { Login } from './open';

export class WrongCode extends Error {
  constructor() {
    super(
      "That isn't this account's recovery code. If you have replaced the code, enter the newest one. If the server has just been restored, try the one before.",
    );
  }
}

function ringUnder(login: Login, { companyId, wrappedRing }: Membership, secret: Uint8Array): Promise<Ring | null> {
  return unwrapRing(login.device.cipher, { use: 'ring', secret, companyId }, wrappedRing);
}

function vaultOf(login: Login, { companyId, memberId }: Membership): Promise<Vault | null> {
  return readVault(login.device.secrets, scopeOf({ serverUrl: login.serverUrl, companyId, memberId }));
}

/** Whether the ring on the server is wrapped under a code that this device holds, and is the ring that it holds. */
export async function holdsCode(login: Login, membership: Membership): Promise<boolean> {
  const vault = await vaultOf(login, membership);
  for (const code of [vault?.code, vault?.nextCode]) {
    const ring = code && (await ringUnder(login, membership, code));
    // A company that is brought back from a saved copy keeps its ids and its master's code, but has a new first key.
    if (ring) return String(ring[0]) === String(vault?.ring[0]);
  }
  return false;
}

/** Whether the keys on this device are still the member's, or a recovery code is needed. */
export async function holdsKeys(login: Login, membership: Membership): Promise<boolean> {
  if (await holdsCode(login, membership)) return true;
  // A restored server may hold the ring under a code that has since been replaced. That added a key, so the rotations decide.
  const account = { ...login, ...membership, api: createApi(login.serverUrl, login.token) };
  const vault = await vaultOf(login, membership);
  if (!vault || vault.ring.length === 1 || membership.standing.epoch === 1) return false;
  return withRotations(account, vault).then(
    () => true,
    (error: unknown) => (error instanceof KeysOutOfDate ? false : Promise.reject(error)),
  );
}

/** Opens the member's ring with their recovery code, replays the rotations since, and keeps the keys on this device. */
export async function recoverKeys(login: Login, code: Uint8Array): Promise<Membership> {
  const api = createApi(login.serverUrl, login.token);
  const { membership } = await call(api, 'GET /account');
  if (!membership) throw new Error('This account no longer belongs to a company.');
  const ring = await ringUnder(login, membership, code);
  if (!ring) throw new WrongCode();
  const account = { ...login, ...membership, api };
  const stored: Vault = { ring, code, codeSaved: true, nextCode: null };
  const vault = ring.length < membership.standing.keyVersion ? await withRotations(account, stored) : stored;
  await writeVault(login.device.secrets, scopeOf(account), vault);
  return membership;
}
