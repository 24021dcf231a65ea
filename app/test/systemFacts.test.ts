import { blankBranchBox, blankHead } from '@hvac/core/certificates/blank';
import { equipmentOf } from '@hvac/core/certificates/subject';
import { expect, test } from 'vitest';
import { vrfCertificate } from '../../core/test/certificates';
import { submitCertificate } from '../src/data/certificates/commands';
import { equipmentFrom, valuesOf } from '../src/screens/customers/unitValues';
import { companyClient, putDraft } from './support/certificates';

test('the system’s facts reach its unit at submit, and outlast the unit’s form', async () => {
  const client = await companyClient();
  const vrf = vrfCertificate();
  const placed = { floor: '2', capacityKw: 2.8, boxId: 'box', port: 'A' };
  const equipment = {
    ...vrf.equipment,
    system: 'heatRecovery',
    areaServed: 'Second floor',
    capacityKw: 61.5,
    installedOn: '2026-12-18',
    branchBoxes: [{ ...blankBranchBox('box'), model: 'BS12Q', ports: 12 }],
    indoorUnits: vrf.equipment.indoorUnits.map((head, n) => ({
      ...head,
      ...placed,
      tag: `AC-${n}`,
      address: `1-${n}`,
    })),
  };
  const { unitId } = await submitCertificate(client, await putDraft(client, { ...vrf, equipment }));
  const held = equipmentOf((await client.records.get('unit', unitId)).body);
  expect(held).toEqual(equipment);
  expect(equipmentFrom(valuesOf(held))).toEqual(equipment);
});

test('a head stays on its box, when the box has no details and when the unit knows it by another id', async () => {
  const client = await companyClient();
  const vrf = vrfCertificate();
  async function visit(prefix, heads) {
    const branchBoxes = [blankBranchBox(`${prefix}1`), { ...blankBranchBox(`${prefix}2`), serial: 'B5502' }];
    const indoorUnits = heads.map(([tag, box]) => ({ ...blankHead(prefix + tag), tag, boxId: prefix + box }));
    const draft = {
      ...vrf,
      gasLines: [],
      equipment: { ...vrf.equipment, additionalChargeGrams: null, branchBoxes, indoorUnits },
    };
    const { unitId } = await submitCertificate(client, await putDraft(client, draft));
    const unit = (await client.records.get('unit', unitId)).body;
    return unit.indoorUnits.map(({ tag, boxId }) => tag + (unit.branchBoxes.findIndex(({ id }) => id === boxId) + 1));
  }
  expect(await visit('first', ['A1', 'B2'])).toEqual(['A1', 'B2']);
  expect(await visit('second', ['A1', 'B2', 'C2', 'D1'])).toEqual(['A1', 'B2', 'C2', 'D1']);
});
