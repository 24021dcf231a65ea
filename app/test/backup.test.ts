import { BadBackup, lockOf, verify } from '@hvac/core/account/backup/format';
import { KINDS } from '@hvac/core/protocol/wire';
import { randomUUID as uuid } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { issued, splitCertificate } from '../../core/test/certificates';
import { jpegOf } from '../../core/test/documents';
import { sweep } from '../../server/src/upkeep/sweep';
import { call } from '../src/api/client';
import { NoSignal } from '../src/api/failures';
import { openAccount } from '../src/sync/account/open';
import { replaceRecoveryCode } from '../src/sync/account/rotation';
import { signInLocally } from '../src/sync/account/signIn';
import { currentLock, PDFS_A_RUN } from '../src/sync/backup/contents';
import { prepareRevival, reviveCompany } from '../src/sync/backup/revive';
import { listBackups, openStored } from '../src/sync/backup/stored';
import { backUp } from '../src/sync/backup/upload';
import { openCopy, printerOf, restore, savedCopy } from './support/backups';
import { addMember, anotherDevice, setUpCompany, testServer } from './support/company';
import { fillEveryKind } from './support/everyKind';
import { interfere, interfereOnce, syncAll } from './support/network';
import { nodeCipher, nodeDevice } from './support/nodeDevice';

const DAY_MS = 86_400_000;
const customer = (name, notes = '') => ({ name, email: '', phone: '', notes });
const bytesOf = (text) => new TextEncoder().encode(text);

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A server on disk whose clock the test can move. */
async function world(plan = 'solo') {
  const [data, time] = [scratch(), { ahead: 0 }];
  const clock = { now: () => new Date(Date.now() + time.ahead) };
  const server = await testServer({ settings: { DATA_DIR: data }, clock });
  onTestFinished(() => server.close());
  const master = await setUpCompany(server.url, { plan, device: nodeDevice({ clock }) });
  const folder = join(data, 'media', master.client.companyId);
  const stored = () => (existsSync(folder) ? readdirSync(folder) : []);
  return { server, master, client: master.client, time, stored, pathOf: (id) => join(folder, id) };
}

async function* stubPdf(id) {
  yield bytesOf(`PDF of ${id}`);
}

async function issue({ records, memberId, sync }, count = 1, fields = {}) {
  const ids = Array.from({ length: count }, () => uuid());
  const body = issued({ ...splitCertificate(), engineerId: memberId, ...fields });
  await records.putMany(
    'certificate',
    ids.map((id) => ({ id, body })),
  );
  await sync.run();
  return (await records.get('certificate', ids.at(-1))).issue?.number.slice(-5);
}

async function everything({ records }) {
  const all = await Promise.all(KINDS.filter((kind) => kind !== 'keyRotation').map((kind) => records.list(kind)));
  return all
    .flat()
    .map(({ id, kind, body, issue }) => ({ id, kind, body, issue }))
    .sort((a, b) => a.id.localeCompare(b.id));
}

async function latest(account) {
  return openStored(account.client, (await listBackups(account.client))[0], currentLock(account));
}

/** Counts uploads from now on. */
function uploads(client) {
  const seen = { count: 0 };
  interfere(client, (path) => ((seen.count += Number(path === '/media')), 'none'));
  return seen;
}

