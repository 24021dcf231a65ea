import { localTokenRequest, startQuery } from '@hvac/core/protocol/account';
import { APP_RETURN_URL, PROVIDERS, WEB_RETURN_PATH } from '@hvac/core/protocol/terms';
import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import { type Config, isLocal, trustsOrigin } from '../config/config';
import { localPage } from '../identity/localPage';
import { LOCAL_AUTHORIZE_PATH, type Providers, RELAY_PATH } from '../identity/providers';
import { check } from '../middleware/input';
import { Refusal } from '../refusal';

/* The pages that a browser passes through on its way from the app to a provider and back. */

const providerReply = z.object({
  state: z.string().max(600),
  id_token: z.string().max(8_192).optional(),
  error: z.string().max(100).optional(),
});

function checkReturn(config: Config, address: string): string {
  const origin = URL.parse(address)?.origin ?? '';
  if (address === APP_RETURN_URL || (address === origin + WEB_RETURN_PATH && trustsOrigin(config, origin)))
    return address;
  throw new Refusal('invalid', 'The server does not return a sign-in to that address.');
}

/** The token goes in the fragment, which a browser sends to no server. */
function relay(config: Config, response: Response, reply: z.infer<typeof providerReply>): void {
  const [address = '', ...state] = reply.state.split('.');
  const outcome: Record<string, string> = reply.id_token
    ? { id_token: reply.id_token }
    : { error: reply.error ?? 'server_error' };
  const fragment = new URLSearchParams({ ...outcome, state: state.join('.') });
  response.redirect(303, `${checkReturn(config, Buffer.from(address, 'base64url').toString())}#${fragment}`);
}

export function signInRoutes(config: Config, providers: Providers): Router {
  const router = express.Router();
  const form = express.urlencoded({ limit: '16kb' });

  router.get('/auth/start/:provider', (request, response) => {
    const { redirect_uri, state, nonce } = check(startQuery, request.query);
    // The return address rides in the state, so that any instance can take the reply.
    const carried = `${Buffer.from(checkReturn(config, redirect_uri)).toString('base64url')}.${state}`;
    response.redirect(providers.authorizeUrl(check(z.enum(PROVIDERS), request.params.provider), carried, nonce));
  });

  router.post(RELAY_PATH, form, (request, response) => relay(config, response, check(providerReply, request.body)));

  if (isLocal(config)) {
    router.get(LOCAL_AUTHORIZE_PATH, (_request, response) => void response.send(localPage(false)));
    router.post(LOCAL_AUTHORIZE_PATH, form, async (request, response) => {
      const { state, nonce } = check(providerReply.extend({ nonce: startQuery.shape.nonce }), request.query);
      const { data } = localTokenRequest.safeParse({ ...request.body, nonce });
      if (data) relay(config, response, { state, id_token: await providers.signLocal(data.name, nonce) });
      else response.status(400).send(localPage(true));
    });
  }
  return router;
}
