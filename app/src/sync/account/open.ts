import type { CompanyStanding } from '@hvac/core/protocol/standing';
import type { Id } from '@hvac/core/records/common';
import { createApi } from '../../api/client';
import type { Device } from '../../data/ports';
import { openClient } from '../client';
import { openKeys, type Keys, type KeysOptions } from '../keys/keys';
import { readVault, removeVault } from '../keys/vault';
import { scopeOf, type Account } from '../scope';
import type { Client } from '../types';

/** Someone who has signed in, whether or not they belong to a company. */
export interface Login {
  device: Device;
  serverUrl: string;
  token: string;
}

export interface Seat {
  companyId: Id;
  memberId: Id;
  standing: CompanyStanding;
}

export interface OpenAccount extends Login {
  client: Client;
  keys: Keys;
}

/** Uses no network. Null when this device does not hold the member's keys. */
export async function openAccount(
  login: Login,
  { companyId, memberId, standing }: Seat,
  listeners: Pick<KeysOptions, 'onOutOfDate' | 'onChange'> = {},
): Promise<OpenAccount | null> {
  const account = { ...login, companyId, memberId };
  const vault = await readVault(login.device.secrets, scopeOf(account));
  if (!vault) return null;
  const keys = openKeys({ ...account, ...listeners, api: createApi(login.serverUrl, login.token) }, vault);
  return { ...login, keys, client: await openClient({ ...account, standing, keys }) };
}

/** Deletes an account's records, files and keys from this device. Its client must be closed. */
export async function wipeAccount(device: Device, account: Account): Promise<void> {
  await device.wipe(scopeOf(account));
  await removeVault(device.secrets, scopeOf(account));
}
