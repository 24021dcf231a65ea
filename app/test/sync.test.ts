import { approve, reject } from '@hvac/core/certificates/transitions';
import { LIMITS } from '@hvac/core/protocol/limits';
import { unpack } from '@hvac/core/protocol/wire';
import { randomUUID as uuid } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { actor, issued, splitCertificate } from '../../core/test/certificates';
import { call } from '../src/api/client';
import { replaceRecoveryCode } from '../src/sync/account/rotation';
import { addMember, anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { interfere, interfereOnce, syncAll } from './support/network';
import { nodeDevice } from './support/nodeDevice';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const customer = (name, rest = {}) => ({ name, email: '', phone: '', notes: '', ...rest });
const draftBy = ({ memberId }, rest = {}) => ({ ...splitCertificate(), engineerId: memberId, ...rest });
const reasons = async (client) => (await client.attention.list()).map(({ reason }) => reason);
const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

async function twoDevices() {
  const master = await setUpCompany(server.url);
  const other = await anotherDevice(master);
  await other.client.sync.run();
  onTestFinished(async () => void (await Promise.all([master.client.close(), other.client.close()])));
  return [master.client, other.client, master];
}

async function team() {
  const master = await setUpCompany(server.url, { plan: 'small' });
  const engineer = await addMember(master);
  await master.client.sync.run();
  onTestFinished(async () => void (await Promise.all([master.client.close(), engineer.client.close()])));
  return [master.client, engineer.client, master];
}

async function shared(a, b, kind, body) {
  const id = uuid();
  await a.records.put(kind, id, body);
  await syncAll(a, b);
  return id;
}

describe('sending and fetching', () => {
  it('brings a second device everything, over several pages, photos included', async () => {
    const [a, b] = await twoDevices();
    await a.records.putMany(
      'customer',
      Array.from({ length: 2_100 }, (_, n) => ({ id: uuid(), body: customer(`No. ${n}`) })),
    );
    const bytes = a.randomBytes(5_000);
    const image = { ...(await a.media.add(bytes, 'image/jpeg')), width: 1, height: 1 };
    await a.records.put('certificate', uuid(), draftBy(a, { photos: [{ image, caption: '', takenAt: actor.at }] }));

    interfereOnce(a, /^\/media$/, 'loseRequest');
    expect(await a.sync.run()).toBe(false);
    expect(a.sync.status.getState()).toMatchObject({ phase: 'offline', unsent: 1 });
    expect([await a.media.unsent([image.id]), await b.media.missingOnServer([image.id])]).toEqual([
      [image.id],
      [image.id],
    ]);
    expect(await b.media.read(image.id)).toBeNull();

    await syncAll(a, b);
    expect(a.sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 0, needsAttention: 0, problem: null });
    expect(await b.records.list('customer')).toHaveLength(2_100);
    expect([await b.media.read(image.id), await b.media.isOnDevice(image.id)]).toEqual([bytes, true]);
  });

  it('keeps an edit made while the one before was on its way', async () => {
    const [a, b] = await twoDevices();
    const id = uuid();
    await a.records.put('customer', id, customer('A'));
    interfereOnce(a, /push/, () => a.records.patch('customer', id, { name: 'Ada' }));
    await a.sync.run();
    expect(await a.records.get('customer', id)).toMatchObject({ unsent: true, body: { name: 'Ada' } });
    await syncAll(a, b);
    expect([(await b.records.get('customer', id)).body.name, await reasons(a)]).toEqual(['Ada', []]);
  });

  it('seals again with the new key when it has changed since the last pull', async () => {
    const [office, van, master] = await team();
    const id = uuid();
    await van.records.put('customer', id, customer('Ada'));
    interfereOnce(van, /push/, () => replaceRecoveryCode(master));
    expect(await van.sync.run()).toBe(true);
    await office.sync.run();
    expect([van.keys.currentVersion(), (await office.records.get('customer', id)).body.name]).toEqual([2, 'Ada']);
  });

  it('keeps unsent work through a 401, and sends it after signing in again', async () => {
    const master = await setUpCompany(server.url);
    await master.client.records.put('customer', uuid(), customer('Ada'));
    await call(master.client.api, 'DELETE /auth/session');
    await master.client.sync.run();
    expect(master.client.sync.status.getState()).toMatchObject({ phase: 'unauthorised', unsent: 1 });
    const { client } = await relaunch(master, { signIn: true });
    await client.sync.run();
    expect(client.sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 0 });
  });

  it('uploads work that was queued before the trial ended', async () => {
    let days = 0;
    const clock = { now: () => new Date(Date.now() + days * 86_400_000) };
    const { client } = await setUpCompany(server.url, { device: nodeDevice({ clock }) });
    const id = uuid();
    await client.records.put('certificate', id, issued(draftBy(client)));
    days = 8;
    await expect(client.records.put('customer', uuid(), customer('Ada'))).rejects.toThrow('trial has ended');
    await client.sync.run();
    expect((await client.records.get('certificate', id)).issue.number).toMatch(/-00001$/);
  });
});

