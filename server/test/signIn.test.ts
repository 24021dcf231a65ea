import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { relink } from '../src/commands/accounts';
import { DAY_MS } from '../src/time';
import { Device, newCompany, outcome, sha256 } from './support/device';
import { ownServer, scratchFolder } from './support/servers';

/* Apple and Google are stood in for by a key set on loopback. No request leaves this computer. */
const [providerKeys, otherKeys] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'one', alg: 'RS256' }] });
const keyServer = createServer((request, response) =>
  response.writeHead(request.url === '/keys' ? 200 : 500).end(keySet),
);
await once(keyServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void keyServer.close());

const PUBLIC = {
  PUBLIC_URL: 'https://certs.example.com',
  APPLE_CLIENT_ID: 'apple-client',
  GOOGLE_CLIENT_ID: 'google-client',
};
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const NONCE = 'a raw nonce that only the app holds';
const NOW = Date.parse('2027-03-01T09:00:00Z') / 1000;
type Provider = keyof typeof ISSUERS;

function publicServer(settings = {}, path = '/keys') {
  const url = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}${path}`;
  return ownServer({ ...PUBLIC, ...settings }, { keyUrls: { apple: url, google: url } });
}

const claimsOf = (provider: Provider) => ({
  iss: ISSUERS[provider],
  aud: `${provider}-client`,
  sub: '1001',
  exp: NOW + 600,
  nonce: sha256(NONCE),
  email: 'sam@example.com',
});
const tokenOf = (provider: Provider, claims = {}, key = providerKeys.privateKey, header = {}) =>
  new SignJWT({ ...claimsOf(provider), ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'one', ...header })
    .sign(key);
const present = (url: string, provider: string, idToken: string, nonce = NONCE) =>
  new Device(url).call('POST /auth/session', { body: { provider, idToken, nonce, device: 'ios' } });

const start = (url: string, provider: string, redirect_uri: string) =>
  fetch(
    `${url}/auth/start/${provider}?${new URLSearchParams({ redirect_uri, state: 'app.state', nonce: sha256(NONCE) })}`,
    { redirect: 'manual' },
  );
const post = (url: string, form: Record<string, string>) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  test('only a token with the right signature, issuer, audience, time and nonce signs in', async () => {
    const { url } = await publicServer();
    const bad = [
      await tokenOf(provider, {}, otherKeys.privateKey),
      await tokenOf(provider, {}, otherKeys.privateKey, { kid: 'two' }),
      await tokenOf(provider, {}, new TextEncoder().encode(keySet), { alg: 'HS256' }),
      new UnsecuredJWT(claimsOf(provider)).encode(),
      await tokenOf(provider === 'apple' ? 'google' : 'apple'),
      ...(await Promise.all(
        [
          { iss: 'https://example.com' },
          { aud: 'another-app' },
          { exp: NOW - 300 },
          { exp: undefined },
          { nonce: NONCE },
          { nonce: undefined },
          { sub: '' },
        ].map((claims) => tokenOf(provider, claims)),
      )),
      'not a token',
    ];
    for (const token of bad) expect(await outcome(present(url, provider, token))).toBe('unauthorised');
    // Someone who saw the token pass knows only the hashed nonce.
    expect(await outcome(present(url, provider, await tokenOf(provider), sha256(NONCE)))).toBe('unauthorised');
    expect(await present(url, provider, await tokenOf(provider))).toMatchObject({ provider, membership: null });
  });

  test("the relay takes the provider's reply to the app or the server's own page, and nowhere else", async () => {
    const { url } = await publicServer();
    for (const address of ['hvaccert://signed-in', 'https://certs.example.com/signed-in']) {
      const onward = new URL((await start(url, provider, address)).headers.get('location')!);
      const { state, ...query } = Object.fromEntries(onward.searchParams);
      expect(onward.origin).toBe(ISSUERS[provider]);
      expect(query).toMatchObject({
        client_id: `${provider}-client`,
        redirect_uri: 'https://certs.example.com/auth/relay',
        response_mode: 'form_post',
        nonce: sha256(NONCE),
      });
      const back = async (form: object) =>
        (await post(`${url}/auth/relay`, { state, ...form })).headers.get('location');
      expect(await back({ id_token: 'a.b.c', code: 'unused' })).toBe(`${address}#id_token=a.b.c&state=app.state`);
      expect(await back({ error: 'access_denied' })).toBe(`${address}#error=access_denied&state=app.state`);
    }
    for (const address of [
      'https://example.org/signed-in',
      'https://certs.example.com@example.org/signed-in',
      'https://certs.example.com/app',
      'http://localhost/signed-in',
      'null/signed-in',
    ]) {
      expect((await start(url, provider, address)).status).toBe(400);
      expect(
        (
          await post(`${url}/auth/relay`, {
            id_token: 'a.b.c',
            state: `${Buffer.from(address).toString('base64url')}.x`,
          })
        ).status,
      ).toBe(400);
    }
  });
});

