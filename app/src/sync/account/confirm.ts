import type { Resent } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import type { OpenAccount } from './open';
import { sealerOf } from './roster';
import { sealDirect } from './sealing';

/** The rotations after `keyVersion` as this device holds them, each sealed again with the key before it. */
async function lostRotations(account: OpenAccount, keyVersion: number): Promise<Resent[]> {
  const sealer = sealerOf(account);
  const lost = (await account.client.records.list('keyRotation'))
    .filter(({ body }) => body.version > keyVersion)
    .sort((a, b) => a.body.version - b.body.version);
  return Promise.all(
    lost.map(async ({ id, op, author, seq, body }) => {
      const asWritten = { ...sealer, memberId: author, ring: sealer.ring.slice(0, body.version - 1) };
      return { ...(await sealDirect(asWritten, { kind: 'keyRotation', id, op, body })), seq: seq ?? 1, issue: null };
    }),
  );
}

/** A master's word on who belongs and how far the numbers had got, after the server was restored without its journal. */
export async function confirmCompany(account: OpenAccount, memberIds: Id[], lastNumber: number): Promise<void> {
  const { api, standing } = account.client;
  const rotations = await lostRotations(account, (await call(api, 'GET /members')).keyVersion);
  await standing.set(await call(api, 'POST /company/confirm', { body: { memberIds, lastNumber, rotations } }));
}
