import { globalAgent } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { recordsOf } from '../../e2e/support/records';
import { SignedOut } from '../src/data/errors';
import { submitCertificate } from '../src/data/certificates/commands';
import { askFate, noteReceiptKey, openDormant } from '../src/sync/account/dormant';
import { joinCompany, lookUpInvite } from '../src/sync/account/enrol';
import { createInvite } from '../src/sync/account/invites';
import { openAccount } from '../src/sync/account/open';
import { replaceRecoveryCode } from '../src/sync/account/rotation';
import { signInLocally } from '../src/sync/account/signIn';
import { foundingOnDevice, reviveCompany } from '../src/sync/backup/revive';
import { openCopy, savedCopy } from './support/backups';
import { addMember, anotherDevice, setUpCompany, testServer } from './support/company';
import { syncAll } from './support/network';

const placeOf = ({ serverUrl, client }) => ({ serverUrl, companyId: client.companyId, memberId: client.memberId });
const visit = (name) => ({
  customer: { name },
  site: { address: `1 ${name} Road, Leeds` },
  equipment: { serial: name },
});

async function emptied(server) {
  await server.close();
  // Node would try a connection that it had kept open to the old one.
  globalAgent.destroy();
  const next = await testServer({ settings: { PORT: String(server.port) } });
  onTestFinished(next.close);
}

it('opens read-only with no session, asks nothing of the server, and saves a copy', async () => {
  const server = await testServer();
  const master = await setUpCompany(server.url);
  await recordsOf(master.client).certificate({ photos: 1 });
  await master.client.close();
  await emptied(server);
  expect(await askFate(placeOf(master))).toBe('companyUnknown');

  const openSocket = vi.spyOn(master.device, 'openSocket');
  const held = await openDormant(master.device, placeOf(master));
  held.client.sync.start();
  const [{ id, body }] = await held.client.records.list('customer');
  await expect(held.client.records.put('customer', id, body)).rejects.toThrow(SignedOut);
  const { bytes, missing } = await savedCopy(held, async function* () {});
  expect([missing, openSocket.mock.calls]).toEqual([0, []]);
  expect((await openCopy(bytes, master.keys.vault().code)).manifest.standing.role).toBe('master');
});

it("a master's device brings the company back, and a colleague rejoins with what only theirs held", async () => {
  const server = await testServer();
  const sam = await setUpCompany(server.url, { plan: 'small' });
  const [alex, dana] = [await addMember(sam), await addMember(sam, { role: 'master', name: 'Dana' })];
  await replaceRecoveryCode(alex);
  await noteReceiptKey(sam.client);
  await recordsOf(sam.client).certificate({ ...visit('Ash'), photos: 1 });
  // Sam's device never hears of this one, and Dana's never returns.
  const { id: second } = await recordsOf(alex.client).certificate({ ...visit('Birch'), photos: 1 });
  await recordsOf(dana.client).approve(second);
  const third = await recordsOf(alex.client).draft(visit('Cedar'));
  await submitCertificate(alex.client, third);
  for (const { client } of [sam, alex, dana]) await client.close();
  await emptied(server);

  const found = async (member) => {
    const held = await openDormant(member.device, placeOf(member));
    return foundingOnDevice(held).finally(held.client.close);
  };
  await expect(found(alex)).rejects.toThrow('Only a master');
  const login = await signInLocally(sam, sam.login);
  const back = await openAccount(login, await reviveCompany(login, await found(sam), 0));
  await syncAll(back.client);
  expect(await askFate(placeOf(alex))).toBe('notListed');

  const session = await signInLocally(alex, alex.login);
  const invitation = await lookUpInvite(session, await createInvite(back, 'engineer'), alex.client.memberId);
  const van = await openAccount(session, await joinCompany(session, invitation, invitation.member));
  expect([van.client.memberId, van.keys.vault().code]).toEqual([alex.client.memberId, alex.keys.vault().code]);
  await syncAll(van.client, back.client);
  await recordsOf(back.client).approve(third);

  const { client: office } = await anotherDevice({ ...back, login: sam.login });
  await syncAll(office, van.client);
  const certificates = await office.records.list('certificate');
  expect(certificates.map(({ body, issue }) => `${issue.number.slice(-1)} ${body.customer.name}`).sort()).toEqual([
    '1 Ash',
    '2 Birch',
    '3 Cedar',
  ]);
  const photos = certificates.flatMap(({ body }) => body.photos.map(({ image }) => image.id));
  expect([photos.length, await office.media.missingOnServer(photos)]).toEqual([2, []]);
  for (const { sync } of [office, van.client, back.client]) {
    expect(sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 0, needsAttention: 0 });
  }
});
