import type { Plan } from '@hvac/core/certificates/identity/plan';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import * as subjects from '../../data/certificates/subjects';
import { getClient } from '../client';
import { CUSTOMER_KINDS } from '../customers/queries';
import { useLive } from '../live';

export type Relink = (draft: Certificate) => Certificate;

export const subjectEdit = (ids: subjects.SubjectIds): Promise<Relink> =>
  subjects.subjectEdit(getClient().records, ids);

export const customerEdit = (id: Id): Promise<Relink> => subjects.customerEdit(getClient().records, id);

/** What submitting would ask and do, as the records stand. Empty until `read`. */
export function usePlan(draft: Certificate): Pick<Plan, 'questions' | 'steps'> & { read: boolean } {
  const { customerId, siteId, unitId, customer, site, equipment, copiedIn, visitDate, serviceMonths } = draft;
  const inputs = [customerId, siteId, unitId, customer, site, equipment, copiedIn, visitDate, serviceMonths];
  const { data, error } = useLive(CUSTOMER_KINDS, ({ records }) => subjects.planSubject(records, draft), [
    ...inputs,
    draft.type,
    draft.decommissioned,
  ]);
  // If they cannot be read, submitting says why.
  return { questions: [], steps: [], ...data, read: Boolean(data ?? error) };
}
