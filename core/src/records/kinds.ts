import type { Certificate, CertificateEvent } from '../certificates/records';
import type { Id, Instant } from './common';
import type { Company, Member } from '../team/records';
import type { Customer, Site, Unit } from '../customers/records';
import type { Job, JobItem } from '../jobs/records';
import type { Conversation, Message, ReadMarker } from '../messages/records';
import type { KeyRotation } from '../account/records';
import type { Cylinder, GasMovement, StockItem, StockMovement } from '../stock/records';

/** What each kind of record holds once it is decrypted. */
export interface Bodies {
  company: Company;
  member: Member;
  keyRotation: KeyRotation;
  customer: Customer;
  site: Site;
  unit: Unit;
  job: Job;
  jobItem: JobItem;
  certificate: Certificate;
  certificateEvent: CertificateEvent;
  stockItem: StockItem;
  stockMovement: StockMovement;
  cylinder: Cylinder;
  gasMovement: GasMovement;
  conversation: Conversation;
  message: Message;
  readMarker: ReadMarker;
}

export type Kind = keyof Bodies;

/** What the server adds when it issues a certificate. */
export interface Issue {
  number: string;
  issuedAt: Instant;
  receipt: string;
}

/** A record as a device holds it. */
export interface Stored<K extends Kind = Kind> {
  kind: K;
  id: Id;
  body: Bodies[K];
  /** The member who wrote this version. */
  author: Id;
  /** The id of the write that made this version. */
  op: Id;
  /** The server's order, or null until it has accepted the record. */
  seq: number | null;
  /** This device has an edit that the server has not accepted yet. */
  unsent: boolean;
  issue: Issue | null;
}
