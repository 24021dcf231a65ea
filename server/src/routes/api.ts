import { promisify } from 'node:util';
import type { Route } from '@hvac/core/protocol/api';
import { LIMITS } from '@hvac/core/protocol/limits';
import { TIME_HEADER } from '@hvac/core/protocol/wire';
import express, { type Request, type Response, type Router } from 'express';
import type { Context } from '../context';
import type { Providers } from '../identity/providers';
import { bodyReader, send } from '../middleware/bodies';
import { limitRate } from '../middleware/guards';
import { withStamps } from '../middleware/stamps';
import { authenticate } from '../models/sessions';
import { Refusal } from '../refusal';
import { instant } from '../time';
import { type Handler, routeTable } from './table';

const readPublicBody = bodyReader(16 * 1024);
const readProof = bodyReader(LIMITS.proofBytes);
const readBody = bodyReader(LIMITS.bodyBytes);

export function apiRoutes(context: Context, providers: Providers): Router {
  const router = express.Router();
  const limitSession = promisify(limitRate(context.config.rateLimit, 'session'));
  const limitAddress = promisify(limitRate(context.config.signInRateLimit, 'address'));

  /** A body is read only after its sender is known. A sender with no session counts against their address. */
  const run = async (name: Route, handler: Handler<Route>, request: Request, response: Response): Promise<unknown> => {
    if ('anyone' in handler) {
      await limitAddress(request, response);
      const read = name === 'POST /company/proof' ? readProof : readPublicBody;
      return handler.anyone({ request, body: await read(request, response) });
    }
    const token = /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const { session, seat } = await authenticate(context, token).catch(async (error: unknown) => {
      await limitAddress(request, response);
      throw error;
    });
    await limitSession(request, response);
    if ('signedIn' in handler)
      return handler.signedIn(session, { request, body: await readBody(request, response) }, seat);
    if (!seat) throw new Refusal('noCompany');
    const body = name === 'POST /media' ? null : await readBody(request, response);
    return withStamps(context, seat.companyId, { name, request, response }, () =>
      handler.member({ ...session, ...seat }, { request, body }),
    );
  };

  for (const [name, handler] of Object.entries(routeTable(context, providers)) as [Route, Handler<Route>][]) {
    const [method, path] = name.toLowerCase().split(' ') as ['get' | 'post' | 'put' | 'delete', string];
    router[method](path, async (request, response) => {
      response.set({ 'Cache-Control': 'no-store', [TIME_HEADER]: instant(context) });
      response.append('Access-Control-Expose-Headers', TIME_HEADER);
      const answer = await run(name, handler, request, response);
      if (typeof answer === 'function') await answer(response);
      else send(request, response, answer ?? {});
    });
  }
  return router;
}
