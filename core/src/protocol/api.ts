import type { Id } from '../records/common';
import type * as A from './account';
import type * as C from './company';
import type * as R from './records';
import type * as B from './restores';
import type { CompanyStanding } from './standing';
import type { Span } from './spans';

type Done = Record<string, never>;

/**
 * Every route that the app calls. Send `Content-Type` and `Accept` as `WIRE_TYPE`; a `Uint8Array` body or reply is
 * `application/octet-stream`. Success is always 200, and anything else carries a `RefusalBody`.
 */
export interface Api {
  'GET /server': { reply: A.ServerInfo };
  'POST /auth/local/token': { body: A.LocalTokenRequest; reply: { idToken: string } };
  'POST /auth/session': { body: A.SignInRequest; reply: A.SignInReply };
  'POST /auth/fate': { body: A.FateRequest; reply: { fate: A.Fate } };
  'DELETE /auth/session': { reply: Done };
  'GET /auth/sessions': { reply: { sessions: A.SessionInfo[] } };
  /** Every session but this one. */
  'DELETE /auth/sessions': { reply: Done };
  'DELETE /auth/sessions/:id': { params: { id: Id }; reply: Done };
  'GET /account': { reply: A.Account };
  /** Erases the identity, member record, messages and backups. The last master is refused: they delete the company. */
  'DELETE /account': { reply: Done };

  'POST /company': { body: C.CreateCompanyRequest; reply: C.Membership };
  'PUT /company/prefix': { body: C.PrefixRequest; reply: CompanyStanding };
  'PUT /company/plan': { body: C.PlanRequest; reply: CompanyStanding };
  'POST /company/confirm': { body: C.ConfirmRequest; reply: CompanyStanding };
  'POST /company/proof': { body: B.ProofRequest; reply: Done };
  /** The whole company, with its files and its members' identities. */
  'DELETE /company': { reply: Done };

  'GET /members': { reply: C.Roster };
  'PUT /members/:id/role': { params: { id: Id }; body: C.RoleRequest; reply: Done };
  'POST /keys/rotate': { body: C.RotateRequest; reply: CompanyStanding };
  'GET /keys/rotations': {
    query: C.RotationsQuery;
    reply: { records: R.ServerRecord[]; unconfirmed: boolean; proof?: string };
  };
  'POST /invites': { body: C.InviteRequest; reply: C.OpenInvite };
  'DELETE /invites/:code': { params: { code: string }; reply: Done };
  'POST /invites/look-up': { body: C.LookUpRequest; reply: C.InviteDetails };
  'POST /invites/redeem': { body: C.RedeemRequest; reply: C.Membership };

  'POST /sync/push': { body: R.PushRequest; reply: R.PushReply };
  'GET /sync/pull': { query: R.PullQuery; reply: R.PullReply };
  'POST /sync/compare': { body: B.CompareRequest; reply: B.CompareReply };
  'POST /sync/resend': { body: R.ResendRequest; reply: R.ResendReply };
  'POST /certificates/:id/issue': { params: { id: Id }; body: R.IssueRequest; reply: R.PushReply };

  'POST /media': { query: A.UploadQuery; body: Uint8Array; reply: { key: Id } };
  /** Nothing is missing once the file is stored. */
  'POST /media/pieces': { query: A.PieceQuery; body: Uint8Array; reply: { missing: Span[] } };
  'GET /media/:key': { params: { key: Id }; query?: A.DownloadQuery; reply: Uint8Array };
  /** Of the file as it is read back from storage, in hexadecimal. */
  'GET /media/:key/sha256': { params: { key: Id }; reply: { sha256: string } };
  /** Which of these files the server does not have. */
  'POST /media/missing': { body: A.MediaIds; reply: A.MediaIds };
  'POST /backups': { body: A.BackupRequest; reply: A.BackupInfo };
  /** The member's own, newest first. */
  'GET /backups': { reply: { backups: A.BackupInfo[] } };
}

export type Route = keyof Api;
/** The `params`, `query` and `body` that a route takes. */
export type Input<Name extends Route> = Omit<Api[Name], 'reply'>;
export type Reply<Name extends Route> = Api[Name]['reply'];
