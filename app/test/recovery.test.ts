import { KINDS } from '@hvac/core/protocol/wire';
import fc from 'fast-check';
import { randomUUID as uuid } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { issued, splitCertificate } from '../../core/test/certificates';
import { confirmCompany } from '../src/sync/account/confirm';
import { addMember, anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { fillEveryKind } from './support/everyKind';
import { interfere, interfereOnce, syncAll } from './support/network';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const customer = (name) => ({ name, email: '', phone: '', notes: '' });
const everything = async ({ records }) =>
  (await Promise.all(KINDS.map((kind) => records.list(kind)))).flat().sort((a, b) => a.id.localeCompare(b.id));

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-recovery-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function archiveOf({ archive }) {
  const records = [];
  for await (const page of archive.read()) records.push(...page);
  return JSON.parse(JSON.stringify(records));
}

it('converges on any order of edits, deletions and syncs, keeping or showing every last value', async () => {
  const master = await setUpCompany(server.url);
  const clients = [master.client, (await anotherDevice(master)).client, (await anotherDevice(master)).client];
  const step = fc.tuple(fc.nat(2), fc.constantFrom('name', 'phone', 'remove', 'sync', 'sync', 'loseReply'));
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
    const [id, typed] = [uuid(), new Set()];
    await clients[0].records.put('customer', id, customer(''));
    for (const { sync } of clients) await sync.run();
    for (const [index, [device, action]] of steps.entries()) {
      const { records, sync } = clients[device];
      const shown = await records.get('customer', id);
      if (action === 'loseReply') interfereOnce(clients[device], /push/, 'loseReply');
      else if (action === 'sync') await sync.run();
      else if (shown) {
        for (const field of action === 'remove' ? ['name', 'phone'] : [action]) typed.delete(shown.body[field]);
        if (action !== 'remove') typed.add(`<${index}>`);
        await (action === 'remove'
          ? records.remove('customer', id)
          : records.patch('customer', id, { [action]: `<${index}>` }));
      }
    }
    for (const client of clients) interfereOnce(client, /./, 'none');
    await syncAll(...clients);
    const [first, ...others] = await Promise.all(clients.map(({ records }) => records.get('customer', id)));
    expect(others).toEqual([first, first]);
    const notes = (await Promise.all(clients.map(({ attention }) => attention.list()))).flat();
    const kept = JSON.stringify([first, notes.filter(({ recordId }) => recordId === id)]);
    for (const text of typed) expect(kept).toContain(text);
  });
  await fc.assert(property, { numRuns: 30 });
});

describe('a restored server', () => {
  it('gets back every kind of record and its photos, even with no journal, and uses no number twice', async () => {
    const [data, backup] = [scratch(), scratch()];
    const first = await testServer({ settings: { DATA_DIR: data } });
    let master = await setUpCompany(first.url, { plan: 'small' });
    const { client: van } = await addMember(master);
    await first.backUp(backup);
    const photo = await fillEveryKind(master.client, van.memberId, 'After the backup');
    await master.client.sync.run();
    const before = await everything(master.client);
    for (const lost of ['journal', 'media']) rmSync(join(data, lost, van.companyId), { recursive: true });
    onTestFinished(() => first.close());
    await first.restore(backup);

    master = await relaunch(master, { signIn: true });
    const { client } = master;
    expect([await client.sync.run(), client.standing.getState().unconfirmed]).toEqual([false, true]);
    await confirmCompany(master, [client.memberId, van.memberId], 0);
    const next = uuid();
    await client.records.put('certificate', next, issued(splitCertificate()));
    await syncAll(client);

    const { client: fresh } = await anotherDevice(master);
    await fresh.sync.run();
    expect((await everything(fresh)).filter(({ id }) => id !== next)).toEqual(before);
    expect((await fresh.records.get('certificate', next)).issue.number).toMatch(/-00002$/);
    expect(new TextDecoder().decode(await fresh.media.read(photo.id))).toBe('After the backup');
  });

  it('gets everything back over a line that never carries two requests in a row', async () => {
    const [own, backup] = [await testServer(), scratch()];
    onTestFinished(() => own.close());
    let master = await setUpCompany(own.url);
    await own.backUp(backup);
    const long = Array.from({ length: 3 }, () => ({ id: uuid(), body: customer('x'.repeat(1_100_000)) }));
    await master.client.records.putMany('customer', long);
    await master.client.sync.run();
    await own.restore(backup);

    master = await relaunch(master, { signIn: true });
    let requests = 0;
    interfere(master.client, (path) => (path.includes('resend') && requests++ % 2 === 1 ? 'loseRequest' : 'none'));
    const rounds = [];
    for (let round = 0; round < 4; round++) rounds.push(await master.client.sync.run());
    expect(rounds).toContain(true);
    const { client: fresh } = await anotherDevice(master);
    await fresh.sync.run();
    expect(await fresh.records.list('customer')).toHaveLength(3);
  });
});

