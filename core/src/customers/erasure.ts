import type { Instant } from '../records/common';
import type { Remains } from '../records/definition';
import { byField, same, type MergeRule } from '../records/merging';
import type { Customer } from './records';

/* An erasure leaves its time on the record. Whatever holds an earlier time, or none, was written without knowing of it. */

export const ERASED_NAME = 'Erased customer';

const BLANK = { name: ERASED_NAME, email: '', phone: '', notes: '', postalAddress: '' };

/** What each of the record's two times covers. */
export const COVERED = {
  erasedAt: ['email', 'phone', 'notes', 'postalAddress'],
  nameErasedAt: ['name'],
} as const;

export const isLater = (a: Instant | null | undefined, b: Instant | null | undefined): boolean => (a ?? '') > (b ?? '');

/** Format 1 left no time, so there only the name tells. */
export const isErased = ({ erasedAt, name }: Customer): boolean => Boolean(erasedAt) || name === ERASED_NAME;

/** `customer`, less whatever `other` has erased without its knowledge. Those fields are taken from `instead`. */
export function afterErasure(customer: Customer, other: Partial<Customer>, instead: Customer = BLANK): Customer {
  const next = { ...customer };
  for (const time of ['erasedAt', 'nameErasedAt'] as const) {
    if (!isLater(other[time], customer[time])) continue;
    next[time] = other[time];
    for (const field of COVERED[time]) next[field] = instead[field] ?? '';
  }
  return next;
}

/** Its time moves forward even if the clock has not. */
export function erased(customer: Customer, now: Date, nameToo: boolean): Customer {
  const last = customer.erasedAt ? Date.parse(customer.erasedAt) : 0;
  const erasedAt = new Date(Math.max(now.getTime(), last + 1)).toISOString();
  return afterErasure(customer, { ...customer, erasedAt, ...(nameToo && { nameErasedAt: erasedAt }) });
}

/** A deleted customer comes back if a colleague was working on them, and must come back erased. */
export const erasureRemains: Remains<Customer> = {
  of: ({ erasedAt, nameErasedAt }) => (erasedAt ? { erasedAt, nameErasedAt } : undefined),
  over: afterErasure,
};

const mergeFields = byField<Customer>('notes');

/** An erasure beats any edit that did not know of it, and the edit's values are not offered. */
export const mergeCustomers: MergeRule<Customer> = ({ mine, theirs, ancestor }) => {
  if (!theirs) return mergeFields({ mine, theirs, ancestor });
  const informed = afterErasure(theirs, mine, mine);
  const merged = mergeFields({ mine: afterErasure(mine, theirs, theirs), theirs: informed, ancestor });
  const body = merged.write?.body ?? informed;
  const clashes = merged.clashes?.map((clash) => ({ ...clash, erasedAt: informed.erasedAt }));
  return same(body, theirs) ? {} : { write: { body }, clashes };
};
