import { z } from 'zod';
import type { Id, Instant } from '../records/common';
import type { Membership } from './company';
import { LIMITS } from './limits';
import { id, listOf } from './records';
import { type ProviderId, PROVIDERS } from './terms';

export interface ServerInfo {
  /** Each one's authorization endpoint is `/auth/start/<id>`. */
  providers: ProviderId[];
  /** `local`: `PUT /company/plan` changes the plan without charge. `operator`: write to `supportContact`. */
  billing: 'local' | 'operator';
  supportContact: string | null;
  /** False when it takes no new companies. Invites still work. */
  signUp: boolean;
  /** The Ed25519 public key that signs receipts, base64url. */
  receiptKey: string;
}

/** The SHA-256 of the raw nonce, in lower-case hex. */
const hashedNonce = z.string().regex(/^[0-9a-f]{64}$/);

/** `GET /auth/start/:provider`, opened in a browser. It ends at `redirect_uri#id_token=…&state=…` or `#error=…`. */
export const startQuery = z.object({
  redirect_uri: z.string().max(300),
  state: z.string().regex(/^[\w.~-]{1,128}$/),
  nonce: hashedNonce,
});

/** The local provider without its page, for scripts. The same name, in any letter case, is the same identity. */
export const localTokenRequest = z.object({ name: z.string().trim().min(1).max(80), nonce: hashedNonce });
export type LocalTokenRequest = z.infer<typeof localTokenRequest>;

export const signInRequest = z.object({
  provider: z.enum(PROVIDERS),
  idToken: z.string().max(8_192),
  /** The raw nonce, which only the app holds. */
  nonce: z.string().min(16).max(256),
  /** Shown in the list of signed-in devices. */
  device: z.enum(['ios', 'android', 'web']),
});
export type SignInRequest = z.infer<typeof signInRequest>;

export interface Account {
  provider: ProviderId;
  /** What an operator needs to relink a member to this sign-in. */
  identityId: Id;
  /** Null until they set up or join a company. The same token then carries on. */
  membership: Membership | null;
}

export interface SignInReply extends Account {
  /** Sent as `Authorization: Bearer`. */
  token: string;
  /** From the identity token, to prefill a form. The server does not keep it. */
  name: string | null;
}

/** Asked by a device whose session has ended. Only those who were in a company know both ids. */
export const fateRequest = z.object({ companyId: id, memberId: id });
export type FateRequest = z.infer<typeof fateRequest>;

export type Fate =
  | 'member'
  | 'removed'
  /** They deleted their account. */
  | 'erased'
  | 'companyDeleted'
  /** The server has the company but not this member: it was brought back, or restored to before they joined. */
  | 'notListed'
  /** The company is in the journal and not in the database. */
  | 'awaitingRestore'
  | 'companyUnknown';

export interface SessionInfo {
  id: Id;
  device: SignInRequest['device'];
  createdAt: Instant;
  lastSeenAt: Instant;
  current: boolean;
}

/** Files are write-once: a second upload of an id changes nothing and succeeds. */
export const uploadQuery = z.object({
  id,
  /** Makes it a part of that backup, which its owner alone can read. Otherwise a record must already name the file. */
  backup: id.optional(),
});
export type UploadQuery = z.infer<typeof uploadQuery>;

export const pieceQuery = uploadQuery.extend({
  /** The whole file's length. */
  size: z.coerce.number<number>().int().min(1).max(LIMITS.fileBytes),
  start: z.coerce.number<number>().int().min(0),
  /** Names these very bytes. A file that is sealed again differs, and its pieces must not be mixed with the old. */
  upload: z.string().regex(/^[\w-]{1,64}$/),
});
export type PieceQuery = z.infer<typeof pieceQuery>;

/** Part of a file. A reply of fewer than `bytes` reached its end. */
export const downloadQuery = z.object({
  start: z.coerce.number<number>().int().min(0).optional(),
  bytes: z.coerce.number<number>().int().min(1).optional(),
});
export type DownloadQuery = z.infer<typeof downloadQuery>;

export const mediaIds = z.object({ ids: listOf(id, LIMITS.mediaIds) });
export type MediaIds = z.infer<typeof mediaIds>;

/** Sent once the parts are uploaded and verified. The member's oldest backup beyond the last three then goes. */
export const backupRequest = z.object({
  id,
  /** In order. */
  parts: listOf(id, LIMITS.backupParts),
  /** Files that the archive's records name, which the server keeps for as long as the backup. */
  media: listOf(id, LIMITS.backupMedia),
});
export type BackupRequest = z.infer<typeof backupRequest>;

export interface BackupInfo {
  id: Id;
  createdAt: Instant;
  parts: Id[];
  bytes: number;
}
