import type { Instant } from '../records/common';
import type { Remains } from '../records/definition';
import { byField, same, type MergeRule } from '../records/merging';
import type { Customer, Site } from './records';
import { CONTACT } from './siteDetails';

/* An erasure leaves its time on the record. Whatever holds an earlier time, or none, was written without knowing of it. */

export const ERASED_NAME = 'Erased customer';

const BLANK = { name: ERASED_NAME, email: '', phone: '', notes: '', postalAddress: '' };

/** What each of the record's two times covers. */
export const COVERED = {
  erasedAt: ['email', 'phone', 'notes', 'postalAddress'],
  nameErasedAt: ['name'],
} as const;

/** What a customer's erasure covers at each of their sites. */
export const SITE_COVERED = [...CONTACT, 'accessNotes'] as const;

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

/** The same for a site, where `other` is its customer or another version of itself. */
export function siteAfterErasure(site: Site, other: Pick<Site, 'erasedAt'> = {}, instead?: Site): Site {
  if (!isLater(other.erasedAt, site.erasedAt)) return site;
  const covered = SITE_COVERED.map((field) => [field, instead?.[field] ?? '']);
  return { ...site, ...Object.fromEntries(covered), erasedAt: other.erasedAt };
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

/** An erasure beats any edit that did not know of it, and the edit's values are not offered. */
function erasureFirst<Body extends Pick<Customer, 'erasedAt'>>(
  after: (body: Body, other: Body, instead: Body) => Body,
  mergeFields: MergeRule<Body>,
): MergeRule<Body> {
  return ({ mine, theirs, ancestor }) => {
    if (!theirs) return mergeFields({ mine, theirs, ancestor });
    const informed = after(theirs, mine, mine);
    const merged = mergeFields({ mine: after(mine, theirs, theirs), theirs: informed, ancestor });
    const body = merged.write?.body ?? informed;
    const clashes = merged.clashes?.map((clash) => ({ ...clash, erasedAt: informed.erasedAt }));
    return same(body, theirs) ? {} : { write: { body }, clashes };
  };
}

export const mergeCustomers = erasureFirst<Customer>(afterErasure, byField<Customer>('notes'));
export const mergeSites = erasureFirst<Site>(siteAfterErasure, byField<Site>('accessNotes'));
