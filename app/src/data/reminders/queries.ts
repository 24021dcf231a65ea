import { daysAfter } from '@hvac/core/dates/dates';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { dueEvents, jobEvents, type CalendarEvent } from '@hvac/core/reminders/events';
import { ALL_TIME, PERIODS, periodOf, periodRanges, type Period } from '@hvac/core/reminders/periods';
import { LEAK_REMINDER_DAYS, NOTICE_DAYS, type DueItem } from '@hvac/core/reminders/plan';
import { workload, type MonthLoad, type Rhythm } from '@hvac/core/reminders/workload';
import type { SqlValue } from '../ports';
import { mergedIds } from '../customers/survivors';
import type { Reader } from '../types';
import { IN_SCOPE, type Scope } from './counts';
import { IN_LIST } from './units';

export interface DueFilter {
  scope: Scope;
  period: Period | null;
  /** Only the units that this day's reminder was about. */
  remindedOn: IsoDate | null;
}

export interface DueGroup {
  key: string;
  period: Period;
  units: [DueUnit, ...DueUnit[]];
}

export interface DueOverview {
  counts: Record<Period, number>;
  months: MonthLoad[];
}

type DueRow = Omit<DueUnit, 'unit' | 'customer' | 'doubts'> &
  DueUnit['customer'] & { siteId: Id; unit: string; doubts: string };

function matching({ scope, period, remindedOn }: DueFilter, today: IsoDate): [where: string, params: SqlValue[]] {
  const { from, to } = period ? periodRanges(today)[period] : ALL_TIME;
  return [
    `${IN_SCOPE} AND dueOn BETWEEN ?2 AND ?3 AND (?4 IS NULL OR serviceOn = ?4
      OR (serviceOn = ?5 AND snoozedFrom IS NULL) OR leakCheckOn IN (?4, ?5) OR recheckOn IN (?4, ?5)
      OR warrantyOn IN (?4, ?5) OR julianday(?4) - julianday(repairOn) IN (${LEAK_REMINDER_DAYS.join()}))`,
    [scope, from, to, remindedOn, remindedOn && daysAfter(remindedOn, NOTICE_DAYS)],
  ];
}

/** Soonest first. Records sync one by one, and a date must show even before its site and customer have arrived. */
async function select(records: Reader, where: string, params: SqlValue[]): Promise<(DueUnit & { siteId: Id })[]> {
  const rows = await records.query<DueRow>(
    `SELECT due.id, siteId, dueOn, serviceOn, snoozedFrom, leakCheckOn, repairOn, recheckOn, bookedFor, doubts, unit,
       warrantyOn, ifnull(address, '') AS address, ifnull(name, 'Unknown customer') AS name,
       ifnull(email, '') AS email, ifnull(phone, '') AS phone
     FROM due_units due LEFT JOIN sites ON sites.id = siteId LEFT JOIN customers ON customers.id = customerId
     WHERE ${where} ORDER BY +dueOn, siteId, unit, due.id`,
    params,
  );
  return rows.map(({ name, email, phone, unit, doubts, ...row }) => ({
    ...row,
    doubts: (doubts ? doubts.split(',') : []) as DueUnit['doubts'],
    unit: JSON.parse(unit) as DueUnit['unit'],
    customer: { name, email, phone },
  }));
}

export function dueUnits(records: Reader, filter: DueFilter, today: IsoDate): Promise<DueUnit[]> {
  return select(records, ...matching(filter, today));
}

