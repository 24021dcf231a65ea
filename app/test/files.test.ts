import { randomBytes, randomUUID as uuid } from 'node:crypto';
import axios from 'axios';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MOST_PHOTOS, withPhoto } from '@hvac/core/certificates/size';
import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { withPictures } from '@hvac/core/documents/files';
import { issued, splitCertificate } from '../../core/test/certificates';
import { pngOf, sourceOf } from '../../core/test/documents';
import { setPlan } from '../../server/src/commands/accounts';
import { call } from '../src/api/client';
import { NoSignal } from '../src/api/failures';
import { removeMember } from '../src/sync/account/rotation';
import { backUp } from '../src/sync/backup/upload';
import { reachOf } from '../src/sync/backup/reach';
import { scopeOf } from '../src/sync/scope';
import { keyVersionOfFile } from '../src/sync/seal';
import { addMember, anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { interfere } from './support/network';
import { nodeDevice } from './support/nodeDevice';

const DAY_MS = 86_400_000;
const http = axios.getAdapter('http');

async function world(plan = 'solo') {
  let ahead = 0;
  const clock = { now: () => new Date(Date.now() + ahead) };
  const server = await testServer({ clock });
  const master = await setUpCompany(server.url, { plan, device: nodeDevice({ clock }) });
  await setPlan(server.context, master.client.companyId, plan);
  await master.client.sync.run();
  onTestFinished(() => master.client.close().then(() => server.close()));
  return { master, client: master.client, server, clock, travel: (ms) => (ahead += ms) };
}

async function addFile(client, length) {
  const bytes = new Uint8Array(randomBytes(length));
  const file = await client.media.add(bytes, 'application/pdf');
  await client.records.put('jobItem', uuid(), { jobId: uuid(), addedAt: '', type: 'document', name: 'Manual', file });
  return { id: file.id, bytes };
}

/** Something on the way to the server. `answer` is given the size of each upload, and may cut or refuse it. */
function proxy(client, answer = () => 'pass') {
  const seen = { tried: 0, passed: 0, received: 0 };
  // Pieces stay as small as on a weak link.
  client.api.link.fit = () => 50_000;
  client.api.defaults.adapter = async (request) => {
    const bytes = /^\/media(\/pieces)?$/.test(request.url) ? request.data.byteLength : 0;
    const verdict = bytes ? answer(bytes, seen) : 'pass';
    seen.tried += bytes;
    if (verdict === 'cut') throw new Error('Connection reset');
    if (verdict === 'refuse')
      return { status: 413, headers: { 'content-type': 'text/html' }, data: new ArrayBuffer(0) };
    seen.passed += bytes;
    const response = await http(request);
    seen.received += response.data.byteLength;
    return response;
  };
  return seen;
}

const same = (a, b) => Buffer.compare(a, b) === 0;

describe('downloads', () => {
  it.each([400_000, 399_967])('of %i bytes resume after cuts and a time with no signal', async (length) => {
    const { client } = await world();
    const { id, bytes } = await addFile(client, length);
    await client.sync.run();
    const seen = proxy(client);
    const { adapter } = client.api.defaults;
    let requests = 0;
    client.api.defaults.adapter = (request) =>
      [2, 5, 6].includes(++requests) ? Promise.reject(new Error('Connection reset')) : adapter(request);
    await expect(client.media.fetch(id)).rejects.toThrow(NoSignal);
    expect([same(await client.media.fetch(id), bytes), seen.received]).toEqual([true, length + 33]);
  });
});

describe('uploads', () => {
  it('carry on through cuts in one round, and send nothing that arrived twice', async () => {
    const { client } = await world();
    const { id, bytes } = await addFile(client, 400_000);
    let requests = 0;
    const seen = proxy(client, (size) => (size > 100_000 || ++requests % 3 === 0 ? 'cut' : 'pass'));
    expect(await client.sync.run()).toBe(true);
    expect([seen.passed, same(await client.media.fetch(id), bytes)]).toEqual([400_033, true]);
  });

  it('resume after a relaunch, and leave no sealed copy behind', async () => {
    const { master, client } = await world();
    const { id, bytes } = await addFile(client, 400_000);
    proxy(client, (_, { passed }) => (passed < 300_000 ? 'pass' : 'cut'));
    await client.sync.run();
    const again = (await relaunch(master)).client;
    const seen = proxy(again);
    await again.sync.run();
    expect([seen.tried, same(await again.media.fetch(id), bytes)]).toEqual([100_034, true]);
    const files = await master.device.openFiles(scopeOf({ ...master, ...again }));
    expect([await files.has(id), await files.has(`${id}.sealed`)]).toEqual([true, false]);
  });

  it('start again under a new company key', async () => {
    const { master, client } = await world('small');
    const leaver = await addMember(master);
    const { id, bytes } = await addFile(client, 400_000);
    proxy(client, (_, { passed }) => (passed < 300_000 ? 'pass' : 'cut'));
    await client.sync.run();
    await removeMember(master, leaver.client.memberId);
    proxy(client);
    await client.sync.run();
    const sealed = await call(client.api, 'GET /media/:key', { params: { key: id } });
    expect([keyVersionOfFile(sealed), same(await client.media.fetch(id), bytes)]).toEqual([2, true]);
  });

  it("get past a proxy's size limit", async () => {
    const { client } = await world();
    const { id, bytes } = await addFile(client, 200_000);
    proxy(client, (size) => (size > 20_000 ? 'refuse' : 'pass'));
    expect(await client.sync.run()).toBe(true);
    expect(same(await client.media.fetch(id), bytes)).toBe(true);
  });

  it.each(['cut', 'refuse'])('back off when a proxy will %s a file, and hold back no other', async (verdict) => {
    const { client, travel } = await world();
    const [large, small] = [await addFile(client, 900_000), await addFile(client, 100)];
    const seen = proxy(client, (size) => (size > 1_000 ? verdict : 'pass'));
    for (let second = 0; second < 600; second += 8) {
      await client.sync.run();
      travel(8_000);
    }
    expect(seen.tried).toBeLessThan(300_000);
    expect(await client.media.unsent([large.id, small.id])).toEqual([large.id]);
    proxy(client);
    travel(600_000);
    await client.sync.run();
    expect(await client.media.unsent([large.id])).toEqual([]);
  });
});

describe('the files on a device', () => {
  /** Each file then counts as 300 MB. */
  const inflate = (client) => client.records.query('UPDATE files SET bytes = 300000000 RETURNING id');
  const held = (client, files) => Promise.all(files.map(({ id }) => client.media.isOnDevice(id)));

  it('are capped at 1 GB, least recently used first, and come back when wanted', async () => {
    const { master, client, clock, travel } = await world();
    const files = [];
    for (let n = 0; n < 5; n++) files.push(await addFile(client, 10));
    await client.sync.run();
    const office = (await anotherDevice(master, nodeDevice({ clock }))).client;
    onTestFinished(office.close);
    await office.sync.run();
    for (const n of [0, 1, 2, 3, 0]) {
      await office.media.read(files[n].id);
      travel(1_000);
    }
    await inflate(office);
    await office.media.read(files[4].id);
    await expect.poll(() => held(office, files)).toEqual([true, false, true, true, true]);
    expect(await office.media.read(files[1].id)).toEqual(files[1].bytes);
  });

  it('never lose one that is unsent, was added in the last 90 days, or that the server has lost', async () => {
    const { client, server, travel } = await world();
    const [lost, old] = [await addFile(client, 10), await addFile(client, 10)];
    await client.sync.run();
    travel(80 * DAY_MS);
    const recent = [await addFile(client, 10), await addFile(client, 10), await addFile(client, 10)];
    await client.sync.run();
    await inflate(client);
    await client.media.sweep();
    expect(await held(client, [lost, old, ...recent])).not.toContain(false);

    const unsent = await addFile(client, 10);
    await client.records.query("UPDATE files SET added_at = '2020' WHERE id = ? RETURNING id", [unsent.id]);
    await server.context.db.deleteFrom('media').where('id', '=', lost.id).execute();
    travel(11 * DAY_MS);
    await client.media.sweep();
    expect(await held(client, [old, lost, unsent, ...recent])).toEqual([false, true, true, true, true, true]);
    expect(await client.media.unsent([lost.id])).toEqual([lost.id]);
  });

  it("include the logo after a sync, and each older one that a certificate's letterhead has", async () => {
    const { master, client } = await world();
    const logo = async () => ({ ...(await client.media.add(pngOf(60, 20), 'image/png')), width: 60, height: 20 });
    const logos = [await logo(), await logo()];
    const { certificate } = sourceOf({ ...splitCertificate(), engineerId: client.memberId }, { logo: logos[0] });
    await client.records.put('certificate', uuid(), certificate);
    await client.records.patch('company', client.companyId, { logo: logos[1] });
    await client.sync.run();
    const phone = (await anotherDevice(master)).client;
    await phone.sync.run();
    expect(await held(phone, logos)).toEqual([true, true]);
  });
});

const photoNamed = (caption = '') => {
  const ref = () => ({ id: uuid(), mime: 'image/jpeg', bytes: 900_000, width: 1600, height: 1200 });
  return { image: ref(), printCopy: ref(), caption, takenAt: '2027-01-06T09:00:00.000Z' };
};
const withPhotos = (length, caption) => ({
  ...splitCertificate(),
  photos: Array.from({ length }, () => photoNamed(caption)),
});

describe('a PDF whose photos do not come', () => {
  const [part] = certificateParts(sourceOf(withPhotos(60)));

  it('stops asking for them, and names them as missing', async () => {
    const { client } = await world();
    let requests = 0;
    interfere(client, () => (requests++, 'loseRequest'));
    const { missing } = await withPictures(part, { readMedia: reachOf(client).keptFile });
    expect([missing.length, requests]).toEqual([60, 6]);
  });

  it('can be stopped while a request hangs', async () => {
    let reports = 0;
    const stop = () => {
      if (++reports > 1) throw new Error('Stopped');
    };
    await expect(withPictures(part, { readMedia: () => new Promise(() => {}) }, stop)).rejects.toThrow('Stopped');
  });
});

describe('a certificate with very many photos', () => {
  it('gets its number with as many as can be added, each with the longest caption', async () => {
    const { client } = await world();
    const draft = { ...withPhotos(MOST_PHOTOS, '冷'.repeat(200)), engineerId: client.memberId };
    const id = uuid();
    await client.records.put('certificate', id, issued(draft));
    await client.sync.run();
    expect((await client.records.get('certificate', id)).issue.number).toMatch(/-00001$/);
    expect(withPhoto(draft.photos.slice(1), photoNamed())).toHaveLength(MOST_PHOTOS);
    expect(() => withPhoto(draft.photos, photoNamed())).toThrow('up to 2,000 photos');
  });

  it('is not locked if the server would refuse it', () => {
    expect(() => issued(withPhotos(5_001))).toThrow('too large to send');
    expect(() => issued(withPhotos(100, 'é'.repeat(21_000)))).toThrow('too large to send');
  });
});

it("an engineer's first backup reads back a small part of what it sends", async () => {
  const { master, client } = await world('small');
  const body = issued({ ...splitCertificate(), engineerId: client.memberId });
  await client.records.putMany(
    'certificate',
    Array.from({ length: 50 }, () => ({ id: uuid(), body })),
  );
  await client.sync.run();
  const engineer = await addMember(master);
  const seen = proxy(engineer.client);
  await backUp(engineer, { print: async function* () {} });
  expect(seen.received).toBeLessThan(seen.passed / 50);
});
