import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testCases } from '../../../test/cases';
import { additionalCharge } from './additionalCharge';
import { pipeSizeLabel } from './pipeSizes';
import { correctedChange, expectedStandingBar } from './pressure';
import { leastFloorAreaM2, roomAdvice } from './roomSize';
import { saturationC, subcoolK, superheatK } from './saturation';
import { SATURATION_BAR } from './saturationTable';

testCases('commissioning', ['expectedStandingBar', 'saturationC']);

const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('standing pressure', () => {
  test('cooling and warming again returns to the start', () => {
    fc.assert(
      fc.property(between(0, 60), between(-40, 80), between(-40, 80), (bar, from, to) => {
        expect(expectedStandingBar(expectedStandingBar(bar, from, to), to, from)).toBeCloseTo(bar, 8);
      }),
    );
  });

  test('an unchanged gauge on a warming day shows as a loss', () => {
    const run = { testBar: 40, endBar: null, dropBar: 0, startC: 8, endC: 18 };
    expect(correctedChange(run).changeBar).toBeCloseTo(-1.46, 2);
    expect(correctedChange({ ...run, endC: null })).toBeNull();
  });
});

describe('saturation', () => {
  // CoolProp's absolute pressures at temperatures that fall between the table's steps.
  test.each([
    ['R32', 47, 29.2965, 29.2965],
    ['R410A', 3, 8.8008, 8.7722],
    ['R407C', -13, 3.6354, 2.8483],
    ['R407C', 42, 18.3581, 16.236],
    ['R134a', -32, 0.7666, 0.7666],
    ['R454C', 58, 25.701, 22.6106],
    ['R1234ze(E)', -2, 2.0105, 2.0105],
    ['R744', 28, 68.9182, 68.9182],
  ])('%s at %d °C', (gas, celsius, bubbleBar, dewBar) => {
    expect(saturationC(gas, bubbleBar - 1.01325).bubble).toBeCloseTo(celsius, 1);
    expect(saturationC(gas, dewBar - 1.01325).dew).toBeCloseTo(celsius, 1);
  });

  test('temperature rises with pressure, and dew is never below bubble', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(SATURATION_BAR)),
        between(0, 9),
        between(0.01, 5),
        (gas, bar, more) => {
          const [low, high] = [saturationC(gas, bar), saturationC(gas, bar + more)];
          fc.pre(low !== null && high !== null);
          expect(high.bubble).toBeGreaterThan(low.bubble);
          expect(low.dew).toBeGreaterThanOrEqual(low.bubble - 0.001);
        },
      ),
    );
  });

  test('nothing is guessed outside the table', () => {
    for (const [gas, bar] of [
      ['R744', 2],
      ['R32', -1],
      ['R32', NaN],
      ['R717', 5],
      ['unknown', 5],
    ])
      expect(saturationC(gas, bar)).toBeNull();
  });

  test('superheat uses the dew point and subcooling the bubble point, unless a figure is typed', () => {
    expect(superheatK('R407C', { superheatK: null, suctionBar: 4.5, suctionPipeC: 11 })).toBeCloseTo(5.8, 0);
    expect(subcoolK('R407C', { subcoolK: null, dischargeBar: 4.5, liquidPipeC: -5 })).toBeCloseTo(4.1, 0);
    expect(superheatK('R32', { superheatK: 0, suctionBar: 8.5, suctionPipeC: 11 })).toBe(0);
    expect(subcoolK('R32', { subcoolK: null, dischargeBar: null, liquidPipeC: 30 })).toBeNull();
  });
});

describe('additional charge', () => {
  const run = (lengthM, gramsPerMetre, liquidMm = null) => ({ id: '', liquidMm, gasMm: null, lengthM, gramsPerMetre });
  const split = (runs, prechargedM) => additionalCharge({ method: 'split', runs, prechargedM, allowanceGrams: null });
  const vrf = (runs, allowanceGrams) => additionalCharge({ method: 'vrf', runs, prechargedM: null, allowanceGrams });

  test('a split is charged only beyond its pre-charged length', () => {
    expect(split([run(12.3, 20)], 10)).toEqual({ grams: 46, working: ['(12.3 m − 10 m pre-charged) × 20 g/m = 46 g'] });
    fc.assert(
      fc.property(fc.nat(900), fc.nat(50), fc.nat(80), (decimetres, precharged, rate) => {
        const exact = Math.floor((Math.max(0, decimetres - precharged * 10) * rate + 5) / 10);
        expect(split([run(decimetres / 10, rate)], precharged).grams).toBe(exact);
      }),
    );
  });

  test('a multi-split adds its runs, and needs the rate only once', () => {
    expect(split([run(15, 20), run(12.5, null), run(8, null), run(null, null)], 30)).toEqual({
      grams: 110,
      working: ['15 m + 12.5 m + 8 m = 35.5 m', '(35.5 m − 30 m pre-charged) × 20 g/m = 110 g'],
    });
  });

  test('a multi-split with two rates gets no figure, since only its manual says which pipe is pre-charged', () => {
    expect(split([run(25, 20), run(15, 40)], 30)).toBeNull();
    expect(split([run(25, 20), run(15, 40), run(5, null)], 30)).toBeNull();
  });

  test('a VRF sums its sizes and the allowance, and never goes below zero', () => {
    expect(vrf([run(40, 120, 12.7), run(30, 59, 9.52)], -500)).toEqual({
      grams: 6070,
      working: [
        '1/2" (12.70 mm): 40 m × 120 g/m = 4800 g',
        '3/8" (9.52 mm): 30 m × 59 g/m = 1770 g',
        "Maker's allowance: −500 g",
        'Total: 6.07 kg',
      ],
    });
    expect(vrf([run(5, 22)], -500).grams).toBe(0);
  });

  test('a part sum is never given as the answer', () => {
    expect(vrf([run(40, 120), run(30, null)], 0)).toBeNull();
    expect(split([run(15, 20)], null)).toBeNull();
    expect(split([], 10)).toBeNull();
  });

  test('pipe sizes show inches beside millimetres', () => {
    expect([6.35, 9.5, 28.58, 8].map(pipeSizeLabel)).toEqual([
      '1/4" (6.35 mm)',
      '3/8" (9.52 mm)',
      '1 1/8" (28.58 mm)',
      '8 mm',
    ]);
  });
});

describe('room size', () => {
  const room = { smallestRoomM2: 9, roomHeightM: 2.4, mounting: 'wall' as const };

  test('R32 needs a floor area above 1.84 kg', () => {
    expect(
      (['floor', 'wall', 'ceiling'] as const).map((mounting) => leastFloorAreaM2(1.84, mounting).toFixed(2)),
    ).toEqual(['28.81', '3.20', '2.14']);
    const floor = { ...room, mounting: 'floor' as const };
    expect([1840, 1841].map((grams) => roomAdvice('R32', grams, floor).fits)).toEqual([true, false]);
    expect(roomAdvice('R32', 3000, room).fits).toBe(true);
    expect(roomAdvice('R32', 3000, { ...room, mounting: null }).fits).toBeNull();
  });

  test('an A1 gas is held to its practical limit, and other gases get no advice', () => {
    expect([9504, 9505].map((grams) => roomAdvice('R410A', grams, room).fits)).toEqual([true, false]);
    expect(roomAdvice('R290', 900, room)).toBeNull();
  });
});
