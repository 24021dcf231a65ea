import { formatInvite, parseInvite } from '@hvac/core/account/keys/invite';
import { deriveKey } from '@hvac/core/account/keys/derive';
import { formatRecoveryCode } from '@hvac/core/account/keys/codes';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { call } from '../src/api/client';
import { NoSignal, Unauthorised } from '../src/api/failures';
import { localBilling } from '../src/sync/account/billing';
import { confirmCompany } from '../src/sync/account/confirm';
import { createCompany, joinCompany, lookUpInvite } from '../src/sync/account/enrol';
import { createInvite } from '../src/sync/account/invites';
import { openAccount } from '../src/sync/account/open';
import { WrongCode, holdsKeys, recoverKeys } from '../src/sync/account/recover';
import { readTeam } from '../src/sync/account/roster';
import { makeOwedRotation, removeMember, replaceRecoveryCode } from '../src/sync/account/rotation';
import { signInLocally } from '../src/sync/account/signIn';
import { keepKeysFresh } from '../src/sync/account/upkeep';
import { publicKeyOf, unwrapKey } from '../src/sync/keys/identity';
import { openRecord, openVersion, sealRecord } from '../src/sync/seal';
import { addMember, anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { nodeCipher, nodeDevice } from './support/nodeDevice';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const profile = { displayName: 'Alex Reid', fgasOperativeNo: '', category: null };
const customer = (name) => ({ name, email: '', phone: '', notes: '' });
const signIn = (login, url = server.url) => signInLocally({ device: nodeDevice(), serverUrl: url }, login);

async function write({ client }, name) {
  const id = client.newId();
  await client.records.put('customer', id, customer(name));
  expect(await client.sync.run()).toBe(true);
  return id;
}

async function customersOf({ client }) {
  await client.sync.run();
  expect(client.sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 0, needsAttention: 0 });
  return (await client.records.list('customer')).map(({ body }) => body.name).sort();
}

describe('rotation', () => {
  it('gives everything back to a member who was offline through two rotations and then lost their phone', async () => {
    const master = await setUpCompany(server.url, { plan: 'small' });
    const [away, leaver] = [await addMember(master), await addMember(master)];
    await write(away, 'Under key 1');
    await removeMember(master, leaver.client.memberId);
    const photo = await master.client.media.add(Uint8Array.of(1, 2, 3), 'image/png');
    await master.client.records.patch('company', master.client.companyId, { logo: { ...photo, width: 1, height: 1 } });
    await write(master, 'Under key 2');
    await replaceRecoveryCode(master);
    await write(master, 'Under key 3');
    expect([away.keys.currentVersion(), master.keys.currentVersion()]).toEqual([1, 3]);

    const newPhone = await anotherDevice(away);
    expect(newPhone.keys.vault().ring).toEqual(master.keys.vault().ring);
    expect(await customersOf(newPhone)).toEqual(['Under key 1', 'Under key 2', 'Under key 3']);
    expect(await newPhone.client.media.read(photo.id)).toEqual(Uint8Array.of(1, 2, 3));

    // The phone turns up, with work that it still has to send.
    await write(away, 'Written offline');
    expect(await customersOf(master)).toContain('Written offline');
  });

  it("ends a leaver's session, and their keys open nothing newer", async () => {
    const master = await setUpCompany(server.url, { plan: 'small' });
    const leaver = await addMember(master);
    const { companyId, memberId } = leaver.client;
    const [before, openInvite] = [await write(master, 'Before'), await createInvite(master, 'engineer')];
    await removeMember(master, memberId);
    const after = await write(master, 'After');

    await expect(leaver.keys.catchUp()).rejects.toBeInstanceOf(Unauthorised);
    expect((await signIn(leaver.login)).membership).toBeNull();
    await expect(lookUpInvite(await signIn(leaver.login), openInvite)).rejects.toMatchObject({ code: 'badInvite' });

    // Even with a copy of all that the server holds.
    const { records } = await call(master.client.api, 'GET /sync/pull', { query: {} });
    const find = (id) => records.find((record) => record.id === id)!;
    const oldKey = { currentVersion: () => 1, key: () => leaver.keys.key(1) };
    expect(await openRecord(nodeCipher, oldKey, 'customer', find(before))).toMatchObject({ name: 'Before' });
    await expect(openVersion(nodeCipher, oldKey, find(after))).rejects.toThrow('could not be decrypted');
    const rotation = records.find(({ kind }) => kind === 'keyRotation')!;
    const { wrapped } = await openRecord(nodeCipher, oldKey, 'keyRotation', rotation);
    expect(Object.keys(wrapped)).toEqual([master.client.memberId]);
    const slot = { companyId, memberId: master.client.memberId, version: 2 };
    expect(await unwrapKey(nodeCipher, slot, leaver.keys.vault().code, wrapped[slot.memberId]!)).toBeNull();

    const header = { companyId, id: crypto.randomUUID(), op: crypto.randomUUID(), base: null, author: slot.memberId };
    const stale = await sealRecord(nodeCipher, oldKey, { ...header, kind: 'customer' }, customer('Old key'));
    const { results } = await call(master.client.api, 'POST /sync/push', { body: { epoch: 1, records: [stale] } });
    expect(results).toEqual([{ result: 'staleKey', keyVersion: 2 }]);
  });

  it('leaves one ring when two masters and an engineer rotate at once', async () => {
    const first = await setUpCompany(server.url, { plan: 'small' });
    const second = await addMember(first, { role: 'master' });
    const [engineer, one, other] = [await addMember(first), await addMember(first), await addMember(first)];
    await Promise.all([
      removeMember(first, one.client.memberId),
      removeMember(second, other.client.memberId),
      replaceRecoveryCode(engineer),
    ]);
    for (const { keys } of [first, second, engineer]) await keys.catchUp();
    expect(first.keys.currentVersion()).toBe(4);
    for (const member of [second, engineer, await anotherDevice(engineer)])
      expect(member.keys.vault().ring).toEqual(first.keys.vault().ring);
  });

  it('is made once, by a master, when it is owed', async () => {
    const master = await setUpCompany(server.url, { plan: 'small' });
    await call((await addMember(master)).client.api, 'DELETE /account');
    onTestFinished(keepKeysFresh(master));
    await master.client.sync.run();
    await vi.waitUntil(() => master.client.standing.getState().keyVersion === 2, { timeout: 30_000 });
    await makeOwedRotation(master);
    expect([master.keys.currentVersion(), master.client.standing.getState().rotationOwed]).toEqual([2, false]);
  });
});

