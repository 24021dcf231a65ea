import { NO_STAMP } from '@hvac/core/protocol/stamps';
import { countOf } from '@hvac/core/protocol/terms';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { nextEpoch } from '../models/companies';
import { cancelInvites } from '../models/departures';
import { epochStart } from '../models/records';
import { type Moment, momentOf, readStamp } from '../models/stamps';
import { withCompany, type Work } from '../models/work';

/* A server cannot see that its database was put back. Its devices can, and show it its own signature on what it lacks. */

export async function startEpoch(context: Context, work: Work, after: number = 0): Promise<void> {
  const { company } = work;
  company.epoch = nextEpoch(context, company.epoch, after);
  company.position = epochStart(company.epoch);
  company.restored_at = work.now;
  // One that was used or cancelled has come back.
  await cancelInvites(work);
  work.announce();
}

/** What was lost from an earlier epoch is no news: its devices will offer it as they enter this one. */
const needsEpoch = (shown: Moment, held: Moment): boolean =>
  shown.epoch > held.epoch || (shown.epoch === held.epoch && shown.mark !== held.mark);

/** Moves the company past a moment that it has really had. Returns whether it had lost that moment. */
export async function movePast(context: Context, work: Work, shown: Moment): Promise<boolean> {
  const { company } = work;
  const held = await momentOf(work.db, company.id, shown.position);
  if (held && needsEpoch(shown, held)) {
    context.log('A device holds writes that this database has lost. Its company is now in a new epoch.');
    await startEpoch(context, work, shown.epoch);
  }
  if (shown.nextNumber > company.next_number) {
    company.next_number = shown.nextNumber;
    work.announce();
  }
  return shown.mark !== held?.mark;
}

/** A genuine receipt for a number that the counter has not reached is as good as a stamp. */
export async function movePastNumber(context: Context, work: Work, number: string): Promise<void> {
  if (countOf(number) < work.company.next_number) return;
  work.company.next_number = countOf(number) + 1;
  await startEpoch(context, work);
}

/** For a device that was last here before there were stamps. */
async function checkReceipt(context: Context, companyId: Id, fields: string[]): Promise<number | undefined> {
  const [id = '', op = '', number = '', issuedAt = '', receipt = ''] = fields;
  const held = await momentOf(context.db, companyId);
  const isAhead = held && countOf(number) >= held.nextNumber;
  if (!isAhead || !context.receipts.isGenuine({ companyId, id, op }, { number, issuedAt, receipt })) return held?.epoch;
  return withCompany(context, companyId, async (work) => {
    await movePastNumber(context, work, number);
    return work.company.epoch;
  });
}

/** Runs before anything that the device asked for. Returns the company's epoch afterwards. */
export async function checkStamp(context: Context, companyId: Id, stamp: string): Promise<number | undefined> {
  const shown = readStamp(context.receipts, companyId, stamp);
  if (!shown) return checkReceipt(context, companyId, stamp.startsWith(NO_STAMP) ? stamp.split(' ').slice(1) : []);
  const held = await momentOf(context.db, companyId, shown.position);
  if (!held || (!needsEpoch(shown, held) && shown.nextNumber <= held.nextNumber)) return held?.epoch;
  return withCompany(context, companyId, async (work) => {
    await movePast(context, work, shown);
    return work.company.epoch;
  });
}
