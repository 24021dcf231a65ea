import { auditProblem } from '@hvac/core/certificates/audit';
import { contentFingerprint } from '@hvac/core/certificates/fingerprint';
import { STAMP_HEADER } from '@hvac/core/protocol/stamps';
import axios from 'axios';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { issued, splitCertificate } from '../../core/test/certificates';
import { call, createApi } from '../src/api/client';
import { confirmCompany } from '../src/sync/account/confirm';
import { readTeam } from '../src/sync/account/roster';
import { makeOwedRotation, removeMember } from '../src/sync/account/rotation';
import { signInLocally } from '../src/sync/account/signIn';
import { keepKeysFresh } from '../src/sync/account/upkeep';
import { heldProof } from '../src/sync/keys/proof';
import { scopeOf } from '../src/sync/scope';
import { addMember, anotherDevice, relaunch, setUpCompany } from './support/company';
import { DiskServer } from './support/diskServer';
import { syncAll } from './support/network';

async function firm(plan = 'solo') {
  const server = await DiskServer.start();
  onTestFinished(() => server.close());
  return { server, master: await setUpCompany(server.url, { plan }) };
}

const customer = (name) => ({ name, email: '', phone: '', notes: '' });
const again = (member) => relaunch(member, { signIn: true });
const epochOf = ({ client }) => client.standing.getState().epoch;
const teamOf = async (member) => (await readTeam(member)).members.map(({ id }) => id).sort();
const idsOf = (...members) => members.map(({ client }) => client.memberId).sort();

async function issue({ client }) {
  const id = client.newId();
  await client.records.put('certificate', id, issued(splitCertificate()));
  await syncAll(client);
  return client.records.get('certificate', id);
}

async function seenByNewDevice(member) {
  const { client } = await anotherDevice(member);
  await syncAll(client);
  return client.records;
}

const numbersIn = async (records) =>
  (await records.list('certificate')).map(({ issue }) => Number(issue.number.slice(-5))).sort();

