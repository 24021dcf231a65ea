import { localDate } from '@hvac/core/dates/dates';
import { expect, onTestFinished, test } from 'vitest';
import { splitCertificate } from '../../core/test/certificates';
import { approveCertificate, correctCertificate, submitCertificate } from '../src/data/certificates/commands';
import { TrialEnded } from '../src/data/errors';
import { dueUnits } from '../src/data/reminders/queries';
import { trustedClock } from '../src/sync/clock';
import { putDraft } from './support/certificates';
import { relaunch, setUpCompany, testServer } from './support/company';
import { nodeDevice } from './support/nodeDevice';
import { save } from './support/van';

const DAY = 86_400_000;
const NOON = Date.parse('2027-01-06T12:00:00Z');

/** A server and one phone, each with a clock that can be set. */
async function world({ phoneOut = 0, plan = 'solo' } = {}) {
  const time = { server: NOON, phone: NOON + phoneOut };
  const server = await testServer({ clock: { now: () => new Date(time.server) } });
  const sam = await setUpCompany(server.url, {
    plan,
    device: nodeDevice({ clock: { now: () => new Date(time.phone) } }),
  });
  onTestFinished(() => sam.client.close().then(() => server.close()));
  return { time, sam, client: sam.client };
}

const visitOn = (visitDate) => ({ ...splitCertificate(), visitDate, nextServiceDate: null, serviceMonths: null });
const addCustomer = ({ records, newId }) => records.put('customer', newId(), { name: 'Oak Dental' });

test.each([0, 365 * DAY, -365 * DAY])('a future visit is refused, with the phone %d ms out', async (phoneOut) => {
  const { client } = await world({ phoneOut });
  for (const date of ['2027-01-07', '2028-01-06']) {
    await expect(submitCertificate(client, await putDraft(client, visitOn(date)))).rejects.toThrow(
      'Visit date: Cannot be in the future. Today is 6 Jan 2027.',
    );
  }
  expect(await client.records.list('unit')).toEqual([]);
  expect(await submitCertificate(client, await putDraft(client, visitOn('2027-01-06')))).toMatchObject({
    status: 'issued',
  });
});

test('a future visit from a phone that was set forward with no signal cannot be approved', async () => {
  const { client, time } = await world({ plan: 'small' });
  time.phone += 3 * DAY;
  const id = await putDraft(client, visitOn('2027-01-09'));
  await submitCertificate(client, id);
  await client.sync.run();
  await expect(approveCertificate(client, id)).rejects.toThrow('Cannot be in the future');
});

test('a visit issued from such a phone hides no date, until it is corrected', async () => {
  const { client, time } = await world();
  const due = async () =>
    (await dueUnits(client.records, { scope: null, period: null, remindedOn: null }, '2027-01-06'))[0];
  const heavy = (visitDate, nextServiceDate) => {
    const draft = { ...visitOn(visitDate), type: 'serviceQuick', nextServiceDate };
    return { ...draft, equipment: { ...draft.equipment, factoryChargeGrams: 30_000 } };
  };
  const { customerId, siteId, unitId } = await submitCertificate(
    client,
    await putDraft(client, heavy('2026-03-01', '2027-03-01')),
  );
  time.phone += 5 * DAY;
  const id = await putDraft(client, { ...heavy('2027-01-11', '2028-01-11'), customerId, siteId, unitId });
  await submitCertificate(client, id);
  await client.sync.run();
  expect(await due()).toMatchObject({ serviceOn: '2027-03-01', leakCheckOn: '2027-03-01', doubts: ['misdated'] });

  const correction = await correctCertificate(client, id);
  await save(client, correction, { visitDate: '2027-01-06', nextServiceDate: '2028-01-06' });
  await submitCertificate(client, correction);
  expect(await due()).toMatchObject({ serviceOn: '2028-01-06', leakCheckOn: '2028-01-06', doubts: [] });
});

test('setting the clock back does not lift read-only: online, offline or after a relaunch', async () => {
  const { client, time, sam } = await world();
  time.server += 8 * DAY;
  await client.sync.run();
  await expect(addCustomer(client)).rejects.toThrow(TrialEnded);
  time.phone -= 30 * DAY;
  await expect(addCustomer(client)).rejects.toThrow(TrialEnded);
  const again = await relaunch(sam);
  await expect(addCustomer(again.client)).rejects.toThrow(TrialEnded);
  await again.client.close();
});

test('a fast clock does not end the trial early', async () => {
  const { client } = await world({ phoneOut: 30 * DAY });
  await addCustomer(client);
  expect(await client.records.list('customer')).toHaveLength(1);
});

test.each([
  ['right, and two days pass', 0, 2 * DAY, '2027-01-08'],
  ['a day slow, and two days pass', -DAY, DAY, '2027-01-08'],
  ['a year fast, and two days pass', 365 * DAY, 367 * DAY, '2027-01-08'],
  ['a year fast, then put right', 365 * DAY, 2 * DAY, '2027-01-08'],
  ['a year slow, then put right', -365 * DAY, 2 * DAY, '2027-01-08'],
  ['a year fast, then a week less so', 365 * DAY, 358 * DAY, '2027-01-06'],
  ['right, then reset to 1970', 0, -NOON, '2027-01-06'],
])('at a launch with no signal, a clock that was %s', (_, before, after, today) => {
  let kept = null;
  const launch = (out) =>
    trustedClock({ device: { now: () => new Date(NOON + out) }, kept, keep: (time) => (kept = time) });
  launch(before).heard(NOON);
  expect(localDate(launch(after).now())).toBe(today);
});

test('a clock that is set back goes on running, and the jump is noticed once', () => {
  let [wall, ticks] = [NOON, 0];
  const clock = trustedClock({ device: { now: () => new Date(wall) }, kept: null, keep() {}, ticks: () => ticks });
  clock.heard(NOON);
  [wall, ticks] = [NOON + DAY, DAY];
  expect(clock.jumped()).toBe(false);
  wall -= 9 * DAY;
  expect([clock.now().getTime(), clock.jumped(), clock.jumped()]).toEqual([NOON + DAY, true, false]);
});
