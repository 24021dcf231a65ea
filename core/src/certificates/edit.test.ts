import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { actor, issued, signed, splitCertificate, vrfCertificate } from '../../test/certificates';
import { enter, newId, press, printed } from '../../test/editing';
import { auditProblem } from './audit';
import { blankCertificate } from './blank';
import { altersSignedContent, followThrough, readyToEdit, withoutSignatures } from './edit';
import { typedText, withTypedFigure } from './figures';
import { fieldsOf, sectionsOf } from './form';
import { withValue } from './paths';
import { blocks, problemsOf } from './problems';
import { reportOf } from './report';
import { tidy } from './submit';

const blank = () => readyToEdit(blankCertificate('commissioning', actor), newId);
const boxOf = (draft, path) =>
  typedText(
    draft,
    fieldsOf(sectionsOf(draft)).find((field) => field.path === path),
  );

test('a half-typed figure is kept as typed, and a cleared one is blank, not zero', () => {
  const draft = enter(splitCertificate(), { Ambient: '−', 'Suction pressure': '' });
  expect(draft.running[0]).toMatchObject({ ambientC: null, suctionBar: null });
  expect(boxOf(draft, 'running.0.ambientC')).toBe('−');
});

test('">999" is over range until the mark is deleted', () => {
  const over = enter(blank(), { Insulation: '> 999' });
  expect(printed(over, 'electrical')).toContain('Insulation: >999 MΩ');
  expect(printed(enter(over, { Insulation: '999' }), 'electrical')).toContain('Insulation: 999 MΩ');
});

test('the end pressure gives the drop, and the times give the true duration across a clock change', () => {
  const { tightness } = enter(blank(), {
    'Tightness test: Test pressure': '40',
    'Tightness test: End pressure': '38,6',
    'Tightness test: Started': new Date(2027, 2, 27, 9).toISOString(),
    'Tightness test: Ended': new Date(2027, 2, 28, 9).toISOString(),
  }).pressure;
  expect(tightness).toMatchObject({ dropBar: 1.4, durationMin: 23 * 60 });
});

test("changing the gauge's unit converts what was read, and rereads what made no sense", () => {
  const draft = enter(blank(), { 'Vacuum reached': '350', 'Rise while held': '0.1', 'Gauge reads in': 'Torr' });
  expect(draft.vacuum).toMatchObject({ micronsReached: 350, riseMicrons: 100 });
  expect(boxOf(draft, 'vacuum.micronsReached')).toBe('0.35');
  const inMbar = enter(draft, { 'Gauge reads in': 'mbar', 'Vacuum reached': '0.67' });
  expect(printed(inMbar, 'vacuum')).toContain('Vacuum reached: 0.67 mbar (503 microns)');
});

test('the next service follows the visit date only while it is an interval', () => {
  expect(enter(blank(), { 'Visit date': '2024-02-29' }).nextServiceDate).toBe('2025-02-28');
  expect(enter({ ...blank(), serviceMonths: null }, { 'Visit date': '2026-12-01' }).nextServiceDate).toBe('2028-01-06');
});

test('changing the type keeps answers to shared tasks, and expects tests only at commissioning', () => {
  const quick = enter(blank(), { 'Certificate type': 'Quick service', 'Filters cleaned: Result': 'Done' });
  const full = enter(press(quick, 'The unit was decommissioned'), { 'Certificate type': 'Comprehensive service' });
  expect(printed(full, 'checklist')).toContain('Filters cleaned | Done');
  expect(full.pressure.performed).toBe(false);
  expect(enter(full, { 'Certificate type': 'Commissioning' })).toMatchObject({
    decommissioned: null,
    vacuum: { performed: true },
  });
});

describe('the additional charge and the gas added at installation', () => {
  test('are typed once, in either place', () => {
    const draft = enter(blank(), { 'Additional charge': '0,08' });
    expect(draft.gasLines).toMatchObject([{ direction: 'added', reason: 'installation', grams: 80 }]);
    expect(enter(draft, { 'Additional charge': '' }).gasLines).toEqual([]);

    const weighed = enter(press(blank(), 'Gas added'), { 'Gas added: Quantity': '120 g' });
    expect(boxOf(weighed, 'equipment.additionalChargeGrams')).toBe('0.12');
    expect(press(weighed, 'Remove gas added').equipment.additionalChargeGrams).toBeNull();
  });

  test('add up over two cylinders', () => {
    const draft = enter(press(splitCertificate(), 'Gas added'), {
      'Gas added 2: Quantity': '1',
      'Gas added 2: Reason': 'Installation',
    });
    expect(draft.equipment.additionalChargeGrams).toBe(1080);
  });

  test('are separate at a service', () => {
    const draft = enter(
      { ...splitCertificate(), type: 'serviceQuick', gasLines: [] },
      { 'Added at installation': '1' },
    );
    expect(draft.gasLines).toEqual([]);
  });
});

