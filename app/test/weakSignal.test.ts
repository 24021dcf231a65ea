import { pack, unpack } from '@hvac/core/protocol/wire';
import axios from 'axios';
import { randomUUID as uuid } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { issued, splitCertificate } from '../../core/test/certificates';
import { approveCertificate, editDraft, submitCertificate } from '../src/data/certificates/commands';
import { listCylinders } from '../src/data/stock/ledger';
import { addMember, anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { interfere, syncAll } from './support/network';
import { throttledLink } from './support/throttledLink';
import { typeVisit } from './support/visit';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 5 });
const customer = (name) => ({ name, email: '', phone: '', notes: uuid().repeat(50) });
const count = async ({ records }, from) => (await records.query(`SELECT count(*) AS n FROM ${from}`))[0].n;
const bodyOf = async ({ records }, id) => (await records.get('certificate', id))?.body;
const issuedBy = ({ memberId }) => issued({ ...splitCertificate(), engineerId: memberId });
const addCustomers = ({ records }, length) =>
  records.putMany(
    'customer',
    Array.from({ length }, (_, index) => ({ id: uuid(), body: customer(`Customer ${index}`) })),
  );

function closing(seated) {
  onTestFinished(() => seated.client.close());
  return seated;
}

async function throughLink(member) {
  const link = await throttledLink(server.url);
  onTestFinished(link.close);
  const { client } = closing(await anotherDevice({ ...member, serverUrl: link.url }));
  await client.sync.run();
  return { client, link };
}

/** Pages and batches as on one bar of signal, with none of the waiting. */
function weakly(seated) {
  vi.spyOn(seated.client.api.link, 'fit').mockReturnValue(16_000);
  return closing(seated);
}

/** The signal goes after so many more requests. Gives their paths. */
function cutAfter(client, requests) {
  const paths = [];
  interfere(client, (path) => (paths.push(path) > requests ? 'loseRequest' : 'none'));
  return paths;
}

it('brings a second device a signed split in 10 KB', async () => {
  const master = closing(await setUpCompany(server.url));
  const { client, link } = await throughLink(master);
  const id = uuid();
  await master.client.records.put('certificate', id, issuedBy(master.client));
  await master.client.sync.run();
  const before = link.bytes.down;
  await client.sync.run();
  expect(await client.records.get('certificate', id)).toEqual(await master.client.records.get('certificate', id));
  expect(link.bytes.down - before).toBeLessThan(10_000);
});

