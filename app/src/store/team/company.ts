import type { Company, Member } from '@hvac/core/team/records';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

export function useCompany(): Live<Company | null> {
  return useLive(
    ['company'],
    async ({ records, companyId }) => (await records.get('company', companyId))?.body ?? null,
  );
}

/** The signed-in member's own record. */
export function useProfile(): Live<Member | null> {
  return useLive(['member'], async ({ records, memberId }) => (await records.get('member', memberId))?.body ?? null);
}

export function saveCompany(fields: Partial<Company>): Promise<void> {
  const { records, companyId } = getClient();
  return records.patch('company', companyId, fields);
}

export function saveProfile(fields: Partial<Member>): Promise<void> {
  const { records, memberId } = getClient();
  return records.patch('member', memberId, fields);
}
