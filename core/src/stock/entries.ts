import type { GasLine } from '../certificates/records';
import type { Id, Instant } from '../records/common';
import type { Stored } from '../records/kinds';
import type { EntryKind } from './labels';
import { lineTime, shifted } from './lineTimes';

export type { EntryKind };

/** One version of one change to a cylinder or a stock item. Of the versions that share a `lineId`, one counts. */
export interface Entry {
  lineId: Id;
  /** The certificate or movement that holds this version. */
  holderId: Id;
  /** The cylinder or stock item. A version with none still outranks others, and then nothing is drawn. */
  targetId: Id | null;
  kind: EntryKind;
  /** Grams or pieces, signed. For a checkpoint, what was there. */
  amount: number;
  at: Instant;
  enteredAt: Instant;
  /** Gas that has not been checked yet counts only if it fits. */
  standing: 'unchecked' | 'firm' | 'voided';
  /** The system's refrigerant, or blank. */
  gas: string;
  /** For gas that is on no certificate, the unit whose log shows it. */
  unitId: Id | null;
  /** Compared as text: the greatest counts. */
  precedence: string;
}

type Holder<K extends 'certificate' | 'gasMovement' | 'stockMovement'> = Pick<Stored<K>, 'id' | 'body'>;
type Held = Holder<'certificate'> & Pick<Stored<'certificate'>, 'issue'>;

/** The newest issued version wins, then pending, draft and conflict copy, and last a discarded draft's movement. */
function precedenceOf({ body, issue }: Held): string {
  // A certificate that awaits its number will be issued after any that has one.
  if (body.status === 'issued') return issue ? `4${issue.issuedAt}${issue.number}` : `5${body.updatedAt}`;
  const rank = body.status === 'pending' ? 3 : body.conflictOf ? 1 : 2;
  return `${rank}${body.updatedAt}`;
}

/** Gas that a visit puts back was recovered first, whichever line was entered first. */
export function gasLineTime(line: GasLine, certificate: Held['body']): Instant {
  const putBack = certificate.gasLines.filter(
    ({ direction, cylinderId, at }) =>
      line.direction === 'recovered' && direction === 'added' && cylinderId === line.cylinderId && at,
  );
  return [line, ...putBack].map((each) => lineTime(each, certificate)).reduce((a, b) => (a < b ? a : b));
}

export function certificateEntries(certificate: Held): Entry[] {
  const { id: holderId, body } = certificate;
  const common = { holderId, precedence: precedenceOf(certificate), gas: body.equipment.refrigerant, unitId: null };
  const gas = body.gasLines.map((line, index): Entry => {
    const grams = Math.max(0, line.grams ?? 0);
    return {
      ...common,
      lineId: line.id,
      targetId: grams > 0 ? line.cylinderId : null,
      kind: line.direction,
      amount: line.direction === 'added' ? -grams : grams,
      at: gasLineTime(line, body),
      // Lines that were dated together keep their order.
      enteredAt: shifted(line.at ?? body.updatedAt, index),
      standing: body.status === 'draft' ? 'unchecked' : 'firm',
    };
  });
  const parts = body.parts.map((line): Entry => {
    const qty = Math.max(0, line.qty ?? 0);
    return {
      ...common,
      lineId: line.id,
      targetId: qty > 0 ? line.stockItemId : null,
      kind: 'used',
      amount: -qty,
      at: lineTime(line, body),
      enteredAt: line.at ?? body.updatedAt,
      standing: 'firm',
    };
  });
  return [...gas, ...parts];
}

function movementEntry(id: Id, targetId: Id, kind: EntryKind, amount: number, at: Instant): Entry {
  const plain = { standing: 'firm', gas: '', unitId: null, precedence: '0' } as const;
  return { ...plain, lineId: id, holderId: id, targetId, kind, amount, at, enteredAt: at };
}

export function gasMovementEntry({ id, body }: Holder<'gasMovement'>): Entry {
  const { cylinderId, kind, grams, at, happenedAt, work, voided, lineId = id } = body;
  return {
    ...movementEntry(id, cylinderId, kind, kind === 'added' ? -grams : grams, at),
    lineId,
    at: happenedAt ?? at,
    unitId: work?.unitId ?? null,
    // Two devices can each keep one discarded line, and voiding either must void both.
    ...(voided && { standing: 'voided', precedence: '0v' }),
  };
}

export function stockMovementEntry({ id, body: { stockItemId, change, count, at } }: Holder<'stockMovement'>): Entry {
  return movementEntry(id, stockItemId, count === null ? 'adjusted' : 'counted', count ?? change, at);
}
