import type { Plan, Role } from '@hvac/core/team/plans';
import type { SignInRequest } from '@hvac/core/protocol/account';
import type { Envelope } from '@hvac/core/protocol/records';
import type { ProviderId } from '@hvac/core/protocol/terms';
import type { Id, Instant } from '@hvac/core/records/common';
import type { Kind } from '@hvac/core/records/kinds';
import type { Kysely } from 'kysely';

/** SQLite has no boolean, and the same rows are copied between both databases. */
export type Flag = 0 | 1;

export interface CompanyRow {
  id: Id;
  prefix: string;
  next_number: number;
  plan: Plan;
  trial_ends_at: Instant | null;
  key_version: number;
  roster_version: number;
  /** Counts the changes that the journal's state records, so that the later of the two can be told. */
  state_version: number;
  rotation_owed: Flag;
  epoch: number;
  /** Above 1 for a company that was brought back from a saved copy. Earlier epochs were on another server. */
  first_epoch: number;
  /** The last position given to a write. It is taken under this row's lock, so a pull can never skip one. */
  position: number;
  unconfirmed: Flag;
  restored_at: Instant | null;
  /** By the operator: it can be read, and takes nothing new. */
  suspended: Flag;
  /** The day of the last upload, and how much came on it. */
  upload_day: string | null;
  day_file_bytes: number;
  day_record_bytes: number;
  /** For a company that was brought back: the public key of the receipts that its last server gave. */
  former_receipt_key: string | null;
  created_at: Instant;
}

export interface MemberRow {
  company_id: Id;
  id: Id;
  /** A hash of provider and subject. Null unless active. */
  identity_id: Id | null;
  role: Role;
  state: 'active' | 'removed' | 'erased';
  wrapped_ring: string;
  joined_at: Instant;
  /** Who ended the membership, and when. Null while active, and for those who left under the first release. */
  removed_by?: Id | null;
  left_at?: Instant | null;
}

export interface SessionRow {
  id: Id;
  token_hash: string;
  identity_id: Id;
  provider: ProviderId;
  device: SignInRequest['device'];
  created_at: Instant;
  last_seen_at: Instant;
}

export interface InviteRow {
  code: string;
  company_id: Id;
  member_id: Id;
  replaces: Flag;
  role: Role;
  wrapped_ring: string;
  proof_hash: string;
  expires_at: Instant;
}

/** The newest version of a record. */
export interface RecordRow {
  company_id: Id;
  kind: Kind;
  id: Id;
  op: Id;
  /** Where a pull finds it. The same as `seq` unless it was sent back after a restore. */
  position: number;
  seq: number;
  /** The `seq` of its last ancestor from an earlier epoch, or 0. */
  fork_seq: number;
  /** Who first wrote it. Null when a restore lost that. */
  owner_id: Id | null;
  /** Null unless it is a certificate that is not deleted. */
  status: Envelope['status'];
  conversation_id: Id | null;
  has_media: Flag;
  /** The whole `ServerRecord` as it travels, so that a pull decodes nothing. */
  packed: Uint8Array;
}

export interface MediaRow {
  company_id: Id;
  id: Id;
  bytes: number;
  /** Null for a stray: a file that a restore found, which nobody can read until it is uploaded again. */
  uploader_id: Id | null;
  conversation_id: Id | null;
  backup_id: Id | null;
  /** When a sweep first found that nothing names it. */
  unnamed_since: Instant | null;
}

/** Some of a file that has not all arrived. Its bytes are stored as a file's are, under its own id. */
export interface PieceRow {
  company_id: Id;
  id: Id;
  member_id: Id;
  /** The same for all the pieces that make one file. */
  upload: string;
  start: number;
  bytes: number;
  received_at: Instant;
}

/** Work outside the database that a commit has promised. */
export interface ChoreRow {
  company_id: Id;
  id: Id;
  task: 'journalState' | 'journalIssue' | 'discard' | 'emptyLog';
  /** The certificate or file. */
  subject: Id | null;
}

export interface Tables {
  settings: { name: string; value: string };
  companies: CompanyRow;
  deleted_companies: { id: Id };
  members: MemberRow;
  sessions: SessionRow;
  invites: InviteRow;
  records: RecordRow;
  /** Accepted writes that a later one replaced, so that a late repeat still gets its first answer. */
  past_ops: { company_id: Id; op: Id; seq: number };
  /** A random mark for each commit of records, at its last position. Stamps are checked against these. */
  marks: { company_id: Id; position: number; mark: string };
  conversation_members: { company_id: Id; conversation_id: Id; member_id: Id };
  media: MediaRow;
  pieces: PieceRow;
  media_names: { company_id: Id; record_id: Id; media_id: Id; conversation_id: Id | null };
  backups: {
    company_id: Id;
    id: Id;
    member_id: Id;
    ordinal: number;
    parts: string;
    bytes: number;
    created_at: Instant;
  };
  backup_media: { company_id: Id; backup_id: Id; media_id: Id };
  chores: ChoreRow;
}

export type Db = Kysely<Tables>;
export type Table = keyof Tables;

export const PRIMARY_KEYS: { [Name in Table]: (keyof Tables[Name] & string)[] } = {
  settings: ['name'],
  companies: ['id'],
  deleted_companies: ['id'],
  members: ['company_id', 'id'],
  sessions: ['id'],
  invites: ['code'],
  records: ['company_id', 'id'],
  past_ops: ['company_id', 'op'],
  marks: ['company_id', 'position'],
  conversation_members: ['company_id', 'conversation_id', 'member_id'],
  media: ['company_id', 'id'],
  pieces: ['company_id', 'id'],
  media_names: ['company_id', 'record_id', 'media_id'],
  backups: ['company_id', 'id'],
  backup_media: ['company_id', 'backup_id', 'media_id'],
  chores: ['company_id', 'id'],
};

/** Everything that goes when a company is deleted. */
export const COMPANY_TABLES = [
  'members',
  'invites',
  'records',
  'past_ops',
  'marks',
  'conversation_members',
  'media',
  'pieces',
  'media_names',
  'backups',
  'backup_media',
] as const satisfies readonly Table[];
