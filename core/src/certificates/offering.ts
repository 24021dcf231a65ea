import { same } from '../records/merging';
import { digest } from './fingerprint';
import { ownKey } from './merging/rows';
import type { Loss } from './merging/tree';
import { unfolded, type Branch } from './merging/values';
import type { Offer } from './offers';
import { valueAt, withoutTyped, withValue, type Path } from './paths';
import type { Certificate } from './records';

type Offered = Pick<Offer, 'values' | 'typed'>;

const at = (draft: Certificate, path: string): unknown => valueAt(draft, path as Path);

/** What the draft now holds at an offer's paths, in an offer's own terms. */
function standing(draft: Certificate, { values }: Pick<Offer, 'values'>): Offered {
  const paths = Object.keys(values);
  const unread = Object.entries(draft.typed).filter(
    ([path, text]) =>
      text !== '' && at(draft, path) === null && paths.some((each) => `${path}.`.startsWith(`${each}.`)),
  );
  return {
    values: Object.fromEntries(paths.map((path) => [path, at(draft, path)])),
    typed: Object.fromEntries(unread),
  };
}

export function offerOf({ path, values: lost, row }: Loss, merged: Certificate): Offer {
  const [values, typed]: [Offer['values'], Offer['typed']] = [{}, {}];
  for (const [place, value] of Object.entries(lost)) {
    values[place] = unfolded(value, place, (where, figure) => figure.value === null && (typed[where] = figure.text));
  }
  const offered = { path, values, typed, ...(row && { row }) };
  return { ...offered, id: digest(offered).slice(0, 16), lostTo: digest(standing(merged, offered)).slice(0, 16) };
}

/** The row of an offer that adds or removes one, and the draft's list with and without it. */
function rowsOf(draft: Certificate, { path, values }: Offer): { row: Branch; rows: Branch[]; others: Branch[] } {
  const [row = {}] = values[path] as Branch[];
  const rows = (at(draft, path) ?? []) as Branch[];
  return { row, rows, others: rows.filter((each) => !same(ownKey(each) ?? each, ownKey(row) ?? row)) };
}

/** Using it would change nothing. */
export function isInPlace(draft: Certificate, offer: Offer): boolean {
  if (!offer.row) return same(standing(draft, offer), { values: offer.values, typed: offer.typed });
  const { row, rows, others } = rowsOf(draft, offer);
  if (offer.row === 'removed') return others.length === rows.length;
  return same(offer.typed, {}) && rows.some((each) => same(each, row));
}

export const openOffers = (draft: Certificate): Offer[] => draft.offers.filter((offer) => !isInPlace(draft, offer));

/** Using it would replace something that was entered after it was made. */
export function isStale(draft: Certificate, offer: Offer): boolean {
  if (!offer.row) return digest(standing(draft, offer)).slice(0, 16) !== offer.lostTo;
  const { row, rows, others } = rowsOf(draft, offer);
  return others.length < rows.length && !rows.some((each) => same(each, row));
}

/** False once the row or test that it belongs to has been removed. */
export function hasPlace(draft: Certificate, { path }: Offer): boolean {
  return !path.includes('.') || at(draft, path.slice(0, path.lastIndexOf('.'))) !== null;
}

export function withoutOffer(draft: Certificate, { id }: Offer): Certificate {
  return { ...draft, offers: draft.offers.filter((offer) => offer.id !== id) };
}

export function withOffers(certificate: Certificate, offers: readonly Offer[]): Certificate {
  const byId = new Map([...certificate.offers, ...offers].map((offer) => [offer.id, offer]));
  return { ...certificate, offers: [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1)) };
}

/** Puts the offered value in place. */
export function usingOffer(draft: Certificate, offer: Offer): Certificate {
  let { values } = offer;
  if (offer.row) {
    const { row, others } = rowsOf(draft, offer);
    values = { [offer.path]: offer.row === 'added' ? [...others, row] : others };
  }
  let next = withoutOffer(draft, offer);
  for (const [path, value] of Object.entries(values)) {
    next = withValue(offer.row === 'added' ? next : withoutTyped(next, path as Path), path as Path, value as never);
  }
  // Another customer, site or unit comes with its details, which are not changes to be written back to its record.
  const copied = Object.entries(values).filter(([path]) => next.copiedIn && path in next.copiedIn);
  const copiedIn = next.copiedIn && { ...next.copiedIn, ...Object.fromEntries(copied) };
  return { ...next, copiedIn, typed: { ...next.typed, ...offer.typed } };
}
