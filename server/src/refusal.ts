import { REFUSALS, type RefusalBody, type RefusalCode } from '@hvac/core/protocol/errors';

const MESSAGES: Record<RefusalCode, string> = {
  invalid: 'The request is not valid.',
  unauthorised: 'Sign in again.',
  expired: 'The trial has ended. Choose a plan to carry on.',
  forbidden: 'Only a master can do this.',
  noCompany: 'Set up or join a company first.',
  contactOperator: 'Plans on this server are set by its operator.',
  suspended: "The server's operator has suspended this company, so nothing can be sent. Contact them to carry on.",
  signUpClosed: 'This server is not taking new companies. You can still join one with an invite.',
  noRoom: 'The server has no room for this now.',
  notFound: 'Not found.',
  badInvite: 'This invite is wrong, used or out of date. Ask your master for a new one.',
  alreadyMember: 'This account already belongs to a company.',
  companyKnown:
    'This server already has that company, or it was deleted here. If it is still in use, sign in as you did before or ask a master to re-invite you.',
  noSeats: 'Every seat on this plan is taken.',
  queueNotEmpty: 'Certificates are waiting for approval.',
  lastMaster: 'A company needs a master. Make someone else a master first, or delete the company.',
  staleKey: 'The company has a newer key.',
  staleRoster: 'The team has just changed. Try again.',
  unreferenced: 'No record names this file.',
  incomplete: 'A part of this backup was not uploaded.',
  restored: 'The server was restored from a backup.',
  tooLarge: 'This is larger than the server takes.',
  unconfirmed: 'The server was restored. A master must confirm the team and the last certificate number.',
  rateLimited: 'Too many requests. Wait a minute and try again.',
  serverError: 'Something went wrong on the server. Try again.',
  unavailable: 'The server is not available. Try again shortly.',
};

/** Thrown to refuse a whole request or frame. Inside a transaction it also rolls back. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string = MESSAGES[code]) {
    super(message);
    this.code = code;
  }

  get status(): number {
    return REFUSALS[this.code];
  }

  get body(): RefusalBody {
    return { error: this.code, message: this.message };
  }
}
