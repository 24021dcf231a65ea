import { OEM, PSM, createWorker, type Worker } from 'tesseract.js';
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

export const recogniseText: typeof Phone.recogniseText = async (uri) => {
  const worker = await startWorker();
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
    // On a tilted picture, decimal points are lost without `rotateAuto`.
    return (await worker.recognize(uri, { rotateAuto: true })).data.text;
  } finally {
    await worker.terminate();
  }
};
