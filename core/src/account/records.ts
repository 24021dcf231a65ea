import type { Id } from '../records/common';

/** A new company key, wrapped to each remaining member and sealed with the key before it. */
export interface KeyRotation {
  version: number;
  wrapped: Record<Id, string>;
}
