import { daysAfter } from '@hvac/core/dates/dates';
import { readCustomerCsv } from '@hvac/core/imports/customers';
import { mergeRecords, moveRecord } from '../../src/data/customers/repairs';
import { importCustomers } from '../../src/data/imports/importCustomers';
import { CUSTOMER, someGas, someUnit, type Action } from './world';

export const UNIT_ACTIONS: Record<string, Action> = {
  async editUnit(world, client) {
    const [field, value] = world.dice.pick(Object.entries(someGas(world.dice)));
    await client.records.patch('unit', (await someUnit(world, client)).id, { [field]: value });
  },

  editSite: ({ dice, siteIds }, { records }) =>
    records.patch('site', dice.pick(siteIds), { region: dice.pick(['GB', 'NI']) }),

  async import(world, client) {
    const { dice, today } = world;
    const date = () => (dice.percent(60) ? daysAfter(today(), dice.below(500) - 60) : '');
    const row = [CUSTOMER, (await someUnit(world, client)).body.serial, date(), date()];
    const file = Buffer.from(`Customer,Serial,Next service,Next leak check\n${row.join()}`);
    await importCustomers(client, readCustomerCsv(file).rows);
  },

  async merge(world, client) {
    const [from, into] = [await someUnit(world, client), await someUnit(world, client)];
    await mergeRecords(client.records, 'unit', from.id, into.id);
  },

  move: async (world, client) =>
    moveRecord(client.records, 'unit', (await someUnit(world, client)).id, world.dice.pick(world.siteIds)),
};
