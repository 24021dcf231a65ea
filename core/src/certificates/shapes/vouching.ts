import * as z from 'zod/mini';
import { date, figure, group, id, instant, maybe, number, oneOf, section, text } from '../../records/fields';
import { company, member } from '../../team/records';
import { offerSchema } from '../offers';
import { wordingSchema } from '../wording/schema';
import { pressureTest } from './tests';

/* Who vouches for a certificate, and what is frozen when they do. */

/** Inside the record, so that the fingerprint covers it. */
const qualifications = z.pick(member, { displayName: true, fgasOperativeNo: true, category: true });

/** A member, as their profile stood at the time. */
const person = z.extend(qualifications, { id });
export type Person = z.infer<typeof person>;

export const signature = group({
  /** See `ink.ts`. */
  strokes: z.optional(z.string()),
  /** Format 1 has a base64 picture in place of strokes. */
  png: z.optional(z.string()),
  width: number,
  height: number,
  printedName: text,
  signedAt: instant,
  /** On an engineer's, except in format 1. */
  signer: z.optional(person),
});
export type Signature = z.infer<typeof signature>;

/** Its day and engineer are set together, by a person. `entered` is only a clue to them, and is dropped at submit. */
const stage = group({
  doneOn: maybe(date),
  engineer: maybe(person),
  entered: maybe(group({ memberId: id, at: instant })),
});
export type Stage = z.infer<typeof stage>;

export const stages = group({
  pressure: section(stage),
  evacuation: section(stage),
  charging: section(stage),
  startUp: section(stage),
});

const letterhead = z.pick(company, {
  name: true,
  address: true,
  phone: true,
  email: true,
  fgasCertNo: true,
  accentColour: true,
  footerText: true,
  logo: true,
});

/** A pressure test as it was signed, ahead of its certificate. Only `withdrawn` ever changes. */
export const pressureRecord = group({
  id,
  test: pressureTest,
  doneOn: date,
  /** The system's, if it was known by then. */
  serial: text,
  company: letterhead,
  signatures: group({ engineer: signature, witness: maybe(signature) }),
  wording: wordingSchema,
  withdrawn: maybe(group({ reason: text, memberName: text, at: instant })),
});
export type PressureRecord = z.infer<typeof pressureRecord>;

export const auditEntry = group({
  action: oneOf(
    'created',
    'submitted',
    'approved',
    'rejected',
    'reopened',
    'issued',
    'signaturesCleared',
    'copied',
    'handedOver',
    'reissued',
    'pressureSigned',
    'pressureWithdrawn',
  ),
  memberId: id,
  memberName: text,
  at: instant,
  detail: text,
  /** The content's fingerprint at that moment, or blank while it could still be edited. */
  fingerprint: text,
  /** Covers this entry and the hash of the one before. */
  hash: z.string(),
  /** On a submission: the edits to its draft that it overtook, for their author. No hash covers them. */
  missed: z.optional(z.array(offerSchema)),
});
export type AuditEntry = z.infer<typeof auditEntry>;

/** Frozen at submit. With it the certificate renders from itself alone. */
export const snapshot = group({
  templateVersion: number,
  company: letterhead,
  /** Who signed. */
  engineer: qualifications,
  /** On a correction, except in format 1: who signed the first certificate of its chain. */
  workedBy: z.optional(person),
  fgas: group({
    gwp: figure,
    totalChargeGrams: figure,
    tonnesCo2e: figure,
    leakCheckMonths: figure,
    nextLeakCheckOn: maybe(date),
    recheckOn: maybe(date),
  }),
  /** Null on a certificate that was submitted with format 1. */
  wording: maybe(wordingSchema),
});
export type Snapshot = z.infer<typeof snapshot>;
