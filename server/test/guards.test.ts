import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { LIMITS } from '@hvac/core/protocol/limits';
import { pack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { readConfig } from '../src/config/config';
import { doLeftoverChores } from '../src/upkeep/chores';
import { bytes, Device, Line, newCompany, outcome } from './support/device';
import { keysOf, ownServer, scratchFolder } from './support/servers';

async function statusOf(outgoing: ClientRequest) {
  const [response] = (await once(outgoing, 'response')) as IncomingMessage[];
  outgoing.on('error', () => {}).destroy();
  return response.statusCode;
}

/** Sends the headers of an upload and its first byte. */
function beginPost({ url, token }: Device, path: string, length: number) {
  const outgoing = request(url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': WIRE_TYPE, 'Content-Length': length },
  });
  outgoing.write('x');
  return outgoing;
}

describe('settings', () => {
  test.each([
    [{ HOST: '0.0.0.0' }, 'needs APPLE_CLIENT_ID or GOOGLE_CLIENT_ID'],
    [{ PUBLIC_URL: 'https://certs.example.com' }, 'needs APPLE_CLIENT_ID or GOOGLE_CLIENT_ID'],
    [{ TRUST_PROXY: '1' }, 'needs APPLE_CLIENT_ID or GOOGLE_CLIENT_ID'],
    [{ GOOGLE_CLIENT_ID: 'id' }, 'need PUBLIC_URL'],
    [{ GOOGLE_CLIENT_ID: 'id', PUBLIC_URL: 'http://certs.example.com' }, 'PUBLIC_URL: must be an https:// address'],
    [{ GOOGLE_CLIENT_ID: 'id', PUBLIC_URL: 'certs.example.com' }, 'PUBLIC_URL: must be an https:// address'],
    [{ GOOGLE_CLIENT_ID: 'id', PUBLIC_URL: 'https://example.com/certs' }, 'no path'],
    [{ PORT: 'eighty', DATABASE_URL: 'mysql://db' }, /PORT: .*\nDATABASE_URL: /],
    [{ S3_BUCKET: 'media' }, 'needs all of'],
  ])('%j is refused at start', (settings, problem) => expect(() => readConfig(settings)).toThrow(problem));

  test('a blank setting is not set, and a trailing slash is dropped', () => {
    const config = readConfig({
      PORT: '',
      DATABASE_URL: ' ',
      APPLE_CLIENT_ID: 'id',
      PUBLIC_URL: 'https://certs.example.com/',
    });
    expect(config).toMatchObject({ databaseUrl: null, publicUrl: 'https://certs.example.com', logRequests: true });
  });

  test('a port in use, a missing browser app and a newer database are each named', async () => {
    const DATA_DIR = scratchFolder();
    const first = await ownServer({ DATA_DIR });
    await expect(ownServer({ PORT: String(first.port) })).rejects.toThrow('another program is using it');
    await expect(ownServer({ WEB_DIR: DATA_DIR })).rejects.toThrow('no index.html');
    await sql`insert into kysely_migration values ('999-later', '2030-01-01T00:00:00Z')`.execute(first.context.db);
    await first.close();
    await expect(ownServer({ DATA_DIR })).rejects.toThrow('newer release');
  });
});

test('a local server answers nothing that came by a proxy, another host name or another site', async () => {
  const { url, port } = await ownServer();
  const outside = [
    { Host: 'certs.example.com' },
    { Host: 'localhost.example.com' },
    { Origin: 'https://example.com' },
    { Origin: 'null' },
    { 'X-Forwarded-For': '127.0.0.1' },
    { Forwarded: 'for=x' },
    { Via: '1.1 proxy' },
  ];
  for (const headers of outside) {
    expect(await statusOf(request(`${url}/auth/local/authorize`, { headers }).end())).toBe(403);
    await expect(Line.over(new WebSocket(`ws://127.0.0.1:${port}/ws`, { headers }))).rejects.toMatchObject({
      message: expect.stringContaining('403'),
    });
  }
  expect(
    await statusOf(
      request(`${url}/health`, { headers: { Host: 'localhost:9', Origin: 'http://localhost:8081' } }).end(),
    ),
  ).toBe(200);
});

describe('limits', () => {
  test('an oversized body or file, or one with no session, is refused before it is sent', async () => {
    const master = await newCompany((await ownServer()).url);
    expect(await statusOf(beginPost(master, '/sync/push', LIMITS.bodyBytes + 1))).toBe(413);
    expect(await statusOf(beginPost(master, `/media?id=${randomUUID()}`, LIMITS.fileBytes + 1))).toBe(413);
    expect(await statusOf(beginPost(master, '/auth/session', 100_000))).toBe(413);
    expect(await statusOf(beginPost(new Device(master.url), '/sync/push', 1_000_000))).toBe(401);
  });

  test('a batch, record or frame is taken at its limit and refused past it', async () => {
    const master = await newCompany((await ownServer()).url);
    const batch = (length: number) => outcome(master.push(...Array.from({ length }, () => master.record('site'))));
    const record = (length: number) => outcome(master.push(master.record('site', { sealed: bytes(length) })));
    expect([await batch(LIMITS.batchRecords), await batch(LIMITS.batchRecords + 1)]).toEqual(['ok', 'invalid']);
    expect([await record(LIMITS.recordBytes), await record(LIMITS.recordBytes + 1)]).toEqual(['ok', 'invalid']);
    const line = await master.connect();
    line.socket.send(bytes(LIMITS.frameBytes + 1));
    expect((await line.next('closed')).code).toBe(1009);
  });

  test('nested lists that claim gigabytes are refused unread', async () => {
    const { url } = await ownServer();
    const body = Buffer.from('dcffff'.repeat(5_000), 'hex');
    const response = await fetch(`${url}/auth/session`, {
      method: 'POST',
      headers: { 'Content-Type': WIRE_TYPE },
      body,
    });
    expect(await response.json()).toMatchObject({ error: 'tooLarge' });
  });

  test("one session's flood stops neither a colleague nor sign-in, and sign-in has its own limit", async () => {
    const master = await newCompany((await ownServer({ RATE_LIMIT: '5', SIGN_IN_RATE_LIMIT: '4' })).url);
    const outcomes = [];
    for (let count = 0; count < 5; count++) outcomes.push(await outcome(master.pull()));
    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', 'rateLimited']);
    const tablet = await master.another();
    expect([await outcome(tablet.pull()), await outcome(tablet.signIn())]).toEqual(['ok', 'rateLimited']);
    const line = await tablet.connect();
    for (let count = 0; count < 5; count++) line.send({ type: 'ping' });
    expect((await line.next('closed')).code).toBe(4429);
  });
});

