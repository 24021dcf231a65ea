import { same, type Clash } from '../records/merging';
import { BLANK, differing, isList, isUnset, pick, withListChanges, type Details, type Part } from './details';
import { isLater, SITE_COVERED, siteAfterErasure } from './erasure';
import { earlier } from './merging';
import type { ImportedDate, Site } from './records';
import { SITE_LABELS } from './siteDetails';

/** An edit to a record by someone who did not yet know that it had been merged away. */
export interface LateEdit {
  before: Details;
  after: Details;
  /** The last erasure that its editor knew of. */
  erasedAt?: Site['erasedAt'];
}

/** A duplicate is often silenced, and that must not silence the real one. */
const NOT_CARRIED = ['mergedInto', 'retired', 'erasedAt'];

/** Null unless exactly one side merged the record away, and the other changed it. */
export function lateEditOf(ancestor: Details, sides: readonly Details[]): LateEdit | null {
  const [edited, ...others] = sides.filter(({ mergedInto }) => !mergedInto);
  if (!edited || others.length > 0 || ancestor.mergedInto) return null;
  const fields = differing(ancestor, edited).filter((field) => !NOT_CARRIED.includes(field));
  const { erasedAt } = edited as Partial<Site>;
  return fields.length > 0 ? { before: pick(ancestor, fields), after: pick(edited, fields), erasedAt } : null;
}

/**
 * The edit as it would have been made on the record that stays. Where that holds a detail which the editor never saw,
 * one of the two is offered. Of two charges the larger is used meanwhile, so that no legal date is late.
 */
export function carriedTo(part: Part, stored: Details, edit: LateEdit): { body: Details; clashes: Clash[] } {
  const { before, after } = edit;
  const kept: Details = siteAfterErasure(stored as Site, edit);
  const erased: readonly string[] = isLater((kept as Site).erasedAt, edit.erasedAt) ? SITE_COVERED : [];
  const body = { ...kept };
  const clashes: Clash[] = [];
  for (const field of differing(kept, after).filter((each) => !erased.includes(each))) {
    const [held, was, typed] = [kept, before, after].map((side) => side[field] ?? null);
    body[field] = isList(field) ? withListChanges(field, kept, before, after) : typed;
    if (field.startsWith('imported')) body[field] = earlier(held as ImportedDate, typed as ImportedDate);
    if (isList(field) || !(field in BLANK[part] || field in SITE_LABELS) || isUnset(held) || same(held, was)) continue;
    const [used, other] = field.endsWith('Grams') && Number(held) > Number(typed) ? [held, typed] : [typed, held];
    body[field] = used;
    clashes.push({ field, kept: used, other });
  }
  return { body, clashes };
}
