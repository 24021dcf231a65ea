import type { Press } from '@hvac/core/document/files';
import { loadFonts } from '../../platform/fonts';
import { printToPdf, shrinkForPrint } from '../../platform/pdf';
import { getClient } from '../client';

/** A browser makes a PDF without a pause, so the screen is given a turn first, to draw progress and take taps. */
const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** This device's way of making PDFs. */
export const press: Press = {
  readMedia: (id) =>
    getClient()
      .media.read(id)
      .catch(() => null),
  shrink: shrinkForPrint,
  print: (printable) =>
    breathe()
      .then(loadFonts)
      .then((fonts) => printToPdf(printable, fonts)),
};
