import * as z from 'zod/mini';
import { gasLine } from '../certificates/records';
import { date, figure, group, id, instant, maybe, number, oneOf, text, withDefault } from '../records/fields';

/** Quantities are never stored: they are worked out from movements and certificate lines. */
export const stockItem = group({ memberId: id, name: text, sku: text, minQty: withDefault(number, 0) });
export type StockItem = z.infer<typeof stockItem>;

export const stockMovement = group({
  stockItemId: id,
  change: number,
  /** What the van was counted to hold. It replaces the balance, and `change` is only what its author saw. */
  count: figure,
  note: text,
  at: instant,
});
export type StockMovement = z.infer<typeof stockMovement>;

const delivery = { supplier: text, deliveryNote: text };

export const cylinder = group({
  memberId: id,
  gas: text,
  cylinderNo: text,
  use: oneOf('supply', 'recovery'),
  /** The most gas that it may hold. */
  maxGrams: figure,
  /** Of its first delivery. A refill has its own. */
  receivedOn: maybe(date),
  ...delivery,
});
export type Cylinder = z.infer<typeof cylinder>;

/** What a certificate would have said of the gas: whose system it was, and why. */
export const gasWork = group({
  unitId: maybe(id),
  customer: text,
  site: text,
  serial: text,
  /** Null when it is the movement's author. */
  engineerId: maybe(id),
  ...z.pick(gasLine, { reason: true, origin: true, facility: true }).shape,
});
export type GasWork = z.infer<typeof gasWork>;

/** A movement that no certificate holds. `weighed` and `returned` say what the cylinder held, whatever came before. */
export const gasMovement = group({
  cylinderId: id,
  kind: oneOf('received', 'added', 'recovered', 'returned', 'weighed'),
  grams: number,
  consignmentNote: text,
  ...delivery,
  note: text,
  work: maybe(gasWork),
  /** The line of a discarded draft that this stands in for, so that the two never both count. */
  lineId: z.optional(id),
  at: instant,
  /** When that was not as it was entered. */
  happenedAt: maybe(instant),
  /** A slip stays on the statement, and moves nothing. */
  voided: maybe(group({ by: text, at: instant })),
});
export type GasMovement = z.infer<typeof gasMovement>;
