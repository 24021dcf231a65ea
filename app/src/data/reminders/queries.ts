import { daysAfter } from '@hvac/core/calendar/dates';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Bodies, Kind } from '@hvac/core/records/kinds';
import type { DueDates } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { dueEvents, jobEvents, type CalendarEvent } from '@hvac/core/reminders/events';
import { ALL_TIME, PERIODS, periodOf, periodRanges, type Period } from '@hvac/core/reminders/periods';
import { NOTICE_DAYS, type DueItem } from '@hvac/core/reminders/plan';
import type { Visit } from '@hvac/core/reminders/visits';
import { workload, type MonthLoad, type Rhythm } from '@hvac/core/reminders/workload';
import type { SqlValue } from '../ports';
import type { Reader } from '../types';
import { IN_SCOPE, countDue, type Scope } from './counts';
import { IN_LIST, VISITS_OF_UNITS } from './projection';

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

type DueRow = DueDates & { id: Id; siteId: Id; dueOn: IsoDate; unit: string };

/** Records sync one by one, and a date must show even before its customer has arrived. */
const UNKNOWN_CUSTOMER: DueUnit['customer'] = { name: 'Unknown customer', email: '', phone: '' };

function matching({ scope, period, remindedOn }: DueFilter, today: IsoDate): [where: string, params: SqlValue[]] {
  const { from, to } = period ? periodRanges(today)[period] : ALL_TIME;
  return [
    `${IN_SCOPE} AND dueOn BETWEEN ?2 AND ?3 AND (?4 IS NULL OR serviceOn = ?4
      OR (serviceOn = ?5 AND snoozedFrom IS NULL) OR leakCheckOn IN (?4, ?5) OR recheckOn IN (?4, ?5))`,
    [scope, from, to, remindedOn, remindedOn && daysAfter(remindedOn, NOTICE_DAYS)],
  ];
}

async function bodies<K extends Kind>(records: Reader, kind: K, ids: readonly Id[]): Promise<Map<Id, Bodies[K]>> {
  const found = await records.getMany(kind, [...new Set(ids)]);
  return new Map(found.map(({ id, body }) => [id, body]));
}

/** Soonest first, and within a site in the order that an engineer would look for them. */
async function select(records: Reader, where: string, params: SqlValue[]): Promise<(DueUnit & { siteId: Id })[]> {
  const rows = await records.query<DueRow>(
    `SELECT id, siteId, dueOn, serviceOn, snoozedFrom, leakCheckOn, recheckOn, bookedFor, unit
     FROM due_units WHERE ${where} ORDER BY +dueOn, siteId, unit, id`,
    params,
  );
  const sites = await bodies(
    records,
    'site',
    rows.map(({ siteId }) => siteId),
  );
  const customers = await bodies(
    records,
    'customer',
    [...sites.values()].map(({ customerId }) => customerId),
  );
  return rows.map((row) => {
    const site = sites.get(row.siteId);
    const customer = (site && customers.get(site.customerId)) ?? UNKNOWN_CUSTOMER;
    return { ...row, unit: JSON.parse(row.unit) as DueUnit['unit'], address: site?.address ?? '', customer };
  });
}

export function dueUnits(records: Reader, filter: DueFilter, today: IsoDate): Promise<DueUnit[]> {
  return select(records, ...matching(filter, today));
}

export function dueUnitsById(records: Reader, ids: readonly Id[]): Promise<DueUnit[]> {
  return select(records, `id ${IN_LIST}`, [JSON.stringify(ids)]);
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
  const ranges = periodRanges(today);
  const counts = { overdue: 0, week: 0, month: 0, later: 0 };
  for (const period of PERIODS) counts[period] = await countDue(records, scope, ranges[period]);
  const monthOf = (column: string): string => `iif(${column} >= ?2, substr(${column}, 1, 7), NULL)`;
  const rhythms = await records.query<Rhythm>(
    `SELECT ${monthOf('serviceOn')} AS serviceIn, serviceMonths, ${monthOf('leakCheckOn')} AS leakCheckIn,
       leakCheckMonths, ${monthOf('recheckOn')} AS recheckIn, count(*) AS units
     FROM due_units WHERE ${IN_SCOPE} GROUP BY 1, 2, 3, 4, 5`,
    [scope, today],
  );
  return { counts, months: workload(rhythms, today) };
}

/** Every date from today on. One row, because thousands would each cross the bridge. */
export async function dueItems(records: Reader, scope: Scope, today: IsoDate): Promise<DueItem[]> {
  const [row] = await records.query<{ units: string }>(
    `SELECT json_group_array(json_array(id, serviceOn, snoozedFrom, leakCheckOn, recheckOn)) AS units
     FROM due_units WHERE ${IN_SCOPE} AND (serviceOn >= ?2 OR leakCheckOn >= ?2 OR recheckOn >= ?2)`,
    [scope, today],
  );
  type Dated = IsoDate | null;
  const units = JSON.parse(row?.units ?? '[]') as [Id, Dated, Dated, Dated, Dated][];
  return units.flatMap(([id, serviceOn, snoozedFrom, leakCheckOn, recheckOn]) => [
    { id, dueOn: serviceOn, snoozed: snoozedFrom !== null },
    { id, dueOn: leakCheckOn },
    { id, dueOn: recheckOn },
  ]);
}

/** What `histories` needs for that unit. */
export async function issuedVisits(records: Reader, unitId: Id): Promise<Visit[]> {
  const rows = await records.query<{ visit: string }>(VISITS_OF_UNITS, [JSON.stringify([unitId])]);
  return rows.map(({ visit }) => JSON.parse(visit) as Visit);
}

/** The due dates in scope, and the company's scheduled jobs. */
export async function calendarEvents(records: Reader, scope: Scope, today: IsoDate): Promise<CalendarEvent[]> {
  const units = await dueUnits(records, { scope, period: null, remindedOn: null }, today);
  const jobs = (await records.list('job')).filter(({ body }) => body.scheduledAt);
  const customers = await bodies(
    records,
    'customer',
    jobs.map(({ body }) => body.customerId),
  );
  return [
    ...units.flatMap(dueEvents),
    ...jobs.flatMap(({ id, body }) => jobEvents(id, body, customers.get(body.customerId))),
  ];
}

/** Changes whenever a unit or its dates may have, and stays as it is while a draft is typed. */
export async function dueRevision(records: Reader): Promise<number> {
  const [row] = await records.query<{ revision: number }>('SELECT revision FROM due_revision');
  return row?.revision ?? 0;
}
