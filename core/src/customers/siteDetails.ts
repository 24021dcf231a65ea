import { mergeLines } from '../text/mergeLines';
import type { Site } from './records';

/** What a site holds for the firm's own use. No certificate takes a copy. */
export const SITE_LABELS = {
  contactName: 'Contact name',
  contactEmail: 'Contact email',
  contactPhone: 'Contact phone',
  orderNo: 'Order number',
  accessNotes: 'Access notes',
} as const;

export type SiteDetails = Record<keyof typeof SITE_LABELS, string>;

export const CONTACT = ['contactName', 'contactEmail', 'contactPhone'] as const;

export const siteDetailsOf = (site: Partial<Site> = {}): SiteDetails =>
  Object.fromEntries(Object.keys(SITE_LABELS).map((field) => [field, site[field as keyof Site] ?? ''])) as SiteDetails;

export const contactText = (site: Partial<Site>): string => CONTACT.flatMap((field) => site[field] || []).join(', ');

/** A contact is taken whole, so that one person's name never stands with another's address. */
export function gainedSiteDetails(kept: Site, other: Site): Partial<Site> {
  const [own, others] = [siteDetailsOf(kept), siteDetailsOf(other)];
  const merged: SiteDetails = {
    ...(contactText(own) ? own : others),
    orderNo: own.orderNo || others.orderNo,
    accessNotes: mergeLines(own.accessNotes, '', others.accessNotes),
  };
  return Object.fromEntries(Object.entries(merged).filter(([field, value]) => value !== own[field as 'orderNo']));
}

export function siteClashes(kept: Site, other: Site): string[] {
  const pairs = { Contact: [other, kept].map(contactText), [SITE_LABELS.orderNo]: [other.orderNo, kept.orderNo] };
  return Object.entries(pairs).flatMap(([label, [a, b]]) => (a && b && a !== b ? `${label}: ${a} or ${b}` : []));
}
