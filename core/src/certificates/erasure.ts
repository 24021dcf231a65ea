import { isLater } from '../customers/erasure';
import type { Customer } from '../customers/records';
import type { Certificate } from './records';

/** Whether the customer's details have been erased since this certificate took its copy of them. */
export function holdsErased({ customer, snapshot }: Certificate, record: Customer): boolean {
  // Format 1 did not mark an erasure, and otherwise kept a certificate's details on the record.
  const isUnmarked = snapshot?.wording === null && !record.email && !record.phone;
  return isUnmarked || isLater(record.erasedAt, customer.erasedAt);
}

/** A draft with the record's details in place of the erased ones. A name that has been signed for stays on it alone. */
export function withoutErased(draft: Certificate, record: Customer): Certificate {
  const { email, phone, erasedAt } = record;
  const isNameGone = isLater(record.nameErasedAt, draft.customer.erasedAt);
  const isSigned = draft.engineerSignature !== null || draft.customerSignature !== null;
  const name = isNameGone && !isSigned ? record.name : draft.customer.name;
  const customer = { ...draft.customer, name, email, phone, ...(erasedAt && { erasedAt }) };
  const copiedIn = draft.copiedIn && {
    ...draft.copiedIn,
    customer: { ...customer, name: isNameGone ? name : draft.copiedIn.customer.name },
  };
  return { ...draft, customer, copiedIn, offers: draft.offers.filter(({ path }) => !path.startsWith('customer')) };
}
