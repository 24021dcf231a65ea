import type { Wording } from '../../certificates/wording/schema';
import type { Photo } from '../../records/common';
import { PHOTOS_PER_FILE } from '../files';
import { across, inTwos, paragraph, titled } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { fitted, gap, onPanel, overlay, type Piece } from '../layout/marks';
import { HALF, ink, type } from '../layout/style';
import { textLines } from '../layout/text';

/** Three rows, each with two lines of caption, fit a page. */
const ROOM = { width: HALF, height: 186 };

export type WordedPhoto = Pick<Photo, 'image' | 'printCopy'> & Wording['photos'][number];

function figure({ image, printCopy, name, added, caption }: WordedPhoto): Piece[] {
  const picture = {
    height: ROOM.height,
    marks: [fitted({ role: 'photo', ref: image, printCopy }, name, image, ROOM, 0.5)],
  };
  return [
    onPanel(picture, HALF, { fill: ink.panel }),
    gap(3),
    overlay([paragraph(name, type.strong, HALF), paragraph(added, type.label, HALF, 1)]),
    ...(caption.trim() ? textLines(caption, type.body, HALF) : []),
  ];
}

/** A block for each file: the certificate's own photos, then each annex's. */
export function photoBlocks(photos: readonly WordedPhoto[]): Block[] {
  const blocks: Block[] = [];
  for (let first = 0; first < photos.length; first += PHOTOS_PER_FILE) {
    const figures = photos.slice(first, first + PHOTOS_PER_FILE).map(figure);
    const rows = inTwos(figures).flatMap((columns) => across(columns, gap(0), 9));
    const last = first + figures.length;
    const range = `${figures.length === 1 ? 'photo' : `photos ${first + 1} to`} ${last} of ${photos.length}`;
    const own = last < photos.length ? `Photos 1 to ${last} of ${photos.length}` : 'Photos';
    const title = first > 0 ? `Photo annex ${blocks.length}: ${range}` : own;
    blocks.push({ ...titled(title, rows), startsPage: true });
  }
  return blocks;
}

/** Tells the reader what should follow, so that a lost page or annex is noticed. */
export function photoNote(count: number): string {
  if (count === 0) return '';
  if (count <= PHOTOS_PER_FILE) return count === 1 ? 'One photo follows.' : `${count} photos follow.`;
  const annexes = Math.ceil(count / PHOTOS_PER_FILE) - 1;
  const files = annexes === 1 ? 'a separate photo annex' : `${annexes} separate photo annexes`;
  return `There are ${count} photos: the first ${PHOTOS_PER_FILE} follow, and the rest are in ${files}.`;
}
