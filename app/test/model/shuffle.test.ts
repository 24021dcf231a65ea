import { expect, onTestFinished, test } from 'vitest';
import { Dice } from '../simulation/dice';
import { syncAll } from '../support/network';
import { expectGuarantees } from './guarantees';
import { STOCK_ACTIONS } from './stockActions';
import { UNIT_ACTIONS } from './unitActions';
import { VISIT_ACTIONS } from './visitActions';
import { newWorld } from './world';

/** Seed 12 discards a draft that one engineer began and another signed. */
const SEEDS = process.env.SEEDS ? [...Array(Number(process.env.SEEDS)).keys()] : [0, 1, 2, 12];
const ACTIONS = { ...VISIT_ACTIONS, ...STOCK_ACTIONS, ...UNIT_ACTIONS };
const DECK = [...Object.keys(ACTIONS), 'issue', 'issue', 'draft', 'refill'];
const ROUNDS = 3;

function shuffled(dice: Dice) {
  const left = [...DECK];
  return DECK.flatMap(() => left.splice(dice.below(left.length), 1));
}

test.each(SEEDS)(
  'certificates, logs, dates and balances follow from what happened, in any order on two devices (seed %d)',
  async (seed) => {
    const dice = new Dice(`shuffle.${seed}`);
    const world = await newWorld(dice);
    onTestFinished(world.close);
    const pair = [...world.clients];
    async function settle() {
      await syncAll(...pair);
      world.unshared.clear();
      for (const client of pair) await expectGuarantees(world, client);
    }

    for (const name of Array.from({ length: ROUNDS }, () => shuffled(dice)).flat()) {
      world.tick();
      await ACTIONS[name](world, dice.pick(pair));
      if (dice.percent(15)) await settle();
      else if (dice.percent(20)) await dice.pick(pair).sync.run();
    }
    await settle();
    expect(world.certified.length).toBeGreaterThan(2);

    // A new device gets the same records in another order.
    await expectGuarantees(world, await world.newDevice());
  },
  60_000,
);
