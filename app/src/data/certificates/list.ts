import type { CertificateType } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { allIdsSql, survivorSql } from '../customers/survivors';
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

/** A visit that a correction gave to another unit is no part of this one's history. */
const TAKEN_AWAY = `WITH RECURSIVE later (id, unitId) AS (
    SELECT certificates.id, certificates.unitId UNION SELECT c.id, c.unitId FROM later
    JOIN certificates c ON c.correctsId = later.id AND c.state IN ('issued', 'awaitingNumber'))
  SELECT 1 FROM later WHERE ${survivorSql('later.unitId')} <> ${survivorSql('certificates.unitId')}`;

const AT_THEIR_SITES = `SELECT u.id FROM sites s JOIN units u ON u.siteId = s.id WHERE s.customerId = ${survivorSql('?1')}`;

/** A certificate belongs to the customer and site that it names, and to those where its unit now stands. */
export const CERTIFICATES_OF = {
  customer: `(customerId IN ${allIdsSql('?1')} OR unitId IN (${AT_THEIR_SITES}))`,
  site: `(siteId IN ${allIdsSql('?1')} OR unitId IN (SELECT id FROM units WHERE siteId = ${survivorSql('?1')}))`,
  unit: `unitId IN ${allIdsSql('?1')}`,
};

/** Newest first. */
export function listCertificates(reader: Reader, query: CertificateQuery): Promise<CertificateRow[]> {
  const conditions = [query.status ? STATUS_CONDITIONS[query.status] : 'TRUE'];
  const params: SqlValue[] = [];
  function where(condition: string, value: string | undefined): void {
    if (value === undefined) return;
    conditions.push(condition.replace(/\?1?/g, `?${params.push(value)}`));
  }
  for (const column of ['type', 'correctsId', 'engineerId'] as const) where(`${column} = ?`, query[column]);
  where(`${CERTIFICATES_OF.unit} AND NOT EXISTS (${TAKEN_AWAY})`, query.unitId);
  where(CERTIFICATES_OF.customer, query.customerId);
  for (const term of searchTerms(query.search ?? '')) where('instr(search, ?)', term);
  where('id IN (SELECT value FROM json_each(?))', query.ids && JSON.stringify(query.ids));
  return reader.query(
    `SELECT * FROM certificates WHERE ${conditions.join(' AND ')} ORDER BY sortKey DESC LIMIT ?${params.length + 1}`,
    [...params, query.limit ?? -1],
  );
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
