import type { Roster, RosterMember } from '@hvac/core/protocol/company';
import type { Member } from '@hvac/core/team/records';
import { call } from '../../api/client';
import type { OpenAccount } from './open';
import { openDirect, type Sealer } from './sealing';

export interface Colleague extends RosterMember {
  /** Null when their record does not open. */
  profile: Member | null;
}

export interface Team extends Omit<Roster, 'members'> {
  members: Colleague[];
}

export function sealerOf({ device, client, keys }: OpenAccount): Sealer {
  return { cipher: device.cipher, ring: keys.vault().ring, companyId: client.companyId, memberId: client.memberId };
}

/** The members as the server has them now. Afterwards this device holds every key that the roster speaks of. */
export async function readTeam(account: OpenAccount): Promise<Team> {
  const roster = await call(account.client.api, 'GET /members');
  if (roster.keyVersion > account.keys.currentVersion()) await account.keys.catchUp();
  const sealer = sealerOf(account);
  const members = roster.members.map(async (member) => ({
    ...member,
    profile: await openDirect(sealer, 'member', member.id, member.record),
  }));
  return { ...roster, members: await Promise.all(members) };
}
