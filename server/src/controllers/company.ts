import { type Plan, planChangeProblem, seatLimit, trialEnd } from '@hvac/core/team/plans';
import type { ConfirmRequest, CreateCompanyRequest, Membership } from '@hvac/core/protocol/company';
import type { CompanyStanding } from '@hvac/core/protocol/standing';
import { isLocal } from '../config/config';
import type { Context } from '../context';
import { DAY_MS, instant, MINUTE_MS } from '../time';
import { activeMembers, membershipOf, nextEpoch, standingOf, wasDeleted } from '../models/companies';
import { isUniqueViolation } from '../models/database';
import { deleteCompanyRows, depart } from '../models/departures';
import { epochOf, epochStart } from '../models/records';
import type { CompanyRow, Db } from '../models/schema';
import type { Caller, Seat, Session } from '../models/sessions';
import { asMember, commit, type Work } from '../models/work';
import { Refusal } from '../refusal';
import { readEntry, stateKey } from '../upkeep/journal';
import { seatsTaken } from './invites';
import { isWellFormed } from './rules';
import { acceptOrRefuse } from './sync';

export async function createCompany(
  context: Context,
  session: Session,
  request: CreateCompanyRequest,
): Promise<Membership> {
  const { companyId, memberId, records, copyEpoch } = request;
  if (!context.config.signUpOpen) throw new Refusal('signUpClosed');
  if (!records.some(({ kind }) => kind === 'member')) throw new Refusal('invalid', 'The member record is missing.');
  // Epochs follow the clock, so no real one is far ahead of it.
  if (copyEpoch && copyEpoch > nextEpoch(context) + DAY_MS / MINUTE_MS) {
    throw new Refusal('invalid', "That copy is from a later time than this server's clock.");
  }
  const epoch = copyEpoch ? nextEpoch(context, copyEpoch) : 1;
  const taken = copyEpoch ? new Refusal('companyKnown') : new Refusal('invalid', 'That company id is taken.');

  // The database may be empty only until it is restored, and a new company would overwrite this one's journal.
  const isJournalled = (await readEntry(context.journal, stateKey(companyId))) !== null;

  const open = async (db: Db): Promise<CompanyRow> => {
    if (isJournalled || (await wasDeleted(db, companyId))) throw taken;
    const company: CompanyRow = {
      id: companyId,
      prefix: request.prefix,
      next_number: request.firstNumber,
      plan: request.plan,
      trial_ends_at: trialEnd(context.clock.now()),
      key_version: 1,
      roster_version: 1,
      state_version: 0,
      rotation_owed: 0,
      epoch,
      first_epoch: epoch,
      position: epochStart(epoch),
      unconfirmed: 0,
      restored_at: copyEpoch ? instant(context) : null,
      suspended: 0,
      upload_day: null,
      day_file_bytes: 0,
      day_record_bytes: 0,
      former_receipt_key: (copyEpoch && request.copyReceiptKey) || null,
      created_at: instant(context),
    };
    await db.insertInto('companies').values(company).execute();
    return company;
  };

  await commit(context, { open }, async (work) => {
    const seat: Seat = { companyId, memberId, role: 'master' };
    await work.db
      .insertInto('members')
      .values({
        company_id: companyId,
        id: memberId,
        identity_id: session.identityId,
        role: seat.role,
        state: 'active',
        wrapped_ring: request.wrappedRing,
        joined_at: work.now,
      })
      .execute();
    for (const record of records) await acceptOrRefuse(work, record, seat, 'push');
    work.announce();
  }).catch((error: unknown) => {
    // A retry, a second company or someone else's id: the membership tells which.
    if (error !== taken && !isUniqueViolation(error)) throw error;
  });

  const membership = await membershipOf(context.db, session.identityId);
  if (!membership) throw taken;
  if (membership.companyId !== companyId || membership.memberId !== memberId) throw new Refusal('alreadyMember');
  return membership;
}

export function setPrefix(context: Context, caller: Caller, prefix: string): Promise<CompanyStanding> {
  return asMember(context, caller, { masterOnly: true }, async (work) => {
    work.company.prefix = prefix;
    work.announce();
    return standingOf(work.company, 'master');
  });
}

/** `trialEndsAt` is null for a plan that is paid for. */
export async function changePlan(work: Work, plan: Plan, trialEndsAt: string | null): Promise<void> {
  const { db, company } = work;
  const { pending } = await db
    .selectFrom('records')
    .select(({ fn }) => fn.countAll<number>().as('pending'))
    .where('company_id', '=', company.id)
    .where('kind', '=', 'certificate')
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  const taken = await seatsTaken(work);
  const problem = planChangeProblem(company.plan, plan, { seatsTaken: taken, pendingCertificates: pending });
  if (problem) throw new Refusal(taken > seatLimit(plan) ? 'noSeats' : 'queueNotEmpty', problem);
  company.plan = plan;
  company.trial_ends_at = trialEndsAt;
  work.announce();
}

export function purchase(context: Context, caller: Caller, plan: Plan): Promise<CompanyStanding> {
  return asMember(context, caller, { masterOnly: true }, async (work) => {
    if (!isLocal(context.config)) throw new Refusal('contactOperator');
    await changePlan(work, plan, null);
    return standingOf(work.company, 'master');
  });
}

export function confirm(context: Context, caller: Caller, request: ConfirmRequest): Promise<CompanyStanding> {
  return asMember(context, caller, { masterOnly: true, unconfirmed: true, echo: true }, async (work) => {
    const { company, ledger } = work;
    if (!company.unconfirmed) return standingOf(company, 'master');
    if (!request.memberIds.includes(caller.memberId)) throw new Refusal('invalid', 'Include yourself in the team.');

    await ledger.load(request.rotations);
    for (const rotation of request.rotations.filter(({ keyVersion }) => keyVersion >= company.key_version)) {
      const isRotation = rotation.kind === 'keyRotation' && isWellFormed(rotation, company.id) && !rotation.issue;
      const isNext = rotation.keyVersion === company.key_version && epochOf(rotation.seq) < company.epoch;
      if (!isRotation || !isNext || ledger.current(rotation))
        throw new Refusal('invalid', 'A key rotation is missing or out of order.');
      ledger.put({ ...rotation, receivedAt: work.now }, rotation.author);
      company.key_version += 1;
    }
    for (const member of await activeMembers(work.db, company.id)) {
      if (!request.memberIds.includes(member.id)) await depart(work, member, 'removed');
    }
    company.next_number = Math.max(company.next_number, request.lastNumber + 1);
    company.roster_version += 1;
    company.unconfirmed = 0;
    work.announce();
    return standingOf(company, 'master');
  });
}

export function deleteCompany(context: Context, caller: Caller): Promise<void> {
  return asMember(context, caller, { masterOnly: true, unconfirmed: true }, async (work) => {
    await deleteCompanyRows(work.db, work.company.id);
    work.announce();
    work.promise('emptyLog');
  });
}
