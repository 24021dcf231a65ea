import { randomUUID } from 'node:crypto';
import { openClient, type ClientOptions } from '../../src/sync/client';
import type { Client, Standing } from '../../src/sync/types';
import { nodeCipher, nodeDevice, type NodeDeviceOptions } from './nodeDevice';

const PAID_SOLO: Standing = {
  role: 'master',
  plan: 'solo',
  trialEndsAt: null,
  prefix: 'AC',
  nextNumber: 1,
  keyVersion: 1,
  rotationOwed: false,
  epoch: 1,
  unconfirmed: false,
};

type Options = NodeDeviceOptions &
  Partial<Pick<ClientOptions, 'device' | 'companyId' | 'memberId'>> & { standing?: Partial<Standing> };

/** A real client with an empty database and no signal: it makes no request. */
export async function localClient({ standing, folder, clock, ...given }: Options = {}): Promise<Client> {
  const key = nodeCipher.randomBytes(32);
  const client = await openClient({
    device: nodeDevice({ folder, clock }),
    serverUrl: 'http://localhost',
    token: 'none',
    companyId: randomUUID(),
    memberId: randomUUID(),
    standing: { ...PAID_SOLO, ...standing },
    keys: { currentVersion: () => 1, key: () => key, catchUp: async () => undefined },
    ...given,
  });
  client.api.defaults.adapter = () => Promise.reject(new Error('No signal'));
  return client;
}
