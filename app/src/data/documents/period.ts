import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Reader } from '../types';

/** Visit dates, both ends included. An end may be left open. */
export interface Period {
  from: IsoDate | null;
  to: IsoDate | null;
}

const IN_PERIOD = 'FROM certificates WHERE number IS NOT NULL AND visitDate BETWEEN ? AND ?';
const ends = ({ from, to }: Period): string[] => [from ?? '0000-01-01', to ?? '9999-12-31'];

/** Numbered certificates, oldest first. */
export async function issuedIn(reader: Reader, period: Period): Promise<Id[]> {
  const rows = await reader.query<{ id: Id }>(`SELECT id ${IN_PERIOD} ORDER BY visitDate, number`, ends(period));
  return rows.map(({ id }) => id);
}

export async function countIssuedIn(reader: Reader, period: Period): Promise<number> {
  const [row] = await reader.query<{ count: number }>(`SELECT count(*) AS count ${IN_PERIOD}`, ends(period));
  return row?.count ?? 0;
}
