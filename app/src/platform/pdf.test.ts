import { expect, test, vi } from 'vitest';
import { printPages, printToPdf, shrinkForPrint } from './pdf';
import { printHtml } from './print';

const phone = vi.hoisted(() => ({
  files: new Map(),
  printAsync: vi.fn(),
  printToFileAsync: vi.fn(async () => {
    phone.files.set('file:///Print/1.pdf', new Uint8Array([7]));
    return { uri: 'file:///Print/1.pdf' };
  }),
}));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-print', () => ({ printAsync: phone.printAsync, printToFileAsync: phone.printToFileAsync }));
vi.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri) {}
    bytes = async () => phone.files.get(this.uri);
    delete = () => phone.files.delete(this.uri);
  },
}));
vi.mock('./photos', () => ({ resizeImage: async (_, format) => format }));
vi.mock('./scratch', () => ({ scratchFile: (uri) => ({ uri, write: (bytes) => phone.files.set(uri, bytes) }) }));

const printable = { title: 'Certificate', pages: [[]], bitmaps: new Map() };
const fonts = { regular: 'UkVH', bold: 'Qk9MRA==' };

test('expo-print is asked for A4 at a fixed text size, and its file is not left behind', async () => {
  expect(await printToPdf(printable, fonts)).toEqual(new Uint8Array([7]));
  expect(phone.printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('base64,UkVH'),
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(phone.files.size).toBe(0);
});

test('the printer is given the PDF', async () => {
  await printPages(printable, fonts);
  expect(phone.files.get(phone.printAsync.mock.lastCall[0].uri)).toEqual(new Uint8Array([7]));
});

test('closing the print sheet is no error, and a failure is', async () => {
  phone.printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  expect(await printHtml('<p>', { width: 100, height: 50 })).toBe(false);
  expect(phone.printAsync).toHaveBeenLastCalledWith({ html: '<p>', width: 100, height: 50 });
  phone.printAsync.mockRejectedValueOnce(new Error('No paper'));
  await expect(printHtml('<p>')).rejects.toThrow('No paper');
});

test('a logo stays a PNG when it is scaled, so that it stays transparent', async () => {
  expect(await shrinkForPrint({ mime: 'image/png', bytes: new Uint8Array() }, 420)).toMatchObject({
    type: 'png',
    maxSide: 420,
  });
  expect(await shrinkForPrint({ mime: 'image/jpeg', bytes: new Uint8Array() }, 1000)).toMatchObject({ type: 'jpeg' });
});
