/** JPEG quality, from 0 to 1, of a photo that has been scaled for print. */
export const PRINT_QUALITY = 0.7;

/** Sides are tried in turn. A photo prints at most 3.5 inches wide, so its first is 285 dots an inch. */
export const PRINT_LIMITS = {
  photo: { bytes: 150_000, sides: [1000, 800, 600, 400] },
  logo: { bytes: 60_000, sides: [600, 420, 300] },
} as const;

/** The picture itself if it is light enough, and otherwise the largest copy that is, or the smallest of all. */
export async function printSized<Picture extends { bytes: Uint8Array }>(
  picture: Picture,
  { bytes, sides }: { bytes: number; sides: readonly number[] },
  shrink: (maxSide: number) => Promise<Picture>,
): Promise<Picture> {
  let sized = picture;
  for (const side of sides) {
    if (sized.bytes.length <= bytes) break;
    sized = await shrink(side);
  }
  return sized;
}
