import fs from 'node:fs';
import type { ServerRecord } from '@hvac/core/protocol/records';
import type { Id, Instant } from '@hvac/core/records/common';
import { type Config, MB } from '../config/config';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { instant } from '../time';
import { getCompany, lockCompany } from './companies';
import type { CompanyRow } from './schema';
import { transact } from './transactions';

/* No plan has a total. What is bounded is each company's uploads in a day, and the use of the disk's last space. */

/** What a file or a row costs beyond its bytes, so that a flood of tiny ones is bounded too. */
const [FILE_OVERHEAD, ROW_OVERHEAD] = [8_000, 250];
/** Removing a member must not wait for tomorrow. */
const TEAM_CHANGE_MARGIN = 1.25;

/** `low` refuses files, `veryLow` the records of trials as well, and `full` every record. */
export type DiskLevel = 'ok' | 'low' | 'veryLow' | 'full';

/** On the fullest of the server's own disks. Infinite when it keeps nothing on one. */
function freeBytes({ dataDir, journalDir, databaseUrl, s3 }: Config): number {
  const folders = [databaseUrl && s3 ? null : dataDir, journalDir].filter((folder) => folder !== null);
  const readings = folders.filter((folder) => fs.existsSync(folder)).map((folder) => fs.statfsSync(folder));
  return Math.min(...readings.map(({ bavail, bsize }) => bavail * bsize));
}

export function diskLevel(config: Config, incomingBytes: number = 0): DiskLevel {
  const reserve = config.minFreeBytes;
  const free = reserve > 0 ? freeBytes(config) - incomingBytes : Infinity;
  if (free < Math.min(reserve / 20, 50 * MB)) return 'full';
  if (free < Math.min(reserve / 2, 500 * MB)) return 'veryLow';
  return free < reserve ? 'low' : 'ok';
}

type Usage = Pick<CompanyRow, 'upload_day' | 'day_file_bytes' | 'day_record_bytes'>;

/** Days are UTC's. */
export function usageOf({ upload_day, day_file_bytes, day_record_bytes }: Usage, now: Instant): Usage {
  const today = now.slice(0, 10);
  if (upload_day === today) return { upload_day, day_file_bytes, day_record_bytes };
  return { upload_day: today, day_file_bytes: 0, day_record_bytes: 0 };
}

const isSpent = (used: number, allowed: number): boolean => allowed > 0 && used >= allowed;

export function isAtLimit(context: Context, company: Usage): boolean {
  const { dailyFileBytes, dailyRecordBytes } = context.config;
  const today = usageOf(company, instant(context));
  return isSpent(today.day_file_bytes, dailyFileBytes) || isSpent(today.day_record_bytes, dailyRecordBytes);
}

interface Commit {
  company: CompanyRow;
  now: Instant;
  standingChanged: boolean;
}

/** Counts a commit's records, or refuses it. Erasures hold nothing, and always pass. */
export function chargeRecords(config: Config, work: Commit, records: readonly ServerRecord[]): void {
  const written = records.filter(({ sealed }) => sealed.length > 0);
  if (written.length === 0) return;
  const { company, now, standingChanged } = work;
  if (company.suspended) throw new Refusal('suspended');
  const disk = diskLevel(config);
  if (disk === 'full' || (disk === 'veryLow' && company.trial_ends_at)) {
    throw new Refusal('noRoom', "The server's disk is full. Sending carries on when its operator has made room.");
  }
  const usage = usageOf(company, now);
  if (isSpent(usage.day_record_bytes, config.dailyRecordBytes * (standingChanged ? TEAM_CHANGE_MARGIN : 1))) {
    throw new Refusal(
      'noRoom',
      'Your company has sent all the records that the server takes in a day. The rest go tomorrow.',
    );
  }
  for (const { sealed, media } of written) usage.day_record_bytes += sealed.length + ROW_OVERHEAD * (1 + media.length);
  Object.assign(company, usage);
}

/** The bytes on their way into each server, by company, so that uploads side by side cannot all pass one check. */
const arriving = new WeakMap<Config, Map<Id, number>>();

/** Runs `store`, which takes in so many bytes of a file or a backup, if there is room for them. Then counts them. */
export async function withRoomFor<Result>(
  context: Context,
  companyId: Id,
  bytes: number,
  store: () => Promise<Result>,
): Promise<Result> {
  const { config, db } = context;
  const company = await getCompany(db, companyId);
  const inHand = arriving.get(config) ?? new Map<Id, number>();
  arriving.set(config, inHand);
  const cost = bytes + FILE_OVERHEAD;

  if (company.suspended) throw new Refusal('suspended');
  const incoming = [...inHand.values()].reduce((sum, each) => sum + each, cost);
  if (!config.s3 && diskLevel(config, incoming) !== 'ok') {
    throw new Refusal('noRoom', 'The server is short of disk space, so files wait until its operator has made room.');
  }
  const used = usageOf(company, instant(context)).day_file_bytes + (inHand.get(companyId) ?? 0);
  if (isSpent(used, config.dailyFileBytes)) {
    throw new Refusal(
      'noRoom',
      'Your company has sent all the files that the server takes in a day. The rest go tomorrow.',
    );
  }

  const hold = (change: number): void => {
    const held = (inHand.get(companyId) ?? 0) + change;
    if (held > 0) inHand.set(companyId, held);
    else inHand.delete(companyId);
  };
  hold(cost);
  try {
    const result = await store();
    await chargeFile(context, companyId, cost);
    return result;
  } finally {
    hold(-cost);
  }
}

function chargeFile(context: Context, companyId: Id, cost: number): Promise<void> {
  return transact(context.db, async (db) => {
    const company = await lockCompany(db, companyId);
    if (!company) return;
    const usage = usageOf(company, instant(context));
    usage.day_file_bytes += cost;
    await db.updateTable('companies').set(usage).where('id', '=', companyId).execute();
  });
}
