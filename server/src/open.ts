import type { Config } from './config/config';
import type { Context } from './context';
import type { Clock } from './time';
import type { Log } from './log';
import { openDatabase } from './models/database';
import { loadReceipts } from './models/receipts';
import { noBus, openPostgresBus } from './realtime/bus';
import { Hub } from './realtime/hub';
import { openStores } from './storage/stores';

export interface OpenContext extends Context {
  close(): Promise<void>;
}

/** Opens and migrates the database, and checks that both stores answer. */
export async function openContext(config: Config, clock: Clock, log: Log): Promise<OpenContext> {
  const db = await openDatabase(config, log);
  try {
    const stores = await openStores(config);
    const receipts = await loadReceipts(db);
    const bus = config.databaseUrl ? await openPostgresBus(config.databaseUrl, db, log) : noBus;
    const hub = new Hub(db, log, bus);
    const close = async (): Promise<void> => {
      await hub.close();
      await db.destroy();
    };
    return { config, db, ...stores, receipts, hub, clock, log, close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
