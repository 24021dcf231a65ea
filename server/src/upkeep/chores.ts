import type { Context } from '../context';
import { logFailure } from '../log';
import type { ChoreRow } from '../models/schema';
import { emptyLog } from '../models/writeAheadLog';
import { mediaKey } from '../storage/stores';
import { journalIssue, journalState } from './journal';

async function discard({ db, media }: Context, companyId: string, id: string): Promise<void> {
  const uploadedAgain = await db
    .selectFrom('media')
    .select('id')
    .where('company_id', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!uploadedAgain) await media.remove(mediaKey(companyId, id));
}

const TASKS: Record<ChoreRow['task'], (context: Context, companyId: string, subject: string) => Promise<void>> = {
  journalState,
  journalIssue,
  discard,
  emptyLog: ({ db }) => emptyLog(db),
};

/** Each is safe to repeat. One that fails, or that a crash interrupts, stays in the table for the next round. */
export async function doChores(context: Context, chores: readonly ChoreRow[]): Promise<void> {
  for (const { company_id, id, task, subject } of chores) {
    try {
      await TASKS[task](context, company_id, subject ?? '');
      await context.db.deleteFrom('chores').where('company_id', '=', company_id).where('id', '=', id).execute();
    } catch (error) {
      logFailure(context.log, `The chore ${task}`, error);
    }
  }
}

export async function doLeftoverChores(context: Context): Promise<void> {
  await doChores(context, await context.db.selectFrom('chores').selectAll().execute());
}
