import jpeg from 'jpeg-js';
import { randomFrom } from './handwriting';

const TILE = 256;
/** Each layer of texture: its grain in pixels, and its strength. Like a photograph's, some survives any scaling. */
const LAYERS = [
  [96, 34],
  [24, 20],
  [6, 20],
  [2.5, 56],
  [1, 100],
] as const;

/** Red, green, blue and how rough the surface is, at a point from 0 to 1 each way: an outdoor unit on a brick wall. */
function scene(x: number, y: number, shift: number): readonly [number, number, number, number] {
  const fan = Math.hypot((x - 0.41 - shift) * 1.33, y - 0.52);
  if (fan < 0.22) return (fan * 70) % 1 < 0.3 ? [205, 208, 212, 0.4] : [52, 57, 64, 0.6];
  if (Math.abs(x - 0.5 - shift) < 0.31 && Math.abs(y - 0.52) < 0.28) return [226, 224, 214, 0.35];
  if (y > 0.84) return [128, 130, 126, 1.7];
  const course = y * 18;
  const isMortar = course % 1 < 0.14 || (x * 8 + (Math.floor(course) % 2) / 2) % 1 < 0.045;
  return isMortar ? [182, 176, 164, 1] : [158, 92, 66, 1.3];
}

/** A JPEG that compresses as a photo from site does. At the app's own size and quality it is about 900 KB. */
export function photoOf(seed: number = 0, width: number = 1600, height: number = 1200): Uint8Array {
  const random = randomFrom(seed);
  const noise = Float32Array.from({ length: TILE * TILE }, () => random() - 0.5);
  const at = (x: number, y: number): number => noise[(y % TILE) * TILE + (x % TILE)]!;
  function smooth(x: number, y: number): number {
    const [left, top, across, down] = [Math.floor(x), Math.floor(y), x % 1, y % 1];
    const upper = at(left, top) * (1 - across) + at(left + 1, top) * across;
    return upper * (1 - down) + (at(left, top + 1) * (1 - across) + at(left + 1, top + 1) * across) * down;
  }
  const shift = (random() - 0.5) * 0.3;
  const data = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const surface = scene(x / width, y / height, shift);
      let texture = 0;
      for (const [grain, strength] of LAYERS) texture += smooth(x / grain, y / grain) * strength;
      for (let colour = 0; colour < 3; colour++)
        data[(y * width + x) * 4 + colour] = surface[colour]! + texture * surface[3];
    }
  }
  return new Uint8Array(jpeg.encode({ data, width, height }, 80).data);
}
