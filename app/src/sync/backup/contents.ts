import { lockOf, pdfName, type Lock, type Manifest, type Part } from '@hvac/core/account/backup/format';
import type { Id } from '@hvac/core/records/common';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { OpenAccount } from '../account/open';
import type { Client } from '../types';

/** The usual size of a part of records. One edit sends one part again. */
const PART_BYTES = 256 * 1024;
const MOST_PART_BYTES = 8 * PART_BYTES;

interface Listed {
  id: Id;
  op: Id;
  /** Null while it has unsent edits. */
  seq: number | null;
  bytes: number;
}

export interface RecordGroup {
  ids: Id[];
  /** A digest of their versions, or blank if any is unsent, and then the part is never used again. */
  of: string;
}

export const currentLock = ({ device, keys }: OpenAccount): Lock => lockOf(device.cipher, keys.vault().code);

/**
 * Every record, read without its payload and cut into groups. Each record's own id decides whether a group ends at it,
 * so that a change moves no other group's edges. Unsent work goes last, in the order in which it would be sent.
 * Rotations are left out, so that a backup holds no company key.
 */
export async function recordGroups({ records }: Client): Promise<RecordGroup[]> {
  const listed = await records.query<Listed>(
    `SELECT r.id, r.op, iif(o.first IS NULL, a.seq, NULL) AS seq, octet_length(r.payload) AS bytes
     FROM records r LEFT JOIN accepted a USING (id)
       LEFT JOIN (SELECT id, min(position) AS first FROM outbox GROUP BY id) o USING (id)
     WHERE r.kind <> 'keyRotation' ORDER BY o.first, r.kind, a.seq`,
  );
  const groups: RecordGroup[] = [];
  let [start, bytes] = [0, 0];
  for (const [at, record] of listed.entries()) {
    bytes += record.bytes;
    const next = listed[at + 1];
    const chosen = parseInt(record.id.slice(0, 6), 16) / 2 ** 24 < record.bytes / PART_BYTES;
    if (next && !chosen && bytes < MOST_PART_BYTES && (next.seq === null) === (record.seq === null)) continue;
    const group = listed.slice(start, at + 1);
    const versions = group.map(({ op, seq }) => `${op}${seq}`).join();
    groups.push({
      ids: group.map(({ id }) => id),
      of: record.seq === null ? '' : bytesToHex(sha256(utf8ToBytes(versions)).subarray(0, 16)),
    });
    [start, bytes] = [at + 1, 0];
  }
  return groups;
}

/** The files that the records name, found without reading them. */
export async function namedFiles({ records }: Client): Promise<Id[]> {
  const rows = await records.query<{ id: Id }>(
    `SELECT DISTINCT link.value AS id FROM records, json_each(links) link
     WHERE links IS NOT NULL AND link.value NOT IN (SELECT id FROM records)`,
  );
  return rows.map(({ id }) => id);
}

/** The most PDFs that one backup makes unless it is asked for all. Each takes a phone a second or two. */
export const PDFS_A_RUN = 25;

/** A certificate's PDF and its annexes, ending with null if they cannot be made whole. */
export type PrintPdfs = (certificateId: Id) => AsyncIterable<Uint8Array | null>;

/** The issued certificates, newest first. */
export async function wantedPdfs({ records }: Client): Promise<{ id: Id; of: string }[]> {
  const rows = await records.query<{ id: Id; supersededBy: string | null }>(
    'SELECT id, supersededBy FROM certificates WHERE number IS NOT NULL ORDER BY sortKey DESC',
  );
  return rows.map(({ id, supersededBy }) => ({ id, of: pdfName(id, supersededBy) }));
}

export async function manifestOf(client: Client, parts: Part[]): Promise<Manifest> {
  const { records, companyId, memberId, clock } = client;
  const { role, plan, prefix, nextNumber, epoch } = client.standing.getState();
  return {
    createdAt: clock.now().toISOString(),
    companyId,
    memberId,
    companyName: (await records.get('company', companyId))?.body.name ?? '',
    standing: { role, plan, prefix, nextNumber, epoch },
    parts,
  };
}
