import type { CertificateEvent } from '@hvac/core/certificates/records';
import { wordingOf } from '@hvac/core/certificates/wording/frozen';
import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { intoEmails } from '@hvac/core/documents/email/batches';
import { fillTemplate, templateValues, type Enclosed } from '@hvac/core/documents/email/template';
import { expectedBytes } from '@hvac/core/documents/files';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { certificateSource, companyOf } from './source';

export const MAX_EMAILED = 500;

export interface PlannedEmail {
  /** The same for all of one customer's emails. */
  customer: string;
  /** Set when the customer's record has no address, and so should keep the one that is typed. */
  askingFor: Id | null;
  to: string;
  subject: string;
  body: string;
  files: { certificateId: Id; part: number; name: string }[];
}

export interface EmailPlan {
  emails: PlannedEmail[];
  /** Certificates left out because they have no number yet. */
  unnumbered: number;
  officeAddress: string;
  copyToOffice: boolean;
}

const ownName = async ({ records, memberId }: Client): Promise<string> =>
  (await records.get('member', memberId))?.body.displayName ?? '';

type File = PlannedEmail['files'][number] &
  Pick<PlannedEmail, 'customer' | 'askingFor' | 'to'> & { bytes: number; enclosed: Enclosed };

async function filesOf(client: Client, certificateId: Id): Promise<File[]> {
  const source = await certificateSource(client, certificateId);
  const { certificate, issue } = source;
  if (!issue) return [];
  const record = certificate.customerId ? await client.records.get('customer', certificate.customerId) : null;
  const known = record?.body.email.trim();
  const shared = {
    certificateId,
    customer: certificate.customerId ?? certificateId,
    askingFor: record && !known ? record.id : null,
    // The customer's record is kept up to date, and the certificate is frozen.
    to: known || certificate.customer.email.trim(),
    enclosed: {
      certificate,
      title: wordingOf(certificate).title,
      number: issue.number,
      supersededBy: source.supersededBy,
    },
  };
  return certificateParts(source).map((part, n) => ({
    ...shared,
    part: n,
    name: part.fileName,
    bytes: expectedBytes(part),
  }));
}

/** The emails that will carry those certificates, filled in from the company's template. */
export async function planEmails(client: Client, ids: readonly Id[]): Promise<EmailPlan> {
  if (ids.length > MAX_EMAILED)
    throw new Error(`Choose ${MAX_EMAILED} certificates or fewer, or export them as a ZIP.`);
  const [company, sender] = await Promise.all([companyOf(client), ownName(client)]);
  const each: File[][] = [];
  for (const id of new Set(ids)) each.push(await filesOf(client, id));

  const emails = intoEmails(each.flat()).map((files): PlannedEmail => {
    const { customer, askingFor } = files[0] as File;
    const values = templateValues([...new Set(files.map(({ enclosed }) => enclosed))], company, sender);
    const { subject, body } = fillTemplate(company, values);
    return {
      customer,
      askingFor,
      to: files.find(({ to }) => to)?.to ?? '',
      subject: files.every(({ part }) => part > 0) ? `${subject} (more photos)` : subject,
      body,
      files: files.map(({ certificateId, part, name }) => ({ certificateId, part, name })),
    };
  });
  const unnumbered = each.filter((files) => files.length === 0).length;
  return { emails, unnumbered, officeAddress: company.email.trim(), copyToOffice: company.copyEmailToOffice };
}

export async function recordEvents(
  client: Client,
  certificateIds: readonly Id[],
  action: CertificateEvent['action'],
  detail: string,
): Promise<void> {
  const event = { action, detail, memberName: await ownName(client), at: client.clock.now().toISOString() };
  await client.records.putMany(
    'certificateEvent',
    [...new Set(certificateIds)].map((certificateId) => ({ id: client.newId(), body: { ...event, certificateId } })),
  );
}
