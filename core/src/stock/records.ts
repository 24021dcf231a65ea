import type { Grams, Id, Instant } from '../records/common';

/** Quantities are never stored: they are sums of movements and certificate lines. */
export interface StockItem {
  memberId: Id;
  name: string;
  sku: string;
  minQty: number;
}

export interface StockMovement {
  stockItemId: Id;
  change: number;
  note: string;
  at: Instant;
}

export interface Cylinder {
  memberId: Id;
  gas: string;
  cylinderNo: string;
  use: 'supply' | 'recovery';
}

/** A movement that no certificate holds. `weighed` is an absolute checkpoint. */
export interface GasMovement {
  cylinderId: Id;
  kind: 'received' | 'added' | 'recovered' | 'returned' | 'weighed';
  grams: Grams;
  consignmentNote: string;
  note: string;
  /** The line of a discarded draft that this stands in for, so that the two never both count. */
  lineId?: Id;
  at: Instant;
}
