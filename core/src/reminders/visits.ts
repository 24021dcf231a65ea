import { repairedLeak } from '../certificates/fgas/summary';
import type { Certificate, Warranty } from '../certificates/records';
import { daysAfter, daysBetween } from '../dates/dates';
import { ukDate } from '../dates/ukTime';
import type { Id, Instant, IsoDate } from '../records/common';

/** What happened at a visit, as far as due dates go. What follows from it depends on the unit as it is now. */
export interface Visit {
  id: Id;
  unitId: Id | null;
  corrects: Id | null;
  /** A numbered certificate has replaced it. */
  superseded?: boolean;
  engineerId: Id;
  on: IsoDate;
  /** When its certificate was begun and submitted. */
  startedAt: Instant;
  finishedAt: Instant;
  nextServiceOn: IsoDate | null;
  /** It commissioned the system and printed no next check. Format 1 printed one even with no result, and that stands. */
  startUpOwed: boolean;
  leakChecked: boolean;
  leak: 'open' | 'repaired' | null;
  /** The interval that its certificate gave. */
  leakCheckMonths: number | null;
  decommissioned: boolean;
  warranty?: Warranty;
  /** It was dated after the day of its issue, so nobody knows when it was. `on` is that day, and it meets no duty. */
  misdated: boolean;
}

/** A device in another time zone may be a day ahead of the server. */
const DAYS_AHEAD = 1;

/** `issuedAt` is by the server's clock. */
export function visitOf(id: Id, certificate: Certificate, issuedAt?: Instant): Visit | null {
  const { visitDate, nextServiceDate, leakCheck, audit, updatedAt } = certificate;
  const { years, reference, registerBy } = certificate.warranty;
  if (!visitDate) return null;
  const ahead = issuedAt ? Math.max(0, daysBetween(ukDate(issuedAt), visitDate)) : 0;
  const misdated = ahead > DAYS_AHEAD;
  const submittedAt = audit.findLast(({ action }) => action === 'submitted' || action === 'issued')?.at ?? updatedAt;
  const found = leakCheck.result === 'leakFound' ? 'open' : null;
  return {
    id,
    unitId: certificate.unitId,
    corrects: certificate.corrects?.id ?? null,
    engineerId: certificate.snapshot?.workedBy?.id ?? certificate.engineerId,
    on: ahead ? daysAfter(visitDate, -ahead) : visitDate,
    startedAt: audit[0]?.at ?? updatedAt,
    finishedAt: issuedAt && issuedAt < submittedAt ? issuedAt : submittedAt,
    nextServiceOn: misdated && nextServiceDate ? daysAfter(nextServiceDate, -ahead) : nextServiceDate,
    startUpOwed: certificate.type === 'commissioning' && !certificate.snapshot?.fgas.nextLeakCheckOn,
    leakChecked: leakCheck.result !== null && !misdated,
    leak: repairedLeak(certificate) ? 'repaired' : found,
    leakCheckMonths: certificate.snapshot?.fgas.leakCheckMonths ?? null,
    decommissioned: certificate.decommissioned !== null && !misdated,
    misdated,
    ...((years !== null || reference || registerBy) && { warranty: { years, reference, registerBy } }),
  };
}

const compare = <T>(a: T, b: T): number => Number(a > b) - Number(a < b);

/**
 * Within a day, certificates that were begun on that day go by the time. The order in which others were typed in says
 * nothing, so they follow in the order that leaves the most due.
 */
function placeInDay({ misdated, on, startedAt, decommissioned, leak }: Visit): string {
  if (misdated) return '0';
  if (ukDate(startedAt) === on) return `1${startedAt}`;
  return decommissioned ? '4' : leak === 'open' ? '3' : '2';
}

const inOrder = (a: Visit, b: Visit): number =>
  compare(a.on, b.on) ||
  compare(placeInDay(a), placeInDay(b)) ||
  compare(b.nextServiceOn ?? '~', a.nextServiceOn ?? '~') ||
  compare(a.id, b.id);

/**
 * Each unit's visits that no correction has replaced, oldest first, the same on every device. A correction takes its
 * original's engineer and times, so that correcting the morning's visit does not undo the afternoon's. It may name another unit.
 */
export function histories(visits: readonly Visit[]): Map<Id | null, Visit[]> {
  const byId = new Map(visits.map((visit) => [visit.id, visit]));
  const corrected = new Set(visits.map((visit) => visit.corrects));

  function inOriginalsPlace(visit: Visit): Visit {
    const chain = new Set([visit]);
    for (const link of chain) {
      const earlier = link.corrects && byId.get(link.corrects);
      if (earlier && earlier.unitId === visit.unitId) chain.add(earlier);
    }
    const { startedAt, finishedAt, engineerId } = [...chain].at(-1) ?? visit;
    return { ...visit, startedAt, finishedAt, engineerId };
  }

  const byUnit = new Map<Id | null, Visit[]>();
  for (const visit of visits.filter(({ id, superseded }) => !superseded && !corrected.has(id))) {
    const history = byUnit.get(visit.unitId) ?? [];
    history.push(visit.corrects ? inOriginalsPlace(visit) : visit);
    byUnit.set(visit.unitId, history);
  }
  for (const history of byUnit.values()) history.sort(inOrder);
  return byUnit;
}
