import { generateKeyPairSync } from 'node:crypto';
import { type ProviderId, PROVIDERS } from '@hvac/core/protocol/terms';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey, SignJWT } from 'jose';
import { offersProvider } from '../config/config';
import type { Context } from '../context';
import { logFailure } from '../log';
import { sha256 } from '../models/sessions';
import { Refusal } from '../refusal';

interface Provider {
  authorizeUrl: string;
  /** Added to the authorization request. */
  parameters: Record<string, string>;
  issuers: string[];
  algorithm: string;
  keys: JWTVerifyGetKey;
}

export const LOCAL_AUTHORIZE_PATH = '/auth/local/authorize';
export const RELAY_PATH = '/auth/relay';
const LOCAL_ISSUER = 'urn:hvac-cert:local';
const LOCAL_CLIENT_ID = 'hvac-cert';

/** Where Apple and Google publish their signing keys. */
export type KeyUrls = Record<'apple' | 'google', string>;
const KEY_URLS: KeyUrls = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

export interface Providers {
  offered: ProviderId[];
  authorizeUrl(provider: ProviderId, state: string, hashedNonce: string): string;
  verify(provider: ProviderId, idToken: string, rawNonce: string): Promise<{ subject: string; name: string | null }>;
  /** The local provider's identity token. */
  signLocal(name: string, hashedNonce: string): Promise<string>;
}

export function createProviders({ config, clock, log }: Context, keyUrls: KeyUrls = KEY_URLS): Providers {
  const localKeys = generateKeyPairSync('ed25519');
  const clientIds = { ...config.clientIds, local: LOCAL_CLIENT_ID };

  /** A provider that cannot be reached is not the user's mistake, so it is not a 401. */
  const published = (url: string): JWTVerifyGetKey => {
    const keys = createRemoteJWKSet(new URL(url));
    return (header, token) =>
      keys(header, token).catch((error: unknown) => {
        if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
        logFailure(log, "Fetching a provider's keys", error);
        throw new Refusal('unavailable', 'The sign-in provider could not be reached. Try again.');
      });
  };

  const providers: Record<ProviderId, Provider> = {
    apple: {
      authorizeUrl: 'https://appleid.apple.com/auth/authorize',
      // Apple gives no identity token without a code, which is then not used.
      parameters: { response_type: 'code id_token' },
      issuers: ['https://appleid.apple.com'],
      algorithm: 'RS256',
      keys: published(keyUrls.apple),
    },
    google: {
      authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      parameters: { response_type: 'id_token', scope: 'openid profile', prompt: 'select_account' },
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      algorithm: 'RS256',
      keys: published(keyUrls.google),
    },
    local: {
      authorizeUrl: LOCAL_AUTHORIZE_PATH,
      parameters: { response_type: 'id_token' },
      issuers: [LOCAL_ISSUER],
      algorithm: 'EdDSA',
      keys: () => localKeys.publicKey,
    },
  };

  const offered = PROVIDERS.filter((id) => offersProvider(config, id));
  const find = (id: ProviderId): Provider & { clientId: string } => {
    const clientId = clientIds[id];
    if (!clientId || !offered.includes(id)) throw new Refusal('notFound', 'This server does not offer that sign-in.');
    return { ...providers[id], clientId };
  };

  return {
    offered,
    authorizeUrl(id, state, nonce) {
      const { authorizeUrl, parameters, clientId } = find(id);
      const redirect_uri = (config.publicUrl ?? '') + RELAY_PATH;
      const query = new URLSearchParams({
        ...parameters,
        client_id: clientId,
        redirect_uri,
        response_mode: 'form_post',
        state,
        nonce,
      });
      // Apple does not read a plus sign as a space.
      return `${authorizeUrl}?${query.toString().replaceAll('+', '%20')}`;
    },
    async verify(id, idToken, rawNonce) {
      const { keys, issuers, algorithm, clientId } = find(id);
      const refused = new Refusal('unauthorised', 'That sign-in was not accepted. Try again.');
      const { payload } = await jwtVerify(idToken, keys, {
        issuer: issuers,
        audience: clientId,
        algorithms: [algorithm],
        requiredClaims: ['exp', 'sub', 'nonce'],
        currentDate: clock.now(),
        clockTolerance: 60,
      }).catch((error: unknown) => {
        throw error instanceof Refusal ? error : refused;
      });
      if (payload.nonce !== sha256(rawNonce) || !payload.sub) throw refused;
      return { subject: payload.sub, name: typeof payload.name === 'string' ? payload.name : null };
    },
    signLocal(name, nonce) {
      const now = Math.floor(clock.now().getTime() / 1000);
      return new SignJWT({ name, nonce })
        .setProtectedHeader({ alg: 'EdDSA' })
        .setSubject(name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' '))
        .setIssuer(LOCAL_ISSUER)
        .setAudience(find('local').clientId)
        .setIssuedAt(now)
        .setExpirationTime(now + 600)
        .sign(localKeys.privateKey);
    },
  };
}
