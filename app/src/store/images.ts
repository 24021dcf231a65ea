import type { Id, ImageRef, MediaRef, Photo } from '@hvac/core/records/common';
import { useEffect, useState } from 'react';
import { encodeImage, holdBytes, type ImageBytes, type ImageFormat } from '../platform/images';
import {
  LOGO_FORMAT,
  PHOTO_FORMAT,
  choosePictures,
  interruptedPictures,
  printCopyOf,
  takePicture,
} from '../platform/photos';
import { getClient } from './client';
import { confirm } from './feedback';
import { openSettings } from './permissions';

const PICKER_OWNER = 'photoPickerOwner';

export type PhotoSource = 'camera' | 'library' | 'interrupted';

export async function keepImage({ bytes, mime, width, height }: ImageBytes): Promise<ImageRef> {
  return { ...(await getClient().media.add(bytes, mime)), width, height };
}

export async function keepPhoto(picture: ImageBytes, caption: string = ''): Promise<Photo> {
  const image = await keepImage(picture);
  // The copy only saves time later, so failing to make it must not cost the photo.
  const printCopy = await printCopyOf(picture)
    .then((copy) => copy && keepImage(copy))
    .catch(() => null);
  return { image, ...(printCopy && { printCopy }), caption, takenAt: getClient().clock.now().toISOString() };
}

export function encodePicture(uri: string, format: ImageFormat): Promise<ImageBytes> {
  return encodeImage(uri, format).catch((cause: unknown) => {
    throw new Error("Couldn't read that picture. Choose a JPEG or PNG.", { cause });
  });
}

export async function chooseLogo(): Promise<ImageBytes | null> {
  const [uri] = await choosePictures(false);
  return uri ? encodePicture(uri, LOGO_FORMAT) : null;
}

async function pictures(source: PhotoSource, ownerId: Id): Promise<string[]> {
  const { records } = getClient();
  if (source === 'interrupted') return (await records.setting(PICKER_OWNER)) === ownerId ? interruptedPictures() : [];
  await records.setSetting(PICKER_OWNER, ownerId);
  const uris = source === 'camera' ? await takePicture() : await choosePictures(true);
  if (uris !== 'denied') return uris;
  const message = 'Allow the camera in settings, or choose a photo from your library.';
  if (await confirm({ title: 'The camera is off for this app', message, label: 'Open settings' }))
    await openSettings('the camera');
  return [];
}

/** Hands over each picture as soon as it is read. One unreadable picture does not cost the others. */
export async function eachPicture(
  source: PhotoSource,
  ownerId: Id,
  onRead: (picture: ImageBytes) => Promise<unknown>,
): Promise<void> {
  let failure: unknown;
  for (const uri of await pictures(source, ownerId)) {
    try {
      await onRead(await encodePicture(uri, PHOTO_FORMAT));
    } catch (error) {
      failure = error;
    }
  }
  if (failure) throw failure;
}

export function addPhotos(source: PhotoSource, ownerId: Id, onAdd: (photo: Photo) => unknown): Promise<void> {
  return eachPicture(source, ownerId, async (picture) => onAdd(await keepPhoto(picture)));
}

/** Undefined while it loads, and null while neither this device nor the server has the file. */
export function useMediaUri({ id, mime }: MediaRef): string | null | undefined {
  const [shown, setShown] = useState<{ id: Id; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    let release: (() => void) | undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const { media } = getClient();
    async function load(waitMs: number): Promise<void> {
      const bytes = await media.read(id).catch(() => null);
      if (!wanted) return;
      const held = bytes && holdBytes(bytes, mime);
      release = held?.release;
      setShown({ id, uri: held?.uri ?? null });
      // Records sync before their files, so a missing one is usually on its way.
      if (!held) retry = setTimeout(() => void load(Math.min(waitMs * 2, 60_000)), waitMs);
    }
    void load(1000);
    return () => {
      wanted = false;
      clearTimeout(retry);
      release?.();
    };
  }, [id, mime]);
  return shown?.id === id ? shown.uri : undefined;
}
