import { correctionId } from '@hvac/core/certificates/copies';
import type { Certificate } from '@hvac/core/certificates/records';
import { conflictCopy } from '@hvac/core/certificates/transitions';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import type { Reader, Writer } from '../types';
import { actorOf } from './actor';

/*
 * The server cannot read that two certificates record one visit, or correct one original. So every version of one is
 * submitted under the same id, its place, and the second to arrive meets the first as a conflict.
 */

export async function placeOf(reader: Reader, id: Id): Promise<Id> {
  const chain = new Set([id]);
  for (const link of chain) {
    const body = (await reader.get('certificate', link))?.body;
    if (link === id && body?.corrects) return correctionId(body.corrects.id);
    if (body?.conflictOf) chain.add(body.conflictOf);
  }
  return [...chain].at(-1) ?? id;
}

/** The server cannot read whose draft it is, but lets its last writer discard it. */
export async function removeDraft(client: Client, writer: Writer, id: Id): Promise<void> {
  const stored = await writer.get('certificate', id);
  if (stored && stored.author !== client.memberId && client.standing.getState().role !== 'master') {
    await writer.put('certificate', id, stored.body);
  }
  await writer.remove('certificate', id);
}

/** Stores the submission of the draft `id`. Another unissued version in its place changes ids with it, as a copy. */
export async function putInPlace(client: Client, writer: Writer, id: Id, locked: Certificate): Promise<void> {
  const place = await placeOf(writer, id);
  const displaced = place === id ? null : await writer.get('certificate', place);
  await writer.put('certificate', place, locked);
  if (place === id) return;
  if (displaced)
    await writer.put('certificate', id, conflictCopy(displaced.body, place, await actorOf(client, writer)));
  else await removeDraft(client, writer, id);

  const filed = await writer.query<{ id: Id }>(
    `SELECT id FROM records WHERE kind = 'jobItem' AND payload ->> '$.body.certificateId' = ?`,
    [id],
  );
  for (const item of filed) await writer.patch('jobItem', item.id, { certificateId: place });
}
