import type { Cylinder, GasMovement } from './records';

export type EntryKind = GasMovement['kind'] | 'used' | 'adjusted';

export const CYLINDER_USES: Record<Cylinder['use'], string> = { supply: 'Supply', recovery: 'Recovery' };

export const ENTRY_LABELS: Record<EntryKind, string> = {
  received: 'Received',
  added: 'Added to a system',
  recovered: 'Recovered from a system',
  returned: 'Returned',
  weighed: 'Weighed',
  used: 'Used on a job',
  adjusted: 'Adjusted',
};
