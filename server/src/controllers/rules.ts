import { moveDenial } from '@hvac/core/certificates/access';
import { acceptsQueuedWork, isTeamPlan } from '@hvac/core/team/plans';
import type { DenialReason, Header, WriteResult } from '@hvac/core/protocol/records';
import { hasTrait } from '@hvac/core/records/kinds';
import { mayRead, recordIn } from '../models/records';
import type { RecordRow } from '../models/schema';
import type { Seat } from '../models/sessions';
import type { Work } from '../models/work';

/* Who may write what. The server decides from a record's plain fields alone. */

const DENIALS: Record<DenialReason, string> = {
  invalid: 'The server could not accept this record.',
  notYours: 'This belongs to someone else.',
  masterOnly: 'Only a master can do this.',
  transition: 'The certificate cannot move to that status from where it is.',
  immutable: 'This can no longer be changed.',
  plan: 'This needs the Small Team plan or above.',
  expired: 'The trial ended more than 30 days ago. Choose a plan to send this.',
};

type Status = Header['status'];

/** Where a push may take a certificate. `none` is before its first write and after its deletion. */
const MOVES: Record<NonNullable<Status> | 'none', readonly Status[]> = {
  none: ['draft', 'pending', null],
  draft: ['draft', 'pending', null],
  pending: ['rejected'],
  rejected: ['draft', 'pending', null],
  issued: [],
};

export function isFinal(row: RecordRow): boolean {
  return row.status === 'issued' || hasTrait(row.kind, 'appendOnly');
}

export function isWellFormed(record: Header, companyId: string): boolean {
  const { kind, id, status, conversationId, members, deleted } = record;
  return (
    record.companyId === companyId &&
    record.op !== record.base &&
    (kind === 'certificate' ? status !== null || deleted : status === null) &&
    hasTrait(kind, 'chat') === (conversationId !== null) &&
    (kind === 'conversation' ? conversationId === id && members !== null : members === null) &&
    (kind === 'company') === (id === companyId) &&
    (kind !== 'member' || id === record.author) &&
    !(deleted && (hasTrait(kind, 'neverDeleted') || hasTrait(kind, 'appendOnly') || status === 'issued'))
  );
}

/** An id keeps its kind and its conversation for good, and the writer must be in that conversation. */
export function isWithinReach({ ledger }: Work, record: Header, { memberId }: Seat): boolean {
  const row = ledger.current(record);
  if (row)
    return (
      row.kind === record.kind &&
      row.conversation_id === record.conversationId &&
      mayRead(ledger.audiences, row.conversation_id, memberId)
    );
  return record.members?.includes(memberId) ?? mayRead(ledger.audiences, record.conversationId, memberId);
}

export function keepsAudience({ ledger }: Work, { id, members }: Header): boolean {
  const audience = members && ledger.audiences.get(id);
  return (
    !audience ||
    (audience.every((member) => members.includes(member)) && members.every((member) => audience.includes(member)))
  );
}

export function ownershipDenial(
  record: Header,
  row: RecordRow | undefined,
  { memberId, role }: Seat,
): DenialReason | null {
  const isOwner = (row?.owner_id ?? memberId) === memberId;
  if (hasTrait(record.kind, 'masterOnly')) return role === 'master' ? null : 'masterOnly';
  if (hasTrait(record.kind, 'authorOnly')) return isOwner ? null : 'notYours';
  if (record.kind !== 'certificate') return null;
  if (record.status !== null && !record.deleted) return moveDenial(record.status, role, isOwner);
  // Whose work it holds is sealed, and a copy may have been made by another's device. So its last writer counts too.
  return moveDenial('discarded', role, isOwner || (row !== undefined && recordIn(row).author === memberId));
}

function certificateDenial(
  record: Header,
  row: RecordRow | undefined,
  seat: Seat,
  isTeam: boolean,
): DenialReason | null {
  const from = row?.status ?? 'none';
  const to = record.deleted ? null : record.status;
  if (to === 'issued') {
    // A master's own draft needs nobody's approval, and may have been queued before the plan changed.
    const needsNoApproval = !isTeam || (row?.owner_id ?? seat.memberId) === seat.memberId;
    return from === 'pending' || needsNoApproval ? null : 'transition';
  }
  if (!MOVES[from].includes(to)) return 'transition';
  return to === 'pending' && !isTeam ? 'plan' : null;
}

export function denied(reason: DenialReason, row?: RecordRow): WriteResult {
  return { result: 'denied', reason, message: DENIALS[reason], current: row ? recordIn(row) : null };
}

export function repeated(seq: number, row: RecordRow | undefined): WriteResult {
  return { result: 'ok', seq, issue: row?.seq === seq && row.status === 'issued' ? recordIn(row).issue : null };
}

/** Each route takes its own sort of write, and no other. */
export type WriteRoute = 'push' | 'issue' | 'rotate';

function routeFor({ kind, status }: Header): WriteRoute {
  if (kind === 'keyRotation') return 'rotate';
  return status === 'issued' ? 'issue' : 'push';
}

/** The answer to a loaded write that is a repeat or is refused, or null when it may be accepted. */
export function judge(work: Work, record: Header, seat: Seat, route: WriteRoute): WriteResult | null {
  const { company, ledger } = work;
  if (!isWellFormed(record, company.id) || record.author !== seat.memberId) return denied('invalid');
  if (!isWithinReach(work, record, seat)) return denied('notYours');

  const row = ledger.current(record);
  const seq = ledger.seqOf(record);
  if (seq !== undefined) return repeated(seq, row);

  const notTheirs = ownershipDenial(record, row, seat);
  if (notTheirs) return denied(notTheirs, row);
  if (routeFor(record) !== route) return denied(record.kind === 'certificate' ? 'transition' : 'invalid', row);
  // Keys must stay safe whether or not the company pays.
  const concernsKeys = hasTrait(record.kind, 'holdsKeys');
  if (!concernsKeys && !acceptsQueuedWork({ trialEndsAt: company.trial_ends_at }, new Date(work.now)))
    return denied('expired', row);
  if (record.keyVersion !== company.key_version) return { result: 'staleKey', keyVersion: company.key_version };
  if (row && row.op !== record.base) return { result: 'conflict', current: recordIn(row) };
  if ((row && isFinal(row)) || !keepsAudience(work, record)) return denied('immutable', row);

  const isTeam = isTeamPlan(company.plan);
  if (record.kind === 'message' && !isTeam) return denied('plan');
  const reason = record.kind === 'certificate' ? certificateDenial(record, row, seat, isTeam) : null;
  return reason && denied(reason, row);
}
