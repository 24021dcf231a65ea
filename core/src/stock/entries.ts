import { daysAfter, localMoment } from '../dates/dates';
import type { Certificate, GasLine } from '../certificates/records';
import type { Id, Instant } from '../records/common';
import type { Stored } from '../records/kinds';
import type { EntryKind } from './labels';

export type { EntryKind };

/** One version of one change to a cylinder or a stock item. Of the versions that share a `lineId`, one counts. */
export interface Entry {
  lineId: Id;
  /** The certificate or movement that holds this version. */
  holderId: Id;
  /** The cylinder or stock item. A version with none still outranks others, and then nothing is drawn. */
  targetId: Id | null;
  kind: EntryKind;
  /** Grams or pieces, signed. For `weighed`, the balance itself. */
  amount: number;
  at: Instant;
  /** Compared as text: the greatest counts. */
  precedence: string;
}

/** The newest issued version wins, then pending, draft and conflict copy, and last a discarded draft's movement. */
function precedenceOf({ body, issue }: Stored<'certificate'>): string {
  // A certificate that awaits its number will be issued after any that has one.
  if (body.status === 'issued') return issue ? `4${issue.issuedAt}${issue.number}` : `5${body.updatedAt}`;
  const rank = body.status === 'pending' ? 3 : body.conflictOf ? 1 : 2;
  return `${rank}${body.updatedAt}`;
}

/** Paperwork done after the day of the visit is dated to the end of that day. */
function notAfterVisit(at: Instant, { visitDate }: Certificate): Instant {
  if (!visitDate) return at;
  const endOfVisit = new Date(localMoment(daysAfter(visitDate, 1)).getTime() - 1).toISOString();
  return at < endOfVisit ? at : endOfVisit;
}

export function gasLineTime(line: GasLine, certificate: Certificate): Instant {
  return notAfterVisit(line.at ?? certificate.updatedAt, certificate);
}

/** Whether a weigh-in at that time already includes the line, which then draws nothing more. */
export function weighedSince(line: GasLine, certificate: Certificate, weighedAt: Instant | null): boolean {
  return Boolean(line.at && weighedAt && gasLineTime(line, certificate) <= weighedAt);
}

export function certificateEntries(certificate: Stored<'certificate'>): Entry[] {
  const { id: holderId, body } = certificate;
  const precedence = precedenceOf(certificate);
  const gas = body.gasLines.map((line): Entry => {
    const grams = Math.max(0, line.grams ?? 0);
    return {
      lineId: line.id,
      holderId,
      targetId: grams > 0 ? line.cylinderId : null,
      kind: line.direction,
      amount: line.direction === 'added' ? -grams : grams,
      at: gasLineTime(line, body),
      precedence,
    };
  });
  const parts = body.parts.map((line): Entry => {
    const qty = Math.max(0, line.qty ?? 0);
    return {
      lineId: line.id,
      holderId,
      targetId: qty > 0 ? line.stockItemId : null,
      kind: 'used',
      amount: -qty,
      at: notAfterVisit(body.updatedAt, body),
      precedence,
    };
  });
  return [...gas, ...parts];
}

export function gasMovementEntry({ id, body }: Stored<'gasMovement'>): Entry {
  const { cylinderId, kind, grams, at, lineId = id } = body;
  const amount = kind === 'added' || kind === 'returned' ? -grams : grams;
  return { lineId, holderId: id, targetId: cylinderId, kind, amount, at, precedence: '0' };
}

export function stockMovementEntry({ id, body }: Stored<'stockMovement'>): Entry {
  const { stockItemId, change, at } = body;
  return { lineId: id, holderId: id, targetId: stockItemId, kind: 'adjusted', amount: change, at, precedence: '0' };
}

/** Entries in time order, each with what it changed and what was left. */
export function withBalances<T extends Pick<Entry, 'kind' | 'amount'>>(
  entries: readonly T[],
): (T & { change: number; balance: number })[] {
  let balance = 0;
  return entries.map((entry) => {
    const change = entry.kind === 'weighed' ? entry.amount - balance : entry.amount;
    balance += change;
    return { ...entry, change, balance };
  });
}

/** From then on a cylinder is part of the five-year record. */
export function hasBeenUsed(entries: readonly Pick<Entry, 'kind'>[]): boolean {
  return entries.some(({ kind }) => kind !== 'received' && kind !== 'weighed');
}
