import type { Config } from './config/config';
import type { Log } from './log';
import type { Receipts } from './models/receipts';
import type { Db } from './models/schema';
import type { Hub } from './realtime/hub';
import type { BlobStore } from './storage/blobStore';

export interface Clock {
  now(): Date;
}

/** What the server and the operator's commands both work with. */
export interface Context {
  config: Config;
  db: Db;
  media: BlobStore;
  journal: BlobStore;
  receipts: Receipts;
  hub: Hub;
  clock: Clock;
  log: Log;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Now, or so long from now, in the form that the database stores and compares. */
export function instant({ clock }: Pick<Context, 'clock'>, offsetMs: number = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}
