export const DEFAULT_SUBJECT = '{title} from {company}';
export const DEFAULT_BODY = `Dear {contact},

Please find attached:

{certificates}

Your order number: {order number}
Next service due: {next service}

Please keep your certificates with the equipment's F-Gas records for at least five years.

Kind regards,
{sender}
{company}
{phone}`;

export const MAX_SUBJECT = 200;
export const MAX_BODY = 5000;

export const PLACEHOLDERS = {
  customer: 'The customer’s name',
  contact: 'The site’s contact, or else the customer',
  title: 'Type and number, or how many there are',
  number: 'The certificate number',
  certificates: 'A line for each certificate',
  site: 'The site address',
  'order number': 'The certificate’s, or else the site’s',
  unit: 'Make and model',
  'visit date': 'The date of the visit',
  'next service': 'The next service date',
  sender: 'Whoever sends the email',
  company: 'Your company’s name',
  phone: 'Your company’s phone number',
} as const;

export const PLACEHOLDER = /\{([^{}\n]{1,40})\}/g;
export const keyOf = (name: string): string =>
  name
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ');

export function templateProblem(template: string): string | null {
  const unknown = [...template.matchAll(PLACEHOLDER)].find(
    ([, name = '']) => !Object.hasOwn(PLACEHOLDERS, keyOf(name)),
  );
  return unknown ? `${unknown[0]} is not one of the fields listed below.` : null;
}
