import { isEmailAddress } from '@hvac/core/text/email';

/** Rules for `FormText`. */
interface Rule {
  validate(value: unknown): true | string;
}

const trimmed = (value: unknown): string => String(value ?? '').trim();

export const required = (message: string): Rule => ({ validate: (value) => trimmed(value) !== '' || message });

export const optionalEmail: Rule = {
  validate: (value) => !trimmed(value) || isEmailAddress(trimmed(value)) || 'Enter an address like name@example.com.',
};
