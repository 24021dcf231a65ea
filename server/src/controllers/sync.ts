import { LIMITS } from '@hvac/core/protocol/limits';
import type {
  Envelope,
  IssueRequest,
  PullQuery,
  PullReply,
  PushReply,
  PushRequest,
  WriteResult,
} from '@hvac/core/protocol/records';
import { certificateNumber } from '@hvac/core/protocol/terms';
import { cursorAt, readCursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { getCompany, standingOf } from '../models/companies';
import { inPart } from '../models/records';
import type { Caller, Seat } from '../models/sessions';
import { asMember, type Work } from '../models/work';
import { Refusal } from '../refusal';
import { type WriteRoute, judge } from './rules';

const londonYear = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', year: 'numeric' });

function writeAll(
  context: Context,
  caller: Caller,
  { epoch, records, typed }: PushRequest,
  write: (work: Work, record: Envelope, seat: Seat) => WriteResult,
): Promise<PushReply> {
  return asMember(context, caller, {}, async (work, seat) => {
    const { company, ledger } = work;
    if (epoch !== null && epoch !== company.epoch) throw new Refusal('restored');
    work.typed = typed;
    await ledger.load(records);
    const results = records.map((record) => write(work, record, seat));
    return { results, from: cursorAt(company.epoch, work.from), cursor: cursorAt(company.epoch, company.position) };
  });
}

export function push(context: Context, caller: Caller, request: PushRequest): Promise<PushReply> {
  return writeAll(
    context,
    caller,
    request,
    (work, record, seat) =>
      judge(work, record, seat, 'push') ?? { result: 'ok', seq: work.accept(record).seq, issue: null },
  );
}

export function issue(context: Context, caller: Caller, id: Id, { epoch, record }: IssueRequest): Promise<PushReply> {
  if (record.kind !== 'certificate' || record.id !== id)
    throw new Refusal('invalid', 'The record is not that certificate.');
  return writeAll(context, caller, { epoch, records: [record] }, (work, _, seat) => {
    const answer = judge(work, record, seat, 'issue');
    if (answer) return answer;
    const { company, now } = work;
    const number = certificateNumber(company.prefix, Number(londonYear.format(new Date(now))), company.next_number++);
    const issued = work.accept(record, context.receipts.issue(record, number, now));
    work.promise('journalIssue', id);
    return { result: 'ok', seq: issued.seq, issue: issued.issue };
  });
}

/** For a record that is part of a larger change: if it is not accepted, none of the change is. */
export async function acceptOrRefuse(work: Work, record: Envelope, seat: Seat, route: WriteRoute): Promise<void> {
  await work.ledger.load([record]);
  const answer = judge(work, record, seat, route);
  if (answer?.result === 'staleKey') throw new Refusal('staleKey');
  if (answer?.result === 'conflict') throw new Refusal('staleRoster');
  if (answer) throw new Refusal('invalid', `The ${record.kind} record was not accepted.`);
  work.accept(record);
}

/** A page whose records are still packed as they are stored. */
export type PackedPage = Omit<PullReply, 'records'> & { packed: Uint8Array[] };

export async function pull(
  { db }: Context,
  caller: Caller,
  { since, limit = LIMITS.batchRecords, bytes: most = LIMITS.batchBytes, until = Infinity, part, ids }: PullQuery,
): Promise<PackedPage> {
  // The company is read first: every write up to its position has committed, so the page can have no gap.
  const company = await getCompany(db, caller.companyId);
  if (company.unconfirmed) throw new Refusal('unconfirmed');
  const cursor = since ? readCursor(since) : null;
  const after = cursor?.epoch === company.epoch && cursor.position <= company.position ? cursor.position : 0;
  const last = Math.min(until, company.position);

  let readable = db
    .selectFrom('records')
    .where('company_id', '=', company.id)
    .where('position', '>', after)
    .where(({ or, eb, exists, selectFrom }) =>
      or([
        eb('conversation_id', 'is', null),
        exists(
          selectFrom('conversation_members as audience')
            .select('member_id')
            .where('audience.company_id', '=', company.id)
            .whereRef('audience.conversation_id', '=', 'records.conversation_id')
            .where('member_id', '=', caller.memberId),
        ),
      ]),
    );
  if (part) readable = readable.where(inPart(part));
  if (ids) readable = readable.where('id', 'in', ids.split(','));

  const sizes = await readable
    .select(({ fn }) => ['position', fn<number>('length', ['packed']).as('bytes')])
    .where('position', '<=', last)
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  let bytes = 0;
  const firstLeftOut = sizes.find((size, index) => index === limit || ((bytes += size.bytes) > most && index > 0));
  const end = firstLeftOut ? firstLeftOut.position - 1 : last;
  const page = readable.select('packed').where('position', '<=', end).orderBy('position');
  const rows = sizes.length > 0 ? await page.execute() : [];
  const left =
    firstLeftOut && !since && !ids
      ? await readable
          .select(({ fn }) => fn.countAll().as('count'))
          .where('position', '>', end)
          .executeTakeFirstOrThrow()
      : undefined;

  return {
    cursor: cursorAt(company.epoch, end),
    more: firstLeftOut !== undefined,
    rest: left && { cursor: cursorAt(company.epoch, last), count: Number(left.count) },
    standing: standingOf(company, caller.role),
    packed: rows.map((row) => row.packed),
  };
}
