import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { scratchFile } from './scratch';

export interface ImageBytes {
  bytes: Uint8Array;
  mime: string;
  width: number;
  height: number;
}

export interface ImageFormat {
  /** The longer side, in pixels. A smaller picture is not enlarged. */
  maxSide: number;
  type: 'jpeg' | 'png';
  /** From 0 to 1, for JPEG. */
  quality?: number;
  /** Degrees clockwise. */
  turn?: 0 | 90 | 180 | 270;
}

/** An address at which bytes can be shown or played until they are released. */
export function holdBytes(bytes: Uint8Array, mime: string): { uri: string; release(): void } {
  const file = scratchFile(`file.${mime.split(/[/;]/)[1]}`);
  file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.parentDirectory.delete() };
}

/** Draws the picture afresh, which turns it upright and leaves its EXIF data, location included, behind. */
export async function encodeImage(uri: string, { maxSide, type, quality, turn }: ImageFormat): Promise<ImageBytes> {
  const context = ImageManipulator.manipulate(uri);
  if (turn) context.rotate(turn);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxSide) {
      context.resize(image.width >= image.height ? { width: maxSide } : { height: maxSide });
      const full = image;
      image = await context.renderAsync();
      full.release();
    }
    const saved = await image.saveAsync({
      format: type === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, mime: `image/${type}`, width: saved.width, height: saved.height };
  } finally {
    image.release();
    context.release();
  }
}
