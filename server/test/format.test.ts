import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { associatedData } from '@hvac/core/protocol/binding';
import { expect, test } from 'vitest';
import expected from './fixtures/format-1/expected.json';
import { Device } from './support/device';
import { ownServer, scratchFolder } from './support/servers';

/*
 * A database, its files, an operator's backup and a journal as the first release wrote them. Every later release must
 * open them, so they are never made again. The receipt key in them signs nothing else.
 */
const fixture = join(import.meta.dirname, 'fixtures/format-1');

function copyOf(name: string) {
  const folder = scratchFolder();
  cpSync(join(fixture, name), folder, { recursive: true });
  return folder;
}

async function expectEverything(url: string) {
  const master = await new Device(url, 'Maya Master').signIn();
  const records = (await master.pull()).records.map((record) => ({
    ...record,
    sealed: Buffer.from(record.sealed).toString('base64'),
  }));
  expect(records.slice(0, expected.records.length)).toEqual(expected.records);
  const files = await Promise.all(records.flatMap(({ media }) => media).map((id) => master.download(id)));
  expect(files.map((file) => Buffer.from(file).toString())).toEqual(['a sealed photo', 'a sealed voice note']);
  expect((await master.call('GET /server')).receiptKey).toBe(expected.receiptKey);
  expect((await master.call('GET /members')).members).toHaveLength(2);
  expect((await master.call('GET /backups')).backups).toHaveLength(1);
  return master;
}

test('a format 1 database opens whole and carries on numbering', async () => {
  const master = await expectEverything((await ownServer({ DATA_DIR: copyOf('backup') })).url);
  expect((await master.issue()).issue.number).toBe('PC-2027-00042');
});

test('a format 1 backup restores, with the certificate that only its journal holds', async () => {
  const server = await ownServer({ JOURNAL_DIR: copyOf('journal') });
  expect(await server.restore(join(fixture, 'backup'))).toEqual({ companies: 1, unconfirmed: [], missingFiles: 0 });
  const master = await expectEverything(server.url);
  expect((await master.issue()).issue.number).toBe('PC-2027-00043');
});

test("the bytes bound to a format 1 record's ciphertext do not change", () => {
  const header = {
    format: 1,
    companyId: 'c',
    id: 'i',
    kind: 'message',
    op: 'o',
    base: null,
    author: 'a',
    keyVersion: 2,
    status: null,
    conversationId: 'v',
    members: null,
    media: ['m'],
    deleted: false,
  } as const;
  expect(Buffer.from(associatedData(header)).toString()).toBe(
    '[1,"c","i","message","o",null,"a",2,null,"v",null,["m"],false]',
  );
});
