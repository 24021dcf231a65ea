import { formatKg } from '../certificates/fgas/format';
import { refrigerantName } from '../certificates/fgas/refrigerants';
import type { Id } from '../records/common';
import { same } from '../records/merging';
import { oneLine, unitName } from '../reminders/wording';
import { searchKey } from '../text/keys';
import { sameKey, serialKey } from './likeness';
import { PLATE_UNREADABLE, unitMarks } from './naming';
import { equipment, type Component, type Customer, type Equipment, type Site, type Unit } from './records';

/* The details that a certificate shares with its customer, site and unit, and how two sets of them differ. */

export const PARTS = ['customer', 'site', 'unit'] as const;
export type Part = (typeof PARTS)[number];

export interface Known<Body> {
  id: Id;
  body: Body;
}

/** A record with those that it stands under. */
export interface Place {
  customer?: Known<Customer>;
  site?: Known<Site>;
  unit?: Known<Unit>;
}

export type Details = Record<string, unknown>;

export const BLANK: Record<Part, Details> = {
  customer: { name: '', email: '', phone: '' },
  site: { address: '', region: 'GB' },
  unit: equipment.parse({}),
};

export const COMPONENT_LISTS = ['modules', 'indoorUnits'] as const;
const COMPONENT_FIELDS = ['model', 'serial', 'location'] as const;

export const isList = (field: string): boolean => COMPONENT_LISTS.some((list) => list === field);

export const pick = (details: object, fields: readonly string[]): Details =>
  Object.fromEntries(fields.map((field) => [field, (details as Details)[field]]));

function tidied(field: string, value: unknown): unknown {
  if (typeof value === 'string') return field === 'refrigerant' ? refrigerantName(value) : value.trim();
  if (!isList(field)) return value;
  return (value as Component[])
    .map((row) => ({ ...row, model: row.model.trim(), serial: row.serial.trim(), location: row.location.trim() }))
    .filter((row) => COMPONENT_FIELDS.some((each) => row[each]));
}

/** Without housekeeping, stray spaces or empty rows. */
export function detailsOf(part: Part, source: object): Details {
  return Object.fromEntries(
    Object.entries(BLANK[part]).map(([field, blank]) => [field, tidied(field, (source as Details)[field] ?? blank)]),
  );
}

/** The fields of `to` that `from` lacks or holds otherwise. */
export const differing = (from: Details, to: Details): string[] =>
  Object.keys(to).filter((field) => !same(from[field] ?? null, to[field] ?? null));

export const isUnset = (value: unknown): boolean =>
  value === null || value === undefined || value === '' || value === false || (Array.isArray(value) && !value.length);

function counterpart(rows: readonly Component[], row: Component): Component | undefined {
  const agrees = (other: Component): boolean =>
    COMPONENT_FIELDS.every(
      (field) => !other[field] || !row[field] || searchKey(other[field]) === searchKey(row[field]),
    );
  return (
    rows.find(({ id }) => id === row.id) ??
    rows.find(({ serial }) => sameKey(serialKey(serial), serialKey(row.serial))) ??
    rows.find(agrees)
  );
}

/** `held` with the changes that turned `before` into `after`. What has been changed in `held` meanwhile stays. */
export function withRowChanges(held: Component[], before: Component[], after: Component[]): Component[] {
  const result = new Map(held.map((row) => [row.id, row]));
  let free = held;
  function claim(row: Component): Component | undefined {
    const kept = free.filter(({ id }) => id === row.id || ![...before, ...after].some((other) => other.id === id));
    const match = counterpart(kept, row);
    free = free.filter((other) => other !== match);
    return match;
  }
  for (const was of before) {
    const [match, row] = [claim(was), after.find(({ id }) => id === was.id)];
    if (!match) continue;
    const untouched = COMPONENT_FIELDS.filter((field) => match[field] === was[field]);
    if (row) result.set(match.id, { ...match, ...pick(row, untouched) });
    else if (untouched.length === COMPONENT_FIELDS.length) result.delete(match.id);
  }
  for (const row of after.filter(({ id }) => !before.some((was) => was.id === id))) {
    const match = claim(row) ?? row;
    const given = COMPONENT_FIELDS.filter((field) => row[field]);
    result.set(match.id, { ...match, ...pick(row, given) });
  }
  return [...result.values()];
}

const LABELS: Record<string, string> = {
  serial: 'Serial number',
  assetRef: 'Asset reference',
  factoryChargeGrams: 'Factory charge',
  additionalChargeGrams: 'Added at installation',
  hermetic: 'Hermetically sealed',
  typedGwp: 'GWP',
  plateUnreadable: PLATE_UNREADABLE,
  leakDetection: 'Fixed leak detection',
  indoorUnits: 'Indoor units',
  modules: 'Outdoor modules',
  serviceMonths: 'Months between services',
};

export const detailLabel = (field: string): string => LABELS[field] ?? field.charAt(0).toUpperCase() + field.slice(1);

export function detailText(field: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (isUnset(value)) return 'blank';
  if (field.endsWith('Grams')) return formatKg(value as number);
  if (!isList(field)) return oneLine(String(value));
  const rows = (value as Component[]).map(({ location, model, serial }) => `${location} ${model} ${serial}`.trim());
  return rows.join('; ');
}

/** "Model: RXM35 → RXM42", for each field of `to` that differs. Of a list, only the rows that do. */
export function changeLines(from: Details, to: Details, between: string = '→'): string[] {
  return differing(from, to).map((field) => {
    const own = (side: Details, other: Details): unknown =>
      isList(field)
        ? (side[field] as Component[]).filter((row) => !(other[field] as Component[]).some((each) => same(each, row)))
        : side[field];
    return `${detailLabel(field)}: ${detailText(field, own(from, to))} ${between} ${detailText(field, own(to, from))}`;
  });
}

/** What a person would know it by. */
export function titleOf(part: Part, details: object): string {
  if (part === 'customer') return (details as Customer).name.trim();
  if (part === 'site') return oneLine((details as Site).address) || 'Site with no address';
  return [unitName(details as Equipment), unitMarks(details as Equipment)].filter(Boolean).join(' · ');
}

/** The titles of those of its parts that are known. */
export const placeText = (place: Place, parts: readonly Part[]): string =>
  parts.flatMap((part) => (place[part] ? titleOf(part, place[part].body) : [])).join(', ');
