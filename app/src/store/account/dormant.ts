import type { Fate } from '@hvac/core/protocol/account';
import { serverUrl } from '../../platform/address';
import { device } from '../../platform/device';
import { unlock } from '../../platform/unlock';
import { askFate, openDormant } from '../../sync/account/dormant';
import type { OpenAccount } from '../../sync/account/open';
import type { Dormant } from '../../sync/account/remembered';
import { useOpenClient } from '../client';
import { useRequest } from '../request';
import { useSession } from './session';

/** Null until the server has said. Nothing is guessed from a 401. */
export function useFate(account: Dormant): Fate | null {
  const ask = async (): Promise<Fate | null> => (account.serverUrl === serverUrl ? askFate(account) : null);
  return useRequest(ask, [account.memberId]).data ?? null;
}

/** Null if the device's owner does not unlock it. */
export async function unlockDormant(account: Dormant): Promise<OpenAccount | null> {
  return (await unlock()) ? openDormant(device, account) : null;
}

/** Shows the app on those records, read-only. */
export async function viewDormant(dormant: Dormant): Promise<void> {
  const account = await unlockDormant(dormant);
  if (!account) return;
  useOpenClient.setState({ client: account.client });
  useSession.setState({ stage: { name: 'open', account }, codeUnsaved: false });
}
