import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../../scripts/build/server';
import { root } from '../../scripts/run';
import { bytes, type Device, newCompany, outcome, Refused } from './support/device';
import { scratchFolder } from './support/servers';

const cli = join(root, '.cache/server-test/cli.js');
const env = { RATE_LIMIT: '0' };
beforeAll(() => buildServer(cli));

const run = (...args: string[]) => spawnSync(process.execPath, [cli, ...args], { env, encoding: 'utf8' });

async function serve(data: string) {
  const child = spawn(process.execPath, [cli, 'serve', '--port', '0', '--data', data], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async (signal: NodeJS.Signals) => (child.kill(signal), (await exited)[0]);
  onTestFinished(async () => void (await stop('SIGKILL')));
  const [printed] = await Promise.race([once(child.stdout, 'data'), exited]);
  return { url: /http:\S+/.exec(String(printed))![0], stop };
}

test(
  'kill -9 under load, twenty times, loses no acknowledged write and repeats no number',
  { timeout: 240_000 },
  async () => {
    const data = scratchFolder();
    const saved = new Map();
    const files = new Map<string, Uint8Array>();
    /** Each worker's write that has no answer yet, which it sends again as a device would. */
    const unanswered = [];
    let master!: Device;

    for (let round = 0; round < 20; round++) {
      const server = await serve(data);
      master = Object.assign(master ?? (await newCompany(server.url, 'solo')), { url: server.url });
      const killAt = saved.size + 10 + round;
      const work = async (worker: number) => {
        for (;;) {
          const fields = [{ status: 'issued' }, { media: [randomUUID()] }, {}][worker % 3];
          const record = (unanswered[worker] ??= master.record('certificate', {
            sealed: bytes(2_000),
            ...fields,
          } as never));
          saved.set(record.id, await master.save(record));
          unanswered[worker] = null;
          if (saved.size >= killAt) void server.stop('SIGKILL');
          for (const id of record.media)
            await master.upload(id, record.sealed).then(() => files.set(id, record.sealed));
        }
      };
      const endings = await Promise.all(Array.from({ length: 6 }, (_, worker) => work(worker).catch((error) => error)));
      expect(endings.filter((error) => error instanceof Refused || !(error instanceof TypeError))).toEqual([]);
      await server.stop('SIGKILL');
    }

    const last = await serve(data);
    master.url = last.url;
    for (const record of unanswered) if (record) saved.set(record.id, await master.save(record));
    const held = (await master.pull()).records.filter(({ kind }) => kind === 'certificate');
    const brief = ({ id, op, seq, issue, sealed }) => [
      id,
      { op, seq, issue, sealed: Buffer.from(sealed).toString('hex') },
    ];
    expect(Object.fromEntries(held.map(brief))).toEqual(Object.fromEntries([...saved.values()].map(brief)));
    const counts = held.flatMap(({ issue }) => (issue ? Number(issue.number.slice(-5)) : []));
    expect(counts).toEqual(counts.map((_, index) => index + 1));
    expect(Math.min(counts.length, files.size)).toBeGreaterThan(10);
    for (const [id, content] of files) expect(Buffer.compare(await master.download(id), content)).toBe(0);

    expect(await last.stop('SIGTERM')).toBe(0);
    const database = new Sqlite(join(data, 'database.sqlite'));
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
    database.close();
  },
);

test('an operator lists, sets a plan and backs up beside the running server, relinks, and restores', async () => {
  const [data, out] = [scratchFolder(), scratchFolder()];
  const first = await serve(data);
  const master = await newCompany(first.url, 'solo');
  const newcomer = await Object.assign(await master.another(), { name: 'Sam on Google' }).signIn();

  const { stdout } = run('companies', '--data', data);
  for (const id of [master.companyId, master.memberId, newcomer.identityId]) expect(stdout).toContain(id);
  expect(run('plan', master.companyId, 'team', '--data', data).status).toBe(0);
  expect((await master.pull()).standing).toMatchObject({ plan: 'team', trialEndsAt: null });
  expect(run('suspend', master.companyId, '--data', data).status).toBe(0);
  expect(await outcome(master.issue())).toBe('suspended');
  expect(run('resume', master.companyId, '--data', data).status).toBe(0);
  expect(run('delete', master.companyId, '--data', data).stderr).toContain('Add --yes');
  expect(run('backup', '--out', out, '--data', data).status).toBe(0);
  await master.issue();
  expect(run('relink', master.companyId, master.memberId, newcomer.identityId, '--data', data).status).toBe(0);
  expect(await outcome(master.pull())).toBe('unauthorised');
  for (const second of [
    ['restore', out],
    ['serve', '--port', '0'],
  ])
    expect(run(...second, '--data', data)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('already using'),
    });
  await first.stop('SIGTERM');

  rmSync(join(data, 'database.sqlite'));
  expect(run('backup', '--out', scratchFolder(), '--data', data)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no database'),
  });
  expect(run('restore', out, '--data', data).stdout).toContain('Companies restored: 1.');
  const relinked = await newcomer.another((await serve(data)).url);
  expect((await relinked.issue()).issue.number).toMatch(/-00002$/);
});
