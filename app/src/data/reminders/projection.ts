import type { Id } from '@hvac/core/records/common';
import { dueDates, nextDueOn } from '@hvac/core/reminders/dueDates';
import { histories, visitOf } from '@hvac/core/reminders/visits';
import { regroupedUnits } from '../customers/survivors';
import type { Sql } from '../ports';
import { deleteRows, insertRows } from '../rows';
import type { Projection } from '../types';
import { factsOf, IN_LIST, issuedVisits, presentUnits } from './units';

/** The units that those certificates, their originals and every correction of those count for. */
const UNITS_OF_CERTIFICATES = `
  WITH RECURSIVE family (id) AS (
    SELECT id FROM due_visits WHERE id ${IN_LIST}
    UNION SELECT corrects FROM family JOIN due_visits USING (id) WHERE corrects IS NOT NULL
    UNION SELECT later.id FROM family JOIN due_visits later ON later.corrects = family.id
  )
  SELECT unitId AS id FROM family JOIN due_visits USING (id) WHERE unitId IS NOT NULL`;

async function idsFrom(sql: Sql, select: string, ids: readonly Id[]): Promise<Id[]> {
  return ids.length === 0 ? [] : (await sql.all<{ id: Id }>(select, [JSON.stringify(ids)])).map(({ id }) => id);
}

async function rederive(sql: Sql, touched: readonly Id[]): Promise<void> {
  if (touched.length === 0) return;
  const unitIds = [
    ...touched,
    ...(await idsFrom(sql, `SELECT survivor AS id FROM merged WHERE id ${IN_LIST}`, touched)),
  ];
  const all: Sql['all'] = (text, params) => sql.all(text, params);
  const units = await presentUnits(all, unitIds);
  const byUnit = histories(await issuedVisits(all, unitIds));
  const rows = units.flatMap(({ id, siteId, serviceMonths, named, need, plans }) => {
    const { stopped, doubts, warranty: _, ...due } = dueDates(need, byUnit.get(id) ?? [], plans);
    const dueOn = nextDueOn(due);
    if (stopped || !dueOn) return [];
    const [unit, leakCheckMonths] = [JSON.stringify(named), need.months];
    return { id, siteId, dueOn, serviceMonths, leakCheckMonths, unit, doubts: doubts.join(), ...due };
  });
  // A site's rows are read together, so they are written together.
  rows.sort((a, b) => Number(a.siteId > b.siteId) - Number(a.siteId < b.siteId));
  await deleteRows(sql, 'due_units', 'id', unitIds);
  await insertRows(sql, 'due_units', rows);
  await sql.run('UPDATE due_revision SET revision = revision + 1');
}

/** `due_units` holds a row for each unit that is to be reminded of. Records may arrive in any order. */
export const dueProjection: Projection = {
  name: 'due',
  version: 4,
  kinds: ['certificate', 'unit', 'site'],
  tables: ['due_visits', 'due_facts', 'due_units', 'due_revision'],
  schema: `
    CREATE TABLE due_visits (id TEXT PRIMARY KEY, unitId TEXT, corrects TEXT, visit TEXT NOT NULL);
    CREATE INDEX due_visits_unit ON due_visits (unitId);
    CREATE INDEX due_visits_corrects ON due_visits (corrects) WHERE corrects IS NOT NULL;
    CREATE TABLE due_facts (id TEXT PRIMARY KEY, facts TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE due_units (
      id TEXT PRIMARY KEY, siteId TEXT NOT NULL, engineerId TEXT, dueOn TEXT NOT NULL,
      serviceOn TEXT, snoozedFrom TEXT, leakCheckOn TEXT, repairOn TEXT, recheckOn TEXT, bookedFor TEXT,
      warrantyOn TEXT, doubts TEXT NOT NULL, serviceMonths INTEGER, leakCheckMonths INTEGER, unit TEXT NOT NULL
    );
    CREATE INDEX due_units_site ON due_units (siteId);
    CREATE INDEX due_units_soonest ON due_units (
      dueOn, engineerId, serviceOn, serviceMonths, leakCheckOn, leakCheckMonths, repairOn, recheckOn
    );
    CREATE TABLE due_revision (revision INTEGER NOT NULL);
    INSERT INTO due_revision VALUES (0);`,

  async apply(sql, written, removed) {
    const idsOf = (kind: string, records: typeof removed): Id[] =>
      records.filter((record) => record.kind === kind).map(({ id }) => id);
    const certificateIds = idsOf('certificate', [...written, ...removed]);
    const visits = [];
    const units = [];
    for (const { kind, id, body, issue } of written) {
      if (kind === 'unit') units.push({ id, facts: JSON.stringify(factsOf(body)) });
      // One that is awaiting its number counts: the visit was made, and there may be no signal for days.
      const visit = kind === 'certificate' && body.status === 'issued' && visitOf(id, body, issue?.issuedAt);
      if (visit) visits.push({ id, unitId: visit.unitId, corrects: visit.corrects, visit: JSON.stringify(visit) });
    }

    const before = await idsFrom(sql, UNITS_OF_CERTIFICATES, certificateIds);
    if (before.length > 0) await deleteRows(sql, 'due_visits', 'id', certificateIds);
    await insertRows(sql, 'due_visits', visits);
    await deleteRows(sql, 'due_facts', 'id', idsOf('unit', removed));
    await insertRows(sql, 'due_facts', units);
    const corrections = visits.filter(({ corrects }) => corrects).map(({ id }) => id);
    const unitIds = idsOf('unit', [...written, ...removed]);
    const siteIds = idsOf('site', [...written, ...removed]);
    const touched = new Set([
      ...before,
      ...visits.map(({ unitId }) => unitId),
      ...(await idsFrom(sql, UNITS_OF_CERTIFICATES, corrections)),
      ...unitIds,
      // A site's region decides its units' intervals.
      ...(await idsFrom(sql, `SELECT id FROM units WHERE siteId ${IN_LIST}`, siteIds)),
      ...(unitIds.length + siteIds.length > 0 ? await regroupedUnits(sql) : []),
    ]);
    await rederive(
      sql,
      [...touched].filter((id) => id !== null),
    );
  },
};
