import { AT_ONCE } from '@hvac/core/reminders/periods';
import { expect } from 'vitest';
import { getSurvivor, survivorId } from '../../src/data/customers/survivors';
import { dueUnits } from '../../src/data/reminders/queries';
import { ledgerOf, listCylinders } from '../../src/data/stock/ledger';
import { logOf } from '../../src/data/stock/sheets';
import type { Client } from '../../src/sync/types';
import { qtyOf } from '../support/van';
import { expectedDue, lawfulMonths, NOW } from './datesModel';
import { partsLeft, timeOf } from './stockModel';
import { leakCheckOf } from './visitActions';
import type { Visit, World } from './world';

/* For a device that has synced everything. The units' present facts are read from it, and their histories are not. */

async function unitsOf({ unitIds }: World, { records }: Client) {
  const survivors = new Map(await Promise.all(unitIds.map(async (id) => [id, await survivorId(records, id)])));
  const units = await records.getMany('unit', [...new Set(survivors.values())]);
  return units.map((unit) => ({ ...unit, isAt: ({ unitId }: Visit) => survivors.get(unitId) === unit.id }));
}

const issued = ({ visits }: World) => visits.filter(({ state }) => state === 'issued');

/** Each one says who did the work, who signed and what was measured, even once it has been superseded. */
async function expectCertificates({ certified }: World, { records }: Client) {
  for (const visit of certified) {
    const { id, on, added, recovered, qty, signer, workedBy, correctedBy } = visit;
    const { body, issue } = await records.get('certificate', id);
    expect(body).toMatchObject({
      visitDate: on,
      leakCheck: leakCheckOf(visit),
      gasLines: [{ grams: recovered }, { grams: added }],
      parts: [{ qty }],
      engineerSignature: { printedName: signer },
      snapshot: { engineer: { displayName: signer }, ...(correctedBy && { workedBy: { displayName: workedBy } }) },
    });
    expect(body.snapshot.wording.signOff.signatories[0].name).toBe(signer);
    expect(issue).not.toBeNull();
  }
  expect(await records.query('SELECT id FROM certificates WHERE number IS NOT NULL')).toHaveLength(certified.length);
}

const LOG_COLUMNS = ['Date', 'Record', 'Quantity (kg)', 'Engineer', 'Corrected by', 'Consignment note'];

/** A unit's log has each visit's gas once, under the right names, with the consignment note that took it away. */
async function expectLogs(world: World, client: Client) {
  function line(visit: Visit, direction: 'added' | 'recovered') {
    const { on, workedBy, signer, correctedBy, stockedGas } = visit;
    const taken = direction === 'recovered' && stockedGas ? world.recovery.model.returnAfter(timeOf(visit)) : null;
    const names = [workedBy ?? signer, correctedBy];
    return [on, `Gas ${direction}`, visit[direction] / 1000, ...names, taken?.consignmentNote].join();
  }
  for (const { id, isAt } of await unitsOf(world, client)) {
    const expected = (['added', 'recovered'] as const).flatMap((direction) => {
      const { movements } = world[direction === 'added' ? 'supply' : 'recovery'].model;
      const loose = [...movements.keys()].flatMap((movement) => world.uncertified.get(movement) ?? []);
      return [...issued(world), ...loose].filter(isAt).map((visit) => line(visit, direction));
    });
    const [headings, ...rows] = (await logOf(client, id)).csv;
    const shown = rows.map((row) => LOG_COLUMNS.map((column) => row[headings.indexOf(column)]).join());
    expect(shown.filter((each) => each.includes(',Gas ')).sort()).toEqual(expected.sort());
  }
}

async function expectDates(world: World, client: Client) {
  const { records } = client;
  const expected = {};
  for (const { id, body, isAt } of await unitsOf(world, client)) {
    const { region } = (await getSurvivor(records, 'site', body.siteId)).body;
    const due = expectedDue({ ...body, region }, issued(world).filter(isAt));
    if (due.serviceOn || due.leakCheckOn || due.repairOn || due.recheckOn) expected[id] = due;
    // Whatever else the model says, a unit that may need checks has a date.
    if (lawfulMonths(body, region) !== null) expect(due.leakCheckOn).not.toBeNull();
  }
  const listed = await dueUnits(records, { scope: null, period: null, remindedOn: null }, world.today());
  const shown = listed.map(({ id, serviceOn, leakCheckOn, repairOn, recheckOn, doubts }) => [
    id,
    { serviceOn, leakCheckOn: leakCheckOn === AT_ONCE ? NOW : leakCheckOn, repairOn, recheckOn, doubts },
  ]);
  expect(Object.fromEntries(shown)).toEqual(expected);
}

async function expectBalances({ supply, recovery, itemId, counts, visits }: World, client: Client) {
  const closing = async (id: string) => (await ledgerOf(client.records, id)).at(-1).balance;
  for (const { id, model } of [supply, recovery]) {
    expect(await listCylinders(client.records, { ids: [id] })).toMatchObject([model.cylinder]);
    expect(await closing(id)).toBe(model.cylinder.grams);
  }
  const left = partsLeft(counts, visits);
  expect([await qtyOf(client, itemId), await closing(itemId)]).toEqual([left, left]);
}

export async function expectGuarantees(world: World, client: Client) {
  for (const check of [expectCertificates, expectLogs, expectDates, expectBalances]) await check(world, client);
}
