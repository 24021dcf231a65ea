import { expect, test } from 'vitest';
import { actor, engineer, issued, signed, splitCertificate, vrfCertificate } from '../../../test/certificates';
import { enter, newId, press, printed } from '../../../test/editing';
import { auditProblem } from '../audit';
import { blankCertificate } from '../blank';
import { followThrough, readyToEdit } from '../edit';
import { sectionsOf } from '../form';
import { handedTo, handOverOf } from '../handOver';
import { mergeDrafts } from '../merge';
import { hasField } from '../offerText';
import { problemsOf } from '../problems';
import { withChecks } from './checks';
import { LINES } from './lines';
import { runningTags, withSeveralHeads } from './rows';
import { nextUnscanned, serialsIn, withScanned } from './scanning';

const blank = () => readyToEdit(blankCertificate('commissioning', actor), newId);
const BATCH = { count: 3, firstTag: 'IU-09', model: 'FXZQ25A', floor: '1', capacityKw: 2.8 };
const three = () => enter(readyToEdit(withSeveralHeads(blank(), BATCH, newId), newId), { System: 'Heat-recovery VRF' });
const ids = (draft) => draft.equipment.indoorUnits.map(({ id }) => id);
const aboutHeads = (draft) =>
  problemsOf(draft).flatMap(({ kind, name }) => (/^(Indoor unit|Branch box)/.test(name) ? [`${kind} ${name}`] : []));

test('several heads take the blank one’s place, and tags run on', () => {
  const tags = press(three(), 'Add an indoor unit').equipment.indoorUnits.map(({ tag }) => tag);
  expect(tags).toEqual(['IU-09', 'IU-10', 'IU-11', 'IU-12']);
  expect(runningTags('2.9a', 2)).toEqual(['2.9a', '2.10a']);
  expect(runningTags('FCU', 2)).toEqual(['FCU1', 'FCU2']);
  expect(runningTags('', 2)).toEqual(['', '']);
});

test('a repeated address blocks, and a repeated tag, port or serial asks', () => {
  const boxed = press(press(three(), 'Add a branch box'), 'Add a branch box');
  const draft = enter(boxed, {
    'Indoor unit 1: Address': '1-01',
    'Indoor unit 2: Address': '1.1',
    'Indoor unit 3: Address': '11',
    'Indoor unit 3: Tag': 'iu10',
    ...Object.fromEntries([1, 2, 3].map((head) => [`Indoor unit ${head}: Branch box`, head === 2 ? 'Box 2' : 'Box 1'])),
    ...Object.fromEntries([1, 2, 3].map((head) => [`Indoor unit ${head}: Port`, 'A'])),
    'Indoor unit 1: Serial number': 'e1',
    'Branch box 2: Serial number': 'E1',
  });
  expect(aboutHeads(draft)).toEqual([
    'odd Indoor unit 1: Serial number',
    'invalid Indoor unit 1: Address',
    'odd Indoor unit 1: Port',
    'odd Indoor unit 2: Tag',
    'invalid Indoor unit 2: Address',
    'odd Indoor unit 3: Tag',
    'odd Indoor unit 3: Port',
    'odd Branch box 2: Serial number',
  ]);
  expect(press(draft, 'Remove branch box 1').equipment.indoorUnits.map(({ port }) => port)).toEqual(['', 'A', '']);
});

test('a line gives each mode’s difference, and what is still to do', () => {
  const both = press(enter(three(), { Mode: 'Cooling' }), 'Add a run in the other mode');
  const read = enter(both, { 'Indoor unit IU-09: Cooling air on': '22.1', 'Indoor unit IU-09: Cooling air off': '9' });
  expect(LINES.headReadings(read, 0)).toMatchObject({ title: 'IU-09', detail: 'Cooling −13.1 K', open: 'Unread' });
  const warm = enter(read, { 'Indoor unit IU-09: Heating air on': '18', 'Indoor unit IU-09: Heating air off': '41' });
  expect(LINES.headReadings(warm, 0)).toMatchObject({ detail: 'Cooling −13.1 K · Heating +23 K', open: 'Unchecked' });
  const checked = withChecks(warm, ids(warm)[0], { level: true, drain: false, filter: true }, 'Sam', '2026-03-02');
  expect(LINES.headReadings(checked, 0)).toMatchObject({ open: '', failed: true });
});

