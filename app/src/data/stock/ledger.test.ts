import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cylinder, gasLine, gramsIn, qtyOf, save, service, soleTrader, tickingClock } from '../../../test/support/van';
import { discardDraft, submitCertificate } from '../certificates/commands';
import { gasLineProblems, partWarnings } from './certificateLines';
import { addItem, adjustItem, deleteCylinder, moveGas } from './commands';
import { ledgerOf, listCylinders } from './ledger';

const bodyOf = async (client, id) => (await client.records.get('certificate', id)).body;
const problems = async (client, id) =>
  Object.values(await gasLineProblems(client.records, id, await bodyOf(client, id)));
const reweigh = (grams) => (draft) => ({ gasLines: draft.gasLines.map((line) => ({ ...line, grams })) });

describe('gas on a certificate', () => {
  test('may not exceed what remains, and its own draw is left out of that', async () => {
    const client = await soleTrader();
    const can = await cylinder(client, 'A1', 2000);
    const id = await service(client, { gasLines: [gasLine(client, 'added', can, 2500)] });
    expect(await problems(client, id)).toEqual(['Only 2.0 kg remains in cylinder A1']);
    await expect(submitCertificate(client, id)).rejects.toThrow('Only 2.0 kg remains');

    await save(client, id, reweigh(1200));
    expect([await problems(client, id), await gramsIn(client, can)]).toEqual([[], 800]);
    await submitCertificate(client, id);
    expect(await gramsIn(client, can)).toBe(800);
  });

  test('two lines from one cylinder share it', async () => {
    const client = await soleTrader();
    const can = await cylinder(client, 'A1', 300);
    const id = await service(client, { gasLines: [100, 200, 1].map((grams) => gasLine(client, 'added', can, grams)) });
    const { gasLines } = await bodyOf(client, id);
    expect(await gasLineProblems(client.records, id, await bodyOf(client, id))).toEqual({
      [gasLines[2].id]: 'Cylinder A1 is empty',
    });
  });

  test('needs the same gas, and a recovery cylinder to recover into', async () => {
    const client = await soleTrader();
    const gasLines = [
      gasLine(client, 'recovered', await cylinder(client, 'S1', 5000, { gas: 'r-32' }), 100),
      gasLine(client, 'added', await cylinder(client, 'B2', 5000, { gas: '410a' }), 100),
      gasLine(client, 'added', client.newId(), 100),
      gasLine(client, 'added', null, 100),
    ];
    expect(await problems(client, await service(client, { gasLines }))).toEqual([
      'Cylinder S1 is a supply cylinder. Choose a recovery cylinder',
      'Cylinder B2 holds R410A, but this system uses R32',
      'That cylinder is no longer in stock. Choose another',
    ]);
  });

  test('can be put back from where this visit recovered it, in either order', async () => {
    const client = await soleTrader();
    const can = await cylinder(client, 'REC', 0, { use: 'recovery' });
    const gasLines = [gasLine(client, 'added', can, 3800), gasLine(client, 'recovered', can, 3800)];
    expect(await problems(client, await service(client, { gasLines }))).toEqual([]);
    expect((await ledgerOf(client.records, can)).map(({ balance }) => balance)).toEqual([0, 3800, 0]);
  });

  test('stays drawn when its draft is discarded, only if it was really used', async () => {
    const client = await soleTrader();
    const can = await cylinder(client, 'A1', 2000);
    for (const gasUsed of [false, true]) {
      await discardDraft(client, await service(client, { gasLines: [gasLine(client, 'added', can, 700)] }), {
        gasUsed,
      });
      expect(await gramsIn(client, can)).toBe(gasUsed ? 1300 : 2000);
    }
  });
});

