import { CertificateRefusal } from '@hvac/core/certificates/transitions';
import { levelOf } from '@hvac/core/stock/levels';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as commands from '../src/data/certificates/commands';
import { addItem, moveGas } from '../src/data/stock/commands';
import { listItems } from '../src/data/stock/ledger';
import { logOf, statementOf } from '../src/data/stock/sheets';
import { addMember, anotherDevice, signedIn } from './support/company';
import { syncAll } from './support/network';
import { cylinder, gasLine, gramsIn, qtyOf, save, service } from './support/van';

let master, office, phone, tablet, devices;

beforeAll(async () => {
  master = await signedIn({ plan: 'small' });
  const engineer = await addMember(master);
  [office, phone, tablet] = devices = [master.client, engineer.client, (await anotherDevice(engineer)).client];
  await syncAll(...devices);
});

afterAll(async () => {
  await Promise.all([phone.close(), tablet.close()]);
  await master.close();
});

async function stockedVan(grams, qty) {
  const can = await cylinder(phone, phone.newId(), grams);
  const item = await addItem(phone, { memberId: phone.memberId, name: 'Pump', sku: '', minQty: 0 }, qty);
  const using = (client, usedGrams, usedQty) => ({
    gasLines: [gasLine(client, 'added', can, usedGrams)],
    parts: [{ id: client.newId(), stockItemId: item, description: 'Pump', qty: usedQty }],
  });
  const drawn = async (client) => [grams - (await gramsIn(client, can)), qty - (await qtyOf(client, item))];
  return { can, item, using, drawn };
}

const amounts = ({ body }) => [body.gasLines[0].grams, body.parts[0].qty];

const withAmounts = (grams, qty) => (draft) => ({
  gasLines: [{ ...draft.gasLines[0], grams }],
  parts: [{ ...draft.parts[0], qty }],
});

test('saving, rejecting, resubmitting, correcting and conflict copies never draw twice', async () => {
  // Any two versions add up to more than the largest, so a double draw cannot pass for a single one.
  const step = fc.record({
    device: fc.nat(2),
    version: fc.nat(5),
    choice: fc.nat(9),
    grams: fc.integer({ min: 1000, max: 1900 }),
    qty: fc.integer({ min: 3, max: 5 }),
    sync: fc.constantFrom('none', 'own', 'all', 'all'),
  });
  const seen = new Set();
  // Whatever the seed, one run has a conflict, discards its copy, is rejected, resubmitted, issued and corrected.
  const longestPath = [
    [1, 5],
    [2, 5],
    [1, 9],
    [0, 7],
    [1, 0],
    [1, 5],
    [0, 0],
    [1, 0],
    [1, 5],
    [0, 0],
  ].map(([device, choice, version = 0], index) => ({
    device,
    choice,
    version,
    grams: 1100 + index,
    qty: 4,
    sync: index === 0 ? 'none' : 'all',
  }));

  async function act(client, { id, body, issue }, { choice, grams, qty }) {
    if (client === office) {
      if (body.status !== 'pending') return;
      return choice < 6
        ? commands.approveCertificate(client, id)
        : commands.rejectCertificate(client, id, 'Check the weight');
    }
    if (body.status === 'rejected') return commands.reopenCertificate(client, id);
    if (issue) return commands.correctCertificate(client, id);
    if (body.status !== 'draft') return;
    if (choice === 9) return commands.discardDraft(client, id, { gasUsed: true });
    await save(client, id, withAmounts(grams, qty));
    if (choice > 2) await commands.submitCertificate(client, id);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), async (steps) => {
      const { can, using, drawn } = await stockedVan(2000, 5);
      await service(phone, using(phone, 1000, 3));
      await syncAll(phone, tablet);
      const versionsOn = async (client) =>
        (await client.records.list('certificate'))
          .filter(({ body }) => body.gasLines[0].cylinderId === can)
          .sort(
            (a, b) => a.body.audit[0].at.localeCompare(b.body.audit[0].at) || a.body.audit.length - b.body.audit.length,
          );

      async function expectOneDraw(client) {
        const versions = await versionsOn(client);
        const issued = versions.filter(({ body }) => body.status === 'issued');
        const newest = issued.toSorted((a, b) => (a.issue?.number ?? 'Z').localeCompare(b.issue?.number ?? 'Z')).at(-1);
        const pending = versions.filter(({ body }) => body.status === 'pending');
        const counted =
          newest && issued.every(({ issue }) => issue)
            ? [newest]
            : ([issued, pending, versions].find((list) => list.length > 0) ?? []);
        const [grams, qty] = await drawn(client);
        if (counted.length > 0) expect(counted.map(amounts)).toContainEqual([grams, qty]);
        else expect([grams <= 1900, qty]).toEqual([true, 0]);
        for (const { body, issue } of versions) {
          if (body.conflictOf) seen.add('conflict copy');
          if (issue && body.corrects) seen.add('issued correction');
          if (body.audit.filter(({ action }) => action === 'submitted').length > 1) seen.add('resubmission');
        }
      }

      await office.sync.run();
      for (const each of steps) {
        const client = devices[each.device];
        const versions = await versionsOn(client);
        const open = versions.filter(
          ({ body }) => (body.status === 'pending') === (client === office) && body.status !== 'issued',
        );
        const version = open[each.version % open.length] ?? versions.at(-1);
        await (version &&
          act(client, version, each).catch((error) => expect(error).toBeInstanceOf(CertificateRefusal)));
        for (const { sync } of { none: [], own: [client], all: [client, ...devices] }[each.sync]) await sync.run();
        for (const device of devices) await expectOneDraw(device);
      }
      await syncAll(...devices);
      for (const device of devices) {
        await expectOneDraw(device);
        expect(await drawn(device)).toEqual(await drawn(office));
      }
    }),
    { numRuns: 20, examples: [[longestPath]] },
  );
  expect([...seen].sort()).toEqual(['conflict copy', 'issued correction', 'resubmission']);
});

