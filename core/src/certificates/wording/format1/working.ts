import { SATURATION_BAR } from '../../fgas/saturationTable';
import type { Fact } from '../schema';
import type { Body, Figure, PressureRun, Running } from './body';
import { date, figure, fixed, kg, pipeSize, tonnes } from './formats';
import { GASES } from './gases';

const ATMOSPHERE_BAR = 1.01325;
const ZERO_C = 273.15;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const exact = (value: number): number => Number(value.toFixed(6));

const chargeOf = ({ factoryChargeGrams, additionalChargeGrams }: Body['equipment']): Figure =>
  factoryChargeGrams === null ? null : factoryChargeGrams + (additionalChargeGrams ?? 0);

export function calculatedCharge({ method, runs, prechargedM, allowanceGrams }: Body['pipework']): Fact[] {
  const shared = method === 'split' ? runs.find((run) => run.gramsPerMetre !== null)?.gramsPerMetre : null;
  const measured = runs
    .filter((run) => run.lengthM !== null || run.gramsPerMetre !== null)
    .map((run) => ({ mm: run.liquidMm, metres: run.lengthM ?? NaN, rate: run.gramsPerMetre ?? shared ?? NaN }));
  const [first] = measured;
  if (!first || measured.some(({ metres, rate }) => Number.isNaN(metres * rate))) return [];
  const calculated = (grams: number, working: string[]): Fact[] => [{ label: 'Calculated', value: kg(grams), working }];

  if (method === 'vrf') {
    const allowance = allowanceGrams ?? 0;
    const total = Math.round(exact(sum(measured.map(({ metres, rate }) => exact(metres * rate))) + allowance));
    return calculated(Math.max(0, total), [
      ...measured.map(({ mm, metres, rate }) => {
        const size = mm === null ? '' : `${pipeSize(mm, 0.06) ?? `${mm} mm`}: `;
        return `${size}${metres} m × ${rate} g/m = ${exact(metres * rate)} g`;
      }),
      ...(allowance ? [`Maker's allowance: ${allowance < 0 ? '−' : '+'}${Math.abs(allowance)} g`] : []),
      total < 0 ? 'The total is below zero, so nothing is added' : `Total: ${kg(total)}`,
    ]);
  }
  if (prechargedM === null || measured.some(({ rate }) => rate !== first.rate)) return [];
  const length = exact(sum(measured.map(({ metres }) => metres)));
  const grams = Math.round(exact(Math.max(0, length - prechargedM) * first.rate));
  return calculated(grams, [
    ...(measured.length > 1 ? [`${measured.map(({ metres }) => `${metres} m`).join(' + ')} = ${length} m`] : []),
    length > prechargedM
      ? `(${length} m − ${prechargedM} m pre-charged) × ${first.rate} g/m = ${grams} g`
      : `${length} m is within the ${prechargedM} m pre-charged length, so nothing is added`,
  ]);
}

export function roomSize({ equipment, pipework: { smallestRoomM2: area, roomHeightM, mounting } }: Body): Fact[] {
  const grams = chargeOf(equipment);
  if (grams === null || (area === null && mounting === null)) return [];
  const advice = (message: string, fits?: boolean): Fact[] => {
    const value = fits === undefined ? 'Not checked' : fits ? 'Large enough' : 'Too small';
    return [{ label: 'Room size (advice only)', value, working: [message], alert: fits === false }];
  };
  if (equipment.refrigerant === 'R32') {
    if (grams / 1000 <= 1.84) return advice('Up to 1.84 kg of R32 needs no least floor area.', true);
    if (!mounting) return advice('Above 1.84 kg, R32 needs a least floor area, which depends on the mounting.');
    const least = (grams / 1000 / (2.5 * 0.307 ** 1.25 * { floor: 0.6, wall: 1.8, ceiling: 2.2 }[mounting])) ** 2;
    const needs = `${kg(grams)} of R32 with a ${mounting}-mounted unit needs at least ${least.toFixed(2)} m² of floor.`;
    return area === null ? advice(needs) : advice(`${needs} The smallest room has ${area} m².`, area >= least);
  }
  const limit = GASES.get(equipment.refrigerant)?.[4];
  if (limit === undefined) return [];
  const least = grams / 1000 / limit;
  const needs = `At the practical limit of ${limit} kg/m³, ${kg(grams)} needs a room of at least ${least.toFixed(1)} m³.`;
  if (area === null || roomHeightM === null) return advice(needs);
  const room = area * roomHeightM;
  return advice(`${needs} The smallest room has ${room.toFixed(1)} m³.`, room >= least - 1e-9);
}

export function correctedChange({ testBar, dropBar, endBar, startC, endC }: PressureRun): Fact[] {
  if (testBar === null || startC === null || endC === null || (endBar ?? dropBar) === null) return [];
  const expected = ((testBar + ATMOSPHERE_BAR) * (endC + ZERO_C)) / (startC + ZERO_C) - ATMOSPHERE_BAR;
  const change = (endBar ?? testBar - (dropBar ?? 0)) - expected;
  const bar = (value: number): string => fixed(value, 'bar', 2);
  const working = [
    `A tight system at ${bar(testBar)} and ${figure(startC, '°C')} shows ${bar(expected)} at ${figure(endC, '°C')}`,
    `${bar(expected + change)} read − ${bar(expected)} expected`,
  ];
  const value = (change >= 0.005 ? '+' : '') + bar(change);
  return [{ label: 'Change corrected for temperature', value, working, alert: change < -0.1 }];
}

