import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time';
import { sweep } from '../../src/upkeep/sweep';
import { bytes, newCompany, outcome } from '../support/device';
import { type Backend, keysOf, ownServer } from '../support/servers';

export function mediaContract(backend: Backend) {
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
