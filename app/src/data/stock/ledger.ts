import type { Grams, Id, Instant } from '@hvac/core/records/common';
import type { Cylinder, StockItem } from '@hvac/core/stock/records';
import { withBalances, type Entry } from '@hvac/core/stock/entries';
import type { SqlValue } from '../ports';
import type { Reader } from '../types';

export type LedgerLine = Entry & { change: number; balance: number };
export type ItemRow = StockItem & { id: Id; qty: number };
export type CylinderRow = Cylinder & { id: Id; grams: Grams; weighedAt: Instant | null; returned: boolean };

/** A superseded certificate's lines stop counting, so a line that its correction dropped goes back into stock. */
const stands = (entry: string): string =>
  `NOT EXISTS (SELECT 1 FROM stock_corrections WHERE correctsId = ${entry}.holderId)`;

const COUNTS = `${stands('e')} AND NOT EXISTS (
  SELECT 1 FROM stock_entries other
  WHERE other.lineId = e.lineId AND (other.precedence, other.holderId) > (e.precedence, e.holderId) AND ${stands('other')})`;

/** A weigh-in includes whatever happened at the same instant. */
const IN_TIME_ORDER = `e.at, e.kind = 'weighed', e.amount < 0, e.lineId`;

const inList = (column: string): string => `${column} IN (SELECT value FROM json_each(?))`;

/** The entries that count for each cylinder or item, oldest first. */
export async function countedEntries(reader: Reader, targetIds: readonly Id[]): Promise<Map<Id, Entry[]>> {
  const byTarget = new Map<Id, Entry[]>(targetIds.map((id) => [id, []]));
  const entries = await reader.query<Entry & { targetId: Id }>(
    `SELECT * FROM stock_entries e WHERE ${inList('e.targetId')} AND ${COUNTS} ORDER BY ${IN_TIME_ORDER}`,
    [JSON.stringify(targetIds)],
  );
  for (const entry of entries) byTarget.get(entry.targetId)?.push(entry);
  return byTarget;
}

export async function ledgerOf(reader: Reader, targetId: Id): Promise<LedgerLine[]> {
  return withBalances((await countedEntries(reader, [targetId])).get(targetId) ?? []);
}

/** Which of those lines another certificate or movement also holds. */
export async function linesHeldElsewhere(reader: Reader, holderId: Id, lineIds: readonly Id[]): Promise<Set<Id>> {
  const rows = await reader.query<{ lineId: Id }>(
    `SELECT lineId FROM stock_entries e
     WHERE ${inList('lineId')} AND holderId <> ? AND targetId IS NOT NULL AND ${stands('e')}`,
    [JSON.stringify(lineIds), holderId],
  );
  return new Set(rows.map(({ lineId }) => lineId));
}

/** One van's, or those with these ids, or both. */
interface Filter {
  memberId?: Id;
  ids?: readonly (Id | null)[];
}

const CHOSEN = `memberId = ? OR ${inList('id')}`;
const paramsOf = ({ memberId, ids = [] }: Filter): SqlValue[] => [memberId ?? null, JSON.stringify(ids)];

export function listItems(reader: Reader, filter: Filter): Promise<ItemRow[]> {
  return reader.query<ItemRow>(
    `SELECT *, (SELECT coalesce(sum(amount), 0) FROM stock_entries e WHERE e.targetId = item.id AND ${COUNTS}) AS qty
     FROM stock_items item WHERE ${CHOSEN} ORDER BY name COLLATE NOCASE, id`,
    paramsOf(filter),
  );
}

/** Whether another cylinder with that number is in any van now. A supplier may send one back after it was returned. */
export async function cylinderNumberTaken(reader: Reader, cylinderNo: string, exceptId: Id | null): Promise<boolean> {
  const namesakes = await reader.query<{ id: Id }>(
    'SELECT id FROM cylinders WHERE cylinderNo = ? COLLATE NOCASE AND id IS NOT ?',
    [cylinderNo.trim(), exceptId],
  );
  return (await listCylinders(reader, { ids: namesakes.map(({ id }) => id) })).some(({ returned }) => !returned);
}

export async function listCylinders(reader: Reader, filter: Filter): Promise<CylinderRow[]> {
  const lastWeighIn = (column: string): string =>
    `(SELECT ${column} FROM stock_entries WHERE targetId = cylinder.id AND kind = 'weighed'
      ORDER BY at DESC, lineId DESC LIMIT 1)`;
  const rows = await reader.query<Omit<CylinderRow, 'returned'> & { lastKind: string | null }>(
    `SELECT *, ${lastWeighIn('at')} AS weighedAt,
       coalesce(${lastWeighIn('amount')}, 0) + (
         SELECT coalesce(sum(amount), 0) FROM stock_entries e
         WHERE e.targetId = cylinder.id AND e.at > coalesce(${lastWeighIn('at')}, '') AND ${COUNTS}) AS grams,
       (SELECT kind FROM stock_entries WHERE targetId = cylinder.id AND kind IN ('received', 'returned')
        ORDER BY at DESC LIMIT 1) AS lastKind
     FROM cylinders cylinder WHERE ${CHOSEN} ORDER BY gas, cylinderNo COLLATE NOCASE, id`,
    paramsOf(filter),
  );
  // One that a late draw has left with a balance comes back into view, to be put right.
  return rows.map(({ lastKind, ...row }) => ({ ...row, returned: lastKind === 'returned' && row.grams === 0 }));
}
