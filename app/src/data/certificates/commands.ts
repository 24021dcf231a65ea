import { moveDenial, type Move } from '@hvac/core/certificates/access';
import { blankCertificate } from '@hvac/core/certificates/blank';
import { anotherSystem, correction, correctionId, duplicateAsService } from '@hvac/core/certificates/copies';
import { requireVisitMade } from '@hvac/core/certificates/futureVisit';
import { handOverOf } from '@hvac/core/certificates/handOver';
import { canonicalJson } from '@hvac/core/text/canonicalJson';
import { requireSubmittable, submit, tidy } from '@hvac/core/certificates/submit';
import { approve, CertificateRefusal, reject, reopen, requireStatus } from '@hvac/core/certificates/transitions';
import type { Certificate, CertificateType } from '@hvac/core/certificates/records';
import { isTeamPlan } from '@hvac/core/team/plans';
import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { stampLines } from '@hvac/core/stock/lineTimes';
import type { Client } from '../../sync/types';
import { RecordGone } from '../errors';
import { gasLineProblems, keepUsedGas } from '../stock/certificateLines';
import type { Reader } from '../types';
import { actorOf } from './actor';
import { requireSoleVersion, standingFor } from './copies';
import { lessErased } from './erasure';
import { peopleFor, signerOf, withPresentProfiles } from './people';
import { putInPlace, removeDraft } from './place';
import { keepNow, takeUntouched, type Keep } from './started';
import { keepSubject, subjectEdit, type SubjectIds } from './subjects';

type Held = Stored<'certificate'>;

async function held(reader: Reader, id: Id): Promise<Held> {
  const stored = await reader.get('certificate', id);
  if (!stored) throw new RecordGone();
  return stored;
}

/** Whether the server will take this from this member. */
export function mayMove({ memberId, standing }: Client, certificate: Certificate, move: Move): boolean {
  // One that was handed over is still the office's to discard.
  const isOwn = certificate.engineerId === memberId && !handOverOf(certificate);
  return moveDenial(move, standing.getState().role, isOwn) === null;
}

async function withOwnInstruments(client: Client, reader: Reader, draft: Certificate): Promise<Certificate> {
  return { ...draft, instruments: (await reader.get('member', client.memberId))?.body.instruments ?? [] };
}

export function startCertificate(
  client: Client,
  type: CertificateType,
  about: SubjectIds & { jobId?: Id } = {},
  keep: Keep = keepNow,
): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const actor = await actorOf(client, writer);
    const job = about.jobId ? await writer.get('job', about.jobId) : null;
    const fill = await subjectEdit(writer, { customerId: job?.body.customerId, ...about });
    const draft = await withOwnInstruments(client, writer, fill(blankCertificate(type, actor)));
    return keep(client, writer, { id: client.newId(), draft, jobId: job?.id });
  });
}

/** For callers that have no editor open. The editor saves through `Autosave`. */
export function editDraft(client: Client, id: Id, edit: (draft: Certificate) => Certificate): Promise<void> {
  return client.records.transaction(async (writer) => {
    const { body } = await held(writer, id);
    requireStatus(body, 'draft', 'edited');
    await writer.put('certificate', id, { ...edit(body), updatedAt: client.clock.now().toISOString() });
  });
}

function correctionsOf(reader: Reader, id: Id): Promise<{ id: Id; state: string; number: string | null }[]> {
  return reader.query('SELECT id, state, number FROM certificates WHERE correctsId = ? ORDER BY conflictOf, id', [id]);
}

async function requireSoleCorrection(reader: Reader, original: { id: Id; number: string }): Promise<void> {
  const standing = await standingFor(reader, original);
  const rival =
    standing.id === original.id
      ? (await correctionsOf(reader, original.id)).find(({ state }) => state !== 'draft' && state !== 'rejected')
      : standing;
  if (!rival) return;
  throw new CertificateRefusal(
    rival.number
      ? `${original.number} has been superseded by ${rival.number}. Correct that one instead.`
      : `A correction of ${original.number} has already been submitted.`,
  );
}

/** Locks the draft: pending on a team plan, and otherwise queued for its number. All of it happens, or none. */
export function submitCertificate(client: Client, id: Id): Promise<Certificate> {
  return client.records.transaction(async (writer) => {
    const stored = await held(writer, id);
    const body = await lessErased(writer, stored.body);
    requireSubmittable(body);
    requireVisitMade(body, client.clock.now().toISOString());
    if (body.corrects) await requireSoleCorrection(writer, body.corrects);
    await requireSoleVersion(writer, id);
    const [gasProblem] = Object.values(await gasLineProblems(writer, id, body));
    if (gasProblem) throw new CertificateRefusal(`${gasProblem}.`);
    const company = await writer.get('company', client.companyId);
    if (!company)
      throw new CertificateRefusal("The company's details are not on this device. Connect, then try again.");
    const engineer = await signerOf(writer, stored);
    const { workedBy } = await peopleFor(writer, body);
    if (body.corrects && !workedBy) {
      throw new CertificateRefusal(`${body.corrects.number} is not on this device. Connect, then try again.`);
    }

    const actor = await actorOf(client, writer);
    const draft = stampLines(await withPresentProfiles(writer, tidy(body)), actor.at);
    const locked = submit(
      { ...draft, engineerId: engineer.id, ...(await keepSubject(client, writer, draft)) },
      {
        actor,
        company: company.body,
        engineer,
        workedBy,
        needsApproval: isTeamPlan(client.standing.getState().plan),
      },
    );
    await putInPlace(client, writer, id, locked);

    const { instruments } = locked;
    const isOwn = engineer.id === client.memberId && body.engineerId === client.memberId && !locked.corrects;
    const own = isOwn && instruments.length > 0 ? await writer.get('member', engineer.id) : null;
    if (own && canonicalJson(instruments) !== canonicalJson(own.body.instruments)) {
      await writer.patch('member', engineer.id, { instruments });
    }
    return locked;
  });
}

