import type { Id } from '@hvac/core/records/common';
import type { DateRange } from '@hvac/core/reminders/periods';
import type { Client } from '../../sync/types';
import type { Reader } from '../types';

/** An engineer's id, for the units that they visited last, or null for all of the company's. */
export type Scope = Id | null;

/** For a statement whose first parameter is a `Scope`. */
export const IN_SCOPE = '(?1 IS NULL OR engineerId = ?1)';

/** An engineer is reminded of their own units, and a master of all. */
export function scopeOf({ standing, memberId }: Pick<Client, 'standing' | 'memberId'>): Scope {
  return standing.getState().role === 'master' ? null : memberId;
}

export async function countDue(records: Reader, scope: Scope, { from, to }: DateRange): Promise<number> {
  const [row] = await records.query<{ units: number }>(
    `SELECT count(*) AS units FROM due_units WHERE ${IN_SCOPE} AND dueOn BETWEEN ?2 AND ?3`,
    [scope, from, to],
  );
  return row?.units ?? 0;
}
