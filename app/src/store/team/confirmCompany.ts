import { countOf } from '@hvac/core/protocol/terms';
import type { Id } from '@hvac/core/records/common';
import { confirmCompany, rotationsAfter } from '../../sync/account/confirm';
import { readTeam, type Colleague } from '../../sync/account/roster';
import type { Live } from '../live';
import { useRequest } from '../request';
import { getAccount } from '../account/session';

export interface RestoredCompany {
  members: Colleague[];
  /** Those whom the restored server lists although this device saw them leave. */
  leavers: Id[];
  /** The highest counter that this device or the server knows of. */
  lastNumber: number;
}

async function readRestored(): Promise<RestoredCompany> {
  const account = getAccount();
  const { records, standing } = account.client;
  const { members, keyVersion } = await readTeam(account);
  const lost = await rotationsAfter(account, keyVersion);
  const issued = await records.query<{ number: string }>('SELECT number FROM certificates WHERE number IS NOT NULL');
  return {
    members,
    leavers: members.map(({ id }) => id).filter((id) => lost.some(({ body }) => !(id in body.wrapped))),
    lastNumber: issued.reduce(
      (last, { number }) => Math.max(last, countOf(number)),
      standing.getState().nextNumber - 1,
    ),
  };
}

export function useRestoredCompany(): Live<RestoredCompany> {
  return useRequest(readRestored);
}

export async function confirmRestored(memberIds: Id[], lastNumber: number): Promise<void> {
  const account = getAccount();
  await confirmCompany(account, memberIds, lastNumber);
  void account.client.sync.run();
}
