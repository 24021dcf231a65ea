export type MassUnit = 'kg' | 'g' | 'lb' | 'oz';

export interface Mass {
  kg: number;
  unit: MassUnit;
  /** The number as it was written. */
  figure: string;
}

const KG_IN: Readonly<Record<MassUnit, number>> = { kg: 1, g: 0.001, lb: 0.45359237, oz: 0.028349523125 };

const DIGIT = String.raw`[\dOoIl]`;
const NUMBER = String.raw`(?:\d \d{3}(?= ?[gG]\b)|${DIGIT}{1,4}(?: ?[.,·'] ?${DIGIT}{1,3})?|[.,]\d{1,3})`;
const UNITS: Readonly<Record<MassUnit, string>> = {
  kg: '[kK] ?[gGqQ9]s?|[kK][o6a]|kilos?|KGS',
  g: 'grams?|gr|[gGq]',
  lb: '[lLI1][bB][sS]?',
  oz: '[oO0][zZ][sS]?',
};
const UNIT = Object.values(UNITS).join('|');
// A capital may follow where spaces were lost: "2.3kgGWP".
const UNIT_END = '(?![a-z]|[A-Z]?\\d|-[A-Z\\d])';

const MASS = new RegExp(`(${NUMBER}) {0,2}[([]?(${UNIT})${UNIT_END}(?:\\.? ?(${NUMBER}) ?(?:${UNITS.oz})\\b)?`, 'y');
const BARE_UNIT = new RegExp(`(${UNIT})(?![A-Za-z]|-[A-Z\\d])`, 'y');
const NOT_A_MASS =
  /^(?:\.? ?(?:\/ ?|per )(?:m|ft|cm|h|min|s|met(?:re|er)|foot)[23]?\b| ?-?(?:of |eq\.? ?)?C[O0]2(?![ -]*eq\S* *[:=]? *\d))/i;
const THRESHOLD = /(?:\b(?:over|above|below|under|exceeds?|exceeding|than|up to)|[ a-z][<≤≥]| >) ?$/i;
const TONNES = new RegExp(
  `(${NUMBER}) ?(?:(?:t|T|tons?|tonnes?)(?: of)?[ .-]*(?:eq[ .]*)?C[O0o]2[ -]?(?:[eE][a-zA-Z]*)?|(?:t|tonnes?)\\b)`,
  'y',
);
const RATING = new RegExp(
  `(?:IP ?[X\\d][X\\d]|[13] ?(?:N|PH?|phase)? ?~|[13] ?(?:PH|phase)|${NUMBER}(?:[-/~]${NUMBER}){0,3} ?` +
    `(?:V(?:AC|DC)?|Hz|k?W|kVA|A|[MK]Pa|bar|psig?|dBA?|mm|m|ft|°C|BTU|rpm|kgf|litres?)(?:~|(?![a-z\\d]|-[a-z\\d])))`,
  'iy',
);

/** Three figures after the mark are thousands in grams ("1,050 g"), and decimals in anything else. */
export function readNumber(written: string, unit?: MassUnit): number {
  const figures = written.replace(/[Oo]/g, '0').replace(/[Il]/g, '1').replace(/ /g, '').replace(/[,·']/, '.');
  return Number(unit === 'g' ? figures.replace(/\.(?=\d{3}$)/, '') : figures);
}

export function toKg(written: string, unit: MassUnit): number {
  return readNumber(written, unit) * KG_IN[unit];
}

function unitOf(written: string): MassUnit {
  return (Object.keys(UNITS) as MassUnit[]).find((unit) => new RegExp(`^(?:${UNITS[unit]})$`).test(written)) ?? 'kg';
}

function matchAt(pattern: RegExp, line: string, start: number): RegExpExecArray | null {
  pattern.lastIndex = start;
  return pattern.exec(line);
}

export type Quantity = { end: number } & (
  ({ kind: 'mass' } & Mass) | { kind: 'tonnes'; figure: string } | { kind: 'rating' }
);

/** A figure with its unit. A rate ("20 g/m"), a threshold ("over 1.84 kg") or a pressure in kg/cm² is a rating, not a mass. */
export function quantityAt(line: string, start: number): Quantity | null {
  const [mass, figure = '', written = '', ounces] = matchAt(MASS, line, start) ?? [];
  if (mass && /\d/.test(figure)) {
    const end = start + mass.length;
    const notMass = NOT_A_MASS.exec(line.slice(end))?.[0];
    if (notMass || THRESHOLD.test(line.slice(Math.max(0, start - 12), start)))
      return { kind: 'rating', end: end + (notMass?.length ?? 0) };
    const unit = unitOf(written);
    return { kind: 'mass', end, unit, figure, kg: toKg(figure, unit) + (ounces ? toKg(ounces, 'oz') : 0) };
  }
  const [tonnes, amount = ''] = matchAt(TONNES, line, start) ?? [];
  if (tonnes && /\d/.test(amount)) return { kind: 'tonnes', end: start + tonnes.length, figure: amount };
  const rating = matchAt(RATING, line, start)?.[0];
  return rating && /\d/.test(rating) ? { kind: 'rating', end: start + rating.length } : null;
}

/** A unit of mass that stands before its figure or in a label: "Charge (kg)". `unit` is null for a rate. */
export function unitAt(line: string, start: number): { unit: MassUnit | null; end: number } | null {
  const written = matchAt(BARE_UNIT, line, start)?.[0];
  if (!written || !/^(?:k[gq]s?|g|gr|lbs?|oz)$/i.test(written)) return null;
  const end = start + written.length;
  if (written === 'G' ? line[start - 1] !== '(' : /^\d+[A-Z]/.test(line.slice(end))) return null;
  const rate = NOT_A_MASS.exec(line.slice(end))?.[0];
  return rate ? { unit: null, end: end + rate.length } : { unit: unitOf(written), end };
}
