import { describe, expect, test } from 'vitest';
import { actor } from '../../../test/certificates';
import { blankCertificate, blankComponent, blankGasLine } from '../blank';
import { fgasSummary } from './summary';
import { fgasWarnings } from './warnings';

function visit(type, { equipment = {}, leakCheck = {}, region = 'GB', ...rest } = {}) {
  const draft = blankCertificate(type, actor);
  return {
    ...draft,
    visitDate: '2027-08-31',
    site: { address: '', region },
    equipment: {
      ...draft.equipment,
      refrigerant: 'R410A',
      factoryChargeGrams: 11_000,
      additionalChargeGrams: 14_000,
      ...equipment,
    },
    leakCheck: { ...draft.leakCheck, ...leakCheck },
    ...rest,
  };
}

const added = (fields) => [{ ...blankGasLine('line', 'added'), grams: 1000, ...fields }];

describe('summary', () => {
  test('commissioning starts the leak checks, and the month clamps', () => {
    expect(fgasSummary(visit('commissioning'))).toEqual({
      gwp: 2088,
      totalChargeGrams: 25_000,
      tonnesCo2e: 52.2,
      leakCheckMonths: 6,
      nextLeakCheckOn: '2028-02-29',
      recheckOn: null,
    });
  });

  test('a service sets the next leak check only if it made one', () => {
    expect(fgasSummary(visit('serviceQuick'))).toMatchObject({ leakCheckMonths: 6, nextLeakCheckOn: null });
    expect(fgasSummary(visit('serviceQuick', { leakCheck: { result: 'noLeak' } })).nextLeakCheckOn).toBe('2028-02-29');
  });

  test('a repair is rechecked within a month, whatever the charge', () => {
    const equipment = { factoryChargeGrams: 900, additionalChargeGrams: null };
    const recheck = (fields) => fgasSummary(visit('serviceQuick', { equipment, ...fields })).recheckOn;
    expect(recheck({ leakCheck: { result: 'leakFound', repaired: true } })).toBe('2027-09-30');
    expect(recheck({ gasLines: added({ reason: 'leakRepair' }) })).toBe('2027-09-30');
    expect(recheck({ leakCheck: { result: 'leakFound' } })).toBeNull();
    expect(recheck({ leakCheck: { result: 'leakFound' }, gasLines: added({ reason: 'leakRepair' }) })).toBeNull();
  });

  test('a decommissioned system has no further dates', () => {
    const fields = { leakCheck: { result: 'leakFound', repaired: true }, decommissioned: { disposal: 'Reclaimed' } };
    expect(fgasSummary(visit('serviceFull', fields))).toMatchObject({ nextLeakCheckOn: null, recheckOn: null });
  });
});

describe('warnings', () => {
  const codes = (type, fields) => fgasWarnings(visit(type, fields)).map(({ code }) => code);
  const of = (refrigerant, factoryChargeGrams, rest = {}) => ({
    refrigerant,
    factoryChargeGrams,
    additionalChargeGrams: null,
    ...rest,
  });

  test('virgin high-GWP gas: from 40 t in Great Britain and at any size in Northern Ireland', () => {
    const gasLines = added({ origin: 'virgin' });
    expect(codes('serviceQuick', { gasLines, equipment: of('R404A', 10_198) })).toEqual([]);
    expect(codes('serviceQuick', { gasLines, equipment: of('R404A', 10_199) })).toEqual(['virginGas']);
    expect(codes('serviceQuick', { gasLines, equipment: of('R404A', 500), region: 'NI' })).toEqual(['virginGas']);
    expect(codes('serviceQuick', { gasLines: added({ origin: 'reclaimed' }), equipment: of('R404A', 50_000) })).toEqual(
      [],
    );
    expect(codes('serviceQuick', { gasLines })).toEqual([]);
  });

  test('R22 added, but not R22 recovered', () => {
    const equipment = of('r-22', 2000);
    expect(codes('serviceQuick', { equipment, gasLines: added({}) })).toEqual(['hcfcAdded']);
    expect(codes('serviceQuick', { equipment, gasLines: added({ direction: 'recovered' }) })).toEqual([]);
  });

  test('a new single split under 3 kg with a GWP of 750 or more', () => {
    expect(codes('commissioning', { equipment: of('R410A', 2999) })).toEqual(['singleSplit']);
    const multi = of('R410A', 2000, { indoorUnits: [blankComponent('a'), blankComponent('b')] });
    for (const equipment of [of('R410A', 3000), of('R32', 900), multi])
      expect(codes('commissioning', { equipment })).toEqual([]);
    expect(codes('serviceQuick', { equipment: of('R410A', 900) })).toEqual([]);
  });

  test('missing leak detection, an unrepaired leak, and charges that disagree', () => {
    expect(codes('serviceQuick', { equipment: of('R410A', 240_000) })).toEqual(['detection']);
    expect(codes('serviceQuick', { leakCheck: { result: 'leakFound' } })).toEqual(['leakUnrepaired']);
    expect(codes('serviceQuick', { leakCheck: { result: 'leakFound', repaired: true }, region: 'NI' })).toEqual([
      'recheckNi',
    ]);
    expect(codes('commissioning', { gasLines: added({ reason: 'installation' }) })).toEqual(['chargeDiffers']);
  });
});
