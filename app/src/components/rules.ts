import { isEmailAddress } from '@hvac/core/text/email';

/** Rules for `FormText`. */
interface Rule {
  validate(text: string): true | string;
}

export const required = (message: string): Rule => ({ validate: (text) => text.trim() !== '' || message });

export const optionalEmail: Rule = {
  validate: (text) => !text.trim() || isEmailAddress(text.trim()) || 'Enter an address like name@example.com.',
};
