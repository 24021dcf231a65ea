import { leakCheckNeed, type GasFacts, type LeakCheckNeed } from '@hvac/core/certificates/fgas/duty';
import type { Region, Unit } from '@hvac/core/customers/records';
import type { Id } from '@hvac/core/records/common';
import type { UnitPlans } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import type { Visit } from '@hvac/core/reminders/visits';
import { survivorSql } from '../customers/survivors';
import type { Sql } from '../ports';

export const IN_LIST = 'IN (SELECT value FROM json_each(?1))';

/** As much of a unit as its dates need. */
interface UnitFacts extends Pick<Unit, 'serviceMonths'> {
  named: DueUnit['unit'];
  gas: GasFacts;
  plans: UnitPlans;
}

export function factsOf(unit: Unit): UnitFacts {
  const { location, manufacturer, model, serial, plateUnreadable, assetRef, refrigerant, serviceMonths } = unit;
  const { typedGwp, factoryChargeGrams, additionalChargeGrams, hermetic, leakDetection } = unit;
  const { importedDue, importedLeakCheck, booking, snooze, retired, replacedBy, warrantyRegistered } = unit;
  return {
    serviceMonths,
    named: { location, manufacturer, model, serial, plateUnreadable, assetRef, refrigerant },
    gas: { refrigerant, typedGwp, factoryChargeGrams, additionalChargeGrams, hermetic, leakDetection },
    plans: { importedDue, importedLeakCheck, booking, snooze, retired, replacedBy, warrantyRegistered },
  };
}

export interface PresentUnit extends UnitFacts {
  id: Id;
  siteId: Id;
  region: Region;
  need: LeakCheckNeed;
}

/** Those units as they are now, leaving out any that was merged away. */
export async function presentUnits(all: Sql['all'], ids: readonly Id[]): Promise<PresentUnit[]> {
  const rows = await all<{ id: Id; siteId: Id; region: Region; facts: string; successor: Id | null }>(
    `SELECT due.id, siteId, ifnull(region, 'GB') AS region, facts, ${survivorSql('units.replacedBy')} AS successor
     FROM due_facts due JOIN units ON units.id = due.id LEFT JOIN sites ON sites.id = siteId
     WHERE due.id ${IN_LIST} AND due.id NOT IN (SELECT id FROM merged)`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ facts, successor, ...row }) => {
    const unit = JSON.parse(facts) as UnitFacts;
    // Merges on two devices can join a unit to its own replacement.
    if (successor === row.id) unit.plans.replacedBy = null;
    return { ...row, ...unit, need: leakCheckNeed(unit.gas, row.region) };
  });
}

/** What `histories` needs: those units' issued visits, under any former id, and corrections that took one elsewhere. */
export async function issuedVisits(all: Sql['all'], ids: readonly Id[]): Promise<Visit[]> {
  const rows = await all<{ unitId: Id | null; visit: string; supersededBy: string | null }>(
    `WITH ids (id) AS (SELECT value FROM json_each(?1) UNION SELECT id FROM merged WHERE survivor ${IN_LIST}),
       found AS (
         SELECT id, unitId, visit FROM due_visits WHERE unitId IN ids
         UNION ALL
         SELECT later.id, later.unitId, later.visit FROM due_visits first JOIN due_visits later ON later.corrects = first.id
         WHERE first.unitId IN ids AND (later.unitId IS NULL OR later.unitId NOT IN ids)
       )
     SELECT ${survivorSql('found.unitId')} AS unitId, visit, supersededBy
     FROM found LEFT JOIN certificates USING (id)`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ unitId, visit, supersededBy }) => ({
    ...(JSON.parse(visit) as Visit),
    unitId,
    superseded: supersededBy !== null,
  }));
}
