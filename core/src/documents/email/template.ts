import { roomOf } from '../../customers/naming';
import { formatDate } from '../../dates/dates';
import type { Certificate } from '../../certificates/records';
import type { Company } from '../../team/records';
import { oneLine } from './draft';
import { DEFAULT_BODY, DEFAULT_SUBJECT, PLACEHOLDER, keyOf, type PLACEHOLDERS } from './wording';

export type TemplateValues = Record<keyof typeof PLACEHOLDERS, string>;

export interface Enclosed {
  certificate: Pick<Certificate, 'customer' | 'site' | 'visitDate' | 'nextServiceDate'> & {
    equipment: Pick<Certificate['equipment'], 'manufacturer' | 'model' | 'assetRef' | 'areaServed' | 'indoorUnits'>;
  };
  /** As the certificate itself has it. */
  title: string;
  number: string;
  supersededBy?: string | null;
  /** Whom to greet, if not the customer. */
  contact?: string;
  orderNo?: string;
}

export function templateValues(
  enclosed: readonly Enclosed[],
  company: Pick<Company, 'name' | 'phone'>,
  sender: string,
): TemplateValues {
  const items = enclosed.map(
    ({
      certificate: { customer, site, equipment, visitDate },
      title,
      number,
      supersededBy,
      contact,
      orderNo = '',
    }) => ({
      title: `${title} ${number}${supersededBy ? ` (superseded by ${supersededBy})` : ''}`,
      number,
      customer: customer.name,
      contact: contact || customer.name,
      orderNo,
      room: oneLine(`${equipment.assetRef} ${roomOf(equipment)}`),
      site: oneLine(site.address.trim().replace(/,?\s*\n/g, ', ')),
      unit: `${equipment.manufacturer} ${equipment.model}`.trim(),
      visit: visitDate ? formatDate(visitDate) : '',
    }),
  );
  const all = (key: keyof (typeof items)[number], separator: string = ', '): string =>
    [...new Set(items.map((item) => item[key]))].filter(Boolean).join(separator);
  const [soonest] = enclosed.flatMap(({ certificate }) => certificate.nextServiceDate ?? []).sort();
  return {
    customer: all('customer'),
    contact: all('contact'),
    'order number': all('orderNo'),
    title: items.length === 1 ? all('title') : `${items.length} certificates`,
    number: all('number'),
    certificates: items
      .map(({ title, room, unit, visit }) => `- ${[title, room, unit, visit].filter(Boolean).join(', ')}`)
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
