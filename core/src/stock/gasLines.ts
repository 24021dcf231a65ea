import { formatKg } from '../certificates/fgas/format';
import { refrigerantName, sameGas } from '../certificates/fgas/refrigerants';
import { formatDate, localDate } from '../dates/dates';
import type { Id, Instant } from '../records/common';
import { inOrder, isCheckpoint, withBalances, type LedgerLine, type Placed } from './balances';
import type { Entry } from './entries';
import { MIXED_GAS } from './labels';
import type { Cylinder } from './records';

export interface Refusal {
  message: string;
  /** The other drafts whose gas is in the way. */
  drafts?: Id[];
}

const dayOf = (at: Instant): string => localDate(new Date(at));

/** Why gas of that kind never goes that way, however little. */
export function mismatch({ kind, gas }: Pick<Entry, 'kind' | 'gas'>, cylinder: Cylinder): string | null {
  const name = `Cylinder ${cylinder.cylinderNo}`;
  if (cylinder.gas === MIXED_GAS) {
    return kind === 'added' ? `${name} holds mixed or unknown gas, which cannot go into a system` : null;
  }
  if (gas.trim() && !sameGas(cylinder.gas, gas)) {
    return `${name} holds ${cylinder.gas}, but this system uses ${refrigerantName(gas)}`;
  }
  return kind === 'recovered' && cylinder.use === 'supply'
    ? `${name} is a supply cylinder. Choose a recovery cylinder`
    : null;
}

function absence({ at, afterReturn }: Placed, { cylinderNo, receivedOn }: Cylinder): string | null {
  if (receivedOn && dayOf(at) < receivedOn) {
    return `Cylinder ${cylinderNo} was not received until ${formatDate(receivedOn)}`;
  }
  return afterReturn && dayOf(at) > dayOf(afterReturn)
    ? `Cylinder ${cylinderNo} was returned on ${formatDate(dayOf(afterReturn))}`
    : null;
}

/** It must fit at its own time, and at every later one until a checkpoint takes over. */
function misfit(entry: Placed, entries: readonly Placed[], { cylinderNo, maxGrams }: Cylinder): Refusal | null {
  const place = entries.indexOf(entry);
  const from = entries.findLastIndex((each, index) => index < place && isCheckpoint(each));
  const until = entries.findIndex((each, index) => index > place && isCheckpoint(each));
  const period = withBalances(entries.slice(Math.max(0, from), until < 0 ? undefined : until));
  const own = period.findIndex(({ lineId }) => lineId === entry.lineId);
  const without = period.slice(own).map(({ balance }) => balance - entry.amount);
  const drawing = entry.kind === 'added';
  const spare = drawing ? Math.min(...without) : (maxGrams ?? Infinity) - Math.max(...without);
  if (Math.abs(entry.amount) <= spare) return null;

  const name = `cylinder ${cylinderNo}`;
  const next = entries[until];
  const then = next ? ` before it was ${next.kind} on ${formatDate(dayOf(next.at))}` : '';
  const [remains, is] = next ? ['remained', 'was'] : ['remains', 'is'];
  const some = drawing
    ? `Only ${formatKg(spare)} ${remains} in ${name}`
    : `There ${is} room for only ${formatKg(spare)} in ${name}`;
  const rivals = period.filter(
    ({ standing, kind, holderId }) => standing === 'unchecked' && kind === entry.kind && holderId !== entry.holderId,
  );
  return {
    message: (spare > 0 ? some : `Cylinder ${cylinderNo} ${is} ${drawing ? 'empty' : 'full'}`) + then,
    drafts: [...new Set(rivals.map(({ holderId }) => holderId))],
  };
}

/** Why one entry cannot stand among the others that count. */
export function refusalOf(entry: Placed, entries: readonly Placed[], cylinder: Cylinder): Refusal | null {
  const message = mismatch(entry, cylinder) ?? absence(entry, cylinder);
  return message ? { message } : misfit(entry, entries, cylinder);
}

/** A cylinder's account. The lines of drafts are taken in time order, and one that is refused moves nothing. */
export function cylinderLedger(
  cylinder: Cylinder,
  entries: readonly Entry[],
): { lines: LedgerLine[]; refused: Map<Id, Refusal> } {
  const placed = inOrder(entries);
  const unchecked = placed.filter(({ standing }) => standing === 'unchecked');
  const left = new Set(unchecked);
  const counted = (): Placed[] => placed.filter((entry) => !left.has(entry));
  const refused = new Map<Id, Refusal>();
  for (const entry of unchecked) {
    left.delete(entry);
    const refusal = refusalOf(entry, counted(), cylinder);
    if (!refusal) continue;
    refused.set(entry.lineId, refusal);
    left.add(entry);
  }
  return { lines: withBalances(counted()), refused };
}
