import { holdsErased, withoutErased } from '@hvac/core/certificates/erasure';
import type { Certificate } from '@hvac/core/certificates/records';
import { getSurvivor } from '../customers/survivors';
import type { Reader } from '../types';

/** The draft less any contact details that have been erased since it, or its `source`, copied them. */
export async function lessErased(reader: Reader, draft: Certificate, source = draft): Promise<Certificate> {
  const record = (await getSurvivor(reader, 'customer', draft.customerId))?.body;
  return record && holdsErased(source, record) ? withoutErased(draft, record) : draft;
}
