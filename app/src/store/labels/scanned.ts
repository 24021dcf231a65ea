import { readQrText } from '@hvac/core/labels/token';
import type { Id } from '@hvac/core/records/common';
import { getClient } from '../client';
import { findUnitByToken } from '../customers/queries';

/** `unchecked` is a unit that this device lacks while the server is out of reach. */
export type ScanMiss = 'foreign' | 'newer' | 'elsewhere' | 'unchecked';

/** One bar of signal can keep a sync going for minutes. */
const SYNC_WAIT_MS = 10_000;

/** A colleague may have only just added the unit, so one that is not on this device is worth one sync. */
export async function lookUpLabel(text: string): Promise<{ unitId: Id } | { miss: ScanMiss }> {
  const label = readQrText(text);
  if (label.type !== 'unit') return { miss: label.type };
  const known = await findUnitByToken(label.token);
  if (known) return { unitId: known };
  const reached = await Promise.race([
    getClient().sync.run(),
    new Promise<boolean>((resolve) => setTimeout(() => resolve(false), SYNC_WAIT_MS)),
  ]);
  const unitId = await findUnitByToken(label.token);
  return unitId ? { unitId } : { miss: reached ? 'elsewhere' : 'unchecked' };
}
