import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { setPlan } from '../src/commands/accounts';
import { backUp } from '../src/commands/backup';
import { readManifest, restore } from '../src/commands/restore';
import { readConfig } from '../src/config/config';
import { openContext } from '../src/open';
import { placesOf, withPlaces } from '../src/storage/places';
import { newCompany } from './support/device';
import { keysOf, ownServer, scratchFolder } from './support/servers';

/** As a command does with `--data` alone. */
async function command(DATA_DIR: string, job, opening = {}) {
  const context = await openContext(readConfig({ DATA_DIR }), { now: () => new Date() }, () => undefined, opening);
  return job(context).finally(() => context.close());
}

const restoreInto = async (data: string, folder: string, options = {}) =>
  command(data, (context) => restore(context, folder, options), {
    purpose: 'restore',
    places: (await readManifest(folder)).places,
  });

test.each(['kept', 'lost'])('commands find the journal with no JOURNAL_DIR, when the database is %s', async (fate) => {
  const [DATA_DIR, JOURNAL_DIR, backup] = [scratchFolder(), scratchFolder(), scratchFolder()];
  const first = await ownServer({ DATA_DIR, JOURNAL_DIR });
  const master = await newCompany(first.url, 'solo');
  await command(DATA_DIR, (context) => setPlan(context, master.companyId, 'team', undefined));
  await command(DATA_DIR, (context) => backUp(context, backup));
  await master.issue();
  await first.close();
  if (fate === 'lost') rmSync(join(DATA_DIR, 'database.sqlite'));

  expect((await restoreInto(DATA_DIR, backup)).unconfirmed).toEqual([]);
  const device = await master.another((await ownServer({ DATA_DIR })).url);
  expect((await device.issue()).issue.number).toMatch(/-00002$/);
  expect(existsSync(join(DATA_DIR, 'journal'))).toBe(false);
});

test('a journal that is not where it was stops the server, and a new one is filled from the database', async () => {
  const [DATA_DIR, JOURNAL_DIR] = [scratchFolder(), scratchFolder()];
  const first = await ownServer({ DATA_DIR, JOURNAL_DIR });
  await (await newCompany(first.url, 'solo')).issue();
  const entries = await keysOf(first.context.journal);
  await first.close();
  rmSync(JOURNAL_DIR, { recursive: true });

  await expect(ownServer({ DATA_DIR })).rejects.toThrow(`was in ${JOURNAL_DIR}`);
  expect(await keysOf((await ownServer({ DATA_DIR, JOURNAL_DIR: scratchFolder() })).context.journal)).toEqual(entries);
});

test("what the system leaves in a journal's folder is not taken for entries", async () => {
  const [DATA_DIR, JOURNAL_DIR] = [scratchFolder(), scratchFolder()];
  const first = await ownServer({ DATA_DIR, JOURNAL_DIR });
  const master = await newCompany(first.url, 'solo');
  await first.close();
  mkdirSync(join(JOURNAL_DIR, 'lost+found'));
  for (const stray of ['lost+found/state', `${master.companyId}/.DS_Store`])
    writeFileSync(join(JOURNAL_DIR, stray), 'stray');

  const device = await master.another((await ownServer({ DATA_DIR })).url);
  expect((await device.pull()).standing.epoch).toBe(1);
});

test('a bucket is remembered without its keys, and a command that lacks them is refused', () => {
  const s3 = { S3_BUCKET: 'certs', S3_ACCESS_KEY_ID: 'key-id', S3_SECRET_ACCESS_KEY: 'secret' };
  const places = placesOf(readConfig({ DATA_DIR: 'data', ...s3 }));
  expect(JSON.stringify(places)).not.toMatch(/key-id|secret/);
  for (const purpose of [undefined, 'serve', 'restore'] as const)
    expect(() => withPlaces(readConfig({ DATA_DIR: 'data' }), places, purpose)).toThrow('the bucket certs');
});

test('a folder or journal that is in use takes no second server and no restore, until it is free', async () => {
  const [DATA_DIR, JOURNAL_DIR, backup, copy] = [scratchFolder(), scratchFolder(), scratchFolder(), scratchFolder()];
  const first = await ownServer({ DATA_DIR, JOURNAL_DIR });
  await first.backUp(backup);
  cpSync(backup, copy, { recursive: true });
  for (const attempt of [
    () => ownServer({ DATA_DIR }),
    () => ownServer({ DATA_DIR: copy }),
    () => restoreInto(DATA_DIR, backup),
  ]) {
    await expect(attempt()).rejects.toThrow('already using');
  }
  await first.close();
  expect((await restoreInto(DATA_DIR, backup)).companies).toBe(0);
});

test("another server's backup needs asking for, and the safety copy undoes it", async () => {
  const [DATA_DIR, backup] = [scratchFolder(), scratchFolder()];
  const [ours, theirs] = [await ownServer({ DATA_DIR }), await ownServer()];
  const master = await newCompany(ours.url, 'solo');
  const customer = await master.save(master.record('customer'));
  await newCompany(theirs.url);
  await theirs.backUp(backup);
  await ours.close();

  const before = readFileSync(join(DATA_DIR, 'database.sqlite'));
  await expect(restoreInto(DATA_DIR, backup)).rejects.toThrow('--other-server');
  expect(readFileSync(join(DATA_DIR, 'database.sqlite')).equals(before)).toBe(true);
  const { safetyCopy } = await restoreInto(DATA_DIR, backup, { otherServer: true });
  await restoreInto(DATA_DIR, safetyCopy, { otherServer: true });
  expect(await (await master.another((await ownServer({ DATA_DIR })).url)).find(customer.id)).toMatchObject(customer);
});
