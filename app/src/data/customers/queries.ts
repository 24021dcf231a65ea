import type { Grams, Id } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/customers/records';
import { serialKey } from '@hvac/core/customers/likeness';
import { searchKey } from '@hvac/core/text/keys';
import { searchTerms } from '../search';
import type { Reader } from '../types';

export interface CustomerRow extends Pick<Customer, 'name' | 'email' | 'phone'> {
  id: Id;
  /** The first site's, or the one that the search matched. */
  address: string | null;
  siteCount: number;
  unitCount: number;
}

export type SiteRow = Site & { id: Id };

export interface UnitRow extends Pick<
  Unit,
  'siteId' | 'manufacturer' | 'model' | 'serial' | 'location' | 'refrigerant'
> {
  id: Id;
  retired: 0 | 1;
}

export interface KnownModel extends Pick<Unit, 'manufacturer' | 'model' | 'refrigerant' | 'typedGwp'> {
  factoryChargeGrams: Grams | null;
}

const UNIT_COLUMNS = 'u.id, siteId, manufacturer, model, serial, location, refrigerant, retired';

/** In name order. Each word must be found in the customer's details, a site's address or a unit's serials or model. */
export function searchCustomers(reader: Reader, text: string, limit: number): Promise<CustomerRow[]> {
  const terms = searchTerms(text);
  const matches = terms.map(
    (_, index) => `(instr(c.search, ?${index + 2}) OR EXISTS (
      SELECT 1 FROM sites s WHERE s.customerId = c.id AND (instr(s.search, ?${index + 2}) OR EXISTS (
        SELECT 1 FROM units u WHERE u.siteId = s.id AND instr(u.search, ?${index + 2})))))`,
  );
  const matchedFirst = terms.map((_, index) => `instr(s.search, ?${index + 2}) = 0, `).join('');
  return reader.query<CustomerRow>(
    `SELECT id, name, email, phone,
       (SELECT address FROM sites s WHERE customerId = page.id ORDER BY ${matchedFirst} address LIMIT 1) AS address,
       (SELECT count(*) FROM sites WHERE customerId = page.id) AS siteCount,
       (SELECT count(*) FROM sites s JOIN units ON siteId = s.id WHERE customerId = page.id) AS unitCount
     FROM (SELECT * FROM customers c WHERE ${['1', ...matches].join(' AND ')} ORDER BY sortKey, id LIMIT ?1) page
     ORDER BY sortKey, id`,
    [limit, ...terms],
  );
}

export function sitesOf(reader: Reader, customerId: Id): Promise<SiteRow[]> {
  return reader.query('SELECT id, customerId, address, region FROM sites WHERE customerId = ? ORDER BY address, id', [
    customerId,
  ]);
}

export function unitsOf(reader: Reader, owner: { siteId: Id } | { customerId: Id }): Promise<UnitRow[]> {
  const [column, id] = 'siteId' in owner ? ['s.id', owner.siteId] : ['s.customerId', owner.customerId];
  return reader.query(
    `SELECT ${UNIT_COLUMNS} FROM sites s JOIN units u ON siteId = s.id WHERE ${column} = ?
     ORDER BY retired, location COLLATE NOCASE, serial, u.id`,
    [id],
  );
}

export async function unitIdByToken(reader: Reader, qrToken: string): Promise<Id | null> {
  const [unit] = await reader.query<{ id: Id }>('SELECT id FROM units WHERE qrToken = ? ORDER BY id', [qrToken]);
  return unit?.id ?? null;
}

/** Units with that outdoor serial, however it is spaced or cased. Two makers can share one. */
export async function unitsBySerial(reader: Reader, serial: string): Promise<UnitRow[]> {
  const key = serialKey(serial);
  return key ? reader.query(`SELECT ${UNIT_COLUMNS} FROM units u WHERE serialKey = ? LIMIT 20`, [key]) : [];
}

/** Models that begin with the text, each with the details most often recorded for it. Needs three characters. */
export async function modelsLike(reader: Reader, text: string): Promise<KnownModel[]> {
  const key = searchKey(text);
  if (key.length < 3) return [];
  return reader.query(
    `SELECT manufacturer, model, refrigerant, typedGwp, factoryChargeGrams FROM (
       SELECT modelKey, manufacturer, model, refrigerant, typedGwp, modelChargeGrams AS factoryChargeGrams,
         row_number() OVER (PARTITION BY modelKey ORDER BY modelChargeGrams IS NULL, count(*) DESC) AS place
       FROM units WHERE modelKey >= ?1 AND modelKey < ?1 || char(1114111) AND refrigerant <> ''
       GROUP BY modelKey, manufacturer, refrigerant, modelChargeGrams)
     WHERE place = 1 ORDER BY modelKey LIMIT 3`,
    [key],
  );
}