describe('numbers', () => {
  it('neither repeats nor skips one when two devices issue at once and replies are lost', async () => {
    const [a, b] = await twoDevices();
    for (const client of [a, b]) {
      for (let n = 0; n < 6; n++) await client.records.put('certificate', uuid(), issued(draftBy(client)));
      let requests = 0;
      interfere(client, (path) => (/issue/.test(path) ? ['loseReply', 'none', 'duplicate'][requests++ % 3] : 'none'));
    }
    expect((await a.records.list('certificate')).map(({ issue }) => issue)).toEqual(Array(6).fill(null));
    for (let round = 0; round < 4; round++) await Promise.all([a.sync.run(), b.sync.run()]);
    await syncAll(a, b);
    for (const client of [a, b]) {
      const counts = (await client.records.list('certificate')).map(({ issue }) => Number(issue.number.slice(-5)));
      expect(counts.sort((x, y) => x - y)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
    }
  });
});

describe('conflicts', () => {
  it.each([
    ['first', '2027-01-06T12:00:00.000Z', ['first', 'second']],
    ['second', '2027-01-06T10:00:00.000Z', ['second', 'first']],
  ])(
    'keeps the later value (the %s to arrive) in place and offers the other on both devices',
    async (_, updatedAt, [stays, offered]) => {
      const [a, b] = await twoDevices();
      const id = await shared(a, b, 'certificate', draftBy(a));
      await a.records.patch('certificate', id, { defects: 'first', updatedAt });
      await b.records.patch('certificate', id, { defects: 'second', updatedAt: '2027-01-06T11:00:00.000Z' });
      await syncAll(a, b);
      for (const client of [a, b]) {
        expect(await client.records.list('certificate')).toMatchObject([
          { body: { defects: stays, offers: [{ values: { defects: offered } }] } },
        ]);
        expect(await reasons(client)).toEqual([]);
      }
    },
  );

  it('answers a 409 on an issued certificate with a new draft', async () => {
    const [a, b] = await twoDevices();
    const id = await shared(a, b, 'certificate', draftBy(a));
    await b.records.put('certificate', id, issued(draftBy(a, { defects: 'late' })));
    interfereOnce(b, /issue/, async () => {
      await a.records.put('certificate', id, issued(draftBy(a)));
      await a.sync.run();
    });
    await b.sync.run();
    const [{ recordId }] = await b.attention.list();
    expect(await b.records.get('certificate', id)).toMatchObject({
      body: { defects: '' },
      issue: { number: expect.any(String) },
    });
    expect(await b.records.get('certificate', recordId)).toMatchObject({
      unsent: false,
      body: { status: 'draft', defects: 'late' },
    });
  });

  it('tells the master whose decision came second', async () => {
    const [office, van, master] = await team();
    const pending = issued(draftBy(van), true);
    const id = await shared(van, office, 'certificate', pending);
    const { client: laptop } = await anotherDevice(master);
    await laptop.sync.run();
    await office.records.put('certificate', id, reject(pending, actor, 'Wrong serial'));
    await laptop.records.put('certificate', id, approve(pending, actor));
    await syncAll(office, laptop, van);
    expect((await laptop.records.list('certificate')).map(({ body }) => body.status)).toEqual(['rejected']);
    expect(await reasons(laptop)).toEqual(['overtaken']);
  });

  it('merges a customer by field and shows the value that lost', async () => {
    const [a, b] = await twoDevices();
    const id = await shared(a, b, 'customer', customer('Ada'));
    await a.records.patch('customer', id, { phone: '111', email: 'ada@example.com' });
    await b.records.patch('customer', id, { phone: '222', notes: 'Side gate' });
    await syncAll(a, b);
    expect((await a.records.get('customer', id)).body).toEqual({
      name: 'Ada',
      phone: '222',
      email: 'ada@example.com',
      notes: 'Side gate',
    });
    const [clash, ...rest] = await b.attention.list();
    expect([clash, rest]).toMatchObject([{ field: 'phone', kept: '222', other: '111' }, []]);
    await b.attention.dismiss(clash.id);
    expect(await reasons(b)).toEqual([]);
  });

  it('sees no conflict with its own write whose reply was lost', async () => {
    const [a, b] = await twoDevices();
    const id = await shared(a, b, 'customer', customer('Ada'));
    await a.records.patch('customer', id, { phone: '111' });
    interfereOnce(a, /push/, 'loseReply');
    await a.sync.run();
    await a.records.patch('customer', id, { notes: 'Side gate' });
    await b.sync.run();
    await b.records.patch('customer', id, { phone: '222' });
    await syncAll(b, a);
    expect([(await b.records.get('customer', id)).body, await reasons(a)]).toMatchObject([
      { phone: '222', notes: 'Side gate' },
      [],
    ]);
  });

  it('brings back a deleted customer whom a certificate refers to, and no other', async () => {
    const [a, b] = await twoDevices();
    const [needed, drafted] = [
      await shared(a, b, 'customer', customer('Ada')),
      await shared(a, b, 'customer', customer('Bo')),
    ];
    await shared(a, b, 'certificate', draftBy(a, { customerId: drafted }));
    await b.records.put('certificate', uuid(), issued(draftBy(b, { customerId: needed })));
    for (const id of [needed, drafted]) await a.records.remove('customer', id);
    await syncAll(a, b);
    expect((await a.records.list('customer')).map(({ id }) => id)).toEqual([needed]);
  });

  it.each([
    ['a draft', (draft) => draft],
    ['an issued certificate', issued],
  ])('undoes an offline deletion when %s that refers to the record reached the server first', async (_, finish) => {
    const [a, b] = await twoDevices();
    const customerId = await shared(a, b, 'customer', customer('Ada', { notes: 'Key at reception' }));
    await a.records.remove('customer', customerId);
    await b.records.put('certificate', uuid(), finish(draftBy(b, { customerId })));
    await b.sync.run();
    await syncAll(a);
    expect((await a.records.get('customer', customerId))?.body.notes).toBe('Key at reception');
    await syncAll(b, a);
    expect(await b.records.get('customer', customerId)).toEqual(await a.records.get('customer', customerId));
  });
});

describe('refusals', () => {
  it('holds back only the refused record, which can be undone', async () => {
    const [office, van] = await team();
    await van.records.patch('company', van.companyId, { name: 'Mine now' });
    await van.records.put('certificate', uuid(), { ...issued(draftBy(van)), status: 'rejected' });
    await van.records.put('customer', 'not-a-uuid', customer('Bad id'));
    await van.records.put('customer', uuid(), customer('Too large', { notes: 'x'.repeat(LIMITS.recordBytes) }));
    const id = await shared(van, office, 'customer', customer('Ada'));
    expect((await office.records.list('customer')).map((record) => record.id)).toEqual([id]);
    expect(van.sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 4, needsAttention: 4 });
    expect((await van.attention.refusals()).get(van.companyId)).toBe('Only a master can do this.');

    for (const { recordId } of await van.attention.list()) await van.attention.discard(recordId);
    await syncAll(van, office);
    expect((await van.records.get('company', van.companyId)).body.name).toBe('Pennine Cooling');
    expect(await van.records.list('customer')).toHaveLength(1);
    expect((await office.records.list('certificate')).map(({ body }) => body.status)).toEqual(['draft']);
  });

  it('tries refused work again when the role changes', async () => {
    const [office, van] = await team();
    await van.records.patch('company', van.companyId, { name: 'Reid Cooling' });
    await van.sync.run();
    await call(office.api, 'PUT /members/:id/role', { params: { id: van.memberId }, body: { role: 'master' } });
    await syncAll(van, office);
    expect([(await office.records.get('company', van.companyId)).body.name, await reasons(van)]).toEqual([
      'Reid Cooling',
      [],
    ]);
  });

  it('keeps a message queued with no signal, fails it after five bad sends, and retries on request', async () => {
    const [office, van] = await team();
    const conversationId = await shared(van, office, 'conversation', {
      memberIds: [van.memberId, office.memberId],
      title: '',
      isGroup: false,
    });
    const id = uuid();
    await van.records.put('message', id, { conversationId, sentAt: actor.at, type: 'text', text: 'On my way' });
    for (const [lost, failed] of [
      [/./, false],
      [/push/, true],
    ]) {
      interfere(van, (path) => (lost.test(path) ? 'loseRequest' : 'none'));
      for (let round = 0; round < 5; round++) await van.sync.run();
      expect((await van.attention.refusals()).has(id)).toBe(failed);
    }
    interfere(van, () => 'none');
    await van.attention.retry(id);
    await syncAll(van, office);
    expect(await office.records.list('message')).toHaveLength(1);
  });
});

