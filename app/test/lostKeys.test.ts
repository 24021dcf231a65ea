import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { issued, splitCertificate } from '../../core/test/certificates';
import { confirmCompany } from '../src/sync/account/confirm';
import { joinCompany, lookUpInvite } from '../src/sync/account/enrol';
import { createInvite } from '../src/sync/account/invites';
import { openAccount } from '../src/sync/account/open';
import { holdsKeys, recoverKeys } from '../src/sync/account/recover';
import { readTeam } from '../src/sync/account/roster';
import { makeOwedRotation, removeMember, replaceRecoveryCode } from '../src/sync/account/rotation';
import { signInLocally } from '../src/sync/account/signIn';
import { keepKeysFresh } from '../src/sync/account/upkeep';
import { reviveCompany } from '../src/sync/backup/revive';
import { KeysOutOfDate } from '../src/sync/keys/keys';
import { addMember, anotherDevice, relaunch, setUpCompany, testServer } from './support/company';
import { syncAll } from './support/network';
import { nodeDevice } from './support/nodeDevice';

async function firm() {
  const [server, backup] = [await testServer(), mkdtempSync(join(tmpdir(), 'hvac-keys-'))];
  onTestFinished(() => server.close().then(() => rmSync(backup, { recursive: true })));
  async function restoreWithoutJournal() {
    for await (const key of server.context.journal.keys()) await server.context.journal.remove(key);
    await server.restore(backup);
  }
  const master = await setUpCompany(server.url, { plan: 'small' });
  return {
    server,
    master,
    backUp: () => server.backUp(backup),
    restore: () => server.restore(backup),
    restoreWithoutJournal,
  };
}

const again = (member) => relaunch(member, { signIn: true });
const idsOf = (...members) => members.map(({ client }) => client.memberId);

async function unlockWith(member, code) {
  await member.client.close();
  const login = await signInLocally(member, member.login);
  return { ...(await openAccount(login, await recoverKeys(login, code))), login: member.login };
}

describe('after a restore without the journal', () => {
  it.each([1, 2])(
    'a device whose key the server lost sends nothing under it, and loses nothing (%i later keys)',
    async (laterKeys) => {
      const { master: away, backUp, restoreWithoutJournal } = await firm();
      let partner = await addMember(away, { role: 'master' });
      const leaver = await addMember(away);
      await backUp();
      await removeMember(partner, leaver.client.memberId);
      const id = partner.client.newId();
      await partner.client.records.put('certificate', id, issued(splitCertificate()));
      await partner.client.sync.run();
      await restoreWithoutJournal();

      const master = await again(away);
      await confirmCompany(master, idsOf(master, partner, leaver), 1);
      for (let made = 0; made < laterKeys; made++) await replaceRecoveryCode(master);
      partner = await again(partner);
      await partner.client.sync.run();
      expect(partner.client.sync.status.getState().problem).toBe(new KeysOutOfDate().message);
      // Its proof has removed the leaver again, although the later keys stand.
      expect((await readTeam(master)).members.map(({ id }) => id)).toEqual(idsOf(master, partner));
      await expect(createInvite(partner, 'engineer')).rejects.toBeInstanceOf(KeysOutOfDate);
      await expect(replaceRecoveryCode(partner)).rejects.toBeInstanceOf(KeysOutOfDate);

      partner = await unlockWith(partner, partner.keys.vault().code);
      await syncAll(partner.client, master.client);
      expect((await master.client.records.get('certificate', id)).issue.number).toMatch(/-00001$/);
      expect([await master.client.attention.list(), await partner.client.attention.list()]).toEqual([[], []]);

      // The abandoned rotation is still on the device, and must not be offered after another such restore.
      await restoreWithoutJournal();
      partner = await again(partner);
      await confirmCompany(partner, idsOf(master, partner), 1);
      expect(partner.client.standing.getState().keyVersion).toBe(1 + laterKeys);
    },
  );

  it('a recovery code that was replaced after the backup opens other devices again', async () => {
    const { master: first, backUp, restoreWithoutJournal } = await firm();
    let engineer = await addMember(first);
    await backUp();
    await replaceRecoveryCode(engineer);
    const { code } = engineer.keys.vault();
    await syncAll(first.client, engineer.client);
    await restoreWithoutJournal();
    await confirmCompany(await again(first), idsOf(first, engineer), 0);

    engineer = await again(engineer);
    onTestFinished(keepKeysFresh(engineer));
    await engineer.client.sync.run();
    await vi.waitUntil(() => engineer.keys.currentVersion() === 3, { timeout: 10_000 });
    expect(engineer.keys.vault().code).toEqual(code);
    expect((await anotherDevice(engineer)).keys.vault().ring).toEqual(engineer.keys.vault().ring);
  });
});

it("a re-invited master's old phone, turning up on a once-restored server, does not shut out the new one", async () => {
  const { server, master: founder, backUp, restore } = await firm();
  const partner = await addMember(founder, { role: 'master' });
  await replaceRecoveryCode(founder);
  await syncAll(founder.client, partner.client);
  await backUp().then(restore);

  const invite = await createInvite(await again(founder), 'master', partner.client.memberId);
  const login = await signInLocally({ device: nodeDevice(), serverUrl: server.url }, partner.login);
  const profile = { displayName: 'Alex Reid', fgasOperativeNo: '', category: null };
  const newPhone = await openAccount(login, await joinCompany(login, await lookUpInvite(login, invite), profile));
  await expect(makeOwedRotation(await again(partner))).rejects.toBeInstanceOf(KeysOutOfDate);
  await newPhone.keys.catchUp();
  expect(newPhone.keys.currentVersion()).toBe(3);
});

it.each(['the same code', 'an earlier code'])(
  'a device with %s does not take its old key to a company that was brought back from a saved copy',
  async (which) => {
    const lost = await testServer();
    const phone = await setUpCompany(lost.url);
    const office = await anotherDevice(phone);
    if (which === 'an earlier code') await replaceRecoveryCode(phone);
    await lost.close();
    const server = await testServer({ settings: { PORT: String(lost.port) } });
    onTestFinished(() => server.close());

    const { companyId, memberId, standing, records } = phone.client;
    const revival = {
      companyId,
      memberId,
      standing: standing.getState(),
      code: phone.keys.vault().code,
      company: (await records.get('company', companyId)).body,
      member: (await records.get('member', memberId)).body,
      lastNumber: 0,
    };
    // The first try may meet a connection that the old server closed.
    const signIn = (device) => vi.waitFor(() => signInLocally({ device, serverUrl: server.url }, phone.login), 10_000);
    await reviveCompany(await signIn(nodeDevice()), revival, 0);
    const login = await signIn(office.device);
    expect(await holdsKeys(login, login.membership)).toBe(false);
    await recoverKeys(login, revival.code);
    expect(await holdsKeys(login, login.membership)).toBe(true);
  },
);
