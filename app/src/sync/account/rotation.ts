import { SECRET_BYTES } from '@hvac/core/keys/codes';
import { KEY_BYTES } from '@hvac/core/keys/derive';
import type { RotateRequest } from '@hvac/core/protocol/company';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import { isRefusal } from '../../api/failures';
import { loadIdentity, wrapRing } from '../keys/wrap';
import type { OpenAccount } from './open';
import { readTeam, sealerOf, type Colleague } from './roster';
import { newId, sealDirect, type Sealer } from './sealing';
import { refreshStanding } from './standing';

const TRIES = 4;

/** Tries again when someone else changed the members or the key first. */
export async function retryingStale<T>(account: OpenAccount, attempt: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      const stale = isRefusal(error, 'staleKey') || isRefusal(error, 'staleRoster');
      if (!stale || tries === TRIES) throw error;
      await account.keys.catchUp();
    }
  }
}

const UNREADABLE = "One member's keys can't be read. Remove or re-invite them under Team and invites, then try again.";

async function replacement(sealer: Sealer, self: Colleague, code: Uint8Array): Promise<RotateRequest['replace']> {
  if (!self.profile) throw new Error(UNREADABLE);
  const body = { ...self.profile, publicKey: (await loadIdentity()).publicKeyOf(code) };
  return {
    wrappedRing: await wrapRing(sealer.cipher, { use: 'ring', secret: code, companyId: sealer.companyId }, sealer.ring),
    member: await sealDirect(sealer, { kind: 'member', id: self.id, body, base: self.record.op }),
  };
}

/** A restored server may list a member record that is older than the one this device has seen. */
async function newestPublicKey({ client }: OpenAccount, { id, record, profile }: Colleague): Promise<string> {
  const held = await client.records.get('member', id);
  return (held && (held.seq ?? 0) > record.seq ? held.body : profile)?.publicKey ?? '';
}

/** `code` is the recovery code that this member is to have afterwards. */
async function rotate(account: OpenAccount, remove: Id | null, code: Uint8Array | null): Promise<void> {
  const { client, keys } = account;
  const { publicKeyOf, wrapKey } = await loadIdentity();
  const team = await readTeam(account);
  // A leaver who has already gone, or a code that is already in use, means that an earlier try arrived.
  if (remove && !team.members.some(({ id }) => id === remove)) return;
  if (code && !keys.vault().nextCode) return;

  const sealer = sealerOf(account);
  const { cipher, companyId, memberId } = sealer;
  const [key, version] = [cipher.randomBytes(KEY_BYTES), sealer.ring.length + 1];
  const staying = team.members.filter(({ id }) => id !== remove);
  const wrapped: Record<Id, string> = {};
  for (const member of staying) {
    const { id } = member;
    const publicKey = id === memberId ? publicKeyOf(code ?? keys.vault().code) : await newestPublicKey(account, member);
    wrapped[id] = await wrapKey(cipher, { companyId, memberId: id, version }, publicKey, key).catch((cause) => {
      throw new Error(UNREADABLE, { cause });
    });
  }

  const self = staying.find(({ id }) => id === memberId);
  const body: RotateRequest = {
    rosterVersion: team.version,
    record: await sealDirect(sealer, { kind: 'keyRotation', id: newId(cipher), body: { version, wrapped } }),
    recipients: Object.keys(wrapped),
    remove,
    replace: code && self ? await replacement({ ...sealer, ring: [...sealer.ring, key] }, self, code) : null,
  };
  const standing = await call(client.api, 'POST /keys/rotate', { body });
  await keys.catchUp();
  await client.standing.set(standing);
}

/** Ends their sessions and adds a key that they never get. */
export function removeMember(account: OpenAccount, memberId: Id): Promise<void> {
  return retryingStale(account, () => rotate(account, memberId, null));
}

/** Asks the server first, since another master may have made it already. */
export function makeOwedRotation(account: OpenAccount): Promise<void> {
  return retryingStale(account, async () => {
    if ((await refreshStanding(account.client)).rotationOwed) await rotate(account, null, null);
  });
}

/** The company key changes too, so the old code opens nothing written afterwards. */
export async function replaceRecoveryCode(account: OpenAccount): Promise<void> {
  const { keys, device } = account;
  const nextCode = keys.vault().nextCode ?? device.cipher.randomBytes(SECRET_BYTES);
  await keys.update((vault) => ({ ...vault, nextCode }));
  await retryingStale(account, () => rotate(account, null, nextCode));
}
