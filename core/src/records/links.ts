import type { Certificate, CertificateStatus } from '../certificates/records';
import type { Id } from './common';
import type { Bodies, Kind } from './kinds';
import { mediaIn } from './payload';

const PARENT_FIELD: { [K in Kind]?: keyof Bodies[K] } = {
  site: 'customerId',
  unit: 'siteId',
  job: 'customerId',
  jobItem: 'jobId',
  certificate: 'unitId',
  certificateEvent: 'certificateId',
  stockItem: 'memberId',
  stockMovement: 'stockItemId',
  cylinder: 'memberId',
  gasMovement: 'cylinderId',
  message: 'conversationId',
  readMarker: 'conversationId',
};

/** A site's customer, a unit's site, a certificate's unit, and so on. */
export function parentOf(kind: Kind, body: unknown): Id | null {
  const field = PARENT_FIELD[kind];
  return (field && (body as Record<string, Id | null> | null)?.[field]) ?? null;
}

export function statusOf(kind: Kind, body: unknown): CertificateStatus | null {
  return kind === 'certificate' && body ? (body as Certificate).status : null;
}

/** The files and records that must last as long as this one does. */
export function linksOf(kind: Kind, body: unknown): Id[] {
  if (kind !== 'certificate' || !body) return mediaIn(body);
  const { customerId, siteId, unitId } = body as Certificate;
  return [...mediaIn(body), ...[customerId, siteId, unitId].filter((id) => id !== null)];
}