export function dueUnitsById(records: Reader, ids: readonly Id[]): Promise<DueUnit[]> {
  return select(records, `due.id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** The first `limit` sites, soonest first. A site appears in each period in which it has a unit. */
export async function dueGroups(
  records: Reader,
  filter: DueFilter,
  today: IsoDate,
  limit: number,
): Promise<DueGroup[]> {
  const [where, params] = matching(filter, today);
  const { overdue, week, month } = periodRanges(today);
  // DISTINCT walks the index and stops at the limit, where GROUP BY would read every unit first.
  const page = await records.query<{ siteId: Id; rank: number }>(
    `SELECT DISTINCT siteId, (dueOn > ?6) + (dueOn > ?7) + (dueOn > ?8) AS rank
     FROM due_units WHERE ${where} ORDER BY dueOn LIMIT ?9`,
    [...params, overdue.to, week.to, month.to, limit],
  );
  const found = new Map(page.map(({ siteId, rank }) => [`${PERIODS[rank]} ${siteId}`, [] as DueUnit[]]));
  const siteIds = JSON.stringify(page.map(({ siteId }) => siteId));
  const atSites = `${where} AND siteId IN (SELECT value FROM json_each(?6))`;
  for (const due of await select(records, atSites, [...params, siteIds])) {
    found.get(`${periodOf(due.dueOn, today)} ${due.siteId}`)?.push(due);
  }
  return [...found].flatMap(([key, [first, ...others]]) =>
    first ? [{ key, period: periodOf(first.dueOn, today), units: [first, ...others] }] : [],
  );
}

export async function dueOverview(records: Reader, scope: Scope, today: IsoDate): Promise<DueOverview> {
  const { overdue, week, month } = periodRanges(today);
  const [counts = { overdue: 0, week: 0, month: 0, later: 0 }] = await records.query<DueOverview['counts']>(
    `SELECT total(dueOn <= ?2) AS overdue, total(dueOn > ?2 AND dueOn <= ?3) AS week,
       total(dueOn > ?3 AND dueOn <= ?4) AS month, total(dueOn > ?4) AS later
     FROM due_units WHERE ${IN_SCOPE}`,
    [scope, overdue.to, week.to, month.to],
  );
  // What is overdue is this month's work, and repeats from now.
  const monthOf = (column: string): string => `substr(max(${column}, ?2), 1, 7)`;
  const rhythms = await records.query<Rhythm>(
    `SELECT ${monthOf('serviceOn')} AS serviceIn, serviceMonths, ${monthOf('leakCheckOn')} AS leakCheckIn,
       leakCheckMonths, ${monthOf('repairOn')} AS repairIn, ${monthOf('recheckOn')} AS recheckIn, count(*) AS units
     FROM due_units WHERE ${IN_SCOPE} GROUP BY 1, 2, 3, 4, 5, 6`,
    [scope, today],
  );
  return { counts, months: workload(rhythms, today) };
}

/** Every date from today on. One row, because thousands would each cross the bridge. */
export async function dueItems(records: Reader, scope: Scope, today: IsoDate): Promise<DueItem[]> {
  const [row] = await records.query<{ units: string }>(
    `SELECT json_group_array(json_array(id, serviceOn, snoozedFrom, leakCheckOn, recheckOn, repairOn, warrantyOn)) AS units
     FROM due_units WHERE ${IN_SCOPE}
       AND (serviceOn >= ?2 OR leakCheckOn >= ?2 OR recheckOn >= ?2 OR warrantyOn >= ?2 OR repairOn IS NOT NULL)`,
    [scope, today],
  );
  type Dated = IsoDate | null;
  const units = JSON.parse(row?.units ?? '[]') as [Id, Dated, Dated, Dated, Dated, Dated, Dated][];
  const items: DueItem[] = [];
  for (const [id, serviceOn, snoozedFrom, leakCheckOn, recheckOn, repairOn, warrantyOn] of units) {
    if (serviceOn) items.push({ id, dueOn: serviceOn, noNotice: snoozedFrom !== null });
    if (leakCheckOn && (snoozedFrom || leakCheckOn !== serviceOn)) items.push({ id, dueOn: leakCheckOn });
    if (recheckOn) items.push({ id, dueOn: recheckOn });
    if (warrantyOn) items.push({ id, dueOn: warrantyOn });
    if (repairOn)
      items.push(...LEAK_REMINDER_DAYS.map((days) => ({ id, dueOn: daysAfter(repairOn, days), noNotice: true })));
  }
  return items;
}

/** The due dates in scope, and the company's scheduled jobs. */
export async function calendarEvents(records: Reader, scope: Scope, today: IsoDate): Promise<CalendarEvent[]> {
  const units = await dueUnits(records, { scope, period: null, remindedOn: null }, today);
  const jobs = (await records.list('job')).filter(({ body }) => body.scheduledAt);
  const merged = await mergedIds(records);
  const ownerOf = ({ customerId }: { customerId: Id }): Id => merged.get(customerId) ?? customerId;
  const owners = await records.getMany('customer', [...new Set(jobs.map(({ body }) => ownerOf(body)))]);
  const customers = new Map(owners.map(({ id, body }) => [id, body]));
  return [
    ...units.flatMap((due) => dueEvents(due, today)),
    ...jobs.flatMap(({ id, body }) => jobEvents(id, body, customers.get(ownerOf(body)))),
  ];
}

/** Changes whenever a unit or its dates may have, and stays as it is while a draft is typed. */
export async function dueRevision(records: Reader): Promise<number> {
  const [row] = await records.query<{ revision: number }>('SELECT revision FROM due_revision');
  return row?.revision ?? 0;
}
