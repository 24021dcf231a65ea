import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { acceptsQueuedWork } from '@hvac/core/team/plans';
import type { DownloadQuery, UploadQuery } from '@hvac/core/protocol/account';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { withRoomFor } from '../models/allowance';
import { inChunks, putRows } from '../models/batch';
import { getCompany } from '../models/companies';
import { audiencesOf, mayRead } from '../models/records';
import type { Db, MediaRow } from '../models/schema';
import type { Caller } from '../models/sessions';
import { asMember } from '../models/work';
import { Refusal } from '../refusal';
import type { Blob } from '../storage/blobStore';
import { mediaKey } from '../storage/stores';

export function heldFiles(db: Db, companyId: Id, ids: readonly Id[]): Promise<MediaRow[]> {
  return inChunks(ids, (some) =>
    db
      .selectFrom('media')
      .selectAll()
      .where('company_id', '=', companyId)
      .where('id', 'in', some)
      .where('uploader_id', 'is not', null)
      .execute(),
  );
}

/** A file takes its audience from the records that name it when it is uploaded, and keeps it. */
async function audienceFor(db: Db, { companyId, memberId }: Caller, id: Id): Promise<Id | null> {
  const names = await db
    .selectFrom('media_names')
    .select('conversation_id')
    .where('company_id', '=', companyId)
    .where('media_id', '=', id)
    .execute();
  const conversations = names.map((name) => name.conversation_id);
  const audiences = await audiencesOf(db, companyId, conversations);
  // The narrowest wins, so that naming a chat's file in a record of one's own neither opens nor takes it.
  const narrowest = conversations.find((conversation) => conversation !== null) ?? null;
  if (names.length === 0 || !mayRead(audiences, narrowest, memberId)) throw new Refusal('unreferenced');
  return narrowest;
}

export async function isHeld(db: Db, companyId: Id, id: Id): Promise<boolean> {
  return (await heldFiles(db, companyId, [id])).length > 0;
}

/** Where a file belongs. */
type Place = Pick<MediaRow, 'id' | 'conversation_id' | 'backup_id'>;

/** Refuses a file that may not be stored. It is asked before any of the file is, and again for each piece. */
export async function mayUpload(context: Context, caller: Caller, { id, backup }: UploadQuery): Promise<Place> {
  const { db } = context;
  const { companyId } = caller;
  const company = await getCompany(db, companyId);
  if (company.unconfirmed) throw new Refusal('unconfirmed');
  if (!acceptsQueuedWork({ trialEndsAt: company.trial_ends_at }, context.clock.now())) throw new Refusal('expired');
  const conversationId = backup ? null : await audienceFor(db, caller, id);
  if (
    backup &&
    (await db
      .selectFrom('media_names')
      .select('media_id')
      .where('company_id', '=', companyId)
      .where('media_id', '=', id)
      .executeTakeFirst())
  ) {
    throw new Refusal('invalid', 'A record names that file, so it cannot be a part of a backup.');
  }
  return { id, conversation_id: conversationId, backup_id: backup ?? null };
}

export async function keepFile(
  context: Context,
  caller: Caller,
  place: Place,
  { content, bytes }: Blob,
): Promise<void> {
  const { db, media } = context;
  const { companyId, memberId } = caller;
  await media.put(mediaKey(companyId, place.id), content, bytes);
  try {
    await asMember(context, caller, {}, async (work) => {
      if (await isHeld(work.db, companyId, place.id)) return;
      const file = { ...place, company_id: companyId, bytes, uploader_id: memberId, unnamed_since: null };
      await putRows(work.db, 'media', [file]);
    });
  } catch (error) {
    // The member or the company went while the file was arriving.
    if (error instanceof Refusal && !(await isHeld(db, companyId, place.id)))
      await media.remove(mediaKey(companyId, place.id));
    throw error;
  }
}

export async function upload(context: Context, caller: Caller, query: UploadQuery, blob: Blob): Promise<void> {
  if (await isHeld(context.db, caller.companyId, query.id)) return;
  const place = await mayUpload(context, caller, query);
  await withRoomFor(context, caller.companyId, blob.bytes, () => keepFile(context, caller, place, blob));
}

export async function download(
  { db, media }: Context,
  { companyId, memberId }: Caller,
  id: Id,
  { start = 0, bytes = Infinity }: DownloadQuery = {},
): Promise<Blob> {
  const [file] = await heldFiles(db, companyId, [id]);
  const isReadable =
    file &&
    (file.backup_id
      ? file.uploader_id === memberId
      : mayRead(await audiencesOf(db, companyId, [file.conversation_id]), file.conversation_id, memberId));
  if (!isReadable) throw new Refusal('notFound');
  const end = Math.min(Number(file.bytes), start + bytes);
  if (start >= end) return { content: Readable.from([]), bytes: 0 };
  const blob = await media.get(mediaKey(companyId, id), start > 0 || end < file.bytes ? [start, end] : undefined);
  if (!blob) throw new Refusal('notFound');
  return blob;
}

export async function checksum(context: Context, caller: Caller, id: Id): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of (await download(context, caller, id)).content) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

export async function missingFiles({ db }: Context, { companyId }: Caller, ids: Id[]): Promise<Id[]> {
  const held = new Set((await heldFiles(db, companyId, ids)).map(({ id }) => id));
  return ids.filter((id) => !held.has(id));
}
