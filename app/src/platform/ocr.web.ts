import { letteringOf, type Grey } from '@hvac/core/labels/plate/ink';
import { levelled } from '@hvac/core/labels/plate/level';
import { OEM, PSM, createWorker, type Page, type Worker } from 'tesseract.js';
import type * as Phone from './ocr';

function startWorker(): Promise<Worker> {
  return new Promise((resolve, reject) => {
    const fail = (cause: unknown): void =>
      reject(new Error('The plate reader needs a connection the first time that it is used.', { cause }));
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: '/vendor/tesseract-worker.js',
      corePath: '/vendor/tesseract-core-simd-lstm.js',
      langPath: '/vendor',
      workerBlobURL: false,
      // The service worker already keeps the language data.
      cacheMethod: 'none',
      // A failure to load that data reaches only this handler.
      errorHandler: fail,
    }).then(resolve, fail);
  });
}

async function greyOf(uri: string): Promise<Grey> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.drawImage(image, 0, 0);
  image.close();
  const { data } = context.getImageData(0, 0, width, height);
  // Green carries most of a picture's brightness, and shows red print too.
  return { width, height, data: new Uint8Array(width * height).map((_, at) => data[at * 4 + 1] ?? 0) };
}

/** PGM is a header and the pixels, and Tesseract reads it. */
const pgmOf = ({ width, height, data }: Grey): Blob => new Blob([`P5 ${width} ${height} 255\n`, data as BlobPart]);

/** Tesseract's own percentage, below which its text is mostly noise. */
const TRUSTED = 50;

export const recogniseText: typeof Phone.recogniseText = async (uri) => {
  const picture = await greyOf(uri);
  const worker = await startWorker();
  const read = async (secondGuess: boolean): Promise<Page> =>
    (await worker.recognize(pgmOf(levelled(letteringOf(picture, secondGuess))))).data;
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
    const first = await read(false);
    if (first.confidence >= TRUSTED) return first.text;
    const second = await read(true);
    return (second.confidence > first.confidence ? second : first).text;
  } finally {
    await worker.terminate();
  }
};
