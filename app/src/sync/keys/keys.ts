import { deriveKey } from '@hvac/core/account/keys/derive';
import type { ServerRecord } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import { v4 } from 'uuid';
import { call, type Api } from '../../api/client';
import type { Device } from '../../data/ports';
import { scopeOf, type Account } from '../scope';
import { openRecord, type Keys as SealingKeys } from '../seal';
import type { KeyRing } from '../types';
import { heldProof, keepProof, showProof } from './proof';
import { writeVault, type Vault } from './vault';
import { loadIdentity, type Ring } from './wrap';

/** This device's recovery code has been replaced elsewhere, or a restored server has lost its newest key. */
export class KeysOutOfDate extends Error {
  constructor() {
    super("This device's keys are out of date. Enter your recovery code to carry on.");
  }
}

export interface Keys extends KeyRing {
  vault(): Vault;
  /** Stored before it takes effect. Changes are made one at a time. */
  update(change: (vault: Vault) => Vault | Promise<Vault>): Promise<void>;
}

export interface KeysOptions extends Account {
  device: Device;
  api: Api;
  onOutOfDate?: () => void;
  onChange?: (vault: Vault) => void;
}

/** A ring that never changes, for records that are sealed or read before an account is open. */
export function fixedKeys(ring: Ring): SealingKeys {
  return { currentVersion: () => ring.length, key: (version) => ring[version - 1] ?? null };
}

/** A rotation is named after the key that it adds, so that a device can tell whether it holds that very key. */
export function rotationIdOf(key: Uint8Array): Id {
  return v4({ random: deriveKey(key, 'name').slice(0, 16) });
}

export function holdsKeyOf(ring: Ring, rotationId: Id, version: number): boolean {
  const key = ring[version - 1];
  return key !== undefined && rotationIdOf(key) === rotationId;
}

function outOfDate({ onOutOfDate }: KeysOptions): never {
  onOutOfDate?.();
  throw new KeysOutOfDate();
}

async function replay(options: KeysOptions, vault: Vault, record: ServerRecord): Promise<Vault> {
  const { device, companyId, memberId } = options;
  const version = vault.ring.length + 1;
  // Only the newest key may vouch for the next: a leaver still holds the older ones.
  const inTurn = record.keyVersion === vault.ring.length;
  const rotation = inTurn ? await openRecord(device.cipher, fixedKeys(vault.ring), 'keyRotation', record) : null;
  if (rotation?.version !== version) throw new Error('The server sent a company key out of order.');

  const wrapped = rotation.wrapped[memberId];
  const { unwrapKey } = await loadIdentity();
  for (const code of [vault.code, vault.nextCode]) {
    const key = code && wrapped && (await unwrapKey(device.cipher, { companyId, memberId, version }, code, wrapped));
    if (!key) continue;
    const ring = [...vault.ring, key];
    return code === vault.code ? { ...vault, ring } : { ring, code, codeSaved: false, nextCode: null };
  }
  return outOfDate(options);
}

/**
 * The vault after every rotation that the server has and it lacks. A device never drops a key on the server's word,
 * since a leaver holds the one before. If the server has lost it, the device shows its proof, and if that does not put
 * the key back, the member is asked for their recovery code.
 */
export async function withRotations(options: KeysOptions, vault: Vault, hasShownProof = false): Promise<Vault> {
  const held = vault.ring.length;
  const kept = await heldProof(options);
  const proven = kept && holdsKeyOf(vault.ring, kept.rotationId, kept.keyVersion) ? kept.keyVersion : 0;
  const query = { from: Math.max(1, held - 1), proven };
  const { records, unconfirmed, proof } = await call(options.api, 'GET /keys/rotations', { query });
  const newest = held > 1 ? records.shift() : undefined;
  if (held > 1 && !(newest && holdsKeyOf(vault.ring, newest.id, held))) {
    if (!hasShownProof && (await showProof(options, options.api))) return withRotations(options, vault, true);
    // Until a master confirms, a lost rotation may yet be sent back.
    if (newest || !unconfirmed) outOfDate(options);
    return vault;
  }
  let current = vault;
  for (const record of records) current = await replay(options, current, record);
  // A full disk must not keep a key from the device. It asks again next time.
  const rotationId = (records.at(-1) ?? newest)?.id;
  if (proof && rotationId)
    await keepProof(options, { keyVersion: current.ring.length, rotationId, proof }).catch(() => undefined);
  return current;
}

export function openKeys(options: KeysOptions, stored: Vault): Keys {
  let vault = stored;
  let queue: Promise<unknown> = Promise.resolve();

  const update: Keys['update'] = (change) => {
    const done = queue.then(async () => {
      const changed = await change(vault);
      if (changed === vault) return;
      await writeVault(options.device.secrets, scopeOf(options), changed);
      vault = changed;
      options.onChange?.(vault);
    });
    queue = done.catch(() => {});
    return done;
  };

  return {
    currentVersion: () => vault.ring.length,
    key: (version) => vault.ring[version - 1] ?? null,
    catchUp: () => update((current) => withRotations(options, current)),
    vault: () => vault,
    update,
  };
}
