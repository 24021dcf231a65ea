import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { WEB_RETURN_PATH } from '@hvac/core/protocol/terms';
import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { OperatorError } from '../config/config';

/** Their names hold a hash of their content. */
const IMMUTABLE = /^\/(_expo\/static|assets)\//;

export function webRoutes(webDir: string): Router {
  const root = resolve(webDir);
  if (!existsSync(join(root, 'index.html'))) throw new OperatorError(`WEB_DIR: there is no index.html in ${root}.`);
  const router = express.Router();
  router.get(['/', '/app{/*screen}', '/join', WEB_RETURN_PATH], (request, _response, next) => {
    request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(root, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        redirect: false,
        setHeaders: (response) =>
          response.setHeader(
            'Cache-Control',
            IMMUTABLE.test(response.req.url ?? '') ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  return router;
}
