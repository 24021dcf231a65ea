import type { Id } from '../records/common';
import { withAuditEntry } from './audit';
import type { Actor, Certificate, CertificateStatus } from './records';

/** A change that the certificate's rules do not allow. Its message is for the user. */
export class CertificateRefusal extends Error {}

export function requireStatus(certificate: Certificate, status: CertificateStatus, doing: string): void {
  if (certificate.status === status) return;
  const now = certificate.status === 'draft' ? 'a draft' : certificate.status;
  throw new CertificateRefusal(`This certificate is ${now}, so it cannot be ${doing}.`);
}

export function rejectReasonProblem(reason: string): string | null {
  return reason.trim() === '' ? 'Give a reason, so that the engineer knows what to change' : null;
}

export function approve(certificate: Certificate, actor: Actor): Certificate {
  requireStatus(certificate, 'pending', 'approved');
  return withAuditEntry({ ...certificate, status: 'issued', approvedBy: actor.memberId }, 'approved', actor);
}

export function reject(certificate: Certificate, actor: Actor, reason: string): Certificate {
  requireStatus(certificate, 'pending', 'rejected');
  const problem = rejectReasonProblem(reason);
  if (problem) throw new CertificateRefusal(problem);
  const rejectReason = reason.trim();
  return withAuditEntry({ ...certificate, status: 'rejected', rejectReason }, 'rejected', actor, rejectReason);
}

/** An approved or rejected certificate as it was while it waited. Null for one that no master has decided on. */
export function beforeDecision(certificate: Certificate): Certificate | null {
  const { status, approvedBy, audit } = certificate;
  if (status !== 'rejected' && approvedBy === null) return null;
  return { ...certificate, status: 'pending', approvedBy: null, rejectReason: '', audit: audit.slice(0, -1) };
}

/** The same content, open for editing. */
export function asDraft(certificate: Certificate): Certificate {
  const { customer, site, equipment, copiedIn } = certificate;
  return {
    ...certificate,
    status: 'draft',
    approvedBy: null,
    snapshot: null,
    copiedIn: copiedIn ?? { customer, site, equipment },
  };
}

/** The reason stays on the draft until it is submitted again. */
export function reopen(certificate: Certificate, actor: Actor): Certificate {
  requireStatus(certificate, 'rejected', 'reopened');
  return withAuditEntry(asDraft(certificate), 'reopened', actor);
}

/** A version that cannot be merged, to be kept under a new id. It stays its engineer's, and its lines count once. */
export function conflictCopy(loser: Certificate, originalId: Id, actor: Actor): Certificate {
  return withAuditEntry({ ...asDraft(loser), conflictOf: originalId }, 'copied', actor);
}
