/** One byte a pixel, in rows from the top. */
export interface Grey {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Each pixel's distance from the average of its surroundings, which takes out shadow and glare. */
function relief({ data, width, height }: Grey): Int16Array {
  const stride = width + 1;
  const sums = new Uint32Array(stride * (height + 1));
  const sum = (x: number, y: number): number => sums[y * stride + x] ?? 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = 0; x < width; x++) {
      row += data[y * width + x] ?? 0;
      sums[(y + 1) * stride + x + 1] = sum(x + 1, y) + row;
    }
  }
  const reach = Math.ceil(Math.max(width, height) / 40);
  const out = new Int16Array(data.length);
  for (let y = 0; y < height; y++) {
    const [top, bottom] = [Math.max(0, y - reach), Math.min(height, y + reach + 1)];
    for (let x = 0; x < width; x++) {
      const [left, right] = [Math.max(0, x - reach), Math.min(width, x + reach + 1)];
      const around = sum(right, bottom) - sum(left, bottom) - sum(right, top) + sum(left, top);
      out[y * width + x] = (data[y * width + x] ?? 0) - around / ((right - left) * (bottom - top));
    }
  }
  return out;
}

/** Unmarks every joined-up shape that is too long to be a character or a word: table rules, frames and the plate's edge. */
function eraseRules(ink: Uint8Array, width: number, height: number): void {
  const longest = Math.max(width, height) / 5;
  const seen = new Uint8Array(ink.length);
  for (let start = 0; start < ink.length; start++) {
    if (!ink[start] || seen[start]) continue;
    const shape = [start];
    seen[start] = 1;
    let [left, right, last] = [width, 0, start];
    for (const at of shape) {
      const x = at % width;
      [left, right, last] = [Math.min(left, x), Math.max(right, x), Math.max(last, at)];
      for (const next of [at - width, at + width, x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at]) {
        if (!ink[next] || seen[next]) continue;
        seen[next] = 1;
        shape.push(next);
      }
    }
    if (right - left > longest || (last - start) / width > longest) for (const at of shape) ink[at] = 0;
  }
}

/** How far from its surroundings a pixel must be to count as print, out of 255. */
const FAINTEST = 12;

/**
 * Only a plate's lettering, dark on white. A reader made for scanned pages finds nothing in a ruled table under uneven
 * light. `secondGuess` takes the print to be light where it seemed dark, or dark where it seemed light.
 */
export function letteringOf(picture: Grey, secondGuess = false): Grey {
  const { width, height } = picture;
  const heights = relief(picture);
  // Print is thin and far from the average, and its ground is broad and near it, so the skew says which is the darker.
  const sign = Math.sign(heights.reduce((skew, each) => skew + each ** 3, 0)) * (secondGuess ? -1 : 1);
  const ink = Uint8Array.from(heights, (each) => (each * sign > FAINTEST ? Math.min(255, each * sign) : 0));
  eraseRules(ink, width, height);
  const strongest = ink.reduce((most, each) => Math.max(most, each), 1);
  return { width, height, data: ink.map((each) => 255 - Math.min(255, (each * 255 * 1.6) / strongest)) };
}
