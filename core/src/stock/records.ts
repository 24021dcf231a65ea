import * as z from 'zod/mini';
import { group, id, instant, number, oneOf, text, withDefault } from '../records/fields';

/** Quantities are never stored: they are sums of movements and certificate lines. */
export const stockItem = group({ memberId: id, name: text, sku: text, minQty: withDefault(number, 0) });
export type StockItem = z.infer<typeof stockItem>;

export const stockMovement = group({ stockItemId: id, change: number, note: text, at: instant });
export type StockMovement = z.infer<typeof stockMovement>;

export const cylinder = group({ memberId: id, gas: text, cylinderNo: text, use: oneOf('supply', 'recovery') });
export type Cylinder = z.infer<typeof cylinder>;

/** A movement that no certificate holds. `weighed` is an absolute checkpoint. */
export const gasMovement = group({
  cylinderId: id,
  kind: oneOf('received', 'added', 'recovered', 'returned', 'weighed'),
  grams: number,
  consignmentNote: text,
  note: text,
  /** The line of a discarded draft that this stands in for, so that the two never both count. */
  lineId: z.optional(id),
  at: instant,
});
export type GasMovement = z.infer<typeof gasMovement>;
