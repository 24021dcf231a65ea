/** One journey through the whole app, with the phone's adapters and a real server. Each test starts where the last ended. */
import { STEP_TITLES, stepsOf } from '@hvac/core/certificates/form';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native/pure';
import { authenticateAsync } from 'expo-local-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { call, createApi } from '../../src/api/client';
import { App } from '../../src/App';
import { routeNames } from '../../src/navigation/routes';
import { nav, navigationRef } from '../../src/navigation/useNav';
import { startCertificate } from '../../src/store/certificates/commands';
import { getClient } from '../../src/store/client';
import { useFeedback } from '../../src/store/feedback';
import { forgetAccount } from '../../src/store/account/signOut';
import { nodeDevice } from '../support/nodeDevice';
import { launchDemo, planTour } from '../support/tour';
import { expectClear, goBack, labelled, leaveFor, modals, nativeFaults, patience, settled, tap, type } from './phone';
// Compiling these with no cache takes minutes on a busy machine, which would count against a test's time.
import '../../src/navigation/screens';
import '../../src/screens/messages/ThreadScreen';

const root = join(__dirname, '../../..');
const faults = [];
let demo, params;

beforeAll(async () => {
  demo = await launchDemo(root, { WEB_DIR: join(root, 'app/public') });
  jest.replaceProperty(require('../../src/platform/address'), 'serverUrl', demo.url);
  ({ params } = await planTour(demo, nodeDevice()));
  useFeedback.subscribe(({ toast }) => toast?.tone === 'danger' && faults.push(toast.message));
  render(<App />);
});
afterEach(() => expect(faults.splice(0)).toEqual([]));
afterAll(() => {
  cleanup();
  demo?.stop();
});

const route = () => navigationRef.getCurrentRoute().name;
const shown = (text) => screen.findByText(text, {}, patience);
const modalCount = (count) => waitFor(() => expect(modals()).toHaveLength(count), patience);

async function inspect(where) {
  await settled();
  const failed = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'Text' && /Something went wrong|Couldn't load|isn't here/.test(props.children),
  );
  faults.push(
    ...[...failed.map(({ props }) => props.children), ...nativeFaults()].map((fault) => `${where}: ${fault}`),
  );
}

async function open(name) {
  await act(async () => nav.go(name, params[name]));
  await inspect(name);
  expect(route()).toBe(name);
}

async function signIn(name) {
  openAuthSessionAsync.mockImplementationOnce(async (address, back) => {
    const { nonce, state } = Object.fromEntries(new URL(address).searchParams);
    const { idToken } = await call(createApi(demo.url), 'POST /auth/local/token', { body: { name, nonce } });
    return { type: 'success', url: `${back}#id_token=${idToken}&state=${state}` };
  });
  await tap('Sign in on this computer');
}

test('a newcomer sees set-up and joining, and Back asks before losing what was typed', async () => {
  await inspect('Sign-in');
  await signIn('Newcomer');
  await expectClear('Company Setup', 'Start free trial');
  await inspect('Set-up');

  await tap('Join with an invite');
  await expectClear('Join your team', 'Scan its QR code');
  await tap('Scan its QR code');
  await modalCount(1);
  await inspect('Join');
  await goBack('Close');
  await goBack();

  await type('Company name', 'Pennine Cooling');
  await goBack();
  await shown('Discard what you typed?');
  await goBack('Keep editing');
  expect((await labelled('Company name')).props.value).toBe('Pennine Cooling');
  await goBack();
  await tap('Discard');
  await shown('Welcome');
});

test('a member recovers their records with the code', async () => {
  await signIn(demo.login);
  await expectClear('Unlock your records', 'Unlock records');
  await inspect('Recover');
  await type('Recovery code', demo.recoveryCode);
  await tap('Unlock records');
  await shown('Hello, Sample');
  await act(() => getClient().sync.run());
});

test('every screen mounts over the sample company', async () => {
  for (const name of routeNames.filter((name) => name !== 'Home')) {
    await open(name);
    await act(async () => nav.back());
  }
});

test("each of the editor's steps mounts, and Back leaves a saved draft", async () => {
  const id = await startCertificate('commissioning');
  await act(async () => nav.go('Editor', { id }));
  await type('Customer name', 'Mill Lane Surgery');
  await expectClear('Commissioning', 'Next: Unit');
  for (const step of stepsOf('commissioning').slice(1)) {
    await inspect(`before ${step}`);
    await tap(`Next: ${STEP_TITLES[step]}`);
    if (step !== 'sign') continue;
    await tap(/tap to sign$/);
    await expectClear(/signature/i, 'Save signature');
    await inspect('Signature');
    await goBack();
  }
  await tap('Submit');
  await expectClear(/to put right$/, 'Go to the first');
  await inspect('Submit');
  await goBack('Close');
  expect([route(), modals().length]).toEqual(['Editor', 0]);
  await goBack();
  expect(route()).toBe('Home');
  expect((await getClient().records.get('certificate', id)).body.customer.name).toBe('Mill Lane Surgery');
});

test("each of a service's steps mounts", async () => {
  await open('Editor');
  const { type: kind } = (await getClient().records.get('certificate', params.Editor.id)).body;
  for (const step of stepsOf(kind)) {
    await tap(new RegExp(`^${STEP_TITLES[step]}(,|$)`));
    expect(navigationRef.getCurrentRoute().params.step).toBe(step);
    await inspect(step);
  }
  await goBack();
});

test.each([
  ['Customer', 'Edit customer'],
  ['Customer', 'Add site'],
  ['Job', 'Edit job'],
  ['StockItem', 'Adjust stock'],
  ['Cylinder', 'Edit cylinder'],
])('%s: "%s" opens a sheet that Back closes', async (name, button) => {
  await open(name);
  await tap(button);
  await modalCount(1);
  await expectClear(/./, 'Save');
  await inspect(button);
  await goBack('Close');
  expect([route(), modals().length]).toEqual([name, 0]);
  await act(async () => nav.back());
});

test('five minutes away locks the app over an open sheet, and unlocking finds the typing still there', async () => {
  await open('Customer');
  await tap('Add site');
  await type('Site address', '4 Canal Road');
  authenticateAsync.mockClear();
  await leaveFor(4);
  expect(authenticateAsync).not.toHaveBeenCalled();

  for (const minutes of [5, -60]) {
    authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
    await leaveFor(minutes);
    await shown('Locked');
    if (Platform.OS === 'android') await goBack();
    expect(modals().at(-1).findAllByProps({ title: 'Locked' })).toHaveLength(1);
    await tap('Unlock');
    expect(screen.queryByText('Locked')).toBeNull();
  }
  expect((await labelled('Site address')).props.value).toBe('4 Canal Road');
});

test('a question over a sheet is no second modal on iOS, where the two could not close together', async () => {
  await goBack('Close');
  await shown('Discard your changes?');
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await tap('Discard');
  await modalCount(0);
});

test('forgetting the account returns to Sign-in', async () => {
  await act(forgetAccount);
  await shown('Welcome');
});
