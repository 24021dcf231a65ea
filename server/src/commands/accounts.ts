import type { Plan } from '@hvac/core/team/plans';
import type { Id } from '@hvac/core/records/common';
import { OperatorError } from '../config/config';
import type { Context } from '../context';
import { DAY_MS, instant } from '../time';
import { changePlan } from '../controllers/company';
import { activeMembers } from '../models/companies';
import { endSessions } from '../models/sessions';
import { withCompany } from '../models/work';

/** The server knows no names, so a company is recognised by its prefix and a member by the day they joined. */
export async function listCompanies({ db }: Context): Promise<string[]> {
  const lines: string[] = [];
  for (const company of await db.selectFrom('companies').selectAll().orderBy('created_at').execute()) {
    const payment = company.trial_ends_at ? `trial to ${company.trial_ends_at.slice(0, 10)}` : 'paid';
    const waiting = company.unconfirmed ? ', waiting for a master to confirm' : '';
    lines.push(
      `company ${company.id}  ${company.prefix}, next number ${company.next_number}, ${company.plan}, ${payment}${waiting}`,
    );
    for (const { id, role, joined_at } of await activeMembers(db, company.id)) {
      lines.push(`  member ${id}  ${role}, joined ${joined_at.slice(0, 10)}`);
    }
  }
  return lines;
}

export async function setPlan(context: Context, companyId: Id, plan: Plan, trialDays?: number): Promise<void> {
  if (!(await context.db.selectFrom('companies').select('id').where('id', '=', companyId).executeTakeFirst())) {
    throw new OperatorError(`There is no company ${companyId}. "hvac-cert companies" lists them.`);
  }
  const trialEndsAt = trialDays === undefined ? null : instant(context, trialDays * DAY_MS);
  await withCompany(context, companyId, (work) => changePlan(work, plan, trialEndsAt));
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
