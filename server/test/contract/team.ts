import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time';
import { COMPANY_TABLES } from '../../src/models/schema';
import { Device, newCompany, outcome } from '../support/device';
import { type Backend, keysOf, ownServer } from '../support/servers';

const ROUNDS = [1, 2, 3, 4];

export function teamContract(backend: Backend) {
  const stranger = (url = backend.shared.url) => new Device(url).signIn();

  test.each(ROUNDS)('approve racing reject has one winner (%i)', async () => {
    const master = await newCompany(backend.shared.url);
    const [second, engineer] = [await master.hire('master', backend.second.url), await master.hire()];
    const pending = await engineer.save(engineer.record('certificate', { status: 'pending' }));
    const [approval, [rejection]] = await Promise.all([
      master.issue(master.edit(pending, { status: 'issued' })),
      second.push(second.edit(pending, { status: 'rejected' })),
    ]);
    expect([approval.result, rejection.result].sort()).toEqual(['conflict', 'ok']);
    const approved = approval.result === 'ok';
    expect((await engineer.find(pending.id)).status).toBe(approved ? 'issued' : 'rejected');
    expect((await master.pull()).standing.nextNumber).toBe(approved ? 2 : 1);
  });

  test.each(ROUNDS)('two people redeeming one code have one winner, who may retry (%i)', async () => {
    const master = await newCompany(backend.shared.url);
    const invite = await master.invite();
    const people = [await stranger(), await stranger(backend.second.url)];
    const bodies = await Promise.all(people.map((person) => person.redeemRequest(invite)));
    const redeem = () =>
      Promise.all(people.map((person, index) => outcome(person.call('POST /invites/redeem', { body: bodies[index] }))));
    const outcomes = await redeem();
    expect(outcomes.toSorted()).toEqual(['badInvite', 'ok']);
    expect(await redeem()).toEqual(outcomes);
    expect((await master.call('GET /members')).members).toHaveLength(2);
  });

  test.each(ROUNDS)('two invites racing for the last seat have one winner (%i)', async () => {
    const master = await newCompany(backend.shared.url);
    const second = await master.hire('master', backend.second.url);
    const [{ code }] = [await master.invite(), await master.invite()];
    expect((await Promise.all([outcome(master.invite()), outcome(second.invite())])).sort()).toEqual(['noSeats', 'ok']);
    expect((await master.call('GET /members')).seats).toEqual({ used: 5, limit: 5 });
    await master.call('DELETE /invites/:code', { params: { code } });
    expect(await outcome(master.invite())).toBe('ok');
  });

  test('an invite needs its proof, lasts 72 hours, and is not spent by a failed attempt', async () => {
    const server = await ownServer(await backend.empty());
    const master = await newCompany(server.url);
    const [invite, late] = [await master.invite(), await master.invite()];
    const joiner = await stranger(server.url);
    expect(await outcome(joiner.redeem({ ...invite, proof: randomUUID() }))).toBe('badInvite');
    expect(await outcome((await newCompany(server.url)).redeem(invite))).toBe('alreadyMember');
    const body = await joiner.redeemRequest(invite);
    const asMaster = { ...body, member: { ...body.member, id: master.memberId, author: master.memberId } };
    expect(await outcome(joiner.call('POST /invites/redeem', { body: asMaster }))).toBe('invalid');

    server.travel(71 * HOUR_MS);
    await joiner.redeem(invite);
    server.travel(2 * HOUR_MS);
    expect(await outcome((await stranger(server.url)).redeem(late))).toBe('badInvite');
    expect((await master.call('GET /members')).seats.used).toBe(2);
  });

  test('a removal ends sessions and invites and retires the key, all or nothing', async () => {
    const master = await newCompany(backend.shared.url);
    const leaver = await master.hire();
    const early = await master.rotateRequest(leaver.memberId);
    const stayer = await master.hire();
    const invite = await master.invite();
    const rotate = (body: unknown) => outcome(master.call('POST /keys/rotate', { body }));
    const body = await master.rotateRequest(leaver.memberId);
    expect(await rotate(early)).toBe('staleRoster');
    expect(await rotate({ ...body, recipients: [master.memberId, leaver.memberId] })).toBe('staleRoster');
    expect(await outcome(leaver.pull())).toBe('ok');

    expect([await rotate(body), await rotate(body)]).toEqual(['ok', 'ok']);
    expect(await rotate(await master.rotateRequest())).toBe('staleKey');
    expect(await outcome(leaver.pull())).toBe('unauthorised');
    expect(await outcome((await leaver.signIn()).pull())).toBe('noCompany');
    expect(await outcome(leaver.redeem(invite))).toBe('badInvite');
    expect(await stayer.push(stayer.record('site'))).toEqual([{ result: 'staleKey', keyVersion: 2 }]);

    master.keyVersion = 2;
    await master.rotate();
    const versionsFrom = async (from: number) =>
      (await stayer.call('GET /keys/rotations', { query: { from } })).records.map(({ keyVersion }) => keyVersion);
    expect([await versionsFrom(1), await versionsFrom(2), await versionsFrom(3)]).toEqual([[1, 2], [2], []]);
  });

  test('an engineer replaces their recovery code, which ends their other sessions', async () => {
    const master = await newCompany(backend.shared.url);
    const engineer = await master.hire();
    const tablet = await engineer.another();
    const member = engineer.edit(await engineer.find(engineer.memberId), { keyVersion: 2 });
    const body = { ...(await engineer.rotateRequest()), replace: { wrappedRing: 'new ring', member } };
    await engineer.call('POST /keys/rotate', { body });
    expect((await engineer.call('GET /account')).membership).toMatchObject({
      wrappedRing: 'new ring',
      standing: { keyVersion: 2 },
    });
    expect((await master.find(engineer.memberId)).op).toBe(member.op);
    expect(await outcome(tablet.pull())).toBe('unauthorised');
  });

  test("a re-invite works only for the member's own sign-in, keeps their seat, and owes a rotation", async () => {
    const master = await newCompany(backend.shared.url);
    const lost = await master.hire();
    for (let seat = 3; seat <= 5; seat++) await master.invite();
    const invite = await master.invite('master', lost.memberId);
    const [found, other] = [await lost.another(), await stranger()];
    const body = await found.redeemRequest(invite);
    for (const route of ['POST /invites/look-up', 'POST /invites/redeem'] as const)
      expect(await outcome(other.call(route, { body }))).toBe('badInvite');

    await found.redeem(invite);
    expect(found.memberId).toBe(lost.memberId);
    expect((await found.pull()).standing).toMatchObject({ role: 'engineer', rotationOwed: true });
    expect(await outcome(lost.pull())).toBe('unauthorised');
    await master.rotate();
    expect((await found.pull()).standing.rotationOwed).toBe(false);
  });

  test('a company always keeps a master', async () => {
    const master = await newCompany(backend.shared.url);
    const second = await master.hire('master', backend.second.url);
    const demote = (device: Device) =>
      outcome(device.call('PUT /members/:id/role', { params: { id: device.memberId }, body: { role: 'engineer' } }));
    const outcomes = await Promise.all([master, second].map(demote));
    expect(outcomes.toSorted()).toEqual(['lastMaster', 'ok']);
    expect(await outcome((outcomes[0] === 'ok' ? second : master).call('DELETE /account'))).toBe('lastMaster');
  });

  test('a downgrade needs free seats and an empty queue, and Solo has no approval or messages', async () => {
    const master = await newCompany(backend.shared.url, 'team');
    const engineer = await master.hire();
    const chat = await master.chatWith(engineer);
    const pending = await engineer.save(engineer.record('certificate', { status: 'pending' }));
    const choose = (plan: string) => outcome(master.call('PUT /company/plan', { body: { plan } }));
    expect([await choose('solo'), await choose('small'), await choose('business')]).toEqual([
      'noSeats',
      'queueNotEmpty',
      'ok',
    ]);
    await master.save(master.edit(pending, { status: 'issued' }));
    await master.rotate(engineer.memberId);
    expect(await choose('solo')).toBe('ok');
    const refused = await master.push(
      master.record('certificate', { status: 'pending' }),
      master.record('message', { conversationId: chat.id }),
    );
    expect(refused.map(({ reason }) => reason)).toEqual(['plan', 'plan']);
  });

  test("deleting an engineer's account erases their identity, messages and backups, and leaves their certificates", async () => {
    const master = await newCompany(backend.shared.url);
    const engineer = await master.hire();
    const [photo, voice] = [randomUUID(), randomUUID()];
    const conversationId = (await engineer.chatWith(master)).id;
    const certificate = await engineer.save(engineer.record('certificate', { status: 'pending', media: [photo] }));
    const theirs = await engineer.save(engineer.record('message', { conversationId, media: [voice] }));
    const reply = await master.save(master.record('message', { conversationId }));
    await Promise.all([engineer.upload(photo), engineer.upload(voice), engineer.backUp([voice])]);

    await engineer.call('DELETE /account');
    for (const id of [theirs.id, engineer.memberId])
      expect(await master.find(id)).toMatchObject({ deleted: true, sealed: new Uint8Array(), media: [] });
    for (const kept of [certificate, reply]) expect(await master.find(kept.id)).toMatchObject(kept);
    expect(await keysOf(backend.shared.context.media, master.companyId)).toEqual([`${master.companyId}/${photo}`]);
    expect((await master.pull()).standing.rotationOwed).toBe(true);
    expect(await outcome(engineer.pull())).toBe('unauthorised');
    expect((await (await engineer.signIn()).call('GET /account')).membership).toBeNull();
  });

  test('deleting a company leaves no row, file or journal entry of it, and spares others', async () => {
    const { db, media, journal } = backend.shared.context;
    const [master, neighbour] = [await newCompany(backend.shared.url), await newCompany(backend.shared.url)];
    const engineer = await master.hire();
    const photo = randomUUID();
    await master.save(
      master.edit(await master.save(master.record('certificate')), { status: 'issued', media: [photo] }),
    );
    await Promise.all([master.upload(photo), master.chatWith(engineer), master.invite(), engineer.backUp([photo])]);

    await master.call('DELETE /company');
    for (const table of [...COMPANY_TABLES, 'chores'] as const) {
      expect(
        await db.selectFrom(table).selectAll().where('company_id', '=', master.companyId).execute(),
        table,
      ).toEqual([]);
    }
    expect(await keysOf(media, master.companyId)).toEqual([]);
    expect(await keysOf(journal, master.companyId)).toEqual([`${master.companyId}/state`]);
    expect([await outcome(master.pull()), await outcome(engineer.pull())]).toEqual(['unauthorised', 'unauthorised']);
    expect((await neighbour.pull()).records).toHaveLength(2);
    const { companyId } = master;
    const body = {
      ...(await master.signIn()).setUpRequest(),
      companyId,
      records: [master.record('member', { companyId })],
    };
    expect(await outcome(master.call('POST /company', { body }))).toBe('invalid');
  });
}