describe('a draft that a colleague is typing in', () => {
  async function connected() {
    const master = closing(await setUpCompany(server.url, { plan: 'small' }));
    const { client: van } = closing(await addMember(master));
    const { client: office, link } = await throughLink(master);
    for (const { sync } of [van, office]) sync.start();
    await eventually(() => expect([van, office].map(({ sync }) => sync.presence.getState().size)).toEqual([2, 2]));
    const heard = () => eventually(async () => expect(await cursorOf(office)).toBe(await cursorOf(van)));
    return { master, van, office, link, send: () => van.sync.run().then(heard) };
  }
  const cursorOf = ({ records }) => records.setting('sync.cursor');

  async function opened(van, send) {
    const id = uuid();
    await van.records.put('certificate', id, { ...splitCertificate(), engineerId: van.memberId });
    await send();
    const close = van.sync.watch(id);
    const type = (recommendations) => editDraft(van, id, (draft) => ({ ...draft, recommendations })).then(send);
    return { id, close, type };
  }

  it('costs 25 KB up to its approval, and its gas counts at once', async () => {
    const { master, van, office, link, send } = await connected();
    const before = link.bytes.down;
    const grams = async ({ records }) =>
      (await listCylinders(records, { memberId: van.memberId })).map((cylinder) => cylinder.grams);
    const id = await typeVisit(van, 'J012345', async () => {
      await send();
      expect(await grams(office)).toEqual(await grams(van));
    });
    expect(await grams(office)).toEqual([8_920]);
    await submitCertificate(van, id);
    await syncAll(van, master.client);
    await approveCertificate(master.client, id);
    await master.client.sync.run();
    await eventually(async () => expect((await office.records.get('certificate', id)).issue).not.toBeNull());
    expect(link.bytes.down - before).toBeLessThan(25_000);
  });

  it('is fetched on opening it, and is live from then on', async () => {
    const { van, office, send } = await connected();
    const { id, type } = await opened(van, send);
    await type('First');
    expect((await bodyOf(office, id)).recommendations).toBe('');
    office.sync.watch(id);
    await eventually(async () => expect((await bodyOf(office, id)).recommendations).toBe('First'));
    await type('Second');
    await eventually(async () => expect((await bodyOf(office, id)).recommendations).toBe('Second'));
  });

  it('arrives unasked once they close it', async () => {
    const { van, office, send } = await connected();
    const [{ id, type, close }, other] = [await opened(van, send), await opened(van, send)];
    await type('Left for tomorrow');
    await other.type('Still typing');
    close();
    await eventually(async () => expect((await bodyOf(office, id)).recommendations).toBe('Left for tomorrow'));
    expect((await bodyOf(office, other.id)).recommendations).toBe('');
  });

  it('arrives when its editor shuts the app without closing it', async () => {
    const { van, office, send } = await connected();
    const { id, type } = await opened(van, send);
    await type('Lid down');
    await van.close();
    await eventually(async () => expect((await bodyOf(office, id)).recommendations).toBe('Lid down'));
  });

  it('is whole at once on the device of the engineer whom it is for', async () => {
    const { van, office, send } = await connected();
    const { id, type } = await opened(van, send);
    await editDraft(van, id, (draft) => ({ ...draft, engineerId: office.memberId })).then(send);
    await type('Key from reception');
    await eventually(() => expect(office.sync.status.getState().phase).toBe('synced'));
    await eventually(async () => expect((await bodyOf(office, id)).recommendations).toBe('Key from reception'));
  });

  it('arrives after 15 minutes, however long the typing goes on', async () => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => timers.mockRestore());
    const { van, office, send } = await connected();
    const { id, type } = await opened(van, send);
    const alarms = () => timers.mock.calls.filter(([, ms]) => ms === 15 * 60_000);
    await type('First');
    await eventually(() => expect(alarms()).toHaveLength(1));
    await type('Second');
    expect([alarms().length, (await bodyOf(office, id)).recommendations]).toEqual([1, '']);
    alarms()[0][0]();
    await eventually(async () => expect((await bodyOf(office, id)).recommendations).toBe('Second'));
  });

  it('arrives at the next launch, although the cursor has passed it', async () => {
    const master = await setUpCompany(server.url, { plan: 'small' });
    const { client: van } = closing(await addMember(master));
    for (const { sync } of [van, master.client]) sync.start();
    await eventually(() => expect(van.sync.presence.getState().size).toBe(2));
    const send = async () => {
      await van.sync.run();
      await eventually(async () => expect(await cursorOf(master.client)).toBe(await cursorOf(van)));
    };
    const { id, type } = await opened(van, send);
    await type('Still typing');
    const { client } = closing(await relaunch(master));
    expect((await bodyOf(client, id)).recommendations).toBe('');
    await client.sync.run();
    expect((await bodyOf(client, id)).recommendations).toBe('Still typing');
  });
});

describe('a device that is far behind', () => {
  async function behind() {
    const master = closing(await setUpCompany(server.url));
    const { client: van } = weakly(await anotherDevice(master));
    await van.sync.run();
    return { office: master.client, van };
  }

  it('gets its number after one page, and keeps each page through every cut', async () => {
    const { office, van } = await behind();
    await addCustomers(office, 60);
    await office.sync.run();
    const id = uuid();
    await van.records.put('certificate', id, issuedBy(van));

    cutAfter(van, 3);
    expect(await van.sync.run()).toBe(false);
    expect((await van.records.get('certificate', id)).issue.number).toMatch(/00001$/);
    for (let held = await count(van, 'customers'); held < 60;) {
      expect(van.sync.status.getState().phase).not.toBe('synced');
      cutAfter(van, 1);
      await van.sync.run();
      expect(await count(van, 'customers')).toBeGreaterThan(held);
      held = await count(van, 'customers');
    }
  });

  it('holds back a deletion until it has seen what still needs the record', async () => {
    const { office, van } = await behind();
    const [needed, spare] = [uuid(), uuid()];
    for (const id of [needed, spare]) await office.records.put('customer', id, customer('Ada'));
    await syncAll(office, van);
    await addCustomers(office, 30);
    await office.records.put('certificate', uuid(), { ...splitCertificate(), customerId: needed });
    await office.sync.run();
    for (const id of [needed, spare]) await van.records.remove('customer', id);
    await syncAll(van, office);
    expect((await office.records.getMany('customer', [needed, spare])).map(({ id }) => id)).toEqual([needed]);
  });
});

