import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { holdPostgres } from '../src/models/hold';
import { accessContract } from './contract/access';
import { mediaContract } from './contract/media';
import { operatorContract } from './contract/operator';
import { realtimeContract } from './contract/realtime';
import { restoreContract } from './contract/restore';
import { syncContract } from './contract/sync';
import { teamContract } from './contract/team';
import { newCompany } from './support/device';
import { type Backend, expectNoFailures, ownServer, scratchFolder, testServer } from './support/servers';
import { startPostgres } from './support/services';

function contract(backend: Backend) {
  describe('sync', () => syncContract(backend));
  describe('teams', () => teamContract(backend));
  describe('media', () => mediaContract(backend));
  describe('realtime', () => realtimeContract(backend));
  describe('access', () => accessContract(backend));
  describe('operator', () => operatorContract(backend));
  describe('restore', () => restoreContract(backend));
  test('nothing failed inside the server', () => [backend.shared, backend.second].forEach(expectNoFailures));
}

describe('on SQLite', () => {
  const backend = { empty: async () => ({}) } as Backend;
  beforeAll(async () => {
    backend.shared = backend.second = await testServer();
    return backend.shared.close;
  });
  contract(backend);
});

describe('on PostgreSQL', () => {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  const backend = { empty: async () => ({ DATABASE_URL: await postgres.newDatabase() }) } as Backend;
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hvac-shared-'));
  beforeAll(async () => {
    postgres = await startPostgres();
    const settings = { ...(await backend.empty()), DATA_DIR };
    // Together, as a deployment starts them, so that their migrations race.
    [backend.shared, backend.second] = await Promise.all([testServer(settings), testServer(settings)]);
  }, 120_000);
  afterAll(async () => {
    await Promise.all([backend.shared?.close(), backend.second?.close()]);
    await postgres?.stop();
    rmSync(DATA_DIR, { recursive: true });
  });
  contract(backend);

  test('a SQLite backup moves to PostgreSQL', async () => {
    const [JOURNAL_DIR, backup] = [scratchFolder(), scratchFolder()];
    const before = await ownServer({ JOURNAL_DIR });
    const master = await newCompany(before.url);
    const { issue, id } = await master.save(master.record('certificate', { status: 'issued' }));
    await before.backUp(backup);

    const after = await ownServer({ ...(await backend.empty()), JOURNAL_DIR });
    await after.restore(backup);
    const moved = await master.another(after.url);
    expect((await moved.find(id)).issue).toEqual(issue);
    expect((await moved.issue()).issue.number).toBe('PC-2027-00002');
  });

  test('a restore and a server keep each other out, and a journal that is ahead is replayed at start', async () => {
    const [JOURNAL_DIR, { DATABASE_URL }] = [scratchFolder(), await backend.empty()];
    const first = await ownServer({ DATABASE_URL, JOURNAL_DIR });
    const master = await newCompany(first.url);
    await expect(holdPostgres(DATABASE_URL!, 'restore')).rejects.toThrow('Stop it first');
    await first.close();
    const release = await holdPostgres(DATABASE_URL!, 'restore');
    await expect(ownServer({ DATABASE_URL })).rejects.toThrow('Stop it first');
    await release();

    const snapshot = await backend.empty();
    const [from, to] = [DATABASE_URL, snapshot.DATABASE_URL].map((url) => new URL(url!).pathname.slice(1));
    await postgres.run(`drop database ${to}`);
    await postgres.run(`create database ${to} template ${from}`);
    const second = await ownServer({ DATABASE_URL });
    await (await master.another(second.url)).issue();
    await second.close();
    const device = await master.another((await ownServer(snapshot)).url);
    expect((await device.issue()).issue.number).toBe('PC-2027-00002');
  });

  test('losing every database connection makes devices reconnect, and events flow again', async () => {
    const settings = await backend.empty();
    const [one, two] = [await ownServer(settings), await ownServer(settings)];
    const master = await newCompany(one.url);
    const office = await master.another(two.url);
    const lines = [await master.connect(), await office.connect()];
    for (const line of lines) await line.next('presence');

    const database = new URL(settings.DATABASE_URL!).pathname.slice(1);
    await postgres.run(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database}'`);
    for (const line of lines) expect((await line.next('closed')).code).toBe(1012);

    const again = await office.connect();
    await again.next('ready');
    const { id } = await master.save(master.record('customer'));
    expect((await again.next('record.changed')).records[0].id).toBe(id);
  });
});