describe('the recovery code', () => {
  it('once replaced, shuts out the old code and other devices, which keep their unsent work', async () => {
    const phone = await setUpCompany(server.url);
    const office = await anotherDevice(phone);
    await office.client.sync.run();
    await office.client.records.put('customer', office.client.newId(), customer('Unsent'));
    await office.client.records.patch('member', office.client.memberId, { displayName: 'Sam J Carter' });
    const oldCode = phone.keys.vault().code;
    await replaceRecoveryCode(phone);
    expect(phone.keys.vault()).toMatchObject({ codeSaved: false, nextCode: null });

    await office.client.sync.run();
    expect(office.client.sync.status.getState().phase).toBe('unauthorised');
    await office.client.close();
    const again = await signInLocally(office, office.login);
    expect(await holdsKeys(again, again.membership!)).toBe(false);
    await expect(recoverKeys(again, oldCode)).rejects.toBeInstanceOf(WrongCode);
    const reopened = await openAccount(again, await recoverKeys(again, phone.keys.vault().code));
    expect(await customersOf(reopened)).toEqual(['Unsent']);

    // The older edit of the profile must not bring the old public key back.
    await phone.client.sync.run();
    const [{ profile: merged }] = (await readTeam(phone)).members;
    expect(merged).toMatchObject({ displayName: 'Sam J Carter', publicKey: publicKeyOf(phone.keys.vault().code) });
  });

  it('is replaced by a re-invite, which keeps the member and takes no seat', async () => {
    const master = await setUpCompany(server.url, { plan: 'small' });
    const lost = await addMember(master, { name: 'Priya Shah' });
    await write(lost, 'Theirs');
    const invite = await createInvite(master, 'engineer', lost.client.memberId);
    expect((await readTeam(master)).seats.used).toBe(2);

    const login = await signIn(lost.login);
    const invitation = await lookUpInvite(login, invite);
    expect(invitation).toMatchObject({ companyName: 'Pennine Cooling', member: { displayName: 'Priya Shah' } });
    const back = await openAccount(login, await joinCompany(login, invitation, profile));
    await makeOwedRotation(master);
    await write(master, 'Later');
    expect(back!.client.memberId).toBe(lost.client.memberId);
    expect(await customersOf(back)).toEqual(['Later', 'Theirs']);
    await expect(lost.keys.catchUp()).rejects.toBeInstanceOf(Unauthorised);
  });
});

