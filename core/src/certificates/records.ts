import * as z from 'zod/mini';
import { equipment, region } from '../customers/records';
import { photo, type Id, type Instant } from '../records/common';
import {
  byKey,
  date,
  figure,
  group,
  id,
  instant,
  list,
  listOfOne,
  maybe,
  oneOf,
  section,
  text,
} from '../records/fields';
import { instrument } from '../team/records';
import { offerSchema } from './offers';
import { headCheck, pipework, safety, startUp, warranty } from './shapes/installation';
import { electricalTest, runningData } from './shapes/readings';
import { pressureTest, vacuumTest } from './shapes/tests';
import { auditEntry, pressureRecord, signature, snapshot, stages } from './shapes/vouching';
import { checklistItem, gasLine, leakCheck, partLine } from './shapes/work';

export * from './shapes/installation';
export * from './shapes/readings';
export * from './shapes/tests';
export * from './shapes/vouching';
export * from './shapes/work';

export type CertificateType = Certificate['type'];
export type CertificateStatus = Certificate['status'];

/** A figure that was not taken is null, never zero. */
export type Reading = number | null;

/** Who and what a certificate is about. */
const subject = group({
  customer: section(
    group({
      name: text,
      email: text,
      phone: text,
      /** The record's last erasure when these were copied. */
      erasedAt: z.optional(instant),
    }),
  ),
  site: section(group({ address: text, region })),
  equipment: section(equipment),
});
export type Subject = z.infer<typeof subject>;

export const certificate = group({
  type: oneOf('commissioning', 'serviceQuick', 'serviceFull'),
  /** `issued` without the server's number means that it is awaiting one. */
  status: oneOf('draft', 'pending', 'rejected', 'issued'),
  /** Who started it, and from submit onwards who signed it. */
  engineerId: id,
  approvedBy: maybe(id),
  rejectReason: text,
  corrects: maybe(group({ id, number: z.string() })),
  /** Set on a draft that was kept from the losing side of a conflict. */
  conflictOf: maybe(id),
  updatedAt: instant,

  customerId: maybe(id),
  siteId: maybe(id),
  unitId: maybe(id),
  ...subject.shape,

  job: section(group({ project: text, orderNo: text })),
  visitDate: maybe(date),
  nextServiceDate: maybe(date),
  /** The interval that `nextServiceDate` follows, or null when it is a chosen date or none. */
  serviceMonths: figure,
  decommissioned: maybe(group({ disposal: text })),

  pipework: section(pipework),
  safety: section(safety),
  pressure: section(pressureTest),
  pressureRecords: list(pressureRecord),
  vacuum: section(vacuumTest),
  stages: section(stages),
  gasLines: list(gasLine),
  leakCheck: section(leakCheck),
  running: listOfOne(runningData),
  /** By indoor unit id. */
  headChecks: byKey(headCheck),
  electrical: section(electricalTest),
  startUp: section(startUp),
  warranty: section(warranty),
  instruments: list(instrument),
  checklist: list(checklistItem),
  parts: list(partLine),
  defects: text,
  recommendations: text,
  result: maybe(oneOf('pass', 'passWithDefects', 'fail')),
  /** Why it is a pass, when something on it says otherwise. */
  passReason: text,
  photos: list(photo),
  engineerSignature: maybe(signature),
  customerSignature: maybe(signature),

  /** Figures exactly as typed, by field path, so that a half-typed one survives. Emptied at submit. */
  typed: byKey(z.string()),
  /**
   * The records' details as they were copied in, so that submit writes back only what the engineer changed.
   * `answers` are what they have said of who and what it is about.
   */
  copiedIn: maybe(group({ ...subject.shape, answers: z.optional(z.array(z.string())) })),
  /** Values that lost a merge. */
  offers: list(offerSchema),
  snapshot: maybe(snapshot),
  audit: list(auditEntry),
});
export type Certificate = z.infer<typeof certificate>;

/** Who is doing something to a certificate, and when. */
export interface Actor {
  memberId: Id;
  memberName: string;
  at: Instant;
}

/** Something that happened to a certificate, or to its signed pressure test, after it was locked. */
export const certificateEvent = group({
  certificateId: id,
  action: oneOf('openedInMail', 'mailSent', 'draftDownloaded', 'downloadedToAttach', 'shared', 'labelPrinted'),
  memberName: text,
  at: instant,
  detail: text,
  /** Photo annexes or a pressure test's record went alone, so the certificate may still be to send. */
  withoutCertificate: z.optional(z.boolean()),
});
export type CertificateEvent = z.infer<typeof certificateEvent>;
