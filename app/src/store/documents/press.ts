import type { Press } from '@hvac/core/document/files';
import { loadFonts } from '../../platform/fonts';
import { printToPdf } from '../../platform/pdf';
import { resizeImage } from '../../platform/photos';
import { getClient } from '../client';

/** A browser makes a PDF without a pause, so the screen is given a turn first, to draw progress and take taps. */
const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** This device's way of making PDFs. */
export const press: Press = {
  readMedia: (id) =>
    getClient()
      .media.read(id)
      .catch(() => null),
  shrink: (bitmap, maxSide) =>
    resizeImage(bitmap, { maxSide, type: bitmap.mime === 'image/png' ? 'png' : 'jpeg', quality: 0.7 }),
  print: (printable) =>
    breathe()
      .then(loadFonts)
      .then((fonts) => printToPdf(printable, fonts)),
};
