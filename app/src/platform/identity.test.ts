import { startQuery } from '@hvac/core/protocol/account';
import { expect, it, vi } from 'vitest';
import { requestIdToken } from './identity';

const openAuthSessionAsync = vi.hoisted(() => vi.fn());
vi.stubGlobal('__DEV__', false);
vi.mock('react-native', () => ({ Platform: { OS: 'ios', select: (choices) => choices.default } }));
vi.mock('expo-web-browser', () => ({ openAuthSessionAsync }));
vi.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
vi.mock('expo-modules-core', () => ({ CodedError: Error, Platform: { OS: 'ios' } }));
// The library's own request and reply handling, over a stand-in for the system's browser sheet.
vi.mock('expo-auth-session', async () => ({
  ...(await vi.importActual('expo-auth-session/src/AuthRequest')),
  ...(await vi.importActual('expo-auth-session/src/AuthRequest.types')),
}));

const NONCE = 'ab'.repeat(32);
const signIn = () => requestIdToken('https://certs.example', 'apple', NONCE);

function returnWith(fragment) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}#${fragment(new URL(url).searchParams.get('state'))}`,
  }));
}

it("opens the server's relay with a request that it accepts, and returns the token", async () => {
  returnWith((state) => `id_token=a.b.c&state=${state}`);
  expect(await signIn()).toBe('a.b.c');
  const [address, returnUrl] = openAuthSessionAsync.mock.lastCall!;
  const url = new URL(address);
  expect([url.origin + url.pathname, returnUrl]).toEqual([
    'https://certs.example/auth/start/apple',
    'hvaccert://signed-in',
  ]);
  expect(startQuery.parse(Object.fromEntries(url.searchParams))).toMatchObject({
    nonce: NONCE,
    redirect_uri: returnUrl,
  });
});

it('refuses a reply to another request, and a failure at the provider', async () => {
  returnWith(() => 'id_token=a.b.c&state=other');
  await expect(signIn()).rejects.toThrow("Sign-in didn't finish");
  returnWith((state) => `error=server_error&state=${state}`);
  await expect(signIn()).rejects.toThrow("Sign-in didn't finish");
});

it('says nothing when the user backs out', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await signIn()).toBeNull();
  returnWith((state) => `error=user_cancelled_authorize&state=${state}`);
  expect(await signIn()).toBeNull();
});
