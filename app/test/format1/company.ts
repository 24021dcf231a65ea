import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { onTestFinished } from 'vitest';
import { openAccount } from '../../src/sync/account/open';
import { recall } from '../../src/sync/account/remembered';
import { scopeOf } from '../../src/sync/scope';
import { testServer, type Seated } from '../support/company';
import { nodeDevice } from '../support/nodeDevice';

// The first release wrote these files, and they stand for what people already have. Never make them again.
const FOLDER = join(import.meta.dirname, '../fixtures/format-1/company');

export const fixture = (name: string) => readFileSync(join(FOLDER, name));
export const pinned = (name: string) => JSON.parse(fixture(`${name}.json`).toString());

/** Ids, keychains and counts. Each device has one change unsent: her edit of `halfTyped`, his approval of `awaitingNumber`. */
export const released = pinned('company');

/** By name: `{ id, body, issue, supersededBy, fingerprint, shortFingerprint }`. */
export const certificates = Object.fromEntries(
  readdirSync(join(FOLDER, 'certificates'))
    .flatMap((file) => /^(\w+)\.json$/.exec(file)?.[1] ?? [])
    .map((name) => [name, pinned(`certificates/${name}`)]),
);

/** What the engineer typed into `halfTyped` after its last save, for `recoverUnsaved`. */
export function unsavedKeystrokes() {
  const entries = new Map<string, string>([[certificates.halfTyped.id, fixture('keystrokes.json').toString()]]);
  return {
    write: (id: string, text: string) => void entries.set(id, text),
    remove: (id: string) => void entries.delete(id),
    entries: () => [...entries],
  };
}

/** Storage is named after the server's address, and a test's server has another port. */
async function launch(who: 'master' | 'engineer', folder: string, serverUrl: string, clock): Promise<Seated> {
  const { memberId, login, keychain, scope: was } = released[who];
  const scope = scopeOf({ serverUrl, companyId: released.companyId, memberId });
  const storage = join(folder, `${who}-device`);
  mkdirSync(storage);
  renameSync(join(folder, who), join(storage, scope));
  const device = nodeDevice({ folder: storage, clock });
  for (const [name, value] of Object.entries<string>(keychain))
    await device.secrets.set(name.replace(was, scope), value);

  const { session } = await recall(device.secrets);
  const account = session?.seat && (await openAccount({ device, serverUrl, token: session.token }, session.seat));
  if (!account) throw new Error(`The ${who}'s keychain no longer opens.`);
  return { ...account, login };
}

/**
 * A fresh copy of the company on today's code, at noon on 6 January 2027: its server, running, and its two devices,
 * which have not synced yet. All of it ends with the test.
 */
export async function releasedCompany() {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-format-1-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  execFileSync('tar', ['-xf', '-', '-C', folder], { input: brotliDecompressSync(fixture('folders.tar.br')) });
  let ms = Date.parse(released.openedAt);
  const clock = { now: () => new Date(ms++) };

  const server = await testServer({ clock, settings: { DATA_DIR: join(folder, 'server') } });
  onTestFinished(() => server.close());
  const master = await launch('master', folder, server.url, clock);
  const engineer = await launch('engineer', folder, server.url, clock);
  const [office, van] = [master.client, engineer.client];
  onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
  return { server, clock, master, engineer, office, van };
}
