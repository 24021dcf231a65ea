import type { Id } from '@hvac/core/records/common';
import { CHECKPOINTS } from '@hvac/core/stock/balances';
import { certificateEntries, gasMovementEntry, stockMovementEntry, type Entry } from '@hvac/core/stock/entries';
import { searchKey } from '@hvac/core/text/keys';
import { deleteRows, insertRows } from '../rows';
import type { AnyStored, Projection } from '../types';

export const IS_CHECKPOINT = `kind IN ('${CHECKPOINTS.join("', '")}') AND standing = 'firm'`;

function entriesOf(record: AnyStored): Entry[] {
  if (record.kind === 'certificate') return certificateEntries(record);
  if (record.kind === 'gasMovement') return [gasMovementEntry(record)];
  return record.kind === 'stockMovement' ? [stockMovementEntry(record)] : [];
}

/** Every version of every line is kept, and `ledger.ts` picks the one that counts, so arrival order cannot matter. */
export const stockProjection: Projection = {
  name: 'stock',
  version: 2,
  kinds: ['stockItem', 'stockMovement', 'cylinder', 'gasMovement', 'certificate'],
  tables: ['stock_items', 'cylinders', 'stock_entries', 'stock_corrections'],
  schema: `
    CREATE TABLE stock_items (id TEXT PRIMARY KEY, memberId TEXT, name TEXT, sku TEXT, minQty INTEGER);
    CREATE INDEX stock_items_member ON stock_items (memberId);
    CREATE TABLE cylinders (
      id TEXT PRIMARY KEY, memberId TEXT, gas TEXT, cylinderNo TEXT, numberKey TEXT, use TEXT, maxGrams INTEGER,
      receivedOn TEXT, supplier TEXT, deliveryNote TEXT
    );
    CREATE INDEX cylinders_member ON cylinders (memberId);
    CREATE TABLE stock_entries (
      holderId TEXT, lineId TEXT, targetId TEXT, kind TEXT, amount INTEGER, at TEXT, enteredAt TEXT, standing TEXT,
      gas TEXT, unitId TEXT, precedence TEXT,
      PRIMARY KEY (holderId, lineId)
    ) WITHOUT ROWID;
    CREATE INDEX stock_entries_line ON stock_entries (lineId, precedence);
    CREATE INDEX stock_entries_target ON stock_entries (targetId, at, kind, standing, amount, precedence);
    CREATE INDEX stock_entries_unit ON stock_entries (unitId) WHERE unitId IS NOT NULL;
    CREATE INDEX stock_entries_checkpoint ON stock_entries (targetId, at, enteredAt, lineId) WHERE ${IS_CHECKPOINT};
    CREATE TABLE stock_corrections (id TEXT PRIMARY KEY, correctsId TEXT);
    CREATE INDEX stock_corrections_corrects ON stock_corrections (correctsId);`,

  async apply(sql, written, removed) {
    const gone = (kind: string): Id[] => removed.filter((record) => record.kind === kind).map(({ id }) => id);
    const touched = [...written, ...removed];
    const holders = touched.filter(({ kind }) => kind !== 'stockItem' && kind !== 'cylinder').map(({ id }) => id);
    const corrections = written.flatMap((record) =>
      record.kind === 'certificate' && record.body.corrects
        ? [{ id: record.id, correctsId: record.body.status === 'issued' ? record.body.corrects.id : null }]
        : [],
    );
    const items = written.flatMap(({ kind, id, body }) =>
      kind === 'stockItem'
        ? [{ id, memberId: body.memberId, name: body.name, sku: body.sku, minQty: body.minQty }]
        : [],
    );
    const cylinders = written.flatMap(({ kind, id, body }) => {
      if (kind !== 'cylinder') return [];
      const { memberId, gas, cylinderNo, use, maxGrams, receivedOn, supplier, deliveryNote } = body;
      const numberKey = searchKey(cylinderNo);
      return { id, memberId, gas, cylinderNo, numberKey, use, maxGrams, receivedOn, supplier, deliveryNote };
    });

    await deleteRows(sql, 'stock_entries', 'holderId', holders);
    await deleteRows(sql, 'stock_corrections', 'id', gone('certificate'));
    await deleteRows(sql, 'stock_items', 'id', gone('stockItem'));
    await deleteRows(sql, 'cylinders', 'id', gone('cylinder'));
    await insertRows(sql, 'stock_entries', written.flatMap(entriesOf));
    await insertRows(sql, 'stock_corrections', corrections);
    await insertRows(sql, 'stock_items', items);
    await insertRows(sql, 'cylinders', cylinders);
  },
};
