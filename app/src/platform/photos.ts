import { PRINT_LIMITS, PRINT_QUALITY, printSized } from '@hvac/core/documents/printSize';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { encodeImage, holdBytes, type ImageBytes, type ImageFormat } from './images';

/** Enough for half an A4 page at over 200 dots an inch. */
export const PHOTO_FORMAT: ImageFormat = { maxSide: 1600, type: 'jpeg', quality: 0.8 };
export const LOGO_FORMAT: ImageFormat = { maxSide: 600, type: 'png' };

/** Addresses of the chosen pictures, for `encodeImage`. The system's picker needs no permission. */
export async function choosePictures(many: boolean): Promise<string[]> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: many });
  return result.assets?.map(({ uri }) => uri) ?? [];
}

export async function takePicture(): Promise<string[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.map(({ uri }) => uri) ?? [];
}

/** What the camera or picker returned after Android had closed the app behind it. */
export async function interruptedPictures(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.map(({ uri }) => uri) ?? []) : [];
}

export async function resizeImage(image: Pick<ImageBytes, 'bytes' | 'mime'>, format: ImageFormat): Promise<ImageBytes> {
  const held = holdBytes(image.bytes, image.mime);
  return encodeImage(held.uri, format).finally(held.release);
}

/** Null for a photo that is light enough to print as it is. */
export async function printCopyOf(photo: ImageBytes): Promise<ImageBytes | null> {
  const copy = await printSized(photo, PRINT_LIMITS.photo, (maxSide) =>
    resizeImage(photo, { maxSide, type: 'jpeg', quality: PRINT_QUALITY }),
  );
  return copy === photo ? null : copy;
}