test('two offline draws both survive, and any shortfall is flagged', async () => {
  const draw = fc.record({
    grams: fc.integer({ min: 1, max: 2000 }),
    qty: fc.integer({ min: 1, max: 4 }),
    onCertificate: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(draw, draw, async (...draws) => {
      const { can, item, using, drawn } = await stockedVan(2000, 4);
      await syncAll(phone, office);
      const total = [0, 0];
      for (const [index, { grams, qty, onCertificate }] of draws.entries()) {
        const client = [phone, office][index];
        if (onCertificate) await commands.submitCertificate(client, await service(client, using(client, grams, qty)));
        else await moveGas(client, can, { kind: 'added', grams });
        total[0] += grams;
        total[1] += onCertificate ? qty : 0;
      }
      await syncAll(...devices);
      for (const device of devices) {
        expect(await drawn(device)).toEqual(total);
        const [row] = await listItems(device.records, { ids: [item] });
        expect(levelOf(row)).toBe(total[1] > 4 ? 'short' : 'ok');
        expect((await statementOf(device, can)).report.facts.at(-1).value.includes('shortfall')).toBe(total[0] > 2000);
      }
    }),
    { numRuns: 10 },
  );
});

test('gas is not lost unasked when two offline devices each discard a different copy of one draft', async () => {
  const { using, drawn } = await stockedVan(2000, 4);
  const id = await service(phone, using(phone, 700, 1));
  await syncAll(phone, tablet);
  for (const [client, defects] of [
    [phone, 'One'],
    [tablet, 'The other'],
  ]) {
    await save(client, id, { defects });
    await commands.submitCertificate(client, id);
  }
  await syncAll(phone, tablet, office);
  await commands.rejectCertificate(office, id, 'Which is it?');
  await syncAll(office, phone);
  await commands.reopenCertificate(phone, id);
  await syncAll(phone, tablet);
  const copies = async () => (await tablet.records.list('certificate')).filter(({ body }) => body.conflictOf === id);
  await commands.discardDraft(phone, id, { gasUsed: false });
  await commands.discardDraft(tablet, (await copies())[0].id, { gasUsed: false });
  await syncAll(...devices);
  for (const device of devices) expect(await drawn(device)).toEqual([700, 1]);

  await commands.discardDraft(tablet, (await copies())[0].id, { gasUsed: false });
  await syncAll(...devices);
  for (const device of devices) expect(await drawn(device)).toEqual([0, 0]);
});

test('the log and the statement name who did the work and who corrected it', async () => {
  const { can, using } = await stockedVan(2000, 5);
  const first = await service(phone, using(phone, 900, 1));
  await save(phone, first, ({ equipment }) => ({ unitId: null, equipment: { ...equipment, serial: 'TWO-PEOPLE' } }));
  const { unitId } = await commands.submitCertificate(phone, first);
  await syncAll(phone, office);
  await commands.approveCertificate(office, first);
  await syncAll(office);
  const correction = await commands.correctCertificate(office, first);
  await save(office, correction, withAmounts(800, 1));
  await commands.submitCertificate(office, correction);
  await commands.approveCertificate(office, correction);
  await syncAll(office);

  for (const { csv, report } of [await logOf(office, unitId), await statementOf(office, can)]) {
    const cell = (heading) => csv.at(-1)[csv[0].indexOf(heading)];
    expect([cell('Engineer'), cell('Corrected by')]).toEqual(['Alex Reid', 'Sam Carter']);
    expect(report.tables[0].rows.flat().join()).toContain('Alex Reid\nFG-104422, category I\nCorrected by Sam Carter');
  }
});

test('the lines that a correction drops go back into stock and leave the log', async () => {
  const { using, drawn } = await stockedVan(2000, 5);
  async function issue(id) {
    const { unitId } = await commands.submitCertificate(office, id);
    await commands.approveCertificate(office, id);
    await syncAll(office);
    return unitId;
  }
  await syncAll(phone, office);
  const first = await service(office, using(office, 1900, 2));
  await save(office, first, ({ equipment }) => ({ unitId: null, equipment: { ...equipment, serial: 'CORRECTED' } }));
  const unitId = await issue(first);
  const correction = await commands.correctCertificate(office, first);
  await save(office, correction, { ...using(office, 1200, 1), parts: [] });
  await issue(correction);

  expect(await drawn(office)).toEqual([1200, 0]);
  const { csv } = await logOf(office, unitId);
  expect(csv.slice(1).map((row) => row.slice(2, 4))).toEqual([
    ['Quick service', null],
    ['Gas added', 1.2],
  ]);
});
