import type { Certificate, PressureRecord } from '@hvac/core/certificates/records';
import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { pressureRecordPart } from '@hvac/core/documents/certificate/pressureRecord';
import type { CertificateSource } from '@hvac/core/documents/certificate/source';
import type { PdfPart } from '@hvac/core/documents/files';
import type { Id } from '@hvac/core/records/common';
import type { Reader } from '../types';
import { certificateSource } from './source';

export interface PressureDocument {
  certificate: Certificate;
  record: PressureRecord;
  part: PdfPart;
}

export async function pressureDocument(reader: Reader, certificateId: Id, recordId: Id): Promise<PressureDocument> {
  const certificate = (await reader.get('certificate', certificateId))?.body;
  const record = certificate?.pressureRecords.find(({ id }) => id === recordId);
  if (!certificate || !record)
    throw new Error('This pressure test has been deleted, or has not reached this device yet.');
  return { certificate, record, part: pressureRecordPart(record) };
}

/** A certificate's files, or with `recordId` the one file of that signed pressure test. */
export async function documentOf(
  account: Parameters<typeof certificateSource>[0],
  id: Id,
  recordId?: Id,
): Promise<{ source: CertificateSource | null; parts: [PdfPart, ...PdfPart[]] }> {
  if (recordId) return { source: null, parts: [(await pressureDocument(account.records, id, recordId)).part] };
  const source = await certificateSource(account, id);
  return { source, parts: certificateParts(source) };
}
