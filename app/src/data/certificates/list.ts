import type { CertificateType } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { SqlValue } from '../ports';
import { searchTerms } from '../search';
import type { Reader } from '../types';
import type { CertificateRow } from './projection';

/** Each names its partial index's own condition, which SQLite needs in order to use it. */
const STATUS_CONDITIONS = {
  draft: `state <> 'issued' AND state = 'draft'`,
  pending: `state <> 'issued' AND state IN ('pending', 'awaitingNumber')`,
  rejected: `state <> 'issued' AND state = 'rejected'`,
  issued: `state = 'issued'`,
  toEmail: 'toEmail = 1',
};

export type StatusFilter = keyof typeof STATUS_CONDITIONS;

export interface CertificateQuery {
  status?: StatusFilter;
  type?: CertificateType;
  search?: string;
  unitId?: Id;
  customerId?: Id;
  correctsId?: Id;
  engineerId?: Id;
  ids?: readonly Id[];
  limit?: number;
}

/** Newest first. */
export function listCertificates(reader: Reader, query: CertificateQuery): Promise<CertificateRow[]> {
  const conditions = [query.status ? STATUS_CONDITIONS[query.status] : 'TRUE'];
  const params: SqlValue[] = [];
  function where(condition: string, value: string | undefined): void {
    if (value === undefined) return;
    conditions.push(condition);
    params.push(value);
  }
  for (const column of ['type', 'unitId', 'customerId', 'correctsId', 'engineerId'] as const)
    where(`${column} = ?`, query[column]);
  for (const term of searchTerms(query.search ?? '')) where('instr(search, ?)', term);
  where('id IN (SELECT value FROM json_each(?))', query.ids && JSON.stringify(query.ids));
  return reader.query(`SELECT * FROM certificates WHERE ${conditions.join(' AND ')} ORDER BY sortKey DESC LIMIT ?`, [
    ...params,
    query.limit ?? -1,
  ]);
}

export type CertificateCounts = Record<Exclude<StatusFilter, 'issued'>, number>;

/** The whole company's, or one engineer's. */
export async function countCertificates(reader: Reader, engineerId?: Id): Promise<CertificateCounts> {
  const whose = engineerId ? 'AND engineerId = ?' : '';
  const counts = (['draft', 'pending', 'rejected', 'toEmail'] as const).map(
    (status) => `(SELECT count(*) FROM certificates WHERE ${STATUS_CONDITIONS[status]} ${whose}) AS ${status}`,
  );
  const [row] = await reader.query<CertificateCounts>(
    `SELECT ${counts.join(', ')}`,
    engineerId ? counts.map(() => engineerId) : [],
  );
  return row as CertificateCounts;
}
