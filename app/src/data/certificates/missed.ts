import { withOffers } from '@hvac/core/certificates/offering';
import { CertificateRefusal } from '@hvac/core/certificates/transitions';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import type { AttentionItem } from '../attention';
import { RecordGone } from '../errors';
import { correctCertificate, editDraft, reopenCertificate } from './commands';
import { standingFor } from './copies';

export type Missed = AttentionItem & { reason: 'missed' };

async function draftFor(client: Client, id: Id): Promise<Id> {
  const stored = await client.records.get('certificate', id);
  if (!stored) throw new RecordGone();
  const { body, issue } = stored;
  if (issue) {
    const standing = await standingFor(client.records, { id, number: issue.number });
    return correctCertificate(client, standing.id);
  }
  if (body.status === 'rejected') await reopenCertificate(client, id);
  else if (body.status !== 'draft') {
    throw new CertificateRefusal('These can be used once the certificate has been sent back, or has its number.');
  }
  return id;
}

/** Offers the edits that missed a submission in a draft: the certificate itself, reopened, or its correction. */
export async function takeUpMissed(client: Client, { id, recordId, offers }: Missed): Promise<Id> {
  const draftId = await draftFor(client, recordId);
  await editDraft(client, draftId, (draft) => withOffers(draft, offers));
  await client.attention.dismiss(id);
  return draftId;
}
