export interface Level {
  name: string;
  qty: number;
  minQty: number;
}

/** `short` means that more has been drawn than was there, as when two people draw with no signal. */
export function levelOf({ qty, minQty }: Level): 'ok' | 'low' | 'short' {
  if (qty < 0) return 'short';
  return qty < minQty ? 'low' : 'ok';
}

export function levelWarning(level: Level): string | null {
  const { name, qty, minQty } = level;
  if (qty < 0) return `${name}: ${-qty} more used than the van held. Count them and adjust the stock.`;
  return qty < minQty ? `${name} is low: ${qty} left, below the minimum of ${minQty}.` : null;
}
