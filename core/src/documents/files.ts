import { base64 } from '@scure/base';
import type { Id } from '../records/common';
import type { ImageMark, Page } from './layout/marks';
import { PRINT_LIMITS, printSized } from './printSize';
import { imagesOn, pictureKey, type Bitmap, type Printable } from './render/printable';
import { whileTicking } from './waiting';

export const PDF_MIME = 'application/pdf';
export const MAX_PDF_BYTES = 10_000_000;
/** Later photos go in annexes, each a file of its own, so neither a file nor memory grows with their number. */
export const PHOTOS_PER_FILE = 60;

const PHOTO_BYTES = PRINT_LIMITS.photo.bytes;
const AT_ONCE = 4;

/** One file's worth of pages. */
export interface PdfPart {
  fileName: string;
  title: string;
  pages: Page[];
}

export interface PictureSource {
  /** Null when the file cannot be had now. */
  readMedia(id: Id): Promise<Uint8Array | null>;
  /** Scales a picture down and keeps its type. Without it pictures go in as they are, and size is not limited. */
  shrink?(bitmap: Bitmap, maxSide: number): Promise<Bitmap>;
}

export interface PdfMaker extends PictureSource {
  print(printable: Printable): Promise<Uint8Array> | Uint8Array;
}

export interface Pdf {
  name: string;
  mime: string;
  bytes: Uint8Array;
  /** The pictures that it names as missing. */
  missing: string[];
}

export type OnProgress = (fraction: number) => void;

const photosOn = (page: Page): ImageMark[] => imagesOn(page).filter(({ picture }) => picture.role === 'photo');

/** The size to expect, before the file is made. */
export function expectedBytes({ pages }: PdfPart): number {
  const sizes = pages.flatMap(photosOn).map(({ picture }) => ('ref' in picture ? picture.ref.bytes : 0));
  return sizes.reduce((sum, size) => sum + Math.min(size, PHOTO_BYTES), 150_000 + pages.length * 5_000);
}

/** Consecutive pages, in runs that each hold no more than that many photos. */
export function runsOfPages(pages: readonly Page[], photosEach: number): [Page[], ...Page[][]] {
  let run: Page[] = [];
  const runs: [Page[], ...Page[][]] = [run];
  let photos = 0;
  for (const page of pages) {
    const count = photosOn(page).length;
    if (photos + count > photosEach) {
      run = [];
      runs.push(run);
      photos = 0;
    }
    run.push(page);
    photos += count;
  }
  return runs;
}

/** The document and its photo annexes. Page numbers run on through them. */
export function splitIntoFiles(stem: string, title: string, pages: readonly Page[]): [PdfPart, ...PdfPart[]] {
  const [first, ...rest] = runsOfPages(pages, PHOTOS_PER_FILE);
  const annexes = rest.map((run, n) => ({
    fileName: `${stem} - Photo annex ${n + 1}.pdf`,
    title: `${title}, photo annex ${n + 1}`,
    pages: run,
  }));
  return [{ fileName: `${stem}.pdf`, title, pages: first }, ...annexes];
}

async function sized({ picture }: ImageMark, source: PictureSource, photoBytes: number): Promise<Bitmap | null> {
  if (picture.role === 'signature') return { mime: 'image/png', bytes: base64.decode(picture.png) };
  const { ref, printCopy, role } = picture;
  const bytes = (printCopy && (await source.readMedia(printCopy.id))) ?? (await source.readMedia(ref.id));
  if (!bytes) return null;
  const bitmap: Bitmap = { mime: ref.mime, bytes };
  const { shrink } = source;
  if (!shrink) return bitmap;
  const limit = role === 'photo' ? { ...PRINT_LIMITS.photo, bytes: photoBytes } : PRINT_LIMITS.logo;
  return printSized(bitmap, limit, (side) => shrink(bitmap, Math.min(side, Math.max(ref.width, ref.height))));
}

/** Reads the pages' pictures, a few at a time, at their size for print. */
export async function withPictures(
  { title, pages }: Pick<PdfPart, 'title' | 'pages'>,
  source: PictureSource,
  onProgress?: OnProgress,
  photoBytes: number = PHOTO_BYTES,
): Promise<Printable & { missing: string[] }> {
  const marks = pages.flatMap(imagesOn);
  const bitmaps = new Map<string, Bitmap>();
  for (let done = 0; done < marks.length; done += AT_ONCE) {
    const report = (): void => onProgress?.(done / marks.length);
    report();
    const reading = Promise.all(
      marks.slice(done, done + AT_ONCE).map(async (mark) => {
        const bitmap = await sized(mark, source, photoBytes);
        if (bitmap) bitmaps.set(pictureKey(mark.picture), bitmap);
      }),
    );
    await whileTicking(reading, report);
  }
  onProgress?.(1);
  const missing = marks.filter(({ picture }) => !bitmaps.has(pictureKey(picture))).map(({ name }) => name);
  return { title, pages, bitmaps, missing };
}

/** An engine may encode pictures afresh, so the file is weighed and, if it is too heavy, made again with smaller ones. */
export async function makePdf(part: PdfPart, pdfMaker: PdfMaker, onProgress?: OnProgress): Promise<Pdf> {
  for (const photoBytes of [PHOTO_BYTES, PHOTO_BYTES / 3, 0]) {
    const printable = await withPictures(part, pdfMaker, (fraction) => onProgress?.(fraction * 0.85), photoBytes);
    const bytes = await pdfMaker.print(printable);
    if (bytes.length < MAX_PDF_BYTES || !pdfMaker.shrink) {
      return { name: part.fileName, mime: PDF_MIME, bytes, missing: printable.missing };
    }
  }
  throw new Error(`${part.fileName} is over 10 MB even with its photos at their smallest.`);
}
