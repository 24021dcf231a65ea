import { localDate } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import type { RecordSheet } from '@hvac/core/stock/recordSheet';
import { cylinderStatement } from '@hvac/core/stock/statement';
import { unitLog } from '@hvac/core/stock/unitLog';
import type { Client } from '../../sync/types';
import { listCertificates } from '../certificates/list';
import { unitDetail } from '../customers/details';
import { movementsOf } from './history';

type Keeper = Pick<Client, 'records' | 'clock' | 'companyId'>;

export async function statementOf({ records, clock, companyId }: Keeper, id: Id): Promise<RecordSheet> {
  const [cylinder, company] = [await records.get('cylinder', id), await records.get('company', companyId)];
  if (!cylinder || !company) throw new Error('This cylinder is no longer on this device.');
  const movements = await movementsOf(records, id);
  return cylinderStatement({
    cylinder: cylinder.body,
    movements,
    company: company.body,
    today: localDate(clock.now()),
  });
}

export async function logOf({ records, clock }: Keeper, unitId: Id): Promise<RecordSheet> {
  const detail = await unitDetail(records, unitId);
  if (!detail) throw new Error('This unit is no longer on this device.');
  const ids = (await listCertificates(records, { unitId })).filter((row) => !row.supersededBy).map(({ id }) => id);
  const certificates = await records.getMany('certificate', ids);
  return unitLog({ ...detail, certificates, today: localDate(clock.now()) });
}
