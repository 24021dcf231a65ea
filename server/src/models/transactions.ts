import { CompiledQuery } from 'kysely';
import { isPostgres } from './batch';
import type { Db } from './schema';

interface Waiting {
  job(transaction: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const GROUP_SIZE = 64;
const queues = new WeakMap<Db, Waiting[]>();

/** Returns what to tell the job's caller once the group has committed. */
async function inSavepoint(transaction: Db, { job, resolve, reject }: Waiting): Promise<() => void> {
  const run = (statement: string): Promise<unknown> => transaction.executeQuery(CompiledQuery.raw(statement));
  await run('savepoint job');
  const tell = await job(transaction).then(
    (result) => () => resolve(result),
    // If SQLite has given up the whole transaction, as on a full disk, this throws and the whole group fails.
    (error: unknown) => run('rollback to job').then(() => () => reject(error)),
  );
  await run('release job');
  return tell;
}

async function commitGroup(db: Db, group: Waiting[]): Promise<void> {
  // Alone, a job needs no savepoint, and a large batch is spared the copying of pages that one costs.
  const [only] = group.length === 1 ? group : [];
  if (only) return only.resolve(await db.transaction().execute(only.job));
  const answers: (() => void)[] = [];
  await db.transaction().execute(async (transaction) => {
    for (const waiting of group) answers.push(await inSavepoint(transaction, waiting));
  });
  for (const tell of answers) tell();
}

async function drain(db: Db, queue: Waiting[]): Promise<void> {
  while (queue.length > 0) {
    await new Promise(setImmediate);
    const group = queue.splice(0, GROUP_SIZE);
    await commitGroup(db, group).catch((error: unknown) => group.forEach(({ reject }) => reject(error)));
  }
  queues.delete(db);
}

/**
 * Runs `job` all or nothing, and resolves once it is on disk. SQLite stops the process while it flushes, so the jobs
 * that arrive meanwhile share the next flush: the busier the server, the less each write costs.
 */
export function transact<Result>(db: Db, job: (transaction: Db) => Promise<Result>): Promise<Result> {
  if (isPostgres(db)) return db.transaction().execute(job);
  return new Promise((resolve, reject) => {
    const queue = queues.get(db) ?? [];
    queue.push({ job, resolve, reject });
    if (!queues.has(db)) {
      queues.set(db, queue);
      void drain(db, queue);
    }
  });
}
