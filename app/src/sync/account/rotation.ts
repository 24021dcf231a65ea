import { SECRET_BYTES } from '@hvac/core/account/keys/codes';
import { KEY_BYTES } from '@hvac/core/account/keys/derive';
import type { RotateRequest } from '@hvac/core/protocol/company';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import { isRefusal, NoSignal } from '../../api/failures';
import { rotationIdOf } from '../keys/keys';
import { loadIdentity, wrapRing } from '../keys/wrap';
import type { OpenAccount } from './open';
import { holdsCode } from './recover';
import { readTeam, sealerOf, type Colleague } from './roster';
import { sealDirect, type Sealer } from './sealing';
import { refreshStanding } from './standing';

const TRIES = 4;

/** Starts from the company's newest key, and tries again when someone else changed the members or the key first. */
export async function retryingStale<T>(account: OpenAccount, attempt: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    await account.keys.catchUp();
    try {
      return await attempt();
    } catch (error) {
      if (!isRefusal(error, 'staleKey', 'staleRoster') || tries === TRIES) throw error;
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
  // A leaver who has already gone means that an earlier try arrived.
  if (remove && !team.members.some(({ id }) => id === remove)) return;

  const sealer = sealerOf(account);
  const { cipher, companyId, memberId } = sealer;
  const [key, version] = [cipher.randomBytes(KEY_BYTES), sealer.ring.length + 1];
  const staying = team.members.filter(({ id }) => id !== remove);
  const wrapped: Record<Id, string> = {};
  for (const member of staying) {
    const { id } = member;
    const publicKey = code && id === memberId ? publicKeyOf(code) : await newestPublicKey(account, member);
    wrapped[id] = await wrapKey(cipher, { companyId, memberId: id, version }, publicKey, key).catch((cause) => {
      throw new Error(UNREADABLE, { cause });
    });
  }

  const self = staying.find(({ id }) => id === memberId);
  const body: RotateRequest = {
    rosterVersion: team.version,
    record: await sealDirect(sealer, { kind: 'keyRotation', id: rotationIdOf(key), body: { version, wrapped } }),
    recipients: Object.keys(wrapped),
    remove,
    replace: code && self ? await replacement({ ...sealer, ring: [...sealer.ring, key] }, self, code) : null,
  };
  const standing = await call(client.api, 'POST /keys/rotate', { body });
  await keys.catchUp();
  await client.standing.save(standing);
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
  await retryingStale(account, async () => {
    // Catching up puts the code into use if an earlier try arrived.
    if (keys.vault().nextCode) await rotate(account, null, nextCode);
  });
}

/** A restore without the journal goes back to the recovery codes of its backup. This puts a later one in force again. */
export async function reinstateCode(account: OpenAccount): Promise<void> {
  const { client, keys } = account;
  const { membership } = await call(client.api, 'GET /account');
  if (!membership || (await holdsCode(account, membership))) return;
  if (!(await client.sync.run())) throw new NoSignal();
  await retryingStale(account, async () => {
    const { code } = keys.vault();
    // The member's record has been sent back by now, and says which code is their newest.
    const self = (await readTeam(account)).members.find(({ id }) => id === client.memberId);
    if (self?.profile?.publicKey === (await loadIdentity()).publicKeyOf(code)) await rotate(account, null, code);
  });
}
