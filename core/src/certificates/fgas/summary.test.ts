import { describe, expect, test } from 'vitest';
import { actor } from '../../../test/certificates';
import { blankCertificate, blankComponent, blankGasLine } from '../blank';
import { coverWording } from '../wording/cover';
import { leakCheckNeed, needText } from './duty';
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
  test('a check at commissioning starts the interval, and the month clamps', () => {
    expect(fgasSummary(visit('commissioning', { leakCheck: { result: 'noLeak' } }))).toEqual({
      gwp: 2088,
      totalChargeGrams: 25_000,
      tonnesCo2e: 52.2,
      leakCheckMonths: 6,
      nextLeakCheckOn: '2028-02-29',
      recheckOn: null,
    });
  });

  test('commissioning with no result is no check, and its cover says so', () => {
    const unchecked = visit('commissioning');
    const fgas = fgasSummary(unchecked);
    const { glance, notices } = coverWording(unchecked, fgas);
    expect([fgas.nextLeakCheckOn, glance[2].value]).toEqual([null, 'Due now']);
    expect(notices).toMatchObject([{ key: 'noLeakCheck', text: expect.stringContaining('due now') }]);
  });

  test('the cover asks for a recheck by law only where leak checks are needed', () => {
    const notice = (factoryChargeGrams) => {
      const repair = visit('serviceQuick', {
        equipment: { factoryChargeGrams, additionalChargeGrams: null },
        leakCheck: { result: 'leakFound', repaired: true },
      });
      return coverWording(repair, fgasSummary(repair)).notices.at(-1).text;
    };
    expect(notice(900)).toContain('good practice');
    for (const grams of [7000, null]) expect(notice(grams)).toContain('must be rechecked');
  });

  test.each([
    ['R410A', null, null, 'GB', 'Charge not recorded'],
    ['R410A', 0, null, 'GB', 'Charge not recorded'],
    ['', null, null, 'GB', 'Charge not recorded'],
    ['R999', 7000, null, 'GB', 'Gas or its GWP not recorded'],
    ['R290', null, null, 'NI', 'No set interval'],
    ['R1234ze', null, null, 'GB', 'No set interval'],
    ['R1234ze', null, null, 'NI', 'Charge not recorded'],
    ['R410A', 7000, 20_000, 'GB', 'Every 6 months'],
  ])('%s, %s g and %s g in %s: %s', (refrigerant, factoryChargeGrams, additionalChargeGrams, region, text) => {
    const { equipment } = visit('serviceQuick', {
      equipment: { refrigerant, factoryChargeGrams, additionalChargeGrams },
    });
    expect(needText(leakCheckNeed(equipment, region))).toBe(text);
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

  test('Northern Ireland bars self-contained units from 2027 and splits from 2029', () => {
    const barred = (visitDate, equipment, region = 'NI') =>
      fgasWarnings(visit('commissioning', { visitDate, equipment, region })).find(({ code }) => code === 'niMarket')
        ?.message;
    const sealed = of('R32', 900, { hermetic: true });
    expect(barred('2027-01-01', sealed)).toContain('50 kW');
    expect(barred('2029-01-01', of('R32', 900))).toContain('12 kW');
    expect(barred('2029-01-01', of('R410A', 9000))).toContain('any size');
    expect([
      barred('2026-12-31', sealed),
      barred('2027-01-01', sealed, 'GB'),
      barred('2028-12-31', of('R32', 900)),
      barred('2029-01-01', of('R454C', 900)),
    ]).toEqual(Array(4).fill(undefined));
  });

  test('an R22 leak has 14 days in Great Britain', () => {
    const [{ message }] = fgasWarnings(
      visit('serviceQuick', { equipment: of('R22', 4000), leakCheck: { result: 'leakFound' } }),
    );
    expect(message).toContain('within 14 days');
  });

  test('leak detection, and an unrepaired leak', () => {
    expect(codes('serviceQuick', { equipment: of('R410A', 240_000) })).toEqual(['detection']);
    expect(codes('serviceQuick', { leakCheck: { result: 'leakFound' } })).toEqual(['leakUnrepaired']);
    expect(codes('serviceQuick', { leakCheck: { result: 'leakFound', repaired: true }, region: 'NI' })).toEqual([
      'recheckNi',
    ]);
    expect(codes('serviceQuick', { equipment: of('R410A', 240_000, { leakDetection: true }) })).toEqual(['detection']);
  });
});
