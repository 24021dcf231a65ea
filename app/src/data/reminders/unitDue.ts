import { leakCheckNeed, type LeakCheckNeed } from '@hvac/core/certificates/fgas/duty';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id, Instant } from '@hvac/core/records/common';
import { dueDates, type UnitDue } from '@hvac/core/reminders/dueDates';
import { presentDuty, type DutyFact } from '@hvac/core/reminders/presentDuty';
import { histories, visitOf, type Visit } from '@hvac/core/reminders/visits';
import { survivorId } from '../customers/survivors';
import type { Reader } from '../types';
import { issuedVisits, presentUnits, type PresentUnit } from './units';

export interface UnitPast {
  unit: PresentUnit;
  visits: Visit[];
}

/** Takes any id that the unit has gone by. */
export async function unitPast(reader: Reader, unitId: Id): Promise<UnitPast | null> {
  const ids = [await survivorId(reader, unitId)];
  const [unit] = await presentUnits(reader.query, ids);
  return unit ? { unit, visits: await issuedVisits(reader.query, ids) } : null;
}

export function dueOf({ unit, visits }: UnitPast): UnitDue {
  return dueDates(unit.need, histories(visits).get(unit.id) ?? [], unit.plans);
}

/** The unit's gas and its present duty, for the head of its log. */
export async function unitDutyFacts(reader: Reader, unitId: Id): Promise<DutyFact[]> {
  const past = await unitPast(reader, unitId);
  const stored = past && (await reader.get('unit', past.unit.id));
  return stored ? presentDuty(stored.body, past.unit.region, dueOf(past)) : [];
}

export interface Outlook {
  /** The unit's dates as they stand, if it is on record. */
  before: UnitDue | null;
  /** Its dates once the draft is issued. */
  after: UnitDue;
  need: LeakCheckNeed;
  /** A later visit is already certified, and the draft's next service will not count. */
  backDated: boolean;
}

/** Undefined while the draft has no visit date. */
export function outlookOf(draft: Certificate, past: UnitPast | null, now: Instant): Outlook | undefined {
  const drafted = visitOf('draft', draft);
  if (!drafted) return undefined;
  const unitId = past?.unit.id ?? null;
  const history = histories([...(past?.visits ?? []), { ...drafted, unitId, finishedAt: now }]).get(unitId) ?? [];
  const need = leakCheckNeed(draft.equipment, draft.site.region);
  return {
    before: past && dueOf(past),
    after: dueDates(need, history, past?.unit.plans ?? {}),
    need,
    backDated: history.at(-1)?.id !== drafted.id,
  };
}