describe('Backup Now', () => {
  it('gives a new phone, with only sign-in and the code, everything that the lost one had', async () => {
    const { master, client } = await world('small');
    const { client: van } = await addMember(master);
    await fillEveryKind(client, van.memberId, 'On the lost phone');
    await client.sync.run();
    const image = { ...(await client.media.add(jpegOf(1), 'image/jpeg')), width: 64, height: 48 };
    const photos = [{ image, caption: '', takenAt: '2027-01-06T09:00:00.000Z' }];
    await client.records.put('certificate', uuid(), { ...splitCertificate(), engineerId: client.memberId, photos });
    // As if typed just after the backup's own sync, so that the draft and its photo are in nothing else.
    client.sync.run = async () => true;
    expect(await backUp(master, { print: printerOf(master) })).toMatchObject({ pdfsLeft: 0 });
    const had = await everything(client);
    await client.close();

    const fresh = await anotherDevice(master);
    const backup = await latest(fresh);
    const pdf = backup.manifest.parts.find(({ type }) => type === 'pdf');
    expect(Buffer.from(await backup.read(pdf)).toString('latin1')).toMatch(/^%PDF-/);
    expect(await restore(fresh.client, backup)).toEqual({ records: 1, files: 1 });
    await syncAll(fresh.client, van);
    expect(await everything(fresh.client)).toEqual(had);
    expect(await van.media.read(image.id)).toEqual(jpegOf(1));
    expect(await restore(fresh.client, backup)).toEqual({ records: 0, files: 0 });
    await expect(openStored(van, (await listBackups(fresh.client))[0], currentLock(fresh))).rejects.toThrow(BadBackup);
  });

  it('leaves nothing typed, no PDF and no key readable on the server, and nothing at all once the member goes', async () => {
    const MARKER = 'ZebraQuokkaMarker';
    const { master, stored, pathOf } = await world('small');
    const second = await addMember(master, { role: 'master', name: MARKER });
    const photo = await fillEveryKind(second.client, master.client.memberId, MARKER);
    await backUp(second, { print: () => stubPdf(MARKER) });
    const seen = Buffer.concat(stored().map((id) => readFileSync(pathOf(id))));
    const { ring, code } = second.keys.vault();
    for (const secret of [MARKER, 'Pennine', second.client.companyId, code, ...ring]) {
      expect(seen.includes(secret)).toBe(false);
    }
    const backup = await latest(second);
    expect(Buffer.concat(await Promise.all(backup.manifest.parts.map(backup.read))).includes(MARKER)).toBe(true);

    await call(second.client.api, 'DELETE /account');
    await expect.poll(stored).toEqual([photo.id]);
  });

  it('makes each PDF once and a few at a time, sends only what changed, and keeps three whole backups', async () => {
    const { master, client, server, time, stored } = await world();
    const customers = Array.from({ length: 300 }, (_, n) => ({
      id: uuid(),
      body: customer(`${n}`, 'x'.repeat(20_000)),
    }));
    await client.records.putMany('customer', customers);
    await issue(client, PDFS_A_RUN + 2);
    const printed = [];
    const print = (id) => (printed.push(id), stubPdf(id));
    const sent = uploads(client);
    const tap = async () => {
      sent.count = 0;
      return [(await backUp(master, { print })).pdfsLeft, sent.count];
    };

    const [left, first] = await tap();
    expect([left, first > PDFS_A_RUN + 4]).toEqual([2, true]);
    expect(await tap()).toEqual([0, 3]);
    expect(await tap()).toEqual([0, 1]);
    await client.records.patch('customer', customers[150].id, { name: 'Changed' });
    expect((await tap())[1]).toBeLessThanOrEqual(6);
    expect(printed).toEqual([...new Set(printed)]);

    await sweep(server.context);
    time.ahead = 8 * DAY_MS;
    await sweep(server.context);
    const backups = await listBackups(client);
    expect(backups).toHaveLength(3);
    const named = new Set(backups.flatMap(({ parts }) => parts));
    for (const info of backups) {
      const backup = await openStored(client, info, currentLock(master));
      await verify(backup);
      for (const { id } of backup.manifest.parts) named.add(id);
    }
    await expect.poll(() => new Set(stored())).toEqual(named);
    // The trial is now over.
    expect(await tap()).toEqual([0, 1]);
    expect((await savedCopy(master, stubPdf)).missing).toBe(0);
    await call(client.api, 'DELETE /company');
    await expect.poll(stored).toEqual([]);
  });

  it('keeps the last good backup when one fails or arrives damaged, and goes on from where it stopped', async () => {
    const { master, client, stored, pathOf } = await world();
    await backUp(master, { print: stubPdf });
    const good = await listBackups(client);
    await issue(client, 3);

    interfere(client, () => 'loseRequest');
    await expect(backUp(master, { print: stubPdf })).rejects.toThrow(NoSignal);

    const earlier = new Set(stored());
    interfere(client, (path) => {
      const id = path.split('/')[2];
      if (stored().includes(id) && !earlier.has(id)) writeFileSync(pathOf(id), readFileSync(pathOf(id)).reverse());
      return 'none';
    });
    await expect(backUp(master, { print: stubPdf })).rejects.toThrow(BadBackup);

    let lists = 0;
    interfere(client, (path) => (path === '/backups' && ++lists === 2 ? 'loseRequest' : 'none'));
    await expect(backUp(master, { print: stubPdf })).rejects.toThrow(NoSignal);
    expect(await listBackups(client)).toEqual(good);
    await verify(await latest(master));

    const sent = uploads(client);
    await backUp(master, { print: stubPdf });
    expect(sent.count).toBe(1);
    await verify(await latest(master));
  });

  it('refuses a part that has decayed on the server, and sends it afresh next time', async () => {
    const { master, client, pathOf } = await world();
    await issue(client, 6);
    await backUp(master, { print: stubPdf });
    const backup = await latest(master);
    for (const { id } of [backup.manifest.parts[0], backup.manifest.parts.at(-1)]) {
      writeFileSync(pathOf(id), readFileSync(pathOf(id)).reverse());
    }
    await expect(restore(client, backup)).rejects.toThrow('damaged');
    for (let tap = 0; tap < 4; tap++) await backUp(master, { print: stubPdf });
    await verify(await latest(master));
  });

  it('leaves out a PDF whose photo has not arrived, until it has', async () => {
    const { master, client } = await world();
    const other = (await anotherDevice(master)).client;
    const image = { ...(await other.media.add(jpegOf(1), 'image/jpeg')), width: 64, height: 48 };
    interfereOnce(other, /^\/media$/, 'loseRequest');
    await issue(other, 1, { photos: [{ image, caption: '', takenAt: '2027-01-06T09:00:00.000Z' }] });
    expect((await backUp(master, { print: printerOf(master) })).pdfsLeft).toBe(1);
    expect((await savedCopy(master)).missing).toBe(1);
    await other.sync.run();
    expect((await savedCopy(master, async function* () {})).missing).toBe(0);
    expect(await client.media.isOnDevice(image.id)).toBe(false);
    expect((await backUp(master, { print: printerOf(master) })).pdfsLeft).toBe(0);
  });
});

