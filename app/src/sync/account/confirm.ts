import type { Resent } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { call } from '../../api/client';
import { holdsKeyOf } from '../keys/keys';
import type { OpenAccount } from './open';
import { readTeam, sealerOf } from './roster';
import { sealDirect } from './sealing';

/** Those that made this device's keys after `keyVersion`, oldest first. It may also hold abandoned ones. */
export async function rotationsAfter(
  { client, keys }: OpenAccount,
  keyVersion: number,
): Promise<Stored<'keyRotation'>[]> {
  return (await client.records.list('keyRotation'))
    .filter(({ id, body }) => body.version > keyVersion && holdsKeyOf(keys.vault().ring, id, body.version))
    .sort((a, b) => a.body.version - b.body.version);
}

/** Each is sealed again with the key before it. */
async function lostRotations(account: OpenAccount, keyVersion: number): Promise<Resent[]> {
  const sealer = sealerOf(account);
  const lost = await rotationsAfter(account, keyVersion);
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
  const rotations = await lostRotations(account, (await readTeam(account)).keyVersion);
  await standing.save(await call(api, 'POST /company/confirm', { body: { memberIds, lastNumber, rotations } }));
}
