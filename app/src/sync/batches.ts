import { LIMITS } from '@hvac/core/protocol/limits';

/** The leading items that fit one request, and always at least one. */
export function fitting<Item extends { size: number }>(items: readonly Item[]): Item[] {
  let bytes = 0;
  const end = items.findIndex(({ size }, index) => (bytes += size) > LIMITS.batchBytes / 2 && index > 0);
  return end < 0 ? [...items] : items.slice(0, end);
}

export const BATCH_RECORDS = LIMITS.batchRecords;
