import Sqlite from 'better-sqlite3';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { recordIn } from '../../server/src/models/records';
import { call } from '../src/api/client';
import { openDirectChat, sendMessage } from '../src/data/messages/commands';
import { addMember, setUpCompany, testServer } from './support/company';

it('leaves no bytes of an erased member or a deleted company in the files of a running server', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'erasure-'));
  const server = await testServer({ settings: { DATA_DIR: folder } });
  const [master, other] = [await setUpCompany(server.url, { plan: 'small' }), await setUpCompany(server.url)];
  const [office, van] = [master.client, (await addMember(master)).client];
  onTestFinished(async () => {
    await Promise.all([office, van, other.client].map((client) => client.close()));
    await server.close();
    rmSync(folder, { recursive: true });
  });
  const chat = await openDirectChat(van, office.memberId);
  // Rows of every size, among another company's, so that pages are split and shared.
  for (let round = 0; round < 6; round++) {
    for (let n = 0; n < 25; n++) {
      const text = 'x'.repeat(1 + ((round * 25 + n) ** 2 % 1500));
      await sendMessage(van, chat, { type: 'text', text });
      for (const { records, newId } of [office, other.client])
        await records.put('customer', newId(), { name: 'A', email: '', phone: '', notes: text.repeat(round + 1) });
    }
    for (const { sync } of [van, office, other.client]) await sync.run();
  }

  const file = join(folder, 'database.sqlite');
  function traces(where, id) {
    const database = new Sqlite(file, { readonly: true });
    const rows = database.prepare(`select packed from records where ${where}`).all(id);
    database.close();
    return rows.map(recordIn).flatMap(({ sealed }) => (sealed.length > 0 ? [Buffer.from(sealed.slice(12, 44))] : []));
  }
  function left(needles) {
    const bytes = Buffer.concat([readFileSync(file), readFileSync(`${file}-wal`)]);
    return needles.filter((needle) => bytes.includes(needle)).length;
  }

  const hers = traces("owner_id = ? and kind in ('message', 'member')", van.memberId);
  expect(left(hers)).toBeGreaterThan(140);
  await call(van.api, 'DELETE /account');
  expect(left(hers)).toBe(0);

  const theirs = [...traces('company_id = ?', office.companyId), office.memberId];
  await call(office.api, 'DELETE /company');
  expect(left(theirs)).toBe(0);
  expect(await other.client.sync.run()).toBe(true);
});
