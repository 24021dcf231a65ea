import type { FigureField } from './fields';
import { valueAt, withValue } from './paths';
import { formatFigure, formatNumber, MICRONS_IN, QUANTITIES } from './quantities';
import { parseReading, type ParsedReading } from './reading';
import type { Certificate, Reading } from './records';

const GAUGE_UNITS = { microns: 'microns', torr: 'Torr', mbar: 'mbar' };

const storedPerUnit = ({ quantity }: FigureField): number => (QUANTITIES[quantity].unit === 'kg' ? 1000 : 1);

const overRangeMark = (certificate: Certificate, { overRangePath }: FigureField): string =>
  overRangePath && valueAt(certificate, overRangePath) ? '>' : '';

/** The unit that stands beside the field. */
export function unitOf({ quantity, typedIn }: FigureField): string {
  return typedIn ? GAUGE_UNITS[typedIn] : QUANTITIES[quantity].unit;
}

/** The stored figure, in its quantity's own unit. */
export function figureOf(certificate: Certificate, field: FigureField): Reading {
  const stored = valueAt(certificate, field.path);
  return stored === null ? null : stored / storedPerUnit(field);
}

/** A stored figure as it would be typed. */
export function typeable(field: FigureField, stored: number): string {
  const { typedIn = 'microns', quantity } = field;
  const decimals = QUANTITIES[quantity].whole && typedIn === 'microns' ? 0 : 3;
  return String(Number((stored / storedPerUnit(field) / MICRONS_IN[typedIn]).toFixed(decimals)));
}

/** What the field's box shows. */
export function typedText(certificate: Certificate, field: FigureField): string {
  const stored = valueAt(certificate, field.path);
  const fromStored = stored === null ? '' : overRangeMark(certificate, field) + typeable(field, stored);
  return certificate.typed[field.path] ?? fromStored;
}

/** The figure in a duration's box, in each unit that it may mean. A phone's keypad has no letters to say which. */
export function durationChoices(text: string): { options: string[]; chosen: string } | null {
  const [, figure, unit = 'min'] = /^\s*(\d[\d.,]*)\s*(min|h)?\s*$/.exec(text) ?? [];
  return figure ? { options: [`${figure} min`, `${figure} h`], chosen: `${figure} ${unit}` } : null;
}

export function readTyped(field: FigureField, text: string): ParsedReading {
  return parseReading(text, field.quantity, field.typedIn);
}

/** Keeps the text as typed. The figure is null until the text makes one. */
export function withTypedFigure(certificate: Certificate, field: FigureField, text: string): Certificate {
  const { value, above = false } = readTyped(field, text);
  const perUnit = storedPerUnit(field);
  const stored = value === undefined ? null : perUnit === 1 ? value : Math.round(value * perUnit);
  const next = withValue({ ...certificate, typed: { ...certificate.typed, [field.path]: text } }, field.path, stored);
  return field.overRangePath ? withValue(next, field.overRangePath, above) : next;
}

/** "41.5 bar", ">999 MΩ", "1,440 min (24 h)", "2 Torr (2,000 microns)". Blank when it was not taken. */
export function printedFigure(certificate: Certificate, field: FigureField): string {
  const value = figureOf(certificate, field);
  if (value === null) return '';
  const { quantity, typedIn = 'microns' } = field;
  const own = overRangeMark(certificate, field) + formatFigure(value, quantity);
  if (typedIn !== 'microns') return `${formatNumber(value / MICRONS_IN[typedIn])} ${unitOf(field)} (${own})`;
  return quantity === 'minutes' && value >= 120 && value % 30 === 0 ? `${own} (${value / 60} h)` : own;
}
