import type { Instant } from '../records/common';
import type { Entry, EntryKind } from './entries';

/* A balance follows from the entries and their times alone. A checkpoint says what was there, whatever came before. */

export const CHECKPOINTS: readonly EntryKind[] = ['weighed', 'returned', 'counted'];

export interface Placed extends Entry {
  /** The return that it is dated after, with no refill between. */
  afterReturn?: Instant;
  /** It is what a cylinder held when it was added. */
  opening?: true;
}

export type LedgerLine = Placed & { change: number; balance: number };

const counts = ({ standing }: Entry): boolean => standing !== 'voided';
export const isCheckpoint = (entry: Entry): boolean => counts(entry) && CHECKPOINTS.includes(entry.kind);
export const isFlow = ({ kind }: Pick<Entry, 'kind'>): boolean => kind === 'added' || kind === 'recovered';
const bringsBack = ({ kind, amount }: Entry): boolean => kind === 'received' || (kind === 'weighed' && amount > 0);

function sortedBy<T>(items: readonly T[], key: (item: T) => string): T[] {
  const keyed = items.map((item) => ({ item, key: key(item) }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ item }) => item);
}

/** At one instant, gas is recovered before it is used, and a checkpoint includes both. A refill may follow a return. */
function rankOf({ kind, amount }: Entry): number {
  return CHECKPOINTS.includes(kind) || kind === 'received' ? 2 : Number(amount < 0);
}

/** What a cylinder started with comes first. Gas cannot move while it is away, so any that is dated then precedes the return. */
export function inOrder(entries: readonly Entry[]): Placed[] {
  const receipts = entries.filter(({ kind }) => kind === 'received');
  const [opening] = sortedBy(receipts, ({ enteredAt, lineId }) => enteredAt + lineId);
  const placed: Placed[] = opening ? [{ ...opening, opening: true }] : [];
  let returned: Entry | undefined;
  for (const entry of sortedBy(entries, (each) => each.at + rankOf(each) + each.enteredAt + each.lineId)) {
    if (entry === opening) continue;
    if (returned && isFlow(entry)) placed.splice(placed.indexOf(returned), 0, { ...entry, afterReturn: returned.at });
    else if (returned && entry.kind === 'returned') placed.push({ ...entry, afterReturn: returned.at });
    else placed.push(entry);
    if (counts(entry) && bringsBack(entry)) returned = undefined;
    if (counts(entry) && entry.kind === 'returned') returned ??= entry;
  }
  return placed;
}

/** Each entry with what it changed and what was left. A return that differs from the books is a weigh-in first. */
export function withBalances(entries: readonly Placed[]): LedgerLine[] {
  const lines: LedgerLine[] = [];
  let balance = 0;
  function move(entry: Placed, to: number): void {
    lines.push({ ...entry, change: to - balance, balance: to });
    balance = to;
  }
  for (const entry of entries) {
    const { kind, amount, afterReturn } = entry;
    // Two people may each record the one return.
    if (!counts(entry) || (kind === 'returned' && afterReturn)) move(entry, balance);
    else if (kind !== 'returned') move(entry, isCheckpoint(entry) ? amount : balance + amount);
    else {
      if (amount !== balance) move({ ...entry, kind: 'weighed' }, amount);
      move(entry, 0);
    }
  }
  return lines;
}

export const balanceOf = (lines: readonly LedgerLine[]): number => lines.at(-1)?.balance ?? 0;

/** When it went back to the supplier, if it is there now. */
export function returnedAt(lines: readonly LedgerLine[]): Instant | null {
  const last = lines.findLast((line) => counts(line) && (line.kind === 'returned' || bringsBack(line)));
  return last?.kind === 'returned' ? (last.afterReturn ?? last.at) : null;
}
