import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Reader } from '../types';

/** Numbered certificates whose visit was in the period, both ends included, oldest first. An end may be left open. */
export async function issuedBetween(reader: Reader, from: IsoDate | null, to: IsoDate | null): Promise<Id[]> {
  const rows = await reader.query<{ id: Id }>(
    'SELECT id FROM certificates WHERE number IS NOT NULL AND visitDate BETWEEN ? AND ? ORDER BY visitDate, number',
    [from ?? '0000-01-01', to ?? '9999-12-31'],
  );
  return rows.map(({ id }) => id);
}
