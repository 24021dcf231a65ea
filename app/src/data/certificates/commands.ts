import { moveDenial, type Move } from '@hvac/core/certificates/access';
import { blankCertificate } from '@hvac/core/certificates/blank';
import { anotherSystem, correction, duplicateAsService } from '@hvac/core/certificates/copies';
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
import type { Reader, Writer } from '../types';
import { actorOf } from './actor';
import { requireSoleVersion } from './copies';
import { peopleFor, signerOf } from './people';
import { keepSubject, subjectEdit, type SubjectIds } from './subjects';

type Held = Stored<'certificate'>;

async function held(reader: Reader, id: Id): Promise<Held> {
  const stored = await reader.get('certificate', id);
  if (!stored) throw new RecordGone();
  return stored;
}

/** Whether the server will take this from this member. */
export function mayMove({ memberId, standing }: Client, { engineerId }: Certificate, move: Move): boolean {
  return moveDenial(move, standing.getState().role, engineerId === memberId) === null;
}

async function create(client: Client, writer: Writer, draft: Certificate): Promise<Id> {
  const id = client.newId();
  await writer.put('certificate', id, draft);
  return id;
}

async function withOwnInstruments(client: Client, reader: Reader, draft: Certificate): Promise<Certificate> {
  return { ...draft, instruments: (await reader.get('member', client.memberId))?.body.instruments ?? [] };
}

export function startCertificate(
  client: Client,
  type: CertificateType,
  about: SubjectIds & { jobId?: Id } = {},
): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const actor = await actorOf(client, writer);
    const job = about.jobId ? await writer.get('job', about.jobId) : null;
    const fill = await subjectEdit(writer, { customerId: job?.body.customerId, ...about });
    const id = await create(
      client,
      writer,
      await withOwnInstruments(client, writer, fill(blankCertificate(type, actor))),
    );
    if (job) {
      await writer.put('jobItem', client.newId(), {
        jobId: job.id,
        addedAt: actor.at,
        type: 'certificate',
        certificateId: id,
      });
    }
    return id;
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
  const rival = (await correctionsOf(reader, original.id)).find(
    ({ state }) => state !== 'draft' && state !== 'rejected',
  );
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
    const { body } = stored;
    requireSubmittable(body);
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
    const draft = stampLines(tidy(body), actor.at);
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
    // A copy remembers its original, so that the original cannot be issued as well.
    await writer.put('certificate', id, { ...locked, conflictOf: body.conflictOf });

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

/** Gives the draft that corrects it: this member's, if one has been started. */
export function correctCertificate(client: Client, id: Id): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const { body, issue } = await held(writer, id);
    if (!issue) throw new CertificateRefusal('A certificate can be corrected once it has its number.');
    const original = { id, number: issue.number };
    await requireSoleCorrection(writer, original);
    const started = await writer.getMany(
      'certificate',
      (await correctionsOf(writer, id)).map((row) => row.id),
    );
    const own = started.find((draft) => draft.body.engineerId === client.memberId);
    // The first release did not date parts, and a correction must not move them.
    const dated = stampLines(body, body.updatedAt);
    return own?.id ?? create(client, writer, correction(dated, original, await actorOf(client, writer)));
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
): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const copy = duplicateAsService((await held(writer, id)).body, type, await actorOf(client, writer));
    return create(client, writer, await withOwnInstruments(client, writer, await refreshed(writer, copy)));
  });
}

export function startAnotherSystem(client: Client, id: Id): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const { body } = await held(writer, id);
    const copy = await refreshed(writer, anotherSystem(body, await actorOf(client, writer), client.newId));
    return create(
      client,
      writer,
      body.engineerId === client.memberId ? copy : await withOwnInstruments(client, writer, copy),
    );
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
    const { body, author } = await held(writer, id);
    requireDiscardable(client, body);
    // The server cannot read whose draft it is, but lets its last writer discard it.
    if (author !== client.memberId && client.standing.getState().role !== 'master') {
      await writer.put('certificate', id, body);
    }
    if (gasUsed) await keepUsedGas(writer, id, body, client.newId);
    await writer.remove('certificate', id);
  });
}
