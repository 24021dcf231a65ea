import type { Id } from '@hvac/core/records/common';
import { inChunks } from './batch';
import type { Db, PieceRow } from './schema';
import type { Work } from './work';

/** Newest first. */
export function piecesOf(db: Db, companyId: Id, memberId: Id): Promise<PieceRow[]> {
  return db
    .selectFrom('pieces')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('member_id', '=', memberId)
    .orderBy('received_at', 'desc')
    .execute();
}

export async function dropPieces(work: Work, pieces: readonly Pick<PieceRow, 'id'>[]): Promise<void> {
  const ids = pieces.map(({ id }) => id);
  const gone = await inChunks(ids, (some) =>
    work.db
      .deleteFrom('pieces')
      .where('company_id', '=', work.company.id)
      .where('id', 'in', some)
      .returning('id')
      .execute(),
  );
  for (const { id } of gone) work.promise('discard', id);
}
