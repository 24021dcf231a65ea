import { expect, test } from 'vitest';
import { actor, issued, multiCertificate, splitCertificate, vrfCertificate } from '../../test/certificates';
import { heatRecoveryCertificate } from '../../test/heatRecovery';
import { systemOf } from '../customers/systems';
import { readBody } from '../records/bodies';
import { same } from '../records/merging';
import { blankCertificate, blankElectrical, blankHead, blankVacuumTest } from './blank';
import { anotherSystem, duplicateAsService } from './copies';
import { followThrough, readyToEdit } from './edit';
import { withTypedFigure } from './figures';
import { fieldsOf, sectionsOf } from './form';
import { requireVisitMade } from './futureVisit';
import { withValue } from './paths';
import { nextRun } from './pipeRuns';
import { problemsOf } from './problems';
import { reportOf } from './report';
import { safetyNotices } from './safety';

const newId = () => crypto.randomUUID();
const fields = (draft) => fieldsOf(sectionsOf(draft));
const blank = () => readyToEdit(blankCertificate('commissioning', actor), newId);

/** As the editor would: figures are typed, and each edit is followed through. */
const enter = (start, values) =>
  Object.entries(values).reduce(
    (draft, [path, value]) => {
      const field = fields(draft).find((each) => each.path === path);
      const next = field?.kind === 'figure' ? withTypedFigure(draft, field, value) : withValue(draft, path, value);
      return followThrough(draft, next, newId);
    },
    readyToEdit(start, newId),
  );
const said = (draft, path) => problemsOf(draft).find((problem) => problem.path === path);
const printed = (draft) => JSON.stringify(reportOf(draft));

test('the type chooses the fields, and one that holds a value is never hidden', () => {
  const offered = (draft) =>
    ['headId', 'thirdMm', 'furthestM', 'poweredHours', 'testRun'].filter((name) =>
      fields(draft).some(({ path, more }) => path.endsWith(name) && !more),
    );
  const of = (system) => enter(blank(), { 'equipment.system': system });
  expect(['split', 'multi', 'vrf', 'heatRecovery'].map((system) => offered(of(system)).join(' '))).toEqual([
    '',
    'headId',
    'furthestM poweredHours testRun',
    'thirdMm furthestM poweredHours testRun',
  ]);
  expect(offered(enter(of('vrf'), { 'pipework.furthestM': '60', 'equipment.system': 'split' }))).toEqual(['furthestM']);
});

test('a format 1 draft keeps the way that its charge was worked out', () => {
  const read = (draft, pipework) => systemOf(readBody('certificate', 1, { ...draft, pipework }).equipment);
  expect(read(splitCertificate(), { method: 'split' })).toBe('split');
  expect(read(splitCertificate(), { method: 'vrf' })).toBe('vrf');
  expect(read(multiCertificate(), { method: 'split' })).toBe('multi');
  expect(read(vrfCertificate(), { method: 'split', prechargedM: 30 })).toBe('multi');
});

test('the type that was shown is the one issued, though the empty row that suggested it goes', () => {
  const split = splitCertificate();
  const { equipment } = issued(
    enter(split, { 'equipment.indoorUnits': [...split.equipment.indoorUnits, blankHead('b')] }),
  );
  expect([systemOf(equipment), equipment.indoorUnits.length]).toEqual(['multi', 1]);
});

test('the connection ratio needs every head, and asks outside 50 to 150%', () => {
  const multi = multiCertificate();
  const heads = (count) =>
    Object.fromEntries(
      multi.equipment.indoorUnits.slice(0, count).map(({ id }) => [`equipment.indoorUnits.${id}.capacityKw`, 3]),
    );
  const sized = (count, kw) =>
    enter(
      Object.entries(heads(count)).reduce((next, [at, value]) => withValue(next, at, value), multi),
      { 'equipment.capacityKw': kw },
    );
  expect(printed(sized(3, '8'))).not.toContain('Connection ratio');
  expect(printed(sized(4, '8'))).toContain('12 kW indoors ÷ 8 kW outdoors');
  const asked = ['8', '7.9', '24', '24.1'].map((kw) => said(sized(4, kw), 'equipment.capacityKw')?.kind);
  expect(asked).toEqual([undefined, 'odd', undefined, 'odd']);
});

test('a new run starts from the last, and a rate follows its liquid size unless it was typed', () => {
  const vrf = vrfCertificate();
  let draft = withValue(vrf, 'pipework.runs', [...vrf.pipework.runs, nextRun('new', vrf)]);
  expect(draft.pipework.runs[3]).toMatchObject({ liquidMm: 6.35, gasMm: 12.7, gramsPerMetre: 22, lengthM: null });
  const rates = (values) => (draft = enter(draft, values)).pipework.runs.map((run) => run.gramsPerMetre);
  expect(rates({ 'pipework.runs.new.liquidMm': 15.88 })).toEqual([120, 59, 22, null]);
  expect(rates({ 'pipework.runs.new.liquidMm': 9.52 })).toEqual([120, 59, 22, 59]);
  expect(rates({ 'pipework.runs.run-2.gramsPerMetre': '57' })).toEqual([120, 57, 22, 57]);
  expect(rates({ 'pipework.runs.new.gramsPerMetre': '60' })).toEqual([120, 57, 22, 60]);
  expect(rates({ 'pipework.runs.new.liquidMm': 12.7 })).toEqual([120, 57, 22, 60]);
});

test('a run names its head, and nothing once that head is removed', () => {
  const draft = enter(multiCertificate(), { 'pipework.runs.run-1.headId': 'indoor-4' });
  expect(printed(draft)).toContain('"1","4, Study","1/4');
  const without = enter(draft, { 'equipment.indoorUnits': draft.equipment.indoorUnits.slice(0, 3) });
  expect(printed(without)).not.toContain('indoor-4');
  expect(issued(without).pipework.runs[0].headId).toBeNull();
});

