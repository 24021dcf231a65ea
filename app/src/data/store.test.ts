import { randomUUID as uuid } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { issued, splitCertificate } from '../../../core/test/certificates';
import { localClient } from '../../test/support/localClient';
import { nodeDevice } from '../../test/support/nodeDevice';
import { CertificateIssued, RecordGone, StorageFull, TrialEnded, UpdateNeeded } from './errors';
import { insertRows } from './rows';
import { createRecords, Store } from './store';

const customer = (name, notes = '') => ({ name, email: '', phone: '', notes });
const outbox = (client) => client.records.query('SELECT kind, op, base FROM outbox ORDER BY position');

describe('records', () => {
  it('stores, lists by parent, patches and removes', async () => {
    const { records } = await localClient();
    const [owner, first, second] = [uuid(), uuid(), uuid()];
    await records.putMany('site', [
      { id: first, body: { customerId: owner, address: '1 Quay St', region: 'GB' } },
      { id: second, body: { customerId: uuid(), address: '2 Mill Rd', region: 'GB' } },
    ]);
    await records.patch('site', first, { region: 'NI' });
    expect(await records.list('site', { parentId: owner })).toMatchObject([
      { id: first, unsent: true, seq: null, body: { address: '1 Quay St', region: 'NI' } },
    ]);
    await records.remove('site', first);
    expect(await records.get('site', first)).toBeNull();
    expect(await records.get('customer', second)).toBeNull();
    await expect(records.patch('site', first, { region: 'GB' })).rejects.toThrow(RecordGone);
  });

  it('keeps fields that a newer release wrote', async () => {
    const { records } = await localClient();
    const id = uuid();
    await records.put('customer', id, { ...customer('Ada'), vatNo: 'GB1' });
    await records.put('customer', id, customer('Ada Ltd'));
    expect((await records.get('customer', id)).body).toMatchObject({ name: 'Ada Ltd', vatNo: 'GB1' });
  });

  it('commits all of a transaction or none, and tells listeners only of commits', async () => {
    const client = await localClient();
    const changes = [];
    client.records.subscribe((change) => changes.push([...change.kinds]));
    const failing = client.records.transaction(async (writer) => {
      await writer.put('customer', uuid(), customer('Ada'));
      throw new Error('changed my mind');
    });
    const meanwhile = client.records.list('customer');
    await expect(failing).rejects.toThrow('changed my mind');
    expect([await meanwhile, await outbox(client), changes]).toEqual([[], [], []]);
    await client.records.put('customer', uuid(), customer('Bo'));
    expect(changes).toEqual([['customer']]);
  });

  it('sends a submission in place of its unsent autosaves, behind what it refers to, and then refuses any change', async () => {
    const client = await localClient();
    const [id, draft] = [uuid(), splitCertificate()];
    for (const defects of ['a', 'ab', 'abc']) await client.records.put('certificate', id, { ...draft, defects });
    expect(await outbox(client)).toHaveLength(1);
    await client.records.put('customer', uuid(), customer('Ada'));
    await client.records.put('certificate', id, issued(draft, true));
    await client.records.put('certificate', id, issued(draft));
    const [first, pending, approved, ...rest] = await outbox(client);
    expect([first.kind, pending.base, approved.base, rest]).toEqual(['customer', null, pending.op, []]);
    await expect(client.records.put('certificate', id, draft)).rejects.toThrow(CertificateIssued);
    await expect(client.records.remove('certificate', id)).rejects.toThrow(CertificateIssued);
  });

  it('is read-only after the trial, except for the export log, settings and erasing', async () => {
    const { records } = await localClient({ standing: { trialEndsAt: '2020-01-01T00:00:00.000Z' } });
    await expect(records.put('customer', uuid(), customer('Ada'))).rejects.toThrow(TrialEnded);
    const event = { certificateId: uuid(), action: 'shared', memberName: '', at: new Date().toISOString(), detail: '' };
    await records.put('certificateEvent', uuid(), event);
    await records.setSetting('seen', true);
    await records.transaction((writer) => writer.put('customer', uuid(), customer('Erased')), { afterTrial: true });
    expect(await records.list('customer')).toHaveLength(1);
  });
});

describe('storage', () => {
  it('says that the disk is full, saves nothing, and works again once there is room', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'hvac-full-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const client = await localClient({ folder });
    const id = uuid();
    await client.records.put('customer', id, customer('Ada'));
    await client.records.query('PRAGMA max_page_count = 1');
    const large = customer('Ada', 'x'.repeat(200_000));
    await expect(client.records.put('customer', id, large)).rejects.toThrow(StorageFull);
    expect((await client.records.get('customer', id)).body.notes).toBe('');
    await client.records.query('PRAGMA max_page_count = 100000');
    await client.records.put('customer', id, large);
    expect((await client.records.get('customer', id)).body).toEqual(large);
    await client.close();
  });

  it('says so when a photo does not fit', async () => {
    const device = nodeDevice();
    const write = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
    const openFiles = async (scope) => ({ ...(await device.openFiles(scope)), write });
    const { media } = await localClient({ device: { ...device, openFiles } });
    await expect(media.add(new Uint8Array(9), 'image/jpeg')).rejects.toThrow(StorageFull);
  });

  it('shows one account nothing of another on the same device', async () => {
    const [device, companyId] = [nodeDevice(), uuid()];
    const first = await localClient({ device, companyId });
    await first.records.put('customer', uuid(), customer('Ada'));
    const file = await first.media.add(new Uint8Array(9), 'image/jpeg');
    const second = await localClient({ device, companyId });
    expect([await second.records.list('customer'), await second.media.isOnDevice(file.id)]).toEqual([[], false]);
  });

  const open = async (device, projections) =>
    Store.open(await device.openDatabase('a'), { memberId: uuid(), projections, clock: device.clock, newId: uuid });

  it('rebuilds a projection whose version changed', async () => {
    const names = (version, show) => ({
      name: 'names',
      version,
      kinds: ['customer'],
      tables: ['names'],
      schema: 'CREATE TABLE names (id TEXT PRIMARY KEY, name TEXT)',
      apply: (sql, written) =>
        insertRows(
          sql,
          'names',
          written.map(({ id, body }) => ({ id, name: show(body.name) })),
        ),
    });
    const device = nodeDevice();
    const many = Array.from({ length: 450 }, () => ({ id: uuid(), body: customer('Ada') }));
    await createRecords(await open(device, [names(1, String)]), () => null).putMany('customer', many);
    const records = createRecords(await open(device, [names(2, (name) => name.toUpperCase())]), () => null);
    expect(await records.query('SELECT name, count(*) AS n FROM names GROUP BY name')).toEqual([
      { name: 'ADA', n: 450 },
    ]);
  });

  it("leaves a newer release's database alone", async () => {
    const device = nodeDevice();
    await (await device.openDatabase('a')).exec('PRAGMA user_version = 99');
    await expect(open(device, [])).rejects.toThrow(UpdateNeeded);
  });
});