/** The table runs from −50 °C in steps of five degrees. */
function saturation(gas: string, gauge: Figure): { bubble: number; dew: number } | null {
  const columns = GASES.has(gas) && SATURATION_BAR[gas];
  if (!columns || gauge === null) return null;
  const bar = gauge + ATMOSPHERE_BAR;
  const [bubble = NaN, dew = NaN] = [columns.bubble, columns.dew ?? columns.bubble].map((column) => {
    const step = column.findIndex((low, n) => bar >= low - 1e-9 && bar <= (column[n + 1] ?? NaN) + 1e-9);
    const [low, high, lowK] = [column[step] ?? NaN, column[step + 1] ?? NaN, -50 + step * 5 + ZERO_C];
    const share = Math.log(bar / low) / Math.log(high / low);
    return 1 / ((1 - share) / lowK + share / (lowK + 5)) - ZERO_C;
  });
  return Number.isNaN(bubble + dew) ? null : { bubble, dew };
}

export function superheatAndSubcooling(gas: string, data: Running): Fact[] {
  const difference = (label: string, warm: number, warmName: string, cool: number, coolName: string): Fact => {
    const kelvin = Math.round((warm - cool) * 10) / 10;
    const working = [`${fixed(warm, '°C', 1)} ${warmName} − ${fixed(cool, '°C', 1)} ${coolName}`];
    return { label, value: fixed(kelvin, 'K', 1), working, alert: kelvin < 0 };
  };
  const { suctionPipeC, liquidPipeC } = data;
  const low = data.superheatK === null && saturation(gas, data.suctionBar);
  const high = data.subcoolK === null && saturation(gas, data.dischargeBar);
  return [
    ...(low && suctionPipeC !== null ? [difference('Superheat', suctionPipeC, 'pipe', low.dew, 'dew point')] : []),
    ...(high && liquidPipeC !== null
      ? [difference('Subcooling', high.bubble, 'bubble point', liquidPipeC, 'pipe')]
      : []),
  ];
}

function leakChecks(equipment: Body['equipment'], region: Body['site']['region']): { co2e: Figure; months: number } {
  const [family = 'HFC', gb, ni, hfoPercent = 0] = GASES.get(equipment.refrigerant) ?? [];
  const [gwp, grams] = [(region === 'NI' ? ni : gb) ?? equipment.typedGwp, chargeOf(equipment)];
  if (gwp === null || grams === null) return { co2e: null, months: Infinity };
  const co2e = (grams * gwp) / 1_000_000;
  const doubled = equipment.leakDetection ? 2 : 1;
  // Each scale's intervals are 12, 6 and 3 months, from its threshold and from 10 and 100 times that.
  const scales = [
    { amount: family === 'HFC' ? co2e : 0, from: 5, factor: doubled },
    { amount: region === 'NI' ? (grams * hfoPercent) / 100_000 : 0, from: 1, factor: doubled },
    { amount: family === 'HCFC' ? grams / 1000 : 0, from: 3, factor: 1 },
  ];
  const exempt = equipment.hermetic && scales.every(({ amount, from }) => amount < 2 * from);
  const intervals = scales.map(
    ({ amount, from, factor }) =>
      factor * (amount >= 100 * from ? 3 : amount >= 10 * from ? 6 : amount >= from ? 12 : Infinity),
  );
  return { co2e, months: exempt ? Infinity : Math.min(...intervals) };
}

function intervalReasons({ equipment, site: { region } }: Body): string[] {
  const { co2e, months } = leakChecks(equipment, region);
  if (co2e === null) return [];
  const [family, , , hfoPercent = 0] = GASES.get(equipment.refrigerant) ?? [];
  const hfoGrams = Math.round(((chargeOf(equipment) ?? 0) * hfoPercent) / 100);
  const limit = [500, 50, 5, 10].find((from) => co2e < from && Number(tonnes(co2e)) === from);
  return [
    family === 'HCFC' && `${equipment.refrigerant} goes by weight`,
    hfoGrams > 0 &&
      leakChecks(equipment, 'GB').months !== months &&
      `Northern Ireland counts its ${kg(hfoGrams)} of HFO`,
    leakChecks({ ...equipment, hermetic: false }, region).months !== months && 'Exempt as hermetically sealed',
    leakChecks({ ...equipment, leakDetection: false }, region).months !== months && 'Doubled by fixed leak detection',
    limit !== undefined && `Under ${limit} t before rounding`,
  ].filter((reason) => reason !== false);
}

/** A blank value is left for the section to drop. */
export function fgasFigures(body: Body): Fact[] {
  const { factoryChargeGrams: factory, additionalChargeGrams: added } = body.equipment;
  const { gwp, totalChargeGrams, tonnesCo2e, leakCheckMonths, nextLeakCheckOn, recheckOn } = body.snapshot.fgas;
  const total = kg(totalChargeGrams);
  const interval = leakCheckMonths === null ? 'No set interval' : `Every ${leakCheckMonths} months`;
  return [
    { label: 'Total charge', value: total, working: added ? [`${kg(factory)} factory + ${kg(added)} added`] : [] },
    { label: 'GWP', value: String(gwp ?? '') },
    ...(tonnesCo2e === null
      ? []
      : [
          { label: 'CO₂ equivalent', value: `${tonnes(tonnesCo2e)} t`, working: [`${total} × ${gwp} ÷ 1,000`] },
          { label: 'Leak checks', value: interval, working: intervalReasons(body) },
        ]),
    { label: 'Next leak check', value: date(nextLeakCheckOn) },
    { label: 'Recheck of the repair by', value: date(recheckOn), alert: true },
  ];
}
