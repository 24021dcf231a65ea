import type { PdfMaker } from '@hvac/core/documents/files';
import { loadFonts } from '../../platform/fonts';
import { printToPdf, shrinkForPrint } from '../../platform/pdf';
import { reachOf } from '../../sync/backup/reach';
import { getClient } from '../client';

/** A browser makes a PDF without a pause, so the screen is given a turn first, to draw progress and take taps. */
const yieldToScreen = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** This device's way of making PDFs. One serves one job, so that a server that does not answer is waited for once. */
export function newPdfMaker(): PdfMaker {
  const { keptFile } = reachOf(getClient());
  return {
    readMedia: (id) => keptFile(id).catch(() => null),
    shrink: shrinkForPrint,
    print: (printable) =>
      yieldToScreen()
        .then(loadFonts)
        .then((fonts) => printToPdf(printable, fonts)),
  };
}
