import { PAGE } from '@hvac/core/documents/layout/marks';
import { toHtml } from '@hvac/core/documents/render/html';
import { PRINT_QUALITY } from '@hvac/core/documents/printSize';
import type { Bitmap, Fonts, Printable } from '@hvac/core/documents/render/printable';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { resizeImage } from './photos';
import { startPrinting } from './print';
import { scratchFile } from './scratch';

export function shrinkForPrint(bitmap: Bitmap, maxSide: number): Promise<Bitmap> {
  return resizeImage(bitmap, { maxSide, type: bitmap.mime === 'image/png' ? 'png' : 'jpeg', quality: PRINT_QUALITY });
}

export async function printToPdf(printable: Printable, fonts: Fonts): Promise<Uint8Array> {
  // The default paper is US Letter, and Android would scale the text by the phone's own font setting.
  const { uri } = await printToFileAsync({ html: toHtml(printable, fonts), ...PAGE, textZoom: 100 });
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** Prints the PDF, not the HTML, so that the pages are the same on whatever paper the printer holds. */
export async function printPages(printable: Printable, fonts: Fonts): Promise<void> {
  const file = scratchFile('Certificate.pdf');
  file.write(await printToPdf(printable, fonts));
  await startPrinting({ uri: file.uri });
}