describe('restoring', () => {
  it('never rewinds the counter, undoes nothing, and opens with the code of its day', async () => {
    const { master, client } = await world();
    const id = uuid();
    await client.records.put('customer', id, customer('Before'));
    await issue(client);
    await backUp(master, { print: stubPdf });
    const [{ bytes }, oldCode] = [await savedCopy(master, stubPdf), master.keys.vault().code];
    await client.records.patch('customer', id, { name: 'After' });
    await issue(client);
    await replaceRecoveryCode(master);
    await backUp(master, { print: stubPdf });
    await verify(await latest(master));

    await expect(openCopy(bytes, master.keys.vault().code)).rejects.toMatchObject({ reason: 'otherCode' });
    const older = await openStored(client, (await listBackups(client))[1], lockOf(nodeCipher, oldCode));
    for (const backup of [older, await openCopy(bytes, oldCode)]) {
      expect(await restore(client, backup)).toEqual({ records: 0, files: 0 });
    }
    expect((await client.records.get('customer', id)).body.name).toBe('After');
    expect(await issue(client)).toBe('00003');
  });

  it("changes nothing for a damaged copy, a colleague's or another company's", async () => {
    const { master, client, server } = await world('small');
    const [van, stranger] = [await addMember(master), await setUpCompany(server.url)];
    const { client: fresh } = await anotherDevice(master);
    await fresh.sync.run();
    const before = await everything(fresh);
    interfere(client, () => 'loseRequest');
    await fillEveryKind(client, van.client.memberId, 'Unsent');
    const copyOf = async (account) => openCopy((await savedCopy(account)).bytes, account.keys.vault().code);

    const { bytes } = await savedCopy(master);
    const manifestBytes = new DataView(bytes.buffer).getUint32(bytes.length - 4);
    bytes[bytes.length - manifestBytes - 5] ^= 1;
    await expect(restore(fresh, await openCopy(bytes, master.keys.vault().code))).rejects.toThrow('damaged');
    await expect(restore(fresh, await copyOf(van))).rejects.toThrow('belongs to a colleague');
    await expect(restore(fresh, await copyOf(stranger))).rejects.toThrow('another company (Pennine Cooling)');
    expect(await everything(fresh)).toEqual(before);
    expect(await fresh.records.query('SELECT * FROM files')).toEqual([]);

    await restore(fresh, await copyOf(master));
    await syncAll(fresh);
    expect((await fresh.records.list('certificate'))[0].issue.number).toMatch(/00001$/);
    expect(fresh.sync.status.getState()).toMatchObject({ unsent: 0, needsAttention: 0 });
  });
});

