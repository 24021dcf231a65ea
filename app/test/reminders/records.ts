import { monthsAfter } from '@hvac/core/dates/dates';
import { blankCertificate, blankEquipment } from '@hvac/core/certificates/blank';
import { fgasSummary } from '@hvac/core/certificates/fgas/summary';
import { newUnit } from '../../src/data/customers/newUnit';

/** Units of one new customer and site. Six kilograms of R410A need a leak check every year, and thirty every six months. */
export async function addUnits(client, count, fields = (_index) => ({})) {
  const [customerId, siteId] = [client.newId(), client.newId()];
  const units = Array.from({ length: count }, (_, index) => ({
    id: client.newId(),
    body: {
      ...newUnit(client, siteId, {
        ...blankEquipment(),
        serial: `S${index}`,
        refrigerant: 'R410A',
        factoryChargeGrams: 1000,
      }),
      ...fields(index),
    },
  }));
  await client.records.put('customer', customerId, { name: 'Harbour Dental', email: '', phone: '', notes: '' });
  await client.records.put('site', siteId, { customerId, address: '12 Wharf Street', region: 'GB' });
  await client.records.putMany('unit', units);
  return units;
}

/** An issued service certificate with no more in it than due dates need. */
export function serviceOf(client, unit, visitDate, { checked = true, repaired = false, months = 12, ...fields } = {}) {
  const blank = blankCertificate('serviceQuick', {
    memberId: client.memberId,
    memberName: 'Sam',
    at: client.clock.now().toISOString(),
  });
  const result = repaired ? 'leakFound' : checked ? 'noLeak' : null;
  const body = {
    ...blank,
    status: 'issued',
    unitId: unit.id,
    equipment: unit.body,
    visitDate,
    nextServiceDate: monthsAfter(visitDate, months),
    checklist: [],
    leakCheck: { ...blank.leakCheck, result, repaired },
    ...fields,
  };
  return {
    id: client.newId(),
    body: { ...body, snapshot: { templateVersion: 1, fgas: fgasSummary(body), company: {}, engineer: {} } },
  };
}
