import { expect, test } from 'vitest';
import { newCompany } from '../support/device';
import type { Backend } from '../support/servers';

const CHANGES = ['message.new', 'message.read', 'cert.changed', 'record.changed'];

/** On PostgreSQL the master and the engineer are on different instances. */
export function realtimeContract(backend: Backend) {
  const connectedTeam = async () => {
    const master = await newCompany(backend.shared.url);
    const engineer = await master.hire('engineer', backend.second.url);
    const conversationId = (await master.chatWith(engineer)).id;
    const [office, van] = [await master.connect(), await engineer.connect()];
    const [{ cursor }] = [await office.next('ready'), await van.next('ready')];
    return { master, engineer, office, van, cursor, conversationId };
  };

  test('a change reaches another device with its records and an unbroken cursor', async () => {
    const { engineer, office, cursor } = await connectedTeam();
    const pending = await engineer.save(engineer.record('certificate', { status: 'pending' }));
    const frame = await office.next('cert.changed');
    expect(frame).toMatchObject({ from: cursor, records: [pending] });

    await engineer.push(...Array.from({ length: 150 }, () => engineer.record('site')));
    const large = await office.next('record.changed', ({ from }) => from === frame.cursor);
    expect(large).toMatchObject({ records: null, cursor: (await engineer.pull()).cursor });
  });

  test('a message and its read marker are acknowledged, delivered, and not echoed', async () => {
    const { master, engineer, office, van, conversationId } = await connectedTeam();
    const message = engineer.record('message', { conversationId });
    for (const ref of [1, 2]) van.send({ type: 'message.send', ref, epoch: 1, record: message });
    const [ack, repeat] = [await van.next('ack'), await van.next('ack')];
    expect([ack.ref, repeat.ref, repeat.results]).toEqual([1, 2, ack.results]);
    expect((await office.next('message.new')).records).toMatchObject([{ ...message, seq: ack.results[0].seq }]);

    office.send({ type: 'message.read', ref: 1, epoch: 1, record: master.record('readMarker', { conversationId }) });
    expect(await van.next(CHANGES, ({ records }) => records[0].kind !== 'conversation')).toMatchObject({
      type: 'message.read',
      from: ack.cursor,
    });
    van.send({ type: 'push', ref: 3, epoch: 2, records: [] });
    expect(await van.next('refused')).toMatchObject({ ref: 3, error: 'restored' });
  });

  test('presence follows connections', async () => {
    const { master, engineer, office, van } = await connectedTeam();
    for (const line of [office, van]) {
      expect((await line.next('presence', ({ online }) => online.length === 2)).online).toEqual(
        [master.memberId, engineer.memberId].sort(),
      );
    }
    office.frames.length = 0;
    van.socket.close();
    expect((await office.next('presence')).online).toEqual([master.memberId]);
  });

  test('a new role is announced, and a removal or a sign-out closes the socket', async () => {
    const { master, engineer, office, van } = await connectedTeam();
    await master.call('PUT /members/:id/role', { params: { id: engineer.memberId }, body: { role: 'master' } });
    await van.next('standing', ({ standing }) => standing.role === 'master');
    await master.rotate(engineer.memberId);
    expect((await van.next('closed')).code).toBe(4401);
    await office.next('standing', ({ standing }) => standing.keyVersion === 2);
    await (await master.another(backend.second.url)).call('DELETE /auth/sessions');
    expect((await office.next('closed')).code).toBe(4401);
  });

  test('the in-process socket carries the same events', async () => {
    const master = await newCompany(backend.shared.url);
    const line = await (await master.another()).connect(backend.shared.openSocket());
    await line.next('ready');
    const draft = await master.save(master.record('certificate'));
    expect((await line.next('cert.changed')).records).toMatchObject([draft]);
    line.send({ type: 'ping' });
    await line.next('pong');
  });
}
