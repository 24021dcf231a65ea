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
  caption: string;
  takenAt: Instant;
}
