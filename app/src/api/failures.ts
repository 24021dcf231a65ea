import { REFUSALS, type RefusalBody, type RefusalCode } from '@hvac/core/protocol/errors';

/** The request may or may not have arrived. Worth trying again. */
export class NoSignal extends Error {
  constructor() {
    super("Can't reach the server, try again");
  }
}

/** The server no longer knows this session. */
export class Unauthorised extends Error {
  constructor(message = 'Your session has ended. Sign in again to continue.') {
    super(message);
  }
}

/** The server understood and said no. `code` is for the app and `message` for its user. */
export class Refused extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

/** A 409: something changed first. */
export class Conflict extends Refused {}

export function failureOf({ error, message }: RefusalBody): Error {
  const status = REFUSALS[error];
  if (status >= 500) return new NoSignal();
  if (status === 401) return new Unauthorised(message);
  return status === 409 ? new Conflict(error, message) : new Refused(error, message);
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refused {
  return error instanceof Refused && codes.includes(error.code);
}
