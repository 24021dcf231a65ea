import type { SessionInfo } from '@hvac/core/protocol/account';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import { getClient } from '../client';
import { confirm, toast } from '../feedback';
import type { Live } from '../live';
import { useRequest } from '../request';
import { endAccount, unsentWarning, workAtRisk } from './signOut';

export function useSessions(): Live<SessionInfo[]> {
  return useRequest(async () => (await call(getClient().api, 'GET /auth/sessions')).sessions);
}

/** One other device, or with no id all of them. Resolves to whether it was done. */
export async function signOutElsewhere(id?: Id): Promise<boolean> {
  const sure = await confirm({
    title: id ? 'Sign that device out?' : 'Sign out every other device?',
    message:
      'Work there that has not synced stays there, unsent, until you sign in on it again. If it is erased first, that work is lost for good.',
    label: 'Sign out',
    danger: true,
  });
  if (!sure) return false;
  const { api } = getClient();
  await (id ? call(api, 'DELETE /auth/sessions/:id', { params: { id } }) : call(api, 'DELETE /auth/sessions'));
  toast('Signed out.');
  return true;
}

/** The member goes and the company stays. */
export async function deleteAccount(): Promise<void> {
  const atRisk = await workAtRisk();
  const sure = await confirm({
    title: 'Delete your account?',
    message: `${unsentWarning(atRisk)}You leave the company, and your profile, messages and backups are deleted. This can't be undone.`,
    label: 'Delete for good',
    danger: true,
  });
  if (!sure) return;
  await endAccount(({ api }) => call(api, 'DELETE /account'));
  toast('Your account has been deleted.');
}

export async function deleteCompany(): Promise<void> {
  await endAccount(({ api }) => call(api, 'DELETE /company'));
  toast('The company has been deleted.');
}
