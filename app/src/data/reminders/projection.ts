import type { Id } from '@hvac/core/records/common';
import type { Unit } from '@hvac/core/customers/records';
import { dueDates, nextDueOn, type UnitPlans } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { histories, visitOf, type Visit } from '@hvac/core/reminders/visits';
import type { Sql } from '../ports';
import { deleteRows, insertRows } from '../rows';
import type { Projection } from '../types';

export const IN_LIST = 'IN (SELECT value FROM json_each(?1))';

/** The issued visits of a list of units, and any correction that moved one of those visits to another unit. */
export const VISITS_OF_UNITS = `
  SELECT visit FROM due_visits WHERE unitId ${IN_LIST}
  UNION ALL
  SELECT later.visit FROM due_visits first JOIN due_visits later ON later.corrects = first.id
  WHERE first.unitId ${IN_LIST} AND (later.unitId IS NULL OR later.unitId NOT ${IN_LIST})`;

type UnitFacts = UnitPlans & Pick<Unit, 'siteId' | 'serviceMonths'> & { unit: DueUnit['unit'] };

function factsOf(unit: Unit): UnitFacts {
  const { siteId, serviceMonths, importedDue, importedLeakCheck, booking, snooze, retired } = unit;
  const { location, manufacturer, model, serial, refrigerant } = unit;
  const named = { location, manufacturer, model, serial, refrigerant };
  return { siteId, serviceMonths, importedDue, importedLeakCheck, booking, snooze, retired, unit: named };
}

/** The units that those certificates count for, or that they took a visit from. */
async function unitsOf(sql: Sql, certificateIds: readonly Id[]): Promise<(Id | null)[]> {
  if (certificateIds.length === 0) return [];
  const rows = await sql.all<{ unitId: Id | null; formerUnitId: Id | null }>(
    `SELECT this.unitId, original.unitId AS formerUnitId
     FROM due_visits this LEFT JOIN due_visits original ON original.id = this.corrects WHERE this.id ${IN_LIST}`,
    [JSON.stringify(certificateIds)],
  );
  return rows.flatMap(({ unitId, formerUnitId }) => [unitId, formerUnitId]);
}

async function rederive(sql: Sql, unitIds: readonly Id[]): Promise<void> {
  if (unitIds.length === 0) return;
  const list = [JSON.stringify(unitIds)];
  const units = await sql.all<{ id: Id; facts: string }>(`SELECT id, facts FROM due_facts WHERE id ${IN_LIST}`, list);
  const visits = await sql.all<{ visit: string }>(VISITS_OF_UNITS, list);
  const byUnit = histories(visits.map(({ visit }) => JSON.parse(visit) as Visit));
  const rows = units.flatMap(({ id, facts }) => {
    const { siteId, serviceMonths, unit, ...plans } = JSON.parse(facts) as UnitFacts;
    const history = byUnit.get(id) ?? [];
    const { stopped, ...due } = dueDates(history, plans);
    const dueOn = nextDueOn(due);
    const leakCheckMonths = history.at(-1)?.leakCheckMonths ?? null;
    return stopped || !dueOn
      ? []
      : [{ id, siteId, dueOn, serviceMonths, leakCheckMonths, unit: JSON.stringify(unit), ...due }];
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
  version: 2,
  kinds: ['certificate', 'unit'],
  tables: ['due_visits', 'due_facts', 'due_units', 'due_revision'],
  schema: `
    CREATE TABLE due_visits (id TEXT PRIMARY KEY, unitId TEXT, corrects TEXT, visit TEXT NOT NULL);
    CREATE INDEX due_visits_unit ON due_visits (unitId);
    CREATE INDEX due_visits_corrects ON due_visits (corrects) WHERE corrects IS NOT NULL;
    CREATE TABLE due_facts (id TEXT PRIMARY KEY, facts TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE due_units (
      id TEXT PRIMARY KEY, siteId TEXT NOT NULL, engineerId TEXT, dueOn TEXT NOT NULL,
      serviceOn TEXT, snoozedFrom TEXT, leakCheckOn TEXT, recheckOn TEXT, bookedFor TEXT,
      serviceMonths INTEGER, leakCheckMonths INTEGER, unit TEXT NOT NULL
    );
    CREATE INDEX due_units_site ON due_units (siteId);
    CREATE INDEX due_units_soonest ON due_units (
      dueOn, engineerId, serviceOn, serviceMonths, leakCheckOn, leakCheckMonths, recheckOn
    );
    CREATE TABLE due_revision (revision INTEGER NOT NULL);
    INSERT INTO due_revision VALUES (0);`,

  async apply(sql, written, removed) {
    const idsOf = (kind: string, records: typeof removed): Id[] =>
      records.filter((record) => record.kind === kind).map(({ id }) => id);
    const certificateIds = idsOf('certificate', [...written, ...removed]);
    const visits = [];
    const units = [];
    for (const { kind, id, body } of written) {
      if (kind === 'unit') units.push({ id, facts: JSON.stringify(factsOf(body)) });
      // One that is awaiting its number counts: the visit was made, and there may be no signal for days.
      const visit = kind === 'certificate' && body.status === 'issued' && visitOf(id, body, body.snapshot?.fgas);
      if (visit) visits.push({ id, unitId: visit.unitId, corrects: visit.corrects, visit: JSON.stringify(visit) });
    }

    const before = await unitsOf(sql, certificateIds);
    if (before.length > 0) await deleteRows(sql, 'due_visits', 'id', certificateIds);
    await insertRows(sql, 'due_visits', visits);
    await deleteRows(sql, 'due_facts', 'id', idsOf('unit', removed));
    await insertRows(sql, 'due_facts', units);
    const corrections = visits.filter(({ corrects }) => corrects).map(({ id }) => id);
    const touched = new Set([
      ...before,
      ...visits.map(({ unitId }) => unitId),
      ...(await unitsOf(sql, corrections)),
      ...idsOf('unit', [...written, ...removed]),
    ]);
    await rederive(
      sql,
      [...touched].filter((id) => id !== null),
    );
  },
};
