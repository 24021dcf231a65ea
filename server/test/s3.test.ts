import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendFile, setFreeMb } from './contract/operator';
import { bytes, newCompany, outcome } from './support/device';
import { expectNoFailures, keysOf, ownServer, scratchFolder } from './support/servers';
import { startPostgres, startS3 } from './support/services';

let s3: Awaited<ReturnType<typeof startS3>>;
let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => void ([s3, postgres] = await Promise.all([startS3(), startPostgres()])), 120_000);
afterAll(() => Promise.all([s3?.stop(), postgres?.stop()]));

test('media and the journal live in the bucket, through a backup, a restore and a deletion', async () => {
  const [DATA_DIR, backup] = [scratchFolder(), scratchFolder()];
  const server = await ownServer({ ...s3.settings, DATA_DIR });
  const master = await newCompany(server.url);
  const [early, late, content] = [randomUUID(), randomUUID(), bytes(9_000_000)];
  await master.save(master.record('certificate', { media: [early] }));
  await master.upload(early, content);
  await server.backUp(backup);
  await master.save(master.record('certificate', { status: 'issued', media: [late] }));
  await master.upload(late, bytes(77));
  await server.context.media.remove(`${master.companyId}/${early}`);
  expect(await outcome(master.download(early))).toBe('notFound');

  const next = await ownServer(s3.settings);
  expect(await next.restore(backup)).toEqual({ companies: 1, unconfirmed: [], missingFiles: 0 });
  const restored = await master.another(next.url);
  expect(Buffer.compare(await restored.download(early), content)).toBe(0);
  expect(await restored.download(late)).toHaveLength(77);
  expect((await restored.issue()).issue.number).toBe('PC-2027-00002');

  await restored.call('DELETE /company');
  expect(await keysOf(next.context.media)).toEqual([]);
  expect(await keysOf(next.context.journal)).toEqual([`${master.companyId}/state`]);
  [server, next].forEach(expectNoFailures);
});

test('pieces sent through two instances are joined in the bucket, even after one is lost', async () => {
  const settings = { ...s3.settings, DATABASE_URL: await postgres.newDatabase() };
  const [one, two] = [await ownServer(settings), await ownServer(settings)];
  const master = await newCompany(one.url);
  const [id, content, elsewhere] = [randomUUID(), bytes(300_000), await master.another(two.url)];
  await master.save(master.record('certificate', { media: [id] }));
  const send = (by, start) =>
    by.call('POST /media/pieces', {
      query: { id, size: content.length, start, upload: 'a' },
      body: content.slice(start, start + 100_000),
    });
  await send(master, 100_000);
  await one.context.media.remove((await keysOf(one.context.media, master.companyId))[0]);
  await send(elsewhere, 0);
  expect(await send(master, 200_000)).toEqual({ missing: [[100_000, 200_000]] });
  expect(await send(elsewhere, 100_000)).toEqual({ missing: [] });
  expect(Buffer.compare(await master.download(id), content)).toBe(0);
  const part = await master.call('GET /media/:key', { params: { key: id }, query: { start: 7, bytes: 100 } });
  expect(part).toEqual(content.slice(7, 107));
  expect(await keysOf(one.context.media, master.companyId)).toHaveLength(1);
  [one, two].forEach(expectNoFailures);
});

test("files in a bucket are bounded by the day, and not by the database's disk", async () => {
  const master = await newCompany(
    (await ownServer({ ...s3.settings, DATA_DIR: scratchFolder(), DAILY_FILES_MB: '1' })).url,
  );
  setFreeMb(1_000);
  expect([await sendFile(master, 1_000_000), await sendFile(master)]).toEqual(['ok', 'noRoom']);
  await master.call('DELETE /company');
});

test('an upload that is cut short stores nothing', async () => {
  const { media } = (await ownServer(s3.settings)).context;
  const key = `${randomUUID()}/${randomUUID()}`;
  async function* cutShort() {
    yield bytes(100_000);
    throw new Error('The signal went');
  }
  await expect(media.put(key, Readable.from(cutShort()), 200_000)).rejects.toThrow();
  expect(await media.get(key)).toBeNull();
});

test('a wrong bucket or key stops the server at start', async () => {
  for (const wrong of [{ S3_BUCKET: 'another' }, { S3_SECRET_ACCESS_KEY: 'wrong' }]) {
    await expect(ownServer({ ...s3.settings, ...wrong })).rejects.toThrow('S3_BUCKET: cannot open');
  }
});
