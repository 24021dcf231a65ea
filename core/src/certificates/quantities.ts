import { formatKg } from './fgas/format';

export type Quantity =
  | 'bar'
  | 'strengthBar'
  | 'microns'
  | 'celsius'
  | 'hotCelsius'
  | 'kelvin'
  | 'kg'
  | 'allowanceKg'
  | 'gramsPerMetre'
  | 'minutes'
  | 'metres'
  | 'squareMetres'
  | 'mm'
  | 'volts'
  | 'amps'
  | 'megohms'
  | 'ohms'
  | 'milliamps'
  | 'squareMm'
  | 'kw'
  | 'airflow'
  | 'hours'
  | 'years'
  | 'gwp'
  | 'count'
  | 'stockLevel';

export interface QuantityRule {
  unit: string;
  /** A figure outside these blocks submit. */
  min: number;
  max: number;
  /** Typed without decimals, so a comma in it groups thousands. */
  whole?: boolean;
  /** Units that may be typed after the figure, in lower case without spaces or brackets, and what each is worth in `unit`. */
  typedUnits: Record<string, number>;
  /** A meter may read over its range, as in ">999". */
  overRange?: boolean;
}

const worth = (factor: number, ...names: string[]): Record<string, number> =>
  Object.fromEntries(names.map((name) => [name, factor]));

export const MICRONS_IN = { microns: 1, torr: 1000, mbar: 1000 / 1.33322 } as const;

const PRESSURE_UNITS = {
  ...worth(1, 'bar', 'barg', 'bars', 'bargauge'),
  ...worth(0.0689476, 'psi', 'psig'),
  mpa: 10,
  kpa: 0.01,
};
const MASS_UNITS = {
  ...worth(1, 'kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'),
  ...worth(0.001, 'g', 'gm', 'gram', 'grams'),
  ...worth(0.45359237, 'lb', 'lbs'),
  oz: 0.45359237 / 16,
};
const CELSIUS_UNITS = worth(1, '°c', 'c', '°', '℃', 'celsius', '°celsius');

/** The one unit whose zero is not that of its quantity. */
export const FAHRENHEIT = worth(5 / 9, '°f', 'f', '℉', 'fahrenheit', '°fahrenheit');

export const QUANTITIES: Record<Quantity, QuantityRule> = {
  bar: { unit: 'bar', min: 0, max: 60, typedUnits: PRESSURE_UNITS },
  // A strength test is a multiple of the plate's pressure, so it may pass 60 bar. The limit only stops nonsense.
  strengthBar: { unit: 'bar', min: 0, max: 999, typedUnits: PRESSURE_UNITS },
  microns: {
    unit: 'microns',
    min: 0,
    max: 25_000,
    whole: true,
    typedUnits: {
      ...MICRONS_IN,
      ...worth(1, 'micron', 'mic', 'μ', 'μm', 'um', 'μmhg', 'mtorr', 'millitorr'),
      ...worth(MICRONS_IN.mbar, 'mb', 'millibar', 'hpa'),
      mmhg: 1000,
      pa: MICRONS_IN.mbar / 100,
    },
  },
  celsius: { unit: '°C', min: -40, max: 80, typedUnits: { ...CELSIUS_UNITS, ...FAHRENHEIT } },
  hotCelsius: { unit: '°C', min: -40, max: 160, typedUnits: { ...CELSIUS_UNITS, ...FAHRENHEIT } },
  kelvin: { unit: 'K', min: -40, max: 80, typedUnits: { ...CELSIUS_UNITS, ...worth(1, 'k', '°k', 'kelvin') } },
  kg: { unit: 'kg', min: 0, max: 999, typedUnits: MASS_UNITS },
  allowanceKg: { unit: 'kg', min: -99, max: 99, typedUnits: MASS_UNITS },
  gramsPerMetre: { unit: 'g/m', min: 0, max: 2000, typedUnits: { 'g/m': 1, g: 1, 'kg/m': 1000 } },
  minutes: {
    unit: 'min',
    min: 0,
    max: 100_000,
    whole: true,
    typedUnits: {
      ...worth(1, 'min', 'mins', 'minute', 'minutes', 'm'),
      ...worth(60, 'h', 'hr', 'hrs', 'hour', 'hours'),
      ...worth(1440, 'd', 'day', 'days'),
    },
  },
  metres: {
    unit: 'm',
    min: 0,
    max: 2000,
    typedUnits: { ...worth(1, 'm', 'metre', 'metres', 'meter', 'meters'), cm: 0.01, ft: 0.3048 },
  },
  squareMetres: { unit: 'm²', min: 0, max: 100_000, typedUnits: worth(1, 'm²', 'm2', 'sqm') },
  mm: { unit: 'mm', min: 1, max: 200, typedUnits: { mm: 1 } },
  volts: { unit: 'V', min: 0, max: 1000, typedUnits: worth(1, 'v', 'vac', 'volt', 'volts') },
  amps: { unit: 'A', min: 0, max: 999, typedUnits: worth(1, 'a', 'amp', 'amps') },
  megohms: {
    unit: 'MΩ',
    min: 0,
    max: 100_000,
    overRange: true,
    typedUnits: { ...worth(1, 'mω', 'm', 'mohm', 'mohms', 'meg', 'megohm', 'megohms'), gω: 1000 },
  },
  ohms: { unit: 'Ω', min: 0, max: 999, typedUnits: worth(1, 'ω', 'ohm', 'ohms') },
  milliamps: { unit: 'mA', min: 1, max: 3000, whole: true, typedUnits: { ma: 1, a: 1000 } },
  squareMm: { unit: 'mm²', min: 0.1, max: 400, typedUnits: worth(1, 'mm²', 'mm2', 'mm', 'sqmm') },
  kw: { unit: 'kW', min: 0.1, max: 999, typedUnits: { kw: 1, w: 0.001 } },
  airflow: {
    unit: 'm³/h',
    min: 0,
    max: 50_000,
    whole: true,
    typedUnits: { ...worth(1, 'm³/h', 'm3/h'), ...worth(60, 'm³/min', 'm3/min'), 'l/s': 3.6 },
  },
  hours: {
    unit: 'h',
    min: 0,
    max: 9999,
    typedUnits: { ...worth(1, 'h', 'hr', 'hrs', 'hour', 'hours'), ...worth(24, 'd', 'day', 'days') },
  },
  years: { unit: 'years', min: 0, max: 30, typedUnits: worth(1, 'y', 'yr', 'yrs', 'year', 'years') },
  gwp: { unit: '', min: 0, max: 30_000, typedUnits: {} },
  count: { unit: '', min: 1, max: 9999, whole: true, typedUnits: {} },
  stockLevel: { unit: '', min: 0, max: 99_999, whole: true, typedUnits: {} },
};

/** "1,440", "41.5", "−2". Up to `most` decimals, and at least `least`. */
export function formatNumber(value: number, most: number = 3, least: number = 0): string {
  const [whole = '', decimals = ''] = Math.abs(value).toFixed(most).split('.');
  const fraction = decimals.replace(/0+$/, '').padEnd(least, '0');
  const sign = value < 0 && /[1-9]/.test(whole + fraction) ? '−' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction && `.${fraction}`);
}

/** A figure with its unit: "41.5 bar", "0.76 kg". */
export function formatFigure(value: number, quantity: Quantity): string {
  const { unit, whole } = QUANTITIES[quantity];
  return unit === 'kg' ? formatKg(Math.round(value * 1000)) : `${formatNumber(value, whole ? 0 : 3)} ${unit}`.trim();
}
