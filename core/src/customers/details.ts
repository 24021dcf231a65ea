import { formatKg } from '../certificates/fgas/format';
import { refrigerantName } from '../certificates/fgas/refrigerants';
import { formatFigure } from '../certificates/quantities';
import { formatDate } from '../dates/dates';
import type { Id } from '../records/common';
import { same } from '../records/merging';
import { oneLine, unitName } from '../reminders/wording';
import { searchKey } from '../text/keys';
import { sameKey, serialKey } from './likeness';
import { PLATE_UNREADABLE, unitMarks } from './naming';
import { equipment } from './records';
import type { BranchBox, Component, Customer, Equipment, Head, Site, System, Unit } from './records';
import { SYSTEMS } from './systems';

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

export const COMPONENT_LISTS = ['modules', 'indoorUnits', 'branchBoxes'] as const;

/** What a row of any of those lists says. */
const fieldsOf = (row: Component): (keyof Component)[] =>
  (Object.keys(row) as (keyof Component)[]).filter((field) => field !== 'id');

/** Without stray spaces or empty rows. A box that one of `heads` is on is not empty. */
export function tidyRows<Row extends Component>(rows: readonly Row[], heads: readonly Head[] = []): Row[] {
  const trimmed = ([field, value]: [string, unknown]): unknown[] => [
    field,
    typeof value === 'string' ? value.trim() : value,
  ];
  return rows
    .map((row) => Object.fromEntries(Object.entries(row).map(trimmed)) as Row)
    .filter((row) => fieldsOf(row).some((field) => row[field]) || heads.some(({ boxId }) => boxId === row.id));
}

export const isList = (field: string): boolean => COMPONENT_LISTS.some((list) => list === field);

export const pick = (details: object, fields: readonly string[]): Details =>
  Object.fromEntries(fields.map((field) => [field, (details as Details)[field]]));

function tidied(field: string, value: unknown, { indoorUnits }: Partial<Equipment>): unknown {
  if (typeof value === 'string') return field === 'refrigerant' ? refrigerantName(value) : value.trim();
  return isList(field) ? tidyRows(value as Component[], indoorUnits) : value;
}

/** Without housekeeping, stray spaces or empty rows. */
export function detailsOf(part: Part, source: object): Details {
  return Object.fromEntries(
    Object.entries(BLANK[part]).map(([field, blank]) => [
      field,
      tidied(field, (source as Details)[field] ?? blank, source),
    ]),
  );
}

/** The fields of `to` that `from` lacks or holds otherwise. */
export const differing = (from: Details, to: Details): string[] =>
  Object.keys(to).filter((field) => !same(from[field] ?? null, to[field] ?? null));

export const isUnset = (value: unknown): boolean =>
  value === null || value === undefined || value === '' || value === false || (Array.isArray(value) && !value.length);

function counterpart(rows: readonly Component[], row: Component, byLikeness: boolean): Component | undefined {
  const agrees = (other: Component): boolean =>
    fieldsOf(row).every(
      (field) => !other[field] || !row[field] || searchKey(String(other[field])) === searchKey(String(row[field])),
    );
  return (
    rows.find(({ id }) => id === row.id) ??
    rows.find(({ serial }) => sameKey(serialKey(serial), serialKey(row.serial))) ??
    (byLikeness ? rows.find(agrees) : undefined)
  );
}

type Sides = [held: Component[], before: Component[], after: Component[]];

/** `heldIds` gives the id in `held` of each row that was found there. */
function rowChanges([held, before, after]: Sides, byLikeness: boolean): { rows: Component[]; heldIds: Map<Id, Id> } {
  const heldIds = new Map<Id, Id>();
  const result = new Map(held.map((row) => [row.id, row]));
  let free = held;
  function claim(row: Component): Component | undefined {
    const kept = free.filter(({ id }) => id === row.id || ![...before, ...after].some((other) => other.id === id));
    const match = counterpart(kept, row, byLikeness);
    free = free.filter((other) => other !== match);
    if (match) heldIds.set(row.id, match.id);
    return match;
  }
  for (const was of before) {
    const [match, row] = [claim(was), after.find(({ id }) => id === was.id)];
    if (!match) continue;
    const untouched = fieldsOf(was).filter((field) => match[field] === was[field]);
    if (row) result.set(match.id, { ...match, ...pick(row, untouched) });
    else if (untouched.length === fieldsOf(was).length) result.delete(match.id);
  }
  for (const row of after.filter(({ id }) => !before.some((was) => was.id === id))) {
    const match = claim(row) ?? row;
    const given = fieldsOf(row).filter((field) => row[field]);
    result.set(match.id, { ...match, ...pick(row, given) });
  }
  return { rows: [...result.values()], heldIds };
}

/** `held` with the changes that turned `before` into `after`. What has been changed in `held` meanwhile stays. */
export function withRowChanges(
  held: Component[],
  before: Component[],
  after: Component[],
  { byLikeness = true } = {},
): Component[] {
  return rowChanges([held, before, after], byLikeness).rows;
}

/** The same for one of a unit's lists. A head follows its box, which `held` may know by another id. */
export function withListChanges(list: string, ...sides: [held: Details, before: Details, after: Details]): Component[] {
  const rowsIn = (name: string): Sides => sides.map((side) => side[name] ?? []) as Sides;
  const [held, before, after] = rowsIn(list);
  const { heldIds } = rowChanges(rowsIn('branchBoxes'), true);
  function repiped(row: Component & Partial<Head>): Component & Partial<Head> {
    const boxId = row.boxId && heldIds.get(row.boxId);
    return boxId ? { ...row, boxId } : row;
  }
  return withRowChanges(held, before.map(repiped), after.map(repiped));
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
  branchBoxes: 'Branch boxes',
  areaServed: 'Area served',
  capacityKw: 'Capacity',
  installedOn: 'Installed',
  serviceMonths: 'Months between services',
};

export const detailLabel = (field: string): string => LABELS[field] ?? field.charAt(0).toUpperCase() + field.slice(1);

function rowText(row: Partial<Head & BranchBox>): string {
  const { tag, location, model, serial, floor, capacityKw, address, port, ports } = row;
  const place = [floor && `floor ${floor}`, address && `address ${address}`, port && `port ${port}`];
  const size = [capacityKw && formatFigure(capacityKw, 'kw'), ports && `${ports} ports`];
  return [[tag, location, model, serial].filter(Boolean).join(' '), ...size, ...place].filter(Boolean).join(', ');
}

export function detailText(field: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (isUnset(value)) return 'blank';
  if (field.endsWith('Grams')) return formatKg(value as number);
  if (field === 'capacityKw') return formatFigure(value as number, 'kw');
  if (field === 'installedOn') return formatDate(value as string);
  if (field === 'system') return SYSTEMS[value as System];
  return isList(field) ? (value as Component[]).map(rowText).join('; ') : oneLine(String(value));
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
