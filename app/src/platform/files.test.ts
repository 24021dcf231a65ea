import { beforeEach, expect, test, vi } from 'vitest';

const phone = vi.hoisted(() => ({
  disk: new Map(),
  shareAsync: vi.fn(),
  getDocumentAsync: vi.fn(),
  manipulator: { size: [0, 0], resize: vi.fn(), saveAsync: vi.fn(), released: 0 },
  picker: {
    requestCameraPermissionsAsync: vi.fn(),
    launchCameraAsync: vi.fn(),
    launchImageLibraryAsync: vi.fn(),
    getPendingResultAsync: vi.fn(),
  },
}));

vi.mock('expo-sharing', () => ({ shareAsync: phone.shareAsync }));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: phone.getDocumentAsync }));
vi.mock('expo-image-picker', () => phone.picker);
vi.mock('expo-image-manipulator', () => {
  const { manipulator } = phone;
  const release = () => manipulator.released++;
  const renderAsync = async () => ({
    width: manipulator.size[0],
    height: manipulator.size[1],
    saveAsync: manipulator.saveAsync,
    release,
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ resize: manipulator.resize, renderAsync, release }) },
  };
});
vi.mock('expo-file-system', () => {
  const { disk } = phone;
  class Entry {
    uri;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return [...disk.keys()].some((uri) => uri.startsWith(this.uri));
    }
    get size() {
      return disk.get(this.uri).length;
    }
    create() {
      disk.set(this.uri, []);
    }
    delete() {
      for (const uri of [...disk.keys()]) if (uri.startsWith(this.uri)) disk.delete(uri);
    }
    async bytes() {
      return Uint8Array.from(disk.get(this.uri));
    }
    open() {
      const content = disk.get(this.uri);
      return {
        offset: 0,
        writeBytes: (bytes) => content.push(...bytes),
        readBytes(length) {
          return Uint8Array.from(content.slice(this.offset, this.offset + length));
        },
        close() {},
      };
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

import { pickFile } from './documents';
import { encodeImage } from './images';
import { PHOTO_FORMAT, interruptedPictures, takePicture } from './photos';
import { clearScratch } from './scratch';
import { saveStream } from './share';

beforeEach(() => {
  vi.resetAllMocks();
  phone.disk.clear();
});

test('a streamed file reaches the share sheet whole, under a name that stays in its folder', async () => {
  await saveStream({ name: '../A/B [2^] 100%.pdf', mime: 'application/pdf' }, async (write) => {
    await write(Uint8Array.of(1, 2));
    await write(Uint8Array.of(3));
  });
  const [uri, options] = phone.shareAsync.mock.calls[0];
  expect(uri).toMatch(/^file:\/\/\/cache\/scratch\/[\d-]+\/\.\._A_B _2__ 100_\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(phone.disk.get(uri)).toEqual([1, 2, 3]);
  clearScratch();
  expect(phone.disk.size).toBe(0);
});

test('a file that fails half way is neither shared nor left behind', async () => {
  const saving = saveStream({ name: 'copy', mime: 'application/zip' }, () => Promise.reject(new Error('Disk full')));
  await expect(saving).rejects.toThrow('Disk full');
  expect(phone.shareAsync).not.toHaveBeenCalled();
  expect(phone.disk.size).toBe(0);
});

test('a picked document is read by range, and cancelling gives null', async () => {
  phone.disk.set('file:///cache/a', [1, 2, 3, 4]);
  phone.getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/a', name: 'a.csv' }] });
  const file = await pickFile();
  expect([file.size, await file.read(1, 3), await file.read(3, 99)]).toEqual([
    4,
    Uint8Array.of(2, 3),
    Uint8Array.of(4),
  ]);
  phone.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test.each([
  [[3000, 4000], [[{ height: 1600 }]]],
  [[4000, 3000], [[{ width: 1600 }]]],
  [[800, 600], []],
])('a %j photo is saved afresh as JPEG, shrunk by its longer side only', async (size, resizes) => {
  const { manipulator } = phone;
  Object.assign(manipulator, { size, released: 0 });
  phone.disk.set('file:///cache/out.jpg', [9]);
  manipulator.saveAsync.mockResolvedValue({ uri: 'file:///cache/out.jpg', width: 4, height: 3 });
  expect(await encodeImage('file:///photo.heic', PHOTO_FORMAT)).toEqual({
    bytes: Uint8Array.of(9),
    mime: 'image/jpeg',
    width: 4,
    height: 3,
  });
  expect(manipulator.resize.mock.calls).toEqual(resizes);
  expect(manipulator.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect([manipulator.released, phone.disk.size]).toEqual([2 + resizes.length, 0]);
});

test('a refused camera is never opened', async () => {
  phone.picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await takePicture()).toBe('denied');
  expect(phone.picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo taken while Android closed the app is found, and a failed one is passed over', async () => {
  phone.picker.getPendingResultAsync
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///late.jpg' }] })
    .mockResolvedValueOnce({ code: 'ERR' });
  expect([await interruptedPictures(), await interruptedPictures()]).toEqual([['file:///late.jpg'], []]);
});
