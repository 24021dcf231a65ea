import { randomUUID as uuid } from 'node:crypto';
import { expect, it } from 'vitest';
import { localClient } from '../../test/support/localClient';

it('sweeps away a file only once it is a week old and nothing names it', async () => {
  let days = 0;
  const { media, records } = await localClient({ clock: { now: () => new Date(Date.now() + days * 86_400_000) } });
  const add = () => media.add(Uint8Array.of(1), 'application/pdf');
  const [named, stray] = [await add(), await add()];
  await records.put('jobItem', uuid(), { jobId: uuid(), addedAt: '', type: 'document', name: 'Manual', file: named });
  days = 8;
  const recent = await add();
  await media.sweep();
  expect(await Promise.all([named, stray, recent].map(({ id }) => media.isOnDevice(id)))).toEqual([true, false, true]);
});

it('refuses an empty file and one that the server would not take', async () => {
  const { media } = await localClient();
  await expect(media.add(new Uint8Array(), 'text/plain')).rejects.toThrow('That file is empty.');
  await expect(media.add(new Uint8Array(64 * 2 ** 20), 'text/plain')).rejects.toThrow('Files can be up to 64 MB.');
});
