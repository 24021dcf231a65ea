import { expect, onTestFinished, test } from 'vitest';
import { Dice } from '../simulation/dice';
import { STOCK_ACTIONS, stockWorld } from './stockActions';

const SEEDS = Number(process.env.SEEDS ?? 8);
const STEPS = 45;
const NAMES = [...Object.keys(STOCK_ACTIONS), 'issue', 'issue', 'correct', 'sync', 'sync'];

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'balances depend on what happened and when, on two devices that sync when they can (seed %i)',
  async (seed) => {
    const dice = new Dice(String(seed));
    const world = await stockWorld(dice);
    onTestFinished(world.close);
    for (let step = 0; step < STEPS; step++) {
      world.tick();
      await STOCK_ACTIONS[NAMES[dice.below(NAMES.length)]](world, world.clients[dice.below(2)]);
    }
    await STOCK_ACTIONS.sync(world, world.clients[0]);
    expect(world.model.visits.length).toBeGreaterThan(2);
  },
);
