import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import morgan from 'morgan';
import { APP_RETURN_URL } from '@hvac/core/protocol/terms';
import { type Config, isLocal } from '../config/config';
import { isFromThisComputer } from '../config/loopback';
import { MINUTE_MS } from '../time';
import { asRefusal, type Log } from '../log';
import { Refusal } from '../refusal';
import { send } from './bodies';

export const thisComputerOnly: RequestHandler = (request, _response, next) => {
  if (isFromThisComputer(request.headers)) return next();
  next(new Refusal('forbidden', 'This server has only the local sign-in, so it answers this computer alone.'));
};

export function securityHeaders(config: Config): RequestHandler {
  const own = ["'self'", 'blob:', 'data:'];
  // A browser applies form-action to the redirect that follows the local sign-in form.
  const returns = isLocal(config) ? [new URL(APP_RETURN_URL).protocol, 'http://localhost:*', 'http://127.0.0.1:*'] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: own,
        imgSrc: own,
        mediaSrc: own,
        fontSrc: own,
        frameSrc: own,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'", ...returns],
        frameAncestors: ["'self'"],
      },
    },
    // The sign-in popup reports back through `window.opener`, which any opener policy would cut on its way round.
    crossOriginOpenerPolicy: false,
    // With no referrer at all, a browser posts the local sign-in form with `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: !isLocal(config) && { includeSubDomains: false },
  });
}

/** The route's pattern and never its address, so that no id, code or network address is logged. */
export function requestLog(log: Log): RequestHandler {
  return morgan<Parameters<RequestHandler>[0], Parameters<RequestHandler>[1]>(
    (tokens, request, response) => {
      const route = (request.route as { path?: string } | undefined)?.path ?? '-';
      return `${request.method} ${route} ${response.statusCode} ${tokens['response-time']?.(request, response) ?? '-'} ms`;
    },
    { stream: { write: (line) => log(line.trimEnd()) }, skip: (request) => request.path === '/health' },
  );
}

/** `per` is `session` only after the session has been checked: anyone can invent tokens. */
export function limitRate(limit: number, per: 'address' | 'session'): RequestHandler {
  if (limit === 0) return (_request, _response, next) => next();
  return rateLimit({
    limit,
    windowMs: MINUTE_MS,
    legacyHeaders: false,
    standardHeaders: 'draft-8',
    identifier: per,
    validate: false,
    keyGenerator: (request) =>
      per === 'session' ? String(request.headers.authorization) : ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) => next(new Refusal('rateLimited')),
  });
}

export function answerErrors(log: Log): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    if (response.headersSent || request.socket.destroyed) return void response.destroy();
    // Express and its parsers mark a bad request with a status of their own.
    const { status = 500 } = Object(error) as { status?: number };
    const fromParser = !(error instanceof Refusal) && status < 500;
    const refusal = fromParser
      ? new Refusal(status === 413 ? 'tooLarge' : 'invalid')
      : asRefusal(log, 'A request', error);
    send(request, response.status(refusal.status).set('Cache-Control', 'no-store'), refusal.body);
  };
}
