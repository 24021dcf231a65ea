import type { Part, Place } from '@hvac/core/customers/details';
import { siteAfterErasure } from '@hvac/core/customers/erasure';
import type { Id } from '@hvac/core/records/common';
import { searchTerms } from '../search';
import type { Reader } from '../types';
import { getSurvivor, standsSql } from './survivors';

/** The surviving record, with whichever of its parents still exist. */
export async function placeOf(reader: Reader, part: Part, id: Id | null | undefined): Promise<Place> {
  const unit = part === 'unit' ? await getSurvivor(reader, 'unit', id) : null;
  const site = await getSurvivor(reader, 'site', part === 'site' ? id : unit?.body.siteId);
  const customer = await getSurvivor(reader, 'customer', part === 'customer' ? id : site?.body.customerId);
  // A site that was added without knowing of an erasure still holds what that covers.
  const shown = site && { ...site, body: siteAfterErasure(site.body, customer?.body) };
  return { ...(customer && { customer }), ...(shown && { site: shown }), ...(unit && { unit }) };
}

async function placesOf(reader: Reader, part: Part, rows: readonly { id: Id }[]): Promise<Place[]> {
  const places: Place[] = [];
  for (const { id } of rows) places.push(await placeOf(reader, part, id));
  return places;
}

const PAGE = 20;

const SOURCES: Record<Part, { tables: string; id: string; text: string }> = {
  customer: { tables: 'customers c', id: 'c.id', text: 'c.search' },
  site: { tables: 'customers c JOIN sites s ON s.customerId = c.id', id: 's.id', text: `c.search || '|' || s.search` },
  unit: {
    tables: 'customers c JOIN sites s ON s.customerId = c.id JOIN units u ON u.siteId = s.id',
    id: 'u.id',
    text: `c.search || '|' || s.search || '|' || u.search`,
  },
};

/** Records to merge with or move to, other than `from`'s own. The nearest to it come first. */
export async function searchPlaces(reader: Reader, part: Part, text: string, from: Place): Promise<Place[]> {
  const source = SOURCES[part];
  const terms = searchTerms(text);
  const nearest = {
    customer: `substr(c.nameKey, 1, 4) IS NOT (SELECT substr(nameKey, 1, 4) FROM customers WHERE id = ?2)`,
    site: 'c.id IS NOT ?2',
    unit: 'c.id IS NOT ?2, s.id IS NOT (SELECT siteId FROM units WHERE id = ?1)',
  }[part];
  const matches = terms.map((_, index) => ` AND instr(${source.text}, ?${index + 3})`).join('');
  const rows = await reader.query<{ id: Id }>(
    `SELECT ${source.id} FROM ${source.tables} WHERE ${source.id} IS NOT ?1 AND ${standsSql(source.id)} ${matches}
     ORDER BY ${nearest}, c.sortKey, ${source.id} LIMIT ${PAGE}`,
    [from[part]?.id ?? null, from.customer?.id ?? null, ...terms],
  );
  return placesOf(reader, part, rows);
}

/** Sites with no customer and units with no site, which the first release could leave behind. */
export async function strays(reader: Reader): Promise<Place[]> {
  const lacking = (table: string, parent: string, parents: string): Promise<{ id: Id }[]> =>
    reader.query(
      `SELECT id FROM ${table} WHERE ${standsSql('id')} AND ${parent} IN (
         SELECT DISTINCT ${parent} FROM ${table} WHERE ${parent} NOT IN (SELECT id FROM ${parents})) LIMIT ${PAGE}`,
    );
  return [
    ...(await placesOf(reader, 'site', await lacking('sites', 'customerId', 'customers'))),
    ...(await placesOf(reader, 'unit', await lacking('units', 'siteId', 'sites'))),
  ];
}
