import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { actor } from '../../../../test/certificates';
import { enter, newId } from '../../../../test/editing';
import { blankCertificate } from '../../blank';
import { readyToEdit } from '../../edit';
import { certificate } from '../../records';
import { planPaste } from './plan';
import { readSheet } from './sheet';

const blank = () => readyToEdit(blankCertificate('commissioning', actor), newId);

function paste(draft, text, { readings = false, ...choices } = {}) {
  const sheet = readSheet(text, draft.equipment, readings);
  if ('error' in sheet) throw new Error(sheet.error);
  const usual = { columns: sheet.columns, inOrder: false, replace: false, adds: !readings };
  const plan = planPaste(draft, sheet, { ...usual, ...choices }, newId);
  return { ...plan, draft: readyToEdit(plan.draft, newId), notes: plan.rows.flatMap(({ notes }) => notes) };
}

const heads = ({ equipment }) =>
  equipment.indoorUnits.map(({ tag, location, model, serial, capacityKw }) => [
    tag,
    location,
    model,
    serial,
    capacityKw,
  ]);
const airOf = ({ equipment, running }) =>
  running.map(({ mode, air }) => [mode, ...equipment.indoorUnits.flatMap(({ id }) => [air[id].onC, air[id].offC])]);

const TWO = [
  ['IU-01', 'Office, east', 'FXZQ25A', 'E100231', 2.8],
  ['IU-02', 'Kitchen', 'FXZQ32A', '0100232', 3.6],
];
const TABS = 'IU-01\tOffice, east\tFXZQ25A\tE100231\t2.8\nIU-02\tKitchen\tFXZQ32A\t0100232\t3.6';
const two = () => paste(blank(), TABS).draft;

test.each(
  Object.entries({
    'tabs with no headings': TABS,
    'a title, empty rows, a note and a total': `Schedule, rev C\t\t\r\n\r\nUnit ref\tRoom name\tModel No.\tS/N\tCooling capacity (kW)\r\nGround floor\t\t\r\n${TABS}\r\n\t\t\r\nTotal\t\t\t\t6.4\r\n`,
    'a title and no headings': `Northgate Chambers\n${TABS}`,
    'semicolons and decimal commas': 'IU-01;Office, east;FXZQ25A;E100231;2,8 kW\nIU-02;Kitchen;FXZQ32A;0100232;3,6kW',
    'commas and quotes, in another order':
      'Serial,Capacity K W,Model,Tag,Notes,Room\nE100231,"2,8",FXZQ25A,IU-01,,"Office,\neast"\n0100232,3.6,FXZQ32A,IU-02,"12"" duct",Kitchen',
    'watts in the heading': `Tag\tRoom\tModel\tSerial\tCapacity (W)\n${TABS.replace('2.8', '2800').replace('3.6', '3,600')}`,
  }),
)('%s', (_, text) => {
  expect(heads(paste(blank(), text).draft)).toEqual(TWO);
});

test('any schedule with headings comes back whole, and pasting it again changes nothing', () => {
  const room = fc.stringMatching(/^[A-Zé][a-z]{2,6}[,;" ][a-z]{1,4}$/);
  const rows = fc.array(fc.tuple(room, fc.integer({ min: 10, max: 280 })), { minLength: 1, maxLength: 8 });
  const property = fc.property(
    rows,
    fc.constantFrom('\t', ';', ','),
    fc.constantFrom('.', ','),
    (given, delimiter, mark) => {
      const wanted = given.map(([name, tenths], index) => [`A${index}`, name, 'FXZQ25A', `E10${index}`, tenths / 10]);
      const cells = wanted.map((row) => row.map((cell) => String(cell).replace('.', mark)));
      const text = Papa.unparse([['Tag', 'Room', 'Model', 'Serial', 'kW'], ...cells], { delimiter });
      const { draft } = paste(blank(), text);
      expect(heads(draft)).toEqual(wanted);
      expect(paste(draft, text).draft).toEqual(draft);
    },
  );
  fc.assert(property, { seed: 16, numRuns: 60 });
});

test('any text gives a valid draft or a reason, and keeps what was entered', () => {
  const before = two();
  const piece = fc.constantFrom(
    '\t',
    '\n',
    ',',
    ';',
    '"',
    'Tag',
    'Box',
    'Air on',
    'IU-01',
    'Kitchen',
    '2,8',
    '7',
    '__proto__',
  );
  const property = fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), fc.boolean(), (pieces, readings) => {
    if ('error' in readSheet(pieces.join(''), before.equipment, readings)) return;
    const { draft } = paste(before, pieces.join(''), { readings });
    expect(heads(certificate.parse(draft)).slice(0, 2)).toEqual(TWO);
  });
  fc.assert(property, { seed: 16, numRuns: 300 });
});

