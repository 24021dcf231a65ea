import { totalChargeGrams } from '../certificates/fgas/status';
import { mergeLines } from '../text/mergeLines';
import { changeLines, COMPONENT_LISTS, detailsOf, differing, isList, isUnset, pick } from './details';
import { withListChanges, withRowChanges, type Details, type Part } from './details';
import { afterErasure } from './erasure';
import { isStandIn } from './likeness';
import type { Customer, ImportedDate, Site, Unit } from './records';
import { gainedSiteDetails, siteClashes } from './siteDetails';

const OWN: Record<Part, readonly string[]> = {
  customer: ['postalAddress'],
  site: [],
  unit: ['serviceMonths', 'booking', 'snooze', 'warrantyRegistered'],
};

const lacks = (field: string, value: unknown): boolean =>
  isUnset(value) || (field === 'serial' && isStandIn(value as string));

export const earlier = (...dates: (ImportedDate | null | undefined)[]): ImportedDate | null =>
  dates.flatMap((date) => date ?? []).sort((a, b) => a.dueOn.localeCompare(b.dueOn))[0] ?? null;

function unitFields(kept: Unit, other: Unit, serial: string): Partial<Unit> {
  const lists = COMPONENT_LISTS.map((list) => {
    const known = withRowChanges(withListChanges(list, kept, {}, other), [], kept[list]);
    return [list, known];
  });
  // An imported factory charge is often the total, which already holds what was added.
  const isTotal = kept.factoryChargeGrams !== null && kept.factoryChargeGrams === totalChargeGrams(other);
  return {
    ...Object.fromEntries(lists),
    ...(isTotal && { additionalChargeGrams: kept.additionalChargeGrams }),
    plateUnreadable: isStandIn(serial) && (kept.plateUnreadable || other.plateUnreadable),
    importedDue: earlier(kept.importedDue, other.importedDue),
    importedLeakCheck: earlier(kept.importedLeakCheck, other.importedLeakCheck),
    // A duplicate is often silenced before it is merged, and that must not silence the real one.
    retired: other.retired && kept.retired,
  };
}

/** They are one customer, so what either has had erased is erased from both. */
export const informed = (part: Part, record: Details, other: Details): Details =>
  part === 'customer' ? afterErasure(record as Customer, other as Customer) : record;

/** What the record that stays gains from the other: whatever it lacks, every note, and the earlier of two dates. */
export function mergedFields(part: Part, stored: Details, merged: Details): Details {
  const [kept, other] = [informed(part, stored, merged), informed(part, merged, stored)];
  const fields = [...Object.keys(detailsOf(part, kept)), ...OWN[part]];
  const gained = pick(
    other,
    fields.filter((field) => lacks(field, kept[field]) && !lacks(field, other[field])),
  );
  if (part === 'unit')
    Object.assign(gained, unitFields(kept as Unit, other as Unit, (gained.serial ?? kept.serial) as string));
  if (part === 'site') Object.assign(gained, gainedSiteDetails(kept as Site, other as Site));
  if (part === 'customer') gained.notes = mergeLines((kept as Customer).notes, '', (other as Customer).notes);
  const result = { ...kept, ...gained };
  return pick(result, differing(stored, result));
}

/** Where the two disagree, as "Phone: the other's or the kept one's". */
export function mergeClashes(part: Part, kept: Details, other: Details): string[] {
  const [ours, theirs] = [detailsOf(part, kept), detailsOf(part, other)];
  const given = Object.keys(ours).filter(
    (each) => !isList(each) && !lacks(each, ours[each]) && !lacks(each, theirs[each]),
  );
  const own = part === 'site' ? siteClashes(kept as Site, other as Site) : [];
  return [...changeLines(theirs, pick(ours, given), 'or'), ...own];
}
