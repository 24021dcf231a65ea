import type { Certificate, Snapshot } from '../certificates/records';
import type { Id, Instant, IsoDate } from '../records/common';

/** What a certificate means for its unit's due dates. */
export interface Visit {
  id: Id;
  unitId: Id | null;
  corrects: Id | null;
  engineerId: Id;
  on: IsoDate;
  /** Orders the visits of one day. */
  startedAt: Instant;
  nextServiceOn: IsoDate | null;
  leakChecked: boolean;
  leakCheckMonths: number | null;
  nextLeakCheckOn: IsoDate | null;
  recheckOn: IsoDate | null;
  decommissioned: boolean;
}

export type VisitSource = Pick<
  Certificate,
  | 'type'
  | 'unitId'
  | 'corrects'
  | 'engineerId'
  | 'visitDate'
  | 'nextServiceDate'
  | 'leakCheck'
  | 'decommissioned'
  | 'audit'
  | 'updatedAt'
>;

export function visitOf(id: Id, certificate: VisitSource, fgas: Snapshot['fgas'] | undefined): Visit | null {
  if (!certificate.visitDate) return null;
  return {
    id,
    unitId: certificate.unitId,
    corrects: certificate.corrects?.id ?? null,
    engineerId: certificate.engineerId,
    on: certificate.visitDate,
    startedAt: certificate.audit[0]?.at ?? certificate.updatedAt,
    nextServiceOn: certificate.nextServiceDate,
    leakChecked: certificate.type === 'commissioning' || certificate.leakCheck.result !== null,
    leakCheckMonths: fgas?.leakCheckMonths ?? null,
    nextLeakCheckOn: fgas?.nextLeakCheckOn ?? null,
    recheckOn: fgas?.recheckOn ?? null,
    decommissioned: certificate.decommissioned !== null,
  };
}

/**
 * The visits that no correction has replaced, oldest first, in the same order on every device. Within a day a
 * correction takes its original's place, so that correcting the morning's visit does not undo the afternoon's.
 */
function standingVisits(visits: readonly Visit[]): Visit[] {
  const byId = new Map(visits.map((visit) => [visit.id, visit]));
  const corrected = new Set(visits.map((visit) => visit.corrects));

  function rank(visit: Visit): string {
    const chain = new Set([visit]);
    let original = visit;
    for (const link of chain) {
      original = link;
      const earlier = link.corrects && byId.get(link.corrects);
      if (earlier) chain.add(earlier);
    }
    return `${visit.on} ${original.startedAt} ${visit.startedAt} ${visit.id}`;
  }

  return visits
    .filter((visit) => !corrected.has(visit.id))
    .map((visit) => ({ visit, rank: rank(visit) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .map(({ visit }) => visit);
}

/** Each unit's standing visits. A correction may name another unit than its original did. */
export function histories(visits: readonly Visit[]): Map<Id | null, Visit[]> {
  const byUnit = new Map<Id | null, Visit[]>();
  for (const visit of standingVisits(visits)) {
    const history = byUnit.get(visit.unitId);
    if (history) history.push(visit);
    else byUnit.set(visit.unitId, [visit]);
  }
  return byUnit;
}
