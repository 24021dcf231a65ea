import { refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import { serialText } from '@hvac/core/customers/naming';
import type { Grams, Id, Instant } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { inOrder, isFlow } from '@hvac/core/stock/balances';
import { gasMovementEntry, type Entry } from '@hvac/core/stock/entries';
import { cylinderLedger, refusalOf } from '@hvac/core/stock/gasLines';
import * as shapes from '@hvac/core/stock/records';
import type { Cylinder, GasMovement, GasWork, StockItem, StockMovement } from '@hvac/core/stock/records';
import { searchKey } from '@hvac/core/text/keys';
import type { Client } from '../../sync/types';
import { unitDetail } from '../customers/details';
import { RecordGone } from '../errors';
import type { Reader, Writer } from '../types';
import { refusalText } from './certificateLines';
import { cylinderNumberTaken, entriesFor, hasBeenUsed, listCylinders, listItems, type ItemRow } from './ledger';

type Keeper = Pick<Client, 'records' | 'clock' | 'newId' | 'memberId'>;

export type NewCylinder = Pick<Cylinder, 'memberId' | 'gas' | 'cylinderNo' | 'use'> & Partial<Cylinder>;

export type NewGasMovement = Pick<GasMovement, 'kind' | 'grams'> &
  Partial<Pick<GasMovement, 'note' | 'consignmentNote' | 'supplier' | 'deliveryNote' | 'happenedAt'>> & {
    work?: Partial<Pick<GasWork, 'unitId' | 'reason' | 'origin' | 'facility'>>;
  };

/** After everything that this device knows of, so that a slow clock cannot hide a movement behind a checkpoint. */
async function nextInstant(reader: Reader, client: Keeper, targetId: Id): Promise<Instant> {
  const times = (await entriesFor(reader, targetId)).map(({ at }) => Date.parse(at) + 1);
  return new Date(times.reduce((a, b) => Math.max(a, b), client.clock.now().getTime())).toISOString();
}

/** A change to a cylinder that is undone if it leaves a second one in stock with its number. */
function changeCylinder(client: Keeper, id: Id, change: (writer: Writer) => Promise<void>): Promise<void> {
  return client.records.transaction(async (writer) => {
    const [before] = await listCylinders(writer, { ids: [id] });
    await change(writer);
    const [after] = await listCylinders(writer, { ids: [id] });
    if (!after || after.returned) return;
    // Two that were added with no signal must still work until one is renumbered or returned.
    if (before && !before.returned && searchKey(before.cylinderNo) === searchKey(after.cylinderNo)) return;
    if (await cylinderNumberTaken(writer, after.cylinderNo, id)) {
      throw new Error(`Another cylinder numbered ${after.cylinderNo} is in stock. Return or renumber it first.`);
    }
  });
}

export async function addCylinder(client: Keeper, cylinder: NewCylinder, grams: Grams): Promise<Id> {
  const id = client.newId();
  await changeCylinder(client, id, async (writer) => {
    const opening = { cylinderId: id, kind: 'received', grams, at: client.clock.now().toISOString() };
    await writer.put('cylinder', id, shapes.cylinder.parse({ ...cylinder, gas: refrigerantName(cylinder.gas) }));
    await writer.put('gasMovement', client.newId(), shapes.gasMovement.parse(opening));
  });
  return id;
}

export function editCylinder(client: Keeper, id: Id, fields: Partial<Cylinder>): Promise<void> {
  const changed = fields.gas ? { ...fields, gas: refrigerantName(fields.gas) } : fields;
  return changeCylinder(client, id, (writer) => writer.patch('cylinder', id, changed));
}

/** Gas used or recovered is checked as a certificate's line is. Drafts keep what they have drawn. */
async function misfitOf(reader: Reader, cylinder: Stored<'cylinder'>, entry: Entry): Promise<string | null> {
  const others = await entriesFor(reader, cylinder.id);
  const { refused } = cylinderLedger(cylinder.body, others);
  const entries = inOrder([...others.filter(({ lineId }) => !refused.has(lineId)), entry]);
  const refusal = refusalOf(entries.find(({ lineId }) => lineId === entry.lineId) ?? entry, entries, cylinder.body);
  return refusal && refusalText(reader, refusal);
}

async function prepared(
  reader: Reader,
  client: Keeper,
  cylinderId: Id,
  { work, ...movement }: NewGasMovement,
): Promise<{ id: Id; body: GasMovement; problem: string | null }> {
  const cylinder = await reader.get('cylinder', cylinderId);
  if (!cylinder) throw new RecordGone();
  const at = await nextInstant(reader, client, cylinderId);
  const system = work?.unitId ? await unitDetail(reader, work.unitId) : null;
  const whose = system && { customer: system.customerName, site: system.site.address, serial: serialText(system.unit) };
  const id = client.newId();
  const body = shapes.gasMovement.parse({ ...movement, cylinderId, at, work: work && { ...work, ...whose } });
  if (body.happenedAt && body.happenedAt > at) return { id, body, problem: 'That time has not come yet' };
  const entry = { ...gasMovementEntry({ id, body }), gas: system?.unit.refrigerant ?? '' };
  return { id, body, problem: isFlow(body) ? await misfitOf(reader, cylinder, entry) : null };
}

/** Why `moveGas` would refuse it. */
export async function gasProblem(client: Keeper, cylinderId: Id, movement: NewGasMovement): Promise<string | null> {
  return (await prepared(client.records, client, cylinderId, movement)).problem;
}

export function moveGas(client: Keeper, cylinderId: Id, movement: NewGasMovement): Promise<void> {
  return changeCylinder(client, cylinderId, async (writer) => {
    const { id, body, problem } = await prepared(writer, client, cylinderId, movement);
    if (problem) throw new Error(problem);
    await writer.put('gasMovement', id, body);
  });
}

export async function voidMovement(client: Keeper, id: Id): Promise<void> {
  const movement = await client.records.get('gasMovement', id);
  if (!movement) throw new RecordGone();
  if (movement.body.voided) return;
  await changeCylinder(client, movement.body.cylinderId, async (writer) => {
    const by = (await writer.get('member', client.memberId))?.body.displayName ?? '';
    await writer.patch('gasMovement', id, { voided: { by, at: client.clock.now().toISOString() } });
  });
}

/** Only one that no gas has gone into or out of on a job: the others are part of the five-year record. */
export function deleteCylinder(client: Keeper, id: Id): Promise<void> {
  return client.records.transaction(async (writer) => {
    if (await hasBeenUsed(writer, id)) {
      throw new Error('This cylinder has been used, so its record must be kept. Mark it as returned instead.');
    }
    await writer.remove('cylinder', id);
  });
}

async function putChange(writer: Writer, client: Keeper, movement: Omit<StockMovement, 'at'>): Promise<void> {
  if (movement.change === 0 && movement.count === null) return;
  const at = await nextInstant(writer, client, movement.stockItemId);
  await writer.put('stockMovement', client.newId(), { ...movement, at });
}

export function addItem(client: Keeper, item: StockItem, qty: number): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const id = client.newId();
    await writer.put('stockItem', id, item);
    await putChange(writer, client, { stockItemId: id, change: qty, count: null, note: 'Opening stock' });
    return id;
  });
}

/** By an amount, or to a counted quantity. Resolves to the item as it then stands. */
export function adjustItem(
  client: Keeper,
  id: Id,
  to: { change: number } | { qty: number },
  note: string,
): Promise<ItemRow> {
  return client.records.transaction(async (writer) => {
    const [item] = await listItems(writer, { ids: [id] });
    if (!item) throw new RecordGone();
    const [change, count] = 'change' in to ? [to.change, null] : [to.qty - item.qty, to.qty];
    if (change < 0 && item.qty + change < 0) throw new Error(`The van has ${Math.max(0, item.qty)} of these.`);
    await putChange(writer, client, { stockItemId: id, change, count, note });
    return { ...item, qty: item.qty + change };
  });
}
