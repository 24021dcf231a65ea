import axios, { type InternalAxiosRequestConfig } from 'axios';
import type { Client } from '../../src/sync/types';

export type Fault = 'none' | 'loseRequest' | 'loseReply' | 'duplicate';

const http = axios.getAdapter('http');

/** Puts a bad network between a client and the server. `decide` is asked before each request is sent. */
export function interfere(client: Client, decide: (path: string) => Fault | Promise<Fault>): void {
  client.api.defaults.adapter = async (request: InternalAxiosRequestConfig) => {
    const fault = await decide(request.url ?? '');
    if (fault === 'loseRequest') throw new Error('Request lost');
    if (fault === 'duplicate') await http(request);
    const response = await http(request);
    if (fault === 'loseReply') throw new Error('Reply lost');
    return response;
  };
}

/** One fault, on the next request whose path matches. */
export function interfereOnce(client: Client, path: RegExp, fault: Fault | (() => Promise<unknown>)): void {
  let done = false;
  interfere(client, async (url) => {
    if (done || !path.test(url)) return 'none';
    done = true;
    return typeof fault === 'string' ? fault : fault().then(() => 'none' as const);
  });
}

/** Rounds on each device in turn until they all have the same. */
export async function syncAll(...clients: Client[]): Promise<void> {
  for (const { sync } of [...clients, ...clients, ...clients]) {
    if (!(await sync.run()))
      throw new Error(sync.status.getState().problem ?? `Sync ended ${sync.status.getState().phase}.`);
  }
}