describe('a weigh-in', () => {
  test('replaces the balance, and a draft that it already includes is not drawn again', async () => {
    const client = await soleTrader();
    const can = await cylinder(client, 'A1', 2000);
    const id = await service(client, { gasLines: [gasLine(client, 'added', can, 1200)] });
    await moveGas(client, can, { kind: 'weighed', grams: 750 });
    await save(client, id, reweigh(1250));
    await submitCertificate(client, id);
    expect(await gramsIn(client, can)).toBe(750);

    await service(client, { gasLines: [gasLine(client, 'added', can, 50)] });
    expect(await gramsIn(client, can)).toBe(700);
  });

  test('does not include gas entered later on a draft that was already open', async () => {
    const client = await soleTrader();
    const can = await cylinder(client, 'A1', 2000);
    const id = await service(client, { gasLines: [gasLine(client, 'added', can, null)] });
    await moveGas(client, can, { kind: 'weighed', grams: 3000 });
    await save(client, id, reweigh(2500));
    expect([await problems(client, id), await gramsIn(client, can)]).toEqual([[], 500]);
  });

  test("includes yesterday's visit, though its paperwork is done afterwards", async () => {
    const clock = tickingClock();
    const client = await soleTrader(clock);
    const can = await cylinder(client, 'A1', 2000);
    clock.skipDays(1);
    await moveGas(client, can, { kind: 'weighed', grams: 800 });
    const id = await service(client, { visitDate: '2027-01-06', gasLines: [gasLine(client, 'added', can, 1200)] });
    expect([await problems(client, id), await gramsIn(client, can)]).toEqual([[], 800]);
  });
});

test('any run of movements leaves the exact sum, even with a clock that runs backwards', async () => {
  let ms = Date.parse('2027-01-06T09:00:00Z');
  const client = await soleTrader({ now: () => new Date((ms -= 1000)), skipDays() {} });
  const movement = fc.record({
    kind: fc.constantFrom('received', 'added', 'recovered', 'returned', 'weighed'),
    grams: fc.nat(3000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(movement, { maxLength: 10 }), async (movements) => {
      const can = await cylinder(client, client.newId(), 300, { use: 'recovery' });
      let grams = 300;
      for (const move of movements) {
        const [{ returned }] = await listCylinders(client.records, { ids: [can] });
        if (returned && move.kind !== 'received') continue;
        const moved = moveGas(client, can, move);
        if (move.kind === 'added' && move.grams > grams) await expect(moved).rejects.toThrow(/remains|empty/);
        else
          grams = await moved.then(
            () => ({ weighed: move.grams, returned: 0, added: grams - move.grams })[move.kind] ?? grams + move.grams,
          );
      }
      expect([await gramsIn(client, can), (await ledgerOf(client.records, can)).at(-1).balance]).toEqual([
        grams,
        grams,
      ]);
    }),
    { numRuns: 40 },
  );
});

test('a returned cylinder leaves the van but cannot be deleted, and a refill brings it back', async () => {
  const client = await soleTrader();
  const can = await cylinder(client, 'A1', 300);
  const returned = async () => (await listCylinders(client.records, { memberId: client.memberId }))[0].returned;
  await moveGas(client, can, { kind: 'added', grams: 100 });
  expect([await gramsIn(client, can), await returned()]).toEqual([200, false]);
  await moveGas(client, can, { kind: 'returned', grams: 200 });
  expect(await returned()).toBe(true);
  await expect(deleteCylinder(client, can)).rejects.toThrow('must be kept');
  await moveGas(client, can, { kind: 'received', grams: 9000 });
  expect(await returned()).toBe(false);
});

test('parts come off the van, and going below the minimum warns without blocking', async () => {
  const client = await soleTrader();
  const pump = await addItem(client, { memberId: client.memberId, name: 'Pump', sku: '', minQty: 2 }, 3);
  const using = (qty) => ({ parts: [{ id: 'part', stockItemId: pump, description: 'Pump', qty }] });
  const id = await service(client, using(1));
  const warnings = async () => partWarnings(client.records, id, await bodyOf(client, id));
  expect([await qtyOf(client, pump), await warnings()]).toEqual([2, {}]);
  await save(client, id, using(2));
  expect(await warnings()).toEqual({ part: 'Pump is low: 1 left, below the minimum of 2.' });
  await submitCertificate(client, id);

  await adjustItem(client, pump, { qty: 6 }, 'Delivery');
  await expect(adjustItem(client, pump, { change: -7 }, '')).rejects.toThrow('The van has 6');
  expect((await ledgerOf(client.records, pump)).map(({ change }) => change)).toEqual([3, -2, 5]);
});
