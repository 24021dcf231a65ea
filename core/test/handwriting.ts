import type { PadStroke } from '../src/certificates/tracing';

const SAMPLES_A_SECOND = 120;
const LOOPS_A_SECOND = 4;
/** Both pads drop a sample that is this close to the one before. */
const PAD_SPACING = 5;

/** Numbers from 0 to 1 that are the same for the same seed. */
export function randomFrom(seed: number): () => number {
  let state = (Math.abs(seed) * 7919 + 104_729) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/**
 * A name as a finger writes it on a phone's pad: a joined stroke for each word, then a dot, a bar and a flourish. The
 * hand is modelled as two oscillations that drift to the right, and the screen adds jitter.
 */
export function handwritten(name: string): PadStroke[] {
  const random = randomFrom([...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 99_991, 7));
  function touch(seconds: number, at: (share: number) => [number, number]): PadStroke {
    const points: { x: number; y: number }[] = [];
    for (let n = 0, count = Math.ceil(seconds * SAMPLES_A_SECOND); n <= count; n++) {
      const [x, y] = at(n / count).map((value) => value + random() - 0.5) as [number, number];
      const last = points.at(-1);
      if (!last || Math.hypot(x - last.x, y - last.y) > PAD_SPACING) points.push({ x, y });
    }
    return { points };
  }

  const words = name.split(' ').map((word) =>
    [...word].flatMap((letter) => {
      const height = /[A-Z]/.test(letter) ? 105 : /[bdfhklt]/.test(letter) ? 80 : /[gjpqy]/.test(letter) ? -50 : 34;
      const loop = (rise: number, width: number) => ({ rise: rise * (0.8 + random() * 0.4), width });
      const first = loop(height, Math.abs(height) * (0.06 + random() * 0.1));
      return /[A-Zahkmnouw]/.test(letter) ? [first, loop(32, random() * 8 - 3)] : [first];
    }),
  );
  const advance = 270 / (words.flat().length + words.length);
  let left = 20;
  const strokes = words.map((loops) => {
    const start = left;
    left += (loops.length + 1) * advance;
    return touch(loops.length / LOOPS_A_SECOND, (share) => {
      const done = Math.min(share * loops.length, loops.length - 0.3);
      const { rise, width } = loops[Math.floor(done)]!;
      const swing = (1 - Math.cos(done * 2 * Math.PI)) / 2;
      const sway = Math.sin(done * 2 * Math.PI) * Math.sqrt(swing);
      return [start + done * advance + width * 1.6 * sway + rise * swing * 0.3, 170 - rise * swing - done * 0.7];
    });
  });
  return [
    ...strokes,
    touch(0.02, () => [105, 112]),
    touch(0.2, (share) => [165 + share * 75, 118 - share * 12 + Math.sin(share * 3) * 4]),
    touch(0.7, (share) => [20 + 280 * Math.abs(Math.cos(share * 2.6)), 182 + share * 16 + Math.sin(share * 7) * 5]),
  ];
}