describe("a device's archive", () => {
  it("brings a lost phone's unsent work to a new one, undoes nothing later, and changes nothing twice", async () => {
    const master = await setUpCompany(server.url);
    const { client: lost } = master;
    const [renamed, deleted, draftId, submitted, unanswered] = [uuid(), uuid(), uuid(), uuid(), uuid()];
    const draft = splitCertificate();
    for (const id of [renamed, deleted]) await lost.records.put('customer', id, customer('Ada'));
    await lost.records.put('certificate', draftId, draft);
    await lost.records.put('certificate', unanswered, issued(draft));
    interfereOnce(lost, /issue/, 'loseReply');
    await lost.sync.run();
    await lost.records.patch('customer', renamed, { phone: '111' });
    await lost.records.patch('certificate', draftId, { defects: 'On the lost phone' });
    await lost.records.put('certificate', submitted, draft);
    await lost.records.put('certificate', submitted, issued(draft));
    const archive = await archiveOf(lost);

    const { client } = await anotherDevice(master);
    await client.sync.run();
    await client.records.patch('customer', renamed, { name: 'Ada Ltd' });
    await client.records.remove('customer', deleted);
    await client.records.patch('certificate', draftId, {
      defects: 'On the new phone',
      updatedAt: '2099-01-01T00:00:00.000Z',
    });
    expect(await client.archive.merge([archive])).toBe(3);
    await syncAll(client);

    expect((await client.records.list('customer')).map(({ body }) => body)).toMatchObject([
      { name: 'Ada Ltd', phone: '111' },
    ]);
    const certificates = await client.records.list('certificate');
    expect(certificates.map(({ body, issue }) => issue?.number.slice(-5) ?? body.defects).sort()).toEqual([
      '00001',
      '00002',
      'On the new phone',
    ]);
    const { offers } = (await client.records.get('certificate', draftId)).body;
    expect(offers).toMatchObject([{ values: { defects: 'On the lost phone' } }]);
    expect([await client.archive.merge([archive]), client.sync.status.getState().unsent]).toEqual([0, 0]);
  });

  it('gives a restored server what it lost when the phone is gone too', async () => {
    const [own, backup] = [await testServer(), scratch()];
    onTestFinished(() => own.close());
    const master = await setUpCompany(own.url, { plan: 'small' });
    const { client: van } = await addMember(master);
    await own.backUp(backup);
    const photo = await fillEveryKind(master.client, van.memberId, 'After the backup');
    await master.client.sync.run();
    const [archive, before] = [await archiveOf(master.client), await everything(master.client)];
    await own.restore(backup);

    const { client } = await anotherDevice(master);
    await client.sync.run();
    await client.archive.merge([archive]);
    await client.media.restore(photo.id, await master.client.media.read(photo.id));
    await syncAll(client);
    const { client: fresh } = await anotherDevice(master);
    await fresh.sync.run();
    expect([await everything(fresh), await fresh.media.missingOnServer([photo.id])]).toEqual([before, []]);
  });
});
