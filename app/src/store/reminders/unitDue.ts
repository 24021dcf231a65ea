import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { UnitDue } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { dueUnitsById } from '../../data/reminders/queries';
import { dueOf, outlookOf, unitPast, type Outlook } from '../../data/reminders/unitDue';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

export type { Outlook };

/** `listed` is its row on the Due screen, when it has one. */
export function useUnitDue(unitId: Id): Live<{ id: Id; due: UnitDue; listed: DueUnit | undefined } | null> {
  return useLive(
    ['certificate', 'unit', 'site', 'customer'],
    async ({ records }) => {
      const past = await unitPast(records, unitId);
      if (!past) return null;
      const { id } = past.unit;
      const [listed] = await dueUnitsById(records, [id]);
      return { id, due: dueOf(past), listed };
    },
    [unitId],
  );
}

/** Undefined until the unit's history is read, and while the draft has no visit date. */
export function useOutlook(draft: Certificate): Outlook | undefined {
  const { unitId } = draft;
  const { data } = useLive(['unit'], async ({ records }) => (unitId ? unitPast(records, unitId) : null), [unitId]);
  return data === undefined ? undefined : outlookOf(draft, data, getClient().clock.now().toISOString());
}
