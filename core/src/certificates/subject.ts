import { BLANK, detailsOf, differing, isList, isUnset, PARTS, pick } from '../customers/details';
import type { Details, Known, Part, Place } from '../customers/details';
import type { Component, Customer, Equipment, Site, Unit } from '../customers/records';
import { monthsAfter } from '../dates/dates';
import type { Id } from '../records/common';
import { same } from '../records/merging';
import { searchKey } from '../text/keys';
import { withoutTyped, type Path } from './paths';
import type { Certificate } from './records';

/*
 * A draft holds its own copy of its customer, site and unit. `copiedIn` is what it started from, so whatever differs
 * from that was typed, and is all that submitting writes back.
 */

export const LINK = { customer: 'customerId', site: 'siteId', unit: 'unitId' } as const;
const COPY = { customer: 'customer', site: 'site', unit: 'equipment' } as const;

/** A unit's equipment, without its label, reminders and other housekeeping. */
export const equipmentOf = (unit: Equipment): Equipment => pick(unit, Object.keys(BLANK.unit)) as Equipment;

export const saidOf = (draft: Certificate, part: Part): Details => detailsOf(part, draft[COPY[part]]);

export const baseOf = (draft: Certificate, part: Part): Details =>
  draft[LINK[part]] ? detailsOf(part, (draft.copiedIn ?? draft)[COPY[part]]) : BLANK[part];

export const editedFields = (draft: Certificate, part: Part): string[] =>
  differing(baseOf(draft, part), saidOf(draft, part));

export const isSigned = (draft: Certificate): boolean => Boolean(draft.engineerSignature ?? draft.customerSignature);

/** What a person has said of this part since it was last linked. */
export function answersOf(draft: Certificate, part: Part): string[] {
  const own = (draft.copiedIn?.answers ?? []).filter((answer) => answer.startsWith(`${part} `));
  return own.map((answer) => answer.slice(part.length + 1));
}

interface Update {
  said?: Details;
  base?: Details;
  /** Giving it, even as null, forgets the part's earlier answers. */
  id?: Id | null;
  answers?: readonly string[];
}

export function withPart(draft: Certificate, part: Part, { said = {}, base, id, answers = [] }: Update): Certificate {
  const copy = COPY[part];
  const { customer, site, equipment } = draft.copiedIn ?? draft;
  const started = { customer, site, equipment };
  const earlier = (draft.copiedIn?.answers ?? []).filter((each) => id === undefined || !each.startsWith(`${part} `));
  const all = [...earlier, ...answers.map((answer) => `${part} ${answer}`)];
  const replaced = differing(draft[copy], said).map((field) => `${copy}.${field}` as Path);
  return {
    ...replaced.reduce((next, path) => withoutTyped(next, path), draft),
    [copy]: { ...draft[copy], ...said },
    [LINK[part]]: id === undefined ? draft[LINK[part]] : id,
    copiedIn: { ...started, [copy]: { ...started[copy], ...base }, ...(all.length > 0 && { answers: all }) },
  };
}

/** Goes with a customer's details, so that a later erasure can tell that they were copied before it. */
function erasureOf(draft: Certificate, part: Part, record: Partial<Customer> = {}): Details {
  const erasedAt = record.erasedAt ?? undefined;
  return part === 'customer' && erasedAt !== draft.customer.erasedAt ? { erasedAt } : {};
}

function copyIn(draft: Certificate, part: Part, record: Known<object> | null): Certificate {
  const details = record ? pick(record.body, Object.keys(BLANK[part])) : BLANK[part];
  const said = { ...details, ...erasureOf(draft, part, record?.body) };
  return withPart(draft, part, { id: record?.id ?? null, said, base: said });
}

function withIntervalOf(draft: Certificate, unit: Known<Unit> | null | undefined): Certificate {
  const months = unit?.body.serviceMonths;
  if (!months || !draft.visitDate || draft.serviceMonths === null) return draft;
  return { ...draft, serviceMonths: months, nextServiceDate: monthsAfter(draft.visitDate, months) };
}

/** Makes the draft about a known unit, or with null about a new one. */
export function withUnit(draft: Certificate, unit: Known<Unit> | null): Certificate {
  return withIntervalOf(copyIn(withoutTyped(draft, 'equipment'), 'unit', unit), unit);
}

/** A known unit belongs to its site, so it goes when the site changes. One that was typed in stays. */
export function withSite(draft: Certificate, site: Known<Site> | null): Certificate {
  const moved = draft.unitId !== null && draft.siteId !== site?.id;
  return copyIn(moved ? withUnit(draft, null) : draft, 'site', site);
}

/** Likewise, a known site goes when the customer changes. */
export function withCustomer(draft: Certificate, customer: Known<Customer> | null): Certificate {
  const moved = draft.siteId !== null && draft.customerId !== customer?.id;
  return copyIn(moved ? withSite(draft, null) : draft, 'customer', customer);
}