describe('failures', () => {
  test('an upload that is cut short leaves nothing, and can be sent again', async () => {
    const DATA_DIR = scratchFolder();
    const master = await newCompany((await ownServer({ DATA_DIR })).url);
    const [id] = (await master.save(master.record('certificate', { media: [randomUUID()] }))).media;
    const incoming = () => readdirSync(join(DATA_DIR, 'media/.incoming'));
    const outgoing = beginPost(master, `/media?id=${id}`, 5_000).on('error', () => {});
    await vi.waitUntil(() => incoming().length === 1, 30_000);
    outgoing.destroy();
    await vi.waitUntil(() => incoming().length === 0, 30_000);
    expect(await outcome(master.download(id))).toBe('notFound');
    await master.upload(id, bytes(5_000));
    expect(await master.download(id)).toHaveLength(5_000);
  });

  test('a full disk refuses the write and gives no number away', async () => {
    const { url, context } = await ownServer({ DATA_DIR: scratchFolder() });
    const master = await newCompany(url);
    const record = master.record('certificate', { status: 'issued', sealed: bytes(500_000) });
    await sql`pragma max_page_count = 1`.execute(context.db);
    expect(await outcome(master.issue(record))).toBe('serverError');
    await sql`pragma max_page_count = 100000`.execute(context.db);
    expect((await master.issue(record)).issue.number).toBe('PC-2027-00001');
  });

  test('a journal entry that could not be written is logged, and written later', async () => {
    const { url, context, logged } = await ownServer();
    const master = await newCompany(url);
    vi.spyOn(context.journal, 'put').mockRejectedValueOnce(new Error('a message that quotes a value'));
    await master.issue();
    expect(await keysOf(context.journal)).toHaveLength(1);
    expect(logged).toEqual([expect.stringContaining('journalIssue failed')]);
    expect(logged[0]).not.toContain('quotes a value');
    await doLeftoverChores(context);
    expect(await keysOf(context.journal)).toHaveLength(2);
  });

  test('a shutdown finishes the request in hand and asks sockets to reconnect', async () => {
    const DATA_DIR = scratchFolder();
    const server = await ownServer({ DATA_DIR });
    const master = await newCompany(server.url);
    const line = await master.connect();
    await line.next('ready');
    const record = master.record('customer');
    const headers = { Authorization: `Bearer ${master.token}`, 'Content-Type': WIRE_TYPE, Expect: '100-continue' };
    const outgoing = request(`${server.url}/sync/push`, { method: 'POST', headers });
    await once(outgoing, 'continue');

    const closed = server.close();
    expect((await line.next('closed')).code).toBe(1012);
    expect(await statusOf(outgoing.end(pack({ epoch: 1, records: [record] })))).toBe(200);
    await closed;
    master.url = (await ownServer({ DATA_DIR })).url;
    expect(await master.find(record.id)).toMatchObject(record);
  });
});

test('the request log holds routes and statuses, and no name, id, code, token or address', async () => {
  const { url, logged } = await ownServer({ LOG_REQUESTS: 'true' });
  const master = await newCompany(url);
  await master.call('DELETE /invites/:code', { params: await master.invite() });
  await fetch(`${url}/Sam-Patel?name=Sam`);
  await vi.waitUntil(() => logged.length === 6, 30_000);
  expect(logged.map((line) => line.replace(/ [\d.]+ ms$/, ''))).toEqual([
    'POST /auth/local/token 200',
    'POST /auth/session 200',
    'POST /company 200',
    'POST /invites 200',
    'DELETE /invites/:code 200',
    'GET - 404',
  ]);
});

test('the browser app is served compressed, cached by hash, and under a same-origin policy', async () => {
  const folder = scratchFolder();
  const files = {
    'web/index.html': 'the app',
    'web/_expo/static/app-1.js': 'plain',
    'web/_expo/static/app-1.js.br': brotliCompressSync('packed'),
    'beside.txt': 'private',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  const { url } = await ownServer({ WEB_DIR: join(folder, 'web') });
  const get = async (path: string, encodings = 'gzip, br') => {
    const response = await fetch(url + path, { headers: { 'Accept-Encoding': encodings } });
    return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
  };
  for (const path of ['/', '/app', '/app/certificates/1?tab=2', '/join', '/signed-in']) {
    expect(await get(path)).toMatchObject({
      text: 'the app',
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    });
  }
  expect(await get('/_expo/static/app-1.js')).toMatchObject({
    text: 'packed',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(await get('/_expo/static/app-1.js', 'identity')).toMatchObject({ text: 'plain' });
  for (const path of ['/_expo/static/gone.js', '/..%2fbeside.txt'])
    expect(await get(path)).toMatchObject({ status: 404, 'cache-control': 'no-store' });
});
