import { paragraph } from '../layout/blocks';
import { moved, type ImageMark, type Mark, type Page, type Picture } from '../layout/marks';
import { ink, type } from '../layout/style';

/** The two TrueType files in `core/fonts`, as base64. */
export interface Fonts {
  regular: string;
  bold: string;
}

export interface Bitmap {
  mime: string;
  bytes: Uint8Array;
}

/** Pages with the pictures that they need. Both the HTML and the direct PDF are written from this alone. */
export interface Printable {
  title: string;
  pages: readonly Page[];
  /** By `pictureKey`. */
  bitmaps: ReadonlyMap<string, Bitmap>;
}

export const pictureKey = (picture: Picture): string => (picture.role === 'signature' ? picture.png : picture.ref.id);

export const imagesOn = (page: Page): ImageMark[] => page.filter((mark) => mark.kind === 'image');

/** Stands where a picture would have. */
export function noticeFor({ x, y, room, name }: ImageMark, problem: string = 'not on this device'): Mark[] {
  const words = paragraph(`${name} missing: ${problem}`, { ...type.label, colour: ink.warn }, room.width - 12, 0.5);
  const box: Mark = { kind: 'box', ...room, fill: ink.warnFill, stroke: ink.warn, radius: 3 };
  return moved([box, ...moved(words.marks, room.x + 6, room.y + (room.height - words.height) / 2)], x, y);
}
