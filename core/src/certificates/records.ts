import * as z from 'zod/mini';
import { equipment, region } from '../customers/records';
import { photo, type Id, type Instant } from '../records/common';
import {
  answer,
  byKey,
  date,
  figure,
  flag,
  group,
  id,
  instant,
  list,
  listOfOne,
  maybe,
  number,
  oneOf,
  section,
  text,
  withDefault,
} from '../records/fields';
import { company, instrument, member } from '../team/records';
import { offerSchema } from './offers';
import { wordingSchema } from './wording/schema';

export type CertificateType = Certificate['type'];
export type CertificateStatus = Certificate['status'];

/** A figure that was not taken is null, never zero. */
export type Reading = number | null;

/** When a test ran. */
const timing = {
  startedAt: maybe(instant),
  endedAt: maybe(instant),
  /** While it is being timed: whom to remind, and how long after its start. */
  timer: maybe(group({ memberId: id, minutes: number })),
};

export const pressureRun = group({
  /** The section or side that was tested. */
  name: text,
  testBar: figure,
  durationMin: figure,
  dropBar: figure,
  passed: answer,
  endBar: figure,
  startC: figure,
  endC: figure,
  ...timing,
});
export type PressureRun = z.infer<typeof pressureRun>;

/** `psBar` is for a side whose PS is not the system's. */
export const furtherRun = group({
  ...pressureRun.shape,
  id,
  purpose: withDefault(oneOf('tightness', 'strength'), 'tightness'),
  psBar: figure,
});

export const pressureTest = group({
  performed: flag,
  notPerformedReason: text,
  tightness: section(pressureRun),
  strength: maybe(pressureRun),
  others: list(furtherRun),
  /** A new draft starts with the usual one. Blank means that nobody said. */
  gas: text,
  /** The maximum allowable pressure. */
  psBar: figure,
  witness: text,
});
export type PressureTest = z.infer<typeof pressureTest>;

/** One of the first two pull-downs of a triple evacuation, and the nitrogen that broke it. */
const pull = group({ on: maybe(date), microns: figure, brokenBar: figure });

export const vacuumTest = group({
  performed: flag,
  notPerformedReason: text,
  /** The gauge's unit. Figures are stored in microns. */
  unit: withDefault(oneOf('microns', 'torr', 'mbar'), 'microns'),
  targetMicrons: figure,
  micronsReached: figure,
  holdMin: figure,
  riseMicrons: figure,
  tripleEvacuation: flag,
  pulls: section(group({ first: section(pull), second: section(pull), finalOn: maybe(date) })),
  ...timing,
  passed: answer,
});
export type VacuumTest = z.infer<typeof vacuumTest>;

export const pipeRun = group({
  id,
  /** The head that it serves, on a multi-split. */
  headId: maybe(id),
  liquidMm: figure,
  gasMm: figure,
  /** Heat recovery's high/low-pressure gas pipe. */
  thirdMm: figure,
  lengthM: figure,
  gramsPerMetre: figure,
});
export type PipeRun = z.infer<typeof pipeRun>;

export const pipework = group({
  runs: list(pipeRun),
  heightDifferenceM: figure,
  furthestM: figure,
  /** From the first branch to the furthest head. */
  fromBranchM: figure,
  headsHeightM: figure,
  prechargedM: figure,
  allowanceGrams: figure,
  smallestRoomM2: figure,
  roomHeightM: figure,
  mounting: maybe(oneOf('floor', 'wall', 'ceiling')),
});
export type Pipework = z.infer<typeof pipework>;

/** The measures taken against a leak into a small room, and whether the outdoor unit stands in an enclosed space. */
export const safety = group({
  opening: flag,
  ventilation: flag,
  detector: flag,
  shutOffValves: flag,
  enclosed: flag,
  note: text,
});
export type Safety = z.infer<typeof safety>;

export const headCheck = group({
  level: answer,
  drain: answer,
  filter: answer,
  checkedBy: text,
  checkedOn: maybe(date),
  airflowM3h: figure,
});
export type HeadCheck = z.infer<typeof headCheck>;

