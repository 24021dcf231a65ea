import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { PieceQuery } from '@hvac/core/protocol/account';
import { LIMITS } from '@hvac/core/protocol/limits';
import { without, type Span } from '@hvac/core/protocol/spans';
import type { Context } from '../context';
import { withRoomFor } from '../models/allowance';
import { dropPieces, piecesOf } from '../models/pieces';
import type { PieceRow } from '../models/schema';
import type { Caller } from '../models/sessions';
import { asMember, withCompany } from '../models/work';
import { Refusal } from '../refusal';
import { getBytes, type Blob, type BlobStore } from '../storage/blobStore';
import { mediaKey } from '../storage/stores';
import { isHeld, keepFile, mayUpload } from './media';

class PieceLost extends Error {
  readonly piece: PieceRow;

  constructor(piece: PieceRow) {
    super('A piece of an upload has gone from storage.');
    this.piece = piece;
  }
}

/** Pieces overlap when one that seemed lost was sent again at another size. */
async function* joined(store: BlobStore, pieces: readonly PieceRow[]): AsyncGenerator<Buffer> {
  let reached = 0;
  for (const piece of pieces.toSorted((a, b) => a.start - b.start)) {
    if (piece.start + piece.bytes <= reached) continue;
    const bytes = await getBytes(store, mediaKey(piece.company_id, piece.id));
    if (bytes?.length !== piece.bytes) throw new PieceLost(piece);
    yield bytes.subarray(reached - piece.start);
    reached = piece.start + piece.bytes;
  }
}

/** Resolves to the pieces of this upload that the server now has. */
async function keepPiece(context: Context, caller: Caller, query: PieceQuery, blob: Blob): Promise<PieceRow[]> {
  const { companyId, memberId } = caller;
  const [id, upload] = [randomUUID(), `${query.id} ${query.size} ${query.upload}`];
  await context.media.put(mediaKey(companyId, id), blob.content, blob.bytes);
  try {
    return await asMember(context, caller, {}, async (work) => {
      const earlier = await piecesOf(work.db, companyId, memberId);
      const piece = { company_id: companyId, id, member_id: memberId, upload, start: query.start, bytes: blob.bytes };
      const all = [{ ...piece, received_at: work.now }, ...earlier];
      await work.db.insertInto('pieces').values(all.slice(0, 1)).execute();
      let bytes = 0;
      const kept = all.slice(0, LIMITS.pieces).filter((held) => (bytes += held.bytes) <= LIMITS.unfinishedBytes);
      await dropPieces(work, all.slice(kept.length));
      return kept.filter((held) => held.upload === upload);
    });
  } catch (error) {
    if (error instanceof Refusal) await context.media.remove(mediaKey(companyId, id));
    throw error;
  }
}

/** Takes some of a file, and stores the file once all of it has come. Resolves to what is still missing. */
export async function uploadPiece(context: Context, caller: Caller, query: PieceQuery, blob: Blob): Promise<Span[]> {
  if (blob.bytes > LIMITS.pieceBytes) throw new Refusal('tooLarge');
  if (query.start + blob.bytes > query.size) throw new Refusal('invalid', 'That piece ends after its file does.');
  if (await isHeld(context.db, caller.companyId, query.id)) return [];
  const place = await mayUpload(context, caller, query);
  const pieces = await withRoomFor(context, caller.companyId, blob.bytes, () =>
    keepPiece(context, caller, query, blob),
  );
  const spanOf = ({ start, bytes }: PieceRow): Span => [start, start + bytes];
  const drop = (some: PieceRow[]): Promise<void> =>
    withCompany(context, caller.companyId, (work) => dropPieces(work, some));

  let missing = without([[0, query.size]], pieces.map(spanOf));
  if (missing.length === 0) {
    try {
      const content = Readable.from(joined(context.media, pieces), { objectMode: false });
      await keepFile(context, caller, place, { content, bytes: query.size });
    } catch (error) {
      if (!(error instanceof PieceLost)) throw error;
      // The database was restored without it, or another request has just finished the file.
      await drop([error.piece]);
      missing = [spanOf(error.piece)];
    }
  }
  if (!(await isHeld(context.db, caller.companyId, query.id))) return missing;
  await drop(pieces);
  return [];
}
