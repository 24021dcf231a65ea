import type { Grams, Id, Instant } from '@hvac/core/records/common';
import { balanceOf, inOrder, isFlow, returnedAt, withBalances, type LedgerLine } from '@hvac/core/stock/balances';
import type { Entry } from '@hvac/core/stock/entries';
import { cylinderLedger } from '@hvac/core/stock/gasLines';
import type { Cylinder, StockItem } from '@hvac/core/stock/records';
import { searchKey } from '@hvac/core/text/keys';
import type { SqlValue } from '../ports';
import type { Reader } from '../types';
import { IS_CHECKPOINT } from './projection';

export type ItemRow = StockItem & { id: Id; qty: number };

export interface CylinderRow extends Cylinder {
  id: Id;
  grams: Grams;
  returned: boolean;
  returnedAt: Instant | null;
  /** Its weigh-ins, refills and returns, oldest first. */
  events: Pick<Entry, 'kind' | 'at'>[];
}

/** A superseded certificate's lines stop counting, so a line that its correction dropped goes back into stock. */
const stands = (entry: string): string =>
  `NOT EXISTS (SELECT 1 FROM stock_corrections WHERE correctsId = ${entry}.holderId)
   AND NOT EXISTS (SELECT 1 FROM certificates WHERE id = ${entry}.holderId AND supersededBy IS NOT NULL)`;

const COUNTS = `${stands('e')} AND NOT EXISTS (
  SELECT 1 FROM stock_entries other
  WHERE other.lineId = e.lineId AND (other.precedence, other.holderId) > (e.precedence, e.holderId) AND ${stands('other')})`;

const inList = (column: string): string => `${column} IN (SELECT value FROM json_each(?))`;

const lastCheckpoint = (column: string, targetId: string): string =>
  `(SELECT ${column} FROM stock_entries WHERE targetId = ${targetId} AND ${IS_CHECKPOINT}
    ORDER BY at DESC, enteredAt DESC, lineId DESC LIMIT 1)`;

const IS_FLOW = `kind IN ('added', 'recovered')`;

const EVERY_ENTRY = `SELECT * FROM stock_entries e WHERE ${inList('e.targetId')} AND ${COUNTS}`;

/**
 * All that today's balance depends on. Gas that moved before the last checkpoint is left out, and what moved between the
 * last delivery or checkpoint and the first draft comes as one entry.
 */
const RECENT_ENTRIES = `
  WITH targets AS MATERIALIZED (
    SELECT value AS id, coalesce(${lastCheckpoint('at', 'value')}, '') AS since FROM json_each(?)
  ), bounds AS MATERIALIZED (
    SELECT *,
      (SELECT coalesce(max(at), '') FROM stock_entries WHERE targetId = id AND NOT ${IS_FLOW}) AS lastEvent,
      (SELECT coalesce(min(at), '~') FROM stock_entries WHERE targetId = id AND at > since AND standing = 'unchecked') AS firstDraft
    FROM targets
  )
  SELECT lineId, holderId, targetId, kind, sum(amount) AS amount, at, enteredAt, standing, gas, unitId, precedence
  FROM bounds CROSS JOIN stock_entries e ON targetId = bounds.id
  WHERE (NOT ${IS_FLOW} OR at > since) AND ${COUNTS}
  GROUP BY targetId, iif(standing = 'firm' AND at > lastEvent AND at < firstDraft, '', lineId)`;

async function byTarget(reader: Reader, sql: string, targetIds: readonly Id[]): Promise<Map<Id, Entry[]>> {
  const lists = new Map<Id, Entry[]>(targetIds.map((id) => [id, []]));
  const entries = await reader.query<Entry & { targetId: Id }>(sql, [JSON.stringify([...lists.keys()])]);
  for (const entry of entries) lists.get(entry.targetId)?.push(entry);
  return lists;
}

/** The version of each line that counts, by cylinder or item. */
export const countedEntries = (reader: Reader, targetIds: readonly Id[]): Promise<Map<Id, Entry[]>> =>
  byTarget(reader, EVERY_ENTRY, targetIds);

