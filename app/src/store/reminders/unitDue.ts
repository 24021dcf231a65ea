import type { Certificate } from '@hvac/core/certificates/records';
import { fgasSummary } from '@hvac/core/certificates/fgas/summary';
import type { Id } from '@hvac/core/records/common';
import { dueDates, type UnitDue, type UnitPlans } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { histories, visitOf } from '@hvac/core/reminders/visits';
import { dueUnitsById, issuedVisits } from '../../data/reminders/queries';
import { useLive, type Live } from '../live';

const NO_PLANS: UnitPlans = { importedDue: null, booking: null, snooze: null, retired: null };

/** `listed` is its row on the Due screen, when it has one. */
export function useUnitDue(unitId: Id): Live<{ due: UnitDue; listed: DueUnit | undefined }> {
  return useLive(
    ['certificate', 'unit', 'site', 'customer'],
    async ({ records }) => {
      const unit = await records.get('unit', unitId);
      const history = histories(await issuedVisits(records, unitId)).get(unitId) ?? [];
      const [listed] = await dueUnitsById(records, [unitId]);
      return { due: dueDates(history, unit?.body ?? NO_PLANS), listed };
    },
    [unitId],
  );
}

export interface Outlook {
  /** The unit's dates as they stand. */
  before: UnitDue;
  /** Its dates once the draft is issued. */
  after: UnitDue;
  /** A later visit is already certified, and the draft's next service will not count. */
  backDated: boolean;
  /** The law asks for leak checks, and the draft records none. */
  uncheckedForLeaks: boolean;
  /** Without it, nobody can say that the law sets no interval. */
  chargeKnown: boolean;
}

/** Undefined until the unit's history is read, and while the draft has no visit date. */
export function useOutlook(draft: Certificate): Outlook | undefined {
  const { unitId } = draft;
  const { data } = useLive(
    ['unit'],
    async ({ records }) => ({
      plans: (unitId && (await records.get('unit', unitId))?.body) || NO_PLANS,
      visits: unitId ? await issuedVisits(records, unitId) : [],
    }),
    [unitId],
  );
  const fgas = fgasSummary(draft);
  const visit = visitOf('draft', draft, fgas);
  if (!data || !visit) return undefined;
  const history = histories([...data.visits, visit]).get(unitId) ?? [];
  return {
    before: dueDates(histories(data.visits).get(unitId) ?? [], data.plans),
    after: dueDates(history, data.plans),
    chargeKnown: fgas.tonnesCo2e !== null,
    backDated: history.at(-1) !== visit,
    uncheckedForLeaks: !visit.leakChecked && visit.leakCheckMonths !== null,
  };
}