/** `readOp` is the version that the master has read, where a screen showed one. */
function decide(client: Client, id: Id, readOp: Id | undefined, decision: typeof approve): Promise<void> {
  return client.records.transaction(async (writer) => {
    const { body, op } = await held(writer, id);
    const next = decision(body, await actorOf(client, writer));
    if (!mayMove(client, body, next.status)) throw new CertificateRefusal('Only a master can approve or reject.');
    if (next.status === 'issued') requireVisitMade(body, client.clock.now().toISOString());
    if (next.status === 'issued') await requireSoleVersion(writer, id, { unlessPending: true });
    if (readOp && readOp !== op)
      throw new CertificateRefusal('This certificate has just changed. Read it again first.');
    await writer.put('certificate', id, next);
  });
}

export function approveCertificate(client: Client, id: Id, readOp?: Id): Promise<void> {
  return decide(client, id, readOp, approve);
}

export function rejectCertificate(client: Client, id: Id, reason: string, readOp?: Id): Promise<void> {
  return decide(client, id, readOp, (certificate, actor) => reject(certificate, actor, reason));
}

export function reopenCertificate(client: Client, id: Id): Promise<void> {
  return client.records.transaction(async (writer) => {
    await writer.put('certificate', id, reopen((await held(writer, id)).body, await actorOf(client, writer)));
  });
}

/** Gives the draft that corrects it: the one that has been started, if there is one. */
export function correctCertificate(client: Client, id: Id, keep: Keep = keepNow): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const { body, issue } = await held(writer, id);
    if (!issue) throw new CertificateRefusal('A certificate can be corrected once it has its number.');
    const original = { id, number: issue.number };
    await requireSoleCorrection(writer, original);
    const started = await writer.getMany(
      'certificate',
      (await correctionsOf(writer, id)).map((row) => row.id),
    );
    const actor = await actorOf(client, writer);
    const begun =
      started.find((each) => each.body.engineerId === client.memberId) ??
      started.find((each) => each.id === correctionId(id));
    if (begun?.body.status === 'rejected') await writer.put('certificate', begun.id, reopen(begun.body, actor));
    if (begun) return begun.id;
    // The first release did not date parts, and a correction must not move them.
    const dated = stampLines(body, body.updatedAt);
    const draft = await lessErased(writer, correction(dated, original, actor), body);
    return keep(client, writer, { id: correctionId(id), draft });
  });
}

/** A new visit starts from the records as they are today, not as the earlier certificate froze them. */
async function refreshed(reader: Reader, draft: Certificate): Promise<Certificate> {
  const { customerId, siteId, unitId } = draft;
  const fill = await subjectEdit(reader, { customerId, siteId, unitId });
  return fill({ ...draft, customerId: null, siteId: null, unitId: null });
}

export function duplicateCertificate(
  client: Client,
  id: Id,
  type: Exclude<CertificateType, 'commissioning'>,
  keep: Keep = keepNow,
): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const copy = duplicateAsService((await held(writer, id)).body, type, await actorOf(client, writer));
    const draft = await withOwnInstruments(client, writer, await refreshed(writer, copy));
    return keep(client, writer, { id: client.newId(), draft });
  });
}

export function startAnotherSystem(client: Client, id: Id, keep: Keep = keepNow): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const { body } = await held(writer, id);
    const copy = await refreshed(writer, anotherSystem(body, await actorOf(client, writer), client.newId));
    const draft = body.engineerId === client.memberId ? copy : await withOwnInstruments(client, writer, copy);
    return keep(client, writer, { id: client.newId(), draft });
  });
}

export function requireDiscardable(client: Client, draft: Certificate): void {
  requireStatus(draft, 'draft', 'discarded');
  if (mayMove(client, draft, 'discarded')) return;
  throw new CertificateRefusal("Only a draft's own engineer or a master can discard it.");
}

/** With `gasUsed`, the draft's gas stays on its cylinders' statements. */
export function discardDraft(client: Client, id: Id, { gasUsed }: { gasUsed: boolean }): Promise<void> {
  return client.records.transaction(async (writer) => {
    if ((await takeUntouched(writer, id)) && !(await writer.get('certificate', id))) return;
    const { body } = await held(writer, id);
    requireDiscardable(client, body);
    if (gasUsed) await keepUsedGas(writer, id, body, client.newId);
    await removeDraft(client, writer, id);
  });
}
