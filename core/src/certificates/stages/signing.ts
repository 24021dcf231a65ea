import { formatDate, localDate } from '../../dates/dates';
import type { Id, IsoDate } from '../../records/common';
import type { Company } from '../../team/records';
import { withAuditEntry } from '../audit';
import { requireVisitMade } from '../futureVisit';
import { blocks, problemsOf } from '../problems';
import type { Actor, Certificate, Person, PressureRecord, Signature } from '../records';
import { letterheadOf } from '../submit';
import { CertificateRefusal, requireStatus } from '../transitions';
import { isHeld, recordFingerprint, withHeldTest } from './held';
import { recordWording } from './recordWording';
import { runsOf } from './runs';
import { tidyPressure } from './tidy';

export interface Signing {
  id: Id;
  actor: Actor;
  company: Company;
  doneOn: IsoDate;
  engineer: Signature & { signer: Person };
  witness: Signature | null;
}

/** Why the pressure test cannot be signed as it stands, or null. */
export function signingProblem(draft: Certificate): string | null {
  if (isHeld(draft)) return 'This pressure test has already been signed.';
  if (!draft.pressure.performed) return 'The pressure test is marked Not Performed.';
  const problem = problemsOf(draft).find((each) => blocks(each) && /^(pressure\.|customer\.name)/.test(each.path));
  if (problem) return `${problem.name}: ${problem.message}.`;
  const open = runsOf(draft.pressure).find(({ run }) => run.passed === null);
  return open ? `${open.title}: Mark it as a pass or a fail.` : null;
}

export function workDayProblem(day: IsoDate | null, now: Date): string | null {
  if (!day) return 'A date is needed';
  return day > localDate(now) ? `Cannot be in the future. Today is ${formatDate(localDate(now))}` : null;
}

/** Freezes the test's figures and words as a record of its own. The rest of the draft stays open. */
export function signPressureTest(draft: Certificate, signing: Signing): Certificate {
  const { id, actor, company, doneOn, engineer, witness } = signing;
  requireStatus(draft, 'draft', 'signed');
  const problem = signingProblem(draft) ?? workDayProblem(doneOn, new Date(actor.at));
  if (problem) throw new CertificateRefusal(problem);
  requireVisitMade(draft, actor.at, 'pressure.');
  const test = tidyPressure({ ...draft.pressure, witness: witness?.printedName ?? draft.pressure.witness });
  const record: PressureRecord = {
    id,
    test,
    doneOn,
    serial: draft.equipment.serial.trim(),
    company: letterheadOf(company),
    signatures: { engineer, witness },
    wording: recordWording({ ...draft, pressure: test }, signing),
    withdrawn: null,
  };
  const signed = withHeldTest({ ...draft, pressureRecords: [...draft.pressureRecords, record] });
  return withAuditEntry(signed, 'pressureSigned', actor, `Record ${recordFingerprint(record)}`);
}

/** Opens the figures again. The record stays, marked, and the certificate names it with the reason. */
export function withdrawPressureTest(draft: Certificate, id: Id, actor: Actor, why: string): Certificate {
  requireStatus(draft, 'draft', 'changed');
  const record = draft.pressureRecords.find((each) => each.id === id && !each.withdrawn);
  if (!record) throw new CertificateRefusal('This record has already been withdrawn.');
  const reason = why.trim();
  if (!reason) throw new CertificateRefusal('Give a reason for withdrawing it.');
  const withdrawn = { reason, memberName: actor.memberName, at: actor.at };
  const pressureRecords = draft.pressureRecords.map((each) => (each === record ? { ...record, withdrawn } : each));
  const detail = `Record ${recordFingerprint(record)}: ${reason}`;
  return withAuditEntry(withHeldTest({ ...draft, pressureRecords }), 'pressureWithdrawn', actor, detail);
}
