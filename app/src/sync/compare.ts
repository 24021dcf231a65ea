import { LIMITS } from '@hvac/core/protocol/limits';
import type { ServerRecord } from '@hvac/core/protocol/records';
import type { CompareReply } from '@hvac/core/protocol/restores';
import { bucketOf, digestsOf, MOST_BUCKETS } from '@hvac/core/protocol/stamps';
import type { Id } from '@hvac/core/records/common';
import { call } from '../api/client';
import type { Context } from './context';

/** More would shorten the request, and lengthen the list that each difference brings. */
const RECORDS_A_BUCKET = 8;

export interface Differences extends Pick<CompareReply, 'cursor' | 'standing' | 'wantedFiles'> {
  onlyHere: Id[];
  /** Oldest first. */
  onlyThere: Id[];
  /** Both have the record, in different versions. */
  unlike: Id[];
}

export async function compare({ store, api }: Context): Promise<Differences> {
  const held = await store.read((sql) => sql.all<{ id: Id; op: Id; seq: number }>('SELECT id, op, seq FROM accepted'));
  const count = Math.min(MOST_BUCKETS, Math.floor(held.length / RECORDS_A_BUCKET) + 1);
  const body = { digests: digestsOf(held, count) };
  const { buckets, versions, ...rest } = await call(api, 'POST /sync/compare', { body });

  const listed = new Set(buckets);
  const own = new Map(held.filter(({ id }) => listed.has(bucketOf(id, count))).map((row) => [row.id, row]));
  const [onlyThere, unlike]: [Id[], Id[]] = [[], []];
  for (const [id, op, seq] of versions.sort((a, b) => a[2] - b[2])) {
    const mine = own.get(id);
    if (!mine) onlyThere.push(id);
    else if (mine.op !== op || mine.seq !== seq) unlike.push(id);
    own.delete(id);
  }
  return { ...rest, onlyHere: [...own.keys()], onlyThere, unlike };
}

/** The server's versions of these records, in pages that suit the link. */
export async function* fetchEach({ api }: Context, ids: readonly Id[]): AsyncGenerator<ServerRecord[]> {
  for (let start = 0; start < ids.length; start += LIMITS.pullIds) {
    for (let left = ids.slice(start, start + LIMITS.pullIds); left.length > 0;) {
      const query = { ids: left.join(), bytes: Math.min(LIMITS.batchBytes, api.link.fit('down')) };
      const { records, more } = await call(api, 'GET /sync/pull', { query });
      yield records;
      left = more ? left.filter((id) => !records.some((record) => record.id === id)) : [];
    }
  }
}
