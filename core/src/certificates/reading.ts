import { FAHRENHEIT, formatNumber, QUANTITIES, type Quantity } from './quantities';

export type ParsedReading =
  { value: number; above?: true; error?: undefined } | { value?: undefined; above?: undefined; error: string };

const LONGEST = 40;
const FIGURE = /^([+-]?)\s*([\d.,][\d.,\s]*)(.*)$/;
const GROUPED = /^[1-9]\d{0,2}([,. ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

export function rangeProblem(value: number, quantity: Quantity): string | null {
  const { min, max, unit } = QUANTITIES[quantity];
  if (value >= min && value <= max) return null;
  return `Must be between ${formatNumber(min)} and ${formatNumber(max)} ${unit}`.trim();
}

/** The numbers that the digits could mean. "1,500" has two, and so has "1.500" where decimals are not expected. */
function meanings(digits: string, whole: boolean): number[] {
  const decimal = DECIMAL.test(digits) ? [Number(digits.replace(',', '.'))] : [];
  const separator = GROUPED.exec(digits)?.[1];
  if (separator === undefined) return decimal;
  const grouped = Number(digits.split(separator).join('').replace(',', '.'));
  if (decimal.length === 0) return separator === '.' && !digits.includes(',') ? [] : [grouped];
  if (separator === ',') return whole ? [grouped] : [...decimal, grouped];
  return whole ? [...decimal, grouped] : decimal;
}

/** "Deg C" and "ºC" are "°c", and "bar (g)" is "barg". */
function unitSpelling(typed: string): string {
  return typed
    .toLowerCase()
    .replace(/[ ()]|\.$/g, '')
    .replace(/^(?:[º˚]|deg(?:rees?)?)/, '°')
    .replace('µ', 'μ');
}

/**
 * Reads a figure as people type it: either decimal mark, any minus sign, grouped thousands, and a unit after it.
 * `assumedUnit` is the one that a bare figure is in, when that is not the quantity's own.
 */
export function parseReading(text: string, quantity: Quantity, assumedUnit?: string): ParsedReading {
  if (text.length > LONGEST) return { error: 'That is too long for a figure' };
  const clean = text
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[−–—‐‑‒]/g, '-')
    .replace('·', '.')
    .replace(/\s+/g, ' ')
    .trim();
  if (clean === '') return { error: 'Enter a figure' };

  const rule = QUANTITIES[quantity];
  const above = rule.overRange && clean.startsWith('>');
  const [, sign, digits = '', rest = ''] = FIGURE.exec(above ? clean.slice(1).trim() : clean) ?? [];
  const unit = unitSpelling(rest) || assumedUnit;
  if (digits && unit !== undefined && !Object.hasOwn(rule.typedUnits, unit)) {
    return { error: rule.unit ? `Enter a figure in ${rule.unit}` : 'Enter a figure only' };
  }
  const factor = unit === undefined ? 1 : (rule.typedUnits[unit] ?? 1);
  const zero = unit !== undefined && Object.hasOwn(FAHRENHEIT, unit) ? 32 : 0;
  // Grams are never typed with decimals, and Torr or hours often are.
  const whole = factor === 1 ? rule.whole === true : factor <= 0.01;
  const values = meanings(digits.trim(), whole).map(
    (meaning) => Number((((sign === '-' ? -meaning : meaning) - zero) * factor).toFixed(3)) + 0,
  );
  if (values[0] === undefined) return { error: 'That is not a number. Use one decimal point' };

  const [value, other] = values.filter((each) => rangeProblem(each, quantity) === null);
  if (value === undefined) return { error: rangeProblem(values[0], quantity) ?? '' };
  if (other !== undefined) return { error: `That could be ${value} or ${other}. Type the one you mean` };
  if (whole && factor === 1 && !Number.isInteger(value)) return { error: 'Enter a whole number' };
  return above ? { value, above } : { value };
}
