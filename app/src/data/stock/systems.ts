import { unitMarks } from '@hvac/core/customers/naming';
import type { Id } from '@hvac/core/records/common';
import { standsSql } from '../customers/survivors';
import { searchTerms } from '../search';
import type { Reader } from '../types';

const MOST_OFFERED = 5;

type Row = Parameters<typeof unitMarks>[0] & { id: Id; customer: string; model: string };

/** The units that gas could be recorded against, found by their own details, their site's or their customer's. */
export async function findSystems(reader: Reader, text: string): Promise<{ value: Id; label: string }[]> {
  const terms = searchTerms(text);
  if (terms.length === 0) return [];
  const rows = await reader.query<Row>(
    `SELECT u.id, c.name AS customer, model, serial, plateUnreadable, assetRef, location
     FROM units u JOIN sites s ON s.id = u.siteId JOIN customers c ON c.id = s.customerId
     WHERE ${standsSql('u.id')} ${terms.map(() => `AND instr(u.search || '|' || s.search || '|' || c.search, ?)`).join(' ')}
     ORDER BY retired, c.sortKey, serial LIMIT ${MOST_OFFERED}`,
    terms,
  );
  return rows.map((row) => ({
    value: row.id,
    label: [row.customer, row.model, unitMarks(row)].filter(Boolean).join(' · '),
  }));
}