/** Takes the details of those records that are given, and leaves the other parts linked as they are. */
export const atPlace = (draft: Certificate, place: Place): Certificate =>
  PARTS.reduce(
    (next, part) => (place[part] && place[part].id !== next[LINK[part]] ? copyIn(next, part, place[part]) : next),
    draft,
  );

/** What no record could give back: what was entered, a correction's equipment, and rows that have readings. */
export function typedOf(draft: Certificate, part: Part): Details {
  const [base, said] = [draft.corrects && part === 'unit' ? BLANK.unit : baseOf(draft, part), saidOf(draft, part)];
  const measured = ({ id }: Component): boolean =>
    draft.running.some(({ air }) => Object.values(air[id] ?? {}).some((reading) => reading !== null));
  const own = Object.entries(said).map(([field, value]): [string, unknown] => {
    if (!isList(field)) return [field, same(value, base[field]) ? null : value];
    const entered = (value as Component[]).filter((row) => !(base[field] as Component[]).some((was) => same(was, row)));
    const rows = draft.equipment[field as 'modules'];
    return [field, rows.filter((row) => measured(row) || entered.some(({ id }) => id === row.id))];
  });
  return Object.fromEntries(own.filter(([, value]) => !isUnset(value)));
}

/** The fields whose typing would be lost in going from one to the other. */
export function typingLost(before: Certificate, after: Certificate): string[] {
  return PARTS.flatMap((part) => {
    if (same(before[COPY[part]], after[COPY[part]])) return [];
    return differing(saidOf(after, part), typedOf(before, part));
  });
}

/** The facts whose change on a record matters to a draft that copied them in. */
export const PRINTED: Record<Part, readonly string[]> = {
  customer: ['name'],
  site: ['address', 'region'],
  unit: ['serial', 'model', 'refrigerant', 'factoryChargeGrams', 'additionalChargeGrams'],
};

/** The answer that says the draft may differ from the record as it now stands. */
export const seen = (part: Part, record: object): string =>
  `seen ${JSON.stringify(Object.values(pick(detailsOf(part, record), PRINTED[part])))}`;

/** Typed to find the record, so never a new name for it. */
const SOUGHT_BY = ['name', 'address'];

function adoptPart(
  draft: Certificate,
  part: Part,
  { id, body }: Known<object>,
  dropped: string[] = SOUGHT_BY,
): Certificate {
  const [held, typed] = [detailsOf(part, body), typedOf(draft, part)];
  const isRespelling = (field: string): boolean =>
    typeof typed[field] === 'string' && field !== 'email' && searchKey(typed[field]) === searchKey(String(held[field]));
  const kept = Object.keys(typed).filter((field) => !dropped.includes(field) && !isRespelling(field));
  // What was typed and signed stays word for word. What was copied from another record cannot.
  const said = isSigned(draft) && !draft[LINK[part]] ? { ...draft[COPY[part]] } : { ...held, ...pick(typed, kept) };
  if (!draft.corrects) Object.assign(said, erasureOf(draft, part, body));
  // A correction tells of the past, so it may fill a site's or unit's blanks and no more.
  const written = kept.filter((field) => !draft.corrects || (part !== 'customer' && isUnset(held[field])));
  const from = Object.fromEntries(written.map((field) => [field, isList(field) ? [] : held[field]]));
  return withPart(draft, part, { id, said, base: { ...said, ...from }, answers: [seen(part, body)] });
}

/** "What I typed is this record." The typing stays, and the record fills in the rest. */
export function adopt(draft: Certificate, place: Place): Certificate {
  const next = PARTS.reduce((each, part) => {
    const record = place[part];
    return record && record.id !== each[LINK[part]] ? adoptPart(each, part, record) : each;
  }, draft);
  return isSigned(draft) || draft.corrects ? next : withIntervalOf(next, place.unit);
}

export const isNot = (id: Id): string => `not ${id}`;

/** `after`, a change of customer, site or unit, with nothing lost that was typed in `before`. */
export function keepingTyped(before: Certificate, after: Certificate): Certificate {
  const relinked = PARTS.filter((part) => before[LINK[part]] !== after[LINK[part]]);
  return relinked.reduce((next, part, index) => {
    const [typed, from, to] = [typedOf(before, part), before[LINK[part]], after[LINK[part]]];
    if (Object.keys(typed).length === 0) return next;
    if (to) {
      const untouched = withPart(next, part, { id: from, said: before[COPY[part]], base: baseOf(before, part) });
      return adoptPart(untouched, part, { id: to, body: after[COPY[part]] }, []);
    }
    if (index === 0) return withPart(next, part, { said: typed, answers: from ? [isNot(from)] : [] });
    // It went only because its parent did. It stays whole, and where it now belongs is asked later.
    const whole = { said: before[COPY[part]], base: baseOf(before, part), answers: answersOf(before, part) };
    return withPart(next, part, { id: from, ...whole });
  }, after);
}
