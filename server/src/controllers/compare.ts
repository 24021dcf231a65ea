import type { CompareReply, CompareRequest } from '@hvac/core/protocol/restores';
import { bucketOf, digestsOf } from '@hvac/core/protocol/stamps';
import { cursorAt } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { getCompany, standingOf } from '../models/companies';
import { audiencesOf, mayRead } from '../models/records';
import type { Db } from '../models/schema';
import type { Caller } from '../models/sessions';
import { Refusal } from '../refusal';

async function readable<Row extends { conversation_id: Id | null }>(db: Db, by: Caller, rows: Row[]): Promise<Row[]> {
  const audiences = await audiencesOf(
    db,
    by.companyId,
    rows.map((row) => row.conversation_id),
  );
  return rows.filter((row) => mayRead(audiences, row.conversation_id, by.memberId));
}

/** Finds where a device and the server differ, for about a byte a record. */
export async function compare({ db }: Context, caller: Caller, { digests }: CompareRequest): Promise<CompareReply> {
  // The company is read first, so the versions hold every write up to its position.
  const company = await getCompany(db, caller.companyId);
  if (company.unconfirmed) throw new Refusal('unconfirmed');
  const rows = db.selectFrom('records').select(['id', 'op', 'seq', 'conversation_id']);
  const held = await readable(db, caller, await rows.where('company_id', '=', company.id).execute());
  const buckets = new Set(digestsOf(held, digests.length).flatMap((own, at) => (own === digests[at] ? [] : at)));

  const absent = await db
    .selectFrom('media_names as name')
    .leftJoin('media', (join) =>
      join.onRef('media.company_id', '=', 'name.company_id').onRef('media.id', '=', 'name.media_id'),
    )
    .select(['media_id', 'name.conversation_id'])
    .where('name.company_id', '=', company.id)
    .where('uploader_id', 'is', null)
    .execute();
  return {
    buckets: [...buckets],
    versions: held
      .filter(({ id }) => buckets.has(bucketOf(id, digests.length)))
      .map(({ id, op, seq }) => [id, op, seq]),
    wantedFiles: [...new Set((await readable(db, caller, absent)).map((name) => name.media_id))],
    cursor: cursorAt(company.epoch, company.position),
    standing: standingOf(company, caller.role),
  };
}
