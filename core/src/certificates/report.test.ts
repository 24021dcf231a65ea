import { expect, test } from 'vitest';
import { actor, issued, multiCertificate, splitCertificate, vrfCertificate } from '../../test/certificates';
import { enter, newId, press, printed } from '../../test/editing';
import { blankCertificate } from './blank';
import { readyToEdit } from './edit';
import { reportOf } from './report';

test('a blank certificate prints no figure that nobody entered', () => {
  const keys = reportOf(readyToEdit(blankCertificate('commissioning', actor), newId)).map(({ key }) => key);
  expect(keys).toEqual(['site', 'visit', 'nextService']);
});

test('a split prints its tests, its charge and its worked-out superheat', () => {
  const split = issued(splitCertificate());
  expect(printed(split, 'pressure')).toEqual([
    'Test pressure: 41.5 bar (Oxygen-free nitrogen)',
    'Duration: 1,440 min (24 h)',
    'Pressure drop: 0 bar',
    'Result: Pass',
  ]);
  expect(printed(split, 'fgas')).toEqual([
    'Total charge: 0.84 kg',
    'GWP: 675',
    'CO₂ equivalent: 0.57 t',
    'Leak checks: No set interval',
  ]);
  expect(printed(split, 'running')).toEqual([
    'Mode: Cooling',
    'Ambient: −2 °C',
    'Air on: 21 °C',
    'Air off: 8 °C',
    'Suction pressure: 8.5 bar',
    'Suction pipe: 11 °C',
    'Air difference: −13 K',
    'Superheat: 6.0 K',
  ]);
});

test('a typed superheat replaces the worked-out one', () => {
  const lines = printed(enter(splitCertificate(), { Superheat: '5' }), 'running');
  expect(lines.filter((line) => line.startsWith('Superheat'))).toEqual(['Superheat: 5 K']);
});

test('a VRF is checked every six months and serviced every twelve', () => {
  const vrf = issued(vrfCertificate());
  expect(printed(vrf, 'fgas')).toEqual(
    expect.arrayContaining(['CO₂ equivalent: 52.20 t', 'Leak checks: Every 6 months', 'Next leak check: 6 Jul 2027']),
  );
  expect(printed(vrf, 'nextService')).toEqual(['Next service: 6 Jan 2028']);
  expect(printed(vrf, 'pressure')).toContain('Change corrected for temperature: +0.01 bar');
});

test('an issued certificate prints the GWP that it froze', () => {
  const split = issued(splitCertificate());
  expect(
    printed({ ...split, snapshot: { ...split.snapshot, fgas: { ...split.snapshot.fgas, gwp: 771 } } }, 'fgas'),
  ).toContain('GWP: 771');
});

test('a test not performed prints N/A and its reason, and none of its earlier figures', () => {
  const draft = enter(splitCertificate(), {
    'Pressure test': 'Not Performed',
    'Reason for no pressure test': 'Tested by others',
  });
  expect(printed(draft, 'pressure')).toEqual(['Result: N/A – Not Performed', 'Reason: Tested by others']);
  expect(enter(draft, { 'Pressure test': 'Performed' }).pressure.tightness.testBar).toBe(41.5);
  expect(issued(draft).pressure.tightness.testBar).toBeNull();
});

test('a failed test or check can be issued, and is marked', () => {
  const failed = reportOf(issued(enter(multiCertificate(), { 'Vacuum result': 'Fail' }))).filter(
    (section) => section.failed,
  );
  expect(failed.map(({ title }) => title)).toEqual(['Vacuum test – FAILED', 'Installation checks']);
});

test('decommissioning records the disposal and ends the next service and leak checks', () => {
  const service = press(
    enter(vrfCertificate(), { 'Certificate type': 'Quick service' }),
    'The unit was decommissioned',
  );
  const certificate = issued(
    enter(service, { 'Taken out of service: How the gas was recovered and disposed of': 'Sent for reclaim' }),
  );
  expect(printed(certificate, 'decommissioning')).toEqual([
    'How the gas was recovered and disposed of: Sent for reclaim',
  ]);
  expect(certificate).toMatchObject({
    nextServiceDate: null,
    pipework: { runs: [] },
    snapshot: { fgas: { nextLeakCheckOn: null } },
  });
});
