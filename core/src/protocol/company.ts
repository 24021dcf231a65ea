import { z } from 'zod';
import { PLAN_IDS, type Role } from '../team/plans';
import type { Id, Instant } from '../records/common';
import { LIMITS } from './limits';
import { envelope, id, keyVersion, listOf, resent, type ServerRecord } from './records';
import type { CompanyStanding } from './standing';
import { INVITE_CODE_LENGTH, MAX_NUMBER, PREFIX_PATTERN, ROLES } from './terms';

export interface Membership {
  companyId: Id;
  memberId: Id;
  /** The key ring under this member's recovery code, as it was last stored. Later keys come from rotations. */
  wrappedRing: string;
  standing: CompanyStanding;
}

const wrappedRing = z
  .string()
  .max(LIMITS.ringLength)
  .regex(/^[ -~]+$/, 'Expected printable ASCII');
const prefix = z.string().regex(PREFIX_PATTERN, 'Use 1 to 10 capital letters or digits');

/** The device picks both ids. Safe to retry. `records` holds the member record and, if wished, the company's. */
export const createCompanyRequest = z.object({
  companyId: id,
  memberId: id,
  prefix,
  firstNumber: z.int().min(1).max(MAX_NUMBER),
  plan: z.enum(PLAN_IDS),
  /** The epoch of the saved copy from which its master is bringing the company back. They then resend its records. */
  copyEpoch: z.int().min(1).optional(),
  /** That server's `receiptKey`, with which any member can then prove a number that it gave. */
  copyReceiptKey: z.base64url().length(43).optional(),
  wrappedRing,
  records: listOf(envelope, 2),
});
export type CreateCompanyRequest = z.infer<typeof createCompanyRequest>;

export const prefixRequest = z.object({ prefix });
export type PrefixRequest = z.infer<typeof prefixRequest>;

export const planRequest = z.object({ plan: z.enum(PLAN_IDS) });
export type PlanRequest = z.infer<typeof planRequest>;

/** After a restore without the journal. Members who are not listed are removed. */
export const confirmRequest = z.object({
  memberIds: listOf(id, LIMITS.members),
  /** The counter in the last number issued, or 0. The counter never goes back. */
  lastNumber: z.int().min(0).max(MAX_NUMBER),
  /** The rotations that the server lost, oldest first, each sealed with the key before it. */
  rotations: listOf(resent, LIMITS.batchRecords),
});
export type ConfirmRequest = z.infer<typeof confirmRequest>;

export interface RosterMember {
  id: Id;
  role: Role;
  joinedAt: Instant;
  /** Their member record as of this roster, which holds their public key. */
  record: ServerRecord;
}

export interface OpenInvite {
  code: string;
  role: Role;
  expiresAt: Instant;
  /** Set when it re-invites a member, which takes no further seat. */
  replaces: Id | null;
}

export interface Roster {
  /** Changes whenever a member joins, leaves or has new keys. */
  version: number;
  keyVersion: number;
  /** Active members. */
  members: RosterMember[];
  /** Empty for an engineer. */
  invites: OpenInvite[];
  seats: { used: number; limit: number };
}

export const roleRequest = z.object({ role: z.enum(ROLES) });
export type RoleRequest = z.infer<typeof roleRequest>;

/** Adds a key version and cancels open invites. Safe to retry. A master may send any; an engineer, only with `replace`. */
export const rotateRequest = z.object({
  rosterVersion: z.int().min(0),
  /** A new `keyRotation` record, sealed with the current key. */
  record: envelope,
  /** Everyone to whom the new key is wrapped: exactly the roster, less `remove`. */
  recipients: listOf(id, LIMITS.members),
  /** The member to remove. */
  remove: id.nullable(),
  /** A new recovery code: the ring under it, and the member record with its public key, sealed with the new key. */
  replace: z.object({ wrappedRing, member: envelope }).nullable(),
});
export type RotateRequest = z.infer<typeof rotateRequest>;

/** `from` is the newest key version that the device has. The reply holds each rotation since, oldest first. */
export const rotationsQuery = z.object({
  from: z.coerce.number<number>().pipe(keyVersion),
  /** The key version of the proof that the device holds, or 0. The reply has a `proof` if there is a later one. */
  proven: z.coerce.number<number>().int().min(0).optional(),
});
export type RotationsQuery = z.infer<typeof rotationsQuery>;

/** Derived one way from the invite's secret, so that the code alone neither reads the invite nor takes its seat. */
const proof = z.string().min(16).max(128);

export const inviteRequest = z.object({
  role: z.enum(ROLES),
  /** The whole ring under the invite's secret, and the newest version in it. */
  wrappedRing,
  keyVersion,
  proof,
  /** A member who has lost both code and phone. They keep their id and role. */
  replaces: id.nullable(),
});
export type InviteRequest = z.infer<typeof inviteRequest>;

export const inviteCode = z.string().length(INVITE_CODE_LENGTH).regex(/^\w+$/);
export const lookUpRequest = z.object({
  code: inviteCode,
  proof,
  /** The id that the joiner had before the server lost its members. They keep it, unless the server knows it. */
  formerly: id.optional(),
});
export type LookUpRequest = z.infer<typeof lookUpRequest>;

export interface InviteDetails {
  companyId: Id;
  /** The id under which to seal the member record. */
  memberId: Id;
  role: Role;
  wrappedRing: string;
  keyVersion: number;
  /** So that the joiner can be shown whom they are joining. */
  company: ServerRecord | null;
  /** On a re-invite, the record that the new one is based on. */
  member: ServerRecord | null;
}

/** Safe to retry. `wrappedRing` is under the joiner's own recovery code. */
export const redeemRequest = lookUpRequest.extend({ wrappedRing, member: envelope });
export type RedeemRequest = z.infer<typeof redeemRequest>;
