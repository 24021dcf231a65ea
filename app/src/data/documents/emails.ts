import type { CertificateEvent } from '@hvac/core/certificates/records';
import { wordingOf } from '@hvac/core/certificates/wording/frozen';
import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { pressureRecordEmail } from '@hvac/core/documents/certificate/pressureRecord';
import { intoEmails } from '@hvac/core/documents/email/batches';
import { fillTemplate, templateValues, type Enclosed } from '@hvac/core/documents/email/template';
import { expectedBytes } from '@hvac/core/documents/files';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { pressureDocument } from './pressureRecords';
import { addressingOf, type Recipient } from './recipients';
import { certificateSource, companyOf } from './source';

export const MAX_EMAILED = 500;

export interface PlannedEmail extends Recipient {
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

type File = PlannedEmail['files'][number] & {
  recipient: string;
  addressed: Recipient;
  bytes: number;
  enclosed: Enclosed;
};

async function filesOf(client: Client, certificateId: Id): Promise<File[]> {
  const source = await certificateSource(client, certificateId);
  const { certificate, issue } = source;
  if (!issue) return [];
  const { addressed, ...wording } = await addressingOf(client.records, certificateId, certificate);
  const shared = {
    certificateId,
    recipient: addressed.recipient,
    addressed,
    enclosed: {
      ...wording,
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
      ...(await addressingOf(client.records, certificateId, certificate)).addressed,
      ...pressureRecordEmail(record, sender),
      files: [{ certificateId, recordId, part: 0, name: part.fileName }],
    };
    return { emails: [email], unnumbered: 0, ...office };
  }
  const each: File[][] = [];
  for (const id of new Set(ids)) each.push(await filesOf(client, id));

  const emails = intoEmails(each.flat()).map((files): PlannedEmail => {
    const { addressed } = files.find((file) => file.addressed.to) ?? (files[0] as File);
    const values = templateValues([...new Set(files.map(({ enclosed }) => enclosed))], company, sender);
    const { subject, body } = fillTemplate(company, values);
    return {
      ...addressed,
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
  marks: Pick<CertificateEvent, 'withoutCertificate'> = {},
): Promise<void> {
  const event = { action, detail, ...marks, memberName: await ownName(client), at: client.clock.now().toISOString() };
  await client.records.putMany(
    'certificateEvent',
    [...new Set(certificateIds)].map((certificateId) => ({ id: client.newId(), body: { ...event, certificateId } })),
  );
}
