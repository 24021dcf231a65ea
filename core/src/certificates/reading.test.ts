import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testCases } from '../../test/cases';
import { formatFigure, formatNumber, QUANTITIES, type Quantity } from './quantities';
import { parseReading } from './reading';

testCases('commissioning', ['parseReading']);

const quantities = Object.keys(QUANTITIES) as Quantity[];

test.each([
  ['1,250', 'kg', 1.25],
  ['0,760', 'kg', 0.76],
  ['1.250', 'kg', 1.25],
  ['760g', 'kg', 0.76],
  ['1,250 g', 'kg', 1.25],
  ['.5', 'kg', 0.5],
  ['2 lbs', 'kg', 0.907],
  ['41,5 BAR', 'bar', 41.5],
  ['41.', 'bar', 41],
  ['41,500', 'bar', 41.5],
  ['4.15 MPa', 'bar', 41.5],
  ['600psi', 'bar', 41.369],
  ['61.5', 'strengthBar', 61.5],
  ['1 500', 'microns', 1500],
  ['25\u00a0000', 'microns', 25000],
  ['0,5 torr', 'microns', 500],
  ['1,500 Torr', 'microns', 1500],
  ['1 mbar', 'microns', 750.064],
  ['1,440', 'minutes', 1440],
  ['24 hrs', 'minutes', 1440],
  ['1.5h', 'minutes', 90],
  ['– 3 °C', 'celsius', -3],
  ['68 °F', 'celsius', 20],
  ['21 degrees C', 'celsius', 21],
  ['41·5 bar (g)', 'bar', 41.5],
  ['４１．５', 'bar', 41.5],
  ['500 µmHg', 'microns', 500],
  ['16 oz', 'kg', 0.454],
  ['+21', 'celsius', 21],
  ['-0', 'celsius', 0],
  ['999 MΩ', 'megohms', 999],
  ['0.12 Ω', 'ohms', 0.12],
  ['1,234.5', 'squareMetres', 1234.5],
  ['1.234,5', 'squareMetres', 1234.5],
])('reads %j as %s', (text, quantity, value) => {
  expect(parseReading(text, quantity as Quantity)).toEqual({ value });
});

test.each([
  ['1.500', 'microns', 'could be 1.5 or 1500'],
  ['1,500', 'metres', 'could be 1.5 or 1500'],
  ['0.5', 'microns', 'whole number'],
  ['25,001', 'microns', 'between 0 and 25,000 microns'],
  ['26 Torr', 'microns', 'between 0 and 25,000 microns'],
  ['80.1', 'celsius', 'between −40 and 80 °C'],
  ['-1', 'bar', 'between 0 and 60 bar'],
  ['>40', 'bar', 'not a number'],
  ['10 °F', 'kelvin', 'in K'],
  ['5 kg', 'bar', 'in bar'],
  ['1e1', 'bar', 'in bar'],
  ['1 constructor', 'bar', 'in bar'],
  ['4 1', 'bar', 'not a number'],
  ['1,2,3', 'kg', 'not a number'],
  ['-', 'celsius', 'not a number'],
  ['9'.repeat(100_000), 'bar', 'too long'],
])('refuses case %#, naming the cause', (text, quantity, message) => {
  expect(parseReading(text, quantity as Quantity).error).toContain(message);
});

test("a bare figure is in the gauge's unit, and a typed unit overrides it", () => {
  expect(parseReading('0,5', 'microns', 'torr')).toEqual({ value: 500 });
  expect(parseReading('350 microns', 'microns', 'torr')).toEqual({ value: 350 });
});

describe('for any figure', () => {
  test('either decimal mark, any minus sign, padding and its unit all read the same', () => {
    const spelling = fc.record({
      tenths: fc.integer({ min: -400, max: 800 }),
      mark: fc.constantFrom('.', ','),
      minus: fc.constantFrom('-', '−', '–'),
      unit: fc.constantFrom('', '°C', ' °c', 'C', ' c '),
      pad: fc.constantFrom('', ' ', '\t'),
    });
    fc.assert(
      fc.property(spelling, ({ tenths, mark, minus, unit, pad }) => {
        const text =
          pad +
          String(tenths / 10)
            .replace('.', mark)
            .replace('-', minus) +
          unit;
        expect(parseReading(text, 'celsius')).toEqual({ value: tenths / 10 });
      }),
    );
  });

  test.each([
    ['bar', 0.001],
    ['microns', 1],
    ['celsius', 0.001],
  ] as const)('%s is accepted exactly within its range', (quantity, least) => {
    const { min, max } = QUANTITIES[quantity];
    fc.assert(
      fc.property(fc.constantFrom(min, max), fc.integer({ min: -5, max: 5 }), (edge, steps) => {
        const value = Number((edge + steps * least).toFixed(3));
        expect(parseReading(String(value), quantity).value).toBe(value >= min && value <= max ? value + 0 : undefined);
      }),
    );
  });

  test('what is printed reads back as itself', () => {
    const printable = fc.oneof(
      fc.tuple(fc.constantFrom('microns', 'minutes'), fc.integer({ min: 0, max: 25_000 })),
      fc.tuple(
        fc.constant('kg'),
        fc.integer({ min: 0, max: 999_000 }).map((grams) => grams / 1000),
      ),
      fc.tuple(
        fc.constant('celsius'),
        fc.integer({ min: -4000, max: 8000 }).map((n) => n / 100),
      ),
    );
    fc.assert(
      fc.property(printable, ([quantity, value]) => {
        expect(parseReading(formatFigure(value, quantity), quantity)).toEqual({ value });
      }),
    );
  });

  test('any text gives a figure within range or an error', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789.,- gk'), maxLength: 9 }));
    fc.assert(
      fc.property(text, fc.constantFrom(...quantities), (typed, quantity) => {
        const { value, error } = parseReading(typed, quantity);
        const { min, max } = QUANTITIES[quantity];
        expect(value === undefined ? error.length > 0 : value >= min && value <= max).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

test('a figure that rounds to nothing has no minus sign', () => {
  expect([formatNumber(-0.001, 2, 2), formatNumber(-1234.5)]).toEqual(['0.00', '−1,234.5']);
});
