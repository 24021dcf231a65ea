import type { People } from '../certificates/people';
import { chargingOf } from '../certificates/stages/stages';
import { STATE_LABELS } from '../certificates/state';
import { formatDate, localDate } from '../dates/dates';
import type { Id, Instant, IsoDate } from '../records/common';
import type { Stored } from '../records/kinds';
import type { EntryKind } from './entries';
import type { GasMovement, GasWork } from './records';

type Papers = Pick<GasMovement, 'consignmentNote' | 'supplier' | 'deliveryNote' | 'note' | 'voided'>;

/** A change to a cylinder or a stock item, with what explains it. */
export interface Movement extends Papers, People {
  id: Id;
  kind: EntryKind;
  at: Instant;
  /** Grams or pieces, as entered. */
  amount: number;
  change: number;
  balance: number;
  certificate: Stored<'certificate'> | null;
  /** The gas movement that holds it, if voiding that would undo it. */
  voidableId: Id | null;
  work: GasWork | null;
}

export function movementDate({ certificate, at, kind, work }: Movement): IsoDate {
  const charging = certificate && chargingOf(certificate.body, { direction: kind, reason: work?.reason });
  return charging?.doneOn ?? certificate?.body.visitDate ?? localDate(new Date(at));
}

/** Its number, or else why it has none. */
export function certificateReference({ body, issue }: Stored<'certificate'>): string {
  return issue?.number ?? STATE_LABELS[body.status === 'issued' ? 'awaitingNumber' : body.status];
}

export function signed(change: number, format: (amount: number) => string): string {
  return (change > 0 ? '+' : '') + format(change);
}

export function voidText({ voided, amount }: Movement, format: (amount: number) => string): string {
  if (!voided) return '';
  const by = voided.by && ` by ${voided.by}`;
  return `Entered as ${format(Math.abs(amount))}. Voided${by} on ${formatDate(localDate(new Date(voided.at)))}`;
}

/** Its supplier, notes and their numbers, a line each. */
export function paperLines({ supplier, deliveryNote, consignmentNote, note }: Papers): string[] {
  return [
    supplier && `From ${supplier}`,
    deliveryNote && `Delivery note ${deliveryNote}`,
    consignmentNote && `Consignment note ${consignmentNote}`,
    note,
  ].filter(Boolean);
}