describe('a data folder that is put back', () => {
  it('gives no number twice, and gets back what it lost, photos included', async () => {
    const { server, master } = await firm();
    const { client } = master;
    await issue(master);
    const copy = server.copy();
    await issue(master);
    await issue(master);
    const logo = { ...(await client.media.add(Uint8Array.of(1, 2, 3), 'image/png')), width: 1, height: 1 };
    await client.records.patch('company', client.companyId, { logo });
    await syncAll(client);

    await server.putBack(copy);
    expect((await issue(master)).issue.number).toMatch(/-00004$/);
    expect(await numbersIn(await seenByNewDevice(master))).toEqual([1, 2, 3, 4]);
    expect(await client.media.missingOnServer([logo.id])).toEqual([]);
  });

  it('is noticed over the socket, from a write that only a frame brought', async () => {
    const { server, master } = await firm();
    const office = await anotherDevice(master);
    onTestFinished(() => office.client.close());
    office.client.sync.start();
    await vi.waitUntil(() => office.client.sync.presence.getState().size > 0, 10_000);
    const copy = server.copy();
    const { id } = await issue(master);
    await vi.waitUntil(() => office.client.records.get('certificate', id), 10_000);
    office.client.api.defaults.adapter = () => Promise.reject(new Error('Only the socket gets through'));

    await server.putBack(copy);
    await vi.waitUntil(() => epochOf(office) > 1, 15_000);
    expect(office.client.standing.getState().nextNumber).toBe(2);
  });

  it('is noticed after other writes have passed its position, once, and loses neither side', async () => {
    const { server, master } = await firm();
    const { client } = master;
    const [office, stale] = [await anotherDevice(master), await anotherDevice(master)];
    const id = client.newId();
    await client.records.put('customer', id, customer('Ada'));
    await syncAll(client, office.client, stale.client);
    const copy = server.copy();
    for (const phone of ['1', '11', '111']) {
      await client.records.patch('customer', id, { phone });
      await syncAll(client, office.client);
    }

    await server.putBack(copy);
    await stale.client.records.patch('customer', id, { name: 'Ada Ltd' });
    const others = Array.from({ length: 5 }, () => ({ id: client.newId(), body: customer('Other') }));
    await stale.client.records.putMany('customer', others);
    await syncAll(stale.client);
    expect(epochOf(stale)).toBe(1);
    await syncAll(client, office.client, stale.client);

    expect(server.logged.filter((line) => line.includes('new epoch'))).toHaveLength(1);
    // No device kept the version that both began from, so each differing field is offered as a clash.
    expect(await client.attention.list()).toContainEqual(expect.objectContaining({ field: 'name', other: 'Ada Ltd' }));
    for (const records of [client.records, office.client.records, await seenByNewDevice(master)]) {
      expect((await records.get('customer', id)).body.phone).toBe('111');
      expect(await records.list('customer')).toHaveLength(6);
    }
  });

  it('flags a number given twice to each master, keeps both certificates and reissues the later once', async () => {
    const { server, master } = await firm();
    const stale = await anotherDevice(master);
    const copy = server.copy();
    const first = await issue(master);
    await server.putBack(copy);
    const later = await issue(stale);
    expect(later.issue.number).toBe(first.issue.number);

    await master.client.sync.run();
    await syncAll(stale.client, master.client);
    const records = await seenByNewDevice(master);
    expect(await numbersIn(records)).toEqual([1, 1, 2]);
    for (const before of [first, later]) expect(await records.get('certificate', before.id)).toEqual(before);
    const { body } = await records.get('certificate', later.op);
    expect([body.corrects, auditProblem(body)]).toEqual([{ id: later.id, number: later.issue.number }, null]);
    expect(contentFingerprint({ ...body, corrects: null })).toBe(contentFingerprint(later.body));
    expect(await records.query('SELECT id FROM certificates WHERE supersededBy IS NOT NULL')).toEqual([
      { id: later.id },
    ]);
    for (const { client } of [master, stale]) {
      const notes = await client.attention.list();
      expect(Object.fromEntries(notes.map(({ recordId, reason }) => [recordId, reason]))).toEqual({
        [first.id]: 'numberKept',
        [later.id]: 'reissued',
      });
      for (const { id } of notes) await client.attention.dismiss(id);
    }
    await issue(stale);
    await syncAll(master.client);
    expect(await master.client.attention.list()).toEqual([]);
  });

  it('is noticed from the last receipt of a device that has no stamp yet', async () => {
    const { server, master } = await firm();
    const copy = server.copy();
    await issue(master);
    const database = await master.device.openDatabase(scopeOf({ ...master, ...master.client }));
    await database.run("DELETE FROM settings WHERE name = 'sync.stamp'");
    await server.putBack(copy);
    await issue(await relaunch(master));
    expect(await numbersIn(await seenByNewDevice(master))).toEqual([1, 2]);
  });

  it('is noticed from a receipt in a saved copy, when the phone is gone too', async () => {
    const { server, master } = await firm();
    const copy = server.copy();
    await issue(master);
    const pages = [];
    for await (const page of master.client.archive.read()) pages.push(page);
    await server.putBack(copy);

    const phone = await anotherDevice(master);
    await syncAll(phone.client);
    await phone.client.archive.merge(pages);
    await issue(phone);
    expect(await numbersIn(await seenByNewDevice(master))).toEqual([1, 2]);
  });

  it('replays a journal that is ahead, before any device has connected', async () => {
    const { server, master } = await firm('small');
    const [leaver, stale] = [await addMember(master), await anotherDevice(master)];
    const copy = server.copy();
    await issue(master);
    await removeMember(master, leaver.client.memberId);
    const founder = await setUpCompany(server.url);
    await server.putBack(copy, { keepJournal: true });

    expect([await leaver.client.sync.run(), leaver.client.sync.status.getState().phase]).toEqual([
      false,
      'unauthorised',
    ]);
    expect((await issue(stale)).issue.number).toMatch(/-00002$/);
    expect((await signInLocally(founder, founder.login)).membership.companyId).toBe(founder.client.companyId);
  });

  it('gets back a removal that went with the journal', async () => {
    const { server, master } = await firm('small');
    const leaver = await addMember(master, { role: 'master' });
    const copy = server.copy();
    await removeMember(master, leaver.client.memberId);
    await server.putBack(copy);
    await syncAll(master.client);
    expect([await teamOf(master), await leaver.client.sync.run()]).toEqual([idsOf(master), false]);
  });
});

it('starts no epoch for a stamp or receipt that the server did not sign, or that it has caught up with', async () => {
  const { server, master } = await firm();
  const [other, { id, op, issue: given }] = [await setUpCompany(server.url), await issue(master)];
  const show = async ({ token }, stamp) => {
    const headers = { Authorization: `Bearer ${token}`, [STAMP_HEADER]: stamp };
    return (await axios.get(`${server.url}/sync/pull`, { headers })).headers[STAMP_HEADER];
  };
  const own = await show(master, 'none');
  const [epoch, position, next, mark, signature] = own.split('.');
  for (const stamp of [
    [9, position, next, mark, signature].join('.'),
    [epoch, 999, next, mark, signature].join('.'),
    [epoch, position, 999, mark, signature].join('.'),
    [epoch, position, next, 'other', signature].join('.'),
    await show(other, 'none'),
    ['none', id, op, 'PC-2027-00999', given.issuedAt, given.receipt].join(' '),
    ['none', id, op, given.number, given.issuedAt, given.receipt].join(' '),
    'é.',
  ]) {
    expect(await show(master, stamp)).toBe(own);
  }
  await call(createApi(server.url, master.token), 'POST /company/proof', { body: { proof: 'not one' } });
  expect(await show(master, own)).toBe(own);
});