test('a split has no table, and shows its difference beside its air', () => {
  const split = enter(splitCertificate(), { 'Air on': '21', 'Air off': '8' });
  const tables = sectionsOf(split).filter(({ key }) => key === 'boxes' || key === 'headReadings');
  expect(tables.flatMap(({ groups }) => groups)).toEqual([]);
  expect(printed(split, 'running')).toContain('Air difference: −13 K');
});

test('a head’s checks name whoever gave an answer that stands', () => {
  let draft = three();
  const [id] = ids(draft);
  function answer(answers, by, on) {
    draft = withChecks(draft, id, answers, by, on);
    return [draft.headChecks[id].checkedBy, draft.headChecks[id].checkedOn];
  }
  expect(answer({ level: true }, 'Sam', '2026-03-02')).toEqual(['Sam', '2026-03-02']);
  expect(answer({ drain: true }, 'Jo', '2026-03-03')).toEqual(['Sam and Jo', '2026-03-03']);
  expect(answer({ filter: false }, 'Sam', '2026-03-04')).toEqual(['Sam and Jo', '2026-03-04']);
  expect(answer({ level: null, drain: null, filter: null }, 'Al', '2026-03-05')).toEqual(['', null]);
  expect(answer({ level: true }, 'Al', '2026-03-05')).toEqual(['Al', '2026-03-05']);
});

test('two people fill in different heads at once, and a clash is offered at its field', () => {
  const base = three();
  const one = enter(base, { 'Indoor unit 1: Serial number': 'A1', 'Indoor unit IU-11: Air on': '21' });
  const other = enter(base, { 'Indoor unit 2: Serial number': 'B2', 'Indoor unit IU-11: Air on': '23' });
  const merged = mergeDrafts(one, other, base);
  expect(merged.equipment.indoorUnits.map(({ serial }) => serial)).toEqual(['A1', 'B2', '']);
  expect(merged.offers.map((offer) => hasField(merged, offer))).toEqual([true]);
});

test('scans go from head to head, and the same code is entered once', () => {
  let draft = enter(three(), { 'Indoor unit 2: Serial number': 'E200' });
  for (const serial of ['E100', 'e100', 'E200', 'E300', 'E400']) {
    const id = ids(draft)[nextUnscanned(draft.equipment)] ?? null;
    draft = withScanned(draft, id, { serial }, newId);
  }
  expect(draft.equipment.indoorUnits.map(({ serial }) => serial)).toEqual(['E100', 'E200', 'E300', 'E400']);
  expect(serialsIn('MODEL:FXZQ25A;SN:J012345\u001d')).toEqual(['FXZQ25A', 'J012345']);
  expect(serialsIn('https://maker.example/manual/12345')).toEqual([]);
});

const gauge = (name) => [{ name, serial: '', calibratedOn: null }];
const office = { ...actor, memberName: 'Olive Office' };
const hand = (draft) =>
  handedTo({ ...draft, instruments: gauge('Office') }, 'jo', { ...engineer, instruments: gauge('Jo’s') }, office);

test('a prepared draft becomes the engineer’s, with neither the office’s instruments nor its date', () => {
  const handed = hand(three());
  expect(handed).toMatchObject({
    engineerId: 'jo',
    instruments: gauge('Jo’s'),
    visitDate: null,
    nextServiceDate: null,
  });
  expect(handOverOf(handed).memberName).toBe('Olive Office');
  expect(auditProblem(handed)).toBeNull();
  expect(problemsOf(handed).map(({ path }) => path)).toContain('visitDate');
  expect(followThrough(handed, { ...handed, visitDate: '2026-05-01' }, newId).nextServiceDate).toBe('2027-05-01');
});

test('a date that was chosen stays, as do the instruments that took a reading', () => {
  expect(hand({ ...three(), visitDate: '2031-01-05' }).visitDate).toBe('2031-01-05');
  const started = enter(three(), { 'Vacuum reached': '400' });
  expect(hand(started)).toMatchObject({ instruments: gauge('Office'), visitDate: started.visitDate });
  expect(() => hand(signed(three()))).toThrow('A signed draft');
  expect(() => hand(issued(vrfCertificate()))).toThrow('is issued');
});
