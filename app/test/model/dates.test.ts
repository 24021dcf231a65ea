import { onTestFinished, test } from 'vitest';
import { Dice } from '../simulation/dice';
import { anotherDevice, setUpCompany, testServer } from '../support/company';
import { nodeDevice } from '../support/nodeDevice';
import { dateActions, expectDates, startDates } from './datesActions';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 5) }, (_, seed) => seed);
const STEPS = 48;
const HOUR_MS = 3_600_000;

test.each(SEEDS)('dates follow from what happened, on two devices that sync when they can (seed %d)', async (seed) => {
  const dice = new Dice(`dates.${seed}`);
  let now = Date.parse('2027-01-06T09:00:00Z');
  const clock = { now: () => new Date((now += 10)) };
  const server = await testServer({ clock });
  const sam = await setUpCompany(server.url, { device: nodeDevice({ clock }) });
  const clients = [sam.client, (await anotherDevice(sam, nodeDevice({ clock }))).client];
  onTestFinished(() => Promise.all(clients.map((client) => client.close())).then(() => server.close()));
  async function settle() {
    for (const client of [...clients, ...clients, ...clients]) await client.sync.run();
  }

  const world = await startDates(sam.client, dice);
  await settle();
  for (let step = 1; step <= STEPS; step++) {
    // All within the trial.
    now += dice.below(4) * HOUR_MS;
    await dice.pick(Object.values(dateActions))(world, dice.pick(clients));
    if (dice.percent(35)) await dice.pick(clients).sync.run();
    if (step % 12 > 0) continue;
    await settle();
    for (const client of clients) await expectDates(world, client);
  }

  // A new device gets the same records in another order.
  const { client } = await anotherDevice(sam, nodeDevice({ clock }));
  clients.push(client);
  await client.sync.run();
  await expectDates(world, client);
});