test('identity is provider plus subject, never email', async () => {
  const { url } = await publicServer();
  const identity = async (provider: Provider, claims = {}) =>
    (await present(url, provider, await tokenOf(provider, claims))).identityId;
  expect(await identity('google', { email: 'new@example.com' })).toBe(await identity('google'));
  expect(
    new Set([await identity('google'), await identity('apple'), await identity('google', { sub: '1002' })]).size,
  ).toBe(3);
});

test('a provider that cannot be reached is not reported as a refused sign-in', async () => {
  const { url } = await publicServer({}, '/broken');
  expect(await outcome(present(url, 'apple', await tokenOf('apple')))).toBe('unavailable');
});

test("the local provider's page signs in by name, whatever its case and spacing", async () => {
  const { url } = await ownServer();
  const page = url + (await start(url, 'local', `${url}/signed-in`)).headers.get('location');
  expect(await (await fetch(page)).text()).toContain('Local sign-in');
  expect(await (await post(page, { name: '  ' })).text()).toContain('Enter your name.');
  const back = new URL((await post(page, { name: ' Sam  Patel ' })).headers.get('location')!);
  const reply = await present(url, 'local', new URLSearchParams(back.hash.slice(1)).get('id_token')!);
  expect(reply.identityId).toBe((await new Device(url, 'sam patel').signIn()).identityId);
});

test('a server that goes public drops the local sign-in and its sessions, sets no plans by request, and can relink', async () => {
  const DATA_DIR = scratchFolder();
  const local = await ownServer({ DATA_DIR });
  const master = await newCompany(local.url);
  await local.close();

  const { url, context } = await publicServer({ DATA_DIR, SUPPORT_CONTACT: 'help@example.com' });
  master.url = url;
  expect(await master.call('GET /server')).toMatchObject({
    providers: ['apple', 'google'],
    billing: 'operator',
    supportContact: 'help@example.com',
  });
  expect([await outcome(master.pull()), await outcome(master.signIn())]).toEqual(['unauthorised', 'notFound']);
  expect((await fetch(`${url}/auth/local/authorize`)).status).toBe(404);

  const { token, identityId } = await present(url, 'apple', await tokenOf('apple'));
  await expect(relink(context, master.companyId, master.memberId, randomUUID())).rejects.toThrow('Nobody is signed in');
  await relink(context, master.companyId, master.memberId, identityId);
  master.token = token;
  expect((await master.pull()).records).toHaveLength(2);
  expect(await outcome(master.call('PUT /company/plan', { body: { plan: 'business' } }))).toBe('contactOperator');
});

test('sessions are stored hashed, can be revoked one by one, and end after 180 idle days', async () => {
  const server = await ownServer();
  const phone = await newCompany(server.url);
  const [tablet, drawer] = [await phone.another(), await phone.another()];
  expect(JSON.stringify(await server.context.db.selectFrom('sessions').selectAll().execute())).not.toContain(
    phone.token,
  );

  const { sessions } = await tablet.call('GET /auth/sessions');
  expect(sessions).toHaveLength(3);
  await phone.call('DELETE /auth/sessions/:id', { params: sessions.find(({ current }) => current) });
  expect(await outcome(tablet.pull())).toBe('unauthorised');

  for (let time = 0; time < 2; time++) {
    server.travel(100 * DAY_MS);
    expect(await outcome(phone.pull())).toBe('ok');
  }
  expect(await outcome(drawer.pull())).toBe('unauthorised');
});
