import type { Grey } from './ink';

const WHITE = 255;
const MOST_DEGREES = 25;
const STEP_DEGREES = 0.25;
const MOST_SAMPLES = 20_000;

/** The angle, in radians, along which dark pixels fall most sharply into lines. */
export function tiltOf({ data, width, height }: Grey): number {
  const dark: number[] = [];
  data.forEach((shade, at) => shade < WHITE / 2 && dark.push(at));
  const every = Math.ceil(dark.length / MOST_SAMPLES);
  const samples = dark.filter((_, index) => index % every === 0);
  let best = { angle: 0, sharpness: 0 };
  for (let degrees = -MOST_DEGREES; degrees <= MOST_DEGREES; degrees += STEP_DEGREES) {
    const angle = (degrees * Math.PI) / 180;
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    const bands = new Uint32Array(width + height);
    for (const at of samples) {
      const band = (Math.floor(at / width) * cos - (at % width) * sin + width) >> 2;
      bands[band] = (bands[band] ?? 0) + 1;
    }
    const sharpness = bands.reduce((sum, count) => sum + count * count, 0);
    if (sharpness > best.sharpness) best = { angle, sharpness };
  }
  return best.angle;
}

/** Dark lettering on white, turned so that its lines run level. The picture grows to keep its corners. */
export function levelled(picture: Grey): Grey {
  const angle = tiltOf(picture);
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  const width = Math.ceil(picture.width * cos + picture.height * Math.abs(sin));
  const height = Math.ceil(picture.height * cos + picture.width * Math.abs(sin));
  const shade = (x: number, y: number): number =>
    x < 0 || y < 0 || x >= picture.width || y >= picture.height
      ? WHITE
      : (picture.data[y * picture.width + x] ?? WHITE);
  const data = new Uint8Array(width * height).map((_, at) => {
    const [across, down] = [(at % width) - width / 2, Math.floor(at / width) - height / 2];
    const [fromX, fromY] = [
      across * cos - down * sin + picture.width / 2,
      across * sin + down * cos + picture.height / 2,
    ];
    const [x, y] = [Math.floor(fromX), Math.floor(fromY)];
    const [right, below] = [fromX - x, fromY - y];
    const upper = shade(x, y) * (1 - right) + shade(x + 1, y) * right;
    const lower = shade(x, y + 1) * (1 - right) + shade(x + 1, y + 1) * right;
    return Math.round(upper * (1 - below) + lower * below);
  });
  return { data, width, height };
}
