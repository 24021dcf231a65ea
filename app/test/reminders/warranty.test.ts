import { customerEmail } from '@hvac/core/reminders/customerEmail';
import { writeDueCsv } from '@hvac/core/reminders/dueCsv';
import { legalDeadline } from '@hvac/core/reminders/duties';
import { dueSoonRange } from '@hvac/core/reminders/periods';
import { expect, test } from 'vitest';
import { registerWarranty } from '../../src/data/reminders/commands';
import { countDue } from '../../src/data/reminders/counts';
import { calendarEvents, dueItems, dueOverview, dueUnits } from '../../src/data/reminders/queries';
import { dueOf, unitPast } from '../../src/data/reminders/unitDue';
import { localClient } from '../support/localClient';
import { addUnits, serviceOf } from './records';

const [TODAY, DEADLINE] = ['2027-01-06', '2027-01-30'];
const NOW = new Date('2027-01-06T12:00:00Z');
const ALL = { scope: null, period: null, remindedOn: null };
const UNREGISTERED = { years: 7, reference: '', registerBy: DEADLINE };

async function commissioned(warranty = UNREGISTERED, unitFields = {}) {
  const client = await localClient();
  const [unit] = await addUnits(client, 1, () => unitFields);
  async function certify(fields, on = '2027-01-05') {
    const { id, body } = serviceOf(client, unit, on, { type: 'commissioning', ...fields });
    await client.records.put('certificate', id, body);
    return id;
  }
  const deadline = async () => (await dueUnits(client.records, ALL, TODAY))[0]?.warrantyOn;
  return { records: client.records, unit, certify, deadline, first: await certify({ warranty }) };
}

test('the deadline is listed, counted, reminded of and exported, but is no visit and no law', async () => {
  const { records, unit } = await commissioned();
  const [due] = await dueUnits(records, { ...ALL, remindedOn: '2027-01-16' }, TODAY);
  expect(due).toMatchObject({ dueOn: DEADLINE, serviceOn: '2028-01-05' });
  expect(await countDue(records, null, dueSoonRange(TODAY))).toBe(1);
  expect(await dueItems(records, null, TODAY)).toContainEqual({ id: unit.id, dueOn: DEADLINE });
  expect(new TextDecoder().decode(writeDueCsv([due], TODAY))).toContain(DEADLINE);
  expect(legalDeadline([due])).toBeNull();
  expect((await dueOverview(records, null, TODAY)).months[0].visits).toBe(0);
  expect(customerEmail([due], { name: 'Polar', phone: '' }, TODAY).body).not.toMatch(/warranty|30 Jan/i);
});

test('on the day of a leak check it is an event of its own', async () => {
  const { records } = await commissioned({ ...UNREGISTERED, registerBy: '2028-01-05' }, { factoryChargeGrams: 6000 });
  const events = await calendarEvents(records, null, TODAY);
  expect(events.map(({ title, notes }) => [title, notes.includes('Legal')])).toEqual([
    ['Service and leak check due: Harbour Dental', true],
    ['Warranty registration due: Harbour Dental', false],
  ]);
});

test('it outlasts other visits, and once marked no correction or second certificate brings it back', async () => {
  const { records, unit, certify, deadline, first } = await commissioned();
  await certify({ type: 'serviceQuick' }, TODAY);
  expect(await deadline()).toBe(DEADLINE);
  await registerWarranty(records, [unit.id], 'W-1', NOW);
  await certify({ warranty: { ...UNREGISTERED, registerBy: '2027-02-10' }, corrects: { id: first, number: 'AC-1' } });
  expect(await deadline()).toBeNull();
  await certify({ warranty: { ...UNREGISTERED, registerBy: '2027-03-01' } }, TODAY);
  expect(await deadline()).toBeNull();
  expect(dueOf(await unitPast(records, unit.id)).warranty).toMatchObject({ years: 7, reference: 'W-1' });
  await registerWarranty(records, [unit.id], null, NOW);
  expect(await deadline()).toBe('2027-03-01');
});

test('a reference on a certificate says that it is registered', async () => {
  const { certify, deadline } = await commissioned({ ...UNREGISTERED, reference: 'W-2' });
  await certify({ warranty: UNREGISTERED }, TODAY);
  expect(await deadline()).toBeNull();
});
