import { discardWarning } from '@hvac/core/certificates/stages/held';
import type { Certificate } from '@hvac/core/certificates/records';
import { formatKg } from '@hvac/core/certificates/fgas/format';
import type { Grams, Id } from '@hvac/core/records/common';
import type { Kind } from '@hvac/core/records/kinds';
import type { Cylinder, StockItem } from '@hvac/core/stock/records';
import { weightDoubt } from '@hvac/core/stock/doubts';
import { levelWarning } from '@hvac/core/stock/levels';
import type { Movement } from '@hvac/core/stock/movements';
import { gasLineProblems, gasOnlyOn, partWarnings } from '../../data/stock/certificateLines';
import * as commands from '../../data/stock/commands';
import { movementsOf } from '../../data/stock/history';
import {
  cylinderNumberTaken,
  hasBeenUsed,
  listCylinders,
  listItems,
  type CylinderRow,
  type ItemRow,
} from '../../data/stock/ledger';
import { findSystems } from '../../data/stock/systems';
import { getClient } from '../client';
import { choose, confirm, toast } from '../feedback';
import { useLive, type Live } from '../live';

const GAS_KINDS: readonly Kind[] = ['cylinder', 'gasMovement', 'certificate'];
const PART_KINDS: readonly Kind[] = ['stockItem', 'stockMovement', 'certificate'];

/** One van's, and with them `alsoId` wherever it is. */
export function useCylinders(memberId: Id, alsoId: Id | null = null): Live<CylinderRow[]> {
  return useLive(GAS_KINDS, ({ records }) => listCylinders(records, { memberId, ids: [alsoId] }), [memberId, alsoId]);
}

export function useStockItems(memberId: Id, alsoId: Id | null = null): Live<ItemRow[]> {
  return useLive(PART_KINDS, ({ records }) => listItems(records, { memberId, ids: [alsoId] }), [memberId, alsoId]);
}

export interface CylinderDetail extends CylinderRow {
  movements: Movement[];
  used: boolean;
  /** Another with its number is in stock too, as when each was added with no signal. */
  twinned: boolean;
}

export function useCylinder(id: Id): Live<CylinderDetail | null> {
  return useLive(
    GAS_KINDS,
    async ({ records }) => {
      const [cylinder] = await listCylinders(records, { ids: [id] });
      if (!cylinder) return null;
      const twinned = !cylinder.returned && (await cylinderNumberTaken(records, cylinder.cylinderNo, id));
      return { ...cylinder, movements: await movementsOf(records, id), used: await hasBeenUsed(records, id), twinned };
    },
    [id],
  );
}

export function useStockItem(id: Id, limit: number): Live<(ItemRow & { movements: Movement[] }) | null> {
  return useLive(
    PART_KINDS,
    async ({ records }) => {
      const [item] = await listItems(records, { ids: [id] });
      return item ? { ...item, movements: await movementsOf(records, id, limit) } : null;
    },
    [id, limit],
  );
}

/** Each member's van, by name. */
export function useVans(): { value: Id; label: string }[] {
  const vans = useLive(['member'], async ({ records }) => {
    const members = await records.list('member');
    return members.map(({ id, body }) => ({ value: id, label: body.displayName }));
  });
  return [...(vans.data ?? [])].sort((a, b) => a.label.localeCompare(b.label));
}

export function useSystems(search: string): { value: Id; label: string }[] {
  return useLive(['unit', 'site', 'customer'], ({ records }) => findSystems(records, search), [search]).data ?? [];
}

const NONE: Record<Id, string> = {};

/** By line id, as the engineer types. Submit must run `gasLineProblems` itself. */
export function useGasLineProblems(id: Id, certificate: Certificate): Record<Id, string> {
  const { gasLines, equipment, visitDate } = certificate;
  const inputs = [id, equipment.refrigerant, visitDate, gasLines, certificate.stages.charging.doneOn];
  return useLive(GAS_KINDS, ({ records }) => gasLineProblems(records, id, certificate), inputs).data ?? NONE;
}

