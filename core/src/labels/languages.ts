import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import { drawBitmap, type Bitmap } from './bitmap';
import { DOTS_PER_MM, LABEL_SIZES, type LabelLayout } from './layout';

interface Paper {
  /** In mm. */
  width: number;
  height: number;
  /** The dots left clear so that the ink is centred. */
  indent: number;
}

/** ZPL's own shorthand, which spares a slow link: "," ends a row in white and ":" repeats one. */
function zplRows({ data, bytesPerRow, height }: Bitmap): string {
  const rows = Array.from({ length: height }, (_, y) =>
    hex.encode(data.subarray(y * bytesPerRow, (y + 1) * bytesPerRow)).toUpperCase(),
  );
  return rows.map((row, y) => (row === rows[y - 1] ? ':' : row.replace(/(?:00)+$/, ','))).join('');
}

function zpl(bitmap: Bitmap, { width, indent }: Paper): Uint8Array {
  const { length } = bitmap.data;
  const graphic = `^GFA,${length},${length},${bitmap.bytesPerRow},${zplRows(bitmap)}`;
  return utf8ToBytes(`^XA^PW${width * DOTS_PER_MM}^LL${bitmap.height}^LH0,0^FO${indent},0${graphic}^FS^XZ\n`);
}

function tspl({ data, bytesPerRow, height: rows }: Bitmap, { width, height, indent }: Paper): Uint8Array {
  return concatBytes(
    utf8ToBytes(
      `SIZE ${width} mm,${height} mm\r\nGAP 2 mm,0 mm\r\nCLS\r\nBITMAP ${indent},0,${bytesPerRow},${rows},0,`,
    ),
    // In TSPL, 0 is black.
    data.map((byte) => ~byte),
    utf8ToBytes('\r\nPRINT 1,1\r\n'),
  );
}

/** Some receipt printers take no more rows than this in one command. */
const BAND_ROWS = 255;

function escPos({ data, bytesPerRow, height }: Bitmap): Uint8Array {
  const bands = Array.from({ length: Math.ceil(height / BAND_ROWS) }, (_, index) => {
    const band = data.subarray(index * BAND_ROWS * bytesPerRow, (index + 1) * BAND_ROWS * bytesPerRow);
    return [Uint8Array.of(0x1d, 0x76, 0x30, 0, bytesPerRow, 0, band.length / bytesPerRow, 0), band];
  });
  const [reset, feedToTearOff] = [Uint8Array.of(0x1b, 0x40), Uint8Array.of(0x1b, 0x64, 4)];
  return concatBytes(reset, ...bands.flat(), feedToTearOff);
}

const ENCODERS = { zpl, tspl, escPos };

export type PrinterLanguage = keyof typeof ENCODERS;

/** Every language is sent one picture, so no text of the user's can become a printer command. */
export function printerBytes(layout: LabelLayout, language: PrinterLanguage): Uint8Array {
  const { width, height, inkWidth } = LABEL_SIZES[layout.size];
  return ENCODERS[language](drawBitmap(layout), { width, height, indent: ((width - inkWidth) * DOTS_PER_MM) / 2 });
}
