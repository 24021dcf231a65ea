import { fileStem } from '@hvac/core/document/fileName';
import { makePdf, splitIntoFiles, type Press } from '@hvac/core/document/files';
import { reportPages, type Report } from '@hvac/core/document/report';
import { loadFonts } from '../platform/fonts';
import { encodeImage, holdBytes } from '../platform/images';
import { printToPdf } from '../platform/pdf';
import { saveFile } from '../platform/share';
import { getClient } from './client';

/** This device's way of making PDFs. */
export const press: Press = {
  readMedia: (id) => getClient().media.read(id),
  shrink({ bytes, mime }, maxSide) {
    const { uri, release } = holdBytes(bytes, mime);
    return encodeImage(uri, { maxSide, type: mime === 'image/png' ? 'png' : 'jpeg', quality: 0.7 }).finally(release);
  },
  print: async (printable) => printToPdf(printable, await loadFonts()),
};

export async function saveReport(report: Report, name: string): Promise<void> {
  const { records, companyId } = getClient();
  const company = await records.get('company', companyId);
  if (!company) throw new Error('The company’s details have not reached this device yet.');
  const [part] = splitIntoFiles(fileStem(name), report.title, reportPages(report, company.body));
  await saveFile(await makePdf(part, press));
}
