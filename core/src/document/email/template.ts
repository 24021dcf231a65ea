import { formatDate } from '../../calendar/dates';
import { DRAFT_LABEL, TYPE_LABELS } from '../../certificate/state';
import type { Certificate } from '../../certificate/types';
import type { Company } from '../../records/company';
import { oneLine } from './draft';

export const DEFAULT_SUBJECT = '{title} from {company}';
export const DEFAULT_BODY = `Dear {customer},

Please find attached:

{certificates}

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
  title: 'Type and number, or how many there are',
  number: 'The certificate number',
  certificates: 'A line for each certificate',
  site: 'The site address',
  unit: 'Make and model',
  'visit date': 'The date of the visit',
  'next service': 'The next service date',
  sender: 'Whoever sends the email',
  company: 'Your company’s name',
  phone: 'Your company’s phone number',
} as const;

export type TemplateValues = Record<keyof typeof PLACEHOLDERS, string>;

export interface Enclosed {
  certificate: Pick<Certificate, 'type' | 'customer' | 'site' | 'visitDate' | 'nextServiceDate'> & {
    equipment: Pick<Certificate['equipment'], 'manufacturer' | 'model'>;
  };
  number: string | null;
}

const PLACEHOLDER = /\{([^{}\n]{1,40})\}/g;
const keyOf = (name: string): string =>
  name
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ');

export function templateProblem(template: string): string | null {
  const unknown = [...template.matchAll(PLACEHOLDER)].find(
    ([, name = '']) => !Object.hasOwn(PLACEHOLDERS, keyOf(name)),
  );
  return unknown ? `${unknown[0]} is not one of the fields listed below` : null;
}

export function templateValues(
  enclosed: readonly Enclosed[],
  company: Pick<Company, 'name' | 'phone'>,
  sender: string,
): TemplateValues {
  const items = enclosed.map(({ certificate: { type, customer, site, equipment, visitDate }, number }) => ({
    title: `${TYPE_LABELS[type]} certificate ${number ?? DRAFT_LABEL}`,
    number: number ?? DRAFT_LABEL,
    customer: customer.name,
    site: oneLine(site.address.trim().replace(/,?\s*\n/g, ', ')),
    unit: `${equipment.manufacturer} ${equipment.model}`.trim(),
    visit: visitDate ? formatDate(visitDate) : '',
  }));
  const all = (key: keyof (typeof items)[number], separator: string = ', '): string =>
    [...new Set(items.map((item) => item[key]))].filter(Boolean).join(separator);
  const [soonest] = enclosed.flatMap(({ certificate }) => certificate.nextServiceDate ?? []).sort();
  return {
    customer: all('customer'),
    title: items.length === 1 ? all('title') : `${items.length} certificates`,
    number: all('number'),
    certificates: items
      .map(({ title, unit, visit }) => `- ${[title, unit, visit].filter(Boolean).join(', ')}`)
      .join('\n'),
    site: all('site', '; '),
    unit: all('unit'),
    'visit date': all('visit'),
    'next service': soonest ? formatDate(soonest) : '',
    sender,
    company: company.name,
    phone: company.phone,
  };
}

/** In one pass, so that braces in a customer's name stay as they are. */
function filled(line: string, values: TemplateValues): string {
  return line.replace(PLACEHOLDER, (whole, name: string) =>
    Object.hasOwn(values, keyOf(name)) ? values[keyOf(name) as keyof TemplateValues] : whole,
  );
}

/** A line of the body whose fields are all blank is left out, so no email says "Next service due:" and stops. */
export function fillTemplate(
  { emailSubject, emailBody }: Pick<Company, 'emailSubject' | 'emailBody'>,
  values: TemplateValues,
): { subject: string; body: string } {
  const lines = (emailBody.trim() || DEFAULT_BODY).split(/\r?\n/).flatMap((line) => {
    const text = filled(line, values);
    return text !== line && text === line.replace(PLACEHOLDER, '') ? [] : [text];
  });
  return {
    subject: oneLine(filled(emailSubject.trim() || DEFAULT_SUBJECT, values)),
    body: lines.join('\n').replace(/\n{3,}/g, '\n\n'),
  };
}
