import type { Cylinder, GasMovement } from './records';

export type EntryKind = GasMovement['kind'] | 'used' | 'adjusted' | 'counted';

export const CYLINDER_USES: Record<Cylinder['use'], string> = { supply: 'Supply', recovery: 'Recovery' };

/** The gas of a recovery cylinder that takes any. Cylinders store these words. */
export const MIXED_GAS = 'Mixed or unknown';

export const ENTRY_LABELS: Record<EntryKind, string> = {
  received: 'Received',
  added: 'Added to a system',
  recovered: 'Recovered from a system',
  returned: 'Returned',
  weighed: 'Weighed',
  used: 'Used on a job',
  adjusted: 'Adjusted',
  counted: 'Counted',
};
