import { localDate } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import type { Movement } from '@hvac/core/stock/movements';
import type { Cylinder } from '@hvac/core/stock/records';
import type { Firm, RecordSheet } from '@hvac/core/stock/recordSheet';
import { cylinderStatement } from '@hvac/core/stock/statement';
import { unitLog } from '@hvac/core/stock/unitLog';
import type { Client } from '../../sync/types';
import { listCertificates } from '../certificates/list';
import { peopleFor } from '../certificates/people';
import { unitDetail } from '../customers/details';
import { allIds, getSurvivor } from '../customers/survivors';
import { unitDutyFacts } from '../reminders/unitDue';
import type { Reader } from '../types';
import { movementsOf } from './history';
import { entriesOfUnits } from './ledger';

type Keeper = Pick<Client, 'records' | 'clock' | 'companyId'>;

async function firmOf({ records, companyId }: Keeper): Promise<Firm> {
  return (await records.get('company', companyId))?.body ?? { name: '', fgasCertNo: '' };
}

export async function statementOf(client: Keeper, id: Id): Promise<RecordSheet> {
  const cylinder = await client.records.get('cylinder', id);
  if (!cylinder) throw new Error('This cylinder is no longer on this device.');
  return cylinderStatement({
    cylinder: cylinder.body,
    movements: await movementsOf(client.records, id),
    company: await firmOf(client),
    today: localDate(client.clock.now()),
  });
}

/** What those cylinders know: the standalone movements with these line ids, and the return that followed each recovery. */
async function fromCylinders(
  reader: Reader,
  cylinderIds: Id[],
  lineIds: ReadonlySet<Id>,
): Promise<{ movements: (Movement & { cylinder: Cylinder })[]; returns: Map<Id, Movement> }> {
  const movements = [];
  const returns = new Map<Id, Movement>();
  for (const { id, body: cylinder } of await reader.getMany('cylinder', [...new Set(cylinderIds)])) {
    let taken: Movement | undefined;
    for (const movement of (await movementsOf(reader, id)).reverse()) {
      if (movement.voided) continue;
      if (movement.kind === 'returned') taken = movement;
      if (movement.kind === 'recovered' && taken) returns.set(movement.id, taken);
      if (lineIds.has(movement.id)) movements.push({ ...movement, cylinder });
    }
  }
  return { movements: movements.sort((a, b) => a.at.localeCompare(b.at)), returns };
}

export async function logOf(client: Keeper, unitId: Id): Promise<RecordSheet> {
  const { records, clock } = client;
  const detail = await unitDetail(records, unitId);
  if (!detail) throw new Error('This unit is no longer on this device.');
  const { unit, site, customerId } = detail;
  const { name = '', phone = '', postalAddress } = (await getSurvivor(records, 'customer', customerId))?.body ?? {};

  const ids = (await listCertificates(records, { unitId })).filter((row) => !row.supersededBy).map(({ id }) => id);
  const certificates = [];
  for (const each of await records.getMany('certificate', ids)) {
    certificates.push({ ...each, people: await peopleFor(records, each.body) });
  }
  const recoveredInto = certificates
    .flatMap(({ body }) => body.gasLines)
    .flatMap(({ direction, cylinderId }) => (direction === 'recovered' && cylinderId) || []);
  const loose = await entriesOfUnits(records, await allIds(records, unitId));
  const cylinderIds = [...recoveredInto, ...loose.map(({ targetId }) => targetId)];

  return unitLog({
    ...(await fromCylinders(records, cylinderIds, new Set(loose.map(({ lineId }) => lineId)))),
    unit,
    siteAddress: site.address,
    operator: { name, phone, address: postalAddress || site.address },
    gasFacts: await unitDutyFacts(records, unitId),
    certificates,
    company: await firmOf(client),
    today: localDate(clock.now()),
  });
}
