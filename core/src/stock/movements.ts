import { localDate } from '../dates/dates';
import { STATE_LABELS } from '../certificates/state';
import type { GasLine, Snapshot } from '../certificates/records';
import type { Id, Instant, IsoDate } from '../records/common';
import type { Stored } from '../records/kinds';
import type { EntryKind } from './entries';

/** A change to a cylinder or a stock item, with what explains it. */
export interface Movement {
  id: Id;
  kind: EntryKind;
  at: Instant;
  /** Grams or pieces. */
  change: number;
  balance: number;
  certificate: Stored<'certificate'> | null;
  gasLine: GasLine | null;
  engineer: Snapshot['engineer'] | null;
  consignmentNote: string;
  note: string;
}

export function movementDate({ certificate, at }: Movement): IsoDate {
  return certificate?.body.visitDate ?? localDate(new Date(at));
}

/** Its number, or else why it has none. */
export function certificateReference({ body, issue }: Stored<'certificate'>): string {
  return issue?.number ?? STATE_LABELS[body.status === 'issued' ? 'awaitingNumber' : body.status];
}

export function signed(change: number, format: (amount: number) => string): string {
  return (change > 0 ? '+' : '') + format(change);
}