export const startUp = group({
  /** The maker's automatic one. */
  testRun: maybe(oneOf('passed', 'failed')),
  errorCode: text,
  /** Switches and field settings that were changed. */
  settings: text,
});
export type StartUp = z.infer<typeof startUp>;

/** One with a reference has been registered. */
export const warranty = group({ years: figure, reference: text, registerBy: maybe(date) });
export type Warranty = z.infer<typeof warranty>;

export const runningData = group({
  mode: maybe(oneOf('cooling', 'heating')),
  ambientC: figure,
  suctionBar: figure,
  dischargeBar: figure,
  suctionPipeC: figure,
  liquidPipeC: figure,
  dischargePipeC: figure,
  /** Typed values. When null they are worked out from pressure and pipe temperature. */
  superheatK: figure,
  subcoolK: figure,
  /** By indoor unit id. */
  air: byKey(group({ onC: figure, offC: figure })),
});
export type RunningData = z.infer<typeof runningData>;

export const electricalTest = group({
  phases: withDefault(oneOf(1, 3), 1),
  /** One entry a phase. */
  supply: listOfOne(group({ volts: figure, amps: figure })),
  insulationMOhm: figure,
  /** The meter read over its range, as in ">999". */
  insulationAbove: flag,
  earthContinuityOhm: figure,
  breakerType: text,
  breakerAmps: figure,
  rcdType: text,
  rcdMa: figure,
  cableMm2: figure,
  commsCable: text,
  commsScreen: maybe(oneOf('earthed', 'notEarthed', 'none')),
  rotationCorrect: answer,
  poweredHours: figure,
  /** By outdoor module id, and `first` for the unit itself. */
  modules: byKey(group({ amps: figure })),
});
export type ElectricalTest = z.infer<typeof electricalTest>;

const facility = group({ name: text, address: text, certNo: text });
export type Facility = z.infer<typeof facility>;

/** Copies and corrections keep a line's id, and each id counts once in a balance. */
export const gasLine = group({
  id,
  direction: oneOf('added', 'recovered'),
  grams: figure,
  /** The cylinder on the scales. */
  beforeGrams: figure,
  afterGrams: figure,
  reason: maybe(oneOf('installation', 'leakRepair', 'topUp', 'service', 'decommissioning')),
  origin: maybe(oneOf('virgin', 'recycled', 'reclaimed')),
  facility: section(facility),
  cylinderId: maybe(id),
  cylinderNo: text,
  consignmentNote: text,
  /** When it first named a cylinder and a weight. A later weigh-in already includes it. */
  at: maybe(instant),
});
export type GasLine = z.infer<typeof gasLine>;

export const partLine = group({
  id,
  stockItemId: maybe(id),
  description: text,
  qty: figure,
  /** When it first named a part in stock. A later count already includes it. */
  at: maybe(instant),
});
export type PartLine = z.infer<typeof partLine>;

const leakCheck = group({
  /** Null when no check was made. */
  result: maybe(oneOf('noLeak', 'leakFound')),
  method: maybe(oneOf('electronic', 'bubble', 'dye', 'pressure', 'indirect')),
  location: text,
  cause: text,
  repaired: flag,
  repair: text,
});
export type LeakCheck = z.infer<typeof leakCheck>;

const checklistItem = group({
  key: z.string(),
  /** Kept with the answer, so that an issued certificate outlives changes to the task list. */
  label: text,
  answer: maybe(oneOf('done', 'failed', 'notApplicable')),
  note: text,
});
export type ChecklistItem = z.infer<typeof checklistItem>;

/** Inside the record, so that the fingerprint covers it. */
const qualifications = z.pick(member, { displayName: true, fgasOperativeNo: true, category: true });

/** A member, as their profile stood at the time. */
const person = z.extend(qualifications, { id });
export type Person = z.infer<typeof person>;

const signature = group({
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

const stages = group({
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
const pressureRecord = group({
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

const auditEntry = group({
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
const snapshot = group({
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
