import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { interfere } from '../../../test/support/network';
import { setUpCompany, testServer } from '../../../test/support/company';
import { nodeDevice } from '../../../test/support/nodeDevice';
import { call, createApi } from '../../api/client';
import { Unauthorised } from '../../api/failures';
import { remember } from '../../sync/account/remembered';
import { readVault } from '../../sync/keys/vault';
import { scopeOf } from '../../sync/scope';

const server = await testServer();
afterAll(() => server.close());

const [unlock, clearScratch, forgetReminders] = [vi.fn(), vi.fn(), vi.fn()];
const unsavedText = { entries: () => [['draft', 'typed']], remove: vi.fn() };
let phone;

/** A fresh launch of the app, on a phone that is already signed in. */
async function launch(serverUrl = server.url) {
  vi.resetModules();
  vi.doMock('../../platform/address', () => ({ serverUrl, resetAddress: () => {} }));
  vi.doMock('../../platform/device', () => ({ device: phone.device }));
  vi.doMock('../../platform/unsavedText', () => ({ unsavedTextOf: () => unsavedText }));
  vi.doMock('../../platform/unlock', () => ({ unlock }));
  vi.doMock('../services', () => ({ loadBackgroundWork: async () => ({ forgetReminders }) }));
  vi.doMock('../request', () => ({}));
  vi.doMock('../../platform/scratch', () => ({ clearScratch }));
  const parts = [
    import('./session'),
    import('./opening'),
    import('./closing'),
    import('./signOut'),
    import('./dormant'),
  ];
  const app = Object.assign({}, ...(await Promise.all([...parts, import('../feedback')])));
  await app.startSession();
  return { ...app, stage: () => app.useSession.getState().stage.name };
}

function expectNoTraces() {
  expect(unsavedText.remove).toHaveBeenCalledWith('draft');
  for (const clear of [clearScratch, forgetReminders]) expect(clear).toHaveBeenCalledOnce();
}

beforeEach(async () => {
  vi.clearAllMocks();
  unlock.mockReset().mockResolvedValue(true);
  phone = await setUpCompany(server.url, { device: nodeDevice() });
  const { companyId, memberId, standing } = phone.client;
  const seat = { companyId, memberId, standing: standing.getState() };
  await phone.client.close();
  await remember(phone.device.secrets, () => ({ session: { serverUrl: server.url, token: phone.token, seat } }));
});

it('opens nothing until the owner has unlocked the phone', async () => {
  unlock.mockResolvedValueOnce(false);
  const openDatabase = vi.spyOn(phone.device, 'openDatabase');
  const app = await launch();
  expect(app.stage()).toBe('locked');
  expect(openDatabase).not.toHaveBeenCalled();
  await app.startSession();
  expect(app.stage()).toBe('open');
  await app.sessionEnded();
});

it('asks for the recovery code when the keychain has lost the keys', async () => {
  await phone.device.secrets.remove(`${scopeOf({ ...phone, ...phone.client })}.keys`);
  expect((await launch()).stage()).toBe('needsKeys');
});

it("does not use one server's session in a build for another", async () => {
  const other = await testServer();
  const app = await launch(other.url);
  expect(app.stage()).toBe('signedOut');
  expect(app.useSession.getState().dormant).toMatchObject([{ serverUrl: server.url }]);
  await other.close();
});

it('warns of unsent work before signing out, then wipes the device and ends the session', async () => {
  const app = await launch();
  const { client } = app.getAccount();
  const scope = scopeOf({ ...phone, ...client });
  await client.sync.run();
  client.sync.stop();
  interfere(client, () => 'loseRequest');
  await client.records.put('customer', client.newId(), { name: 'Unsent', email: '', phone: '', notes: '' });
  await vi.waitUntil(() => client.sync.status.getState().unsent === 1, { timeout: 30_000 });

  async function signOut(answer) {
    const done = app.signOut();
    const question = await vi.waitUntil(() => app.useFeedback.getState().question, { timeout: 30_000 });
    expect(question.message).toContain('1 change has not reached the server');
    question.settle(answer);
    await done;
  }
  await signOut(null);
  expect(app.stage()).toBe('open');
  await signOut(0);
  expect(app.stage()).toBe('signedOut');
  expect(await readVault(phone.device.secrets, scope)).toBeNull();
  expect(await (await phone.device.openDatabase(scope)).all('SELECT name FROM sqlite_master')).toEqual([]);
  expectNoTraces();
  const useToken = () => call(createApi(server.url, phone.token), 'GET /account');
  await vi.waitFor(() => expect(useToken()).rejects.toBeInstanceOf(Unauthorised), { timeout: 30_000 });
  expect((await launch()).stage()).toBe('signedOut');
});

it('opens the records of an ended session only for the owner, and keeps them on leaving', async () => {
  const app = await launch();
  await app.sessionEnded();
  const { dormant } = app.useSession.getState();
  unlock.mockResolvedValueOnce(false);
  await app.viewDormant(dormant[0]);
  expect(app.stage()).toBe('signedOut');
  await app.viewDormant(dormant[0]);
  expect(app.getAccount().client.isReadOnly()).toBe(true);
  expect(await app.getAccount().client.records.list('company')).toHaveLength(1);
  await app.leaveDetached();
  expect([app.stage(), app.useSession.getState().dormant]).toEqual(['signedOut', dormant]);
});

it('erases an account whose session has ended as thoroughly as a sign-out does', async () => {
  const app = await launch();
  await app.sessionEnded();
  const done = app.eraseDormant(app.useSession.getState().dormant[0]);
  (await vi.waitUntil(() => app.useFeedback.getState().question, { timeout: 30_000 })).settle(0);
  await done;
  expect(await readVault(phone.device.secrets, scopeOf({ ...phone, ...phone.client }))).toBeNull();
  expectNoTraces();
});
