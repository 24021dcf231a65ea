import type { Role } from '@hvac/core/team/plans';
import type { Membership } from '@hvac/core/protocol/company';
import type { CompanyStanding } from '@hvac/core/protocol/standing';
import type { Id } from '@hvac/core/records/common';
import { Refusal } from '../refusal';
import { type Clock, MINUTE_MS } from '../time';
import { isPostgres } from './batch';
import type { CompanyRow, Db, MemberRow } from './schema';

export async function getCompany(db: Db, id: Id): Promise<CompanyRow> {
  const company = await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();
  if (!company) throw new Refusal('unauthorised');
  return company;
}

/** Holds the company until the transaction ends. In SQLite the transaction already holds the whole database. */
export function lockCompany(transaction: Db, id: Id): Promise<CompanyRow | undefined> {
  return transaction
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .$if(isPostgres(transaction), (query) => query.forUpdate())
    .executeTakeFirst();
}

export function standingOf(company: CompanyRow, role: Role): CompanyStanding {
  return {
    role,
    plan: company.plan,
    trialEndsAt: company.trial_ends_at,
    prefix: company.prefix,
    nextNumber: company.next_number,
    keyVersion: company.key_version,
    rotationOwed: company.rotation_owed === 1,
    epoch: company.epoch,
    unconfirmed: company.unconfirmed === 1,
  };
}

export function activeMembers(db: Db, companyId: Id): Promise<MemberRow[]> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('state', '=', 'active')
    .orderBy('joined_at')
    .orderBy('id')
    .execute();
}

export async function membershipOf(db: Db, identityId: Id): Promise<Membership | null> {
  const member = await db.selectFrom('members').selectAll().where('identity_id', '=', identityId).executeTakeFirst();
  if (!member) return null;
  return {
    companyId: member.company_id,
    memberId: member.id,
    wrappedRing: member.wrapped_ring,
    standing: standingOf(await getCompany(db, member.company_id), member.role),
  };
}

export async function wasDeleted(db: Db, id: Id): Promise<boolean> {
  return (await db.selectFrom('deleted_companies').select('id').where('id', '=', id).execute()).length > 0;
}

const EPOCHS_BEGIN = Date.UTC(2026, 0, 1);

/** By the clock as well as by count, so that a second restore of one backup, with nothing else left, still differs. */
export function nextEpoch({ clock }: { clock: Clock }, ...earlier: (number | undefined)[]): number {
  const minutes = Math.floor((clock.now().getTime() - EPOCHS_BEGIN) / MINUTE_MS);
  return Math.max(minutes, ...earlier.map((epoch) => (epoch ?? 0) + 1));
}