describe('the socket', () => {
  it('loses nothing when two connected devices keep changing the same records', async () => {
    const clients = (await twoDevices()).slice(0, 2);
    const customerId = await shared(...clients, 'customer', customer(''));
    const draftId = await shared(...clients, 'certificate', draftBy(clients[0]));
    const typed = [];
    await Promise.all(
      clients.map(async ({ records, sync }, device) => {
        sync.start();
        for (let key = 0; key < 40; key++) {
          const [kind, id, field] = key % 2 ? ['customer', customerId, 'notes'] : ['certificate', draftId, 'defects'];
          const word = `<${device}.${key}>`;
          typed.push(word);
          await records.transaction(async (writer) => {
            await writer.patch(kind, id, { [field]: (await writer.get(kind, id)).body[field] + word });
          });
          await new Promise((resolve) => setTimeout(resolve, key % 7));
        }
      }),
    );

    const shown = ({ records }) => records.query('SELECT id, op, payload FROM records ORDER BY id');
    await eventually(async () => {
      expect(clients.map(({ sync }) => sync.status.getState().unsent)).toEqual([0, 0]);
      expect(await shown(clients[0])).toEqual(await shown(clients[1]));
    });
    const kept = JSON.stringify([
      await shown(clients[0]),
      await Promise.all(clients.map(({ attention }) => attention.list())),
    ]);
    expect(typed.filter((word) => !kept.includes(word))).toEqual([]);
  });

  it('carries changes, messages and presence, and catches up after it drops', async () => {
    const [sockets, sent] = [[], []];
    const device = nodeDevice();
    const openSocket = (url) => {
      const socket = device.openSocket(url);
      const send = socket.send.bind(socket);
      socket.send = (bytes) => (sent.push(unpack(bytes).type), send(bytes));
      return (sockets.push(socket), socket);
    };
    const master = await setUpCompany(server.url, { plan: 'small' });
    const [office, van] = [master.client, (await addMember(master, { device: { ...device, openSocket } })).client];
    onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
    for (const client of [office, van]) client.sync.start();
    await eventually(() =>
      expect([office.sync.presence.getState().size, van.sync.presence.getState().size]).toEqual([2, 2]),
    );

    const conversationId = uuid();
    for (const [kind, id, body] of [
      ['conversation', conversationId, { memberIds: [van.memberId, office.memberId], title: '', isGroup: false }],
      ['message', uuid(), { conversationId, sentAt: actor.at, type: 'text', text: 'On site' }],
      ['readMarker', uuid(), { conversationId, readToSeq: 1 }],
      ['certificate', uuid(), draftBy(van)],
    ]) {
      await van.records.put(kind, id, body);
      await eventually(async () => expect(await office.records.get(kind, id)).not.toBeNull());
    }
    expect(sent.filter((type) => type !== 'ping')).toEqual(['auth', 'push', 'message.send', 'message.read', 'push']);

    sockets[0].terminate();
    const id = uuid();
    await office.records.put('customer', id, customer('Ada'));
    await eventually(async () => expect(await van.records.get('customer', id)).not.toBeNull());
    await eventually(() => expect([sockets.length, van.sync.status.getState().phase]).toEqual([2, 'synced']));

    await call(van.api, 'DELETE /auth/session');
    await eventually(() => expect(van.sync.status.getState().phase).toBe('unauthorised'));
  });
});
