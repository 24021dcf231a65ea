import { contentFingerprint, digest } from './fingerprint';
import type { Actor, AuditEntry, Certificate, CertificateStatus } from './records';

export const AUDIT_LABELS: Record<AuditEntry['action'], string> = {
  created: 'Draft started',
  submitted: 'Submitted for approval',
  approved: 'Approved and issued',
  rejected: 'Rejected',
  reopened: 'Reopened for editing',
  issued: 'Signed and issued',
  signaturesCleared: 'Signatures cleared by an edit',
  copied: 'Kept as a copy after a conflict',
  handedOver: 'Prepared and handed over',
  reissued: 'Reissued under a new number',
  pressureSigned: 'Pressure test signed and locked',
  pressureWithdrawn: 'Signed pressure test withdrawn',
};

/** The entries that a trail can end with in each status, so that one cut short is noticed. */
const LAST_ACTIONS: Record<CertificateStatus, readonly AuditEntry['action'][]> = {
  draft: ['created', 'reopened', 'signaturesCleared', 'copied', 'pressureSigned', 'pressureWithdrawn', 'handedOver'],
  pending: ['submitted'],
  rejected: ['rejected'],
  issued: ['approved', 'issued', 'reissued'],
};

function hashOf(entry: Omit<AuditEntry, 'hash'>, previous: AuditEntry | undefined): string {
  const { action, memberId, memberName, at, detail, fingerprint } = entry;
  return digest([previous?.hash ?? '', action, memberId, memberName, at, detail, fingerprint]);
}

/** Records what has just been done to the certificate. */
export function withAuditEntry(
  certificate: Certificate,
  action: AuditEntry['action'],
  { memberId, memberName, at }: Actor,
  detail: string = '',
): Certificate {
  const fingerprint = certificate.status === 'draft' ? '' : contentFingerprint(certificate);
  const entry = { action, memberId, memberName, at, detail, fingerprint };
  const hash = hashOf(entry, certificate.audit.at(-1));
  return { ...certificate, updatedAt: at, audit: [...certificate.audit, { ...entry, hash }] };
}

/** Says what is wrong with the audit trail, or null when it is intact and matches the content. */
export function auditProblem(certificate: Certificate): string | null {
  const { audit, status } = certificate;
  const broken = audit.findIndex((entry, index) => entry.hash !== hashOf(entry, audit[index - 1]));
  if (broken >= 0) return `Entry ${broken + 1} of the audit trail has been altered.`;
  const last = audit.at(-1);
  if (!last || !LAST_ACTIONS[status].includes(last.action)) return 'An entry is missing from the audit trail.';
  if (status === 'draft') return null;
  const signed = audit.findLast(({ action }) => ['submitted', 'issued', 'reissued'].includes(action));
  return signed?.fingerprint === contentFingerprint(certificate)
    ? null
    : 'The certificate has been altered since it was submitted.';
}
