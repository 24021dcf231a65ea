import type { Role } from '@hvac/core/team/plans';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import { isRefusal } from '../../api/failures';
import { createInvite, type NewInvite } from '../../sync/account/invites';
import { readTeam, type Team } from '../../sync/account/roster';
import { removeMember } from '../../sync/account/rotation';
import { refreshStanding } from '../../sync/account/standing';
import { getClient, useStanding } from '../client';
import { useLive, type Live } from '../live';
import { useRequest } from '../request';
import { getAccount } from '../account/session';

/** The server's own list, asked for again when a member's record or the standing changes. */
export function useTeam(): Live<Team> {
  const { role, plan, keyVersion } = useStanding();
  const versions = useLive(['member'], async ({ records }) => (await records.list('member')).map(({ op }) => op));
  return useRequest(() => readTeam(getAccount()), [role, plan, keyVersion, versions.data]);
}

/** Null when the server finds every seat taken. */
export function invite(role: Role, replaces: Id | null = null): Promise<NewInvite | null> {
  return createInvite(getAccount(), role, replaces).catch((error: unknown) => {
    if (isRefusal(error, 'noSeats')) return null;
    throw error;
  });
}

export async function cancelInvite(code: string): Promise<void> {
  await call(getClient().api, 'DELETE /invites/:code', { params: { code } });
}

export async function setRole(id: Id, role: Role): Promise<void> {
  await call(getClient().api, 'PUT /members/:id/role', { params: { id }, body: { role } });
}

export function removeFromCompany(id: Id): Promise<void> {
  return removeMember(getAccount(), id);
}

export function useNextNumber(): Live<number> {
  return useRequest(async () => (await refreshStanding(getClient())).nextNumber);
}

export async function setPrefix(prefix: string): Promise<void> {
  const { api, standing } = getClient();
  await standing.save(await call(api, 'PUT /company/prefix', { body: { prefix } }));
}
