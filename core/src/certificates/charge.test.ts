import { expect, test } from 'vitest';
import { issued, signed, splitCertificate } from '../../test/certificates';
import { enter, press } from '../../test/editing';
import { fieldsOf, sectionsOf } from './form';
import { blocks, problemsOf } from './problems';

const blocking = (draft) => problemsOf(draft).flatMap((problem) => (blocks(problem) ? problem.message : []));
const questions = (draft) => problemsOf(draft).map(({ message }) => message);

const cutShort = () =>
  enter(splitCertificate(), {
    Refrigerant: 'R410A',
    'Factory charge': '11.5',
    'Additional charge': '14',
    'Gas added: Quantity': '10',
  });

test('a charge from two cylinders stays whole, and the second line offers the remainder', () => {
  const draft = press(cutShort(), 'Gas added');
  const path = `gasLines.${draft.gasLines[1].id}.grams`;
  expect(fieldsOf(sectionsOf(draft)).find((field) => field.path === path)).toMatchObject({ suggested: 4000 });
  const { snapshot } = issued(signed(enter(draft, { 'Gas added 2: Quantity': '4' })));
  expect(snapshot.fgas).toMatchObject({ totalChargeGrams: 25_500, leakCheckMonths: 6 });
});

test('where the charge follows its line, a second line offers the rest of what the pipework needs', () => {
  const draft = press(enter(splitCertificate(), { 'Gas added: Quantity': '0.05' }), 'Gas added');
  const path = `gasLines.${draft.gasLines[1].id}.grams`;
  expect(fieldsOf(sectionsOf(draft)).find((field) => field.path === path)).toMatchObject({ suggested: 30 });
});

test('a charge that disagrees with its lines does not issue until it is settled', () => {
  const draft = cutShort();
  expect(() => issued(signed(draft))).toThrow('The additional charge is 14.0 kg, but the gas added comes to 10.0 kg');
  expect(blocking(press(draft, 'Make the additional charge 10.0 kg'))).toEqual([]);
  expect(blocking(press(draft, 'Remove gas added'))).toEqual([expect.stringContaining('comes to 0.0 kg')]);
});

test.each([
  ['Top-up', 1],
  ['Service', 1],
  ['Leak repair', 0],
])('further gas for a %s is part of the charge unless it replaces what leaked', (reason, blocked) => {
  const draft = enter(press(splitCertificate(), 'Gas added'), {
    'Gas added 2: Reason': reason,
    'Gas added 2: Quantity': '0.5',
  });
  expect(blocking(draft)).toHaveLength(blocked);
});

test('more gas than the system holds is asked about', () => {
  const draft = press({ ...splitCertificate(), type: 'serviceQuick', gasLines: [] }, 'Gas recovered');
  const asked = (kg) => questions(enter(draft, { 'Gas recovered: Quantity': kg })).join();
  expect(asked('115')).toContain('115.0 kg recovered is more than the system’s charge of 0.84 kg');
  expect(asked('0.85')).not.toContain('more than');
});

test('a bare 24 as a duration is asked about until it has a unit', () => {
  const typing = (text) => enter(splitCertificate(), { 'Tightness test: Duration': text });
  expect(questions(typing('24'))).toContain('Is that 24 min or 24 h? Choose one');
  for (const text of ['24 h', '24 min', '60']) expect(questions(typing(text)).join()).not.toContain('Choose one');
  expect(typing('24 h').pressure.tightness.durationMin).toBe(1440);
});
