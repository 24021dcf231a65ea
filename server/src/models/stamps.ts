import type { Stamp } from '@hvac/core/protocol/stamps';
import type { Id } from '@hvac/core/records/common';
import { sql } from 'kysely';
import type { Receipts } from './receipts';
import type { Db } from './schema';

/** A moment in a company's history. A position can be given again after a restore, but not with the same mark. */
export interface Moment {
  epoch: number;
  position: number;
  nextNumber: number;
  mark: string;
}

export function stampOf(receipts: Receipts, companyId: Id, { epoch, position, nextNumber, mark }: Moment): Stamp {
  const text = [epoch, position, nextNumber, mark].join('.');
  return `${text}.${receipts.sign(`${companyId}.${text}`)}`;
}

/** Null unless this server gave it to this company. */
export function readStamp(receipts: Receipts, companyId: Id, stamp: string): Moment | null {
  const [epoch, position, nextNumber, mark = '', signature = ''] = stamp.split('.');
  if (!receipts.hasSigned([companyId, epoch, position, nextNumber, mark].join('.'), signature)) return null;
  return { epoch: Number(epoch), position: Number(position), nextNumber: Number(nextNumber), mark };
}

/** The company now, with the mark that it holds for `position`, or else its last. */
export async function momentOf(db: Db, companyId: Id, position?: number): Promise<Moment | undefined> {
  const at = position ?? sql`(select max(position) from marks where company_id = ${companyId})`;
  const { rows } = await sql<Moment>`
    select epoch, next_number as "nextNumber", coalesce(marks.position, 0) as position, coalesce(mark, '') as mark
    from companies left join marks on marks.company_id = ${companyId} and marks.position = ${at}
    where id = ${companyId}`.execute(db);
  return rows[0];
}

export async function latestStamp(context: { db: Db; receipts: Receipts }, companyId: Id): Promise<Stamp | undefined> {
  const moment = await momentOf(context.db, companyId);
  return moment && stampOf(context.receipts, companyId, moment);
}
