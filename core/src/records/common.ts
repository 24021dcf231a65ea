/** A random UUID. */
export type Id = string;

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export type IsoDate = string;

/** An instant, as `Date.prototype.toISOString` writes it. */
export type Instant = string;

/** A whole number of grams. */
export type Grams = number;

/** An encrypted file. Its id is chosen on the device and its bytes never change. */
export interface MediaRef {
  id: Id;
  mime: string;
  bytes: number;
}

export interface ImageRef extends MediaRef {
  width: number;
  height: number;
}

export interface Photo {
  image: ImageRef;
  /** A lighter copy of the same type, made once, so that no PDF has to scale it. A small photo has none. */
  printCopy?: ImageRef;
  caption: string;
  /** When it was added, which for a photo from the library is later than when it was taken. */
  takenAt: Instant;
}