test('a value that is entered gives way only when a person says so', () => {
  const text = 'Tag\tFloor\tSerial\niu 2\t1\tZ999';
  const kept = paste(two(), text);
  expect(heads(kept.draft)).toEqual(TWO);
  expect(kept).toMatchObject({ differing: 1, notes: ['Serial number: keeps “0100232”, not “Z999”'] });
  expect(kept.draft.equipment.indoorUnits[1].floor).toBe('1');
  expect(heads(paste(two(), text, { replace: true }).draft)[1][3]).toBe('Z999');
});

test('a room with two heads names neither', () => {
  const draft = enter(two(), { 'Indoor unit 1: Room': 'Kitchen' });
  expect(paste(draft, 'Room\tOn\tOff\nKitchen\t22\t9', { readings: true }).notes).toEqual([
    'It could be more than one indoor unit',
  ]);
});

test('what cannot be read is named, and left blank', () => {
  const { draft, notes } = paste(blank(), 'Tag,Serial,kW\nA1,1.23457E+11,2 HP\nA2,TBC,n/a\nA3,E1,2,8');
  expect(heads(draft)).toEqual([
    ['A1', '', '', '', null],
    ['A2', '', '', '', null],
  ]);
  expect(notes).toEqual([
    expect.stringContaining('rounded it'),
    'Capacity “2 HP”: Enter a figure in kW',
    'It has more cells than there are columns',
  ]);
  expect(() => paste(blank(), 'A1,"Hall\nA2,Den')).toThrow('Row 1 has a quotation mark');
  expect(() => paste(blank(), 'A1\tHall\n'.repeat(129))).toThrow('up to 128 indoor units');
});

test('a box column makes the boxes that it numbers', () => {
  const { equipment } = paste(two(), 'Tag\tAddress\tBS box\tPort\nIU-01\t1-00\tBS2\tA\nIU-02\t1-01\tBS-01\tB').draft;
  const [first, second] = equipment.branchBoxes;
  expect(equipment.indoorUnits).toMatchObject([
    { address: '1-00', boxId: second.id, port: 'A' },
    { address: '1-01', boxId: first.id, port: 'B' },
  ]);
});

test.each([
  'Unit\tCooling on\tCooling off\tHeating on\tHeating off\nIU-02\t23\t10,5\t19\t41\nIU-01\t22\t9\t18\t40',
  '\tCooling\t\tHeating\t\nRoom\tOn °C\tOff °C\tOn °C\tOff °C\nKitchen\t23\t10.5\t19\t41\nOffice, east\t22\t9\t18\t40',
  'IU-02\t23\t10.5\t19\t41\nIU-01\t22\t9\t18\t40',
])('readings find their heads and their runs: %#', (text) => {
  expect(airOf(paste(two(), text, { readings: true }).draft)).toEqual([
    ['cooling', 22, 9, 23, 10.5],
    ['heating', 18, 40, 19, 41],
  ]);
});

test('readings make no head, and give no mode to a run that has been started', () => {
  const inOrder = paste(two(), '22\t9\n23\t10', { readings: true, inOrder: true }).draft;
  expect(airOf(inOrder)).toEqual([[null, 22, 9, 23, 10]]);
  expect(paste(inOrder, 'Tag\tHeating on\nIU-01\t18', { readings: true }).problem).toContain('Choose the heating run');
  expect(heads(paste(two(), 'Tag\tAir on\nIU-77\t18', { readings: true }).draft)).toEqual(TWO);
});
