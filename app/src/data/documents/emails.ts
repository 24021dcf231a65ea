import { holdsErased } from '@hvac/core/certificates/erasure';
import type { Certificate, CertificateEvent } from '@hvac/core/certificates/records';
import { wordingOf } from '@hvac/core/certificates/wording/frozen';
import { isErased } from '@hvac/core/customers/erasure';
import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { pressureRecordEmail } from '@hvac/core/documents/certificate/pressureRecord';
import { intoEmails } from '@hvac/core/documents/email/batches';
import { fillTemplate, templateValues, type Enclosed } from '@hvac/core/documents/email/template';
import { expectedBytes } from '@hvac/core/documents/files';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { getSurvivor } from '../customers/survivors';
import { pressureDocument } from './pressureRecords';
import { certificateSource, companyOf } from './source';

export const MAX_EMAILED = 500;

export interface PlannedEmail {
  /** The same for all of one customer's emails. */
  customer: string;
  /** Set when the customer's record has no address, and so should keep the one that is typed. */
  askingFor: Id | null;
  /** The customer's details have been erased, so the address that is typed is kept nowhere. */
  erased: boolean;
  to: string;
  subject: string;
  body: string;
  /** One with a `recordId` is that signed pressure test of the certificate's. */
  files: { certificateId: Id; part: number; name: string; recordId?: Id }[];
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

type Recipient = Pick<PlannedEmail, 'customer' | 'askingFor' | 'erased' | 'to'>;

type File = PlannedEmail['files'][number] & Recipient & { bytes: number; enclosed: Enclosed };

async function recipientOf(client: Client, certificateId: Id, certificate: Certificate): Promise<Recipient> {
  const record = await getSurvivor(client.records, 'customer', certificate.customerId);
  const isGone = record !== null && holdsErased(certificate, record.body);
  const known = record?.body.email.trim();
  const erased = record !== null && !known && isErased(record.body);
  return {
    customer: record?.id ?? certificate.customerId ?? certificateId,
    askingFor: record && !known && !erased ? record.id : null,
    erased,
    // The customer's record is kept up to date, and the certificate is frozen.
    to: known || (isGone ? '' : certificate.customer.email.trim()),
  };
}

async function filesOf(client: Client, certificateId: Id): Promise<File[]> {
  const source = await certificateSource(client, certificateId);
  const { certificate, issue } = source;
  if (!issue) return [];
  const shared = {
    certificateId,
    ...(await recipientOf(client, certificateId, certificate)),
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

/** The emails that will carry those certificates, filled in from the company's template, or else one's signed pressure test. */
export async function planEmails(client: Client, ids: readonly Id[], recordId?: Id): Promise<EmailPlan> {
  if (ids.length > MAX_EMAILED)
    throw new Error(`Choose ${MAX_EMAILED} certificates or fewer, or export them as a ZIP.`);
  const [company, sender] = await Promise.all([companyOf(client), ownName(client)]);
  const office = { officeAddress: company.email.trim(), copyToOffice: company.copyEmailToOffice };
  if (recordId) {
    const [certificateId = ''] = ids;
    const { certificate, record, part } = await pressureDocument(client.records, certificateId, recordId);
    const email = {
      ...(await recipientOf(client, certificateId, certificate)),
      ...pressureRecordEmail(record, sender),
      files: [{ certificateId, recordId, part: 0, name: part.fileName }],
    };
    return { emails: [email], unnumbered: 0, ...office };
  }
  const each: File[][] = [];
  for (const id of new Set(ids)) each.push(await filesOf(client, id));

  const emails = intoEmails(each.flat()).map((files): PlannedEmail => {
    const { customer, askingFor, erased } = files[0] as File;
    const values = templateValues([...new Set(files.map(({ enclosed }) => enclosed))], company, sender);
    const { subject, body } = fillTemplate(company, values);
    return {
      customer,
      askingFor,
      erased,
      to: files.find(({ to }) => to)?.to ?? '',
      subject: files.every(({ part }) => part > 0) ? `${subject} (more photos)` : subject,
      body,
      files: files.map(({ certificateId, part, name }) => ({ certificateId, part, name })),
    };
  });
  const unnumbered = each.filter((files) => files.length === 0).length;
  return { emails, unnumbered, ...office };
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
