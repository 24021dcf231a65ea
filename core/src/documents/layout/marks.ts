import type { Point } from '../../certificates/ink';
import type { ImageRef } from '../../records/common';

/** A4, in points. Every measure in a document is in points from the page's top left corner. */
export const PAGE = { width: 595, height: 842 } as const;

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextStyle {
  size: number;
  colour: string;
  bold?: boolean;
}

/** One line. `y` is its baseline. */
export interface TextMark extends TextStyle {
  kind: 'text';
  x: number;
  y: number;
  width: number;
  text: string;
}

export interface BoxMark extends Frame {
  kind: 'box';
  fill?: string;
  stroke?: string;
  radius?: number;
}

/** A line through points that are relative to `x` and `y`. */
export interface StrokeMark {
  kind: 'stroke';
  x: number;
  y: number;
  points: readonly Point[];
  /** Curves through the points as a pen does. */
  curved?: boolean;
  colour: string;
  weight: number;
}

export type Picture =
  { role: 'logo' | 'photo'; ref: ImageRef; printCopy?: ImageRef } | { role: 'signature'; png: string };

export interface ImageMark extends Frame {
  kind: 'image';
  picture: Picture;
  /** What to call it if it cannot be shown: "Photo 3". */
  name: string;
  /** The room kept for it, where the notice stands if it is missing. Relative to `x` and `y`. */
  room: Frame;
}

export type Mark = TextMark | BoxMark | StrokeMark | ImageMark;
export type Page = Mark[];

/** Marks that stay together, placed from their own top left corner. */
export interface Piece {
  height: number;
  marks: Mark[];
}

export const gap = (height: number): Piece => ({ height, marks: [] });

export function moved(marks: readonly Mark[], x: number, y: number): Mark[] {
  return marks.map((mark) => ({ ...mark, x: mark.x + x, y: mark.y + y }));
}

export function inset(piece: Piece, x: number, top: number = 0, bottom: number = top): Piece {
  return { height: top + piece.height + bottom, marks: moved(piece.marks, x, top) };
}

export function stack(pieces: readonly Piece[]): Piece {
  const marks: Mark[] = [];
  let height = 0;
  for (const piece of pieces) {
    for (const mark of piece.marks) marks.push({ ...mark, y: mark.y + height });
    height += piece.height;
  }
  return { height, marks };
}

/** Pieces that share a top edge. */
export function overlay(pieces: readonly Piece[]): Piece {
  return { height: Math.max(0, ...pieces.map(({ height }) => height)), marks: pieces.flatMap(({ marks }) => marks) };
}

export function rule(width: number, colour: string, weight: number = 0.5): Piece {
  return { height: weight, marks: [{ kind: 'box', x: 0, y: 0, width, height: weight, fill: colour }] };
}

export function onPanel(piece: Piece, width: number, look: Pick<BoxMark, 'fill' | 'stroke' | 'radius'>): Piece {
  return { ...piece, marks: [{ kind: 'box', x: 0, y: 0, width, height: piece.height, ...look }, ...piece.marks] };
}

/** The picture at its own shape, as large as the room allows. `across` is 0 for the left edge, 0.5 for the middle. */
export function fitted(
  picture: Picture,
  name: string,
  shape: { width: number; height: number },
  room: { width: number; height: number },
  across: number,
): ImageMark {
  const ratio = shape.width / shape.height || 1;
  const width = Math.min(room.width, room.height * ratio);
  const height = width / ratio;
  const [x, y] = [(room.width - width) * across, (room.height - height) / 2];
  return { kind: 'image', picture, name, x, y, width, height, room: { x: -x, y: -y, ...room } };
}
