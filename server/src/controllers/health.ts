import type { Context } from '../context';
import { type DiskLevel, diskLevel, isAtLimit } from '../models/allowance';
import { Refusal } from '../refusal';
import { instant } from '../time';

/** Anyone may read it, so it names no company. */
export interface Health {
  /** With a `warning`, paying companies still get their numbers unless they have spent their own day's allowance. */
  status: 'ok' | 'warning' | 'failing';
  disk: DiskLevel;
  companiesAtLimit: number;
}

export async function health(context: Context): Promise<Health> {
  const active = await context.db
    .selectFrom('companies')
    .select(['upload_day', 'day_file_bytes', 'day_record_bytes'])
    .where('upload_day', '=', instant(context).slice(0, 10))
    .where('suspended', '=', 0)
    .execute()
    .catch(() => Promise.reject(new Refusal('unavailable')));
  const companiesAtLimit = active.filter((company) => isAtLimit(context, company)).length;
  const disk = diskLevel(context.config);
  const isWell = disk === 'ok' && companiesAtLimit === 0;
  return { status: disk === 'full' ? 'failing' : isWell ? 'ok' : 'warning', disk, companiesAtLimit };
}