it('lets a new device submit before its history has come, says so, and carries on after a relaunch', async () => {
  const master = closing(await setUpCompany(server.url));
  const { client: office } = master;
  for (let made = 0; made < 20; made++) await office.records.put('certificate', uuid(), issuedBy(office));
  await office.sync.run();
  await addCustomers(office, 5);
  await office.records.patch('company', office.companyId, { name: 'Renamed last' });
  await office.sync.run();

  const fresh = weakly(await anotherDevice(master));
  cutAfter(fresh.client, 3);
  await fresh.client.sync.run();
  expect((await fresh.client.records.get('company', office.companyId)).body.name).toBe('Renamed last');
  expect(await count(fresh.client, 'customers')).toBe(5);

  const { client: van } = weakly(await relaunch(fresh));
  const first = van.sync.status.getState().fetched;
  const id = await typeVisit(van, 'NEW001');
  await submitCertificate(van, id);
  const seen = [];
  van.sync.status.subscribe(({ phase, fetched }) => seen.push({ phase, fetched }));
  let heldAtIssue;
  interfere(van, async (path) => {
    if (/issue/.test(path)) heldAtIssue = await count(van, 'certificates');
    return 'none';
  });
  await van.sync.run();

  expect(heldAtIssue).toBeLessThan(10);
  expect([first > 0, first < 0.5]).toEqual([true, true]);
  expect(seen.filter(({ phase, fetched }) => phase === 'synced' && fetched !== null)).toEqual([]);
  expect(seen.at(-1)).toEqual({ phase: 'synced', fetched: null });
  await office.sync.run();
  const all = ({ records }) => records.query('SELECT id, op FROM records ORDER BY id');
  expect(await all(van)).toEqual(await all(office));
});

describe('something on the way', () => {
  const http = axios.getAdapter('http');
  const TOO_LARGE = { status: 413, headers: { 'content-type': 'text/html' }, data: pack('Too large') };

  it('that refuses a certificate as too large for a while does not strand it', async () => {
    const { client } = closing(await setUpCompany(server.url));
    let refusals = 2;
    client.api.defaults.adapter = (request) =>
      /issue/.test(request.url) && refusals-- > 0 ? Promise.resolve(TOO_LARGE) : http(request);
    const id = uuid();
    await client.records.put('certificate', id, issuedBy(client));
    client.sync.start();
    await eventually(async () => expect((await client.records.get('certificate', id)).issue).not.toBeNull());
    expect(await client.attention.list()).toEqual([]);
  });

  it('that drops large requests is met with smaller ones', async () => {
    const { client } = closing(await setUpCompany(server.url));
    client.api.link.carried('up', 1_000_000, 100);
    const batches = [];
    client.api.defaults.adapter = (request) => {
      if (request.data) batches.push(unpack(request.data).records.length);
      return request.data?.byteLength > 50_000 ? Promise.reject(new Error('Cut')) : http(request);
    };
    await addCustomers(client, 40);
    for (let round = 0; round < 10 && !(await client.sync.run()); round++);
    expect([batches[0], batches[1] < 10, await count(client, 'outbox')]).toEqual([40, true, 0]);
  });

  it('that swallows a request is not waited for once the signal returns', async () => {
    const { client, link } = await throughLink(closing(await setUpCompany(server.url)));
    await addCustomers(client, 1);
    const asked = cutAfter(client, Infinity);
    const timedOut = vi.spyOn(client.api.link, 'timedOut');
    link.stall();
    const stalled = client.sync.run();
    await eventually(() => expect([asked.length, link.isHolding()]).toEqual([1, true]));
    link.resume();
    expect(await Promise.all([client.sync.reconnect(), stalled])).toEqual([true, false]);
    expect([await count(client, 'outbox'), timedOut.mock.calls]).toEqual([0, []]);
  });
});
