import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { actor, issued, multiCertificate, splitCertificate } from '../../test/certificates';
import { newId } from '../../test/editing';
import { auditProblem } from './audit';
import { anotherSystem, correction, duplicateAsService } from './copies';
import { contentFingerprint, digest, shortFingerprint } from './fingerprint';
import { reportOf } from './report';
import { stateOf } from './state';
import { approve, CertificateRefusal, conflictCopy, reject, reopen } from './transitions';

const master = { memberId: 'master', memberName: 'Jo Bell', at: '2027-02-01T09:00:00.000Z' };
const pending = () => issued(splitCertificate(), true);
const longWayRound = () => approve(issued(reopen(reject(pending(), master, ' Wrong serial '), actor), true), master);

test('every transition is audited with who, when and what', () => {
  const certificate = longWayRound();
  expect(certificate).toMatchObject({ status: 'issued', approvedBy: 'master', rejectReason: '' });
  expect(certificate.audit.map(({ action }) => action)).toEqual([
    'created',
    'submitted',
    'rejected',
    'reopened',
    'submitted',
    'approved',
  ]);
  expect(certificate.audit[2]).toMatchObject({ ...master, detail: 'Wrong serial' });
  expect(auditProblem(certificate)).toBeNull();
  expect([stateOf('issued', null), stateOf('issued', 'AC-2027-00001')]).toEqual(['awaitingNumber', 'issued']);
});

test('only the transitions of the status flow are allowed', () => {
  const from = {
    draft: splitCertificate(),
    pending: pending(),
    rejected: reject(pending(), master, 'No'),
    issued: longWayRound(),
  };
  const moves = {
    draft: [(certificate) => issued(certificate)],
    pending: [(certificate) => approve(certificate, master), (certificate) => reject(certificate, master, 'No')],
    rejected: [(certificate) => reopen(certificate, actor)],
    issued: [(certificate) => correction(certificate, { id: 'a', number: 'N' }, actor)],
  };
  for (const [status, certificate] of Object.entries(from)) {
    for (const [allowedFrom, move] of Object.entries(moves).flatMap(([key, list]) => list.map((each) => [key, each]))) {
      if (allowedFrom === status) expect(auditProblem(move(certificate))).toBeNull();
      else expect(() => move(certificate)).toThrow(CertificateRefusal);
    }
  }
  expect(() => reject(pending(), master, ' ')).toThrow('Give a reason');
  expect(() => issued({ ...splitCertificate(), customerSignature: null })).toThrow('Customer signature');
});

describe('tampering is detected', () => {
  const certificate = longWayRound();
  const position = fc.nat(certificate.audit.length - 1);

  test('in any field of any entry', () => {
    const key = fc.constantFrom(...Object.keys(certificate.audit[0]));
    fc.assert(
      fc.property(position, key, fc.string({ minLength: 1 }), (index, name, extra) => {
        const audit = certificate.audit.with(index, {
          ...certificate.audit[index],
          [name]: certificate.audit[index][name] + extra,
        });
        expect(auditProblem({ ...certificate, audit })).toBe(`Entry ${index + 1} of the audit trail has been altered.`);
      }),
    );
  });

  test('when entries are removed', () => {
    fc.assert(
      fc.property(position, fc.integer({ min: 1, max: 6 }), (index, count) => {
        expect(auditProblem({ ...certificate, audit: certificate.audit.toSpliced(index, count) })).not.toBeNull();
      }),
    );
  });

  test('in the content or the snapshot', () => {
    const snapshot = { ...certificate.snapshot, engineer: { ...certificate.snapshot.engineer, fgasOperativeNo: 'X' } };
    for (const change of [
      { visitDate: '2027-01-05' },
      { customerSignature: certificate.engineerSignature },
      { snapshot },
    ]) {
      expect(auditProblem({ ...certificate, ...change })).toMatch('altered since it was submitted');
    }
  });
});

test('the fingerprint survives approval and any order of keys, and its recipe never changes', () => {
  const reversed = Object.fromEntries(Object.entries(approve(pending(), master)).reverse());
  expect(contentFingerprint(reversed)).toBe(contentFingerprint(pending()));
  expect(shortFingerprint(pending())).toMatch(/^[0-9A-F]{4}-[0-9A-F]{4}-[0-9A-F]{4}$/);
  // printf '{"a":"Ω","b":[1,null]}' | sha256sum
  expect(digest({ b: [1, null], a: 'Ω' })).toBe('1247213191dc953c80bda9c27483c861ad3dbb7c6f3f590ab7afcfc97842d442');
});

describe('copies', () => {
  const source = { ...issued(multiCertificate()), customerId: 'c', siteId: 's', unitId: 'u' };
  const sections = (draft) => reportOf(draft).map(({ key }) => key);

  test('a correction and a conflict copy keep the content and the ids of its lines', () => {
    const fix = correction(source, { id: 'a', number: 'AC-2027-00001' }, master);
    expect(fix).toMatchObject({
      status: 'draft',
      snapshot: null,
      customerSignature: null,
      engineerId: 'master',
      corrects: { id: 'a' },
    });
    const copy = conflictCopy(source, 'a', actor);
    expect(copy).toMatchObject({ status: 'draft', conflictOf: 'a', customerSignature: source.customerSignature });
    for (const draft of [fix, copy]) {
      expect(draft.gasLines).toEqual(source.gasLines);
      expect(reportOf(draft)).toEqual(reportOf(source));
      expect(auditProblem(draft)).toBeNull();
    }
  });

  test('a service carries the customer and equipment, and nothing that was read or signed', () => {
    const draft = duplicateAsService(source, 'serviceQuick', master);
    expect(draft).toMatchObject({
      unitId: 'u',
      equipment: source.equipment,
      visitDate: '2027-02-01',
      engineerSignature: null,
      customerSignature: null,
    });
    expect(sections(draft)).toEqual(['customer', 'site', 'visit', 'outdoor', 'indoor', 'fgas', 'nextService']);
  });

  test('another system keeps the make-up, but no serial, reading, gas or signature', () => {
    const draft = anotherSystem(source, actor, newId);
    expect(draft).toMatchObject({
      siteId: 's',
      unitId: null,
      gasLines: [],
      customerSignature: null,
      vacuum: { unit: 'torr', micronsReached: null },
    });
    expect(draft.equipment.indoorUnits.map(({ model, serial }) => model + serial)).toEqual(
      Array(4).fill('CTXM15R2V1B'),
    );
    expect(draft.equipment).toMatchObject({
      model: '4MXM80A2V1B',
      serial: '',
      factoryChargeGrams: 2400,
      additionalChargeGrams: null,
    });
    expect([draft.equipment, ...draft.equipment.indoorUnits].map(({ location }) => location).join('')).toBe('');
    expect(anotherSystem(source, master, newId)).toMatchObject({
      visitDate: '2027-02-01',
      nextServiceDate: '2028-02-01',
    });
    expect(draft.pipework.runs[0]).toMatchObject({ liquidMm: 6.35, gramsPerMetre: 20, lengthM: null });
    expect(
      sections(draft).filter((key) => ['pressure', 'running', 'electrical', 'checklist', 'findings'].includes(key)),
    ).toEqual([]);
  });
});
