/** The request may or may not have arrived. Worth trying again. */
export class NoSignal extends Error {
  constructor(cause?: unknown) {
    super("Can't reach the server, try again", { cause });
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
    readonly status: number,
    readonly code: string,
    message: string,
    readonly body: unknown = null,
  ) {
    super(message);
  }
}

/** A 409: someone else got there first. */
export class Conflict extends Refused {}
