import { atomically } from './atomically';
import { migrate } from './migrations';
import type { Database, Sql } from './ports';
import { prepareProjections } from './projector';
import { createQueue } from './queue';
import { createReader } from './reader';
import { Transaction, type StoreOptions } from './transaction';
import type { Change, Records } from './types';
import { createWriter } from './writer';

/** The one way to the database. Every use waits its turn, so no reader sees half a transaction. */
export class Store {
  /** Outbox entries up to this position may have reached the server. */
  sentThrough = 0;
  private readonly queue = createQueue();
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly writer: string;
  private closed = false;

  private constructor(
    private readonly database: Database,
    readonly options: StoreOptions,
  ) {
    // New at each launch: a database put back by the phone's own backup must not count on from an old number.
    this.writer = options.newId().slice(-12);
  }

  static async open(database: Database, options: StoreOptions): Promise<Store> {
    try {
      await migrate(database);
      await prepareProjections(database, options.projections);
      const store = new Store(database, options);
      const [last] = await database.all<{ position: number | null }>('SELECT max(position) AS position FROM outbox');
      store.sentThrough = last?.position ?? 0;
      return store;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue(() => {
      if (this.closed) throw new Error('This account has been closed. Sign in to continue.');
      return work(this.database);
    });
  }

  async write<T>(source: Change['source'], work: (tx: Transaction) => Promise<T>): Promise<T> {
    const tx = new Transaction(this.database, this.options, this.writer);
    const result = await this.read((sql) => atomically(sql, () => work(tx)));
    const { kinds, ids, statuses } = tx;
    const change = { kinds, ids, source, autosave: statuses.size === 1 && statuses.has('draft') };
    if (kinds.size > 0) for (const listener of [...this.listeners]) listener(change);
    return result;
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** An app is ended without closing its database, and the next launch must read whatever the write-ahead log holds. */
  emptyLog(): Promise<void> {
    return this.read((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  /** Work already asked for finishes first. */
  close(): Promise<void> {
    return this.queue(async () => {
      if (this.closed) return;
      this.closed = true;
      await this.database.close();
    });
  }
}

/** `refusal` gives the reason why records are read-only, if they are. */
export function createRecords(store: Store, refusal: () => Error | null): Records {
  const transaction: Records['transaction'] = (work, { afterTrial = false } = {}) =>
    store.write('local', (tx) =>
      work(createWriter(tx, { refusal: () => (afterTrial ? null : refusal()), sentThrough: () => store.sentThrough })),
    );
  return {
    get: (kind, id) => store.read((sql) => createReader(sql).get(kind, id)),
    getMany: (kind, ids) => store.read((sql) => createReader(sql).getMany(kind, ids)),
    list: (kind, options) => store.read((sql) => createReader(sql).list(kind, options)),
    query: (text, params) => store.read((sql) => sql.all(text, params)),
    setting: (name) => store.read((sql) => createReader(sql).setting(name)),
    put: (kind, id, body) => transaction((writer) => writer.put(kind, id, body)),
    putMany: (kind, records) => transaction((writer) => writer.putMany(kind, records)),
    patch: (kind, id, fields) => transaction((writer) => writer.patch(kind, id, fields)),
    remove: (kind, id) => transaction((writer) => writer.remove(kind, id)),
    setSetting: (name, value) => transaction((writer) => writer.setSetting(name, value)),
    noteMissed: (id, offers) => transaction((writer) => writer.noteMissed(id, offers)),
    transaction,
    subscribe: (listener) => store.subscribe(listener),
  };
}
