import type { Plan } from '@hvac/core/team/plans';
import type { Id } from '@hvac/core/records/common';
import { sql } from 'kysely';
import { MB, OperatorError } from '../config/config';
import type { Context } from '../context';
import { DAY_MS, instant } from '../time';
import { changePlan } from '../controllers/company';
import { isAtLimit, usageOf } from '../models/allowance';
import { activeMembers } from '../models/companies';
import { deleteCompanyRows } from '../models/departures';
import type { CompanyRow } from '../models/schema';
import { endSessions } from '../models/sessions';
import { withCompany } from '../models/work';

const size = (bytes: number): string => `${(bytes / MB).toLocaleString('en-GB', { maximumFractionDigits: 1 })} MB`;

/** What a company keeps on the server, and what it has sent today. */
async function sizesOf(context: Context, company: CompanyRow): Promise<string> {
  const total = async (table: 'records' | 'media', bytes: string, where: string = 'true'): Promise<string> => {
    const { rows } = await sql<{ bytes: number | null }>`select sum(${sql.raw(bytes)}) as bytes from ${sql.table(table)}
      where company_id = ${company.id} and ${sql.raw(where)}`.execute(context.db);
    return size(Number(rows[0]?.bytes));
  };
  const records = await total('records', 'length(packed)');
  const files = await total('media', 'bytes', 'backup_id is null');
  const backups = await total('media', 'bytes', 'backup_id is not null');
  const today = usageOf(company, instant(context));
  return `records ${records}, files ${files}, backups ${backups}; sent today: records ${size(today.day_record_bytes)}, files ${size(today.day_file_bytes)}`;
}

/** The server knows no names, so a company is recognised by its prefix and a member by the day they joined. */
async function describe(context: Context, company: CompanyRow): Promise<string[]> {
  const facts = [
    company.prefix,
    `next number ${company.next_number}`,
    company.plan,
    company.trial_ends_at ? `trial to ${company.trial_ends_at.slice(0, 10)}` : 'paid',
    company.unconfirmed && 'waiting for a master to confirm',
    company.suspended && 'suspended',
    isAtLimit(context, company) && "at today's limit",
  ];
  const members = await activeMembers(context.db, company.id);
  return [
    `company ${company.id}  ${facts.filter(Boolean).join(', ')}`,
    `  ${await sizesOf(context, company)}`,
    ...members.map(({ id, role, joined_at }) => `  member ${id}  ${role}, joined ${joined_at.slice(0, 10)}`),
  ];
}

export async function listCompanies(context: Context): Promise<string[]> {
  const lines: string[] = [];
  for (const company of await context.db.selectFrom('companies').selectAll().orderBy('created_at').execute()) {
    lines.push(...(await describe(context, company)));
  }
  return lines;
}

async function requireCompany({ db }: Context, id: Id): Promise<CompanyRow> {
  const company = await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();
  if (!company) throw new OperatorError(`There is no company ${id}. "hvac-cert companies" lists them.`);
  return company;
}

export async function setPlan(context: Context, companyId: Id, plan: Plan, trialDays?: number): Promise<void> {
  await requireCompany(context, companyId);
  const trialEndsAt = trialDays === undefined ? null : instant(context, trialDays * DAY_MS);
  await withCompany(context, companyId, (work) => changePlan(work, plan, trialEndsAt));
}

export async function setSuspended(context: Context, companyId: Id, suspended: boolean): Promise<void> {
  await requireCompany(context, companyId);
  await withCompany(context, companyId, async (work) => {
    work.company.suspended = suspended ? 1 : 0;
    work.announce();
  });
}

/** As its master would. Unless `sure`, it only says what would go. */
export async function eraseCompany(context: Context, companyId: Id, sure: boolean): Promise<void> {
  const company = await requireCompany(context, companyId);
  if (!sure) {
    const warning = 'Nothing was deleted. Add --yes to delete all of this for good: no restore brings it back.';
    throw new OperatorError([...(await describe(context, company)), warning].join('\n'));
  }
  await withCompany(context, companyId, async (work) => {
    await deleteCompanyRows(work.db, companyId);
    work.announce();
    work.promise('emptyLog');
  });
}

/** Moves a member to another sign-in. They still need their recovery code to read anything. */
export async function relink(context: Context, companyId: Id, memberId: Id, identityId: Id): Promise<void> {
  const { db } = context;
  const member = (await activeMembers(db, companyId)).find(({ id }) => id === memberId);
  if (!member) throw new OperatorError('That company has no such member. "hvac-cert companies" lists them.');
  if (!(await db.selectFrom('sessions').select('id').where('identity_id', '=', identityId).executeTakeFirst())) {
    throw new OperatorError('Nobody is signed in with that identity. Have the member sign in the new way first.');
  }
  if (await db.selectFrom('members').select('id').where('identity_id', '=', identityId).executeTakeFirst()) {
    throw new OperatorError('That identity already belongs to a member.');
  }
  await withCompany(context, companyId, async (work) => {
    await endSessions(work.db, member.identity_id);
    await work.db
      .updateTable('members')
      .set({ identity_id: identityId })
      .where('company_id', '=', companyId)
      .where('id', '=', memberId)
      .execute();
    work.announce();
  });
}

/** Sign-ins that belong to no company yet, newest first: the ones that a member can be relinked to. */
export async function listNewcomers({ db }: Context): Promise<string[]> {
  const sessions = await db
    .selectFrom('sessions')
    .leftJoin('members', 'members.identity_id', 'sessions.identity_id')
    .select(['sessions.identity_id', 'provider', 'device', 'created_at'])
    .where('members.id', 'is', null)
    .orderBy('created_at', 'desc')
    .limit(50)
    .execute();
  return sessions.map(
    (row) => `identity ${row.identity_id}  ${row.provider} on ${row.device}, signed in ${row.created_at}`,
  );
}