describe('with the server gone', () => {
  async function revived(serverUrl, bytes, code, lastNumber = 0, device = nodeDevice()) {
    const login = uuid();
    const session = await signInLocally({ device, serverUrl }, login);
    const revival = await prepareRevival(await openCopy(bytes, code), code);
    const account = await openAccount(session, await reviveCompany(session, revival, lastNumber));
    await restore(account.client, revival.backup);
    await syncAll(account.client);
    return { ...account, login };
  }

  it("brings the company back on a new server from its master's copy", async () => {
    const { master, client, server } = await world('small');
    const van = await addMember(master);
    const photo = await fillEveryKind(client, van.client.memberId, 'On the old server');
    await replaceRecoveryCode(master);
    await syncAll(client, van.client);
    const [{ id: conversationId }] = await van.client.records.list('conversation');
    await van.client.records.put('message', uuid(), {
      conversationId,
      sentAt: '2027-01-06T09:00:00.000Z',
      type: 'text',
      text: 'Hi',
    });
    await van.client.sync.run();
    const [{ bytes }, { code }] = [await savedCopy(master), master.keys.vault()];
    const had = await everything(client);

    await expect(revived(server.url, bytes, code)).rejects.toThrow('already has that company');
    const next = await testServer({ settings: { DATA_DIR: scratch() } });
    onTestFinished(() => next.close());
    await expect(revived(next.url, (await savedCopy(van)).bytes, van.keys.vault().code)).rejects.toThrow(
      "engineer's copy",
    );

    const back = await revived(next.url, bytes, code, 7);
    const { client: office } = await anotherDevice(back);
    await office.sync.run();
    expect(await everything(office)).toEqual(had);
    expect(await office.media.read(photo.id)).toEqual(bytesOf('On the old server'));
    expect(back.client.sync.status.getState()).toMatchObject({ unsent: 0, needsAttention: 0 });
    expect(await issue(office)).toBe('00008');

    // Only a master's word stands in for the old server's receipts, and only for that server's time.
    const { client: joiner } = await addMember(back);
    const [real] = (await call(joiner.api, 'GET /sync/pull', { query: {} })).records.filter(({ issue }) => issue);
    const forged = (author, seq) => ({ body: { records: [{ ...real, id: uuid(), op: uuid(), author, seq }] } });
    const refusal = { results: [{ result: 'denied' }] };
    expect(await call(joiner.api, 'POST /sync/resend', forged(joiner.memberId, 5))).toMatchObject(refusal);
    const { seq } = (await office.records.get('company', office.companyId)) ?? {};
    expect(await call(office.api, 'POST /sync/resend', forged(office.memberId, seq))).toMatchObject(refusal);
  });

  it('takes later work too from a phone that outlived its server, whatever key that had reached', async () => {
    const old = await testServer();
    const master = await setUpCompany(old.url);
    await replaceRecoveryCode(master);
    await issue(master.client);
    const [{ bytes }, { code }] = [await savedCopy(master, stubPdf), master.keys.vault()];
    await issue(master.client);
    await old.close();
    await issue(master.client);
    await master.client.close();

    const next = await testServer({ settings: { PORT: new URL(old.url).port } });
    onTestFinished(() => next.close());
    const { client: office } = await anotherDevice(await revived(next.url, bytes, code, 0, master.device));
    await office.sync.run();
    const numbers = (await office.records.list('certificate')).map(({ issue }) => issue.number.slice(-5));
    expect(numbers.sort()).toEqual(['00001', '00002', '00003']);
  });

  it("does not go below the copy's own last number", async () => {
    const { master, client } = await world();
    await issue(client, 2);
    const next = await testServer();
    onTestFinished(() => next.close());
    const back = await revived(next.url, (await savedCopy(master, stubPdf)).bytes, master.keys.vault().code);
    expect(await issue(back.client)).toBe('00003');
  });
});
