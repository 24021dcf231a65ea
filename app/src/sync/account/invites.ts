import { SECRET_BYTES } from '@hvac/core/account/keys/codes';
import { inviteProof, type Invite } from '@hvac/core/account/keys/invite';
import type { Role } from '@hvac/core/team/plans';
import type { OpenInvite } from '@hvac/core/protocol/company';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import { wrapRing } from '../keys/wrap';
import type { OpenAccount } from './open';
import { sealerOf } from './roster';
import { retryingStale } from './rotation';

export type NewInvite = OpenInvite & Invite;

/** The secret is kept nowhere: an invite that is lost is cancelled and made again. */
export function createInvite(account: OpenAccount, role: Role, replaces: Id | null = null): Promise<NewInvite> {
  return retryingStale(account, async () => {
    const { cipher, ring, companyId } = sealerOf(account);
    const secret = cipher.randomBytes(SECRET_BYTES);
    const wrappedRing = await wrapRing(cipher, { use: 'invite', secret, companyId }, ring);
    const body = { role, replaces, wrappedRing, keyVersion: ring.length, proof: inviteProof(secret) };
    return { ...(await call(account.client.api, 'POST /invites', { body })), secret };
  });
}
