import { PRINT_QUALITY } from '@hvac/core/documents/printSize';
import { toPdf } from '@hvac/core/documents/render/direct';
import { toHtml } from '@hvac/core/documents/render/html';
import type { TextRasteriser } from '@hvac/core/documents/render/otherScripts';
import type * as Phone from './pdf';
import { printHtml } from './print';

/** Pixels a point: 432 dots an inch. */
const DENSITY = 6;

const letter: TextRasteriser = (text, { size, bold, colour }, maxWidth) => {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const font = `${bold ? 700 : 400} ${size * DENSITY}px sans-serif`;
  context.font = font;
  canvas.width = Math.max(1, Math.ceil(Math.min(context.measureText(text).width, maxWidth * DENSITY)));
  canvas.height = Math.ceil(size * 1.4 * DENSITY);
  // Sizing a canvas resets its context.
  Object.assign(context, { font, fillStyle: colour });
  context.fillText(text, 0, size * 1.05 * DENSITY, canvas.width);
  return { png: canvas.toDataURL('image/png'), width: canvas.width / DENSITY };
};

// Unlike an image element, a bitmap and a canvas can be freed at once, which keeps memory level over many photos.
export const shrinkForPrint: typeof Phone.shrinkForPrint = async ({ bytes, mime }, maxSide) => {
  const image = await createImageBitmap(new Blob([bytes as BlobPart], { type: mime }));
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // The quick filter skips no pixel down to half size.
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const blob = await canvas.convertToBlob({ type: mime, quality: PRINT_QUALITY });
  canvas.width = 0;
  return { mime: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
};

export const printToPdf: typeof Phone.printToPdf = async (printable, fonts) => toPdf(printable, fonts, letter);

export const printPages: typeof Phone.printPages = async (printable, fonts) => {
  await printHtml(toHtml(printable, fonts));
};
