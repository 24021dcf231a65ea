import { z } from 'zod';
import type { Id } from '../records/common';
import { LIMITS } from './limits';
import { listOf } from './records';
import { MOST_BUCKETS } from './stamps';
import type { CompanyStanding } from './standing';
import type { Cursor } from './wire';

/** `digestsOf` the accepted versions that the device holds. */
export const compareRequest = z.object({
  digests: listOf(z.int().min(0), MOST_BUCKETS).refine((digests) => digests.length > 0, 'Expected at least one'),
});
export type CompareRequest = z.infer<typeof compareRequest>;

export interface CompareReply {
  /** The buckets whose digests are not the server's. */
  buckets: number[];
  /** What the server has in those buckets, as id, op and `seq`. */
  versions: [id: Id, op: Id, seq: number][];
  /** Files that a record names and the server lacks. */
  wantedFiles: Id[];
  /** Where a device stands once it has those versions. */
  cursor: Cursor;
  standing: CompanyStanding;
}

/** The `proof` that came with a rotation which the server has since lost. */
export const proofRequest = z.object({ proof: z.string().max(LIMITS.proofBytes) });
export type ProofRequest = z.infer<typeof proofRequest>;
