import { DRAFT_LABEL, stateOf, type CertificateState } from '../../certificates/state';
import type { Certificate, Snapshot } from '../../certificates/records';
import { filledIn, wordingOf } from '../../certificates/wording/frozen';
import { roomOf } from '../../customers/naming';
import type { Instant } from '../../records/common';
import { fileStem } from '../fileName';

/** All that a certificate's pages are made from. */
export interface CertificateSource {
  /** A draft is lent the snapshot that it would get if it were submitted now. */
  certificate: Certificate & { snapshot: Snapshot };
  issue: { number: string; issuedAt: Instant } | null;
  /** The number of the certificate that corrects this one. */
  supersededBy: string | null;
}

const MARKINGS: Record<Exclude<CertificateState, 'issued'>, string> = {
  draft: 'DRAFT – not a valid certificate',
  pending: 'PENDING APPROVAL – not yet a valid certificate',
  rejected: 'REJECTED – not a valid certificate',
  awaitingNumber: 'DRAFT – awaiting its certificate number',
};

export function markingOf({ certificate, issue, supersededBy }: CertificateSource): string | undefined {
  const state = stateOf(certificate.status, issue?.number);
  if (state !== 'issued') return MARKINGS[state];
  return supersededBy ? filledIn(wordingOf(certificate).labels.superseded, { number: supersededBy }) : undefined;
}

export const numberOf = ({ issue }: Pick<CertificateSource, 'issue'>): string => issue?.number ?? DRAFT_LABEL;

/** "CA-2027-00001 - Harbour Dental - Reception - Daikin RXM35R5V1B" */
export function stemOf(source: CertificateSource): string {
  const { customer, equipment } = source.certificate;
  const unit = `${equipment.manufacturer} ${equipment.model.trim() || equipment.serial}`;
  return fileStem(numberOf(source), customer.name, roomOf(equipment), unit);
}