it('sends and fetches only what differs after a restore', async () => {
  const { server, master } = await firm();
  const { records, newId } = master.client;
  await records.putMany(
    'customer',
    Array.from({ length: 300 }, () => ({ id: newId(), body: customer('Kept') })),
  );
  await syncAll(master.client);
  const [backup, lost, added] = [await server.backUp(), newId(), newId()];
  await records.put('customer', lost, customer('Lost'));
  await syncAll(master.client);
  await server.running.restore(backup);
  const { client: office } = await anotherDevice(master);
  await office.records.put('customer', added, customer('Added'));
  await syncAll(office);

  const { client } = await again(master);
  const moved = [];
  client.api.interceptors.response.use((reply) => {
    const bytes = Buffer.concat([Buffer.from(reply.config.data ?? ''), Buffer.from(reply.data)]);
    moved.push(...Array(bytes.toString('latin1').split('sealed').length - 1).fill(reply.config.url));
    return reply;
  });
  await syncAll(client, office);
  expect(moved).toEqual(['/sync/resend', '/sync/pull']);
  for (const each of [client, office]) expect(await each.records.list('customer')).toHaveLength(302);
});

it('gives a proof to a device whose keys came without one', async () => {
  const { master } = await firm('small');
  await removeMember(master, (await addMember(master)).client.memberId);
  const joiner = await addMember(master);
  const proof = () => heldProof({ ...joiner, ...joiner.client });
  expect(await proof()).toBeNull();
  onTestFinished(keepKeysFresh(joiner));
  expect((await vi.waitUntil(proof, 10_000)).keyVersion).toBe(2);
});

describe('with no journal, a master who was removed after the backup', () => {
  async function restored() {
    const { server, master: owner } = await firm('small');
    const [leaver, engineer] = [await addMember(owner, { role: 'master' }), await addMember(owner)];
    const backup = await server.backUp();
    await removeMember(owner, leaver.client.memberId);
    await syncAll(engineer.client);
    const restore = () => server.loseJournal().then(() => server.running.restore(backup));
    await restore();
    return { owner, leaver: await again(leaver), engineer, restore };
  }

  it("cannot confirm once an engineer's device has connected, even with no session", async () => {
    const { owner, leaver, engineer } = await restored();
    await engineer.client.sync.run();
    await expect(confirmCompany(leaver, idsOf(leaver), 0)).rejects.toThrow('Sign in again');
    const master = await again(owner);
    await confirmCompany(master, idsOf(owner, engineer), 0);
    await syncAll(master.client);
  });

  it('is removed again after confirming, with anyone they invited, and the lost key is back', async () => {
    const { owner, leaver, engineer } = await restored();
    await confirmCompany(leaver, idsOf(owner, leaver, engineer), 0);
    const friend = await addMember(leaver, { role: 'master' });
    const van = await again(engineer);
    await syncAll(van.client);
    expect([await teamOf(van), van.client.standing.getState().keyVersion]).toEqual([idsOf(owner, engineer), 2]);
    for (const { client } of [leaver, friend]) expect(await client.sync.run()).toBe(false);
  });

  it('cannot keep the company by removing everyone else and changing the key, then or after another restore', async () => {
    const { owner, leaver, engineer, restore } = await restored();
    await confirmCompany(leaver, idsOf(leaver), 0);
    await makeOwedRotation(leaver);
    await leaver.client.records.patch('company', leaver.client.companyId, { name: 'Mine now' });
    await syncAll(leaver.client);
    const { proof } = await heldProof({ ...leaver, ...leaver.client });
    const contest = () => call(createApi(leaver.serverUrl), 'POST /company/proof', { body: { proof } });

    const van = await again(engineer);
    await syncAll(van.client);
    await contest();
    const master = await again(owner);
    await syncAll(master.client, van.client);
    expect(await teamOf(master)).toEqual(idsOf(owner, engineer));
    const records = await seenByNewDevice(master);
    expect((await records.get('company', master.client.companyId)).body.name).toBe('Pennine Cooling');
    expect(await van.client.attention.list()).toEqual([]);

    await restore();
    const later = await again(van);
    await later.client.sync.run();
    await contest();
    expect(await teamOf(later)).toEqual(idsOf(owner, engineer));
  });
});
