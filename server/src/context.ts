import type { Config } from './config/config';
import type { Log } from './log';
import type { Receipts } from './models/receipts';
import type { Db } from './models/schema';
import type { Hub } from './realtime/hub';
import type { BlobStore } from './storage/blobStore';
import type { Clock } from './time';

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
