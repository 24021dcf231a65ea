import { call, createApi } from '../../api/client';
import type { Device } from '../../data/ports';
import type { Account } from '../scope';
import type { Client, Standing } from '../types';
import type { Fate } from '@hvac/core/protocol/account';
import { openAccount, type OpenAccount } from './open';

/** For a database that an earlier release left with no standing of its own, and so with nothing issued. */
const PLAIN_STANDING: Standing = {
  role: 'engineer',
  plan: 'solo',
  trialEndsAt: null,
  prefix: '',
  nextNumber: 1,
  keyVersion: 1,
  rotationOwed: false,
  epoch: 1,
  unconfirmed: false,
};

/** Read-only, with no session and no network. */
export async function openDormant(device: Device, { serverUrl, companyId, memberId }: Account): Promise<OpenAccount> {
  const account = await openAccount(
    { device, serverUrl, token: '' },
    { companyId, memberId, standing: PLAIN_STANDING },
  );
  if (!account)
    throw new Error('This device has lost the keys to those records. Sign in and enter your recovery code.');
  return account;
}

/** What the server says became of the member. */
export async function askFate({ serverUrl, companyId, memberId }: Account): Promise<Fate> {
  return (await call(createApi(serverUrl), 'POST /auth/fate', { body: { companyId, memberId } })).fate;
}

const RECEIPT_KEY = 'server.receiptKey';

export const receiptKeyOf = ({ records }: Client): Promise<string | null> => records.setting<string>(RECEIPT_KEY);

/** For just after a sync. If this server is lost, its key lets the next one check the numbers that it gave. */
export async function noteReceiptKey(client: Client): Promise<void> {
  const { receiptKey } = await call(client.api, 'GET /server');
  if (receiptKey !== (await receiptKeyOf(client))) await client.records.setSetting(RECEIPT_KEY, receiptKey);
}
