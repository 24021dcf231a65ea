/** Every refusal of a whole request, with its HTTP status. */
export const REFUSALS = {
  invalid: 400,
  /** No session, an ended one, or an identity token that failed its checks. */
  unauthorised: 401,
  /** The trial has ended. */
  expired: 402,
  forbidden: 403,
  /** Signed in, but not a member of a company. */
  noCompany: 403,
  /** A public server's plans are set by its operator. */
  contactOperator: 403,
  /** The operator has stopped this company's uploads. It can still be read. */
  suspended: 403,
  /** The server takes no new companies. */
  signUpClosed: 403,
  notFound: 404,
  /** Wrong, used, cancelled or out of date: the server does not say which. */
  badInvite: 404,
  alreadyMember: 409,
  /** A company with that id is on this server, or was deleted from it. */
  companyKnown: 409,
  /** Every seat is taken, or the new plan has too few. */
  noSeats: 409,
  /** Certificates are waiting for approval, so the plan cannot go down. */
  queueNotEmpty: 409,
  lastMaster: 409,
  staleKey: 409,
  /** The members or their keys changed: read `GET /members` again. */
  staleRoster: 409,
  /** No record on the server names this file. */
  unreferenced: 409,
  /** A backup names a part that was not uploaded. */
  incomplete: 409,
  /** The server was restored since this device last pulled: resend, then pull. */
  restored: 409,
  tooLarge: 413,
  /** The server was restored without its journal and waits for `POST /company/confirm`. */
  unconfirmed: 423,
  rateLimited: 429,
  /** The company's uploads for the day are spent, or the server's disk is short. The message says which. */
  noRoom: 429,
  serverError: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalBody {
  error: RefusalCode;
  /** A sentence fit to show. */
  message: string;
}
