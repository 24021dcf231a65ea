import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bytes, newCompany, outcome } from './support/device';
import { expectNoFailures, keysOf, ownServer, scratchFolder } from './support/servers';
import { startS3 } from './support/services';

let s3: Awaited<ReturnType<typeof startS3>>;
beforeAll(async () => void (s3 = await startS3()), 120_000);
afterAll(() => s3?.stop());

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
