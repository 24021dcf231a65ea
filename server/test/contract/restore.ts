import { randomUUID } from 'node:crypto';
import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time';
import { bytes, Device, newCompany, outcome } from '../support/device';
import { type Backend, expectNoFailures, keysOf, ownServer, scratchFolder } from '../support/servers';

export function restoreContract(backend: Backend) {
  async function firm() {
    const [JOURNAL_DIR, backup] = [scratchFolder(), scratchFolder()];
    const server = await ownServer({ ...(await backend.empty()), JOURNAL_DIR });
    const master = await newCompany(server.url);
    const engineer = await master.hire();
    const restore = async () => {
      const report = await server.restore(backup);
      await Promise.all([master.signIn(), engineer.signIn()]);
      return report;
    };
    return { server, master, engineer, backup, restore, JOURNAL_DIR };
  }

  test('after losing everything but a backup and the journal, no number, removal or deletion is undone', async () => {
    const { server, master, engineer, backup, JOURNAL_DIR } = await firm();
    const [leaver, eraser, closed] = [await master.hire(), await master.hire(), await newCompany(server.url)];
    const [photo, voice, content] = [randomUUID(), randomUUID(), bytes()];
    const pending = await engineer.save(engineer.record('certificate', { status: 'pending', media: [photo] }));
    const message = await eraser.save(
      eraser.record('message', { conversationId: (await eraser.chatWith(master)).id, media: [voice] }),
    );
    await Promise.all([engineer.upload(photo, content), eraser.upload(voice), closed.backUp(), leaver.backUp()]);
    const invite = await master.invite();
    await server.backUp(backup);

    const issued = await master.save(master.edit(pending, { status: 'issued' }));
    await eraser.call('DELETE /account');
    await master.rotate(leaver.memberId);
    const joiner = await master.hire();
    await closed.call('DELETE /company');
    const founder = await newCompany(server.url, 'solo');
    await founder.issue();
    await server.close();

    const next = await ownServer({ ...(await backend.empty()), JOURNAL_DIR });
    expect(await next.restore(backup)).toEqual({ companies: 2, unconfirmed: [], missingFiles: 0 });
    master.url = next.url;
    expect(await outcome(master.pull())).toBe('unauthorised');
    await master.signIn();
    for (const gone of [leaver, eraser, closed])
      expect(await outcome((await gone.another(next.url)).pull())).toBe('noCompany');
    expect(await outcome((await new Device(next.url).signIn()).redeem(invite))).toBe('badInvite');
    expect(await (await joiner.another(next.url)).find(issued.id)).toMatchObject(issued);
    expect(await master.find(message.id)).toMatchObject({ deleted: true });
    expect(await keysOf(next.context.media)).toEqual([`${master.companyId}/${photo}`]);
    expect(await master.download(photo)).toEqual(content);
    expect((await master.call('GET /keys/rotations', { query: { from: 1 } })).records).toHaveLength(1);
    expect((await master.issue(issued)).issue).toEqual(issued.issue);
    for (const who of [master, await founder.another(next.url)])
      expect((await who.issue()).issue.number).toBe('PC-2027-00002');
    expectNoFailures(next);
  });

  test('devices send back what was lost, in any order, and a fork is a conflict', async () => {
    const { server, master, engineer, backup, restore } = await firm();
    const [first, forked] = [await master.save(master.record('customer')), await master.save(master.record('site'))];
    await server.backUp(backup);
    const second = await engineer.save(engineer.edit(first));
    const third = await master.save(master.edit(second));
    const lostFork = await engineer.save(engineer.edit(forked));
    const [draftPhoto, issuedPhoto] = [randomUUID(), randomUUID()];
    const draft = await engineer.save(engineer.record('certificate', { media: [draftPhoto] }));
    await master.save(master.record('certificate', { status: 'issued', media: [issuedPhoto] }));
    await Promise.all([engineer.upload(draftPhoto), master.upload(issuedPhoto)]);
    const { cursor } = await master.pull();
    const line = await master.connect();
    await line.next('ready');

    await restore();
    expect((await line.next('closed')).code).toBe(1012);
    expect(await outcome(master.call('POST /sync/push', { body: { epoch: 1, records: [] } }))).toBe('restored');
    expect((await master.pull(cursor)).records.map(({ id }) => id)).toContain(master.companyId);

    const newFork = await master.save(master.edit(forked));
    expect(newFork.seq).toBeGreaterThan(draft.seq);
    expect((await master.resend(forked, third)).map(({ result }) => result)).toEqual(['ok', 'ok']);
    const fourth = await master.save(master.edit(third));
    expect(await engineer.resend(second, lostFork, draft)).toMatchObject([
      { result: 'ok' },
      { result: 'conflict', current: { op: newFork.op } },
      { result: 'ok' },
    ]);
    expect((await engineer.find(first.id)).op).toBe(fourth.op);
    expect(await master.find(draft.id)).toMatchObject(draft);

    const missing = async () =>
      (await engineer.call('POST /media/missing', { body: { ids: [draftPhoto, issuedPhoto] } })).ids;
    expect(await missing()).toEqual([draftPhoto]);
    await engineer.upload(draftPhoto);
    expect(await missing()).toEqual([]);

    // The same backup again: versions from both lost epochs come back.
    await restore();
    await engineer.resend(second);
    await master.resend(third, fourth);
    expect((await engineer.find(first.id)).op).toBe(fourth.op);
  });

  test('a resend forges nothing', async () => {
    const { server, master, engineer, backup, restore } = await firm();
    const conversationId = (await master.chatWith(engineer)).id;
    const issued = await master.save(master.record('certificate', { status: 'issued' }));
    const [draft, company] = [await master.save(master.record('certificate')), await master.find(master.companyId)];
    await server.backUp(backup);
    await restore();
    const { cursor } = await master.pull();

    const lost = (record: object) => ({ issue: null, ...record, seq: 500 });
    await engineer.resend(
      lost({ ...issued, op: randomUUID(), id: randomUUID() }),
      lost(master.record('certificate', { status: 'issued' })),
      lost(engineer.edit(issued, { status: 'draft' })),
      lost(master.edit(draft)),
      ...[{ status: 'rejected' }, { status: null, deleted: true }].map((move) => lost(engineer.edit(draft, move))),
      ...[master, engineer].map((author) => lost(author.edit(company))),
      lost(master.record('message', { conversationId })),
      lost(master.record('member')),
      lost(engineer.record('keyRotation')),
      { ...lost(master.record('site')), seq: Number.MAX_SAFE_INTEGER },
    );
    await master.resend(lost(master.edit(issued, { status: 'draft' })));
    server.travel(91 * DAY_MS);
    await engineer.resend(lost(master.record('customer')));
    expect((await master.pull(cursor)).records).toEqual([]);
  });

  test('without the journal, a company waits until a master confirms its members, keys and last number', async () => {
    const { server, master, engineer, backup, restore, JOURNAL_DIR } = await firm();
    const leaver = await master.hire();
    await server.backUp(backup);
    await master.rotate(leaver.memberId);
    const { records: rotations } = await master.call('GET /keys/rotations', { query: { from: 1 } });
    await master.issue();
    const issued = await master.save(master.record('certificate', { status: 'issued' }));
    rmSync(join(JOURNAL_DIR, master.companyId), { recursive: true });

    // Restoring twice must not mistake the journal that the first restore wrote for a complete one.
    for (let time = 0; time < 2; time++) expect((await restore()).unconfirmed).toEqual([master.companyId]);
    await leaver.signIn();
    for (const attempt of [
      () => leaver.pull(),
      () => master.issue(),
      () => master.push(),
      () => master.resend(),
      () => master.invite(),
    ]) {
      expect(await outcome(attempt())).toBe('unconfirmed');
    }
    const body = { memberIds: [master.memberId, engineer.memberId], lastNumber: 1, rotations };
    expect(await outcome(engineer.call('POST /company/confirm', { body }))).toBe('forbidden');
    expect(await master.call('POST /company/confirm', { body })).toMatchObject({
      unconfirmed: false,
      keyVersion: 2,
      rotationOwed: true,
    });
    expect(await outcome(leaver.pull())).toBe('unauthorised');

    engineer.keyVersion = master.keyVersion = 2;
    await engineer.resend(issued);
    expect(await master.find(issued.id)).toMatchObject(issued);
    expect((await master.issue()).issue.number).toBe('PC-2027-00003');
  });

  const fromCopy = (who: Device, { companyId }: Device) => {
    const request = who.setUpRequest();
    who.companyId = companyId;
    const records = [who.record('member'), who.record('company')];
    return { body: { ...request, companyId, records, copyEpoch: 1 } };
  };

  test('a company that only the journal knows of cannot be set up again, so its numbers and keys wait for the restore', async () => {
    const { server, master, backup, JOURNAL_DIR } = await firm();
    await server.backUp(backup);
    await master.issue();
    await server.close();

    const next = await ownServer({ ...(await backend.empty()), JOURNAL_DIR });
    const who = await master.another(next.url);
    const { body } = fromCopy(who, master);
    expect(await outcome(who.call('POST /company', { body }))).toBe('companyKnown');
    expect(await outcome(who.call('POST /company', { body: { ...body, copyEpoch: undefined } }))).toBe('invalid');
    expect((await next.restore(backup)).unconfirmed).toEqual([]);
    expect((await (await who.signIn()).issue()).issue.number).toBe('PC-2027-00002');
  });

  test('a backup from before a company was brought back from a saved copy gives it nothing under its old key', async () => {
    const { server, master, backup } = await firm();
    const old = await master.save(master.record('customer'));
    await server.backUp(backup);

    const next = await ownServer({ ...(await backend.empty()), JOURNAL_DIR: scratchFolder() });
    const who = await master.another(next.url);
    who.take(await who.call('POST /company', fromCopy(who, master)));
    const issued = await who.save(who.record('certificate', { status: 'issued' }));
    await expect(next.restore(backup)).rejects.toThrow('made by another server');
    expect((await who.find(issued.id)).issue).toEqual(issued.issue);
    expect((await next.restore(backup, { otherServer: true })).unconfirmed).toEqual([]);
    await who.signIn();
    expect([await who.find(old.id), await who.find(issued.id)]).toMatchObject([undefined, issued]);
    expect((await who.issue()).issue.number).toBe('PC-2027-00002');
  });

  test('a file that has decayed in a backup is not restored, so a device can upload it again', async () => {
    const { server, master, backup, JOURNAL_DIR } = await firm();
    const [decayed, sound] = [randomUUID(), randomUUID()];
    await master.save(master.record('certificate', { media: [decayed, sound] }));
    await Promise.all([master.upload(decayed), master.upload(sound)]);
    await server.backUp(backup);
    await server.close();
    writeFileSync(join(backup, 'media', master.companyId, decayed), bytes());

    const next = await ownServer({ ...(await backend.empty()), JOURNAL_DIR });
    expect((await next.restore(backup)).missingFiles).toBe(1);
    const { ids } = await (
      await master.another(next.url)
    ).call('POST /media/missing', { body: { ids: [decayed, sound] } });
    expect(ids).toEqual([decayed]);
  });

  test('a damaged or unfinished backup is refused and changes nothing', async () => {
    const { server, master, backup } = await firm();
    await expect(server.restore(backup)).rejects.toThrow('not a finished backup');
    await server.backUp(backup);
    await expect(server.backUp(backup)).rejects.toThrow('not empty');
    appendFileSync(join(backup, 'database.sqlite'), 'x');
    await expect(server.restore(backup)).rejects.toThrow('damaged');
    expect((await master.pull()).standing.epoch).toBe(1);
  });
}
