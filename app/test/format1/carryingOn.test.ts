import { auditProblem } from '@hvac/core/certificates/audit';
import { contentFingerprint } from '@hvac/core/certificates/fingerprint';
import { describe, expect, it } from 'vitest';
import { signed } from '../../../core/test/certificates';
import { recoverUnsaved } from '../../src/data/certificates/unsaved';
import {
  approveCertificate,
  correctCertificate,
  editDraft,
  reopenCertificate,
  submitCertificate,
} from '../../src/data/certificates/commands';
import { listCylinders } from '../../src/data/stock/ledger';
import { syncAll } from '../support/network';
import { certificates, pinned, released, releasedCompany, unsavedKeystrokes } from './company';
import { changedWords, pinnedText, printedText, SAME_WORDS } from './wording';

/** The master's unsent approval takes number 14. */
const NEXT_NUMBER = 'PC-2027-00015';

async function approved({ office, van }, id) {
  await syncAll(van, office);
  await approveCertificate(office, id);
  await syncAll(office, van);
  const { body, issue } = await van.records.get('certificate', id);
  expect(issue.number).toBe(NEXT_NUMBER);
  expect(auditProblem(body)).toBeNull();
  expect(van.sync.status.getState().unsent).toBe(0);
  return body;
}

async function issued(company, id) {
  await submitCertificate(company.van, id);
  return approved(company, id);
}

describe('work begun with format 1', () => {
  it('recovers the last keystrokes of a half-typed draft, which can then be finished and issued', async () => {
    const company = await releasedCompany();
    const { van } = company;
    const { id } = certificates.halfTyped;
    const keystrokes = unsavedKeystrokes();
    await recoverUnsaved(van, keystrokes);
    expect(keystrokes.entries()).toEqual([]);
    expect(await van.records.list('certificate')).toHaveLength(released.engineer.records.certificate);
    expect((await van.records.get('certificate', id)).body).toMatchObject({
      typed: { 'pressure.tightness.testBar': '41,5', 'pressure.tightness.dropBar': '.', 'running.0.ambientC': '-' },
      vacuum: { micronsReached: 350 },
      recommendations: 'Keep the reception door sh',
    });
    await expect(submitCertificate(van, id)).rejects.toThrow('Pressure drop');

    await editDraft(van, id, (draft) => ({
      ...draft,
      typed: {},
      pressure: { ...draft.pressure, tightness: { ...draft.pressure.tightness, dropBar: 0, passed: true } },
      vacuum: { ...draft.vacuum, holdMin: 60, riseMicrons: 20, passed: true },
      running: [{ ...draft.running[0], ambientC: -1 }],
      recommendations: `${draft.recommendations}ut.`,
      result: 'pass',
    }));
    await editDraft(van, id, signed);
    await issued(company, id);
    const text = await printedText(van, id);
    for (const words of ['J055102', '41.5 bar', '350 microns', '−1 °C', 'Keep the reception door shut.']) {
      expect(text).toContain(words);
    }
  });

  it('issues a signed draft with the signatures that it had', async () => {
    const { id, body } = certificates.signedDraft;
    const { engineerSignature, customerSignature, checklist, parts, photos } = body;
    const kept = { engineerSignature, customerSignature, checklist, parts, photos };
    expect(await issued(await releasedCompany(), id)).toMatchObject(kept);
  });

  it('approves a pending certificate, which keeps its fingerprint and reads as the release would have had it', async () => {
    const company = await releasedCompany();
    const { id, fingerprint } = certificates.pending;
    expect(contentFingerprint(await approved(company, id))).toBe(fingerprint);
    expect(changedWords(pinnedText('pending.approved'), await printedText(company.van, id))).toEqual(SAME_WORDS);
  });

  it('reopens a rejected certificate, which can then be issued', async () => {
    const company = await releasedCompany();
    const { van } = company;
    const { id, body } = certificates.rejected;
    await reopenCertificate(van, id);
    expect((await van.records.get('certificate', id)).body).toMatchObject({
      status: 'draft',
      rejectReason: body.rejectReason,
      equipment: body.equipment,
    });
    await editDraft(van, id, (draft) => signed({ ...draft, recommendations: 'The fence has been moved.' }));
    expect((await issued(company, id)).audit.slice(0, body.audit.length)).toEqual(body.audit);
  });

  it('corrects an issued certificate, which gains only its marking, and counts its gas once', async () => {
    const company = await releasedCompany();
    const { van } = company;
    const { id, issue, body } = certificates.fullService;
    const correction = await correctCertificate(van, id);
    await editDraft(van, correction, (draft) => signed({ ...draft, defects: 'The right bracket is rusted through.' }));
    expect(await issued(company, correction)).toMatchObject({
      corrects: { id, number: issue.number },
      gasLines: body.gasLines,
    });
    expect(changedWords(pinnedText('fullService'), await printedText(van, id))).toEqual({
      lost: [],
      added: [`SUPERSEDED – replaced by ${NEXT_NUMBER}`],
    });
    expect(await listCylinders(van.records, { memberId: van.memberId })).toMatchObject(pinned('stock').cylinders);
  });
});
