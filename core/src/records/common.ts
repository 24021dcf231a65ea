import * as z from 'zod/mini';
import { group, id, instant, number, text } from './fields';

/** A random UUID. */
export type Id = string;

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export type IsoDate = string;

/** An instant, as `Date.prototype.toISOString` writes it. */
export type Instant = string;

/** A whole number of grams. */
export type Grams = number;

/** An encrypted file. Its id is chosen on the device and its bytes never change. */
export const mediaRef = group({ id, mime: z.string(), bytes: number });
export type MediaRef = z.infer<typeof mediaRef>;

export const imageRef = group({ ...mediaRef.shape, width: number, height: number });
export type ImageRef = z.infer<typeof imageRef>;

export const photo = group({
  image: imageRef,
  /** A lighter copy of the same type, made once, so that no PDF has to scale it. A small photo has none. */
  printCopy: z.optional(imageRef),
  caption: text,
  /** When it was added, which for a photo from the library is later than when it was taken. */
  takenAt: instant,
});
export type Photo = z.infer<typeof photo>;