/** A relay in front of the test's own server. It keeps what the server receives, and can drop one reply. */
async function relay() {
  const received: Buffer[] = [];
  const state = { url: '', loseReplyTo: '', received: () => Buffer.concat(received) };
  const sockets = new Set();
  const listener = createServer((device) => {
    const upstream = connect(server.port, '127.0.0.1');
    let losing = false;
    device.on('data', (chunk) => {
      received.push(chunk);
      if (state.loseReplyTo && chunk.includes(`${state.loseReplyTo} HTTP`)) [losing, state.loseReplyTo] = [true, ''];
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => (losing ? device.destroy() : device.write(chunk)));
    for (const socket of [device, upstream]) sockets.add(socket.on('error', () => {}));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    listener.close();
  });
  state.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return state;
}

describe('on the way to the server', () => {
  it('no invite secret, company key or recovery code appears, in any spelling', async () => {
    const line = await relay();
    const master = await setUpCompany(line.url, { plan: 'small' });
    const invite = parseInvite(formatInvite(await createInvite(master, 'engineer'))).value!;
    const login = await signIn('joiner', line.url);
    const joiner = (await openAccount(login, await joinCompany(login, await lookUpInvite(login, invite), profile)))!;
    const codes = [master, joiner].map(({ keys }) => keys.vault().code);
    await write(joiner, 'Harbour Dental');
    await replaceRecoveryCode(master);
    await removeMember(master, joiner.client.memberId);
    await customersOf(await anotherDevice(master));
    codes.push(master.keys.vault().code);

    const derived = codes.flatMap((code) =>
      (['ring', 'identity', 'backup'] as const).map((use) => deriveKey(code, use)),
    );
    const secrets = [
      invite.secret,
      deriveKey(invite.secret, 'invite'),
      ...master.keys.vault().ring,
      ...codes,
      ...derived,
    ];
    const typed = [formatInvite(invite).slice(10), ...codes.map(formatRecoveryCode)];
    const spellings = [
      // Base64 depends on where in a longer value the secret starts.
      ...secrets.flatMap((secret) => [0, 1, 2].map((skip) => Buffer.from(secret.subarray(skip, skip + 12)))),
    ].flatMap((part) => [part, part.toString('hex'), part.toString('base64'), part.toString('base64url')]);
    const received = line.received();
    expect(received.includes(invite.code)).toBe(true);
    const words = [
      ...typed,
      ...typed.map((text) => text.replaceAll('-', '')),
      'Harbour Dental',
      'Pennine',
      'Alex Reid',
    ];
    expect([...spellings, ...words].filter((secret) => received.includes(secret))).toEqual([]);
  });

  it('a lost reply to setting up, joining, replacing the code or removing strands nobody', async () => {
    const line = await relay();
    async function twice(route, attempt) {
      line.loseReplyTo = route;
      await expect(attempt()).rejects.toBeInstanceOf(NoSignal);
      return attempt();
    }
    const founder = await signIn('founder', line.url);
    const company = { name: 'Frostline', address: '', phone: '', email: '', fgasCertNo: '' };
    const terms = { company, profile, prefix: 'F', firstNumber: 1, plan: 'small' } as const;
    const master = (await openAccount(founder, await twice('POST /company', () => createCompany(founder, terms))))!;

    const login = await signIn('recruit', line.url);
    const invitation = await lookUpInvite(login, await createInvite(master, 'engineer'));
    const seat = await twice('POST /invites/redeem', () => joinCompany(login, invitation, profile));
    const engineer = { ...(await openAccount(login, seat))!, login: 'recruit' };

    await twice('POST /keys/rotate', () => replaceRecoveryCode(engineer));
    await write(master, 'Still readable');
    expect(await customersOf(await anotherDevice(engineer))).toEqual(['Still readable']);
    await twice('POST /keys/rotate', () => removeMember(master, seat.memberId));
    expect(master.keys.currentVersion()).toBe(3);
  });
});

it('a master confirms a restore that had no journal, and the lost keys and removals come back', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-team-'));
  const own = await testServer({ settings: { DATA_DIR: join(folder, 'data') } });
  onTestFinished(() => own.close().then(() => rmSync(folder, { recursive: true })));
  let master = await setUpCompany(own.url, { plan: 'small' });
  let engineer = await addMember(master);
  const [leaver, forgotten] = [await addMember(master), await addMember(master)];
  await own.backUp(join(folder, 'backup'));
  await removeMember(master, leaver.client.memberId);
  await replaceRecoveryCode(engineer);
  await write(engineer, 'After the backup');
  await master.client.sync.run();

  for await (const key of own.context.journal.keys()) await own.context.journal.remove(key);
  await own.restore(join(folder, 'backup'));
  master = await relaunch(master, { signIn: true });
  await master.client.sync.run();
  expect(master.client.standing.getState().unconfirmed).toBe(true);
  await confirmCompany(master, [master.client.memberId, engineer.client.memberId], 41);
  await makeOwedRotation(master);
  expect(master.client.standing.getState()).toMatchObject({ unconfirmed: false, keyVersion: 4, nextNumber: 42 });

  const again = await signInLocally(engineer, engineer.login);
  expect(await holdsKeys(again, again.membership!)).toBe(true);
  engineer = await relaunch(engineer, { signIn: true });
  await write(master, 'After the restore');
  expect(await customersOf(engineer)).toEqual(['After the backup', 'After the restore']);
  for (const { login } of [leaver, forgotten]) expect((await signIn(login, own.url)).membership).toBeNull();
});

it('billing changes the plan on a local server, and another device restores it', async () => {
  const master = await setUpCompany(server.url);
  const [here, there] = [master, await anotherDevice(master)].map(({ client }) => localBilling(client));
  expect(await here.getEntitlement()).toEqual({ plan: 'solo', trialEndsAt: expect.any(String) });
  expect(await here.purchase('team')).toEqual({ plan: 'team', trialEndsAt: null });
  expect(await there.restore()).toEqual({ plan: 'team', trialEndsAt: null });
  await createInvite(master, 'engineer');
  await expect(here.purchase('solo')).rejects.toThrow('Remove members or cancel invites first');
});
