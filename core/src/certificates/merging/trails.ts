import { withAuditEntry } from '../audit';
import type { Offer } from '../offers';
import type { AuditEntry, Certificate } from '../records';

/** An entry is the same event wherever in a chain it stands. */
const eventOf = ({ action, memberId, at, detail }: AuditEntry): string => [action, memberId, at, detail].join(' ');

const submissionsOf = ({ audit }: Certificate): AuditEntry[] =>
  audit.filter(({ action }) => action === 'submitted' || action === 'issued');

/** Whether `other` was made in knowledge of every time that `certificate` has been submitted. */
export function knowsSubmissions(other: Certificate, certificate: Certificate): boolean {
  return submissionsOf(certificate).every(({ hash }) => other.audit.some((entry) => entry.hash === hash));
}

/** One chain with the events of both drafts. Where they have forked, one's entries are linked on again after the other's. */
export function joinedTrails(first: Certificate, second: Certificate): AuditEntry[] {
  const lead = submissionsOf(first).length - submissionsOf(second).length || first.audit.length - second.audit.length;
  const [trunk, branch] = lead < 0 ? [second, first] : [first, second];
  const known = new Set(trunk.audit.map(eventOf));
  return branch.audit
    .filter((entry) => !known.has(eventOf(entry)))
    .reduce((draft, entry) => withAuditEntry(draft, entry.action, entry, entry.detail), trunk).audit;
}

/** The edits that the certificate's submissions overtook. */
export const missedIn = ({ audit }: Certificate): Offer[] => audit.flatMap(({ missed = [] }) => missed);

/** They travel on the submission's audit entry, where neither its hash nor the fingerprint covers them. */
export function withMissed(submitted: Certificate, offers: readonly Offer[]): Certificate {
  const entry = submissionsOf(submitted).at(-1);
  if (!entry || offers.length === 0) return submitted;
  const missed = [...(entry.missed ?? []), ...offers];
  return { ...submitted, audit: submitted.audit.map((each) => (each === entry ? { ...entry, missed } : each)) };
}
