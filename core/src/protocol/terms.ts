import type { Role } from '../team/plans';

export const ROLES = ['master', 'engineer'] as const satisfies readonly Role[];

export const INVITE_HOURS = 72;
export const INVITE_CODE_LENGTH = 8;
/** Crockford's base 32, which leaves out I, L, O and U. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const PREFIX_PATTERN = /^[A-Z0-9]{1,10}$/;
export const MAX_NUMBER = 99_999_999;

export function certificateNumber(prefix: string, year: number, count: number): string {
  return `${prefix}-${year}-${String(count).padStart(5, '0')}`;
}

/** The counter's value in a `PREFIX-YYYY-NNNNN` number. */
export function countOf(number: string): number {
  return Number(number.slice(number.lastIndexOf('-') + 1));
}

export const PROVIDERS = ['apple', 'google', 'local'] as const;
export type ProviderId = (typeof PROVIDERS)[number];

/** The only two places to which the server returns a sign-in: the phone app, and this path on its own origin. */
export const APP_RETURN_URL = 'hvaccert://signed-in';
export const WEB_RETURN_PATH = '/signed-in';
