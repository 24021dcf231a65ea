import { blankGasLine } from '@hvac/core/certificates/blank';
import { stampLines } from '@hvac/core/stock/lineTimes';
import { company, engineer, signed, splitCertificate } from '../../../core/test/certificates';
import { editDraft, startCertificate } from '../../src/data/certificates/commands';
import { addCylinder } from '../../src/data/stock/commands';
import { listCylinders, listItems } from '../../src/data/stock/ledger';
import { linkToRecords } from './certificates';
import { localClient } from './localClient';

/** A clock that moves on a second each time that it is read, from the morning of 6 January 2027. */
export function tickingClock() {
  let ms = Date.parse('2027-01-06T09:00:00Z');
  return { now: () => new Date((ms += 1000)), skipDays: (days) => void (ms += days * 86_400_000) };
}

/** A sole trader with no signal. */
export async function soleTrader(clock = tickingClock()) {
  const client = await localClient({ clock });
  await client.records.put('company', client.companyId, company);
  await client.records.put('member', client.memberId, engineer);
  return client;
}

export const cylinder = (client, cylinderNo, grams, fields = {}) =>
  addCylinder(client, { memberId: client.memberId, gas: 'R32', use: 'supply', cylinderNo, ...fields }, grams);

export const gramsIn = async (client, id) => (await listCylinders(client.records, { ids: [id] }))[0].grams;
export const qtyOf = async (client, id) => (await listItems(client.records, { ids: [id] }))[0].qty;

export const gasLine = (client, direction, cylinderId, grams, fields = {}) => ({
  ...blankGasLine(client.newId(), direction),
  cylinderId,
  grams,
  reason: 'service',
  ...fields,
});

/** Saves as the editor does, and signs. */
export function save(client, id, edit) {
  return editDraft(client, id, (draft) => {
    const next = { ...draft, ...(typeof edit === 'function' ? edit(draft) : edit) };
    return signed(stampLines(next, client.clock.now().toISOString()));
  });
}

/** A draft service of an R32 split, ready to submit. */
export async function service(client, fields = {}) {
  const id = await startCertificate(client, 'serviceQuick');
  const { customer, site, equipment } = splitCertificate();
  await save(client, id, { customer, site, equipment, result: 'pass', ...fields });
  await linkToRecords(client, id);
  return id;
}
