import { parsePlate, type Plate } from '@hvac/core/labels/plate/parse';
import { fieldsRead } from '@hvac/core/labels/plate/readings';
import type { Photo } from '@hvac/core/records/common';
import { holdBytes, type ImageBytes, type ImageFormat } from '../../platform/images';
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

async function readTurned(uri: string, turn: ImageFormat['turn']): Promise<PlateReading> {
  const image = await encodePicture(uri, { ...PLATE_FORMAT, turn });
  const held = holdBytes(image.bytes, image.mime);
  try {
    const plate = parsePlate(await recogniseText(held.uri));
    return { image, plate: fieldsRead(plate) > 0 ? plate : null };
  } catch (error) {
    return { image, plate: null, problem: error instanceof Error ? error.message : String(error) };
  } finally {
    held.release();
  }
}

/** Noise can pass for one field, but hardly for two. */
const ENOUGH_FIELDS = 2;

/** A phone that points down at a plate cannot tell which way up it is, so the picture is turned until it reads. */
export async function readPlate(uri: string): Promise<PlateReading> {
  let best = await readTurned(uri, 0);
  for (const turn of [270, 90, 180] as const) {
    if (best.problem || fieldsRead(best.plate) >= ENOUGH_FIELDS) break;
    const turned = await readTurned(uri, turn);
    if (fieldsRead(turned.plate) > fieldsRead(best.plate)) best = turned;
  }
  return best;
}

export function keepPlatePhoto(image: ImageBytes): Promise<Photo> {
  return keepPhoto(image, 'Data plate');
}
