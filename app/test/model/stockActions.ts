import { adjustItem, moveGas, voidMovement } from '../../src/data/stock/commands';
import type { GasFact } from './stockModel';
import { holds, HOUR, newMovements, someGrams, type Action } from './world';

const KINDS = { weigh: 'weighed', return: 'returned', refill: 'received' } as const;

const moving =
  (kind: keyof typeof KINDS): Action =>
  async (world, client) => {
    const { dice, time } = world;
    const { id: cylinderId, model } = dice.pick([world.supply, world.recovery]);
    const [grams, consignmentNote] = [someGrams(world), kind === 'return' ? `CN/${time.ms}` : ''];
    const fact: GasFact = { kind, grams, consignmentNote, time: time.ms - dice.below(2) * dice.below(80) * HOUR };
    const happenedAt = fact.time === time.ms ? null : new Date(fact.time).toISOString();
    const [{ id }] = await newMovements(client, () =>
      moveGas(client, cylinderId, { kind: KINDS[kind], grams, consignmentNote, happenedAt }),
    );
    model.movements.set(id, fact);
    world.unshared.set(id, client);
  };

export const STOCK_ACTIONS: Record<string, Action> = {
  weigh: moving('weigh'),
  return: moving('return'),
  refill: moving('refill'),

  async count({ dice, time, itemId, counts }, client) {
    const qty = 30 + dice.below(10);
    await adjustItem(client, itemId, { qty }, '');
    counts.push({ qty, time: time.ms });
  },

  async void(world, client) {
    const { movements } = world.dice.pick([world.supply, world.recovery]).model;
    const id = world.dice.pick([...movements.keys()].filter((each) => holds(world, client, each)));
    if (!id) return;
    await voidMovement(client, id);
    movements.delete(id);
    world.unshared.set(id, client);
  },
};
