import { shownIn } from '@hvac/core/account/backup/records';
import { writeReadable } from '@hvac/core/account/backup/readable';
import { auditProblem } from '@hvac/core/certificates/audit';
import { contentFingerprint, shortFingerprint } from '@hvac/core/certificates/fingerprint';
import { siteKind } from '@hvac/core/customers/kinds';
import { certificateKind } from '@hvac/core/certificates/kinds';
import { certificate, gasLine } from '@hvac/core/certificates/records';
import { contentOf } from '@hvac/core/certificates/stored';
import { approve, reject, reopen } from '@hvac/core/certificates/transitions';
import { pack, unpack } from '@hvac/core/protocol/wire';
import { group, list, text, withDefault } from '@hvac/core/records/fields';
import { randomUUID as uuid } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { splitCertificate } from '../../core/test/certificates';
import { findRecord } from '../../server/src/models/records';
import { UpdateNeeded } from '../src/data/errors';
import { SETTINGS } from '../src/sync/context';
import { openVersion } from '../src/sync/seal';
import { certificates, releasedCompany } from './format1/company';
import { changedWords, pinnedText, printedText, SAME_WORDS } from './format1/wording';
import { openCopy, restore, savedCopy } from './support/backups';
import { anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { push, sealAs, update } from './support/laterRelease';
import { nodeCipher } from './support/nodeDevice';

const rows = (client) => client.records.query('SELECT id, payload FROM records ORDER BY id');
const payloadOf = async (client, id) => JSON.parse((await rows(client)).find((row) => row.id === id).payload);
const bodyOf = async (client, id) => (await client.records.get('certificate', id)).body;
const reasons = async (client) => (await client.attention.list()).map(({ reason }) => reason);
const locked = Object.entries(certificates).filter(([, { body }]) => body.status !== 'draft');

const withNewFields = group({
  ...certificate.shape,
  weather: withDefault(text, 'dry'),
  gasLines: list(group({ ...gasLine.shape, supplier: text })),
});

const RELEASES = {
  'this release': () => undefined,
  'one that adds fields': () => update('certificate', { schema: withNewFields }),
  'one that adds fields but forgets the version': () =>
    update('certificate', { schema: withNewFields, version: certificateKind.version }),
  'one that moves a field': () =>
    update('certificate', {
      upgrades: { [certificateKind.version]: ({ defects, ...rest }) => ({ ...rest, faults: [defects] }) },
    }),
};

describe.each(Object.entries(RELEASES))('format 1 certificates under %s', (_name, release) => {
  it('keep their fingerprints, audit checks and stored text, on the device and in an export', async () => {
    const company = await releasedCompany();
    const before = await rows(company.office);
    release();
    const { client } = await relaunch(company.master);
    onTestFinished(() => client.close());

    const files = new Map();
    const put = async (path, bytes) => (files.set(path, new TextDecoder().decode(bytes)), path);
    async function* pages() {
      for await (const page of client.archive.read()) yield shownIn(page);
    }
    await writeReadable({ pages, readFile: async () => null }, put);
    const data = [...files].flatMap(([path, json]) => (path.startsWith('Data/') ? JSON.parse(json) : []));

    expect(locked.length).toBeGreaterThan(6);
    for (const [, pinned] of locked) {
      const body = await bodyOf(client, pinned.id);
      expect([contentFingerprint(structuredClone(body)), auditProblem(body)]).toEqual([pinned.fingerprint, null]);
      expect(shortFingerprint(JSON.parse(JSON.stringify(body)))).toBe(pinned.shortFingerprint);
      expect(files.get('Certificates.csv')).toContain(pinned.shortFingerprint);
      expect(contentOf(data.find(({ id }) => id === pinned.id).body)).toEqual(contentOf(pinned.body));
      expect(auditProblem({ ...body, recommendations: 'Replace it' })).toMatch('altered');
    }
    expect(changedWords(pinnedText('split'), await printedText(client, certificates.split.id))).toEqual(SAME_WORDS);
    expect(await rows(client)).toEqual(before);
  });

  it.each([
    ['approved', approve],
    ['rejected', (body, actor) => reject(body, actor, 'Wrong serial')],
  ])('are %s as they were stored, which the first release can still check', async (_how, decide) => {
    const { office, van, clock } = await releasedCompany();
    release();
    const { id, body, fingerprint } = certificates.pending;
    const actor = { memberId: office.memberId, memberName: 'Sam', at: clock.now().toISOString() };
    await office.records.put('certificate', id, decide(await bodyOf(office, id), actor));
    for (const client of [office, van]) await client.sync.run();

    const stored = await payloadOf(van, id);
    expect([stored.schema, Object.keys(stored.body).sort()]).toEqual([1, Object.keys(body).sort()]);
    expect(contentOf(stored.body)).toEqual(contentOf(body));
    const read = await bodyOf(van, id);
    expect(read.status).not.toBe('pending');
    expect([contentFingerprint(read), auditProblem(read)]).toEqual([fingerprint, null]);
  });
});

it('stores a reopened certificate in the present version, with its new fields', async () => {
  const { office, clock } = await releasedCompany();
  update('certificate', { schema: withNewFields });
  const { id } = certificates.pending;
  const actor = { memberId: office.memberId, memberName: 'Sam', at: clock.now().toISOString() };
  await office.records.put('certificate', id, reopen(reject(await bodyOf(office, id), actor, 'No'), actor));
  const { schema, body } = await payloadOf(office, id);
  expect([schema, body.weather, 'asStored' in body]).toEqual([certificateKind.version, 'dry', false]);
});

describe('records from a later release', () => {
  const later = (schema, body) => ({ schema, edits: { other: 1 }, body });

  async function meetNewer() {
    const server = await testServer();
    onTestFinished(() => server.close());
    const master = await setUpCompany(server.url);
    const [customerId, siteId, draftId] = [uuid(), uuid(), uuid()];
    const payloads = {
      [siteId]: later(siteKind.version + 1, { owner: customerId, address: ['12 Wharf Street', 'Leeds'] }),
      [draftId]: later(certificateKind.version + 1, { ...splitCertificate(), weather: 'wet' }),
    };
    await push(master.client, [
      await sealAs(master.client, 'site', siteId, payloads[siteId]),
      await sealAs(master.client, 'certificate', draftId, payloads[draftId]),
    ]);
    await master.client.sync.run();
    return { server, master, customerId, siteId, draftId, payloads };
  }

  it('ask for an update, are neither shown nor changed, and open after it', async () => {
    const { master, customerId, siteId, draftId } = await meetNewer();
    const { records, attention } = master.client;
    for (const { id } of await attention.list()) await attention.dismiss(id);
    expect(await reasons(master.client)).toEqual(['updateNeeded']);
    expect([await records.list('site'), await records.query('SELECT id FROM certificates')]).toEqual([[], []]);
    await expect(records.put('certificate', draftId, splitCertificate())).rejects.toThrow(UpdateNeeded);
    await expect(records.remove('site', siteId)).rejects.toThrow(UpdateNeeded);

    update('certificate', { schema: withNewFields });
    const partly = await relaunch(master);
    expect(await reasons(partly.client)).toEqual(['updateNeeded']);
    const site = group({ owner: text, address: list(text) });
    update('site', {
      parent: { field: 'owner' },
      schema: { safeParse: (body) => ({ success: true, data: { ...site.parse(body), address: body.address.join() } }) },
    });
    const { client } = await relaunch(partly);
    expect(await reasons(client)).toEqual([]);
    expect((await client.records.list('site', { parentId: customerId })).map(({ id }) => id)).toEqual([siteId]);
    expect(await client.records.query('SELECT id FROM certificates')).toEqual([{ id: draftId }]);
    expect((await bodyOf(client, draftId)).weather).toBe('wet');
  });

  it('go back to a restored server exactly as they came', async () => {
    const { server, master, payloads } = await meetNewer();
    await server.context.db.deleteFrom('records').where('id', 'in', Object.keys(payloads)).execute();
    const { api, keys, records, sync } = master.client;
    const resent = [];
    api.interceptors.request.use((request) => {
      if (request.url.endsWith('/sync/resend')) resent.push(...unpack(request.data).records);
      return request;
    });
    await records.setSetting(SETTINGS.resend, true);
    expect(await sync.run()).toBe(true);
    const opened = await Promise.all(resent.map((record) => openVersion(nodeCipher, keys, record)));
    expect(Object.fromEntries(opened.map(({ id, text }) => [id, JSON.parse(text)]))).toMatchObject(payloads);
  });

  it('arrive by a pull when their kind is unknown, and hold up nothing behind them', async () => {
    const server = await testServer();
    onTestFinished(() => server.close());
    const master = await setUpCompany(server.url);
    const [id, customerId, payload] = [uuid(), uuid(), later(1, { amount: 12 })];
    // This server refuses the kind, so it goes in as another and is then put right.
    await push(master.client, [{ ...(await sealAs(master.client, 'quote', id, payload)), kind: 'job' }]);
    const { db } = server.context;
    const packed = pack({ ...(await findRecord(db, master.client.companyId, id)), kind: 'quote' });
    await db.updateTable('records').set({ kind: 'quote', packed }).where('id', '=', id).execute();
    await master.client.records.put('customer', customerId, { name: 'Harbour Dental' });
    await master.client.sync.run();

    const { client } = await anotherDevice(master);
    expect(await client.sync.run()).toBe(true);
    expect([await payloadOf(client, id), await reasons(client)]).toEqual([payload, ['updateNeeded']]);
    expect(await client.records.list('customer')).toMatchObject([{ id: customerId }]);
  });

  it('survive a saved copy, as does a kind that this release has never heard of', async () => {
    const { master, payloads } = await meetNewer();
    const [id, op] = [uuid(), uuid()];
    payloads[id] = later(1, { amount: 12 });
    const accepted = { op, author: master.client.memberId, payload: payloads[id], seq: 900, issue: null };
    await master.client.archive.merge([[{ kind: 'quote', id, accepted, unsent: [] }]]);

    const { bytes } = await savedCopy(master);
    const { client } = await anotherDevice(master);
    await restore(client, await openCopy(bytes, master.keys.vault().code));
    for (const [each, payload] of Object.entries(payloads)) expect(await payloadOf(client, each)).toEqual(payload);
  });
});
