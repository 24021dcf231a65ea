import type { PdfMaker } from '@hvac/core/documents/files';
import { loadFonts } from '../../platform/fonts';
import { printToPdf, shrinkForPrint } from '../../platform/pdf';
import { getClient } from '../client';

/** A browser makes a PDF without a pause, so the screen is given a turn first, to draw progress and take taps. */
const yieldToScreen = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** This device's way of making PDFs. */
export const pdfMaker: PdfMaker = {
  readMedia: (id) =>
    getClient()
      .media.read(id)
      .catch(() => null),
  shrink: shrinkForPrint,
  print: (printable) =>
    yieldToScreen()
      .then(loadFonts)
      .then((fonts) => printToPdf(printable, fonts)),
};
