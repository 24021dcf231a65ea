import { customerKind } from '@hvac/core/customers/kinds';
import { pack, unpack } from '@hvac/core/protocol/wire';
import { randomUUID as uuid } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { issued, splitCertificate } from '../../core/test/certificates';
import { call } from '../src/api/client';
import { UpdateNeeded } from '../src/data/errors';
import { sealVersion } from '../src/sync/seal';
import { anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { push, sealAs } from './support/laterRelease';
import { syncAll } from './support/network';
import { nodeCipher } from './support/nodeDevice';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const customer = (name) => ({ name, email: '', phone: '', notes: '' });
const reasons = async (client) => (await client.attention.list()).map(({ reason }) => reason);

/** Changes the next page that the client pulls. */
function alterPull(client, alter) {
  const id = client.api.interceptors.response.use((response) => {
    client.api.interceptors.response.eject(id);
    const page = unpack(response.data);
    return { ...response, data: pack({ ...page, records: alter(page.records) }) };
  });
}

it('sets aside what it cannot read, takes the rest, and recovers when a good version comes', async () => {
  const { client } = await setUpCompany(server.url);
  const [wrongKey, wrongShape, good] = [uuid(), uuid(), uuid()];
  const payload = (body) => ({ schema: 1, edits: { other: 1 }, body });
  const otherKeys = { currentVersion: () => 1, key: () => nodeCipher.randomBytes(32) };
  const bad = await sealAs(client, 'customer', wrongKey, payload(customer('Ada')), null, otherKeys);
  await push(client, [
    bad,
    await sealAs(client, 'unit', wrongShape, payload({ siteId: uuid() })),
    await sealAs(client, 'customer', good, payload(customer('Bo'))),
  ]);
  expect(await client.sync.run()).toBe(true);
  expect((await client.records.list('customer')).map(({ id }) => id)).toEqual([good]);
  for (const { id } of await client.attention.list()) await client.attention.dismiss(id);
  expect(await reasons(client)).toEqual(['unreadable', 'unreadable']);

  await push(client, [await sealAs(client, 'customer', wrongKey, payload(customer('Ada')), bad.op)]);
  await client.sync.run();
  expect((await client.attention.list()).map(({ recordId }) => recordId)).toEqual([wrongShape]);
});

it.each([
  ['id', uuid()],
  ['author', uuid()],
  ['kind', 'job'],
  ['deleted', true],
])('refuses a record whose %s the server changed', async (field, value) => {
  const master = await setUpCompany(server.url);
  await master.client.records.put('customer', uuid(), customer('Ada'));
  await master.client.sync.run();
  const { client } = await anotherDevice(master);
  alterPull(client, (records) =>
    records.map((record) => (record.kind === 'customer' ? { ...record, [field]: value } : record)),
  );
  await client.sync.run();
  expect([await client.records.list('customer'), await reasons(client)]).toEqual([[], ['unreadable']]);
});

it('refuses a record whose body says other than the header by which the server judged it', async () => {
  const { client } = await setUpCompany(server.url);
  const payload = (body) => ({ schema: 1, edits: { other: 1 }, body });
  const sealUnder = (kind, shown, body) => {
    const version = { kind, id: uuid(), op: uuid(), base: null, author: client.memberId, payload: payload(shown) };
    return sealVersion(nodeCipher, client.keys, client.companyId, { ...version, text: JSON.stringify(payload(body)) });
  };
  const [draft, conversationId] = [splitCertificate(), uuid()];
  const chat = { memberIds: [client.memberId], title: '', isGroup: true };
  await push(client, [
    await sealAs(client, 'conversation', conversationId, payload(chat)),
    await sealUnder('certificate', draft, issued(draft)),
    await sealUnder('customer', customer('Ada'), null),
    await sealUnder('conversation', chat, { ...chat, memberIds: [client.memberId, uuid()] }),
    await sealUnder('readMarker', { conversationId }, { conversationId: uuid(), readToSeq: 1 }),
  ]);
  await client.sync.run();
  expect(await reasons(client)).toEqual(Array(4).fill('unreadable'));
});

it('keeps an issued certificate whatever the server sends', async () => {
  const { client } = await setUpCompany(server.url);
  const id = uuid();
  await client.records.put('certificate', id, issued(splitCertificate()));
  await client.sync.run();
  const original = await client.records.get('certificate', id);
  const { records } = await call(client.api, 'GET /sync/pull', { query: {} });
  const sent = records.find((record) => record.id === id);
  const next = (body) => sealAs(client, 'certificate', id, { schema: 1, edits: { other: 9 }, body }, original.op);

  for (const change of [
    await next({ ...original.body, defects: 'None at all' }),
    { ...(await next(null)), issue: null },
    { issue: { ...sent.issue, number: 'PC-2027-00099' } },
  ]) {
    alterPull(client, () => [{ ...sent, ...change, seq: sent.seq + 1 }]);
    await client.sync.run();
    expect([await client.records.get('certificate', id), await reasons(client)]).toEqual([original, ['issuedChanged']]);
  }
});

it('shows a newer schema without editing it, and holds an edit that it cannot merge with one', async () => {
  let master = await setUpCompany(server.url);
  const [shown, edited] = [uuid(), uuid()];
  await master.client.records.put('customer', edited, customer('Bo'));
  await master.client.sync.run();
  const { op } = await master.client.records.get('customer', edited);
  const [{ payload }] = await master.client.records.query('SELECT payload FROM records WHERE id = ?', [edited]);
  await master.client.records.patch('customer', edited, { phone: '111' });
  const newer = (name) => ({
    schema: customerKind.version + 1,
    edits: { ...JSON.parse(payload).edits, other: 1 },
    body: { ...customer(name), vatNo: 'GB1' },
  });
  await push(master.client, [
    await sealAs(master.client, 'customer', shown, newer('Ada')),
    await sealAs(master.client, 'customer', edited, newer('Bo Ltd'), op),
  ]);
  await syncAll(master.client);
  master = await relaunch(master);
  const { records, attention, sync } = master.client;
  await sync.run();

  expect((await records.get('customer', shown)).body.vatNo).toBe('GB1');
  await expect(records.patch('customer', shown, { name: 'x' })).rejects.toThrow(UpdateNeeded);
  expect((await records.get('customer', edited)).body.phone).toBe('111');
  expect(await reasons(master.client)).toEqual(['refused', 'newerSchema', 'updateNeeded']);
  await attention.discard(edited);
  await sync.run();
  expect([(await records.get('customer', edited)).body.name, await reasons(master.client)]).toEqual([
    'Bo Ltd',
    ['updateNeeded'],
  ]);
});
