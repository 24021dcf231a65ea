import { KINDS } from '@hvac/core/protocol/wire';
import { randomUUID as uuid } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { replaceRecoveryCode } from '../src/sync/account/rotation';
import { addMember, setUpCompany, testServer } from './support/company';
import { fillEveryKind } from './support/everyKind';
import { syncAll } from './support/network';

const MARKER = 'ZebraQuokkaMarker';

/** As it is, in hex, in UTF-16, and in base64 at each of its three alignments. */
function spellings(secret) {
  const shifted = [0, 1, 2].map((skip) => secret.subarray(skip).toString('base64').slice(0, 16));
  return [secret, secret.toString('hex'), Buffer.from(secret.toString(), 'utf16le'), ...shifted];
}

it("leaves nothing typed, and no key, in the server's database, files, journal or log", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-secrecy-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const logged = [];
  const server = await testServer({
    settings: { DATA_DIR: folder, LOG_REQUESTS: 'true' },
    log: (line) => logged.push(line),
  });
  const master = await setUpCompany(server.url, { plan: 'small', name: MARKER });
  const { client: van } = await addMember(master, { name: MARKER });
  await replaceRecoveryCode(master);
  const photo = await fillEveryKind(master.client, van.memberId, MARKER);
  await master.client.records.put('customer', 'refused', { name: MARKER, email: '', phone: '', notes: uuid() });
  await syncAll(master.client, van);

  for (const kind of KINDS) {
    const text = JSON.stringify(await van.records.list(kind));
    expect(text, kind).toContain(['keyRotation', 'readMarker'].includes(kind) ? kind : MARKER);
  }
  expect(Buffer.from(await van.media.read(photo.id)).includes(MARKER)).toBe(true);

  const stored = () =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  const running = stored();
  await Promise.all([master.client.close(), van.close(), server.close()]);
  const seen = Buffer.concat([...running, ...stored(), Buffer.from(logged.join('\n'))]);

  expect([seen.includes(van.companyId), logged.length > 0]).toEqual([true, true]);
  const { ring, code } = master.keys.vault();
  for (const secret of [MARKER, code, ...ring]) {
    for (const spelling of spellings(Buffer.from(secret))) expect(seen.includes(spelling)).toBe(false);
  }
});
