import { describe, expect, test } from 'vitest';
import { issued, multiCertificate, splitCertificate, vrfCertificate } from '../../test/certificates';
import { sourceOf } from '../../test/documents';
import { heatRecoveryCertificate } from '../../test/heatRecovery';
import { certificatePages } from '../documents/certificate/pages';
import { blankHeadCheck } from './blank';
import { concernsOf, owesPassReason } from './concerns';
import { altersSignedContent } from './edit';
import { withValue } from './paths';
import { problemsOf } from './problems';
import { wordedConcerns } from './wording/concerns';

const pageOne = (draft) =>
  certificatePages(sourceOf(draft))[0]
    .flatMap(({ text }) => text ?? [])
    .join(' ');
const vrfWith = (changes) =>
  Object.entries(changes).reduce((draft, [path, value]) => withValue(draft, path, value), vrfCertificate());
const smallRoom = { 'pipework.smallestRoomM2': 9, 'pipework.roomHeightM': 2.4 };
const { tightness } = vrfCertificate().pressure;

describe.each([
  ['safety', 'Room too small', 'No measure is recorded.', smallRoom],
  ['safety', 'Outdoor unit in an enclosed space', 'No measure is recorded.', { 'safety.enclosed': true }],
  ['test', 'The pressure test failed', 'Strength test', { 'pressure.strength.passed': false }],
  [
    'test',
    'The pressure test failed',
    'Test 3, Riser',
    {
      'pressure.others': [
        { ...tightness, id: 'riser', purpose: 'tightness', psBar: null, name: 'Riser', passed: false },
      ],
    },
  ],
  ['test', 'The vacuum test failed', 'Reached 350 microns.', { 'vacuum.passed': false }],
  ['test', 'The maker’s test run failed', 'Error code U4.', { 'startUp.testRun': 'failed', 'startUp.errorCode': 'U4' }],
  [
    'test',
    'Insulation is too low',
    '0.4 MΩ',
    { 'electrical.insulationMOhm': 0.4, 'electrical.insulationAbove': false },
  ],
  ['check', 'Phase rotation is wrong', '', { 'electrical.rotationCorrect': false }],
  [
    'check',
    'Check failed: Equipment free',
    'Dented.',
    { 'checklist.0.answer': 'failed', 'checklist.0.note': 'Dented' },
  ],
  ['check', 'indoor unit drain', '3, Office 3', { headChecks: { 'indoor-3': { ...blankHeadCheck(), drain: false } } }],
  ['leak', 'not been repaired', 'Where: Flare.', { 'leakCheck.result': 'leakFound', 'leakCheck.location': 'Flare' }],
])('%s: %s', (kind, title, note, changes) => {
  const draft = vrfWith(changes);

  test('a pass needs a reason, which page one prints with it', () => {
    expect(concernsOf(draft)).toMatchObject([{ kind, state: 'open' }]);
    expect(problemsOf(draft)).toContainEqual(expect.objectContaining({ path: 'passReason', step: 'sign' }));
    expect(() => issued(draft)).toThrow('Reason for the pass');
    const [top] = pageOne({ ...draft, passReason: 'Agreed with the client' }).split('Customer');
    for (const words of ['Pass – see below', title, note, 'Reason for the pass Agreed with the client'])
      expect(top).toContain(words);
  });

  test('another result needs none, and keeps none', () => {
    const failed = { ...draft, result: 'fail', passReason: 'Typed earlier' };
    expect(issued(failed).passReason).toBe('');
    expect(pageOne(failed)).toContain(title);
    expect(pageOne(failed)).not.toContain('Typed earlier');
  });
});

test('a routine R32 split is told of its gas, and asked nothing', () => {
  const split = splitCertificate();
  expect(concernsOf(split)).toMatchObject([{ state: 'routine', title: 'R32 is mildly flammable (A2L)' }]);
  expect(problemsOf(split)).toEqual([]);
  expect(issued(split).snapshot.wording.result).toEqual({ kind: 'pass', label: 'Result', value: 'Pass' });
});

test('a small room with its measure is a plain pass, with the measure beside it', () => {
  const draft = heatRecoveryCertificate();
  expect(owesPassReason(draft)).toBe(false);
  expect(pageOne(draft)).toMatch(/Result Pass Visit.*Room too small.*Measure taken: Mechanical ventilation.*Customer/);
});

test('what is switched off is no concern', () => {
  expect(concernsOf(vrfWith({ 'vacuum.passed': false, 'vacuum.performed': false }))).toEqual([]);
  const hidden = { ...smallRoom, 'vacuum.passed': false, 'startUp.testRun': 'failed', type: 'serviceQuick' };
  expect(concernsOf(vrfWith(hidden))).toEqual([]);
});

test('signatures cover the reason, except those that format 1 took without asking for one', () => {
  const draft = vrfWith(smallRoom);
  const explained = (before) => ({ ...before, passReason: 'The door is a permanent opening' });
  expect(altersSignedContent(draft, explained(draft))).toBe(true);
  const picture = { png: 'AAAA', width: 10, height: 10, printedName: 'Sam', signedAt: draft.updatedAt };
  const early = { ...draft, engineerSignature: picture, customerSignature: picture };
  expect(altersSignedContent(early, explained(early))).toBe(false);
  expect(altersSignedContent(early, { ...explained(early), result: 'fail' })).toBe(true);
  expect(issued(explained(early)).status).toBe('issued');
});

test('a master reads the concerns that were signed, and is told of format 1’s until it is issued', () => {
  const pending = issued(multiCertificate(), true);
  const titles = (certificate) => wordedConcerns(certificate).map(({ title }) => title);
  expect(titles({ ...pending, checklist: [] })).toContain('Check failed: Airflow and service clearances kept');
  const early = { ...pending, snapshot: { ...pending.snapshot, wording: null } };
  expect(titles(early)).toEqual(titles(pending));
  expect(titles({ ...early, status: 'issued' })).toEqual([]);
});
