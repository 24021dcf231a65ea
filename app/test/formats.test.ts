import { auditProblem } from '@hvac/core/certificates/audit';
import { KINDS, unpack } from '@hvac/core/protocol/wire';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listCertificates } from '../src/data/certificates/list';
import { scopeOf } from '../src/sync/scope';
import { openFile, openVersion } from '../src/sync/seal';
import { localClient } from './support/localClient';
import { nodeCipher } from './support/nodeDevice';

// These files are what people already have. Never make them again: a new format gets a new folder.
describe('format 1', () => {
  const fixture = (name) => readFileSync(new URL(`fixtures/format-1/${name}`, import.meta.url));
  const { companyId, memberId, keys: ring, records, fileId, file } = unpack(fixture('sealed.msgpack'));
  const keys = { currentVersion: () => ring.length, key: (version) => ring[version - 1] };

  it('opens a sealed record of every kind, a deletion and a file', async () => {
    const opened = await Promise.all(records.map((record) => openVersion(nodeCipher, keys, record)));
    const bodies = (kind) => opened.filter((record) => record.kind === kind).map(({ payload }) => payload.body);
    expect(new Set(opened.map(({ kind }) => kind)).size).toBe(17);
    expect(bodies('customer')).toEqual([
      null,
      { name: 'Harbour Dental', email: '', phone: '0113 496 0222', notes: '' },
    ]);
    expect(bodies('certificate')).toMatchObject([
      { equipment: { serial: 'J012345' }, vacuum: { micronsReached: 350 } },
    ]);
    expect(auditProblem(bodies('certificate')[0])).toBeNull();
    expect(new TextDecoder().decode(await openFile(nodeCipher, keys, companyId, fileId, file))).toBe('Harbour Dental');
  });

  it("opens a device's database with its unsent work, and goes on from it", async () => {
    const folder = mkdtempSync(join(tmpdir(), 'hvac-format-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const scope = scopeOf({ serverUrl: 'http://localhost', companyId, memberId });
    expect(scope).toBe('025dc1205ba7896103f449af');
    mkdirSync(join(folder, scope));
    writeFileSync(join(folder, scope, 'records.db'), gunzipSync(fixture('device.sqlite.gz')));
    const client = await localClient({ folder, companyId, memberId, clock: { now: () => new Date('2027-01-07') } });

    const all = (await Promise.all(KINDS.map((kind) => client.records.list(kind)))).flat();
    expect(all).toHaveLength(19);
    const customer = all.find(({ kind }) => kind === 'customer');
    expect(customer).toMatchObject({ unsent: true, body: { notes: 'Typed with no signal' } });
    expect(client.sync.status.getState()).toMatchObject({ unsent: 2, needsAttention: 1 });
    expect(await client.attention.list()).toMatchObject([{ reason: 'clash', other: '0113 496 0111' }]);
    expect((await listCertificates(client.records, {})).map(({ number }) => number).sort()).toEqual([
      'PC-2027-00001',
      null,
    ]);

    await client.records.patch('customer', customer.id, { name: 'Harbour Dental Ltd' });
    expect(await client.records.query('SELECT name FROM customers')).toEqual([{ name: 'Harbour Dental Ltd' }]);
    await client.close();
  });
});
