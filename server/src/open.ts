import { catchUpWithJournal } from './commands/catchUp';
import type { Config } from './config/config';
import type { Context } from './context';
import type { Clock } from './time';
import type { Log } from './log';
import { openDatabase } from './models/database';
import { holdFolder, holdPostgres, type Purpose, type Release } from './models/hold';
import { loadReceipts } from './models/receipts';
import { noBus, openPostgresBus } from './realtime/bus';
import { Hub } from './realtime/hub';
import { type Places, placesOf, rememberedPlaces, rememberPlaces, withPlaces } from './storage/places';
import { openStores } from './storage/stores';

export interface OpenContext extends Context {
  close(): Promise<void>;
}

export interface Opening {
  /** Left out for a command that can run beside a server. */
  purpose?: Purpose;
  /** For a database that remembers none. */
  places?: Places;
}

/** Opens and migrates the database, checks that both stores answer, and replays a journal that is ahead. */
export async function openContext(
  given: Config,
  clock: Clock,
  log: Log,
  { purpose, places }: Opening = {},
): Promise<OpenContext> {
  const opened: Release[] = [];
  const close = async (): Promise<void> => {
    for (const release of opened.splice(0).reverse()) await release();
  };
  try {
    const { databaseUrl, dataDir } = given;
    if (purpose && databaseUrl) opened.push(await holdPostgres(databaseUrl, purpose));
    else if (purpose && dataDir) opened.push(holdFolder(dataDir));
    const db = await openDatabase(given, log);
    opened.push(() => db.destroy());

    const config = withPlaces(given, (await rememberedPlaces(db)) ?? places, purpose);
    const { journalDir } = placesOf(config);
    // A copy of a data folder remembers the original's journal, and the two must not share it.
    if (purpose && dataDir && !databaseUrl && journalDir) opened.push(holdFolder(journalDir));
    const stores = await openStores(config);
    if (purpose === 'serve') await rememberPlaces(db, config);

    const receipts = await loadReceipts(db);
    const hub = new Hub(db, log, databaseUrl ? await openPostgresBus(databaseUrl, db, log) : noBus);
    opened.push(() => hub.close());
    const context = { config, db, ...stores, receipts, hub, clock, log, close };
    await catchUpWithJournal(context, { mend: purpose === 'serve' });
    return context;
  } catch (error) {
    await close();
    throw error;
  }
}
