import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import pg from 'pg';
import { postgresProgram, seaweedPath } from '../../../scripts/tools';

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => new Promise((resolve) => server.close(resolve))));
  return ports;
}

/** Waits until `isReady` stops throwing, and returns the function that stops the service and deletes its folder. */
async function supervise(child: ChildProcess, folder: string, signal: NodeJS.Signals, isReady: () => Promise<unknown>) {
  let output = '';
  child.stderr?.on('data', (text) => (output = (output + text).slice(-4_000)));
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill(signal);
    await exited;
    rmSync(folder, { recursive: true, force: true });
  };
  for (const deadline = Date.now() + 100_000; ; await sleep(100)) {
    const failure = await isReady().then(() => null, String);
    if (!failure) return stop;
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`${child.spawnfile} did not start: ${failure}\n${output}`);
    }
  }
}

export async function startPostgres() {
  const [initdb, postgres] = [postgresProgram('initdb'), postgresProgram('postgres')];
  if (!initdb || !postgres) throw new Error('PostgreSQL is not installed. `npm test` installs it.');
  const folder = mkdtempSync(join(tmpdir(), 'hvac-pg-'));
  // PostgreSQL refuses to run as root.
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  execFileSync(initdb, ['-D', folder, '-U', 'hvac', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'], options);

  const [port] = await freePorts(1);
  const address = (database: string) => `postgres://hvac@127.0.0.1:${port}/${database}`;
  const run = async (statement: string) => {
    const client = new pg.Client(address('postgres'));
    await client.connect();
    return client.query(statement).finally(() => client.end());
  };
  const flags = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', ''];
  const child = spawn(postgres, flags, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  return {
    stop: await supervise(child, folder, 'SIGQUIT', () => run('select 1')),
    run,
    async newDatabase() {
      const name = `test_${randomUUID().replaceAll('-', '')}`;
      await run(`create database ${name}`);
      return address(name);
    },
  };
}

export async function startS3() {
  const weed = seaweedPath();
  if (!weed) throw new Error('SeaweedFS is not installed. `npm test` installs it.');
  const folder = mkdtempSync(join(tmpdir(), 'hvac-s3-'));
  const [accessKeyId, secretAccessKey, Bucket] = ['test', randomUUID(), 'hvac'];
  const identity = {
    name: 'test',
    actions: ['Admin'],
    credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await freePorts(8);
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const flags = [
    ...['-dir=.', '-ip=127.0.0.1', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-master.telemetry=false'],
    ...['-master.peers=none', '-master.volumeSizeLimitMB=64', '-volume.max=30', '-volume.minFreeSpace=0'],
    ...['-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
    ...names.map((name, index) => `-${name}=${ports[index]}`),
  ];
  const child = spawn(weed, ['server', ...flags], { cwd: folder, stdio: ['ignore', 'ignore', 'pipe'] });

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    maxAttempts: 1,
    credentials: { accessKeyId, secretAccessKey },
  });
  const stop = await supervise(child, folder, 'SIGKILL', async () => {
    await client.headBucket({ Bucket }).catch(() => client.createBucket({ Bucket }));
    await client.putObject({ Bucket, Key: 'ready', Body: 'yes' });
  });
  return {
    stop,
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
  };
}
