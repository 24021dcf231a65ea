import { personOf } from '@hvac/core/certificates/people';
import { withStage } from '@hvac/core/certificates/stages/stages';
import { expect, test } from 'vitest';
import { engineer, splitCertificate } from '../../core/test/certificates';
import { discardDraft, startCertificate, submitCertificate } from '../src/data/certificates/commands';
import { movementsOf } from '../src/data/stock/history';
import { logOf, statementOf } from '../src/data/stock/sheets';
import { cylinder, gasLine, save, soleTrader, tickingClock } from './support/van';

/** Raj charges it on 7 January, and the owner finishes it on the 11th. */
async function chargedEarlier() {
  const clock = tickingClock();
  const client = await soleTrader(clock);
  const [rajId, raj] = [client.newId(), { ...engineer, displayName: 'Raj Patel', fgasOperativeNo: 'OLD-1' }];
  await client.records.put('member', rajId, raj);
  const can = await cylinder(client, 'C1', 9000);
  const id = await startCertificate(client, 'commissioning');
  const { customer, site, equipment } = splitCertificate();
  clock.skipDays(1);
  await save(client, id, (draft) => ({
    ...{ customer, site, equipment },
    pressure: { ...draft.pressure, performed: false },
    vacuum: { ...draft.vacuum, performed: false },
    gasLines: [gasLine(client, 'added', can, 80, { reason: 'installation', origin: 'virgin' })],
  }));
  clock.skipDays(4);
  await save(client, id, { visitDate: '2027-01-11' });
  await save(client, id, (draft) => withStage(draft, 'charging', '2027-01-07', personOf(rajId, raj)));
  return { client, id, can, rajId };
}

const rowOf = ({ report }, word) => report.tables[0].rows.map((row) => row.join(' ')).find((row) => row.includes(word));

test('gas belongs to the day and engineer of its charging, whose number is frozen at submit', async () => {
  const { client, id, can, rajId } = await chargedEarlier();
  await client.records.patch('member', rajId, { fgasOperativeNo: 'CG-777' });
  const { unitId, snapshot } = await submitCertificate(client, id);
  await client.records.patch('member', rajId, { fgasOperativeNo: 'LATER-2' });

  expect(JSON.stringify(snapshot.wording.sections)).toContain('"Charging","7 Jan 2027","Raj Patel","CG-777');
  expect((await movementsOf(client.records, can)).at(-1).at).toMatch(/^2027-01-07/);
  expect(rowOf(await statementOf(client, can), '0.08')).toMatch(/^7 Jan 2027.*Raj Patel.*CG-777/s);
  const log = await logOf(client, unitId);
  expect(rowOf(log, 'Gas added')).toMatch(/^7 Jan 2027.*Raj Patel.*CG-777/s);
  expect(rowOf(log, 'Commissioning')).toMatch(new RegExp(`^11 Jan 2027.*${engineer.displayName}`, 's'));
  await client.close();
});

test('and still does when the draft is discarded', async () => {
  const { client, id, can } = await chargedEarlier();
  await discardDraft(client, id, { gasUsed: true });
  expect(rowOf(await statementOf(client, can), '0.08')).toMatch(/^7 Jan 2027.*Raj Patel/s);
  await client.close();
});
