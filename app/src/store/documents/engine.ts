/** Everything that needs layout, fonts or the PDF library, which `documentEngine` loads on demand. */
export { writeReadable } from '@hvac/core/account/backup/readable';
export { zipWriter } from '@hvac/core/documents/zip';
export { wholePdfs } from '../../data/documents/pdfs';
export { planEmails } from '../../data/documents/emails';
export { mailRoute } from '../../platform/mail';
export { sendEmail } from './emailing';
export { exportCertificates, printPdf, savePdf, saveReport, sharePdf } from './outputs';
export { newPdfMaker } from './pdfMaker';
export { brandingPreview, previewOf } from './previews';
