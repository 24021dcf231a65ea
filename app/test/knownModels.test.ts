import { blankCertificate, blankComponent } from '@hvac/core/certificates/blank';
import { followThrough, readyToEdit } from '@hvac/core/certificates/edit';
import { withValue } from '@hvac/core/certificates/paths';
import { chargeIsOfOneModule, differences, recall, suits } from '@hvac/core/certificates/recall';
import { expect, test } from 'vitest';
import { actor, issued, splitCertificate, vrfCertificate } from '../../core/test/certificates';
import { knownHeads, knownModels } from '../src/data/certificates/knownModels';
import { localClient } from './support/localClient';

const newId = () => crypto.randomUUID();
const set = (draft, values) => Object.entries(values).reduce((next, [at, value]) => withValue(next, at, value), draft);
const typed = (values) => set(readyToEdit(blankCertificate('commissioning', actor), newId), values);

async function holding(...bodies) {
  const client = await localClient();
  const records = bodies.map((body) => ({ id: newId(), body }));
  await client.records.putMany('certificate', records);
  return [client.records, records.map(({ id }) => id)];
}

test('a commissioned model fills its facts in one go, and no reading, serial or result', async () => {
  const [records] = await holding(
    issued(set(splitCertificate(), { 'pressure.psBar': 41.7, 'equipment.capacityKw': 3.5 })),
  );
  const draft = typed({ 'equipment.model': 'rxm 35' });
  const [known] = suits(draft, await knownModels(records, 'rxm 35'));
  const filled = followThrough(draft, recall(draft, known.facts, newId).filled, newId);
  expect(filled).toEqual(
    set(draft, {
      'equipment.manufacturer': 'Daikin',
      'equipment.model': 'RXM35R5V1B',
      'equipment.refrigerant': 'R32',
      'equipment.factoryChargeGrams': 760,
      'equipment.capacityKw': 3.5,
      'pressure.psBar': 41.7,
      'pipework.prechargedM': 10,
      'pipework.runs': [{ ...draft.pipework.runs[0], liquidMm: 6.35, gasMm: 9.52, gramsPerMetre: 20 }],
    }),
  );
  expect(suits(filled, [known])).toEqual([]);
});

test('what was typed stays unless its replacement is chosen, and the difference is said', async () => {
  const [records] = await holding(issued(splitCertificate()));
  const [{ facts }] = await knownModels(records, 'RXM35');
  const draft = typed({ 'equipment.refrigerant': 'r-32', 'equipment.factoryChargeGrams': 800 });
  const offer = recall(draft, facts, newId);
  expect(differences(offer)).toEqual(['Factory charge: 0.8 kg → 0.76 kg']);
  expect([offer.filled, offer.replaced].map(({ equipment }) => equipment.factoryChargeGrams)).toEqual([800, 760]);
});

test('the charge of several modules goes only to those same modules', async () => {
  const alone = set(vrfCertificate(), { 'equipment.modules': [], 'equipment.factoryChargeGrams': 11_800 });
  const [records] = await holding(issued(vrfCertificate()), issued(alone));
  const known = await knownModels(records, 'RXYQ14');
  const [single, pair] = known.map(({ facts }) => facts);
  const named = (model) =>
    typed({ 'equipment.model': 'RXYQ14U7Y1B', 'equipment.modules': [{ ...blankComponent('m'), model }] });
  const charge = (draft, facts) => recall(draft, facts, newId).filled.equipment.factoryChargeGrams;
  expect([single, pair].map((facts) => charge(named('RXYQ10U'), facts))).toEqual([null, null]);
  expect([single, pair].map((facts) => charge(named('rxyq8u7y1b'), facts))).toEqual([null, 17_700]);

  const { equipment, pipework } = recall(typed({}), pair, newId).filled;
  expect(equipment).toMatchObject({ system: 'vrf', modules: [{ model: 'RXYQ8U7Y1B', serial: '' }] });
  expect(pipework.runs.map(({ gramsPerMetre, lengthM }) => `${gramsPerMetre} ${lengthM}`)).toEqual([
    '120 null',
    '59 null',
    '22 null',
  ]);

  const grown = set(recall(typed({}), single, newId).filled, {
    'equipment.modules': named('RXYQ8U7Y1B').equipment.modules,
  });
  expect(chargeIsOfOneModule(grown, single)).toBe(true);
  expect(suits(grown, known).map(({ facts }) => facts)).toEqual([pair]);
});

test('only the latest certificate that is issued and stands is drawn on', async () => {
  const of = (grams, kw, visitDate) =>
    set(splitCertificate(), {
      'equipment.factoryChargeGrams': grams,
      'equipment.indoorUnits.indoor-1.capacityKw': kw,
      visitDate,
    });
  const [records, ids] = await holding(
    issued(of(700, 2, '2026-05-01')),
    issued(of(760, 3.5, '2026-06-01')),
    issued(of(800, 4, '2026-07-01'), true),
    of(900, 5, '2026-08-01'),
  );
  const said = async () => [
    (await knownModels(records, 'RXM')).map(({ facts }) => facts.factoryChargeGrams),
    (await knownHeads(records)).ftxm35r2v1b.kw,
  ];
  expect(await said()).toEqual([[760], 3.5]);
  await records.query("UPDATE certificates SET supersededBy = 'AC-2' WHERE id = ? RETURNING 1", [ids[1]]);
  expect(await said()).toEqual([[700], 2]);
});
