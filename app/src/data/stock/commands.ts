import { refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import type { Grams, Id, Instant } from '@hvac/core/records/common';
import type { Cylinder, GasMovement, StockItem } from '@hvac/core/stock/records';
import { hasBeenUsed } from '@hvac/core/stock/entries';
import { overdrawMessage } from '@hvac/core/stock/gasLines';
import type { Client } from '../../sync/types';
import { RecordGone } from '../errors';
import type { Reader, Writer } from '../types';
import { ledgerOf, listCylinders, listItems, type ItemRow } from './ledger';

type Keeper = Pick<Client, 'records' | 'clock' | 'newId'>;

export type NewGasMovement = Pick<GasMovement, 'kind' | 'grams'> &
  Partial<Pick<GasMovement, 'note' | 'consignmentNote'>>;

/** After everything that this device knows of, so that a slow clock cannot hide a movement behind a weigh-in. */
async function nextInstant(reader: Reader, client: Keeper, targetId: Id): Promise<Instant> {
  const last = (await ledgerOf(reader, targetId)).at(-1);
  return new Date(Math.max(client.clock.now().getTime(), last ? Date.parse(last.at) + 1 : 0)).toISOString();
}

async function putGas(writer: Writer, client: Keeper, cylinderId: Id, movement: NewGasMovement): Promise<void> {
  const at = await nextInstant(writer, client, cylinderId);
  await writer.put('gasMovement', client.newId(), { cylinderId, note: '', consignmentNote: '', ...movement, at });
}

export function addCylinder(client: Keeper, cylinder: Cylinder, grams: Grams): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const id = client.newId();
    await writer.put('cylinder', id, { ...cylinder, gas: refrigerantName(cylinder.gas) });
    await putGas(writer, client, id, { kind: 'received', grams });
    return id;
  });
}

/** A return empties the cylinder. If it held more or less than the books say, a weigh-in records the difference. */
export function moveGas(client: Keeper, cylinderId: Id, movement: NewGasMovement): Promise<void> {
  return client.records.transaction(async (writer) => {
    const [cylinder] = await listCylinders(writer, { ids: [cylinderId] });
    if (!cylinder) throw new RecordGone();
    const { kind, grams } = movement;
    if (kind === 'added' && grams > cylinder.grams)
      throw new Error(overdrawMessage(cylinder.grams, cylinder.cylinderNo));
    if (kind === 'returned' && grams !== cylinder.grams) {
      await putGas(writer, client, cylinderId, { kind: 'weighed', grams, note: 'At return' });
    }
    await putGas(writer, client, cylinderId, movement);
  });
}

async function putChange(writer: Writer, client: Keeper, stockItemId: Id, change: number, note: string): Promise<void> {
  if (change === 0) return;
  const at = await nextInstant(writer, client, stockItemId);
  await writer.put('stockMovement', client.newId(), { stockItemId, change, note, at });
}

export function addItem(client: Keeper, item: StockItem, qty: number): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const id = client.newId();
    await writer.put('stockItem', id, item);
    await putChange(writer, client, id, qty, 'Opening stock');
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
    const change = 'change' in to ? to.change : to.qty - item.qty;
    if (change < 0 && item.qty + change < 0) throw new Error(`The van has ${Math.max(0, item.qty)} of these.`);
    await putChange(writer, client, id, change, note);
    return { ...item, qty: item.qty + change };
  });
}

/** Only one that no gas has gone into or out of on a job: the others are part of the five-year record. */
export function deleteCylinder(client: Keeper, id: Id): Promise<void> {
  return client.records.transaction(async (writer) => {
    if (hasBeenUsed(await ledgerOf(writer, id))) {
      throw new Error('This cylinder has been used, so its record must be kept. Mark it as returned instead.');
    }
    await writer.remove('cylinder', id);
  });
}
