import { writeArchive } from '@hvac/core/documents/certificate/archive';
import { stemOf } from '@hvac/core/documents/certificate/source';
import { fileStem } from '@hvac/core/documents/fileName';
import { makePdf, splitIntoFiles, withPictures, type OnProgress, type PdfPart } from '@hvac/core/documents/files';
import { reportPages, type Report } from '@hvac/core/documents/report';
import { MAX_ZIP_FILES } from '@hvac/core/documents/zip';
import type { Id } from '@hvac/core/records/common';
import { Platform } from 'react-native';
import { documentOf } from '../../data/documents/pressureRecords';
import { certificateSource, companyOf } from '../../data/documents/source';
import { loadFonts } from '../../platform/fonts';
import { printPages } from '../../platform/pdf';
import { saveFile, saveStream, shareFile } from '../../platform/share';
import { getClient } from '../client';
import { choose, toast } from '../feedback';
import { noteEvent, noteRecordSent } from './emailing';
import { newPdfMaker } from './pdfMaker';

function warnOfMissing(count: number): void {
  if (count === 0) return;
  const what = count === 1 ? 'One picture is' : `${count} pictures are`;
  toast(
    `${what} not on this device, and named as missing in the PDF. Try again once the devices have synced.`,
    'warning',
  );
}

export async function saveReport(report: Report, name: string): Promise<void> {
  const [part] = splitIntoFiles(fileStem(name), report.title, reportPages(report, await companyOf(getClient())));
  await saveFile(await makePdf(part, newPdfMaker()));
}

/** `name` has no extension. */
export async function exportCertificates(ids: readonly Id[], name: string, onProgress: OnProgress): Promise<void> {
  if (ids.length >= MAX_ZIP_FILES) throw new Error('This is more than one ZIP file can hold. Export a shorter period.');
  const client = getClient();
  let missing = 0;
  await saveStream({ name: `${name}.zip`, mime: 'application/zip' }, async (write) => {
    missing = await writeArchive(ids, (id) => certificateSource(client, id), newPdfMaker(), write, onProgress);
  });
  warnOfMissing(missing);
}

/** A certificate with photo annexes is saved as one ZIP. */
export async function savePdf(id: Id, onProgress: OnProgress, recordId?: Id): Promise<void> {
  const { source, parts } = await documentOf(getClient(), id, recordId);
  const [part, ...annexes] = parts;
  if (source && annexes.length > 0) return exportCertificates([id], stemOf(source), onProgress);
  const pdf = await makePdf(part, newPdfMaker(), onProgress);
  await saveFile(pdf);
  warnOfMissing(pdf.missing.length);
}

function whichPart(parts: [PdfPart, ...PdfPart[]]): Promise<PdfPart | null> | PdfPart {
  if (parts.length === 1) return parts[0];
  return choose({
    title: 'Which file?',
    message: 'This certificate has too many photos for one file. Save PDF gives them all in a ZIP.',
    answers: parts.map((value, n) => ({ value, label: n === 0 ? 'The certificate' : `Photo annex ${n}` })),
  });
}

export async function sharePdf(id: Id, onProgress: OnProgress, recordId?: Id): Promise<void> {
  const { source, parts } = await documentOf(getClient(), id, recordId);
  const part = await whichPart(parts);
  if (!part) return;
  const pdf = await makePdf(part, newPdfMaker(), onProgress);
  await shareFile(pdf);
  warnOfMissing(pdf.missing.length);
  // A browser may only have downloaded it.
  if (Platform.OS === 'web') return;
  if (recordId) await noteRecordSent(id, recordId, 'shared', '');
  else if (source?.issue && part === parts[0]) await noteEvent([id], 'shared', '');
}

export async function printPdf(id: Id, onProgress: OnProgress, recordId?: Id): Promise<void> {
  const part = await whichPart((await documentOf(getClient(), id, recordId)).parts);
  if (!part) return;
  const printable = await withPictures(part, newPdfMaker(), onProgress);
  warnOfMissing(printable.missing.length);
  await printPages(printable, await loadFonts());
}