export async function entriesFor(reader: Reader, targetId: Id): Promise<Entry[]> {
  return (await countedEntries(reader, [targetId])).get(targetId) ?? [];
}

export async function ledgerOf(reader: Reader, targetId: Id): Promise<LedgerLine[]> {
  const [entries, cylinder] = [await entriesFor(reader, targetId), await reader.get('cylinder', targetId)];
  return cylinder ? cylinderLedger(cylinder.body, entries).lines : withBalances(inOrder(entries));
}

/** The gas that went into or out of those units on no certificate. */
export function entriesOfUnits(reader: Reader, unitIds: readonly Id[]): Promise<(Entry & { targetId: Id })[]> {
  return reader.query(`SELECT * FROM stock_entries e WHERE ${inList('unitId')} AND ${COUNTS}`, [
    JSON.stringify(unitIds),
  ]);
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

/** From then on a cylinder is part of the five-year record. Any version of a line will do, counted or not. */
export async function hasBeenUsed(reader: Reader, cylinderId: Id): Promise<boolean> {
  const uses = await reader.query(
    `SELECT 1 FROM stock_entries
     WHERE targetId = ? AND kind NOT IN ('received', 'weighed') AND standing <> 'voided' LIMIT 1`,
    [cylinderId],
  );
  return uses.length > 0;
}

/** One van's, or those with these ids, or both. */
interface Filter {
  memberId?: Id;
  ids?: readonly (Id | null)[];
}

const CHOSEN = `memberId = ? OR ${inList('id')}`;
const paramsOf = ({ memberId, ids = [] }: Filter): SqlValue[] => [memberId ?? null, JSON.stringify(ids)];

/** Summed by the database, since a van's parts have many more lines than its cylinders. */
export function listItems(reader: Reader, filter: Filter): Promise<ItemRow[]> {
  return reader.query<ItemRow>(
    `SELECT *, coalesce(${lastCheckpoint('amount', 'item.id')}, 0) + (
       SELECT coalesce(sum(amount), 0) FROM stock_entries e
       WHERE e.targetId = item.id AND e.at > coalesce(${lastCheckpoint('at', 'item.id')}, '') AND ${COUNTS}) AS qty
     FROM stock_items item WHERE ${CHOSEN} ORDER BY name COLLATE NOCASE, id`,
    paramsOf(filter),
  );
}

export async function listCylinders(reader: Reader, filter: Filter): Promise<CylinderRow[]> {
  const cylinders = await reader.query<Cylinder & { id: Id }>(
    `SELECT * FROM cylinders WHERE ${CHOSEN} ORDER BY gas, cylinderNo COLLATE NOCASE, id`,
    paramsOf(filter),
  );
  const ids = cylinders.map(({ id }) => id);
  const entries = await byTarget(reader, RECENT_ENTRIES, ids);
  return cylinders.map((cylinder) => {
    const { lines } = cylinderLedger(cylinder, entries.get(cylinder.id) ?? []);
    const events = inOrder(entries.get(cylinder.id) ?? [])
      .filter((entry) => !isFlow(entry) && !entry.opening && entry.standing === 'firm')
      .map(({ kind, at }) => ({ kind, at }));
    const at = returnedAt(lines);
    return { ...cylinder, grams: balanceOf(lines), returned: at !== null, returnedAt: at, events };
  });
}

/** Whether another cylinder with that number is in any van now. A supplier may send one back after it was returned. */
export async function cylinderNumberTaken(reader: Reader, cylinderNo: string, exceptId: Id | null): Promise<boolean> {
  const namesakes = await reader.query<{ id: Id }>('SELECT id FROM cylinders WHERE numberKey = ? AND id IS NOT ?', [
    searchKey(cylinderNo),
    exceptId,
  ]);
  return (await listCylinders(reader, { ids: namesakes.map(({ id }) => id) })).some(({ returned }) => !returned);
}
