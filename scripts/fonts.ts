/** Cuts Inter down to the characters that documents print, and records their widths for the paginator. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);
const subsetFont = require('subset-font') as (font: Buffer, text: string, options: object) => Promise<Buffer>;
const source = (path: string): string => require.resolve(`@expo-google-fonts/inter/${path}`);

const BLOCKS: readonly [first: number, last: number][] = [
  [0x20, 0x7e],
  [0xa0, 0x17f], // Western and Central European, Welsh
  [0x1a0, 0x1b0], // Vietnamese
  [0x218, 0x21b], // Romanian
  [0x384, 0x3ce], // Greek
  [0x400, 0x45f], // Cyrillic
  [0x490, 0x491],
  [0x1e80, 0x1e85], // Welsh
  [0x1ea0, 0x1ef9], // Welsh, Vietnamese
  [0x2153, 0x215e], // Pipe sizes
];
const SINGLES = 'Əəẞ‐‑–—‘’‚“”„†•…‰′″‹›₂€№™\u2126←↑→↓−≈≠≤≥✓';
const wanted =
  BLOCKS.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, n) => String.fromCharCode(first + n)),
  ).join('') + SINGLES;

async function cut(weight: string, name: string): Promise<Font> {
  const whole = await readFile(source(`${weight}/Inter_${weight}.ttf`));
  // With no kerning or ligatures, a line is exactly as wide as its characters in every engine.
  const bytes = await subsetFont(whole, wanted, { noHinting: true, dropTables: ['GSUB', 'GPOS', 'GDEF', 'STAT'] });
  await writeFile(`core/fonts/${name}.ttf`, bytes);
  return create(bytes) as Font;
}

const regular = await cut('400Regular', 'Inter-Regular');
const bold = await cut('700Bold', 'Inter-Bold');
const codes = regular.characterSet.filter((code) => code < 0xffff && regular.hasGlyphForCodePoint(code));
const widths = (font: Font): string => codes.map((code) => font.glyphForCodePoint(code).advanceWidth).join(' ');
const metrics = {
  unitsPerEm: regular.unitsPerEm,
  characters: String.fromCharCode(...codes),
  regular: widths(regular),
  bold: widths(bold),
};
const header = '// Written by scripts/fonts.ts. The widths are in font units, in the order of `characters`.';
await writeFile(
  'core/src/documents/layout/metrics.ts',
  `${header}\nexport const metrics = ${JSON.stringify(metrics, null, 2)} as const;\n`,
);
await copyFile(source('LICENSE_FONT'), 'core/fonts/OFL.txt');