export function usePartWarnings(id: Id, certificate: Certificate): Record<Id, string> {
  const inputs = [id, certificate.visitDate, certificate.parts];
  return useLive(PART_KINDS, ({ records }) => partWarnings(records, id, certificate), inputs).data ?? NONE;
}

/** The one question before a draft is discarded. Null keeps the draft; `gasUsed` calls for `keepUsedGas`. */
export async function askToDiscard(id: Id, certificate: Certificate): Promise<{ gasUsed: boolean } | null> {
  const lines = await gasOnlyOn(getClient().records, id, certificate);
  const cancelLabel = 'Keep draft';
  const warning = discardWarning(certificate);
  if (lines.length === 0) {
    const message = `Everything entered on it will be deleted. ${warning}`.trim();
    const sure = await confirm({
      title: 'Discard this draft?',
      message,
      label: 'Discard draft',
      danger: true,
      cancelLabel,
    });
    return sure ? { gasUsed: false } : null;
  }
  const refused = await gasLineProblems(getClient().records, id, certificate);
  const moved = lines.map(({ id: lineId, grams, direction, cylinderNo }) => {
    const doubt = refused[lineId] ? ` (${refused[lineId]})` : '';
    return `${formatKg(grams ?? 0)} ${direction === 'added' ? 'added from' : 'recovered into'} cylinder ${cylinderNo}${doubt}`;
  });
  return choose({
    title: 'Was this gas really used?',
    message:
      `This draft records ${moved.join(' and ')}. If so, it stays on the cylinder's statement when the draft is discarded. ${warning}`.trim(),
    cancelLabel,
    answers: [
      { value: { gasUsed: true }, label: 'Discard, gas was used', danger: true },
      { value: { gasUsed: false }, label: 'Discard, gas was not used', danger: true },
    ],
  });
}

export const isCylinderNumberTaken = (cylinderNo: string, exceptId: Id | null): Promise<boolean> =>
  cylinderNumberTaken(getClient().records, cylinderNo, exceptId);

export const addCylinder = (cylinder: commands.NewCylinder, grams: Grams): Promise<Id> =>
  commands.addCylinder(getClient(), cylinder, grams);

export const editCylinder = (id: Id, fields: Partial<Cylinder>): Promise<void> =>
  commands.editCylinder(getClient(), id, fields);

export const deleteCylinder = (id: Id): Promise<void> => commands.deleteCylinder(getClient(), id);

export const gasProblem = (id: Id, movement: commands.NewGasMovement): Promise<string | null> =>
  commands.gasProblem(getClient(), id, movement);

export const moveGas = (id: Id, movement: commands.NewGasMovement): Promise<void> =>
  commands.moveGas(getClient(), id, movement);

/** Asks about a weight that is unlikely. False when the answer is to change it. */
export async function believes(...weighing: Parameters<typeof weightDoubt>): Promise<boolean> {
  const message = weightDoubt(...weighing);
  return (
    !message || confirm({ title: 'Is this weight right?', message, label: 'It is right', cancelLabel: 'Change it' })
  );
}

export async function voidMovement(id: Id, what: string): Promise<void> {
  const message = `${what}. It stays on the statement, marked as void, and no longer counts.`;
  if (await confirm({ title: 'Void this movement?', message, label: 'Void', danger: true })) {
    await commands.voidMovement(getClient(), id);
  }
}

export const addItem = (item: StockItem, qty: number): Promise<Id> => commands.addItem(getClient(), item, qty);

export const editItem = (id: Id, fields: Partial<StockItem>): Promise<void> =>
  getClient().records.patch('stockItem', id, fields);

export const deleteItem = (id: Id): Promise<void> => getClient().records.remove('stockItem', id);

export async function adjustItem(id: Id, to: { change: number } | { qty: number }, note: string = ''): Promise<void> {
  const warning = levelWarning(await commands.adjustItem(getClient(), id, to, note));
  if (warning && !('change' in to && to.change > 0)) toast(warning, 'warning');
}
