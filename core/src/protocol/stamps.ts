import type { Id } from '../records/common';

/**
 * The server's signed note of a company's last write and next number: `epoch.position.nextNumber.mark.signature`. A
 * device shows its latest with every request, so a server that has gone back in time finds out before it does anything.
 */
export type Stamp = string;

export const STAMP_HEADER = 'sync-stamp';

/** Shown by a device that has no stamp yet, followed by the id, op, number, time and receipt of its last certificate. */
export const NO_STAMP = 'none';

interface Named {
  id: Id;
  op: Id;
  seq: number;
}

export const MOST_BUCKETS = 65_536;
const DIGEST_RANGE = 2 ** 48;

/** FNV-1a. It finds differences between a device and its own server, and guards against nobody. */
function hash(text: string, start: number): number {
  let value = start;
  for (let at = 0; at < text.length; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return value >>> 0;
}

export const bucketOf = (id: Id, buckets: number): number => hash(id, 0x811c9dc5) % buckets;

/** One number a bucket, whatever the order of the versions. */
export function digestsOf(versions: readonly Named[], buckets: number): number[] {
  const digests = new Array<number>(buckets).fill(0);
  for (const { id, op, seq } of versions) {
    const [bucket, text] = [bucketOf(id, buckets), `${seq}${op}${id}`];
    const digest = (hash(text, 0x9e3779b9) >>> 16) * 2 ** 32 + hash(text, 0x811c9dc5);
    digests[bucket] = ((digests[bucket] ?? 0) + digest) % DIGEST_RANGE;
  }
  return digests;
}
