import type { Role } from '@hvac/core/team/plans';
import type { Colleague } from '../../sync/account/roster';

export const ROLE_LABELS: Record<Role, string> = { master: 'Master', engineer: 'Engineer' };

export function nameOf(member: Colleague | undefined): string {
  return member?.profile?.displayName ?? 'Unknown member';
}
