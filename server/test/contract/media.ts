import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '@hvac/core/protocol/limits';
import { DAY_MS } from '../../src/time';
import { sweep } from '../../src/upkeep/sweep';
import { bytes, newCompany, outcome } from '../support/device';
import { type Backend, keysOf, ownServer } from '../support/servers';

/** A file that a record names, and the way to send some of it. */
async function inPieces(master, size = 30_000) {
  const [id, content] = [randomUUID(), bytes(size)];
  await master.save(master.record('certificate', { media: [id] }));
  const send = async (start, end, { by = master, upload = 'first' } = {}) =>
    (await by.call('POST /media/pieces', { query: { id, size, start, upload }, body: content.slice(start, end) }))
      .missing;
  return { id, content, send };
}

export function mediaContract(backend: Backend) {
  test('pieces make a file in any order, overlapping and through any instance, and then go', async () => {
    const master = await newCompany(backend.shared.url);
    const { id, content, send } = await inPieces(master);
    expect(await send(10_000, 20_000)).toEqual([
      [0, 10_000],
      [20_000, 30_000],
    ]);
    expect(await send(0, 15_000, { by: await master.another(backend.second.url) })).toEqual([[20_000, 30_000]]);
    expect(await send(12_000, 13_000)).toEqual([[20_000, 30_000]]);
    expect(await outcome(master.download(id))).toBe('notFound');
    await Promise.all([send(20_000, 30_000), send(19_000, 30_000)]);
    expect(await send(0, 1)).toEqual([]);
    expect(await master.download(id)).toEqual(content);
    expect(await master.call('GET /media/:key/sha256', { params: { key: id } })).toEqual({
      sha256: createHash('sha256').update(content).digest('hex'),
    });
    expect(await keysOf(backend.shared.context.media, master.companyId)).toHaveLength(1);
  });

  test('a file can be fetched in parts, up to its end and past it', async () => {
    const master = await newCompany(backend.shared.url);
    const { id, content, send } = await inPieces(master);
    await send(0, 30_000);
    const part = (query) => master.call('GET /media/:key', { params: { key: id }, query });
    for (const start of [0, 1, 20_000, 29_999, 30_000, 40_000])
      expect(await part({ start, bytes: 10_000 })).toEqual(content.slice(start, start + 10_000));
    expect(await outcome(part({ start: -1 }))).toBe('invalid');
  });

  test("a piece joins no other sealing's or member's, and meets the rules of a whole file", async () => {
    const master = await newCompany(backend.shared.url);
    const { id, send } = await inPieces(master);
    await send(0, 20_000);
    expect(await send(20_000, 30_000, { upload: 'second' })).toEqual([[0, 20_000]]);
    expect(await send(20_000, 30_000, { by: await master.hire() })).toEqual([[0, 20_000]]);
    const piece = (query) =>
      outcome(
        master.call('POST /media/pieces', { query: { id, size: 99, start: 0, upload: 'a', ...query }, body: bytes(9) }),
      );
    expect([await piece({ id: randomUUID() }), await piece({ start: 91 }), await piece({ size: 2 ** 27 })]).toEqual([
      'unreferenced',
      'invalid',
      'invalid',
    ]);
  });

  test('a piece that storage lost is asked for again, and unfinished uploads are bounded and swept', async () => {
    const server = await ownServer(await backend.empty());
    const { media, db } = server.context;
    const master = await newCompany(server.url);
    const [first, second] = [await inPieces(master), await inPieces(master)];
    await first.send(0, 20_000);
    await media.remove((await keysOf(media))[0]);
    expect(await first.send(20_000, 30_000)).toEqual([[0, 20_000]]);
    expect(await first.send(0, 20_000)).toEqual([]);
    expect(await master.download(first.id)).toEqual(first.content);

    await second.send(0, 100, { upload: 'huge' });
    await db.updateTable('pieces').set({ bytes: LIMITS.unfinishedBytes }).execute();
    await second.send(0, 100);
    expect(await keysOf(media)).toHaveLength(2);
    server.travel(8 * DAY_MS);
    await sweep(server.context);
    expect(await keysOf(media)).toEqual([`${master.companyId}/${first.id}`]);
  });

  test('a file follows its record, is written once, and is read through any instance', async () => {
    const master = await newCompany(backend.shared.url);
    const [id, other, content] = [randomUUID(), randomUUID(), bytes(20_000)];
    expect(await outcome(master.upload(id))).toBe('unreferenced');
    await master.save(master.record('certificate', { media: [id, other, id] }));
    expect(await master.upload(id, content)).toEqual({ key: id });
    expect(await master.upload(id, bytes(900_000))).toEqual({ key: id });
    expect(await (await master.another(backend.second.url)).download(id)).toEqual(content);
    expect(await master.call('POST /media/missing', { body: { ids: [id, other] } })).toEqual({ ids: [other] });
  });

  test("naming a chat's file in a record of one's own neither takes its id nor opens it", async () => {
    const master = await newCompany(backend.shared.url);
    const [sender, outsider] = [await master.hire(), await master.hire()];
    const id = randomUUID();
    await sender.save(sender.record('message', { conversationId: (await sender.chatWith(master)).id, media: [id] }));
    await outsider.save(outsider.record('certificate', { media: [id] }));
    expect([await outcome(outsider.upload(id)), await outcome(outsider.upload(id, bytes(), randomUUID()))]).toEqual([
      'unreferenced',
      'invalid',
    ]);
    await sender.upload(id);
    expect([await outcome(master.download(id)), await outcome(outsider.download(id))]).toEqual(['ok', 'notFound']);
  });

  test('the last three backups are kept, and an incomplete one displaces none', async () => {
    const master = await newCompany(backend.shared.url);
    const made = [];
    for (let count = 0; count < 4; count++) made.unshift(await master.backUp());
    const keep = (id: string, parts: string[]) =>
      outcome(master.call('POST /backups', { body: { id, parts, media: [] } }));
    expect(await keep(randomUUID(), [randomUUID()])).toBe('incomplete');
    expect(await keep(randomUUID(), made[0].parts)).toBe('incomplete');
    expect(await keep(made[0].id, made[0].parts)).toBe('ok');
    expect((await master.call('GET /backups')).backups).toEqual(made.slice(0, 3));
    expect(made[0].bytes).toBe(80);
    expect(await keysOf(backend.shared.context.media, master.companyId)).toHaveLength(6);
  });

  test('the sweep deletes only files that no record or kept backup has named for a week', async () => {
    const server = await ownServer(await backend.empty());
    const master = await newCompany(server.url);
    const [kept, dropped, backedUp, namedAgain, abandonedPart] = Array.from({ length: 5 }, () => randomUUID());
    const draft = await master.save(master.record('certificate', { media: [kept, dropped, backedUp, namedAgain] }));
    for (const id of draft.media) await master.upload(id);
    await master.upload(abandonedPart, bytes(), randomUUID());
    const { parts } = await master.backUp([backedUp]);
    await master.save(master.edit(draft, { media: [kept] }));

    for (const days of [0, 6]) {
      server.travel(days * DAY_MS);
      await sweep(server.context);
    }
    expect(await keysOf(server.context.media)).toHaveLength(7);
    await master.save(master.record('certificate', { media: [namedAgain] }));
    server.travel(2 * DAY_MS);
    await sweep(server.context);
    expect(await keysOf(server.context.media)).toEqual(
      [kept, backedUp, namedAgain, ...parts].map((id) => `${master.companyId}/${id}`).sort(),
    );
  });
}
