import { localDate } from '@hvac/core/dates/dates';
import { expect, onTestFinished, test } from 'vitest';
import { TrialEnded } from '../src/data/errors';
import { trustedClock } from '../src/sync/clock';
import { relaunch, setUpCompany, testServer } from './support/company';
import { nodeDevice } from './support/nodeDevice';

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

const addCustomer = ({ records, newId }) => records.put('customer', newId(), { name: 'Oak Dental' });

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
