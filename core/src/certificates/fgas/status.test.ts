import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testCases } from '../../../test/cases';
import { formatKg, formatTonnes } from './format';
import { findRefrigerant, REFRIGERANTS, sameGas } from './refrigerants';
import { fgasStatus } from './status';

testCases('commissioning', ['fgasStatus']);

const months = (refrigerant, chargeGrams, options = {}) =>
  fgasStatus({ refrigerant, chargeGrams, hermetic: false, leakDetection: false, region: 'GB', ...options })
    .leakCheckMonths;

/** The least whole number of grams at which `grams × perGram` reaches `total`, in exact arithmetic. */
const leastGrams = (total, perGram) => Number((BigInt(total) + BigInt(perGram) - 1n) / BigInt(perGram));

const HFCS = REFRIGERANTS.filter(({ family }) => family === 'HFC');
const BANDS = [
  [null, 12],
  [12, 6],
  [6, 3],
];

describe('thresholds, to the gram', () => {
  test('every HFC changes band at 5, 50 and 500 tonnes, and leak detection doubles the interval', () => {
    for (const { name, gwp } of HFCS) {
      for (const [index, [below, from]] of BANDS.entries()) {
        const grams = leastGrams(5_000_000 * 10 ** index, gwp.GB);
        expect([months(name, grams - 1), months(name, grams)], name).toEqual([below, from]);
        expect(months(name, grams, { leakDetection: true }), name).toBe(from * 2);
      }
      const sealed = leastGrams(10_000_000, gwp.GB);
      expect([sealed - 1, sealed].map((grams) => months(name, grams, { hermetic: true }))).toEqual([null, 12]);
    }
  });

  test('an unlisted gas follows its typed GWP', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 25_000 }), fc.constantFrom(0, 1, 2), (typedGwp, index) => {
        const grams = leastGrams(5_000_000 * 10 ** index, typedGwp);
        expect([grams - 1, grams].map((each) => months('R999X', each, { typedGwp }))).toEqual(BANDS[index]);
      }),
    );
  });

  test('Northern Ireland also counts 1, 10 and 100 kg of HFO, by its share of a blend', () => {
    for (const name of ['R1234yf', 'R1234ze(E)', 'R454B', 'R454C', 'R455A', 'R513A', 'R515B']) {
      const perMille = Math.round(findRefrigerant(name).hfoPercent * 10);
      for (const [index, band] of BANDS.entries()) {
        const grams = leastGrams(1_000_000 * 10 ** index, perMille);
        expect(
          [grams - 1, grams].map((each) => months(name, each, { region: 'NI' })),
          name,
        ).toEqual(band);
      }
      const sealed = leastGrams(2_000_000, perMille);
      expect([sealed - 1, sealed].map((each) => months(name, each, { region: 'NI', hermetic: true }))).toEqual([
        null,
        12,
      ]);
    }
  });

  test('in Northern Ireland the stricter column applies', () => {
    // 2.4 kg of R452A is 5.13 t with only 0.72 kg of HFO; 33 kg of R454B is 15.3 t with 10.3 kg of HFO.
    expect(months('R452A', 2400, { region: 'NI' })).toBe(12);
    expect([months('R454B', 33_000), months('R454B', 33_000, { region: 'NI' })]).toEqual([12, 6]);
  });

  test('R22 goes by weight, and leak detection does not lengthen it', () => {
    for (const [index, band] of BANDS.entries()) {
      const grams = 3000 * 10 ** index;
      expect([grams - 1, grams].map((each) => months('R22', each, { leakDetection: true }))).toEqual(band);
    }
    expect([5999, 6000].map((grams) => months('R22', grams, { hermetic: true }))).toEqual([null, 12]);
  });

  test('natural gases, and pure HFOs in Great Britain, have no interval at any size', () => {
    for (const name of ['R290', 'R600a', 'R717', 'R744']) expect(months(name, 9_000_000, { region: 'NI' })).toBeNull();
    expect(months('R1234ze', 9_000_000)).toBeNull();
  });

  test('more gas never lengthens the interval', () => {
    const options = fc.record({
      hermetic: fc.boolean(),
      leakDetection: fc.boolean(),
      region: fc.constantFrom('GB', 'NI'),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...REFRIGERANTS),
        fc.nat(400_000),
        fc.nat(400_000),
        options,
        ({ name }, grams, more, flags) => {
          expect(months(name, grams + more, flags) ?? Infinity).toBeLessThanOrEqual(
            months(name, grams, flags) ?? Infinity,
          );
        },
      ),
    );
  });
});

test('what is unknown stays unknown, and a listed gas ignores a typed GWP', () => {
  const input = { chargeGrams: 5000, hermetic: false, leakDetection: false, region: 'GB' as const };
  expect(fgasStatus({ ...input, refrigerant: 'R999X' })).toMatchObject({ gwp: null, tonnesCo2e: null });
  expect(fgasStatus({ ...input, refrigerant: 'R32', chargeGrams: null })).toMatchObject({ gwp: 675, tonnesCo2e: null });
  expect(fgasStatus({ ...input, refrigerant: 'R32', typedGwp: 1 }).gwp).toBe(675);
});

describe('spellings', () => {
  test.each([
    ['r-410a', 'R410A'],
    ['410 A', 'R410A'],
    ['R410', 'R410A'],
    ['Ｒ３２', 'R32'],
    ['HFC-32', 'R32'],
    ['R‑134A', 'R134a'],
    ['R507', 'R507A'],
    ['R1234ze', 'R1234ze(E)'],
    ['HFO-1234ze (E)', 'R1234ze(E)'],
    ['CO₂', 'R744'],
    ['R290 (propane)', 'R290'],
  ])('%s is %s', (text, name) => expect(findRefrigerant(text)?.name).toBe(name));

  test.each(['', 'R', 'R407', 'R454', 'R600', 'R1234ze(Z)', 'R410B', 'R3', 'constructor'])(
    '"%s" is not guessed at',
    (text) => expect(findRefrigerant(text)).toBeNull(),
  );

  test('each gas answers to its own name in any case, with any separators', () => {
    fc.assert(
      fc.property(fc.constantFrom(...REFRIGERANTS), fc.constantFrom('', ' ', '-'), fc.boolean(), (gas, gap, upper) => {
        const text = ` ${[...(upper ? gas.name.toUpperCase() : gas.name.toLowerCase())].join(gap)} `;
        expect(findRefrigerant(text)).toBe(gas);
      }),
    );
  });

  test('unlisted gases are compared by spelling', () => {
    expect([sameGas('R-999x', 'r999X'), sameGas('R999X', 'R999Y'), sameGas('co2', 'R744')]).toEqual([
      true,
      false,
      true,
    ]);
  });
});

test('weights print to the gram, and tonnes to two decimals', () => {
  expect([0, 800, 6000, 1250, 1305, 100_000, -500].map(formatKg)).toEqual([
    '0.0 kg',
    '0.8 kg',
    '6.0 kg',
    '1.25 kg',
    '1.305 kg',
    '100.0 kg',
    '−0.5 kg',
  ]);
  expect([52.2, 1.005, 0.675, 4.99032].map(formatTonnes)).toEqual(['52.20', '1.01', '0.68', '4.99']);
});
