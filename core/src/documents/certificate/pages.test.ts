import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { awkwardSource } from '../../../test/awkwardCertificates';
import { issued, multiCertificate, splitCertificate, vrfCertificate } from '../../../test/certificates';
import { mediaStore, sourceOf } from '../../../test/documents';
import { faultsOn, lines, squeezed, textOf } from '../../../test/pages';
import { shortFingerprint } from '../../certificates/fingerprint';
import { certificatePages, certificateParts } from './pages';

test('whatever a certificate holds, nothing overflows, overlaps or is lost, and no page is blank', () => {
  fc.assert(
    fc.property(awkwardSource, (source) => {
      const { certificate } = source;
      const parts = certificateParts(source);
      const pages = parts.flatMap((part) => part.pages);
      const reference = `${source.issue?.number ?? 'DRAFT'} · Fingerprint ${shortFingerprint(certificate)}`;
      const top = 60;
      pages.forEach((page, n) => {
        expect(faultsOn(page)).toEqual([]);
        expect(lines(page).slice(-2)).toEqual([reference, `Page ${n + 1} of ${pages.length}`]);
        const content = page.filter(
          ({ kind, y, text }) => kind !== 'box' && y > top && y < 770 && !text?.endsWith('(continued)'),
        );
        expect(content.length).toBeGreaterThan(0);
        if (lines(page).some((line) => /^SERIAL\d+X$/.test(line))) expect(textOf(page)).toMatch(/Model Serial\snumber/);
      });

      const all = pages.flatMap(lines);
      expect(all.filter((line) => /^SERIAL\d+X$/.test(line))).toEqual(
        certificate.equipment.indoorUnits.map(({ serial }) => serial),
      );
      const body = pages.flatMap((page) =>
        page.filter(({ size, bold, y }) => size === 8.5 && !bold && y > top).map(({ text }) => text),
      );
      expect(squeezed(body.join(''))).toContain(squeezed(certificate.defects + certificate.recommendations));
      const pictures = parts.map((part) =>
        part.pages
          .flat()
          .filter(({ picture }) => picture?.role === 'photo')
          .map(({ picture }) => picture.ref.id),
      );
      expect(pictures.flat()).toEqual(certificate.photos.map(({ image }) => image.id));
      expect(pictures.slice(0, -1).every((ids) => ids.length === 60)).toBe(true);
      expect(pages.filter((page) => page.some(({ curved }) => curved))).toHaveLength(1);
    }),
    { numRuns: 60 },
  );
});

test('a split with every usual reading fits two pages, as a draft with a logo and footer too', () => {
  const split = splitCertificate();
  const full = {
    ...split,
    pressure: { ...split.pressure, strength: { ...split.pressure.tightness, testBar: 44, durationMin: 15 } },
    running: [{ ...split.running[0], dischargeBar: 24, liquidPipeC: 33 }],
    recommendations: 'Clean the filters every month.',
  };
  const source = sourceOf(full, { logo: mediaStore().logo(20, 20), footerText: 'Registered in England and Wales.' });
  expect(certificatePages(source)).toHaveLength(2);
  expect(certificatePages({ ...source, issue: null })).toHaveLength(2);
});

test('page one answers at a glance, even for a large system', () => {
  const [first] = certificatePages(sourceOf(vrfCertificate()));
  for (const words of [
    'Pennine Air Ltd',
    '0113 496 0123',
    'REF1012345',
    'Certificate number PA-2027-00001',
    'Result Pass',
    'Northgate Chambers',
    'Manchester M3 2JA',
    'RXYQ14U7Y1B',
    '52.20 t',
    'Next service 6 Jan 2028',
    'Next leak check 6 Jul 2027',
  ]) {
    expect(textOf(first)).toContain(words);
  }
});

describe('every page is marked', () => {
  const source = sourceOf({ ...multiCertificate(), photos: [mediaStore().photo()] });
  const withStatus = (status) => ({ ...source, certificate: { ...source.certificate, status }, issue: null });
  test.each([
    ['DRAFT – not a valid certificate', withStatus('draft')],
    ['PENDING APPROVAL – not yet a valid certificate', withStatus('pending')],
    ['REJECTED – not a valid certificate', withStatus('rejected')],
    ['DRAFT – awaiting its certificate number', withStatus('issued')],
    ['SUPERSEDED – replaced by PA-2027-00009', { ...source, supersededBy: 'PA-2027-00009' }],
  ])('%s', (marking, marked) => {
    expect(new Set(certificatePages(marked).map((page) => lines(page)[0]))).toEqual(new Set([marking]));
  });

  test('unless the certificate stands', () => {
    expect(certificatePages(source).map(textOf).join()).not.toMatch(/DRAFT|PENDING|SUPERSEDED/);
  });
});

