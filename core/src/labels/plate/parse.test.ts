import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testCases } from '../../../test/cases';
import { MAX_PLATE_TEXT, parsePlate } from './parse';
import { combined } from './readings';
import { textInRows } from './rows';

testCases('plates');
testCases('more-plates');

const BLANK = { manufacturer: null, model: null, serial: null, refrigerant: null, chargeKg: null };

const plates = fc.record({
  model: fc.constantFrom('RXM35R5V1B', 'PUZ-ZM71VHA', 'AOYG12KMCC', 'KHC-08RY3', 'AE160AXEDEH/EU'),
  serial: fc.stringMatching(/^[A-HJ]?[1-9]\d{6}$/),
  refrigerant: fc.constantFrom('R32', 'R410A', 'R407C', 'R290'),
  grams: fc.integer({ min: 30, max: 590 }).map((tens) => tens * 10),
});
const spellings = fc.constantFrom(
  (grams) => `${(grams / 1000).toFixed(2)} kg`,
  (grams) => `${(grams / 1000).toFixed(2).replace('.', ',')}Kg`,
  (grams) => `${grams}g`,
  (grams) => `${grams.toLocaleString('en-GB')} g`,
);
const layouts = fc.constantFrom(
  (rows) => rows.map(([label, value]) => `${label} ${value}`),
  (rows) => rows.map(([label, value]) => `${label}:${value}`.replace(/ /g, '')),
  (rows) => rows.map(([label, value]) => `${value} ${label}`),
  (rows) => rows.flat(),
  (rows) => rows.flatMap(([label, value]) => [value, label]),
  (rows) => [...rows.map(([label]) => label), ...rows.map(([, value]) => value)],
  (rows) => [...rows.map(([, value]) => value), ...rows.map(([label]) => label)],
);
const garbles = fc.constantFrom(
  (label) => label,
  (label) => label.toLowerCase(),
  (label) => label.replace(/O/g, '0').replace(/I/g, 'l'),
);

test('the order of rows, their layout and look-alikes in labels change nothing', () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 });
  fc.assert(
    fc.property(plates, spellings, layouts, garbles, orders, ({ grams, ...plate }, spell, layOut, garble, order) => {
      const rows = [
        ['MODEL', plate.model],
        ['SERIAL NO.', plate.serial],
        ['REFRIGERANT', plate.refrigerant],
        ['FACTORY CHARGE', spell(grams)],
        ['NET WEIGHT', '74 kg'],
        ['MFG. DATE', '2021.06'],
        ['POWER SUPPLY', '230V'],
      ].map(([label, value]) => [garble(label), value]);
      const text = layOut(order.map((index) => rows[index])).join('\r\n');
      expect(parsePlate(text), text).toEqual({ ...plate, manufacturer: null, chargeKg: grams / 1000 });
    }),
    { numRuns: 400 },
  );
});

test('any text gives sound fields, and a serial holds only characters that were read', () => {
  const pieces = fc.oneof(
    fc.constantFrom(
      'MODEL',
      'S/N',
      'R32',
      'kg',
      'CHARGE',
      '\n',
      ' ',
      '(',
      '1,5',
      'OUTDOOR',
      'DAIKIN',
      '①',
      'J048213',
      '-',
    ),
    fc.string({ maxLength: 6 }),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 40, size: 'max' }), (parts) => {
      const text = parts.join('');
      const { serial, chargeKg } = parsePlate(text);
      if (chargeKg !== null) expect(chargeKg).toBeGreaterThan(0);
      for (const character of serial?.replace(/[ -]/g, '') ?? '') expect(text.normalize('NFKD')).toContain(character);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['MODEL RXM5OR5V1B\nRXM50R5V1B', 'RXM50R5V1B'],
  ['MODEL RXMS0RSV1B\nMODELE RXM50R5V1B', 'RXM50R5V1B'],
  ['MODEL: KXN50R5V18\nRXM50R5V1B', 'RXM50R5V1B'],
  ['MODEL PUZ-ZN7lVHA\nMODEL PUZ-ZM71VHA', 'PUZ-ZM71VHA'],
  ['MODEL eoa7rTe\nAOYG12KMCC', 'AOYG12KMCC'],
  ['MODEL KHC-O8ry3\nMODEL KHC-08RY3', 'KHC-08RY3'],
  ['MODEL XQ77ZT\nMODEL RXM50R5V1B', 'RXM50R5V1B'],
  ['MODEL RXMS0RSV1B', 'RXM50RSV1B'],
])('the cleanest reading of the model wins in %j', (lines, model) => {
  const rest = 'SERIAL NO. J048213\nREFRIGERANT R32';
  for (const text of [lines, lines.split('\n').reverse().join('\n')])
    expect(parsePlate(`${text}\n${rest}`).model, text).toBe(model);
});

test('a second photo adds to the first, unless it is of another plate', () => {
  const first = { ...BLANK, model: 'RXM50RSV1B', serial: 'J048213', chargeKg: 1.15 };
  expect(combined(first, { ...BLANK, model: 'RXM50R5V1B' })).toEqual({ ...first, model: 'RXM50R5V1B' });
  expect(combined(first, { ...BLANK, serial: 'J048214' })).toEqual({ ...BLANK, serial: 'J048214' });
});

test('nothing, and a page too long to be a plate, read as blank', () => {
  expect(parsePlate('')).toEqual(BLANK);
  expect(parsePlate(`MODEL RXM35R5V1B ${'x'.repeat(MAX_PLATE_TEXT)}`)).toEqual(BLANK);
});

test.each([0, 7, -12, 90, 180])('columns become rows again in a picture turned by %i°', (degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const turn = (x, y) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  });
  const cell = (text, x, y) => ({
    text,
    corners: [turn(x, y), turn(x + 200, y), turn(x + 200, y + 20), turn(x, y + 20)],
  });
  const lines = [cell('CHARGE', 0, 0), cell('WEIGHT', 0, 30), cell('32 kg', 500, 33), cell('0.76 kg', 500, -2)];
  expect(textInRows(lines)).toBe('CHARGE  0.76 kg\nWEIGHT  32 kg');
});