test('the quantity, and the charge with it, follow the cylinder’s weights', () => {
  const at = 'gasLines.gas-vrf';
  const weighed = enter(vrfCertificate(), { [`${at}.beforeGrams`]: '18.4', [`${at}.afterGrams`]: '11.25' });
  expect([weighed.gasLines[0].grams, weighed.equipment.additionalChargeGrams]).toEqual([7150, 7150]);
  expect(said(enter(weighed, { [`${at}.grams`]: '7' }), `${at}.grams`).message).toContain('weights give 7.15 kg');
  expect(enter(weighed, { 'equipment.additionalChargeGrams': '8' }).gasLines[0].grams).toBe(7150);
  const backwards = enter(weighed, { [`${at}.afterGrams`]: '19' });
  expect([backwards.gasLines[0].grams, said(backwards, `${at}.afterGrams`).kind]).toEqual([null, 'invalid']);
});

test('no test is dated after today, unless it has been switched off', () => {
  const [now, later] = ['2027-01-06T12:00:00.000Z', '2027-01-07'];
  const made = (values) => () => requireVisitMade(enter(blank(), { visitDate: '2027-01-06', ...values }), now);
  const pulled = { 'vacuum.pulls.second.on': later };
  expect(made({ ...pulled, 'vacuum.tripleEvacuation': true })).toThrow(
    /Second pull-down date: Cannot be in the future/,
  );
  expect(made(pulled)).not.toThrow();
  expect(made({ 'pressure.tightness.endedAt': `${later}T09:00:00.000Z` })).toThrow(/Ended: Cannot be in the future/);
  expect(made({ 'pressure.tightness.endedAt': now })).not.toThrow();
});

test('a discharge temperature may pass 80 °C', () => {
  const kindAt = (text) => said(enter(blank(), { 'running.0.dischargePipeC': text }), 'running.0.dischargePipeC')?.kind;
  expect(['96', '140', '400'].map(kindAt)).toEqual([undefined, 'odd', 'invalid']);
});

test('any flammable gas has a notice, and a hazard contradicts a pass until a measure is recorded', () => {
  const titles = (gas) => safetyNotices(enter(blank(), { 'equipment.refrigerant': gas })).map(({ title }) => title);
  expect(['propane', 'R454B', 'R410A', 'R1270', ' '].flatMap(titles)).toEqual([
    'R290 is highly flammable (A3)',
    'R454B is mildly flammable (A2L)',
    'The safety class of R1270 is not recorded',
  ]);
  const small = enter(multiCertificate(), { 'pipework.smallestRoomM2': '4' });
  expect(safetyNotices(small)[0]).toMatchObject({ kind: 'roomTooSmall', contradictsPass: true });
  expect(safetyNotices(enter(small, { 'safety.shutOffValves': true }))[0]).toMatchObject({
    measures: ['Shut-off valves'],
    contradictsPass: false,
  });
});

test('what is filled in is frozen into the certificate, and a service keeps none of a commissioning’s own', () => {
  const draft = enter(vrfCertificate(), {
    'job.orderNo': ' PO-118 ',
    'electrical.modules.module-2.amps': '9.4',
    'electrical.rcdMa': '30',
    'startUp.errorCode': 'U4-03',
    'warranty.years': '7',
    'safety.detector': true,
  });
  const wording = JSON.stringify(issued(draft).snapshot.wording);
  const wanted = ['"PO-118"', 'Module 2 current', '30 mA', 'U4-03', '7 years', 'Leak detector and alarm'];
  expect(wanted.filter((text) => !wording.includes(text))).toEqual([]);
  expect(wording).not.toMatch(/Module 1 current|Breaker|Register by|Project/);
  expect(issued({ ...draft, type: 'serviceFull' })).toMatchObject({
    startUp: { errorCode: '' },
    warranty: { years: null },
  });
});

test('a multi-split prints the head that each run serves', () => {
  const multi = multiCertificate();
  const [[run], [head]] = [multi.pipework.runs, multi.equipment.indoorUnits];
  expect(printed(multi)).not.toContain('Serves');
  const text = printed(enter(multi, { [`pipework.runs.${run.id}.headId`]: head.id }));
  for (const words of ['Serves', `1, ${head.location}`]) expect(text).toContain(words);
});

test('nothing read, checked, signed or dated carries over to another system or a service', () => {
  const source = issued(heatRecoveryCertificate());
  const later = { ...actor, at: '2027-03-01T10:00:00.000Z' };
  const carried = (draft) => {
    const fresh = blankCertificate(draft.type, later);
    return Object.keys(fresh).filter((key) => key !== 'audit' && !same(draft[key], fresh[key]));
  };
  const next = anotherSystem(source, later, newId);
  const place = ['customer', 'site', 'equipment'];
  expect(carried(next)).toEqual([...place, 'job', 'pipework', 'vacuum', 'electrical', 'instruments', 'copiedIn']);
  expect(carried(duplicateAsService(source, 'serviceFull', later))).toEqual([...place, 'electrical', 'copiedIn']);
  expect(next.electrical).toEqual(blankElectrical(3));
  expect(next.vacuum).toEqual({ ...blankVacuumTest(true), targetMicrons: 500 });
  expect(next.pipework.runs.map(({ lengthM }) => lengthM)).toEqual([null, null, null]);
  expect(JSON.stringify([next.equipment, next.pipework])).not.toMatch(
    /"(serial|address|installedOn)":"\w|"furthestM":\d/,
  );
});
