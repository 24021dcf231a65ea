import type { Role } from '@hvac/core/team/plans';
import type { SecretStore } from '../../data/ports';
import type { Account } from '../scope';
import type { Seat } from './open';

/** An account whose session has ended. Its records and unsent work wait on the device for its owner to sign in again. */
export interface Dormant extends Account {
  unsent: number;
  /** Left out by format 1. */
  role?: Role;
  name?: string;
}

/** What the keychain holds between launches, beside each account's keys. */
export interface Remembered {
  format: 1;
  /** `seat` is null between signing in and having a company's keys. */
  session: { serverUrl: string; token: string; seat: Seat | null } | null;
  dormant: Dormant[];
}

const NAME = 'session';

export async function recall(secrets: SecretStore): Promise<Remembered> {
  const stored = await secrets.get(NAME);
  return stored ? (JSON.parse(stored) as Remembered) : { format: 1, session: null, dormant: [] };
}

export async function remember(
  secrets: SecretStore,
  change: (before: Remembered) => Partial<Remembered>,
): Promise<Remembered> {
  const before = await recall(secrets);
  const after = { ...before, ...change(before) };
  await secrets.set(NAME, JSON.stringify(after));
  return after;
}
