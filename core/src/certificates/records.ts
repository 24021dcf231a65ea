import type { Grams, Id, ImageRef, Instant, IsoDate, Photo } from '../records/common';
import type { Company, Instrument, Member } from '../team/records';
import type { Equipment, Region } from '../customers/records';

export type CertificateType = 'commissioning' | 'serviceQuick' | 'serviceFull';
export type CertificateStatus = 'draft' | 'pending' | 'rejected' | 'issued';

/** A figure that was not taken is null, never zero. */
export type Reading = number | null;

export interface PressureRun {
  testBar: Reading;
  durationMin: Reading;
  dropBar: Reading;
  passed: boolean | null;
  endBar: Reading;
  startC: Reading;
  endC: Reading;
  startedAt: Instant | null;
  endedAt: Instant | null;
}

export interface PressureTest {
  performed: boolean;
  notPerformedReason: string;
  tightness: PressureRun;
  strength: PressureRun | null;
}

export interface VacuumTest {
  performed: boolean;
  notPerformedReason: string;
  /** The gauge's unit. Figures are stored in microns. */
  unit: 'microns' | 'torr' | 'mbar';
  targetMicrons: Reading;
  micronsReached: Reading;
  holdMin: Reading;
  riseMicrons: Reading;
  tripleEvacuation: boolean;
  passed: boolean | null;
}

export interface PipeRun {
  id: Id;
  liquidMm: Reading;
  gasMm: Reading;
  lengthM: Reading;
  gramsPerMetre: Reading;
}

export interface Pipework {
  method: 'split' | 'vrf';
  runs: PipeRun[];
  heightDifferenceM: Reading;
  prechargedM: Reading;
  allowanceGrams: Reading;
  smallestRoomM2: Reading;
  roomHeightM: Reading;
  mounting: 'floor' | 'wall' | 'ceiling' | null;
}

export interface RunningData {
  mode: 'cooling' | 'heating' | null;
  ambientC: Reading;
  suctionBar: Reading;
  dischargeBar: Reading;
  suctionPipeC: Reading;
  liquidPipeC: Reading;
  /** Typed values. When null they are worked out from pressure and pipe temperature. */
  superheatK: Reading;
  subcoolK: Reading;
  /** By indoor unit id. */
  air: Record<Id, { onC: Reading; offC: Reading }>;
}

export interface ElectricalTest {
  phases: 1 | 3;
  /** One entry a phase. */
  supply: { volts: Reading; amps: Reading }[];
  insulationMOhm: Reading;
  /** The meter read over its range, as in ">999". */
  insulationAbove: boolean;
  earthContinuityOhm: Reading;
}

export interface Facility {
  name: string;
  address: string;
  certNo: string;
}

/** Copies and corrections keep a line's id, and each id counts once in a balance. */
export interface GasLine {
  id: Id;
  direction: 'added' | 'recovered';
  grams: Grams | null;
  reason: 'installation' | 'leakRepair' | 'topUp' | 'service' | 'decommissioning' | null;
  origin: 'virgin' | 'recycled' | 'reclaimed' | null;
  facility: Facility;
  cylinderId: Id | null;
  cylinderNo: string;
  consignmentNote: string;
  /** When it first named a cylinder and a weight. A later weigh-in already includes it. */
  at: Instant | null;
}

export interface PartLine {
  id: Id;
  stockItemId: Id | null;
  description: string;
  qty: number | null;
}

export interface LeakCheck {
  /** Null when no check was made. */
  result: 'noLeak' | 'leakFound' | null;
  method: 'electronic' | 'bubble' | 'dye' | 'pressure' | 'indirect' | null;
  location: string;
  repaired: boolean;
  repair: string;
}

export interface ChecklistItem {
  key: string;
  /** Kept with the answer, so that an issued certificate outlives changes to the task list. */
  label: string;
  answer: 'done' | 'failed' | 'notApplicable' | null;
  note: string;
}

export interface Signature {
  /** Base64 PNG, inside the record so that it is covered by the fingerprint. */
  png: string;
  width: number;
  height: number;
  printedName: string;
  signedAt: Instant;
}

export interface AuditEntry {
  action: 'created' | 'submitted' | 'approved' | 'rejected' | 'reopened' | 'issued' | 'signaturesCleared' | 'copied';
  memberId: Id;
  memberName: string;
  at: Instant;
  detail: string;
  /** The content's fingerprint at that moment, or blank while it could still be edited. */
  fingerprint: string;
  /** Covers this entry and the hash of the one before. */
  hash: string;
}

/** Frozen at submit. With it the certificate renders from itself alone. */
export interface Snapshot {
  templateVersion: number;
  company: Pick<Company, 'name' | 'address' | 'phone' | 'email' | 'fgasCertNo' | 'accentColour' | 'footerText'> & {
    logo: ImageRef | null;
  };
  engineer: Pick<Member, 'displayName' | 'fgasOperativeNo' | 'category'>;
  fgas: {
    gwp: number | null;
    totalChargeGrams: Grams | null;
    tonnesCo2e: number | null;
    leakCheckMonths: number | null;
    nextLeakCheckOn: IsoDate | null;
    recheckOn: IsoDate | null;
  };
}

export interface Certificate extends Subject {
  type: CertificateType;
  /** `issued` without the server's number means that it is awaiting one. */
  status: CertificateStatus;
  engineerId: Id;
  approvedBy: Id | null;
  rejectReason: string;
  corrects: { id: Id; number: string } | null;
  /** Set on a draft that was kept from the losing side of a conflict. */
  conflictOf: Id | null;
  updatedAt: Instant;

  customerId: Id | null;
  siteId: Id | null;
  unitId: Id | null;

  visitDate: IsoDate | null;
  nextServiceDate: IsoDate | null;
  /** The interval that `nextServiceDate` follows, or null when it is a chosen date or none. */
  serviceMonths: number | null;
  decommissioned: { disposal: string } | null;

  pipework: Pipework;
  pressure: PressureTest;
  vacuum: VacuumTest;
  gasLines: GasLine[];
  leakCheck: LeakCheck;
  running: RunningData[];
  electrical: ElectricalTest;
  instruments: Instrument[];
  checklist: ChecklistItem[];
  parts: PartLine[];
  defects: string;
  recommendations: string;
  result: 'pass' | 'passWithDefects' | 'fail' | null;
  photos: Photo[];
  engineerSignature: Signature | null;
  customerSignature: Signature | null;

  /** Figures exactly as typed, by field path, so that a half-typed one survives. Emptied at submit. */
  typed: Record<string, string>;
  /** The records' details as they were copied in, so that submit writes back only what the engineer changed. */
  copiedIn: Subject | null;
  snapshot: Snapshot | null;
  audit: AuditEntry[];
}

/** Who and what a certificate is about. */
export interface Subject {
  customer: { name: string; email: string; phone: string };
  site: { address: string; region: Region };
  equipment: Equipment;
}

/** Who is doing something to a certificate, and when. */
export interface Actor {
  memberId: Id;
  memberName: string;
  at: Instant;
}

/** Something that happened to a certificate after it was locked. Append-only. */
export interface CertificateEvent {
  certificateId: Id;
  action: 'openedInMail' | 'mailSent' | 'draftDownloaded' | 'downloadedToAttach' | 'shared' | 'labelPrinted';
  memberName: string;
  at: Instant;
  detail: string;
}
