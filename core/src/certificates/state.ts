import type { Certificate, CertificateStatus, CertificateType } from './records';

/** A status as users see it. */
export type CertificateState = CertificateStatus | 'awaitingNumber';

export const STATE_LABELS: Record<CertificateState, string> = {
  draft: 'Draft',
  pending: 'Pending',
  rejected: 'Rejected',
  awaitingNumber: 'Awaiting number',
  issued: 'Issued',
};

export const TYPE_LABELS: Record<CertificateType, string> = {
  commissioning: 'Commissioning',
  serviceQuick: 'Quick service',
  serviceFull: 'Comprehensive service',
};

export const RESULT_LABELS: Record<NonNullable<Certificate['result']>, string> = {
  pass: 'Pass',
  passWithDefects: 'Pass with defects',
  fail: 'Fail',
};

/** Stands in for the number until the server gives one. */
export const DRAFT_LABEL = 'DRAFT';

export function stateOf(status: CertificateStatus, number: string | null | undefined): CertificateState {
  return status === 'issued' && !number ? 'awaitingNumber' : status;
}
