import type { Certificate } from './records';
import { beforeDecision } from './transitions';

/** A certificate that was queued for its number, as it stands when it must wait for a master after all. */
export function awaitingApproval(certificate: Certificate): Certificate {
  const { audit } = certificate;
  return (
    beforeDecision(certificate) ?? {
      ...certificate,
      status: 'pending',
      audit: audit.map((entry) => (entry.action === 'issued' ? { ...entry, action: 'submitted' } : entry)),
    }
  );
}
