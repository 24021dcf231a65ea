import type { CertificateEvent } from '@hvac/core/certificates/records';
import { recordFingerprint } from '@hvac/core/certificates/stages/held';
import { safeDraft, type MailDraft } from '@hvac/core/documents/email/draft';
import { makePdf, type OnProgress, type Pdf } from '@hvac/core/documents/files';
import type { Id } from '@hvac/core/records/common';
import { saveEdit } from '../../data/customers/editing';
import { recordEvents, type PlannedEmail } from '../../data/documents/emails';
import { documentOf, pressureDocument } from '../../data/documents/pressureRecords';
import { composeMail, type MailOutcome } from '../../platform/mail';
import { saveFile } from '../../platform/share';
import { getClient } from '../client';
import { confirm } from '../feedback';
import { newPdfMaker } from './pdfMaker';

/** After the trial, certificates can still be sent, but nothing can be written. */
const writable = (): boolean => !getClient().isReadOnly();

export async function noteEvent(ids: readonly Id[], action: CertificateEvent['action'], detail: string): Promise<void> {
  if (writable()) await recordEvents(getClient(), ids, action, detail);
}

/** Sending a pressure test's record leaves its certificate still to be sent. */
export async function noteRecordSent(
  id: Id,
  recordId: Id,
  action: CertificateEvent['action'],
  detail: string,
): Promise<void> {
  if (!writable()) return;
  const { record } = await pressureDocument(getClient().records, id, recordId);
  const what = `Pressure test record ${recordFingerprint(record)} only.`;
  await recordEvents(getClient(), [id], action, `${what} ${detail}`.trim(), { withoutCertificate: true });
}

async function noteEmail({ files }: PlannedEmail, action: CertificateEvent['action'], detail: string): Promise<void> {
  for (const { certificateId, recordId } of files) {
    if (recordId) await noteRecordSent(certificateId, recordId, action, detail);
  }
  const sent = files.filter(({ recordId }) => !recordId);
  const whole = sent.flatMap(({ certificateId, part }) => (part === 0 ? certificateId : []));
  await recordEvents(getClient(), whole, action, detail);
  const annexes = sent.filter(({ certificateId }) => !whole.includes(certificateId));
  for (const id of new Set(annexes.map(({ certificateId }) => certificateId))) {
    const parts = annexes.flatMap(({ certificateId, part }) => (certificateId === id ? part : []));
    const what = `Photo ${parts.length > 1 ? 'annexes' : 'annex'} ${parts.join(', ')} only.`;
    await recordEvents(getClient(), [id], action, `${what} ${detail}`.trim(), { withoutCertificate: true });
  }
}

async function keepAddress({ askingFor }: PlannedEmail, address: string | undefined): Promise<void> {
  if (!askingFor || !address) return;
  const { kind, id } = askingFor;
  await saveEdit(getClient().records, kind, id, kind === 'site' ? { contactEmail: address } : { email: address });
}

/** Null when a picture is missing and the user would sooner wait for it. */
async function attachmentsFor({ files }: PlannedEmail, onProgress: OnProgress): Promise<Pdf[] | null> {
  const pdfs: Pdf[] = [];
  const pdfMaker = newPdfMaker();
  for (const [done, { certificateId, part, recordId }] of files.entries()) {
    const { parts } = await documentOf(getClient(), certificateId, recordId);
    pdfs.push(
      await makePdf(parts[part] ?? parts[0], pdfMaker, (fraction) => onProgress((done + fraction) / files.length)),
    );
  }
  const missing = pdfs.flatMap((pdf) => pdf.missing);
  if (missing.length === 0) return pdfs;
  const names = missing.slice(0, 5).join(', ') + (missing.length > 5 ? ` and ${missing.length - 5} more` : '');
  const goOn = await confirm({
    title: 'Some pictures are not on this device',
    message: `The PDF will name these as missing: ${names}. They arrive once this device and the one that took them have synced.`,
    label: 'Send without them',
    cancelLabel: 'Not now',
  });
  return goOn ? pdfs : null;
}

/** With `pdfOnly` the files are downloaded, for a user of webmail to attach. */
export async function sendEmail(
  email: PlannedEmail,
  entered: MailDraft,
  pdfOnly: boolean,
  onProgress: OnProgress,
): Promise<MailOutcome> {
  const draft = safeDraft(entered);
  const attachments = await attachmentsFor(email, onProgress);
  if (!attachments) return 'cancelled';
  if (pdfOnly) for (const pdf of attachments) await saveFile(pdf);
  const outcome = pdfOnly ? 'downloadedToAttach' : await composeMail({ ...draft, attachments });
  if (outcome === 'cancelled' || !writable()) return outcome;
  // The mail app lets the user change the address, so this is only what was filled in.
  const detail =
    pdfOnly || outcome === 'shared' || email.erased ? '' : `Addressed to ${[...draft.to, ...draft.cc].join(', ')}`;
  await noteEmail(email, outcome, detail);
  await keepAddress(email, draft.to[0]);
  return outcome;
}