test('removing an indoor unit leaves the readings of the others where they were', () => {
  const lines = printed(issued(press(vrfCertificate(), 'Remove indoor unit 1')), 'headReadings');
  expect(lines).toContain('1, Office 2 | 22 °C | 9.5 °C');
  expect(lines.filter((line) => line.includes('Office'))).toHaveLength(11);
});

test('signatures vouch for everything but the next service and contact details', () => {
  const draft = readyToEdit(splitCertificate(), newId);
  const alters = (entries) => altersSignedContent(draft, enter(draft, entries));
  expect(
    [{ Ambient: '3' }, { 'Customer name': 'B' }, { Defects: 'x' }, { 'Visit date': '2027-01-05' }].map(alters),
  ).not.toContain(false);
  expect([{ Email: 'a@b.example' }, { 'Next service': '2027-06-01' }, { Ambient: '-2,0' }].map(alters)).not.toContain(
    true,
  );
  const cleared = withoutSignatures(draft, actor);
  expect(cleared).toMatchObject({ engineerSignature: null, customerSignature: null });
  expect(cleared.audit.at(-1).action).toBe('signaturesCleared');
  expect(altersSignedContent(cleared, enter(cleared, { Ambient: '3' }))).toBe(false);
});

test('after any run of edits, a draft with no blocking problem issues, intact, saying what its preview said', () => {
  const typed = fc.constantFrom('', '0', '1', '7,5', '20', '−3', '>999', 'x');
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), typed), { maxLength: 25 });
  let issuedCount = 0;
  fc.assert(
    fc.property(edits, (run) => {
      const draft = run.reduce(
        (before, [which, option, text]) => {
          const groups = sectionsOf(before).flatMap((section) => section.groups);
          const targets = groups.flatMap(({ fields, adds = [], remove }) => [
            ...fields.slice(0, 12),
            ...adds,
            ...(remove ? [remove] : []),
          ]);
          const target = targets[which % targets.length];
          const after =
            'apply' in target
              ? target.apply(before, newId)
              : target.kind === 'figure'
                ? withTypedFigure(before, target, text)
                : target.kind === 'choice'
                  ? withValue(before, target.path, target.options[option % target.options.length].value)
                  : target.kind === 'text'
                    ? withValue(before, target.path, text)
                    : before;
          return followThrough(before, after, newId);
        },
        readyToEdit(splitCertificate(), newId),
      );
      expect(JSON.stringify(reportOf(draft))).not.toMatch(/NaN|undefined|null/);
      if (problemsOf(draft).some(blocks)) return;
      const certificate = JSON.parse(JSON.stringify(issued(signed(draft))));
      issuedCount++;
      expect(auditProblem(certificate)).toBeNull();
      expect(reportOf(certificate)).toEqual(reportOf(tidy(draft)));
      expect(problemsOf(certificate).filter(blocks)).toEqual([]);
    }),
    { numRuns: 100 },
  );
  expect(issuedCount).toBeGreaterThan(20);
});

test('deleting the end pressure takes its drop away, and leaves a typed one', () => {
  const end = (draft, text) => enter(draft, { 'Tightness test: End pressure': text });
  const read = ['41', '4'].reduce(end, splitCertificate());
  expect(end(read, '').pressure.tightness.dropBar).toBeNull();
  expect(end(enter(read, { 'Tightness test: Pressure drop': '0.2' }), '').pressure.tightness.dropBar).toBe(0.2);
});

test.each([
  ['site.region', { 'Site address': '1 Quay Road, Belfast bt1 1aa' }],
  ['leakCheck.method', { 'Leak check result': 'Leak found' }, { leakCheck: blank().leakCheck }],
  ['leakCheck.result', {}, { leakCheck: blank().leakCheck }],
  [
    'leakCheck.result',
    { 'Certificate type': 'Comprehensive service', 'Leak checked with an instrument: Result': 'Done' },
    { leakCheck: blank().leakCheck },
  ],
  ['gasLines.gas-vrf.facility.certNo', { 'Gas added: Origin': 'Reclaimed' }],
])('a gap in the F-Gas record at %s asks and does not block', (path, entries, changes = {}) => {
  const draft = enter({ ...vrfCertificate(), ...changes }, entries);
  expect(problemsOf(draft)).toContainEqual(expect.objectContaining({ path, kind: 'odd' }));
});
