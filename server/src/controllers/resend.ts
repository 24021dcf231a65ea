import type { ResendReply, ResendRequest, Resent, WriteResult } from '@hvac/core/protocol/records';
import { countOf } from '@hvac/core/protocol/terms';
import { cursorAt, ERASABLE_KINDS } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { hasTrait } from '@hvac/core/records/kinds';
import type { Context } from '../context';
import { DAY_MS, instant } from '../time';
import { isSignedBy } from '../models/receipts';
import { epochOf, recordIn } from '../models/records';
import type { RecordRow } from '../models/schema';
import type { Caller } from '../models/sessions';
import { asMember, type Work } from '../models/work';
import { movePastNumber } from './goneBack';
import { denied, isFinal, isWellFormed, isWithinReach, keepsAudience, ownershipDenial, repeated } from './rules';

/** For so long after a restore, a member may send back what a colleague wrote. */
const COLLEAGUES_WINDOW_MS = 90 * DAY_MS;
const NUMBER = /^[A-Z0-9]{1,10}-\d{4}-\d{5,8}$/;

/**
 * How a version from before a restore stands to the server's. A device that has compared them says so by `base`. For
 * any other, a record's history within one epoch is taken to be a straight line, as it is unless a restore went unnoticed.
 */
function lineage(record: Resent, row: RecordRow, hasCompared: boolean): 'older' | 'newer' | 'forked' {
  if (hasCompared && !hasTrait(record.kind, 'untracked')) return record.base === row.op ? 'newer' : 'forked';
  const [theirs, ours] = [epochOf(record.seq), epochOf(row.seq)];
  if (theirs === ours) return record.seq > row.seq ? 'newer' : 'older';
  if (theirs < ours) return record.seq <= row.fork_seq ? 'older' : 'forked';
  // The server's is from an earlier epoch still. If it was itself sent back late, this one may never have seen it.
  return record.base === row.op || row.position === row.seq ? 'newer' : 'forked';
}

interface Sender extends Caller {
  masters: Id[];
  /** Everyone who is or was a member on this server. */
  members: Id[];
  mayVouchForColleagues: boolean;
  hasCompared: boolean;
}

/** What a member could not have written, they cannot bring back either: its own author's device does that. */
function mayVouchFor(record: Resent, row: RecordRow | undefined, sender: Sender): boolean {
  if (record.kind === 'keyRotation') return false;
  if (record.issue) return true;
  if (record.author === sender.memberId) return ownershipDenial(record, row, sender) === null;
  if (!sender.mayVouchForColleagues || ERASABLE_KINDS.includes(record.kind)) return false;
  if (sender.role === 'master') return true;
  return record.kind === 'certificate' ? row?.owner_id === sender.memberId : record.kind !== 'company';
}

function takeBack({ receipts }: Context, work: Work, record: Resent, sender: Sender): WriteResult {
  const { company, ledger } = work;
  const { issue, seq } = record;
  const hasItsReceipt = issue ? record.status === 'issued' : record.status !== 'issued';
  if (!isWellFormed(record, company.id) || !hasItsReceipt) return denied('invalid');
  if (!isWithinReach(work, record, sender) || !keepsAudience(work, record)) return denied('notYours');

  const row = ledger.current(record);
  const known = ledger.seqOf(record);
  if (known !== undefined) return repeated(known, row);
  // Another server signed the receipts in a saved copy, so without its key this one has only a master's word for them.
  const isFromCopy = epochOf(seq) < company.first_epoch && sender.role === 'master';
  const isFormerServers = issue && company.former_receipt_key && isSignedBy(company.former_receipt_key, record, issue);
  const isProven =
    !issue || isFormerServers || (isFromCopy ? NUMBER.test(issue.number) : receipts.isGenuine(record, issue));
  if (epochOf(seq) >= company.epoch || !isProven) return denied('invalid');

  const settled: WriteResult = { result: 'ok', seq, issue };
  const isFormerColleagues =
    isFromCopy && !row && ERASABLE_KINDS.includes(record.kind) && !sender.members.includes(record.author);
  if (!isFormerColleagues && !mayVouchFor(record, row, sender)) return settled;
  if (issue) company.next_number = Math.max(company.next_number, countOf(issue.number) + 1);
  // An issued certificate replaces anything but another issued one.
  if (row && !(issue && !isFinal(row))) {
    const relation = issue ? 'forked' : lineage(record, row, sender.hasCompared);
    if (relation === 'older') return settled;
    if (relation === 'forked' || isFinal(row)) return { result: 'conflict', current: recordIn(row) };
  }
  if (record.keyVersion !== company.key_version) return { result: 'staleKey', keyVersion: company.key_version };

  // A master's version of a certificate does not say whose it was, so the next member to edit it takes it.
  const ownerIsUnknown = record.kind === 'certificate' && sender.masters.includes(record.author);
  ledger.put({ ...record, receivedAt: work.now }, row?.owner_id ?? (ownerIsUnknown ? null : record.author));
  if (issue) work.promise('journalIssue', record.id);
  return settled;
}

export function resend(context: Context, caller: Caller, { records, compared }: ResendRequest): Promise<ResendReply> {
  return asMember(context, caller, { echo: true }, async (work, seat) => {
    // A saved copy holds no stamp, so a receipt in it may be the first sign that this epoch has lost anything.
    for (const { issue, seq, id, op } of records) {
      const isProof = issue && epochOf(seq) >= work.company.epoch;
      if (isProof && context.receipts.isGenuine({ companyId: caller.companyId, id, op }, issue))
        await movePastNumber(context, work, issue.number);
    }
    const members = await work.db
      .selectFrom('members')
      .select(['id', 'role'])
      .where('company_id', '=', caller.companyId)
      .execute();
    const sender: Sender = {
      ...seat,
      masters: members.filter(({ role }) => role === 'master').map(({ id }) => id),
      members: members.map(({ id }) => id),
      mayVouchForColleagues: (work.company.restored_at ?? '') > instant(context, -COLLEAGUES_WINDOW_MS),
      hasCompared: compared ?? false,
    };
    await work.ledger.load(records);
    const results = records.map((record) => takeBack(context, work, record, sender));
    const { epoch, position } = work.company;
    return { results, from: cursorAt(epoch, work.from), cursor: cursorAt(epoch, position) };
  });
}
