import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import fc from 'fast-check';
import jsQR from 'jsqr';
import { createRequire } from 'node:module';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';
import { blankEquipment } from '../certificates/blank';
import { drawBitmap } from './bitmap';
import { labelContent } from './content';
import { printerBytes } from './languages';
import { CELL, LABEL_SIZES, layOutLabel } from './layout';
import { qrModules } from './modules';
import { sheetPage, singlePage } from './page';
import { qrText } from './token';

// Its module build is 8 MB, which Vitest would transform.
const { ready } = createRequire(import.meta.url)('zpl-renderer-js');

const TEXT = qrText('7K3M9QW2XB4TZ8RD');
const modules = qrModules(TEXT);
const company = { name: 'Pennine Cooling Ltd', phone: '0113 496 0123' };
const unit = {
  ...blankEquipment(),
  model: 'RXM35R5V1B',
  serial: 'J048213',
  refrigerant: 'r-32',
  factoryChargeGrams: 760,
  additionalChargeGrams: 80,
};
const content = labelContent(unit, 'GB', company);
const latin1 = (bytes) => Buffer.from(bytes).toString('latin1');
const isBlack = ({ data, bytesPerRow }, x, y) => Boolean(data[y * bytesPerRow + (x >> 3)] & (0x80 >> (x & 7)));

function pixels(bitmap) {
  const { width, height } = bitmap;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let at = 0; at < width * height; at++)
    if (isBlack(bitmap, at % width, Math.floor(at / width))) data.fill(0, at * 4, at * 4 + 3);
  return { data, width, height };
}

test('the label states what an F-Gas label must, and nothing that is unknown', () => {
  expect(content.gas).toEqual([
    'Contains fluorinated greenhouse gases',
    'R32, GWP 675',
    'Factory 0.76 kg, Added 0.08 kg',
    'Total 0.84 kg, 0.57 t CO2e',
  ]);
  const gasOf = (fields) => labelContent({ ...blankEquipment(), ...fields }, 'GB', company).gas;
  expect(gasOf({})).toEqual([]);
  expect(gasOf({ refrigerant: 'R290', hermetic: true })).toEqual(['R290, GWP 3, Hermetically sealed']);
});

describe.each(['small', 'medium', 'large'] as const)('a %s label', (size) => {
  const layout = layOutLabel(content, modules, size);
  const bitmap = drawBitmap(layout);
  const { width, height, inkWidth } = LABEL_SIZES[size];
  const indent = (width - inkWidth) * 4;

  test('names company, phone, model and serial, and the gas where there is room', () => {
    const printed = layout.runs.map(({ text }) => text);
    expect(printed).toEqual(expect.arrayContaining([company.name, company.phone, unit.model, unit.serial]));
    expect(printed.includes('Total 0.84 kg, 0.57 t CO2e')).toBe(size !== 'small');
  });

  test('in ZPL renders dot for dot in an independent renderer, and its QR code decodes', async () => {
    const { api } = await ready;
    const rendered = await api.zplToBase64Async(latin1(printerBytes(layout, 'zpl')), width, height, 8);
    const png = PNG.sync.read(Buffer.from(rendered, 'base64'));
    expect(jsQR(new Uint8ClampedArray(png.data), png.width, png.height)?.data).toBe(TEXT);
    let differing = 0;
    for (let y = 0; y < bitmap.height; y++)
      for (let x = 0; x < bitmap.width; x++)
        if (png.data[(y * png.width + x + indent) * 4] < 128 !== isBlack(bitmap, x, y)) differing++;
    expect(differing).toBe(0);
  }, 60_000);

  test('in ESC/POS has the raster that an independent encoder writes', () => {
    const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', imageMode: 'raster', columns: 48 });
    const theirs = latin1(encoder.image(pixels(bitmap), bitmap.width, bitmap.height, 'threshold').encode());
    const ours = latin1(printerBytes(layout, 'escPos'));
    expect(ours.slice(0, 6)).toBe('\x1b@\x1dv0\0');
    expect(theirs.includes(ours.slice(2, -3))).toBe(true);
  });

  test('in TSPL is the same picture with 0 for black', () => {
    const head = `SIZE ${width} mm,${height} mm\r\nGAP 2 mm,0 mm\r\nCLS\r\nBITMAP ${indent},0,${inkWidth},${height * 8},0,`;
    expect(latin1(printerBytes(layout, 'tspl'))).toBe(
      `${head}${latin1(bitmap.data.map((byte) => 255 - byte))}\r\nPRINT 1,1\r\n`,
    );
  });

  test('keeps any text on the label, off the QR code and out of the commands', () => {
    const words = fc.oneof(
      fc.string({ maxLength: 120, size: 'max' }),
      fc.string({ unit: 'binary' }),
      fc.constant('^XZ~JR\r\nPRINT 99<script>'),
    );
    const side = modules.length * LABEL_SIZES[size].module;
    fc.assert(
      fc.property(
        fc.record({
          company: words,
          phone: words,
          model: words,
          serial: words,
          gas: fc.array(words, { maxLength: 4 }),
        }),
        (typed) => {
          const label = layOutLabel(typed, modules, size);
          const [first] = label.boxes;
          for (const { x, y, scale, across, text } of label.runs) {
            expect(x + [...text].length * CELL.width * across).toBeLessThanOrEqual(label.width);
            expect(y + 7 * scale).toBeLessThanOrEqual(label.height);
            expect(y + 7 * scale < first.y || x > first.x + side || y > first.y + side).toBe(true);
          }
          expect(latin1(printerBytes(label, 'zpl'))).toMatch(
            /^\^XA\^PW\d+\^LL\d+\^LH0,0\^FO\d+,0\^GFA,[\dA-F,:]+\^FS\^XZ\n$/,
          );
          expect(singlePage(label).html).not.toContain('<script');
        },
      ),
      { numRuns: 25 },
    );
  });
});

test('a sheet is A4, with a label in each chosen place', () => {
  const { html, paper } = sheetPage(layOutLabel(content, modules, 'medium'), [0, 9]);
  expect(paper).toEqual({ width: 595, height: 842 });
  expect([...html.matchAll(/left:([\d.]+)mm;top:([\d.]+)mm/g)].map(([, left, top]) => [+left, +top])).toEqual([
    [4.65, 6],
    [106.25, 234],
  ]);
});

test.each(Object.keys(LABEL_SIZES))('a long company name is whole on a %s label, and costs it nothing', (size) => {
  const long = 'O’Neill & Sons Refrigeration and Air Conditioning Services (Northern Ireland) Limited';
  const usual = layOutLabel(content, modules, size);
  for (let length = 20; length <= long.length; length += 5) {
    const name = long.slice(0, length).trim();
    const layout = layOutLabel({ ...content, company: name }, modules, size);
    expect(layout.runs.map(({ text }) => text).join(' ')).toContain(name);
    expect(layout.showsGas).toBe(usual.showsGas);
    for (const { x, y, text, across, scale } of layout.runs) {
      expect(x + text.length * CELL.width * across).toBeLessThanOrEqual(layout.width);
      expect([y >= 0, y + 8 * scale <= layout.height]).toEqual([true, true]);
    }
  }
});
