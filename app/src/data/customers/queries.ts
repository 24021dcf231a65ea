import type { Grams, Id } from '@hvac/core/records/common';
import type { Customer, Site, Unit } from '@hvac/core/customers/records';
import { serialKey } from '@hvac/core/customers/likeness';
import { searchKey } from '@hvac/core/text/keys';
import { searchTerms } from '../search';
import type { Reader } from '../types';
import { standsSql, survivorSql } from './survivors';

export interface CustomerRow extends Pick<Customer, 'name' | 'email' | 'phone'> {
  id: Id;
  /** The first site's, or the one that the search matched. */
  address: string | null;
  siteCount: number;
  unitCount: number;
}

export type SiteRow = Pick<Site, 'customerId' | 'address' | 'region'> & { id: Id };

export interface UnitRow extends Pick<
  Unit,
  'siteId' | 'manufacturer' | 'model' | 'serial' | 'assetRef' | 'location' | 'refrigerant'
> {
  id: Id;
  room: string;
  plateUnreadable: 0 | 1;
  /** Its reminders are stopped, or it has been replaced. */
  retired: 0 | 1;
  replacedBy: Id | null;
}

export interface KnownModel extends Pick<Unit, 'manufacturer' | 'model' | 'refrigerant' | 'typedGwp'> {
  factoryChargeGrams: Grams | null;
}

const UNIT_COLUMNS =
  'u.id, siteId, manufacturer, model, serial, plateUnreadable, assetRef, room, location, refrigerant, retired, replacedBy';

/** In name order. Each word must be found in the customer's details, a site's address or a unit's serials, model or asset reference. */
export function searchCustomers(reader: Reader, text: string, limit: number): Promise<CustomerRow[]> {
  const terms = searchTerms(text);
  const matches = terms.map(
    (_, index) => `(instr(c.search, ?${index + 2}) OR EXISTS (
      SELECT 1 FROM sites s WHERE s.customerId = c.id AND (instr(s.search, ?${index + 2}) OR EXISTS (
        SELECT 1 FROM units u WHERE u.siteId = s.id AND instr(u.search, ?${index + 2}))))
      OR c.id IN (SELECT survivor FROM merged m CROSS JOIN customers f ON f.id = m.id WHERE instr(f.search, ?${index + 2})))`,
  );
  const matchedFirst = terms.map((_, index) => `instr(s.search, ?${index + 2}) = 0, `).join('');
  return reader.query<CustomerRow>(
    `SELECT id, name, email, phone,
       (SELECT address FROM sites s WHERE customerId = page.id AND ${standsSql('s.id')}
        ORDER BY ${matchedFirst} address LIMIT 1) AS address,
       (SELECT count(*) FROM sites WHERE customerId = page.id AND ${standsSql('id')}) AS siteCount,
       (SELECT count(*) FROM sites s JOIN units u ON siteId = s.id
        WHERE customerId = page.id AND ${standsSql('u.id')}) AS unitCount
     FROM (SELECT * FROM customers c WHERE ${[standsSql('c.id'), ...matches].join(' AND ')} ORDER BY sortKey, id LIMIT ?1) page
     ORDER BY sortKey, id`,
    [limit, ...terms],
  );
}

/** With `former`, a site also appears under each address that was merged into it. */
export function sitesOf(reader: Reader, customerId: Id, { former = false } = {}): Promise<SiteRow[]> {
  return reader.query(
    `SELECT ${survivorSql('s.id')} AS id, customerId, address, region FROM sites s
     WHERE customerId = ${survivorSql('?1')} AND (?2 OR ${standsSql('s.id')}) ORDER BY address, s.id`,
    [customerId, Number(former)],
  );
}

export function unitsOf(reader: Reader, owner: { siteId: Id } | { customerId: Id }): Promise<UnitRow[]> {
  const [column, id] = 'siteId' in owner ? ['s.id', owner.siteId] : ['s.customerId', owner.customerId];
  return reader.query(
    `SELECT ${UNIT_COLUMNS} FROM sites s JOIN units u ON siteId = s.id 
     WHERE ${column} = ${survivorSql('?1')} AND ${standsSql('u.id')}
     ORDER BY retired, assetRef COLLATE NOCASE, location COLLATE NOCASE, serial, u.id`,
    [id],
  );
}

export async function unitIdByToken(reader: Reader, qrToken: string): Promise<Id | null> {
  const [unit] = await reader.query<{ id: Id }>(
    `SELECT ${survivorSql('u.id')} AS id FROM units u WHERE qrToken = ? ORDER BY u.id`,
    [qrToken],
  );
  return unit?.id ?? null;
}

/** Units with that outdoor serial, however it is spaced, cased or misread. Two makers can share one. */
export async function unitsBySerial(reader: Reader, serial: string): Promise<UnitRow[]> {
  const key = serialKey(serial);
  const ids = `SELECT ${survivorSql('known.id')} FROM units known WHERE serialKey = ?`;
  return key ? reader.query(`SELECT ${UNIT_COLUMNS} FROM units u WHERE id IN (${ids}) LIMIT 20`, [key]) : [];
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
