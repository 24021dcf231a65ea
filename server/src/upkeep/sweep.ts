import { sql, type SqlBool } from 'kysely';
import type { Context } from '../context';
import { DAY_MS, HOUR_MS, instant, MINUTE_MS } from '../time';
import { logFailure } from '../log';
import { dropPieces } from '../models/pieces';
import { SESSION_IDLE_MS } from '../models/sessions';
import { withCompany, type Work } from '../models/work';
import { doLeftoverChores } from './chores';

/** A device that was offline may yet send a conflict copy that names the file. */
export const UNNAMED_GRACE_MS = 7 * DAY_MS;

const isNamed = sql<SqlBool>`(
  exists (select 1 from media_names n where n.company_id = media.company_id and n.media_id = media.id) or
  exists (select 1 from backup_media b where b.company_id = media.company_id and b.media_id = media.id))`;

async function sweepMedia(work: Work, before: string): Promise<void> {
  const { db, company, now } = work;
  const files = db.updateTable('media').where('company_id', '=', company.id);
  await files.set({ unnamed_since: null }).where('unnamed_since', 'is not', null).where(isNamed).execute();
  await files
    .set({ unnamed_since: now })
    .where('unnamed_since', 'is', null)
    .where((where) => where.not(isNamed))
    .execute();
  const gone = await db
    .deleteFrom('media')
    .where('company_id', '=', company.id)
    .where('unnamed_since', '<', before)
    .returning('id')
    .execute();
  for (const { id } of gone) work.promise('discard', id);
  const pieces = db.selectFrom('pieces').select('id').where('company_id', '=', company.id);
  await dropPieces(work, await pieces.where('received_at', '<', before).execute());
}

/** Deletes idle sessions, old invites, week-old pieces, and files that no record or kept backup has named for a week. */
export async function sweep(context: Context): Promise<void> {
  const { db } = context;
  await db.deleteFrom('sessions').where('last_seen_at', '<', instant(context, -SESSION_IDLE_MS)).execute();
  await db.deleteFrom('invites').where('expires_at', '<', instant(context)).execute();
  for (const { id } of await db.selectFrom('companies').select('id').where('unconfirmed', '=', 0).execute()) {
    await withCompany(context, id, (work) => sweepMedia(work, instant(context, -UNNAMED_GRACE_MS)));
  }
}

/** Returns the function that stops it, which waits for a round that has begun. */
export function startUpkeep(context: Context): () => Promise<void> {
  let sweptAt = 0;
  const round = async (): Promise<void> => {
    await doLeftoverChores(context);
    if (Date.now() - sweptAt < 6 * HOUR_MS) return;
    sweptAt = Date.now();
    await sweep(context);
  };
  let running: Promise<void> = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(round).catch((error: unknown) => logFailure(context.log, 'Upkeep', error));
  }, MINUTE_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
