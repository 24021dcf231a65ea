import { expect, test } from 'vitest';
import { actor, multiCertificate, signed, splitCertificate, vrfCertificate } from '../../test/certificates';
import { enter, newId, press } from '../../test/editing';
import { blankCertificate } from './blank';
import { readyToEdit } from './edit';
import { fieldName, fieldsOf, sectionsOf } from './form';
import { blocks, problemsOf } from './problems';

const blocking = (draft) =>
  problemsOf(draft)
    .filter(blocks)
    .map(({ name }) => name);
const found = (draft) => problemsOf(draft).map(({ kind, name }) => `${kind} ${name}`);
const blank = (type) => readyToEdit(blankCertificate(type, actor), newId);
const least = (type) => signed(enter(blank(type), { 'Customer name': 'A', 'Serial number': '1', Refrigerant: 'R32' }));

test('the three sample jobs raise nothing', () => {
  expect([splitCertificate(), multiCertificate(), vrfCertificate()].flatMap((job) => problemsOf(job))).toEqual([]);
});

test('a blank certificate lists everything that is required, in step order', () => {
  expect(blocking({ ...blank('commissioning'), visitDate: null })).toEqual([
    'Customer name',
    'Visit date',
    'Serial number',
    'Refrigerant',
    'Tightness test: Test pressure',
    'Tightness test: Duration',
    'Tightness test: Pressure drop',
    'Vacuum reached',
    'Held for',
    'Rise while held',
    'Engineer signature',
    'Customer signature',
  ]);
  expect(blocking(enter(least('serviceQuick'), { 'Customer name': ' \t' }))).toEqual(['Customer name']);
});

test('a test needs its three figures, or to be Not Performed, and a service needs neither', () => {
  const figures = { 'Tightness test: Test pressure': '41.5', 'Tightness test: Pressure drop': '0' };
  const draft = enter(least('commissioning'), { 'Vacuum test': 'Not Performed', ...figures });
  expect(blocking(draft)).toEqual(['Tightness test: Duration']);
  expect(blocking(enter(draft, { 'Tightness test: Duration': '60' }))).toEqual([]);
  expect(blocking(enter(draft, { 'Tightness test: Duration': 'x', 'Pressure test': 'Not Performed' }))).toEqual([]);
  expect([...blocking(least('serviceQuick')), ...blocking(least('serviceFull'))]).toEqual([]);
});

test.each([
  [{ 'Tightness test: Test pressure': '60.1' }, 'invalid Tightness test: Test pressure'],
  [{ 'Vacuum reached': '25001' }, 'invalid Vacuum reached'],
  [{ Ambient: '-41' }, 'invalid Ambient'],
  [{ Ambient: '−' }, 'invalid Ambient'],
  [
    { 'Tightness test: Result': 'Fail', 'Overall result': 'Fail', 'Tightness test: Pressure drop': '42' },
    'invalid Tightness test: Pressure drop',
  ],
  [{ 'Next service': '2027-01-06' }, 'invalid Next service'],
  [{ Defects: 'x'.repeat(10_001) }, 'invalid Defects'],
  [
    {
      'Gas added: Origin': 'Reclaimed',
      'Gas added: Facility certificate number': 'RC-1',
      'Gas added: Facility': 'A-Gas',
    },
    'missing Gas added: Facility address',
  ],
  [{ 'Vacuum reached': '25000' }, 'odd Vacuum reached'],
  [{ 'Factory charge': '760' }, 'odd Factory charge'],
  [{ 'Supply voltage': '215' }, 'odd Supply voltage'],
  [{ Insulation: '0.9', 'Overall result': 'Fail' }, 'odd Insulation'],
  [{ 'Air off': '30' }, 'odd Air off'],
  [{ 'Additional charge': '0.8' }, 'odd Additional charge'],
  [{ 'Tightness test: Pressure drop': '1' }, 'odd Tightness test: Result'],
  [{ 'Indoor unit 1: Serial number': 'j012345' }, 'odd Indoor unit 1: Serial number'],
  [{ Refrigerant: 'R999X' }, 'odd GWP'],
  [{ Email: 'priya@' }, 'odd Email'],
])('entry %# gives its one problem', (entries, problem) => {
  expect(found(enter(splitCertificate(), entries))).toEqual([problem]);
});

test('a pass beside a failed test needs its reason', () => {
  const draft = enter(splitCertificate(), { 'Vacuum result': 'Fail' });
  expect(found(draft)).toEqual(['missing Reason for the pass']);
  expect(found(enter(draft, { 'Reason for the pass': 'Evacuated again' }))).toEqual([]);
});

test('a strength test above 60 bar only asks', () => {
  expect(found(enter(vrfCertificate(), { 'Strength test: Test pressure': '61.5' }))).toEqual([
    'odd Strength test: Test pressure',
  ]);
});

test('an unchanged gauge on a warming day is questioned', () => {
  const warming = { 'Tightness test: Start temperature': '8', 'Tightness test: End temperature': '18' };
  expect(problemsOf(enter(splitCertificate(), warming))).toMatchObject([
    { kind: 'odd', message: 'Marked as a pass, but 1.51 bar was lost' },
  ]);
});

test('a stored figure outside its range blocks, however it got there', () => {
  const draft = splitCertificate();
  draft.running[0].suctionBar = 61;
  expect(blocking(draft)).toEqual(['Suction pressure']);
});

test.each(['commissioning', 'serviceQuick', 'serviceFull'])('no two fields of a %s share a name or a path', (type) => {
  const full = ['Gas added', 'Gas recovered', 'Add a part', 'Add a part', 'Add a run in the other mode'].reduce(press, {
    ...vrfCertificate(),
    type,
  });
  const fields = sectionsOf(full).flatMap(({ groups }) =>
    groups.flatMap((group) => group.fields.map((field) => [fieldName(group, field), field.path])),
  );
  expect(new Set(fields.flat()).size).toBe(fields.length * 2);
});

test('the answers that are failures are marked as such, whatever they are called', () => {
  const failures = fieldsOf(sectionsOf(splitCertificate())).flatMap((field) =>
    field.kind === 'choice'
      ? field.options.filter(({ failure }) => failure).map(({ value }) => `${field.path.replace(/\d+/, 'n')}=${value}`)
      : [],
  );
  expect([...new Set(failures)]).toEqual([
    'pressure.tightness.passed=false',
    'vacuum.passed=false',
    'leakCheck.result=leakFound',
    'startUp.testRun=failed',
    'checklist.n.answer=failed',
    'result=fail',
  ]);
});
