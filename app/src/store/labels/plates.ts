import { parsePlate, type Plate } from '@hvac/core/labels/plate/parse';
import type { Photo } from '@hvac/core/records/common';
import { holdBytes, type ImageBytes } from '../../platform/images';
import { recogniseText } from '../../platform/ocr';
import { PHOTO_FORMAT } from '../../platform/photos';
import { encodePicture, keepPhoto } from '../images';

export interface PlateReading {
  image: ImageBytes;
  /** Null when nothing could be read. */
  plate: Plate | null;
  /** Why the reader did not run, if it did not. */
  problem?: string;
}

/** A plate's small print needs more dots, and fewer JPEG marks, than a photo of the job. */
const PLATE_FORMAT = { ...PHOTO_FORMAT, maxSide: 2000, quality: 0.9 };

export async function readPlate(uri: string): Promise<PlateReading> {
  const image = await encodePicture(uri, PLATE_FORMAT);
  const held = holdBytes(image.bytes, image.mime);
  try {
    const plate = parsePlate(await recogniseText(held.uri));
    return { image, plate: Object.values(plate).some((value) => value !== null) ? plate : null };
  } catch (error) {
    return { image, plate: null, problem: error instanceof Error ? error.message : String(error) };
  } finally {
    held.release();
  }
}

export function keepPlatePhoto(image: ImageBytes): Promise<Photo> {
  return keepPhoto(image, 'Data plate');
}
