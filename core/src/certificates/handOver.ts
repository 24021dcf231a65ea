import { localDate } from '../dates/dates';
import type { Id } from '../records/common';
import type { Member } from '../team/records';
import { withAuditEntry } from './audit';
import { holdsSomething } from './problems';
import type { Actor, AuditEntry, Certificate } from './records';
import { CertificateRefusal, requireStatus } from './transitions';

/** The last time that it was handed to someone. A correction or a copy starts a trail of its own. */
export const handOverOf = ({ audit }: Certificate): AuditEntry | undefined =>
  audit.findLast(({ action }) => action === 'handedOver');

/** Something has been measured, so its date and instruments are those of a real visit. */
function isMeasured({ pressure, vacuum, running, electrical, headChecks, leakCheck }: Certificate): boolean {
  const runs = running.flatMap(({ air, ...run }) => [{ ...run, mode: null }, ...Object.values(air)]);
  const figures = [pressure.tightness.dropBar, vacuum.micronsReached, electrical.insulationMOhm, leakCheck.result];
  return [figures, ...runs, ...electrical.supply, ...Object.values(headChecks)].some(holdsSomething);
}

export const canHandOver = ({ engineerSignature, customerSignature, corrects }: Certificate): boolean =>
  !engineerSignature && !customerSignature && !corrects;

/** A draft that was only prepared takes the engineer's instruments, and loses the date that it was given unasked. */
export function handedTo(draft: Certificate, engineerId: Id, engineer: Member, actor: Actor): Certificate {
  requireStatus(draft, 'draft', 'handed over');
  if (!canHandOver(draft)) throw new CertificateRefusal('A signed draft or a correction cannot be handed over.');
  const startedOn = localDate(new Date(draft.audit[0]?.at ?? actor.at));
  const undated = { visitDate: null, ...(draft.serviceMonths !== null && { nextServiceDate: null }) };
  const prepared = { instruments: engineer.instruments, ...(draft.visitDate === startedOn && undated) };
  const next = { ...draft, engineerId, ...(!isMeasured(draft) && prepared) };
  return withAuditEntry(next, 'handedOver', actor, `To ${engineer.displayName}`);
}
