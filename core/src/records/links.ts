import type { Certificate, CertificateStatus } from '../certificates/records';
import type { Id } from './common';
import { definitionOf, hasTrait, KINDS, type Kind } from './kinds';
import { isObject, mediaIn } from './payload';

function idIn(body: unknown, field: string | undefined): Id | null {
  const value = field && isObject(body) ? body[field] : null;
  return typeof value === 'string' ? value : null;
}

/** A site's customer, a unit's site, a certificate's unit, and so on. */
export function parentOf(kind: Kind, body: unknown): Id | null {
  return idIn(body, definitionOf(kind)?.parent?.field);
}

/** The kinds of record that are deleted along with one of this kind. */
export function kindsDeletedWith(kind: Kind): Kind[] {
  return hasTrait(kind, 'takesChildren') ? KINDS.filter((child) => definitionOf(child)?.parent?.of.kind === kind) : [];
}

export function statusOf(kind: Kind, body: unknown): CertificateStatus | null {
  return kind === 'certificate' && body ? (body as Certificate).status : null;
}

/** The files and records that must last as long as this one does. */
export function linksOf(kind: Kind, body: unknown): Id[] {
  const { refersTo = [], itemsReferTo = {} } = definitionOf(kind) ?? {};
  const inLists = Object.entries<string | undefined>(itemsReferTo).flatMap(([list, field]) => {
    const items = isObject(body) ? body[list] : null;
    return Array.isArray(items) ? items.flatMap((item) => idIn(item, field) ?? []) : [];
  });
  return [...mediaIn(body), ...refersTo.flatMap((field) => idIn(body, field) ?? []), ...new Set(inLists)];
}