test('a test that was not performed prints N/A and none of its figures', () => {
  const split = splitCertificate();
  const text = certificatePages(sourceOf({ ...split, pressure: { ...split.pressure, performed: false } }))
    .map(textOf)
    .join(' ');
  expect(text).toContain('Pressure test Result N/A – Not Performed');
  expect(text).not.toContain('41.5');
});

test('a leak, a correction and an approval are told', () => {
  const leaking = (repaired) => ({
    ...splitCertificate(),
    result: 'fail',
    corrects: { id: 'old', number: 'PA-2026-00412' },
    leakCheck: { result: 'leakFound', method: 'bubble', location: 'Flare', cause: '', repaired, repair: 'Remade' },
  });
  expect(textOf(certificatePages(sourceOf(leaking(false)))[0])).toContain(
    'A refrigerant leak was found and has not been repaired',
  );
  const source = sourceOf(leaking(true));
  const { audit } = issued(splitCertificate());
  Object.assign(source.certificate, {
    approvedBy: 'master',
    audit: [{ ...audit[0], action: 'approved', memberName: 'Jo Marsh' }],
  });
  const pages = certificatePages(source).map(textOf);
  expect(pages[0]).toContain('corrects and replaces PA-2026-00412');
  expect(pages[0]).toContain('good practice to recheck the repair by 6 Feb 2027');
  expect(pages.at(-1)).toContain('Approved by Jo Marsh on 6 Jan 2027, 15:30.');
});

test.each([
  [600, 60],
  [600, 600],
  [100, 600],
])('a %i × %i logo keeps its shape', (width, height) => {
  const logo = { id: 'logo', mime: 'image/png', bytes: 1, width, height };
  const [first] = certificatePages(sourceOf(splitCertificate(), { logo }));
  const mark = first.find(({ picture }) => picture?.role === 'logo');
  expect(mark.width / mark.height).toBeCloseTo(width / height);
  expect(faultsOn(first)).toEqual([]);
});

test('a certificate from a newer release says that this copy may be incomplete', () => {
  const source = sourceOf(splitCertificate());
  expect(textOf(certificatePages(source)[0])).not.toContain('incomplete');
  source.certificate.snapshot.templateVersion += 1;
  expect(textOf(certificatePages(source)[0])).toContain('This copy may be incomplete');
});

describe('page one tells an auditor', () => {
  const vrf = vrfCertificate();
  const leakCheck = { ...vrf.leakCheck, result: null };
  const holding = (refrigerant, factoryChargeGrams, more = {}) => ({
    equipment: { ...vrf.equipment, refrigerant, factoryChargeGrams, additionalChargeGrams: null, ...more },
    gasLines: [],
  });
  test.each([
    ['The vacuum test failed', { result: 'fail', vacuum: { ...vrf.vacuum, passed: false } }],
    ['No start-up leak check is recorded', { leakCheck }],
    ['No leak check is recorded for this visit', { type: 'serviceQuick', leakCheck }],
    ['was decommissioned', { type: 'serviceQuick', decommissioned: { disposal: 'Sent for reclaim' } }],
    [
      'Northern Ireland counts its 1.244 kg of HFO',
      { ...holding('R454B (A2L)', 4000), site: { ...vrf.site, region: 'NI' } },
    ],
    ['No set interval Under 5 t before rounding', holding('R32', 7400)],
    ['R22 goes by weight', holding('Freon 22', 2900)],
    ['Exempt as hermetically sealed', holding('R41OA', 4000, { hermetic: true })],
    ['Every 24 months Doubled by fixed leak detection', holding('R410A', 4000, { leakDetection: true })],
  ])('%s', (words, changes) => {
    expect(textOf(certificatePages(sourceOf({ ...vrf, ...changes }))[0])).toContain(words);
  });
});

test('sections, notices, answers and signatories of kinds that layout has never met are printed', () => {
  const source = sourceOf(splitCertificate());
  const { wording } = source.certificate.snapshot;
  const checks = [{ kind: 'deferred', label: 'Drain pump', value: 'Left for the next visit' }];
  wording.result = { kind: 'partial', label: 'Outcome', value: 'Partly done' };
  wording.notices.push({ key: 'access', text: 'The roof was locked.' });
  wording.parties.push({ label: 'Landlord', lines: ['Wharf Estates'] });
  wording.sections.push({ key: 'extras', title: 'Extras', blocks: [{ type: 'checks', checks }] });
  wording.signOff.signatories.push({
    key: 'witness',
    role: 'Witness',
    statement: 'I saw the test.',
    unsigned: 'Nobody was present',
    name: '',
    lines: [],
  });
  const pages = certificatePages(source);
  expect(pages.flatMap(faultsOn)).toEqual([]);
  for (const words of [
    'Outcome Partly done',
    'The roof was locked.',
    'Landlord Wharf Estates',
    'Extras Drain pump Left for the next visit',
    'I saw the test. Nobody was present',
  ]) {
    expect(pages.map(textOf).join(' ')).toContain(words);
  }
});
