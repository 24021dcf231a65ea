import cors from 'cors';
import express, { type Express } from 'express';
import { isLocal, trustsOrigin } from './config/config';
import type { Context } from './context';
import { health } from './controllers/health';
import type { Providers } from './identity/providers';
import { jsonReplacer } from './middleware/bodies';
import { answerErrors, requestLog, securityHeaders, thisComputerOnly } from './middleware/guards';
import { Refusal } from './refusal';
import { apiRoutes } from './routes/api';
import { signInRoutes } from './routes/signIn';
import { webRoutes } from './routes/web';

export function createApp(context: Context, providers: Providers): Express {
  const { config, log } = context;
  const app = express().set('trust proxy', config.trustProxy).set('etag', false).set('json replacer', jsonReplacer);

  if (config.logRequests) app.use(requestLog(log));
  app.use(securityHeaders(config));
  if (isLocal(config)) app.use(thisComputerOnly);
  app.use(
    cors({
      origin: (origin, answer) => answer(null, origin !== undefined && trustsOrigin(config, origin)),
      maxAge: 7_200,
    }),
  );

  app.get('/health', async (request, response) => {
    const report = await health(context);
    // A load balancer must keep sending to a server that still gives numbers. A monitor asks with `?strict`.
    const isUp = report.status === 'ok' || (report.status === 'warning' && !('strict' in request.query));
    response
      .status(isUp ? 200 : 503)
      .set('Cache-Control', 'no-store')
      .json(report);
  });
  app.use(apiRoutes(context, providers), signInRoutes(config, providers));
  if (config.webDir) app.use(webRoutes(config.webDir));
  app.use((_request, _response, next) => next(new Refusal('notFound')));
  return app.use(answerErrors(log));
}
